//! An account as its user sees it.

use sea_orm::EntityTrait;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::user::list_addresses;
use crate::entity::app_user;
use crate::error::{ApiError, ApiResult};
use crate::household::store::find_membership;
use crate::state::App;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    user_id: Uuid,
    /// The primary address. Null if the identity provider supplied no verified one.
    #[schema(required)]
    email: Option<String>,
    /// Every verified address, the primary one first.
    addresses: Vec<String>,
    #[schema(required)]
    suggested_name: Option<String>,
    #[schema(required)]
    household_id: Option<Uuid>,
}

pub async fn load_account_view(app: &App, user_id: Uuid) -> ApiResult<Account> {
    let user = app_user::Entity::find_by_id(user_id)
        .one(&app.database)
        .await?
        .ok_or_else(|| ApiError::not_found("account"))?;
    let addresses = list_addresses(&app.database, user_id).await?;
    let member = find_membership(&app.database, user_id).await?;
    Ok(Account {
        user_id,
        email: addresses.first().cloned(),
        addresses,
        suggested_name: user.suggested_name,
        household_id: member.map(|member| member.household_id),
    })
}
