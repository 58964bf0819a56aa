//! Joins the sections of different sources that are about the same event or request.

use uuid::Uuid;

use super::{
    DateRole, Statement, TimeRole,
    link::LaterSection,
    plan::read_item,
    section::{Section, read_sections},
    theme::Theme,
};
use crate::Knowledge;

pub struct Topic<'a> {
    /// Oldest first.
    pub statements: Vec<Statement<'a>>,
    pub(super) theme: Theme,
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
        let later_section = LaterSection::new(&section);
        let candidates = topics
            .iter_mut()
            .rev()
            .filter_map(|topic| Some((later_section.rate_link(topic)?, topic)));
        match candidates.max_by_key(|(strength, _)| *strength) {
            Some((_, topic)) => {
                mark_new_dates(&mut section, topic);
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

/// In a letter that changes `topic`, a plain "we will go on 18 June" is the new date.
fn mark_new_dates(section: &mut Section, topic: &Topic) {
    let source_id = section.statements[0].source.id;
    let mut statements = topic.statements.iter().chain(&section.statements);
    if !statements.any(|statement| statement.source.id == source_id && statement.is_change()) {
        return;
    }
    for statement in section
        .statements
        .iter_mut()
        .filter(|statement| statement.has_date(DateRole::Event))
    {
        statement.is_in_update |=
            statement.theme.terms.is_empty() || statement.theme.refers_to(&topic.theme);
    }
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
        let nearest = earlier_times()
            .min_by_key(|earlier| earlier.measure_shift(time))
            .filter(|earlier| earlier.is_near(time) && earlier.role != TimeRole::Range);
        time.role = nearest.map_or(time.role, |earlier| earlier.role);
    }
}
