//! Chooses, for each child, the topic that a question is about.

use std::cmp::Reverse;

use chrono::NaiveDate;

use super::{
    fact::find_fact,
    finding::Finding,
    matching::{Rank, rank_view},
    view::View,
};
use crate::{
    question::{Intent, Question, Subject},
    reading::Topic,
};

/// A later letter that gives a date this near for a like event may have moved it without saying so.
const MAX_RIVAL_DAY_COUNT: i64 = 28;

pub fn find_answers<'a>(
    question: &'a Question,
    topics: &'a [Topic<'a>],
    today: NaiveDate,
) -> Vec<Finding<'a>> {
    let mut ranked: Vec<_> = question
        .subjects
        .iter()
        .filter_map(|subject| rank_views(question, subject, topics, today))
        .collect();
    if ranked.is_empty()
        && (!question.names_subject || question.intent == Intent::Admission)
        && question.has_topic()
    {
        ranked.extend(rank_views(question, &Subject::Anyone, topics, today));
    }
    let get_strength = |views: &[(Rank, View)]| views.first().map(|(rank, _)| rank.get_strength());
    let best = ranked.iter().map(|views| get_strength(views)).max();
    ranked.retain(|views| Some(get_strength(views)) == best);
    ranked
        .iter()
        .flat_map(|views| select_findings(question, views, today))
        .collect()
}

/// Takes the first of the best views that holds the fact, and any view that a later letter may have put in its place.
fn select_findings<'a>(
    question: &Question,
    ranked: &[(Rank, View<'a>)],
    today: NaiveDate,
) -> Vec<Finding<'a>> {
    let best_rank = ranked[0].0;
    let mut found = ranked
        .iter()
        .filter_map(|(rank, view)| Some((*rank, view, find_fact(question, view, today)?)));
    let Some((_, first, first_finding)) = found.next().filter(|(rank, ..)| *rank == best_rank)
    else {
        return Vec::new();
    };
    let first_statement = first_finding.quotes[0].statement;
    let is_rival = |(rank, view, finding): &(Rank, &View, Finding)| {
        let statement = finding.quotes[0].statement;
        let days = view.find_next_day(today).zip(first.find_next_day(today));
        let is_near =
            days.map(|(day, first_day)| (day - first_day).num_days().abs() <= MAX_RIVAL_DAY_COUNT);
        let is_named = question
            .list_topical_terms()
            .any(|term| statement.mentions(term));
        statement.stated_at > first_statement.stated_at
            && rank.is_complete >= best_rank.is_complete
            && (*rank == best_rank && is_near == Some(true)
                || is_named && statement.is_change()
                || is_named && statement.dates.is_empty() && question.intent == Intent::Cost)
    };
    // "What does she need tomorrow?" is about everything on that day.
    let others =
        found.filter(|entry| question.terms.is_empty() && entry.0 == best_rank || is_rival(entry));
    [first_finding]
        .into_iter()
        .chain(others.map(|(_, _, finding)| finding))
        .collect()
}

/// Returns the views that match `question`, best first and then soonest first, or `None` if none does.
fn rank_views<'a>(
    question: &Question,
    subject: &'a Subject,
    topics: &'a [Topic<'a>],
    today: NaiveDate,
) -> Option<Vec<(Rank, View<'a>)>> {
    let views = topics
        .iter()
        .filter_map(|topic| View::new(topic, subject, today));
    let mut ranked: Vec<_> = views
        .filter_map(|view| Some((rank_view(question, &view, today)?, view)))
        .collect();
    attach_follow_ups(question, &mut ranked);
    // With no topic to miss, any topic that holds the fact will do.
    if !question.has_topic() && question.period.is_some() {
        ranked.retain(|(_, view)| find_fact(question, view, today).is_some());
    }
    ranked.sort_by_cached_key(|(rank, view)| {
        let latest_word = view.statements.last().map(|statement| statement.stated_at);
        (
            Reverse(*rank),
            view.find_full_cancellation().is_some() != (question.intent == Intent::Status),
            view.find_next_day(today).unwrap_or(NaiveDate::MAX),
            Reverse(latest_word),
        )
    });
    (!ranked.is_empty()).then_some(ranked)
}

/// An undated change or kit note may share too few words with its event to have been linked to it.
/// Where the question names both equally well, and only one such event, they are read together.
fn attach_follow_ups(question: &Question, ranked: &mut Vec<(Rank, View)>) {
    let best_sum = ranked
        .iter()
        .map(|(rank, _)| *rank)
        .max()
        .map(|best| best.presence_sum);
    let is_event = |(rank, view): &(Rank, View)| {
        Some(rank.presence_sum) == best_sum && view.occurrence.is_some()
    };
    if question.terms.is_empty() || ranked.iter().filter(|entry| is_event(entry)).count() != 1 {
        return;
    }
    let is_follow_up = |(rank, view): &mut (Rank, View)| {
        let is_relevant = question.intent == Intent::Kit
            || view
                .statements
                .iter()
                .any(|statement| statement.is_change());
        Some(rank.presence_sum) == best_sum
            && view.occurrence.is_none()
            && !view.is_weekly()
            && is_relevant
    };
    let follow_ups: Vec<_> = ranked.extract_if(.., is_follow_up).collect();
    if let Some((_, event)) = ranked.iter_mut().find(|entry| is_event(entry)) {
        follow_ups
            .iter()
            .for_each(|(_, follow_up)| event.append_later(follow_up));
    }
}
