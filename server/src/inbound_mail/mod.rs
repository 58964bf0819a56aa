//! The SMTP listener that receives forwarded letters. It never relays.

mod config;
mod connection;
mod delivery;
mod listener;
mod reply;
mod sender_check;
mod session;

pub use self::config::InboundMailConfig;
pub use self::listener::SmtpListener;
