//! A household's setup, members, children, settings, export and deletion.

mod children;
mod deletion;
mod export;
mod invite_acceptance;
mod invites;
mod members;
mod schools;
mod settings;
mod setup;
mod year_rollover;

use serde_json::{Value, json};

use crate::support::{Client, Response, TestApp};

async fn start_with_owner() -> (TestApp, Client) {
    let app = TestApp::start().await;
    let owner = app.create_owner("sam@example.com").await;
    (app, owner)
}

async fn send_invite(owner: &Client, email: &str) -> Response {
    owner
        .post("/invites", json!({ "email": email, "role": "adult" }))
        .await
}

async fn accept_invite(user: &Client, invite: &Value) -> Response {
    let body =
        json!({ "code": invite["code"], "displayName": "Alex", "invitedEmail": invite["email"] });
    user.post("/invites/accept", body).await
}

/// Due on Friday 13 November 2026, so it has two reminders for each member.
async fn add_deadline(member: &Client) -> Value {
    member
        .add_item(json!({ "type": "deadline", "dueAt": "2026-11-13T23:59:00Z" }))
        .await
}
