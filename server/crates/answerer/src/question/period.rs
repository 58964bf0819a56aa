//! Finds the days that a question names.

use bookbag_extraction::DateRange;
use chrono::{Datelike, Days, Month, Months, NaiveDate, Weekday};

use crate::language::{Terms, Word, WordList, find_dates_except_names};

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Period {
    pub first_day: NaiveDate,
    pub last_day: NaiveDate,
}

impl Period {
    pub fn from_day_count(first_day: NaiveDate, day_count: u64) -> Self {
        Self {
            first_day,
            last_day: first_day + Days::new(day_count - 1),
        }
    }

    pub fn overlaps(&self, dates: DateRange) -> bool {
        dates.start <= self.last_day && self.first_day <= dates.end.unwrap_or(dates.start)
    }

    pub fn list_days(&self) -> impl Iterator<Item = NaiveDate> {
        self.first_day
            .iter_days()
            .take_while(|day| *day <= self.last_day)
    }
}

pub fn find_period(
    text: &str,
    words: &[Word],
    today: NaiveDate,
    name_stems: &Terms,
) -> Option<Period> {
    let texts: Vec<_> = words
        .iter()
        .filter(|word| !(word.is_capitalised && name_stems.contains(&word.stem)))
        .map(|word| word.text.as_str())
        .collect();
    let weekday = texts
        .iter()
        .filter(|text| text.ends_with("day"))
        .find_map(|text| text.parse::<Weekday>().ok());
    let span = (0..texts.len()).find_map(|index| read_span(&texts[index..], today));
    let period = match (span, weekday) {
        (_, Some(_))
            if let Some(days) =
                find_weekday_range(&texts, span.map_or(today, |span| span.first_day)) =>
        {
            days
        }
        (Some(span), Some(weekday)) => {
            Period::from_day_count(span.list_days().find(|day| day.weekday() == weekday)?, 1)
        }
        (Some(span), None) => span,
        (None, _) => find_days(text, today, name_stems)
            .or_else(|| find_bare_day(&texts, weekday, today))
            .or_else(|| find_month(&texts, today))?,
    };
    let is_upper_bound = texts
        .iter()
        .rev()
        .take(5)
        .skip(1)
        .any(|text| matches!(*text, "by" | "before" | "until"));
    Some(if is_upper_bound {
        Period {
            first_day: today,
            ..period
        }
    } else {
        period
    })
}

/// Reads a week, weekend or month that is named relative to today, at the start of `words`.
fn read_span(words: &[&str], today: NaiveDate) -> Option<Period> {
    let next_monday = today.week(Weekday::Mon).last_day() + Days::new(1);
    let until = |last_day: NaiveDate| Period {
        first_day: today,
        last_day,
    };
    let is_weekend = matches!(today.weekday(), Weekday::Sat | Weekday::Sun);
    Some(match words {
        ["week", "after", "next", ..] => Period::from_day_count(next_monday + Days::new(7), 7),
        ["next" | "coming", "week", ..] => Period::from_day_count(next_monday, 7),
        ["this" | "the", "week", rest @ ..]
            if !matches!(rest, ["of" | "after" | "before" | "beginning", ..]) =>
        {
            until(next_monday + Days::new(if is_weekend { 7 } else { 0 }) - Days::new(1))
        }
        ["next", "weekend", ..] if is_weekend => {
            Period::from_day_count(next_monday + Days::new(5), 2)
        }
        [_, "weekend", "of", ..] => return None,
        ["this" | "the" | "at" | "next", "weekend", ..] => {
            Period::from_day_count(next_monday - Days::new(2), 2)
        }
        ["fortnight", ..]
        | ["next", "two" | "2" | "couple" | "few", "week", ..]
        | ["couple", "of", "week", ..] => Period::from_day_count(today, 15),
        ["next", "few" | "7" | "seven", "days", ..] | ["couple", "of", "days", ..] => {
            Period::from_day_count(today, 8)
        }
        ["this" | "the", "month", ..] => until(select_month(today)?.last_day),
        ["next", "month", ..] => select_month(today + Months::new(1))?,
        ["day", "after", "tomorrow", ..] => Period::from_day_count(today + Days::new(2), 1),
        ["tomorrow", ..] => Period::from_day_count(today + Days::new(1), 1),
        ["today" | "tonight", ..] | ["this", "morning" | "afternoon" | "evening", ..] => {
            Period::from_day_count(today, 1)
        }
        _ => return None,
    })
}

fn find_days(text: &str, today: NaiveDate, name_stems: &Terms) -> Option<Period> {
    // The date parser takes a lower-case "may" for the verb.
    let dates = find_dates_except_names(&text.replace(" may ", " May "), today, name_stems);
    let (first, last) = (dates.first()?.value, dates.last()?.value);
    if text.contains("week of")
        || text.contains("week beginning")
        || text.contains("week commencing")
    {
        return Some(Period::from_day_count(
            first.start.week(Weekday::Mon).first_day(),
            7,
        ));
    }
    Some(Period {
        first_day: first.start,
        last_day: last.end.unwrap_or(last.start).max(first.start),
    })
}

/// Finds "monday to friday" or "monday and tuesday", from `first_day` on.
fn find_weekday_range(words: &[&str], first_day: NaiveDate) -> Option<Period> {
    let (first, last) = words.windows(3).find_map(|window| match window {
        [first, "to" | "till" | "until", last] => first
            .parse::<Weekday>()
            .ok()
            .zip(last.parse::<Weekday>().ok()),
        [first, "and" | "or", last] => first
            .parse::<Weekday>()
            .ok()
            .zip(last.parse::<Weekday>().ok())
            .filter(|(first, last)| first.succ() == *last),
        _ => None,
    })?;
    let start = first_day
        .iter_days()
        .take(7)
        .find(|day| day.weekday() == first)?;
    Some(Period::from_day_count(
        start,
        u64::from(last.days_since(first)) + 1,
    ))
}

/// Finds "monday" or "the 14th" where nothing around it marks it as a date.
fn find_bare_day(words: &[&str], weekday: Option<Weekday>, today: NaiveDate) -> Option<Period> {
    let parse_ordinal = |word: &&str| {
        ["st", "nd", "rd", "th"]
            .iter()
            .find_map(|suffix| word.strip_suffix(suffix)?.parse::<u32>().ok())
    };
    let counts_noun = |index: &usize| {
        words
            .get(index + 1)
            .is_some_and(|next| WordList::OrdinalNoun.contains(next))
    };
    let day = match (0..words.len())
        .filter(|index| !counts_noun(index))
        .find_map(|index| parse_ordinal(&words[index]))
    {
        Some(number) => today.iter_days().take(62).find(|day| day.day() == number)?,
        None => today
            .iter_days()
            .skip(1)
            .take(7)
            .find(|day| Some(day.weekday()) == weekday)?,
    };
    Some(Period::from_day_count(day, 1))
}

/// Finds a month's name, and takes its current or next occurrence.
fn find_month(words: &[&str], today: NaiveDate) -> Option<Period> {
    let is_verb = |index: usize| {
        words[index] == "may"
            && matches!(
                words.get(index + 1),
                Some(&("i" | "we" | "he" | "she" | "they"))
            )
    };
    let month = (0..words.len())
        .filter(|index| !is_verb(*index))
        .find_map(|index| words[index].parse::<Month>().ok())?;
    let month_count = (month.number_from_month() + 12 - today.month()) % 12;
    select_month(today + Months::new(month_count))
}

fn select_month(day: NaiveDate) -> Option<Period> {
    Some(Period::from_day_count(
        day.with_day(1)?,
        day.num_days_in_month().into(),
    ))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::language::split_words;

    fn find(text: &str, today: &str) -> String {
        let period = find_period(
            text,
            &split_words(text),
            today.parse().unwrap(),
            &Terms::new(),
        )
        .unwrap();
        format!("{} {}", period.first_day, period.last_day)
    }

    #[test]
    fn this_week_ends_on_sunday() {
        assert_eq!(
            find("what is on this week", "2026-11-04"),
            "2026-11-04 2026-11-08"
        );
    }

    #[test]
    fn at_the_weekend_this_week_includes_the_coming_one() {
        assert_eq!(
            find("what is on this week", "2026-11-08"),
            "2026-11-08 2026-11-15"
        );
    }

    #[test]
    fn a_weekday_narrows_a_week() {
        assert_eq!(
            find("friday next week", "2026-11-04"),
            "2026-11-13 2026-11-13"
        );
    }

    #[test]
    fn two_weekdays_make_a_range() {
        assert_eq!(
            find("what is on monday to friday", "2026-11-08"),
            "2026-11-09 2026-11-13"
        );
    }

    #[test]
    fn consecutive_weekdays_make_a_range() {
        assert_eq!(
            find("what is on monday and tuesday", "2026-11-08"),
            "2026-11-09 2026-11-10"
        );
    }

    #[test]
    fn by_a_day_starts_today() {
        assert_eq!(
            find("what is due by friday", "2026-11-04"),
            "2026-11-04 2026-11-06"
        );
    }

    #[test]
    fn a_month_that_has_passed_is_next_year() {
        assert_eq!(
            find("what is on in february", "2026-11-04"),
            "2027-02-01 2027-02-28"
        );
    }
}
