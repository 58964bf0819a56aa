//! The connection pool, migrations, and helpers for statements that SeaORM's builder lacks.

use std::time::Duration;

use anyhow::anyhow;
use apalis_postgres::PostgresStorage;
use bookbag_migration::{Migrator, MigratorTrait};
use sea_orm::sqlx::Connection;
use sea_orm::sqlx::postgres::PgPoolOptions;
use sea_orm::{
    ConnectOptions, ConnectionTrait, Database, DatabaseConnection, DatabaseTransaction, DbBackend,
    DbErr, EntityTrait, IdenStatic, Iterable, Statement, TransactionTrait, Value,
};
use serde::Serialize;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
/// A connection that was idle for this long is pinged before use, in case the database restarted.
const IDLE_PING_THRESHOLD: Duration = Duration::from_secs(1);
const MIGRATION_LOCK_ID: i64 = 0x626f_6f6b_6261_6701;

pub async fn connect(database_url: &str, pool_size: u32) -> anyhow::Result<DatabaseConnection> {
    let mut options = ConnectOptions::new(database_url);
    options
        .max_connections(pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire_if_idle_for(IDLE_PING_THRESHOLD)
        .map_sqlx_postgres_pool_opts(shrink_buffers_on_release)
        .sqlx_logging(false);
    Database::connect(options).await.map_err(|error| {
        let cause = error.to_string().replace(database_url, "DATABASE_URL");
        anyhow!("cannot connect to PostgreSQL; start it or correct DATABASE_URL ({cause})")
    })
}

/// Otherwise each connection would keep buffers the size of the largest file that passed through it.
fn shrink_buffers_on_release(options: PgPoolOptions) -> PgPoolOptions {
    options.after_release(|connection, _| {
        connection.shrink_buffers();
        Box::pin(async { Ok(true) })
    })
}

/// Applies pending migrations. An advisory lock serialises processes that start together.
pub async fn migrate(database: &DatabaseConnection) -> anyhow::Result<()> {
    let lock = database.begin().await?;
    lock.execute_raw(build_statement(
        "SELECT pg_advisory_xact_lock($1)",
        [MIGRATION_LOCK_ID.into()],
    ))
    .await?;
    PostgresStorage::setup(database.get_postgres_connection_pool()).await?;
    Migrator::up(database, None).await?;
    Ok(lock.commit().await?)
}

pub fn build_statement(
    sql: impl Into<String>,
    values: impl IntoIterator<Item = Value>,
) -> Statement {
    Statement::from_sql_and_values(DbBackend::Postgres, sql, values)
}

pub fn list_column_names<E: EntityTrait>() -> Vec<&'static str> {
    E::Column::iter().map(|column| column.as_str()).collect()
}

/// Inserts or replaces `rows` by primary key, in one statement whatever their number.
pub async fn upsert_rows<E>(
    connection: &impl ConnectionTrait,
    rows: &[E::Model],
) -> Result<(), DbErr>
where
    E: EntityTrait,
    E::Model: Serialize,
{
    if rows.is_empty() {
        return Ok(());
    }
    let table = E::default().table_name();
    let keys = E::PrimaryKey::iter()
        .map(|key| key.as_str())
        .collect::<Vec<_>>()
        .join(", ");
    let names = list_column_names::<E>();
    let columns = names.join(", ");
    let new_values = names.join(", excluded.");
    let sql = format!(
        "INSERT INTO {table} ({columns})
         SELECT {columns} FROM json_populate_recordset(NULL::{table}, $1::json)
         ON CONFLICT ({keys}) DO UPDATE SET ({columns}) = (excluded.{new_values})"
    );
    let json = serde_json::to_string(rows).map_err(|error| DbErr::Json(error.to_string()))?;
    connection
        .execute_raw(build_statement(sql, [json.into()]))
        .await?;
    Ok(())
}

/// Serialises the transactions that name the same `key`, for a row that may not exist yet.
pub async fn lock_key(transaction: &DatabaseTransaction, key: &str) -> Result<(), DbErr> {
    let sql = "SELECT pg_advisory_xact_lock(hashtextextended($1, 0))";
    transaction
        .execute_raw(build_statement(sql, [key.into()]))
        .await?;
    Ok(())
}
