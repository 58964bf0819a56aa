//! Lists a household's current items. This is the most frequent query, so its SQL is built once
//! and its columns are decoded by index, not by name.

use std::sync::LazyLock;

use chrono::{DateTime, Utc};
use sea_orm::sqlx::postgres::PgRow;
use sea_orm::sqlx::types::Json;
use sea_orm::sqlx::{Decode, Postgres, Row};
use sea_orm::{ConnectionTrait, DbErr, QueryResult, TryGetable};
use serde::de::DeserializeOwned;
use uuid::Uuid;

use crate::database::{build_statement, list_column_names};
use crate::entity::plan_item::{Column, Entity, Model};

/// `$1` is the household's id and `$2` the start of the plan. The schema defines `listed_until`.
pub static PLAN_SQL: LazyLock<String> = LazyLock::new(|| {
    format!(
        "SELECT {} FROM plan_item WHERE household_id = $1 AND listed_until >= $2
         ORDER BY extracted_date, id",
        list_column_names::<Entity>().join(", ")
    )
});

/// The items that end or are due from `from` on, are still to be done, or need review.
pub async fn list_plan_items(
    connection: &impl ConnectionTrait,
    household_id: Uuid,
    from: DateTime<Utc>,
) -> Result<Vec<Model>, DbErr> {
    let statement = build_statement(&*PLAN_SQL, [household_id.into(), from.into()]);
    let rows = connection.query_all_raw(statement).await?;
    rows.iter().map(decode_item).collect()
}

fn decode_item(result: &QueryResult) -> Result<Model, DbErr> {
    let row = result.try_as_pg_row().expect("the database is PostgreSQL");
    Ok(Model {
        id: decode_column(row, Column::Id)?,
        household_id: decode_column(row, Column::HouseholdId)?,
        item_type: decode_enum(result, Column::ItemType)?,
        title: decode_column(row, Column::Title)?,
        start_at: decode_column(row, Column::StartAt)?,
        end_at: decode_column(row, Column::EndAt)?,
        all_day: decode_column(row, Column::AllDay)?,
        due_at: decode_column(row, Column::DueAt)?,
        child_ids: decode_column(row, Column::ChildIds)?,
        school_id: decode_column(row, Column::SchoolId)?,
        notes: decode_column(row, Column::Notes)?,
        location: decode_column(row, Column::Location)?,
        amount_pence: decode_column(row, Column::AmountPence)?,
        confidence: decode_column(row, Column::Confidence)?,
        review: decode_optional_json(row, Column::Review)?,
        external_uid: decode_column(row, Column::ExternalUid)?,
        series_id: decode_column(row, Column::SeriesId)?,
        assignee_id: decode_column(row, Column::AssigneeId)?,
        reminder_offsets: decode_json(row, Column::ReminderOffsets)?,
        source_id: decode_column(row, Column::SourceId)?,
        evidence: decode_optional_json(row, Column::Evidence)?,
        proposal_kind: decode_enum(result, Column::ProposalKind)?,
        proposal_target_id: decode_column(row, Column::ProposalTargetId)?,
        has_open_proposal: decode_column(row, Column::HasOpenProposal)?,
        extracted_type: decode_enum(result, Column::ExtractedType)?,
        extracted_title: decode_column(row, Column::ExtractedTitle)?,
        extracted_date: decode_column(row, Column::ExtractedDate)?,
        extracted_time: decode_column(row, Column::ExtractedTime)?,
        extracted_school_id: decode_column(row, Column::ExtractedSchoolId)?,
        extracted_child_ids: decode_column(row, Column::ExtractedChildIds)?,
        field_edits: decode_json(row, Column::FieldEdits)?,
        confirmed_at: decode_column(row, Column::ConfirmedAt)?,
        done_at: decode_column(row, Column::DoneAt)?,
        done_by: decode_column(row, Column::DoneBy)?,
        cancelled_at: decode_column(row, Column::CancelledAt)?,
        deleted_at: decode_column(row, Column::DeletedAt)?,
        created_at: decode_column(row, Column::CreatedAt)?,
        updated_at: decode_column(row, Column::UpdatedAt)?,
        updated_by: decode_column(row, Column::UpdatedBy)?,
    })
}

/// `PLAN_SQL` selects the columns in the order of `Column`'s variants. This calls sqlx, because
/// SeaORM formats an error message for each NULL and compares each value's type.
fn decode_column<'r, T: Decode<'r, Postgres>>(row: &'r PgRow, column: Column) -> Result<T, DbErr> {
    row.try_get_unchecked(column as usize)
        .map_err(|error| DbErr::Type(error.to_string()))
}

fn decode_json<T: DeserializeOwned + 'static>(row: &PgRow, column: Column) -> Result<T, DbErr> {
    Ok(decode_column::<Json<T>>(row, column)?.0)
}

fn decode_optional_json<T: DeserializeOwned + 'static>(
    row: &PgRow,
    column: Column,
) -> Result<Option<T>, DbErr> {
    Ok(decode_column::<Option<Json<T>>>(row, column)?.map(|json| json.0))
}

fn decode_enum<T: TryGetable>(result: &QueryResult, column: Column) -> Result<T, DbErr> {
    result.try_get_by_index(column as usize)
}
