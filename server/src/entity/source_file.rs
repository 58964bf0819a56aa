//! An attachment or an uploaded page. Its bytes are in `staged_file` or in the object store.

use sea_orm::entity::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, Clone, PartialEq, DeriveEntityModel, Serialize)]
#[sea_orm(table_name = "source_file")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub source_id: Uuid,
    pub position: i32,
    pub name: String,
    pub content_type: String,
    pub byte_count: i32,
    pub needs_reading: bool,
    pub error: Option<FileError>,
}

#[derive(Debug, Clone, Copy, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}

/// Why a file, or part of it, was not read.
#[derive(Debug, Clone, Copy, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum FileError {
    Unsupported,
    PasswordProtected,
    Corrupt,
    TimedOut,
    TooManyPages,
    TooLarge,
}
