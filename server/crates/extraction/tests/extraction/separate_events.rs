//! Dates that give an item of their own, beside another date or event.

use crate::support::*;

#[track_caller]
fn assert_dates(text: &str, expected: &[&str]) {
    let items = extract_all(text);
    let dates: Vec<_> = items
        .iter()
        .map(|item| item.date.unwrap().to_string())
        .collect();
    assert_eq!(dates, expected, "{items:#?}");
}

#[test]
fn a_day_trip_does_not_end_the_event_before_it() {
    assert_dates(
        "The disco is on 6 November. We go to the zoo on 13 November, leaving at 9am and back at 3pm.",
        &["2025-11-06", "2025-11-13"],
    );
}

#[test]
fn a_resumption_does_not_end_the_cancelled_lesson() {
    assert_dates(
        "There is no swimming on 4 November. Lessons pick up again on 11 November.",
        &["2025-11-04", "2025-11-11"],
    );
}

#[test]
fn a_return_after_weeks_is_no_last_day() {
    assert_dates(
        "The last session is on 17 December and they come back on 6 January.",
        &["2025-12-17", "2026-01-06"],
    );
}

#[test]
fn we_stop_on_a_date_ends_the_term() {
    assert_dates(
        "We stop on 19 December and start back on 5 January.",
        &["2025-12-19", "2026-01-05"],
    );
}

#[test]
fn since_before_a_clause_gives_a_reason() {
    assert_dates(
        "We break up on 18 December, since 19 December is an INSET day.",
        &["2025-12-18", "2025-12-19"],
    );
}

#[test]
fn a_day_after_a_range_has_its_own_clause() {
    assert_dates(
        "Half term is 16–20 February, and Monday 23rd is INSET.",
        &["2026-02-16", "2026-02-23"],
    );
}

#[test]
fn a_relative_clause_adds_the_end_of_term() {
    assert_dates(
        "The carol service is on 19 December, which is also the last day of term.",
        &["2025-12-19", "2025-12-19"],
    );
}

#[test]
fn an_early_finish_is_an_entry_of_its_row() {
    assert_dates(
        "18 Dec Disco\n19 Dec Carol service 10am; school closes 1.30pm",
        &["2025-12-18", "2025-12-19", "2025-12-19"],
    );
}

#[test]
fn a_school_that_cannot_open_is_closed() {
    assert_dates(
        "The boiler has failed and we cannot open tomorrow.",
        &["2025-10-21"],
    );
}

#[test]
fn a_changed_dismissal_time_takes_the_date_of_the_event_before_it() {
    assert_dates(
        "Open evening is on 6 November. Students will now be dismissed at 12.10pm.",
        &["2025-11-06", "2025-11-06"],
    );
}
