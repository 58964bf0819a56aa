//! Turns a source's text and files into plan items, as it is received or in a job.

use bookbag_extraction::ExtractedItem;
use sea_orm::sea_query::Expr;
use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait, QueryFilter,
    TransactionTrait,
};
use tokio::task::spawn_blocking;
use uuid::Uuid;

use super::file_text::{FileContents, read_files};
use super::reading::read_source;
use super::school::learn_sender_domain;
use super::status::{apply_transition, build_transition, start_next_queued_source};
use super::store::{list_files, store_source};
use crate::database::upsert_rows;
use crate::entity::source::{self, Column, SourceStatus};
use crate::entity::{household, source_file};
use crate::household::store::{load_extraction_household, try_lock_household};
use crate::job::{Job, enqueue_job};
use crate::local_time::to_local_date;
use crate::plan::merge::merge_items;
use crate::state::App;

/// Hands a source with files to read to the slow queue, so that it delays no plain email.
pub async fn process_source(app: &App, source_id: Uuid) -> anyhow::Result<()> {
    if !list_unread_files(app, source_id).await?.is_empty() {
        return Ok(enqueue_job(&app.database, Job::ProcessSourceWithFiles { source_id }).await?);
    }
    process_stored_source(app, source_id, FileContents::default()).await
}

pub async fn process_source_with_files(app: &App, source_id: Uuid) -> anyhow::Result<()> {
    let Some(source) = find_processing_source(&app.database, source_id).await? else {
        return Ok(());
    };
    let Some(household) = household::Entity::find_by_id(source.household_id)
        .one(&app.database)
        .await?
    else {
        return Ok(());
    };
    let time_zone = household.get_time_zone();
    let files = list_unread_files(app, source_id).await?;
    let contents = read_files(
        app,
        files,
        to_local_date(source.received_at, time_zone),
        time_zone,
    )
    .await?;
    process_stored_source(app, source_id, contents).await
}

/// Reads a source that is not stored yet, and inserts it with its items and its final status. The
/// caller holds the household's lock.
pub(super) async fn process_new_source(
    app: &App,
    transaction: &DatabaseTransaction,
    household: &household::Model,
    source: source::Model,
) -> anyhow::Result<()> {
    let processed = extract_items(transaction, household, source, FileContents::default()).await?;
    if store_source(transaction, &processed.source).await? {
        store_items(app, transaction, household, processed).await?;
    }
    Ok(())
}

/// The text, items and status commit together, so a job that fails changes nothing.
async fn process_stored_source(
    app: &App,
    source_id: Uuid,
    contents: FileContents,
) -> anyhow::Result<()> {
    let Some(source) = find_processing_source(&app.database, source_id).await? else {
        return Ok(());
    };
    let transaction = app.database.begin().await?;
    let Some(household) = try_lock_household(&transaction, source.household_id).await? else {
        return Ok(());
    };
    let processed = extract_items(&transaction, &household, source, contents).await?;
    let source = &processed.source;
    let mut update = build_transition(source_id, SourceStatus::Processing, source.status)
        .col_expr(Column::SchoolId, Expr::value(source.school_id));
    // Writing the text makes PostgreSQL compute its search words again.
    if processed.has_new_text {
        update = update.col_expr(Column::BodyText, Expr::value(&source.body_text));
    }
    if !apply_transition(&transaction, household.id, update).await? {
        return Ok(());
    }
    upsert_rows::<source_file::Entity>(&transaction, &processed.files).await?;
    store_items(app, &transaction, &household, processed).await?;
    start_next_queued_source(&transaction, &household, app.now()).await?;
    Ok(transaction.commit().await?)
}

/// A source with its final text, school and status, and what was read from it.
struct ProcessedSource {
    source: source::Model,
    has_new_text: bool,
    files: Vec<source_file::Model>,
    items: Vec<ExtractedItem>,
    school_count: usize,
}

async fn extract_items(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    source: source::Model,
    contents: FileContents,
) -> anyhow::Result<ProcessedSource> {
    let extraction_household = load_extraction_household(transaction, household).await?;
    let extract = move || {
        let reading = read_source(&source, &contents, &extraction_household);
        let status = if reading.items.is_empty() {
            SourceStatus::Empty
        } else {
            SourceStatus::Done
        };
        ProcessedSource {
            has_new_text: reading.text != source.body_text,
            source: source::Model {
                status,
                school_id: reading.school_id,
                body_text: reading.text,
                ..source
            },
            files: contents.files,
            items: reading.items,
            school_count: extraction_household.schools.len(),
        }
    };
    Ok(spawn_blocking(extract).await?)
}

async fn store_items(
    app: &App,
    transaction: &DatabaseTransaction,
    household: &household::Model,
    processed: ProcessedSource,
) -> Result<(), DbErr> {
    let ProcessedSource { source, items, .. } = processed;
    merge_items(transaction, household, &source, items, app.now()).await?;
    // With one school, every letter is taken to be from it, which says nothing about the sender.
    if processed.school_count > 1
        && let Some((school_id, sender)) = source.school_id.zip(source.original_sender)
    {
        learn_sender_domain(transaction, school_id, &sender).await?;
    }
    if app.language_model.is_some() {
        let source_id = source.id;
        enqueue_job(transaction, Job::ProposeMissedItems { source_id }).await?;
    }
    Ok(())
}

async fn find_processing_source(
    connection: &impl ConnectionTrait,
    source_id: Uuid,
) -> Result<Option<source::Model>, DbErr> {
    source::Entity::find_by_id(source_id)
        .filter(Column::Status.eq(SourceStatus::Processing))
        .one(connection)
        .await
}

async fn list_unread_files(app: &App, source_id: Uuid) -> Result<Vec<source_file::Model>, DbErr> {
    let mut files = list_files(&app.database, source_id).await?;
    files.retain(|file| file.needs_reading);
    Ok(files)
}
