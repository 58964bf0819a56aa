//! Leads an answer with a later change that names its topic, where the answer would otherwise miss it.

use super::finding::{Finding, Quote};
use crate::{
    language::{TextTerms, is_generic, split_words},
    question::{Intent, Question},
    reading::{DateRole, Statement, Topic},
};

pub fn add_missed_change<'a>(
    question: &Question,
    topics: &'a [Topic<'a>],
    finding: &mut Finding<'a>,
) {
    let answer = finding.quotes[0].statement;
    let is_joined = |topic: &&Topic| {
        let mut statements = topic.statements.iter();
        statements.any(|statement| std::ptr::eq(statement, answer))
    };
    let changes = topics
        .iter()
        .filter(|topic| !is_joined(topic))
        .flat_map(|topic| {
            topic
                .statements
                .iter()
                .filter(|later| !later.follows_event(topic.statements.iter()))
        })
        .filter(|later| may_revise(later, answer) && names_topic(question, later))
        .filter_map(|statement| {
            let offset = find_fact_offset(question, statement)?;
            Some(Quote { statement, offset })
        });
    if let Some(change) = changes.max_by_key(|quote| quote.statement.stated_at) {
        finding.lead_with_change(change);
    }
}

/// Whether `later` is a change in a later letter, and may concern the children of `answer`.
fn may_revise(later: &Statement, answer: &Statement) -> bool {
    let mut child_ids = later.audience.child_ids.iter();
    later.stated_at > answer.stated_at
        && later.span.is_some()
        && later.is_change()
        && !later.is_preparation_for(answer)
        && (!later.audience.is_named || child_ids.any(|id| answer.audience.child_ids.contains(id)))
}

/// Reads the whole sentence, since only its reason may name the topic: "the zoo is full, so we will go on Friday".
fn names_topic(question: &Question, later: &Statement) -> bool {
    let own_terms = TextTerms::find(&split_words(&later.text)).into_all();
    let mut terms = question.list_topical_terms();
    terms.any(|term| !is_generic(&term.text) && term.is_in(&own_terms))
}

/// Returns where `later` gives the kind of fact that was asked for.
fn find_fact_offset(question: &Question, later: &Statement) -> Option<usize> {
    match question.intent {
        Intent::Date | Intent::Deadline | Intent::Status => {
            let date = later
                .dates
                .iter()
                .rfind(|date| date.role != DateRole::Former);
            date.map(|date| date.offset)
        }
        Intent::Time => later.times.first().map(|time| time.offset),
        Intent::Cost => later.amounts.first().map(|amount| amount.offset),
        Intent::Location => later.location_offset,
        _ => None,
    }
}
