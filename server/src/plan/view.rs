//! A plan item as one member sees it.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entity::plan_item::{Evidence, ItemState, ItemType, Model, ProposalKind, Review};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanItem {
    id: Uuid,
    /// The newest source that mentions the item.
    #[schema(required)]
    source_id: Option<Uuid>,
    #[serde(rename = "type")]
    item_type: ItemType,
    title: String,
    #[schema(required)]
    start_at: Option<DateTime<Utc>>,
    /// For an all-day event, the midnight after its last day.
    #[schema(required)]
    end_at: Option<DateTime<Utc>>,
    all_day: bool,
    #[schema(required)]
    due_at: Option<DateTime<Utc>>,
    child_ids: Vec<Uuid>,
    #[schema(required)]
    school_id: Option<Uuid>,
    #[schema(required)]
    notes: Option<String>,
    #[schema(required)]
    location: Option<String>,
    #[schema(required)]
    amount_pence: Option<i32>,
    confidence: f64,
    state: ItemState,
    is_confirmed: bool,
    is_done: bool,
    is_cancelled: bool,
    is_deleted: bool,
    #[schema(required)]
    external_uid: Option<String>,
    #[schema(required)]
    series_id: Option<Uuid>,
    #[schema(required)]
    assignee_id: Option<Uuid>,
    #[schema(required)]
    done_by: Option<Uuid>,
    #[schema(required)]
    evidence: Option<Evidence>,
    #[schema(required)]
    review: Option<Review>,
    /// Set when this is a proposal to change another item, which belongs in the review queue only.
    #[schema(required)]
    proposal: Option<Proposal>,
    has_open_proposal: bool,
    /// The caller's own offsets for this item. Null means their default.
    #[schema(required)]
    reminder_offset_days: Option<Vec<i16>>,
    updated_at: DateTime<Utc>,
    /// A member id. Null after a change by extraction or a feed.
    #[schema(required)]
    updated_by: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Proposal {
    kind: ProposalKind,
    target_item_id: Uuid,
}

impl PlanItem {
    pub fn new(item: Model, member_id: Uuid) -> Self {
        Self {
            state: item.get_state(),
            reminder_offset_days: item
                .reminder_offsets
                .get_days(member_id)
                .map(<[i16]>::to_vec),
            id: item.id,
            source_id: item.source_id,
            item_type: item.item_type,
            title: item.title,
            start_at: item.start_at,
            end_at: item.end_at,
            all_day: item.all_day,
            due_at: item.due_at,
            child_ids: item.child_ids,
            school_id: item.school_id,
            notes: item.notes,
            location: item.location,
            amount_pence: item.amount_pence,
            confidence: item.confidence,
            is_confirmed: item.confirmed_at.is_some(),
            is_done: item.done_at.is_some(),
            is_cancelled: item.cancelled_at.is_some(),
            is_deleted: item.deleted_at.is_some(),
            external_uid: item.external_uid,
            series_id: item.series_id,
            assignee_id: item.assignee_id,
            done_by: item.done_by,
            evidence: item.evidence,
            review: item.review.filter(|_| item.confirmed_at.is_none()),
            proposal: item.proposal_kind.zip(item.proposal_target_id).map(
                |(kind, target_item_id)| Proposal {
                    kind,
                    target_item_id,
                },
            ),
            has_open_proposal: item.has_open_proposal,
            updated_at: item.updated_at,
            updated_by: item.updated_by,
        }
    }
}
