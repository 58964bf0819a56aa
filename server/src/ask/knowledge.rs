//! Converts the retrieved rows into the answerer's input.

use bookbag_answerer::{self as answerer, Edit, Knowledge, build_search};
use bookbag_extraction::{
    self as extraction, DateRange, Household, Letter, LetterKind, TimeRange, identify_school,
};
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sea_orm::{ConnectionTrait, DbErr};

use super::retrieval::{Rows, SourceRow, retrieve_rows};
use crate::entity::household;
use crate::entity::plan_item::{self, Field, ItemState, ItemType, ProposalKind};
use crate::entity::source::SourceKind;
use crate::household::store::load_extraction_household;
use crate::local_time::to_local_date;
use crate::plan::evidence::EvidenceText;
use crate::plan::schedule::get_schedule;

/// Once the newer letters hold this many bytes, an older one is represented by its items alone.
const MAX_TOTAL_TEXT_BYTES: usize = 200_000;

pub async fn load_knowledge(
    connection: &impl ConnectionTrait,
    household: &household::Model,
    question_text: &str,
    now: DateTime<Utc>,
) -> Result<Knowledge, DbErr> {
    let roster = load_extraction_household(connection, household).await?;
    let today = to_local_date(now, roster.time_zone);
    let mut rows = retrieve_rows(
        connection,
        household,
        &build_search(question_text, &roster, today),
    )
    .await?;

    let mut total_bytes = 0;
    for source in rows.sources.iter_mut().rev() {
        if total_bytes > MAX_TOTAL_TEXT_BYTES || is_entered_by_hand(source, &rows.items) {
            source.text.clear();
        }
        total_bytes += source.text.len();
    }
    let texts: Vec<_> = rows
        .sources
        .iter()
        .map(|source| EvidenceText::new(&source.text))
        .collect();
    let items = rows
        .items
        .iter()
        .map(|item| convert_item(item, &rows, &texts, roster.time_zone))
        .collect();
    let sources = rows
        .sources
        .into_iter()
        .map(|source| convert_source(source, &roster))
        .collect();
    Ok(Knowledge {
        household: roster,
        today,
        sources,
        items,
    })
}

/// The text of such a source repeats its item as first entered, and goes stale when the item is edited.
fn is_entered_by_hand(source: &SourceRow, items: &[plan_item::Model]) -> bool {
    let is_its_item = |item: &plan_item::Model| {
        item.created_at == source.received_at
            && source.subject.as_ref() == Some(&item.extracted_title)
    };
    source.kind == SourceKind::Text && items.iter().any(is_its_item)
}

fn convert_source(row: SourceRow, household: &Household) -> answerer::Source {
    let letter = Letter {
        kind: LetterKind::Text,
        subject: row.subject.as_deref(),
        text: &row.text,
        received_at: row.received_at,
        original_sender: row.original_sender.as_deref(),
        original_date: row.original_date,
    };
    answerer::Source {
        id: row.id,
        // A letter with no items has no school stored.
        school_id: row
            .school_id
            .or_else(|| identify_school(&letter, household)),
        written_on: row
            .original_date
            .unwrap_or(to_local_date(row.received_at, household.time_zone)),
        received_at: row.received_at,
        subject: row.subject,
        text: row.text,
    }
}

/// `texts` holds the indexed text of each of `rows.sources`.
fn convert_item(
    item: &plan_item::Model,
    rows: &Rows,
    texts: &[EvidenceText],
    time_zone: Tz,
) -> answerer::Item {
    let schedule = get_schedule(item, time_zone);
    let links: Vec<_> = rows
        .links
        .iter()
        .filter(|link| link.plan_item_id == item.id)
        .collect();
    let evidence = rows.sources.iter().zip(texts).filter_map(|(source, text)| {
        let link = links.iter().find(|link| link.source_id == source.id)?;
        let span = link
            .evidence
            .as_ref()
            .and_then(|evidence| text.find_span(evidence));
        Some(answerer::Evidence {
            source_id: source.id,
            span,
        })
    });
    answerer::Item {
        id: item.id,
        item_type: match item.item_type {
            ItemType::Event => extraction::ItemType::Event,
            ItemType::Deadline => extraction::ItemType::Deadline,
            ItemType::Todo => extraction::ItemType::Todo,
        },
        title: item.title.clone(),
        dates: schedule.map(|schedule| DateRange {
            start: schedule.date,
            end: schedule.end_date,
        }),
        time: schedule.and_then(|schedule| {
            Some(TimeRange {
                start: schedule.start_time?,
                end: schedule.end_time,
            })
        }),
        child_ids: item.child_ids.clone(),
        amount_pence: item.amount_pence,
        location: item.location.clone(),
        notes: item.notes.clone(),
        state: match item.get_state() {
            _ if item.deleted_at.is_some() => answerer::ItemState::Deleted,
            ItemState::NeedsReview => answerer::ItemState::NeedsReview,
            ItemState::Confirmed => answerer::ItemState::Confirmed,
            ItemState::Done => answerer::ItemState::Done,
            ItemState::Cancelled => answerer::ItemState::Cancelled,
        },
        proposal: item.proposal_target_id.map(|target_id| answerer::Proposal {
            target_id,
            is_cancellation: item.proposal_kind == Some(ProposalKind::Cancel),
        }),
        has_open_proposal: item.has_open_proposal,
        evidence: evidence.collect(),
        edits: list_edits(item, &rows.items),
        updated_at: item.updated_at,
    }
}

fn list_edits(item: &plan_item::Model, items: &[plan_item::Model]) -> Vec<Edit> {
    let field_edits = item.field_edits.0.iter().filter_map(|(field, version)| {
        let field = match field {
            Field::Title => answerer::Field::Title,
            Field::Schedule | Field::DueAt | Field::IsCancelled => answerer::Field::Schedule,
            Field::AmountPence => answerer::Field::Amount,
            Field::Location => answerer::Field::Location,
            Field::Notes => answerer::Field::Notes,
            _ => return None,
        };
        Some(Edit {
            field,
            edited_at: version.edited_at,
        })
    });
    // Discarding a proposal is the member's word that the item's own date stands.
    let discarded_proposals = items
        .iter()
        .filter(|other| other.proposal_target_id == Some(item.id) && other.confirmed_at.is_none());
    let discards = discarded_proposals.filter_map(|proposal| {
        Some(Edit {
            field: answerer::Field::Schedule,
            edited_at: proposal.deleted_at?,
        })
    });
    field_edits.chain(discards).collect()
}
