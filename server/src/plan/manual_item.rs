//! Adds an item that a member entered by hand.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, TransactionTrait};

use super::draft::{build_blank_item, record_extracted_values};
use super::input::{NewItem, check_time_order};
use super::references::{References, check_references, deduplicate_ids};
use super::schedule::get_schedule;
use super::store::{find_item, link_to_source, save_items};
use crate::auth::CurrentMember;
use crate::entity::plan_item::{self, EditVersion, Field, ItemType, Model};
use crate::entity::source::{self, SourceKind, SourceStatus};
use crate::error::{ApiError, ApiResult};
use crate::household::store::lock_household;
use crate::input::discard_blank;
use crate::source::{build_source, mark_empty_source_done, store_source};
use crate::state::App;

pub async fn add_item(app: &App, caller: &CurrentMember, input: NewItem) -> ApiResult<Model> {
    let transaction = app.database.begin().await?;
    let household = lock_household(&transaction, caller.household.id).await?;
    if plan_item::Entity::find_by_id(input.id)
        .one(&transaction)
        .await?
        .is_some()
    {
        return find_item(&transaction, household.id, input.id).await;
    }
    let references = References {
        child_ids: &input.child_ids,
        school_id: input.school_id,
        member_id: None,
    };
    check_references(&transaction, household.id, references).await?;

    let now = app.now();
    let (source_id, mut item) = match input.source_id {
        Some(source_id) => {
            let source = source::Entity::find_by_id(source_id)
                .filter(source::Column::HouseholdId.eq(household.id))
                .one(&transaction)
                .await?
                .ok_or_else(|| ApiError::not_found("source"))?;
            mark_empty_source_done(&transaction, &source).await?;
            (source_id, build_item(input, &source, caller, now)?)
        }
        None => {
            let mut source = build_source(&household, SourceKind::Text, String::new(), now);
            let item = build_item(input, &source, caller, now)?;
            source.status = SourceStatus::Done;
            source.member_id = Some(caller.member.id);
            source.school_id = item.school_id;
            source.subject = Some(item.title.clone());
            source.body_text = describe_item(&item, household.get_time_zone());
            store_source(&transaction, &source).await?;
            (source.id, item)
        }
    };
    save_items(
        &transaction,
        &household,
        std::slice::from_mut(&mut item),
        now,
    )
    .await?;
    link_to_source(&transaction, source_id, std::slice::from_ref(&item)).await?;
    transaction.commit().await?;
    Ok(item)
}

fn build_item(
    input: NewItem,
    source: &source::Model,
    caller: &CurrentMember,
    now: DateTime<Utc>,
) -> ApiResult<Model> {
    let mut item = Model {
        id: input.id,
        start_at: input.start_at.map(|time| time.0),
        end_at: input.end_at.map(|time| time.0),
        all_day: input.all_day,
        due_at: input.due_at.map(|time| time.0),
        child_ids: deduplicate_ids(input.child_ids),
        school_id: input.school_id,
        notes: input.notes.and_then(|notes| discard_blank(notes.0)),
        location: input
            .location
            .and_then(|location| discard_blank(location.0)),
        amount_pence: input.amount_pence.map(|amount| amount.0),
        confirmed_at: Some(now),
        updated_by: Some(caller.member.id),
        ..build_blank_item(source, input.item_type, &input.title.0, now)
    };
    check_time_order(item.start_at, item.end_at)?;
    match (item.item_type, item.get_scheduled_at()) {
        (ItemType::Event, None) => {
            return Err(ApiError::invalid_input("an event requires startAt"));
        }
        (ItemType::Deadline, None) => {
            return Err(ApiError::invalid_input("a deadline requires dueAt"));
        }
        _ => {}
    }
    record_extracted_values(&mut item, caller.household.get_time_zone());
    protect_entered_fields(&mut item);
    Ok(item)
}

/// A later letter must not overwrite what the member typed. The version is the lowest possible,
/// because an edit made offline after the item was queued has a time before this request's.
fn protect_entered_fields(item: &mut Model) {
    let version = EditVersion {
        edited_at: DateTime::UNIX_EPOCH,
        edit_id: item.id,
    };
    let fields = [
        (Field::Title, true),
        (Field::ChildIds, true),
        (Field::Schedule, !item.all_day),
        (Field::Notes, item.notes.is_some()),
        (Field::Location, item.location.is_some()),
        (Field::AmountPence, item.amount_pence.is_some()),
    ];
    item.field_edits.0.extend(
        fields
            .into_iter()
            .filter(|(_, is_entered)| *is_entered)
            .map(|(field, _)| (field, version)),
    );
}

/// What was entered, one fact a line, so that Ask has a text to cite.
fn describe_item(item: &Model, time_zone: Tz) -> String {
    let schedule_line = get_schedule(item, time_zone).map(|schedule| {
        let mut line = schedule.date.format("%A %-d %B %Y").to_string();
        line.extend(
            schedule
                .end_date
                .map(|date| date.format(" to %A %-d %B %Y").to_string()),
        );
        line.extend(
            schedule
                .start_time
                .map(|time| time.format(", %-I:%M%P").to_string()),
        );
        line.extend(
            schedule
                .end_time
                .map(|time| time.format(" to %-I:%M%P").to_string()),
        );
        line
    });
    let amount_line = item
        .amount_pence
        .map(|pence| format!("£{}.{:02}", pence / 100, pence % 100));
    let lines = [
        Some(item.title.clone()),
        schedule_line,
        item.location.clone(),
        amount_line,
        item.notes.clone(),
    ];
    lines.into_iter().flatten().collect::<Vec<_>>().join("\n")
}
