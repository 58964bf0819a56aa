//! A household's members: joining, leaving, and handing over ownership.

use sea_orm::{
    ActiveModelTrait, ColumnTrait, DatabaseTransaction, DbErr, EntityTrait, IntoActiveModel,
    QueryFilter, Set, SqlErr,
};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::change::HouseholdChange;
use crate::auth::CurrentMember;
use crate::entity::member::{self, Role};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::input::{ReminderOffsetDays, clean_line, define_text_type};
use crate::live_update::Topic;
use crate::reminder::{DEFAULT_OFFSET_DAYS, reschedule_household};
use crate::state::App;

define_text_type!(DisplayName, clean_line, 1..=40);

/// An absent field stays as it is.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MembershipEdit {
    #[schema(nullable = false)]
    display_name: Option<DisplayName>,
    #[schema(nullable = false)]
    reminder_offset_days: Option<ReminderOffsetDays>,
}

pub async fn insert_member(
    app: &App,
    transaction: &DatabaseTransaction,
    household_id: Uuid,
    user_id: Uuid,
    display_name: DisplayName,
    role: Role,
) -> ApiResult<member::Model> {
    let member = member::Model {
        id: Uuid::now_v7(),
        household_id,
        user_id,
        display_name: display_name.0,
        role,
        reminder_offset_days: DEFAULT_OFFSET_DAYS.to_vec(),
        joined_at: app.now(),
    };
    member
        .into_active_model()
        .insert(transaction)
        .await
        .map_err(|error| match error.sql_err() {
            Some(SqlErr::UniqueConstraintViolation(_)) => ApiError::new(
                ErrorCode::AlreadyMember,
                "the user already belongs to a household",
            ),
            Some(SqlErr::ForeignKeyConstraintViolation(_)) => {
                ApiError::new(ErrorCode::Unauthenticated, "the account was deleted")
            }
            _ => error.into(),
        })
}

pub async fn edit_membership(
    app: &App,
    caller: &CurrentMember,
    edit: MembershipEdit,
) -> ApiResult<CurrentMember> {
    let mut change = HouseholdChange::begin(app, caller).await?;
    let has_new_offsets = edit.reminder_offset_days.is_some();
    let mut member = change.caller.member.into_active_model();
    if let Some(name) = edit.display_name {
        member.display_name = Set(name.0);
    }
    if let Some(days) = edit.reminder_offset_days {
        member.reminder_offset_days = Set(days.0);
    }
    change.caller.member = member.update(&change.transaction).await?;
    if has_new_offsets {
        reschedule_household(&change.transaction, &change.caller.household, app.now()).await?;
    }
    change.commit().await
}

pub async fn leave_household(app: &App, caller: &CurrentMember) -> ApiResult<()> {
    let change = HouseholdChange::begin(app, caller).await?;
    delete_member(&change, &change.caller.member).await?;
    change.commit().await?;
    Ok(())
}

pub async fn remove_member(app: &App, caller: &CurrentMember, member_id: Uuid) -> ApiResult<()> {
    let change = HouseholdChange::begin_as_owner(app, caller).await?;
    let member = find_household_member(&change, member_id).await?;
    delete_member(&change, &member).await?;
    change.commit().await?;
    Ok(())
}

/// The member's reminders and questions are deleted with them. Their letters and items stay.
pub async fn delete_member(change: &HouseholdChange, member: &member::Model) -> ApiResult<()> {
    if member.role == Role::Owner {
        return Err(ApiError::new(
            ErrorCode::OwnershipTransferRequired,
            "the owner must transfer ownership or delete the household",
        ));
    }
    member::Entity::delete_by_id(member.id)
        .exec(&change.transaction)
        .await?;
    Ok(change.notify_topics(&[Topic::Plan, Topic::Sources]).await?)
}

/// The former owner stays, as an adult.
pub async fn transfer_ownership(
    app: &App,
    caller: &CurrentMember,
    member_id: Uuid,
) -> ApiResult<CurrentMember> {
    let mut change = HouseholdChange::begin_as_owner(app, caller).await?;
    let successor = find_household_member(&change, member_id).await?;
    if successor.role != Role::Owner {
        change.caller.member =
            set_role(&change.transaction, change.caller.member, Role::Adult).await?;
        set_role(&change.transaction, successor, Role::Owner).await?;
    }
    change.commit().await
}

async fn set_role(
    transaction: &DatabaseTransaction,
    member: member::Model,
    role: Role,
) -> Result<member::Model, DbErr> {
    let mut member = member.into_active_model();
    member.role = Set(role);
    member.update(transaction).await
}

async fn find_household_member(
    change: &HouseholdChange,
    member_id: Uuid,
) -> ApiResult<member::Model> {
    member::Entity::find_by_id(member_id)
        .filter(member::Column::HouseholdId.eq(change.caller.household.id))
        .one(&change.transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("member"))
}
