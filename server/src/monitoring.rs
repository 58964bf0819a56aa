//! Prometheus metrics, served on a port of their own so that the public API never exposes them.

use std::time::Duration;

use axum::Router;
use axum::http::{Method, StatusCode};
use axum::routing::get;
use metrics_exporter_prometheus::{Matcher, PrometheusBuilder, PrometheusHandle};
use sea_orm::{ConnectionTrait, DbErr};
use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;

use crate::database::build_statement;
use crate::error::ApiResult;
use crate::job::Queue;
use crate::state::{App, AppState};

const REQUEST_DURATION: &str = "http_request_duration_seconds";
const REQUEST_BUCKETS_SECONDS: [f64; 12] = [
    0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1.0, 2.5, 10.0,
];
const DEFAULT_BUCKETS_SECONDS: [f64; 9] = [1.0, 2.0, 5.0, 15.0, 30.0, 60.0, 300.0, 900.0, 3600.0];
/// A client can send any method name, and each label value would be a new time series.
const METHOD_LABELS: [&str; 5] = ["GET", "POST", "PUT", "PATCH", "DELETE"];
/// A histogram holds every sample in memory until the next upkeep.
const UPKEEP_INTERVAL: Duration = Duration::from_secs(1);

/// Until this is called, recording a metric does nothing.
pub fn install_recorder() -> anyhow::Result<PrometheusHandle> {
    Ok(PrometheusBuilder::new()
        .set_buckets(&DEFAULT_BUCKETS_SECONDS)?
        .set_buckets_for_metric(
            Matcher::Full(REQUEST_DURATION.to_owned()),
            &REQUEST_BUCKETS_SECONDS,
        )?
        .install_recorder()?)
}

/// `route` is a route's pattern, such as `/items/{id}`.
pub fn record_request(method: &Method, route: &str, status: StatusCode, duration: Duration) {
    let method_label = METHOD_LABELS.into_iter().find(|label| method == label);
    metrics::histogram!(
        REQUEST_DURATION,
        "method" => method_label.unwrap_or("other"),
        "route" => route.to_owned(),
        "status" => status.as_str().to_owned(),
    )
    .record(duration);
}

/// Serves `GET /metrics` until shutdown.
pub async fn serve_metrics(
    app: AppState,
    listener: TcpListener,
    recorder: PrometheusHandle,
    shutdown: CancellationToken,
) {
    let run_upkeep = async {
        loop {
            tokio::time::sleep(UPKEEP_INTERVAL).await;
            recorder.run_upkeep();
        }
    };
    let render_metrics = {
        let recorder = recorder.clone();
        async move || -> ApiResult<String> {
            update_queue_gauges(&app).await?;
            Ok(recorder.render())
        }
    };
    let router = Router::new().route("/metrics", get(render_metrics));
    tokio::select! {
        _ = axum::serve(listener, router).into_future() => {}
        () = run_upkeep => {}
        () = shutdown.cancelled() => {}
    }
}

/// Counts the jobs that are due and that no worker has taken. Every process reports the same values.
async fn update_queue_gauges(app: &App) -> Result<(), DbErr> {
    let sql =
        "SELECT count(*)::float8, coalesce(extract(epoch FROM now() - min(run_at)), 0)::float8
               FROM apalis.jobs
               WHERE job_type = $1 AND run_at <= now()
                   AND (status = 'Pending' OR (status = 'Failed' AND attempts < max_attempts))";
    for queue_name in Queue::ALL.map(Queue::get_name) {
        let statement = build_statement(sql, [queue_name.into()]);
        if let Some(row) = app.database.query_one_raw(statement).await? {
            let (depth, age_seconds): (f64, f64) = row.try_get_many_by_index()?;
            metrics::gauge!("job_queue_depth", "queue" => queue_name).set(depth);
            metrics::gauge!("job_queue_age_seconds", "queue" => queue_name).set(age_seconds);
        }
    }
    Ok(())
}
