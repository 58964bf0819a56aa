//! Applies a member's edit. Each field takes the latest edit, whatever order edits arrive in.

use chrono::{DateTime, Datelike, Utc};
use sea_orm::{ConnectionTrait, DatabaseTransaction, DbErr, TransactionTrait};
use uuid::Uuid;

use super::input::{ItemEdit, check_time_order};
use super::proposal::apply_proposal;
use super::references::{References, check_references, deduplicate_ids};
use super::store::{find_item, link_to_source, save_items};
use crate::auth::CurrentMember;
use crate::database::build_statement;
use crate::entity::household;
use crate::entity::plan_item::{EditVersion, Field, MemberOffsets, Model};
use crate::error::{ApiError, ApiResult};
use crate::household::store::lock_household;
use crate::input::{check_year, discard_blank};
use crate::state::App;

pub async fn edit_item(
    app: &App,
    caller: &CurrentMember,
    item_id: Uuid,
    edit: ItemEdit,
) -> ApiResult<Model> {
    let transaction = app.database.begin().await?;
    let household = lock_household(&transaction, caller.household.id).await?;
    let mut item = find_item(&transaction, household.id, item_id).await?;
    if !record_edit_id(&transaction, item_id, edit.edit_id).await? {
        return Ok(item);
    }
    let references = References {
        child_ids: edit.child_ids.as_deref().unwrap_or_default(),
        school_id: edit.school_id.flatten(),
        member_id: edit.assignee_id.flatten(),
    };
    check_references(&transaction, household.id, references).await?;

    let now = app.now();
    // A phone with a fast clock must not win against every later edit.
    let version = EditVersion {
        edited_at: edit.updated_at.min(now),
        edit_id: edit.edit_id,
    };
    check_year(version.edited_at.year())
        .map_err(|message| ApiError::invalid_input(format!("updatedAt: {message}")))?;
    let was_accepted = item.confirmed_at.is_some() && item.deleted_at.is_some();
    Editor {
        item: &mut item,
        member_id: caller.member.id,
        version,
        now,
    }
    .apply_edit(edit)?;

    if !was_accepted && item.confirmed_at.is_some() {
        accept_if_proposal(&transaction, &household, &mut item, version, now).await?;
    }
    save_items(
        &transaction,
        &household,
        std::slice::from_mut(&mut item),
        now,
    )
    .await?;
    transaction.commit().await?;
    Ok(item)
}

/// Returns false if the edit was already applied.
async fn record_edit_id(
    transaction: &DatabaseTransaction,
    item_id: Uuid,
    edit_id: Uuid,
) -> Result<bool, DbErr> {
    let statement = build_statement(
        "INSERT INTO plan_item_edit (plan_item_id, edit_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        [item_id.into(), edit_id.into()],
    );
    Ok(transaction.execute_raw(statement).await?.rows_affected() == 1)
}

/// The target takes the change, and the letter that proposed it as its newest source.
async fn accept_if_proposal(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    proposal: &mut Model,
    version: EditVersion,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let Some(target_id) = proposal.proposal_target_id else {
        return Ok(());
    };
    let mut target = find_item(transaction, household.id, target_id).await?;
    apply_proposal(proposal, &mut target, version, household.get_time_zone());
    if let Some(source_id) = proposal.source_id {
        target.source_id = Some(source_id);
        target.evidence = proposal.evidence.clone();
        link_to_source(transaction, source_id, std::slice::from_ref(&target)).await?;
    }
    Ok(save_items(transaction, household, &mut [target], now).await?)
}

struct Editor<'a> {
    item: &'a mut Model,
    member_id: Uuid,
    version: EditVersion,
    now: DateTime<Utc>,
}

impl Editor<'_> {
    fn apply_edit(mut self, edit: ItemEdit) -> ApiResult<()> {
        self.apply_schedule(&edit)?;
        self.apply_state(&edit);
        if let Some(item_type) = self.claim_field(Field::ItemType, edit.item_type) {
            self.item.item_type = item_type;
        }
        if let Some(title) = self.claim_field(Field::Title, edit.title) {
            self.item.title = title.0;
        }
        if let Some(child_ids) = self.claim_field(Field::ChildIds, edit.child_ids) {
            self.item.child_ids = deduplicate_ids(child_ids);
        }
        if let Some(school_id) = self.claim_field(Field::SchoolId, edit.school_id) {
            self.item.school_id = school_id;
        }
        if let Some(notes) = self.claim_field(Field::Notes, edit.notes) {
            self.item.notes = notes.and_then(|notes| discard_blank(notes.0));
        }
        if let Some(location) = self.claim_field(Field::Location, edit.location) {
            self.item.location = location.and_then(|location| discard_blank(location.0));
        }
        if let Some(amount) = self.claim_field(Field::AmountPence, edit.amount_pence) {
            self.item.amount_pence = amount.map(|amount| amount.0);
        }
        if let Some(assignee_id) = self.claim_field(Field::AssigneeId, edit.assignee_id) {
            self.item.assignee_id = assignee_id;
        }
        if let Some(days) = edit.reminder_offset_days {
            self.apply_reminder_offsets(days.map(|days| days.0));
        }
        Ok(())
    }

    fn apply_schedule(&mut self, edit: &ItemEdit) -> ApiResult<()> {
        let has_schedule =
            edit.start_at.is_some() || edit.end_at.is_some() || edit.all_day.is_some();
        if self
            .claim_field(Field::Schedule, has_schedule.then_some(()))
            .is_some()
        {
            let start_at = edit
                .start_at
                .map_or(self.item.start_at, |start_at| start_at.map(|time| time.0));
            // An edit of `startAt` alone keeps the duration.
            let duration = self
                .item
                .end_at
                .zip(self.item.start_at)
                .map(|(end_at, start_at)| end_at - start_at);
            let shifted_end_at = start_at
                .zip(duration)
                .map(|(start_at, duration)| start_at + duration);
            let end_at = edit
                .end_at
                .map_or(shifted_end_at, |end_at| end_at.map(|time| time.0));
            check_time_order(start_at, end_at)?;
            self.item.start_at = start_at;
            self.item.end_at = end_at;
            self.item.all_day = edit.all_day.unwrap_or(self.item.all_day);
        }
        if let Some(due_at) = self.claim_field(Field::DueAt, edit.due_at) {
            self.item.due_at = due_at.map(|time| time.0);
        }
        Ok(())
    }

    fn apply_state(&mut self, edit: &ItemEdit) {
        if let Some(is_confirmed) = self.claim_field(Field::IsConfirmed, edit.is_confirmed) {
            self.item.confirmed_at = is_confirmed.then_some(self.now);
        }
        if let Some(is_done) = self.claim_field(Field::IsDone, edit.is_done) {
            self.item.done_at = is_done.then_some(self.now);
            self.item.done_by = is_done.then_some(self.member_id);
        }
        if let Some(is_cancelled) = self.claim_field(Field::IsCancelled, edit.is_cancelled) {
            self.item.cancelled_at = is_cancelled.then_some(self.now);
        }
        if let Some(is_deleted) = self.claim_field(Field::IsDeleted, edit.is_deleted) {
            self.item.deleted_at = is_deleted.then_some(self.now);
        }
    }

    fn apply_reminder_offsets(&mut self, days: Option<Vec<i16>>) {
        let offsets = &mut self.item.reminder_offsets.0;
        if offsets
            .get(&self.member_id)
            .is_none_or(|stored| stored.version < self.version)
        {
            offsets.insert(
                self.member_id,
                MemberOffsets {
                    days,
                    version: self.version,
                },
            );
            self.item.updated_at = self.item.updated_at.max(self.version.edited_at);
        }
    }

    /// Returns `value` if the edit has one and is the latest edit of `field`, and records that.
    fn claim_field<T>(&mut self, field: Field, value: Option<T>) -> Option<T> {
        let stored_version = self.item.field_edits.0.get(&field);
        let value = value.filter(|_| stored_version.is_none_or(|&stored| stored < self.version))?;
        self.item.field_edits.0.insert(field, self.version);
        if self.item.updated_by.is_none() || self.item.updated_at <= self.version.edited_at {
            self.item.updated_by = Some(self.member_id);
        }
        self.item.updated_at = self.item.updated_at.max(self.version.edited_at);
        Some(value)
    }
}
