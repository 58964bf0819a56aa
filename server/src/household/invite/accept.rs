//! A signed-in user redeems an invite.

use sea_orm::{
    ActiveModelTrait, ColumnTrait, EntityTrait, IntoActiveModel, QueryFilter, Set, TransactionTrait,
};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::is_pending;
use crate::auth::CurrentMember;
use crate::auth::user::list_addresses;
use crate::billing::require_subscription;
use crate::entity::invite::{Column, Entity, Model};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::household::change::HouseholdChange;
use crate::household::member::{DisplayName, insert_member};
use crate::household::store::{find_membership, try_lock_household};
use crate::http::client_address::ClientAddress;
use crate::input::EmailAddress;
use crate::rate_limit::RateLimit;
use crate::reminder::reschedule_household;
use crate::state::App;

const ATTEMPTS_PER_ADDRESS: RateLimit = RateLimit::per_hour("invite_attempts_per_address", 10);
const ATTEMPTS_PER_USER: RateLimit = RateLimit::per_hour("invite_attempts_per_user", 10);
/// Generous, because a mobile network puts many phones behind one address.
const ATTEMPTS_PER_CLIENT: RateLimit = RateLimit::per_hour("invite_attempts_per_client", 60);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InviteAcceptance {
    /// Letter case, spaces and dashes are ignored.
    code: String,
    display_name: DisplayName,
    /// The address that the invite was sent to, if it is not one of the caller's own.
    #[schema(nullable = false)]
    invited_email: Option<EmailAddress>,
}

pub async fn accept_invite(
    app: &App,
    user_id: Uuid,
    client: &ClientAddress,
    input: InviteAcceptance,
) -> ApiResult<CurrentMember> {
    ATTEMPTS_PER_CLIENT.count_request(app, &client.0).await?;
    ATTEMPTS_PER_USER
        .count_request(app, &user_id.to_string())
        .await?;
    let mut addresses = list_addresses(&app.database, user_id).await?;
    // The address's own user is exempt, so that a stranger's guesses cannot lock them out.
    if let Some(EmailAddress(email)) = input.invited_email
        && !addresses.contains(&email)
    {
        ATTEMPTS_PER_ADDRESS.count_request(app, &email).await?;
        addresses.push(email);
    }
    let code = input
        .code
        .replace(|character: char| !character.is_ascii_alphanumeric(), "");
    let invite = Entity::find()
        .filter(Column::Email.is_in(addresses))
        .filter(Column::Code.eq(code.to_ascii_uppercase()))
        .one(&app.database)
        .await?
        .ok_or_else(build_refusal)?;
    join_household(app, user_id, invite, input.display_name).await
}

async fn join_household(
    app: &App,
    user_id: Uuid,
    invite: Model,
    display_name: DisplayName,
) -> ApiResult<CurrentMember> {
    let transaction = app.database.begin().await?;
    let household = try_lock_household(&transaction, invite.household_id)
        .await?
        .ok_or_else(build_refusal)?;
    // For a member of this household, as on a retry after a lost response, nothing changes.
    if let Some(member) = find_membership(&transaction, user_id).await?
        && member.household_id == household.id
    {
        return Ok(CurrentMember { member, household });
    }
    // Read again under the lock, since it may have been redeemed or revoked meanwhile.
    let invite = Entity::find_by_id(invite.id)
        .one(&transaction)
        .await?
        .filter(|invite| is_pending(invite, app.now()))
        .ok_or_else(build_refusal)?;
    require_subscription(&household, app.now())?;

    let member = insert_member(
        app,
        &transaction,
        household.id,
        user_id,
        display_name,
        invite.role,
    )
    .await?;
    let mut invite = invite.into_active_model();
    invite.accepted_by = Set(Some(member.id));
    invite.update(&transaction).await?;
    reschedule_household(&transaction, &household, app.now()).await?;
    let caller = CurrentMember { member, household };
    HouseholdChange {
        transaction,
        caller,
    }
    .commit()
    .await
}

/// One answer for every cause, so that it reveals nothing about other invites.
fn build_refusal() -> ApiError {
    ApiError::new(
        ErrorCode::InvalidInvite,
        "code and address match no pending invite",
    )
}
