//! The job that turns a source's text into plan items.

use bookbag_extraction::{ExtractedItem, Letter, LetterKind, extract_items};
use sea_orm::sea_query::Expr;
use sea_orm::{
    ColumnTrait, DatabaseTransaction, DbErr, EntityTrait, QueryFilter, TransactionTrait,
};
use uuid::Uuid;

use crate::entity::household;
use crate::entity::source::{self, Column, SourceKind, SourceStatus};
use crate::household::store::{load_extraction_household, try_lock_household};
use crate::live_update::{Topic, notify_household};
use crate::plan::merge::merge_items;
use crate::state::App;

/// The items and the status commit together. A source that is no longer `Processing` is skipped.
pub async fn process_source(app: &App, source_id: Uuid) -> anyhow::Result<()> {
    let row = source::Entity::find_by_id(source_id)
        .filter(Column::Status.eq(SourceStatus::Processing))
        .one(&app.database)
        .await?;
    let Some(source) = row else { return Ok(()) };
    let transaction = app.database.begin().await?;
    let Some(household) = try_lock_household(&transaction, source.household_id).await? else {
        return Ok(());
    };
    let items = extract_source_items(&transaction, &household, &source).await?;
    let status = if items.is_empty() {
        SourceStatus::Empty
    } else {
        SourceStatus::Done
    };
    if finish_processing(&transaction, source_id, status, None).await? {
        merge_items(&transaction, &household, &source, items, app.now()).await?;
    }
    Ok(transaction.commit().await?)
}

pub async fn mark_source_failed(app: &App, source_id: Uuid) -> anyhow::Result<()> {
    let transaction = app.database.begin().await?;
    finish_processing(
        &transaction,
        source_id,
        SourceStatus::Failed,
        Some("processing_failed"),
    )
    .await?;
    Ok(transaction.commit().await?)
}

async fn extract_source_items(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    source: &source::Model,
) -> Result<Vec<ExtractedItem>, DbErr> {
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
    Ok(extract_items(
        &letter,
        &load_extraction_household(transaction, household).await?,
    ))
}

/// Returns false if the source was deleted, or another run of the job has finished it.
async fn finish_processing(
    transaction: &DatabaseTransaction,
    source_id: Uuid,
    status: SourceStatus,
    error: Option<&str>,
) -> Result<bool, DbErr> {
    let updated_rows = source::Entity::update_many()
        .col_expr(Column::Status, Expr::value(status))
        .col_expr(Column::Error, Expr::value(error))
        .filter(Column::Id.eq(source_id))
        .filter(Column::Status.eq(SourceStatus::Processing))
        .exec_with_returning(transaction)
        .await?;
    let Some(source) = updated_rows.first() else {
        return Ok(false);
    };
    notify_household(transaction, source.household_id, &[Topic::Sources]).await?;
    Ok(true)
}
