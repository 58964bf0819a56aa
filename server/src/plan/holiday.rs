//! UK bank holidays, computed by rule and cached. One-off holidays by proclamation are not known.

use std::collections::HashMap;
use std::sync::LazyLock;

use chrono::{Datelike, Days, Months, NaiveDate, Weekday};
use sea_orm::Iterable;
use serde::Serialize;
use utoipa::ToSchema;

use crate::entity::household::Region;
use crate::input::SUPPORTED_YEARS;

const LISTED_PERIOD: Months = Months::new(18);

static HOLIDAYS_BY_REGION: LazyLock<HashMap<Region, Vec<Holiday>>> = LazyLock::new(|| {
    let compute_all = |region| {
        SUPPORTED_YEARS
            .flat_map(|year| compute_holidays(region, year))
            .collect()
    };
    Region::iter()
        .map(|region| (region, compute_all(region)))
        .collect()
});

#[derive(Debug, Clone, Copy, Serialize, ToSchema)]
pub struct Holiday {
    pub date: NaiveDate,
    pub name: &'static str,
}

/// The holidays of the 18 months that start on `from`, in date order.
pub fn list_holidays(region: Region, from: NaiveDate) -> &'static [Holiday] {
    let holidays = &HOLIDAYS_BY_REGION[&region];
    let start_index = holidays.partition_point(|holiday| holiday.date < from);
    let end_index = holidays.partition_point(|holiday| holiday.date < from + LISTED_PERIOD);
    &holidays[start_index..end_index]
}

fn compute_holidays(region: Region, year: i32) -> Vec<Holiday> {
    let on = |month, day| {
        NaiveDate::from_ymd_opt(year, month, day).expect("the day exists in every year")
    };
    let monday_from = |month, day| {
        on(month, day)
            .iter_days()
            .find(|date| date.weekday() == Weekday::Mon)
            .expect("a week has a Monday")
    };
    let easter = compute_easter(year);
    let mut rules = vec![
        (on(1, 1), "New Year’s Day"),
        (easter - Days::new(2), "Good Friday"),
        (monday_from(5, 1), "Early May bank holiday"),
        (monday_from(5, 25), "Spring bank holiday"),
        (on(12, 25), "Christmas Day"),
        (on(12, 26), "Boxing Day"),
    ];
    if region == Region::Scotland {
        rules.extend([
            (on(1, 2), "2nd January"),
            (monday_from(8, 1), "Summer bank holiday"),
            (on(11, 30), "St Andrew’s Day"),
        ]);
    } else {
        rules.extend([
            (easter + Days::new(1), "Easter Monday"),
            (monday_from(8, 25), "Summer bank holiday"),
        ]);
    }
    if region == Region::NorthernIreland {
        rules.extend([
            (on(3, 17), "St Patrick’s Day"),
            (on(7, 12), "Battle of the Boyne"),
        ]);
    }

    let mut holidays: Vec<Holiday> = rules
        .into_iter()
        .map(|(date, name)| Holiday { date, name })
        .collect();
    add_substitute_days(&mut holidays);
    holidays.sort_by_key(|holiday| holiday.date);
    holidays
}

/// A holiday at a weekend gives the next free weekday off.
fn add_substitute_days(holidays: &mut Vec<Holiday>) {
    let is_weekend = |date: &NaiveDate| matches!(date.weekday(), Weekday::Sat | Weekday::Sun);
    let weekend_dates: Vec<NaiveDate> = holidays
        .iter()
        .map(|holiday| holiday.date)
        .filter(is_weekend)
        .collect();
    for weekend_date in weekend_dates {
        let free_date = weekend_date
            .iter_days()
            .find(|date| !is_weekend(date) && holidays.iter().all(|holiday| holiday.date != *date));
        holidays.extend(free_date.map(|date| Holiday {
            date,
            name: "Bank holiday",
        }));
    }
}

/// Easter Sunday in the Gregorian calendar, by Gauss's rule with Lichtenberg's correction.
fn compute_easter(year: i32) -> NaiveDate {
    let century = year / 100;
    let lunar_correction = 15 + (3 * century + 3) / 4 - (8 * century + 13) / 25;
    let solar_correction = 2 - (3 * century + 3) / 4;
    let metonic_year = year % 19;
    let full_moon_seed = (19 * metonic_year + lunar_correction) % 30;
    let full_moon_day = 21 + full_moon_seed - (full_moon_seed + metonic_year / 11) / 29;
    let first_sunday = 7 - (year + year / 4 + solar_correction) % 7;
    let day_of_march = full_moon_day + 7 - (full_moon_day - first_sunday) % 7;
    let first_of_march = NaiveDate::from_ymd_opt(year, 3, 1).expect("1 March exists in every year");
    first_of_march + Days::new(u64::from(day_of_march.unsigned_abs()) - 1)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn list_dates(region: Region, year: i32) -> String {
        let dates: Vec<_> = compute_holidays(region, year)
            .iter()
            .map(|holiday| holiday.date.format("%m-%d").to_string())
            .collect();
        dates.join(" ")
    }

    #[test]
    fn easter_matches_known_dates() {
        let dates = [2008, 2024, 2026, 2038].map(|year| compute_easter(year).to_string());
        assert_eq!(
            dates,
            ["2008-03-23", "2024-03-31", "2026-04-05", "2038-04-25"]
        );
    }

    #[test]
    fn weekend_christmas_gives_two_substitute_days() {
        assert_eq!(
            list_dates(Region::EnglandAndWales, 2027),
            "01-01 03-26 03-29 05-03 05-31 08-30 12-25 12-26 12-27 12-28"
        );
    }

    #[test]
    fn scotland_has_its_own_days() {
        assert_eq!(
            list_dates(Region::Scotland, 2024),
            "01-01 01-02 03-29 05-06 05-27 08-05 11-30 12-02 12-25 12-26"
        );
    }

    #[test]
    fn northern_ireland_adds_two_days() {
        assert_eq!(
            list_dates(Region::NorthernIreland, 2025),
            "01-01 03-17 04-18 04-21 05-05 05-26 07-12 07-14 08-25 12-25 12-26"
        );
    }
}
