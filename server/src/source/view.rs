//! Sources as the API returns them.

use std::str::FromStr;

use chrono::{DateTime, Datelike, NaiveDate, Utc};
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{
    ColumnTrait, ConnectionTrait, DbErr, EntityTrait, FromQueryResult, Iterable, QueryFilter,
    QueryOrder, QuerySelect, QueryTrait, Select,
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::store::{find_source, list_files, list_linked_items};
use crate::entity::member;
use crate::entity::plan_item::Evidence;
use crate::entity::source::{self, Column, SourceKind, SourceStatus};
use crate::entity::source_file::{self, FileError};
use crate::error::{ApiError, ApiResult};
use crate::input::check_year;
use crate::plan::view::PlanItem;

const PAGE_SIZE: usize = 30;
const PREVIEW_SQL: &str =
    r"left(regexp_replace(left(source.body_text, 400), '\s+', ' ', 'g'), 160)";
const ITEM_COUNT_SQL: &str = "(SELECT count(*) FROM plan_item_source AS link
    JOIN plan_item ON plan_item.id = link.plan_item_id
    WHERE link.source_id = source.id AND plan_item.deleted_at IS NULL)";

#[derive(Serialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
pub struct Source {
    id: Uuid,
    kind: SourceKind,
    status: SourceStatus,
    #[schema(required)]
    subject: Option<String>,
    /// The first 160 characters of the text, on one line.
    preview: String,
    #[schema(required)]
    sender_address: Option<String>,
    /// The member who sent it.
    #[schema(required)]
    member_id: Option<Uuid>,
    #[schema(required)]
    original_sender: Option<String>,
    #[schema(required)]
    original_date: Option<NaiveDate>,
    #[schema(required)]
    school_id: Option<Uuid>,
    received_at: DateTime<Utc>,
    /// A code, set while the status is `failed`.
    #[schema(required)]
    error: Option<String>,
    item_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SourcePage {
    sources: Vec<Source>,
    #[schema(required)]
    next_cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SourceDetail {
    #[serde(flatten)]
    source: Source,
    body_text: String,
    files: Vec<SourceFile>,
    items: Vec<SourceItem>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SourceFile {
    id: Uuid,
    name: String,
    content_type: String,
    byte_count: i32,
    #[schema(required)]
    error: Option<FileError>,
}

#[derive(Serialize, ToSchema)]
pub struct SourceItem {
    item: PlanItem,
    /// The item's evidence in this source.
    #[schema(required)]
    evidence: Option<Evidence>,
}

/// The sort key of the last source of a page.
pub(super) struct Cursor {
    received_at: DateTime<Utc>,
    id: Uuid,
}

impl Cursor {
    fn encode(source: &Source) -> String {
        format!("{}_{}", source.received_at.timestamp_micros(), source.id)
    }
}

impl FromStr for Cursor {
    type Err = ApiError;

    fn from_str(text: &str) -> ApiResult<Self> {
        let parse = || {
            let (microseconds, id) = text.split_once('_')?;
            let received_at = DateTime::from_timestamp_micros(microseconds.parse().ok()?)?;
            check_year(received_at.year()).ok()?;
            Some(Self {
                received_at,
                id: id.parse().ok()?,
            })
        };
        parse().ok_or_else(|| ApiError::invalid_input("cursor: expected the nextCursor of a page"))
    }
}

pub(super) async fn load_page(
    connection: &impl ConnectionTrait,
    household_id: Uuid,
    cursor: Option<Cursor>,
) -> Result<SourcePage, DbErr> {
    let mut sources = select_summaries(household_id)
        .apply_if(cursor, |query, cursor| {
            let sort_key = Expr::tuple([Expr::col(Column::ReceivedAt), Expr::col(Column::Id)]);
            query.filter(sort_key.lt(Expr::tuple([cursor.received_at.into(), cursor.id.into()])))
        })
        .order_by_desc(Column::ReceivedAt)
        .order_by_desc(Column::Id)
        .limit(PAGE_SIZE as u64 + 1)
        .into_model::<Source>()
        .all(connection)
        .await?;
    let next_cursor = (sources.len() > PAGE_SIZE).then(|| Cursor::encode(&sources[PAGE_SIZE - 1]));
    sources.truncate(PAGE_SIZE);
    Ok(SourcePage {
        sources,
        next_cursor,
    })
}

pub(super) async fn load_summary(
    connection: &impl ConnectionTrait,
    household_id: Uuid,
    source_id: Uuid,
) -> ApiResult<Source> {
    let summary = select_summaries(household_id)
        .filter(Column::Id.eq(source_id))
        .into_model()
        .one(connection)
        .await?;
    summary.ok_or_else(|| ApiError::not_found("source"))
}

pub(super) async fn load_detail(
    connection: &impl ConnectionTrait,
    member: &member::Model,
    source_id: Uuid,
) -> ApiResult<SourceDetail> {
    let source = load_summary(connection, member.household_id, source_id).await?;
    let body_text = find_source(connection, member.household_id, source_id)
        .await?
        .body_text;
    let files = list_files(connection, source_id).await?;
    let items = list_linked_items(connection, source_id).await?;
    Ok(SourceDetail {
        source,
        body_text,
        files: files.into_iter().map(SourceFile::from).collect(),
        items: items
            .into_iter()
            .filter(|(item, _)| item.deleted_at.is_none())
            .map(|(item, evidence)| SourceItem {
                item: PlanItem::new(item, member.id),
                evidence,
            })
            .collect(),
    })
}

/// Leaves out `body_text`, which can be large.
fn select_summaries(household_id: Uuid) -> Select<source::Entity> {
    source::Entity::find()
        .select_only()
        .columns(Column::iter().filter(|column| !matches!(column, Column::BodyText)))
        .expr_as(Expr::cust(PREVIEW_SQL), "preview")
        .expr_as(Expr::cust(ITEM_COUNT_SQL), "item_count")
        .filter(Column::HouseholdId.eq(household_id))
}

impl From<source_file::Model> for SourceFile {
    fn from(file: source_file::Model) -> Self {
        Self {
            id: file.id,
            name: file.name,
            content_type: file.content_type,
            byte_count: file.byte_count,
            error: file.error,
        }
    }
}
