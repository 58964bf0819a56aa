//! Deletes a household: access ends in the request, and a periodic task erases the data.

use chrono::{DateTime, Utc};
use sea_orm::{ColumnTrait, ConnectionTrait, DbErr, EntityTrait, QueryFilter};

use super::change::HouseholdChange;
use crate::auth::CurrentMember;
use crate::database::build_statement;
use crate::entity::household;
use crate::error::ApiResult;
use crate::state::App;

pub async fn delete_household(app: &App, caller: &CurrentMember) -> ApiResult<()> {
    let change = HouseholdChange::begin_as_owner(app, caller).await?;
    mark_household_deleted(&change, app.now()).await?;
    change.commit().await?;
    Ok(())
}

/// Its members, and any subscription that they pay for, are free to join another household at once.
pub async fn mark_household_deleted(
    change: &HouseholdChange,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let statement = build_statement(
        "WITH deleted_invites AS (DELETE FROM invite WHERE household_id = $1),
             deleted_subscriptions AS (DELETE FROM subscription WHERE household_id = $1),
             deleted_members AS (DELETE FROM member WHERE household_id = $1)
         UPDATE household SET deleted_at = $2 WHERE id = $1",
        [change.caller.household.id.into(), now.into()],
    );
    change.transaction.execute_raw(statement).await?;
    Ok(())
}

/// Every other row cascades from the household's. This runs on a timer, not from the job queue, so
/// that it outlasts an outage of any length and leaves no job that names the household.
pub async fn erase_deleted_households(app: &App) -> anyhow::Result<()> {
    household::Entity::delete_many()
        .filter(household::Column::DeletedAt.is_not_null())
        .exec(&app.database)
        .await?;
    Ok(())
}
