//! Sending addresses and account deletion.

use bookbag_server::entity::member::Role;
use bookbag_server::household::deletion::erase_deleted_households;
use serde_json::json;

use crate::support::{Client, Response, TestApp, assert_reply};

const WORK_EMAIL: &str = "work@example.com";

async fn receive_code(app: &TestApp, user: &Client, email: &str) -> String {
    user.post("/me/addresses", json!({ "email": email }))
        .await
        .expect_success();
    app.run_jobs().await;
    app.mailer.get_last_code(email)
}

async fn add_address(app: &TestApp, user: &Client, email: &str) -> Response {
    let code = receive_code(app, user, email).await;
    user.post(
        "/me/addresses/verify",
        json!({ "email": email, "code": code }),
    )
    .await
}

#[tokio::test]
async fn account_names_its_household() {
    let app = TestApp::start().await;
    let owner = app.create_owner("sam@example.com").await;
    let account = owner.get("/me").await.expect_success();
    assert_eq!(account["householdId"], owner.get_household().await["id"]);
}

#[tokio::test]
async fn verified_address_is_listed_after_the_primary_one() {
    let app = TestApp::start().await;
    let user = app.sign_in("sam@example.com").await;
    let account = add_address(&app, &user, "a@example.com")
        .await
        .expect_success();
    assert_eq!(
        account["addresses"],
        json!(["sam@example.com", "a@example.com"])
    );
}

#[tokio::test]
async fn address_can_forward_only_between_its_verification_and_its_removal() {
    let app = TestApp::start().await;
    let owner = app.create_owner("sam@example.com").await;
    let inbound_address = owner.get_inbound_address().await;
    receive_code(&app, &owner, WORK_EMAIL).await;
    app.forward_letter(WORK_EMAIL, &inbound_address, "Unverified")
        .await;
    add_address(&app, &owner, WORK_EMAIL).await.expect_success();
    assert_reply(
        &app.forward_letter(WORK_EMAIL, &inbound_address, "Verified")
            .await,
        "250",
    );
    owner
        .post("/me/addresses/remove", json!({ "email": WORK_EMAIL }))
        .await
        .expect_success();
    app.forward_letter(WORK_EMAIL, &inbound_address, "Removed")
        .await;
    assert_eq!(app.count_rows("source").await, 1);
}

#[tokio::test]
async fn address_code_works_only_for_the_user_who_asked() {
    let app = TestApp::start().await;
    let user = app.sign_in("sam@example.com").await;
    let other_user = app.sign_in("alex@example.com").await;
    let body = json!({ "email": WORK_EMAIL, "code": receive_code(&app, &user, WORK_EMAIL).await });
    for path in ["/me/addresses/verify", "/auth/verify"] {
        other_user
            .post(path, body.clone())
            .await
            .assert_error(400, "invalid_code");
    }
}

#[tokio::test]
async fn address_of_another_account_cannot_be_added() {
    let app = TestApp::start().await;
    app.sign_in(WORK_EMAIL).await;
    let user = app.sign_in("sam@example.com").await;
    add_address(&app, &user, WORK_EMAIL)
        .await
        .assert_error(409, "address_in_use");
}

#[tokio::test]
async fn address_of_another_account_cannot_be_removed() {
    let app = TestApp::start().await;
    let user = app.sign_in("sam@example.com").await;
    add_address(&app, &user, WORK_EMAIL).await.expect_success();
    let other_user = app.sign_in("alex@example.com").await;
    other_user
        .post("/me/addresses/remove", json!({ "email": WORK_EMAIL }))
        .await;
    assert_eq!(user.get("/me").await.body["addresses"][1], WORK_EMAIL);
}

#[tokio::test]
async fn primary_address_cannot_be_removed() {
    let app = TestApp::start().await;
    let user = app.sign_in("sam@example.com").await;
    user.post(
        "/me/addresses/remove",
        json!({ "email": "Sam@example.com" }),
    )
    .await
    .assert_error(409, "primary_address");
}

#[tokio::test]
async fn account_has_at_most_ten_addresses() {
    let app = TestApp::start().await;
    let user = app.sign_in("sam@example.com").await;
    for index in 1..10 {
        add_address(&app, &user, &format!("sam{index}@example.com"))
            .await
            .expect_success();
    }
    user.post("/me/addresses", json!({ "email": WORK_EMAIL }))
        .await
        .assert_error(422, "invalid_input");
}

#[tokio::test]
async fn deleting_an_account_ends_its_sessions() {
    let app = TestApp::start().await;
    let session = app.create_session("sam@example.com").await;
    let user = app.build_session_client(&session);
    user.delete("/me").await.expect_success();
    user.get("/me").await.assert_error(401, "unauthenticated");
    user.post(
        "/auth/refresh",
        json!({ "refreshToken": session["refreshToken"] }),
    )
    .await
    .assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn deleting_an_account_removes_its_personal_data_and_keeps_the_shared_plan() {
    let app = TestApp::start().await;
    let owner = app.create_owner("sam@example.com").await;
    let invite = owner
        .post(
            "/invites",
            json!({ "email": "priya@example.com", "role": "adult" }),
        )
        .await
        .expect_success();
    let member = app.sign_in("priya@example.com").await;
    member
        .post(
            "/invites/accept",
            json!({ "code": invite["code"], "displayName": "Priya" }),
        )
        .await
        .expect_success();
    let inbound_address = owner.get_inbound_address().await;
    app.forward_letter(
        "priya@example.com",
        &inbound_address,
        "Year 3 trip on Friday 13 November",
    )
    .await;
    member
        .post(
            "/devices",
            json!({ "token": "priya-phone", "platform": "ios" }),
        )
        .await
        .expect_success();

    member.delete("/me").await.expect_success();

    for text in ["priya", &member.get_user_id().to_string()] {
        assert_eq!(app.list_tables_containing(text).await, [""; 0], "{text}");
    }
    assert_eq!(owner.list_items().await.len(), 1);
}

#[tokio::test]
async fn deleting_an_account_erases_a_removed_address_from_its_letters() {
    let app = TestApp::start().await;
    let owner = app.create_owner("sam@example.com").await;
    let member = app
        .add_member(&owner, "alex@example.com", Role::Adult)
        .await;
    add_address(&app, &member, WORK_EMAIL)
        .await
        .expect_success();
    let inbound_address = owner.get_inbound_address().await;
    assert_reply(
        &app.forward_letter(WORK_EMAIL, &inbound_address, "Hello")
            .await,
        "250",
    );
    member
        .post("/me/addresses/remove", json!({ "email": WORK_EMAIL }))
        .await
        .expect_success();
    member.delete("/me").await.expect_success();
    assert_eq!(app.list_tables_containing(WORK_EMAIL).await, [""; 0]);
}

#[tokio::test]
async fn owner_with_other_members_cannot_delete_their_account() {
    let app = TestApp::start().await;
    let owner = app.create_owner("sam@example.com").await;
    app.add_member(&owner, "alex@example.com", Role::Adult)
        .await;
    owner
        .delete("/me")
        .await
        .assert_error(409, "ownership_transfer_required");
    assert_eq!(app.count_rows("member").await, 2);
}

#[tokio::test]
async fn sole_member_deletes_the_household_with_their_account() {
    let app = TestApp::start().await;
    let owner = app.create_owner("sam@example.com").await;
    owner.delete("/me").await.expect_success();
    erase_deleted_households(&app.state).await.unwrap();
    assert_eq!(app.count_rows("household").await, 0);
}
