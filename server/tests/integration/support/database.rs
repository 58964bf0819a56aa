//! A temporary database, copied from a migrated template.

use std::hash::{DefaultHasher, Hash, Hasher};

use bookbag_migration::SCHEMA_SCRIPTS;
use bookbag_server::database::{build_statement, connect, migrate};
use sea_orm::{ConnectionTrait, DatabaseConnection, TransactionTrait};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres@localhost/postgres";
const TEMPLATE_LOCK_ID: i64 = 0x626f_6f6b_6261_6702;

/// Dropped from the server when this value is dropped.
pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let admin = connect_as_admin().await;
        let template_name = ensure_template(&admin).await;
        let name = format!("bookbag_test_{}", Uuid::new_v4().simple());
        admin
            .execute_unprepared(&format!("CREATE DATABASE {name} TEMPLATE {template_name}"))
            .await
            .unwrap();
        admin.close().await.unwrap();
        Self { name }
    }

    pub fn get_url(&self) -> String {
        build_url(&self.name)
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let sql = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // The test's own runtime cannot be blocked on from inside itself.
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()
                .unwrap();
            runtime.block_on(async {
                connect_as_admin()
                    .await
                    .execute_unprepared(&sql)
                    .await
                    .unwrap()
            });
        });
        thread.join().unwrap();
    }
}

fn build_url(database_name: &str) -> String {
    let base_url =
        std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.to_owned());
    let mut url = Url::parse(&base_url).expect("DATABASE_URL is a URL");
    url.set_path(database_name);
    url.into()
}

async fn connect_as_admin() -> DatabaseConnection {
    connect(&build_url("postgres"), 2).await.unwrap()
}

/// The template's name holds a hash of the first schema. `TestApp` applies any later migration.
async fn ensure_template(admin: &DatabaseConnection) -> String {
    let mut hasher = DefaultHasher::new();
    SCHEMA_SCRIPTS.hash(&mut hasher);
    let name = format!("bookbag_template_{:x}", hasher.finish());
    let lock = admin.begin().await.unwrap();
    lock.execute_raw(build_statement(
        "SELECT pg_advisory_xact_lock($1)",
        [TEMPLATE_LOCK_ID.into()],
    ))
    .await
    .unwrap();
    let lookup = build_statement(
        "SELECT FROM pg_database WHERE datname = $1",
        [name.as_str().into()],
    );
    if lock.query_one_raw(lookup).await.unwrap().is_none() {
        // Renamed only once migrated, so that a failed migration leaves no template behind.
        let draft_name = format!("{name}_draft");
        admin
            .execute_unprepared(&format!(
                "DROP DATABASE IF EXISTS {draft_name} WITH (FORCE)"
            ))
            .await
            .unwrap();
        admin
            .execute_unprepared(&format!("CREATE DATABASE {draft_name}"))
            .await
            .unwrap();
        let draft = connect(&build_url(&draft_name), 3).await.unwrap();
        migrate(&draft).await.unwrap();
        draft.close().await.unwrap();
        admin
            .execute_unprepared(&format!("ALTER DATABASE {draft_name} RENAME TO {name}"))
            .await
            .unwrap();
    }
    lock.commit().await.unwrap();
    name
}
