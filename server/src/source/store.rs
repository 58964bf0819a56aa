//! Stores a new source together with its job.

use chrono::{DateTime, Utc};
use sea_orm::{ActiveModelTrait, DatabaseTransaction, DbErr, IntoActiveModel};
use uuid::Uuid;

use crate::billing::{SubscriptionState, get_subscription_state};
use crate::entity::household;
use crate::entity::source::{self, SourceKind, SourceStatus};
use crate::job::{Job, enqueue_job};
use crate::live_update::{Topic, notify_household};

/// A source with no metadata. It is `Queued` while the household is read-only.
pub fn build_source(
    household: &household::Model,
    kind: SourceKind,
    body_text: String,
    now: DateTime<Utc>,
) -> source::Model {
    let status = match get_subscription_state(household, now) {
        SubscriptionState::Expired => SourceStatus::Queued,
        _ => SourceStatus::Processing,
    };
    source::Model {
        id: Uuid::now_v7(),
        household_id: household.id,
        member_id: None,
        school_id: None,
        kind,
        status,
        error: None,
        sender_address: None,
        subject: None,
        body_text,
        original_sender: None,
        original_date: None,
        delivery_hash: None,
        received_at: now,
    }
}

/// Inserts `source`, and queues its processing if its status is `Processing`.
pub async fn store_source(
    transaction: &DatabaseTransaction,
    source: source::Model,
) -> Result<source::Model, DbErr> {
    let source = source.into_active_model().insert(transaction).await?;
    if source.status == SourceStatus::Processing {
        enqueue_job(
            transaction,
            Job::ProcessSource {
                source_id: source.id,
            },
        )
        .await?;
    }
    notify_household(transaction, source.household_id, &[Topic::Sources]).await?;
    Ok(source)
}
