//! One member's WebSocket. The token arrives in the first message, so that it is never in a URL.

use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use serde::{Deserialize, Serialize};
use tokio::sync::broadcast::Receiver;
use tokio::time::{Instant, interval_at, sleep, timeout};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::Topic;
use crate::auth::access_token::AccessClaims;
use crate::auth::find_member;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::ApiRouter;
use crate::state::{App, AppState};

const MAX_MESSAGE_BYTES: usize = 2048;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// Keeps proxies from closing an idle socket.
const PING_INTERVAL: Duration = Duration::from_secs(30);

/// Why the server closes a socket.
type CloseCode = u16;
const UNAUTHENTICATED: CloseCode = 4401;
const NO_HOUSEHOLD: CloseCode = 4403;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Credentials {
    access_token: String,
}

/// A message from the server on `/live`.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ServerMessage {
    /// Changes are reported from now on. The app refetches what it may have missed.
    Ready,
    Changed {
        topics: Vec<Topic>,
    },
}

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(open_live_socket))
}

/// Opens a WebSocket of `ServerMessage`s. The client first sends `{"accessToken": "…"}`.
///
/// It closes with 4401 when the token is invalid or expires, and 4403 when the user is not a member.
#[utoipa::path(get, path = "/live", security(()), responses((status = SWITCHING_PROTOCOLS)))]
async fn open_live_socket(
    State(app): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade.map_err(|rejection| ApiError::invalid_input(rejection.body_text()))?;
    Ok(upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(async move |mut socket| {
            let code = serve_socket(&app, &mut socket)
                .await
                .err()
                .unwrap_or(close_code::NORMAL);
            send_frame(
                &mut socket,
                Message::Close(Some(CloseFrame {
                    code,
                    reason: "".into(),
                })),
            )
            .await
            .ok();
        }))
}

async fn serve_socket(app: &App, socket: &mut WebSocket) -> Result<(), CloseCode> {
    let claims = read_claims(app, socket).await.ok_or(UNAUTHENTICATED)?;
    let household_id = find_household_id(app, claims.user_id).await?;
    let mut changes = app.hub.subscribe(household_id);
    let result = forward_changes(app, socket, &claims, household_id, &mut changes).await;
    app.hub.unsubscribe(household_id, changes);
    result
}

async fn read_claims(app: &App, socket: &mut WebSocket) -> Option<AccessClaims> {
    let message = timeout(AUTHENTICATION_TIMEOUT, socket.recv())
        .await
        .ok()??
        .ok()?;
    let credentials: Credentials = serde_json::from_str(message.to_text().ok()?).ok()?;
    app.access_token_keys
        .verify_token(&credentials.access_token, app.now())
        .ok()
}

async fn find_household_id(app: &App, user_id: Uuid) -> Result<Uuid, CloseCode> {
    // Boxed, so that an idle socket does not hold the memory of a query.
    match Box::pin(find_member(app, user_id)).await {
        Ok(caller) => Ok(caller.household.id),
        Err(error) if error.code == ErrorCode::NoHousehold => Err(NO_HOUSEHOLD),
        Err(_) => Err(close_code::AGAIN),
    }
}

async fn forward_changes(
    app: &App,
    socket: &mut WebSocket,
    claims: &AccessClaims,
    household_id: Uuid,
    changes: &mut Receiver<Vec<Topic>>,
) -> Result<(), CloseCode> {
    let mut token_expiry = std::pin::pin!(sleep(
        (claims.expires_at - app.now()).to_std().unwrap_or_default()
    ));
    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    send_message(socket, &ServerMessage::Ready).await?;
    loop {
        tokio::select! {
            () = &mut token_expiry => return Err(UNAUTHENTICATED),
            _ = ping_timer.tick() => send_frame(socket, Message::Ping(Default::default())).await?,
            frame = socket.recv() => {
                if matches!(frame, None | Some(Err(_) | Ok(Message::Close(_)))) {
                    return Ok(());
                }
            }
            change = changes.recv() => {
                // A socket that lagged has missed changes, so it reports every topic.
                let topics = change.unwrap_or_else(|_| Topic::ALL.to_vec());
                let may_have_left = topics.contains(&Topic::Household);
                if may_have_left && find_household_id(app, claims.user_id).await? != household_id {
                    return Err(NO_HOUSEHOLD);
                }
                send_message(socket, &ServerMessage::Changed { topics }).await?;
            }
        }
    }
}

async fn send_message(socket: &mut WebSocket, message: &ServerMessage) -> Result<(), CloseCode> {
    let json = serde_json::to_string(message).map_err(|_| close_code::ERROR)?;
    send_frame(socket, Message::text(json)).await
}

async fn send_frame(socket: &mut WebSocket, frame: Message) -> Result<(), CloseCode> {
    match timeout(SEND_TIMEOUT, socket.send(frame)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(close_code::AWAY),
    }
}
