//! Parses dates that depend on another day: "tomorrow", "the end of March", "two weeks before".

use super::weekday::{WeekdayQualifier, parse_qualified_weekday, parse_weekday};
use super::{DateExpression, Parsed};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_COUNT: u32 = 100;
const WORKING_DAYS_PER_WEEK: u32 = 5;
/// How many tokens before "that day" its "will close" can stand.
const SAME_DAY_DISTANCE: usize = 7;

pub fn parse_relative_date(tokens: &[Token], start: usize) -> Parsed<DateExpression> {
    let token = &tokens[start];
    let value = i64::from(token.term.value);
    // "Today's letter".
    let is_modifier =
        || token.is_possessive && value == 0 && tokens.at(start + 1).has(Tag::GENERIC);
    if token.has(Tag::RELATIVE_DAY) && is_modifier() {
        None
    } else if token.has(Tag::RELATIVE_DAY) && !token.is_plural {
        Some((
            DateExpression::FromToday(value),
            skip_repeated_weekday(tokens, start + 1),
        ))
    } else if token.has(Tag::ANCHORED_DAY) && !token.is_plural {
        // "Friday 3 May, the day after our open evening" describes the date before it.
        let is_apposition = tokens.before(start, 1).is_symbol(',')
            && token.is("the day after")
            && tokens.at(start + 1).has(Tag::DETERMINER);
        (!is_apposition).then_some((DateExpression::FromAnchor(value), start + 1))
    } else if token.has(Tag::SAME_DATE) {
        let previous = tokens.before(start, 1);
        (previous.has(Tag::BY) || (previous.is("on") && token.is("the same date")))
            .then_some((DateExpression::Repeated, start + 1))
    } else if token.has(Tag::SAME_DAY) {
        // "That day" is an item of its own only where the school's hours change.
        follows_change_of_hours(tokens, start).then_some((DateExpression::FromAnchor(0), start + 1))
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

/// Whether the words before `start` announce a closure, an early finish or another start time.
fn follows_change_of_hours(tokens: &[Token], start: usize) -> bool {
    let get_lead = |distance: usize| &tokens[start.saturating_sub(distance)..start];
    let is_closing = |token: &Token| {
        token.has(Tag::SHUT | Tag::EARLY_FINISH) || token.is_any(&["close", "finish", "dismissed"])
    };
    let follows_start_time = || {
        tokens.before(start, 1).has(Tag::MERIDIEM)
            && get_lead(SAME_DAY_DISTANCE + 2)
                .collect_tags()
                .contains(Tag::START)
    };
    get_lead(SAME_DAY_DISTANCE).iter().any(is_closing) || follows_start_time()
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
