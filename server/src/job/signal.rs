//! Passes the notification of a new job to its queue's worker, and to no other.

use std::collections::HashMap;
use std::sync::Mutex;

use futures::channel::mpsc::{self, Receiver, Sender};
use serde::Deserialize;

use super::Queue;

/// The channel that apalis's trigger notifies.
pub const CHANNEL_NAME: &str = "apalis::job::insert";

#[derive(Deserialize)]
pub struct JobNotification {
    job_type: String,
}

#[derive(Default)]
pub struct JobSignals {
    senders: Mutex<HashMap<&'static str, Sender<()>>>,
}

impl JobSignals {
    /// Replaces the subscription of the queue's previous worker.
    pub(super) fn subscribe(&self, queue: Queue) -> Receiver<()> {
        let (sender, receiver) = mpsc::channel(0);
        let mut senders = self.senders.lock().expect("lock is not poisoned");
        senders.insert(queue.get_name(), sender);
        receiver
    }

    pub fn wake_worker(&self, notification: JobNotification) {
        let mut senders = self.senders.lock().expect("lock is not poisoned");
        if let Some(sender) = senders.get_mut(notification.job_type.as_str()) {
            // An error means that a signal is already waiting, or that the worker is restarting.
            sender.try_send(()).ok();
        }
    }
}
