//! The offer, made once from each August, to move the children up a year.

use bookbag_extraction::next_year_group;
use chrono::{DateTime, Datelike, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::change::HouseholdChange;
use super::child::GroupName;
use super::store::list_children;
use crate::auth::CurrentMember;
use crate::database::upsert_rows;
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

pub fn list_rollover_entries(
    household: &household::Model,
    children: &[child::Model],
    now: DateTime<Utc>,
) -> Vec<YearRolloverEntry> {
    let school_year = get_school_year(household, now);
    let build_entry = |child: &child::Model| {
        Some(YearRolloverEntry {
            child_id: child.id,
            next_year_group: find_next_year_group(child, school_year)?,
        })
    };
    children.iter().filter_map(build_entry).collect()
}

/// `None` also for a child whose year group was entered in `school_year`.
fn find_next_year_group(child: &child::Model, school_year: i32) -> Option<String> {
    if child.school_year >= school_year {
        return None;
    }
    let name = next_year_group(child.year_group.as_deref()?)?;
    Some(GroupName::try_from(name).ok()?.0)
}

/// Either answer closes the offer until next August, so a repeated request moves nobody twice.
pub async fn answer_rollover(
    app: &App,
    caller: &CurrentMember,
    is_accepted: bool,
) -> ApiResult<CurrentMember> {
    let change = HouseholdChange::begin(app, caller).await?;
    let household = &change.caller.household;
    let school_year = get_school_year(household, app.now());
    let mut children = list_children(&change.transaction, household.id).await?;
    for child in &mut children {
        let Some(year_group) = find_next_year_group(child, school_year) else {
            continue;
        };
        child.school_year = school_year;
        if is_accepted {
            child.year_group = Some(year_group);
            // Last year's class name now belongs to other children, whose letters must not match.
            child.class_name = None;
        }
    }
    upsert_rows::<child::Entity>(&change.transaction, &children).await?;
    if is_accepted {
        change.refresh_feeds().await?;
    }
    change.commit().await
}
