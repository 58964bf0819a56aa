//! The duplicate rule, and what a repeated mention changes in the stored item.

use chrono::TimeDelta;
use chrono_tz::Tz;

use super::schedule::{LocalSchedule, get_schedule, is_schedule_edited, set_schedule};
use super::title::{compute_similarity, is_short_form};
use crate::entity::plan_item::{Field, Model};

const MIN_TITLE_SIMILARITY: f64 = 0.9;
/// An undated to-do that was closed does not hide a request in the same words after this long.
const UNDATED_REPEAT_WINDOW: TimeDelta = TimeDelta::days(30);

/// Compares the extracted values only, so that a member's edit does not bring a duplicate back.
pub fn is_duplicate(stored: &Model, draft: &Model) -> bool {
    stored.extracted_date == draft.extracted_date
        && stored.extracted_type == draft.extracted_type
        && stored.extracted_school_id == draft.extracted_school_id
        && has_common_child(stored, draft)
        && !is_conflicting(&stored.extracted_time, &draft.extracted_time)
        && (draft.extracted_date.is_some() || is_same_undated_request(stored, draft))
        && has_same_title(stored, draft)
}

/// A reminder often shortens the title. Within one letter, or with another amount, it is another item.
fn has_same_title(stored: &Model, draft: &Model) -> bool {
    let (stored_title, draft_title) = (&stored.extracted_title, &draft.extracted_title);
    let is_other_amount = is_conflicting(&stored.amount_pence, &draft.amount_pence);
    if stored.source_id == draft.source_id && is_other_amount {
        return false;
    }
    compute_similarity(stored_title, draft_title) >= MIN_TITLE_SIMILARITY
        || (stored.source_id != draft.source_id
            && !is_other_amount
            && is_short_form(stored_title, draft_title))
}

fn has_common_child(stored: &Model, draft: &Model) -> bool {
    let (stored_ids, draft_ids) = (&stored.extracted_child_ids, &draft.extracted_child_ids);
    (stored_ids.is_empty() && draft_ids.is_empty())
        || stored_ids.iter().any(|id| draft_ids.contains(id))
}

fn is_conflicting<T: PartialEq>(left: &Option<T>, right: &Option<T>) -> bool {
    left.is_some() && right.is_some() && left != right
}

/// With no date to compare, differing notes (such as two links) tell two to-dos apart.
fn is_same_undated_request(stored: &Model, draft: &Model) -> bool {
    let is_recent = draft.created_at - stored.created_at < UNDATED_REPEAT_WINDOW;
    let has_other_notes =
        !stored.is_edited(Field::Notes) && is_conflicting(&stored.notes, &draft.notes);
    (stored.is_open() || is_recent) && !has_other_notes
}

/// Takes what `draft` adds. The done state, a discard and every field that a member edited stay.
pub fn update_from_duplicate(stored: &mut Model, draft: &Model, time_zone: Tz) {
    // A doubtful mention must not put a guessed value on a confirmed item.
    if draft.confirmed_at.is_some() || stored.confirmed_at.is_none() {
        update_details(stored, draft);
        update_schedule(stored, draft, time_zone);
        add_children(stored, draft);
    }
    if !stored.is_edited(Field::IsConfirmed) && stored.proposal_kind.is_none() {
        stored.confirmed_at = stored.confirmed_at.or(draft.confirmed_at);
    }
    stored.confidence = stored.confidence.max(draft.confidence);
    stored.series_id = stored.series_id.or(draft.series_id);
    stored.updated_at = draft.updated_at;
    stored.updated_by = None;
}

fn update_details(stored: &mut Model, draft: &Model) {
    // A title can hold the amount, so it follows a new one. Otherwise the fuller title stays.
    let is_better_title = draft.title.len() > stored.title.len()
        || is_conflicting(&stored.amount_pence, &draft.amount_pence);
    if !stored.is_edited(Field::Title) && is_better_title {
        stored.title = draft.title.clone();
    }
    if !stored.is_edited(Field::Notes) && draft.notes.is_some() {
        stored.notes = draft.notes.clone();
    }
    if !stored.is_edited(Field::Location) && draft.location.is_some() {
        stored.location = draft.location.clone();
    }
    if !stored.is_edited(Field::AmountPence) {
        stored.amount_pence = draft.amount_pence.or(stored.amount_pence);
    }
}

fn update_schedule(stored: &mut Model, draft: &Model, time_zone: Tz) {
    stored.extracted_time = stored.extracted_time.or(draft.extracted_time);
    if !is_schedule_edited(stored)
        && let (Some(old), Some(new)) = (
            get_schedule(stored, time_zone),
            get_schedule(draft, time_zone),
        )
    {
        let merged = LocalSchedule {
            date: old.date,
            end_date: new.end_date.or(old.end_date),
            start_time: new.start_time.or(old.start_time),
            end_time: new.end_time.or(old.end_time),
        };
        set_schedule(stored, merged, time_zone);
    }
}

fn add_children(stored: &mut Model, draft: &Model) {
    for &child_id in &draft.child_ids {
        if !stored.extracted_child_ids.contains(&child_id) {
            stored.extracted_child_ids.push(child_id);
        }
        if !stored.is_edited(Field::ChildIds) && !stored.child_ids.contains(&child_id) {
            stored.child_ids.push(child_id);
        }
    }
}
