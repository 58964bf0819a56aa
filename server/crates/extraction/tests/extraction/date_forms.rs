//! Less common ways to write a date or a range.

use crate::support::{extract_all, extract_one, parse_date};

#[track_caller]
fn assert_days(text: &str, start: &str, end: Option<&str>) {
    let item = extract_one(text);
    assert_eq!(
        (item.date, item.end_date),
        (Some(parse_date(start)), end.map(parse_date)),
        "{text}"
    );
}

#[test]
fn two_weekdays_may_precede_their_numbers() {
    assert_days(
        "The book fair is Tuesday to Thursday (11th-13th November).",
        "2025-11-11",
        Some("2025-11-13"),
    );
}

#[test]
fn between_makes_a_range_after_an_article() {
    assert_days(
        "The book fair is between the 10th and 14th November.",
        "2025-11-10",
        Some("2025-11-14"),
    );
}

#[test]
fn a_duration_gives_the_last_day() {
    assert_days(
        "The residential runs from 10 November for three days.",
        "2025-11-10",
        Some("2025-11-12"),
    );
    assert_days(
        "The residential runs from 10 November for two nights.",
        "2025-11-10",
        Some("2025-11-12"),
    );
}

#[test]
fn an_ordinal_weekday_counts_within_its_month() {
    assert_days(
        "The book fair is on the first Monday in December.",
        "2025-12-01",
        None,
    );
    assert_days(
        "The book fair is on the last Friday of November.",
        "2025-11-28",
        None,
    );
}

#[test]
fn a_weekday_can_be_some_weeks_later() {
    assert_days("The book fair is on Friday week.", "2025-10-31", None);
    assert_days("The book fair is two weeks on Friday.", "2025-11-07", None);
}

#[test]
fn a_weekday_after_an_undated_holiday_is_not_the_coming_one() {
    let items = extract_all("Please return the consent form by Friday after half term.");
    assert_eq!(
        items.iter().map(|item| item.date).collect::<Vec<_>>(),
        [None]
    );
}

#[test]
fn the_end_of_a_month_needs_no_article() {
    assert_days(
        "Please return the consent form by end of November.",
        "2025-11-30",
        None,
    );
}

#[test]
fn christmas_eve_is_a_date() {
    assert_days("We are closed on Christmas Eve.", "2025-12-24", None);
}

#[test]
fn an_estimated_date_needs_review() {
    assert!(!extract_one("The book fair is on or around 14 November.").is_confirmed());
    assert!(!extract_one("The book fair is on 13 or 14 November.").is_confirmed());
}

#[test]
fn a_day_of_this_month_ignores_the_month_last_named() {
    let items =
        extract_all("The ball is on 21 November. Please book tickets by the 28th of this month.");
    assert_eq!(items[1].date, Some(parse_date("2025-10-28")));
}

#[test]
fn a_range_of_plain_numbers_takes_the_month_of_its_heading() {
    assert_days(
        "Key dates\nFEBRUARY\n16-20 Half term",
        "2026-02-16",
        Some("2026-02-20"),
    );
}

#[test]
fn a_bilingual_month_heading_governs_its_rows() {
    assert_days(
        "Dates\nCHWEFROR / FEBRUARY\n13 INSET day",
        "2026-02-13",
        None,
    );
}

#[test]
fn the_name_tomos_is_not_tomorrow() {
    assert_days("Tomos has a concert on 14 November.", "2025-11-14", None);
}

#[test]
fn an_ordinal_can_be_spelled_out() {
    let item = extract_one("The fair is on the twenty-first of November.");
    assert_eq!(item.date, Some(parse_date("2025-11-21")));
}

#[test]
fn a_month_in_the_title_of_a_list_governs_its_rows() {
    let item = extract_one("Dates for December\n3rd Nativity");
    assert_eq!(item.date, Some(parse_date("2025-12-03")));
}

#[test]
fn a_dot_can_separate_day_and_month_after_a_weekday() {
    assert_days("Disco Fri 7.11", "2025-11-07", None);
}

#[test]
fn a_round_time_after_a_weekday_is_no_date() {
    assert_days("Disco Fri 7.10", "2025-10-24", None);
}
