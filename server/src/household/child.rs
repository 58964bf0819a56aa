//! A household's children.

use chrono::{DateTime, Utc};
use sea_orm::sea_query::Expr;
use sea_orm::{ActiveModelTrait, ColumnTrait, DbErr, EntityTrait, IntoActiveModel, QueryFilter};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::change::HouseholdChange;
use super::school::find_school;
use super::setup::check_count;
use super::store::list_children;
use super::year_rollover::get_school_year;
use crate::auth::CurrentMember;
use crate::entity::plan_item::{self, Review, ReviewReason};
use crate::entity::{child, household};
use crate::error::{ApiError, ApiResult};
use crate::input::{clean_line, define_text_type, discard_blank};
use crate::plan::store::save_items;
use crate::state::App;

pub const MAX_CHILD_COUNT: usize = 12;

define_text_type!(FirstName, clean_line, 1..=30);
define_text_type!(GroupName, clean_line, 0..=30);

/// A colour as `#rrggbb`.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^#[0-9a-fA-F]{6}$", example = "#1f6f6b")]
pub struct HexColour(String);

impl TryFrom<String> for HexColour {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let digits = text.strip_prefix('#').unwrap_or_default();
        let is_valid = digits.len() == 6 && digits.bytes().all(|byte| byte.is_ascii_hexdigit());
        is_valid
            .then(|| Self(text.to_lowercase()))
            .ok_or("colour must have the form #rrggbb")
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChildDetails {
    first_name: FirstName,
    year_group: Option<GroupName>,
    class_name: Option<GroupName>,
    colour: HexColour,
}

impl ChildDetails {
    pub fn into_model(
        self,
        household: &household::Model,
        school_id: Uuid,
        now: DateTime<Utc>,
    ) -> child::Model {
        child::Model {
            id: Uuid::now_v7(),
            household_id: household.id,
            school_id,
            first_name: self.first_name.0,
            year_group: self.year_group.and_then(|name| discard_blank(name.0)),
            school_year: get_school_year(household, now),
            class_name: self.class_name.and_then(|name| discard_blank(name.0)),
            colour: self.colour.0,
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChildInput {
    #[serde(flatten)]
    details: ChildDetails,
    school_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Child {
    id: Uuid,
    first_name: String,
    #[schema(required)]
    year_group: Option<String>,
    #[schema(required)]
    class_name: Option<String>,
    colour: String,
    school_id: Uuid,
}

impl From<child::Model> for Child {
    fn from(child: child::Model) -> Self {
        Self {
            id: child.id,
            first_name: child.first_name,
            year_group: child.year_group,
            class_name: child.class_name,
            colour: child.colour,
            school_id: child.school_id,
        }
    }
}

pub async fn add_child(app: &App, caller: &CurrentMember, input: ChildInput) -> ApiResult<Child> {
    let change = HouseholdChange::begin(app, caller).await?;
    let household = &change.caller.household;
    let school = find_school(&change, input.school_id).await?;
    let child_count = list_children(&change.transaction, household.id)
        .await?
        .len();
    check_count("children", child_count + 1, MAX_CHILD_COUNT)?;
    let child = input.details.into_model(household, school.id, app.now());
    let child = child
        .into_active_model()
        .insert(&change.transaction)
        .await?;
    change.refresh_feeds().await?;
    change.commit().await?;
    Ok(child.into())
}

pub async fn edit_child(
    app: &App,
    caller: &CurrentMember,
    child_id: Uuid,
    input: ChildInput,
) -> ApiResult<Child> {
    let change = HouseholdChange::begin(app, caller).await?;
    let stored = find_child(&change, child_id).await?;
    let school = find_school(&change, input.school_id).await?;
    let mut child = input
        .details
        .into_model(&change.caller.household, school.id, app.now());
    child.id = stored.id;
    // An edit of another field leaves an open year rollover offer open.
    if child.year_group == stored.year_group {
        child.school_year = stored.school_year;
    }
    let child = child
        .into_active_model()
        .reset_all()
        .update(&change.transaction)
        .await?;
    change.refresh_feeds().await?;
    change.commit().await?;
    Ok(child.into())
}

pub async fn remove_child(app: &App, caller: &CurrentMember, child_id: Uuid) -> ApiResult<()> {
    let change = HouseholdChange::begin(app, caller).await?;
    let child = find_child(&change, child_id).await?;
    remove_child_from_items(&change, child.id, app.now()).await?;
    child::Entity::delete_by_id(child.id)
        .exec(&change.transaction)
        .await?;
    change.refresh_feeds().await?;
    change.commit().await?;
    Ok(())
}

/// An item that is left with no child returns to review.
async fn remove_child_from_items(
    change: &HouseholdChange,
    child_id: Uuid,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let household = &change.caller.household;
    let mut items = plan_item::Entity::find()
        .filter(plan_item::Column::HouseholdId.eq(household.id))
        .filter(Expr::cust_with_values("$1 = ANY(child_ids)", [child_id]))
        .all(&change.transaction)
        .await?;
    for item in &mut items {
        item.child_ids.retain(|&id| id != child_id);
        item.extracted_child_ids.retain(|&id| id != child_id);
        item.updated_at = now;
        // A proposal is confirmed when it has been applied, which is not undone.
        if item.child_ids.is_empty() && item.proposal_kind.is_none() {
            item.confirmed_at = None;
            item.review = Some(Review {
                reason: ReviewReason::UnknownChild,
                candidate_dates: Vec::new(),
                audience_label: None,
            });
        }
    }
    save_items(&change.transaction, household, &mut items, now).await
}

async fn find_child(change: &HouseholdChange, child_id: Uuid) -> ApiResult<child::Model> {
    child::Entity::find_by_id(child_id)
        .filter(child::Column::HouseholdId.eq(change.caller.household.id))
        .one(&change.transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("child"))
}
