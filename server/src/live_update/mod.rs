//! Tells members' apps what changed. Changes travel by NOTIFY, so they cross server processes.

mod hub;
mod socket;

use sea_orm::{ConnectionTrait, DbErr};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub use self::hub::Hub;
pub use self::socket::{ServerMessage, build_router};
use crate::database::{build_statement, encode_json};

pub(crate) const CHANNEL_NAME: &str = "household_change";

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Topic {
    Plan,
    Sources,
    Household,
}

impl Topic {
    const ALL: [Self; 3] = [Self::Plan, Self::Sources, Self::Household];
}

#[derive(Serialize, Deserialize)]
pub(crate) struct Notification {
    household_id: Uuid,
    topics: Vec<Topic>,
}

/// Inside a transaction, the notification is delivered on commit.
pub async fn notify_household(
    connection: &impl ConnectionTrait,
    household_id: Uuid,
    topics: &[Topic],
) -> Result<(), DbErr> {
    let notification = Notification {
        household_id,
        topics: topics.to_vec(),
    };
    let payload = encode_json(&notification)?;
    connection
        .execute_raw(build_statement(
            "SELECT pg_notify($1, $2)",
            [CHANNEL_NAME.into(), payload.into()],
        ))
        .await?;
    Ok(())
}
