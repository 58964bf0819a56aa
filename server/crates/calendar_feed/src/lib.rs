//! Reads dated occurrences from an iCalendar feed. No IO and no clock.
//!
//! The stages are `content_lines` (repair the text), `event` (read each VEVENT), `recurrence`
//! (expand one rule) and `series` (apply overrides and assign keys).

mod content_lines;
mod event;
mod moment;
mod occurrence;
mod recurrence;
mod series;
mod text;
mod time_zone;

use std::collections::HashSet;

use chrono::{Months, NaiveDate};
use chrono_tz::Tz;

pub use occurrence::Occurrence;

/// How far ahead `DateWindow::starting_on` reaches.
const WINDOW_LENGTH: Months = Months::new(18);
/// The most occurrences that one feed may have inside the window.
pub const MAX_OCCURRENCE_COUNT: usize = 10_000;

/// An inclusive range of local dates.
#[derive(Debug, Clone, Copy)]
pub struct DateWindow {
    pub first_date: NaiveDate,
    pub last_date: NaiveDate,
}

impl DateWindow {
    /// The 18 months from `first_date`.
    pub fn starting_on(first_date: NaiveDate) -> Self {
        Self {
            first_date,
            last_date: first_date + WINDOW_LENGTH,
        }
    }

    fn overlaps(&self, occurrence: &Occurrence) -> bool {
        occurrence.date <= self.last_date
            && occurrence.end_date.unwrap_or(occurrence.date) >= self.first_date
    }
}

#[derive(Debug, Clone, Default)]
pub struct Feed {
    /// The occurrences that overlap the window, in order of start.
    pub occurrences: Vec<Occurrence>,
    /// The number of VEVENT components, inside the window or not, malformed ones included.
    pub event_count: usize,
    pub skipped_events: SkippedEvents,
    /// Whether the text ends before `END:VCALENDAR`.
    pub is_truncated: bool,
}

impl Feed {
    /// Whether an occurrence from an earlier fetch may be in a part that could not be read, so
    /// that its absence from `occurrences` does not show that it was removed.
    pub fn may_have_skipped(&self, key: &str, title: &str) -> bool {
        self.is_truncated
            || self.skipped_events.titles.contains(title)
            || (self.skipped_events.key_prefixes).contains(series::get_key_prefix(key))
    }
}

/// The events whose start or recurrence rule could not be read.
#[derive(Debug, Clone, Default)]
pub struct SkippedEvents {
    pub count: usize,
    key_prefixes: HashSet<String>,
    titles: HashSet<String>,
}

impl SkippedEvents {
    fn add(&mut self, uid: Option<&str>, title: Option<&str>) {
        self.count += 1;
        self.key_prefixes.extend(uid.map(series::encode_uid));
        self.titles.extend(title.map(str::to_owned));
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, thiserror::Error)]
pub enum ParseError {
    #[error("the text has no BEGIN:VCALENDAR line")]
    NotACalendar,
    #[error("the feed exceeds the limit on occurrences or on recurrence expansion")]
    TooManyOccurrences,
}

/// Reads the occurrences of `bytes` that overlap `window`, as local times in `time_zone`.
pub fn parse_feed(bytes: &[u8], time_zone: Tz, window: DateWindow) -> Result<Feed, ParseError> {
    let document = content_lines::normalise_document(bytes).ok_or(ParseError::NotACalendar)?;
    let mut skipped_events = SkippedEvents::default();
    let events = event::parse_events(&document.text, time_zone, window, &mut skipped_events);
    Ok(Feed {
        occurrences: series::expand_events(&events, time_zone, window)?,
        event_count: events.len() + skipped_events.count,
        skipped_events,
        is_truncated: document.is_truncated,
    })
}
