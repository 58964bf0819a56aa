//! The transaction in which a member changes their household.

use sea_orm::{DatabaseTransaction, DbErr, EntityTrait, TransactionTrait};

use super::store::lock_household;
use crate::auth::CurrentMember;
use crate::entity::member;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::feed::refresh_household_feeds;
use crate::live_update::{Topic, notify_household};
use crate::state::App;

/// Holds the household's lock. Dropping it rolls the change back.
pub struct HouseholdChange {
    pub transaction: DatabaseTransaction,
    /// Read again under the lock, since a concurrent request may have removed or demoted them.
    pub caller: CurrentMember,
}

impl HouseholdChange {
    pub async fn begin(app: &App, caller: &CurrentMember) -> ApiResult<Self> {
        Self::lock(app.database.begin().await?, &caller.member).await
    }

    pub async fn begin_as_owner(app: &App, caller: &CurrentMember) -> ApiResult<Self> {
        let change = Self::begin(app, caller).await?;
        change.caller.require_owner()?;
        Ok(change)
    }

    pub async fn lock(transaction: DatabaseTransaction, member: &member::Model) -> ApiResult<Self> {
        let household = lock_household(&transaction, member.household_id).await?;
        let member = member::Entity::find_by_id(member.id)
            .one(&transaction)
            .await?
            .ok_or_else(|| ApiError::new(ErrorCode::NoHousehold, "the member was removed"))?;
        Ok(Self {
            transaction,
            caller: CurrentMember { member, household },
        })
    }

    pub async fn notify_topics(&self, topics: &[Topic]) -> Result<(), DbErr> {
        notify_household(&self.transaction, self.caller.household.id, topics).await
    }

    /// A feed's items depend on the children and the time zone, so it is read again when they change.
    pub async fn refresh_feeds(&self) -> Result<(), DbErr> {
        refresh_household_feeds(&self.transaction, self.caller.household.id).await
    }

    /// Notifies the `household` topic, which also closes the sockets of removed members.
    pub async fn commit(self) -> ApiResult<CurrentMember> {
        self.notify_topics(&[Topic::Household]).await?;
        self.transaction.commit().await?;
        Ok(self.caller)
    }
}
