//! Merges the mentions of one item, and joins consecutive days into one event.

mod consecutive;
mod contradiction;
mod reference;
mod repetition;

use chrono::NaiveDate;
use rustc_hash::{FxBuildHasher, FxHashMap};
use smallvec::SmallVec;

use crate::ItemType;
use crate::calendar::Basis;
use crate::document::Document;
use crate::draft::{Draft, get_neighbours};
use crate::segment::Role;
use consecutive::join_consecutive;
use contradiction::{doubt_contradicted_subject, doubt_restated_dates};
use reference::is_reference_to;
use repetition::is_same_item;

/// How many items of one day a draft is compared with.
const MAX_COMPARISON_COUNT: usize = 16;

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
