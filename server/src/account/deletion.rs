//! Deletes an account and the personal data that it left in households.

use sea_orm::{ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait, TransactionTrait};
use uuid::Uuid;

use super::lock_user;
use crate::auth::user::list_addresses;
use crate::database::build_statement;
use crate::entity::app_user;
use crate::error::ApiResult;
use crate::household::change::HouseholdChange;
use crate::household::deletion::mark_household_deleted;
use crate::household::member::delete_member;
use crate::household::store::{count_members, find_membership};
use crate::state::App;

/// A household whose only member is this user is deleted too.
pub async fn delete_account(app: &App, user_id: Uuid) -> ApiResult<()> {
    let transaction = app.database.begin().await?;
    lock_user(&transaction, user_id).await?;
    let Some(member) = find_membership(&transaction, user_id).await? else {
        erase_address_copies(&transaction, user_id, None).await?;
        app_user::Entity::delete_by_id(user_id)
            .exec(&transaction)
            .await?;
        return Ok(transaction.commit().await?);
    };
    let change = HouseholdChange::lock(transaction, &member).await?;
    erase_address_copies(&change.transaction, user_id, Some(member.id)).await?;
    if count_members(&change.transaction, member.household_id).await? == 1 {
        mark_household_deleted(&change, app.now()).await?;
    } else {
        delete_member(&change, &change.caller.member).await?;
    }
    app_user::Entity::delete_by_id(user_id)
        .exec(&change.transaction)
        .await?;
    change.commit().await?;
    Ok(())
}

/// Covers the rows that do not cascade from the user's. `member_id` finds the letters that were
/// sent from an address which the user has since removed.
async fn erase_address_copies(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    member_id: Option<Uuid>,
) -> Result<(), DbErr> {
    let addresses = list_addresses(transaction, user_id).await?;
    let statement = build_statement(
        "WITH deleted_codes AS (DELETE FROM email_code WHERE email = ANY($1)),
             deleted_invites AS (DELETE FROM invite WHERE email = ANY($1))
         UPDATE source SET sender_address = NULL WHERE sender_address = ANY($1) OR member_id = $2",
        [addresses.into(), member_id.into()],
    );
    transaction.execute_raw(statement).await?;
    Ok(())
}
