//! Revoking a deleted account's Apple token, against a stand-in written from Apple's documentation.

use std::collections::HashMap;
use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::post;
use axum::{Form, Json, Router};
use bookbag_server::auth::apple::{AppleConfig, revoke_apple_tokens};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde_json::{Value, json};

use crate::support::signing::{
    APPLE_CLIENT_ID, TestIdentityProvider, TestKeyPair, sign_identity_token,
};
use crate::support::{Client, TestApp, serve_on_loopback};

const ISSUER: &str = "https://appleid.apple.com";
const KEY_ID: &str = "KEY1234567";
const TEAM_ID: &str = "TEAM123456";

type Fields = HashMap<String, String>;

struct Apple {
    public_key: DecodingKey,
    is_down: AtomicBool,
    revoked_tokens: Mutex<Vec<String>>,
}

impl Apple {
    fn authenticate_client(&self, fields: &Fields) -> Result<(), StatusCode> {
        if self.is_down.load(Ordering::SeqCst) {
            return Err(StatusCode::SERVICE_UNAVAILABLE);
        }
        let mut validation = Validation::new(Algorithm::ES256);
        validation.set_required_spec_claims(&["iss", "sub", "aud", "exp"]);
        validation.set_issuer(&[TEAM_ID]);
        validation.set_audience(&[ISSUER]);
        validation.sub = Some(APPLE_CLIENT_ID.to_owned());
        // The server's clock is fixed in tests.
        validation.validate_exp = false;
        let secret = &fields["client_secret"];
        let has_valid_secret = jsonwebtoken::decode::<Value>(secret, &self.public_key, &validation)
            .is_ok_and(|secret| secret.header.kid.as_deref() == Some(KEY_ID));
        (has_valid_secret && fields["client_id"] == APPLE_CLIENT_ID)
            .then_some(())
            .ok_or(StatusCode::BAD_REQUEST)
    }
}

async fn handle_token(
    State(apple): State<Arc<Apple>>,
    Form(fields): Form<Fields>,
) -> Result<Json<Value>, StatusCode> {
    apple.authenticate_client(&fields)?;
    assert_eq!(fields["grant_type"], "authorization_code");
    let refresh_token = format!("token for {}", fields["code"]);
    Ok(Json(json!({ "refresh_token": refresh_token })))
}

async fn handle_revoke(
    State(apple): State<Arc<Apple>>,
    Form(fields): Form<Fields>,
) -> Result<(), StatusCode> {
    apple.authenticate_client(&fields)?;
    assert_eq!(fields["token_type_hint"], "refresh_token");
    let token = fields["token"].clone();
    apple.revoked_tokens.lock().unwrap().push(token);
    Ok(())
}

struct Scenario {
    app: TestApp,
    apple: Arc<Apple>,
}

impl Scenario {
    async fn start() -> Self {
        let key_pair = TestKeyPair::generate();
        let apple = Arc::new(Apple {
            public_key: key_pair.get_public_key(),
            is_down: AtomicBool::new(false),
            revoked_tokens: Mutex::default(),
        });
        let router = Router::new()
            .route("/auth/token", post(handle_token))
            .route("/auth/revoke", post(handle_revoke))
            .with_state(apple.clone());
        let api_url = format!("http://{}", serve_on_loopback(router).await);
        let provider = TestIdentityProvider::start().await;
        let app = TestApp::start_with(|config| {
            provider.configure(config);
            config.apple = AppleConfig {
                apple_private_key: Some(key_pair.encode_private_key()),
                apple_key_id: Some(KEY_ID.to_owned()),
                apple_team_id: Some(TEAM_ID.to_owned()),
                apple_api_url: api_url.parse().unwrap(),
            };
        })
        .await;
        Self { app, apple }
    }

    async fn sign_in(&self, authorization_code: &str) -> Client {
        let expires_at = self.app.state.now().timestamp() + 600;
        let claims =
            json!({ "iss": ISSUER, "aud": APPLE_CLIENT_ID, "sub": "001234", "exp": expires_at });
        let body = json!({
            "identityToken": sign_identity_token(0, "first", &claims),
            "authorizationCode": authorization_code,
        });
        let response = self.app.build_client().post("/auth/apple", body).await;
        self.app.build_session_client(&response.expect_success())
    }

    /// Returns every token that Apple has revoked so far.
    async fn run_revocation(&self) -> Vec<String> {
        revoke_apple_tokens(&self.app.state).await.unwrap();
        self.apple.revoked_tokens.lock().unwrap().clone()
    }
}

#[tokio::test]
async fn deleting_an_account_revokes_and_erases_its_latest_token() {
    let scenario = Scenario::start().await;
    scenario.sign_in("first code").await;
    let user = scenario.sign_in("second code").await;

    user.delete("/me").await.expect_success();

    assert_eq!(scenario.run_revocation().await, ["token for second code"]);
    assert_eq!(scenario.app.count_rows("apple_token").await, 0);
}

#[tokio::test]
async fn token_of_an_existing_account_is_not_revoked() {
    let scenario = Scenario::start().await;
    scenario.sign_in("code").await;

    assert!(scenario.run_revocation().await.is_empty());
}

#[tokio::test]
async fn revocation_is_retried_after_an_outage() {
    let scenario = Scenario::start().await;
    let user = scenario.sign_in("code").await;
    scenario.apple.is_down.store(true, Ordering::SeqCst);
    user.delete("/me").await.expect_success();
    revoke_apple_tokens(&scenario.app.state).await.unwrap_err();

    scenario.apple.is_down.store(false, Ordering::SeqCst);

    assert_eq!(scenario.run_revocation().await, ["token for code"]);
}

#[tokio::test]
async fn signing_in_again_cancels_a_pending_revocation() {
    let scenario = Scenario::start().await;
    let user = scenario.sign_in("first code").await;
    user.delete("/me").await.expect_success();

    scenario.sign_in("second code").await;

    assert!(scenario.run_revocation().await.is_empty());
}

#[tokio::test]
async fn sign_in_succeeds_when_the_code_cannot_be_exchanged() {
    let scenario = Scenario::start().await;
    scenario.apple.is_down.store(true, Ordering::SeqCst);

    let user = scenario.sign_in("code").await;

    user.get("/me").await.expect_success();
}
