//! Reads that several modules make of a household.

use bookbag_extraction as extraction;
use sea_orm::sea_query::LockType;
use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait, PaginatorTrait,
    QueryFilter, QueryOrder, QuerySelect,
};
use uuid::Uuid;

use crate::entity::{child, household, member, plan_item, school};
use crate::error::{ApiError, ApiResult};

/// Serialises the writes to one household until the transaction ends. `None` if it was deleted.
///
/// Take this lock before any other, and before reading the rows that the write depends on.
pub async fn try_lock_household(
    transaction: &DatabaseTransaction,
    household_id: Uuid,
) -> Result<Option<household::Model>, DbErr> {
    household::Entity::find_by_id(household_id)
        .filter(household::Column::DeletedAt.is_null())
        .lock(LockType::NoKeyUpdate)
        .one(transaction)
        .await
}

/// `try_lock_household` for a request handler.
pub async fn lock_household(
    transaction: &DatabaseTransaction,
    household_id: Uuid,
) -> ApiResult<household::Model> {
    try_lock_household(transaction, household_id)
        .await?
        .ok_or_else(|| ApiError::not_found("household"))
}

pub async fn list_children(
    connection: &impl ConnectionTrait,
    household_id: Uuid,
) -> Result<Vec<child::Model>, DbErr> {
    child::Entity::find()
        .filter(child::Column::HouseholdId.eq(household_id))
        .order_by_asc(child::Column::Id)
        .all(connection)
        .await
}

pub async fn list_schools(
    connection: &impl ConnectionTrait,
    household_id: Uuid,
) -> Result<Vec<school::Model>, DbErr> {
    school::Entity::find()
        .filter(school::Column::HouseholdId.eq(household_id))
        .order_by_asc(school::Column::Id)
        .all(connection)
        .await
}

/// Every item, past and deleted ones included.
pub async fn list_all_items(
    connection: &impl ConnectionTrait,
    household_id: Uuid,
) -> Result<Vec<plan_item::Model>, DbErr> {
    plan_item::Entity::find()
        .filter(plan_item::Column::HouseholdId.eq(household_id))
        .order_by_asc(plan_item::Column::Id)
        .all(connection)
        .await
}

pub async fn count_members(
    connection: &impl ConnectionTrait,
    household_id: Uuid,
) -> Result<u64, DbErr> {
    member::Entity::find()
        .filter(member::Column::HouseholdId.eq(household_id))
        .count(connection)
        .await
}

/// The children and schools that letters, feeds and questions are matched against.
pub async fn load_extraction_household(
    connection: &impl ConnectionTrait,
    household: &household::Model,
) -> Result<extraction::Household, DbErr> {
    let rows = school::Entity::find()
        .filter(school::Column::HouseholdId.eq(household.id))
        .find_with_related(child::Entity)
        .all(connection)
        .await?;
    let (mut schools, mut children) = (Vec::new(), Vec::new());
    for (school, school_children) in rows {
        schools.push(extraction::School {
            id: school.id,
            name: school.name,
            sender_domains: school.sender_domains,
        });
        children.extend(school_children.into_iter().map(|child| extraction::Child {
            id: child.id,
            first_name: child.first_name,
            year_group: child.year_group,
            class_name: child.class_name,
            school_id: child.school_id,
        }));
    }
    schools.sort_by_key(|school| school.id);
    children.sort_by_key(|child| child.id);
    Ok(extraction::Household {
        time_zone: household.get_time_zone(),
        schools,
        children,
    })
}

pub async fn find_membership(
    connection: &impl ConnectionTrait,
    user_id: Uuid,
) -> Result<Option<member::Model>, DbErr> {
    member::Entity::find()
        .filter(member::Column::UserId.eq(user_id))
        .one(connection)
        .await
}
