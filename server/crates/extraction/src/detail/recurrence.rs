//! Recognises weekly and fortnightly series.

use chrono::{Datelike, Days, NaiveDate, Weekday};

use crate::Recurrence;
use crate::calendar::{Basis, ResolvedDate};
use crate::document::Document;
use crate::draft::{Draft, get_neighbours};
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_SESSION_COUNT: u32 = 40;
const HALF_TERMS_PER_TERM: u8 = 2;
/// From the first day of the shortest holiday to its last.
const MIN_HOLIDAY_DAYS: i64 = 4;

/// Returns the first date and the rule of the series that starts with `mention`, if it is one.
pub fn find_series(
    document: &Document,
    mention: &Mention,
    passage: &[usize],
) -> Option<(ResolvedDate, Recurrence)> {
    let is_start = starts_series(document, mention);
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
    let weekly = find_weekly_rule(document, mention, sentences.clone().flatten(), is_start);
    let stated_interval = sentences
        .clone()
        .take(if is_start { 3 } else { 0 })
        .find_map(read_interval);
    let interval_weeks = stated_interval.max(weekly.map(|(interval_weeks, _)| interval_weeks))?;
    let first = mention.date.start;
    let start = match weekly {
        Some((_, weekday)) if !matches!(mention.date.basis, Basis::Weekly { .. }) => {
            first.checked_add_days(Days::new(weekday.days_since(first.weekday()).into()))?
        }
        _ => first,
    };
    let last_date = mention.date.end.or_else(|| {
        let session_count = sentences.find_map(read_session_count)?;
        find_last_session(start, interval_weeks, session_count)
    });
    let date = ResolvedDate {
        start,
        end: None,
        ..mention.date
    };
    let recurrence = Recurrence {
        interval_weeks,
        last_date,
    };
    Some((date, recurrence))
}

/// Whether the wording of `mention` allows it to be the first of several dates.
fn starts_series(document: &Document, mention: &Mention) -> bool {
    mention.has(Tag::START)
        || mention.date.end.is_some()
        || mention
            .get_lead(document)
            .iter()
            .any(|token| token.is_any(&["from", "first"]))
        || matches!(mention.date.basis, Basis::Weekly { .. })
}

/// Returns the interval in weeks and the weekday of the "every Tuesday" in `tokens` that applies to `mention`.
/// Where `is_start` holds, one in its own sentence applies whatever the weekday.
fn find_weekly_rule<'a>(
    document: &Document,
    mention: &Mention,
    tokens: impl Iterator<Item = &'a Token>,
    is_start: bool,
) -> Option<(u8, Weekday)> {
    tokens
        .filter_map(|token| document.get_date(token))
        .find_map(|date| {
            let Basis::Weekly { interval_weeks } = date.basis else {
                return None;
            };
            let weekday = date.start.weekday();
            let applies = weekday == mention.date.start.weekday()
                || (is_start && document.list_dates(mention.sentence).any(|own| own == date));
            applies.then_some((interval_weeks, weekday))
        })
}

/// Ends each series that runs "this half term" or "this term" at the break that the letter dates.
pub fn end_series_with_term(document: &Document, events: &mut [Draft]) {
    for index in 0..events.len() {
        if let Some(recurrence) = events[index].recurrence
            && recurrence.last_date.is_none()
        {
            let last_date = find_term_end(document, &events[index], events);
            events[index].recurrence = Some(Recurrence {
                last_date,
                ..recurrence
            });
        }
    }
}

/// Returns the last day of the term or half term that the sentence of `series` limits it to.
fn find_term_end(document: &Document, series: &Draft, events: &[Draft]) -> Option<NaiveDate> {
    let words = document.get_words(series.sentence);
    let span = words.iter().find(|token| token.has(Tag::TERM_SPAN))?;
    let is_whole_term = span.term.value == HALF_TERMS_PER_TERM;
    let first_date = series.date?.start;
    let read_last_day = |event: &Draft| {
        let date = event.date.filter(|date| date.start > first_date)?;
        let clause = &document.tokens[event.clause.clone()];
        let is_half_term = clause
            .iter()
            .any(|token| token.term.text.ends_with("half term"));
        let is_last_day = clause.collect_tags().intersects(Tag::BREAK_UP | Tag::END)
            || event.name.text.to_lowercase().contains("last day");
        let is_holiday = event.name.tags.contains(Tag::CLOSURE)
            && (is_half_term || (date.get_last_day() - date.start).num_days() >= MIN_HOLIDAY_DAYS);
        if is_whole_term && is_half_term {
            None
        } else if is_last_day
            && event
                .name
                .tags
                .intersects(Tag::TERM_BOUNDARY | Tag::CLOSURE)
        {
            Some(date.start)
        } else {
            date.start.pred_opt().filter(|_| is_holiday)
        }
    };
    get_neighbours(events, series.sentence)
        .iter()
        .filter_map(read_last_day)
        .min()
}

/// Reads the weeks of "weekly" or "fortnightly", but not of "rather than once a week".
fn read_interval(words: &[Token]) -> Option<u8> {
    (0..words.len())
        .find(|&index| words[index].has(Tag::RECURRING) && !words.before(index, 1).has(Tag::FORMER))
        .map(|index| words[index].term.value)
}

/// Reads the count of "for 5 weeks" or "six sessions".
fn read_session_count(words: &[Token]) -> Option<u32> {
    (0..words.len()).find_map(|index| {
        let count = words[index]
            .as_count()
            .filter(|count| (2..=MAX_SESSION_COUNT).contains(count))?;
        let next = words.at(index + 1);
        let has_infix = next.is_symbol('-') || next.has(Tag::RECURRING);
        let unit = if has_infix { words.at(index + 2) } else { next };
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
