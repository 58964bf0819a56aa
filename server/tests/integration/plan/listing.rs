//! What `GET /plan` returns, and the times that it gives.

use bookbag_extraction::ExtractedItem;
use serde_json::json;

use super::fixture::Fixture;

#[tokio::test]
async fn all_day_event_runs_from_local_midnight_to_the_midnight_after_its_last_day() {
    let plan = Fixture::start().await;
    let end_date = "2026-10-26".parse().ok();
    plan.merge_letter([ExtractedItem {
        end_date,
        ..plan.build_event("Residential", "2026-10-23")
    }])
    .await;
    let item = plan.get_only_item().await;
    assert_eq!(item["startAt"], "2026-10-22T23:00:00Z");
    assert_eq!(item["endAt"], "2026-10-27T00:00:00Z");
}

#[tokio::test]
async fn deadline_with_no_time_is_due_at_the_end_of_the_local_day() {
    let plan = Fixture::start().await;
    plan.merge_letter([plan.build_deadline("Return form", "2026-10-23")])
        .await;
    assert_eq!(plan.get_only_item().await["dueAt"], "2026-10-23T22:59:00Z");
}

#[tokio::test]
async fn only_an_event_that_needs_preparation_is_due() {
    let plan = Fixture::start().await;
    plan.merge_letter([
        plan.build_event("Non-uniform day", "2026-11-05"),
        plan.build_event("Class assembly", "2026-11-06"),
    ])
    .await;
    assert_eq!(
        plan.list_values("dueAt").await,
        [json!("2026-11-05T00:00:00Z"), json!(null)]
    );
}

#[tokio::test]
async fn past_items_are_listed_only_while_running_open_or_unreviewed() {
    let plan = Fixture::start().await;
    plan.merge_letter([
        plan.build_event("Finished", "2026-11-01"),
        plan.build_deadline("Overdue", "2026-10-27"),
        ExtractedItem {
            confidence: 0.6,
            ..plan.build_event("Unreviewed", "2026-10-28")
        },
        ExtractedItem {
            end_date: "2026-11-02".parse().ok(),
            ..plan.build_event("Running", "2026-10-29")
        },
        plan.build_event("Distant", "2028-01-01"),
    ])
    .await;
    plan.app.clock.set("2026-11-02T09:00:00Z");
    assert_eq!(
        plan.list_values("title").await,
        ["Overdue", "Unreviewed", "Running", "Distant"]
    );
}

#[tokio::test]
async fn undated_to_do_stays_for_the_day_on_which_it_is_ticked() {
    let plan = Fixture::start().await;
    let item = plan.owner.add_item(json!({})).await;
    plan.owner
        .edit_item(&item, json!({ "isDone": true }))
        .await
        .expect_success();
    assert_eq!(plan.list_values("state").await, ["done"]);
    plan.app.clock.set("2026-10-20T09:00:00Z");
    assert!(plan.owner.list_items().await.is_empty());
}

#[tokio::test]
async fn plan_lists_the_next_bank_holidays() {
    let plan = Fixture::start().await;
    let body = plan
        .owner
        .get("/plan?from=2026-12-01")
        .await
        .expect_success();
    assert_eq!(
        body["holidays"][0],
        json!({ "date": "2026-12-25", "name": "Christmas Day" })
    );
}

#[tokio::test]
async fn another_household_sees_none_of_the_plan() {
    let plan = Fixture::start().await;
    plan.merge_letter([plan.build_event("Museum trip", "2026-11-13")])
        .await;
    let stranger = plan.app.create_owner("other@example.com").await;
    assert!(stranger.list_items().await.is_empty());
}

#[tokio::test]
async fn forwarded_text_becomes_items_with_evidence() {
    let plan = Fixture::start().await;
    let source_id = plan
        .app
        .add_letter(&plan.owner, "Year 3 trip Fri 13 Nov")
        .await;
    let item = plan.get_only_item().await;
    assert_eq!(item["sourceId"], json!(source_id));
    assert!(
        item["evidence"]["text"]
            .as_str()
            .unwrap()
            .contains("13 Nov")
    );
}
