//! Combines the events that share a UID into occurrences, and gives each a stable key.
//!
//! A key is `UID`, then `#` and a hash of the title when the UID is missing or reused, then `#`
//! and the original date unless the UID alone identifies the occurrence.

use std::collections::{BTreeMap, BTreeSet, HashMap, HashSet};

use chrono::{NaiveDate, NaiveDateTime, NaiveTime};
use chrono_tz::Tz;
use sha2::{Digest, Sha256};

use crate::event::Event;
use crate::moment::Moment;
use crate::recurrence::{Budget, get_search_range};
use crate::{DateWindow, MAX_OCCURRENCE_COUNT, Occurrence, ParseError};

const KEY_SEPARATOR: char = '#';
const MAX_PLAIN_UID_LENGTH: usize = 200;

/// The UID as it appears in a key: itself, or a hash when it is long or has awkward characters.
pub fn encode_uid(uid: &str) -> String {
    let has_reserved_character =
        uid.contains(|character: char| character == KEY_SEPARATOR || character.is_control());
    if has_reserved_character || uid.len() > MAX_PLAIN_UID_LENGTH {
        hash_text(uid)
    } else {
        uid.to_owned()
    }
}

/// The encoded UID at the start of `key`.
pub fn get_key_prefix(key: &str) -> &str {
    key.split(KEY_SEPARATOR).next().unwrap_or(key)
}

fn hash_text(text: &str) -> String {
    format!("{:.16x}", Sha256::digest(text))
}

pub fn expand_events(
    events: &[Event],
    zone: Tz,
    window: DateWindow,
) -> Result<Vec<Occurrence>, ParseError> {
    let mut events_by_uid: BTreeMap<Option<&str>, Vec<&Event>> = BTreeMap::new();
    for event in events {
        let uid = event.uid.as_deref();
        events_by_uid.entry(uid).or_default().push(event);
    }
    let mut expansion = Expansion {
        zone,
        window,
        budget: Budget::new(),
        occurrences: Vec::new(),
    };
    for (uid, events) in events_by_uid {
        expansion.add_group(&Group::new(uid, events))?;
    }
    let mut occurrences = make_keys_unique(expansion.occurrences);
    occurrences.sort_by_key(|occurrence| (occurrence.date, occurrence.start_time));
    Ok(occurrences)
}

/// The events with one UID, or all those with none.
struct Group<'a> {
    uid: Option<&'a str>,
    masters: Vec<&'a Event>,
    /// The latest revision of each override, with its RECURRENCE-ID, in order of that value.
    overrides: Vec<(Moment, &'a Event)>,
}

impl<'a> Group<'a> {
    fn new(uid: Option<&'a str>, mut events: Vec<&'a Event>) -> Self {
        events.sort_by_key(|event| event.sequence);
        let mut masters = Vec::new();
        let mut overrides = HashMap::new();
        for event in events {
            match event.recurrence_id.filter(|_| uid.is_some()) {
                Some(recurrence_id) => {
                    overrides.insert(recurrence_id, event);
                }
                None => masters.push(event),
            }
        }
        // Distinct SEQUENCE values mark revisions of one event. Equal ones mark a reused UID.
        if uid.is_some() && masters.is_sorted_by(|left, right| left.sequence < right.sequence) {
            masters = masters.pop().into_iter().collect();
        }
        let mut overrides: Vec<_> = overrides.into_iter().collect();
        overrides.sort_by_key(|(recurrence_id, _)| recurrence_id.to_wall_clock());
        Self {
            uid,
            masters,
            overrides,
        }
    }

    fn has_unique_uid(&self) -> bool {
        self.uid.is_some() && self.masters.len() <= 1
    }

    fn build_series_key(&self, master: &Event) -> String {
        let prefix = self.uid.map(encode_uid).unwrap_or_default();
        if self.has_unique_uid() {
            return prefix;
        }
        let title = master.title.as_deref().unwrap_or_default();
        format!("{prefix}{KEY_SEPARATOR}{}", hash_text(title))
    }
}

struct Expansion {
    zone: Tz,
    window: DateWindow,
    budget: Budget,
    occurrences: Vec<Occurrence>,
}

impl Expansion {
    fn add_group(&mut self, group: &Group) -> Result<(), ParseError> {
        for master in &group.masters {
            self.add_master(group, master)?;
        }
        let master = group
            .masters
            .iter()
            .max_by_key(|event| event.is_recurring());
        for &(recurrence_id, event) in &group.overrides {
            let master = master.copied().unwrap_or(event);
            let original_start = self.align_to_series(recurrence_id, master);
            self.add_occurrence(group, master, event, event.start, original_start.date())?;
        }
        Ok(())
    }

    /// Adds the instances of `master` that no override replaces.
    fn add_master(&mut self, group: &Group, master: &Event) -> Result<(), ParseError> {
        let mut starts = self.list_starts(master)?;
        let override_count = group.overrides.len() as u64;
        (self.budget).charge_cost(override_count * (starts.len() as u64 + 1))?;
        let replaced_starts = group.overrides.iter().map(|(start, _)| start);
        for start in master.excluded_starts.iter().chain(replaced_starts) {
            remove_start(&mut starts, self.align_to_series(*start, master));
        }
        for original_start in starts {
            let (event, start) = self.apply_range_override(group, master, original_start);
            self.add_occurrence(group, master, event, start, original_start.date())?;
        }
        Ok(())
    }

    /// The wall-clock starts from DTSTART, RDATE and RRULE.
    fn list_starts(&mut self, master: &Event) -> Result<BTreeSet<NaiveDateTime>, ParseError> {
        let first_start = master.start.to_wall_clock();
        let mut starts = BTreeSet::from([first_start]);
        starts
            .extend((master.added_starts.iter()).map(|start| self.align_to_series(*start, master)));
        let range = get_search_range(self.window, master.duration.unwrap_or_default());
        for rule in &master.rules {
            starts.extend(rule.expand(first_start, range, &mut self.budget)?);
        }
        Ok(starts)
    }

    /// Expresses an EXDATE, RDATE or RECURRENCE-ID as a wall-clock start of `master`, whether or
    /// not it is the same kind of value as DTSTART.
    fn align_to_series(&self, moment: Moment, master: &Event) -> NaiveDateTime {
        match (moment, master.start) {
            (Moment::Date(date), start) => date.and_time(start.to_wall_clock().time()),
            (_, Moment::DateTime(start)) => moment.to_wall_clock_in(Some(start.timezone())),
            (_, Moment::Date(_)) if moment.to_wall_clock().time() == NaiveTime::MIN => {
                moment.to_wall_clock()
            }
            (_, Moment::Date(_)) => moment.to_wall_clock_in(Some(self.zone)).date().into(),
        }
    }

    /// The event and start that apply to an instance, given the THISANDFUTURE overrides before it.
    fn apply_range_override<'a>(
        &self,
        group: &Group<'a>,
        master: &'a Event,
        original_start: NaiveDateTime,
    ) -> (&'a Event, Moment) {
        (group.overrides.iter())
            .filter(|(_, event)| event.replaces_later_instances)
            .map(|(recurrence_id, event)| (self.align_to_series(*recurrence_id, master), *event))
            .rfind(|(range_start, _)| *range_start < original_start)
            .map(|(range_start, event)| {
                let start = event.start.to_wall_clock() + (original_start - range_start);
                (event, event.start.with_wall_clock(start))
            })
            .unwrap_or_else(|| (master, master.start.with_wall_clock(original_start)))
    }

    fn add_occurrence(
        &mut self,
        group: &Group,
        master: &Event,
        event: &Event,
        start: Moment,
        original_date: NaiveDate,
    ) -> Result<(), ParseError> {
        let mut occurrence = Occurrence::new(event, master, start, self.zone);
        if !self.window.overlaps(&occurrence) {
            return Ok(());
        }
        if self.occurrences.len() == MAX_OCCURRENCE_COUNT {
            return Err(ParseError::TooManyOccurrences);
        }
        let series_key = group.build_series_key(master);
        let is_series = master.is_recurring() || !group.overrides.is_empty();
        occurrence.key = if group.has_unique_uid() && !is_series {
            series_key.clone()
        } else {
            format!("{series_key}{KEY_SEPARATOR}{original_date}")
        };
        occurrence.series_key = is_series.then_some(series_key);
        self.occurrences.push(occurrence);
        Ok(())
    }
}

/// Removes `start`, or else the only instance of its day: producers often give an exception the
/// wrong time or offset.
fn remove_start(starts: &mut BTreeSet<NaiveDateTime>, start: NaiveDateTime) {
    let mut day_starts = (starts.range(NaiveDateTime::from(start.date())..))
        .take_while(|candidate| candidate.date() == start.date());
    let matched_start = match (day_starts.next(), day_starts.next()) {
        (Some(only_start), None) => *only_start,
        _ => start,
    };
    starts.remove(&matched_start);
}

/// Tells apart the occurrences of one day that share a key, and drops exact repeats.
fn make_keys_unique(mut occurrences: Vec<Occurrence>) -> Vec<Occurrence> {
    let mut key_counts: HashMap<String, usize> = HashMap::new();
    for occurrence in &occurrences {
        *key_counts.entry(occurrence.key.clone()).or_default() += 1;
    }
    for occurrence in &mut occurrences {
        if key_counts[&occurrence.key] > 1 {
            let details = [
                occurrence
                    .date
                    .and_time(occurrence.start_time.unwrap_or_default())
                    .to_string(),
                occurrence.notes.clone().unwrap_or_default(),
                occurrence.location.clone().unwrap_or_default(),
                occurrence.categories.concat(),
            ];
            occurrence.key.push(KEY_SEPARATOR);
            occurrence.key.push_str(&hash_text(&details.join("\n")));
        }
    }
    let mut seen_keys = HashSet::new();
    occurrences.retain(|occurrence| seen_keys.insert(occurrence.key.clone()));
    occurrences
}
