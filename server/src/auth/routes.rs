//! Email sign-in, refresh and sign-out.

use axum::extract::State;
use axum::response::NoContent;
use sea_orm::TransactionTrait;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::email_code::{self, CodePurpose};
use super::session::{self, Session};
use super::user::find_or_create_user;
use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::http::client_address::ClientAddress;
use crate::http::extract::Json;
use crate::input::EmailAddress;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(request_sign_in_code))
        .routes(routes!(verify_sign_in_code))
        .routes(routes!(refresh_session))
        .routes(routes!(sign_out))
}

#[derive(Deserialize, ToSchema)]
pub struct EmailInput {
    pub email: EmailAddress,
}

#[derive(Deserialize, ToSchema)]
pub struct EmailCodeInput {
    pub email: EmailAddress,
    pub code: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RefreshTokenInput {
    refresh_token: String,
}

/// Mails a 6-digit sign-in code.
#[utoipa::path(post, path = "/auth/email", security(()), request_body = EmailInput, responses((status = NO_CONTENT)))]
async fn request_sign_in_code(
    State(app): State<AppState>,
    client: ClientAddress,
    Json(input): Json<EmailInput>,
) -> ApiResult<NoContent> {
    email_code::request_code(&app, &input.email, CodePurpose::SignIn, &client).await?;
    Ok(NoContent)
}

/// Exchanges a sign-in code for a session. The first sign-in creates the user.
#[utoipa::path(post, path = "/auth/verify", security(()), request_body = EmailCodeInput, responses((status = OK, body = Session)))]
async fn verify_sign_in_code(
    State(app): State<AppState>,
    Json(input): Json<EmailCodeInput>,
) -> ApiResult<Json<Session>> {
    email_code::consume_code(&app, &input.email, CodePurpose::SignIn, &input.code).await?;
    let transaction = app.database.begin().await?;
    let user_id = find_or_create_user(&transaction, &input.email, app.now()).await?;
    let session = session::create_session(&app, &transaction, user_id).await?;
    transaction.commit().await?;
    Ok(Json(session))
}

/// Exchanges a refresh token for a new pair of tokens.
#[utoipa::path(post, path = "/auth/refresh", security(()), request_body = RefreshTokenInput, responses((status = OK, body = Session)))]
async fn refresh_session(
    State(app): State<AppState>,
    Json(input): Json<RefreshTokenInput>,
) -> ApiResult<Json<Session>> {
    Ok(Json(
        session::rotate_refresh_token(&app, &input.refresh_token).await?,
    ))
}

/// Revokes the session's refresh tokens and push tokens.
#[utoipa::path(post, path = "/auth/sign-out", security(()), request_body = RefreshTokenInput, responses((status = NO_CONTENT)))]
async fn sign_out(
    State(app): State<AppState>,
    Json(input): Json<RefreshTokenInput>,
) -> ApiResult<NoContent> {
    session::delete_session(&app, &input.refresh_token).await?;
    Ok(NoContent)
}
