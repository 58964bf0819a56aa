//! Recognises events that are moved, cancelled or not yet certain.

use crate::document::Document;
use crate::draft::{Draft, Support, get_neighbours};
use crate::mention::Mention;
use crate::segment::Role;
use crate::title::find_event_phrase;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;
use crate::{Change, ItemType, ReviewReason};

/// How many tokens before a date its "moved to" or "instead of" can stand.
const CUE_DISTANCE: usize = 7;

/// Returns what the words of `mention`, and the sentences after it, say has happened to its event.
pub fn read_change(document: &Document, mention: &Mention, passage: &[usize]) -> Option<Change> {
    let sentence = &document.sentences[mention.sentence];
    let words = &document.tokens[mention.clause.clone()];
    let lead = mention.get_lead(document);
    let near_lead = &lead[lead.len().saturating_sub(CUE_DISTANCE)..];
    let last = lead.before(
        lead.len(),
        if lead.before(lead.len(), 1).is("on") {
            2
        } else {
            1
        },
    );
    if is_conditional(document.get_words(mention.sentence)) {
        return None;
    }
    let former = near_lead.iter().rposition(|token| token.has(Tag::FORMER));
    let moved = near_lead.iter().rposition(|token| token.has(Tag::MOVE));
    if former > moved
        || last.is("not")
        || (last.is("from")
            && sentence.has(Tag::MOVE)
            && sentence.has(Tag::RANGE)
            && moved.is_some())
    {
        return Some(Change::Cancelled);
    }
    let is_new_date = moved.is_some_and(|index| is_move_to_date(&near_lead[index..]))
        || (last.is_any(&["to", "until"])
            && document.tokens[sentence.tokens.start..mention.clause.start]
                .collect_tags()
                .contains(Tag::MOVE)
            && lead.len() <= 3)
        || words.iter().any(|token| token.is("instead")) && !mention.has(Tag::CANCEL);
    if is_new_date {
        return Some(Change::Moved {
            previous_date: None,
        });
    }
    let rest = &document.tokens[mention.clause.start..sentence.tokens.end];
    let is_last_date = !rest[mention.clause.len()..]
        .collect_tags()
        .contains(Tag::DATE);
    let is_moved_away = rest
        .iter()
        .skip_while(|token| !token.has(Tag::DATE))
        .any(|token| token.has(Tag::MOVE) && token.is_past_form)
        && !is_last_date;
    let is_cancelled_later = passage.iter().take(3).any(|&index| {
        let words = document.get_words(index);
        index > mention.sentence
            && sentence.role == Role::Prose
            && is_cancellation(words)
            && refers_back(document, words, mention)
    });
    (is_cancellation(words) || is_moved_away || is_cancelled_later || is_withheld(words))
        .then_some(Change::Cancelled)
}

/// Whether `words`, which run from a word of moving to a date, give that date as the new one.
fn is_move_to_date(words: &[Token]) -> bool {
    let last = &words[words.len() - 1];
    let is_filler = |token: &Token| {
        token.has(Tag::FUNCTION_WORD | Tag::SCHEDULE | Tag::TIME | Tag::START)
            || token.is_punctuation()
    };
    match words[0].term.text {
        "is now" | "are now" | "it's now" | "will now" | "now on" => words[1..]
            .iter()
            .all(|token| is_filler(token) && !token.is("open") || token.has(Tag::TRAVEL)),
        text if text.ends_with("date") || text.starts_with("should") => true,
        _ => {
            last.is_any(&["to", "until", "till"])
                || (last.is("for") && words.len() <= 3 && !words[0].has(Tag::CANCEL))
        }
    }
}

fn is_cancellation(words: &[Token]) -> bool {
    let is_stated = |index: usize| {
        words[index].has(Tag::CANCEL)
            && !words[..index].iter().rev().take(3).any(|token| {
                token.has(Tag::NEGATION | Tag::TENTATIVE) && !token.has(Tag::DETERMINER)
            })
    };
    (0..words.len()).any(is_stated) && !words.collect_tags().contains(Tag::CONDITION)
}

/// Whether `words` say "there will be no swimming".
fn is_withheld(words: &[Token]) -> bool {
    find_event_phrase(words).is_some_and(|phrase| {
        let is_meal = words[phrase.tokens.end - 1].is_any(&["dinner", "lunch", "meal"]);
        let negated = words[..phrase.tokens.start]
            .iter()
            .rev()
            .find(|token| !token.has(Tag::GROUP | Tag::ADVERB));
        negated.is_some_and(|token| token.is("no"))
            && !is_meal
            && !words
                .collect_tags()
                .intersects(Tag::SCHOOL_CALENDAR | Tag::BREAK_UP)
    })
}

/// Whether the sentence `words` speaks of the event of `mention` and not of another.
fn refers_back(document: &Document, words: &[Token], mention: &Mention) -> bool {
    find_event_phrase(words)
        .filter(|phrase| phrase.score >= 5)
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
    let is_tentative = (0..clause.len()).any(|index| {
        clause[index].has(Tag::RESERVE)
            || clause[index].has(Tag::TENTATIVE) && !is_about_other_detail(clause, index)
    });
    let is_under_condition = is_conditional(
        &document.tokens[document.sentences[mention.sentence].tokens.start..mention.clause.end],
    ) && (words[0].has(Tag::CONDITION)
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
    (is_tentative || is_under_condition || is_qualified_later || is_under_tentative_heading)
        .then_some(ReviewReason::ToBeConfirmed)
}

/// Pairs each moved event with its old date, which becomes a cancellation with the same title.
pub fn link_moves(events: &mut [Draft]) {
    for index in 0..events.len() {
        let follows_cancellation = index > 0
            && events[index - 1].is_cancelled()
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
                || (is_moved
                    && (old.sentence == new.sentence || old.name.is_related(&new.name))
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
        let named = if events[old].support > events[index].support {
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
    read_addressees: impl Fn(usize) -> crate::audience::Addressees,
) -> Vec<Draft> {
    let read = |(index, sentence): (usize, &crate::segment::Sentence)| {
        let words = document.get_words(index);
        if sentence.role == Role::Boilerplate
            || sentence.has(Tag::DATE | Tag::STANDING)
            || !sentence.has(Tag::CANCEL)
            || !is_cancellation(words)
        {
            return None;
        }
        let name = find_event_phrase(words)
            .filter(|phrase| phrase.score >= 5)?
            .to_name(&document.text, words);
        let is_dated = get_neighbours(events, index)
            .iter()
            .any(|event| event.name.is_related(&name));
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
