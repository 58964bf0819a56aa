//! A client of the live-update WebSocket.

use std::time::Duration;

use futures::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::TestApp;

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(30);

pub struct LiveSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestApp {
    pub async fn open_socket(&self, access_token: Option<String>) -> LiveSocket {
        let (mut stream, _) = connect_async(format!("ws://{}/live", self.http_address))
            .await
            .unwrap();
        stream
            .send(Message::text(
                json!({ "accessToken": access_token }).to_string(),
            ))
            .await
            .unwrap();
        LiveSocket(stream)
    }
}

impl LiveSocket {
    /// Skips the messages before the close frame.
    pub async fn wait_for_close_code(&mut self) -> u64 {
        loop {
            if let Some(code) = self.receive_message().await["closeCode"].as_u64() {
                return code;
            }
        }
    }

    /// The next message, or `{ "closeCode": … }` when the server closes the socket.
    pub async fn receive_message(&mut self) -> Value {
        let frame = tokio::time::timeout(RECEIVE_TIMEOUT, self.0.next())
            .await
            .expect("a frame arrives");
        match frame.unwrap().unwrap() {
            Message::Close(frame) => json!({ "closeCode": u16::from(frame.unwrap().code) }),
            message => serde_json::from_str(message.to_text().unwrap()).unwrap(),
        }
    }
}
