//! Recognises events that are moved, cancelled or not yet certain.

use crate::audience::Addressees;
use crate::classify::is_about_school;
use crate::document::Document;
use crate::draft::{Draft, Support, get_neighbours};
use crate::mention::Mention;
use crate::segment::{Role, Sentence};
use crate::title::{CLEAR_SCORE, find_event_phrase};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;
use crate::{Change, ItemType, ReviewReason};

/// How many tokens before a date its "moved to" or "instead of" can stand.
const CUE_DISTANCE: usize = 7;

/// Returns what the words of `mention`, and the sentences after it, say has happened to its event.
pub fn read_change(document: &Document, mention: &Mention, passage: &[usize]) -> Option<Change> {
    if document.sentences[mention.sentence].has(Tag::CONDITION)
        && is_conditional(document.get_words(mention.sentence))
    {
        return None;
    }
    let words = &document.tokens[mention.clause.clone()];
    let is_prose = document.sentences[mention.sentence].role == Role::Prose;
    let mut later_sentences = passage
        .iter()
        .take(3)
        .filter(|&&index| {
            is_prose && index > mention.sentence && document.sentences[index].has(Tag::CANCEL)
        })
        .map(|&index| document.get_words(index));
    let is_cancelled = is_cancellation(words)
        || is_withheld(words)
        || later_sentences
            .any(|words| is_explicit_cancellation(words) && refers_back(document, words, mention));
    read_move(document, mention).or(is_cancelled.then_some(Change::Cancelled))
}

/// Returns `Cancelled` for the old date of a move, and `Moved` for the new one.
pub fn read_move(document: &Document, mention: &Mention) -> Option<Change> {
    let sentence = &document.sentences[mention.sentence];
    if !sentence.has(Tag::DATE) {
        return None;
    }
    let lead = mention.get_lead(document);
    let near_lead = &lead[lead.len().saturating_sub(CUE_DISTANCE)..];
    let last = lead.before(
        lead.len(),
        if lead.before(lead.len(), 1).is_any(&["on", "the"]) {
            2
        } else {
            1
        },
    );
    let former = near_lead.iter().rposition(|token| token.has(Tag::FORMER));
    let moved = near_lead.iter().rposition(|token| token.has(Tag::MOVE));
    if former > moved
        || last.is("not")
        || (last.is("from")
            && moved.is_some()
            && sentence.has(Tag::RANGE)
            && !near_lead[moved?].is_any(&["is now", "are now", "will now"]))
    {
        return Some(Change::Cancelled);
    }
    let follows_move = last.is_any(&["to", "until"])
        && lead.len() <= 3
        && document.tokens[sentence.tokens.start..mention.clause.start]
            .collect_tags()
            .contains(Tag::MOVE);
    let is_substitute = document.tokens[mention.clause.clone()]
        .iter()
        .any(|token| token.is("instead"))
        && !mention.has(Tag::CANCEL | Tag::AMOUNT);
    if follows_move
        || is_substitute
        || moved.is_some_and(|index| is_move_to_date(&near_lead[index..]))
    {
        return Some(Change::Moved {
            previous_date: None,
        });
    }
    if !sentence.has(Tag::MOVE) {
        return None;
    }
    let rest = &document.tokens[mention.date_token + 1..sentence.tokens.end];
    let move_verb = rest
        .iter()
        .position(|token| token.has(Tag::DATE) || (token.has(Tag::MOVE) && token.is_past_form))
        .filter(|&index| !rest[index].has(Tag::DATE));
    move_verb
        .filter(|&index| rest[index..].collect_tags().contains(Tag::DATE))
        .map(|_| Change::Cancelled)
}

/// Whether `words`, which run from a word of moving to a date, give that date as the new one.
fn is_move_to_date(words: &[Token]) -> bool {
    let last = &words[words.len() - 1];
    let is_filler = |token: &Token| {
        token.has(Tag::FUNCTION_WORD | Tag::SCHEDULE | Tag::TIME | Tag::START)
            || token.is_punctuation()
    };
    match words[0].term.text {
        "is now" | "are now" | "it's now" | "will now" | "now on" => {
            words[1..].iter().all(|token| {
                is_filler(token) && !token.is("open")
                    || token.has(Tag::TRAVEL)
                    || token.is_past_form
            })
        }
        text if text.ends_with("date") || text == "try again" || text.starts_with("should") => true,
        _ => {
            last.is_any(&["to", "until", "till"])
                || (last.is("for") && words.len() <= 3 && !words[0].has(Tag::CANCEL))
        }
    }
}

fn is_cancellation(words: &[Token]) -> bool {
    let is_off = |index: usize| {
        words[index].is("off")
            && words[..index]
                .iter()
                .rev()
                .take(2)
                .any(|token| token.is_any(&["is", "are", "is now", "it's"]))
            && !words.at(index + 1).is_any(&["to", "on"])
            && !words[..index].collect_tags().contains(Tag::PERSON)
    };
    let is_stated = |index: usize| {
        (words[index].has(Tag::CANCEL) || is_off(index))
            && !words[..index].iter().rev().take(3).any(|token| {
                token.has(Tag::NEGATION | Tag::TENTATIVE) && !token.has(Tag::DETERMINER)
            })
    };
    if !(0..words.len()).any(is_stated) {
        return false;
    }
    let cue = words
        .iter()
        .position(|token| token.has(Tag::CANCEL))
        .unwrap_or(0);
    let is_hypothetical = words[cue..].collect_tags().contains(Tag::CONDITION)
        || words[..cue]
            .iter()
            .skip_while(|token| token.is_any(&["as", "you", "may"]))
            .any(|token| {
                token.has(Tag::CONDITION)
                    || token.is_any(&["might", "could", "insufficient", "without", "otherwise"])
                    || token.is("may") && !token.is_capitalised()
            })
        || words[..cue].last().is_some_and(|token| token.is("would"))
        || words[..cue]
            .windows(2)
            .any(|pair| pair[0].is("would") && !pair[1].is_any(&["like", "have"]));
    !is_hypothetical
}

/// Whether `words` cancel something in so many words, and not with "no longer" or "unable to".
fn is_explicit_cancellation(words: &[Token]) -> bool {
    let is_explicit = |token: &Token| {
        token.has(Tag::CANCEL)
            && ["cancel", "off", "postpon", "ahead"]
                .iter()
                .any(|part| token.term.text.contains(part))
    };
    words.iter().any(is_explicit) && is_cancellation(words)
}

/// Whether `words` say "there will be no swimming".
fn is_withheld(words: &[Token]) -> bool {
    words.iter().any(|token| token.is("no"))
        && find_event_phrase(words).is_some_and(|phrase| {
            let is_meal = words[phrase.tokens.end - 1].is_any(&["dinner", "lunch", "meal"]);
            let negated = words[..phrase.tokens.start]
                .iter()
                .rev()
                .find(|token| !token.has(Tag::GROUP | Tag::ADVERB));
            negated.is_some_and(|token| token.is("no"))
                && !is_meal
                && !(words
                    .collect_tags()
                    .intersects(Tag::SCHOOL_CALENDAR | Tag::BREAK_UP)
                    && is_about_school(words))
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

/// Whether the event in `words` depends on something that may not happen.
fn is_conditional(words: &[Token]) -> bool {
    let condition = words.iter().position(|token| token.has(Tag::CONDITION));
    condition.is_some_and(|index| {
        words[index..]
            .iter()
            .take(8)
            .any(|token| token.has(Tag::CONTINGENCY | Tag::CANCEL | Tag::MOVE))
    })
}

/// Returns `ToBeConfirmed` for a date that the text gives as provisional, as a reserve or under a condition.
pub fn read_doubt(
    document: &Document,
    mention: &Mention,
    passage: &[usize],
) -> Option<ReviewReason> {
    let words = document.get_words(mention.sentence);
    let clause = &document.tokens[mention.clause.clone()];
    let is_about_other_detail = |words: &[Token], index: usize| {
        words[..index]
            .iter()
            .rev()
            .take(3)
            .take_while(|token| !token.has(Tag::DATE) && !token.is_and())
            .any(|token| {
                token.has(Tag::TIME_FIELD | Tag::PLACE_FIELD | Tag::COST) || token.is("detail")
            })
    };
    let is_tentative = mention.has(Tag::RESERVE | Tag::TENTATIVE)
        && (0..clause.len()).any(|index| {
            clause[index].has(Tag::RESERVE)
                || clause[index].has(Tag::TENTATIVE) && !is_about_other_detail(clause, index)
        });
    let is_under_condition = document.sentences[mention.sentence].has(Tag::CONDITION)
        && is_conditional(
            &document.tokens[document.sentences[mention.sentence].tokens.start..mention.clause.end],
        )
        && (words[0].has(Tag::CONDITION)
            || mention.has(Tag::CLOSE | Tag::SHUT | Tag::MOVE | Tag::RESERVE)
            || mention.clause.start > document.sentences[mention.sentence].tokens.start);
    let is_qualified_later = passage.iter().take(2).any(|&index| {
        let words = document.get_words(index);
        document.sentences[index].has(Tag::TENTATIVE)
            && words
                .iter()
                .any(|token| token.is_any(&["date", "this", "tbc", "provisional"]))
            && document.share_paragraph(index, mention.sentence)
    });
    let is_under_tentative_heading = document.sentences[mention.sentence]
        .heading
        .is_some_and(|heading| document.sentences[heading].has(Tag::TENTATIVE));
    let is_strike = clause
        .iter()
        .any(|token| token.is_any(&["strike", "industrial action"]))
        && !mention.has(Tag::SHUT | Tag::CLOSE);
    let is_proposal = words[words.len() - 1].is_symbol('?')
        && words[0].has(Tag::MODAL | Tag::AUXILIARY)
        && !mention.has(Tag::REQUEST);
    (is_tentative
        || is_proposal
        || is_strike
        || is_under_condition
        || is_qualified_later
        || is_under_tentative_heading)
        .then_some(ReviewReason::ToBeConfirmed)
}

/// Pairs each moved event with its old date, which becomes a cancellation with the same title.
pub fn link_moves(events: &mut [Draft]) {
    for index in 0..events.len() {
        let is_corrected = events
            .get(index + 1)
            .is_some_and(|next| next.is_cancelled() && next.sentence == events[index].sentence);
        let follows_cancellation = (is_corrected || index > 0 && events[index - 1].is_cancelled())
            && events[index].change.is_none()
            && events[index].doubt.is_none();
        if !(follows_cancellation || matches!(events[index].change, Some(Change::Moved { .. }))) {
            continue;
        }
        let new = &events[index];
        let is_moved = new.change.is_some();
        let is_old = |other: &usize| {
            let old = &events[*other];
            let is_same_event = old.name.includes(&new.name)
                || new.name.includes(&old.name)
                || (is_moved && old.sentence == new.sentence)
                || (is_moved
                    && (new.support != Support::Own && new.sentence.abs_diff(old.sentence) <= 2
                        || old.name.is_related(&new.name))
                    && old.is_cancelled());
            let is_candidate = old.is_cancelled()
                || (is_moved
                    && old.change.is_none()
                    && *other < index
                    && old.addressees.children == new.addressees.children
                    && new.sentence - old.sentence <= 3);
            is_same_event
                && is_candidate
                && old.date.map(|date| date.start) != new.date.map(|date| date.start)
        };
        let Some(old) = (index.saturating_sub(3)..events.len().min(index + 2))
            .filter(is_old)
            .min_by_key(|old| old.abs_diff(index))
        else {
            continue;
        };
        if !is_moved && events[index].support == Support::Guess {
            continue;
        }
        let named = if events[old].support > events[index].support
            || (events[old].support == Support::Own
                && events[old].sentence == events[index].sentence
                && events[old].is_cancelled())
        {
            old
        } else {
            index
        };
        let (name, support) = (events[named].name.clone(), events[named].support);
        if events[index].addressees.label.is_none() && events[old].addressees.label.is_some() {
            events[index].addressees = events[old].addressees.clone();
        }
        events[index].change = Some(Change::Moved {
            previous_date: events[old].date.map(|date| date.start),
        });
        events[old].change = Some(Change::Cancelled);
        for event in [old, index] {
            (events[event].name, events[event].support) = (name.clone(), support);
        }
    }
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
