//! The one function through which a household's subscription changes.

use chrono::{DateTime, Utc};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, DatabaseTransaction, DbErr, EntityTrait, QueryFilter, Set,
};

use super::{SubscriptionState, get_subscription_state};
use crate::database::upsert_rows;
use crate::entity::{household, subscription};
use crate::feed::refresh_household_feeds;
use crate::source::start_next_queued_source;

/// The caller holds the household's lock. Returns the updated household.
///
/// A household can have several subscriptions, as after a change of owner. The longest counts.
pub async fn save_subscription(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    subscription: subscription::Model,
    now: DateTime<Utc>,
) -> Result<household::Model, DbErr> {
    let household_id = household.id;
    let was_expired = get_subscription_state(household, now) == SubscriptionState::Expired;
    upsert_rows::<subscription::Entity>(transaction, &[subscription]).await?;
    let rows = subscription::Entity::find()
        .filter(subscription::Column::HouseholdId.eq(household_id))
        .all(transaction)
        .await?;
    let longest = rows.iter().max_by_key(|row| row.expires_at);
    let household = household::ActiveModel {
        id: Set(household_id),
        subscription_ends_at: Set(longest.map(|row| row.expires_at)),
        subscription_plan: Set(longest.and_then(|row| row.plan)),
        billing_issue_at: Set(rows.iter().filter_map(|row| row.billing_issue_at).max()),
        ..Default::default()
    };
    let household = household.update(transaction).await?;
    // Only when the household resumes: a second start would process two queued letters at once.
    if was_expired {
        start_next_queued_source(transaction, &household, now).await?;
        refresh_household_feeds(transaction, household_id).await?;
    }
    Ok(household)
}
