//! The caller's own account: its sending addresses and its deletion.

mod address;
mod deletion;
mod routes;
pub mod view;

use sea_orm::{DatabaseTransaction, EntityTrait, QuerySelect};
use uuid::Uuid;

pub use self::routes::build_router;
use crate::entity::app_user;
use crate::error::{ApiError, ApiResult};

/// Until the transaction ends, the user joins no household and gains no address.
async fn lock_user(transaction: &DatabaseTransaction, user_id: Uuid) -> ApiResult<app_user::Model> {
    app_user::Entity::find_by_id(user_id)
        .lock_exclusive()
        .one(transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("account"))
}
