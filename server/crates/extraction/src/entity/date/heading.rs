//! Parses the headings that give a month or a year to the dates below them.

use super::day::is_month;
use crate::entity::Parsed;
use crate::token::{BULLET, Token, TokenSlice};
use crate::vocabulary::Tag;

/// Returns the month of a line such as "DECEMBER", "March 2026" or "March:", which governs the rows below.
#[inline]
pub fn parse_month_heading(tokens: &[Token], index: usize) -> Option<u32> {
    let token = tokens.at(index);
    // "HYDREF / OCTOBER".
    let follows_translation = || {
        tokens.before(index, 1).is_symbol('/')
            && tokens.before(index, 2).is_word()
            && tokens.before(index, 2).starts_line()
            && !is_month(tokens.before(index, 2))
    };
    // "Dates for December".
    let follows_list_title = || {
        tokens.before(index, 1).is_any(&["for", "in"])
            && tokens.before(index, 2).has(Tag::LIST_HEADING)
    };
    let follows_bullet = || {
        let previous = tokens.before(index, 1);
        previous.is_symbol(BULLET) && previous.starts_line()
    };
    // "Then in December:".
    let ends_introduction = || {
        tokens.at(index + 1).is_symbol(':')
            && tokens.at(index + 2).starts_line()
            && tokens.before(index, 1).has(Tag::FUNCTION_WORD)
            && !tokens.before(index, 1).is("of")
    };
    if !(is_month(token)
        && token.is_capitalised()
        && (token.starts_line()
            || follows_translation()
            || follows_list_title()
            || follows_bullet()
            || ends_introduction()))
    {
        return None;
    }
    let has_year = tokens
        .at(index + 1)
        .as_number()
        .is_some_and(|number| number.digit_count == 4);
    let end = index + 1 + usize::from(has_year);
    let next = tokens.at(end);
    // "December -" and "December events".
    let has_suffix = (next.is_symbol('-') || next.has(Tag::NAME_FIELD) && next.is_plural)
        && tokens.at(end + 1).starts_line();
    (next.starts_line() || has_suffix || next.is_symbol(':') || next.has(Tag::LIST_HEADING))
        .then_some(token.term.value.into())
}

/// Parses "2025/26" and "2025-2026". Returns the first year.
pub fn parse_academic_year(tokens: &[Token], start: usize) -> Parsed<i32> {
    let first = tokens[start]
        .as_number()
        .filter(|number| (2000..2100).contains(&number.value))?
        .value;
    let second = tokens.at(start + 2).as_number()?.value;
    (tokens[start + 1].is_any_symbol(&['/', '-']) && second % 100 == (first + 1) % 100)
        .then_some((first as i32, start + 3))
}
