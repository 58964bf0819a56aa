//! Sending, resending and revoking invites, and the limit of five members.

use bookbag_server::entity::member::Role;
use bookbag_server::job::purge_expired_rows;
use chrono::TimeDelta;
use futures::future::join_all;
use serde_json::json;

use super::{accept_invite, send_invite, start_with_owner};
use crate::support::{build_path, collect_field};

const EMAIL: &str = "alex@example.com";

#[tokio::test]
async fn invite_is_pending_for_seven_days() {
    let (_app, owner) = start_with_owner().await;
    let invite = send_invite(&owner, EMAIL).await.expect_success();
    assert_eq!(invite["status"], "pending");
    assert_eq!(invite["expiresAt"], "2026-10-26T12:00:00Z");
    assert_eq!(owner.get_household().await["invites"], json!([invite]));
}

#[tokio::test]
async fn mail_holds_a_six_character_code_and_a_link() {
    let (app, owner) = start_with_owner().await;
    let invite = send_invite(&owner, "alex+school@example.com")
        .await
        .expect_success();
    app.run_jobs().await;
    let code = invite["code"].as_str().unwrap();
    let body = app
        .mailer
        .find_last_mail("alex+school@example.com")
        .unwrap()
        .body;
    assert_eq!(code.len(), 6);
    assert!(
        body.contains(&format!("Your invite code is {code}")),
        "{body}"
    );
    assert!(
        body.contains(&format!(
            "bookbag://invite?code={code}&email=alex%2Bschool%40example.com"
        )),
        "{body}"
    );
}

#[tokio::test]
async fn owners_name_cannot_break_the_subject_line() {
    let (app, owner) = start_with_owner().await;
    owner
        .patch(
            "/household/membership",
            json!({ "displayName": "Sam\r\nBcc: a@example.com" }),
        )
        .await
        .expect_success();
    send_invite(&owner, EMAIL).await.expect_success();
    app.run_jobs().await;
    let subject = app.mailer.find_last_mail(EMAIL).unwrap().subject;
    assert_eq!(subject, "Sam Bcc: a@example.com has invited you to Bookbag");
}

#[tokio::test]
async fn mail_is_retried_after_a_relay_outage() {
    let (app, owner) = start_with_owner().await;
    app.mailer.set_down(true);
    send_invite(&owner, EMAIL).await.expect_success();
    app.run_jobs().await;
    app.mailer.set_down(false);
    app.run_retries().await;
    assert!(app.mailer.find_last_mail(EMAIL).is_some());
}

#[tokio::test]
async fn only_the_owner_sees_the_code() {
    let (app, owner) = start_with_owner().await;
    let adult = app.add_member(&owner, "jo@example.com", Role::Adult).await;
    send_invite(&owner, EMAIL).await.expect_success();
    assert_eq!(
        collect_field(&adult.get_household().await["invites"], "code"),
        [json!(null)]
    );
}

#[tokio::test]
async fn adult_cannot_invite() {
    let (app, owner) = start_with_owner().await;
    let adult = app.add_member(&owner, "jo@example.com", Role::Adult).await;
    send_invite(&adult, EMAIL)
        .await
        .assert_error(403, "owner_required");
}

#[tokio::test]
async fn invite_cannot_have_the_owner_role() {
    let (_app, owner) = start_with_owner().await;
    owner
        .post("/invites", json!({ "email": EMAIL, "role": "owner" }))
        .await
        .assert_error(422, "invalid_input");
}

#[tokio::test]
async fn member_or_invited_address_cannot_be_invited_again() {
    let (_app, owner) = start_with_owner().await;
    send_invite(&owner, EMAIL).await.expect_success();
    send_invite(&owner, "Alex@Example.com ")
        .await
        .assert_error(409, "already_invited");
    send_invite(&owner, "sam@example.com")
        .await
        .assert_error(409, "already_member");
}

#[tokio::test]
async fn acceptance_9_invite_is_refused_with_four_members_and_one_pending_invite() {
    let (app, owner) = start_with_owner().await;
    for email in ["a@example.com", "b@example.com", "c@example.com"] {
        app.add_member(&owner, email, Role::Adult).await;
    }
    send_invite(&owner, "d@example.com").await.expect_success();
    let response = send_invite(&owner, "e@example.com").await;
    response.assert_error(409, "member_limit_reached");
    assert!(
        response.body["message"]
            .as_str()
            .unwrap()
            .contains("limit of 5")
    );
}

#[tokio::test]
async fn limit_holds_under_concurrent_invites() {
    let (app, owner) = start_with_owner().await;
    let emails: Vec<_> = (0..12)
        .map(|index| format!("adult{index}@example.com"))
        .collect();
    let responses = join_all(emails.iter().map(|email| send_invite(&owner, email))).await;
    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 409)
            .count(),
        8
    );
    assert_eq!(app.count_rows("invite").await, 4);
}

#[tokio::test]
async fn expired_invite_counts_towards_the_limit_only_when_resent() {
    let (app, owner) = start_with_owner().await;
    app.subscribe_household(&owner).await;
    let invite = send_invite(&owner, EMAIL).await.expect_success();
    app.clock.advance(TimeDelta::days(7));
    for index in 0..4 {
        send_invite(&owner, &format!("adult{index}@example.com"))
            .await
            .expect_success();
    }
    owner
        .post(&(build_path("/invites", &invite) + "/resend"), json!({}))
        .await
        .assert_error(409, "member_limit_reached");
}

#[tokio::test]
async fn new_invite_replaces_an_expired_one_to_the_same_address() {
    let (app, owner) = start_with_owner().await;
    app.subscribe_household(&owner).await;
    send_invite(&owner, EMAIL).await.expect_success();
    app.clock.advance(TimeDelta::days(7));
    let invite = send_invite(&owner, EMAIL).await.expect_success();
    assert_eq!(owner.get_household().await["invites"], json!([invite]));
}

#[tokio::test]
async fn resending_keeps_the_code_and_restarts_the_seven_days() {
    let (app, owner) = start_with_owner().await;
    let invite = send_invite(&owner, EMAIL).await.expect_success();
    app.run_jobs().await;
    app.clock.advance(TimeDelta::days(3));
    let resent = owner
        .post(&(build_path("/invites", &invite) + "/resend"), json!({}))
        .await
        .expect_success();
    app.run_jobs().await;
    assert_eq!(resent["code"], invite["code"]);
    assert!(
        app.mailer
            .find_last_mail(EMAIL)
            .unwrap()
            .body
            .contains("until Thursday 29 October")
    );
}

#[tokio::test]
async fn address_gets_at_most_five_invite_mails_an_hour() {
    let (_app, owner) = start_with_owner().await;
    let path = build_path(
        "/invites",
        &send_invite(&owner, EMAIL).await.expect_success(),
    ) + "/resend";
    for _ in 0..4 {
        owner.post(&path, json!({})).await.expect_success();
    }
    owner
        .post(&path, json!({}))
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn revoked_invite_is_not_mailed_listed_or_accepted() {
    let (app, owner) = start_with_owner().await;
    let invite = send_invite(&owner, EMAIL).await.expect_success();
    owner
        .delete(&build_path("/invites", &invite))
        .await
        .expect_success();
    app.run_jobs().await;
    assert!(app.mailer.find_last_mail(EMAIL).is_none());
    assert_eq!(owner.get_household().await["invites"], json!([]));
    accept_invite(&app.sign_in(EMAIL).await, &invite)
        .await
        .assert_error(400, "invalid_invite");
}

#[tokio::test]
async fn invite_is_purged_thirty_days_after_it_expires() {
    let (app, owner) = start_with_owner().await;
    send_invite(&owner, EMAIL).await.expect_success();
    for (day_count, expected_row_count) in [(36, 1), (1, 0)] {
        app.clock.advance(TimeDelta::days(day_count));
        purge_expired_rows(&app.state).await.unwrap();
        assert_eq!(app.count_rows("invite").await, expected_row_count);
    }
}
