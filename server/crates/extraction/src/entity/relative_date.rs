//! Parses dates that depend on another day: "tomorrow", "next Friday", "two weeks before".

use chrono::Weekday;

use super::{DateExpression, Parsed};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_COUNT: u32 = 100;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum WeekdayQualifier {
    None,
    This,
    Next,
    Last,
    /// "A week on Friday".
    WeekAfter,
    /// "Fridays", "every Friday", "every other Friday".
    Every {
        interval_weeks: u8,
    },
    /// "The Friday before".
    BeforeAnchor,
    /// "The following Friday".
    AfterAnchor,
    /// "On the Friday", of an event that the text has dated.
    WithinAnchor,
}

pub fn parse_weekday(token: &Token) -> Option<Weekday> {
    token
        .has(Tag::WEEKDAY)
        .then(|| Weekday::try_from(token.term.value).ok())?
}

pub fn parse_relative_date(tokens: &[Token], start: usize) -> Parsed<DateExpression> {
    let token = &tokens[start];
    let value = i64::from(token.term.value);
    if token.has(Tag::RELATIVE_DAY) {
        Some((
            DateExpression::FromToday(value),
            skip_repeated_weekday(tokens, start + 1),
        ))
    } else if token.has(Tag::ANCHORED_DAY) {
        Some((DateExpression::FromAnchor(value), start + 1))
    } else if token.has(Tag::WEEK_END) {
        Some((DateExpression::WeekEnd(value), start + 1))
    } else if token.has(Tag::MONTH_END) {
        Some((DateExpression::MonthEnd, start + 1))
    } else {
        parse_qualified_weekday(tokens, start).or_else(|| parse_counted_date(tokens, start))
    }
}

/// Skips the weekday of "tomorrow (Friday)".
fn skip_repeated_weekday(tokens: &[Token], start: usize) -> usize {
    let index = start + usize::from(tokens.at(start).is_any_symbol(&[',', '(']));
    if tokens.at(index).has(Tag::WEEKDAY) && !tokens[index].starts_line() {
        index + 1 + usize::from(tokens.at(index + 1).is_symbol(')'))
    } else {
        start
    }
}

fn parse_qualified_weekday(tokens: &[Token], start: usize) -> Parsed<DateExpression> {
    let (first, second) = (&tokens[start], tokens.at(start + 1));
    let (mut qualifier, index) = match first.term.text {
        "this" => (
            WeekdayQualifier::This,
            start + 1 + usize::from(second.is("coming")),
        ),
        "next" => (WeekdayQualifier::Next, start + 1),
        "last" => (WeekdayQualifier::Last, start + 1),
        "a" if second.is("week") && tokens.at(start + 2).is("on") => {
            (WeekdayQualifier::WeekAfter, start + 3)
        }
        "every" | "each" | "a" => (WeekdayQualifier::Every { interval_weeks: 1 }, start + 1),
        "the" if second.is("following") => (WeekdayQualifier::AfterAnchor, start + 2),
        "the" if second.is("previous") => (WeekdayQualifier::BeforeAnchor, start + 2),
        "the" | "that" => (WeekdayQualifier::WithinAnchor, start + 1),
        _ if first.has(Tag::RECURRING) => (
            WeekdayQualifier::Every {
                interval_weeks: first.term.value,
            },
            start + 1,
        ),
        _ if first.is_plural => (WeekdayQualifier::Every { interval_weeks: 1 }, start),
        _ => (WeekdayQualifier::None, start),
    };
    let token = tokens.at(index);
    let weekday = parse_weekday(token)?;
    let next = tokens.at(index + 1);
    let is_cued = tokens
        .before(index, 1)
        .is_any(&["on", "by", "this", "next", "every"]);
    let is_other_word = token.has(Tag::HOMOGRAPH)
        && !is_cued
        && (!token.is_capitalised() || (next.is_word() && !next.has(Tag::PREPOSITION)));
    if is_other_word || (index > start && token.starts_line() && first.starts_line()) {
        return None;
    }
    if (next.is_symbol('-') || next.has(Tag::RANGE))
        && tokens.at(index + 2).has(Tag::WEEKDAY)
        && !tokens.before(start, 2).has(Tag::MOVE)
        && !next.starts_line()
    {
        return Some((DateExpression::WeekdayRange, index + 3));
    }
    let mut end = index + 1;
    if next.has(Tag::DAY_PART) && !next.starts_line() {
        end += 1;
        if next.is_plural {
            qualifier = WeekdayQualifier::Every { interval_weeks: 1 };
        }
    }
    if qualifier == WeekdayQualifier::WithinAnchor && next.is_any(&["before", "after"]) {
        qualifier = if next.is("before") {
            WeekdayQualifier::BeforeAnchor
        } else {
            WeekdayQualifier::AfterAnchor
        };
        end += 1;
    }
    Some((DateExpression::Weekday(weekday, qualifier), end))
}

/// Parses "two weeks before", "48 hours beforehand", "the day before" and "in two weeks".
fn parse_counted_date(tokens: &[Token], start: usize) -> Parsed<DateExpression> {
    let is_forward = tokens[start].is("in");
    let index = start + usize::from(is_forward);
    let count = if tokens.at(index).is_any(&["a", "the"]) {
        1
    } else {
        tokens.at(index).as_count()?
    };
    let unit = tokens.at(index + 1);
    let day_count = match unit.term.text {
        _ if count > MAX_COUNT => return None,
        "hour" if count % 24 == 0 => i64::from(count / 24),
        _ if unit.has(Tag::PERIOD) => i64::from(count) * i64::from(unit.term.value),
        _ => return None,
    };
    let next = tokens.at(index + 2);
    if is_forward {
        next.is("time")
            .then_some((DateExpression::FromToday(day_count), index + 3))
    } else {
        next.is_any(&["before", "beforehand", "prior to", "in advance", "ahead of"])
            .then_some((DateExpression::FromAnchor(-day_count), index + 3))
    }
}
