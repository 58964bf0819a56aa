//! Queues fetches: one a day for each feed, at a time of its own.

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{ConnectionTrait, DatabaseTransaction, DbErr, TransactionTrait};
use uuid::Uuid;

use crate::database::build_statement;
use crate::household::store::list_schools;
use crate::job::{Job, enqueue_jobs};
use crate::state::App;

/// The most feeds that one run queues, which paces the backlog after an outage.
const MAX_FEEDS_PER_RUN: i64 = 2_000;

/// A random time, so that the load does not follow the hours at which families sign up.
pub(super) fn choose_first_refetch_at(now: DateTime<Utc>) -> DateTime<Utc> {
    now + TimeDelta::minutes(rand::random_range(1..=24 * 60))
}

/// Queues a fetch of each feed that is due, and moves it to the same time on the next day.
pub async fn queue_due_feeds(app: &App) -> anyhow::Result<()> {
    let transaction = app.database.begin().await?;
    let statement = build_statement(
        "UPDATE feed SET next_fetch_at = date_bin('24 hours', $1, next_fetch_at) + interval '24 hours'
         WHERE school_id = ANY (ARRAY(
             SELECT school_id FROM feed WHERE next_fetch_at <= $1
             ORDER BY next_fetch_at LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED))
         RETURNING school_id",
        [app.now().into(), MAX_FEEDS_PER_RUN.into()],
    );
    let jobs = (transaction.query_all_raw(statement).await?.iter())
        .map(|row| {
            Ok(Job::FetchFeed {
                school_id: row.try_get_by_index(0)?,
                is_conditional: true,
            })
        })
        .collect::<Result<_, DbErr>>()?;
    enqueue_jobs(&transaction, jobs).await?;
    Ok(transaction.commit().await?)
}

/// Queues a full read of the household's feeds. Call it when their items may be out of date: a
/// child or the time zone has changed, or the subscription has resumed.
pub async fn refresh_household_feeds(
    transaction: &DatabaseTransaction,
    household_id: Uuid,
) -> Result<(), DbErr> {
    let jobs = (list_schools(transaction, household_id).await?.iter())
        .filter(|school| school.calendar_feed_url.is_some())
        .map(|school| Job::FetchFeed {
            school_id: school.id,
            is_conditional: false,
        })
        .collect();
    enqueue_jobs(transaction, jobs).await
}
