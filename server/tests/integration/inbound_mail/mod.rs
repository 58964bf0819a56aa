//! Forwarding a letter through the real SMTP listener.

mod attachments;
mod clients;
mod delivery;
mod protocol;
mod senders;
mod tls;

use serde_json::Value;

use crate::support::{Client, TestApp, assert_reply};

const MEMBER: &str = "sam@example.com";
const LETTER: &str = "The Year 3 museum trip is on Friday 13 November.";

/// A running server with one household, whose owner is `MEMBER`.
struct Inbox {
    app: TestApp,
    owner: Client,
    address: String,
}

impl Inbox {
    async fn start() -> Self {
        Self::create(TestApp::start().await).await
    }

    async fn create(app: TestApp) -> Self {
        let owner = app.create_owner(MEMBER).await;
        let address = owner.get_inbound_address().await;
        Self {
            app,
            owner,
            address,
        }
    }

    async fn send(&self, envelope_from: &str, message: impl AsRef<[u8]>) -> String {
        self.app
            .send_mail(envelope_from, &self.address, message)
            .await
    }

    /// Sends `message` as `MEMBER`, processes it, and returns its `SourceDetail`.
    async fn forward(&self, message: impl AsRef<[u8]>) -> Value {
        assert_reply(&self.send(MEMBER, message).await, "250");
        self.app.run_jobs().await;
        self.owner.get_newest_source().await
    }
}

fn build_message(from: &str, body: &str) -> String {
    format!(
        "From: {from}\r\nSubject: Fwd: Letter\r\nContent-Type: text/plain; charset=utf-8\r\n\r\n{body}\r\n"
    )
}
