//! Reads the items of a letter: one for each date that it states.

use uuid::Uuid;

use crate::{
    ExtractedItem, Household, ItemType, Letter, Review, ReviewReason, find_amounts, find_dates,
    find_times, split_sentences,
};

/// The children that a text concerns.
#[derive(Debug, Clone, Default, PartialEq, Eq)]
pub struct Audience {
    pub child_ids: Vec<Uuid>,
    /// The group that the text names ("Year 6"), when no child of the household is in it.
    pub other_group_label: Option<String>,
}

/// Returns the named children, else those in the named groups, else every child at `school_id`
/// (every child of the household when it is `None`).
pub fn resolve_audience(text: &str, school_id: Option<Uuid>, household: &Household) -> Audience {
    let children = || {
        household
            .children
            .iter()
            .filter(|child| school_id.is_none_or(|id| id == child.school_id))
    };
    let group = text
        .find("Year ")
        .and_then(|start| text[start..].get(..7).or(text.get(start..)))
        .map(str::trim);
    let mut child_ids: Vec<_> = children()
        .filter(|child| text.contains(&child.first_name))
        .map(|child| child.id)
        .collect();
    if child_ids.is_empty() {
        child_ids = children()
            .filter(|child| group.is_none() || child.year_group.as_deref() == group)
            .map(|child| child.id)
            .collect();
    }
    let other_group_label = group.filter(|_| child_ids.is_empty()).map(str::to_owned);
    Audience {
        child_ids,
        other_group_label,
    }
}

/// Returns the year group after `year_group`, in the same form, or `None` where there is none.
pub fn next_year_group(year_group: &str) -> Option<String> {
    let prefix = year_group.trim_end_matches(|character: char| character.is_ascii_digit());
    match year_group {
        "Nursery" => Some("Reception".to_owned()),
        "Reception" => Some("Year 1".to_owned()),
        "P7" => Some("S1".to_owned()),
        "S6" | "Year 13" => None,
        _ => Some(format!(
            "{prefix}{}",
            year_group[prefix.len()..]
                .parse::<u8>()
                .ok()?
                .checked_add(1)?
        )),
    }
}

/// Whether `title` names a day on which the school is closed.
pub fn is_closure(title: &str) -> bool {
    let title = title.to_lowercase();
    ["closed", "inset", "half term", "holiday"]
        .iter()
        .any(|cue| title.contains(cue))
}

/// Whether an event needs kit, a costume, money or childcare, and so gets reminders.
pub fn needs_preparation(title: &str, notes: Option<&str>, amount_pence: Option<i32>) -> bool {
    let text = format!("{title} {}", notes.unwrap_or_default()).to_lowercase();
    amount_pence.is_some()
        || is_closure(title)
        || ["kit", "costume", "uniform", "wear", "bring", "early"]
            .iter()
            .any(|cue| text.contains(cue))
}

/// Returns the events, deadlines and to-dos of `letter`.
pub fn extract_items(letter: &Letter, household: &Household) -> Vec<ExtractedItem> {
    let today = letter
        .received_at
        .with_timezone(&household.time_zone)
        .date_naive();
    let mut items = Vec::new();
    for span in split_sentences(letter.text) {
        let sentence = &letter.text[span.clone()];
        let audience = resolve_audience(sentence, None, household);
        let dates = find_dates(sentence, today);
        for date in dates.iter().filter(|date| date.value.start >= today) {
            let name = Some(
                sentence[..dates[0].span.start]
                    .trim()
                    .trim_end_matches(" on"),
            )
            .filter(|name| !name.is_empty())
            .unwrap_or(sentence);
            let name: String = name.chars().take(100).collect();
            let is_deadline = sentence[..date.span.start].ends_with("by ");
            let is_matched = !audience.child_ids.is_empty();
            items.push(ExtractedItem {
                item_type: if is_deadline {
                    ItemType::Deadline
                } else {
                    ItemType::Event
                },
                title: if is_deadline {
                    format!("Pay for {name}")
                } else {
                    name
                },
                date: Some(date.value.start),
                end_date: None,
                start_time: find_times(sentence).first().map(|time| time.value.start),
                end_time: None,
                child_ids: audience.child_ids.clone(),
                school_id: household
                    .children
                    .iter()
                    .find(|child| audience.child_ids.contains(&child.id))
                    .map(|child| child.school_id),
                amount_pence: find_amounts(sentence)
                    .first()
                    .map(|amount| amount.value)
                    .filter(|_| is_deadline),
                location: None,
                notes: None,
                confidence: 0.9,
                evidence: Some(span.clone()),
                review: (!is_matched).then(|| Review {
                    reason: ReviewReason::OtherYearGroup,
                    candidate_dates: Vec::new(),
                    audience_label: audience.other_group_label.clone(),
                }),
                change: None,
                recurrence: None,
            });
        }
    }
    items
}
