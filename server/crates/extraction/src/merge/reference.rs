//! Recognises a mention that only refers to a better dated event.

use chrono::{Datelike, Weekday};

use crate::calendar::{Basis, ResolvedDate};
use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::segment::Role;
use crate::vocabulary::Tag;

/// Whether the event `draft` only refers to the better dated event `other`: "on Friday", or a day within its range.
pub(super) fn is_reference_to(document: &Document, draft: &Draft, other: &Draft) -> bool {
    let (Some(date), Some(other_date)) = (draft.date, other.date) else {
        return false;
    };
    let is_dated_better =
        matches!(other_date.basis, Basis::Calendar | Basis::Week) && date.start != other_date.start;
    if !is_dated_better || draft.change.is_some() || other.is_cancelled() {
        return false;
    }
    // The text names `draft` itself, and `other` only inherits that name afterwards.
    let is_announced =
        date.basis == Basis::Calendar || document.sentences[draft.sentence].has(Tag::MODAL);
    let is_named_first = draft.support == Support::Own
        && other.support != Support::Own
        && draft.sentence < other.sentence;
    if is_announced && is_named_first {
        return false;
    }
    let is_same_section =
        document.sentences[draft.sentence].heading == document.sentences[other.sentence].heading;
    let is_same_event =
        || (draft.support != Support::Own && is_same_section) || other.name.includes(&draft.name);
    match date.basis {
        Basis::Weekday | Basis::Weekly { .. } => {
            let is_settled = other.doubt.is_none() || draft.support != Support::Own;
            let is_same_party = other.sentence < draft.sentence
                && (draft.addressees.label.is_none()
                    || draft.addressees.children == other.addressees.children);
            let is_itinerary = (document.sentences[draft.sentence].role == Role::Row
                || is_same_party)
                && other.name.tags.contains(Tag::TRIP)
                && other_date.end.is_some();
            is_settled
                && includes_weekday(other_date, date.start.weekday())
                && (is_same_event() || other.name.is_related(&draft.name) || is_itinerary)
        }
        _ => {
            let last_day = other
                .recurrence
                .and_then(|recurrence| recurrence.last_date)
                .unwrap_or(other_date.get_last_day());
            let is_timed_end = draft.time.is_some() && draft.name.tags.contains(Tag::END);
            let is_entry = document.sentences[draft.sentence].role == Role::Row
                && (draft.addressees != other.addressees || is_timed_end);
            let is_own_meeting =
                draft.name.tags.contains(Tag::SITTING) && !other.name.tags.contains(Tag::SITTING);
            other_date.start < date.start
                && date.get_last_day() <= last_day
                && is_same_event()
                && !is_entry
                && !is_own_meeting
        }
    }
}

fn includes_weekday(date: ResolvedDate, weekday: Weekday) -> bool {
    i64::from(weekday.days_since(date.start.weekday()))
        <= (date.get_last_day() - date.start).num_days()
}
