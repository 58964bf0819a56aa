//! Reads plan items, and holds the one function through which they are written.

use chrono::{DateTime, Utc};
use sea_orm::{ColumnTrait, ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait, QueryFilter};
use uuid::Uuid;

use super::schedule::derive_due_at;
use crate::database::{build_statement, upsert_rows};
use crate::entity::plan_item::{Column, Entity, Model};
use crate::entity::{household, plan_item_source};
use crate::error::{ApiError, ApiResult};
use crate::live_update::{Topic, notify_household};
use crate::reminder::reschedule_reminders;

/// Inserts or replaces `items`, with their reminders and the live update, in a fixed number of
/// statements. The caller has held the household's lock since before it read them.
pub async fn save_items(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    items: &mut [Model],
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    if items.is_empty() {
        return Ok(());
    }
    items.iter_mut().for_each(derive_due_at);
    upsert_rows::<Entity>(transaction, items).await?;
    refresh_proposal_targets(transaction, items, now).await?;
    reschedule_reminders(transaction, household, items, now).await?;
    notify_household(transaction, household.id, &[Topic::Plan]).await
}

/// Records that the source mentions each of `items`, with the item's current `evidence`.
pub async fn link_to_source(
    transaction: &DatabaseTransaction,
    source_id: Uuid,
    items: &[Model],
) -> Result<(), DbErr> {
    let links: Vec<_> = items
        .iter()
        .map(|item| plan_item_source::Model {
            plan_item_id: item.id,
            source_id,
            evidence: item.evidence.clone(),
        })
        .collect();
    upsert_rows::<plan_item_source::Entity>(transaction, &links).await
}

/// Deletes those of `item_ids` that only the source mentions and no member has edited. Unlike a
/// member's deletion, this leaves no row to stop the item from being added again.
pub async fn remove_unused_items(
    transaction: &DatabaseTransaction,
    household_id: Uuid,
    source_id: Uuid,
    item_ids: &[Uuid],
) -> Result<(), DbErr> {
    if item_ids.is_empty() {
        return Ok(());
    }
    let statement = build_statement(
        "DELETE FROM plan_item
         WHERE id = ANY($1) AND field_edits = '{}' AND reminder_offsets = '{}' AND NOT has_open_proposal
             AND NOT EXISTS (SELECT FROM plan_item_source WHERE plan_item_id = plan_item.id AND source_id <> $2)",
        [item_ids.to_vec().into(), source_id.into()],
    );
    transaction.execute_raw(statement).await?;
    notify_household(transaction, household_id, &[Topic::Plan]).await
}

async fn refresh_proposal_targets(
    transaction: &DatabaseTransaction,
    items: &[Model],
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let target_ids: Vec<Uuid> = items
        .iter()
        .filter_map(|item| item.proposal_target_id)
        .collect();
    if target_ids.is_empty() {
        return Ok(());
    }
    let statement = build_statement(
        "UPDATE plan_item AS target
         SET updated_at = greatest(updated_at, $2), has_open_proposal = EXISTS (
             SELECT FROM plan_item WHERE proposal_target_id = target.id AND deleted_at IS NULL)
         WHERE id = ANY($1)",
        [target_ids.into(), now.into()],
    );
    transaction.execute_raw(statement).await?;
    Ok(())
}

pub async fn find_item(
    connection: &impl ConnectionTrait,
    household_id: Uuid,
    item_id: Uuid,
) -> ApiResult<Model> {
    Entity::find_by_id(item_id)
        .filter(Column::HouseholdId.eq(household_id))
        .one(connection)
        .await?
        .ok_or_else(|| ApiError::not_found("item"))
}
