//! Derives the subscription state from the stored times and the clock.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::entity::household;
use crate::error::{ApiError, ApiResult, ErrorCode};

pub const TRIAL_PERIOD: TimeDelta = TimeDelta::days(7);
const GRACE_PERIOD: TimeDelta = TimeDelta::days(3);

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SubscriptionState {
    Trial,
    Active,
    Grace,
    Expired,
}

pub fn get_subscription_state(
    household: &household::Model,
    now: DateTime<Utc>,
) -> SubscriptionState {
    if household
        .subscription_ends_at
        .is_some_and(|ends_at| now < ends_at)
    {
        SubscriptionState::Active
    } else if household
        .billing_issue_at
        .is_some_and(|issue_at| now < issue_at + GRACE_PERIOD)
    {
        SubscriptionState::Grace
    } else if now < household.trial_ends_at {
        SubscriptionState::Trial
    } else {
        SubscriptionState::Expired
    }
}

pub fn require_subscription(household: &household::Model, now: DateTime<Utc>) -> ApiResult<()> {
    if get_subscription_state(household, now) == SubscriptionState::Expired {
        return Err(ApiError::new(
            ErrorCode::SubscriptionRequired,
            "the household is read-only until it subscribes",
        ));
    }
    Ok(())
}
