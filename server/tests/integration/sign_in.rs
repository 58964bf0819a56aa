//! Email codes, access tokens and refresh tokens.

use chrono::TimeDelta;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{Response, TestApp};

const EMAIL: &str = "sam@example.com";

async fn request_code(app: &TestApp, email: &str) -> Response {
    let response = app
        .build_client()
        .post("/auth/email", json!({ "email": email }))
        .await;
    app.run_jobs().await;
    response
}

async fn receive_code(app: &TestApp) -> String {
    request_code(app, EMAIL).await.expect_success();
    app.mailer.get_last_code(EMAIL)
}

async fn verify_code(app: &TestApp, code: &str) -> Response {
    app.build_client()
        .post("/auth/verify", json!({ "email": EMAIL, "code": code }))
        .await
}

async fn refresh_session(app: &TestApp, session: &Value) -> Response {
    app.build_client()
        .post(
            "/auth/refresh",
            json!({ "refreshToken": session["refreshToken"] }),
        )
        .await
}

#[tokio::test]
async fn second_sign_in_finds_the_same_user() {
    let app = TestApp::start().await;
    assert_eq!(
        app.create_session(EMAIL).await["userId"],
        app.create_session(EMAIL).await["userId"]
    );
}

#[tokio::test]
async fn address_and_code_are_read_as_typed() {
    let app = TestApp::start().await;
    request_code(&app, " Sam@Example.COM ")
        .await
        .expect_success();
    let code = app.mailer.get_last_code(EMAIL);
    assert_eq!(
        verify_code(&app, &format!("{} {}", &code[..3], &code[3..]))
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn malformed_address_is_refused() {
    let app = TestApp::start().await;
    request_code(&app, "sam@example.com\r\nBcc: other@example.com")
        .await
        .assert_error(422, "invalid_input");
}

#[tokio::test]
async fn code_is_single_use() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    verify_code(&app, &code).await.expect_success();
    verify_code(&app, &code)
        .await
        .assert_error(400, "invalid_code");
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    app.clock.advance(TimeDelta::minutes(10));
    verify_code(&app, &code)
        .await
        .assert_error(400, "invalid_code");
}

#[tokio::test]
async fn code_allows_five_attempts() {
    let app = TestApp::start().await;
    for (wrong_attempt_count, expected_status) in [(4, 200), (5, 400)] {
        let code = receive_code(&app).await;
        for _ in 0..wrong_attempt_count {
            verify_code(&app, "0")
                .await
                .assert_error(400, "invalid_code");
        }
        assert_eq!(verify_code(&app, &code).await.status, expected_status);
    }
}

#[tokio::test]
async fn code_is_mailed_once_the_relay_is_back() {
    let app = TestApp::start().await;
    app.mailer.set_down(true);
    request_code(&app, EMAIL).await.expect_success();
    app.mailer.set_down(false);
    app.run_retries().await;
    assert_eq!(
        verify_code(&app, &app.mailer.get_last_code(EMAIL))
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn address_gets_five_codes_an_hour() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        request_code(&app, EMAIL).await.expect_success();
    }
    request_code(&app, EMAIL)
        .await
        .assert_error(429, "rate_limited");
    app.clock.advance(TimeDelta::hours(1));
    request_code(&app, EMAIL).await.expect_success();
}

#[tokio::test]
async fn client_gets_sixty_codes_an_hour() {
    let app = TestApp::start().await;
    for index in 0..60 {
        request_code(&app, &format!("parent{index}@example.com"))
            .await
            .expect_success();
    }
    request_code(&app, EMAIL)
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn access_token_expires_after_fifteen_minutes() {
    let app = TestApp::start().await;
    let token = app.create_owner(EMAIL).await.sign_access_token().unwrap();
    app.clock.advance(TimeDelta::minutes(15));
    let request = app
        .build_client()
        .build_request(Method::GET, "/plan")
        .bearer_auth(token);
    Response::receive(request)
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn refresh_can_be_retried_after_a_lost_response() {
    let app = TestApp::start().await;
    let first = app.create_session(EMAIL).await;
    refresh_session(&app, &first).await.expect_success();
    let retried = refresh_session(&app, &first).await.expect_success();
    assert_eq!(refresh_session(&app, &retried).await.status, 200);
}

#[tokio::test]
async fn reused_refresh_token_revokes_the_chain() {
    let app = TestApp::start().await;
    let first = app.create_session(EMAIL).await;
    let second = refresh_session(&app, &first).await.expect_success();
    let third = refresh_session(&app, &second).await.expect_success();
    refresh_session(&app, &first)
        .await
        .assert_error(401, "unauthenticated");
    refresh_session(&app, &third)
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn sign_out_revokes_the_refresh_token() {
    let app = TestApp::start().await;
    let session = app.create_session(EMAIL).await;
    app.build_client()
        .post(
            "/auth/sign-out",
            json!({ "refreshToken": session["refreshToken"] }),
        )
        .await
        .expect_success();
    refresh_session(&app, &session)
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn expired_codes_and_tokens_are_purged() {
    let app = TestApp::start().await;
    app.create_session(EMAIL).await;
    receive_code(&app).await;
    app.clock.set("2027-10-19T12:00:00Z");
    bookbag_server::job::purge_expired_rows(&app.state)
        .await
        .unwrap();
    for table in ["email_code", "rate_limit", "refresh_token", "session"] {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
}
