//! The request bodies that create and edit an item.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entity::plan_item::ItemType;
use crate::error::{ApiError, ApiResult};
use crate::input::{ReminderOffsetDays, Timestamp, clean_line, clean_text, define_text_type};

define_text_type!(ItemTitle, clean_line, 1..=120);
define_text_type!(ItemNotes, clean_text, 0..=2000);
define_text_type!(ItemLocation, clean_line, 0..=200);

const MAX_AMOUNT_PENCE: i32 = 10_000_000;

/// From 0 to £100,000.
#[derive(Debug, Clone, Copy, Deserialize, ToSchema)]
#[serde(try_from = "i32")]
pub struct AmountPence(pub i32);

impl TryFrom<i32> for AmountPence {
    type Error = String;

    fn try_from(amount: i32) -> Result<Self, String> {
        let is_valid = (0..=MAX_AMOUNT_PENCE).contains(&amount);
        is_valid
            .then_some(Self(amount))
            .ok_or_else(|| format!("expected 0 to {MAX_AMOUNT_PENCE}, found {amount}"))
    }
}

/// The changed fields of an item. An absent field stays as it is, and null clears it.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ItemEdit {
    /// Made when the edit is queued. An id that was already applied changes nothing.
    pub edit_id: Uuid,
    /// When the member made the edit. For each field, the latest edit wins.
    pub updated_at: DateTime<Utc>,
    #[serde(rename = "type")]
    #[schema(nullable = false)]
    pub item_type: Option<ItemType>,
    #[schema(nullable = false)]
    pub title: Option<ItemTitle>,
    /// `startAt`, `endAt` and `allDay` are merged as one field.
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<Timestamp>)]
    pub start_at: Option<Option<Timestamp>>,
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<Timestamp>)]
    pub end_at: Option<Option<Timestamp>>,
    #[schema(nullable = false)]
    pub all_day: Option<bool>,
    /// Ignored for an event, whose `dueAt` is derived.
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<Timestamp>)]
    pub due_at: Option<Option<Timestamp>>,
    #[schema(nullable = false)]
    pub child_ids: Option<Vec<Uuid>>,
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<Uuid>)]
    pub school_id: Option<Option<Uuid>>,
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<ItemNotes>)]
    pub notes: Option<Option<ItemNotes>>,
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<ItemLocation>)]
    pub location: Option<Option<ItemLocation>>,
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<AmountPence>)]
    pub amount_pence: Option<Option<AmountPence>>,
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<Uuid>)]
    pub assignee_id: Option<Option<Uuid>>,
    /// The caller's own offsets for this item. Null restores their default.
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<ReminderOffsetDays>)]
    pub reminder_offset_days: Option<Option<ReminderOffsetDays>>,
    /// On a proposal, true applies it to its target.
    #[schema(nullable = false)]
    pub is_confirmed: Option<bool>,
    #[schema(nullable = false)]
    pub is_done: Option<bool>,
    /// False restores a cancelled item.
    #[schema(nullable = false)]
    pub is_cancelled: Option<bool>,
    #[schema(nullable = false)]
    pub is_deleted: Option<bool>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewItem {
    /// Made by the app, so that a retry creates nothing.
    pub id: Uuid,
    /// The source to add the item to. If absent, a source of kind `text` records what was entered.
    pub source_id: Option<Uuid>,
    #[serde(rename = "type")]
    pub item_type: ItemType,
    pub title: ItemTitle,
    pub start_at: Option<Timestamp>,
    pub end_at: Option<Timestamp>,
    pub all_day: bool,
    pub due_at: Option<Timestamp>,
    pub child_ids: Vec<Uuid>,
    pub school_id: Option<Uuid>,
    pub notes: Option<ItemNotes>,
    pub location: Option<ItemLocation>,
    pub amount_pence: Option<AmountPence>,
}

pub fn check_time_order(
    start_at: Option<DateTime<Utc>>,
    end_at: Option<DateTime<Utc>>,
) -> ApiResult<()> {
    match (start_at, end_at) {
        (Some(start_at), Some(end_at)) if end_at < start_at => Err(ApiError::invalid_input(
            format!("endAt {end_at} is before startAt {start_at}"),
        )),
        (None, Some(_)) => Err(ApiError::invalid_input("endAt requires startAt")),
        _ => Ok(()),
    }
}
