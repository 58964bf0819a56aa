//! The database schema, as ordered migrations.
