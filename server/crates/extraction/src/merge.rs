//! Merges the mentions of one item, and joins consecutive days into one event.

use chrono::{Datelike, NaiveDate, Weekday};
use rustc_hash::{FxBuildHasher, FxHashMap};
use smallvec::SmallVec;

use crate::calendar::{Basis, ResolvedDate};
use crate::document::Document;
use crate::draft::{Draft, Support, get_neighbours};
use crate::segment::Role;
use crate::token::TokenSlice;
use crate::vocabulary::Tag;
use crate::{ItemType, ReviewReason};

/// How many items of one day a draft is compared with.
const MAX_COMPARISON_COUNT: usize = 16;
const CLOSE_SENTENCE_DISTANCE: usize = 2;
const MAX_RESTATEMENT_DISTANCE: usize = 24;

/// Merges `drafts`, which are of one type and in the order of the text.
pub fn merge_drafts(document: &Document, mut drafts: Vec<Draft>) -> Vec<Draft> {
    if drafts.len() <= 1 {
        doubt_restated_dates(document, &mut drafts);
        return drafts;
    }
    drafts.dedup_by(|draft, previous| join_consecutive(document, previous, draft));
    let is_reference: Vec<_> = drafts
        .iter()
        .map(|draft| {
            draft.item_type == ItemType::Event
                && get_neighbours(&drafts, draft.sentence)
                    .iter()
                    .any(|other| is_reference_to(document, draft, other))
        })
        .collect();
    let mut merged: Vec<Draft> = Vec::with_capacity(drafts.len());
    let mut indexes_by_date: FxHashMap<Option<NaiveDate>, SmallVec<[usize; 2]>> =
        FxHashMap::with_capacity_and_hasher(drafts.len(), FxBuildHasher);
    for (draft, _) in drafts
        .into_iter()
        .zip(is_reference)
        .filter(|(_, is_reference)| !is_reference)
    {
        let indexes = indexes_by_date
            .entry(draft.date.map(|date| date.start))
            .or_default();
        match indexes
            .iter()
            .rev()
            .take(MAX_COMPARISON_COUNT)
            .find(|&&index| is_same_item(document, &merged[index], &draft))
        {
            Some(&index) => merge_into(document, &mut merged[index], draft),
            None => {
                indexes.push(merged.len());
                merged.push(draft);
            }
        }
    }
    doubt_contradicted_subject(document, &mut merged);
    doubt_restated_dates(document, &mut merged);
    merged
}

/// Whether the event `draft` only refers to the better dated event `other`: "on Friday", or a day within its range.
fn is_reference_to(document: &Document, draft: &Draft, other: &Draft) -> bool {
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

/// Extends `previous` over the day of `draft` where the two are consecutive days of one event.
fn join_consecutive(document: &Document, previous: &mut Draft, draft: &Draft) -> bool {
    let (Some(previous_date), Some(date)) = (&mut previous.date, draft.date) else {
        return false;
    };
    let is_closure = draft.name.tags.intersects(Tag::CLOSURE | Tag::SHUT);
    // Two days of a parents' evening in prose, with an "or" or with hours, are alternatives.
    // More days, or a diary's row, are one event.
    let are_alternatives = || {
        let words = &document.tokens[draft.clause.clone()];
        (draft.name.tags | words.collect_tags()).contains(Tag::SITTING)
            && document.sentences[draft.sentence].role != Role::Row
            && words
                .iter()
                .any(|token| token.is_any(&["or", "either"]) || token.has(Tag::TIME))
            && words.iter().filter(|token| token.has(Tag::DATE)).count() <= 2
    };
    let is_one_event = is_closure
        || (previous.clause == draft.clause && !are_alternatives() && draft.recurrence.is_none());
    let is_alike = previous.name.text == draft.name.text
        && previous.addressees.children == draft.addressees.children
        && previous.time == draft.time
        && previous.change == draft.change;
    let is_break = is_closure
        && previous.clause == draft.clause
        && (previous_date.end.is_some()
            || !draft.name.tags.contains(Tag::CLOSURE)
            || document.tokens[draft.clause.clone()]
                .iter()
                .any(|token| token.is_any(&["holiday", "mid term", "midterm", "half term"]))
            || ["weekend", "break"]
                .iter()
                .any(|word| draft.name.text.contains(word)));
    let gap = (date.start - previous_date.get_last_day()).num_days();
    let is_next_day = gap == 1 || (is_break && gap == 3 && date.start.weekday() == Weekday::Mon);
    if !(draft.item_type == ItemType::Event && is_one_event && is_alike && is_next_day) {
        return false;
    }
    previous_date.end = Some(date.get_last_day());
    previous_date.doubt = previous_date.doubt.or(date.doubt);
    true
}

/// Whether `second`, which is later in the text and on the same day, repeats `first`.
fn is_same_item(document: &Document, first: &Draft, second: &Draft) -> bool {
    let is_named_row = |draft: &Draft| {
        document.sentences[draft.sentence].role == Role::Row && draft.support == Support::Own
    };
    let is_same_name = match first.item_type {
        _ if is_named_row(first) && is_named_row(second) && are_close(first, second) => {
            first.name.text.eq_ignore_ascii_case(&second.name.text)
        }
        ItemType::Event => is_same_event(document, first, second),
        ItemType::Deadline => is_same_deadline(document, first, second),
        ItemType::Todo => first.name.includes(&second.name) || second.name.includes(&first.name),
    };
    // "There is no swimming on Friday. Instead we have a tournament."
    let is_substitute = first.is_cancelled()
        && second.date.is_some()
        && !document.sentences[second.sentence].has(Tag::DATE);
    is_same_name
        && is_same_audience(first, second)
        && !are_sittings(document, first, second)
        && !is_substitute
        && !outlives_cancellation(first, second)
        && !outlives_cancellation(second, first)
}

/// Whether `event` goes ahead on the day on which `other`, a different event, is cancelled.
fn outlives_cancellation(event: &Draft, other: &Draft) -> bool {
    let has_other_name = || {
        event.support == Support::Own
            && !event.name.includes(&other.name)
            && !other.name.includes(&event.name)
    };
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
        return first.name.includes(&second.name) || second.name.includes(&first.name);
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

/// Merges the details of `repetition` into `item`.
fn merge_into(document: &Document, item: &mut Draft, repetition: Draft) {
    if document.sentences[item.sentence].role == Role::Subject {
        (item.sentence, item.clause) = (repetition.sentence, repetition.clause);
    }
    let adds_amount = item.item_type == ItemType::Deadline
        && item.amount_pence.is_none()
        && repetition.amount_pence.is_some();
    if repetition.support > item.support || adds_amount {
        (item.name, item.support) = (repetition.name, repetition.support);
    }
    if item.addressees.label.is_none()
        && repetition.addressees.label.is_some()
        && item.time.is_none()
    {
        item.addressees = repetition.addressees;
    }
    if let (Some(date), Some(repeated)) = (&mut item.date, repetition.date) {
        date.end = date.end.or(repeated.end);
        let is_settled = repeated.basis == Basis::Calendar && date.basis != Basis::Calendar;
        if is_settled || (date.doubt.is_none() && repeated.basis == Basis::Calendar) {
            (date.basis, date.doubt, date.alternative) =
                (repeated.basis, repeated.doubt, repeated.alternative);
        }
    }
    item.time = item.time.or(repetition.time);
    item.amount_pence = item.amount_pence.or(repetition.amount_pence);
    item.location = item.location.take().or(repetition.location);
    item.notes = item.notes.take().or(repetition.notes);
    item.doubt = item.doubt.or(repetition.doubt);
    item.change = item.change.or(repetition.change);
    item.recurrence = item.recurrence.or(repetition.recurrence);
}

/// Where the subject and the body give one event different dates, keeps the body's for review.
fn doubt_contradicted_subject(document: &Document, drafts: &mut Vec<Draft>) {
    let [subject, body @ ..] = drafts.as_mut_slice() else {
        return;
    };
    let Some(subject_date) = subject.date.filter(|_| {
        document.sentences[subject.sentence].role == Role::Subject && subject.change.is_none()
    }) else {
        return;
    };
    let mut same_name_drafts = body.iter_mut().filter(|draft| {
        draft.change.is_none()
            && (draft.name.includes(&subject.name) || subject.name.includes(&draft.name))
    });
    if let (
        Some(Draft {
            date: Some(date), ..
        }),
        None,
    ) = (same_name_drafts.next(), same_name_drafts.next())
        && date.start != subject_date.start
    {
        (date.doubt, date.alternative) =
            (Some(ReviewReason::AmbiguousDate), Some(subject_date.start));
        drafts.remove(0);
    }
}

/// Doubts an event for which the reply slip gives another day.
fn doubt_restated_dates(document: &Document, drafts: &mut [Draft]) {
    for draft in drafts {
        let is_single = draft.item_type == ItemType::Event
            && draft.change.is_none()
            && draft.recurrence.is_none();
        let Some(date) = draft.date.filter(|date| {
            is_single
                && date.doubt.is_none()
                && document.sentences[draft.sentence].role == Role::Prose
        }) else {
            continue;
        };
        let restatements = (draft.sentence + 1..document.sentences.len())
            .take(MAX_RESTATEMENT_DISTANCE)
            .filter(|&later| {
                let (sentence, words) = (&document.sentences[later], document.get_words(later));
                sentence.role == Role::Boilerplate
                    && sentence.has(Tag::DATE)
                    && !sentence.has(Tag::BY)
                    && draft.name.count_shared_words(&document.text, words) > 0
            });
        let mut days = restatements
            .flat_map(|later| document.list_dates(later))
            .map(|other| other.start);
        if let Some(other) = days
            .find(|day| *day > document.today && !(date.start..=date.get_last_day()).contains(day))
        {
            draft.date = Some(date.with_doubt(ReviewReason::AmbiguousDate, Some(other)));
        }
    }
}
