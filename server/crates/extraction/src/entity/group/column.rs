//! Parses the bare number in a table whose first column is headed "Year".

use super::Group;
use crate::audience::{Roster, YearSet};
use crate::token::{Gap, Token, TokenSlice};
use crate::vocabulary::Tag;

/// Tracks the header above the rows that start with a number, so that each token is searched once.
#[derive(Default)]
pub struct YearColumn {
    /// The index of the first token that has not been searched.
    search_start: usize,
    /// Whether the last searched line that starts with no number is a header such as "Year | Event".
    has_year_header: bool,
}

impl YearColumn {
    /// Parses the number at `index`, where it is a first cell below the header. `index` must ascend between calls.
    pub fn parse_cell(&mut self, tokens: &[Token], index: usize, roster: &Roster) -> Option<Group> {
        if !is_first_cell(tokens, index) {
            return None;
        }
        let years = YearSet::from_number(tokens[index].as_count()?);
        let header = (self.search_start..index)
            .rfind(|&line| tokens[line].starts_line() && tokens[line].as_count().is_none());
        if let Some(header) = header {
            self.has_year_header =
                tokens[header].has(Tag::NUMBERED_COHORT) && is_first_cell(tokens, header);
        }
        self.search_start = index;
        (self.has_year_header && !years.is_empty()).then(|| Group::from_years(roster, years))
    }
}

/// Whether the token at `index` starts a line and is followed by a column separator.
fn is_first_cell(tokens: &[Token], index: usize) -> bool {
    let next = tokens.at(index + 1);
    tokens[index].starts_line() && (next.gap == Gap::Wide || next.is_symbol('|'))
}
