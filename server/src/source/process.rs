//! The jobs that turn a source's text and files into plan items.

use bookbag_extraction::{ExtractedItem, Household, Letter, LetterKind, extract_items};
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, DbErr, EntityTrait, QueryFilter, TransactionTrait};
use tokio::task::spawn_blocking;
use uuid::Uuid;

use super::file_text::{FileContents, read_files};
use super::school::{find_only_school, learn_sender_domain};
use super::status::{apply_transition, build_transition, start_next_queued_source};
use super::store::list_files;
use crate::database::upsert_rows;
use crate::entity::source::{self, Column, SourceKind, SourceStatus};
use crate::entity::{household, source_file};
use crate::household::store::{load_extraction_household, try_lock_household};
use crate::input::truncate_text;
use crate::job::{Job, enqueue_job};
use crate::local_time::to_local_date;
use crate::plan::merge::merge_items;
use crate::state::App;

const MAX_TEXT_LENGTH: usize = 300_000;
const MAX_ITEM_COUNT: usize = 500;
const SECTION_SEPARATOR: &str = "\n\n";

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
    let Some(mut source) = find_processing_source(&app.database, source_id).await? else {
        return Ok(());
    };
    let transaction = app.database.begin().await?;
    let Some(household) = try_lock_household(&transaction, source.household_id).await? else {
        return Ok(());
    };
    let roster = load_extraction_household(&transaction, &household).await?;
    let (items, source, contents, roster) = spawn_blocking(move || {
        (
            extract_source_items(&mut source, &contents, &roster),
            source,
            contents,
            roster,
        )
    })
    .await?;
    let school_id = find_only_school(&items);
    let status = if items.is_empty() {
        SourceStatus::Empty
    } else {
        SourceStatus::Done
    };
    let update = build_transition(source_id, SourceStatus::Processing, status)
        .col_expr(Column::BodyText, Expr::value(&source.body_text))
        .col_expr(Column::SchoolId, Expr::value(school_id));
    if !apply_transition(&transaction, household.id, update).await? {
        return Ok(());
    }
    upsert_rows::<source_file::Entity>(&transaction, &contents.files).await?;
    merge_items(&transaction, &household, &source, items, app.now()).await?;
    if let Some((school_id, sender)) = school_id.zip(source.original_sender) {
        learn_sender_domain(&transaction, &roster, school_id, &sender).await?;
    }
    start_next_queued_source(&transaction, &household, app.now()).await?;
    Ok(transaction.commit().await?)
}

/// Appends the files' text to `source.body_text`, into which the items' evidence points.
fn extract_source_items(
    source: &mut source::Model,
    contents: &FileContents,
    household: &Household,
) -> Vec<ExtractedItem> {
    for text in &contents.texts {
        append_section(&mut source.body_text, text);
    }
    source.body_text = truncate_text(&source.body_text, MAX_TEXT_LENGTH);
    let letter = Letter {
        kind: match source.kind {
            SourceKind::Email => LetterKind::Email,
            SourceKind::Photo => LetterKind::Photo,
            SourceKind::Text | SourceKind::Feed => LetterKind::Text,
        },
        subject: source.subject.as_deref(),
        text: &source.body_text,
        received_at: source.received_at,
        original_sender: source.original_sender.as_deref(),
        original_date: source.original_date,
    };
    let mut items = extract_items(&letter, household);
    items.truncate(MAX_ITEM_COUNT);
    items
}

/// Returns the byte offset at which `section` starts.
fn append_section(text: &mut String, section: &str) -> usize {
    if !text.is_empty() && !section.is_empty() {
        text.push_str(SECTION_SEPARATOR);
    }
    text.push_str(section);
    text.len() - section.len()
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
