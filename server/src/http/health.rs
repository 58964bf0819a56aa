//! Probes for a load balancer or an orchestrator.

use axum::extract::State;
use utoipa_axum::routes;

use super::ApiRouter;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(check_liveness))
        .routes(routes!(check_readiness))
}

/// Succeeds while the process is running.
#[utoipa::path(get, path = "/livez", security(()), responses((status = OK)))]
async fn check_liveness() {}

/// Succeeds while the database answers.
#[utoipa::path(get, path = "/readyz", security(()), responses((status = OK)))]
async fn check_readiness(State(app): State<AppState>) -> ApiResult<()> {
    app.database
        .ping()
        .await
        .map_err(|_| ApiError::new(ErrorCode::Unavailable, "the database is unavailable"))
}
