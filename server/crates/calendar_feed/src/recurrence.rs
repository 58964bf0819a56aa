//! Expands recurrence rules in wall-clock time, within a budget of work.

use calcard::icalendar::{ICalendarFrequency, ICalendarRecurrenceRule};
use chrono::{Days, NaiveDateTime, TimeDelta, TimeZone};
use chrono_tz::Tz;
use rrule::{RRule, RRuleSet, Unvalidated};

use crate::moment::Moment;
use crate::{DateWindow, ParseError};

/// The work that one feed may cause, counted in days scanned and instances generated.
const FEED_BUDGET: u64 = 10_000_000;
/// The charge for a rule that matches no further date, which rrule scans up to its own limit.
const EXHAUSTED_RULE_COST: u64 = 1_000_000;

pub struct Budget(u64);

impl Budget {
    pub fn new() -> Self {
        Self(FEED_BUDGET)
    }

    pub fn charge_cost(&mut self, cost: u64) -> Result<(), ParseError> {
        self.0 = (self.0.checked_sub(cost)).ok_or(ParseError::TooManyOccurrences)?;
        Ok(())
    }
}

#[derive(Debug)]
pub struct Rule {
    /// The rule without UNTIL and COUNT, which are applied here: rrule rejects a date UNTIL on a
    /// timed rule, and does not count a DTSTART that the rule does not match.
    pattern: RRule<Unvalidated>,
    /// The last wall-clock time at which an instance may start.
    until: Option<NaiveDateTime>,
    count: Option<u32>,
}

impl Rule {
    /// Returns `None` for an invalid rule, and for one that repeats by hours, minutes or seconds.
    pub fn from_value(value: &ICalendarRecurrenceRule, zone: Tz) -> Option<Self> {
        use ICalendarFrequency::{Hourly, Minutely, Secondly};
        if matches!(value.freq, Hourly | Minutely | Secondly)
            || value.byminute.len() > 1
            || value.bysecond.len() > 1
        {
            return None;
        }
        let until = match &value.until {
            Some(until) => Some(match Moment::from_value(until, zone, zone)? {
                Moment::Date(date) => date.and_hms_opt(23, 59, 59)?,
                Moment::DateTime(date_time) => date_time.naive_local(),
            }),
            None => None,
        };
        let pattern = ICalendarRecurrenceRule {
            until: None,
            count: None,
            rscale: None,
            skip: None,
            ..value.clone()
        };
        let rule = Self {
            pattern: pattern.to_string().parse().ok()?,
            until,
            count: value.count,
        };
        // Without UNTIL, validity does not depend on the start.
        rule.build_set(NaiveDateTime::default())?;
        Some(rule)
    }

    /// Returns the instances after `start` that lie from `earliest` to `latest`.
    pub fn expand(
        &self,
        start: NaiveDateTime,
        (earliest, latest): (NaiveDateTime, NaiveDateTime),
        budget: &mut Budget,
    ) -> Result<Vec<NaiveDateTime>, ParseError> {
        let latest = self.until.map_or(latest, |until| until.min(latest));
        let mut instances = Vec::new();
        let Some(set) = self.build_set(start).filter(|_| earliest <= latest) else {
            return Ok(instances);
        };
        let mut generated = (set.into_iter())
            .map(|instance| instance.naive_utc())
            .filter(|instance| *instance > start);
        let mut previous_instance = start;
        for _ in 1..self.count.unwrap_or(u32::MAX) {
            let Some(instance) = generated.next() else {
                budget.charge_cost(EXHAUSTED_RULE_COST)?;
                break;
            };
            budget.charge_cost(1 + (instance - previous_instance).num_days().unsigned_abs())?;
            if instance > latest {
                break;
            }
            if instance >= earliest {
                instances.push(instance);
            }
            previous_instance = instance;
        }
        Ok(instances)
    }

    /// Labels the wall-clock start as UTC, so that rrule meets no clock change.
    fn build_set(&self, start: NaiveDateTime) -> Option<RRuleSet> {
        let start = rrule::Tz::UTC.from_utc_datetime(&start);
        Some(self.pattern.clone().build(start).ok()?.limit())
    }
}

/// The wall-clock range in which an instance must start to be able to overlap `window`.
pub fn get_search_range(window: DateWindow, duration: TimeDelta) -> (NaiveDateTime, NaiveDateTime) {
    /// Covers zone differences, and a THISANDFUTURE override that moves instances into the window.
    const MARGIN: Days = Days::new(31);
    (
        NaiveDateTime::from(window.first_date - MARGIN) - duration,
        NaiveDateTime::from(window.last_date + MARGIN),
    )
}
