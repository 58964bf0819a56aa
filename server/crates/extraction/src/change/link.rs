//! Relates the changes in a letter to each other and to its subject.

use super::is_explicit_cancellation;
use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::vocabulary::Tag;
use crate::{Change, ReviewReason};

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

/// Applies a change that the subject announces ("Disco cancelled") and that no dated sentence states.
pub fn apply_subject_change(document: &Document, events: &mut [Draft]) {
    let announces_change =
        |index: &usize| document.sentences[*index].has(Tag::CANCEL | Tag::MOVE | Tag::CORRECTION);
    let Some(subject) = document.get_subject().find(announces_change) else {
        return;
    };
    if events.iter().any(|event| event.change.is_some()) {
        return;
    }
    let words = document.get_words(subject);
    let is_named = |event: &Draft| event.name.count_shared_words(&document.text, words) > 0;
    // "Change of date" names no event, and so is about the first.
    let Some(changed) = events
        .iter()
        .find(|event| is_named(event))
        .or(events.first())
    else {
        return;
    };
    let is_called_off = is_named(changed) && is_explicit_cancellation(words);
    let name = changed.name.clone();
    let mut affected: Vec<_> = events
        .iter_mut()
        .filter(|event| {
            !event.name.tags.intersects(Tag::SCHOOL_CALENDAR) && event.name.is_related(&name)
        })
        .collect();
    let get_day = |event: &Draft| event.date.map(|date| date.start);
    let has_rival_dates = affected.windows(2).any(|pair| {
        get_day(pair[0]) != get_day(pair[1]) && pair[0].addressees == pair[1].addressees
    });
    // After "postponed" a lone date can be the old one or the new one.
    let is_final = is_called_off && !document.sentences[subject].has(Tag::MOVE);
    for event in &mut affected {
        if is_final && !has_rival_dates && event.doubt.is_none() {
            event.change = Some(Change::Cancelled);
        } else if is_called_off || has_rival_dates {
            event.doubt = event.doubt.or(Some(ReviewReason::AmbiguousDate));
        }
    }
}
