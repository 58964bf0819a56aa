//! Parses the header of a pasted chat message: "[20/05/2027, 17:41] Kerry:" or "20/05/27, 17:41 - Kerry:".

use chrono::NaiveDate;

use super::Parsed;
use super::date::parse_numeric_date;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_TIMESTAMP_TOKEN_COUNT: usize = 16;
const MAX_SENDER_TOKEN_COUNT: usize = 10;

/// Returns the date of the message, where the header gives one.
pub fn parse_chat_header(tokens: &[Token], start: usize) -> Parsed<Option<NaiveDate>> {
    let first = &tokens[start];
    let is_bracketed = first.is_symbol('[');
    if !first.starts_line() || !(is_bracketed || first.as_number().is_some()) {
        return None;
    }
    let closing = if is_bracketed { ']' } else { '-' };
    let timestamp_end = find_on_line(tokens, start + 1, MAX_TIMESTAMP_TOKEN_COUNT, closing)?;
    let timestamp = &tokens[start + usize::from(is_bracketed)..timestamp_end];
    let has_symbol = |symbol| timestamp.iter().any(|token| token.is_symbol(symbol));
    let has_words = timestamp
        .iter()
        .any(|token| token.is_word() && !token.has(Tag::MERIDIEM));
    if has_words || !has_symbol(':') || !(is_bracketed || has_symbol(',')) {
        return None;
    }
    let sender_end = find_on_line(tokens, timestamp_end + 1, MAX_SENDER_TOKEN_COUNT, ':')?;
    let date = (0..timestamp.len()).find_map(|index| {
        let (day, _) = parse_numeric_date(timestamp, index)?;
        NaiveDate::from_ymd_opt(day.year?, day.month?, day.day)
    });
    Some((date, sender_end + 1))
}

fn find_on_line(tokens: &[Token], start: usize, limit: usize, symbol: char) -> Option<usize> {
    (start..start + limit)
        .take_while(|&index| !tokens.at(index).starts_line())
        .find(|&index| tokens[index].is_symbol(symbol))
}
