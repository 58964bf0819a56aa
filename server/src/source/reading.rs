//! Reads the items of a source's text and files.

use bookbag_extraction::{
    ExtractedItem, Household, ItemType, Letter, LetterKind, Review, ReviewReason, extract_items,
    identify_school,
};
use uuid::Uuid;

use super::file_text::FileContents;
use crate::entity::source::{self, SourceKind};
use crate::feed::describe_occurrences;
use crate::input::truncate_text;

const MAX_TEXT_LENGTH: usize = 300_000;
const MAX_ITEM_COUNT: usize = 500;
const SECTION_SEPARATOR: &str = "\n\n";

pub(super) struct Reading {
    /// The source's own text and that of its files. The items' evidence points into it.
    pub text: String,
    pub school_id: Option<Uuid>,
    pub items: Vec<ExtractedItem>,
}

pub(super) fn read_source(
    source: &source::Model,
    contents: &FileContents,
    household: &Household,
) -> Reading {
    let mut text = source.body_text.clone();
    for file_text in &contents.texts {
        append_section(&mut text, file_text);
    }
    let mut text = truncate_text(&text, MAX_TEXT_LENGTH);
    let letter = Letter {
        kind: match source.kind {
            SourceKind::Email => LetterKind::Email,
            SourceKind::Photo => LetterKind::Photo,
            SourceKind::Text | SourceKind::Feed => LetterKind::Text,
        },
        subject: source.subject.as_deref(),
        text: &text,
        received_at: source.received_at,
        original_sender: source.original_sender.as_deref(),
        original_date: source.original_date,
    };
    let school_id = identify_school(&letter, household);
    let mut items = extract_items(&letter, household);

    let occurrences = &contents.occurrences[..contents.occurrences.len().min(MAX_ITEM_COUNT)];
    let (calendar_text, mut calendar_items) =
        describe_occurrences(occurrences, household, school_id);
    let offset = append_section(&mut text, calendar_text.trim_end());
    for item in &mut calendar_items {
        item.evidence = item
            .evidence
            .take()
            .map(|span| span.start + offset..span.end + offset);
        if school_id.is_none() {
            item.review.get_or_insert(Review {
                reason: ReviewReason::UnknownSchool,
                candidate_dates: Vec::new(),
                audience_label: None,
            });
        }
    }
    items.retain(|item| !restates_calendar(item, &calendar_items));
    items.extend(calendar_items);
    items.truncate(MAX_ITEM_COUNT);
    Reading {
        text,
        school_id,
        items,
    }
}

/// An invitation's body repeats its event, often under another title.
fn restates_calendar(item: &ExtractedItem, calendar_items: &[ExtractedItem]) -> bool {
    let is_same_event = |event: &ExtractedItem| {
        event.date == item.date
            && match item.start_time {
                Some(time) => event.start_time == Some(time),
                None => calendar_items.len() == 1,
            }
    };
    item.item_type == ItemType::Event
        && item.change.is_none()
        && calendar_items.iter().any(is_same_event)
}

/// Returns the byte offset at which `section` starts.
fn append_section(text: &mut String, section: &str) -> usize {
    if !text.is_empty() && !section.is_empty() {
        text.push_str(SECTION_SEPARATOR);
    }
    text.push_str(section);
    text.len() - section.len()
}
