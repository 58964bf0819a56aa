//! Integration tests, in one binary. Each test has a PostgreSQL database of its own.

mod support;

mod account;
mod api;
mod apple_revocation;
mod ask;
mod billing;
mod feed;
mod household;
mod http;
mod identity_sign_in;
mod inbound_mail;
mod live_update;
mod plan;
mod reminder;
mod sign_in;
mod source;
mod statement_count;
mod transaction;
