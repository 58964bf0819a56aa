//! Turns calendar occurrences into readable text, and into items whose evidence lies in that text.

use std::collections::{HashMap, HashSet};
use std::ops::Range;

use bookbag_calendar_feed::Occurrence;
use bookbag_extraction::{
    Audience, Change, ExtractedItem, Household, ItemType, Review, ReviewReason, resolve_audience,
};
use uuid::Uuid;

use crate::input::{clean_line, truncate_text};
use crate::local_time::format_time;

const DATE_FORMAT: &str = "%A %-d %B %Y";
const MAX_QUOTED_NOTES_LENGTH: usize = 300;
/// A first line of the notes up to this long is a label, such as "Years 5 and 6 only". Longer text
/// names groups in passing ("Year 6 are running the stalls"), and does not set the audience.
const MAX_LABEL_WORD_COUNT: usize = 5;

/// Returns one line of text and one item for each occurrence, in the same order.
pub fn describe_occurrences(
    occurrences: &[Occurrence],
    household: &Household,
    school_id: Option<Uuid>,
) -> (String, Vec<ExtractedItem>) {
    let mut text = String::new();
    let mut items = Vec::with_capacity(occurrences.len());
    let mut audiences = HashMap::new();
    let mut quoted_notes = HashSet::new();
    for occurrence in occurrences {
        let start = text.len();
        text += &format_sentence(occurrence);
        let audience = audiences
            .entry(build_audience_text(occurrence))
            .or_insert_with_key(|audience_text| {
                resolve_audience(audience_text, school_id, household)
            });
        items.push(build_item(
            occurrence,
            audience,
            school_id,
            start..text.len(),
        ));
        // A series states its notes once.
        if let Some(notes) = &occurrence.notes
            && quoted_notes.insert((&occurrence.title, notes))
        {
            text.push(' ');
            text += &truncate_text(&clean_line(notes), MAX_QUOTED_NOTES_LENGTH);
        }
        text.push('\n');
    }
    (text, items)
}

/// "Science evening: Thursday 19 November 2026, 5:30pm to 7pm, at Main hall."
fn format_sentence(occurrence: &Occurrence) -> String {
    let mut sentence = occurrence.title.clone();
    sentence.extend(occurrence.is_cancelled.then_some(" (cancelled)"));
    sentence += &format!(": {}", occurrence.date.format(DATE_FORMAT));
    sentence.extend(
        occurrence
            .end_date
            .map(|date| format!(" to {}", date.format(DATE_FORMAT))),
    );
    sentence.extend(
        occurrence
            .start_time
            .map(|time| format!(", {}", format_time(time))),
    );
    sentence.extend(
        occurrence
            .end_time
            .map(|time| format!(" to {}", format_time(time))),
    );
    sentence.extend(
        occurrence
            .location
            .iter()
            .map(|location| format!(", at {location}")),
    );
    sentence + "."
}

fn build_audience_text(occurrence: &Occurrence) -> String {
    let first_line = occurrence
        .notes
        .as_deref()
        .and_then(|notes| notes.lines().next());
    let label = first_line.filter(|line| line.split_whitespace().count() <= MAX_LABEL_WORD_COUNT);
    let categories = occurrence.categories.join(", ");
    [&occurrence.title, &categories, label.unwrap_or_default()].join("\n")
}

fn build_item(
    occurrence: &Occurrence,
    audience: &Audience,
    school_id: Option<Uuid>,
    evidence: Range<usize>,
) -> ExtractedItem {
    let review = audience.child_ids.is_empty().then(|| Review {
        reason: match audience.other_group_label {
            Some(_) => ReviewReason::OtherYearGroup,
            None => ReviewReason::UnknownChild,
        },
        candidate_dates: Vec::new(),
        audience_label: audience.other_group_label.clone(),
    });
    ExtractedItem {
        item_type: ItemType::Event,
        title: occurrence.title.clone(),
        date: Some(occurrence.date),
        end_date: occurrence.end_date,
        start_time: occurrence.start_time,
        end_time: occurrence.end_time,
        child_ids: audience.child_ids.clone(),
        school_id,
        amount_pence: None,
        location: occurrence.location.clone(),
        notes: occurrence.notes.clone(),
        confidence: 1.0,
        evidence: Some(evidence),
        review,
        change: occurrence.is_cancelled.then_some(Change::Cancelled),
        recurrence: None,
    }
}
