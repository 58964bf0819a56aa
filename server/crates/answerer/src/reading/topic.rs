//! Joins the sections of different sources that are about the same event or request.

use chrono::{Datelike, TimeDelta};
use uuid::Uuid;

use super::{
    DateMention, DateRole, Statement, TimeRole,
    plan::read_item,
    section::{Section, read_sections},
    theme::Theme,
    time::TimeMention,
};
use crate::{Item, Knowledge};

/// A letter that comes this long after the last word on a topic is about another occurrence.
const MAX_SILENCE: TimeDelta = TimeDelta::days(200);

const MAX_TIME_SHIFT: TimeDelta = TimeDelta::minutes(90);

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
    let mut sources: Vec<_> = knowledge.sources.iter().collect();
    sources.sort_by_key(|source| (source.received_at, source.id));
    let mut sections = Vec::new();
    for source in sources {
        sections.extend(read_sections(
            source,
            knowledge,
            &household_stems,
            &sections,
        ));
    }
    let item_statements = knowledge
        .items
        .iter()
        .flat_map(|item| read_item(item, knowledge, &household_stems));
    sections.extend(item_statements.map(Section::from_statement));
    sections.sort_by_key(|section| section.statements[0].stated_at);

    let mut topics: Vec<Topic> = Vec::new();
    for mut section in sections {
        let candidates = topics
            .iter_mut()
            .rev()
            .filter_map(|topic| Some((rate_link(&section, topic)?, topic)));
        match candidates.max_by_key(|(strength, _)| *strength) {
            Some((_, topic)) => {
                if topic.statements.last().is_some_and(|last| {
                    last.is_change() && last.source.id == section.statements[0].source.id
                }) {
                    section.statements[0].is_in_update = true;
                }
                narrow_audience(&mut section, topic);
                inherit_time_roles(&mut section, topic);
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
    let is_same_source = first.source.id == topic.statements[0].source.id;
    // The letter has already touched on the topic, as when it gives the reason for a change first.
    let is_continued = first.source.id == last.source.id;
    let cancels_other = || {
        section.statements.iter().any(Statement::is_cancellation)
            && section.theme.has_unmatched_qualifier(&topic.theme)
    };
    if first.stated_at.instant - last.stated_at.instant > MAX_SILENCE
        || is_same_source
        || !pairs().any(|(later, earlier)| shares_audience(later, earlier))
    {
        return None;
    }
    let announces_change = section.statements.iter().any(Statement::is_change);
    let refers_to_topic = section.theme.refers_to(&topic.theme)
        || announces_change && section.theme.names(&topic.theme);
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
    let is_change = is_continued && last.is_change()
        || section.statements.iter().any(|statement| {
            statement.is_change()
                && !statement.has_date(DateRole::Former)
                && (statement.is_cancellation()
                    || statement.is_dated_event()
                    || statement.is_in_update)
        });
    let has_term_date = |statements: &[Statement]| {
        let mut dates = statements.iter().flat_map(|statement| &statement.dates);
        dates.next().is_some_and(DateMention::is_term_date)
    };
    // Many letters mention a holiday without being about it.
    let is_same_kind = has_term_date(&section.statements) == has_term_date(&topic.statements);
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
        refers_to_topic
            && !cancels_other()
            && (!has_other_date || is_change)
            && (is_same_kind || is_change && !section.theme.occasions.is_empty())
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

/// A later letter's "please be there for 10.10pm" replaces the earlier time that is nearest to it.
fn inherit_time_roles(section: &mut Section, topic: &Topic) {
    let earlier_times = || {
        topic
            .statements
            .iter()
            .flat_map(|statement| &statement.times)
    };
    let times = section
        .statements
        .iter_mut()
        .flat_map(|statement| &mut statement.times);
    for time in times.filter(|time| !time.is_role_stated) {
        let get_shift = |earlier: &&TimeMention| (earlier.times.start - time.times.start).abs();
        let nearest = earlier_times().min_by_key(get_shift).filter(|earlier| {
            get_shift(earlier) <= MAX_TIME_SHIFT && earlier.role != TimeRole::Range
        });
        time.role = nearest.map_or(time.role, |earlier| earlier.role);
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
