//! Feed entries, and how a change between two of them reaches the plan item.

use bookbag_calendar_feed::Occurrence;
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use uuid::Uuid;

use crate::entity::feed_entry::Model as Entry;
use crate::entity::plan_item::{Field, Model as Item};
use crate::plan::schedule::{LocalSchedule, is_schedule_edited, set_schedule};

impl Entry {
    pub(super) fn new(
        occurrence: &Occurrence,
        plan_item_id: Uuid,
        school_id: Uuid,
        child_ids: Vec<Uuid>,
    ) -> Self {
        Self {
            plan_item_id,
            school_id,
            occurrence_key: occurrence.key.clone(),
            title: occurrence.title.clone(),
            start_date: occurrence.date,
            end_date: occurrence.end_date,
            start_time: occurrence.start_time,
            end_time: occurrence.end_time,
            notes: occurrence.notes.clone(),
            location: occurrence.location.clone(),
            child_ids,
            is_cancelled: occurrence.is_cancelled,
        }
    }

    pub(super) fn to_occurrence(&self) -> Occurrence {
        Occurrence {
            key: self.occurrence_key.clone(),
            series_key: None,
            title: self.title.clone(),
            date: self.start_date,
            end_date: self.end_date,
            start_time: self.start_time,
            end_time: self.end_time,
            notes: self.notes.clone(),
            location: self.location.clone(),
            categories: Vec::new(),
            is_cancelled: self.is_cancelled,
        }
    }

    pub(super) fn get_schedule(&self) -> LocalSchedule {
        LocalSchedule {
            date: self.start_date,
            end_date: self.end_date,
            start_time: self.start_time,
            end_time: self.end_time,
        }
    }
}

/// Applies the values that differ between `old` and `new`, except to fields that a member has
/// edited. A value that the feed has not changed stays, so what a letter added is kept.
pub fn apply_entry_change(
    item: &mut Item,
    old: &Entry,
    new: &Entry,
    time_zone: Tz,
    now: DateTime<Utc>,
) {
    let original = item.clone();
    let is_editable = |field| !original.is_edited(field);
    if old.title != new.title {
        item.extracted_title = new.title.clone();
        if is_editable(Field::Title) {
            item.title = new.title.clone();
        }
    }
    if old.get_schedule() != new.get_schedule() {
        item.extracted_date = Some(new.start_date);
        item.extracted_time = new.start_time;
        if !is_schedule_edited(item) {
            set_schedule(item, new.get_schedule(), time_zone);
        }
    }
    if old.child_ids != new.child_ids {
        item.extracted_child_ids = new.child_ids.clone();
        if is_editable(Field::ChildIds) {
            item.child_ids = new.child_ids.clone();
        }
        // Deleting its only child sends an item to review, which a new match settles.
        if is_editable(Field::IsConfirmed) && !item.child_ids.is_empty() {
            item.confirmed_at.get_or_insert(now);
        }
    }
    if old.notes != new.notes && is_editable(Field::Notes) {
        item.notes = new.notes.clone();
    }
    if old.location != new.location && is_editable(Field::Location) {
        item.location = new.location.clone();
    }
    if old.is_cancelled != new.is_cancelled && is_editable(Field::IsCancelled) {
        item.cancelled_at = new.is_cancelled.then_some(now);
    }
    if *item != original {
        item.updated_at = now;
        item.updated_by = None;
    }
}
