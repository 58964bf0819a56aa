//! A household and letters for the tests. Letters arrive on Monday 20 October 2025.

use bookbag_extraction::{
    Child, ExtractedItem, Household, ItemType, Letter, LetterKind, ReviewReason, School,
    extract_items,
};
use chrono::{NaiveDate, NaiveTime};
use uuid::Uuid;

pub const OAKFIELD: Uuid = Uuid::from_u128(1);
pub const RIVERSIDE: Uuid = Uuid::from_u128(2);
/// Year 3, Oak class, at Oakfield.
pub const AMY: Uuid = Uuid::from_u128(11);
/// Year 6, at Oakfield.
pub const LEO: Uuid = Uuid::from_u128(12);
/// Year 9, at Riverside.
pub const MIA: Uuid = Uuid::from_u128(13);

pub fn build_child(id: Uuid, first_name: &str, year_group: &str, school_id: Uuid) -> Child {
    Child {
        id,
        first_name: first_name.into(),
        year_group: Some(year_group.into()),
        class_name: None,
        school_id,
    }
}

pub fn build_household() -> Household {
    Household {
        time_zone: chrono_tz::Europe::London,
        schools: vec![School {
            id: OAKFIELD,
            name: "Oakfield Primary School".into(),
            sender_domains: vec![],
        }],
        children: vec![
            Child {
                class_name: Some("Oak".into()),
                ..build_child(AMY, "Amy", "Year 3", OAKFIELD)
            },
            build_child(LEO, "Leo", "Year 6", OAKFIELD),
        ],
    }
}

pub fn build_two_school_household() -> Household {
    let mut household = build_household();
    household.schools.push(School {
        id: RIVERSIDE,
        name: "Riverside Academy".into(),
        sender_domains: vec!["mail.trust.example".into()],
    });
    household
        .children
        .push(build_child(MIA, "Mia", "Year 9", RIVERSIDE));
    household
}

pub fn build_letter(text: &str) -> Letter<'_> {
    Letter {
        kind: LetterKind::Email,
        subject: None,
        text,
        received_at: "2025-10-20T09:00:00Z".parse().unwrap(),
        original_sender: None,
        original_date: None,
    }
}

pub fn extract_all(text: &str) -> Vec<ExtractedItem> {
    extract_items(&build_letter(text), &build_household())
}

#[track_caller]
pub fn take_only(mut items: Vec<ExtractedItem>) -> ExtractedItem {
    assert_eq!(items.len(), 1, "{items:#?}");
    items.remove(0)
}

#[track_caller]
pub fn extract_one(text: &str) -> ExtractedItem {
    take_only(extract_all(text))
}

/// Returns the titles of the events in a letter with `subject` and `text`.
pub fn list_titles(subject: &str, text: &str) -> Vec<String> {
    let letter = Letter {
        subject: Some(subject),
        ..build_letter(text)
    };
    extract_items(&letter, &build_household())
        .into_iter()
        .filter(|item| item.item_type == ItemType::Event)
        .map(|item| item.title)
        .collect()
}

/// Returns each item as "date title".
pub fn summarise_items(text: &str) -> Vec<String> {
    extract_all(text)
        .iter()
        .map(|item| format!("{} {}", item.date.unwrap(), item.title))
        .collect()
}

/// Returns the children and the start time of each item.
pub fn list_slots(text: &str) -> Vec<(Vec<Uuid>, NaiveTime)> {
    extract_all(text)
        .into_iter()
        .map(|item| (item.child_ids, item.start_time.unwrap()))
        .collect()
}

pub fn get_reason(item: &ExtractedItem) -> Option<ReviewReason> {
    item.review.as_ref().map(|review| review.reason)
}

pub fn parse_date(text: &str) -> NaiveDate {
    text.parse().unwrap()
}

pub fn parse_time(text: &str) -> NaiveTime {
    NaiveTime::parse_from_str(text, "%H:%M").unwrap()
}
