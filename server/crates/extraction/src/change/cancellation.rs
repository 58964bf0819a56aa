//! Recognises the ways in which a letter calls an event off.

use crate::audience::Addressees;
use crate::classify::is_about_school;
use crate::document::Document;
use crate::draft::{Draft, Support, get_neighbours};
use crate::mention::Mention;
use crate::segment::{Role, Sentence};
use crate::title::{CLEAR_SCORE, find_event_phrase};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;
use crate::{Change, ItemType};

/// How many of the sentences about an event can call it off.
const PASSAGE_SENTENCE_COUNT: usize = 3;
const MAX_LIST_LENGTH: usize = 12;
/// How many tokens after its verb the name of an event can end.
const OBJECT_TOKEN_COUNT: usize = 5;

/// Whether the clause of `mention`, or the text around it, calls its event off.
/// `name_tags` are the tags of that event's name.
pub(super) fn is_cancelled(
    document: &Document,
    mention: &Mention,
    passage: &[usize],
    name_tags: Tag,
) -> bool {
    let words = &document.tokens[mention.clause.clone()];
    let lead = mention.get_lead(document);
    // "No clubs" is no change to the last day of term or to an early finish.
    if name_tags.intersects(Tag::TERM_BOUNDARY | Tag::EARLY_FINISH) {
        return is_cancellation(words);
    }
    let has_no_lessons = mention.has(Tag::SHUT)
        && !name_tags.contains(Tag::CLOSURE)
        && lead.iter().any(is_no_lessons);
    if has_no_lessons || is_cancellation(words) || is_withheld(drop_later_clause(words, lead)) {
        return !is_resumption(lead)
            && !cancels_as_background(lead)
            && !cancels_other_event(words, lead.len());
    }
    if document.sentences[mention.sentence].role == Role::Row {
        return is_in_cancelled_list(document, mention);
    }
    shares_cancellation(document, mention) || is_cancelled_later(document, mention, passage)
}

/// Whether `token` is a phrase that can close the school or cancel a club, depending on the letter's topic.
pub fn is_no_lessons(token: &Token) -> bool {
    token.is_any(&["no lessons", "no classes"])
}

/// Drops the "and there is no club" that follows a full clause, whose words before its date are `lead`.
fn drop_later_clause<'a>(words: &'a [Token], lead: &[Token]) -> &'a [Token] {
    if !lead.collect_tags().intersects(Tag::VERB | Tag::CLAUSE_WORD) {
        return words;
    }
    let starts_clause =
        |&index: &usize| words[index].has(Tag::CONJUNCTION) && !words.at(index + 1).has(Tag::DATE);
    &words[..(lead.len()..words.len())
        .find(starts_clause)
        .unwrap_or(words.len())]
}

/// Whether the date after `lead` is when the event is on again: "no swimming this week; it restarts on".
fn is_resumption(lead: &[Token]) -> bool {
    let is_cue = |token: &Token| token.has(Tag::CANCEL) || token.is_any(&["no", "off"]);
    let Some(cue) = lead.iter().position(is_cue) else {
        return false;
    };
    let mut later_clause = lead[cue..]
        .iter()
        .skip_while(|token| !token.has(Tag::CONJUNCTION) && !token.is_any_symbol(&[';', ',', '-']));
    let goes_ahead = lead[cue..].windows(2).any(|pair| {
        pair[0].is_any(&["will", "is", "still"])
            && pair[1].term.tags.contains(Tag::SCHEDULE | Tag::OCCURRENCE)
    });
    goes_ahead || later_clause.any(|token| token.has(Tag::START | Tag::RETURN) || token.is("again"))
}

/// Whether the cancellation in `lead` only explains the date after it:
/// "the postponed fair is on", "as the fair was rained off, we are holding a sale on".
fn cancels_as_background(lead: &[Token]) -> bool {
    let Some(cue) = lead.iter().rposition(|token| token.has(Tag::CANCEL)) else {
        return false;
    };
    let (before, after) = (&lead[..cue], &lead[cue + 1..]);
    let is_modifier = before
        .last()
        .is_some_and(|token| token.is_any(&["the", "our"]));
    let is_subordinate = before.at(0).is_any(&["as", "because", "since", "although"])
        && !before.iter().any(|token| token.is_symbol(','));
    let is_relative = before.iter().rev().take(3).any(|token| token.is("which"));
    let is_closed = after.iter().any(|token| token.is_symbol(','));
    let has_main_verb = after
        .iter()
        .take_while(|token| !token.is_any(&["that", "which", "as", "because"]))
        .any(|token| token.has(Tag::CLAUSE_WORD) && !token.has(Tag::PAST));
    has_main_verb && (is_modifier || ((is_subordinate || is_relative) && is_closed))
}

/// Whether `words` go on from their date, at `date_index`, to cancel something else: "but the quiz is off".
fn cancels_other_event(words: &[Token], date_index: usize) -> bool {
    let Some(joint) = (date_index..words.len())
        .find(|&index| words[index].is("but") || words[index].is_symbol(';'))
    else {
        return false;
    };
    let (own, other) = words.split_at(joint);
    let is_new_event = |token: &Token| {
        token.has(Tag::EVENT)
            && !token.has(Tag::TRIP)
            && !own.iter().any(|word| word.is(token.term.text))
    };
    let mut subject = other
        .iter()
        .take_while(|token| !token.has(Tag::CLAUSE_WORD | Tag::CANCEL));
    !is_cancellation(own) && !is_withheld(own) && subject.any(is_new_event)
}

/// Whether the clause of a closure takes it back: "school will no longer be closed".
pub(super) fn is_closure_withdrawn(words: &[Token]) -> bool {
    let is_denied = |index: usize| {
        let distance = 1 + usize::from(words.before(index, 1).is("be"));
        let negation = words.before(index, distance);
        negation.has(Tag::NEGATION) && !negation.has(Tag::DETERMINER)
    };
    (0..words.len()).any(|index| words[index].is_any(&["closed", "shut"]) && is_denied(index))
}

/// Whether the clause has no verb, and is one of several events that its sentence cancels.
fn shares_cancellation(document: &Document, mention: &Mention) -> bool {
    let sentence = &document.sentences[mention.sentence].tokens;
    if mention.clause == *sentence {
        return false;
    }
    let words = &document.tokens[mention.clause.clone()];
    let has_verb = words.iter().any(|token| {
        token.has(Tag::CLAUSE_WORD | Tag::VERB) && !token.has(Tag::ANY_EVENT | Tag::SCHEDULE)
    });
    if has_verb {
        return false;
    }
    let before = &document.tokens[sentence.start..mention.clause.start];
    let after = &document.tokens[mention.clause.end..sentence.end];
    let is_joint = |words: &[Token]| {
        let is_list_comma = words.at(0).is_symbol(',') && !words.at(1).has(Tag::CONJUNCTION);
        words.at(0).is_and() || words.at(0).is("or") || is_list_comma
    };
    let first_date = before.iter().position(|token| token.has(Tag::DATE));
    let opening = &before[..first_date.unwrap_or(0)];
    let is_later_object = is_joint(words) && (is_cancellation(opening) || is_withheld(opening));
    let is_earlier_subject = is_joint(after)
        && is_cancellation(after)
        && !after
            .iter()
            .any(|token| token.is_any(&["is", "has", "but"]));
    is_later_object || is_earlier_subject
}

/// Whether the row is in a list that opens with "We are cancelling:" or "Cancelled events".
fn is_in_cancelled_list(document: &Document, mention: &Mention) -> bool {
    let sentences = &document.sentences;
    let introduction = (mention.sentence.saturating_sub(MAX_LIST_LENGTH)..mention.sentence)
        .rfind(|&index| !sentences[index].is_dated_row());
    introduction.is_some_and(|index| {
        let words = document.get_words(index);
        let opens_list =
            sentences[index].role == Role::Heading || words[words.len() - 1].is_symbol(':');
        opens_list && !sentences[index].has(Tag::MOVE) && is_cancellation(words)
    })
}

fn is_cancelled_later(document: &Document, mention: &Mention, passage: &[usize]) -> bool {
    passage
        .iter()
        .take(PASSAGE_SENTENCE_COUNT)
        .filter(|&&index| {
            index > mention.sentence && document.sentences[index].has(Tag::CALLED_OFF)
        })
        .map(|&index| document.get_words(index))
        .any(|words| is_explicit_cancellation(words) && refers_back(document, words, mention))
}

fn is_cancellation(words: &[Token]) -> bool {
    let is_cue = |index: &usize| {
        // "Cancellations" are a policy.
        let is_policy = words[*index].is("cancellation") && words[*index].is_plural;
        (words[*index].has(Tag::CANCEL) && !is_policy)
            || is_off(words, *index)
            || negates_occurrence(words, *index)
    };
    let is_denied =
        |cue: usize| {
            words[..cue].iter().rev().take(3).any(|token| {
                token.has(Tag::NEGATION | Tag::TENTATIVE) && !token.has(Tag::DETERMINER)
            })
        };
    (0..words.len())
        .filter(is_cue)
        .any(|cue| !is_denied(cue) && !is_hypothetical(words, cue))
}

/// Whether `words` cancel something explicitly, and not with "not running" or "withdrawn".
pub fn is_explicit_cancellation(words: &[Token]) -> bool {
    words.collect_tags().contains(Tag::CALLED_OFF) && is_cancellation(words)
}

/// Whether the token at `index` is the "off" of "the disco is off", and not of "we are off to the zoo".
fn is_off(words: &[Token], index: usize) -> bool {
    if !words[index].is("off") {
        return false;
    }
    let is_copula = |token: &Token| token.is_any(&["is", "are", "is now", "it's"]);
    let Some(verb) = (index.saturating_sub(2)..index).rfind(|&verb| is_copula(&words[verb])) else {
        return false;
    };
    let (subject, next) = (words.before(verb, 1), words.at(index + 1));
    let is_person =
        subject.has(Tag::PERSON | Tag::GROUP) || (subject.has(Tag::PRONOUN) && !subject.is("it"));
    let is_named_event = subject.has(Tag::ANY_EVENT);
    let is_idiom = next.is("to")
        || next.has(Tag::DETERMINER)
        || (next.is_any(&["on", "for", "from"]) && !is_named_event);
    !is_person && !is_idiom
}

/// Whether the token at `index` starts "won't be happening" or "unable to hold the disco".
fn negates_occurrence(words: &[Token], index: usize) -> bool {
    let token = &words[index];
    let is_negation = token.is("unable") || (token.has(Tag::NEGATION) && !token.is("no"));
    if !is_negation {
        return false;
    }
    let is_filler = |token: &Token| {
        token.has(Tag::AUXILIARY) || token.is_any(&["able", "to", "now", "go", "going"])
    };
    let Some(verb) = (index + 1..words.len()).find(|&verb| !is_filler(&words[verb])) else {
        return false;
    };
    // "Be" and "going" are the main verb in "it won't be tomorrow" and "we are not going."
    let is_main_verb_filler = (words[verb - 1].is("be") && words[verb].has(Tag::DATE))
        || (words[verb - 1].is("going") && words[verb].is_punctuation());
    let is_about_reader = words[..index]
        .iter()
        .rev()
        .take(3)
        .any(|token| token.is_any(&["you", "who"]) || token.has(Tag::REQUEST));
    let next = words.at(verb + 1);
    let has_no_object =
        !next.is_word() || next.has(Tag::FUNCTION_WORD) && !next.has(Tag::DETERMINER);
    let has_event_object = words[verb + 1..]
        .iter()
        .take(OBJECT_TOKEN_COUNT)
        .take_while(|token| !token.has(Tag::PREPOSITION))
        .any(|token| token.has(Tag::ANY_EVENT));
    let is_delay = next.is_any(&["until", "till", "before"]);
    let is_occurrence = words[verb].has(Tag::OCCURRENCE) && (has_no_object || has_event_object);
    (is_occurrence || is_main_verb_filler) && !is_about_reader && !is_delay
}

/// Whether the cancellation whose word is at `cue` only may happen.
fn is_hypothetical(words: &[Token], cue: usize) -> bool {
    let (before, after) = words.split_at(cue);
    // "Could not go ahead" is a fact.
    let before = match before {
        [lead @ .., modal] if modal.is("could") && words[cue].term.text.starts_with("not") => lead,
        _ => before,
    };
    let is_uncertain = |token: &Token| {
        token.has(Tag::CONDITION)
            || token.is_any(&["might", "could", "insufficient", "without", "otherwise"])
            || (token.is("may") && !token.is_capitalised())
    };
    let has_would = (0..before.len())
        .any(|index| before[index].is("would") && !before.at(index + 1).is_any(&["like", "have"]));
    let is_reserved_right = before.before(cue, 2).is("right");
    has_would
        || is_reserved_right
        || after
            .iter()
            .any(|token| token.has(Tag::CONDITION) || token.is("without"))
        || before
            .iter()
            .skip_while(|token| token.is_any(&["as", "you", "may"]))
            .any(is_uncertain)
}

/// Whether `words` say "there will be no swimming" or "it is no longer an INSET day".
fn is_withheld(words: &[Token]) -> bool {
    let is_none = |index: usize| {
        words[index].is("no")
            || (words[index].is_any(&["a", "an"])
                && (1..=2).any(|distance| words.before(index, distance).is("no longer")))
            || (words[index].is("any")
                && (1..=2).any(|distance| words.before(index, distance).has(Tag::NEGATION)))
    };
    (0..words.len()).any(is_none)
        && find_event_phrase(words).is_some_and(|phrase| {
            let head = &words[phrase.tokens.end - 1];
            let is_meal_or_uniform = head.is_any(&["dinner", "lunch", "meal", "uniform"]);
            let is_event = phrase.score >= CLEAR_SCORE
                || words[phrase.tokens.clone()]
                    .collect_tags()
                    .intersects(Tag::ANY_EVENT);
            let determiner = (0..phrase.tokens.start)
                .rfind(|&index| !words[index].has(Tag::GROUP | Tag::ADVERB));
            // "School closes at 2pm (no clubs)" only remarks on another event.
            let is_remark = |index: usize| {
                words.before(index, 1).is_symbol('(')
                    || words.before(index, 1).is_any(&["with", "when"])
            };
            let is_closure = || {
                words
                    .collect_tags()
                    .intersects(Tag::SCHOOL_CALENDAR | Tag::BREAK_UP)
                    && is_about_school(words)
            };
            determiner.is_some_and(|index| is_none(index) && !is_remark(index))
                && is_event
                && !is_meal_or_uniform
                && !is_closure()
        })
}

/// Whether the sentence `words` speaks of the event of `mention` and not of another.
fn refers_back(document: &Document, words: &[Token], mention: &Mention) -> bool {
    find_event_phrase(words)
        .filter(|phrase| phrase.score >= CLEAR_SCORE)
        .is_none_or(|phrase| {
            let name = phrase.to_name(&document.text, words);
            name.count_shared_words(&document.text, &document.tokens[mention.clause.clone()]) > 0
                || name.tags.contains(Tag::TRIP) && name.word_count() == 1
        })
}

/// Finds the cancellations that name an event but no date: "Football club is cancelled."
pub fn find_undated_cancellations(
    document: &Document,
    events: &[Draft],
    read_addressees: impl Fn(usize) -> Addressees,
) -> Vec<Draft> {
    let read = |(index, sentence): (usize, &Sentence)| {
        let words = document.get_words(index);
        if sentence.role == Role::Boilerplate
            || sentence.has(Tag::DATE | Tag::STANDING)
            || !sentence.has(Tag::CANCEL)
            || !is_explicit_cancellation(words)
        {
            return None;
        }
        let name = find_event_phrase(words)
            .filter(|phrase| phrase.score >= CLEAR_SCORE)?
            .to_name(&document.text, words);
        let is_dated = get_neighbours(events, index).iter().any(|event| {
            event.name.is_related(&name)
                || (event.change.is_some()
                    && (event.sentence.abs_diff(index) <= 2 || sentence.role == Role::Subject))
        });
        (!is_dated).then(|| Draft {
            change: Some(Change::Cancelled),
            support: Support::Context,
            ..Draft::new(
                ItemType::Event,
                name,
                index,
                sentence.tokens.clone(),
                read_addressees(index),
            )
        })
    };
    document
        .sentences
        .iter()
        .enumerate()
        .filter_map(read)
        .collect()
}
