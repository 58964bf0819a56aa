//! Reminders ahead of an item's due time.

mod schedule;

pub use self::schedule::{DEFAULT_OFFSET_DAYS, reschedule_reminders};
