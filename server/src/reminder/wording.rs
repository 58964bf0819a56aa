//! Words what is due to one member at one time as one notification.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::subject::Subject;
use crate::entity::plan_item::ItemType;
use crate::local_time::{format_time, to_local_date};

/// Keeps the payload under the 4 KB limit of APNs and FCM.
const MAX_LISTED_ITEM_COUNT: usize = 5;

/// A title that starts with one of these is an instruction, and takes no possessive.
const VERBS: &[&str] = &[
    "apply", "book", "bring", "buy", "collect", "complete", "confirm", "fill", "hand", "label",
    "open", "order", "pack", "pay", "read", "register", "reply", "return", "send", "sign",
    "submit", "wear",
];
/// First words that lose their capital inside a sentence. Any other may be a name, and keeps it.
const COMMON_WORDS: &[&str] = &[
    "art",
    "assembly",
    "cake",
    "choir",
    "class",
    "consent",
    "dress-down",
    "dress-up",
    "early",
    "fancy",
    "flu",
    "football",
    "forest",
    "half",
    "half-term",
    "harvest",
    "homework",
    "last",
    "museum",
    "music",
    "nativity",
    "non-uniform",
    "odd",
    "own",
    "packed",
    "parents",
    "pyjama",
    "reading",
    "residential",
    "school",
    "spelling",
    "sports",
    "swimming",
    "theatre",
    "trip",
    "zoo",
];

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScheduledNotification {
    pub fire_at: DateTime<Utc>,
    pub title: String,
    pub body: String,
    pub item_ids: Vec<Uuid>,
    /// The day to open when there are several items: that of the first one due.
    pub date: NaiveDate,
}

/// Days are worded relative to `fire_at`. Returns `None` when there is no subject.
pub fn compose_notification<'a>(
    subjects: impl IntoIterator<Item = &'a Subject>,
    fire_at: DateTime<Utc>,
) -> Option<ScheduledNotification> {
    let mut subjects: Vec<&Subject> = subjects.into_iter().collect();
    subjects.sort_by_key(|subject| (subject.due_at, &subject.title, subject.item_id));
    subjects.dedup_by_key(|subject| subject.item_id);
    let first_subject = subjects.first()?;
    let today = to_local_date(fire_at, first_subject.get_time_zone());

    let (listed, unlisted) = subjects.split_at(subjects.len().min(MAX_LISTED_ITEM_COUNT));
    let mut lines: Vec<String> = listed
        .chunk_by(|left, right| left.get_due_date() == right.get_due_date())
        .map(|day_subjects| describe_day(day_subjects, today))
        .collect();
    if !unlisted.is_empty() {
        lines.push(format!("And {} more", unlisted.len()));
    }
    Some(ScheduledNotification {
        fire_at,
        title: match subjects.len() {
            1 => "School reminder".to_owned(),
            count => format!("{count} school reminders"),
        },
        body: lines.join("\n"),
        item_ids: subjects.iter().map(|subject| subject.item_id).collect(),
        date: first_subject.get_due_date(),
    })
}

fn describe_day(subjects: &[&Subject], today: NaiveDate) -> String {
    let mut previous_names: &[String] = &[];
    let mut phrases = Vec::new();
    for subject in subjects {
        phrases.push(describe_item(subject, previous_names));
        previous_names = &subject.child_names;
    }
    format!(
        "{}: {}",
        format_day(subjects[0].get_due_date(), today),
        join_list(&phrases, ", and ")
    )
}

/// A task does not repeat `previous_names`, the children of the phrase before it.
fn describe_item(subject: &Subject, previous_names: &[String]) -> String {
    let title = embed_title(&subject.title);
    let is_named_in_title = |name: &String| {
        title
            .split(|character: char| !character.is_alphabetic() && character != '-')
            .any(|word| word == name)
    };
    let names = if subject.child_names.iter().all(is_named_in_title) {
        &[][..]
    } else {
        &subject.child_names
    };
    let is_task = subject.item_type != ItemType::Event || starts_with_verb(&subject.title);

    let mut details = Vec::new();
    if is_task && !names.is_empty() && names != previous_names {
        details.push(join_list(names, " and "));
    }
    details.extend(
        subject
            .amount_pence
            .filter(|pence| *pence > 0 && !title.contains('£'))
            .map(format_amount),
    );
    details.extend(subject.needs_check.then(|| "Please check".to_owned()));

    let mut phrase = if is_task || names.is_empty() {
        title
    } else {
        format!("{}'s {title}", join_list(names, " and "))
    };
    if !subject.all_day {
        let preposition = if subject.item_type == ItemType::Event {
            "at"
        } else {
            "by"
        };
        let time = subject
            .due_at
            .with_timezone(&subject.get_time_zone())
            .time();
        phrase += &format!(" {preposition} {}", format_time(time));
    }
    if !details.is_empty() {
        phrase += &format!(" ({})", details.join(", "));
    }
    phrase
}

fn get_first_word(title: &str) -> String {
    title
        .split([' ', '\'', '’'])
        .next()
        .unwrap_or_default()
        .to_lowercase()
}

/// "Book fair" and "Open evening" are events, so those two words count as verbs only in a task.
fn starts_with_verb(title: &str) -> bool {
    let word = get_first_word(title);
    VERBS.contains(&word.as_str()) && !matches!(word.as_str(), "book" | "open")
}

/// The title as it reads in the middle of a sentence.
fn embed_title(title: &str) -> String {
    if let Some(rest) = title.strip_prefix("Pay £") {
        return format!("£{rest}");
    }
    let first_word = get_first_word(title);
    let mut characters = title.chars();
    let initial = characters.next().unwrap_or_default();
    let rest = characters.as_str();
    let is_instruction = starts_with_verb(title) && !rest.starts_with(char::is_uppercase);
    let is_common = [VERBS, COMMON_WORDS]
        .iter()
        .any(|words| words.contains(&first_word.as_str()));
    if is_instruction || (is_common && !rest.contains(char::is_uppercase)) {
        format!("{}{rest}", initial.to_ascii_lowercase())
    } else {
        title.to_owned()
    }
}

fn format_day(date: NaiveDate, today: NaiveDate) -> String {
    match (date - today).num_days() {
        0 => "Today".to_owned(),
        1 => "Tomorrow".to_owned(),
        2..=6 => date.format("%A").to_string(),
        _ => date.format("%A %-d %B").to_string(),
    }
}

fn format_amount(pence: i32) -> String {
    match pence % 100 {
        0 => format!("£{}", pence / 100),
        remainder => format!("£{}.{remainder:02}", pence / 100),
    }
}

fn join_list(parts: &[String], last_separator: &str) -> String {
    match parts {
        [leading @ .., last] if !leading.is_empty() => {
            format!("{}{last_separator}{last}", leading.join(", "))
        }
        _ => parts.concat(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const TOMORROW: &str = "2026-11-10T00:00:00Z";

    fn build_event(title: &str, due_at: &str) -> Subject {
        Subject {
            item_id: Uuid::now_v7(),
            item_type: ItemType::Event,
            title: title.to_owned(),
            due_at: due_at.parse().unwrap(),
            all_day: true,
            amount_pence: None,
            time_zone: "Europe/London".to_owned(),
            needs_check: false,
            child_names: vec!["Amy".to_owned()],
        }
    }

    fn build_deadline(title: &str) -> Subject {
        Subject {
            item_type: ItemType::Deadline,
            ..build_event(title, "2026-11-10T23:59:00Z")
        }
    }

    fn compose_body(subjects: &[Subject]) -> String {
        compose_notification(subjects, "2026-11-09T18:00:00Z".parse().unwrap())
            .unwrap()
            .body
    }

    #[test]
    fn items_of_one_day_make_one_sentence() {
        let subjects = [
            build_deadline("Pay £12.50 for the museum trip"),
            build_event("Non-uniform day", TOMORROW),
        ];
        assert_eq!(
            compose_body(&subjects),
            "Tomorrow: Amy's non-uniform day, and £12.50 for the museum trip"
        );
    }

    #[test]
    fn each_day_has_its_own_line() {
        let subjects = [
            build_event("PE", "2026-11-09T00:00:00Z"),
            build_event("PE", "2026-11-11T00:00:00Z"),
            build_event("PE", "2026-11-16T00:00:00Z"),
        ];
        assert_eq!(
            compose_body(&subjects),
            "Today: Amy's PE\nWednesday: Amy's PE\nMonday 16 November: Amy's PE"
        );
    }

    #[test]
    fn task_names_its_children() {
        let child_names = vec!["Amy".to_owned(), "Leo".to_owned()];
        let subject = Subject {
            child_names,
            ..build_deadline("Return RSVP slip")
        };
        assert_eq!(
            compose_body(&[subject]),
            "Tomorrow: return RSVP slip (Amy and Leo)"
        );
    }

    #[test]
    fn child_in_the_title_is_not_named_twice() {
        assert_eq!(
            compose_body(&[build_event("Amy's violin exam", TOMORROW)]),
            "Tomorrow: Amy's violin exam"
        );
    }

    #[test]
    fn proper_noun_keeps_its_capital() {
        assert_eq!(
            compose_body(&[build_event("Christmas fair", TOMORROW)]),
            "Tomorrow: Amy's Christmas fair"
        );
    }

    #[test]
    fn timed_event_states_its_time_and_amount() {
        let subject = Subject {
            all_day: false,
            amount_pence: Some(250),
            ..build_event("Book fair", "2026-11-10T15:15:00Z")
        };
        assert_eq!(
            compose_body(&[subject]),
            "Tomorrow: Amy's book fair at 3:15pm (£2.50)"
        );
    }

    #[test]
    fn unreviewed_item_says_please_check() {
        let subject = Subject {
            needs_check: true,
            ..build_event("Swimming", TOMORROW)
        };
        assert_eq!(
            compose_body(&[subject]),
            "Tomorrow: Amy's swimming (Please check)"
        );
    }

    #[test]
    fn items_past_the_fifth_are_counted() {
        let subjects: Vec<_> = (0..7).map(|_| build_event("PE", TOMORROW)).collect();
        assert!(compose_body(&subjects).ends_with("Amy's PE\nAnd 2 more"));
    }
}
