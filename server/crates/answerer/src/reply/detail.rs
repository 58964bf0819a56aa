//! Finds the sentences that say what to bring or wear, or that have a question's own words.

use chrono::NaiveDate;

use super::{
    candidate::{list_candidates, list_details, quote_best},
    finding::{Finding, Quote},
    matching::{Presence, find_presence},
    schedule,
    scope::Scope,
    view::View,
};
use crate::{
    language::{Cue, WordList},
    question::{Question, Term},
    reading::Statement,
};

pub fn find_kit<'a>(question: &Question, view: &View<'a>) -> Option<Finding<'a>> {
    let details = list_details(question, view);
    let asks_clothing = question.cues.has(Cue::AsksClothing);
    let quotes = list_candidates(question, view, &|statement| {
        let cues = &statement.cues;
        // "The kit is as before" names no kit.
        if cues.has(Cue::Unsettled) || cues.has(Cue::Unchanged) && !cues.has(Cue::KitItem) {
            return None;
        }
        let is_clothing = cues.has(Cue::Clothing);
        let is_kit = (cues.has(Cue::Kit)
            || cues.has(Cue::Need) && !cues.has_any(&[Cue::NeedToAct, Cue::Obstacle]))
            && !cues.has(Cue::Paperwork);
        match (asks_clothing, is_clothing, is_kit) {
            (true, true, _) | (false, _, true) => Some((0, 0)),
            (false, true, false) => Some((1, 0)),
            (false, false, false) if cues.has(Cue::KitItem) => Some((1, 0)),
            // "Bring the results slip" asks for paperwork on the day, where "send the slip by Friday" does not.
            (false, false, false)
                if cues.has(Cue::Kit)
                    && statement.dates.is_empty()
                    && statement.terms.contains("bring") =>
            {
                Some((1, 0))
            }
            _ => (details.first().is_some_and(|term| statement.mentions(term))).then_some((2, 0)),
        }
    });
    (!quotes.is_empty()).then(|| add_next_sentence(Finding::about_event(view, quotes), view))
}

pub fn find_detail<'a>(
    question: &Question,
    view: &View<'a>,
    today: NaiveDate,
) -> Option<Finding<'a>> {
    // A general question can share a word with a letter ("how many euros in a pound?") without naming its topic.
    let names_topic = question.terms.iter().any(|term| {
        matches!(
            find_presence(term, view),
            Presence::Name | Presence::Context
        )
    });
    if !names_topic && !question.is_yes_or_no && !question.names_subject {
        return None;
    }
    let quoted = quote_best(question, view, &|statement| {
        let topical_count = question.list_topical_terms().count();
        let has_all_terms = question
            .list_topical_terms()
            .all(|term| statement.mentions(term));
        let has_every_term = question.terms.iter().all(|term| statement.mentions(term));
        let is_enough = if question.is_yes_or_no {
            topical_count > 0
                && statement.cues.has(Cue::Rule)
                && !(statement.is_dated_event() && view.names_occasion())
                || topical_count > 1 && has_every_term
        } else {
            topical_count > 1
        };
        (mentions_extra_term(question, view, statement) || has_all_terms && is_enough)
            .then_some((0, 0))
    });
    let is_all_name = question.terms.iter().all(|term| {
        matches!(
            find_presence(term, view),
            Presence::Name | Presence::Context
        )
    });
    let asks_for_event = question.period.is_some()
        || question.cues.has(if question.is_yes_or_no {
            Cue::AsksOccurrence
        } else {
            Cue::AsksOverview
        });
    quoted
        .or_else(|| {
            schedule::find_date(question, view, today).filter(|_| is_all_name && asks_for_event)
        })
        .or_else(|| find_rules(question, view))
        .map(|finding| add_next_sentence(finding, view))
}

/// "Can I just drop him off at stargazing?" shares only the event's name with "Every child must come with an adult".
fn find_rules<'a>(question: &Question, view: &View<'a>) -> Option<Finding<'a>> {
    let is_about_family = question
        .words
        .iter()
        .any(|word| WordList::SubjectPronoun.contains(&word.text));
    let asks_for_rule = question.is_yes_or_no
        && is_about_family
        && question.period.is_none()
        && !question
            .cues
            .has_any(&[Cue::AsksOccurrence, Cue::AsksOpening]);
    let is_named = question.has_topic()
        && question
            .list_topical_terms()
            .all(|term| find_presence(term, view) == Presence::Name);
    if view.scope != Scope::Letter || !asks_for_rule || !is_named {
        return None;
    }
    quote_best(question, view, &|statement| {
        statement
            .cues
            .has_any(&[Cue::Rule, Cue::Admission])
            .then_some((0, 0))
    })
}

/// A sentence that introduces a thing is often followed by the one that says what to do about it.
fn add_next_sentence<'a>(mut finding: Finding<'a>, view: &View<'a>) -> Finding<'a> {
    if let [quote] = finding.quotes[..] {
        let mut later = view
            .statements
            .iter()
            .skip_while(|statement| !std::ptr::eq(**statement, quote.statement));
        let next = later.nth(1).filter(|next| {
            next.stated_at == quote.statement.stated_at
                && next.dates.is_empty()
                && next.times.is_empty()
                && (next.is_follow_on()
                    || next
                        .cues
                        .has_any(&[Cue::Rule, Cue::Kit, Cue::Clothing, Cue::Hosting]))
        });
        finding.quotes.extend(next.map(|statement| Quote {
            statement,
            offset: 0,
        }));
    }
    finding
}

/// Answers "do we need tickets?" from the sentence about tickets, and "does she need anything?" from the kit list.
pub fn confirm_kit<'a>(question: &Question, view: &View<'a>) -> Option<Finding<'a>> {
    let is_covered =
        |term: &Term| find_presence(term, view) > Presence::Absent || term.is_general();
    let asks_in_general = question.terms.iter().all(is_covered)
        || question.period.is_some()
        || question.cues.has(Cue::AsksClothing);
    quote_best(question, view, &|statement| {
        mentions_extra_term(question, view, statement).then_some((0, 0))
    })
    .or_else(|| find_kit(question, view).filter(|_| asks_in_general))
}

/// Whether `statement` has a term of the question that the topic's name lacks.
pub fn mentions_extra_term(question: &Question, view: &View, statement: &Statement) -> bool {
    question
        .terms
        .iter()
        .any(|term| statement.mentions(term) && find_presence(term, view) == Presence::Body)
}
