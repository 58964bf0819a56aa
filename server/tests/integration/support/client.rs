//! An HTTP client for the test server.

use std::net::SocketAddr;
use std::sync::LazyLock;

use bookbag_server::auth::access_token::AccessClaims;
use bookbag_server::state::AppState;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;

/// Shared, because building one loads the system's certificates. It keeps no connection, since
/// each test has its own runtime.
static HTTP_CLIENT: LazyLock<reqwest::Client> = LazyLock::new(|| {
    reqwest::Client::builder()
        .no_proxy()
        .pool_max_idle_per_host(0)
        .build()
        .unwrap()
});

pub struct Client {
    state: AppState,
    http_address: SocketAddr,
    claims: Option<AccessClaims>,
}

#[derive(Debug)]
pub struct Response {
    pub status: u16,
    /// Null for an empty body, and a string for one that is not JSON.
    pub body: Value,
}

impl Response {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let status = response.status().as_u16();
        let text = response.text().await.unwrap();
        let body = serde_json::from_str(&text)
            .unwrap_or_else(|_| (!text.is_empty()).then_some(text).into());
        Self { status, body }
    }

    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            (200..300).contains(&self.status),
            "expected 2xx, got {self:?}"
        );
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, status: u16, code: &str) {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (status, Some(code)),
            "{self:?}"
        );
    }
}

impl Client {
    pub(super) fn new(
        state: AppState,
        http_address: SocketAddr,
        claims: Option<AccessClaims>,
    ) -> Self {
        Self {
            state,
            http_address,
            claims,
        }
    }

    /// Signed anew for each request, so that a test can move the clock without refreshing.
    pub fn sign_access_token(&self) -> Option<String> {
        let claims = self.claims.as_ref()?;
        Some(
            self.state
                .access_token_keys
                .sign_token(claims.user_id, claims.session_id, self.state.now())
                .unwrap(),
        )
    }

    pub fn get_user_id(&self) -> uuid::Uuid {
        self.claims
            .as_ref()
            .expect("the client is signed in")
            .user_id
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = HTTP_CLIENT.request(method, format!("http://{}{path}", self.http_address));
        match self.sign_access_token() {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> Response {
        Response::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> Response {
        Response::receive(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> Response {
        Response::receive(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> Response {
        Response::receive(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> Response {
        Response::receive(self.build_request(Method::DELETE, path)).await
    }
}
