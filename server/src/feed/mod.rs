//! School calendar feeds: fetching them, and keeping their items in the plan current.

mod address;
mod client;
mod describe;
mod entry;
mod fetch;
mod import;
mod matching;
mod reconcile;
mod routes;
mod schedule;
mod setup;
mod url;

pub use self::client::FeedClient;
pub use self::describe::describe_occurrences;
pub use self::fetch::{fetch_feed, record_job_failure};
pub use self::routes::build_router;
pub use self::schedule::{queue_due_feeds, refresh_household_feeds};
pub use self::setup::set_feed_url;
pub use self::url::FeedUrl;
