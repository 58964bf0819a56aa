//! Writes dates, times, amounts and items as a UK parent reads them.

use std::ops::RangeInclusive;

use bookbag_extraction::{DateRange, ItemType, TimeRange};
use chrono::{NaiveDate, NaiveTime, Timelike};

use crate::{Field, Item};

/// The days from today within which a date is clear without its year.
const DAYS_WITHOUT_YEAR: RangeInclusive<i64> = -45..=270;

pub fn format_dates(dates: DateRange, today: NaiveDate) -> String {
    let format_date = |date: NaiveDate| {
        let is_near = DAYS_WITHOUT_YEAR.contains(&(date - today).num_days());
        date.format(if is_near { "%A %-d %B" } else { "%A %-d %B %Y" })
            .to_string()
    };
    match dates.end {
        Some(end) => format!("{} to {}", format_date(dates.start), format_date(end)),
        None => format_date(dates.start),
    }
}

pub fn format_times(times: TimeRange) -> String {
    let format_time = |time: NaiveTime| {
        time.format(if time.minute() == 0 {
            "%-I%P"
        } else {
            "%-I:%M%P"
        })
        .to_string()
    };
    match times.end {
        Some(end) => format!("{} to {}", format_time(times.start), format_time(end)),
        None => format_time(times.start),
    }
}

pub fn format_amount(pence: i64) -> String {
    match pence % 100 {
        0 => format!("£{}", pence / 100),
        _ if (1..100).contains(&pence) => format!("{pence}p"),
        remainder => format!("£{}.{remainder:02}", pence / 100),
    }
}

pub fn join_names(names: &[&str]) -> String {
    match names {
        [leading @ .., last] if !leading.is_empty() => format!("{} and {last}", leading.join(", ")),
        _ => names.concat(),
    }
}

/// Returns the item's title, followed by `fields`, as one sentence.
pub fn describe_fields(item: &Item, fields: &[Field], today: NaiveDate) -> String {
    let describe_field = |field: &Field| match field {
        Field::Title => None,
        Field::Schedule => {
            let prefix = if item.item_type == ItemType::Event {
                ""
            } else {
                "due "
            };
            let time = item
                .time
                .map(|time| format!(", {}", format_times(time)))
                .unwrap_or_default();
            Some(format!(
                "{prefix}{}{time}",
                format_dates(item.dates?, today)
            ))
        }
        Field::Amount => item.amount_pence.map(|pence| format_amount(pence.into())),
        Field::Location => item
            .location
            .as_ref()
            .map(|location| format!("venue: {location}")),
        Field::Notes => item
            .notes
            .as_ref()
            .map(|notes| format!("notes: {}", notes.trim_end_matches('.'))),
    };
    let parts: Vec<_> = [item.title.clone()]
        .into_iter()
        .chain(fields.iter().filter_map(describe_field))
        .collect();
    format!("{}.", parts.join(", "))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn omits_zero_pence() {
        assert_eq!([format_amount(500), format_amount(1205)], ["£5", "£12.05"]);
    }

    #[test]
    fn writes_less_than_a_pound_in_pence() {
        assert_eq!(format_amount(40), "40p");
    }

    #[test]
    fn adds_the_year_to_a_distant_date() {
        let dates = DateRange {
            start: "2025-11-14".parse().unwrap(),
            end: None,
        };
        assert_eq!(
            format_dates(dates, "2025-10-20".parse().unwrap()),
            "Friday 14 November"
        );
        assert_eq!(
            format_dates(dates, "2026-10-20".parse().unwrap()),
            "Friday 14 November 2025"
        );
    }
}
