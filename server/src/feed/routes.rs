//! Lets a member fetch a feed ahead of its daily time.

use axum::extract::State;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, EntityTrait, IntoActiveModel, QueryFilter, Set, TransactionTrait,
};
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::WritableMember;
use crate::entity::school;
use crate::error::{ApiError, ApiResult};
use crate::household::school::School;
use crate::household::store::lock_household;
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path};
use crate::job::{Job, enqueue_job};
use crate::live_update::{Topic, notify_household};
use crate::rate_limit::RateLimit;
use crate::state::{App, AppState};

const REFRESH_LIMIT: RateLimit = RateLimit::per_hour("feed_refresh", 30);

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(refresh_feed))
}

/// Queues a fetch of the school's feed. `isFeedPending` is true until its result is stored.
#[utoipa::path(post, path = "/schools/{id}/feed-refresh", params(("id" = Uuid, Path)), responses((status = OK, body = School)))]
async fn refresh_feed(
    State(app): State<AppState>,
    WritableMember(caller): WritableMember,
    Path(school_id): Path<Uuid>,
) -> ApiResult<Json<School>> {
    REFRESH_LIMIT
        .count_request(&app, &caller.household.id.to_string())
        .await?;
    Ok(Json(
        queue_refresh(&app, caller.household.id, school_id)
            .await?
            .into(),
    ))
}

async fn queue_refresh(app: &App, household_id: Uuid, school_id: Uuid) -> ApiResult<school::Model> {
    let transaction = app.database.begin().await?;
    lock_household(&transaction, household_id).await?;
    let school = school::Entity::find_by_id(school_id)
        .filter(school::Column::HouseholdId.eq(household_id))
        .one(&transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("school"))?;
    if school.calendar_feed_url.is_none() {
        return Err(ApiError::invalid_input("the school has no calendarFeedUrl"));
    }
    let school = school::ActiveModel {
        is_feed_pending: Set(true),
        ..school.into_active_model()
    };
    let school = school.update(&transaction).await?;
    enqueue_job(
        &transaction,
        Job::FetchFeed {
            school_id,
            is_conditional: false,
        },
    )
    .await?;
    notify_household(&transaction, household_id, &[Topic::Household]).await?;
    transaction.commit().await?;
    Ok(school)
}
