//! Sign-in by email, Apple and Google, refresh and sign-out.

use axum::extract::State;
use axum::response::NoContent;
use sea_orm::TransactionTrait;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::email_code::{self, CodePurpose};
use super::identity::{IdentitySignIn, sign_in_with_identity};
use super::identity_token::is_configured;
use super::session::{self, Session};
use super::user::find_or_create_user;
use crate::entity::user_identity::Provider;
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
        .routes(routes!(get_providers))
        .routes(routes!(sign_in_with_apple))
        .routes(routes!(sign_in_with_google))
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

#[derive(Serialize, ToSchema)]
struct Providers {
    apple: bool,
    google: bool,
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

/// The identity providers that this server is configured for.
#[utoipa::path(get, path = "/auth/providers", security(()), responses((status = OK, body = Providers)))]
async fn get_providers(State(app): State<AppState>) -> Json<Providers> {
    Json(Providers {
        apple: is_configured(&app.config, Provider::Apple),
        google: is_configured(&app.config, Provider::Google),
    })
}

/// Exchanges an Apple identity token for a session.
#[utoipa::path(post, path = "/auth/apple", security(()), request_body = IdentitySignIn, responses((status = OK, body = Session)))]
async fn sign_in_with_apple(
    State(app): State<AppState>,
    Json(input): Json<IdentitySignIn>,
) -> ApiResult<Json<Session>> {
    Ok(Json(
        sign_in_with_identity(&app, Provider::Apple, input).await?,
    ))
}

/// Exchanges a Google ID token for a session.
#[utoipa::path(post, path = "/auth/google", security(()), request_body = IdentitySignIn, responses((status = OK, body = Session)))]
async fn sign_in_with_google(
    State(app): State<AppState>,
    Json(input): Json<IdentitySignIn>,
) -> ApiResult<Json<Session>> {
    Ok(Json(
        sign_in_with_identity(&app, Provider::Google, input).await?,
    ))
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
