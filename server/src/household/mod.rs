//! Households, with their members, children and schools.

pub mod change;
pub mod child;
pub mod deletion;
mod export;
pub mod invite;
pub mod member;
mod routes;
pub mod school;
mod settings;
mod setup;
pub mod store;
pub mod view;
mod year_rollover;

pub use self::routes::build_router;

/// The local part of a forwarding address is this prefix and the household's alias.
pub const INBOUND_PREFIX: &str = "h-";
