//! Sessions and their rotating refresh tokens.
//!
//! A token is accepted if it is the one last used, which is a retry after a lost response, or was
//! issued in exchange for that one. Any other token of the chain is a reuse and ends the session.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use chrono::TimeDelta;
use sea_orm::{
    ActiveModelTrait, ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait, IntoActiveModel,
    QuerySelect, TransactionTrait,
};
use serde::Serialize;
use sha2::{Digest, Sha256};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entity::{refresh_token, session};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::App;

/// A session ends after this long without a refresh.
const IDLE_LIFETIME: TimeDelta = TimeDelta::days(180);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    access_token: String,
    refresh_token: String,
    user_id: Uuid,
}

pub async fn create_session(
    app: &App,
    transaction: &DatabaseTransaction,
    user_id: Uuid,
) -> ApiResult<Session> {
    let session = session::Model {
        id: Uuid::now_v7(),
        user_id,
        last_used_token_hash: None,
        expires_at: app.now() + IDLE_LIFETIME,
    };
    let session = session.into_active_model().insert(transaction).await?;
    issue_tokens(app, transaction, session).await
}

pub async fn rotate_refresh_token(app: &App, token: &str) -> ApiResult<Session> {
    let refusal = || {
        ApiError::new(
            ErrorCode::Unauthenticated,
            "refreshToken is invalid, revoked or expired",
        )
    };
    let transaction = app.database.begin().await?;
    let token = find_token(&transaction, token)
        .await?
        .filter(|token| app.now() < token.expires_at)
        .ok_or_else(refusal)?;
    let mut session = session::Entity::find_by_id(token.session_id)
        .lock_exclusive()
        .one(&transaction)
        .await?
        .ok_or_else(refusal)?;

    let is_retry = session.last_used_token_hash.as_ref() == Some(&token.token_hash);
    if !is_retry && token.parent_token_hash != session.last_used_token_hash {
        session::Entity::delete_by_id(session.id)
            .exec(&transaction)
            .await?;
        transaction.commit().await?;
        return Err(refusal());
    }

    session.last_used_token_hash = Some(token.token_hash);
    session.expires_at = app.now() + IDLE_LIFETIME;
    let session = session
        .into_active_model()
        .reset_all()
        .update(&transaction)
        .await?;
    let tokens = issue_tokens(app, &transaction, session).await?;
    transaction.commit().await?;
    Ok(tokens)
}

/// Deletes the session of `token`, and with it the push tokens that the session registered.
pub async fn delete_session(app: &App, token: &str) -> Result<(), DbErr> {
    if let Some(token) = find_token(&app.database, token).await? {
        session::Entity::delete_by_id(token.session_id)
            .exec(&app.database)
            .await?;
    }
    Ok(())
}

async fn issue_tokens(
    app: &App,
    transaction: &DatabaseTransaction,
    session: session::Model,
) -> ApiResult<Session> {
    let token = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
    let row = refresh_token::Model {
        token_hash: hash_token(&token),
        session_id: session.id,
        parent_token_hash: session.last_used_token_hash,
        expires_at: session.expires_at,
    };
    refresh_token::Entity::insert(row.into_active_model())
        .exec_without_returning(transaction)
        .await?;
    Ok(Session {
        access_token: app
            .access_token_keys
            .sign_token(session.user_id, session.id, app.now())?,
        refresh_token: token,
        user_id: session.user_id,
    })
}

async fn find_token(
    connection: &impl ConnectionTrait,
    token: &str,
) -> Result<Option<refresh_token::Model>, DbErr> {
    refresh_token::Entity::find_by_id(hash_token(token))
        .one(connection)
        .await
}

fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}
