//! Lists what is on or due in a period.

use bookbag_extraction::ItemType;
use chrono::{Datelike, NaiveDate};

use super::{
    listing::{Entry, list_open_entries, word_list},
    view::View,
};
use crate::{
    Draft, ItemState, Knowledge,
    language::Cue,
    question::{Intent, Period, Question},
    reading::{DateMention, DateRole, Statement, Topic},
};

/// Weekly routines are listed only for a period this short.
const MAX_ROUTINE_DAY_COUNT: usize = 2;
/// A list this short has room for the sentence behind each entry.
const MAX_QUOTED_ENTRY_COUNT: usize = 3;

pub fn list_entries<'a>(
    question: &'a Question,
    period: Period,
    topics: &'a [Topic<'a>],
    knowledge: &Knowledge,
) -> Option<Draft> {
    let is_due_only =
        question.intent == Intent::Deadline && question.cues.has_any(&[Cue::Due, Cue::Paperwork]);
    let is_listed = |Entry { item, .. }: &Entry| {
        let is_in_period = match item.dates {
            Some(dates) => period.overlaps(dates),
            None => question.period.is_none() && question.intent == Intent::Deadline,
        };
        is_in_period
            && !(is_due_only && item.item_type == ItemType::Event && item.amount_pence.is_none())
    };
    let entries: Vec<_> = list_open_entries(question, topics)
        .into_iter()
        .filter(is_listed)
        .collect();
    let statements =
        list_statements_without_items(question, topics, knowledge.today, &|view, statement| {
            let is_routine = period.list_days().count() <= MAX_ROUTINE_DAY_COUNT
                && period
                    .list_days()
                    .any(|day| statement.weekdays.contains(&day.weekday()))
                && statement
                    .dates
                    .iter()
                    .all(|date| date.dates.start <= period.last_day);
            let is_current = |date: &&DateMention| match date.role {
                DateRole::Deadline => true,
                DateRole::Former => false,
                _ => {
                    !is_due_only
                        && view.occurrence.is_none_or(|occurrence| {
                            !occurrence.is_moved || occurrence.dates == date.dates
                        })
                }
            };
            is_routine && !is_due_only
                || view
                    .list_dates(statement)
                    .filter(is_current)
                    .any(|date| period.overlaps(date.dates))
        });
    let is_shown = |statement: &&Statement| {
        !statement
            .items
            .iter()
            .any(|item| entries.iter().any(|entry| entry.item.id == item.id))
    };
    let mut statements: Vec<_> = statements.into_iter().filter(is_shown).collect();
    let is_short_list = entries.len() <= MAX_QUOTED_ENTRY_COUNT;
    statements.extend(
        entries
            .iter()
            .filter_map(|entry| entry.find_clarification(is_short_list)),
    );
    statements.dedup_by(|later, earlier| std::ptr::eq(*later, *earlier));
    word_list(&entries, &statements, knowledge).map(|(draft, _)| draft)
}

/// Returns the sentences that `is_match` accepts and of which the plan knows nothing, at most one a topic.
pub fn list_statements_without_items<'a>(
    question: &'a Question,
    topics: &'a [Topic<'a>],
    today: NaiveDate,
    is_match: &dyn Fn(&View<'a>, &'a Statement<'a>) -> bool,
) -> Vec<&'a Statement<'a>> {
    let find_in_view = |view: View<'a>| {
        let is_in_plan = |statement: &Statement| {
            let is_deadline = statement.has_date(DateRole::Deadline)
                || statement.dates.is_empty() && statement.weekdays.is_empty();
            let mut items = view.statements.iter().flat_map(|other| &other.items);
            items.any(|item| {
                (item.item_type != ItemType::Event) == is_deadline
                    && (!item.child_ids.is_empty() || item.state == ItemState::Deleted)
            })
        };
        let is_routine = |statement: &Statement| {
            !statement.weekdays.is_empty() && view.list_items().count() <= 1
        };
        let latest = view
            .statements
            .iter()
            .copied()
            .rfind(|statement| statement.span.is_some() && is_match(&view, statement));
        latest.filter(|statement| {
            (!is_in_plan(statement) || is_routine(statement))
                && view.find_full_cancellation().is_none()
        })
    };
    let find_in_topic = |topic| {
        question
            .subjects
            .iter()
            .filter_map(|subject| View::new(topic, subject, today))
            .find_map(find_in_view)
    };
    topics.iter().filter_map(find_in_topic).collect()
}
