//! Parses the bare number in a table whose first column is headed "Year".

use crate::audience::YearSet;
use crate::token::{Gap, Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many tokens above a row the header of its table can start.
const MAX_HEADER_DISTANCE: usize = 200;

/// Returns the years of the number at `start`, where it is a first cell and only rows that start with
/// a number lie between it and the header.
pub(super) fn parse_year_cell(tokens: &[Token], start: usize) -> Option<YearSet> {
    let is_first_cell = |index: usize| {
        let next = tokens.at(index + 1);
        tokens[index].starts_line() && (next.gap == Gap::Wide || next.is_symbol('|'))
    };
    let number = tokens[start].as_count().filter(|_| is_first_cell(start))?;
    let header = (start.saturating_sub(MAX_HEADER_DISTANCE)..start)
        .rev()
        .find(|&index| tokens[index].starts_line() && tokens[index].as_count().is_none())?;
    let years = YearSet::from_number(number);
    (tokens[header].has(Tag::NUMBERED_COHORT) && is_first_cell(header) && !years.is_empty())
        .then_some(years)
}
