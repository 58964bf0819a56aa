//! Answers whether school is open on a day.

use bookbag_extraction::DateRange;
use chrono::NaiveDate;

use super::entry::{Entry, find_return};
use crate::{
    language::Cue,
    question::Period,
    reading::{DateRole, Topic},
    reply::{
        finding::{Finding, Note, Quote, Timing},
        view::View,
    },
};

pub fn find_opening<'a>(entries: &[Entry<'a>], period: Period) -> Option<Finding<'a>> {
    let is_boundary =
        |entry: &&Entry| matches!(entry.date.role, DateRole::TermEnd | DateRole::TermStart);
    let in_period = entries
        .iter()
        .filter(|entry| period.overlaps(entry.date.dates));
    if let Some(entry) =
        in_period.max_by_key(|entry| (!is_boundary(entry), entry.statement.stated_at))
    {
        return Some(entry.build_finding(vec![entry.quote()]));
    }
    entries
        .iter()
        .filter(|entry| {
            matches!(
                entry.date.role,
                DateRole::TermEnd | DateRole::HalfTerm | DateRole::Holiday
            )
        })
        .find_map(|term_end| {
            let term_start = find_return(entries, term_end)?;
            let holiday = DateRange {
                start: term_end.date.dates.start,
                end: Some(term_start.date.dates.start),
            };
            let finding = term_end.build_finding(vec![term_end.quote(), term_start.quote()]);
            period.overlaps(holiday).then(|| {
                Finding {
                    title: None,
                    timing: None,
                    ..finding
                }
                .with_note(Some(Note::NoSchool))
            })
        })
}

/// Finds a later letter that takes `closure` back.
pub fn find_reopening<'a>(
    closure: &Finding<'a>,
    topics: &'a [Topic<'a>],
    period: Period,
    today: NaiveDate,
) -> Option<Finding<'a>> {
    topics
        .iter()
        .filter_map(|topic| View::new(topic, closure.subject, today))
        .find_map(|view| {
            let (statement, date) = view.list_all_dates().rfind(|(statement, date)| {
                statement.cues.has(Cue::OpenAsUsual)
                    && statement.stated_at > closure.quotes[0].statement.stated_at
                    && statement.dates.len() == 1
                    && period.overlaps(date.dates)
            })?;
            let finding = Finding::about_date(
                &view,
                Timing::On(date.dates),
                vec![Quote {
                    statement,
                    offset: date.offset,
                }],
            );
            Some(Finding {
                title: None,
                notes: vec![Note::Changed],
                ..finding
            })
        })
}
