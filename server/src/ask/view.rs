//! A question and its answer as the API returns them.

use bookbag_answerer::join_answer_text;
use chrono::{DateTime, Utc};
use sea_orm::{ConnectionTrait, DbErr, FromQueryResult};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::build_statement;
use crate::entity::question;
use crate::entity::source::SourceKind;

const ERASED_ANSWER: &str = "This answer came from an update that has since been deleted.";

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Question {
    id: Uuid,
    text: String,
    /// All the text, quotations included.
    answer: String,
    /// `answer` without the quotations.
    summary: String,
    cited_source_ids: Vec<Uuid>,
    citations: Vec<Citation>,
    asked_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
struct Citation {
    #[serde(skip)]
    question_id: Uuid,
    source_id: Uuid,
    source_kind: SourceKind,
    #[schema(required)]
    subject: Option<String>,
    received_at: DateTime<Utc>,
    #[schema(required)]
    quotation: Option<String>,
    /// UTF-16 offset into the source's `bodyText`.
    #[schema(required)]
    start: Option<i32>,
    #[schema(required)]
    end: Option<i32>,
}

pub async fn build_questions(
    connection: &impl ConnectionTrait,
    rows: Vec<question::Model>,
) -> Result<Vec<Question>, DbErr> {
    let answered_ids: Vec<_> = rows
        .iter()
        .filter(|row| row.answer.is_some())
        .map(|row| row.id)
        .collect();
    let statement = build_statement(
        r#"SELECT question_id, source_id, kind AS source_kind, subject, received_at, quotation,
                  coalesce(start_offset, (evidence ->> 'start')::integer) AS start,
                  coalesce(end_offset, (evidence ->> 'end')::integer) AS "end"
           FROM question_citation
           LEFT JOIN plan_item_source USING (plan_item_id, source_id)
           JOIN source ON source.id = source_id
           WHERE question_id = ANY ($1) ORDER BY position"#,
        [answered_ids.into()],
    );
    let mut citations = Citation::find_by_statement(statement)
        .all(connection)
        .await?;
    let questions = rows.into_iter().map(|row| {
        let own_citations = citations
            .extract_if(.., |citation| citation.question_id == row.id)
            .collect();
        build_question(row, own_citations)
    });
    Ok(questions.collect())
}

fn build_question(row: question::Model, citations: Vec<Citation>) -> Question {
    let summary = row.answer.unwrap_or_else(|| ERASED_ANSWER.to_owned());
    let mut cited_source_ids = Vec::new();
    for citation in &citations {
        if !cited_source_ids.contains(&citation.source_id) {
            cited_source_ids.push(citation.source_id);
        }
    }
    Question {
        id: row.id,
        text: row.text,
        answer: join_answer_text(
            &summary,
            citations
                .iter()
                .filter_map(|citation| citation.quotation.as_deref()),
        ),
        summary,
        cited_source_ids,
        citations,
        asked_at: row.asked_at,
    }
}
