//! Tests of `parse_feed`, for a London household from 1 September 2026.

mod fixtures;
mod keys;
mod malformed_input;
mod recurrence;
mod times;

use bookbag_calendar_feed::{DateWindow, Feed, Occurrence, ParseError, parse_feed};
use chrono_tz::Europe::London;

fn parse_bytes(bytes: &[u8]) -> Result<Feed, ParseError> {
    parse_feed(
        bytes,
        London,
        DateWindow::starting_on("2026-09-01".parse().unwrap()),
    )
}

/// Each event is its content lines, separated by `|`.
fn build_calendar(header: &str, events: &[&str]) -> String {
    let events: String = (events.iter())
        .map(|event| format!("BEGIN:VEVENT|{event}|END:VEVENT|"))
        .collect();
    format!("BEGIN:VCALENDAR|VERSION:2.0|{header}|{events}END:VCALENDAR|").replace('|', "\r\n")
}

fn parse_events(events: &[&str]) -> Feed {
    parse_bytes(build_calendar("PRODID:test", events).as_bytes()).unwrap()
}

/// "Title 2026-11-02..2026-11-03 09:00 cancelled", without the parts that do not apply.
fn format_occurrence(occurrence: &Occurrence) -> String {
    let mut text = format!("{} {}", occurrence.title, occurrence.date);
    text.extend(occurrence.end_date.map(|date| format!("..{date}")));
    text.extend(
        occurrence
            .start_time
            .map(|time| time.format(" %H:%M").to_string()),
    );
    text.extend(occurrence.is_cancelled.then_some(" cancelled"));
    text
}

fn format_feed(feed: &Feed) -> Vec<String> {
    feed.occurrences.iter().map(format_occurrence).collect()
}

#[track_caller]
fn assert_occurrences(events: &[&str], expected: &[&str]) {
    assert_eq!(format_feed(&parse_events(events)), expected);
}
