//! Stores a member's questions, and holds them to the daily limit.

use std::collections::BTreeSet;

use bookbag_answerer::{Answer, Knowledge};
use chrono::{DateTime, Utc};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DbErr, EntityTrait, IntoActiveModel,
    PaginatorTrait, QueryFilter, QueryOrder, QuerySelect, TransactionTrait,
};
use uuid::Uuid;

use crate::auth::CurrentMember;
use crate::database::upsert_rows;
use crate::entity::question::{self, Column};
use crate::entity::{question_citation, source};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::household::store::lock_household;
use crate::local_time::{to_local_date, to_start_of_day};
use crate::plan::evidence::EvidenceText;
use crate::state::App;

const DAILY_LIMIT: u64 = 30;
const HISTORY_LENGTH: u64 = 50;

/// How many more questions the caller may ask before the household's midnight.
pub async fn count_remaining(
    connection: &impl ConnectionTrait,
    caller: &CurrentMember,
    now: DateTime<Utc>,
) -> Result<u64, DbErr> {
    let time_zone = caller.household.get_time_zone();
    let asked_count = question::Entity::find()
        .filter(Column::MemberId.eq(caller.member.id))
        .filter(Column::AskedAt.gte(to_start_of_day(to_local_date(now, time_zone), time_zone)))
        .count(connection)
        .await?;
    Ok(DAILY_LIMIT.saturating_sub(asked_count))
}

pub async fn check_daily_limit(
    connection: &impl ConnectionTrait,
    caller: &CurrentMember,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if count_remaining(connection, caller, now).await? == 0 {
        let message = format!("the limit of {DAILY_LIMIT} questions a day is reached");
        return Err(ApiError::new(ErrorCode::DailyLimitReached, message));
    }
    Ok(())
}

/// The household's lock keeps the count exact across concurrent requests and processes.
pub async fn store_question(
    app: &App,
    caller: &CurrentMember,
    text: String,
    answer: Answer,
    knowledge: &Knowledge,
    now: DateTime<Utc>,
) -> ApiResult<question::Model> {
    let transaction = app.database.begin().await?;
    lock_household(&transaction, caller.household.id).await?;
    check_daily_limit(&transaction, caller, now).await?;

    // A source may have been deleted while the answer was being prepared.
    let cited_ids: BTreeSet<_> = answer
        .citations
        .iter()
        .map(|citation| citation.source_id)
        .collect();
    let stored_sources = source::Entity::find().filter(source::Column::Id.is_in(cited_ids.clone()));
    let is_intact = stored_sources.count(&transaction).await? == cited_ids.len() as u64;

    let question = question::Model {
        id: Uuid::now_v7(),
        household_id: caller.household.id,
        member_id: caller.member.id,
        text,
        answer: is_intact.then(|| answer.summary.clone()),
        asked_at: now,
    };
    let question = question.into_active_model().insert(&transaction).await?;
    if is_intact {
        upsert_rows::<question_citation::Entity>(
            &transaction,
            &build_citation_rows(question.id, answer, knowledge),
        )
        .await?;
    }
    transaction.commit().await?;
    Ok(question)
}

fn build_citation_rows(
    question_id: Uuid,
    answer: Answer,
    knowledge: &Knowledge,
) -> Vec<question_citation::Model> {
    let rows = (1..).zip(answer.citations).map(|(position, citation)| {
        let source = knowledge.find_source(citation.source_id);
        let evidence = source
            .zip(citation.span)
            .and_then(|(source, span)| EvidenceText::new(&source.text).build_evidence(span));
        question_citation::Model {
            question_id,
            position,
            source_id: citation.source_id,
            quotation: citation.quotation,
            plan_item_id: citation.item_id,
            start_offset: evidence.as_ref().map(|evidence| evidence.start as i32),
            end_offset: evidence.map(|evidence| evidence.end as i32),
        }
    });
    rows.collect()
}

/// The member's latest questions, oldest first.
pub async fn list_questions(
    connection: &impl ConnectionTrait,
    member_id: Uuid,
) -> Result<Vec<question::Model>, DbErr> {
    let mut questions = question::Entity::find()
        .filter(Column::MemberId.eq(member_id))
        .order_by_desc(Column::AskedAt)
        .order_by_desc(Column::Id)
        .limit(HISTORY_LENGTH)
        .all(connection)
        .await?;
    questions.reverse();
    Ok(questions)
}
