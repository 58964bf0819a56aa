//! Chooses, for each child, the topic that a question is about.

use std::cmp::Reverse;

use bookbag_extraction::ItemType;
use chrono::NaiveDate;

use super::{fact::find_fact, finding::Finding, view::View};
use crate::{
    language::{Cue, is_occasion, list_broader_terms, list_season_terms, list_terms, split_words},
    question::{Intent, Question, Subject, Term},
    reading::{Statement, Topic},
};

const PREPARATORY_OCCASIONS: [&str; 3] = ["meeting", "rehears", "audit"];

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

    // "What does she need tomorrow?" is about everything on that day.
    let limit = if question.terms.is_empty() {
        usize::MAX
    } else {
        1
    };
    ranked
        .iter()
        .flat_map(|(_, views)| {
            views
                .iter()
                .filter_map(|view| find_fact(question, view, today))
                .take(limit)
        })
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
    let is_match = match question.period {
        None => {
            is_named
                || question.terms.is_empty()
                    && question.intent == Intent::Kit
                    && !view.is_past(today)
        }
        Some(_) if has_required_term => {
            is_named && (is_in_period || is_undated || may_be_on_other_day)
        }
        Some(_) => is_in_period,
    };
    let is_main_event = question.terms.is_empty() || !is_only_preparation(question, view);
    // The SATs meeting is not the SATs.
    let is_match =
        is_match && (is_main_event || !question.terms.iter().any(|term| is_occasion(&term.text)));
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
        title_count: question
            .list_required_terms()
            .filter(|term| term.is_in(&title_terms))
            .count(),
        exact_count: question.terms.iter().filter(is_exact).count(),
    })
}

/// Whether each event of `view` is a meeting or a rehearsal, which the question does not ask about.
fn is_only_preparation(question: &Question, view: &View) -> bool {
    let is_preparation = |term: &str| PREPARATORY_OCCASIONS.contains(&term);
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
