//! Letters that move or cancel an item.

use bookbag_extraction::{Change, ExtractedItem};
use serde_json::{Value, json};

use super::fixture::{Fixture, with_start_time};

const OLD_DATE: &str = "2026-11-20";
const NEW_DATE: &str = "2026-11-27";

fn build_cancellation(plan: &Fixture) -> ExtractedItem {
    ExtractedItem {
        change: Some(Change::Cancelled),
        ..plan.build_event("Assembly", OLD_DATE)
    }
}

fn build_move(plan: &Fixture) -> [ExtractedItem; 2] {
    let change = Some(Change::Moved {
        previous_date: OLD_DATE.parse().ok(),
    });
    [
        build_cancellation(plan),
        ExtractedItem {
            change,
            ..plan.build_event("Assembly", NEW_DATE)
        },
    ]
}

async fn start_with_assembly() -> Fixture {
    let plan = Fixture::start().await;
    plan.merge_letter([with_start_time(
        plan.build_event("Class assembly", OLD_DATE),
        "09:15",
    )])
    .await;
    plan
}

/// The target and its proposal, which must be the only items.
async fn get_target_and_proposal(plan: &Fixture) -> (Value, Value) {
    let mut items = plan.owner.list_items().await;
    items.sort_by_key(|item| !item["proposal"].is_null());
    let [target, proposal] = items.try_into().unwrap();
    (target, proposal)
}

async fn decide_proposal(plan: &Fixture, fields: Value) {
    let (_, proposal) = get_target_and_proposal(plan).await;
    plan.owner
        .edit_item(&proposal, fields)
        .await
        .expect_success();
}

#[tokio::test]
async fn move_raises_one_proposal_and_flags_its_target() {
    let plan = start_with_assembly().await;
    plan.merge_letter(build_move(&plan)).await;
    let (target, proposal) = get_target_and_proposal(&plan).await;
    assert_eq!(
        proposal["proposal"],
        json!({ "kind": "move", "targetItemId": target["id"] })
    );
    assert_eq!(proposal["state"], "needs_review");
    assert_eq!(target["hasOpenProposal"], true);
    assert_eq!(target["startAt"], "2026-11-20T09:15:00Z");
}

/// Stores Amy's assembly at 9:15 and Leo's `title` at 14:00, moves the assembly for both, and returns each proposal's start.
async fn move_assembly_for_both_children(title: &str) -> Vec<Value> {
    let plan = start_with_assembly().await;
    plan.merge_letter([ExtractedItem {
        child_ids: vec![plan.leo_id],
        ..with_start_time(plan.build_event(title, OLD_DATE), "14:00")
    }])
    .await;
    plan.merge_letter(build_move(&plan).map(|item| ExtractedItem {
        child_ids: vec![plan.amy_id, plan.leo_id],
        ..item
    }))
    .await;
    let mut items = plan.owner.list_items().await;
    items.sort_by_key(|item| item["startAt"].to_string());
    let proposals = items.iter().filter(|item| !item["proposal"].is_null());
    proposals.map(|item| item["startAt"].clone()).collect()
}

#[tokio::test]
async fn move_raises_a_proposal_for_the_item_of_each_child() {
    assert_eq!(
        move_assembly_for_both_children("Class assembly").await,
        ["2026-11-27T09:15:00Z", "2026-11-27T14:00:00Z"]
    );
}

#[tokio::test]
async fn move_leaves_the_other_childs_different_event() {
    assert_eq!(
        move_assembly_for_both_children("Road safety assembly rehearsal").await,
        ["2026-11-27T09:15:00Z"]
    );
}

#[tokio::test]
async fn accepted_move_updates_the_item() {
    let plan = start_with_assembly().await;
    let source_id = plan.merge_letter(build_move(&plan)).await;
    decide_proposal(&plan, json!({ "isConfirmed": true })).await;
    let item = plan.get_only_item().await;
    assert_eq!(item["startAt"], "2026-11-27T09:15:00Z");
    assert_eq!(item["hasOpenProposal"], false);
    assert_eq!(item["sourceId"], source_id);
}

#[tokio::test]
async fn discarded_move_leaves_the_item_as_it_was() {
    let plan = start_with_assembly().await;
    plan.merge_letter(build_move(&plan)).await;
    decide_proposal(&plan, json!({ "isDeleted": true })).await;
    let item = plan.get_only_item().await;
    assert_eq!(item["startAt"], "2026-11-20T09:15:00Z");
    assert_eq!(item["hasOpenProposal"], false);
}

#[tokio::test]
async fn repeated_letters_change_nothing_after_an_accepted_move() {
    let plan = start_with_assembly().await;
    plan.merge_letter(build_move(&plan)).await;
    decide_proposal(&plan, json!({ "isConfirmed": true })).await;
    plan.merge_letter(build_move(&plan)).await;
    plan.merge_letter([plan.build_event("Class assembly", OLD_DATE)])
        .await;
    plan.merge_letter([plan.build_event("Assembly", NEW_DATE)])
        .await;
    plan.merge_letter([plan.build_event("Class assembly", NEW_DATE)])
        .await;
    assert_eq!(
        plan.get_only_item().await["startAt"],
        "2026-11-27T09:15:00Z"
    );
}

#[tokio::test]
async fn reminder_of_the_new_date_does_not_confirm_both_dates() {
    let plan = start_with_assembly().await;
    plan.merge_letter(build_move(&plan)).await;
    plan.merge_letter([plan.build_event("Class assembly", NEW_DATE)])
        .await;
    assert_eq!(
        plan.list_values("state").await,
        ["confirmed", "needs_review"]
    );
}

#[tokio::test]
async fn move_with_no_old_date_finds_the_item_by_title() {
    let plan = start_with_assembly().await;
    let change = Some(Change::Moved {
        previous_date: None,
    });
    plan.merge_letter([ExtractedItem {
        change,
        ..plan.build_event("Assembly", NEW_DATE)
    }])
    .await;
    let (target, proposal) = get_target_and_proposal(&plan).await;
    assert_eq!(proposal["proposal"]["targetItemId"], target["id"]);
}

#[tokio::test]
async fn accepted_cancellation_cancels_the_item() {
    let plan = start_with_assembly().await;
    plan.merge_letter([build_cancellation(&plan)]).await;
    decide_proposal(&plan, json!({ "isConfirmed": true })).await;
    assert_eq!(plan.get_only_item().await["state"], "cancelled");
}

#[tokio::test]
async fn cancellation_leaves_another_event_of_that_day_alone() {
    let plan = Fixture::start().await;
    plan.merge_letter([plan.build_event("Museum trip", OLD_DATE)])
        .await;
    plan.merge_letter([build_cancellation(&plan)]).await;
    assert_eq!(plan.list_values("hasOpenProposal").await, [false, false]);
}

#[tokio::test]
async fn original_letter_that_arrives_after_its_move_stays_cancelled() {
    let plan = Fixture::start().await;
    plan.merge_letter(build_move(&plan)).await;
    plan.merge_letter([plan.build_event("Assembly", OLD_DATE)])
        .await;
    assert_eq!(plan.list_values("state").await, ["cancelled", "confirmed"]);
}

#[tokio::test]
async fn cancelled_item_can_be_restored() {
    let plan = start_with_assembly().await;
    plan.merge_letter([build_cancellation(&plan)]).await;
    decide_proposal(&plan, json!({ "isConfirmed": true })).await;
    let response = plan
        .owner
        .edit_item(&plan.get_only_item().await, json!({ "isCancelled": false }))
        .await;
    assert_eq!(response.expect_success()["state"], "confirmed");
}
