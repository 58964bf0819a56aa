//! Proposals: a letter moves or cancels a stored item only once a member has accepted it.

use bookbag_extraction::Change;
use chrono::NaiveDate;
use chrono_tz::Tz;
use uuid::Uuid;

use super::duplicate::is_duplicate;
use super::schedule::{LocalSchedule, get_schedule, set_schedule};
use super::title::compute_topic_overlap;
use crate::entity::plan_item::{EditVersion, Field, Model, ProposalKind};

/// With no date to go by, this share of the longer title's topic words must match.
const MIN_UNDATED_OVERLAP: f64 = 0.5;

/// The indexes in `items` of the items that `change` is about: the closest title, then the soonest.
/// Where that event has an item for each child, as at different times of one day, it is about each of them.
pub fn find_targets(
    items: &[Model],
    draft: &Model,
    change: Change,
    received_date: NaiveDate,
    time_zone: Tz,
) -> Vec<usize> {
    let target_date = match change {
        Change::Cancelled => draft.extracted_date,
        Change::Moved { previous_date } => previous_date,
    };
    let candidates = items.iter().enumerate().filter_map(|(index, item)| {
        let schedule = get_schedule(item, time_zone).filter(|_| can_be_target(item, draft))?;
        let overlap = compute_topic_overlap(&item.extracted_title, &draft.title);
        let is_match = match target_date {
            Some(date) => {
                overlap > 0.0 && (schedule.date == date || item.extracted_date == Some(date))
            }
            None => overlap >= MIN_UNDATED_OVERLAP && schedule.get_last_date() >= received_date,
        };
        is_match.then_some((overlap, schedule.date, index))
    });
    let mut candidates: Vec<_> = candidates.collect();
    candidates.sort_by(|left, right| {
        right
            .0
            .total_cmp(&left.0)
            .then(left.1.cmp(&right.1))
            .then(right.2.cmp(&left.2))
    });
    let mut target_indexes: Vec<usize> = Vec::new();
    for &(overlap, date, index) in &candidates {
        let (best_overlap, best_date, _) = candidates[0];
        let is_for_other_children = |&other_index: &usize| {
            let child_ids = &items[index].child_ids;
            !child_ids.is_empty()
                && child_ids
                    .iter()
                    .all(|id| !items[other_index].child_ids.contains(id))
        };
        if overlap == best_overlap
            && date == best_date
            && target_indexes.iter().all(is_for_other_children)
        {
            target_indexes.push(index);
        }
    }
    target_indexes
}

fn can_be_target(item: &Model, draft: &Model) -> bool {
    let has_common_audience = (item.child_ids.is_empty() && draft.child_ids.is_empty())
        || draft.child_ids.iter().any(|id| item.child_ids.contains(id))
        || draft.school_id.is_none();
    let is_from_same_letter =
        item.created_at == draft.created_at && item.source_id == draft.source_id;
    item.is_open()
        && item.item_type == draft.item_type
        && has_common_audience
        && !is_from_same_letter
}

/// The duplicate rule, extended to proposals. A later letter may call a moved item by the title
/// that the move gave it or by its earlier one, which the proposal holds as `title`.
pub fn is_mention_of(stored: &Model, draft: &Model) -> bool {
    match stored.proposal_kind {
        None => is_duplicate(stored, draft),
        Some(ProposalKind::Cancel) => false,
        Some(ProposalKind::Move) => {
            let retitled = Model {
                extracted_title: stored.title.clone(),
                ..stored.clone()
            };
            is_duplicate(stored, draft) || is_duplicate(&retitled, draft)
        }
    }
}

/// Turns `draft` into a proposal for `target`. `None` if it would change nothing.
pub fn build_proposal(
    draft: &Model,
    target: &Model,
    change: Change,
    time_zone: Tz,
) -> Option<Model> {
    let mut proposal = Model {
        id: Uuid::now_v7(),
        title: target.title.clone(),
        child_ids: target.child_ids.clone(),
        school_id: target.school_id,
        proposal_kind: Some(ProposalKind::Cancel),
        proposal_target_id: Some(target.id),
        confirmed_at: None,
        cancelled_at: None,
        ..draft.clone()
    };
    let old = get_schedule(target, time_zone)?;
    let mut proposed = old;
    if let (Change::Moved { .. }, Some(new)) = (change, get_schedule(draft, time_zone)) {
        proposal.proposal_kind = Some(ProposalKind::Move);
        proposed = complete_schedule(new, old);
        if proposed == old {
            return None;
        }
    }
    set_schedule(&mut proposal, proposed, time_zone);
    Some(proposal)
}

/// A letter that gives a new date and no time leaves the item's times as they were.
fn complete_schedule(new: LocalSchedule, old: LocalSchedule) -> LocalSchedule {
    let keeps_times = new.start_time.is_none() || new.start_time == old.start_time;
    LocalSchedule {
        date: new.date,
        end_date: new.end_date.or(old
            .end_date
            .map(|end_date| new.date + (end_date - old.date))),
        start_time: new.start_time.or(old.start_time),
        end_time: new.end_time.or(old.end_time.filter(|_| keeps_times)),
    }
}

/// Applies an accepted proposal to its target as a member's edit, and closes the proposal.
pub fn apply_proposal(
    proposal: &mut Model,
    target: &mut Model,
    version: EditVersion,
    time_zone: Tz,
) {
    let changed_fields: &[Field] = match (proposal.proposal_kind, get_schedule(proposal, time_zone))
    {
        (Some(ProposalKind::Move), Some(schedule)) => {
            set_schedule(target, schedule, time_zone);
            target.confirmed_at = target.confirmed_at.or(proposal.confirmed_at);
            &[Field::Schedule, Field::DueAt]
        }
        (Some(ProposalKind::Cancel), _) => {
            target.cancelled_at = proposal.confirmed_at;
            &[Field::IsCancelled]
        }
        _ => &[],
    };
    for &field in changed_fields {
        let latest_version = target.field_edits.0.entry(field).or_insert(version);
        *latest_version = version.max(*latest_version);
    }
    if proposal.is_edited(Field::Title) {
        target.title = proposal.title.clone();
        target.field_edits.0.insert(Field::Title, version);
    }
    if !target.is_edited(Field::Notes) {
        target.notes = proposal.notes.clone().or(target.notes.take());
    }
    if !target.is_edited(Field::Location) {
        target.location = proposal.location.clone().or(target.location.take());
    }
    target.updated_at = target.updated_at.max(proposal.updated_at);
    target.updated_by = proposal.updated_by;
    proposal.deleted_at = proposal.confirmed_at;
}
