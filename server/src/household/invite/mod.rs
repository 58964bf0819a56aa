//! Invites: a code that is mailed to one address, and is redeemed together with that address.

mod accept;
mod mail;
mod manage;

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{ColumnTrait, ConnectionTrait, DbErr, EntityTrait, QueryFilter, QueryOrder};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

pub use self::accept::{InviteAcceptance, accept_invite};
pub use self::mail::send_invite;
pub use self::manage::{NewInvite, create_invite, resend_invite, revoke_invite};
use crate::entity::invite::{Column, Entity, Model};
use crate::entity::member::Role;
use crate::state::App;

/// How long after its expiry an invite, and so the invited address, is kept.
const RETENTION_PERIOD: TimeDelta = TimeDelta::days(30);

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InviteStatus {
    Pending,
    Accepted,
    Revoked,
    Expired,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invite {
    id: Uuid,
    email: String,
    role: Role,
    /// Null for everyone but the owner.
    #[schema(required)]
    code: Option<String>,
    expires_at: DateTime<Utc>,
    status: InviteStatus,
}

impl Invite {
    pub fn new(invite: Model, viewer_role: Role, now: DateTime<Utc>) -> Self {
        Self {
            status: get_status(&invite, now),
            id: invite.id,
            email: invite.email,
            role: invite.role,
            code: (viewer_role == Role::Owner).then_some(invite.code),
            expires_at: invite.expires_at,
        }
    }
}

fn get_status(invite: &Model, now: DateTime<Utc>) -> InviteStatus {
    if invite.accepted_by.is_some() {
        InviteStatus::Accepted
    } else if invite.revoked_at.is_some() {
        InviteStatus::Revoked
    } else if invite.expires_at <= now {
        InviteStatus::Expired
    } else {
        InviteStatus::Pending
    }
}

fn is_pending(invite: &Model, now: DateTime<Utc>) -> bool {
    get_status(invite, now) == InviteStatus::Pending
}

/// The invites that are pending or expired.
pub async fn list_open_invites(
    connection: &impl ConnectionTrait,
    household_id: Uuid,
) -> Result<Vec<Model>, DbErr> {
    Entity::find()
        .filter(Column::HouseholdId.eq(household_id))
        .filter(Column::AcceptedBy.is_null())
        .filter(Column::RevokedAt.is_null())
        .order_by_asc(Column::Id)
        .all(connection)
        .await
}

pub async fn purge_old_invites(app: &App) -> Result<(), DbErr> {
    Entity::delete_many()
        .filter(Column::ExpiresAt.lte(app.now() - RETENTION_PERIOD))
        .exec(&app.database)
        .await?;
    Ok(())
}
