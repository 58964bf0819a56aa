//! Parses dates that depend on another day: "tomorrow", "next Friday", "two weeks before".

use chrono::Weekday;

use super::{DateExpression, Parsed};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_COUNT: u32 = 100;
const WORKING_DAYS_PER_WEEK: u32 = 5;
/// How many tokens before "that day" its "will close" can stand.
const SAME_DAY_DISTANCE: usize = 7;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum WeekdayQualifier {
    None,
    This,
    Next,
    Last,
    /// "A week on Friday", "two weeks on Friday".
    WeeksAfter(u32),
    /// "The first Friday back", "Friday after Easter": it counts from a day that the text does not give.
    Unresolvable,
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
    if token.has(Tag::RELATIVE_DAY)
        && token.is_possessive
        && value == 0
        && tokens.at(start + 1).has(Tag::GENERIC)
    {
        None
    } else if token.has(Tag::RELATIVE_DAY) && !token.is_plural {
        Some((
            DateExpression::FromToday(value),
            skip_repeated_weekday(tokens, start + 1),
        ))
    } else if token.has(Tag::ANCHORED_DAY) && !token.is_plural {
        Some((DateExpression::FromAnchor(value), start + 1))
    } else if token.has(Tag::SAME_DATE) {
        let previous = tokens.before(start, 1);
        (previous.has(Tag::BY) || (previous.is("on") && token.is("the same date")))
            .then_some((DateExpression::Repeated, start + 1))
    } else if token.has(Tag::SAME_DAY) {
        // "That day" is an item of its own only where the school's hours change.
        let changes_hours = tokens[start.saturating_sub(SAME_DAY_DISTANCE)..start]
            .iter()
            .rev()
            .any(|token| {
                token.has(Tag::SHUT | Tag::EARLY_FINISH)
                    || token.is_any(&["close", "finish", "dismissed"])
            })
            || tokens.before(start, 1).has(Tag::MERIDIEM)
                && tokens[start.saturating_sub(SAME_DAY_DISTANCE + 2)..start]
                    .collect_tags()
                    .contains(Tag::START);
        changes_hours.then_some((DateExpression::FromAnchor(0), start + 1))
    } else if token.has(Tag::WEEK_END) {
        Some((DateExpression::WeekEnd(value), start + 1))
    } else if token.has(Tag::MONTH_END) {
        Some((DateExpression::MonthEnd(None), start + 1))
    } else {
        parse_month_end(tokens, start)
            .or_else(|| parse_day_of_month(tokens, start))
            .or_else(|| parse_ordinal_weekday(tokens, start))
            .or_else(|| parse_qualified_weekday(tokens, start))
            .or_else(|| parse_counted_date(tokens, start))
    }
}

/// Parses the "the end of March" of a deadline.
fn parse_month_end(tokens: &[Token], start: usize) -> Parsed<DateExpression> {
    let index = start + usize::from(tokens[start].is("the"));
    let month = tokens.at(index + 2);
    let is_month_end = tokens.before(start, 1).has(Tag::BY)
        && tokens.at(index).is("end")
        && tokens.at(index + 1).is("of")
        && month.has(Tag::MONTH);
    is_month_end.then(|| {
        (
            DateExpression::MonthEnd(Some(month.term.value.into())),
            index + 3,
        )
    })
}

/// Parses "28th of this month" and "3rd of next month".
fn parse_day_of_month(tokens: &[Token], start: usize) -> Parsed<DateExpression> {
    let day = tokens[start]
        .as_number()
        .filter(|number| number.is_ordinal && tokens.at(start + 1).is("of"))?
        .value;
    let month = tokens.at(start + 2);
    month.is_any(&["this month", "next month"]).then(|| {
        (
            DateExpression::DayOfMonth {
                day,
                months_ahead: month.is("next month").into(),
            },
            start + 3,
        )
    })
}

/// Parses "first Monday in April" and "the last Friday of March".
fn parse_ordinal_weekday(tokens: &[Token], start: usize) -> Parsed<DateExpression> {
    let weekday = parse_weekday(tokens.at(start + 1))?;
    let position = ["last", "first", "second", "third", "fourth"]
        .iter()
        .position(|word| tokens[start].is(word))?;
    let (link, month) = (tokens.at(start + 2), tokens.at(start + 3));
    let is_within = link.is_any(&["in", "of"]);
    if is_within && month.has(Tag::MONTH) {
        let ordinal = (position > 0).then_some(position as u8);
        return Some((
            DateExpression::WeekdayOfMonth {
                weekday,
                ordinal,
                month: month.term.value.into(),
            },
            start + 4,
        ));
    }
    (is_within || link.is_any(&["back", "after", "before"])).then_some((
        DateExpression::Weekday(weekday, WeekdayQualifier::Unresolvable),
        start + 2,
    ))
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
        "a" | "one" | "two" | "three" if second.is("week") && tokens.at(start + 2).is("on") => (
            WeekdayQualifier::WeeksAfter(first.as_count().unwrap_or(1)),
            start + 3,
        ),
        // "The day itself is a Sunday".
        "a" if !tokens.before(start, 1).is("on") => (WeekdayQualifier::Unresolvable, start + 1),
        "every" | "each" | "a" => (WeekdayQualifier::Every { interval_weeks: 1 }, start + 1),
        "the" if second.is("following") => (WeekdayQualifier::AfterAnchor, start + 2),
        "the" if second.is_any(&["previous", "preceding"]) => {
            (WeekdayQualifier::BeforeAnchor, start + 2)
        }
        "that" if !tokens.before(start, 1).has(Tag::PREPOSITION) && !first.is_capitalised() => {
            return None;
        }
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
    let is_modifier = first.is("the")
        && next.is_word()
        && !next.starts_line()
        && !next.has(Tag::FUNCTION_WORD | Tag::DAY_PART | Tag::ANY_EVENT | Tag::VERB)
        || tokens.before(start, 1).is("the") && !next.has(Tag::ANY_EVENT);
    // "Tuesday's assembly" is over, unless something is said to happen to it.
    let is_over = token.is_possessive
        && !tokens[index..]
            .iter()
            .take(10)
            .take_while(|token| !token.is_symbol('.'))
            .any(|token| {
                token.has(Tag::MODAL | Tag::CANCEL | Tag::MOVE | Tag::SCHEDULE | Tag::START)
            })
        && !tokens.before(start, 1).is_any(&["for", "at", "to"])
        && qualifier == WeekdayQualifier::None;
    if is_over {
        return Some((
            DateExpression::Weekday(weekday, WeekdayQualifier::Last),
            index + 1,
        ));
    }
    // "Mrs Friday", "Happy Friday", "the Friday blog".
    let is_in_name = tokens.before(index, 1).has(Tag::HONORIFIC)
        || tokens.before(index, 1).is("happy")
        || (next.has(Tag::PUBLICATION) && !next.starts_line() && !is_cued);
    if is_other_word
        || is_modifier
        || is_in_name
        || (index > start && token.starts_line() && first.starts_line())
    {
        return None;
    }
    if (next.is_symbol('-') || next.has(Tag::RANGE))
        && let Some(last) = parse_weekday(tokens.at(index + 2))
        && !tokens.before(start, 2).has(Tag::MOVE)
        && !next.starts_line()
    {
        return Some((DateExpression::WeekdayRange(weekday, last), index + 3));
    }
    let mut end = index + 1;
    if next.has(Tag::DAY_PART) && !next.starts_line() {
        end += 1;
        if next.is_plural {
            qualifier = WeekdayQualifier::Every { interval_weeks: 1 };
        }
    }
    let object = tokens.at(index + 2);
    let is_week_later = (next.is("week")
        && !next.is_capitalised()
        && (object.is_punctuation() || object.has(Tag::PREPOSITION)))
        || (next.is("after") && object.is("next"));
    if is_week_later
        && matches!(
            qualifier,
            WeekdayQualifier::None | WeekdayQualifier::WithinAnchor
        )
    {
        return Some((
            DateExpression::Weekday(weekday, WeekdayQualifier::WeeksAfter(1)),
            end + 1 + usize::from(next.is("after")),
        ));
    }
    if qualifier == WeekdayQualifier::None
        && next.is("after")
        && object.has(Tag::CLOSURE | Tag::SEASON)
    {
        qualifier = WeekdayQualifier::Unresolvable;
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
    let is_limit = tokens[start].is("within");
    let is_forward = is_limit || tokens[start].is("in");
    let index = start + usize::from(is_forward);
    let count = if tokens.at(index).is_any(&["a", "the"]) {
        1
    } else {
        tokens.at(index).as_count()?
    };
    let skips_weekends = tokens.at(index + 1).is("working");
    let index = index + usize::from(skips_weekends);
    let unit = tokens.at(index + 1);
    let day_count = match unit.term.text {
        _ if count > MAX_COUNT => return None,
        "day" if skips_weekends => i64::from(count + count / WORKING_DAYS_PER_WEEK * 2),
        "hours" if count % 24 == 0 => i64::from(count / 24),
        _ if unit.has(Tag::PERIOD) => i64::from(count) * i64::from(unit.term.value),
        _ => return None,
    };
    let next = tokens.at(index + 2);
    let is_restated = |distance: usize| {
        let rest = tokens.iter().skip(index + 3).take(distance);
        rest.take_while(|token| !token.is_symbol('.'))
            .any(|token| token.has(Tag::WEEKDAY) || token.as_number().is_some())
    };
    if is_limit {
        let is_from_letter = next.is("of")
            && tokens[index + 3..]
                .iter()
                .take(5)
                .any(|token| token.is_any(&["letter", "today", "email"]));
        is_from_letter.then_some((DateExpression::FromWriting(day_count), index + 2))
    } else if is_forward {
        next.is("time")
            .then_some((DateExpression::FromToday(day_count), index + 3))
    } else if next.is("later") {
        (!is_restated(3)).then_some((DateExpression::FromAnchor(day_count), index + 3))
    } else {
        // "48 hours before each match" is a rule, and "the three days before" is a period.
        let is_general = tokens
            .at(index + 3)
            .is_any(&["each", "every", "any", "a", "an"])
            || tokens.before(start, 1).is("the");
        (next.is_any(&["before", "beforehand", "prior to", "in advance", "ahead of"])
            && !is_general
            && !(skips_weekends && is_restated(5)))
        .then_some((DateExpression::FromAnchor(-day_count), index + 3))
    }
}
