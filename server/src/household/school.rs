//! A household's schools.

use chrono::{DateTime, Utc};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, DatabaseTransaction, EntityTrait, IntoActiveModel, QueryFilter,
    Set,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::change::HouseholdChange;
use super::setup::check_count;
use super::store::{list_children, list_schools};
use crate::auth::CurrentMember;
use crate::entity::household;
use crate::entity::school::{self, FeedError, FeedStatus};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::feed::{FeedUrl, set_feed_url};
use crate::input::{clean_line, define_text_type};
use crate::live_update::Topic;
use crate::state::App;

pub const MAX_SCHOOL_COUNT: usize = 10;

define_text_type!(SchoolName, clean_line, 1..=100);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SchoolInput {
    name: SchoolName,
    calendar_feed_url: Option<FeedUrl>,
}

pub async fn insert_school(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    input: SchoolInput,
    now: DateTime<Utc>,
) -> ApiResult<school::Model> {
    let school = school::ActiveModel {
        id: Set(Uuid::now_v7()),
        household_id: Set(household.id),
        name: Set(input.name.0),
        feed_status: Set(FeedStatus::None),
        is_feed_pending: Set(false),
        ..Default::default()
    };
    let school = school.insert(transaction).await?;
    Ok(set_feed_url(transaction, household, school, input.calendar_feed_url, now).await?)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct School {
    id: Uuid,
    name: String,
    #[schema(required)]
    calendar_feed_url: Option<String>,
    #[schema(required)]
    feed_last_fetched_at: Option<DateTime<Utc>>,
    feed_status: FeedStatus,
    #[schema(required)]
    feed_error: Option<FeedError>,
    #[schema(required)]
    feed_event_count: Option<i32>,
    is_feed_pending: bool,
}

impl From<school::Model> for School {
    fn from(school: school::Model) -> Self {
        Self {
            id: school.id,
            name: school.name,
            calendar_feed_url: school.calendar_feed_url,
            feed_last_fetched_at: school.feed_last_fetched_at,
            feed_status: school.feed_status,
            feed_error: school.feed_error,
            feed_event_count: school.feed_event_count,
            is_feed_pending: school.is_feed_pending,
        }
    }
}

pub async fn add_school(
    app: &App,
    caller: &CurrentMember,
    input: SchoolInput,
) -> ApiResult<School> {
    let change = HouseholdChange::begin(app, caller).await?;
    let household = &change.caller.household;
    let school_count = list_schools(&change.transaction, household.id).await?.len();
    check_count("schools", school_count + 1, MAX_SCHOOL_COUNT)?;
    let school = insert_school(&change.transaction, household, input, app.now()).await?;
    change.commit().await?;
    Ok(school.into())
}

pub async fn edit_school(
    app: &App,
    caller: &CurrentMember,
    school_id: Uuid,
    input: SchoolInput,
) -> ApiResult<School> {
    let change = HouseholdChange::begin(app, caller).await?;
    let (transaction, household) = (&change.transaction, &change.caller.household);
    let mut school = find_school(&change, school_id).await?.into_active_model();
    school.name = Set(input.name.0);
    let school = school.update(transaction).await?;
    let school = set_feed_url(
        transaction,
        household,
        school,
        input.calendar_feed_url,
        app.now(),
    )
    .await?;
    change.commit().await?;
    Ok(school.into())
}

/// The school's letters and their items stay, with no school.
pub async fn remove_school(app: &App, caller: &CurrentMember, school_id: Uuid) -> ApiResult<()> {
    let change = HouseholdChange::begin(app, caller).await?;
    let (transaction, household) = (&change.transaction, &change.caller.household);
    let school = find_school(&change, school_id).await?;
    let children = list_children(transaction, household.id).await?;
    if children.iter().any(|child| child.school_id == school_id) {
        return Err(ApiError::new(
            ErrorCode::SchoolHasChildren,
            "the school still has children",
        ));
    }
    set_feed_url(transaction, household, school, None, app.now()).await?;
    school::Entity::delete_by_id(school_id)
        .exec(transaction)
        .await?;
    change.notify_topics(&[Topic::Plan, Topic::Sources]).await?;
    change.commit().await?;
    Ok(())
}

pub async fn find_school(change: &HouseholdChange, school_id: Uuid) -> ApiResult<school::Model> {
    school::Entity::find_by_id(school_id)
        .filter(school::Column::HouseholdId.eq(change.caller.household.id))
        .one(&change.transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("school"))
}
