//! Maps the TZID values of a calendar to IANA zones.

use std::collections::HashMap;

use calcard::common::timezone::Tz as CalcardZone;
use calcard::icalendar::{
    ICalendar, ICalendarComponent, ICalendarComponentType, ICalendarProperty,
};
use chrono::{Datelike, NaiveDate, NaiveTime, Offset, TimeZone};
use chrono_tz::{TZ_VARIANTS, Tz};

use crate::event::{get_extension_text, get_text};

/// Offsets from UTC in seconds, in January and in July.
type SeasonalOffsets = [i32; 2];

pub struct ZoneResolver {
    household_zone: Tz,
    /// The zone in which a UTC rule repeats: `X-WR-TIMEZONE`, or else UTC.
    utc_rule_zone: Tz,
    year: i32,
    defined_offsets: HashMap<String, SeasonalOffsets>,
    resolved_zones: HashMap<String, Tz>,
}

impl ZoneResolver {
    /// Zones are compared by their offsets in the year of `reference_date`.
    pub fn new(calendar: &ICalendar, household_zone: Tz, reference_date: NaiveDate) -> Self {
        let mut resolver = Self {
            household_zone,
            utc_rule_zone: Tz::UTC,
            year: reference_date.year(),
            defined_offsets: calendar
                .timezones()
                .filter_map(|definition| read_definition(calendar, definition))
                .collect(),
            resolved_zones: HashMap::new(),
        };
        let root = calendar.components.first();
        if let Some(name) = root.and_then(|root| get_extension_text(root, "X-WR-TIMEZONE")) {
            resolver.utc_rule_zone = resolver.resolve_name(name);
        }
        resolver
    }

    pub fn get_household_zone(&self) -> Tz {
        self.household_zone
    }

    pub fn get_utc_rule_zone(&self) -> Tz {
        self.utc_rule_zone
    }

    /// An unknown name means the household's zone, since the school is local to the family.
    pub fn resolve_name(&mut self, name: &str) -> Tz {
        if let Some(zone) = self.resolved_zones.get(name) {
            return *zone;
        }
        let zone = self.find_zone(name).unwrap_or(self.household_zone);
        self.resolved_zones.insert(name.to_owned(), zone);
        zone
    }

    fn find_zone(&self, name: &str) -> Option<Tz> {
        let named_zone = self.find_zone_by_name(name.trim());
        let Some(&offsets) = self.defined_offsets.get(name) else {
            return named_zone;
        };
        // Some producers define summer time under a fixed-offset name such as "GMT".
        let is_name_contradicted = |zone: &Tz| {
            let [january_offset, july_offset] = self.get_offsets(*zone);
            january_offset == july_offset && offsets[0] != offsets[1]
        };
        named_zone
            .filter(|zone| !is_name_contradicted(zone))
            .or_else(|| self.search_zones(|zone| self.get_offsets(zone) == offsets))
    }

    fn find_zone_by_name(&self, name: &str) -> Option<Tz> {
        self.search_zones(|zone| zone.name().eq_ignore_ascii_case(name))
            .or_else(|| self.find_zone_by_city(name))
            .or_else(|| match name.parse() {
                Ok(CalcardZone::Tz(zone)) => Some(zone),
                _ => None,
            })
    }

    /// Reads a name that ends in cities: "(UTC+00:00) Dublin, Edinburgh, Lisbon, London", which
    /// calcard takes for a fixed offset, or "/mozilla.org/20050126_1/Europe/London".
    fn find_zone_by_city(&self, name: &str) -> Option<Tz> {
        let cities: Vec<&str> = name.split([')', ',', '/']).skip(1).map(str::trim).collect();
        self.search_zones(|zone| {
            let city = zone.name().rsplit_once('/').map(|(_, city)| city);
            city.is_some_and(|city| cities.contains(&city))
        })
    }

    fn search_zones(&self, predicate: impl Fn(Tz) -> bool) -> Option<Tz> {
        std::iter::once(self.household_zone)
            .chain(TZ_VARIANTS)
            .find(|zone| predicate(*zone))
    }

    fn get_offsets(&self, zone: Tz) -> SeasonalOffsets {
        [1, 7].map(|month| {
            let date = NaiveDate::from_ymd_opt(self.year, month, 15).unwrap_or_default();
            let offset = zone.offset_from_utc_datetime(&date.and_time(NaiveTime::MIN));
            offset.fix().local_minus_utc()
        })
    }
}

/// Reads a VTIMEZONE's name and the offsets of its last STANDARD and DAYLIGHT components.
fn read_definition(
    calendar: &ICalendar,
    definition: &ICalendarComponent,
) -> Option<(String, SeasonalOffsets)> {
    let find_observance = |component_type: ICalendarComponentType| {
        (definition.component_ids.iter())
            .filter_map(|id| calendar.component_by_id(*id))
            .rfind(|component| component.component_type == component_type)
    };
    let standard = find_observance(ICalendarComponentType::Standard)?;
    let daylight = find_observance(ICalendarComponentType::Daylight).unwrap_or(standard);
    let get_value = |observance: &ICalendarComponent, property| {
        let value = observance.property(&property)?.values.first()?;
        value.as_partial_date_time().cloned()
    };
    let get_offset = |observance| {
        let offset = get_value(observance, ICalendarProperty::Tzoffsetto)?;
        let minutes = i32::from(offset.tz_hour?) * 60 + i32::from(offset.tz_minute.unwrap_or(0));
        Some(minutes * if offset.tz_minus { -60 } else { 60 })
    };
    let mut offsets = [get_offset(standard)?, get_offset(daylight)?];
    let daylight_start = get_value(daylight, ICalendarProperty::Dtstart);
    let is_southern_hemisphere = daylight_start.and_then(|start| start.month) > Some(7);
    if is_southern_hemisphere {
        offsets.reverse();
    }
    let name = get_text(definition, &ICalendarProperty::Tzid)?;
    Some((name.to_owned(), offsets))
}
