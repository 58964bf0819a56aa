//! Reminders, by both delivery routes. The clock starts on Monday 19 October 2026, at 13:00 local.

mod gateway;
mod push;
mod schedule;

use serde_json::{Value, json};

use crate::support::Client;

/// The end of Thursday 22 October, three days after the start.
const THURSDAY: &str = "2026-10-22T22:59:00Z";
const TUESDAY_EVENING: &str = "2026-10-20T17:00:00Z";
const WEDNESDAY_EVENING: &str = "2026-10-21T17:00:00Z";

/// Adds "Return consent form" for Amy.
async fn add_deadline(client: &Client, due_at: &str) -> Value {
    client
        .add_item(json!({ "type": "deadline", "dueAt": due_at }))
        .await
}
