//! The facts about an item that a notification states, read the same way for both delivery routes.

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use sea_orm::FromQueryResult;
use uuid::Uuid;

use crate::entity::plan_item::ItemType;
use crate::local_time::to_local_date;

/// The columns of `Subject`, for a query that joins `plan_item` and `household`.
pub const SUBJECT_COLUMNS: &str = "
    plan_item.id AS item_id, plan_item.item_type, plan_item.title,
    coalesce(plan_item.due_at, plan_item.start_at) AS due_at,
    plan_item.all_day, plan_item.amount_pence, household.time_zone,
    plan_item.confirmed_at IS NULL OR plan_item.has_open_proposal AS needs_check,
    ARRAY(SELECT first_name FROM child WHERE id = ANY (plan_item.child_ids) ORDER BY first_name) AS child_names";

#[derive(Debug, Clone, FromQueryResult)]
pub struct Subject {
    pub item_id: Uuid,
    pub item_type: ItemType,
    pub title: String,
    pub due_at: DateTime<Utc>,
    pub all_day: bool,
    pub amount_pence: Option<i32>,
    pub time_zone: String,
    pub needs_check: bool,
    pub child_names: Vec<String>,
}

impl Subject {
    pub fn get_time_zone(&self) -> Tz {
        self.time_zone
            .parse()
            .expect("time_zone is validated before it is stored")
    }

    pub fn get_due_date(&self) -> NaiveDate {
        to_local_date(self.due_at, self.get_time_zone())
    }

    pub fn is_past(&self, now: DateTime<Utc>) -> bool {
        is_item_past(self.due_at, self.all_day, self.get_time_zone(), now)
    }
}

/// An all-day event is due at midnight, but is worth a reminder until its day ends.
pub fn is_item_past(
    due_at: DateTime<Utc>,
    all_day: bool,
    time_zone: Tz,
    now: DateTime<Utc>,
) -> bool {
    if all_day {
        to_local_date(due_at, time_zone) < to_local_date(now, time_zone)
    } else {
        due_at < now
    }
}
