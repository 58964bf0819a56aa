//! Keeps the bytes of sources' files.
//!
//! A file is first staged in PostgreSQL, in the transaction that stores its source, so receiving a
//! letter never waits for the object store. A periodic task moves it there, and deletes the objects
//! of deleted files, which a trigger lists in `deleted_file`.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use bytes::Bytes;
use futures::TryStreamExt;
use object_store::aws::AmazonS3Builder;
use object_store::local::LocalFileSystem;
use object_store::path::Path;
use object_store::prefix::PrefixStore;
use object_store::{ObjectStore, ObjectStoreExt};
use sea_orm::{ConnectionTrait, DatabaseTransaction, DbErr, sqlx};
use tokio::time::timeout;
use url::Url;
use uuid::Uuid;

use crate::database::build_statement;
use crate::state::App;

const OPERATION_TIMEOUT: Duration = Duration::from_secs(10);
const BATCH_SIZE: i32 = 200;
/// The driver copies a parameter several times, so a file is staged in chunks of this size.
const CHUNK_BYTES: usize = 1024 * 1024;

/// `location` is a directory, or `s3://bucket/prefix` with the `AWS_*` environment variables.
pub fn open_object_store(location: &str) -> anyhow::Result<Arc<dyn ObjectStore>> {
    if location.contains("://") {
        let url = Url::parse(location).context("FILE_STORE is not a valid URL")?;
        let bucket = AmazonS3Builder::from_env()
            .with_url(location)
            .build()
            .context("cannot open FILE_STORE")?;
        return Ok(Arc::new(PrefixStore::new(
            bucket,
            Path::from_url_path(url.path())?,
        )));
    }
    std::fs::create_dir_all(location)
        .with_context(|| format!("cannot create the FILE_STORE directory {location}"))?;
    Ok(Arc::new(
        LocalFileSystem::new_with_prefix(location)?.with_fsync(true),
    ))
}

pub async fn stage_file(
    transaction: &DatabaseTransaction,
    file_id: Uuid,
    content: &[u8],
) -> Result<(), DbErr> {
    let sql = "INSERT INTO staged_file (file_id, chunk_index, content) VALUES ($1, $2, $3)";
    let empty_chunk = content.is_empty().then_some(content);
    for (index, chunk) in (0_i32..).zip(content.chunks(CHUNK_BYTES).chain(empty_chunk)) {
        let values = [file_id.into(), index.into(), chunk.into()];
        transaction
            .execute_raw(build_statement(sql, values))
            .await?;
    }
    Ok(())
}

pub async fn load_file(app: &App, file_id: Uuid) -> anyhow::Result<Bytes> {
    if let Some(content) = load_staged_file(app, file_id).await? {
        return Ok(content.into());
    }
    let read = async {
        app.services
            .object_store
            .get(&build_path(file_id))
            .await?
            .bytes()
            .await
    };
    Ok(timeout(OPERATION_TIMEOUT, read).await??)
}

/// Leaves the files of a source that is being processed, so that its job needs no object store.
pub async fn upload_staged_files(app: &App) -> anyhow::Result<()> {
    let sql = "SELECT file_id FROM staged_file
               JOIN source_file ON source_file.id = file_id
               JOIN source ON source.id = source_id
               WHERE chunk_index = 0 AND source.status <> 'processing' LIMIT $1";
    for row in app
        .database
        .query_all_raw(build_statement(sql, [BATCH_SIZE.into()]))
        .await?
    {
        let file_id = row.try_get_by_index(0)?;
        let Some(content) = load_staged_file(app, file_id).await? else {
            continue;
        };
        timeout(
            OPERATION_TIMEOUT,
            app.services
                .object_store
                .put(&build_path(file_id), content.into()),
        )
        .await??;
        // If the file was deleted during the upload, its object is listed for deletion again.
        let sql = "WITH unstaged AS (DELETE FROM staged_file WHERE file_id = $1)
                   INSERT INTO deleted_file (file_id)
                   SELECT $1 WHERE NOT EXISTS (SELECT FROM source_file WHERE id = $1)";
        app.database
            .execute_raw(build_statement(sql, [file_id.into()]))
            .await?;
    }
    Ok(())
}

pub async fn delete_unused_objects(app: &App) -> anyhow::Result<()> {
    let sql = "SELECT id, file_id FROM deleted_file ORDER BY id LIMIT $1";
    for row in app
        .database
        .query_all_raw(build_statement(sql, [BATCH_SIZE.into()]))
        .await?
    {
        let (id, file_id): (i64, Uuid) = row.try_get_many_by_index()?;
        match timeout(
            OPERATION_TIMEOUT,
            app.services.object_store.delete(&build_path(file_id)),
        )
        .await?
        {
            Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
            Err(error) => return Err(error.into()),
        }
        let sql = "DELETE FROM deleted_file WHERE id = $1";
        app.database
            .execute_raw(build_statement(sql, [id.into()]))
            .await?;
    }
    Ok(())
}

/// Streams the chunks, so that the file is in memory only once.
async fn load_staged_file(app: &App, file_id: Uuid) -> sqlx::Result<Option<Vec<u8>>> {
    let sql = "SELECT byte_count, content FROM staged_file JOIN source_file ON id = file_id
               WHERE file_id = $1 ORDER BY chunk_index";
    let mut chunks = sqlx::query_as::<_, (i32, Vec<u8>)>(sql)
        .bind(file_id)
        .fetch(app.database.get_postgres_connection_pool());
    let mut content = None;
    while let Some((byte_count, chunk)) = chunks.try_next().await? {
        content
            .get_or_insert_with(|| Vec::with_capacity(byte_count as usize))
            .extend(chunk);
    }
    Ok(content)
}

/// The id's last two digits are random, and spread a local store over 256 directories.
fn build_path(file_id: Uuid) -> Path {
    Path::from(format!("{:02x}/{file_id}", file_id.as_bytes()[15]))
}
