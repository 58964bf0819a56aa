//! RRULE, RDATE, EXDATE and RECURRENCE-ID.

use bookbag_calendar_feed::ParseError;

use crate::{assert_occurrences, build_calendar, parse_bytes, parse_events};

const CLUB: &str =
    "UID:a|SUMMARY:Club|DTSTART;TZID=Europe/London:20261005T150000|RRULE:FREQ=WEEKLY;COUNT=3";

#[test]
fn exdate_matches_in_each_form() {
    for exdate in [
        "EXDATE;TZID=Europe/London:20261012T150000",
        "EXDATE:20261012T140000Z",
        "EXDATE:20261012T150000Z",
        "EXDATE:20261012T150000",
        "EXDATE;VALUE=DATE:20261012",
        "EXDATE:20260101T150000,20261012T150000",
        "EXDATE:20260101T150000|EXDATE:20261012T150000",
    ] {
        assert_occurrences(
            &[&format!("{CLUB}|{exdate}")],
            &["Club 2026-10-05 15:00", "Club 2026-10-19 15:00"],
        );
    }
}

#[test]
fn utc_exdate_on_an_all_day_series_means_the_local_day() {
    assert_occurrences(
        &["SUMMARY:PE|DTSTART:20261005|RRULE:FREQ=DAILY;COUNT=2|EXDATE:20261005T230000Z"],
        &["PE 2026-10-05"],
    );
}

#[test]
fn rdate_adds_an_instance_in_each_form() {
    for rdate in [
        "RDATE:20261110T150000Z",
        "RDATE;VALUE=DATE:20261110",
        "RDATE;VALUE=PERIOD:20261110T150000Z/PT1H",
    ] {
        assert_occurrences(
            &[&format!("SUMMARY:Club|DTSTART:20261005T150000|{rdate}")],
            &["Club 2026-10-05 15:00", "Club 2026-11-10 15:00"],
        );
    }
}

#[test]
fn this_and_future_override_moves_later_instances() {
    assert_occurrences(
        &[
            CLUB,
            "UID:a|RECURRENCE-ID;RANGE=THISANDFUTURE:20261012T140000Z|DTSTART:20261013T160000",
        ],
        &[
            "Club 2026-10-05 15:00",
            "Club 2026-10-13 16:00",
            "Club 2026-10-20 16:00",
        ],
    );
}

#[test]
fn cancelled_override_needs_no_start() {
    assert_occurrences(
        &[
            CLUB,
            "UID:a|RECURRENCE-ID:20261012T140000Z|STATUS:CANCELLED",
        ],
        &[
            "Club 2026-10-05 15:00",
            "Club 2026-10-12 15:00 cancelled",
            "Club 2026-10-19 15:00",
        ],
    );
}

#[test]
fn override_without_its_series_is_kept() {
    assert_occurrences(
        &["UID:a|SUMMARY:Club|RECURRENCE-ID:20261012T140000Z|DTSTART:20261013T160000"],
        &["Club 2026-10-13 16:00"],
    );
}

#[test]
fn monthly_rule_takes_the_last_friday() {
    assert_occurrences(
        &["SUMMARY:Sale|DTSTART:20261030|RRULE:FREQ=MONTHLY;BYDAY=-1FR;COUNT=2;"],
        &["Sale 2026-10-30", "Sale 2026-11-27"],
    );
}

#[test]
fn all_day_rule_includes_its_until_date() {
    assert_occurrences(
        &["SUMMARY:PE|DTSTART:20261005|RRULE:FREQ=WEEKLY;UNTIL=20261011T230000Z"],
        &["PE 2026-10-05", "PE 2026-10-12"],
    );
}

#[test]
fn start_counts_as_the_first_instance_when_the_rule_does_not_match_it() {
    assert_occurrences(
        &["SUMMARY:PE|DTSTART:20261005|RRULE:FREQ=WEEKLY;BYDAY=WE;COUNT=2"],
        &["PE 2026-10-05", "PE 2026-10-07"],
    );
}

#[test]
fn endless_rule_stops_after_eighteen_months() {
    let feed = parse_events(&["SUMMARY:Club|DTSTART:20100101|RRULE:FREQ=MONTHLY"]);
    assert_eq!(
        feed.occurrences.last().unwrap().date.to_string(),
        "2028-03-01"
    );
}

#[test]
fn empty_rule_means_a_single_event() {
    assert_occurrences(
        &["SUMMARY:Fair|RRULE:|DTSTART:20261105"],
        &["Fair 2026-11-05"],
    );
}

#[test]
fn invalid_or_sub_daily_rule_skips_its_event() {
    for rule in ["FREQ=SECONDLY", "FREQ=SOMETIMES", "FREQ=YEARLY;BYMONTH=13"] {
        let feed = parse_events(&[&format!(
            "SUMMARY:Bell|DTSTART:20261105T090000|RRULE:{rule}"
        )]);
        assert_eq!(
            (feed.occurrences.len(), feed.skipped_events.count),
            (0, 1),
            "{rule}"
        );
    }
}

#[test]
fn feed_over_the_occurrence_limit_is_refused() {
    let calendar = build_calendar("", &["SUMMARY:Club|DTSTART:20260901|RRULE:FREQ=DAILY"; 20]);
    assert_eq!(
        parse_bytes(calendar.as_bytes()).unwrap_err(),
        ParseError::TooManyOccurrences
    );
}

#[test]
fn feed_of_rules_that_never_match_is_refused() {
    let event = "SUMMARY:Club|DTSTART:20260901|RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30";
    let calendar = build_calendar("", &[event; 1_000]);
    assert_eq!(
        parse_bytes(calendar.as_bytes()).unwrap_err(),
        ParseError::TooManyOccurrences
    );
}
