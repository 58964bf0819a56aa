//! Extractors that identify the caller. Every query takes its household id from one of these.

use axum::extract::FromRequestParts;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};
use uuid::Uuid;

use super::access_token::AccessClaims;
use crate::billing::require_subscription;
use crate::entity::member::Role;
use crate::entity::{household, member, session};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::{App, AppState};

/// A signed-in user, with or without a household.
pub struct CurrentUser {
    pub user_id: Uuid,
    pub session_id: Uuid,
}

/// A member of a household, in any subscription state.
pub struct CurrentMember {
    pub member: member::Model,
    pub household: household::Model,
}

/// A member whose household is not read-only. Otherwise the request gets 402.
pub struct WritableMember(pub CurrentMember);

/// The owner of a household, in any subscription state. Otherwise the request gets 403.
pub struct CurrentOwner(pub CurrentMember);

/// The owner of a household that is not read-only.
pub struct WritableOwner(pub CurrentMember);

impl CurrentMember {
    pub fn require_owner(&self) -> ApiResult<()> {
        if self.member.role != Role::Owner {
            return Err(ApiError::new(
                ErrorCode::OwnerRequired,
                "only the household's owner may do this",
            ));
        }
        Ok(())
    }
}

pub async fn find_member(app: &App, user_id: Uuid) -> ApiResult<CurrentMember> {
    let row = member::Entity::find()
        .filter(member::Column::UserId.eq(user_id))
        .find_also_related(household::Entity)
        .filter(household::Column::DeletedAt.is_null())
        .one(&app.database)
        .await?;
    match row {
        Some((member, Some(household))) => Ok(CurrentMember { member, household }),
        _ => Err(ApiError::new(
            ErrorCode::NoHousehold,
            "the user is not a member of a household",
        )),
    }
}

fn verify_bearer_token(parts: &Parts, app: &App) -> ApiResult<AccessClaims> {
    let header = parts
        .headers
        .get(AUTHORIZATION)
        .and_then(|value| value.to_str().ok());
    let token = header
        .and_then(|value| value.strip_prefix("Bearer "))
        .unwrap_or_default();
    app.access_token_keys.verify_token(token, app.now())
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, app: &AppState) -> ApiResult<Self> {
        let AccessClaims {
            user_id,
            session_id,
            ..
        } = verify_bearer_token(parts, app)?;
        match session::Entity::find_by_id(session_id)
            .one(&app.database)
            .await?
        {
            Some(_) => Ok(Self {
                user_id,
                session_id,
            }),
            None => Err(ApiError::new(
                ErrorCode::Unauthenticated,
                "the session has ended",
            )),
        }
    }
}

impl FromRequestParts<AppState> for CurrentMember {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, app: &AppState) -> ApiResult<Self> {
        find_member(app, verify_bearer_token(parts, app)?.user_id).await
    }
}

impl FromRequestParts<AppState> for WritableMember {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, app: &AppState) -> ApiResult<Self> {
        let caller = CurrentMember::from_request_parts(parts, app).await?;
        require_subscription(&caller.household, app.now())?;
        Ok(Self(caller))
    }
}

impl FromRequestParts<AppState> for CurrentOwner {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, app: &AppState) -> ApiResult<Self> {
        let caller = CurrentMember::from_request_parts(parts, app).await?;
        caller.require_owner()?;
        Ok(Self(caller))
    }
}

impl FromRequestParts<AppState> for WritableOwner {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, app: &AppState) -> ApiResult<Self> {
        let CurrentOwner(caller) = CurrentOwner::from_request_parts(parts, app).await?;
        require_subscription(&caller.household, app.now())?;
        Ok(Self(caller))
    }
}
