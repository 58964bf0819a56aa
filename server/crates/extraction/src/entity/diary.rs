//! Tells the "today" of a diary's cell, which is the day of its row, from the day of receipt.

use std::ops::Range;

use super::DateExpression;
use crate::token::{Gap, Token};
use crate::vocabulary::Tag;

const MAX_CELL_TOKEN_COUNT: usize = 14;

/// The calendar dates so far that open a line.
#[derive(Default)]
pub(super) struct DiaryRows {
    count: usize,
    /// The index of the token after the last of them.
    date_end: usize,
}

impl DiaryRows {
    pub fn record_date(&mut self, tokens: &[Token], date: DateExpression, range: &Range<usize>) {
        if matches!(date, DateExpression::Calendar { .. }) && tokens[range.start].starts_line() {
            self.count += 1;
            self.date_end = range.end;
        }
    }

    /// Whether the token at `index` is in the cell after a row's date. One such date alone is the letter's own.
    pub fn is_in_cell(&self, tokens: &[Token], index: usize) -> bool {
        if self.count == 0 || index - self.date_end > MAX_CELL_TOKEN_COUNT {
            return false;
        }
        let lead = &tokens[self.date_end..=index];
        let is_one_cell =
            lead[1..].iter().all(|token| !token.starts_line()) && lead[0].gap != Gap::Paragraph;
        let precedes_row = tokens[index + 1..]
            .iter()
            .take(MAX_CELL_TOKEN_COUNT)
            .find(|token| token.starts_line())
            .is_some_and(|token| token.has(Tag::WEEKDAY));
        is_one_cell && (self.count > 1 || precedes_row)
    }
}
