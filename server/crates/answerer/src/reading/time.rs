//! Tells what part each time of a sentence plays.

use bookbag_extraction::{TimeRange, find_times};
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};

use super::{DateMention, DateRole, keep_end, keep_start, list_surroundings};
use crate::language::{Cue, Cues};

/// A new time that is further than this from every old one replaces none of them.
const MAX_TIME_SHIFT: TimeDelta = TimeDelta::minutes(90);
const ROLE_CUES: [Cue; 4] = [Cue::Arrival, Cue::Beginning, Cue::Ending, Cue::Departure];

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum TimeRole {
    Start,
    Departure,
    Arrival,
    End,
    /// Both a start and an end.
    Range,
    Deadline,
}

#[derive(Debug, Clone)]
pub struct TimeMention {
    pub times: TimeRange,
    pub role: TimeRole,
    /// Whether a cue gives the role. Otherwise it is a start by default.
    pub is_role_stated: bool,
    pub offset: usize,
}

impl TimeMention {
    pub fn measure_shift(&self, other: &Self) -> TimeDelta {
        (self.times.start - other.times.start).abs()
    }

    /// Whether one may replace the other.
    pub fn is_near(&self, other: &Self) -> bool {
        self.measure_shift(other) <= MAX_TIME_SHIFT
    }
}

pub fn read_times(text: &str, cues: &Cues, dates: &[DateMention]) -> Vec<TimeMention> {
    let mut found = find_times(text);
    found.retain(|time| !cues.has_within(Cue::ContactHours, &(0..time.span.start)));
    let has_only = |role: DateRole| !dates.is_empty() && dates.iter().all(|date| date.role == role);
    let ends_term = dates.iter().any(|date| date.role == DateRole::TermEnd);
    let surroundings = list_surroundings(found.iter().map(|time| &time.span), text);
    let mentions = found
        .iter()
        .zip(surroundings)
        .map(|(time, (before, after))| {
            let cue = cues
                .find_last(&ROLE_CUES, &keep_end(&before, 90))
                .or_else(|| {
                    // In "9.30 until 11.30", the word belongs to the second time.
                    let is_last = after.end == text.len() || after.len() > " until about ".len();
                    cues.find_first(&ROLE_CUES, &keep_start(&after, 3))
                        .filter(|_| is_last)
                });
            let role = match cue {
                _ if time.value.end.is_some() => TimeRole::Range,
                _ if has_only(DateRole::Deadline) => TimeRole::Deadline,
                // "The assembly is at 9.30am, which is also the last day" gives no finishing time.
                _ if ends_term && !cues.has_within(Cue::TermEnd, &(time.span.end..text.len())) => {
                    TimeRole::End
                }
                Some(Cue::Ending) => TimeRole::End,
                Some(Cue::Departure) => TimeRole::Departure,
                Some(Cue::Arrival) if cues.has_within(Cue::Homeward, &before) => TimeRole::End,
                Some(Cue::Arrival) => TimeRole::Arrival,
                _ => TimeRole::Start,
            };
            TimeMention {
                times: time.value,
                role,
                is_role_stated: role != TimeRole::Start || cue.is_some(),
                offset: time.span.start,
            }
        });
    mentions.collect()
}

#[cfg(test)]
mod tests {
    use super::{TimeRole::*, *};
    use crate::language::split_words;

    fn list_roles(text: &str) -> Vec<TimeRole> {
        read_times(text, &Cues::find(&split_words(text)), &[])
            .iter()
            .map(|time| time.role)
            .collect()
    }

    #[test]
    fn tells_a_departure_from_a_return() {
        assert_eq!(
            list_roles("We leave at 8.50am and will be back at 4.15pm."),
            [Departure, End]
        );
    }

    #[test]
    fn a_collection_is_an_end() {
        assert_eq!(list_roles("Please collect from the hall at 4.15pm."), [End]);
    }
}
