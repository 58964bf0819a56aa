//! Decides whether two drafts of one day are the same item.

use crate::ItemType;
use crate::calendar::Basis;
use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::segment::Role;
use crate::vocabulary::Tag;

const CLOSE_SENTENCE_DISTANCE: usize = 2;

/// Whether `second`, which is later in the text and on the same day, repeats `first`.
pub(super) fn is_same_item(document: &Document, first: &Draft, second: &Draft) -> bool {
    let is_named_row = |draft: &Draft| {
        document.sentences[draft.sentence].role == Role::Row && draft.support == Support::Own
    };
    let is_same_name = match first.item_type {
        _ if is_named_row(first) && is_named_row(second) && are_close(first, second) => {
            first.name.text.eq_ignore_ascii_case(&second.name.text)
        }
        ItemType::Event => is_same_event(document, first, second),
        ItemType::Deadline => is_same_deadline(document, first, second),
        ItemType::Todo => first.name.is_nested_with(&second.name),
    };
    // "There is no swimming on Friday. Instead we have a tournament."
    let is_substitute = first.is_cancelled()
        && second.date.is_some()
        && !document.sentences[second.sentence].has(Tag::DATE);
    is_same_name
        && is_same_audience(first, second)
        && !are_sittings(document, first, second)
        && !is_substitute
        && !is_unaffected_by_cancellation(first, second)
        && !is_unaffected_by_cancellation(second, first)
}

/// Whether `event` goes ahead on the day on which `other`, a different event, is cancelled.
fn is_unaffected_by_cancellation(event: &Draft, other: &Draft) -> bool {
    let has_other_name =
        || event.support == Support::Own && !event.name.is_nested_with(&other.name);
    other.is_cancelled()
        && !event.is_cancelled()
        && (event.name.tags.contains(Tag::SHUT) || has_other_name())
}

fn are_close(first: &Draft, second: &Draft) -> bool {
    first.sentence.abs_diff(second.sentence) <= CLOSE_SENTENCE_DISTANCE
}

/// The same children, or a group in one mention and none in the other.
fn is_same_audience(first: &Draft, second: &Draft) -> bool {
    let (one, other) = (&first.addressees, &second.addressees);
    let are_other_groups = one.children.is_empty() && first.sentence == second.sentence;
    let may_overlap = one.children.intersects(other.children)
        || one.children.is_empty()
        || other.children.is_empty();
    let have_two_times = first
        .time
        .zip(second.time)
        .is_some_and(|(first, second)| first != second);
    (one.children == other.children && !are_other_groups)
        || (one.label.is_none() != other.label.is_none() && may_overlap && !have_two_times)
}

/// Whether two different times are two occasions, and not a start and an arrival time.
fn are_sittings(document: &Document, first: &Draft, second: &Draft) -> bool {
    let have_two_starts = first
        .time
        .zip(second.time)
        .is_some_and(|(first, second)| first.start != second.start);
    let is_next_row =
        first.support == second.support && document.sentences[second.sentence].role == Role::Row;
    have_two_starts
        && document.sentences[first.sentence].role != Role::Subject
        && (first.sentence == second.sentence || is_next_row || !first.name.includes(&second.name))
}

fn is_same_event(document: &Document, first: &Draft, second: &Draft) -> bool {
    // "The same day is Christmas jumper day" adds an event to the Christmas lunch.
    let is_added = second
        .date
        .is_some_and(|date| date.basis == Basis::Anchored)
        && first.support.min(second.support) == Support::Own;
    if is_added && !first.name.tags.intersects(Tag::SCHOOL_CALENDAR) {
        return first.name.is_nested_with(&second.name);
    }
    if first.name.is_related(&second.name) {
        return true;
    }
    match [first, second].map(|draft| draft.name.tags.intersects(Tag::SCHOOL_CALENDAR)) {
        [true, true] => true,
        [false, false] if is_wider_than_row(document, first, second) => false,
        [false, false] => {
            let is_follow_up = are_close(first, second)
                && first.sentence != second.sentence
                && second.time.is_none();
            is_follow_up
                || first.support.min(second.support) != Support::Own
                || document.sentences[first.sentence].role == Role::Subject
        }
        _ => false,
    }
}

/// Whether `event` names itself, and is for more children than the group of the diary's `row`.
fn is_wider_than_row(document: &Document, row: &Draft, event: &Draft) -> bool {
    let sentence = &document.sentences[row.sentence];
    sentence.role == Role::Row
        && sentence.has(Tag::GROUP)
        && event.support == Support::Own
        && !(event.addressees.children - row.addressees.children).is_empty()
}

fn is_same_deadline(document: &Document, first: &Draft, second: &Draft) -> bool {
    let have_two_amounts = first
        .amount_pence
        .zip(second.amount_pence)
        .is_some_and(|(first, second)| first != second);
    // "We also need the form by the same date" is a request of its own.
    let is_follow_up =
        are_close(first, second) && second.date.is_none_or(|date| date.basis != Basis::Anchored);
    let is_repetition = first.name.is_related(&second.name)
        || (first.name.tags & second.name.tags).contains(Tag::FORM)
        || second.support == Support::Guess
        || document.sentences[first.sentence].role == Role::Subject;
    !have_two_amounts && (is_follow_up || is_repetition)
}
