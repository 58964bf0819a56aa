//! Parses a weekday that has no day number: "next Friday", "every Tuesday", "the Monday before".

use chrono::Weekday;

use super::{DateExpression, Parsed};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many tokens from "Tuesday's" the verb that announces its event can stand.
const MAX_VERB_DISTANCE: usize = 10;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum WeekdayQualifier {
    None,
    This,
    Next,
    Last,
    /// "A week on Friday", "two weeks on Friday".
    WeeksAfter(u32),
    /// "Friday week", "the Friday after next": the one after the coming one, to most writers.
    AfterComing,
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

pub fn parse_qualified_weekday(tokens: &[Token], start: usize) -> Parsed<DateExpression> {
    let (qualifier, index) = parse_qualifier(tokens, start)?;
    let weekday = parse_weekday(tokens.at(index))?;
    if qualifier == WeekdayQualifier::None && is_past_possessive(tokens, index) {
        return Some((
            DateExpression::Weekday(weekday, WeekdayQualifier::Last),
            index + 1,
        ));
    }
    let is_split_across_lines =
        index > start && tokens[index].starts_line() && tokens[start].starts_line();
    if is_split_across_lines || is_other_sense(tokens, start, index) {
        return None;
    }
    let next = tokens.at(index + 1);
    if (next.is_symbol('-') || next.has(Tag::RANGE))
        && let Some(last) = parse_weekday(tokens.at(index + 2))
        && !tokens.before(start, 2).has(Tag::MOVE)
        && !next.starts_line()
    {
        return Some((DateExpression::WeekdayRange(weekday, last), index + 3));
    }
    let (qualifier, end) = parse_suffix(tokens, index + 1, qualifier);
    Some((DateExpression::Weekday(weekday, qualifier), end))
}

/// Parses the words before a weekday. Returns their qualifier and the index of the weekday.
fn parse_qualifier(tokens: &[Token], start: usize) -> Parsed<WeekdayQualifier> {
    let (first, second) = (&tokens[start], tokens.at(start + 1));
    Some(match first.term.text {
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
    })
}

/// Applies the words from `start`, which follow a weekday, to `qualifier`: "Friday mornings",
/// "Friday week", "the Friday before". Returns it with the index after the date.
fn parse_suffix(
    tokens: &[Token],
    start: usize,
    mut qualifier: WeekdayQualifier,
) -> (WeekdayQualifier, usize) {
    let (next, object) = (tokens.at(start), tokens.at(start + 1));
    let mut end = start;
    if next.has(Tag::DAY_PART) && !next.starts_line() {
        end += 1;
        if next.is_plural {
            qualifier = WeekdayQualifier::Every { interval_weeks: 1 };
        }
    }
    let is_week_later = (next.is("week")
        && !next.is_capitalised()
        && (object.is_punctuation() || object.starts_line() || object.has(Tag::FUNCTION_WORD)))
        || (next.is("after") && object.is("next"));
    match qualifier {
        WeekdayQualifier::None | WeekdayQualifier::This | WeekdayQualifier::WithinAnchor
            if is_week_later =>
        {
            (
                WeekdayQualifier::AfterComing,
                end + 1 + usize::from(next.is("after")),
            )
        }
        WeekdayQualifier::None if next.is("after") && object.has(Tag::CLOSURE | Tag::SEASON) => {
            (WeekdayQualifier::Unresolvable, end)
        }
        WeekdayQualifier::WithinAnchor if next.is("before") => {
            (WeekdayQualifier::BeforeAnchor, end + 1)
        }
        WeekdayQualifier::WithinAnchor if next.is("after") => {
            (WeekdayQualifier::AfterAnchor, end + 1)
        }
        _ => (qualifier, end),
    }
}

/// Whether the weekday at `index` is that of "Tuesday's assembly", which is past unless a verb announces it.
fn is_past_possessive(tokens: &[Token], index: usize) -> bool {
    let is_announced = || {
        tokens[index..]
            .iter()
            .take(MAX_VERB_DISTANCE)
            .take_while(|token| !token.is_symbol('.'))
            .any(|token| {
                token.has(Tag::MODAL | Tag::CANCEL | Tag::MOVE | Tag::SCHEDULE | Tag::START)
            })
    };
    let previous = tokens.before(index, 1);
    let is_coming_occasion = previous.is_any(&["for", "at", "to"])
        || (previous.is("in") && tokens.at(index + 1).has(Tag::ANY_EVENT));
    tokens[index].is_possessive && !is_announced() && !is_coming_occasion
}

/// Whether the weekday at `index`, whose qualifier is at `start`, is no date: "sat", "the Monday group".
fn is_other_sense(tokens: &[Token], start: usize, index: usize) -> bool {
    let (previous, token, next) = (
        tokens.before(index, 1),
        &tokens[index],
        tokens.at(index + 1),
    );
    let is_cued = previous.is_any(&["on", "by", "this", "next", "every"]);
    let is_other_word = token.has(Tag::HOMOGRAPH)
        && !is_cued
        && (!token.is_capitalised() || (next.is_word() && !next.has(Tag::PREPOSITION)));
    let precedes_noun = next.is_word()
        && !next.starts_line()
        && !next.has(Tag::FUNCTION_WORD | Tag::DAY_PART | Tag::ANY_EVENT | Tag::VERB);
    let is_modifier = (tokens[start].is("the") && precedes_noun)
        || (tokens.before(start, 1).is("the") && !next.has(Tag::ANY_EVENT));
    // "Mrs Friday", "Happy Friday", "the Friday blog".
    let is_in_name = previous.has(Tag::HONORIFIC)
        || previous.is("happy")
        || (next.has(Tag::PUBLICATION) && !next.starts_line() && !is_cued);
    is_other_word || is_modifier || is_in_name
}
