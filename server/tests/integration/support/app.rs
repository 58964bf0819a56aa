//! Starts the server on a loopback port.

use std::net::SocketAddr;
use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};

use bookbag_server::config::Config;
use bookbag_server::database::{build_statement, connect, connect_for_inbound_mail, migrate};
use bookbag_server::file_store::open_object_store;
use bookbag_server::inbound_mail::SmtpListener;
use bookbag_server::state::{App, AppState, Services};
use bookbag_server::{job, notification, server};
use clap::Parser;
use sea_orm::ConnectionTrait;
use tempfile::TempDir;
use tokio::net::TcpListener;
use tokio_util::sync::{CancellationToken, DropGuard};

use super::client::Client;
use super::database::TestDatabase;
use super::dns::TestDns;
use super::fakes::{TestClock, TestMailer};

/// A Monday.
const DEFAULT_NOW: &str = "2026-10-19T12:00:00Z";

pub struct TestApp {
    pub state: AppState,
    pub clock: Arc<TestClock>,
    pub mailer: Arc<TestMailer>,
    pub dns: TestDns,
    pub file_directory: TempDir,
    pub http_address: SocketAddr,
    pub smtp_address: SocketAddr,
    statement_count: Arc<AtomicUsize>,
    _shutdown_guard: DropGuard,
    _database: TestDatabase,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(|_| {}).await
    }

    pub async fn start_with(configure: impl FnOnce(&mut Config)) -> Self {
        let test_database = TestDatabase::create().await;
        let mut config = Config::parse_from([
            "bookbag-server",
            &format!("--database-url={}", test_database.get_url()),
            "--secret-key=a-key-for-tests-only-0123456789abcdef",
            "--inbound-domain=inbound.example",
            "--smtp-url=smtp://localhost",
            "--mail-from=Bookbag <hello@bookbag.example>",
        ]);
        configure(&mut config);
        let mut database = connect(&config.database_url, 6).await.unwrap();
        migrate(&database).await.unwrap();
        let mut inbound_database = connect_for_inbound_mail(&config.database_url)
            .await
            .unwrap();
        let statement_count = Arc::new(AtomicUsize::new(0));
        for pool in [&mut database, &mut inbound_database] {
            let counter = statement_count.clone();
            pool.set_metric_callback(move |_| {
                counter.fetch_add(1, Ordering::Relaxed);
            });
        }

        let clock = Arc::new(TestClock::new(DEFAULT_NOW.parse().unwrap()));
        let mailer = Arc::new(TestMailer::default());
        let dns = TestDns::start().await;
        dns.authorise_loopback("example.com");
        let file_directory = TempDir::new().unwrap();
        let services = Services {
            clock: clock.clone(),
            mailer: mailer.clone(),
            resolver: dns.build_resolver(),
            object_store: open_object_store(file_directory.path().to_str().unwrap()).unwrap(),
        };
        let state = App::new(config, database, inbound_database, services).unwrap();

        let shutdown = CancellationToken::new();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let http_address = listener.local_addr().unwrap();
        tokio::spawn(server::serve_http(
            state.clone(),
            listener,
            shutdown.clone(),
        ));
        tokio::spawn(notification::relay_notifications(
            state.clone(),
            shutdown.clone(),
        ));
        let smtp_socket = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let smtp_address = smtp_socket.local_addr().unwrap();
        let smtp_listener = SmtpListener::new(state.clone(), shutdown.clone()).unwrap();
        tokio::spawn(smtp_listener.serve(smtp_socket));
        Self {
            state,
            clock,
            mailer,
            dns,
            file_directory,
            http_address,
            smtp_address,
            statement_count,
            _shutdown_guard: shutdown.drop_guard(),
            _database: test_database,
        }
    }

    /// A client that sends no token.
    pub fn build_client(&self) -> Client {
        Client::new(self.state.clone(), self.http_address, None)
    }

    /// Runs the jobs that are due, and those that they queue. A failed job's retry is not yet due.
    pub async fn run_jobs(&self) {
        while self.run_next_job().await {}
    }

    /// Makes each waiting retry due, then runs the jobs.
    pub async fn run_retries(&self) {
        self.execute_sql("UPDATE apalis.jobs SET run_at = now()")
            .await;
        self.run_jobs().await;
    }

    async fn run_next_job(&self) -> bool {
        let sql = "DELETE FROM apalis.jobs
                   WHERE id = (SELECT id FROM apalis.jobs WHERE run_at <= now() ORDER BY run_at, id LIMIT 1)
                   RETURNING job";
        let Some(row) = self
            .state
            .database
            .query_one_raw(build_statement(sql, []))
            .await
            .unwrap()
        else {
            return false;
        };
        let payload: Vec<u8> = row.try_get("", "job").unwrap();
        job::run_attempt(&self.state, serde_json::from_slice(&payload).unwrap())
            .await
            .unwrap();
        true
    }

    /// The number of SQL statements that run during `action`. Fails if there is none.
    pub async fn count_statements(&self, action: impl Future) -> usize {
        self.statement_count.store(0, Ordering::Relaxed);
        action.await;
        let statement_count = self.statement_count.load(Ordering::Relaxed);
        assert_ne!(statement_count, 0, "action ran no statement");
        statement_count
    }

    pub async fn execute_sql(&self, sql: &str) {
        self.state.database.execute_unprepared(sql).await.unwrap();
    }

    /// `rows` is what follows FROM: a table name, with an optional WHERE clause.
    pub async fn count_rows(&self, rows: &str) -> i64 {
        let statement = build_statement(format!("SELECT count(*) FROM {rows}"), []);
        self.state
            .database
            .query_one_raw(statement)
            .await
            .unwrap()
            .unwrap()
            .try_get_by_index(0)
            .unwrap()
    }
}
