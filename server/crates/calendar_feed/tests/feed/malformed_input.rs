//! Encodings, line ends, broken structure and awkward text.

use bookbag_calendar_feed::ParseError;
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use crate::{assert_occurrences, build_calendar, format_feed, parse_bytes, parse_events};

const EXPECTED: [&str; 2] = ["café £2 2026-11-05", "play 2026-11-06 10:00"];

fn build_sample() -> String {
    build_calendar(
        "PRODID:test",
        &[
            "UID:a|SUMMARY:café| \u{20}£2|DTSTART;VALUE=DATE:20261105",
            "UID:b|DTSTART;TZID=Europe/London:20261106T100000|RRULE:FREQ=DAILY;COUNT=1|SUMMARY:play",
        ],
    )
}

#[track_caller]
fn assert_reads_as_sample(bytes: impl AsRef<[u8]>) {
    let feed = parse_bytes(bytes.as_ref()).unwrap();
    assert_eq!(format_feed(&feed), EXPECTED);
    assert!(!feed.is_truncated);
}

#[test]
fn each_line_ending_is_accepted() {
    for line_ending in ["\n", "\r", "\r\r\n", "\r\n\r\n"] {
        assert_reads_as_sample(build_sample().replace("\r\n", line_ending));
    }
}

#[test]
fn text_before_the_calendar_is_ignored() {
    for prefix in [
        "\u{feff}",
        "\n\n  ",
        "<b>Warning</b>: undefined index<br />\n",
    ] {
        assert_reads_as_sample(prefix.to_owned() + &build_sample());
    }
}

#[test]
fn windows_1252_is_decoded() {
    assert_reads_as_sample(encoding_rs::WINDOWS_1252.encode(&build_sample()).0);
}

#[test]
fn utf16_is_decoded() {
    let text = format!("\u{feff}{}", build_sample());
    assert_reads_as_sample(
        text.encode_utf16()
            .flat_map(u16::to_le_bytes)
            .collect::<Vec<_>>(),
    );
}

#[test]
fn lower_case_names_are_accepted() {
    assert_reads_as_sample(build_sample().to_lowercase());
}

#[test]
fn missing_event_end_loses_no_event() {
    assert_reads_as_sample(build_sample().replacen("END:VEVENT\r\n", "", 1));
}

#[test]
fn concatenated_calendars_are_all_read() {
    let boundary = "END:VEVENT\r\nEND:VCALENDAR\r\nBEGIN:VCALENDAR";
    assert_reads_as_sample(build_sample().replacen("END:VEVENT", boundary, 1));
}

#[test]
fn truncated_feed_drops_the_cut_event_and_proves_no_removal() {
    let sample = build_sample();
    let feed = parse_bytes(&sample.as_bytes()[..sample.find("lay").unwrap()]).unwrap();
    assert_eq!(format_feed(&feed), EXPECTED[..1]);
    assert!(feed.may_have_skipped("c", "Fair"));
}

#[test]
fn empty_body_is_not_a_calendar() {
    assert_eq!(parse_bytes(b"").unwrap_err(), ParseError::NotACalendar);
}

#[test]
fn unescaped_line_breaks_stay_in_the_description() {
    let feed = parse_events(&["DESCRIPTION:Bring|a coat|End: 3pm|SUMMARY:Walk|DTSTART:20261105"]);
    assert_eq!(
        feed.occurrences[0].notes.as_deref(),
        Some("Bring\na coat\nEnd: 3pm")
    );
}

#[test]
fn entities_in_a_title_are_decoded() {
    assert_occurrences(
        &["SUMMARY:Parents&#8217\\; Q&amp\\;A|DTSTART:20261105"],
        &["Parents’ Q&A 2026-11-05"],
    );
}

#[test]
fn angle_brackets_in_plain_text_are_kept() {
    let feed = parse_events(&["DESCRIPTION:Ask <office@school.example>|DTSTART:20261105"]);
    assert_eq!(
        feed.occurrences[0].notes.as_deref(),
        Some("Ask <office@school.example>")
    );
}

#[test]
fn control_characters_are_removed() {
    assert_occurrences(
        &["SUMMARY:Book\0fair|DTSTART:20261105"],
        &["Book fair 2026-11-05"],
    );
}

#[test]
fn long_title_is_cut_to_120_characters() {
    let feed = parse_events(&[&format!("SUMMARY:{}|DTSTART:20261105", "é".repeat(300))]);
    assert_eq!(feed.occurrences[0].title.chars().count(), 120);
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(7), cases: 2_000, ..ProptestConfig::default() })]

    #[test]
    fn corrupted_feed_yields_only_valid_occurrences(
        edits in prop::collection::vec((any::<prop::sample::Index>(), "[0-9:;=,\\\\\"\n TZ-]"), 1..8),
    ) {
        let mut bytes = build_sample().into_bytes();
        for (index, replacement) in edits {
            *index.get_mut(&mut bytes) = replacement.as_bytes()[0];
        }
        for occurrence in parse_bytes(&bytes).unwrap_or_default().occurrences {
            prop_assert!(!occurrence.title.is_empty() && !occurrence.key.is_empty());
        }
    }
}
