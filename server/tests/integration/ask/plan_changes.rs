//! Answers follow what members have done to the plan.

use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{NOT_FOUND, assert_contains, start_with_trip};
use crate::support::{Client, TestApp};

const CANCELLATION: &str = "The Year 3 museum visit on Friday 13 November is cancelled.";

async fn find_event(owner: &Client) -> Value {
    owner
        .list_items()
        .await
        .into_iter()
        .find(|item| item["type"] == "event" && item["proposal"].is_null())
        .unwrap()
}

/// Forwards `letter` a day later, and returns the proposal that it raises.
async fn raise_proposal(app: &TestApp, owner: &Client, letter: &str) -> Value {
    app.clock.advance(TimeDelta::days(1));
    app.add_letter(owner, letter).await;
    owner
        .list_items()
        .await
        .into_iter()
        .find(|item| !item["proposal"].is_null())
        .unwrap()
}

#[tokio::test]
async fn members_new_date_supersedes_the_letter() {
    let (_app, owner) = start_with_trip().await;
    let schedule = json!({ "startAt": "2026-11-20T00:00:00Z", "endAt": "2026-11-21T00:00:00Z", "allDay": true });
    owner
        .edit_item(&find_event(&owner).await, schedule)
        .await
        .expect_success();
    let answer = owner.ask_for_text("when is the museum trip").await;
    assert_contains(
        &answer,
        "Friday 20 November. This was changed in your plan.",
    );
    assert!(!answer.contains("13 November"), "{answer}");
}

#[tokio::test]
async fn members_new_amount_supersedes_the_letter() {
    let (_app, owner) = start_with_trip().await;
    owner
        .edit_item(&find_event(&owner).await, json!({ "amountPence": 900 }))
        .await
        .expect_success();
    assert_contains(
        &owner.ask_for_text("how much is the museum trip").await,
        "£9. This was changed in your plan.",
    );
}

#[tokio::test]
async fn open_proposal_is_answered_with_please_check() {
    let (app, owner) = start_with_trip().await;
    raise_proposal(
        &app,
        &owner,
        "The Year 3 museum visit has moved from Friday 13 November to Friday 27 November.",
    )
    .await;
    assert_contains(
        &owner.ask_for_text("when is the museum trip").await,
        "Friday 27 November. This has changed. Please check",
    );
}

#[tokio::test]
async fn accepted_cancellation_is_the_answer() {
    let (app, owner) = start_with_trip().await;
    let proposal = raise_proposal(&app, &owner, CANCELLATION).await;
    owner
        .edit_item(&proposal, json!({ "isConfirmed": true }))
        .await
        .expect_success();
    let answer = owner.ask_for_text("when is the museum trip").await;
    assert_contains(&answer, "This is cancelled.");
    assert!(!answer.contains("Please check"), "{answer}");
}

#[tokio::test]
async fn discarded_cancellation_leaves_the_date() {
    let (app, owner) = start_with_trip().await;
    let proposal = raise_proposal(&app, &owner, CANCELLATION).await;
    owner
        .edit_item(&proposal, json!({ "isDeleted": true }))
        .await
        .expect_success();
    let answer = owner.ask_for_text("when is the museum trip").await;
    assert_contains(&answer, "Friday 13 November");
    assert!(!answer.contains("cancelled"), "{answer}");
}

#[tokio::test]
async fn item_added_by_hand_is_answered_as_last_edited() {
    let (_app, owner) = start_with_trip().await;
    let item = owner
        .add_item(json!({ "title": "Pay for violin lessons", "amountPence": 4000 }))
        .await;
    owner
        .edit_item(&item, json!({ "amountPence": 4500 }))
        .await
        .expect_success();
    let reply = owner.ask("how much are the violin lessons").await;
    assert_eq!(reply["answer"], "Amy: Pay for violin lessons, £45.");
    assert_eq!(reply["citedSourceIds"], json!([item["sourceId"]]));
}

#[tokio::test]
async fn deleted_item_is_left_out_of_the_agenda() {
    let (_app, owner) = start_with_trip().await;
    assert_contains(
        &owner.ask_for_text("what's on on 13 November").await,
        "museum",
    );
    owner
        .edit_item(&find_event(&owner).await, json!({ "isDeleted": true }))
        .await
        .expect_success();
    assert_eq!(
        owner.ask_for_text("what's on on 13 November").await,
        NOT_FOUND
    );
}

#[tokio::test]
async fn ticked_payment_is_no_longer_owed() {
    let app = TestApp::start().await;
    let owner = app.create_owner("sam@example.com").await;
    let milk = owner
        .add_item(json!({ "title": "Milk", "amountPence": 740 }))
        .await;
    owner
        .add_item(json!({ "title": "Recorder", "amountPence": 500 }))
        .await;
    assert_contains(
        &owner.ask_for_text("what do I owe?").await,
        "That's £12.40 in all.",
    );
    owner
        .edit_item(&milk, json!({ "isDone": true }))
        .await
        .expect_success();
    assert_eq!(
        owner.ask_for_text("what do I owe?").await,
        "To do: Recorder, £5 (Amy)."
    );
}
