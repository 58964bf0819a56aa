//! Sources: what a household sends in, and its processing into plan items.

mod process;
mod store;

pub use self::process::{mark_source_failed, process_source};
pub use self::store::{build_source, store_source};
