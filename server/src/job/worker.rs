//! One supervised apalis worker per queue.

use std::time::Duration;

use apalis::prelude::*;
use apalis_postgres::{Config, PostgresStorage};
use futures::future::join_all;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::notification_strategy::NotificationStrategy;
use super::{JobAttempt, Queue, run_attempt};
use crate::state::AppState;

/// A job is requeued when its worker has missed three heartbeats.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
const MISSED_HEARTBEAT_LIMIT: usize = 3;
/// Finds delayed retries, which send no notification when they fall due.
const POLL_INTERVAL: Duration = Duration::from_secs(1);
const RESTART_DELAY: Duration = Duration::from_secs(1);
/// apalis requeues an interrupted job without limit, so one that crashes the process needs this.
const MAX_INTERRUPTION_COUNT: usize = 10;

/// Each worker has a task of its own. A worker queries the database whenever its task is woken,
/// so workers that shared one would wake each other without end.
pub async fn run_workers(app: AppState, shutdown: CancellationToken) {
    let spawn_worker = |queue| tokio::spawn(supervise_worker(app.clone(), queue, shutdown.clone()));
    join_all(Queue::ALL.map(spawn_worker)).await;
}

/// A worker returns on any database error, so it is started again under a new name.
async fn supervise_worker(app: AppState, queue: Queue, shutdown: CancellationToken) {
    while !shutdown.is_cancelled() {
        if let Err(error) = run_worker(&app, queue, shutdown.clone()).await {
            tracing::warn!(queue = queue.get_name(), %error, "worker stopped");
            shutdown
                .run_until_cancelled(tokio::time::sleep(RESTART_DELAY))
                .await;
        }
    }
}

async fn run_worker(
    app: &AppState,
    queue: Queue,
    shutdown: CancellationToken,
) -> Result<(), WorkerError> {
    let config = Config::default()
        .queue(queue.get_name())
        .batch_size(queue.get_concurrency())
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MISSED_HEARTBEAT_LIMIT);
    let pool = app.database.get_postgres_connection_pool();
    let notifications = app.job_signals.subscribe(queue);
    let backend = PostgresStorage::<JobAttempt>::new(pool)
        .with_config(config)
        .poll_with_strategy(NotificationStrategy::new(notifications))
        .poll_with_interval(POLL_INTERVAL);
    WorkerBuilder::new(format!("{}-{}", queue.get_name(), Uuid::now_v7()))
        .backend(backend)
        .concurrency(queue.get_concurrency())
        .data(app.clone())
        .build(handle_task)
        .run_until(async move {
            shutdown.cancelled().await;
            Ok::<(), WorkerError>(())
        })
        .await
}

async fn handle_task(
    attempt: JobAttempt,
    app: Data<AppState>,
    delivery: Attempt,
) -> Result<(), BoxDynError> {
    if delivery.current() > MAX_INTERRUPTION_COUNT {
        tracing::error!(job = ?attempt.job, "job was interrupted too often");
        return Ok(attempt.job.record_failure(&app).await?);
    }
    Ok(run_attempt(&app, attempt).await?)
}
