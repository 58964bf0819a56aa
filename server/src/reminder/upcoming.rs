//! A member's next notifications, for the app to schedule on the phone.

use chrono::{DateTime, Utc};
use sea_orm::{DbErr, FromQueryResult};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::subject::{SUBJECT_COLUMNS, Subject};
use super::wording::{ScheduledNotification, compose_notification};
use crate::database::build_statement;
use crate::state::App;

/// iOS keeps this many local notifications for one app.
const MAX_NOTIFICATION_COUNT: i64 = 64;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReminderDelivery {
    Push,
    Local,
}

#[derive(Serialize, ToSchema)]
pub struct ReminderSchedule {
    delivery: ReminderDelivery,
    /// Soonest first. Empty when `delivery` is `push`, so that nobody gets a reminder twice.
    notifications: Vec<ScheduledNotification>,
}

#[derive(FromQueryResult)]
struct UpcomingReminder {
    fire_at: DateTime<Utc>,
    #[sea_orm(nested)]
    subject: Subject,
}

pub async fn load_schedule(app: &App, member_id: Uuid) -> Result<ReminderSchedule, DbErr> {
    if app.push_gateway.is_some() {
        return Ok(ReminderSchedule {
            delivery: ReminderDelivery::Push,
            notifications: Vec::new(),
        });
    }
    let sql = format!(
        "SELECT reminder.fire_at, {SUBJECT_COLUMNS}
         FROM reminder
         JOIN plan_item ON plan_item.id = reminder.plan_item_id
         JOIN household ON household.id = plan_item.household_id
         WHERE reminder.member_id = $1 AND reminder.fire_at = ANY (ARRAY(
             SELECT DISTINCT fire_at FROM reminder WHERE member_id = $1 AND fire_at > $2
             ORDER BY fire_at LIMIT $3))
         ORDER BY reminder.fire_at"
    );
    let statement = build_statement(
        sql,
        [
            member_id.into(),
            app.now().into(),
            MAX_NOTIFICATION_COUNT.into(),
        ],
    );
    let notifications = (UpcomingReminder::find_by_statement(statement)
        .all(&app.database)
        .await?)
        .chunk_by(|left, right| left.fire_at == right.fire_at)
        .filter_map(|group| {
            compose_notification(
                group.iter().map(|reminder| &reminder.subject),
                group[0].fire_at,
            )
        })
        .collect();
    Ok(ReminderSchedule {
        delivery: ReminderDelivery::Local,
        notifications,
    })
}
