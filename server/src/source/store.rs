//! Stores a new source together with its job, and reads stored ones.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait, IntoActiveModel,
    QueryFilter, QueryOrder, QuerySelect, QueryTrait,
};
use uuid::Uuid;

use crate::billing::{SubscriptionState, get_subscription_state};
use crate::entity::plan_item::{self, Evidence};
use crate::entity::source::{self, SourceKind, SourceStatus};
use crate::entity::{household, plan_item_source, source_file};
use crate::error::{ApiError, ApiResult};
use crate::job::{Job, enqueue_job};
use crate::live_update::{Topic, notify_household};

/// A source with no metadata. It is `Queued` while the household is read-only.
pub fn build_source(
    household: &household::Model,
    kind: SourceKind,
    body_text: String,
    now: DateTime<Utc>,
) -> source::Model {
    let status = match get_subscription_state(household, now) {
        SubscriptionState::Expired => SourceStatus::Queued,
        _ => SourceStatus::Processing,
    };
    source::Model {
        id: Uuid::now_v7(),
        household_id: household.id,
        member_id: None,
        school_id: None,
        kind,
        status,
        error: None,
        sender_address: None,
        subject: None,
        body_text,
        original_sender: None,
        original_date: None,
        delivery_hash: None,
        received_at: now,
    }
}

/// Inserts `source`, and queues its processing if its status is `Processing`. Returns false, and
/// does nothing, if a source with its `id` or its `delivery_hash` is already stored.
pub async fn store_source(
    transaction: &DatabaseTransaction,
    source: &source::Model,
) -> Result<bool, DbErr> {
    let row_count = source::Entity::insert(source.clone().into_active_model())
        .on_conflict(OnConflict::new().do_nothing().to_owned())
        .exec_without_returning(transaction)
        .await?;
    if row_count == 0 {
        return Ok(false);
    }
    if source.status == SourceStatus::Processing {
        enqueue_job(
            transaction,
            Job::ProcessSource {
                source_id: source.id,
            },
        )
        .await?;
    }
    notify_household(transaction, source.household_id, &[Topic::Sources]).await?;
    Ok(true)
}

pub(super) async fn find_source(
    connection: &impl ConnectionTrait,
    household_id: Uuid,
    source_id: Uuid,
) -> ApiResult<source::Model> {
    source::Entity::find_by_id(source_id)
        .filter(source::Column::HouseholdId.eq(household_id))
        .one(connection)
        .await?
        .ok_or_else(|| ApiError::not_found("source"))
}

pub(super) async fn list_files(
    connection: &impl ConnectionTrait,
    source_id: Uuid,
) -> Result<Vec<source_file::Model>, DbErr> {
    source_file::Entity::find()
        .filter(source_file::Column::SourceId.eq(source_id))
        .order_by_asc(source_file::Column::Position)
        .all(connection)
        .await
}

/// The items that the source mentions, deleted ones too, each with its evidence in that source.
pub async fn list_linked_items(
    connection: &impl ConnectionTrait,
    source_id: Uuid,
) -> Result<Vec<(plan_item::Model, Option<Evidence>)>, DbErr> {
    let links =
        plan_item_source::Entity::find().filter(plan_item_source::Column::SourceId.eq(source_id));
    let item_ids = links
        .clone()
        .select_only()
        .column(plan_item_source::Column::PlanItemId)
        .into_query();
    let items = plan_item::Entity::find()
        .filter(plan_item::Column::Id.in_subquery(item_ids))
        .order_by_asc(plan_item::Column::ExtractedDate)
        .order_by_asc(plan_item::Column::Id)
        .all(connection)
        .await?;
    let mut evidence_by_item: HashMap<_, _> = links
        .all(connection)
        .await?
        .into_iter()
        .map(|link| (link.plan_item_id, link.evidence))
        .collect();
    let attach_evidence = |item: plan_item::Model| {
        let evidence = evidence_by_item.remove(&item.id).flatten();
        (item, evidence)
    };
    Ok(items.into_iter().map(attach_evidence).collect())
}
