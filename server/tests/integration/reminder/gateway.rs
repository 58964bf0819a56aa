//! A loopback push gateway with Gorush's request limit and its synchronous error log.

use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::post;
use axum::{Json, Router};
use serde_json::{Value, json};
use tokio::sync::{Notify, RwLock};
use url::Url;

use crate::support::serve_on_loopback;

#[derive(Default)]
pub struct Gateway {
    accepted: Mutex<Vec<Value>>,
    token_errors: Mutex<HashMap<String, String>>,
    is_down: Mutex<bool>,
    is_next_answer_lost: Mutex<bool>,
    /// Requests wait while a test holds this for writing.
    pub pause: RwLock<()>,
    pub request_received: Notify,
}

impl Gateway {
    pub async fn start() -> (Arc<Self>, Url) {
        let gateway = Arc::new(Self::default());
        let router = Router::new()
            .route("/api/push", post(handle_push))
            .with_state(gateway.clone());
        let url = format!("http://{}", serve_on_loopback(router).await);
        (gateway, url.parse().unwrap())
    }

    pub fn set_down(&self, is_down: bool) {
        *self.is_down.lock().unwrap() = is_down;
    }

    /// The next request's pushes are accepted, but its answer is an error.
    pub fn lose_next_answer(&self) {
        *self.is_next_answer_lost.lock().unwrap() = true;
    }

    /// The next push to `token` fails with `error`.
    pub fn fail_once(&self, token: &str, error: &str) {
        self.token_errors
            .lock()
            .unwrap()
            .insert(token.to_owned(), error.to_owned());
    }

    /// The notifications accepted since the last call, in order of token.
    pub fn take_accepted(&self) -> Vec<Value> {
        let mut accepted = std::mem::take(&mut *self.accepted.lock().unwrap());
        accepted.sort_by_key(|notification| notification["tokens"].to_string());
        accepted
    }
}

async fn handle_push(
    State(gateway): State<Arc<Gateway>>,
    Json(body): Json<Value>,
) -> Result<Json<Value>, StatusCode> {
    gateway.request_received.notify_one();
    let _running = gateway.pause.read().await;
    let notifications = body["notifications"].as_array().unwrap();
    if *gateway.is_down.lock().unwrap() {
        return Err(StatusCode::SERVICE_UNAVAILABLE);
    }
    if !(1..=100).contains(&notifications.len()) {
        return Err(StatusCode::BAD_REQUEST);
    }
    let mut logs = Vec::new();
    for notification in notifications {
        let token = notification["tokens"][0].as_str().unwrap();
        match gateway.token_errors.lock().unwrap().remove(token) {
            Some(error) => logs.push(json!({
                "notif_id": notification["notif_id"], "type": "failed-push", "token": "**********", "error": error,
            })),
            None => gateway.accepted.lock().unwrap().push(notification.clone()),
        }
    }
    if std::mem::take(&mut *gateway.is_next_answer_lost.lock().unwrap()) {
        return Err(StatusCode::GATEWAY_TIMEOUT);
    }
    Ok(Json(
        json!({ "success": "ok", "counts": notifications.len(), "logs": logs }),
    ))
}
