//! Collects the term dates that concern one child.

use chrono::NaiveDate;

use crate::{
    question::Subject,
    reading::{DateMention, DateRole, Statement, Topic},
    reply::{
        finding::{Finding, Quote, Timing},
        view::View,
    },
};

pub const MAX_HOLIDAY_DAY_COUNT: i64 = 65;

pub struct Entry<'a> {
    pub view: View<'a>,
    pub statement: &'a Statement<'a>,
    pub date: &'a DateMention,
}

impl<'a> Entry<'a> {
    pub fn build_finding(&self, quotes: Vec<Quote<'a>>) -> Finding<'a> {
        let title = match self.date.role {
            DateRole::TermEnd => "Last day of school",
            DateRole::TermStart => "Back to school",
            DateRole::HalfTerm => "Half term",
            DateRole::Holiday => "Holiday",
            _ => "No school",
        };
        let finding = Finding::about_date(&self.view, Timing::On(self.date.dates), quotes);
        Finding {
            title: Some(title),
            supports: vec![self.statement],
            ..finding
        }
    }

    pub fn quote(&self) -> Quote<'a> {
        Quote {
            statement: self.statement,
            offset: self.date.offset,
        }
    }
}

pub fn list_entries<'a>(
    topics: &'a [Topic<'a>],
    subject: &'a Subject,
    today: NaiveDate,
) -> Vec<Entry<'a>> {
    let views = topics
        .iter()
        .filter_map(|topic| View::new(topic, subject, today));
    let entries = views.flat_map(|view| {
        let is_superseded = |date: &DateMention| {
            view.occurrence.is_some_and(|occurrence| {
                occurrence.is_moved && occurrence.dates.start != date.dates.start
            })
        };
        let dates = view
            .list_all_dates()
            .filter(|(_, date)| date.is_term_date() && !is_superseded(date));
        dates
            .map(|(statement, date)| Entry {
                view: view.clone(),
                statement,
                date,
            })
            .collect::<Vec<_>>()
    });
    entries.collect()
}

/// Returns the start of term that follows the end of term in `term_end`.
pub fn find_return<'e, 'a>(entries: &'e [Entry<'a>], term_end: &Entry) -> Option<&'e Entry<'a>> {
    let is_return = |entry: &&Entry| {
        entry.date.role == DateRole::TermStart
            && (1..=MAX_HOLIDAY_DAY_COUNT)
                .contains(&(entry.date.dates.start - term_end.date.dates.start).num_days())
    };
    entries
        .iter()
        .filter(is_return)
        .min_by_key(|entry| entry.date.dates.start)
}
