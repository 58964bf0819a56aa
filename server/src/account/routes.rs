//! The caller's account. These routes need no household, and work in every subscription state.

use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::routes;

use super::view::{Account, load_account_view};
use super::{address, deletion};
use crate::auth::{CurrentUser, EmailCodeInput, EmailInput};
use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::http::client_address::ClientAddress;
use crate::http::extract::Json;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_account, delete_account))
        .routes(routes!(request_address_code))
        .routes(routes!(verify_address))
        .routes(routes!(remove_address))
}

/// The caller's account.
#[utoipa::path(get, path = "/me", responses((status = OK, body = Account)))]
async fn get_account(State(app): State<AppState>, user: CurrentUser) -> ApiResult<Json<Account>> {
    Ok(Json(load_account_view(&app, user.user_id).await?))
}

/// Deletes the caller's account, and their household if they are its only member.
#[utoipa::path(delete, path = "/me", responses((status = NO_CONTENT)))]
async fn delete_account(State(app): State<AppState>, user: CurrentUser) -> ApiResult<NoContent> {
    deletion::delete_account(&app, user.user_id).await?;
    Ok(NoContent)
}

/// Mails a 6-digit code to a further sending address.
#[utoipa::path(post, path = "/me/addresses", request_body = EmailInput, responses((status = NO_CONTENT)))]
async fn request_address_code(
    State(app): State<AppState>,
    user: CurrentUser,
    client: ClientAddress,
    Json(input): Json<EmailInput>,
) -> ApiResult<NoContent> {
    address::request_address_code(&app, user.user_id, &input.email, &client).await?;
    Ok(NoContent)
}

/// Adds the address that the code was mailed to.
#[utoipa::path(post, path = "/me/addresses/verify", request_body = EmailCodeInput, responses((status = OK, body = Account)))]
async fn verify_address(
    State(app): State<AppState>,
    user: CurrentUser,
    Json(input): Json<EmailCodeInput>,
) -> ApiResult<Json<Account>> {
    address::add_address(&app, user.user_id, input.email, &input.code).await?;
    Ok(Json(load_account_view(&app, user.user_id).await?))
}

/// Removes a sending address. The address is in the body, so that it is never in a URL.
#[utoipa::path(post, path = "/me/addresses/remove", request_body = EmailInput, responses((status = OK, body = Account)))]
async fn remove_address(
    State(app): State<AppState>,
    user: CurrentUser,
    Json(input): Json<EmailInput>,
) -> ApiResult<Json<Account>> {
    address::remove_address(&app, user.user_id, &input.email).await?;
    Ok(Json(load_account_view(&app, user.user_id).await?))
}
