//! Users and their verified addresses.

use chrono::{DateTime, Utc};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait,
    IntoActiveModel, QueryFilter, QueryOrder,
};
use uuid::Uuid;

use crate::database::lock_key;
use crate::entity::{app_user, user_email};
use crate::input::EmailAddress;

pub async fn find_or_create_user(
    transaction: &DatabaseTransaction,
    email: &EmailAddress,
    now: DateTime<Utc>,
) -> Result<Uuid, DbErr> {
    if let Some(user_id) = lock_address(transaction, email).await? {
        return Ok(user_id);
    }
    let user_id = create_user(transaction, now).await?;
    let address = user_email::Model {
        email: email.0.clone(),
        user_id,
        is_primary: true,
        verified_at: now,
    };
    address.into_active_model().insert(transaction).await?;
    Ok(user_id)
}

pub async fn create_user(
    transaction: &DatabaseTransaction,
    now: DateTime<Utc>,
) -> Result<Uuid, DbErr> {
    let user = app_user::Model {
        id: Uuid::now_v7(),
        suggested_name: None,
        created_at: now,
    };
    Ok(user.into_active_model().insert(transaction).await?.id)
}

/// Returns the user who owns `email`. No other can claim it until the transaction ends.
pub async fn lock_address(
    transaction: &DatabaseTransaction,
    email: &EmailAddress,
) -> Result<Option<Uuid>, DbErr> {
    lock_key(transaction, &email.0).await?;
    let address = user_email::Entity::find_by_id(&email.0)
        .one(transaction)
        .await?;
    Ok(address.map(|address| address.user_id))
}

/// The primary address is first.
pub async fn list_addresses(
    connection: &impl ConnectionTrait,
    user_id: Uuid,
) -> Result<Vec<String>, DbErr> {
    let rows = user_email::Entity::find()
        .filter(user_email::Column::UserId.eq(user_id))
        .order_by_desc(user_email::Column::IsPrimary)
        .order_by_asc(user_email::Column::Email)
        .all(connection)
        .await?;
    Ok(rows.into_iter().map(|row| row.email).collect())
}
