//! Less common ways to write a date or a range.

use chrono::NaiveDate;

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

fn list_dates(text: &str) -> Vec<NaiveDate> {
    extract_all(text)
        .iter()
        .filter_map(|item| item.date)
        .collect()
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

#[test]
fn a_range_may_have_any_kind_of_dash() {
    for dash in ["--", "———", "~", "→"] {
        assert_days(
            &format!("Half term 27th October {dash} 31st October"),
            "2025-10-27",
            Some("2025-10-31"),
        );
    }
}

#[test]
fn a_range_may_open_with_its_month() {
    for range in [
        "October 27 – 31",
        "October 27 to 31",
        "October 27th – 31st\nThank you",
    ] {
        assert_days(
            &format!("Half term {range}"),
            "2025-10-27",
            Some("2025-10-31"),
        );
    }
}

#[test]
fn a_day_takes_the_month_that_opens_its_list() {
    assert_eq!(
        list_dates("Swimming: November 4th & 11th, December 16th"),
        ["2025-11-04", "2025-11-11", "2025-12-16"].map(parse_date)
    );
}

#[test]
fn a_month_that_opens_a_row_does_not_end_the_row_above() {
    assert_eq!(
        list_dates("Swimming: Nov 7, 14\nDec 5 Disco"),
        ["2025-11-07", "2025-11-14", "2025-12-05"].map(parse_date)
    );
}

#[test]
fn punctuation_may_follow_a_leading_month() {
    for date in ["Nov. 14", "Friday, November, 14th"] {
        assert_days(&format!("Disco {date}"), "2025-11-14", None);
    }
}

#[test]
fn the_number_of_a_label_is_no_day() {
    for row in [
        "Session 2 - 18 November swimming",
        "Geography N5, 18 November, exam",
    ] {
        assert_days(row, "2025-11-18", None);
    }
}

#[test]
fn a_name_that_ends_in_a_label_keeps_its_range() {
    assert_days(
        "Science Week 10 - 14 November",
        "2025-11-10",
        Some("2025-11-14"),
    );
}

#[test]
fn digits_are_a_date_after_a_leader_or_a_part_of_the_day() {
    for text in [
        "Disco (hall) ........ 10/12 please",
        "The pantomime is on the afternoon of 10/12.",
    ] {
        assert_days(text, "2025-12-10", None);
    }
}

#[test]
fn a_week_may_start_on_a_dotted_date() {
    assert_days("Book fair w/c 10.11", "2025-11-10", None);
}

#[test]
fn a_week_takes_the_month_of_its_heading() {
    assert_days("JANUARY\nw/c 12 Book fair", "2026-01-12", None);
}

#[test]
fn all_week_ends_on_friday() {
    assert_days(
        "Book fair 10th Nov (all week)",
        "2025-11-10",
        Some("2025-11-14"),
    );
}

#[test]
fn a_duration_may_follow_its_own_verb() {
    assert_days(
        "The book fair is on 10 November and lasts for 3 days.",
        "2025-11-10",
        Some("2025-11-12"),
    );
}

#[test]
fn an_earlier_month_is_not_taken_against_the_weekday() {
    assert_days(
        "For children who start in August, the open day is Thursday 23rd.",
        "2025-10-23",
        None,
    );
}

#[test]
fn a_remark_on_a_date_is_no_further_date() {
    assert_days(
        "School is closed on 14 November, the day after our open evening.",
        "2025-11-14",
        None,
    );
}

#[test]
fn the_middle_columns_of_a_term_are_one_range() {
    let items = extract_all("Spring term\t5 January\t16 February\t20 February\t27 March");
    assert_eq!(
        (items[1].date, items[1].end_date),
        (
            Some(parse_date("2026-02-16")),
            Some(parse_date("2026-02-20"))
        )
    );
}

#[test]
fn a_day_before_a_remark_takes_the_month_after_it() {
    assert_eq!(
        list_dates("Parents' evening Tuesday 6th (3.30-6pm) and Thursday 8th January (4-7pm)"),
        ["2026-01-06", "2026-01-08"].map(parse_date)
    );
}

#[test]
fn a_day_may_follow_the_time_of_the_day_before() {
    assert_eq!(
        list_dates("Nativity 9th December at 2pm and 11th at 9.30am"),
        ["2025-12-09", "2025-12-11"].map(parse_date)
    );
}

#[test]
fn a_detached_suffix_may_precede_of() {
    assert_days("Disco on Monday 3 rd of November", "2025-11-03", None);
}

#[test]
fn a_range_after_will_now_is_no_move() {
    assert_days(
        "The book fair will now run from 3 November to 7 November.",
        "2025-11-03",
        Some("2025-11-07"),
    );
}

#[test]
fn both_ends_of_a_range_may_have_a_detached_suffix() {
    assert_days(
        "Book fair 3 rd - 7 th November",
        "2025-11-03",
        Some("2025-11-07"),
    );
}

#[test]
fn a_range_of_ordinals_needs_no_month() {
    assert_days(
        "The book fair is 27th-29th.",
        "2025-10-27",
        Some("2025-10-29"),
    );
}

#[test]
fn an_ordinal_before_a_time_is_a_day() {
    assert_days("The disco is 24th at 3.30.", "2025-10-24", None);
}

#[test]
fn a_month_heading_governs_a_spaced_range() {
    assert_days(
        "NOVEMBER\n3 - 7 Book fair",
        "2025-11-03",
        Some("2025-11-07"),
    );
}

#[test]
fn a_day_before_am_is_no_hour() {
    assert_days("NOVEMBER\nMon 17 AM Maths exam", "2025-11-17", None);
}
