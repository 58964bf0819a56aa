//! Recognises weekly and fortnightly series.

use chrono::{Datelike, Days, NaiveDate};

use crate::Recurrence;
use crate::calendar::{Basis, ResolvedDate};
use crate::document::Document;
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_SESSION_COUNT: u32 = 40;

/// Returns the first date and the rule of the series that starts with `mention`, if it is one.
pub fn find_series(
    document: &Document,
    mention: &Mention,
    passage: &[usize],
) -> Option<(ResolvedDate, Recurrence)> {
    let is_start = mention.has(Tag::START)
        || mention.date.end.is_some()
        || mention
            .get_lead(document)
            .iter()
            .any(|token| token.is_any(&["from", "first"]))
        || matches!(mention.date.basis, Basis::Weekly { .. });
    let nearby = passage.iter().copied().filter(|&index| {
        is_start
            && (document.share_paragraph(index, mention.sentence)
                || document.sentences[index].role == Role::Row
                || document.sentences[index].has(Tag::RECURRING))
    });
    let mut sentences = [mention.sentence]
        .into_iter()
        .chain(nearby)
        .map(|index| document.get_words(index));
    let weekly = sentences
        .clone()
        .flatten()
        .filter_map(|token| document.get_date(token))
        .find_map(|date| match date.basis {
            Basis::Weekly { interval_weeks }
                if (is_start
                    && document
                        .get_words(mention.sentence)
                        .iter()
                        .any(|token| document.get_date(token) == Some(date)))
                    || date.start.weekday() == mention.date.start.weekday() =>
            {
                Some((interval_weeks, date.start.weekday()))
            }
            _ => None,
        });
    let stated_interval = sentences
        .clone()
        .take(if is_start { 3 } else { 0 })
        .flatten()
        .find(|token| token.has(Tag::RECURRING))
        .map(|token| token.term.value);
    let interval_weeks = stated_interval.max(weekly.map(|(interval_weeks, _)| interval_weeks))?;
    let first = mention.date.start;
    let start = match weekly {
        Some((_, weekday)) if !matches!(mention.date.basis, Basis::Weekly { .. }) => {
            first.checked_add_days(Days::new(weekday.days_since(first.weekday()).into()))?
        }
        _ => first,
    };
    let last_date = mention.date.end.or_else(|| {
        find_last_session(
            start,
            interval_weeks,
            sentences.find_map(read_session_count)?,
        )
    });
    Some((
        ResolvedDate {
            start,
            end: None,
            ..mention.date
        },
        Recurrence {
            interval_weeks,
            last_date,
        },
    ))
}

/// Reads the count of "for 5 weeks" or "six sessions".
fn read_session_count(words: &[Token]) -> Option<u32> {
    (0..words.len()).find_map(|index| {
        let count = words[index]
            .as_count()
            .filter(|count| (2..=MAX_SESSION_COUNT).contains(count))?;
        let unit = words.at(index
            + 1
            + usize::from(
                words.at(index + 1).is_symbol('-') || words.at(index + 1).has(Tag::RECURRING),
            ));
        unit.is_any(&["week", "session", "lesson"]).then_some(count)
    })
}

fn find_last_session(
    start: NaiveDate,
    interval_weeks: u8,
    session_count: u32,
) -> Option<NaiveDate> {
    start.checked_add_days(Days::new(u64::from(
        7 * u32::from(interval_weeks) * (session_count - 1),
    )))
}
