//! Relates the changes in a letter to each other and to its subject.

use chrono::NaiveDate;

use super::is_explicit_cancellation;
use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::vocabulary::Tag;
use crate::{Change, ReviewReason};

/// Pairs each moved event with its old date, which becomes a cancellation with the same title.
pub fn link_moves(events: &mut [Draft]) {
    for new in 0..events.len() {
        if may_be_new_date(events, new)
            && let Some(old) = find_old_date(events, new)
        {
            link_move(events, old, new);
        }
    }
}

/// Whether the event at `index` is stated as moved, or stands beside a cancellation that it may replace.
fn may_be_new_date(events: &[Draft], index: usize) -> bool {
    let event = &events[index];
    if event.change.is_some() {
        return matches!(event.change, Some(Change::Moved { .. }));
    }
    let is_correction = events
        .get(index + 1)
        .is_some_and(|next| next.is_cancelled() && next.sentence == event.sentence);
    let follows_cancellation = index > 0 && events[index - 1].is_cancelled();
    (is_correction || follows_cancellation)
        && event.doubt.is_none()
        && event.support != Support::Guess
}

/// Returns the index of the nearest event that the one at `new_index` replaces.
fn find_old_date(events: &[Draft], new_index: usize) -> Option<usize> {
    let new = &events[new_index];
    let is_moved = new.change.is_some();
    let is_old = |&index: &usize| {
        let old = &events[index];
        let is_earlier_plan = is_moved
            && old.change.is_none()
            && index < new_index
            && old.addressees.children == new.addressees.children
            && new.sentence - old.sentence <= 3;
        let inherits_name = new.support != Support::Own && new.sentence.abs_diff(old.sentence) <= 2;
        let replaces_cancellation =
            || old.is_cancelled() && (inherits_name || old.name.is_related(&new.name));
        let is_same_event = || {
            old.name.is_nested_with(&new.name)
                || (is_moved && (old.sentence == new.sentence || replaces_cancellation()))
        };
        (old.is_cancelled() || is_earlier_plan) && get_day(old) != get_day(new) && is_same_event()
    };
    (new_index.saturating_sub(3)..events.len().min(new_index + 2))
        .filter(is_old)
        .min_by_key(|index| index.abs_diff(new_index))
}

/// Marks the event at `old` as cancelled and that at `new` as moved, and gives both the better name.
fn link_move(events: &mut [Draft], old: usize, new: usize) {
    let is_old_named_first = events[old].support == Support::Own
        && events[old].sentence == events[new].sentence
        && events[old].is_cancelled();
    let named = if is_old_named_first || events[old].support > events[new].support {
        old
    } else {
        new
    };
    let (name, support) = (events[named].name.clone(), events[named].support);
    if events[new].addressees.label.is_none() && events[old].addressees.label.is_some() {
        events[new].addressees = events[old].addressees.clone();
    }
    events[new].change = Some(Change::Moved {
        previous_date: get_day(&events[old]),
    });
    events[old].change = Some(Change::Cancelled);
    for index in [old, new] {
        (events[index].name, events[index].support) = (name.clone(), support);
    }
}

fn get_day(event: &Draft) -> Option<NaiveDate> {
    event.date.map(|date| date.start)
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
    let has_conflicting_dates = affected.windows(2).any(|pair| {
        get_day(pair[0]) != get_day(pair[1]) && pair[0].addressees == pair[1].addressees
    });
    // After "postponed" a lone date can be the old one or the new one.
    let is_final = is_called_off && !document.sentences[subject].has(Tag::MOVE);
    for event in &mut affected {
        if is_final && !has_conflicting_dates && event.doubt.is_none() {
            event.change = Some(Change::Cancelled);
        } else if is_called_off || has_conflicting_dates {
            event.doubt = event.doubt.or(Some(ReviewReason::AmbiguousDate));
        }
    }
}
