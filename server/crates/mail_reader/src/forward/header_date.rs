//! Reads the date of a forwarded message, which each client writes in its own locale and order.

use std::sync::LazyLock;

use chrono::NaiveDate;
use regex::Regex;

/// How each month's name starts, in the languages of `FieldName::from_label`.
const MONTH_PREFIXES: [&[&str]; 12] = [
    &["jan", "ion", "ene", "gen", "sty", "ian", "янв", "oca"],
    &["feb", "chw", "fév", "fev", "lut", "фев", "şub"],
    &["mar", "maw", "mär", "mrz", "maa", "mrt", "мар"],
    &["apr", "ebr", "avr", "abr", "kwi", "апр", "nis"],
    &["may", "mai", "mag", "mei", "maj", "мая"],
    &["jun", "meh", "juin", "giu", "cze", "iun", "июн", "haz"],
    &["jul", "gor", "juil", "lug", "lip", "iul", "июл", "tem"],
    &["aug", "aws", "aoû", "ago", "sie", "авг", "ağu"],
    &["sep", "med", "set", "wrz", "сен", "eyl"],
    &["oct", "hyd", "okt", "ott", "out", "paź", "окт", "eki"],
    &["nov", "tach", "lis", "noi", "ноя", "kas"],
    &["dec", "rha", "déc", "dez", "dic", "gru", "дек", "ara"],
];

static CLOCK_TIME: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"[0-9]{1,2}:[0-9]{2}|\s[0-9]{1,2}[.h][0-9]{2}(?:\s|$)")
        .expect("CLOCK_TIME is a valid pattern")
});

pub(super) fn has_clock_time(value: &str) -> bool {
    CLOCK_TIME.is_match(value)
}

/// A numeric date is day first, as in the UK, unless only month first is possible.
pub(super) fn parse_header_date(value: &str) -> Option<NaiveDate> {
    let date_text = CLOCK_TIME.split(value).next()?.to_lowercase();
    let numbers: Vec<u32> = date_text
        .split(|character: char| !character.is_ascii_digit())
        .filter_map(|digits| digits.parse().ok())
        .collect();
    // The last match, because a weekday can look like a month: "mar. 20 oct. 2026".
    let month = date_text
        .rsplit(|character: char| !character.is_alphabetic())
        .find_map(parse_month);
    match (month, numbers.as_slice()) {
        (_, &[year @ (1000..), month, day]) => build_date(year, month, day),
        (_, &[day, month, year]) => {
            build_date(year, month, day).or_else(|| build_date(year, day, month))
        }
        (Some(month), &[year @ (1000..), day, ..] | &[day, year, ..]) => {
            build_date(year, month, day)
        }
        _ => None,
    }
}

fn parse_month(word: &str) -> Option<u32> {
    (1..)
        .zip(MONTH_PREFIXES)
        .find(|(_, prefixes)| prefixes.iter().any(|prefix| word.starts_with(prefix)))
        .map(|(month, _)| month)
}

fn build_date(year: u32, month: u32, day: u32) -> Option<NaiveDate> {
    let year = match year {
        0..100 => year + 2000,
        1990..2100 => year,
        _ => return None,
    };
    NaiveDate::from_ymd_opt(year.try_into().ok()?, month, day)
}
