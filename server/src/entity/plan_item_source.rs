//! The mention of a plan item in one source.

use sea_orm::entity::prelude::*;
use serde::Serialize;

#[derive(Debug, Clone, PartialEq, DeriveEntityModel, Serialize)]
#[sea_orm(table_name = "plan_item_source")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub plan_item_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub source_id: Uuid,
    #[sea_orm(column_type = "JsonBinary")]
    pub evidence: Option<super::plan_item::Evidence>,
}

#[derive(Debug, Clone, Copy, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
