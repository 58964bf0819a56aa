//! One dated instance of an event, in the household's local time.

use chrono::{NaiveDate, NaiveDateTime, NaiveTime, TimeDelta, Timelike};
use chrono_tz::Tz;

use crate::event::Event;
use crate::moment::Moment;

const UNTITLED_EVENT: &str = "School event";

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Occurrence {
    /// Unique in the feed, and the same in each fetch. It is the UID for a single event, and adds
    /// the original date for an instance of a series, so that it survives a move.
    pub key: String,
    /// Shared by the instances of a recurring event.
    pub series_key: Option<String>,
    /// 1 to 120 characters, on one line.
    pub title: String,
    pub date: NaiveDate,
    /// The last day of a multi-day event, inclusive.
    pub end_date: Option<NaiveDate>,
    /// `None` for an all-day event.
    pub start_time: Option<NaiveTime>,
    pub end_time: Option<NaiveTime>,
    /// Plain text of at most 2,000 characters.
    pub notes: Option<String>,
    /// At most 200 characters.
    pub location: Option<String>,
    pub categories: Vec<String>,
    pub is_cancelled: bool,
}

impl Occurrence {
    /// The instance of `event` at `start`. An override takes what it omits from `master`.
    pub(crate) fn new(event: &Event, master: &Event, start: Moment, zone: Tz) -> Self {
        let is_same_kind = event.start.get_zone().is_some() == master.start.get_zone().is_some();
        let duration = event.duration.or(master.duration.filter(|_| is_same_kind));
        let end = duration.map(|duration| start.with_wall_clock(start.to_wall_clock() + duration));
        let span = Span::new(start, end, event.is_marked_all_day, zone);
        let title = event.title.as_ref().or(master.title.as_ref());
        let categories = match event.categories.as_slice() {
            [] => &master.categories,
            _ => &event.categories,
        };
        Self {
            key: String::new(),
            series_key: None,
            title: title.map_or(UNTITLED_EVENT, String::as_str).to_owned(),
            date: span.first_date,
            end_date: Some(span.last_date).filter(|date| *date > span.first_date),
            start_time: span.start_time,
            end_time: span.end_time,
            notes: event.notes.clone().or_else(|| master.notes.clone()),
            location: event.location.clone().or_else(|| master.location.clone()),
            categories: categories.clone(),
            is_cancelled: event.is_cancelled || master.is_cancelled,
        }
    }
}

struct Span {
    first_date: NaiveDate,
    last_date: NaiveDate,
    start_time: Option<NaiveTime>,
    end_time: Option<NaiveTime>,
}

impl Span {
    fn new(start: Moment, end: Option<Moment>, is_marked_all_day: bool, zone: Tz) -> Self {
        let get_bounds = |zone| {
            let end = end.map(|end| end.to_wall_clock_in(zone));
            (start.to_wall_clock_in(zone), end)
        };
        let (local_bounds, own_bounds) = (get_bounds(Some(zone)), get_bounds(None));
        // Producers write whole days as midnight to midnight, in local time or in UTC.
        let all_day_bounds = [local_bounds, own_bounds]
            .into_iter()
            .find(|(start, end)| covers_whole_days(*start, *end))
            .or(is_marked_all_day.then_some(local_bounds));
        let (start, end) = all_day_bounds.unwrap_or(local_bounds);
        // An end at midnight belongs to the day before.
        let end = end.map(|end| match end.time() {
            NaiveTime::MIN => end - TimeDelta::minutes(1),
            _ => end,
        });
        let is_timed = all_day_bounds.is_none();
        Self {
            first_date: start.date(),
            last_date: end.unwrap_or(start).date(),
            start_time: is_timed.then_some(start.time()),
            end_time: end
                .filter(|end| is_timed && *end > start)
                .map(|end| end.time()),
        }
    }
}

fn covers_whole_days(start: NaiveDateTime, end: Option<NaiveDateTime>) -> bool {
    start.time() == NaiveTime::MIN
        && end.is_none_or(|end| matches!((end.hour(), end.minute()), (0, 0) | (23, 59)))
}
