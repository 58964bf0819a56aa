//! Keeps each Apple user's refresh token, and revokes it once their account is deleted.

mod client;

use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, DbErr, EntityTrait, QueryFilter, QueryOrder, QuerySelect};
use uuid::Uuid;

pub use self::client::{AppleClient, AppleConfig};
use super::identity_token::IdentityClaims;
use crate::database::upsert_rows;
use crate::entity::apple_token::{Column, Entity, Model};
use crate::state::App;

const BATCH_SIZE: u64 = 100;

/// A failed exchange does not fail the sign-in, which the identity token has already proved.
pub(super) async fn save_apple_token(
    app: &App,
    user_id: Uuid,
    claims: IdentityClaims,
    authorization_code: &str,
) -> Result<(), DbErr> {
    let Some(client) = &app.apple_client else {
        return Ok(());
    };
    let exchange = client.exchange_code(&claims.client_id, authorization_code, app.now());
    let refresh_token = match exchange.await {
        Ok(refresh_token) => refresh_token,
        Err(error) => {
            let error = format!("{error:#}");
            tracing::warn!(error, "cannot exchange authorizationCode with Apple");
            return Ok(());
        }
    };
    let token = Model {
        subject: claims.subject.0,
        user_id: Some(user_id),
        client_id: claims.client_id,
        refresh_token,
    };
    upsert_rows::<Entity>(&app.database, &[token]).await
}

/// Revokes the tokens of deleted accounts. It stops at the first failure, and takes them in random
/// order, so that a token which Apple keeps refusing does not block the others.
pub async fn revoke_apple_tokens(app: &App) -> anyhow::Result<()> {
    let Some(client) = &app.apple_client else {
        return Ok(());
    };
    let tokens = Entity::find()
        .filter(Column::UserId.is_null())
        .order_by_asc(Expr::cust("random()"))
        .limit(BATCH_SIZE)
        .all(&app.database)
        .await?;
    for token in tokens {
        client
            .revoke_token(&token.client_id, &token.refresh_token, app.now())
            .await?;
        Entity::delete_many()
            .filter(Column::Subject.eq(token.subject))
            .filter(Column::UserId.is_null())
            .exec(&app.database)
            .await?;
    }
    Ok(())
}
