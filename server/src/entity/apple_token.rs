//! The refresh token of a Sign in with Apple, kept only so that it can be revoked.

use sea_orm::entity::prelude::*;
use serde::Serialize;

#[derive(Debug, Clone, PartialEq, DeriveEntityModel, Serialize)]
#[sea_orm(table_name = "apple_token")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub subject: String,
    /// `None` from the account's deletion until Apple has revoked the token.
    pub user_id: Option<Uuid>,
    pub client_id: String,
    pub refresh_token: String,
}

#[derive(Debug, Clone, Copy, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
