//! Signs in the user of an Apple or Google identity.

use chrono::{DateTime, Utc};
use sea_orm::sea_query::Expr;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, DatabaseTransaction, DbErr, EntityTrait, IntoActiveModel,
    QueryFilter, TransactionTrait,
};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::apple::save_apple_token;
use super::identity_token::{IdentityClaims, verify_identity_token};
use super::session::{Session, create_session};
use super::user::{create_user, find_or_create_user};
use crate::database::lock_key;
use crate::entity::app_user;
use crate::entity::user_identity::{self, Provider};
use crate::error::ApiResult;
use crate::household::member::DisplayName;
use crate::input::{clean_line, discard_blank, truncate_text};
use crate::state::App;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IdentitySignIn {
    identity_token: String,
    /// Apple's token holds its SHA-256 in hexadecimal, and Google's holds it unchanged.
    #[schema(nullable = false)]
    nonce: Option<String>,
    /// Apple supplies the name once, outside the token.
    #[schema(nullable = false)]
    display_name: Option<String>,
    /// Apple only. Lets the server revoke the app's access when the account is deleted.
    #[schema(nullable = false)]
    authorization_code: Option<String>,
}

pub async fn sign_in_with_identity(
    app: &App,
    provider: Provider,
    input: IdentitySignIn,
) -> ApiResult<Session> {
    let claims =
        verify_identity_token(app, provider, &input.identity_token, input.nonce.as_deref()).await?;
    let transaction = app.database.begin().await?;
    let user_id = find_or_link_user(&transaction, provider, &claims, app.now()).await?;
    if let Some(name) = input.display_name.as_ref().or(claims.given_name.as_ref()) {
        save_suggested_name(&transaction, user_id, name).await?;
    }
    let session = create_session(app, &transaction, user_id).await?;
    transaction.commit().await?;
    if let (Provider::Apple, Some(code)) = (provider, &input.authorization_code) {
        save_apple_token(app, user_id, claims, code).await?;
    }
    Ok(session)
}

/// A new identity joins an existing account only through an address that the provider verified.
async fn find_or_link_user(
    transaction: &DatabaseTransaction,
    provider: Provider,
    claims: &IdentityClaims,
    now: DateTime<Utc>,
) -> Result<Uuid, DbErr> {
    let subject = claims.subject.0.clone();
    lock_key(transaction, &subject).await?;
    let stored = user_identity::Entity::find_by_id((provider, subject.clone()))
        .one(transaction)
        .await?;
    if let Some(identity) = stored {
        return Ok(identity.user_id);
    }
    let user_id = match claims.get_verified_email() {
        Some(email) => find_or_create_user(transaction, &email, now).await?,
        None => create_user(transaction, now).await?,
    };
    let identity = user_identity::Model {
        provider,
        subject,
        user_id,
    };
    identity.into_active_model().insert(transaction).await?;
    Ok(user_id)
}

/// A name that is too long is shortened, since it must not fail the sign-in.
async fn save_suggested_name(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    name: &str,
) -> Result<(), DbErr> {
    let name = discard_blank(truncate_text(&clean_line(name), DisplayName::MAX_LENGTH));
    app_user::Entity::update_many()
        .col_expr(app_user::Column::SuggestedName, Expr::value(name))
        .filter(app_user::Column::Id.eq(user_id))
        .filter(app_user::Column::SuggestedName.is_null())
        .exec(transaction)
        .await?;
    Ok(())
}
