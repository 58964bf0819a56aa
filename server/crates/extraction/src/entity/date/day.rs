//! Parses one day of a date, a range or a list.

use super::heading::parse_month_heading;
use super::{DayReference, Element};
use crate::entity::Parsed;
use crate::entity::time::is_time_start;
use crate::entity::weekday::parse_weekday;
use crate::token::{Case, Gap, Token, TokenSlice};
use crate::vocabulary::Tag;

/// "Third to the fifth".
const MAX_SPELLED_RANGE_TOKEN_COUNT: usize = 4;

pub(super) fn parse_element(
    tokens: &[Token],
    start: usize,
    heading_month: Option<u32>,
    is_cued: bool,
) -> Option<Element> {
    let first = tokens.at(start);
    if first.as_number().is_none()
        && !first.has(Tag::WEEKDAY | Tag::MONTH | Tag::NAMED_DAY | Tag::ORDINAL)
    {
        return None;
    }
    if let Some(element) =
        parse_day_then_weekday(tokens, start).or_else(|| parse_named_day(tokens, start))
    {
        return Some(element);
    }
    let weekday = parse_weekday(first);
    let (is_bracketed, index) = match weekday {
        Some(_) => skip_weekday(tokens, start)?,
        None => (false, start),
    };
    let is_ordinal = is_ordinal(tokens.at(index));
    let (mut day, mut end) = parse_numeric_date(tokens, index)
        .filter(|(day, _)| {
            day.year.is_some() || weekday.is_some() || is_cued || is_day_and_month(tokens, index)
        })
        .or_else(|| parse_day_first(tokens, index, weekday.is_some(), heading_month))
        .or_else(|| parse_month_first(tokens, index))?;
    let is_bare_number = weekday.is_some() && day.month.is_none() && !is_ordinal;
    let is_column_title = tokens.before(start, 1).has(Tag::WEEKDAY) && tokens[index].starts_line();
    let is_separated = (index > start + 1 && !is_bracketed) || is_column_title;
    if is_bare_number && (is_separated || is_counted_noun(tokens.at(end))) {
        return None;
    }
    end += usize::from(is_bracketed && tokens.at(end).is_symbol(')'));
    day.weekday = weekday;
    if weekday.is_none() && tokens.at(end).is_symbol('(') && tokens.at(end + 2).is_symbol(')') {
        day.weekday = parse_weekday(&tokens[end + 1]);
        end += if day.weekday.is_some() { 3 } else { 0 };
    } else if weekday.is_none() && day.year.is_some() && is_weekday_cell(tokens, end) {
        day.weekday = parse_weekday(&tokens[end]);
        end += 1;
    }
    Some(Element {
        day,
        tokens: start..end,
        is_ordinal,
        is_month_first: is_month(&tokens[index]),
        ends_range: false,
    })
}

/// Whether the token at `index` is the weekday of the date before it: "14/10/27 Thursday".
fn is_weekday_cell(tokens: &[Token], index: usize) -> bool {
    let token = tokens.at(index);
    token.has(Tag::WEEKDAY)
        && !token.is_plural
        && !token.starts_line()
        && tokens.at(index + 1).as_number().is_none()
}

/// Skips the weekday at `start` and the words before its number: "Friday morning, the".
/// Returns whether they open a bracket.
fn skip_weekday(tokens: &[Token], start: usize) -> Parsed<bool> {
    let mut index = start + 1;
    index += usize::from(tokens.at(index).has(Tag::DAY_PART) && !tokens.at(index).starts_line());
    let is_bracketed = tokens.at(index).is_symbol('(');
    index += usize::from(tokens.at(index).is_any_symbol(&[',', '.', '(', '-', '|']));
    index += usize::from(tokens.at(index).is("the"));
    (tokens.at(index).gap != Gap::Paragraph).then_some((is_bracketed, index))
}

/// Whether `next` makes the number before it a count: "on Friday 12 children".
fn is_counted_noun(next: &Token) -> bool {
    let is_common_noun =
        !next.is_capitalised() && !next.starts_line() && !next.has(Tag::FUNCTION_WORD);
    next.is_word() && (is_common_noun || next.is_attached())
}

/// Parses the "Christmas Eve" of "we close on Christmas Eve", but not of "Christmas Eve boxes".
fn parse_named_day(tokens: &[Token], start: usize) -> Option<Element> {
    let (token, previous) = (tokens.at(start), tokens.before(start, 1));
    let is_restated = || {
        tokens
            .iter()
            .skip(start + 1)
            .take(3)
            .any(|token| token.has(Tag::WEEKDAY | Tag::MONTH))
    };
    if !token.has(Tag::NAMED_DAY)
        || !(previous.is_any(&["on", "from"]) || previous.has(Tag::RANGE))
        || is_restated()
    {
        return None;
    }
    let (day, month) = token.term.label.split_once('/')?;
    let day = DayReference {
        day: day.parse().ok()?,
        month: month.parse().ok(),
        ..DayReference::default()
    };
    Some(Element {
        day,
        tokens: start..start + 1,
        is_ordinal: false,
        is_month_first: false,
        ends_range: false,
    })
}

/// Parses the "13 Tue" of a calendar's row.
fn parse_day_then_weekday(tokens: &[Token], start: usize) -> Option<Element> {
    let (name, next) = (tokens.at(start + 1), tokens.at(start + 2));
    let weekday = parse_weekday(name)
        .filter(|_| !name.starts_line() && name.is_capitalised() && !name.is_plural)?;
    let is_row_start = tokens[start].starts_line()
        || name.has(Tag::ABBREVIATION) && !tokens.before(start, 1).is_capitalised();
    let day = parse_day_number(tokens, start).filter(|_| {
        is_row_start && (next.as_number().is_none() || is_time_start(tokens, start + 2))
    })?;
    Some(Element {
        day: DayReference {
            weekday: Some(weekday),
            day,
            ..DayReference::default()
        },
        tokens: start..start + 2,
        is_ordinal: false,
        is_month_first: false,
        ends_range: false,
    })
}

/// Whether the "5/10" at `index` is a date and not a score or a fraction.
fn is_day_and_month(tokens: &[Token], index: usize) -> bool {
    let (previous, earlier) = (tokens.before(index, 1), tokens.before(index, 2));
    let is_padded = [index, index + 2]
        .iter()
        .filter_map(|index| tokens[*index].as_number())
        .any(|number| number.digit_count == 2 && number.value < 10);
    let is_cued = previous.has(
        Tag::DATE_CUE
            | Tag::WEEK_START
            | Tag::BY
            | Tag::DUE
            | Tag::ANY_EVENT
            | Tag::KIT
            | Tag::MERIDIEM,
    ) || previous.is_any_symbol(&['-', ':', '(', '|'])
        || tokens[index].starts_line()
        || (previous.is("of") && earlier.has(Tag::DAY_PART))
        || (previous.is_symbol('.') && earlier.is_symbol('.'));
    let [day, month] = [index, index + 2].map(|index| tokens[index].as_count());
    let is_improper_fraction =
        day > month && (day, month) != (Some(24), Some(7)) && !previous.has(Tag::PAST);
    let ends_entry = day != month
        && !previous.has(Tag::PAST)
        && (index + 3 == tokens.len() || is_time_start(tokens, index + 3));
    let next = tokens.at(index + 3);
    let is_quantity = !is_padded
        && matches!((day, month), (Some(1), Some(2..=4)) | (Some(3), Some(4)))
        && next.is_word()
        && !next.is_capitalised()
        && !next.starts_line()
        && !next.has(Tag::FUNCTION_WORD | Tag::ANY_EVENT);
    (is_padded || is_cued || is_improper_fraction || ends_entry) && !is_quantity && !next.is("of")
}

/// Parses "14/11", "14.11.25", "14-11-2025" and "2025-11-14".
pub fn parse_numeric_date(tokens: &[Token], start: usize) -> Parsed<DayReference> {
    let first = tokens
        .at(start)
        .as_number()
        .filter(|number| !number.is_ordinal)?;
    let separator = ['/', '.', '-']
        .into_iter()
        .find(|symbol| tokens.at(start + 1).is_symbol(*symbol))?;
    // A form has spaces around the separators: "13 / 05 / 27".
    let is_spaced = tokens.at(start + 3).is_symbol('/')
        && [start + 2, start + 4].iter().all(|&index| {
            let number = tokens.at(index).as_number();
            number.is_some_and(|number| number.digit_count >= 2)
        });
    let parse_part = |index: usize| {
        let is_joined = tokens.at(index).is_symbol(separator)
            && (is_spaced || tokens[index].is_attached() && tokens.at(index + 1).is_attached());
        tokens
            .at(index + 1)
            .as_number()
            .filter(|number| is_joined && !number.is_ordinal)
    };
    let month = parse_part(start + 1)?.value;
    // In "Fri 7.11" the minutes would be no multiple of 5.
    let previous = tokens.before(start, 1);
    let is_dotted_day = separator == '.'
        && (previous.has(Tag::WEEK_START)
            || (previous.has(Tag::WEEKDAY) || previous.is("on")) && month % 5 != 0)
        && !tokens.at(start + 3).has(Tag::MERIDIEM);
    let (day, year, end) = match parse_part(start + 3) {
        Some(third) if first.digit_count == 4 => (third.value, Some(first.value), start + 5),
        Some(third) if third.digit_count == 4 => (first.value, Some(third.value), start + 5),
        Some(third) if third.digit_count == 2 => (first.value, Some(2000 + third.value), start + 5),
        None if (separator == '/' || is_dotted_day) && !tokens.at(start + 3).has(Tag::MONTH) => {
            (first.value, None, start + 3)
        }
        _ => return None,
    };
    let reference = DayReference {
        weekday: None,
        day,
        month: Some(month),
        year: year.map(|year| year as i32),
    };
    ((1..=31).contains(&day) && (1..=12).contains(&month)).then_some((reference, end))
}

fn is_ordinal(token: &Token) -> bool {
    token.has(Tag::ORDINAL) || token.as_number().is_some_and(|number| number.is_ordinal)
}

/// Whether the ordinal word at `index` is a day: "fourteenth of March", "Friday the fourteenth".
fn is_spelled_day(tokens: &[Token], index: usize) -> bool {
    let is_in_list =
        |token: &&Token| token.has(Tag::ORDINAL | Tag::RANGE) || token.is_and() || token.is("the");
    let list = tokens[index..].iter().take(MAX_SPELLED_RANGE_TOKEN_COUNT);
    let end = index + list.take_while(is_in_list).count();
    let precedes_month = tokens.at(end).is("of") && is_month(tokens.at(end + 1));
    let next = tokens.at(index + 1);
    let ends_phrase =
        !next.is_word() || next.has(Tag::FUNCTION_WORD | Tag::MONTH) && !next.is("of");
    let follows_name =
        tokens.before(index, 1).is("the") && tokens.before(index, 2).has(Tag::WEEKDAY | Tag::MONTH);
    precedes_month || (follows_name && ends_phrase)
}

fn parse_day_number(tokens: &[Token], index: usize) -> Option<u32> {
    if tokens.at(index).has(Tag::ORDINAL) {
        return is_spelled_day(tokens, index).then(|| tokens[index].term.value.into());
    }
    let number = tokens.at(index).as_number()?;
    (number.digit_count <= 2 && (1..=31).contains(&number.value) && !is_time_start(tokens, index))
        .then_some(number.value)
}

/// Parses "14th", "14 Nov" and "14th of November 2025".
fn parse_day_first(
    tokens: &[Token],
    start: usize,
    has_weekday: bool,
    heading_month: Option<u32>,
) -> Parsed<DayReference> {
    let mut reference = DayReference {
        day: parse_day_number(tokens, start)?,
        ..DayReference::default()
    };
    let mut index = start + 1;
    let joint = tokens.at(index);
    index +=
        usize::from(joint.is("of") || (joint.is_any_symbol(&['-', '/']) && joint.is_attached()));
    // "3 Tachwedd / November".
    let is_translated = tokens.at(index).is_word()
        && tokens.at(index).is_capitalised()
        && !is_month(tokens.at(index))
        && tokens.at(index + 1).is_symbol('/')
        && is_month(tokens.at(index + 2));
    index += 2 * usize::from(is_translated);
    let token = tokens.at(index);
    let is_day_certain = has_weekday || is_ordinal(&tokens[start]);
    // A web calendar puts "3", "Nov" and the name on lines of their own.
    let is_stacked = || {
        tokens[start].starts_line()
            && tokens.at(index + 1).is_word()
            && !tokens.at(index + 1).has(Tag::WEEKDAY | Tag::WEEK_START)
    };
    let is_heading = parse_month_heading(tokens, index).is_some()
        && !is_stacked()
        && (heading_month.is_some() || !is_day_certain);
    let is_other_word = token.has(Tag::HOMOGRAPH)
        && !token.is_capitalised()
        && !is_day_certain
        && tokens
            .at(index + 1)
            .has(Tag::VERB | Tag::AUXILIARY | Tag::NEGATION);
    let is_street =
        tokens.at(index + 1).has(Tag::ADDRESS) && token.has(Tag::HOMOGRAPH) && !is_day_certain;
    // In "Jan 14, 28" above "Feb 4, 11" the month opens the next row.
    let opens_row =
        token.starts_line() && !has_weekday && parse_month_first(tokens, index).is_some();
    if !is_month(token)
        || token.gap == Gap::Paragraph
        || is_heading
        || opens_row
        || is_other_word
        || is_street
    {
        // "3DN" is a class.
        let is_code = !is_day_certain
            && joint.is_attached()
            && joint.case == Case::Upper
            && !joint.has(Tag::WEEKDAY | Tag::NUMBERED_COHORT);
        return (!is_code).then_some((reference, start + 1));
    }
    reference.month = Some(token.term.value.into());
    Some(parse_year(tokens, index + 1, reference))
}

/// Parses "November 14th" and "Nov 14, 2025".
fn parse_month_first(tokens: &[Token], start: usize) -> Parsed<DayReference> {
    let token = tokens.at(start);
    if !is_month(token) || (token.has(Tag::HOMOGRAPH) && !token.is_capitalised()) {
        return None;
    }
    // "Nov. 14" and "Friday, November, 14th".
    let (joint, number) = (tokens.at(start + 1), tokens.at(start + 2));
    let has_joint = joint.is("the")
        || (joint.is_symbol('.') && token.has(Tag::ABBREVIATION) && !number.starts_line())
        || (joint.is_symbol(',') && is_ordinal(number) && !number.starts_line());
    let index = start + 1 + usize::from(has_joint);
    let day = parse_day_number(tokens, index)?;
    if parse_month_heading(tokens, start).is_some()
        || tokens[index].gap == Gap::Paragraph
        || is_month(tokens.at(index + 1))
    {
        return None;
    }
    Some(parse_year(
        tokens,
        index + 1,
        DayReference {
            day,
            month: Some(token.term.value.into()),
            ..DayReference::default()
        },
    ))
}

pub(super) fn is_month(token: &Token) -> bool {
    token.has(Tag::MONTH) && !token.is_plural
}

/// Adds the year at `start`, if there is one, to `reference`. Returns it with the index after the date.
fn parse_year(tokens: &[Token], start: usize, reference: DayReference) -> (DayReference, usize) {
    let joint = tokens.at(start);
    let is_tight = joint.is_any_symbol(&['-', '/']) && joint.is_attached();
    let index = start + usize::from(joint.is_symbol(',') || is_tight);
    let year = match tokens.at(index).as_number() {
        Some(_) if tokens.at(index).gap == Gap::Paragraph || is_time_start(tokens, index) => None,
        Some(number) if number.digit_count == 4 && (1000..2100).contains(&number.value) => {
            Some(number.value)
        }
        Some(number)
            if is_tight
                && tokens[start - 1].is_attached()
                && number.digit_count == 2
                && !number.is_ordinal =>
        {
            Some(2000 + number.value)
        }
        _ => None,
    };
    match year {
        Some(year) => (
            DayReference {
                year: Some(year as i32),
                ..reference
            },
            index + 1,
        ),
        None => (reference, start),
    }
}
