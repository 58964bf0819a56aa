//! Finds or creates the user who owns a verified address.

use chrono::{DateTime, Utc};
use sea_orm::{ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait, IntoActiveModel};
use uuid::Uuid;

use crate::database::build_statement;
use crate::entity::{app_user, user_email};
use crate::input::EmailAddress;

pub async fn find_or_create_user(
    transaction: &DatabaseTransaction,
    email: &EmailAddress,
    now: DateTime<Utc>,
) -> Result<Uuid, DbErr> {
    // Two first sign-ins with one address must not create two users.
    let lock = build_statement(
        "SELECT pg_advisory_xact_lock(hashtextextended($1, 0))",
        [email.0.as_str().into()],
    );
    transaction.execute_raw(lock).await?;
    if let Some(address) = user_email::Entity::find_by_id(&email.0)
        .one(transaction)
        .await?
    {
        return Ok(address.user_id);
    }
    let user_id = Uuid::now_v7();
    let user = app_user::Model {
        id: user_id,
        suggested_name: None,
        created_at: now,
    };
    let address = user_email::Model {
        email: email.0.clone(),
        user_id,
        is_primary: true,
        verified_at: now,
    };
    app_user::Entity::insert(user.into_active_model())
        .exec_without_returning(transaction)
        .await?;
    user_email::Entity::insert(address.into_active_model())
        .exec_without_returning(transaction)
        .await?;
    Ok(user_id)
}
