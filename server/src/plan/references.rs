//! Checks that the ids in a request belong to the caller's household.

use std::collections::BTreeSet;

use sea_orm::{ColumnTrait, DatabaseTransaction, EntityTrait, QueryFilter};
use uuid::Uuid;

use crate::entity::member;
use crate::error::{ApiError, ApiResult};
use crate::household::store::{list_children, list_schools};

pub struct References<'a> {
    pub child_ids: &'a [Uuid],
    pub school_id: Option<Uuid>,
    pub member_id: Option<Uuid>,
}

pub async fn check_references(
    transaction: &DatabaseTransaction,
    household_id: Uuid,
    references: References<'_>,
) -> ApiResult<()> {
    if !references.child_ids.is_empty() {
        let children = list_children(transaction, household_id).await?;
        if !references
            .child_ids
            .iter()
            .all(|&id| children.iter().any(|child| child.id == id))
        {
            return Err(ApiError::not_found("child"));
        }
    }
    if let Some(school_id) = references.school_id {
        let schools = list_schools(transaction, household_id).await?;
        if !schools.iter().any(|school| school.id == school_id) {
            return Err(ApiError::not_found("school"));
        }
    }
    if let Some(member_id) = references.member_id {
        member::Entity::find_by_id(member_id)
            .filter(member::Column::HouseholdId.eq(household_id))
            .one(transaction)
            .await?
            .ok_or_else(|| ApiError::not_found("member"))?;
    }
    Ok(())
}

/// In the order of the household's children, since ids are time-ordered.
pub fn deduplicate_ids(ids: Vec<Uuid>) -> Vec<Uuid> {
    BTreeSet::from_iter(ids).into_iter().collect()
}
