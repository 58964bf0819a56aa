//! The statement that claims a batch of due reminders.

use chrono::{DateTime, Utc};
use sea_orm::{ConnectionTrait, DatabaseTransaction, DbErr, FromQueryResult};
use uuid::Uuid;

use super::gateway::MAX_PUSHES_PER_REQUEST;
use super::subject::{SUBJECT_COLUMNS, Subject};
use crate::database::build_statement;
use crate::entity::device::Platform;

/// The first key of the advisory lock on a member. The second is a hash of the member's id.
const MEMBER_LOCK_CLASS: i32 = 0x7265_6d69;
/// How many due members a claim passes over, at most, while other batches hold them.
const CANDIDATE_LIMIT: usize = 50 * MAX_PUSHES_PER_REQUEST;

/// One reminder for one of its member's devices.
#[derive(Debug, FromQueryResult)]
pub struct DueReminder {
    pub id: Uuid,
    pub fire_at: DateTime<Utc>,
    pub failure_count: i32,
    pub token: String,
    pub platform: Platform,
    #[sea_orm(nested)]
    pub subject: Subject,
}

pub struct Batch {
    /// True also when the claimed members had nothing to send, as with no device.
    pub has_members: bool,
    /// In order of token.
    pub reminders: Vec<DueReminder>,
}

/// The claim, whose parameter `$1` is the current time.
///
/// It locks members, not rows, so that two processes never split one member's reminders into two
/// notifications. It yields one row of NULLs when it claimed members with nothing to send. The
/// item's state is checked again, because rescheduling leaves alone the rows of a batch in flight.
/// `IS NOT TRUE` keeps the update off the index of unsent rows, where it would read the whole backlog.
pub fn build_claim_sql() -> String {
    format!(
        "WITH claimed_member AS MATERIALIZED (
             SELECT member_id
             FROM (
                 SELECT DISTINCT next_attempt_at, member_id FROM reminder
                 WHERE NOT sent AND next_attempt_at <= $1
                 ORDER BY next_attempt_at, member_id LIMIT {CANDIDATE_LIMIT}
             ) AS candidate
             WHERE pg_try_advisory_xact_lock({MEMBER_LOCK_CLASS}, hashtext(member_id::text))
             LIMIT {MAX_PUSHES_PER_REQUEST}
         ), claimed AS (
             UPDATE reminder SET sent = true
             WHERE member_id = ANY (ARRAY(SELECT member_id FROM claimed_member))
                 AND fire_at <= $1 AND sent IS NOT TRUE AND next_attempt_at <= $1
             RETURNING id, plan_item_id, member_id, fire_at, failure_count, retry_tokens
         )
         SELECT due.* FROM (SELECT FROM claimed_member LIMIT 1) AS any_member
         LEFT JOIN (
             SELECT claimed.id, claimed.fire_at, claimed.failure_count, device.token, device.platform, {SUBJECT_COLUMNS}
             FROM claimed
             JOIN member ON member.id = claimed.member_id
             JOIN device ON device.user_id = member.user_id
             JOIN household ON household.id = member.household_id
             JOIN plan_item ON plan_item.id = claimed.plan_item_id
             WHERE (claimed.retry_tokens IS NULL OR device.token = ANY (claimed.retry_tokens))
                 AND coalesce(plan_item.due_at, plan_item.start_at) IS NOT NULL
                 AND num_nonnulls(plan_item.done_at, plan_item.cancelled_at, plan_item.deleted_at, household.deleted_at) = 0
         ) AS due ON true
         ORDER BY due.token"
    )
}

pub async fn claim_batch(
    transaction: &DatabaseTransaction,
    now: DateTime<Utc>,
) -> Result<Batch, DbErr> {
    let rows = transaction
        .query_all_raw(build_statement(build_claim_sql(), [now.into()]))
        .await?;
    let mut reminders = Vec::with_capacity(rows.len());
    for row in &rows {
        if row.try_get::<Option<Uuid>>("", "id")?.is_some() {
            reminders.push(DueReminder::from_query_result(row, "")?);
        }
    }
    Ok(Batch {
        has_members: !rows.is_empty(),
        reminders,
    })
}
