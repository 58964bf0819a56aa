//! Receives a purchase, a restore or a renewal from the app.

use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::transaction::apply_transaction;
use crate::auth::CurrentOwner;
use crate::error::ApiResult;
use crate::household::view::{Household, load_household_view};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(submit_transaction))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TransactionInput {
    /// An ES256 JWT of `originalTransactionId`, `householdId`, `plan`, `expiresAt`, `iat` and,
    /// optionally, `billingIssueAt`. Times are in Unix seconds.
    signed_transaction: String,
}

/// Verifies a signed transaction and binds its subscription to the caller's household.
#[utoipa::path(post, path = "/billing/transactions", request_body = TransactionInput, responses((status = OK, body = Household)))]
async fn submit_transaction(
    State(app): State<AppState>,
    CurrentOwner(caller): CurrentOwner,
    Json(input): Json<TransactionInput>,
) -> ApiResult<Json<Household>> {
    let caller = apply_transaction(&app, &caller, &input.signed_transaction).await?;
    Ok(Json(load_household_view(&app, caller).await?))
}
