//! Last days that the text gives apart from the first.

use crate::support::*;

#[track_caller]
fn assert_range(text: &str, first_day: &str, last_day: &str) {
    let item = extract_one(text);
    assert_eq!(
        (item.date, item.end_date),
        (Some(parse_date(first_day)), Some(parse_date(last_day)))
    );
}

#[test]
fn collection_ends_an_overnight_stay() {
    assert_range(
        "The Year 6 residential starts on 10 November. Please collect your child at 4pm on 12 November.",
        "2025-11-10",
        "2025-11-12",
    );
}

#[test]
fn a_verb_of_ending_shares_the_subject_before_it() {
    assert_range(
        "Exams begin on 10 November and finish on 21 November.",
        "2025-11-10",
        "2025-11-21",
    );
}

#[test]
fn a_count_of_nights_gives_the_last_day() {
    assert_range(
        "Year 6 leave for two nights at camp on 10 November.",
        "2025-11-10",
        "2025-11-12",
    );
}

#[test]
fn a_range_can_have_a_time_on_each_day() {
    assert_range(
        "Monday 10 November (9am) - Friday 14 November (3pm): Year 6 residential",
        "2025-11-10",
        "2025-11-14",
    );
}

#[test]
fn a_column_of_end_dates_ends_each_row() {
    assert_range(
        "Event | From | To\nBook fair | 10 November | 14 November",
        "2025-11-10",
        "2025-11-14",
    );
}

#[test]
fn an_end_date_field_ends_the_event_above_it() {
    assert_range(
        "Book fair\nStart date: 10 November\nEnd date: 14 November",
        "2025-11-10",
        "2025-11-14",
    );
}

#[test]
fn a_range_of_weekdays_is_dated_by_its_week() {
    assert_range(
        "The book fair runs Monday to Wednesday next week.",
        "2025-10-27",
        "2025-10-29",
    );
}

#[test]
fn a_list_of_days_can_follow_its_month() {
    assert_range("Nov 3 & 4 - INSET days", "2025-11-03", "2025-11-04");
}

#[test]
fn consecutive_days_that_are_repeated_stay_one_event() {
    assert_range(
        "Bikeability - 10th and 11th November\n\nBikeability will take place on 10th and 11th November.",
        "2025-11-10",
        "2025-11-11",
    );
}

#[test]
fn a_range_can_be_spelled_out() {
    assert_range(
        "The book fair runs from the third to the fifth of November.",
        "2025-11-03",
        "2025-11-05",
    );
}

#[test]
fn two_days_of_meetings_in_a_row_of_a_diary_are_one_event() {
    assert_range(
        "Parents' evenings - 11 & 12 November",
        "2025-11-11",
        "2025-11-12",
    );
}

#[test]
fn row_that_ends_a_name_is_the_last_day_of_the_row_that_begins_it() {
    assert_range(
        "Friday 14 November - Exeat begins\nSunday 16 November - Exeat ends",
        "2025-11-14",
        "2025-11-16",
    );
}

#[test]
fn row_that_ends_a_name_keeps_its_time() {
    let items =
        extract_all("Friday 14 November, 4pm: Exeat begins\nSunday 16 November, 9pm: Exeat ends");
    assert_eq!(items[1].start_time, Some(parse_time("21:00")));
}

#[test]
fn closure_lasts_until_the_school_day_before_reopening() {
    let items = extract_all(
        "School will be closed from Monday 10 November and re-open on Monday 17 November.",
    );
    assert_eq!(items[0].end_date, Some(parse_date("2025-11-14")));
}

#[test]
fn coming_home_ends_a_trip() {
    assert_range(
        "Year 6 go to Whitby on Wednesday 12 November. We come home on Friday 14th.",
        "2025-11-12",
        "2025-11-14",
    );
}

#[test]
fn a_duration_in_the_next_sentence_gives_the_last_day() {
    assert_range(
        "Bikeability starts on 10 November. It lasts for 4 days.",
        "2025-11-10",
        "2025-11-13",
    );
}

#[test]
fn a_bracketed_duration_gives_the_last_day() {
    assert_range(
        "10 November Mock exams (three days)",
        "2025-11-10",
        "2025-11-12",
    );
}

#[test]
fn a_new_range_is_no_move_between_its_days() {
    assert_range(
        "The book fair will now run from 10 November to 14 November.",
        "2025-11-10",
        "2025-11-14",
    );
}

#[test]
fn getting_back_ends_a_tour() {
    assert_range(
        "The choir tour meets at 6am on 10 November. We get back on 14 November.",
        "2025-11-10",
        "2025-11-14",
    );
}

#[test]
fn a_mid_term_spans_its_weekend() {
    assert_range(
        "Mid term is Friday 13 and Monday 16 February.",
        "2026-02-13",
        "2026-02-16",
    );
}

#[test]
fn weekly_payments_do_not_make_a_stay_a_series() {
    assert_range(
        "The residential is from 11 to 13 May. Weekly payments are welcome.",
        "2026-05-11",
        "2026-05-13",
    );
}

#[test]
fn the_return_of_other_pupils_is_no_last_day() {
    let items = extract_all(
        "Year 3 have an induction on 5 January, and everyone else returns on 6 January.",
    );
    assert_eq!(items[0].end_date, None);
}

#[test]
fn a_collection_on_the_next_weekday_ends_a_sleepover() {
    assert_range(
        "The Year 3 sleepover is on Friday 14 November. Please collect at 9am on Saturday.",
        "2025-11-14",
        "2025-11-15",
    );
}

#[test]
fn a_move_in_an_earlier_sentence_leaves_a_range_whole() {
    assert_range(
        "The rules have changed. Exams run from 10 to 14 November.",
        "2025-11-10",
        "2025-11-14",
    );
}

#[test]
fn two_days_of_meetings_without_hours_are_one_event() {
    assert_range(
        "Parent consultations are on 11 and 12 November.",
        "2025-11-11",
        "2025-11-12",
    );
}

#[test]
fn a_rejected_weekly_interval_makes_no_series() {
    assert_range(
        "Instead of weekly lessons, Year 3 swimming runs daily from 10 to 21 November.",
        "2025-11-10",
        "2025-11-21",
    );
}

#[test]
fn the_last_days_to_pay_are_no_duration() {
    let items = extract_all("The museum trip is on 3 November. Last three days to pay!");
    assert_eq!(items[0].end_date, None);
}

#[test]
fn a_timed_return_ends_the_event_that_departed() {
    assert_range(
        "Activity week\nMonday 10 November - Departure at 7.30am\nFriday 14 November - Return at 4pm",
        "2025-11-10",
        "2025-11-14",
    );
}

#[test]
fn the_time_to_have_everyone_in_school_starts_a_stay() {
    assert_range(
        "Year 6 residential\n\nWe need everyone in school by 8.15am on 10 November. We get back at 5pm on 14 November.",
        "2025-11-10",
        "2025-11-14",
    );
}

#[test]
fn consecutive_days_of_one_clause_are_one_event_under_any_name() {
    assert_range(
        "High school induction\n\nPupils spend Thursday 13th and Friday 14th November at their new schools.",
        "2025-11-13",
        "2025-11-14",
    );
}
