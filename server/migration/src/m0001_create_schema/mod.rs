//! The first schema, one SQL file per area.

use sea_orm_migration::prelude::*;

pub const SCHEMA_SCRIPTS: [&str; 7] = [
    include_str!("accounts.sql"),
    include_str!("households.sql"),
    include_str!("sources.sql"),
    include_str!("plan.sql"),
    include_str!("feeds.sql"),
    include_str!("reminders.sql"),
    include_str!("questions.sql"),
];

pub struct Migration;

impl MigrationName for Migration {
    fn name(&self) -> &str {
        "m0001_create_schema"
    }
}

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        for script in SCHEMA_SCRIPTS {
            manager.get_connection().execute_unprepared(script).await?;
        }
        Ok(())
    }
}
