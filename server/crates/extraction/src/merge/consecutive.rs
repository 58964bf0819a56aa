//! Joins consecutive days into one event.

use chrono::{Datelike, Weekday};

use crate::ItemType;
use crate::document::Document;
use crate::draft::Draft;
use crate::segment::Role;
use crate::token::TokenSlice;
use crate::vocabulary::Tag;

/// Extends `previous` over the day of `draft` where the two are consecutive days of one event.
pub(super) fn join_consecutive(document: &Document, previous: &mut Draft, draft: &Draft) -> bool {
    let (Some(previous_date), Some(date)) = (&mut previous.date, draft.date) else {
        return false;
    };
    let is_same_clause = previous.clause == draft.clause;
    let is_alike = draft.item_type == ItemType::Event
        && (is_same_clause || previous.name.text == draft.name.text)
        && previous.addressees.children == draft.addressees.children
        && previous.time == draft.time
        && previous.change == draft.change;
    if !is_alike {
        return false;
    }
    let is_closure = draft.name.tags.intersects(Tag::CLOSURE | Tag::SHUT);
    let is_one_event = is_closure
        || (is_same_clause && draft.recurrence.is_none() && !has_alternative_days(document, draft));
    let is_break = is_closure
        && is_same_clause
        && (previous_date.end.is_some() || names_break(document, draft));
    let gap = (date.start - previous_date.get_last_day()).num_days();
    let is_next_day = gap == 1 || (is_break && gap == 3 && date.start.weekday() == Weekday::Mon);
    if !(is_one_event && is_next_day) {
        return false;
    }
    previous_date.end = Some(date.get_last_day());
    previous_date.doubt = previous_date.doubt.or(date.doubt);
    true
}

/// Whether the clause of `draft` offers two days of a parents' evening in prose, with an "or" or with hours.
/// More days, or a diary's row, are one event.
fn has_alternative_days(document: &Document, draft: &Draft) -> bool {
    let words = &document.tokens[draft.clause.clone()];
    (draft.name.tags | words.collect_tags()).contains(Tag::SITTING)
        && document.sentences[draft.sentence].role != Role::Row
        && words
            .iter()
            .any(|token| token.is_any(&["or", "either"]) || token.has(Tag::TIME))
        && words.iter().filter(|token| token.has(Tag::DATE)).count() <= 2
}

/// Whether the closure `draft` is of a kind that can span a weekend.
fn names_break(document: &Document, draft: &Draft) -> bool {
    !draft.name.tags.contains(Tag::CLOSURE)
        || document.tokens[draft.clause.clone()]
            .iter()
            .any(|token| token.is_any(&["holiday", "mid term", "midterm", "half term"]))
        || ["weekend", "break"]
            .iter()
            .any(|word| draft.name.text.contains(word))
}
