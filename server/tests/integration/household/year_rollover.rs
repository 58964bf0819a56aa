//! The August offer to move the children up a year.

use serde_json::{Value, json};

use super::start_with_owner;
use crate::support::{Client, TestApp, build_path, collect_field, merge_fields};

/// Midnight in London.
const FIRST_OF_AUGUST: &str = "2027-07-31T23:00:00Z";

async fn start_in_august() -> (TestApp, Client) {
    let (app, owner) = start_with_owner().await;
    app.subscribe_household(&owner).await;
    app.clock.set(FIRST_OF_AUGUST);
    (app, owner)
}

async fn list_offered_year_groups(member: &Client) -> Vec<Value> {
    collect_field(
        &member.get_household().await["yearRollover"],
        "nextYearGroup",
    )
}

async fn answer_offer(member: &Client, is_accepted: bool) -> Value {
    member
        .post("/household/year-rollover", json!({ "accept": is_accepted }))
        .await
        .expect_success()
}

async fn edit_first_child(member: &Client, fields: Value) {
    let child = merge_fields(member.get_household().await["children"][0].clone(), fields);
    member
        .put(&build_path("/children", &child), child.clone())
        .await
        .expect_success();
}

#[tokio::test]
async fn offer_opens_on_the_first_of_august() {
    let (app, owner) = start_with_owner().await;
    app.clock.set("2027-07-31T22:59:59Z");
    assert!(list_offered_year_groups(&owner).await.is_empty());
    app.clock.set(FIRST_OF_AUGUST);
    assert_eq!(list_offered_year_groups(&owner).await, ["Year 4", "Year 5"]);
}

#[tokio::test]
async fn accepting_twice_moves_each_child_once() {
    let (_app, owner) = start_in_august().await;
    answer_offer(&owner, true).await;
    let household = answer_offer(&owner, true).await;
    assert_eq!(
        collect_field(&household["children"], "yearGroup"),
        ["Year 4", "Year 5"]
    );
}

#[tokio::test]
async fn accepting_clears_last_years_class_name() {
    let (_app, owner) = start_in_august().await;
    edit_first_child(&owner, json!({ "className": "3B" })).await;
    assert_eq!(
        answer_offer(&owner, true).await["children"][0]["className"],
        json!(null)
    );
}

#[tokio::test]
async fn declining_closes_the_offer_until_next_august() {
    let (app, owner) = start_in_august().await;
    assert_eq!(answer_offer(&owner, false).await["yearRollover"], json!([]));
    app.clock.set("2028-08-01T12:00:00Z");
    assert_eq!(list_offered_year_groups(&owner).await, ["Year 4", "Year 5"]);
}

#[tokio::test]
async fn child_whose_year_group_was_changed_in_august_is_left_out() {
    let (_app, owner) = start_in_august().await;
    edit_first_child(&owner, json!({ "yearGroup": "Year 4" })).await;
    assert_eq!(list_offered_year_groups(&owner).await, ["Year 5"]);
}

#[tokio::test]
async fn household_created_in_august_gets_no_offer() {
    let app = TestApp::start().await;
    app.clock.set(FIRST_OF_AUGUST);
    let owner = app.create_owner("sam@example.com").await;
    assert!(list_offered_year_groups(&owner).await.is_empty());
}
