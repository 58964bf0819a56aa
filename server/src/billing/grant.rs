//! The operator's `set-subscription` command.

use anyhow::{Context, anyhow};
use chrono::{DateTime, Datelike, Days, NaiveDate, Utc};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, TransactionTrait};

use super::get_subscription_state;
use super::store::save_subscription;
use crate::database::connect;
use crate::entity::{household, subscription};
use crate::household::INBOUND_PREFIX;
use crate::household::store::lock_household;
use crate::input::check_year;
use crate::live_update::{Topic, notify_household};
use crate::local_time::to_start_of_day;

#[derive(clap::Args)]
pub struct Grant {
    /// The PostgreSQL database: postgres://user:password@host/name.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// The household's forwarding address, or only its 8-character alias.
    #[arg(long)]
    pub household: String,

    /// The last day of the grant, as YYYY-MM-DD. A past date ends an earlier grant.
    #[arg(long)]
    pub until: NaiveDate,
}

/// Replaces the household's earlier grant, and leaves its purchases alone. Returns a report.
pub async fn apply_grant(grant: Grant, now: DateTime<Utc>) -> anyhow::Result<String> {
    check_year(grant.until.year()).map_err(|message| anyhow!("--until: {message}"))?;
    let address = grant.household.trim().to_lowercase();
    let local_part = address.split('@').next().unwrap_or_default();
    let alias = local_part.trim_start_matches(INBOUND_PREFIX);

    let database = connect(&grant.database_url, 1).await?;
    let transaction = database.begin().await?;
    let household = household::Entity::find()
        .filter(household::Column::InboundAlias.eq(alias))
        .one(&transaction)
        .await?
        .with_context(|| format!("no household has the alias {alias}"))?;
    let household = lock_household(&transaction, household.id).await?;
    let subscription = subscription::Model {
        original_transaction_id: format!("grant:{}", household.id),
        household_id: household.id,
        plan: None,
        expires_at: to_start_of_day(grant.until + Days::new(1), household.get_time_zone()),
        billing_issue_at: None,
        signed_at: now,
    };
    let household = save_subscription(&transaction, &household, subscription, now).await?;
    notify_household(&transaction, household.id, &[Topic::Household]).await?;
    transaction.commit().await?;
    let state = get_subscription_state(&household, now);
    Ok(format!(
        "household {alias}: granted until {}, state {state:?}",
        grant.until
    ))
}
