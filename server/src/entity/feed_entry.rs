//! What a feed last said of one plan item. A fetch applies only the values that differ from this.

use sea_orm::entity::prelude::*;
use serde::Serialize;

#[derive(Debug, Clone, PartialEq, DeriveEntityModel, Serialize)]
#[sea_orm(table_name = "feed_entry")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub plan_item_id: Uuid,
    pub school_id: Uuid,
    pub occurrence_key: String,
    pub title: String,
    pub start_date: Date,
    pub end_date: Option<Date>,
    pub start_time: Option<Time>,
    pub end_time: Option<Time>,
    pub notes: Option<String>,
    pub location: Option<String>,
    pub child_ids: Vec<Uuid>,
    /// Marked as cancelled in the feed, or removed from it.
    pub is_cancelled: bool,
}

#[derive(Debug, Clone, Copy, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
