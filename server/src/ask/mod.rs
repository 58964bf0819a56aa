//! Ask: answers a member's questions from their household's own sources and plan.

mod answer;
mod history;
mod knowledge;
pub mod language_model;
mod retrieval;
mod routes;
mod view;

pub use self::knowledge::load_knowledge;
pub use self::routes::build_router;
