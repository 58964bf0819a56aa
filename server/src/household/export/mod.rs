//! Exports a household's data as JSON, and its plan as iCalendar.

mod calendar;

use chrono::{DateTime, NaiveDate, Utc};
use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

pub use self::calendar::export_calendar;
use super::store::list_all_items;
use super::view::{Household, load_household_view};
use crate::account::view::{Account, load_account_view};
use crate::auth::CurrentMember;
use crate::database::build_statement;
use crate::entity::source::{SourceKind, SourceStatus};
use crate::error::ApiResult;
use crate::plan::view::PlanItem;
use crate::state::App;

const FORMAT_VERSION: u32 = 1;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HouseholdExport {
    version: u32,
    exported_at: DateTime<Utc>,
    /// The caller's own.
    account: Account,
    household: Household,
    /// Past and deleted items are included.
    items: Vec<PlanItem>,
    sources: Vec<ExportedSource>,
    /// The caller's own. Questions are private to the member who asked them.
    questions: Vec<ExportedQuestion>,
}

#[derive(Serialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
struct ExportedSource {
    id: Uuid,
    kind: SourceKind,
    status: SourceStatus,
    member_id: Option<Uuid>,
    school_id: Option<Uuid>,
    sender_address: Option<String>,
    subject: Option<String>,
    original_sender: Option<String>,
    original_date: Option<NaiveDate>,
    received_at: DateTime<Utc>,
    body_text: String,
    /// `GET /sources/{id}/files/{fileId}` serves each file.
    file_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
struct ExportedQuestion {
    text: String,
    /// Null once a source that it cited has been deleted.
    answer: Option<String>,
    asked_at: DateTime<Utc>,
}

pub async fn export_household(app: &App, caller: CurrentMember) -> ApiResult<HouseholdExport> {
    let (household_id, member_id) = (caller.household.id, caller.member.id);
    let items = list_all_items(&app.database, household_id).await?;
    let sources = ExportedSource::find_by_statement(build_statement(
        "SELECT id, kind, status, member_id, school_id, sender_address, subject, original_sender,
             original_date, received_at, body_text,
             array(SELECT id FROM source_file WHERE source_id = source.id ORDER BY position) AS file_ids
         FROM source WHERE household_id = $1 ORDER BY received_at, id",
        [household_id.into()],
    ));
    let questions = ExportedQuestion::find_by_statement(build_statement(
        "SELECT * FROM question WHERE member_id = $1 ORDER BY asked_at, id",
        [member_id.into()],
    ));
    Ok(HouseholdExport {
        version: FORMAT_VERSION,
        exported_at: app.now(),
        account: load_account_view(app, caller.member.user_id).await?,
        household: load_household_view(app, caller).await?,
        items: items
            .into_iter()
            .map(|item| PlanItem::new(item, member_id))
            .collect(),
        sources: sources.all(&app.database).await?,
        questions: questions.all(&app.database).await?,
    })
}
