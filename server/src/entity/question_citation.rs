//! A source that an answer cites.

use sea_orm::entity::prelude::*;
use serde::Serialize;

#[derive(Debug, Clone, PartialEq, DeriveEntityModel, Serialize)]
#[sea_orm(table_name = "question_citation")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub question_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub position: i32,
    pub source_id: Uuid,
    pub quotation: Option<String>,
    /// UTF-16 offset into the source's text.
    pub start_offset: Option<i32>,
    pub end_offset: Option<i32>,
    /// Without offsets, the evidence of this item is highlighted.
    pub plan_item_id: Option<Uuid>,
}

#[derive(Debug, Clone, Copy, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
