//! Creating a household.

use serde_json::json;

use crate::support::{TestApp, build_new_household};

#[tokio::test]
async fn acceptance_1_setup_gives_an_alias_and_an_empty_plan() {
    let app = TestApp::start().await;
    let owner = app.create_owner("sam@example.com").await;
    let household = owner.get_household().await;
    let alias = household["inboundAlias"].as_str().unwrap();
    assert_eq!(alias.len(), 8);
    assert_eq!(
        household["inboundAddress"],
        format!("h-{alias}@inbound.example")
    );
    assert!(owner.list_items().await.is_empty());
}

#[tokio::test]
async fn setup_starts_a_seven_day_trial() {
    let app = TestApp::start().await;
    let household = app
        .create_owner("sam@example.com")
        .await
        .get_household()
        .await;
    assert_eq!(household["subscriptionState"], "trial");
    assert_eq!(household["trialEndsAt"], "2026-10-26T12:00:00Z");
}

#[tokio::test]
async fn user_cannot_create_a_second_household() {
    let app = TestApp::start().await;
    let owner = app.create_owner("sam@example.com").await;
    owner
        .post("/households", build_new_household())
        .await
        .assert_error(409, "already_member");
    assert_eq!(app.count_rows("household").await, 1);
}

#[tokio::test]
async fn invalid_child_stores_nothing() {
    let app = TestApp::start().await;
    let user = app.sign_in("sam@example.com").await;
    for (field, value) in [
        ("firstName", json!(" ")),
        ("firstName", json!("a".repeat(31))),
        ("colour", json!("red")),
        ("schoolIndex", json!(1)),
    ] {
        let mut input = build_new_household();
        input["children"][0][field] = value;
        user.post("/households", input)
            .await
            .assert_error(422, "invalid_input");
    }
    assert_eq!(app.count_rows("household").await, 0);
}

#[tokio::test]
async fn names_are_trimmed_and_blank_fields_are_null() {
    let app = TestApp::start().await;
    let mut input = build_new_household();
    input["children"][0]["firstName"] = json!(" Mary\u{a0} Jane\0 ");
    input["children"][0]["yearGroup"] = json!(" ");
    let household = app
        .sign_in("sam@example.com")
        .await
        .post("/households", input)
        .await
        .expect_success();
    assert_eq!(household["children"][0]["firstName"], "Mary Jane");
    assert_eq!(household["children"][0]["yearGroup"], json!(null));
}

#[tokio::test]
async fn user_without_a_household_has_no_plan() {
    let app = TestApp::start().await;
    app.sign_in("sam@example.com")
        .await
        .get("/plan")
        .await
        .assert_error(403, "no_household");
}
