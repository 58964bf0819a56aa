//! A household's schools.

use chrono::{DateTime, Utc};
use sea_orm::{ActiveModelTrait, DatabaseTransaction, Set};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entity::household;
use crate::entity::school::{self, FeedError, FeedStatus};
use crate::error::ApiResult;
use crate::feed::{FeedUrl, set_feed_url};
use crate::input::{clean_line, define_text_type};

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
