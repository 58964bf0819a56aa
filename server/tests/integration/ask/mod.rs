//! Ask: answers, history, the daily limit and the optional language model.

mod answers;
mod case;
mod corpus;
mod history;
mod label;
mod language_model;
mod plan_changes;

use serde_json::{Value, json};

use crate::support::{Client, TestApp};

const NOT_FOUND: &str = "I can't find that in your school updates.";
const TRIP_LETTER: &str = "Year 3 will visit the museum on Friday 13 November. The cost is £12.50. 🎒 Children need a packed lunch.";

impl Client {
    pub async fn ask(&self, text: &str) -> Value {
        self.post("/ask", json!({ "text": text }))
            .await
            .expect_success()
    }

    async fn ask_for_text(&self, text: &str) -> String {
        self.ask(text).await["answer"].as_str().unwrap().to_owned()
    }
}

/// A household that has forwarded `TRIP_LETTER`.
async fn start_with_trip() -> (TestApp, Client) {
    let app = TestApp::start().await;
    let owner = app.create_owner("sam@example.com").await;
    app.add_letter(&owner, TRIP_LETTER).await;
    (app, owner)
}

#[track_caller]
fn assert_contains(answer: &str, expected: &str) {
    assert!(
        answer.contains(expected),
        "expected {expected:?} in {answer:?}"
    );
}
