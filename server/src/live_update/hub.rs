//! Relays PostgreSQL notifications to the sockets of this process.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use anyhow::bail;
use sea_orm::sqlx::postgres::PgListener;
use tokio::sync::broadcast::{self, Receiver, Sender};
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::{CHANNEL_NAME, Notification, Topic};
use crate::state::{App, AppState};

const CHANNEL_CAPACITY: usize = 8;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// One broadcast channel for each household that has an open socket.
#[derive(Default)]
pub struct Hub {
    senders: Mutex<HashMap<Uuid, Sender<Vec<Topic>>>>,
}

impl Hub {
    pub(super) fn subscribe(&self, household_id: Uuid) -> Receiver<Vec<Topic>> {
        self.lock_senders()
            .entry(household_id)
            .or_insert_with(|| broadcast::Sender::new(CHANNEL_CAPACITY))
            .subscribe()
    }

    pub(super) fn unsubscribe(&self, household_id: Uuid, receiver: Receiver<Vec<Topic>>) {
        drop(receiver);
        let mut senders = self.lock_senders();
        if senders
            .get(&household_id)
            .is_some_and(|sender| sender.receiver_count() == 0)
        {
            senders.remove(&household_id);
        }
    }

    fn publish(&self, notification: Notification) {
        if let Some(sender) = self.lock_senders().get(&notification.household_id) {
            // An error means only that the last socket has just closed.
            sender.send(notification.topics).ok();
        }
    }

    fn publish_to_all(&self) {
        for sender in self.lock_senders().values() {
            sender.send(Topic::ALL.to_vec()).ok();
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, Sender<Vec<Topic>>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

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
    listener.listen(CHANNEL_NAME).await?;
    // Notifications sent while no listener was connected are lost, so every app refetches.
    app.hub.publish_to_all();
    while let Some(notification) = listener.try_recv().await? {
        app.hub
            .publish(serde_json::from_str(notification.payload())?);
    }
    bail!("the database connection was lost")
}
