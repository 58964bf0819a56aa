//! Finds dates in text that may also hold children's names.

use bookbag_extraction::{DateRange, Spanned, find_dates};
use chrono::NaiveDate;

use super::{Terms, split_words};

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
}
