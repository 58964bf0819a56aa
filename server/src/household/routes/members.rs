//! The caller's own membership, and the owner's control of the others.

use axum::extract::State;
use axum::response::NoContent;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::{CurrentMember, CurrentOwner, WritableMember};
use crate::error::ApiResult;
use crate::household::member::{self, MembershipEdit};
use crate::household::view::{Household, load_household_view};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path};
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(update_membership, leave_household))
        .routes(routes!(transfer_ownership))
        .routes(routes!(remove_member))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OwnershipTransfer {
    member_id: Uuid,
}

/// Changes the caller's display name or default reminder offsets.
#[utoipa::path(patch, path = "/household/membership", request_body = MembershipEdit, responses((status = OK, body = Household)))]
async fn update_membership(
    State(app): State<AppState>,
    WritableMember(caller): WritableMember,
    Json(input): Json<MembershipEdit>,
) -> ApiResult<Json<Household>> {
    let caller = member::edit_membership(&app, &caller, input).await?;
    Ok(Json(load_household_view(&app, caller).await?))
}

/// Leaves the household. The owner cannot.
#[utoipa::path(delete, path = "/household/membership", responses((status = NO_CONTENT)))]
async fn leave_household(
    State(app): State<AppState>,
    caller: CurrentMember,
) -> ApiResult<NoContent> {
    member::leave_household(&app, &caller).await?;
    Ok(NoContent)
}

/// Makes another member the owner. The caller becomes an adult member.
#[utoipa::path(post, path = "/household/owner", request_body = OwnershipTransfer, responses((status = OK, body = Household)))]
async fn transfer_ownership(
    State(app): State<AppState>,
    CurrentOwner(caller): CurrentOwner,
    Json(input): Json<OwnershipTransfer>,
) -> ApiResult<Json<Household>> {
    let caller = member::transfer_ownership(&app, &caller, input.member_id).await?;
    Ok(Json(load_household_view(&app, caller).await?))
}

/// Removes a member, who loses access, forwarding and reminders at once.
#[utoipa::path(delete, path = "/members/{id}", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn remove_member(
    State(app): State<AppState>,
    CurrentOwner(caller): CurrentOwner,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    member::remove_member(&app, &caller, id).await?;
    Ok(NoContent)
}
