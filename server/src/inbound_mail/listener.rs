//! Accepts SMTP connections, within the limits on their number.

use std::collections::HashMap;
use std::net::IpAddr;
use std::sync::{Arc, Mutex};
use std::time::Duration;

use axum::serve::Listener;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::Semaphore;
use tokio_rustls::TlsAcceptor;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use super::connection::Connection;
use super::reply;
use super::session::Session;
use crate::state::AppState;

const MAX_CONNECTIONS_PER_CLIENT: usize = 20;
/// The memory that all connections together may hold in large messages.
const LARGE_MESSAGE_MEMORY_BYTES: usize = 64 * 1024 * 1024;

/// What the sessions of one listener share.
pub struct SmtpListener {
    pub(super) app: AppState,
    pub(super) tls_acceptor: Option<TlsAcceptor>,
    pub(super) message_memory: Semaphore,
    pub(super) shutdown: CancellationToken,
    connection_counts: Mutex<HashMap<IpAddr, usize>>,
}

impl SmtpListener {
    pub fn new(app: AppState, shutdown: CancellationToken) -> anyhow::Result<Self> {
        Ok(Self {
            tls_acceptor: app.config.inbound_mail.load_tls_acceptor()?,
            message_memory: Semaphore::new(LARGE_MESSAGE_MEMORY_BYTES),
            connection_counts: Mutex::default(),
            app,
            shutdown,
        })
    }

    /// Serves until shutdown, then lets deliveries in progress finish.
    pub async fn serve(self, mut socket: TcpListener) {
        let listener = Arc::new(self);
        let sessions = TaskTracker::new();
        // axum's `accept` waits and retries after an error, such as running out of descriptors.
        while let Some((stream, address)) = listener
            .shutdown
            .run_until_cancelled(Listener::accept(&mut socket))
            .await
        {
            let client_ip = address.ip().to_canonical();
            let slot = ConnectionSlot::reserve(&listener, client_ip);
            let listener = listener.clone();
            sessions.spawn(async move {
                if let Err(error) = listener.serve_connection(stream, slot).await {
                    tracing::debug!(%error, "SMTP connection ended");
                }
            });
        }
        drop(socket);
        sessions.close();
        sessions.wait().await;
    }

    async fn serve_connection(
        &self,
        stream: TcpStream,
        slot: Option<ConnectionSlot>,
    ) -> std::io::Result<()> {
        stream.set_nodelay(true)?;
        let idle_timeout =
            Duration::from_secs(self.app.config.inbound_mail.inbound_idle_timeout_seconds);
        let mut connection = Connection::new(stream, idle_timeout);
        match &slot {
            Some(slot) => Session::new(self, slot.client_ip).run(connection).await,
            None => connection.close(reply::TOO_MANY_CONNECTIONS).await,
        }
    }
}

/// Counts as one open connection until it is dropped.
struct ConnectionSlot {
    listener: Arc<SmtpListener>,
    client_ip: IpAddr,
}

impl ConnectionSlot {
    fn reserve(listener: &Arc<SmtpListener>, client_ip: IpAddr) -> Option<Self> {
        let config = &listener.app.config.inbound_mail;
        let mut counts = listener
            .connection_counts
            .lock()
            .expect("lock is not poisoned");
        let is_client_at_limit = counts.get(&client_ip) >= Some(&MAX_CONNECTIONS_PER_CLIENT)
            && !config.is_trusted_relay(client_ip);
        if is_client_at_limit || counts.values().sum::<usize>() >= config.inbound_max_connections {
            return None;
        }
        *counts.entry(client_ip).or_default() += 1;
        Some(Self {
            listener: listener.clone(),
            client_ip,
        })
    }
}

impl Drop for ConnectionSlot {
    fn drop(&mut self) {
        let mut counts = self
            .listener
            .connection_counts
            .lock()
            .expect("lock is not poisoned");
        if let Some(count @ 2..) = counts.remove(&self.client_ip) {
            counts.insert(self.client_ip, count - 1);
        }
    }
}
