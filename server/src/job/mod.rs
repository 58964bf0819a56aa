//! Background jobs. Each is idempotent, and its payload holds ids only, never personal content.

mod notification_strategy;
mod periodic;
mod queue;
mod signal;
mod worker;

use serde::{Deserialize, Serialize};
use uuid::Uuid;

pub use self::periodic::{purge_expired_rows, run_periodic_tasks};
pub use self::queue::{JobAttempt, Queue, enqueue_job, enqueue_jobs, run_attempt};
pub use self::signal::{CHANNEL_NAME, JobSignals};
pub use self::worker::run_workers;
use crate::state::App;
use crate::{ask, auth, feed, household, source};

/// Stored as JSON: a later release must still read every variant that an earlier one wrote.
#[derive(Debug, Clone, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Job {
    FetchFeed {
        school_id: Uuid,
        is_conditional: bool,
    },
    ProcessSource {
        source_id: Uuid,
    },
    ProcessSourceWithFiles {
        source_id: Uuid,
    },
    SendEmailCode {
        code_id: Uuid,
    },
    SendInvite {
        invite_id: Uuid,
    },
    ProposeMissedItems {
        source_id: Uuid,
    },
}

impl Job {
    fn get_queue(&self) -> Queue {
        match self {
            Self::FetchFeed { .. } => Queue::Feeds,
            Self::ProcessSource { .. } => Queue::Sources,
            Self::ProcessSourceWithFiles { .. } => Queue::Attachments,
            Self::SendEmailCode { .. } | Self::SendInvite { .. } => Queue::Mail,
            Self::ProposeMissedItems { .. } => Queue::LanguageModel,
        }
    }

    async fn run(&self, app: &App) -> anyhow::Result<()> {
        match *self {
            Self::FetchFeed {
                school_id,
                is_conditional,
            } => feed::fetch_feed(app, school_id, is_conditional).await,
            Self::ProcessSource { source_id } => source::process_source(app, source_id).await,
            Self::ProcessSourceWithFiles { source_id } => {
                source::process_source_with_files(app, source_id).await
            }
            Self::ProposeMissedItems { source_id } => {
                ask::language_model::propose_missed_items(app, source_id).await
            }
            Self::SendEmailCode { code_id } => auth::email_code::send_code(app, code_id).await,
            Self::SendInvite { invite_id } => household::invite::send_invite(app, invite_id).await,
        }
    }

    /// Called once, after the last attempt has failed.
    async fn record_failure(&self, app: &App) -> anyhow::Result<()> {
        match *self {
            Self::FetchFeed { school_id, .. } => feed::record_job_failure(app, school_id).await,
            Self::ProcessSource { source_id } | Self::ProcessSourceWithFiles { source_id } => {
                source::mark_source_failed(app, source_id).await
            }
            _ => Ok(()),
        }
    }
}
