//! One subscription of a household, as its latest transaction describes it.

use sea_orm::entity::prelude::*;
use serde::Serialize;

#[derive(Debug, Clone, PartialEq, DeriveEntityModel, Serialize)]
#[sea_orm(table_name = "subscription")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub original_transaction_id: String,
    pub household_id: Uuid,
    /// `None` for an operator's grant.
    pub plan: Option<super::household::SubscriptionPlan>,
    pub expires_at: DateTimeUtc,
    pub billing_issue_at: Option<DateTimeUtc>,
    pub signed_at: DateTimeUtc,
}

#[derive(Debug, Clone, Copy, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
