//! Turns a weekly or fortnightly series into its dates.

use std::ops::RangeInclusive;

use chrono::{Days, NaiveDate};

use crate::Recurrence;

/// The length of a series whose letter states no end.
const DEFAULT_WEEK_COUNT: u64 = 12;
/// The limit for a stated end, so that a misread year cannot fill the plan.
const MAX_WEEK_COUNT: u64 = 53;

/// Returns the dates of a series from `first_date` to its stated end, or else for 12 weeks.
/// Dates inside `closures` are skipped.
pub fn expand_series(
    first_date: NaiveDate,
    recurrence: Recurrence,
    closures: &[RangeInclusive<NaiveDate>],
) -> Vec<NaiveDate> {
    let (week_count, last_date) = match recurrence.last_date {
        Some(last_date) => (MAX_WEEK_COUNT, last_date.max(first_date)),
        None => (DEFAULT_WEEK_COUNT, NaiveDate::MAX),
    };
    (0..week_count)
        .step_by(usize::from(recurrence.interval_weeks.max(1)))
        .filter_map(|week| first_date.checked_add_days(Days::new(7 * week)))
        .take_while(|date| *date <= last_date)
        .filter(|date| !closures.iter().any(|closure| closure.contains(date)))
        .collect()
}
