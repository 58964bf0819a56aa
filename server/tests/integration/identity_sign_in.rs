//! Sign-in with Apple and Google, against a key set on loopback.

use chrono::TimeDelta;
use serde_json::{Value, json};
use sha2::{Digest, Sha256};

use crate::support::signing::{
    APPLE_CLIENT_ID, GOOGLE_CLIENT_ID, TestIdentityProvider, sign_identity_token,
};
use crate::support::{Response, TestApp, build_new_household, merge_fields};

async fn start_app() -> (TestApp, TestIdentityProvider) {
    let provider = TestIdentityProvider::start().await;
    (
        TestApp::start_with(|config| provider.configure(config)).await,
        provider,
    )
}

fn build_claims(app: &TestApp, provider: &str, overrides: Value) -> Value {
    let (issuer, audience) = match provider {
        "apple" => ("https://appleid.apple.com", APPLE_CLIENT_ID),
        _ => ("https://accounts.google.com", GOOGLE_CLIENT_ID),
    };
    let claims = json!({
        "iss": issuer, "aud": audience, "sub": "001234", "exp": app.state.now().timestamp() + 600,
        "email": "sam@example.com", "email_verified": true,
    });
    merge_fields(claims, overrides)
}

async fn sign_in_with_fields(
    app: &TestApp,
    provider: &str,
    claims: Value,
    fields: Value,
) -> Response {
    let token = sign_identity_token(0, "first", &build_claims(app, provider, claims));
    let body = merge_fields(json!({ "identityToken": token }), fields);
    app.build_client()
        .post(&format!("/auth/{provider}"), body)
        .await
}

async fn sign_in(app: &TestApp, provider: &str, claims: Value) -> Response {
    sign_in_with_fields(app, provider, claims, json!({})).await
}

async fn sign_in_with_key(app: &TestApp, key_index: usize, key_id: &str) -> Response {
    let token = sign_identity_token(key_index, key_id, &build_claims(app, "apple", json!({})));
    app.build_client()
        .post("/auth/apple", json!({ "identityToken": token }))
        .await
}

#[tokio::test]
async fn provider_that_is_not_configured_is_not_offered() {
    let provider = TestIdentityProvider::start().await;
    let app = TestApp::start_with(|config| {
        provider.configure(config);
        config.google_client_ids.clear();
    })
    .await;
    let providers = app
        .build_client()
        .get("/auth/providers")
        .await
        .expect_success();
    assert_eq!(providers, json!({ "apple": true, "google": false }));
    sign_in(&app, "google", json!({}))
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn first_sign_in_creates_an_account_with_the_supplied_name() {
    let (app, _provider) = start_app().await;
    let session = sign_in_with_fields(&app, "apple", json!({}), json!({ "displayName": " Sam " }))
        .await
        .expect_success();
    let account = app
        .build_session_client(&session)
        .get("/me")
        .await
        .expect_success();
    assert_eq!(account["email"], "sam@example.com");
    assert_eq!(account["suggestedName"], "Sam");
}

#[tokio::test]
async fn user_is_keyed_on_the_subject_and_not_the_address() {
    let (app, _provider) = start_app().await;
    let first = sign_in(&app, "google", json!({})).await.expect_success();
    let second = sign_in(&app, "google", json!({ "email": "new@example.com" }))
        .await
        .expect_success();
    assert_eq!(first["userId"], second["userId"]);
}

#[tokio::test]
async fn concurrent_first_sign_ins_create_one_user() {
    let (app, _provider) = start_app().await;
    let requests = (0..4).map(|_| sign_in(&app, "apple", json!({ "email": null })));
    for response in futures::future::join_all(requests).await {
        response.expect_success();
    }
    assert_eq!(app.count_rows("app_user").await, 1);
}

#[tokio::test]
async fn verified_address_links_to_the_existing_account() {
    let (app, _provider) = start_app().await;
    let existing = app.create_session("sam@example.com").await;
    for (provider, claims) in [
        ("apple", json!({ "email_verified": "true" })),
        ("google", json!({ "email": "Sam@Example.com" })),
    ] {
        let session = sign_in(&app, provider, claims).await.expect_success();
        assert_eq!(session["userId"], existing["userId"], "{provider}");
    }
}

#[tokio::test]
async fn unverified_address_does_not_link() {
    let (app, _provider) = start_app().await;
    let existing = app.create_session("sam@example.com").await;
    for (subject, is_verified) in [
        ("a", json!(false)),
        ("b", json!("false")),
        ("c", json!(null)),
    ] {
        let claims = json!({ "sub": subject, "email_verified": is_verified });
        let session = sign_in(&app, "apple", claims).await.expect_success();
        assert_ne!(session["userId"], existing["userId"], "{is_verified}");
    }
}

#[tokio::test]
async fn user_with_no_address_can_own_a_household() {
    let (app, _provider) = start_app().await;
    let session = sign_in(&app, "apple", json!({ "email": null }))
        .await
        .expect_success();
    let household = app
        .build_session_client(&session)
        .post("/households", build_new_household())
        .await
        .expect_success();
    assert_eq!(household["members"][0]["email"], "");
}

#[tokio::test]
async fn google_issuer_may_omit_the_scheme() {
    let (app, _provider) = start_app().await;
    sign_in(&app, "google", json!({ "iss": "accounts.google.com" }))
        .await
        .expect_success();
}

#[tokio::test]
async fn token_with_a_wrong_claim_is_refused() {
    let (app, _provider) = start_app().await;
    for claims in [
        json!({ "iss": "https://accounts.google.com" }),
        json!({ "iss": null }),
        json!({ "aud": GOOGLE_CLIENT_ID }),
        json!({ "aud": null }),
        json!({ "exp": app.state.now().timestamp() }),
        json!({ "exp": null }),
        json!({ "sub": "" }),
    ] {
        sign_in(&app, "apple", claims)
            .await
            .assert_error(400, "invalid_identity_token");
    }
}

#[tokio::test]
async fn token_signed_by_another_key_is_refused() {
    let (app, _provider) = start_app().await;
    sign_in_with_key(&app, 1, "first")
        .await
        .assert_error(400, "invalid_identity_token");
}

#[tokio::test]
async fn nonce_must_match_in_the_providers_form() {
    let (app, _provider) = start_app().await;
    let digest = format!("{:x}", Sha256::digest("n-1"));
    let digest = Some(digest.as_str());
    for (provider, token_nonce, request_nonce, expected_status) in [
        ("apple", digest, Some("n-1"), 200),
        ("apple", digest, Some("n-2"), 400),
        ("apple", digest, digest, 400),
        ("apple", digest, None, 400),
        ("apple", None, Some("n-1"), 400),
        ("google", Some("n-1"), Some("n-1"), 200),
        ("google", Some("n-1"), Some("n-2"), 400),
        ("google", None, Some("n-1"), 400),
        ("google", Some("added by the SDK"), None, 200),
    ] {
        let response = sign_in_with_fields(
            &app,
            provider,
            json!({ "nonce": token_nonce }),
            json!({ "nonce": request_nonce }),
        )
        .await;
        assert_eq!(
            response.status, expected_status,
            "{provider} {token_nonce:?} {request_nonce:?}"
        );
    }
}

#[tokio::test]
async fn unknown_key_id_refetches_the_key_set() {
    let (app, provider) = start_app().await;
    sign_in_with_key(&app, 0, "first").await.expect_success();
    provider.publish_key(1, "second");
    app.clock.advance(TimeDelta::minutes(1));
    sign_in_with_key(&app, 1, "second").await.expect_success();
}

#[tokio::test]
async fn burst_of_unknown_key_ids_causes_one_fetch() {
    let (app, provider) = start_app().await;
    for key_id in ["a", "b", "c"] {
        sign_in_with_key(&app, 0, key_id)
            .await
            .assert_error(400, "invalid_identity_token");
    }
    assert_eq!(provider.get_fetch_count(), 1);
}

#[tokio::test]
async fn withdrawn_key_is_refused_after_an_hour() {
    let (app, provider) = start_app().await;
    sign_in_with_key(&app, 0, "first").await.expect_success();
    provider.publish_key(1, "second");
    app.clock.advance(TimeDelta::hours(1));
    sign_in_with_key(&app, 0, "first")
        .await
        .assert_error(400, "invalid_identity_token");
}

#[tokio::test]
async fn cached_key_works_while_the_provider_is_down() {
    let (app, provider) = start_app().await;
    sign_in_with_key(&app, 0, "first").await.expect_success();
    provider.set_down();
    app.clock.advance(TimeDelta::hours(2));
    sign_in_with_key(&app, 0, "first").await.expect_success();
}

#[tokio::test]
async fn provider_that_is_down_is_reported_as_unavailable() {
    let (app, provider) = start_app().await;
    provider.set_down();
    sign_in_with_key(&app, 0, "first")
        .await
        .assert_error(503, "unavailable");
}
