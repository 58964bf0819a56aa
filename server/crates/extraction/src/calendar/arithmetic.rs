//! Counts days, weeks and months without overflow.

use chrono::{Datelike, Months, NaiveDate, TimeDelta, Weekday};

pub(super) const MONDAY_TO_FRIDAY_DAYS: i64 = 4;

pub(super) fn add_days(date: NaiveDate, day_count: i64) -> Option<NaiveDate> {
    date.checked_add_signed(TimeDelta::days(day_count))
}

/// The first `weekday` on or after `date`.
pub(super) fn find_weekday_from(date: NaiveDate, weekday: Weekday) -> Option<NaiveDate> {
    add_days(date, weekday.days_since(date.weekday()).into())
}

/// The first `weekday` after `date`.
pub(super) fn find_weekday_after(date: NaiveDate, weekday: Weekday) -> Option<NaiveDate> {
    find_weekday_from(date.succ_opt()?, weekday)
}

/// The last day of the first `month` that has not ended before `date`.
pub(super) fn find_month_end(date: NaiveDate, month: u32) -> Option<NaiveDate> {
    date.with_day(1)?
        .checked_add_months(Months::new((month + 12 - date.month()) % 12 + 1))?
        .pred_opt()
}

/// Day number `day` of the month that is `month_count` months after that of `date`.
pub(super) fn find_day_of_month(date: NaiveDate, month_count: u32, day: u32) -> Option<NaiveDate> {
    date.with_day(1)?
        .checked_add_months(Months::new(month_count))?
        .with_day(day)
}

/// The `ordinal`th `weekday`, or else the last, of the first `month` that has not ended before `date`.
pub(super) fn find_weekday_of_month(
    date: NaiveDate,
    weekday: Weekday,
    ordinal: Option<u8>,
    month: u32,
) -> Option<NaiveDate> {
    let month_end = find_month_end(date, month)?;
    match ordinal {
        Some(ordinal) => {
            NaiveDate::from_weekday_of_month_opt(month_end.year(), month, weekday, ordinal)
        }
        None => find_weekday_from(add_days(month_end, -6)?, weekday),
    }
}

pub(super) fn find_monday(date: NaiveDate) -> Option<NaiveDate> {
    add_days(date, -i64::from(date.weekday().num_days_from_monday()))
}

pub fn is_weekend(date: NaiveDate) -> bool {
    matches!(date.weekday(), Weekday::Sat | Weekday::Sun)
}
