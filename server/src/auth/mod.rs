//! Sign-in, sessions, and the extractors that identify the caller.

pub mod access_token;
pub mod apple;
mod caller;
pub mod email_code;
mod identity;
mod identity_token;
pub mod key_set;
mod routes;
pub mod session;
pub mod user;

pub use self::caller::{
    CurrentMember, CurrentOwner, CurrentUser, MEMBER_SQL, WritableMember, WritableOwner,
    find_member,
};
pub use self::routes::{EmailCodeInput, EmailInput, build_router};
