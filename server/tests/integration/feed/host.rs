//! A school's web server, with one calendar at `/calendar.ics`.

use std::hash::{DefaultHasher, Hash, Hasher};
use std::net::SocketAddr;
use std::sync::{Arc, Mutex};

use axum::Router;
use axum::extract::State;
use axum::http::header::{ETAG, IF_NONE_MATCH};
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Redirect, Response};
use axum::routing::get;

use crate::support::serve_on_loopback;

#[derive(Default)]
struct HostState {
    status: StatusCode,
    body: String,
    response_statuses: Vec<u16>,
}

pub struct FeedHost {
    pub address: SocketAddr,
    state: Arc<Mutex<HostState>>,
}

impl FeedHost {
    pub async fn start(events: &[&str]) -> Self {
        let state = Arc::default();
        let router = Router::new()
            .route("/calendar.ics", get(serve_calendar))
            .route("/moved", get(Redirect::temporary("/calendar.ics")))
            .route("/loop", get(Redirect::temporary("/loop")))
            .with_state(Arc::clone(&state));
        let host = Self {
            address: serve_on_loopback(router).await,
            state,
        };
        host.set_events(events);
        host
    }

    pub fn get_url(&self) -> String {
        format!("http://{}/calendar.ics", self.address)
    }

    /// Each event is its content lines, separated by `|`.
    pub fn set_events(&self, events: &[&str]) {
        let events: String = events
            .iter()
            .map(|event| format!("BEGIN:VEVENT|{event}|END:VEVENT|"))
            .collect();
        self.set_response(
            200,
            &format!("BEGIN:VCALENDAR|{events}END:VCALENDAR|").replace('|', "\r\n"),
        );
    }

    pub fn set_response(&self, status: u16, body: &str) {
        let mut state = self.state.lock().unwrap();
        state.status = StatusCode::from_u16(status).unwrap();
        state.body = body.to_owned();
    }

    /// One for each request of the calendar so far.
    pub fn list_response_statuses(&self) -> Vec<u16> {
        self.state.lock().unwrap().response_statuses.clone()
    }
}

async fn serve_calendar(
    State(state): State<Arc<Mutex<HostState>>>,
    headers: HeaderMap,
) -> Response {
    let mut state = state.lock().unwrap();
    let mut hasher = DefaultHasher::new();
    state.body.hash(&mut hasher);
    let etag = format!("\"{}\"", hasher.finish());
    let response = if headers
        .get(IF_NONE_MATCH)
        .is_some_and(|value| *value == etag)
    {
        StatusCode::NOT_MODIFIED.into_response()
    } else {
        (state.status, [(ETAG, etag)], state.body.clone()).into_response()
    };
    state.response_statuses.push(response.status().as_u16());
    response
}
