//! Parses the days of a range or a list, and shares their months and years among them.

use super::day::parse_element;
use super::{Element, Elements, is_row_start};
use crate::entity::is_move_verb;
use crate::token::{Gap, Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_LIST_LENGTH: usize = 16;
/// How many tokens before "from" a verb such as "moved" can stand.
const MOVE_CUE_DISTANCE: usize = 8;

pub(super) fn parse_elements(
    tokens: &[Token],
    start: usize,
    heading_month: Option<u32>,
) -> Option<Elements> {
    let first = parse_element(tokens, start, heading_month, false)?;
    let mut elements = Elements::new();
    elements.push(first);
    if let Some(columns) = parse_term_columns(tokens, &elements[0]) {
        elements.extend(columns);
        return Some(elements);
    }
    let opener = tokens.before(start, 1 + usize::from(tokens.before(start, 1).is("the")));
    let is_move = opener.is("from")
        && (2..MOVE_CUE_DISTANCE + 2)
            .map(|distance| tokens.before(start, distance))
            .take_while(|token| !token.is_any_symbol(&['.', '!', '?']) && !token.is("so"))
            .any(is_move_verb);
    while elements.len() < MAX_LIST_LENGTH {
        let previous = &elements[elements.len() - 1];
        let index = previous.tokens.end;
        let joint = tokens.at(index);
        let is_between = joint.is_and() && opener.is("between");
        let ends_range = !is_move
            && (joint.has(Tag::RANGE)
                || is_between
                || (joint.is_symbol('-') && !joint.starts_line()));
        let is_next_column = elements.len() == 1 && precedes_last_day_column(tokens, start, index);
        let cell = index + usize::from(joint.is_symbol('|'));
        if is_next_column && let Some(element) = parse_element(tokens, cell, heading_month, true) {
            elements.push(Element {
                ends_range: true,
                ..element
            });
            break;
        }
        // In "moved from 7 to 14 May" the old date takes its month from the new one.
        let precedes_new_date = is_move && joint.is("to") && previous.day.month.is_none();
        let Some(next) = skip_joint(tokens, previous, ends_range || precedes_new_date) else {
            break;
        };
        match parse_element(tokens, next, heading_month, ends_range) {
            Some(element) if tokens[next].gap < Gap::Paragraph => elements.push(Element {
                ends_range,
                ..element
            }),
            _ => break,
        }
    }
    remove_other_numbers(
        tokens,
        &mut elements,
        heading_month.is_some() && is_row_start(tokens, start),
    );
    Some(elements)
}

/// Skips the "and the", comma or dash after `previous`. Returns the index at which the next day can start.
fn skip_joint(tokens: &[Token], previous: &Element, is_range: bool) -> Option<usize> {
    let mut index = previous.tokens.end;
    let joint = tokens.at(index);
    // "Saturday 9th Sunday 10th May" has lost its joint.
    let is_run_on =
        joint.has(Tag::WEEKDAY) && joint.gap == Gap::Space && previous.day.month.is_none();
    if is_range || joint.is_and() || joint.is("or") || joint.is_any_symbol(&[',', '/']) {
        index += 1 + usize::from(joint.is_symbol(',') && tokens.at(index + 1).is_and());
    } else if !is_run_on {
        return None;
    }
    Some(index + usize::from(tokens.at(index).is("the")))
}

/// Cuts `elements` short where a number at its start or its end is no day of the list.
fn remove_other_numbers(tokens: &[Token], elements: &mut Elements, is_under_heading: bool) {
    if let [first, second, ..] = elements.as_slice()
        && is_serial_number(tokens, first, second)
    {
        elements.truncate(1);
    }
    while let [.., previous, last] = elements.as_slice()
        && !is_final_day(tokens, previous, last, is_under_heading)
        && !(elements[0].is_month_first && continues_month(tokens, previous, last))
    {
        elements.pop();
    }
}

fn follows_term_name(tokens: &[Token], start: usize) -> bool {
    tokens[..start]
        .iter()
        .rev()
        .take(4)
        .take_while(|token| !token.has(Tag::MONTH | Tag::WEEKDAY))
        .any(|token| token.has(Tag::TERM | Tag::CLOSURE | Tag::SEASON))
}

/// Parses the three columns after `first` in a term's row: the two ends of half term, then the last day.
fn parse_term_columns(tokens: &[Token], first: &Element) -> Option<[Element; 3]> {
    let parse_next = |previous: &Element| {
        let end = previous.tokens.end;
        let start = end + usize::from(tokens.at(end).is_symbol('|'));
        if tokens.at(start).starts_line() || previous.day.month.is_none() {
            return None;
        }
        parse_element(tokens, start, None, true)
    };
    let break_start = parse_next(first)?;
    let break_end = Element {
        ends_range: true,
        ..parse_next(&break_start)?
    };
    let last = parse_next(&break_end)?;
    follows_term_name(tokens, first.tokens.start).then_some([break_start, break_end, last])
}

/// Whether the day in `start..end` is in a term's row, with a column for the last day after it.
fn precedes_last_day_column(tokens: &[Token], start: usize, end: usize) -> bool {
    (tokens.at(end).is_symbol('|') || tokens.at(end).gap == Gap::Wide)
        && follows_term_name(tokens, start)
        && !tokens[start].starts_line()
        && !tokens.at(end + 1).starts_line()
}

/// Whether `first` is the number of "Issue 2 - Friday 19 May" or "Unit 12, 3 May", and so no day.
fn is_serial_number(tokens: &[Token], first: &Element, second: &Element) -> bool {
    let second_token = &tokens[second.tokens.start];
    let is_wrapped_range = second.ends_range && second_token.starts_line();
    let is_descending =
        second.day.day < first.day.day && !second_token.is_attached() && !second.ends_range;
    first.tokens.len() == 1
        && !first.is_ordinal
        && (second.day.weekday.is_some()
            || is_wrapped_range
            || is_descending
            || follows_label(tokens, first.tokens.start))
}

/// Whether the number at `index` belongs to the word before it: "N5, 27 April", "Race 1 - 16 October".
fn follows_label(tokens: &[Token], index: usize) -> bool {
    let (label, joint) = (tokens.before(index, 1), tokens.at(index + 1));
    let is_code = label.is_word() && label.span().len() == 1 && tokens[index].is_attached();
    // In "Science Week 9 - 13 March" the label ends a name, and in "Week 9-13 March" the dash is a range's.
    let opens_row = is_row_start(tokens, index.saturating_sub(1))
        && joint.is_punctuation()
        && !tokens.at(index + 2).is_attached();
    is_code || (label.has(Tag::SERIAL_LABEL | Tag::CODE_LEAD) && !label.is_plural && opens_row)
}

/// Whether the bare number `last` is a later day of a list that opens with its month: "October 12 and 14".
fn continues_month(tokens: &[Token], previous: &Element, last: &Element) -> bool {
    let is_certain =
        tokens[previous.tokens.end].is_and() || ends_phrase(tokens.at(last.tokens.end));
    previous.day.year.is_none() && last.day.day > previous.day.day && is_certain
}

/// Whether `next` is no noun that the number before it could count.
pub(super) fn ends_phrase(next: &Token) -> bool {
    !next.is_word() || next.starts_line() || next.has(Tag::FUNCTION_WORD)
}

/// Whether `last`, which ends a list, is a day. A bare number is not, except in "March 3-5",
/// "Mon 3-5" and a month's row "3-5" or "3 and 5".
fn is_final_day(
    tokens: &[Token],
    previous: &Element,
    last: &Element,
    is_under_heading: bool,
) -> bool {
    let next = tokens.at(last.tokens.end);
    let is_tight_range = last.ends_range
        && tokens[last.tokens.start].is_attached()
        && (previous.tokens.len() > 1 || is_under_heading)
        && tokens[previous.tokens.end - 1].as_number().is_some();
    let is_listed_ordinal = last.is_ordinal && (previous.day.month.is_none() || ends_phrase(next));
    let is_row_day = is_under_heading
        && (last.ends_range || tokens[previous.tokens.end].is_and())
        && last.day.day > previous.day.day
        && (next.is_capitalised() || ends_phrase(next));
    last.day.month.is_some()
        || last.day.weekday.is_some()
        || is_listed_ordinal
        || is_tight_range
        || is_row_day
}

/// Gives each day without a month that of the next day in its list, or else of the previous one.
pub(super) fn share_months(elements: &mut [Element]) {
    for index in (1..elements.len()).rev() {
        // In "September 1st & 2nd, October 22nd" each month precedes its days.
        if elements[0].is_month_first
            && elements[index].is_month_first
            && elements[index - 1].day.month.is_none()
        {
            continue;
        }
        let next = elements[index].day;
        let day = &mut elements[index - 1].day;
        if day.month.is_none() {
            day.month = next.month.map(|month| {
                if day.day > next.day {
                    (month + 10) % 12 + 1
                } else {
                    month
                }
            });
        }
        if day.year.is_none() && day.month.is_some() {
            day.year = next
                .year
                .map(|year| year - i32::from(day.month > next.month));
        }
    }
    for index in 1..elements.len() {
        let previous = elements[index - 1].day;
        let Element {
            day, ends_range, ..
        } = &mut elements[index];
        // In "Tuesday 3 November, Monday 2nd being a holiday" only the weekday tells the month.
        let may_step_back = day.weekday.is_some() && day.day < previous.day && !*ends_range;
        if day.month.is_none() && !may_step_back {
            day.month = previous.month.map(|month| {
                if day.day < previous.day {
                    month % 12 + 1
                } else {
                    month
                }
            });
        }
    }
}
