//! The offer, made once from each August, to move the children up a year.

use bookbag_extraction::next_year_group;
use chrono::{DateTime, Datelike, Utc};
use sea_orm::{ActiveModelTrait, Set};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::change::HouseholdChange;
use super::child::GroupName;
use super::store::list_children;
use crate::auth::CurrentMember;
use crate::entity::{child, household};
use crate::error::ApiResult;
use crate::local_time::to_local_date;
use crate::state::App;

const AUGUST: u32 = 8;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct YearRolloverEntry {
    child_id: Uuid,
    next_year_group: String,
}

/// The calendar year of the latest 1 August.
pub fn get_school_year(household: &household::Model, now: DateTime<Utc>) -> i32 {
    let today = to_local_date(now, household.get_time_zone());
    today.year() - i32::from(today.month() < AUGUST)
}

/// A child whose year group was entered since 1 August is left out.
pub fn list_rollover_entries(
    household: &household::Model,
    children: &[child::Model],
    now: DateTime<Utc>,
) -> Vec<YearRolloverEntry> {
    let school_year = get_school_year(household, now);
    children
        .iter()
        .filter(|child| child.school_year < school_year)
        .filter_map(|child| {
            let name = GroupName::try_from(next_year_group(child.year_group.as_deref()?)?).ok()?;
            Some(YearRolloverEntry {
                child_id: child.id,
                next_year_group: name.0,
            })
        })
        .collect()
}

/// Either answer closes the offer until next August, so a repeated request moves nobody twice.
pub async fn answer_rollover(
    app: &App,
    caller: &CurrentMember,
    is_accepted: bool,
) -> ApiResult<CurrentMember> {
    let change = HouseholdChange::begin(app, caller).await?;
    let (household, now) = (&change.caller.household, app.now());
    let children = list_children(&change.transaction, household.id).await?;
    for entry in list_rollover_entries(household, &children, now) {
        let mut child = child::ActiveModel {
            id: Set(entry.child_id),
            school_year: Set(get_school_year(household, now)),
            ..Default::default()
        };
        if is_accepted {
            child.year_group = Set(Some(entry.next_year_group));
            // Last year's class name now belongs to other children, whose letters must not match.
            child.class_name = Set(None);
        }
        child.update(&change.transaction).await?;
    }
    if is_accepted {
        change.refresh_feeds().await?;
    }
    change.commit().await
}
