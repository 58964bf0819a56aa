//! The job that fetches one feed and stores the result.

use bookbag_calendar_feed::{DateWindow, Feed, ParseError, parse_feed};
use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{
    ActiveModelTrait, ConnectionTrait, DbErr, EntityTrait, IntoActiveModel, QuerySelect,
    TransactionTrait,
};
use uuid::Uuid;

use super::client::{Download, Validators};
use super::import::import_feed;
use crate::billing::{SubscriptionState, get_subscription_state};
use crate::database::upsert_rows;
use crate::entity::school::{FeedError, FeedStatus};
use crate::entity::{feed, household, school};
use crate::household::store::try_lock_household;
use crate::live_update::{Topic, notify_household};
use crate::local_time::to_local_date;
use crate::state::App;

/// Consecutive failures that set `FeedStatus::Error`.
const FAILURE_THRESHOLD: i32 = 3;
/// Consecutive empty fetches after which a feed is believed to be empty.
const EMPTY_THRESHOLD: i32 = 3;
/// An unchanged feed is still read this often, because its series extend as the window moves.
const MAX_IMPORT_AGE: TimeDelta = TimeDelta::days(7);

enum FetchResult {
    /// The household is read-only.
    Skipped,
    Failed(FeedError),
    NotModified,
    Parsed(Box<Feed>, Validators),
}

/// A failed fetch is a result to store, not an error of the job.
pub async fn fetch_feed(app: &App, school_id: Uuid, is_conditional: bool) -> anyhow::Result<()> {
    let Some((school, feed)) = find_feed(&app.database, school_id).await? else {
        return Ok(());
    };
    let household = household::Entity::find_by_id(school.household_id)
        .one(&app.database)
        .await?;
    let household = household.filter(|household| household.deleted_at.is_none());
    let (Some(household), Some(url)) = (household, &school.calendar_feed_url) else {
        return Ok(());
    };
    let now = app.now();
    let is_import_recent = feed
        .imported_at
        .is_some_and(|imported_at| now - imported_at < MAX_IMPORT_AGE);
    let validators = (is_conditional && is_import_recent).then_some(Validators {
        etag: feed.etag,
        last_modified: feed.last_modified,
    });
    let result = match get_subscription_state(&household, now) {
        SubscriptionState::Expired => FetchResult::Skipped,
        _ => download_and_parse(app, &household, url, validators).await?,
    };
    Ok(store_result(app, &school, result).await?)
}

/// Ends the wait of a member whose fetch job has run out of attempts.
pub async fn record_job_failure(app: &App, school_id: Uuid) -> anyhow::Result<()> {
    if let Some(school) = school::Entity::find_by_id(school_id)
        .one(&app.database)
        .await?
    {
        store_result(app, &school, FetchResult::Failed(FeedError::Unreachable)).await?;
    }
    Ok(())
}

/// The row lock keeps `queue_due_feeds` from changing the feed before a transaction writes it back.
async fn find_feed(
    connection: &impl ConnectionTrait,
    school_id: Uuid,
) -> Result<Option<(school::Model, feed::Model)>, DbErr> {
    let school = school::Entity::find_by_id(school_id)
        .one(connection)
        .await?;
    let feed = feed::Entity::find_by_id(school_id)
        .lock_exclusive()
        .one(connection)
        .await?;
    Ok(school.zip(feed))
}

async fn download_and_parse(
    app: &App,
    household: &household::Model,
    url: &str,
    validators: Option<Validators>,
) -> anyhow::Result<FetchResult> {
    let (body, validators) = match app.feed_client.download(url, validators.as_ref()).await {
        Ok(Download::Modified { body, validators }) => (body, validators),
        Ok(Download::NotModified) => return Ok(FetchResult::NotModified),
        Err(error) => return Ok(FetchResult::Failed(error)),
    };
    let time_zone = household.get_time_zone();
    let window = DateWindow::starting_on(to_local_date(app.now(), time_zone));
    Ok(
        match tokio::task::spawn_blocking(move || parse_feed(&body, time_zone, window)).await? {
            Ok(feed) if feed.is_truncated && feed.event_count == 0 => {
                FetchResult::Failed(FeedError::NotACalendar)
            }
            Ok(feed) => FetchResult::Parsed(Box::new(feed), validators),
            Err(ParseError::NotACalendar) => FetchResult::Failed(FeedError::NotACalendar),
            Err(ParseError::TooManyOccurrences) => FetchResult::Failed(FeedError::TooLarge),
        },
    )
}

/// Discards `result` if the URL is no longer that of `fetched_school`.
async fn store_result(
    app: &App,
    fetched_school: &school::Model,
    result: FetchResult,
) -> Result<(), DbErr> {
    let transaction = app.database.begin().await?;
    let household = try_lock_household(&transaction, fetched_school.household_id).await?;
    let rows = find_feed(&transaction, fetched_school.id).await?;
    let rows =
        rows.filter(|(school, _)| school.calendar_feed_url == fetched_school.calendar_feed_url);
    let (Some(household), Some((mut school, mut feed))) = (household, rows) else {
        return Ok(());
    };
    let now = app.now();
    match result {
        FetchResult::Skipped => {}
        FetchResult::Failed(error) => record_failure(&mut school, &mut feed, error),
        FetchResult::NotModified => record_success(&mut school, &mut feed, now),
        FetchResult::Parsed(parsed, _) if is_suddenly_empty(&parsed, &feed) => {
            record_failure(&mut school, &mut feed, FeedError::Empty);
        }
        FetchResult::Parsed(parsed, validators) => {
            feed.source_id =
                Some(import_feed(&transaction, &household, &school, &feed, &parsed, now).await?);
            feed.imported_at = Some(now);
            feed.has_events = parsed.event_count > 0;
            // A cut-off body must not be confirmed by a later 304.
            feed.etag = validators.etag.filter(|_| !parsed.is_truncated);
            feed.last_modified = validators.last_modified.filter(|_| !parsed.is_truncated);
            school.feed_event_count = parsed.occurrences.len().try_into().ok();
            record_success(&mut school, &mut feed, now);
        }
    }
    school.is_feed_pending = false;
    school
        .into_active_model()
        .reset_all()
        .update(&transaction)
        .await?;
    upsert_rows::<feed::Entity>(&transaction, &[feed]).await?;
    notify_household(&transaction, household.id, &[Topic::Household]).await?;
    transaction.commit().await
}

fn is_suddenly_empty(parsed: &Feed, feed: &feed::Model) -> bool {
    parsed.event_count == 0 && feed.has_events && feed.empty_count + 1 < EMPTY_THRESHOLD
}

fn record_success(school: &mut school::Model, feed: &mut feed::Model, now: DateTime<Utc>) {
    feed.failure_count = 0;
    feed.empty_count = 0;
    school.feed_last_fetched_at = Some(now);
    school.feed_status = FeedStatus::Ok;
    school.feed_error = None;
}

fn record_failure(school: &mut school::Model, feed: &mut feed::Model, error: FeedError) {
    feed.failure_count += 1;
    feed.empty_count = if error == FeedError::Empty {
        feed.empty_count + 1
    } else {
        0
    };
    school.feed_error = Some(error);
    if feed.failure_count >= FAILURE_THRESHOLD {
        school.feed_status = FeedStatus::Error;
    }
}
