//! The duplicate rule.

use bookbag_extraction::{ExtractedItem, ItemType};
use serde_json::json;

use super::fixture::{Fixture, with_start_time};

const DATE: &str = "2026-11-13";

#[tokio::test]
async fn repeated_letter_updates_the_item_and_becomes_its_newest_source() {
    let plan = Fixture::start().await;
    plan.merge_letter([plan.build_event("Parents' evening", DATE)])
        .await;
    let source_id = plan
        .merge_letter([with_start_time(
            plan.build_event("Parents Evening", DATE),
            "16:30",
        )])
        .await;
    let item = plan.get_only_item().await;
    assert_eq!(item["startAt"], "2026-11-13T16:30:00Z");
    assert_eq!(item["sourceId"], source_id);
    assert_eq!(plan.app.count_rows("plan_item_source").await, 2);
}

#[tokio::test]
async fn repeat_with_no_time_keeps_the_known_time() {
    let plan = Fixture::start().await;
    plan.merge_letter([with_start_time(plan.build_event("Disco", DATE), "17:00")])
        .await;
    plan.merge_letter([plan.build_event("Disco", DATE)]).await;
    assert_eq!(
        plan.get_only_item().await["startAt"],
        "2026-11-13T17:00:00Z"
    );
}

#[tokio::test]
async fn doubtful_repeat_changes_nothing_in_a_confirmed_item() {
    let plan = Fixture::start().await;
    plan.merge_letter([plan.build_event("Disco", DATE)]).await;
    plan.merge_letter([ExtractedItem {
        confidence: 0.5,
        ..with_start_time(plan.build_event("Disco", DATE), "17:00")
    }])
    .await;
    let item = plan.get_only_item().await;
    assert_eq!(
        (&item["allDay"], &item["state"]),
        (&json!(true), &json!("confirmed"))
    );
}

#[tokio::test]
async fn similar_titles_for_different_children_are_two_items() {
    let plan = Fixture::start().await;
    plan.merge_letter([plan.build_event("Year 3 swimming", DATE)])
        .await;
    plan.merge_letter([ExtractedItem {
        child_ids: vec![plan.leo_id],
        ..plan.build_event("Year 4 swimming", DATE)
    }])
    .await;
    assert_eq!(plan.owner.list_items().await.len(), 2);
}

#[tokio::test]
async fn two_performances_on_one_day_are_two_items() {
    let plan = Fixture::start().await;
    let nativity = plan.build_event("Nativity", DATE);
    plan.merge_letter([
        with_start_time(nativity.clone(), "10:00"),
        with_start_time(nativity, "14:00"),
    ])
    .await;
    assert_eq!(plan.owner.list_items().await.len(), 2);
}

#[tokio::test]
async fn event_and_deadline_with_one_title_are_two_items() {
    let plan = Fixture::start().await;
    plan.merge_letter([
        plan.build_event("Book fair", DATE),
        plan.build_deadline("Book fair", DATE),
    ])
    .await;
    assert_eq!(plan.owner.list_items().await.len(), 2);
}

#[tokio::test]
async fn repeat_keeps_a_members_edits_and_tick() {
    let plan = Fixture::start().await;
    let deadline = plan.build_deadline("Pay £5 for trip", DATE);
    plan.merge_letter([deadline.clone()]).await;
    let fields = json!({ "title": "Trip money", "dueAt": "2026-11-11T23:59:00Z", "childIds": [plan.leo_id], "isDone": true });
    let edited = plan
        .owner
        .edit_item(&plan.get_only_item().await, fields)
        .await
        .expect_success();
    plan.merge_letter([deadline]).await;
    let item = plan.get_only_item().await;
    for field in ["title", "dueAt", "childIds", "state"] {
        assert_eq!(item[field], edited[field], "{field}");
    }
}

#[tokio::test]
async fn repeat_does_not_bring_back_a_discarded_item() {
    let plan = Fixture::start().await;
    plan.merge_letter([plan.build_event("Disco", DATE)]).await;
    plan.owner
        .edit_item(&plan.get_only_item().await, json!({ "isDeleted": true }))
        .await
        .expect_success();
    plan.merge_letter([plan.build_event("Disco", DATE)]).await;
    assert!(plan.owner.list_items().await.is_empty());
}

#[tokio::test]
async fn undated_to_do_that_was_done_long_ago_does_not_hide_a_new_one() {
    let plan = Fixture::start().await;
    let to_do = ExtractedItem {
        item_type: ItemType::Todo,
        date: None,
        ..plan.build_event("Return form", DATE)
    };
    plan.merge_letter([to_do.clone()]).await;
    plan.owner
        .edit_item(&plan.get_only_item().await, json!({ "isDone": true }))
        .await
        .expect_success();
    plan.app.clock.set("2027-01-10T09:00:00Z");
    plan.merge_letter([to_do]).await;
    assert_eq!(plan.get_only_item().await["state"], "confirmed");
}

#[tokio::test]
async fn reminder_in_fewer_words_does_not_double_the_payment() {
    let plan = Fixture::start().await;
    for title in [
        "Pay £12.50 for visit to City Museum",
        "Pay £12.50 for museum trip",
    ] {
        plan.merge_letter([ExtractedItem {
            amount_pence: Some(1250),
            ..plan.build_deadline(title, DATE)
        }])
        .await;
    }
    assert_eq!(
        plan.get_only_item().await["title"],
        "Pay £12.50 for visit to City Museum"
    );
}

#[tokio::test]
async fn two_amounts_in_one_letter_are_two_payments() {
    let plan = Fixture::start().await;
    let build_payment = |pounds: i32| ExtractedItem {
        amount_pence: Some(pounds * 100),
        ..plan.build_deadline(&format!("Pay £{pounds} for residential"), DATE)
    };
    plan.merge_letter([build_payment(40), build_payment(10)])
        .await;
    assert_eq!(plan.list_values("amountPence").await, [4000, 1000]);
}
