//! Builds the row for a new item, before it is compared with the stored ones.

use bookbag_extraction::{self as extraction, Change, ExtractedItem};
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use uuid::Uuid;

use super::evidence::EvidenceText;
use super::input::{ItemLocation, ItemNotes, ItemTitle};
use super::schedule::{LocalSchedule, get_schedule, set_schedule};
use crate::entity::plan_item::{ItemType, Model, Review, ReviewReason};
use crate::entity::source;
use crate::input::truncate_text;

/// An undated, unconfirmed item of `source`. Fill it in, then call `record_extracted_values`.
pub fn build_blank_item(
    source: &source::Model,
    item_type: ItemType,
    title: &str,
    now: DateTime<Utc>,
) -> Model {
    Model {
        id: Uuid::now_v7(),
        household_id: source.household_id,
        item_type,
        title: truncate_text(title, ItemTitle::MAX_LENGTH),
        start_at: None,
        end_at: None,
        all_day: true,
        due_at: None,
        child_ids: Vec::new(),
        school_id: None,
        notes: None,
        location: None,
        amount_pence: None,
        confidence: 1.0,
        review: None,
        external_uid: None,
        series_id: None,
        assignee_id: None,
        reminder_offsets: Default::default(),
        source_id: Some(source.id),
        evidence: None,
        proposal_kind: None,
        proposal_target_id: None,
        has_open_proposal: false,
        extracted_type: item_type,
        extracted_title: String::new(),
        extracted_date: None,
        extracted_time: None,
        extracted_school_id: None,
        extracted_child_ids: Vec::new(),
        field_edits: Default::default(),
        confirmed_at: None,
        done_at: None,
        done_by: None,
        cancelled_at: None,
        deleted_at: None,
        created_at: now,
        updated_at: now,
        updated_by: None,
    }
}

/// Copies the item's current values to the columns that the duplicate rule compares.
pub fn record_extracted_values(item: &mut Model, time_zone: Tz) {
    let schedule = get_schedule(item, time_zone);
    item.extracted_type = item.item_type;
    item.extracted_title = item.title.clone();
    item.extracted_date = schedule.map(|schedule| schedule.date);
    item.extracted_time = schedule.and_then(|schedule| schedule.start_time);
    item.extracted_school_id = item.school_id;
    item.extracted_child_ids = item.child_ids.clone();
}

/// `text` is the indexed `body_text` of `source`.
pub fn build_draft(
    extracted: &ExtractedItem,
    source: &source::Model,
    text: &EvidenceText,
    time_zone: Tz,
    now: DateTime<Utc>,
) -> Model {
    let item_type = match extracted.item_type {
        extraction::ItemType::Event => ItemType::Event,
        extraction::ItemType::Deadline => ItemType::Deadline,
        extraction::ItemType::Todo => ItemType::Todo,
    };
    let mut item = Model {
        child_ids: extracted.child_ids.clone(),
        school_id: extracted.school_id,
        notes: extracted
            .notes
            .as_deref()
            .map(|notes| truncate_text(notes, ItemNotes::MAX_LENGTH)),
        location: extracted
            .location
            .as_deref()
            .map(|location| truncate_text(location, ItemLocation::MAX_LENGTH)),
        amount_pence: extracted.amount_pence,
        confidence: (f64::from(extracted.confidence) * 100.0).round() / 100.0,
        review: extracted.review.as_ref().map(convert_review),
        evidence: extracted
            .evidence
            .clone()
            .and_then(|span| text.build_evidence(span)),
        confirmed_at: extracted.is_confirmed().then_some(now),
        cancelled_at: (extracted.change == Some(Change::Cancelled)).then_some(now),
        ..build_blank_item(source, item_type, &extracted.title, now)
    };
    if let Some(date) = extracted.date {
        let schedule = LocalSchedule {
            date,
            end_date: extracted.end_date,
            start_time: extracted.start_time,
            end_time: extracted.end_time,
        };
        set_schedule(&mut item, schedule, time_zone);
    }
    record_extracted_values(&mut item, time_zone);
    item
}

fn convert_review(review: &extraction::Review) -> Review {
    use extraction::ReviewReason as Extracted;
    let reason = match review.reason {
        Extracted::WeekdayMismatch => ReviewReason::WeekdayMismatch,
        Extracted::ToBeConfirmed => ReviewReason::ToBeConfirmed,
        Extracted::StaleRelativeDate => ReviewReason::StaleRelativeDate,
        Extracted::AmbiguousDate => ReviewReason::AmbiguousDate,
        Extracted::OtherYearGroup => ReviewReason::OtherYearGroup,
        Extracted::UnknownSchool => ReviewReason::UnknownSchool,
        Extracted::UnknownChild => ReviewReason::UnknownChild,
        Extracted::LowConfidence => ReviewReason::LowConfidence,
    };
    Review {
        reason,
        candidate_dates: review.candidate_dates.clone(),
        audience_label: review.audience_label.clone(),
    }
}
