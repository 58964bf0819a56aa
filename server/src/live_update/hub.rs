//! Passes each notification to the sockets of this process.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::broadcast::{self, Receiver, Sender};
use uuid::Uuid;

use super::{Notification, Topic};

const CHANNEL_CAPACITY: usize = 8;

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

    pub(crate) fn publish(&self, notification: Notification) {
        if let Some(sender) = self.lock_senders().get(&notification.household_id) {
            // An error means only that the last socket has just closed.
            sender.send(notification.topics).ok();
        }
    }

    pub(crate) fn publish_to_all(&self) {
        for sender in self.lock_senders().values() {
            sender.send(Topic::ALL.to_vec()).ok();
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, Sender<Vec<Topic>>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
