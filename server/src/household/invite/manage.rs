//! The owner creates, resends and revokes invites.

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{ActiveModelTrait, ConnectionTrait, EntityTrait, IntoActiveModel, Set};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Invite, is_pending, list_open_invites};
use crate::auth::CurrentMember;
use crate::entity::invite::{Entity, Model};
use crate::entity::member::Role;
use crate::entity::user_email;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::household::change::HouseholdChange;
use crate::household::setup::generate_code;
use crate::household::store::{count_members, find_membership};
use crate::input::EmailAddress;
use crate::job::{Job, enqueue_job};
use crate::rate_limit::RateLimit;
use crate::state::App;

/// Members and pending invites together.
const MAX_MEMBER_COUNT: u64 = 5;
const LIFETIME: TimeDelta = TimeDelta::days(7);
const CODE_LENGTH: usize = 6;
/// No vowels, and neither character of a pair that looks alike, such as 5 and S.
const CODE_ALPHABET: &[u8] = b"CDFHJKMNPRTVWXY3479";
const MAILS_PER_USER: RateLimit = RateLimit::per_hour("invite_mails_per_user", 20);
const MAILS_PER_ADDRESS: RateLimit = RateLimit::per_hour("invite_mails_per_address", 5);

#[derive(Deserialize, ToSchema)]
pub struct NewInvite {
    email: EmailAddress,
    /// `adult` or `helper`.
    role: Role,
}

pub async fn create_invite(
    app: &App,
    caller: &CurrentMember,
    input: NewInvite,
) -> ApiResult<Invite> {
    if input.role == Role::Owner {
        return Err(ApiError::invalid_input(
            "role: expected adult or helper, found owner",
        ));
    }
    count_mail(app, caller, &input.email.0).await?;
    let change = HouseholdChange::begin_as_owner(app, caller).await?;
    let now = app.now();
    let invites = list_open_invites(&change.transaction, caller.household.id).await?;
    if let Some(earlier) = invites.iter().find(|invite| invite.email == input.email.0) {
        if is_pending(earlier, now) {
            return Err(ApiError::new(
                ErrorCode::AlreadyInvited,
                "email has a pending invite",
            ));
        }
        Entity::delete_by_id(earlier.id)
            .exec(&change.transaction)
            .await?;
    }
    check_can_invite(&change, &input.email.0, now).await?;
    let invite = Model {
        id: Uuid::now_v7(),
        household_id: caller.household.id,
        email: input.email.0,
        role: input.role,
        code: generate_code(CODE_ALPHABET, CODE_LENGTH),
        expires_at: now + LIFETIME,
        accepted_by: None,
        revoked_at: None,
    };
    let invite = invite
        .into_active_model()
        .insert(&change.transaction)
        .await?;
    commit_with_mail(change, invite, now).await
}

/// A pending invite keeps its code, so that the earlier mail still works. An expired one does not.
pub async fn resend_invite(
    app: &App,
    caller: &CurrentMember,
    invite_id: Uuid,
) -> ApiResult<Invite> {
    let email = find_open_invite(&app.database, caller, invite_id)
        .await?
        .email;
    count_mail(app, caller, &email).await?;
    let change = HouseholdChange::begin_as_owner(app, caller).await?;
    let now = app.now();
    let mut invite = find_open_invite(&change.transaction, caller, invite_id).await?;
    if !is_pending(&invite, now) {
        check_can_invite(&change, &email, now).await?;
        invite.code = generate_code(CODE_ALPHABET, CODE_LENGTH);
    }
    invite.expires_at = now + LIFETIME;
    let invite = invite
        .into_active_model()
        .reset_all()
        .update(&change.transaction)
        .await?;
    commit_with_mail(change, invite, now).await
}

pub async fn revoke_invite(app: &App, caller: &CurrentMember, invite_id: Uuid) -> ApiResult<()> {
    let change = HouseholdChange::begin_as_owner(app, caller).await?;
    let mut invite = find_open_invite(&change.transaction, caller, invite_id)
        .await?
        .into_active_model();
    invite.revoked_at = Set(Some(app.now()));
    invite.update(&change.transaction).await?;
    change.commit().await?;
    Ok(())
}

async fn count_mail(app: &App, caller: &CurrentMember, email: &str) -> ApiResult<()> {
    MAILS_PER_USER
        .count_request(app, &caller.member.user_id.to_string())
        .await?;
    MAILS_PER_ADDRESS.count_request(app, email).await
}

async fn check_can_invite(
    change: &HouseholdChange,
    email: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let (transaction, household_id) = (&change.transaction, change.caller.household.id);
    if let Some(address) = user_email::Entity::find_by_id(email)
        .one(transaction)
        .await?
        && let Some(member) = find_membership(transaction, address.user_id).await?
        && member.household_id == household_id
    {
        return Err(ApiError::new(
            ErrorCode::AlreadyMember,
            "email belongs to a member of the household",
        ));
    }
    let invites = list_open_invites(transaction, household_id).await?;
    let pending_count = invites
        .iter()
        .filter(|invite| is_pending(invite, now))
        .count();
    if count_members(transaction, household_id).await? + pending_count as u64 >= MAX_MEMBER_COUNT {
        return Err(ApiError::new(
            ErrorCode::MemberLimitReached,
            format!(
                "a household has a limit of {MAX_MEMBER_COUNT} members, pending invites included"
            ),
        ));
    }
    Ok(())
}

async fn commit_with_mail(
    change: HouseholdChange,
    invite: Model,
    now: DateTime<Utc>,
) -> ApiResult<Invite> {
    enqueue_job(
        &change.transaction,
        Job::SendInvite {
            invite_id: invite.id,
        },
    )
    .await?;
    let caller = change.commit().await?;
    Ok(Invite::new(invite, caller.member.role, now))
}

async fn find_open_invite(
    connection: &impl ConnectionTrait,
    caller: &CurrentMember,
    invite_id: Uuid,
) -> ApiResult<Model> {
    let invites = list_open_invites(connection, caller.household.id).await?;
    invites
        .into_iter()
        .find(|invite| invite.id == invite_id)
        .ok_or_else(|| ApiError::not_found("invite"))
}
