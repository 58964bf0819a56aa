//! Deletes a source's text, files and evidence. Its items stay unless the member removes them too.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sea_orm::{DatabaseTransaction, DbErr, EntityTrait, TransactionTrait};
use uuid::Uuid;

use super::status::start_next_queued_source;
use super::store::{find_source, list_linked_items};
use crate::auth::CurrentMember;
use crate::database::build_statement;
use crate::entity::{household, plan_item, plan_item_source, source};
use crate::error::ApiResult;
use crate::household::store::lock_household;
use crate::live_update::{Topic, notify_household};
use crate::plan::store::save_items;
use crate::state::App;

pub(super) async fn delete_source(
    app: &App,
    caller: &CurrentMember,
    source_id: Uuid,
    should_delete_items: bool,
) -> ApiResult<()> {
    let transaction = app.database.begin().await?;
    let household = lock_household(&transaction, caller.household.id).await?;
    find_source(&transaction, household.id, source_id).await?;
    let deleting_member_id = should_delete_items.then_some(caller.member.id);
    remove_source(
        &transaction,
        &household,
        source_id,
        deleting_member_id,
        app.now(),
    )
    .await?;
    Ok(transaction.commit().await?)
}

/// Deletes the source's items too if `deleting_member_id` is given. An item that another source
/// also mentions always stays, and takes that source's evidence.
pub async fn remove_source(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    source_id: Uuid,
    deleting_member_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let linked_items = list_linked_items(transaction, source_id).await?;
    let mut items: Vec<_> = linked_items.into_iter().map(|(item, _)| item).collect();
    source::Entity::delete_by_id(source_id)
        .exec(transaction)
        .await?;

    let mut newest_links = load_newest_links(transaction, &items).await?;
    for item in &mut items {
        let link = newest_links.remove(&item.id);
        if deleting_member_id.is_some() && link.is_none() && item.deleted_at.is_none() {
            item.deleted_at = Some(now);
            item.updated_by = deleting_member_id;
        }
        item.source_id = link.as_ref().map(|link| link.source_id);
        item.evidence = link.and_then(|link| link.evidence);
        item.updated_at = item.updated_at.max(now);
    }
    save_items(transaction, household, &mut items, now).await?;
    start_next_queued_source(transaction, household, now).await?;
    notify_household(transaction, household.id, &[Topic::Sources]).await
}

async fn load_newest_links(
    transaction: &DatabaseTransaction,
    items: &[plan_item::Model],
) -> Result<HashMap<Uuid, plan_item_source::Model>, DbErr> {
    let item_ids: Vec<Uuid> = items.iter().map(|item| item.id).collect();
    let statement = build_statement(
        "SELECT DISTINCT ON (plan_item_id) link.*
         FROM plan_item_source AS link JOIN source ON source.id = link.source_id
         WHERE plan_item_id = ANY($1)
         ORDER BY plan_item_id, source.received_at DESC, source.id DESC",
        [item_ids.into()],
    );
    let links = plan_item_source::Entity::find()
        .from_raw_sql(statement)
        .all(transaction)
        .await?;
    Ok(links
        .into_iter()
        .map(|link| (link.plan_item_id, link))
        .collect())
}
