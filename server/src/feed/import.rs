//! Writes a parsed feed to the plan, in a fixed number of statements.

use bookbag_calendar_feed::Feed;
use chrono::{DateTime, NaiveDate, Utc};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait,
    IntoActiveModel, QueryFilter, QueryOrder, Set,
};
use uuid::Uuid;

use super::reconcile::{Changes, Context, reconcile_feed};
use crate::database::{build_statement, upsert_rows};
use crate::entity::source::{SourceKind, SourceStatus};
use crate::entity::{feed, feed_entry, household, plan_item, plan_item_source, school, source};
use crate::household::store::load_extraction_household;
use crate::live_update::{Topic, notify_household};
use crate::plan::store::{remove_unused_items, save_items};
use crate::source::{build_source, store_source};

/// The caller holds the household's lock. Returns the id of the feed's source.
pub async fn import_feed(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    school: &school::Model,
    feed: &feed::Model,
    parsed: &Feed,
    now: DateTime<Utc>,
) -> Result<Uuid, DbErr> {
    let context = Context {
        household: load_extraction_household(transaction, household).await?,
        school_id: school.id,
        source: find_or_insert_source(transaction, household, school, feed, now).await?,
        is_same_url: feed.imported_at.is_some(),
        entries: feed_entry::Entity::find()
            .filter(feed_entry::Column::SchoolId.eq(school.id))
            .order_by_asc(feed_entry::Column::PlanItemId)
            .all(transaction)
            .await?,
        items: load_items(transaction, school, parsed)
            .await?
            .into_iter()
            .map(|item| (item.id, item))
            .collect(),
        now,
    };
    let mut changes = reconcile_feed(parsed, &context);
    let source_id = context.source.id;
    save_items(transaction, household, &mut changes.items, now).await?;
    save_entries(transaction, source_id, &changes).await?;
    remove_unused_items(
        transaction,
        household.id,
        source_id,
        &changes.withdrawn_item_ids,
    )
    .await?;
    update_source(transaction, context.source, school, changes, now).await?;
    Ok(source_id)
}

/// A member may have deleted the source since the last fetch.
async fn find_or_insert_source(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    school: &school::Model,
    feed: &feed::Model,
    now: DateTime<Utc>,
) -> Result<source::Model, DbErr> {
    if let Some(source_id) = feed.source_id
        && let Some(source) = source::Entity::find_by_id(source_id)
            .one(transaction)
            .await?
    {
        return Ok(source);
    }
    let source = source::Model {
        school_id: Some(school.id),
        status: SourceStatus::Empty,
        ..build_source(household, SourceKind::Feed, String::new(), now)
    };
    store_source(transaction, &source).await?;
    Ok(source)
}

/// The items that the feed tracks, and the school's other items on the dates of `parsed`.
async fn load_items(
    transaction: &DatabaseTransaction,
    school: &school::Model,
    parsed: &Feed,
) -> Result<Vec<plan_item::Model>, DbErr> {
    let first_date: Option<NaiveDate> =
        parsed.occurrences.first().map(|occurrence| occurrence.date);
    let statement = build_statement(
        "SELECT * FROM plan_item
         WHERE household_id = $1 AND (
             (extracted_school_id = $2 AND extracted_date >= $3)
             OR id IN (SELECT plan_item_id FROM feed_entry WHERE school_id = $2))",
        [
            school.household_id.into(),
            school.id.into(),
            first_date.into(),
        ],
    );
    plan_item::Entity::find()
        .from_raw_sql(statement)
        .all(transaction)
        .await
}

async fn save_entries(
    transaction: &DatabaseTransaction,
    source_id: Uuid,
    changes: &Changes,
) -> Result<(), DbErr> {
    let links: Vec<_> = (changes.evidence.iter().cloned())
        .map(|(plan_item_id, evidence)| plan_item_source::Model {
            plan_item_id,
            source_id,
            evidence,
        })
        .collect();
    upsert_rows::<plan_item_source::Entity>(transaction, &links).await?;
    upsert_rows::<feed_entry::Entity>(transaction, &changes.entries).await?;
    let untracked_ids = [&changes.withdrawn_item_ids[..], &changes.expired_item_ids].concat();
    let statement = build_statement(
        "DELETE FROM feed_entry WHERE plan_item_id = ANY ($1)",
        [untracked_ids.into()],
    );
    transaction.execute_raw(statement).await?;
    Ok(())
}

/// The source moves to the top of the list only when the feed has news for the household.
async fn update_source(
    transaction: &DatabaseTransaction,
    source: source::Model,
    school: &school::Model,
    changes: Changes,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let has_items = changes.evidence.len() > changes.withdrawn_item_ids.len();
    let source = source::ActiveModel {
        subject: Set(Some(format!("{} calendar", school.name))),
        status: Set(if has_items {
            SourceStatus::Done
        } else {
            SourceStatus::Empty
        }),
        received_at: Set(if changes.entries.is_empty() {
            source.received_at
        } else {
            now
        }),
        body_text: Set(changes.body_text),
        ..source.into_active_model()
    };
    source.update(transaction).await?;
    notify_household(transaction, school.household_id, &[Topic::Sources]).await
}
