//! The shared plan: its items, how sources are merged into it, and members' edits.

pub mod draft;
pub mod duplicate;
mod edit;
pub mod evidence;
mod holiday;
mod input;
pub mod listing;
mod manual_item;
pub mod merge;
mod proposal;
mod references;
mod routes;
pub mod schedule;
mod series;
pub mod store;
mod title;
pub mod view;

pub use self::routes::build_router;
