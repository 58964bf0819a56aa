//! Reads the plan, and creates and edits its items.

use axum::extract::State;
use chrono::{Datelike, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::holiday::{Holiday, list_holidays};
use super::input::{ItemEdit, NewItem};
use super::view::PlanItem;
use super::{edit, listing, manual_item, store};
use crate::auth::{CurrentMember, WritableMember};
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path, Query};
use crate::input::check_year;
use crate::local_time::{to_local_date, to_start_of_day};
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_plan))
        .routes(routes!(create_item))
        .routes(routes!(get_item, update_item))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PlanQuery {
    /// A date in the household's time zone. The default is today.
    from: Option<NaiveDate>,
}

#[derive(Serialize, ToSchema)]
struct Plan {
    items: Vec<PlanItem>,
    holidays: &'static [Holiday],
}

/// Every item that ends or is due on or after `from`, is still to be done, or needs review.
#[utoipa::path(get, path = "/plan", params(PlanQuery), responses((status = OK, body = Plan)))]
async fn get_plan(
    State(app): State<AppState>,
    CurrentMember { member, household }: CurrentMember,
    Query(query): Query<PlanQuery>,
) -> ApiResult<Json<Plan>> {
    let time_zone = household.get_time_zone();
    let from = query
        .from
        .unwrap_or_else(|| to_local_date(app.now(), time_zone));
    check_year(from.year())
        .map_err(|message| ApiError::invalid_input(format!("from: {message}")))?;
    let items = listing::list_plan_items(
        &app.database,
        household.id,
        to_start_of_day(from, time_zone),
    )
    .await?;
    Ok(Json(Plan {
        items: items
            .into_iter()
            .map(|item| PlanItem::new(item, member.id))
            .collect(),
        holidays: list_holidays(household.region, from),
    }))
}

/// One item, also if it is past or deleted.
#[utoipa::path(get, path = "/items/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = PlanItem)))]
async fn get_item(
    State(app): State<AppState>,
    caller: CurrentMember,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<PlanItem>> {
    let item = store::find_item(&app.database, caller.household.id, id).await?;
    Ok(Json(PlanItem::new(item, caller.member.id)))
}

/// Adds an item by hand.
#[utoipa::path(post, path = "/items", request_body = NewItem, responses((status = OK, body = PlanItem)))]
async fn create_item(
    State(app): State<AppState>,
    WritableMember(caller): WritableMember,
    Json(input): Json<NewItem>,
) -> ApiResult<Json<PlanItem>> {
    let item = manual_item::add_item(&app, &caller, input).await?;
    Ok(Json(PlanItem::new(item, caller.member.id)))
}

/// Edits, confirms, ticks, deletes or restores an item.
#[utoipa::path(patch, path = "/items/{id}", params(("id" = Uuid, Path)), request_body = ItemEdit, responses((status = OK, body = PlanItem)))]
async fn update_item(
    State(app): State<AppState>,
    WritableMember(caller): WritableMember,
    Path(id): Path<Uuid>,
    Json(input): Json<ItemEdit>,
) -> ApiResult<Json<PlanItem>> {
    let item = edit::edit_item(&app, &caller, id, input).await?;
    Ok(Json(PlanItem::new(item, caller.member.id)))
}
