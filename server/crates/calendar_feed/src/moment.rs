//! An iCalendar date or date-time value.

use calcard::common::PartialDateTime;
use chrono::{DateTime, NaiveDate, NaiveDateTime, NaiveTime, Offset, TimeDelta, TimeZone};
use chrono_tz::Tz;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub enum Moment {
    Date(NaiveDate),
    DateTime(DateTime<Tz>),
}

impl Moment {
    /// `local_zone` applies to a time with no offset. A time with one is expressed in `utc_zone`.
    pub fn from_value(value: &PartialDateTime, local_zone: Tz, utc_zone: Tz) -> Option<Self> {
        let parsed = value.to_date_time()?;
        Some(match (value.hour, parsed.offset) {
            (None, _) => Self::Date(parsed.date_time.date()),
            (_, None) => Self::DateTime(resolve_local_time(parsed.date_time, local_zone)),
            (_, Some(offset)) => {
                Self::DateTime(utc_zone.from_utc_datetime(&(parsed.date_time - offset)))
            }
        })
    }

    pub fn get_zone(self) -> Option<Tz> {
        match self {
            Self::Date(_) => None,
            Self::DateTime(date_time) => Some(date_time.timezone()),
        }
    }

    /// The wall-clock time in the value's own zone; midnight for a date.
    pub fn to_wall_clock(self) -> NaiveDateTime {
        match self {
            Self::Date(date) => date.and_time(NaiveTime::MIN),
            Self::DateTime(date_time) => date_time.naive_local(),
        }
    }

    /// The wall-clock time in `zone`, or in the value's own zone when `zone` is `None`.
    pub fn to_wall_clock_in(self, zone: Option<Tz>) -> NaiveDateTime {
        match (self, zone) {
            (Self::DateTime(date_time), Some(zone)) => date_time.with_timezone(&zone).naive_local(),
            _ => self.to_wall_clock(),
        }
    }

    /// A value of the same kind and zone at `wall_clock`.
    pub fn with_wall_clock(self, wall_clock: NaiveDateTime) -> Self {
        match self.get_zone() {
            None => Self::Date(wall_clock.date()),
            Some(zone) => Self::DateTime(resolve_local_time(wall_clock, zone)),
        }
    }
}

/// RFC 5545 section 3.3.5: a repeated time means its first instance, and a skipped time takes the
/// offset from before the gap.
fn resolve_local_time(wall_clock: NaiveDateTime, zone: Tz) -> DateTime<Tz> {
    zone.from_local_datetime(&wall_clock)
        .earliest()
        .unwrap_or_else(|| {
            let offset = zone.offset_from_utc_datetime(&(wall_clock - TimeDelta::days(1)));
            zone.from_utc_datetime(&(wall_clock - offset.fix()))
        })
}
