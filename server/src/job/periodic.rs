//! Tasks that every process runs on a timer. Each is safe to run in several processes at once.

use std::time::Duration;

use sea_orm::ConnectionTrait;
use tokio_util::sync::CancellationToken;

use crate::auth::apple::revoke_apple_tokens;
use crate::database::build_statement;
use crate::file_store::{delete_unused_objects, upload_staged_files};
use crate::household::deletion::erase_deleted_households;
use crate::household::invite::purge_old_invites;
use crate::state::{App, AppState};
use crate::{feed, reminder};

const EXPIRING_TABLES: [&str; 4] = ["email_code", "rate_limit", "refresh_token", "session"];

pub async fn run_periodic_tasks(app: AppState, shutdown: CancellationToken) {
    tokio::join!(
        repeat_task(
            "deliver_due_reminders",
            Duration::from_secs(1),
            &shutdown,
            || reminder::deliver_due_reminders(&app)
        ),
        repeat_task(
            "purge_old_reminders",
            Duration::from_secs(6 * 3600),
            &shutdown,
            || reminder::purge_old_reminders(&app)
        ),
        repeat_task(
            "queue_due_feeds",
            Duration::from_secs(30),
            &shutdown,
            || feed::queue_due_feeds(&app)
        ),
        repeat_task(
            "purge_expired_rows",
            Duration::from_secs(600),
            &shutdown,
            || purge_expired_rows(&app)
        ),
        repeat_task(
            "erase_deleted_households",
            Duration::from_secs(60),
            &shutdown,
            || erase_deleted_households(&app)
        ),
        repeat_task(
            "revoke_apple_tokens",
            Duration::from_secs(10),
            &shutdown,
            || revoke_apple_tokens(&app)
        ),
        repeat_task(
            "upload_staged_files",
            Duration::from_secs(5),
            &shutdown,
            || upload_staged_files(&app)
        ),
        repeat_task(
            "delete_unused_objects",
            Duration::from_secs(10),
            &shutdown,
            || delete_unused_objects(&app)
        ),
    );
}

async fn repeat_task<F>(
    name: &str,
    interval: Duration,
    shutdown: &CancellationToken,
    run_task: impl Fn() -> F,
) where
    F: Future<Output = anyhow::Result<()>>,
{
    while !shutdown.is_cancelled() {
        if let Err(error) = run_task().await {
            tracing::warn!(name, error = format!("{error:#}"), "periodic task failed");
        }
        shutdown
            .run_until_cancelled(tokio::time::sleep(interval))
            .await;
    }
}

/// Deletes expired codes, tokens, invites and counters, finished jobs, and workers that are gone.
pub async fn purge_expired_rows(app: &App) -> anyhow::Result<()> {
    for table in EXPIRING_TABLES {
        let sql = format!("DELETE FROM {table} WHERE expires_at <= $1");
        app.database
            .execute_raw(build_statement(sql, [app.now().into()]))
            .await?;
    }
    purge_old_invites(app).await?;
    app.database
        .execute_unprepared(
            "DELETE FROM apalis.jobs
             WHERE (status IN ('Done', 'Killed') OR (status = 'Failed' AND attempts >= max_attempts))
                 AND done_at < now() - interval '1 minute';
             DELETE FROM apalis.workers
             WHERE last_seen < now() - interval '1 hour'
                 AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)",
        )
        .await?;
    Ok(())
}
