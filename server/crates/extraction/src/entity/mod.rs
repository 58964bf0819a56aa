//! Replaces each run of tokens that states a value (a date, time, amount or group) with one token.

mod amount;
mod chat;
mod date;
mod diary;
mod group;
mod relative_date;
mod time;
mod weekday;

use std::ops::Range;

use crate::audience::Roster;
use crate::token::{Case, Kind, Replacement, Token, TokenSlice, replace_runs};
use crate::vocabulary::{Tag, Term, UNKNOWN_TERM};

pub use date::{DateExpression, DayReference};
pub use group::{Group, GroupKind, parse_years};
pub use time::Time;
pub use weekday::WeekdayQualifier;

static DATE_TERM: Term = Term::new("", Tag::DATE);
static TIME_TERM: Term = Term::new("", Tag::TIME);
static AMOUNT_TERM: Term = Term::new("", Tag::AMOUNT);
static GROUP_TERM: Term = Term::new("", Tag::GROUP);

/// A parsed value and the index of the token after it.
type Parsed<T> = Option<(T, usize)>;

/// Folds `tokens`, and returns the expressions that their `Kind::Date` indexes refer to.
pub fn fold_entities(text: &str, tokens: &mut Vec<Token>, roster: &Roster) -> Vec<DateExpression> {
    let mut values = Vec::with_capacity(tokens.len() / 8);
    let mut expressions = Vec::with_capacity(tokens.len() / 16);
    let mut heading_month = None;
    let mut date_end = 0;
    let mut rows = diary::DiaryRows::default();
    let mut year_column = group::YearColumn::default();
    let mut index = 0;
    while let Some(start) = find_value_start(text, tokens, index, roster) {
        heading_month = date::parse_month_heading(tokens, start).or(heading_month);
        let previous = match values.last() {
            Some(Replacement { range, token }) if range.end == start => token,
            _ => tokens.before(start, 1),
        };
        if let Some((date, end)) = chat::parse_chat_header(tokens, start) {
            values.push(join_tokens(tokens, start..end, Kind::ChatHeader(date)));
        } else if let Some(dates) = date::parse_dates(tokens, start, heading_month)
            && !(dates[0].0 == DateExpression::FromToday(0) && rows.is_in_cell(tokens, start))
        {
            if let Some(earlier) = expressions.last_mut() {
                date::share_later_month(earlier, &tokens[date_end..start], dates[0].0);
            }
            for (expression, range) in dates {
                date_end = range.end;
                rows.record_date(tokens, expression, &range);
                let kind = Kind::Date(expressions.len() as u32);
                values.push(join_tokens(tokens, range, kind));
                expressions.push(expression);
            }
        } else if let Some((kind, end)) = parse_value(text, tokens, start, previous, roster) {
            values.push(join_tokens(tokens, start..end, kind));
        } else if let Some(group) = year_column.parse_cell(tokens, start, roster) {
            values.push(join_tokens(tokens, start..start + 1, Kind::Group(group)));
        }
        index = values
            .last()
            .map_or(0, |value| value.range.end)
            .max(start + 1);
    }
    replace_runs(tokens, &values);
    expressions
}

/// Returns the first index from `start` at which a value may start.
fn find_value_start(text: &str, tokens: &[Token], start: usize, roster: &Roster) -> Option<usize> {
    let rest = &tokens[start..];
    let last = rest.last()?;
    rest.windows(2)
        .position(|pair| can_start_value(text, &pair[0], &pair[1], roster))
        .or_else(|| {
            can_start_value(text, last, tokens.at(tokens.len()), roster).then(|| rest.len() - 1)
        })
        .map(|offset| start + offset)
}

/// Rules out most words at once, since trying every parser on each takes most of the time.
#[inline(always)]
fn can_start_value(text: &str, token: &Token, next: &Token, roster: &Roster) -> bool {
    let first_word = date::FIRST_WORD
        | Tag::DATE_FIELD
        | Tag::NAMED_TIME
        | Tag::CLOCK_FRACTION
        | Tag::COHORT
        | Tag::NUMBERED_COHORT
        | Tag::CLASS_WORD
        | Tag::CLASS_NAME;
    if !token.is_word() {
        return !token.is_punctuation() || token.is_any_symbol(&['£', '[']);
    }
    if token.has(first_word) || next.has(Tag::CLASS_WORD) {
        return true;
    }
    let is_date_determiner = next.has(Tag::WEEKDAY | Tag::PERIOD | Tag::DATE_QUALIFIER)
        && token.has(Tag::FUNCTION_WORD | Tag::ADJECTIVE);
    if is_date_determiner || (token.has(Tag::VALUE_LEAD) && leads_to_value(token, next)) {
        return true;
    }
    let is_unknown = token.term.tags.is_empty();
    if !token.is_capitalised() && !is_unknown {
        return false;
    }
    roster.may_start_name(&text.as_bytes()[token.start..])
        || (token.is_capitalised()
            && is_unknown
            && (next.is_and() || next.is_punctuation() || roster.has_named_classes(true)))
}

/// Whether `token`, which has `Tag::VALUE_LEAD`, starts a value before `next`.
fn leads_to_value(token: &Token, next: &Token) -> bool {
    match token.term.text {
        "in" | "within" => next.as_count().is_some() || next.is("a"),
        "end" => next.is("of"),
        _ => true,
    }
}

/// Whether "from A to B" after `token` gives an old and a new value. After "is now" it is a range.
fn is_move_verb(token: &Token) -> bool {
    token.has(Tag::MOVE) && !is_now_cue(token)
}

/// Whether `token` states the new plan of a move without a verb of moving.
pub fn is_now_cue(token: &Token) -> bool {
    token.is_any(&["is now", "are now", "it's now", "will now", "now on"])
}

fn parse_value(
    text: &str,
    tokens: &[Token],
    index: usize,
    previous: &Token,
    roster: &Roster,
) -> Parsed<Kind> {
    let token = &tokens[index];
    let is_numeric = !token.is_word()
        || token.has(Tag::NAMED_TIME | Tag::CLOCK_FRACTION | Tag::CARDINAL)
        || token.is("gbp");
    if is_numeric
        && let Some(value) = parse_numeric_value(tokens, index, previous)
        && !is_class_like_time(text, &tokens[index..value.1], previous, roster)
    {
        return Some(value);
    }
    if let Some(end) = roster.match_school_name(text, tokens, index) {
        return Some((Kind::School, end));
    }
    group::parse_group(text, tokens, index, roster).map(|(group, end)| (Kind::Group(group), end))
}

/// Whether `words` are the "3PM" of a child's class, where `previous` leads to no time.
fn is_class_like_time(text: &str, words: &[Token], previous: &Token, roster: &Roster) -> bool {
    matches!(words, [_, initials] if initials.case == Case::Upper)
        && (words[0].starts_line() || !previous.has(Tag::TIME_CUE | Tag::DATE))
        && !roster
            .find_children_in_class(&text[words.get_span()])
            .is_empty()
}

fn parse_numeric_value(tokens: &[Token], index: usize, previous: &Token) -> Parsed<Kind> {
    amount::parse_amount(tokens, index)
        .map(|(pence, end)| (Kind::Amount(pence), end))
        .or_else(|| {
            date::parse_academic_year(tokens, index)
                .map(|(year, end)| (Kind::AcademicYear(year), end))
        })
        .or_else(|| {
            time::parse_time(tokens, index, previous).map(|(time, end)| (Kind::Time(time), end))
        })
}

fn join_tokens(tokens: &[Token], range: Range<usize>, kind: Kind) -> Replacement {
    let term = match kind {
        Kind::Date(_) => &DATE_TERM,
        Kind::Time(_) => &TIME_TERM,
        Kind::Amount(_) => &AMOUNT_TERM,
        Kind::Group(_) => &GROUP_TERM,
        _ => &UNKNOWN_TERM,
    };
    let token = Token {
        kind,
        symbol: '\0',
        term,
        end: tokens[range.end - 1].end,
        is_plural: false,
        is_plain: false,
        ..tokens[range.start]
    };
    Replacement { range, token }
}
