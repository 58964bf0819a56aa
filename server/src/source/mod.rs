//! Sources: what a household sends in, and its processing into plan items.

mod delete;
mod file_text;
mod intake;
mod process;
mod reading;
mod routes;
mod school;
mod status;
mod store;
mod upload;
mod view;

pub use self::delete::remove_source;
pub use self::intake::{NewFile, NewSource, receive_source};
pub use self::process::{process_source, process_source_with_files};
pub use self::routes::build_router;
pub use self::status::{mark_empty_source_done, mark_source_failed, start_next_queued_source};
pub use self::store::{build_source, list_linked_items, store_source};
