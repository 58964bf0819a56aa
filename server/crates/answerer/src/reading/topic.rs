//! Joins the sections of different sources that are about the same event or request.

use chrono::{Datelike, TimeDelta};
use uuid::Uuid;

use super::{
    DateRole, Statement,
    plan::read_item,
    section::{Section, read_sections},
    theme::Theme,
};
use crate::{Item, Knowledge};

/// A letter that comes this long after the last word on a topic is about another occurrence.
const MAX_SILENCE: TimeDelta = TimeDelta::days(200);

pub struct Topic<'a> {
    /// Oldest first.
    pub statements: Vec<Statement<'a>>,
    theme: Theme,
}

/// The fields are in order of weight.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
struct LinkStrength {
    shares_item: bool,
    shares_date: bool,
    is_dated: bool,
    shared_term_count: usize,
}

/// Returns the topics in the order in which they were first mentioned.
pub fn read_topics(knowledge: &Knowledge) -> Vec<Topic<'_>> {
    let household_stems = knowledge.list_name_stems();
    let letter_sections = knowledge
        .sources
        .iter()
        .flat_map(|source| read_sections(source, knowledge, &household_stems));
    let item_statements = knowledge
        .items
        .iter()
        .flat_map(|item| read_item(item, knowledge, &household_stems));
    let mut sections: Vec<_> = letter_sections
        .chain(item_statements.map(Section::from_statement))
        .collect();
    sections.sort_by_key(|section| section.statements[0].stated_at);

    let mut topics: Vec<Topic> = Vec::new();
    for mut section in sections {
        let candidates = topics
            .iter_mut()
            .rev()
            .filter_map(|topic| Some((rate_link(&section, topic)?, topic)));
        match candidates.max_by_key(|(strength, _)| *strength) {
            Some((_, topic)) => {
                narrow_audience(&mut section, topic);
                topic.theme.extend(&section.theme);
                topic.statements.extend(section.statements);
            }
            None => topics.push(Topic {
                statements: section.statements,
                theme: section.theme,
            }),
        }
    }
    topics
}

/// Returns how strongly `section` continues `topic`, or `None` if it does not.
fn rate_link(section: &Section, topic: &Topic) -> Option<LinkStrength> {
    let first = &section.statements[0];
    let last = topic.statements.last()?;
    let pairs = || {
        section
            .statements
            .iter()
            .flat_map(|later| topic.statements.iter().map(move |earlier| (later, earlier)))
    };
    let is_dated = topic.statements.iter().any(Statement::is_dated_event);
    let shared_term_count = section.theme.count_shared_terms(&topic.theme);

    if pairs().any(|(later, earlier)| {
        later
            .items
            .iter()
            .any(|item| earlier.items.iter().any(|other| is_same_item(item, other)))
    }) {
        return Some(LinkStrength {
            shares_item: true,
            shares_date: true,
            is_dated,
            shared_term_count,
        });
    }
    let is_same_source = first.source.id == last.source.id;
    if first.stated_at.instant - last.stated_at.instant > MAX_SILENCE
        || is_same_source
        || !pairs().any(|(later, earlier)| shares_audience(later, earlier))
    {
        return None;
    }
    let refers_to_topic = section.theme.refers_to(&topic.theme);
    let shares_date = pairs().any(|(later, earlier)| {
        later.dates.iter().any(|date| {
            earlier
                .dates
                .iter()
                .any(|other| other.dates.start == date.dates.start)
                || date.role == DateRole::Former
                    && earlier.weekdays.contains(&date.dates.start.weekday())
        })
    });
    let has_other_date = section.is_dated() && is_dated;
    let is_change = section.statements.iter().any(|statement| {
        statement.is_change()
            && !statement.has_date(DateRole::Former)
            && (statement.is_cancellation() || statement.is_dated_event())
    });
    let is_linked = if shares_date {
        refers_to_topic
            || section.theme.occasions.is_empty()
                && section
                    .statements
                    .iter()
                    .any(|statement| statement.theme.refers_to(&topic.theme))
            || shared_term_count > 0
                && (section.theme.occasions.is_empty() || topic.theme.occasions.is_empty())
    } else {
        refers_to_topic && (!has_other_date || is_change)
    };
    is_linked.then_some(LinkStrength {
        shares_item: false,
        shares_date,
        is_dated,
        shared_term_count,
    })
}

/// A follow-up that names nobody is for the children whom the topic concerns.
fn narrow_audience(section: &mut Section, topic: &Topic) {
    let is_concerned = |id: &Uuid| {
        topic
            .statements
            .iter()
            .any(|statement| statement.audience.child_ids.contains(id))
    };
    for statement in section
        .statements
        .iter_mut()
        .filter(|statement| !statement.audience.is_named)
    {
        statement.audience.child_ids.retain(is_concerned);
    }
}

fn is_same_item(item: &Item, other: &Item) -> bool {
    item.id == other.id
        || item
            .proposal
            .is_some_and(|proposal| proposal.target_id == other.id)
}

fn shares_audience(statement: &Statement, other: &Statement) -> bool {
    let (child_ids, other_ids) = (&statement.audience.child_ids, &other.audience.child_ids);
    child_ids.iter().any(|id| other_ids.contains(id))
        || statement
            .audience
            .other_group_label
            .as_ref()
            .is_some_and(|label| other.is_for_other_group(label))
}
