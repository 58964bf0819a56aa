//! The jobs that turn a source's text and files into plan items.

use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, DbErr, EntityTrait, QueryFilter, TransactionTrait};
use tokio::task::spawn_blocking;
use uuid::Uuid;

use super::file_text::{FileContents, read_files};
use super::reading::{Reading, read_source};
use super::school::learn_sender_domain;
use super::status::{apply_transition, build_transition, start_next_queued_source};
use super::store::list_files;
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
    store_result(app, source_id, FileContents::default()).await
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
    store_result(app, source_id, contents).await
}

/// The text, items and status commit together, so a job that fails changes nothing.
async fn store_result(app: &App, source_id: Uuid, contents: FileContents) -> anyhow::Result<()> {
    let Some(source) = find_processing_source(&app.database, source_id).await? else {
        return Ok(());
    };
    let transaction = app.database.begin().await?;
    let Some(household) = try_lock_household(&transaction, source.household_id).await? else {
        return Ok(());
    };
    let roster = load_extraction_household(&transaction, &household).await?;
    let school_count = roster.schools.len();
    let read = move || {
        (
            read_source(&source, &contents, &roster),
            source,
            contents.files,
        )
    };
    let (
        Reading {
            text,
            school_id,
            items,
        },
        mut source,
        files,
    ) = spawn_blocking(read).await?;
    let status = if items.is_empty() {
        SourceStatus::Empty
    } else {
        SourceStatus::Done
    };
    let mut update = build_transition(source_id, SourceStatus::Processing, status)
        .col_expr(Column::SchoolId, Expr::value(school_id));
    // Writing the text makes PostgreSQL compute its search words again.
    if text != source.body_text {
        update = update.col_expr(Column::BodyText, Expr::value(&text));
        source.body_text = text;
    }
    if !apply_transition(&transaction, household.id, update).await? {
        return Ok(());
    }
    upsert_rows::<source_file::Entity>(&transaction, &files).await?;
    merge_items(&transaction, &household, &source, items, app.now()).await?;
    // With one school, every letter is taken to be from it, which says nothing about the sender.
    if school_count > 1
        && let Some((school_id, sender)) = school_id.zip(source.original_sender)
    {
        learn_sender_domain(&transaction, school_id, &sender).await?;
    }
    if app.language_model.is_some() {
        enqueue_job(&transaction, Job::ProposeMissedItems { source_id }).await?;
    }
    start_next_queued_source(&transaction, &household, app.now()).await?;
    Ok(transaction.commit().await?)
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
