//! The database schema, as ordered migrations. A released migration is never edited.

use sea_orm_migration::prelude::*;

mod m0001_create_schema;

pub use m0001_create_schema::SCHEMA_SCRIPTS;
pub use sea_orm_migration::MigratorTrait;

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![Box::new(m0001_create_schema::Migration)]
    }
}
