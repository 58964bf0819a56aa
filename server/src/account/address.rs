//! Further addresses from which a user may forward letters.

use sea_orm::{
    ActiveModelTrait, ColumnTrait, EntityTrait, IntoActiveModel, QueryFilter, TransactionTrait,
};
use uuid::Uuid;

use super::lock_user;
use crate::auth::email_code::{CodePurpose, consume_code, request_code};
use crate::auth::user::{list_addresses, lock_address};
use crate::entity::user_email;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::client_address::ClientAddress;
use crate::input::EmailAddress;
use crate::state::App;

const MAX_ADDRESS_COUNT: usize = 10;

/// Whether another account has the address is revealed only to someone who reads its mail.
pub async fn request_address_code(
    app: &App,
    user_id: Uuid,
    email: &EmailAddress,
    client: &ClientAddress,
) -> ApiResult<()> {
    check_address_limit(&list_addresses(&app.database, user_id).await?)?;
    request_code(app, email, CodePurpose::AddAddress { user_id }, client).await
}

pub async fn add_address(
    app: &App,
    user_id: Uuid,
    email: EmailAddress,
    code: &str,
) -> ApiResult<()> {
    consume_code(app, &email, CodePurpose::AddAddress { user_id }, code).await?;
    let transaction = app.database.begin().await?;
    match lock_address(&transaction, &email).await? {
        Some(owner_id) if owner_id == user_id => return Ok(()),
        Some(_) => {
            return Err(ApiError::new(
                ErrorCode::AddressInUse,
                "email belongs to another account",
            ));
        }
        None => {}
    }
    lock_user(&transaction, user_id).await?;
    let addresses = list_addresses(&transaction, user_id).await?;
    check_address_limit(&addresses)?;
    let address = user_email::Model {
        email: email.0,
        user_id,
        is_primary: addresses.is_empty(),
        verified_at: app.now(),
    };
    address.into_active_model().insert(&transaction).await?;
    Ok(transaction.commit().await?)
}

pub async fn remove_address(app: &App, user_id: Uuid, email: &EmailAddress) -> ApiResult<()> {
    if list_addresses(&app.database, user_id).await?.first() == Some(&email.0) {
        return Err(ApiError::new(
            ErrorCode::PrimaryAddress,
            "the primary address cannot be removed",
        ));
    }
    user_email::Entity::delete_many()
        .filter(user_email::Column::Email.eq(&email.0))
        .filter(user_email::Column::UserId.eq(user_id))
        .filter(user_email::Column::IsPrimary.eq(false))
        .exec(&app.database)
        .await?;
    Ok(())
}

fn check_address_limit(addresses: &[String]) -> ApiResult<()> {
    if addresses.len() < MAX_ADDRESS_COUNT {
        return Ok(());
    }
    Err(ApiError::invalid_input(format!(
        "email: an account has at most {MAX_ADDRESS_COUNT} addresses"
    )))
}
