//! Tells the old date of a move from the new one.

use crate::Change;
use crate::calendar::Basis;
use crate::document::Document;
use crate::entity::is_now_cue;
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many tokens before a date its "moved to" or "instead of" can stand.
const CUE_DISTANCE: usize = 7;
/// How many sentences from an old date the news of its change can stand.
const CHANGE_SENTENCE_DISTANCE: usize = 3;

/// Returns `Cancelled` for the old date of a move, and `Moved` for the new one.
pub fn read_move(document: &Document, mention: &Mention) -> Option<Change> {
    if !document.sentences[mention.sentence].has(Tag::DATE) {
        None
    } else if follows_former_cue(document, mention) {
        Some(Change::Cancelled)
    } else if is_new_date(document, mention) {
        Some(Change::Moved {
            previous_date: None,
        })
    } else {
        (precedes_move(document, mention) || is_superseded(document, mention))
            .then_some(Change::Cancelled)
    }
}

fn get_near_lead<'a>(document: &'a Document, mention: &Mention) -> &'a [Token] {
    let lead = mention.get_lead(document);
    &lead[lead.len().saturating_sub(CUE_DISTANCE)..]
}

/// Returns the last word of `lead`, or the one before a final "on" or "the".
fn get_last_word(lead: &[Token]) -> &Token {
    let is_filler = lead.before(lead.len(), 1).is_any(&["on", "the"]);
    lead.before(lead.len(), 1 + usize::from(is_filler))
}

/// Whether `lead` has a word such as "originally" with no move, kit or present verb after it.
fn ends_in_former_plan(lead: &[Token]) -> bool {
    let is_current =
        |token: &Token| token.has(Tag::MOVE | Tag::KIT) || token.is_any(&["is", "are", "will"]);
    // In "in the hall rather than the church, on 3 May" only the venue is former.
    let compares_other_noun = |cue: usize| {
        lead[cue].is_any(&["rather than", "instead of", "in place of"])
            && lead[cue..].iter().any(|token| token.is_symbol(','))
    };
    (0..lead.len())
        .rev()
        .take_while(|&index| !is_current(&lead[index]))
        .any(|index| lead[index].has(Tag::FORMER) && !compares_other_noun(index))
}

/// "Instead of 3 May", "not 3 May", "moved from 3 May", "(was 3 May)".
fn follows_former_cue(document: &Document, mention: &Mention) -> bool {
    let lead = get_near_lead(document, mention);
    let last = get_last_word(lead);
    let is_moved_from = last.is("from")
        && (document.sentences[mention.sentence].has(Tag::RANGE | Tag::RESCHEDULE)
            || lead.before(lead.len(), 2).is_past_form)
        && lead
            .iter()
            .rfind(|token| token.has(Tag::MOVE))
            .is_some_and(|verb| !is_now_cue(verb));
    (document.sentences[mention.sentence].has(Tag::FORMER) && ends_in_former_plan(lead))
        || last.is("not")
        || matches!(lead, [.., bracket, verb] if bracket.is_symbol('(') && verb.is("was"))
        || is_moved_from
}

/// "Moved to 5 May", "will now be on 5 May", "on 5 May instead".
fn is_new_date(document: &Document, mention: &Mention) -> bool {
    let sentence = &document.sentences[mention.sentence];
    let lead = get_near_lead(document, mention);
    let continues_move = get_last_word(lead).is_any(&["to", "until"])
        && lead.len() <= 3
        && document.tokens[sentence.tokens.start..mention.clause.start]
            .collect_tags()
            .contains(Tag::MOVE);
    let is_substitute = document.tokens[mention.clause.clone()]
        .iter()
        .any(|token| token.is("instead"))
        && !mention.has(Tag::CANCEL | Tag::AMOUNT);
    let follows_move = sentence.has(Tag::MOVE)
        && lead
            .iter()
            .rposition(|token| token.has(Tag::MOVE))
            .is_some_and(|index| is_move_to_date(&lead[index..]));
    continues_move || is_substitute || follows_move
}

/// Whether `words`, which run from a word of moving to a date, give that date as the new one.
fn is_move_to_date(words: &[Token]) -> bool {
    let last = &words[words.len() - 1];
    let is_filler = |token: &Token| {
        token.has(
            Tag::FUNCTION_WORD
                | Tag::SCHEDULE
                | Tag::TIME
                | Tag::START
                | Tag::OCCURRENCE
                | Tag::VISITOR,
        ) || token.is_punctuation()
    };
    if is_now_cue(&words[0]) {
        return words[1..].iter().all(|token| {
            is_filler(token) && !token.is("open") || token.has(Tag::TRAVEL) || token.is_past_form
        });
    }
    match words[0].term.text {
        text if text.ends_with("date")
            || matches!(text, "try again" | "forward to" | "back on for")
            || text.starts_with("should") =>
        {
            true
        }
        _ => {
            last.is_any(&["to", "until", "till"])
                || (last.is("for") && words.len() <= 3 && !words[0].has(Tag::CANCEL))
        }
    }
}

/// "The disco on 3 May has moved to 5 May", "the disco on 3 May has been rescheduled".
fn precedes_move(document: &Document, mention: &Mention) -> bool {
    let sentence = &document.sentences[mention.sentence];
    if !sentence.has(Tag::MOVE) {
        return false;
    }
    let rest = &document.tokens[mention.date_token + 1..sentence.tokens.end];
    let is_move_verb = |token: &Token| {
        token.has(Tag::MOVE)
            && (token.is_past_form || token.is_ing_form || token.is_plural || token.term.is_phrase)
    };
    let Some(verb) = rest.iter().position(is_move_verb) else {
        return false;
    };
    let has_nearer_date = rest[..verb]
        .iter()
        .skip_while(|token| token.has(Tag::DATE) || token.is_and())
        .any(|token| token.has(Tag::DATE));
    let has_new_date = (verb..rest.len())
        .find(|&index| rest[index].has(Tag::DATE))
        .is_some_and(|date| is_move_to_date(&rest[verb..date]));
    let is_passive = rest.before(verb, 1).is_any(&["be", "been", "being"]);
    let is_undated_move =
        is_passive && rest[verb].has(Tag::RESCHEDULE) && !mention.has(Tag::TENTATIVE);
    !has_nearer_date && (has_new_date || is_undated_move)
}

/// Whether the date is told as a past plan ("was in the diary for 3 May") near news of a change.
fn is_superseded(document: &Document, mention: &Mention) -> bool {
    if document.sentences[mention.sentence].role != Role::Prose
        || mention.date.start <= document.today
        || !is_change_nearby(document, mention.sentence)
    {
        return false;
    }
    let lead = mention.get_lead(document);
    let clause = &document.tokens[mention.clause.clone()];
    let rest = clause.get(lead.len() + 1..).unwrap_or_default();
    let is_explained_as_former = rest.at(0).is_symbol(',')
        && rest.at(1).is_any(&["when", "which"])
        && rest.collect_tags().contains(Tag::FORMER);
    let has_past_form = clause.iter().any(|token| token.is_past_form);
    let is_told_as_past = mention.date.basis == Basis::Calendar
        && (has_past_form || mention.has_past_verb(document))
        && mention.is_in_past_tense(document);
    ends_in_former_plan(lead) || is_explained_as_former || is_told_as_past
}

fn is_change_nearby(document: &Document, sentence: usize) -> bool {
    let change_tags = Tag::MOVE | Tag::CANCEL | Tag::CORRECTION;
    let states_change = |index: usize| document.sentences[index].has(change_tags);
    document.tags.intersects(change_tags)
        && document
            .get_subject()
            .chain(document.sentences[sentence].heading)
            .chain([sentence])
            .chain(document.list_following(sentence, CHANGE_SENTENCE_DISTANCE))
            .any(states_change)
}
