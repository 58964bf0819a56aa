//! The fetch state of a school's calendar feed. What members see of it is on `school`.

use sea_orm::entity::prelude::*;
use serde::Serialize;

#[derive(Debug, Clone, PartialEq, DeriveEntityModel, Serialize)]
#[sea_orm(table_name = "feed")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub school_id: Uuid,
    pub source_id: Option<Uuid>,
    pub etag: Option<String>,
    pub last_modified: Option<String>,
    /// When a body from the current URL was last imported.
    pub imported_at: Option<DateTimeUtc>,
    /// Whether that body had any event.
    pub has_events: bool,
    pub next_fetch_at: DateTimeUtc,
    /// Consecutive failed fetches, empty ones included.
    pub failure_count: i32,
    /// Consecutive fetches that found the feed empty.
    pub empty_count: i32,
}

#[derive(Debug, Clone, Copy, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
