//! Starts the listeners and workers of one process, and stops them gracefully.

use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use axum::serve::ListenerExt;
use futures::future::join5;
use mail_auth::MessageAuthenticator;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;

use crate::clock::SystemClock;
use crate::config::Config;
use crate::file_store::open_object_store;
use crate::inbound_mail::SmtpListener;
use crate::mailer::SmtpMailer;
use crate::state::{App, AppState, Services};
use crate::{database, http, job, monitoring, notification};

/// Longer than a request to the push gateway or the mail relay, and shorter than the 30 seconds
/// after which orchestrators usually send SIGKILL.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(25);

pub async fn serve(config: Config) -> anyhow::Result<()> {
    let services = Services {
        clock: Arc::new(SystemClock),
        mailer: Arc::new(SmtpMailer::new(&config.smtp_url, config.mail_from.clone())?),
        resolver: MessageAuthenticator::new_system_conf()
            .context("cannot read the system's DNS settings")?,
        object_store: open_object_store(&config.file_store)?,
    };
    let database = database::connect(&config.database_url, config.database_pool_size).await?;
    database::migrate(&database).await?;
    let http_listener = bind_listener(config.http_address, "HTTP_ADDRESS").await?;
    let smtp_socket = bind_listener(
        config.inbound_mail.inbound_smtp_address,
        "INBOUND_SMTP_ADDRESS",
    )
    .await?;
    let inbound_database = database::connect_for_inbound_mail(&config.database_url).await?;
    let app = App::new(config, database, inbound_database, services)?;

    let shutdown = CancellationToken::new();
    let smtp_listener = SmtpListener::new(app.clone(), shutdown.clone())?;
    if let Some(address) = app.config.metrics_address {
        tokio::spawn(monitoring::serve_metrics(
            app.clone(),
            bind_listener(address, "METRICS_ADDRESS").await?,
            monitoring::install_recorder()?,
            shutdown.clone(),
        ));
    }
    tokio::spawn(cancel_on_signal(shutdown.clone()));
    tracing::info!(http_address = %http_listener.local_addr()?, smtp_address = %smtp_socket.local_addr()?, "server started");
    let tasks = join5(
        serve_http(app.clone(), http_listener, shutdown.clone()),
        tokio::spawn(notification::relay_notifications(
            app.clone(),
            shutdown.clone(),
        )),
        tokio::spawn(smtp_listener.serve(smtp_socket)),
        tokio::spawn(job::run_workers(app.clone(), shutdown.clone())),
        tokio::spawn(job::run_periodic_tasks(app.clone(), shutdown.clone())),
    );
    tokio::select! {
        (http_result, ..) = tasks => http_result?,
        () = wait_for_shutdown_timeout(&shutdown) => {
            tracing::warn!("work was still in progress after {SHUTDOWN_TIMEOUT:?} of shutdown");
        }
    }
    tracing::info!("server stopped");
    Ok(())
}

/// A stalled client or a long job must not keep the process alive. An interrupted job is requeued.
async fn wait_for_shutdown_timeout(shutdown: &CancellationToken) {
    shutdown.cancelled().await;
    tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
}

pub async fn serve_http(
    app: AppState,
    listener: TcpListener,
    shutdown: CancellationToken,
) -> std::io::Result<()> {
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service = http::build_router(app).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(shutdown.cancelled_owned())
        .await
}

async fn bind_listener(address: SocketAddr, setting_name: &str) -> anyhow::Result<TcpListener> {
    TcpListener::bind(address).await.with_context(|| {
        format!(
            "cannot listen on {address}; stop the process that uses it or change {setting_name}"
        )
    })
}

async fn cancel_on_signal(shutdown: CancellationToken) -> std::io::Result<()> {
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    tokio::select! {
        _ = terminate.recv() => {}
        _ = interrupt.recv() => {}
    }
    shutdown.cancel();
    Ok(())
}
