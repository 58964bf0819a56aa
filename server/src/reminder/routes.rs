//! Push token registration, and the schedule for local notifications.

use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::routes;

use super::device::{DeviceRegistration, store_device};
use super::upcoming::{ReminderSchedule, load_schedule};
use crate::auth::{CurrentMember, CurrentUser};
use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(register_device))
        .routes(routes!(get_reminders))
}

/// Registers a push token until the caller's session ends.
#[utoipa::path(post, path = "/devices", request_body = DeviceRegistration, responses((status = NO_CONTENT)))]
async fn register_device(
    State(app): State<AppState>,
    user: CurrentUser,
    Json(registration): Json<DeviceRegistration>,
) -> ApiResult<StatusCode> {
    store_device(&app, &user, registration).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// How the caller's reminders are delivered, and the next 64 if the app is to schedule them.
#[utoipa::path(get, path = "/reminders", responses((status = OK, body = ReminderSchedule)))]
async fn get_reminders(
    State(app): State<AppState>,
    caller: CurrentMember,
) -> ApiResult<Json<ReminderSchedule>> {
    Ok(Json(load_schedule(&app, caller.member.id).await?))
}
