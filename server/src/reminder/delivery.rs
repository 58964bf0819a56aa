//! Claims due reminders in batches and posts them to the push gateway.
//!
//! A batch is one transaction that stays open during the request: the claim marks its rows as
//! sent, and that commits only once the gateway has answered. If the process dies first, the rows
//! are due again at once. A push that is sent twice has the same collapse id both times.

use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use futures::future::{join_all, try_join_all};
use sea_orm::{ColumnTrait, ConnectionTrait, DbErr, EntityTrait, QueryFilter, TransactionTrait};
use serde_json::json;
use uuid::Uuid;

use super::claim::{Batch, DueReminder, claim_batch};
use super::gateway::{MAX_PUSHES_PER_REQUEST, Outcome, Push, PushGateway};
use super::wording::compose_notification;
use crate::database::build_statement;
use crate::entity::device;
use crate::state::{App, AppState};

/// Batches in flight in one process. Each holds a database connection.
pub const CONCURRENT_BATCH_COUNT: usize = 4;
const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::seconds(5);
/// The delay doubles this many times, to about 11 minutes.
const MAX_RETRY_DOUBLINGS: i32 = 7;

/// Sends every due reminder. Does nothing when no gateway is configured.
pub async fn deliver_due_reminders(app: &AppState) -> anyhow::Result<()> {
    // An idle poll costs one batch, not one for each task.
    if !deliver_batch(app).await? {
        return Ok(());
    }
    let tasks = (0..CONCURRENT_BATCH_COUNT).map(|_| {
        let app = app.clone();
        tokio::spawn(async move {
            while deliver_batch(&app).await? {}
            anyhow::Ok(())
        })
    });
    try_join_all(tasks).await?.into_iter().collect()
}

/// Returns whether more reminders may be due, and an error when the gateway did not answer.
async fn deliver_batch(app: &App) -> anyhow::Result<bool> {
    let Some(gateway) = &app.push_gateway else {
        return Ok(false);
    };
    let now = app.now();
    let transaction = app.database.begin().await?;
    let Batch {
        has_members,
        reminders,
    } = claim_batch(&transaction, now).await?;
    let (pushes, push_reminders) = build_pushes(&reminders, now);
    let (outcomes, request_error) = send_in_chunks(gateway, &pushes).await;

    let mut dead_tokens = Vec::new();
    let mut retries: HashMap<Uuid, (&DueReminder, Vec<&str>)> = HashMap::new();
    for ((push, reminders), outcome) in pushes.iter().zip(push_reminders).zip(outcomes) {
        match outcome {
            Outcome::Accepted => record_lag(&reminders, app.now()),
            Outcome::DeadToken => dead_tokens.push(push.token),
            Outcome::Failed => {
                metrics::counter!("push_failures_total").increment(1);
                for reminder in reminders {
                    retries
                        .entry(reminder.id)
                        .or_insert((reminder, Vec::new()))
                        .1
                        .push(push.token);
                }
            }
        }
    }
    schedule_retries(&transaction, retries.into_values(), app.now()).await?;
    transaction.commit().await?;
    // After the commit, so that a failure here cannot repeat the batch.
    if !dead_tokens.is_empty() {
        device::Entity::delete_many()
            .filter(device::Column::Token.is_in(dead_tokens))
            .exec(&app.database)
            .await?;
    }
    request_error.map_or(Ok(has_members), |error| Err(error.without_url().into()))
}

/// Returns one push for each device, and for each push the reminders that it carries.
fn build_pushes(
    reminders: &[DueReminder],
    now: DateTime<Utc>,
) -> (Vec<Push<'_>>, Vec<Vec<&DueReminder>>) {
    reminders
        .chunk_by(|left, right| left.token == right.token)
        .filter_map(|device_reminders| {
            let DueReminder {
                token, platform, ..
            } = &device_reminders[0];
            let current: Vec<_> = device_reminders
                .iter()
                .filter(|reminder| !reminder.subject.is_past(now))
                .collect();
            let notification =
                compose_notification(current.iter().map(|reminder| &reminder.subject), now)?;
            // A retry also carries the reminders that have fallen due since, so the oldest names it.
            let oldest = current
                .iter()
                .min_by_key(|reminder| (reminder.fire_at, reminder.id))?;
            Some((
                Push {
                    token,
                    platform: *platform,
                    notification,
                    collapse_id: oldest.id,
                },
                current,
            ))
        })
        .unzip()
}

/// Every push of a request that failed counts as `Outcome::Failed`.
async fn send_in_chunks(
    gateway: &PushGateway,
    pushes: &[Push<'_>],
) -> (Vec<Outcome>, Option<reqwest::Error>) {
    let chunks = pushes.chunks(MAX_PUSHES_PER_REQUEST);
    let results = join_all(
        chunks
            .clone()
            .map(|chunk| gateway.send_pushes(chunk))
            .collect::<Vec<_>>(),
    )
    .await;
    let mut outcomes = Vec::with_capacity(pushes.len());
    let mut request_error = None;
    for (chunk, result) in chunks.zip(results) {
        outcomes.extend(result.unwrap_or_else(|error| {
            request_error = Some(error);
            vec![Outcome::Failed; chunk.len()]
        }));
    }
    (outcomes, request_error)
}

fn record_lag(reminders: &[&DueReminder], now: DateTime<Utc>) {
    let histogram = metrics::histogram!("reminder_lag_seconds");
    for reminder in reminders {
        histogram.record((now - reminder.fire_at).as_seconds_f64());
    }
}

/// Makes each reminder due again, for the devices that missed it and no others.
async fn schedule_retries(
    connection: &impl ConnectionTrait,
    retries: impl Iterator<Item = (&DueReminder, Vec<&str>)>,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let rows: Vec<_> = retries
        .map(|(reminder, tokens)| {
            let delay = FIRST_RETRY_DELAY * (1 << reminder.failure_count.min(MAX_RETRY_DOUBLINGS));
            json!({ "id": reminder.id, "tokens": tokens, "attempt_at": now + delay })
        })
        .collect();
    if rows.is_empty() {
        return Ok(());
    }
    let statement = build_statement(
        "UPDATE reminder
         SET sent = false, failure_count = failure_count + 1, retry_tokens = retry.tokens, next_attempt_at = retry.attempt_at
         FROM jsonb_to_recordset($1::jsonb) AS retry (id uuid, tokens text[], attempt_at timestamptz)
         WHERE reminder.id = retry.id",
        [json!(rows).into()],
    );
    connection.execute_raw(statement).await?;
    Ok(())
}
