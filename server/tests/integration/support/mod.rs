//! A running server for one test, with a set clock, captured mail and jobs that run on demand.

mod app;
mod client;
mod database;
mod dns;
mod fakes;
mod family;
mod json;
mod loopback;
pub mod mail_case;
pub mod populated;
mod scan;
pub mod signing;
mod smtp;
mod socket;

pub use self::app::TestApp;
pub use self::client::{Client, Response};
pub use self::family::build_new_household;
pub use self::json::{build_path, collect_field, merge_fields};
pub use self::loopback::serve_on_loopback;
pub use self::smtp::{SmtpClient, assert_reply};

/// Reads a file of `tests/fixtures`.
pub fn read_fixture(path: &str) -> Vec<u8> {
    std::fs::read(format!(
        "{}/tests/fixtures/{path}",
        env!("CARGO_MANIFEST_DIR")
    ))
    .unwrap()
}
