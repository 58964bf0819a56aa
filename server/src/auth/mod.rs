//! Sign-in, sessions, and the extractors that identify the caller.

pub mod access_token;
mod caller;
pub mod email_code;
mod routes;
pub mod session;
pub mod user;

pub use self::caller::{CurrentMember, CurrentOwner, CurrentUser, WritableMember, find_member};
pub use self::routes::build_router;
