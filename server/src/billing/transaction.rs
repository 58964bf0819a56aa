//! Verifies a signed transaction, and binds its subscription to one household.

use chrono::serde::{ts_seconds, ts_seconds_option};
use chrono::{DateTime, Datelike, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use sea_orm::{DatabaseTransaction, DbErr, EntityTrait};
use serde::Deserialize;
use uuid::Uuid;

use super::store::save_subscription;
use crate::auth::CurrentMember;
use crate::database::lock_key;
use crate::entity::household::{self, SubscriptionPlan};
use crate::entity::subscription;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::household::change::HouseholdChange;
use crate::input::{check_year, clean_line, define_text_type};
use crate::state::App;

define_text_type!(TransactionId, clean_line, 1..=255);

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct TransactionClaims {
    /// The same in every renewal of one subscription.
    original_transaction_id: TransactionId,
    /// The household for which the subscription was bought.
    household_id: Uuid,
    plan: SubscriptionPlan,
    #[serde(with = "ts_seconds")]
    expires_at: DateTime<Utc>,
    #[serde(default, with = "ts_seconds_option")]
    billing_issue_at: Option<DateTime<Utc>>,
    #[serde(rename = "iat", with = "ts_seconds")]
    signed_at: DateTime<Utc>,
}

pub fn parse_public_key(pem: &str) -> jsonwebtoken::errors::Result<DecodingKey> {
    DecodingKey::from_ec_pem(pem.as_bytes())
}

/// A transaction that was signed before the stored one changes nothing.
pub async fn apply_transaction(
    app: &App,
    caller: &CurrentMember,
    signed_transaction: &str,
) -> ApiResult<CurrentMember> {
    let claims = verify_transaction(app, signed_transaction)?;
    let received = subscription::Model {
        original_transaction_id: claims.original_transaction_id.0,
        household_id: caller.household.id,
        plan: Some(claims.plan),
        expires_at: claims.expires_at,
        billing_issue_at: claims.billing_issue_at,
        signed_at: claims.signed_at,
    };
    let mut change = HouseholdChange::begin_as_owner(app, caller).await?;
    let transaction = &change.transaction;
    lock_key(transaction, &received.original_transaction_id).await?;
    let stored = subscription::Entity::find_by_id(&received.original_transaction_id)
        .one(transaction)
        .await?;

    // A subscription outlives a deleted household, and can then be restored in another.
    let bound_id = stored
        .as_ref()
        .map_or(claims.household_id, |stored| stored.household_id);
    if bound_id != received.household_id && is_live_household(transaction, bound_id).await? {
        return Err(ApiError::new(
            ErrorCode::TransactionInUse,
            "the subscription belongs to another household",
        ));
    }
    let get_order =
        |row: &subscription::Model| (row.signed_at, row.expires_at, row.billing_issue_at);
    if stored.is_none_or(|stored| get_order(&stored) < get_order(&received)) {
        change.caller.household =
            save_subscription(transaction, &change.caller.household, received, app.now()).await?;
    }
    change.commit().await
}

fn verify_transaction(app: &App, signed_transaction: &str) -> ApiResult<TransactionClaims> {
    let Some(public_key) = &app.config.billing_public_key else {
        return Err(ApiError::new(
            ErrorCode::BillingUnavailable,
            "BILLING_PUBLIC_KEY is not set",
        ));
    };
    // A transaction has no `exp`: one for a period that has ended is still a true record.
    let mut validation = Validation::new(Algorithm::ES256);
    validation.required_spec_claims.clear();
    validation.validate_exp = false;
    let claims =
        jsonwebtoken::decode::<TransactionClaims>(signed_transaction, public_key, &validation)
            .map_err(build_refusal)?
            .claims;
    for time in [claims.expires_at, claims.signed_at]
        .into_iter()
        .chain(claims.billing_issue_at)
    {
        check_year(time.year()).map_err(build_refusal)?;
    }
    Ok(claims)
}

fn build_refusal(cause: impl std::fmt::Display) -> ApiError {
    ApiError::new(
        ErrorCode::InvalidTransaction,
        format!("signedTransaction is invalid: {cause}"),
    )
}

async fn is_live_household(
    transaction: &DatabaseTransaction,
    household_id: Uuid,
) -> Result<bool, DbErr> {
    let household = household::Entity::find_by_id(household_id)
        .one(transaction)
        .await?;
    Ok(household.is_some_and(|household| household.deleted_at.is_none()))
}
