//! A source's changes of status. Each applies only from the expected status, so it happens once.

use chrono::{DateTime, Utc};
use sea_orm::sea_query::Expr;
use sea_orm::{
    ColumnTrait, DatabaseTransaction, DbErr, EntityTrait, QueryFilter, QueryOrder, QuerySelect,
    TransactionTrait, UpdateMany,
};
use uuid::Uuid;

use crate::billing::{SubscriptionState, get_subscription_state};
use crate::entity::household;
use crate::entity::source::{self, Column, SourceKind, SourceStatus};
use crate::household::store::try_lock_household;
use crate::job::{Job, enqueue_job};
use crate::live_update::{Topic, notify_household};
use crate::state::App;

/// Starts the oldest source that arrived while the household was read-only. Each one that ends
/// starts the next, so that a correction follows its letter. The caller holds the household's lock.
pub async fn start_next_queued_source(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    if get_subscription_state(household, now) == SubscriptionState::Expired {
        return Ok(());
    }
    let oldest_id = source::Entity::find()
        .select_only()
        .column(Column::Id)
        .filter(Column::HouseholdId.eq(household.id))
        .filter(Column::Status.eq(SourceStatus::Queued))
        .order_by_asc(Column::ReceivedAt)
        .order_by_asc(Column::Id)
        .into_tuple()
        .one(transaction)
        .await?;
    if let Some(source_id) = oldest_id {
        start_processing(transaction, household.id, source_id, SourceStatus::Queued).await?;
        notify_household(transaction, household.id, &[Topic::Household]).await?;
    }
    Ok(())
}

pub(super) async fn retry_source(
    app: &App,
    household_id: Uuid,
    source_id: Uuid,
) -> Result<(), DbErr> {
    let transaction = app.database.begin().await?;
    start_processing(&transaction, household_id, source_id, SourceStatus::Failed).await?;
    transaction.commit().await
}

pub async fn mark_source_failed(app: &App, source_id: Uuid) -> anyhow::Result<()> {
    let Some(source) = source::Entity::find_by_id(source_id)
        .one(&app.database)
        .await?
    else {
        return Ok(());
    };
    let transaction = app.database.begin().await?;
    let Some(household) = try_lock_household(&transaction, source.household_id).await? else {
        return Ok(());
    };
    let update = build_transition(source_id, SourceStatus::Processing, SourceStatus::Failed);
    if apply_transition(&transaction, household.id, update).await? {
        start_next_queued_source(&transaction, &household, app.now()).await?;
    }
    Ok(transaction.commit().await?)
}

/// For a source that has gained an item since it was processed.
pub async fn mark_empty_source_done(
    transaction: &DatabaseTransaction,
    source: &source::Model,
) -> Result<(), DbErr> {
    let update = build_transition(source.id, SourceStatus::Empty, SourceStatus::Done);
    apply_transition(transaction, source.household_id, update).await?;
    Ok(())
}

/// A feed's source is never read as a letter.
async fn start_processing(
    transaction: &DatabaseTransaction,
    household_id: Uuid,
    source_id: Uuid,
    from: SourceStatus,
) -> Result<(), DbErr> {
    let update = build_transition(source_id, from, SourceStatus::Processing)
        .filter(Column::Kind.ne(SourceKind::Feed));
    if apply_transition(transaction, household_id, update).await? {
        enqueue_job(transaction, Job::ProcessSource { source_id }).await?;
    }
    Ok(())
}

pub(super) fn build_transition(
    source_id: Uuid,
    from: SourceStatus,
    to: SourceStatus,
) -> UpdateMany<source::Entity> {
    let error = (to == SourceStatus::Failed).then_some("processing_failed");
    source::Entity::update_many()
        .col_expr(Column::Status, Expr::value(to))
        .col_expr(Column::Error, Expr::value(error))
        .filter(Column::Id.eq(source_id))
        .filter(Column::Status.eq(from))
}

/// Returns false if the source was deleted, or another job or request has changed its status.
pub(super) async fn apply_transition(
    transaction: &DatabaseTransaction,
    household_id: Uuid,
    update: UpdateMany<source::Entity>,
) -> Result<bool, DbErr> {
    let result = update
        .filter(Column::HouseholdId.eq(household_id))
        .exec(transaction)
        .await?;
    if result.rows_affected == 0 {
        return Ok(false);
    }
    notify_household(transaction, household_id, &[Topic::Sources]).await?;
    Ok(true)
}
