//! Weekly and fortnightly series.

use bookbag_extraction::{Recurrence, expand_series};

use crate::support::*;

const WEEKLY: Recurrence = Recurrence {
    interval_weeks: 1,
    last_date: None,
};

#[test]
fn every_tuesday_starts_on_the_next_tuesday() {
    let item = extract_one("PE every Tuesday");
    assert_eq!(
        (item.date, item.recurrence),
        (Some(parse_date("2025-10-21")), Some(WEEKLY))
    );
}

#[test]
fn a_number_of_weeks_sets_the_last_date() {
    let item = extract_one("Chess club is on Tuesdays from 4 November, for 3 weeks.");
    assert_eq!(
        item.recurrence.unwrap().last_date,
        Some(parse_date("2025-11-18"))
    );
}

#[test]
fn a_series_without_an_end_runs_for_twelve_weeks() {
    assert_eq!(
        expand_series(parse_date("2025-11-04"), WEEKLY, &[]).len(),
        12
    );
}

#[test]
fn a_fortnightly_series_stops_at_its_end() {
    let recurrence = Recurrence {
        interval_weeks: 2,
        last_date: Some(parse_date("2025-11-30")),
    };
    assert_eq!(
        expand_series(parse_date("2025-11-04"), recurrence, &[]),
        ["2025-11-04", "2025-11-18"].map(parse_date)
    );
}

#[test]
fn a_series_skips_closures() {
    let half_term = parse_date("2025-10-27")..=parse_date("2025-10-31");
    assert_eq!(
        expand_series(parse_date("2025-10-21"), WEEKLY, &[half_term])[..2],
        ["2025-10-21", "2025-11-04"].map(parse_date)
    );
}

#[test]
fn a_series_for_this_half_term_ends_before_the_holiday() {
    let items = extract_all("Choir is every Thursday this half term. Half term is 17-21 November.");
    assert_eq!(
        items[0].recurrence.unwrap().last_date,
        Some(parse_date("2025-11-16"))
    );
}

#[test]
fn a_series_for_this_term_runs_past_half_term_to_the_last_day() {
    let items = extract_all(
        "Choir is every Thursday this term. Half term is 27-31 October. We break up on 19 December.",
    );
    assert_eq!(
        items[0].recurrence.unwrap().last_date,
        Some(parse_date("2025-12-19"))
    );
}
