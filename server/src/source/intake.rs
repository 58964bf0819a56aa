//! Stores what a member mailed or uploaded, in one transaction with its job or with its items.

use bookbag_mail_reader::FileKind;
use chrono::NaiveDate;
use sea_orm::{DatabaseTransaction, DbErr, TransactionTrait};
use uuid::Uuid;

use super::process::process_new_source;
use super::store::{build_source, store_source};
use crate::auth::CurrentMember;
use crate::database::upsert_rows;
use crate::entity::source::{self, SourceKind, SourceStatus};
use crate::entity::source_file;
use crate::error::ApiResult;
use crate::file_store::stage_file;
use crate::household::store::lock_household;
use crate::input::{clean_line, discard_blank, truncate_text};
use crate::live_update::{Topic, notify_household};
use crate::state::App;

pub(super) const MAX_BODY_LENGTH: usize = 100_000;
const MAX_HEADER_LENGTH: usize = 250;

#[derive(Clone)]
pub struct NewSource {
    pub id: Uuid,
    pub kind: SourceKind,
    pub sender_address: Option<String>,
    pub subject: Option<String>,
    pub body_text: String,
    pub original_sender: Option<String>,
    pub original_date: Option<NaiveDate>,
    pub delivery_hash: Option<Vec<u8>>,
    pub files: Vec<NewFile>,
}

#[derive(Clone)]
pub struct NewFile {
    pub name: Option<String>,
    pub kind: FileKind,
    pub content: Vec<u8>,
    /// False for a photo whose text the phone has already recognised.
    pub needs_reading: bool,
}

#[derive(Clone, Copy, PartialEq)]
enum Processing {
    /// In the transaction that stores the source.
    Immediate,
    InJob,
}

/// Does nothing if a source with this `id` or `delivery_hash` is already stored.
///
/// An email with no files is processed at once, which costs less than its job would. If that
/// fails, it gets a job like any other source, and so retries and the `failed` status.
pub async fn receive_source(app: &App, sender: &CurrentMember, new: NewSource) -> ApiResult<()> {
    if new.kind == SourceKind::Email && new.files.is_empty() {
        match store_new_source(app, sender, new.clone(), Processing::Immediate).await {
            Ok(()) => return Ok(()),
            Err(error) => tracing::warn!(%error, "cannot process an email on receipt"),
        }
    }
    store_new_source(app, sender, new, Processing::InJob).await
}

async fn store_new_source(
    app: &App,
    sender: &CurrentMember,
    new: NewSource,
    processing: Processing,
) -> ApiResult<()> {
    let transaction = match processing {
        Processing::Immediate => app.inbound_database.begin().await?,
        Processing::InJob => app.database.begin().await?,
    };
    let household = lock_household(&transaction, sender.household.id).await?;
    let source = source::Model {
        id: new.id,
        member_id: Some(sender.member.id),
        sender_address: new.sender_address,
        subject: new.subject.and_then(clean_header),
        original_sender: new.original_sender.and_then(clean_header),
        original_date: new.original_date,
        delivery_hash: new.delivery_hash,
        ..build_source(
            &household,
            new.kind,
            truncate_text(&new.body_text, MAX_BODY_LENGTH),
            app.now(),
        )
    };
    if source.status == SourceStatus::Processing && processing == Processing::Immediate {
        process_new_source(app, &transaction, &household, source).await?;
    } else if store_source(&transaction, &source).await? {
        store_files(&transaction, source.id, new.files).await?;
        if source.status == SourceStatus::Queued {
            notify_household(&transaction, household.id, &[Topic::Household]).await?;
        }
    }
    Ok(transaction.commit().await?)
}

async fn store_files(
    transaction: &DatabaseTransaction,
    source_id: Uuid,
    files: Vec<NewFile>,
) -> Result<(), DbErr> {
    let rows: Vec<_> = (1..)
        .zip(&files)
        .map(|(position, file)| source_file::Model {
            id: Uuid::now_v7(),
            source_id,
            position,
            name: file
                .name
                .clone()
                .and_then(clean_header)
                .unwrap_or_else(|| format!("Attachment {position}")),
            content_type: file.kind.get_content_type().to_owned(),
            byte_count: file.content.len() as i32,
            needs_reading: file.needs_reading,
            error: None,
        })
        .collect();
    upsert_rows::<source_file::Entity>(transaction, &rows).await?;
    for (row, file) in rows.iter().zip(files) {
        stage_file(transaction, row.id, &file.content).await?;
    }
    Ok(())
}

fn clean_header(value: String) -> Option<String> {
    discard_blank(truncate_text(&clean_line(&value), MAX_HEADER_LENGTH))
}
