//! What every route shares: probes, the error format and the OpenAPI document.

use bookbag_server::http::build_openapi;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::TestApp;

#[test]
fn openapi_file_is_current() {
    let stored: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    assert!(
        stored == json!(build_openapi()),
        "openapi.json is stale: run `npm run generate:api`"
    );
}

#[tokio::test]
async fn probes_need_no_token() {
    let app = TestApp::start().await;
    for path in ["/livez", "/readyz"] {
        assert_eq!(app.build_client().get(path).await.status, 200);
    }
}

#[tokio::test]
async fn readiness_fails_without_the_database() {
    let app = TestApp::start().await;
    tokio::spawn(app.state.database.clone().close());
    app.state
        .database
        .get_postgres_connection_pool()
        .close_event()
        .await;
    app.build_client()
        .get("/readyz")
        .await
        .assert_error(503, "unavailable");
}

#[tokio::test]
async fn error_carries_the_request_id() {
    let app = TestApp::start().await;
    let response = app
        .build_client()
        .build_request(Method::GET, "/nowhere")
        .send()
        .await
        .unwrap();
    let request_id = response.headers()["x-request-id"]
        .to_str()
        .unwrap()
        .to_owned();
    let body: Value = response.json().await.unwrap();
    assert_eq!(
        body,
        json!({ "code": "not_found", "message": "route not found", "requestId": request_id })
    );
}

#[tokio::test]
async fn oversized_body_is_refused() {
    let app = TestApp::start().await;
    let response = app
        .build_client()
        .post("/auth/email", json!({ "email": "a".repeat(70_000) }))
        .await;
    response.assert_error(413, "payload_too_large");
}
