//! The optional language model, played by a loopback server.

use std::sync::{Arc, Mutex};

use axum::{Json, Router, routing::post};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{NOT_FOUND, TRIP_LETTER, assert_contains};
use crate::support::{Client, TestApp, serve_on_loopback};

const REFUSED_QUESTION: &str = "will the museum break the bank";
/// Extraction reads no item from a date that is given only in passing.
const PASSING_MENTION: &str = "Since 4 December is when the kiln is fired, pots stay with us.";

#[derive(Default)]
struct ModelState {
    /// `None` never replies.
    content: Option<String>,
    requests: Vec<Value>,
}

struct Scenario {
    app: TestApp,
    owner: Client,
    source_id: Uuid,
    model: Arc<Mutex<ModelState>>,
}

impl Scenario {
    async fn start() -> Self {
        Self::start_with_timeout(10_000).await
    }

    async fn start_with_timeout(timeout_ms: u64) -> Self {
        let model = Arc::new(Mutex::new(ModelState {
            content: Some(json!({ "items": [] }).to_string()),
            requests: Vec::new(),
        }));
        let state = model.clone();
        let complete = async move |Json(request): Json<Value>| {
            state.lock().unwrap().requests.push(request);
            let content = state.lock().unwrap().content.clone();
            match content {
                Some(content) => Json(
                    json!({ "choices": [{ "message": { "role": "assistant", "content": content } }] }),
                ),
                None => std::future::pending().await,
            }
        };
        let address =
            serve_on_loopback(Router::new().route("/v1/chat/completions", post(complete))).await;
        let app = TestApp::start_with(|config| {
            config.language_model.language_model_url = Some(
                format!("http://{address}/v1/chat/completions")
                    .parse()
                    .unwrap(),
            );
            config.language_model.language_model_timeout_ms = timeout_ms;
        })
        .await;
        let owner = app.create_owner("sam@example.com").await;
        let source_id = app.add_letter(&owner, TRIP_LETTER).await;
        Self {
            app,
            owner,
            source_id,
            model,
        }
    }

    fn set_content(&self, content: impl ToString) {
        *self.model.lock().unwrap() = ModelState {
            content: Some(content.to_string()),
            requests: Vec::new(),
        };
    }

    async fn ask_model(&self, answer: &str, source_id: Uuid, quotation: &str) -> String {
        self.set_content(json!({ "answer": answer, "citations": [{ "sourceId": source_id, "quotation": quotation }] }));
        self.owner.ask_for_text(REFUSED_QUESTION).await
    }

    /// Returns the items of `letter`, after the model has proposed one.
    async fn propose_item(&self, letter: &str, date: &str, quotation: &str) -> Vec<Value> {
        self.set_content(json!({ "items": [{ "type": "event", "title": "From the model", "date": date, "quotation": quotation }] }));
        self.app.add_letter(&self.owner, letter).await;
        self.owner
            .list_items()
            .await
            .into_iter()
            .filter(|item| item["title"] == "From the model")
            .collect()
    }
}

#[tokio::test]
async fn refused_question_gets_the_models_checked_answer() {
    let scenario = Scenario::start().await;
    let answer = scenario
        .ask_model("It is £12.50.", scenario.source_id, "The cost is £12.50.")
        .await;
    assert_eq!(answer, "It is £12.50.\n“The cost is £12.50.”");
}

#[tokio::test]
async fn answered_question_does_not_reach_the_model() {
    let scenario = Scenario::start().await;
    scenario.set_content("{}");
    assert_contains(
        &scenario.owner.ask_for_text("how much is the trip").await,
        "£12.50",
    );
    assert!(scenario.model.lock().unwrap().requests.is_empty());
}

#[tokio::test]
async fn invented_amount_is_refused() {
    let scenario = Scenario::start().await;
    assert_eq!(
        scenario
            .ask_model("It is £15.", scenario.source_id, "The cost is £12.50.")
            .await,
        NOT_FOUND
    );
}

#[tokio::test]
async fn another_household_is_neither_sent_nor_cited() {
    let scenario = Scenario::start().await;
    let neighbour = scenario.app.create_owner("kim@example.com").await;
    let other_source_id = scenario
        .app
        .add_letter(&neighbour, "The museum asks for £99.")
        .await;

    assert_eq!(
        scenario
            .ask_model("It is £99.", other_source_id, "The museum asks for £99.")
            .await,
        NOT_FOUND
    );
    let request = scenario.model.lock().unwrap().requests[0].to_string();
    assert!(
        request.contains("£12.50") && !request.contains("£99"),
        "{request}"
    );
}

#[tokio::test]
async fn bad_json_leaves_the_built_in_reply() {
    let scenario = Scenario::start().await;
    scenario.set_content("Sure! It costs £12.50.");
    assert_eq!(
        scenario.owner.ask_for_text(REFUSED_QUESTION).await,
        NOT_FOUND
    );
}

#[tokio::test]
async fn timeout_leaves_the_built_in_reply() {
    let scenario = Scenario::start_with_timeout(200).await;
    scenario.model.lock().unwrap().content = None;
    assert_eq!(
        scenario.owner.ask_for_text(REFUSED_QUESTION).await,
        NOT_FOUND
    );
}

#[tokio::test]
async fn proposed_item_needs_review() {
    let items = Scenario::start()
        .await
        .propose_item(
            PASSING_MENTION,
            "2026-12-04",
            "4 December is when the kiln is fired",
        )
        .await;
    assert_eq!(items.len(), 1);
    assert_eq!(
        (&items[0]["state"], &items[0]["startAt"]),
        (&json!("needs_review"), &json!("2026-12-04T00:00:00Z"))
    );
}

#[tokio::test]
async fn proposal_whose_quotation_is_not_in_the_letter_is_dropped() {
    let items = Scenario::start()
        .await
        .propose_item(PASSING_MENTION, "2026-12-04", "Kiln day is 4 December")
        .await;
    assert!(items.is_empty());
}

#[tokio::test]
async fn proposal_whose_date_is_not_in_its_quotation_is_dropped() {
    let items = Scenario::start()
        .await
        .propose_item(
            PASSING_MENTION,
            "2026-12-05",
            "4 December is when the kiln is fired",
        )
        .await;
    assert!(items.is_empty());
}

#[tokio::test]
async fn proposal_of_an_extracted_item_is_dropped() {
    let letter = "The school disco is on Friday 4 December.";
    assert!(
        Scenario::start()
            .await
            .propose_item(letter, "2026-12-04", letter)
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn failing_model_leaves_the_extracted_items() {
    let scenario = Scenario::start().await;
    scenario.set_content("not JSON");
    scenario
        .app
        .add_letter(&scenario.owner, "The school disco is on Friday 4 December.")
        .await;
    let source = scenario.owner.get_newest_source().await;
    assert_eq!(
        (&source["status"], &source["itemCount"]),
        (&json!("done"), &json!(1))
    );
}
