//! Reminders ahead of an item's due time. With a push gateway the server sends them; without one
//! the app schedules them as local notifications.

mod claim;
mod delivery;
mod device;
mod gateway;
mod routes;
mod schedule;
mod subject;
mod upcoming;
mod wording;

pub use self::claim::build_claim_sql;
pub use self::delivery::{CONCURRENT_BATCH_COUNT, deliver_due_reminders};
pub use self::gateway::{MAX_PUSHES_PER_REQUEST, PushGateway};
pub use self::routes::build_router;
pub use self::schedule::{
    DEFAULT_OFFSET_DAYS, purge_old_reminders, reschedule_household, reschedule_reminders,
};
