//! Redeeming an invite.

use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{accept_invite, add_deadline, send_invite, start_with_owner};
use crate::support::{Client, Response, TestApp};

const EMAIL: &str = "alex@example.com";

async fn start_with_invite() -> (TestApp, Client, Value) {
    let (app, owner) = start_with_owner().await;
    let invite = send_invite(&owner, EMAIL).await.expect_success();
    (app, owner, invite)
}

async fn submit_code(user: &Client, code: &str) -> Response {
    user.post(
        "/invites/accept",
        json!({ "code": code, "displayName": "Alex" }),
    )
    .await
}

async fn guess_code(user: &Client, email: &str) -> Response {
    accept_invite(user, &json!({ "code": "AAAAAA", "email": email })).await
}

#[tokio::test]
async fn invited_user_joins_with_the_invites_role() {
    let (app, owner) = start_with_owner().await;
    let invite = owner
        .post("/invites", json!({ "email": EMAIL, "role": "helper" }))
        .await
        .expect_success();
    let household = submit_code(&app.sign_in(EMAIL).await, invite["code"].as_str().unwrap())
        .await
        .expect_success();
    assert_eq!(household["members"][1]["id"], household["memberId"]);
    assert_eq!(household["members"][1]["role"], "helper");
    assert_eq!(household["invites"], json!([]));
}

#[tokio::test]
async fn code_is_accepted_in_lower_case_and_with_spaces() {
    let (app, _owner, invite) = start_with_invite().await;
    let code = invite["code"].as_str().unwrap().to_lowercase();
    let typed_code = format!(" {} {}\n", &code[..3], &code[3..]);
    submit_code(&app.sign_in(EMAIL).await, &typed_code)
        .await
        .expect_success();
}

#[tokio::test]
async fn user_with_another_address_must_also_give_the_invited_one() {
    let (app, _owner, invite) = start_with_invite().await;
    let user = app.sign_in("hidden@relay.example").await;
    submit_code(&user, invite["code"].as_str().unwrap())
        .await
        .assert_error(400, "invalid_invite");
    accept_invite(&user, &invite).await.expect_success();
}

#[tokio::test]
async fn code_is_redeemed_once_under_concurrent_requests() {
    let (app, _owner, invite) = start_with_invite().await;
    let users = [
        app.sign_in(EMAIL).await,
        app.sign_in("jo@example.com").await,
    ];
    let (first, second) = tokio::join!(
        accept_invite(&users[0], &invite),
        accept_invite(&users[1], &invite)
    );
    let mut statuses = [first.status, second.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 400]);
}

#[tokio::test]
async fn retry_after_a_lost_response_succeeds() {
    let (app, _owner, invite) = start_with_invite().await;
    let user = app.sign_in(EMAIL).await;
    let household = accept_invite(&user, &invite).await.expect_success();
    assert_eq!(
        accept_invite(&user, &invite).await.expect_success(),
        household
    );
}

#[tokio::test]
async fn former_member_cannot_rejoin_with_the_same_code() {
    let (app, _owner, invite) = start_with_invite().await;
    let user = app.sign_in(EMAIL).await;
    accept_invite(&user, &invite).await.expect_success();
    user.delete("/household/membership").await.expect_success();
    accept_invite(&user, &invite)
        .await
        .assert_error(400, "invalid_invite");
}

#[tokio::test]
async fn code_expires_after_seven_days() {
    let (app, owner, invite) = start_with_invite().await;
    app.clock.advance(TimeDelta::days(7));
    accept_invite(&app.sign_in(EMAIL).await, &invite)
        .await
        .assert_error(400, "invalid_invite");
    assert_eq!(
        owner.get_household().await["invites"][0]["status"],
        "expired"
    );
}

#[tokio::test]
async fn invite_stays_valid_while_the_user_is_in_another_household() {
    let (app, _owner, invite) = start_with_invite().await;
    let user = app.create_owner(EMAIL).await;
    accept_invite(&user, &invite)
        .await
        .assert_error(409, "already_member");
    user.delete("/household").await.expect_success();
    accept_invite(&user, &invite).await.expect_success();
}

#[tokio::test]
async fn invite_stays_valid_while_the_household_is_read_only() {
    let (app, owner) = start_with_owner().await;
    app.clock.advance(TimeDelta::days(6));
    let invite = send_invite(&owner, EMAIL).await.expect_success();
    app.clock.advance(TimeDelta::days(1));
    let user = app.sign_in(EMAIL).await;
    accept_invite(&user, &invite)
        .await
        .assert_error(402, "subscription_required");
    app.subscribe_household(&owner).await;
    accept_invite(&user, &invite).await.expect_success();
}

#[tokio::test]
async fn new_member_gets_reminders_for_existing_items() {
    let (app, owner, invite) = start_with_invite().await;
    add_deadline(&owner).await;
    accept_invite(&app.sign_in(EMAIL).await, &invite)
        .await
        .expect_success();
    assert_eq!(app.count_rows("reminder").await, 4);
}

#[tokio::test]
async fn attempts_are_limited_per_user() {
    let (app, _owner, invite) = start_with_invite().await;
    let user = app.sign_in("jo@example.com").await;
    for index in 0..10 {
        guess_code(&user, &format!("adult{index}@example.com"))
            .await
            .assert_error(400, "invalid_invite");
    }
    accept_invite(&user, &invite)
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn attempts_are_limited_per_invited_address_except_for_its_own_user() {
    let (app, _owner, invite) = start_with_invite().await;
    let stranger = app.sign_in("jo@example.com").await;
    for _ in 0..10 {
        guess_code(&stranger, EMAIL)
            .await
            .assert_error(400, "invalid_invite");
    }
    accept_invite(&app.sign_in("kim@example.com").await, &invite)
        .await
        .assert_error(429, "rate_limited");
    accept_invite(&app.sign_in(EMAIL).await, &invite)
        .await
        .expect_success();
}

#[tokio::test]
async fn attempts_are_limited_per_client() {
    let (app, _owner, invite) = start_with_invite().await;
    for index in 0..6 {
        let user = app.sign_in(&format!("adult{index}@example.com")).await;
        for _ in 0..10 {
            submit_code(&user, "AAAAAA")
                .await
                .assert_error(400, "invalid_invite");
        }
    }
    accept_invite(&app.sign_in(EMAIL).await, &invite)
        .await
        .assert_error(429, "rate_limited");
}
