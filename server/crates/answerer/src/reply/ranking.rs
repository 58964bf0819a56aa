//! Chooses, for each child, the topic that a question is about.

use std::cmp::Reverse;

use bookbag_extraction::ItemType;
use chrono::{Datelike, NaiveDate};

use super::{fact::find_fact, finding::Finding, view::View};
use crate::{
    language::{
        Cue, is_occasion, is_preparation, list_broader_terms, list_season_terms, list_terms,
        split_words,
    },
    question::{Intent, Question, Subject, Term},
    reading::{Statement, Topic},
};

/// A later letter that gives a date this near for a like event may have moved it without saying so.
const MAX_RIVAL_DAY_COUNT: i64 = 28;

/// Where in a topic a question's term occurs, weakest first.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Presence {
    Absent,
    /// In the letter's title or the list's heading, or implied by the date.
    Context,
    Body,
    Name,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
struct Rank {
    is_current: bool,
    presence_sum: usize,
    is_main_event: bool,
    /// What is said of one day outranks the weekly routine.
    is_specific: bool,
    /// How many terms are in the title of one of its items.
    title_count: usize,
    /// How many terms occur themselves, and not as a narrower term ("museum" for "trip").
    exact_count: usize,
}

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
        && !question.names_subject
        && question.list_required_terms().next().is_some()
    {
        ranked.extend(rank_views(question, &Subject::Anyone, topics, today));
    }
    let best = ranked
        .iter()
        .map(|(rank, _)| (rank.is_current, rank.presence_sum))
        .max();
    ranked.retain(|(rank, _)| Some((rank.is_current, rank.presence_sum)) == best);

    ranked
        .iter()
        .flat_map(|(_, views)| select_findings(question, views, today))
        .collect()
}

/// Takes the first of `views` that holds the fact, and any that a later letter may have put in its place.
fn select_findings<'a>(
    question: &Question,
    views: &[View<'a>],
    today: NaiveDate,
) -> Vec<Finding<'a>> {
    let mut found = views
        .iter()
        .filter_map(|view| Some((view, find_fact(question, view, today)?)));
    let Some((first, first_finding)) = found.next() else {
        return Vec::new();
    };
    let is_rival = |view: &View| {
        let days = view.find_next_day(today).zip(first.find_next_day(today));
        view.statements[0].stated_at > first.statements[first.statements.len() - 1].stated_at
            && days.is_some_and(|(day, first_day)| {
                (day - first_day).num_days().abs() <= MAX_RIVAL_DAY_COUNT
            })
    };
    // "What does she need tomorrow?" is about everything on that day.
    let others = found.filter(|(view, _)| question.terms.is_empty() || is_rival(view));
    [first_finding]
        .into_iter()
        .chain(others.map(|(_, finding)| finding))
        .collect()
}

/// Returns the best rank and the views that have it, soonest first.
fn rank_views<'a>(
    question: &Question,
    subject: &'a Subject,
    topics: &'a [Topic<'a>],
    today: NaiveDate,
) -> Option<(Rank, Vec<View<'a>>)> {
    let views = topics
        .iter()
        .filter_map(|topic| View::new(topic, subject, today));
    let mut ranked: Vec<_> = views
        .filter_map(|view| Some((rank_view(question, &view, today)?, view)))
        .collect();
    attach_follow_ups(question, &mut ranked);
    let best = ranked.iter().map(|(rank, _)| *rank).max()?;
    ranked.retain(|(rank, _)| *rank == best);
    ranked.sort_by_key(|(_, view)| {
        let latest_word = view.statements.last().map(|statement| statement.stated_at);
        (
            view.find_full_cancellation().is_some() != (question.intent == Intent::Status),
            view.find_next_day(today).unwrap_or(NaiveDate::MAX),
            Reverse(latest_word),
        )
    });
    Some((best, ranked.into_iter().map(|(_, view)| view).collect()))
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

fn rank_view(question: &Question, view: &View, today: NaiveDate) -> Option<Rank> {
    let presences: Vec<_> = question
        .terms
        .iter()
        .map(|term| (term, find_presence(term, view)))
        .collect();
    let has_required_term = question.list_required_terms().next().is_some();
    let deciding = || {
        presences
            .iter()
            .filter(|(term, _)| term.is_required || !has_required_term && question.period.is_none())
    };
    let is_named = deciding().all(|(_, presence)| *presence > Presence::Absent)
        && deciding().any(|(_, presence)| *presence >= Presence::Body);

    let is_in_period = question
        .period
        .is_some_and(|period| view.is_in_period(period));
    // "Is the trip on Friday?" is answered with the day that it is on.
    let may_be_on_other_day = question.intent == Intent::Status
        || question.is_yes_or_no() && !question.cues.has(Cue::AsksExistence);
    let is_undated = view.list_all_dates().next().is_none() && !view.is_weekly();
    let is_on_weekday = view.list_all_dates().any(|(_, date)| {
        date.dates.start >= today && question.names_only_weekday(date.dates.start.weekday())
    });
    let is_match = match question.period {
        None => {
            is_named
                || question.terms.is_empty()
                    && question.intent == Intent::Kit
                    && !view.is_past(today)
        }
        Some(_) if has_required_term => {
            is_named && (is_in_period || is_undated || may_be_on_other_day || is_on_weekday)
        }
        Some(_) => is_in_period,
    };
    let is_main_event = question.terms.is_empty() || !is_only_preparation(question, view);
    // The SATs meeting is not the SATs.
    let is_match = is_match
        && (is_main_event
            || matches!(question.intent, Intent::Detail | Intent::Kit)
            || !question.terms.iter().any(|term| is_occasion(&term.text)));
    let title_words: Vec<_> = view
        .list_items()
        .flat_map(|item| split_words(&item.title))
        .collect();
    let title_terms = &list_terms(&title_words) | &list_broader_terms(&title_words);
    let is_past = view.is_past(today);
    let weigh = |(term, presence): &(&Term, Presence)| {
        if term.is_required {
            2 * *presence as usize
        } else {
            usize::from(*presence > Presence::Absent)
        }
    };
    let is_exact = |term: &&Term| {
        view.statements
            .iter()
            .any(|statement| term.is_in(&statement.terms) || term.is_in(&statement.name_terms))
    };
    (is_match && !(is_past && question.cues.has(Cue::AsksNext))).then(|| Rank {
        is_current: is_in_period || !is_past && question.period.is_none(),
        presence_sum: presences.iter().map(weigh).sum(),
        is_main_event,
        is_specific: question.intent == Intent::Time && is_in_period && !view.is_weekly(),
        title_count: question
            .list_required_terms()
            .filter(|term| term.is_in(&title_terms))
            .count(),
        exact_count: question.terms.iter().filter(is_exact).count(),
    })
}

/// Whether each event of `view` is a meeting or a rehearsal, which the question does not ask about.
fn is_only_preparation(question: &Question, view: &View) -> bool {
    let mut events = view
        .list_items()
        .filter(|item| item.item_type == ItemType::Event)
        .peekable();
    !question.terms.iter().any(|term| is_preparation(&term.text))
        && events.peek().is_some()
        && events.all(|event| {
            list_terms(&split_words(&event.title))
                .iter()
                .any(|term| is_preparation(term))
        })
}

pub fn find_presence(term: &Term, view: &View) -> Presence {
    let is_in_any = |is_in: &dyn Fn(&Statement) -> bool| {
        view.statements.iter().any(|statement| is_in(statement))
    };
    let is_seasonal = || {
        view.list_all_dates()
            .any(|(_, date)| term.is_in(&list_season_terms(date.dates.start)))
    };
    if is_in_any(&|statement| {
        term.is_in(&statement.name_terms) || term.is_in(&statement.broader_name_terms)
    }) {
        Presence::Name
    } else if is_in_any(&|statement| term.is_in(&statement.context_terms)) || is_seasonal() {
        Presence::Context
    } else if is_in_any(&|statement| statement.mentions(term)) {
        Presence::Body
    } else {
        Presence::Absent
    }
}
