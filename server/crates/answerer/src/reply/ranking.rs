//! Chooses, for each child, the topic that a question is about.

use std::cmp::Reverse;

use chrono::NaiveDate;

use super::{
    fact::find_fact,
    finding::Finding,
    matching::{Rank, rank_view},
    scope::{Scope, list_views},
    view::View,
};
use crate::{
    language::is_generic,
    question::{Intent, Question, Subject},
    reading::{Statement, Topic},
};

/// A later letter that gives a date this near for a like event may have moved it without saying so.
const MAX_RIVAL_DAY_COUNT: i64 = 28;

pub fn find_answers<'a>(
    question: &'a Question,
    topics: &'a [Topic<'a>],
    today: NaiveDate,
) -> Vec<Finding<'a>> {
    let findings = find_in_scope(question, topics, Scope::Topic, today);
    // The cues for these facts are too common to tell whether a neighbouring note has the one that was asked for.
    let is_loosely_cued = matches!(
        question.intent,
        Intent::Duration | Intent::Person | Intent::Reason | Intent::Count
    );
    if findings.is_empty() && question.has_topic() && !is_loosely_cued {
        return find_in_scope(question, topics, Scope::Letter, today);
    }
    findings
}

fn find_in_scope<'a>(
    question: &'a Question,
    topics: &'a [Topic<'a>],
    scope: Scope,
    today: NaiveDate,
) -> Vec<Finding<'a>> {
    let rank_for = |subject| {
        rank_views(
            question,
            list_views(question, topics, subject, scope, today),
            today,
        )
    };
    let mut ranked: Vec<_> = question.subjects.iter().filter_map(rank_for).collect();
    let may_be_for_anyone = !question.names_subject
        || question.intent == Intent::Admission
        || question.names_next_school();
    if ranked.is_empty() && may_be_for_anyone && !question.terms.is_empty()
        || scope == Scope::Letter && question.names_next_school()
    {
        ranked.extend(rank_for(&Subject::Anyone));
    }
    let get_strength = |views: &[(Rank, View)]| views.first().map(|(rank, _)| rank.get_strength());
    let best = ranked.iter().map(|views| get_strength(views)).max();
    ranked.retain(|views| Some(get_strength(views)) == best);
    ranked
        .iter()
        .flat_map(|views| select_findings(question, views, today))
        .collect()
}

/// Takes the first of the best views that holds the fact, and any view that a later letter may have replaced it with.
fn select_findings<'a>(
    question: &Question,
    ranked: &[(Rank, View<'a>)],
    today: NaiveDate,
) -> Vec<Finding<'a>> {
    let (best_rank, best_view) = &ranked[0];
    let mut candidates: Vec<_> = ranked
        .iter()
        .filter_map(|(rank, view)| {
            Some(Candidate {
                rank: *rank,
                view,
                finding: find_fact(question, view, today)?,
            })
        })
        .collect();
    let first_index = candidates.iter().position(|candidate| {
        candidate.rank.is_named
            && (candidate.rank == *best_rank
                || candidate.may_stand_for(question, *best_rank, best_view))
    });
    let Some(first) = first_index.map(|index| candidates.remove(index)) else {
        return Vec::new();
    };
    // "What does she need tomorrow?" is about everything on that day.
    candidates.retain(|other| {
        question.terms.is_empty() && other.rank == first.rank
            || other.may_supersede(question, &first, today)
    });
    [first]
        .into_iter()
        .chain(candidates)
        .map(|candidate| candidate.finding)
        .collect()
}

/// A matching view that holds the fact.
struct Candidate<'v, 'a> {
    rank: Rank,
    view: &'v View<'a>,
    finding: Finding<'a>,
}

impl<'a> Candidate<'_, 'a> {
    fn get_statement(&self) -> &'a Statement<'a> {
        self.finding.quotes[0].statement
    }

    /// Whether it may be about the same event as `best_view`, which lacks the fact.
    fn may_stand_for(&self, question: &Question, best_rank: Rank, best_view: &View) -> bool {
        let statement = self.get_statement();
        // "Tickets for all concerts are £3" names no one concert, but it does answer.
        let is_direct = statement.stated_at > best_view.statements[0].stated_at
            && question
                .list_topical_terms()
                .all(|term| term.is_in(&statement.terms));
        // A note with no date and the event that it is about may not have been joined.
        let is_other_half = self.rank.get_strength() == best_rank.get_strength()
            && self.view.occurrence.is_none() != best_view.occurrence.is_none();
        question.has_topic() && (is_direct || is_other_half)
    }

    /// Whether it is from a later letter that may change the fact of `earlier`.
    fn may_supersede(&self, question: &Question, earlier: &Self, today: NaiveDate) -> bool {
        let statement = self.get_statement();
        let days = self
            .view
            .find_next_day(today)
            .zip(earlier.view.find_next_day(today));
        let is_near = days.is_some_and(|(day, other_day)| {
            day == other_day
                || !question.terms.is_empty()
                    && (day - other_day).num_days().abs() <= MAX_RIVAL_DAY_COUNT
        });
        let is_named = question.list_topical_terms().any(|term| {
            let is_narrower = statement.mentions(term) || term.is_in(&statement.broader_name_terms);
            [
                &statement.terms,
                &statement.name_terms,
                &statement.context_terms,
            ]
            .into_iter()
            .any(|terms| term.is_in(terms))
                || is_narrower && !is_generic(&term.text)
        });
        // An undated change may have been joined to the wrong event.
        let statements = || self.view.statements.iter().copied();
        let is_note = self.view.occurrence.is_none()
            || statement.is_change() && statement.dates.is_empty()
            || statements().any(|other| other.is_change() && !other.follows_event(statements()));
        statement.stated_at > earlier.get_statement().stated_at
            && !statement.is_preparation_for(earlier.get_statement())
            && (self.rank.is_complete >= earlier.rank.is_complete || statement.is_cancellation())
            && (self.rank.get_strength() == earlier.rank.get_strength() && is_near
                || is_named && is_note)
    }
}

/// Returns the views that match `question`, best first and then soonest first, or `None` if none does.
fn rank_views<'a>(
    question: &Question,
    views: Vec<View<'a>>,
    today: NaiveDate,
) -> Option<Vec<(Rank, View<'a>)>> {
    let mut ranked: Vec<_> = views
        .into_iter()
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
    ranked.first()?.0.is_named.then_some(ranked)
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
