//! Bookbag's server: the HTTP API, the inbound mail listener and the background jobs.

pub mod account;
pub mod attachment;
pub mod auth;
pub mod billing;
pub mod clock;
pub mod config;
pub mod database;
pub mod entity;
pub mod error;
pub mod feed;
pub mod file_store;
pub mod household;
pub mod http;
pub mod inbound_mail;
pub mod input;
pub mod job;
pub mod live_update;
pub mod local_time;
pub mod mailer;
pub mod plan;
pub mod rate_limit;
pub mod reminder;
pub mod secret;
pub mod server;
pub mod source;
pub mod state;
