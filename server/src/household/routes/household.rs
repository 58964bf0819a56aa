//! Creates, reads, edits, exports and deletes the caller's household.

use axum::extract::State;
use axum::http::StatusCode;
use axum::http::header::{CONTENT_DISPOSITION, CONTENT_TYPE};
use axum::response::{IntoResponse, NoContent};
use utoipa_axum::routes;

use crate::auth::{CurrentMember, CurrentOwner, CurrentUser, WritableOwner};
use crate::error::ApiResult;
use crate::household::deletion;
use crate::household::export::{self, HouseholdExport};
use crate::household::settings::{HouseholdEdit, edit_household};
use crate::household::setup::{NewHousehold, set_up_household};
use crate::household::view::{Household, load_household_view};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_household))
        .routes(routes!(get_household, update_household, delete_household))
        .routes(routes!(export_household))
        .routes(routes!(export_calendar))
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

/// Changes the household's name, time zone or region.
#[utoipa::path(patch, path = "/household", request_body = HouseholdEdit, responses((status = OK, body = Household)))]
async fn update_household(
    State(app): State<AppState>,
    WritableOwner(caller): WritableOwner,
    Json(input): Json<HouseholdEdit>,
) -> ApiResult<Json<Household>> {
    let caller = edit_household(&app, &caller, input).await?;
    Ok(Json(load_household_view(&app, caller).await?))
}

/// Ends all access to the household at once. Its data is erased in the background.
#[utoipa::path(delete, path = "/household", responses((status = NO_CONTENT)))]
async fn delete_household(
    State(app): State<AppState>,
    CurrentOwner(caller): CurrentOwner,
) -> ApiResult<NoContent> {
    deletion::delete_household(&app, &caller).await?;
    Ok(NoContent)
}

/// The household's data, with the caller's own account and questions.
#[utoipa::path(get, path = "/household/export", responses((status = OK, body = HouseholdExport)))]
async fn export_household(
    State(app): State<AppState>,
    caller: CurrentMember,
) -> ApiResult<impl IntoResponse> {
    let headers = [(CONTENT_DISPOSITION, "attachment; filename=bookbag.json")];
    Ok((headers, Json(export::export_household(&app, caller).await?)))
}

/// The plan's confirmed and done items that have a date, as iCalendar.
#[utoipa::path(get, path = "/household/export.ics", responses((status = OK, body = String, content_type = "text/calendar")))]
async fn export_calendar(
    State(app): State<AppState>,
    caller: CurrentMember,
) -> ApiResult<impl IntoResponse> {
    let headers = [
        (CONTENT_TYPE, "text/calendar; charset=utf-8"),
        (CONTENT_DISPOSITION, "attachment; filename=bookbag.ics"),
    ];
    Ok((
        headers,
        export::export_calendar(&app, &caller.household).await?,
    ))
}
