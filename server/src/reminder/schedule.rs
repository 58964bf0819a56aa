//! Keeps the `reminder` rows of items in step with the items and the members' offsets.

use chrono::{DateTime, Days, NaiveTime, Utc};
use chrono_tz::Tz;
use sea_orm::{ColumnTrait, ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait, QueryFilter};
use serde::Serialize;
use uuid::Uuid;

use super::subject::is_item_past;
use crate::database::{build_statement, encode_json};
use crate::entity::{household, member, plan_item, reminder};
use crate::local_time::{to_instant, to_local_date, to_start_of_day};
use crate::plan::listing::list_plan_items;
use crate::state::App;

pub const DEFAULT_OFFSET_DAYS: [i16; 2] = [2, 1];
const EVENING: NaiveTime = NaiveTime::from_hms_opt(18, 0, 0).unwrap();
/// A reminder on the day itself fires before school.
const MORNING: NaiveTime = NaiveTime::from_hms_opt(7, 0, 0).unwrap();
const MINUTES_PER_DAY: i32 = 24 * 60;
/// Longer than the greatest offset, so the item of an older reminder is past.
const RETENTION: Days = Days::new(16);

#[derive(Serialize)]
struct ExpectedReminder {
    /// Time-ordered, so that an insert writes one page of the primary key and not one for each row.
    id: Uuid,
    plan_item_id: Uuid,
    member_id: Uuid,
    offset_minutes: i32,
    fire_at: DateTime<Utc>,
}

/// An unsent reminder that still applies is kept even if overdue. None is created in the past.
/// A row whose push is in flight is left alone, so that an edit never waits for the gateway.
pub async fn reschedule_reminders(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    items: &[plan_item::Model],
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let members = member::Entity::find()
        .filter(member::Column::HouseholdId.eq(household.id))
        .all(transaction)
        .await?;
    let time_zone = household.get_time_zone();
    let expected: Vec<ExpectedReminder> = items
        .iter()
        .flat_map(|item| {
            members
                .iter()
                .flat_map(move |member| list_expected_reminders(item, member, time_zone))
        })
        .collect();
    let item_ids: Vec<Uuid> = items.iter().map(|item| item.id).collect();
    let expected_json = encode_json(&expected)?;
    let statement = build_statement(
        "WITH expected AS (SELECT * FROM json_populate_recordset(NULL::reminder, $2::json)),
         deleted AS (
             DELETE FROM reminder WHERE id = ANY (ARRAY(
                 SELECT id FROM reminder
                 WHERE plan_item_id = ANY ($1) AND NOT sent AND (plan_item_id, member_id, fire_at)
                     NOT IN (SELECT plan_item_id, member_id, fire_at FROM expected)
                 FOR UPDATE SKIP LOCKED)))
         INSERT INTO reminder (id, plan_item_id, member_id, offset_minutes, fire_at, next_attempt_at)
         SELECT id, plan_item_id, member_id, offset_minutes, fire_at, fire_at FROM expected WHERE fire_at > $3
         ON CONFLICT DO NOTHING",
        [item_ids.into(), expected_json.into(), now.into()],
    );
    transaction.execute_raw(statement).await?;
    Ok(())
}

/// Call this when a member joins or changes their default offsets. The caller holds the
/// household's lock.
pub async fn reschedule_household(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let time_zone = household.get_time_zone();
    let today = to_start_of_day(to_local_date(now, time_zone), time_zone);
    let items = list_plan_items(transaction, household.id, today).await?;
    reschedule_reminders(transaction, household, &items, now).await
}

pub async fn purge_old_reminders(app: &App) -> anyhow::Result<()> {
    reminder::Entity::delete_many()
        .filter(reminder::Column::FireAt.lt(app.now() - RETENTION))
        .exec(&app.database)
        .await?;
    Ok(())
}

fn list_expected_reminders(
    item: &plan_item::Model,
    member: &member::Model,
    time_zone: Tz,
) -> Vec<ExpectedReminder> {
    let own_offsets = item.reminder_offsets.get_days(member.id);
    // An event that needs no preparation reminds only a member who has set offsets on it.
    let due_at = item.due_at.or(own_offsets.and(item.start_at));
    let is_relevant = item.confirmed_at.is_some() || !item.child_ids.is_empty();
    let Some(due_at) = due_at.filter(|_| item.is_open() && is_relevant) else {
        return Vec::new();
    };
    let due_date = to_local_date(due_at, time_zone);
    own_offsets
        .unwrap_or(&member.reminder_offset_days)
        .iter()
        .map(|&offset_days| ExpectedReminder {
            id: Uuid::now_v7(),
            plan_item_id: item.id,
            member_id: member.id,
            offset_minutes: i32::from(offset_days) * MINUTES_PER_DAY,
            fire_at: to_instant(
                due_date - Days::new(offset_days.unsigned_abs().into()),
                if offset_days == 0 { MORNING } else { EVENING },
                time_zone,
            ),
        })
        .filter(|reminder| !is_item_past(due_at, item.all_day, time_zone, reminder.fire_at))
        .collect()
}
