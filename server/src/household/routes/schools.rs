//! Adds, edits and deletes schools.

use axum::extract::State;
use axum::http::StatusCode;
use axum::response::NoContent;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::WritableMember;
use crate::error::ApiResult;
use crate::household::school::{self, School, SchoolInput};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path};
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_school))
        .routes(routes!(update_school, delete_school))
}

/// Adds a school.
#[utoipa::path(post, path = "/schools", request_body = SchoolInput, responses((status = CREATED, body = School)))]
async fn create_school(
    State(app): State<AppState>,
    WritableMember(caller): WritableMember,
    Json(input): Json<SchoolInput>,
) -> ApiResult<(StatusCode, Json<School>)> {
    let school = school::add_school(&app, &caller, input).await?;
    Ok((StatusCode::CREATED, Json(school)))
}

/// Replaces a school's name and feed URL.
#[utoipa::path(put, path = "/schools/{id}", params(("id" = Uuid, Path)), request_body = SchoolInput, responses((status = OK, body = School)))]
async fn update_school(
    State(app): State<AppState>,
    WritableMember(caller): WritableMember,
    Path(id): Path<Uuid>,
    Json(input): Json<SchoolInput>,
) -> ApiResult<Json<School>> {
    Ok(Json(school::edit_school(&app, &caller, id, input).await?))
}

/// Deletes a school that no child attends.
#[utoipa::path(delete, path = "/schools/{id}", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn delete_school(
    State(app): State<AppState>,
    WritableMember(caller): WritableMember,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    school::remove_school(&app, &caller, id).await?;
    Ok(NoContent)
}
