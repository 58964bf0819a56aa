//! Reads the VEVENT components of a calendar.

use calcard::icalendar::{
    ICalendar, ICalendarComponent, ICalendarEntry, ICalendarMethod, ICalendarParameterName,
    ICalendarPeriod, ICalendarProperty as Property, ICalendarValue,
};
use calcard::{Entry, Parser};
use chrono::TimeDelta;
use chrono_tz::Tz;

use crate::moment::Moment;
use crate::recurrence::Rule;
use crate::text::{clean_paragraphs, clean_single_line};
use crate::time_zone::ZoneResolver;
use crate::{DateWindow, SkippedEvents};

const MAX_TITLE_LENGTH: usize = 120;
const MAX_NOTES_LENGTH: usize = 2_000;
const MAX_LOCATION_LENGTH: usize = 200;
/// A longer event has a mistyped end, which is ignored.
const MAX_DURATION: TimeDelta = TimeDelta::days(731);

#[derive(Debug)]
pub struct Event {
    pub uid: Option<String>,
    pub sequence: i64,
    pub start: Moment,
    /// Wall-clock time from start to end. `None` when the event has no usable end.
    pub duration: Option<TimeDelta>,
    pub is_marked_all_day: bool,
    pub is_cancelled: bool,
    pub title: Option<String>,
    pub notes: Option<String>,
    pub location: Option<String>,
    pub categories: Vec<String>,
    pub rules: Vec<Rule>,
    pub added_starts: Vec<Moment>,
    pub excluded_starts: Vec<Moment>,
    /// The original start of the instance that this event replaces.
    pub recurrence_id: Option<Moment>,
    /// `RANGE=THISANDFUTURE`.
    pub replaces_later_instances: bool,
}

impl Event {
    pub fn is_recurring(&self) -> bool {
        !self.rules.is_empty() || !self.added_starts.is_empty()
    }
}

/// Reads every calendar in `text`, and adds the malformed events to `skipped_events`.
pub fn parse_events(
    text: &str,
    household_zone: Tz,
    window: DateWindow,
    skipped_events: &mut SkippedEvents,
) -> Vec<Event> {
    let mut events = Vec::new();
    let mut parser = Parser::new(text);
    loop {
        let calendar = match parser.entry() {
            Entry::ICalendar(calendar) => calendar,
            Entry::Eof => return events,
            _ => continue,
        };
        let mut zones = ZoneResolver::new(&calendar, household_zone, window.first_date);
        let is_cancellation = has_cancel_method(&calendar);
        let components = calendar.components.iter();
        for component in components.filter(|component| component.component_type.is_event()) {
            match read_event(component, &mut zones, is_cancellation) {
                Some(event) => events.push(event),
                None => skipped_events.add(get_uid(component), read_title(component).as_deref()),
            }
        }
    }
}

fn has_cancel_method(calendar: &ICalendar) -> bool {
    (calendar.components.first())
        .and_then(|root| get_value(root, &Property::Method))
        .is_some_and(|method| *method == ICalendarValue::Method(ICalendarMethod::Cancel))
}

/// Returns `None` when the start, the RECURRENCE-ID or a rule is unreadable.
fn read_event(
    component: &ICalendarComponent,
    zones: &mut ZoneResolver,
    is_cancellation: bool,
) -> Option<Event> {
    let recurrence_entry = component.property(&Property::RecurrenceId);
    // A cancelled instance may carry its RECURRENCE-ID and no DTSTART.
    let start_entry = component
        .property(&Property::Dtstart)
        .or(recurrence_entry)?;
    let start = *read_moments(start_entry, zones.get_household_zone(), zones).first()?;
    let local_zone = start.get_zone().unwrap_or(zones.get_household_zone());
    let floating_zone = match start_entry.tz_id() {
        Some(_) => local_zone,
        None => zones.get_household_zone(),
    };
    let mut read_property = |property: Property| -> Vec<Moment> {
        (component.properties(&property))
            .flat_map(|entry| read_moments(entry, floating_zone, zones))
            .collect()
    };
    let recurrence_id = match recurrence_entry {
        Some(_) => Some(*read_property(Property::RecurrenceId).first()?),
        None => None,
    };
    let end = read_property(Property::Dtend).first().copied();
    Some(Event {
        uid: get_uid(component).map(str::to_owned),
        sequence: get_value(component, &Property::Sequence)
            .and_then(ICalendarValue::as_integer)
            .unwrap_or(0),
        start,
        duration: read_duration(component, start, end),
        is_marked_all_day: get_extension_text(component, "X-MICROSOFT-CDO-ALLDAYEVENT")
            .is_some_and(|value| value.eq_ignore_ascii_case("TRUE")),
        is_cancelled: is_cancellation || has_cancelled_status(component),
        title: read_title(component),
        notes: get_text(component, &Property::Description)
            .or_else(|| get_extension_text(component, "X-ALT-DESC"))
            .and_then(|value| clean_paragraphs(value, MAX_NOTES_LENGTH)),
        location: get_text(component, &Property::Location)
            .and_then(|value| clean_single_line(value, MAX_LOCATION_LENGTH)),
        categories: (component.properties(&Property::Categories))
            .flat_map(|entry| &entry.values)
            .filter_map(|value| clean_single_line(value.as_text()?, MAX_TITLE_LENGTH))
            .collect(),
        rules: read_rules(component, local_zone)?,
        added_starts: read_property(Property::Rdate),
        excluded_starts: read_property(Property::Exdate),
        recurrence_id,
        replaces_later_instances: recurrence_entry
            .is_some_and(|entry| entry.has_parameter(&ICalendarParameterName::Range)),
    })
}

fn read_moments(
    entry: &ICalendarEntry,
    floating_zone: Tz,
    zones: &mut ZoneResolver,
) -> Vec<Moment> {
    let named_zone = entry.tz_id().map(|name| zones.resolve_name(name));
    let local_zone = named_zone.unwrap_or(floating_zone);
    let utc_zone = named_zone.unwrap_or(zones.get_utc_rule_zone());
    (entry.values.iter())
        .filter_map(|value| match value {
            ICalendarValue::Period(
                ICalendarPeriod::Range { start, .. } | ICalendarPeriod::Duration { start, .. },
            ) => Some(start),
            _ => value.as_partial_date_time(),
        })
        .filter_map(|value| Moment::from_value(value, local_zone, utc_zone))
        .collect()
}

fn read_duration(
    component: &ICalendarComponent,
    start: Moment,
    end: Option<Moment>,
) -> Option<TimeDelta> {
    let duration = match (end, get_value(component, &Property::Duration)) {
        (Some(end), _) => end.to_wall_clock_in(start.get_zone()) - start.to_wall_clock(),
        (None, Some(ICalendarValue::Duration(duration))) => duration.to_time_delta()?,
        _ => return None,
    };
    (duration > TimeDelta::zero() && duration <= MAX_DURATION).then_some(duration)
}

fn read_rules(component: &ICalendarComponent, local_zone: Tz) -> Option<Vec<Rule>> {
    (component.properties(&Property::Rrule))
        .flat_map(|entry| &entry.values)
        // Some producers write an empty RRULE line on every single event.
        .filter(|value| value.as_text() != Some(""))
        .map(|value| match value {
            ICalendarValue::RecurrenceRule(rule) => Rule::from_value(rule, local_zone),
            _ => None,
        })
        .collect()
}

fn has_cancelled_status(component: &ICalendarComponent) -> bool {
    get_text(component, &Property::Status).is_some_and(|status| {
        status.eq_ignore_ascii_case("CANCELLED") || status.eq_ignore_ascii_case("CANCELED")
    })
}

fn read_title(component: &ICalendarComponent) -> Option<String> {
    clean_single_line(get_text(component, &Property::Summary)?, MAX_TITLE_LENGTH)
}

fn get_uid(component: &ICalendarComponent) -> Option<&str> {
    component.uid().map(str::trim).filter(|uid| !uid.is_empty())
}

fn get_value<'a>(
    component: &'a ICalendarComponent,
    property: &Property,
) -> Option<&'a ICalendarValue> {
    component.property(property)?.values.first()
}

pub fn get_text<'a>(component: &'a ICalendarComponent, property: &Property) -> Option<&'a str> {
    get_value(component, property)?.as_text()
}

pub fn get_extension_text<'a>(component: &'a ICalendarComponent, name: &str) -> Option<&'a str> {
    let mut entries = component.entries.iter();
    let entry = entries.find(|entry| entry.name.as_str().eq_ignore_ascii_case(name))?;
    entry.values.first()?.as_text()
}
