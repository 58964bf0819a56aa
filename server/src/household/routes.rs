//! Creates and reads the caller's household.

use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::routes;

use super::setup::{NewHousehold, set_up_household};
use super::view::{Household, load_household_view};
use crate::auth::{CurrentMember, CurrentUser};
use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_household))
        .routes(routes!(get_household))
}

/// Creates a household that the caller owns, and starts its trial.
#[utoipa::path(post, path = "/households", request_body = NewHousehold, responses((status = CREATED, body = Household)))]
async fn create_household(
    State(app): State<AppState>,
    user: CurrentUser,
    Json(input): Json<NewHousehold>,
) -> ApiResult<(StatusCode, Json<Household>)> {
    let caller = set_up_household(&app, user.user_id, input).await?;
    Ok((
        StatusCode::CREATED,
        Json(load_household_view(&app, caller).await?),
    ))
}

/// The caller's household.
#[utoipa::path(get, path = "/household", responses((status = OK, body = Household)))]
async fn get_household(
    State(app): State<AppState>,
    caller: CurrentMember,
) -> ApiResult<Json<Household>> {
    Ok(Json(load_household_view(&app, caller).await?))
}
