//! Listens for PostgreSQL notifications. One connection serves the whole process, because a commit
//! that notifies wakes every listening connection, whatever its channel.

use std::time::Duration;

use anyhow::bail;
use sea_orm::sqlx::postgres::PgListener;
use tokio_util::sync::CancellationToken;

use crate::state::{App, AppState};
use crate::{job, live_update};

const RECONNECT_DELAY: Duration = Duration::from_secs(1);

pub async fn relay_notifications(app: AppState, shutdown: CancellationToken) {
    while let Some(Err(error)) = shutdown
        .run_until_cancelled(listen_until_disconnected(&app))
        .await
    {
        tracing::warn!(%error, "notification listener stopped");
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}

async fn listen_until_disconnected(app: &App) -> anyhow::Result<()> {
    let mut listener =
        PgListener::connect_with(app.database.get_postgres_connection_pool()).await?;
    listener
        .listen_all([live_update::CHANNEL_NAME, job::CHANNEL_NAME])
        .await?;
    // Notifications sent while no listener was connected are lost, so every app refetches. The
    // workers find their jobs by polling.
    app.hub.publish_to_all();
    while let Some(notification) = listener.try_recv().await? {
        let payload = notification.payload();
        match notification.channel() {
            job::CHANNEL_NAME => app.job_signals.wake_worker(serde_json::from_str(payload)?),
            _ => app.hub.publish(serde_json::from_str(payload)?),
        }
    }
    bail!("the database connection was lost")
}
