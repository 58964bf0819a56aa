//! The routes of a household and its parts.

mod children;
mod household;
mod invites;
mod members;
mod schools;

use crate::http::ApiRouter;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .merge(children::build_router())
        .merge(household::build_router())
        .merge(invites::build_router())
        .merge(members::build_router())
        .merge(schools::build_router())
}
