//! Households, with their members, children and schools.

pub mod child;
mod routes;
pub mod school;
mod setup;
pub mod store;
pub mod view;

pub use self::routes::build_router;

/// The local part of a forwarding address is this prefix and the household's alias.
pub const INBOUND_PREFIX: &str = "h-";
