//! Finds the dates, times, amounts and sentences of any text, with their byte spans.

use std::ops::Range;

use chrono::{NaiveDate, NaiveTime};

use crate::audience::Roster;
use crate::calendar::resolve_every_date;
use crate::entity::{DateExpression, fold_entities};
use crate::lexer::tokenize;
use crate::segment::segment;
use crate::token::{Token, TokenSlice};

/// A value and the byte range of the text that states it.
#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Spanned<T> {
    pub value: T,
    pub span: Range<usize>,
}

/// One day, or the days from `start` to `end` inclusive.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct DateRange {
    pub start: NaiveDate,
    pub end: Option<NaiveDate>,
}

/// A time of day, with its end where the text gives a range.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct TimeRange {
    pub start: NaiveTime,
    pub end: Option<NaiveTime>,
}

fn parse_text(text: &str) -> (Vec<Token>, Vec<DateExpression>) {
    let mut tokens = tokenize(text);
    let expressions = fold_entities(text, &mut tokens, &Roster::default());
    (tokens, expressions)
}

fn find_values<T>(tokens: &[Token], read_value: impl Fn(&Token) -> Option<T>) -> Vec<Spanned<T>> {
    tokens
        .iter()
        .filter_map(|token| {
            Some(Spanned {
                value: read_value(token)?,
                span: token.span(),
            })
        })
        .collect()
}

/// Finds dates, past ones included. Those that are relative or have no year resolve against
/// `reference_date`. A weekday in the past tense ("we won on Tuesday") is left out.
pub fn find_dates(text: &str, reference_date: NaiveDate) -> Vec<Spanned<DateRange>> {
    let (tokens, expressions) = parse_text(text);
    let dates = resolve_every_date(
        &tokens,
        &segment(text, &tokens, 0),
        &expressions,
        reference_date,
    );
    find_values(&tokens, |token| {
        dates[token.as_date_index()?].map(|date| DateRange {
            start: date.start,
            end: date.end,
        })
    })
}

/// Finds times of day and time ranges.
pub fn find_times(text: &str) -> Vec<Spanned<TimeRange>> {
    find_values(&parse_text(text).0, |token| {
        token.as_time().map(|time| TimeRange {
            start: time.start,
            end: time.end,
        })
    })
}

/// Finds amounts of money, in pence.
pub fn find_amounts(text: &str) -> Vec<Spanned<i32>> {
    find_values(&parse_text(text).0, Token::as_amount)
}

/// Splits `text` into sentences and diary rows. A hard-wrapped sentence is one range, and so is a
/// table row whose cells stand on separate lines.
pub fn split_sentences(text: &str) -> Vec<Range<usize>> {
    let (tokens, _) = parse_text(text);
    segment(text, &tokens, 0)
        .into_iter()
        .map(|sentence| tokens[sentence.tokens].get_span())
        .collect()
}
