//! How dates resolve, and when they need review.

use bookbag_extraction::{Letter, ReviewReason, extract_items};

use crate::support::*;

#[test]
fn a_list_without_years_crosses_new_year() {
    assert_eq!(
        summarise_items("19 Dec Carol service\n6 Jan Book fair"),
        ["2025-12-19 Carol service", "2026-01-06 Book fair"]
    );
}

#[test]
fn past_events_and_the_date_of_the_letter_are_not_items() {
    assert_eq!(
        extract_all("20 October 2025\nDear parents,\nThe disco on 3 October raised £200."),
        []
    );
}

#[test]
fn a_weekday_in_the_past_tense_is_not_an_item() {
    assert_eq!(
        extract_all("Our netball team won their match on Tuesday."),
        []
    );
}

#[test]
fn tomorrow_counts_from_the_local_day_of_receipt() {
    let letter = Letter {
        received_at: "2025-10-20T23:30:00Z".parse().unwrap(),
        ..build_letter("The book fair is tomorrow.")
    };
    assert_eq!(
        take_only(extract_items(&letter, &build_household())).date,
        Some(parse_date("2025-10-22"))
    );
}

#[test]
fn a_wrong_weekday_offers_both_dates() {
    let review = extract_one("The disco is on Thursday 14 November.")
        .review
        .unwrap();
    assert_eq!(review.reason, ReviewReason::WeekdayMismatch);
    assert_eq!(
        review.candidate_dates,
        [parse_date("2025-11-14"), parse_date("2025-11-13")]
    );
}

#[test]
fn next_friday_in_the_same_week_is_ambiguous() {
    assert_eq!(
        get_reason(&extract_one("The disco is next Friday.")),
        Some(ReviewReason::AmbiguousDate)
    );
}

#[test]
fn a_relative_date_in_an_older_letter_offers_both_dates() {
    let letter = Letter {
        original_date: Some(parse_date("2025-10-16")),
        ..build_letter("The disco is tomorrow.")
    };
    let review = take_only(extract_items(&letter, &build_household()))
        .review
        .unwrap();
    assert_eq!(review.reason, ReviewReason::StaleRelativeDate);
    assert_eq!(
        review.candidate_dates,
        [parse_date("2025-10-21"), parse_date("2025-10-17")]
    );
}

#[test]
fn a_provisional_date_needs_review() {
    assert_eq!(
        get_reason(&extract_one("Sports day: 12 June (tbc)")),
        Some(ReviewReason::ToBeConfirmed)
    );
}

#[test]
fn a_subject_that_contradicts_the_body_needs_review() {
    let letter = Letter {
        subject: Some("Fwd: Book fair 5 November"),
        ..build_letter("The book fair is on 6 November.")
    };
    assert_eq!(
        get_reason(&take_only(extract_items(&letter, &build_household()))),
        Some(ReviewReason::AmbiguousDate)
    );
}

#[test]
fn consecutive_closure_days_are_one_event() {
    assert_eq!(
        extract_one("INSET days: 3 and 4 November").end_date,
        Some(parse_date("2025-11-04"))
    );
}

#[test]
fn a_term_is_its_first_day_and_its_last_day() {
    assert_eq!(
        summarise_items("Spring term: 5 January - 27 March"),
        [
            "2026-01-05 Spring term starts",
            "2026-03-27 Spring term ends"
        ]
    );
}

#[test]
fn a_deadline_counts_back_from_its_event() {
    let items = extract_all("The museum trip is on 20 November. Please pay one week before.");
    assert_eq!(items[1].date, Some(parse_date("2025-11-13")));
}

#[test]
fn saturday_week_is_a_week_later_and_needs_review() {
    let item = extract_one("Saturday week is our Christmas fair.");
    assert_eq!(
        (item.date, get_reason(&item)),
        (
            Some(parse_date("2025-11-01")),
            Some(ReviewReason::AmbiguousDate)
        )
    );
}

#[test]
fn today_in_a_diary_cell_is_the_day_of_its_row() {
    assert_eq!(
        summarise_items("Friday 7 November\nBook fair\nMonday 17 November\nChildren return today"),
        ["2025-11-07 Book fair", "2025-11-17 Children return"]
    );
}

#[test]
fn today_below_the_date_of_the_letter_is_the_day_of_receipt() {
    let item = extract_one("Monday 20 October 2025\nFootball club is cancelled today.");
    assert_eq!(item.date, Some(parse_date("2025-10-20")));
}

#[test]
fn possessive_weekday_dates_a_coming_event() {
    let item = extract_one("Amy will get her badge in Friday's assembly at 2.45.");
    assert_eq!(item.date, Some(parse_date("2025-10-24")));
}

#[test]
fn a_bare_day_in_a_new_paragraph_ignores_an_incidental_month() {
    let items = extract_all(
        "The disco is on 24 October. The panto is on 12 December.\n\nThe bake sale is on the 28th.",
    );
    assert_eq!(items.last().unwrap().date, Some(parse_date("2025-10-28")));
}

#[test]
fn a_weekday_after_a_themed_week_falls_in_that_week() {
    let items = extract_all("Arts Week is 10-14 November. On Thursday there is a concert at 6pm.");
    assert_eq!(items.last().unwrap().date, Some(parse_date("2025-11-13")));
}

#[test]
fn a_month_that_ends_an_introduction_governs_the_rows() {
    assert_eq!(
        summarise_items("And in December:\n4th - Disco\n11th - Book fair"),
        ["2025-12-04 Disco", "2025-12-11 Book fair"]
    );
}

#[test]
fn a_class_code_under_a_month_heading_is_no_day() {
    assert_eq!(
        extract_one("November 2025\n3DN swimming gala - 20 November").date,
        Some(parse_date("2025-11-20"))
    );
}
