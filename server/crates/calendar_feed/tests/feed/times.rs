//! Starts, ends and time zones.

use crate::{assert_occurrences, build_calendar, format_feed, parse_bytes, parse_events};

fn format_in_defined_zone(name: &str, standard_offset: &str, daylight_offset: &str) -> Vec<String> {
    let definition = format!(
        "BEGIN:VTIMEZONE|TZID:{name}|\
         BEGIN:STANDARD|DTSTART:16011028T020000|TZOFFSETTO:{standard_offset}|END:STANDARD|\
         BEGIN:DAYLIGHT|DTSTART:16010325T010000|TZOFFSETTO:{daylight_offset}|END:DAYLIGHT|\
         END:VTIMEZONE"
    );
    let event = format!("SUMMARY:Call|DTSTART;TZID={name}:20261005T150000");
    format_feed(&parse_bytes(build_calendar(&definition, &[&event]).as_bytes()).unwrap())
}

#[test]
fn custom_zone_is_resolved_by_its_offsets() {
    assert_eq!(
        format_in_defined_zone("Custom 1", "+0100", "+0200"),
        ["Call 2026-10-05 14:00"]
    );
}

#[test]
fn fixed_offset_name_yields_to_a_definition_with_summer_time() {
    assert_eq!(
        format_in_defined_zone("GMT", "+0000", "+0100"),
        ["Call 2026-10-05 15:00"]
    );
}

#[test]
fn start_is_read_in_each_form() {
    for start in [
        "DTSTART;TZID=europe/paris:20261005T160000",
        "DTSTART;TZID=/mozilla.org/20050126_1/Europe/Paris:20261005T160000",
        "DTSTART;TZID=(UTC+01:00) Brussels\\, Copenhagen\\, Madrid\\, Paris:20261005T160000",
        "DTSTART;TZID=Unknown:20261005T150000",
        "DTSTART;TZID=Europe/London:20261005T140000Z",
        "DTSTART;VALUE=DATE:20261005T150000",
        "DTSTART:20261005T1500",
        "DTSTART:2026-10-05T14:00:00.000Z",
        "DTSTART:2026-10-05T16:00:00+02:00",
    ] {
        let feed = parse_events(&[&format!("SUMMARY:Call|{start}")]);
        assert_eq!(format_feed(&feed), ["Call 2026-10-05 15:00"], "{start}");
    }
}

#[test]
fn time_in_the_spring_gap_moves_forward() {
    assert_occurrences(
        &["SUMMARY:Coach|DTSTART:20270328T013000"],
        &["Coach 2027-03-28 02:30"],
    );
}

#[test]
fn duration_sets_the_last_day() {
    assert_occurrences(
        &["SUMMARY:Camp|DTSTART:20261005|DURATION:P3D"],
        &["Camp 2026-10-05..2026-10-07"],
    );
}

#[test]
fn duration_sets_the_end_time() {
    let feed = parse_events(&["SUMMARY:Play|DTSTART:20261005T140000|DURATION:PT1H30M"]);
    assert_eq!(
        feed.occurrences[0].end_time.unwrap().to_string(),
        "15:30:00"
    );
}

#[test]
fn end_before_the_start_is_ignored() {
    assert_occurrences(
        &["SUMMARY:Fair|DTSTART:20261105|DTEND:20261101"],
        &["Fair 2026-11-05"],
    );
}

#[test]
fn end_at_midnight_stays_on_the_first_day() {
    assert_occurrences(
        &["SUMMARY:Ball|DTSTART:20261105T190000|DTEND:20261106T000000"],
        &["Ball 2026-11-05 19:00"],
    );
}

#[test]
fn utc_midnight_to_midnight_in_summer_is_one_whole_day() {
    assert_occurrences(
        &["SUMMARY:INSET|DTSTART:20261005T000000Z|DTEND:20261006T000000Z"],
        &["INSET 2026-10-05"],
    );
}

#[test]
fn microsoft_flag_makes_an_event_all_day() {
    assert_occurrences(
        &["SUMMARY:INSET|DTSTART:20261005T080000|X-MICROSOFT-CDO-ALLDAYEVENT:TRUE"],
        &["INSET 2026-10-05"],
    );
}

#[test]
fn event_that_runs_into_the_window_is_kept() {
    assert_occurrences(
        &[
            "SUMMARY:Holiday|DTSTART:20260722|DTEND:20260903",
            "SUMMARY:Past|DTSTART:20260831",
        ],
        &["Holiday 2026-07-22..2026-09-02"],
    );
}

#[test]
fn cancel_method_cancels_every_event() {
    let calendar = build_calendar("METHOD:CANCEL", &["SUMMARY:Fair|DTSTART:20261105"]);
    let feed = parse_bytes(calendar.as_bytes()).unwrap();
    assert_eq!(format_feed(&feed), ["Fair 2026-11-05 cancelled"]);
}
