//! Adds, edits and deletes children, and moves them up a year.

use axum::extract::State;
use axum::http::StatusCode;
use axum::response::NoContent;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::WritableMember;
use crate::error::ApiResult;
use crate::household::child::{self, Child, ChildInput};
use crate::household::view::{Household, load_household_view};
use crate::household::year_rollover::answer_rollover;
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path};
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_child))
        .routes(routes!(update_child, delete_child))
        .routes(routes!(answer_year_rollover))
}

#[derive(Deserialize, ToSchema)]
struct YearRolloverAnswer {
    accept: bool,
}

/// Adds a child.
#[utoipa::path(post, path = "/children", request_body = ChildInput, responses((status = CREATED, body = Child)))]
async fn create_child(
    State(app): State<AppState>,
    WritableMember(caller): WritableMember,
    Json(input): Json<ChildInput>,
) -> ApiResult<(StatusCode, Json<Child>)> {
    let child = child::add_child(&app, &caller, input).await?;
    Ok((StatusCode::CREATED, Json(child)))
}

/// Replaces a child's details.
#[utoipa::path(put, path = "/children/{id}", params(("id" = Uuid, Path)), request_body = ChildInput, responses((status = OK, body = Child)))]
async fn update_child(
    State(app): State<AppState>,
    WritableMember(caller): WritableMember,
    Path(id): Path<Uuid>,
    Json(input): Json<ChildInput>,
) -> ApiResult<Json<Child>> {
    Ok(Json(child::edit_child(&app, &caller, id, input).await?))
}

/// Deletes a child. An item that is left with no child returns to review.
#[utoipa::path(delete, path = "/children/{id}", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn delete_child(
    State(app): State<AppState>,
    WritableMember(caller): WritableMember,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    child::remove_child(&app, &caller, id).await?;
    Ok(NoContent)
}

/// Accepts or declines the household's `yearRollover`. A child who moves up loses their class name.
#[utoipa::path(post, path = "/household/year-rollover", request_body = YearRolloverAnswer, responses((status = OK, body = Household)))]
async fn answer_year_rollover(
    State(app): State<AppState>,
    WritableMember(caller): WritableMember,
    Json(input): Json<YearRolloverAnswer>,
) -> ApiResult<Json<Household>> {
    let caller = answer_rollover(&app, &caller, input.accept).await?;
    Ok(Json(load_household_view(&app, caller).await?))
}
