//! One test for each file in `tests/fixtures`, against `expected.json`.

use std::fs;
use std::path::Path;

use serde_json::Value;

use crate::{format_occurrence, parse_bytes};

fn format_expected(expected: &Value) -> String {
    let get_field = |name: &str| expected[name].as_str();
    let mut text = format!(
        "{} {}",
        get_field("title").unwrap(),
        get_field("date").unwrap()
    );
    text.extend(get_field("endDate").map(|date| format!("..{date}")));
    text.extend(get_field("startTime").map(|time| format!(" {time}")));
    text.extend((expected["cancelled"] == true).then_some(" cancelled"));
    text
}

fn get_elements(value: &Value) -> impl Iterator<Item = &Value> {
    value.as_array().into_iter().flatten()
}

fn assert_fixture(file_name: &str) {
    let directory = Path::new(env!("CARGO_MANIFEST_DIR")).join("tests/fixtures");
    let read_file = |name| fs::read(directory.join(name)).unwrap();
    let cases: Value = serde_json::from_slice(&read_file("expected.json")).unwrap();
    let case = &cases[file_name];

    let result = parse_bytes(&read_file(file_name));

    assert_eq!(result.is_err(), case["error"] == true);
    let Ok(mut feed) = result else { return };
    if let Some(through_date) = case["throughDate"].as_str() {
        (feed.occurrences).retain(|occurrence| occurrence.date <= through_date.parse().unwrap());
    }
    let mut actual: Vec<_> = feed.occurrences.iter().map(format_occurrence).collect();
    let mut expected: Vec<_> = get_elements(&case["occurrences"])
        .map(format_expected)
        .collect();
    actual.sort();
    expected.sort();
    assert_eq!(actual, expected);
    assert_eq!(
        feed.skipped_events.count as u64,
        case["skippedEventCount"].as_u64().unwrap_or(0)
    );
    for expected in get_elements(&case["occurrences"]) {
        let occurrence = feed
            .occurrences
            .iter()
            .find(|found| expected["title"] == found.title);
        let notes = occurrence.unwrap().notes.clone().unwrap_or_default();
        let is_in_notes = |text: &Value| notes.contains(text.as_str().unwrap());
        assert!(
            get_elements(&expected["notesPresent"]).all(is_in_notes),
            "{notes}"
        );
        assert!(
            !get_elements(&expected["notesAbsent"]).any(is_in_notes),
            "{notes}"
        );
    }
}

macro_rules! fixture_tests {
    ($($name:ident),* $(,)?) => {$(
        #[test]
        fn $name() {
            assert_fixture(&format!("{}.ics", stringify!($name).replace('_', "-")));
        }
    )*};
}

fixture_tests![
    all_day_exclusive_dtend,
    duplicate_uid,
    endless_rule,
    escaped_text,
    floating_time,
    fold_inside_utf8,
    html_description,
    html_login_page,
    midnight_to_2359,
    missing_dtend,
    missing_uid,
    one_malformed_event,
    override_in_parallel_series,
    recurrence_id,
    rrule_across_dst,
    status_cancelled,
    until_in_summer_time,
    windows_tzid,
    x_wr_timezone,
];
