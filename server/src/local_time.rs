//! Conversions between instants and a household's local dates and times.

use chrono::{DateTime, NaiveDate, NaiveTime, TimeDelta, TimeZone, Timelike, Utc};
use chrono_tz::Tz;

pub fn to_local_date(instant: DateTime<Utc>, time_zone: Tz) -> NaiveDate {
    instant.with_timezone(&time_zone).date_naive()
}

/// A time that a clock change repeats is its first occurrence. One that it skips moves forward.
pub fn to_instant(date: NaiveDate, time: NaiveTime, time_zone: Tz) -> DateTime<Utc> {
    let mut local = date.and_time(time);
    loop {
        if let Some(instant) = time_zone.from_local_datetime(&local).earliest() {
            return instant.to_utc();
        }
        local += TimeDelta::hours(1);
    }
}

pub fn to_start_of_day(date: NaiveDate, time_zone: Tz) -> DateTime<Utc> {
    to_instant(date, NaiveTime::MIN, time_zone)
}

/// As a parent writes it: "9am", "3:15pm".
pub fn format_time(time: NaiveTime) -> String {
    time.format(if time.minute() == 0 {
        "%-I%P"
    } else {
        "%-I:%M%P"
    })
    .to_string()
}

#[cfg(test)]
mod tests {
    use chrono_tz::Europe::London;

    use super::*;

    #[test]
    fn summer_midnight_is_an_hour_before_utc_midnight() {
        let instant = to_start_of_day("2026-06-15".parse().unwrap(), London);
        assert_eq!(instant.to_rfc3339(), "2026-06-14T23:00:00+00:00");
    }

    #[test]
    fn skipped_time_moves_forward() {
        let instant = to_instant(
            "2026-03-29".parse().unwrap(),
            "01:30".parse().unwrap(),
            London,
        );
        assert_eq!(instant.to_rfc3339(), "2026-03-29T01:30:00+00:00");
    }
}
