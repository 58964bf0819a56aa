//! One reminder of one item for one member.

use sea_orm::entity::prelude::*;

#[derive(Debug, Clone, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "reminder")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub plan_item_id: Uuid,
    pub member_id: Uuid,
    pub offset_minutes: i32,
    pub fire_at: DateTimeUtc,
    pub sent: bool,
    pub next_attempt_at: DateTimeUtc,
    pub failure_count: i32,
    pub retry_tokens: Option<Vec<String>>,
}

#[derive(Debug, Clone, Copy, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
