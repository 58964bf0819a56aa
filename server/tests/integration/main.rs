//! Integration tests, in one binary. Each test has a PostgreSQL database of its own.

mod support;

mod feed;
mod household_setup;
mod http;
mod inbound_mail;
mod live_update;
mod plan;
mod reminder;
mod sign_in;
mod source;
