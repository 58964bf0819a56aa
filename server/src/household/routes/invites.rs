//! Sends, revokes and accepts invites.

use axum::extract::State;
use axum::http::StatusCode;
use axum::response::NoContent;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::{CurrentOwner, CurrentUser, WritableOwner};
use crate::error::ApiResult;
use crate::household::invite::{self, Invite, InviteAcceptance, NewInvite};
use crate::household::view::{Household, load_household_view};
use crate::http::ApiRouter;
use crate::http::client_address::ClientAddress;
use crate::http::extract::{Json, Path};
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_invite))
        .routes(routes!(resend_invite))
        .routes(routes!(revoke_invite))
        .routes(routes!(accept_invite))
}

/// Mails an invite with a 6-character code that is valid for 7 days.
#[utoipa::path(post, path = "/invites", request_body = NewInvite, responses((status = CREATED, body = Invite)))]
async fn create_invite(
    State(app): State<AppState>,
    WritableOwner(caller): WritableOwner,
    Json(input): Json<NewInvite>,
) -> ApiResult<(StatusCode, Json<Invite>)> {
    let invite = invite::create_invite(&app, &caller, input).await?;
    Ok((StatusCode::CREATED, Json(invite)))
}

/// Mails a pending or expired invite again, valid for 7 days from now.
#[utoipa::path(post, path = "/invites/{id}/resend", params(("id" = Uuid, Path)), responses((status = OK, body = Invite)))]
async fn resend_invite(
    State(app): State<AppState>,
    WritableOwner(caller): WritableOwner,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Invite>> {
    Ok(Json(invite::resend_invite(&app, &caller, id).await?))
}

/// Revokes a pending or expired invite.
#[utoipa::path(delete, path = "/invites/{id}", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn revoke_invite(
    State(app): State<AppState>,
    CurrentOwner(caller): CurrentOwner,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    invite::revoke_invite(&app, &caller, id).await?;
    Ok(NoContent)
}

/// Joins the inviting household. After `already_member` or `subscription_required`, the invite stays valid.
#[utoipa::path(post, path = "/invites/accept", request_body = InviteAcceptance, responses((status = OK, body = Household)))]
async fn accept_invite(
    State(app): State<AppState>,
    user: CurrentUser,
    client: ClientAddress,
    Json(input): Json<InviteAcceptance>,
) -> ApiResult<Json<Household>> {
    let caller = invite::accept_invite(&app, user.user_id, &client, input).await?;
    Ok(Json(load_household_view(&app, caller).await?))
}
