//! Items added by hand.

use serde_json::json;
use uuid::Uuid;

use super::fixture::Fixture;

#[tokio::test]
async fn item_gets_a_text_source_that_holds_what_was_entered() {
    let plan = Fixture::start().await;
    plan.owner.add_item(json!({ "type": "event", "title": "Dentist", "allDay": false, "startAt": "2026-10-21T14:30:00Z" })).await;
    let rows =
        "source WHERE kind = 'text' AND body_text = E'Dentist\\nWednesday 21 October 2026, 3:30pm'";
    assert_eq!(plan.app.count_rows(rows).await, 1);
}

#[tokio::test]
async fn retry_creates_no_second_item() {
    let plan = Fixture::start().await;
    let fields = json!({ "id": Uuid::now_v7() });
    assert_eq!(
        plan.owner.add_item(fields.clone()).await,
        plan.owner.add_item(fields).await
    );
    assert_eq!(plan.app.count_rows("source").await, 1);
}

#[tokio::test]
async fn item_added_to_an_empty_source_makes_it_done() {
    let plan = Fixture::start().await;
    let source_id = plan
        .app
        .add_letter(&plan.owner, "Well done, everyone.")
        .await;
    plan.owner.add_item(json!({ "sourceId": source_id })).await;
    assert_eq!(plan.app.count_rows("source WHERE status = 'done'").await, 1);
}

#[tokio::test]
async fn event_needs_a_start() {
    let plan = Fixture::start().await;
    let input = json!({ "id": Uuid::now_v7(), "type": "event", "title": "Dentist", "allDay": true, "childIds": [] });
    plan.owner
        .post("/items", input)
        .await
        .assert_error(422, "invalid_input");
}
