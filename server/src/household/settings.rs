//! The household's name, time zone and region.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sea_orm::{ActiveModelTrait, DbErr, IntoActiveModel, Set};
use serde::Deserialize;
use utoipa::ToSchema;

use super::change::HouseholdChange;
use super::setup::HouseholdName;
use super::store::list_all_items;
use crate::auth::CurrentMember;
use crate::entity::household::Region;
use crate::entity::plan_item;
use crate::error::ApiResult;
use crate::live_update::Topic;
use crate::local_time::to_instant;
use crate::plan::schedule::{get_schedule, set_schedule};
use crate::plan::store::save_items;
use crate::state::App;

/// An absent field stays as it is.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HouseholdEdit {
    #[schema(nullable = false)]
    name: Option<HouseholdName>,
    /// An IANA name. Items keep their local dates and times.
    #[schema(value_type = Option<String>, nullable = false, example = "Europe/London")]
    time_zone: Option<Tz>,
    #[schema(nullable = false)]
    region: Option<Region>,
}

pub async fn edit_household(
    app: &App,
    caller: &CurrentMember,
    edit: HouseholdEdit,
) -> ApiResult<CurrentMember> {
    let mut change = HouseholdChange::begin_as_owner(app, caller).await?;
    let old_time_zone = change.caller.household.get_time_zone();
    let mut household = change.caller.household.clone().into_active_model();
    if let Some(name) = edit.name {
        household.name = Set(name.0);
    }
    if let Some(time_zone) = edit.time_zone {
        household.time_zone = Set(time_zone.name().to_owned());
    }
    if let Some(region) = edit.region {
        household.region = Set(region);
        // The plan lists the region's bank holidays.
        change.notify_topics(&[Topic::Plan]).await?;
    }
    change.caller.household = household.update(&change.transaction).await?;
    if change.caller.household.get_time_zone() != old_time_zone {
        convert_items(&change, old_time_zone, app.now()).await?;
        change.refresh_feeds().await?;
    }
    change.commit().await
}

/// A letter states local dates and times, so these are kept and the stored instants change.
async fn convert_items(
    change: &HouseholdChange,
    old_time_zone: Tz,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let household = &change.caller.household;
    let mut items = list_all_items(&change.transaction, household.id).await?;
    for item in &mut items {
        convert_times(item, old_time_zone, household.get_time_zone());
        item.updated_at = now;
    }
    save_items(&change.transaction, household, &mut items, now).await
}

fn convert_times(item: &mut plan_item::Model, old_time_zone: Tz, new_time_zone: Tz) {
    if item.all_day {
        if let Some(schedule) = get_schedule(item, old_time_zone) {
            set_schedule(item, schedule, new_time_zone);
        }
        return;
    }
    let convert_instant = |instant: DateTime<Utc>| {
        let local = instant.with_timezone(&old_time_zone);
        to_instant(local.date_naive(), local.time(), new_time_zone)
    };
    item.start_at = item.start_at.map(convert_instant);
    item.due_at = item.due_at.map(convert_instant);
    // A clock change inside the event can put its end before its start.
    item.end_at = item
        .end_at
        .map(convert_instant)
        .filter(|&end_at| Some(end_at) >= item.start_at);
}
