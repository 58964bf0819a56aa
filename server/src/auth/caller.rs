//! Extractors that identify the caller. Every query takes its household id from one of these.

use std::sync::LazyLock;

use axum::extract::FromRequestParts;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use sea_orm::{ConnectionTrait, EntityTrait, FromQueryResult};
use uuid::Uuid;

use super::access_token::AccessClaims;
use crate::billing::require_subscription;
use crate::database::{build_statement, list_column_names};
use crate::entity::member::Role;
use crate::entity::{household, member, session};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::{App, AppState};

const HOUSEHOLD_PREFIX: &str = "household.";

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

/// The member and household of the user `$1`. Nearly every request runs it, so it is built once.
pub static MEMBER_SQL: LazyLock<String> = LazyLock::new(|| {
    let household_columns = list_column_names::<household::Entity>()
        .iter()
        .map(|name| format!("household.{name} AS \"{HOUSEHOLD_PREFIX}{name}\""))
        .collect::<Vec<_>>();
    format!(
        "SELECT member.{}, {} FROM member JOIN household ON household.id = member.household_id
         WHERE member.user_id = $1 AND household.deleted_at IS NULL",
        list_column_names::<member::Entity>().join(", member."),
        household_columns.join(", ")
    )
});

pub async fn find_member(app: &App, user_id: Uuid) -> ApiResult<CurrentMember> {
    let statement = build_statement(&*MEMBER_SQL, [user_id.into()]);
    let Some(row) = app.database.query_one_raw(statement).await? else {
        return Err(ApiError::new(
            ErrorCode::NoHousehold,
            "the user is not a member of a household",
        ));
    };
    Ok(CurrentMember {
        member: member::Model::from_query_result(&row, "")?,
        household: household::Model::from_query_result(&row, HOUSEHOLD_PREFIX)?,
    })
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
