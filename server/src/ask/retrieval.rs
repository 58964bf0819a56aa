//! Selects the bounded part of a household's sources and plan that a question is answered from.

use bookbag_answerer::Search;
use chrono::{DateTime, NaiveDate, Utc};
use sea_orm::{ColumnTrait, ConnectionTrait, DbErr, EntityTrait, FromQueryResult, QueryFilter};
use uuid::Uuid;

use crate::database::build_statement;
use crate::entity::source::SourceKind;
use crate::entity::{household, plan_item, plan_item_source};
use crate::local_time::to_start_of_day;

const MAX_WORD_GROUP_COUNT: usize = 5;
/// The characters of one source that are read.
const MAX_TEXT_LENGTH: i32 = 30_000;

/// The letters to read: the newest, the newest with each group of words, and those behind the next items.
const LETTER_IDS_SQL: &str = "
    WITH letter AS NOT MATERIALIZED (
        SELECT id, received_at, search_words FROM source
        WHERE household_id = $1 AND kind <> 'feed' AND status IN ('done', 'empty')
    )
    (SELECT id FROM letter ORDER BY received_at DESC, id DESC LIMIT 25)
    UNION
    SELECT found.id
    FROM (SELECT websearch_to_tsquery('english', words) AS query FROM unnest($2::text[]) AS words OFFSET 0) AS search,
         LATERAL (SELECT id FROM letter WHERE search_words @@ query ORDER BY received_at DESC, id DESC LIMIT 8) AS found
    UNION
    SELECT id FROM letter WHERE id IN (
        SELECT source_id FROM plan_item
        WHERE household_id = $1 AND deleted_at IS NULL AND coalesce(end_at, start_at, due_at) >= $3
        ORDER BY coalesce(end_at, start_at, due_at) LIMIT 20
    )";

/// The items of those letters, the period's first items, open payments, later items with a matching
/// title, and the proposals that concern any of them.
const ITEMS_SQL: &str = "
    WITH live AS NOT MATERIALIZED (
        SELECT *, coalesce(end_at, start_at, due_at) AS ends_at FROM plan_item
        WHERE household_id = $1 AND deleted_at IS NULL
    ), selected AS (
        (SELECT plan_item_id AS id FROM plan_item_source WHERE source_id = ANY ($2) ORDER BY plan_item_id DESC LIMIT 600)
        UNION (SELECT id FROM live WHERE ends_at >= $3 ORDER BY ends_at LIMIT 100)
        UNION (SELECT id FROM live WHERE item_type <> 'event' AND amount_pence > 0 AND done_at IS NULL
               ORDER BY created_at DESC LIMIT 30)
        UNION (SELECT id FROM live WHERE ends_at >= $3 AND external_uid IS NOT NULL AND title ~* ANY ($4) ORDER BY ends_at LIMIT 30)
    )
    SELECT * FROM plan_item WHERE household_id = $1 AND id IN (
        SELECT id FROM selected
        UNION SELECT id FROM plan_item WHERE proposal_target_id IN (SELECT id FROM selected)
    ) ORDER BY id";

const SOURCES_SQL: &str = "
    SELECT id, kind, subject, school_id, original_sender, original_date, received_at,
           CASE WHEN id = ANY ($2) THEN left(body_text, $4) ELSE '' END AS text
    FROM source WHERE household_id = $1 AND id = ANY ($2 || $3) ORDER BY received_at, id";

#[derive(FromQueryResult)]
pub struct SourceRow {
    pub id: Uuid,
    pub kind: SourceKind,
    pub subject: Option<String>,
    pub school_id: Option<Uuid>,
    pub original_sender: Option<String>,
    pub original_date: Option<NaiveDate>,
    pub received_at: DateTime<Utc>,
    /// Empty for a source that was selected only because one of the items cites it.
    pub text: String,
}

pub struct Rows {
    /// Oldest first.
    pub sources: Vec<SourceRow>,
    pub items: Vec<plan_item::Model>,
    pub links: Vec<plan_item_source::Model>,
}

pub async fn retrieve_rows(
    connection: &impl ConnectionTrait,
    household: &household::Model,
    search: &Search,
) -> Result<Rows, DbErr> {
    let from = to_start_of_day(search.first_day, household.get_time_zone());
    // The words hold only letters and digits, so neither form below can gain an operator.
    let join_groups = |separator: &str| -> Vec<String> {
        let groups = search.word_groups.iter().take(MAX_WORD_GROUP_COUNT);
        groups
            .map(|words| Vec::from_iter(words.iter().map(String::as_str)).join(separator))
            .collect()
    };

    let statement = build_statement(
        LETTER_IDS_SQL,
        [household.id.into(), join_groups(" or ").into(), from.into()],
    );
    let letter_rows = connection.query_all_raw(statement).await?;
    let letter_ids: Vec<Uuid> = letter_rows
        .iter()
        .map(|row| row.try_get_by_index(0))
        .collect::<Result<_, _>>()?;

    let statement = build_statement(
        ITEMS_SQL,
        [
            household.id.into(),
            letter_ids.clone().into(),
            from.into(),
            join_groups("|").into(),
        ],
    );
    let items = plan_item::Entity::find()
        .from_raw_sql(statement)
        .all(connection)
        .await?;

    let newest_source_ids: Vec<_> = items.iter().filter_map(|item| item.source_id).collect();
    let links = plan_item_source::Entity::find()
        .filter(plan_item_source::Column::PlanItemId.eq_any(items.iter().map(|item| item.id)))
        .filter(
            plan_item_source::Column::SourceId
                .eq_any(letter_ids.iter().chain(&newest_source_ids).copied()),
        )
        .all(connection)
        .await?;

    let statement = build_statement(
        SOURCES_SQL,
        [
            household.id.into(),
            letter_ids.into(),
            newest_source_ids.into(),
            MAX_TEXT_LENGTH.into(),
        ],
    );
    let sources = SourceRow::find_by_statement(statement)
        .all(connection)
        .await?;
    Ok(Rows {
        sources,
        items,
        links,
    })
}
