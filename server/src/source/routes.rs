//! The Sources routes.

use axum::extract::{DefaultBodyLimit, State};
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, NoContent};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::routes;
use uuid::Uuid;

use super::upload::{MAX_UPLOAD_BYTES, SourceUpload};
use super::view::{self, Source, SourceDetail, SourcePage};
use super::{delete, intake, status, store};
use crate::auth::{CurrentMember, WritableMember};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::file_store::load_file;
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path, Query};
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_sources, create_source))
        .routes(routes!(get_source, delete_source))
        .routes(routes!(retry_source))
        .routes(routes!(get_source_file))
        .layer(DefaultBodyLimit::max(MAX_UPLOAD_BYTES))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PageQuery {
    /// The `nextCursor` of the previous page.
    cursor: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct DeleteQuery {
    /// Also deletes the items that no other source mentions.
    #[serde(default)]
    delete_items: bool,
}

/// The household's sources, newest first, 30 a page.
#[utoipa::path(get, path = "/sources", params(PageQuery), responses((status = OK, body = SourcePage)))]
async fn list_sources(
    State(app): State<AppState>,
    caller: CurrentMember,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<SourcePage>> {
    let cursor = query
        .cursor
        .filter(|cursor| !cursor.is_empty())
        .map(|cursor| cursor.parse())
        .transpose()?;
    Ok(Json(
        view::load_page(&app.database, caller.household.id, cursor).await?,
    ))
}

/// Stores a snapped, typed or shared letter, and queues its processing.
#[utoipa::path(
    post,
    path = "/sources",
    request_body(content = SourceUpload, content_type = "multipart/form-data"),
    responses((status = CREATED, body = Source)),
)]
async fn create_source(
    State(app): State<AppState>,
    WritableMember(caller): WritableMember,
    upload: SourceUpload,
) -> ApiResult<(StatusCode, Json<Source>)> {
    let new_source = upload.into_source();
    let source_id = new_source.id;
    intake::receive_source(&app, &caller, new_source).await?;
    let source = view::load_summary(&app.database, caller.household.id, source_id).await?;
    Ok((StatusCode::CREATED, Json(source)))
}

/// A source with its text, files and items.
#[utoipa::path(get, path = "/sources/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = SourceDetail)))]
async fn get_source(
    State(app): State<AppState>,
    caller: CurrentMember,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<SourceDetail>> {
    Ok(Json(
        view::load_detail(&app.database, &caller.member, id).await?,
    ))
}

/// Deletes a source's text, files and evidence.
#[utoipa::path(delete, path = "/sources/{id}", params(("id" = Uuid, Path), DeleteQuery), responses((status = NO_CONTENT)))]
async fn delete_source(
    State(app): State<AppState>,
    caller: CurrentMember,
    Path(id): Path<Uuid>,
    Query(query): Query<DeleteQuery>,
) -> ApiResult<NoContent> {
    delete::delete_source(&app, &caller, id, query.delete_items).await?;
    Ok(NoContent)
}

/// Processes a failed source again. Any other source is returned unchanged.
#[utoipa::path(post, path = "/sources/{id}/retry", params(("id" = Uuid, Path)), responses((status = OK, body = Source)))]
async fn retry_source(
    State(app): State<AppState>,
    WritableMember(caller): WritableMember,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Source>> {
    status::retry_source(&app, caller.household.id, id).await?;
    Ok(Json(
        view::load_summary(&app.database, caller.household.id, id).await?,
    ))
}

/// The bytes of an attachment or an uploaded page.
#[utoipa::path(
    get,
    path = "/sources/{id}/files/{fileId}",
    params(("id" = Uuid, Path), ("fileId" = Uuid, Path)),
    responses((status = OK, content_type = "application/octet-stream")),
)]
async fn get_source_file(
    State(app): State<AppState>,
    caller: CurrentMember,
    Path((id, file_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<impl IntoResponse> {
    store::find_source(&app.database, caller.household.id, id).await?;
    let files = store::list_files(&app.database, id).await?;
    let file = files
        .into_iter()
        .find(|file| file.id == file_id)
        .ok_or_else(|| ApiError::not_found("file"))?;
    let content = load_file(&app, file.id).await.map_err(|error| {
        tracing::error!(error = format!("{error:#}"), "cannot load a file");
        ApiError::new(ErrorCode::Unavailable, "the file store is unavailable")
    })?;
    let download_headers = [
        (header::CONTENT_DISPOSITION, "attachment"),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
        (header::CACHE_CONTROL, "no-store"),
    ];
    Ok((
        [(header::CONTENT_TYPE, file.content_type)],
        download_headers,
        content,
    ))
}
