//! `GET /questions` and the daily limit.

use bookbag_server::entity::member::Role;
use futures::future::join_all;
use serde_json::{Value, json};

use super::start_with_trip;
use crate::support::Client;

async fn get_history(client: &Client) -> Value {
    client.get("/questions").await.expect_success()
}

async fn ask_at_once(client: &Client, count: usize) -> Vec<u16> {
    let requests = (0..count).map(|_| client.post("/ask", json!({ "text": "when is the trip" })));
    join_all(requests)
        .await
        .iter()
        .map(|response| response.status)
        .collect()
}

#[tokio::test]
async fn history_repeats_the_answers_oldest_first() {
    let (_app, owner) = start_with_trip().await;
    let replies = [
        owner.ask("when is the trip").await,
        owner.ask("when is the disco").await,
    ];
    assert_eq!(
        get_history(&owner).await,
        json!({ "questions": replies, "remainingToday": 28 })
    );
}

#[tokio::test]
async fn history_and_limit_belong_to_one_member() {
    let (app, owner) = start_with_trip().await;
    let partner = app
        .add_member(&owner, "alex@example.com", Role::Adult)
        .await;
    owner.ask("when is the trip").await;
    assert_eq!(
        get_history(&partner).await,
        json!({ "questions": [], "remainingToday": 30 })
    );
}

#[tokio::test]
async fn deleting_a_source_erases_the_answers_that_cite_it() {
    let (app, owner) = start_with_trip().await;
    let reply = owner.ask("how much is the trip").await;
    let source_id = reply["citedSourceIds"][0].as_str().unwrap();
    owner
        .delete(&format!("/sources/{source_id}"))
        .await
        .expect_success();

    let question = &get_history(&owner).await["questions"][0];
    assert_eq!(
        question["answer"],
        "This answer came from an update that has since been deleted."
    );
    assert_eq!(
        app.count_rows("question WHERE answer IS NOT NULL").await
            + app.count_rows("question_citation").await,
        0
    );
}

#[tokio::test]
async fn concurrent_questions_stop_at_the_limit() {
    let (app, owner) = start_with_trip().await;
    let statuses = ask_at_once(&owner, 40).await;
    let count = |expected: u16| {
        statuses
            .iter()
            .filter(|status| **status == expected)
            .count()
    };
    assert_eq!(
        (count(200), count(429), app.count_rows("question").await),
        (30, 10, 30)
    );
}

#[tokio::test]
async fn limit_resets_at_the_households_midnight() {
    let (app, owner) = start_with_trip().await;
    ask_at_once(&owner, 30).await;
    app.clock.set("2026-10-19T22:59:59Z");
    owner
        .post("/ask", json!({ "text": "when is the trip" }))
        .await
        .assert_error(429, "daily_limit_reached");
    app.clock.set("2026-10-19T23:00:00Z");
    assert_eq!(ask_at_once(&owner, 1).await, [200]);
}
