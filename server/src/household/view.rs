//! The household as one of its members sees it.

use chrono::{DateTime, Utc};
use sea_orm::{ColumnTrait, EntityTrait, FromQueryResult, PaginatorTrait, QueryFilter};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::INBOUND_PREFIX;
use super::child::Child;
use super::invite::{Invite, list_open_invites};
use super::school::School;
use super::store::{list_children, list_schools};
use super::year_rollover::{YearRolloverEntry, list_rollover_entries};
use crate::auth::CurrentMember;
use crate::billing::{SubscriptionState, get_subscription_state};
use crate::database::build_statement;
use crate::entity::household::{Region, SubscriptionPlan};
use crate::entity::member::Role;
use crate::entity::source::{self, SourceStatus};
use crate::error::{ApiError, ApiResult};
use crate::state::App;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Household {
    id: Uuid,
    name: String,
    /// The owner's user id.
    owner_id: Uuid,
    inbound_alias: String,
    inbound_address: String,
    time_zone: String,
    region: Region,
    created_at: DateTime<Utc>,
    subscription_state: SubscriptionState,
    trial_ends_at: DateTime<Utc>,
    #[schema(required)]
    subscription_ends_at: Option<DateTime<Utc>>,
    #[schema(required)]
    subscription_plan: Option<SubscriptionPlan>,
    /// The letters that wait for a subscription.
    queued_source_count: u64,
    /// The caller's member id.
    member_id: Uuid,
    members: Vec<Member>,
    /// Pending invites, and expired ones that can be resent.
    invites: Vec<Invite>,
    children: Vec<Child>,
    schools: Vec<School>,
    /// Not empty while the offer to move children up a year is open.
    year_rollover: Vec<YearRolloverEntry>,
}

#[derive(Serialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    id: Uuid,
    user_id: Uuid,
    display_name: String,
    /// Empty if the member's identity provider supplied no verified address.
    email: String,
    role: Role,
    joined_at: DateTime<Utc>,
    reminder_offset_days: Vec<i16>,
}

pub async fn load_household_view(app: &App, caller: CurrentMember) -> ApiResult<Household> {
    let CurrentMember { member, household } = caller;
    let members = Member::find_by_statement(build_statement(
        "SELECT member.*, coalesce(user_email.email, '') AS email
         FROM member LEFT JOIN user_email ON user_email.user_id = member.user_id AND is_primary
         WHERE household_id = $1 ORDER BY member.id",
        [household.id.into()],
    ))
    .all(&app.database)
    .await?;
    let owner = members
        .iter()
        .find(|member| member.role == Role::Owner)
        .ok_or_else(|| ApiError::not_found("household"))?;
    let children = list_children(&app.database, household.id).await?;
    let schools = list_schools(&app.database, household.id).await?;
    let invites = list_open_invites(&app.database, household.id).await?;
    let queued_source_count = source::Entity::find()
        .filter(source::Column::HouseholdId.eq(household.id))
        .filter(source::Column::Status.eq(SourceStatus::Queued))
        .count(&app.database)
        .await?;
    Ok(Household {
        year_rollover: list_rollover_entries(&household, &children, app.now()),
        id: household.id,
        owner_id: owner.user_id,
        subscription_state: get_subscription_state(&household, app.now()),
        inbound_address: format!(
            "{INBOUND_PREFIX}{}@{}",
            household.inbound_alias, app.config.inbound_domain
        ),
        name: household.name,
        inbound_alias: household.inbound_alias,
        time_zone: household.time_zone,
        region: household.region,
        created_at: household.created_at,
        trial_ends_at: household.trial_ends_at,
        subscription_ends_at: household.subscription_ends_at,
        subscription_plan: household.subscription_plan,
        queued_source_count,
        member_id: member.id,
        members,
        invites: invites
            .into_iter()
            .map(|invite| Invite::new(invite, member.role, app.now()))
            .collect(),
        children: children.into_iter().map(Child::from).collect(),
        schools: schools.into_iter().map(School::from).collect(),
    })
}
