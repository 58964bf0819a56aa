//! Gives each request an id, and logs it by route pattern so that no personal content is logged.

use std::time::Instant;

use axum::extract::{MatchedPath, Request};
use axum::http::HeaderValue;
use axum::middleware::Next;
use axum::response::Response;
use tracing::Instrument;
use uuid::Uuid;

tokio::task_local! {
    static REQUEST_ID: String;
}

/// The id of the request that the current task serves.
pub fn get_request_id() -> String {
    REQUEST_ID.try_with(String::clone).unwrap_or_default()
}

pub async fn log_request(request: Request, next: Next) -> Response {
    let started_at = Instant::now();
    let request_id = Uuid::now_v7().to_string();
    let method = request.method().clone();
    let matched_path = request.extensions().get::<MatchedPath>().cloned();
    let route = matched_path
        .as_ref()
        .map_or("unmatched", MatchedPath::as_str);
    let span = tracing::info_span!("request", request_id);

    let mut response = REQUEST_ID
        .scope(request_id.clone(), next.run(request))
        .instrument(span.clone())
        .await;

    crate::monitoring::record_request(&method, route, response.status(), started_at.elapsed());
    let status = response.status().as_u16();
    let duration_us = started_at.elapsed().as_micros() as u64;
    tracing::info!(parent: &span, %method, route, status, duration_us, "request finished");
    let header_value = HeaderValue::try_from(request_id).expect("a UUID is a valid header value");
    response.headers_mut().insert("x-request-id", header_value);
    response
}
