//! Ranks the statements of one topic that hold the kind of fact that was asked for.

use std::cmp::Reverse;

use super::{
    finding::{Finding, Note, Quote},
    location::may_give_venue,
    matching::{Presence, find_presence},
    view::View,
};
use crate::{
    language::Cue,
    question::{Intent, Question, Term, TermRole},
    reading::Statement,
};

/// How well a statement's fact fits the question (lower is better), and its byte offset.
pub type Fit = Option<(usize, usize)>;

/// A fit of this rank or worse is used only when there is no other.
pub const FALLBACK_RANK: usize = 2;

/// Returns the question's terms that name a part of the topic ("deposit", "passport"), and not the topic.
pub fn list_details<'q>(question: &'q Question, view: &View) -> Vec<&'q Term> {
    question
        .list_topical_terms()
        .filter(|term| {
            term.role != TermRole::Category && find_presence(term, view) == Presence::Body
        })
        .collect()
}

/// Returns the statements that hold a fitting fact and the question's details, best and latest first.
pub fn list_candidates<'a>(
    question: &Question,
    view: &View<'a>,
    fit: &dyn Fn(&'a Statement<'a>) -> Fit,
) -> Vec<Quote<'a>> {
    let details = list_details(question, view);
    let has_details = |statement: &Statement| match question.intent {
        // "Can I put sesame in the dish?" is answered by "No sesame".
        Intent::Detail | Intent::Kit if question.is_yes_or_no => {
            details.first().is_none_or(|term| statement.mentions(term))
        }
        _ => details.iter().all(|term| statement.mentions(term)),
    };
    // "What do I send for the lanterns" calls the topic by one of its parts, and asks about the whole.
    let names_whole = matches!(question.intent, Intent::Kit | Intent::Deadline)
        && !question.is_yes_or_no
        && details.len() == question.list_topical_terms().count()
        && !view.statements.iter().any(|statement| {
            has_details(statement) && fit(statement).is_some_and(|(rank, _)| rank < FALLBACK_RANK)
        });
    // A later change need not repeat the details, if every earlier fact of its kind has them.
    let revises_details = |later: &Statement| {
        let mut earlier = view
            .statements
            .iter()
            .filter(|earlier| earlier.stated_at < later.stated_at && fit(earlier).is_some())
            .peekable();
        later.is_change()
            && (!question.is_yes_or_no || question.intent == Intent::Location)
            && earlier.peek().is_some()
            && earlier.all(|earlier| has_details(earlier))
    };
    let fitting = view
        .statements
        .iter()
        .filter(|statement| names_whole || has_details(statement) || revises_details(statement));
    // A new time or venue is often given more loosely than the first was.
    let prefers_revision = matches!(question.intent, Intent::Time | Intent::Location);
    let mut candidates: Vec<_> = fitting
        .filter_map(|statement| {
            fit(statement).map(|(rank, offset)| (rank, Quote { statement, offset }))
        })
        .collect();
    candidates.sort_by_key(|(rank, Quote { statement, .. })| {
        let own_terms = || {
            question
                .terms
                .iter()
                .filter(|term| statement.mentions(term))
        };
        let is_in_period = question.period.is_some_and(|period| {
            statement
                .dates
                .iter()
                .any(|date| period.overlaps(date.dates))
        });
        // A change in the topic's first letter revises nothing here.
        let is_follow_up = statement.stated_at > view.statements[0].stated_at;
        let is_revision = is_follow_up && statement.is_change() || statement.span.is_none();
        let extra_count = own_terms()
            .filter(|term| find_presence(term, view) != Presence::Name)
            .count()
            + usize::from(is_in_period);
        (
            *rank >= FALLBACK_RANK,
            Reverse((is_revision && prefers_revision).then_some(statement.stated_at)),
            *rank,
            Reverse((
                is_revision.then_some(statement.stated_at),
                extra_count,
                statement.stated_at,
                own_terms().count(),
            )),
        )
    });
    candidates.into_iter().map(|(_, quote)| quote).collect()
}

/// Quotes the best candidate, and a second one from the same letter.
pub fn quote_best<'a>(
    question: &Question,
    view: &View<'a>,
    fit: &dyn Fn(&'a Statement<'a>) -> Fit,
) -> Option<Finding<'a>> {
    let candidates = list_candidates(question, view, fit);
    let best_quote = *candidates.first()?;
    let best = best_quote.statement;
    let earlier = candidates
        .iter()
        .find(|quote| quote.statement.stated_at < best.stated_at);
    let is_changed = earlier.is_some_and(|earlier| best_quote.supersedes(earlier));
    let quotes = candidates
        .into_iter()
        .filter(|quote| quote.statement.stated_at == best.stated_at)
        .take(2)
        .collect();
    let mut finding = Finding::about_event(view, quotes);
    let later_change = view.statements.iter().rfind(|later| {
        later.stated_at > best.stated_at && (later.is_change() || later.span.is_none())
    });
    // The change may be to this very fact, in words that were not understood.
    if let Some(statement) = find_later_mention(question, view, best) {
        finding.quotes.insert(
            1,
            Quote {
                statement,
                offset: 0,
            },
        );
    }
    let note = match later_change {
        Some(_) => Some(Note::ChangedLater),
        None => is_changed.then_some(Note::Changed),
    };
    finding.supports.extend(later_change);
    finding.value = best_quote.word_value().filter(|_| {
        finding.quotes.len() == 1
            && matches!(question.intent, Intent::Time | Intent::Cost)
            && is_fact_of_event(question, view, best)
    });
    Some(finding.with_note(note))
}

/// Whether the time or amount of `statement` is that of the event in the heading, and not of one of its parts.
fn is_fact_of_event(question: &Question, view: &View, statement: &Statement) -> bool {
    let is_about_event = statement.is_dated_event()
        || statement.is_follow_on()
        || statement.theme.terms.is_empty()
        || statement.cues.has_any(&[
            Cue::EventPrice,
            Cue::Beginning,
            Cue::Departure,
            Cue::Arrival,
        ])
        || question
            .list_topical_terms()
            .any(|term| statement.mentions(term));
    is_about_event && list_details(question, view).is_empty()
}

/// Finds a sentence of a later letter that may revise the time, amount or location in `answer`.
fn find_later_mention<'a>(
    question: &Question,
    view: &View<'a>,
    answer: &Statement,
) -> Option<&'a Statement<'a>> {
    let details = list_details(question, view);
    view.statements.iter().copied().rfind(|later| {
        let may_revise = match question.intent {
            Intent::Time => !later.times.is_empty(),
            Intent::Cost => later.is_change() && !later.amounts.is_empty(),
            Intent::Location => {
                (may_give_venue(later) || has_new_name(later, answer))
                    && (!later.cues.has(Cue::Obstacle) || later.cues.has(Cue::Hosting))
            }
            _ => false,
        };
        later.stated_at > answer.stated_at
            && later.span.is_some()
            && may_revise
            && details.is_empty()
    })
}

/// Whether `later` has a proper name, other than a person's, that `earlier` lacks.
fn has_new_name(later: &Statement, earlier: &Statement) -> bool {
    later.is_sentence() && later.theme.has_name_outside(&earlier.name_terms)
}

/// Returns the index in `roles` of the best of `mentions`, and that mention's offset.
pub fn fit_role<Role: PartialEq>(
    roles: &[&[Role]],
    mentions: impl Iterator<Item = (Role, usize)>,
) -> Fit {
    mentions
        .filter_map(|(role, offset)| {
            Some((
                roles.iter().position(|group| group.contains(&role))?,
                offset,
            ))
        })
        .min()
}
