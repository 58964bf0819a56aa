//! Wakes a worker when a job is inserted.
//!
//! apalis ignores a wake-up that comes during a fetch, although that fetch may have begun before
//! the job was committed. So the wake-up is repeated, with backoff, until the worker takes a job.

use std::pin::Pin;
use std::task::{Context, Poll};
use std::time::Duration;

use apalis::prelude::{PollSnapshot, PollStrategy};
use futures::{FutureExt, Stream, StreamExt};
use tokio::time::{Sleep, sleep};

/// The repeats end, because another process may have taken the job.
const REPEAT_DELAYS_MS: [u64; 3] = [2, 10, 100];

pub(super) struct NotificationStrategy<S> {
    notifications: S,
    /// The timers of the latest notification.
    repeats: Vec<Pin<Box<Sleep>>>,
    taken_job_count: u64,
}

impl<S> NotificationStrategy<S> {
    pub fn new(notifications: S) -> Self {
        Self {
            notifications,
            repeats: Vec::new(),
            taken_job_count: 0,
        }
    }
}

impl<S: Stream + Unpin> PollStrategy for NotificationStrategy<S> {
    fn poll_drive(&mut self, context: &mut Context, snapshot: &PollSnapshot) -> Poll<Option<()>> {
        // A worker that has taken a job fetches again by itself.
        if snapshot.total_ready != self.taken_job_count {
            self.taken_job_count = snapshot.total_ready;
            self.repeats.clear();
        }
        let mut is_notified = false;
        while let Poll::Ready(Some(_)) = self.notifications.poll_next_unpin(context) {
            is_notified = true;
        }
        if is_notified {
            let start_timer = |delay_ms| Box::pin(sleep(Duration::from_millis(delay_ms)));
            self.repeats = REPEAT_DELAYS_MS.map(start_timer).into();
        }
        let repeat_count = self.repeats.len();
        self.repeats
            .retain_mut(|timer| timer.poll_unpin(context).is_pending());
        if is_notified || self.repeats.len() < repeat_count {
            Poll::Ready(Some(()))
        } else {
            Poll::Pending
        }
    }
}

#[cfg(test)]
mod tests {
    use std::future::poll_fn;
    use std::task::Waker;

    use futures::stream;
    use tokio::time::timeout;

    use super::*;

    /// A strategy that has just reported its only notification.
    fn build_notified_strategy() -> impl PollStrategy {
        let mut strategy = NotificationStrategy::new(stream::iter([()]));
        let mut context = Context::from_waker(Waker::noop());
        assert!(
            strategy
                .poll_drive(&mut context, &PollSnapshot::default())
                .is_ready()
        );
        strategy
    }

    async fn is_woken(mut strategy: impl PollStrategy, snapshot: PollSnapshot) -> bool {
        let wake_up = poll_fn(|context| strategy.poll_drive(context, &snapshot));
        timeout(Duration::from_millis(200), wake_up).await.is_ok()
    }

    #[tokio::test]
    async fn wake_up_is_repeated_while_no_job_is_taken() {
        assert!(is_woken(build_notified_strategy(), PollSnapshot::default()).await);
    }

    #[tokio::test]
    async fn taking_a_job_ends_the_repeats() {
        let snapshot = PollSnapshot {
            total_ready: 1,
            ..PollSnapshot::default()
        };
        assert!(!is_woken(build_notified_strategy(), snapshot).await);
    }
}
