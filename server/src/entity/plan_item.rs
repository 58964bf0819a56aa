//! An event, deadline or to-do. Write it through `plan::store::save_items` only.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Debug, Clone, PartialEq, DeriveEntityModel, Serialize)]
#[sea_orm(table_name = "plan_item")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub household_id: Uuid,
    pub item_type: ItemType,
    pub title: String,
    pub start_at: Option<DateTimeUtc>,
    pub end_at: Option<DateTimeUtc>,
    pub all_day: bool,
    pub due_at: Option<DateTimeUtc>,
    pub child_ids: Vec<Uuid>,
    pub school_id: Option<Uuid>,
    pub notes: Option<String>,
    pub location: Option<String>,
    pub amount_pence: Option<i32>,
    pub confidence: f64,
    #[sea_orm(column_type = "JsonBinary")]
    pub review: Option<Review>,
    pub external_uid: Option<String>,
    pub series_id: Option<Uuid>,
    pub assignee_id: Option<Uuid>,
    #[sea_orm(column_type = "JsonBinary")]
    pub reminder_offsets: ReminderOffsets,
    pub source_id: Option<Uuid>,
    #[sea_orm(column_type = "JsonBinary")]
    pub evidence: Option<Evidence>,
    pub proposal_kind: Option<ProposalKind>,
    pub proposal_target_id: Option<Uuid>,
    pub has_open_proposal: bool,
    pub extracted_type: ItemType,
    pub extracted_title: String,
    pub extracted_date: Option<Date>,
    pub extracted_time: Option<Time>,
    pub extracted_school_id: Option<Uuid>,
    pub extracted_child_ids: Vec<Uuid>,
    #[sea_orm(column_type = "JsonBinary")]
    pub field_edits: FieldEdits,
    pub confirmed_at: Option<DateTimeUtc>,
    pub done_at: Option<DateTimeUtc>,
    pub done_by: Option<Uuid>,
    pub cancelled_at: Option<DateTimeUtc>,
    pub deleted_at: Option<DateTimeUtc>,
    pub created_at: DateTimeUtc,
    pub updated_at: DateTimeUtc,
    pub updated_by: Option<Uuid>,
}

#[derive(Debug, Clone, Copy, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}

impl Model {
    pub fn get_state(&self) -> ItemState {
        if self.cancelled_at.is_some() {
            ItemState::Cancelled
        } else if self.done_at.is_some() {
            ItemState::Done
        } else if self.confirmed_at.is_some() {
            ItemState::Confirmed
        } else {
            ItemState::NeedsReview
        }
    }

    /// When the event starts, or when the deadline or to-do is due.
    pub fn get_scheduled_at(&self) -> Option<DateTimeUtc> {
        match self.item_type {
            ItemType::Event => self.start_at,
            ItemType::Deadline | ItemType::Todo => self.due_at,
        }
    }

    /// Whether the item is still to happen or to be done, and is not a proposal.
    pub fn is_open(&self) -> bool {
        self.deleted_at.is_none()
            && self.cancelled_at.is_none()
            && self.done_at.is_none()
            && self.proposal_kind.is_none()
    }

    /// Whether a member has edited `field`. Extraction and feeds leave such a field alone.
    pub fn is_edited(&self, field: Field) -> bool {
        self.field_edits.0.contains_key(&field)
    }
}

#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    Hash,
    EnumIter,
    DeriveActiveEnum,
    Serialize,
    Deserialize,
    ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ItemType {
    Event,
    Deadline,
    Todo,
}

#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    Hash,
    EnumIter,
    DeriveActiveEnum,
    Serialize,
    Deserialize,
    ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ProposalKind {
    Move,
    Cancel,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ItemState {
    NeedsReview,
    Confirmed,
    Done,
    Cancelled,
}

/// The words of a source that an item was read from, with their context.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
pub struct Evidence {
    /// UTF-16 offset of `text` in the source's `bodyText`.
    pub start: u32,
    pub end: u32,
    pub before: String,
    pub text: String,
    pub after: String,
}

/// The open question about an item that needs review.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Review {
    pub reason: ReviewReason,
    pub candidate_dates: Vec<NaiveDate>,
    #[schema(required)]
    pub audience_label: Option<String>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReviewReason {
    WeekdayMismatch,
    ToBeConfirmed,
    StaleRelativeDate,
    AmbiguousDate,
    OtherYearGroup,
    UnknownSchool,
    UnknownChild,
    LowConfidence,
}

/// The unit in which concurrent edits are merged.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Field {
    ItemType,
    Title,
    /// `start_at`, `end_at` and `all_day` together.
    Schedule,
    DueAt,
    ChildIds,
    SchoolId,
    Notes,
    Location,
    AmountPence,
    AssigneeId,
    IsConfirmed,
    IsDone,
    IsCancelled,
    IsDeleted,
}

/// The position of an edit in the merge order: the later time wins, then the greater id.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
pub struct EditVersion {
    pub edited_at: DateTimeUtc,
    pub edit_id: Uuid,
}

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, FromJsonQueryResult)]
pub struct FieldEdits(pub BTreeMap<Field, EditVersion>);

/// Each member's own reminder offsets for one item, by member id.
#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, FromJsonQueryResult)]
pub struct ReminderOffsets(pub BTreeMap<Uuid, MemberOffsets>);

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
pub struct MemberOffsets {
    /// `None` when the member went back to their default.
    pub days: Option<Vec<i16>>,
    pub version: EditVersion,
}

impl ReminderOffsets {
    pub fn get_days(&self, member_id: Uuid) -> Option<&[i16]> {
        self.0.get(&member_id)?.days.as_deref()
    }
}
