//! An item's local dates and times, and the instants that are stored for them.

use bookbag_extraction::needs_preparation;
use chrono::{DateTime, Days, NaiveDate, NaiveTime, TimeDelta, Utc};
use chrono_tz::Tz;

use crate::entity::plan_item::{Field, ItemType, Model};
use crate::local_time::{to_instant, to_local_date, to_start_of_day};

/// When a deadline with no time is due.
const END_OF_DAY: NaiveTime = NaiveTime::from_hms_opt(23, 59, 0).unwrap();

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct LocalSchedule {
    pub date: NaiveDate,
    /// The last day, inclusive, when it is later than `date`.
    pub end_date: Option<NaiveDate>,
    /// `None` for an all-day item.
    pub start_time: Option<NaiveTime>,
    pub end_time: Option<NaiveTime>,
}

impl LocalSchedule {
    pub fn get_last_date(&self) -> NaiveDate {
        self.end_date.unwrap_or(self.date)
    }

    /// A timed event over several days with no end time ends with its last day.
    fn get_end_at(&self, time_zone: Tz) -> Option<DateTime<Utc>> {
        let last_date = self.get_last_date();
        match (self.start_time, self.end_time, self.end_date) {
            (Some(_), Some(end_time), _) => Some(to_instant(last_date, end_time, time_zone)),
            (Some(_), None, None) => None,
            _ => Some(to_start_of_day(last_date + Days::new(1), time_zone)),
        }
    }
}

/// `None` for an item with no date.
pub fn get_schedule(item: &Model, time_zone: Tz) -> Option<LocalSchedule> {
    let to_local_time = |instant: DateTime<Utc>| instant.with_timezone(&time_zone).time();
    let scheduled_at = item.get_scheduled_at()?;
    let date = to_local_date(scheduled_at, time_zone);
    let end_at = item.end_at.filter(|_| item.item_type == ItemType::Event);
    let last_date = end_at.map(|end_at| to_local_date(end_at - TimeDelta::seconds(1), time_zone));
    Some(LocalSchedule {
        date,
        end_date: last_date.filter(|&last_date| last_date > date),
        start_time: (!item.all_day).then(|| to_local_time(scheduled_at)),
        end_time: end_at
            .map(to_local_time)
            .filter(|&time| !item.all_day && time != NaiveTime::MIN),
    })
}

pub fn set_schedule(item: &mut Model, schedule: LocalSchedule, time_zone: Tz) {
    let to_scheduled_at = |default_time| {
        to_instant(
            schedule.date,
            schedule.start_time.unwrap_or(default_time),
            time_zone,
        )
    };
    item.all_day = schedule.start_time.is_none();
    if item.item_type == ItemType::Event {
        let start_at = to_scheduled_at(NaiveTime::MIN);
        item.start_at = Some(start_at);
        item.end_at = schedule
            .get_end_at(time_zone)
            .filter(|&end_at| end_at > start_at);
    } else {
        item.start_at = None;
        item.end_at = None;
        item.due_at = Some(to_scheduled_at(END_OF_DAY));
    }
}

/// Whether a member has chosen the item's date or time.
pub fn is_schedule_edited(item: &Model) -> bool {
    item.is_edited(Field::Schedule) || item.is_edited(Field::DueAt)
}

/// An event is due at its start if it needs preparation, and is otherwise never due.
pub fn derive_due_at(item: &mut Model) {
    if item.item_type == ItemType::Event {
        let is_due = needs_preparation(&item.title, item.notes.as_deref(), item.amount_pence);
        item.due_at = item.start_at.filter(|_| is_due);
    }
}
