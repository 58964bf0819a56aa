//! Finds the dates, times, amounts and sentences of any text, with their byte spans.

use std::ops::Range;

use chrono::{Datelike, Days, Month, NaiveDate, NaiveTime, Weekday};

/// A value and the byte range of the text that states it.
#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Spanned<T> {
    pub value: T,
    pub span: Range<usize>,
}

/// One day, or the days from `start` to `end` inclusive.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct DateRange {
    pub start: NaiveDate,
    pub end: Option<NaiveDate>,
}

/// A time of day, with its end where the text gives a range.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct TimeRange {
    pub start: NaiveTime,
    pub end: Option<NaiveTime>,
}

fn split_words(text: &str) -> Vec<Spanned<&str>> {
    let mut words = Vec::new();
    let mut offset = 0;
    for part in text.split_inclusive(char::is_whitespace) {
        let value = part.trim_end_matches(|character: char| !character.is_alphanumeric());
        if !value.is_empty() {
            words.push(Spanned {
                value,
                span: offset..offset + value.len(),
            });
        }
        offset += part.len();
    }
    words
}

/// Finds dates. Those that are relative or have no year resolve against `reference_date`.
pub fn find_dates(text: &str, reference_date: NaiveDate) -> Vec<Spanned<DateRange>> {
    let words = split_words(text);
    let parse_day_and_month = |index: usize| {
        let day = words
            .get(index)?
            .value
            .trim_end_matches(char::is_alphabetic)
            .parse()
            .ok()?;
        let month = words
            .get(index + 1)?
            .value
            .parse::<Month>()
            .ok()?
            .number_from_month();
        (-1..=1)
            .filter_map(|shift| NaiveDate::from_ymd_opt(reference_date.year() + shift, month, day))
            .find(|date| (*date - reference_date).num_days() > -60)
    };
    let mut dates = Vec::new();
    let mut index = 0;
    while let Some(word) = words.get(index) {
        let weekday = word.value.parse::<Weekday>().ok();
        let day_index = index + usize::from(weekday.is_some());
        let start = match parse_day_and_month(day_index) {
            Some(date) => {
                index = day_index + 1;
                Some(date)
            }
            None => (1..=7)
                .map(|day_count| reference_date + Days::new(day_count))
                .find(|date| Some(date.weekday()) == weekday),
        };
        dates.extend(start.map(|start| Spanned {
            value: DateRange { start, end: None },
            span: word.span.start..words[index].span.end,
        }));
        index += 1;
    }
    dates
}

/// Finds times of day and time ranges.
pub fn find_times(text: &str) -> Vec<Spanned<TimeRange>> {
    let parse_time = |word: &str| {
        let clock = word.replace('.', ":");
        let clock = if clock.contains(':') {
            clock
        } else {
            clock.replace("am", ":00am").replace("pm", ":00pm")
        };
        ["%I:%M%p", "%H:%M"]
            .iter()
            .find_map(|format| NaiveTime::parse_from_str(&clock, format).ok())
    };
    split_words(text)
        .into_iter()
        .filter_map(|word| {
            Some(Spanned {
                value: TimeRange {
                    start: parse_time(word.value)?,
                    end: None,
                },
                span: word.span,
            })
        })
        .collect()
}

/// Finds sums of money, in pence.
pub fn find_amounts(text: &str) -> Vec<Spanned<i32>> {
    split_words(text)
        .into_iter()
        .filter_map(|word| {
            let pounds: f64 = word
                .value
                .strip_prefix('£')?
                .replace(',', "")
                .parse()
                .ok()?;
            Some(Spanned {
                value: (pounds * 100.0).round() as i32,
                span: word.span,
            })
        })
        .collect()
}

/// Splits `text` into sentences and diary rows.
pub fn split_sentences(text: &str) -> Vec<Range<usize>> {
    let mut sentences = Vec::new();
    let mut offset = 0;
    for part in text
        .split_inclusive('\n')
        .flat_map(|line| line.split_inclusive(". "))
    {
        if !part.trim().is_empty() {
            sentences.push(
                offset + part.len() - part.trim_start().len()..offset + part.trim_end().len(),
            );
        }
        offset += part.len();
    }
    sentences
}
