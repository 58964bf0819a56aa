//! Stores jobs in apalis's table, and retries failed ones with backoff.

use std::time::Duration;

use anyhow::anyhow;
use sea_orm::{ConnectionTrait, DbErr};
use serde::{Deserialize, Serialize};
use tokio_util::task::AbortOnDropHandle;
use ulid::Ulid;

use super::Job;
use crate::database::{build_statement, encode_json};
use crate::state::AppState;

/// The delay before each retry. apalis itself retries at once, so a short outage would use up its attempts.
const RETRY_DELAYS_SECONDS: [u32; 6] = [2, 5, 15, 30, 60, 180];
const JOB_TIMEOUT: Duration = Duration::from_secs(300);

/// Each queue has its own worker, so slow work in one does not delay another.
#[derive(Debug, Clone, Copy)]
pub enum Queue {
    Sources,
    Attachments,
    Mail,
    Feeds,
    LanguageModel,
}

impl Queue {
    pub const ALL: [Self; 5] = [
        Self::Sources,
        Self::Attachments,
        Self::Mail,
        Self::Feeds,
        Self::LanguageModel,
    ];

    pub fn get_name(self) -> &'static str {
        match self {
            Self::Sources => "sources",
            Self::Attachments => "attachments",
            Self::Mail => "mail",
            Self::Feeds => "feeds",
            Self::LanguageModel => "language_model",
        }
    }

    pub(super) fn get_concurrency(self) -> usize {
        match self {
            Self::Attachments | Self::LanguageModel => 2,
            Self::Sources | Self::Mail | Self::Feeds => 8,
        }
    }
}

/// The payload of one row of `apalis.jobs`.
#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct JobAttempt {
    pub(super) job: Job,
    failure_count: usize,
}

/// Pass the transaction that stores the job's subject, so that both commit or neither does.
pub async fn enqueue_job(connection: &impl ConnectionTrait, job: Job) -> Result<(), DbErr> {
    enqueue_jobs(connection, vec![job]).await
}

/// `enqueue_job` for any number of jobs, in one statement.
pub async fn enqueue_jobs(connection: &impl ConnectionTrait, jobs: Vec<Job>) -> Result<(), DbErr> {
    let to_attempt = |job| JobAttempt {
        job,
        failure_count: 0,
    };
    let attempts: Vec<_> = jobs.into_iter().map(to_attempt).collect();
    insert_attempts(connection, &attempts, 0).await
}

/// apalis's own push function cannot join a SeaORM transaction. Its trigger wakes a worker on commit.
async fn insert_attempts(
    connection: &impl ConnectionTrait,
    attempts: &[JobAttempt],
    delay_seconds: u32,
) -> Result<(), DbErr> {
    let ids: Vec<String> = attempts.iter().map(|_| Ulid::new().to_string()).collect();
    let queue_names: Vec<String> = attempts
        .iter()
        .map(|attempt| attempt.job.get_queue().get_name().to_owned())
        .collect();
    let payloads: Vec<String> = attempts.iter().map(encode_json).collect::<Result<_, _>>()?;
    let statement = build_statement(
        "INSERT INTO apalis.jobs (id, job_type, job, run_at)
         SELECT id, queue_name, convert_to(payload, 'UTF8'), now() + make_interval(secs => $4)
         FROM unnest($1::text[], $2::text[], $3::text[]) AS attempt (id, queue_name, payload)",
        [
            ids.into(),
            queue_names.into(),
            payloads.into(),
            f64::from(delay_seconds).into(),
        ],
    );
    connection.execute_raw(statement).await?;
    Ok(())
}

/// Runs the job and schedules its retry if it fails. An error means that the failure was not stored.
pub async fn run_attempt(app: &AppState, attempt: JobAttempt) -> anyhow::Result<()> {
    let Err(error) = run_isolated(app.clone(), attempt.job.clone()).await else {
        return Ok(());
    };
    let JobAttempt { job, failure_count } = attempt;
    tracing::warn!(
        ?job,
        failure_count,
        error = format!("{error:#}"),
        "job failed"
    );
    metrics::counter!("job_failures_total", "queue" => job.get_queue().get_name()).increment(1);
    match RETRY_DELAYS_SECONDS.get(failure_count) {
        Some(&delay_seconds) => {
            let retry = JobAttempt {
                job,
                failure_count: failure_count + 1,
            };
            Ok(insert_attempts(&app.database, &[retry], delay_seconds).await?)
        }
        None => job.record_failure(app).await,
    }
}

/// Runs the job on a task of its own, so that jobs run in parallel and a panic is a failure.
async fn run_isolated(app: AppState, job: Job) -> anyhow::Result<()> {
    let task = AbortOnDropHandle::new(tokio::spawn(async move { job.run(&app).await }));
    match tokio::time::timeout(JOB_TIMEOUT, task).await {
        Ok(Ok(result)) => result,
        Ok(Err(_)) => Err(anyhow!("job panicked")),
        Err(_) => Err(anyhow!("job exceeded its timeout of {JOB_TIMEOUT:?}")),
    }
}
