//! Adds, replaces and removes a school's feed.

use bookbag_calendar_feed::Feed;
use chrono::{DateTime, Utc};
use sea_orm::{ActiveModelTrait, DatabaseTransaction, DbErr, EntityTrait, IntoActiveModel, Set};

use super::import::import_feed;
use super::schedule::choose_first_refetch_at;
use super::url::FeedUrl;
use crate::database::upsert_rows;
use crate::entity::school::FeedStatus;
use crate::entity::{feed, household, school};
use crate::job::{Job, enqueue_job};
use crate::source::remove_source;

/// Stores `url` and queues its first fetch, unless it is the current URL. The caller holds the
/// household's lock. Call this with `None` before deleting a school.
///
/// The future items of the previous feed leave the plan, unless a member or a letter has touched
/// them: at once if `url` is `None`, and otherwise when the new feed is first read.
pub async fn set_feed_url(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    school: school::Model,
    url: Option<FeedUrl>,
    now: DateTime<Utc>,
) -> Result<school::Model, DbErr> {
    let url = url.and_then(FeedUrl::into_option);
    if url == school.calendar_feed_url {
        return Ok(school);
    }
    let previous_feed = feed::Entity::find_by_id(school.id).one(transaction).await?;
    let feed = feed::Model {
        school_id: school.id,
        source_id: previous_feed.and_then(|feed| feed.source_id),
        etag: None,
        last_modified: None,
        imported_at: None,
        has_events: false,
        next_fetch_at: choose_first_refetch_at(now),
        failure_count: 0,
        empty_count: 0,
    };
    if url.is_some() {
        upsert_rows::<feed::Entity>(transaction, &[feed]).await?;
        enqueue_job(
            transaction,
            Job::FetchFeed {
                school_id: school.id,
                is_conditional: false,
            },
        )
        .await?;
    } else {
        remove_feed(transaction, household, &school, &feed, now).await?;
    }
    let school = school::ActiveModel {
        is_feed_pending: Set(url.is_some()),
        calendar_feed_url: Set(url),
        feed_last_fetched_at: Set(None),
        feed_status: Set(FeedStatus::None),
        feed_error: Set(None),
        feed_event_count: Set(None),
        ..school.into_active_model()
    };
    school.update(transaction).await
}

async fn remove_feed(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    school: &school::Model,
    feed: &feed::Model,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let source_id =
        import_feed(transaction, household, school, feed, &Feed::default(), now).await?;
    feed::Entity::delete_by_id(school.id)
        .exec(transaction)
        .await?;
    remove_source(transaction, household, source_id, None, now).await
}
