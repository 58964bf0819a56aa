//! Keys stay the same between fetches, and differ between occurrences.

use crate::{assert_occurrences, parse_events};

fn list_keys(events: &[&str]) -> Vec<String> {
    let occurrences = parse_events(events).occurrences;
    occurrences
        .into_iter()
        .map(|occurrence| occurrence.key)
        .collect()
}

#[test]
fn single_event_is_keyed_on_its_uid() {
    assert_eq!(
        list_keys(&["UID:a@school|SUMMARY:Fair|DTSTART:20261105"]),
        ["a@school"]
    );
}

#[test]
fn moved_instance_keeps_its_key() {
    let series = "UID:a|SUMMARY:Club|DTSTART:20261102T150000|RRULE:FREQ=WEEKLY;COUNT=2";
    let moved = "UID:a|RECURRENCE-ID:20261109T150000|DTSTART:20261111T160000";
    assert_eq!(list_keys(&[series, moved]), list_keys(&[series]));
}

#[test]
fn series_keeps_its_keys_when_its_time_changes() {
    assert_eq!(
        list_keys(&["UID:a|SUMMARY:Club|DTSTART:20261102T150000|RRULE:FREQ=WEEKLY;COUNT=2"]),
        list_keys(&["UID:a|SUMMARY:Club|DTSTART:20261102T160000|RRULE:FREQ=WEEKLY;COUNT=2"]),
    );
}

#[test]
fn key_without_a_uid_does_not_depend_on_other_events() {
    let (fair, play) = (
        "SUMMARY:Fair|DTSTART:20261105",
        "SUMMARY:Play|DTSTART:20261106",
    );
    assert_eq!(list_keys(&[play, fair])[0], list_keys(&[fair])[0]);
}

#[test]
fn two_performances_on_one_day_are_both_kept() {
    assert_occurrences(
        &[
            "SUMMARY:Play|DTSTART:20261105T100000",
            "SUMMARY:Play|DTSTART:20261105T140000",
        ],
        &["Play 2026-11-05 10:00", "Play 2026-11-05 14:00"],
    );
}

#[test]
fn exact_repeat_is_dropped() {
    let event = "UID:a|SUMMARY:Fair|DTSTART:20261105";
    assert_occurrences(&[event, event], &["Fair 2026-11-05"]);
}

#[test]
fn highest_sequence_replaces_earlier_revisions() {
    assert_occurrences(
        &[
            "UID:a|SEQUENCE:2|SUMMARY:Fair|DTSTART:20261112",
            "UID:a|SUMMARY:Fair|DTSTART:20261105",
        ],
        &["Fair 2026-11-12"],
    );
}

#[test]
fn skipped_event_covers_the_keys_of_its_series() {
    let keys = list_keys(&["UID:a#1|SUMMARY:Club|DTSTART:20261102|RRULE:FREQ=WEEKLY;COUNT=2"]);
    let feed = parse_events(&["UID:a#1|SUMMARY:Renamed|DTSTART:TBC"]);
    assert!(feed.may_have_skipped(&keys[1], "Club"));
    assert!(!feed.may_have_skipped("a", "Fair"));
}

#[test]
fn skipped_event_without_a_uid_covers_its_title() {
    let keys = list_keys(&["SUMMARY:Fair|DTSTART:20261105"]);
    assert!(parse_events(&["SUMMARY:Fair|DTSTART:TBC"]).may_have_skipped(&keys[0], "Fair"));
}
