//! Finds dates in text that may also hold children's names.

use std::ops::Range;

use bookbag_extraction::{DateRange, Spanned, find_dates};
use chrono::NaiveDate;

use super::{Cue, Cues, Terms, split_words};

/// Leaves out a date that is only one of `name_stems`, as "Tomos" can be read for "tomorrow".
pub fn find_dates_except_names(
    text: &str,
    reference_date: NaiveDate,
    name_stems: &Terms,
) -> Vec<Spanned<DateRange>> {
    let mut dates = find_dates(text, reference_date);
    dates.retain(|date| {
        !split_words(&text[date.span.clone()])
            .iter()
            .all(|word| name_stems.contains(&word.stem))
    });
    dates
        .into_iter()
        .flat_map(|date| split_move(text, &date, reference_date).unwrap_or_else(|| vec![date]))
        .collect()
}

/// "Brought forward from 24 March to 19 March" is two dates, and not a range.
fn split_move(
    text: &str,
    range: &Spanned<DateRange>,
    reference_date: NaiveDate,
) -> Option<Vec<Spanned<DateRange>>> {
    let lead_in = text[..range.span.start].strip_suffix(" from ")?;
    let clause = lead_in.rsplit([',', '.', '\n']).next()?;
    Cues::find(&split_words(clause))
        .list_spans(Cue::Changed)
        .find(|span| span.end == clause.len())?;
    let middle = range.span.start + text[range.span.clone()].find(" to ")?;
    let read_half = |half: Range<usize>| {
        let date = find_dates(&text[half.clone()], reference_date).pop()?;
        Some(Spanned {
            value: date.value,
            span: half.start + date.span.start..half.start + date.span.end,
        })
    };
    Some(vec![
        read_half(range.span.start..middle)?,
        read_half(middle..range.span.end)?,
    ])
}
