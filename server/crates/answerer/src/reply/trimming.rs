//! Removes from a chosen finding the quotations, notes and title that do not help to answer the question.

use super::{
    finding::{Finding, Note, Quote},
    location::may_give_venue,
    schedule::fit_time,
};
use crate::{
    language::{Cue, TextTerms, is_occasion, split_words},
    question::{Intent, Question},
    reading::{DateMention, DateRole, Statement, TimeRole},
};

pub fn trim_finding(question: &Question, finding: &mut Finding) {
    if question.intent == Intent::Kit && !question.is_yes_or_no {
        lead_with_kit_list(finding);
    }
    let answer = finding.quotes[0].statement;
    let is_rescheduled = asks_schedule(question) && finding.notes.contains(&Note::Changed);
    finding.quotes.retain(|Quote { statement, .. }| {
        let is_superseded = is_rescheduled && statement.stated_at < answer.stated_at;
        std::ptr::eq(*statement, answer)
            || !is_superseded && adds_to_answer(question, statement, answer)
    });
    trim_notes(question, finding);
    let may_supersede_value = |Quote { statement, .. }: &Quote| {
        statement.stated_at > answer.stated_at && has_asked_fact(question, statement)
    };
    if finding.quotes.iter().any(may_supersede_value) {
        finding.value = None;
    }
    // An unconfirmed item may be titled after its letter, or after another event in it.
    if finding.notes.contains(&Note::Unconfirmed)
        && !answer.dates.iter().any(DateMention::is_term_date)
    {
        finding.title = finding
            .title
            .filter(|title| is_informative_title(question, title));
    }
}

/// A notice of a change is ranked first for being later, though it may name nothing to bring or wear.
fn lead_with_kit_list(finding: &mut Finding) {
    let names_kit = |quote: &Quote| quote.statement.cues.has_any(&[Cue::KitItem, Cue::Clothing]);
    if finding.quotes[0].statement.is_change()
        && let Some(index) = finding.quotes.iter().position(names_kit)
    {
        finding.quotes[..=index].rotate_right(1);
    }
}

fn asks_schedule(question: &Question) -> bool {
    matches!(
        question.intent,
        Intent::Date | Intent::Deadline | Intent::Status
    )
}

fn adds_to_answer(question: &Question, statement: &Statement, answer: &Statement) -> bool {
    if statement.stated_at > answer.stated_at {
        // A new venue is often given in words that are not recognised as one.
        let may_move_venue = question.intent == Intent::Location
            && statement.amounts.is_empty()
            && !statement.cues.has(Cue::Unchanged);
        may_move_venue
            || statement.is_cancellation()
            || statement.cues.has(Cue::Substitute)
            || revises_answer(statement, answer)
            || has_asked_fact(question, statement)
    } else {
        let is_open_question =
            question.is_yes_or_no && question.intent != Intent::Status && !answer.is_change();
        is_open_question || statement.is_cancellation() || has_asked_fact(question, statement)
    }
}

/// Whether `later` may replace a date, time, amount or venue that `answer` states.
fn revises_answer(later: &Statement, answer: &Statement) -> bool {
    let moves_date = later
        .dates
        .iter()
        .any(|date| date.is_replacement || date.role == DateRole::Former);
    let is_same_day = || {
        let mut days = answer.dates.iter().map(|date| date.dates.start);
        days.any(|day| {
            let mut dates = later.dates.iter();
            dates.any(|date| date.is_occurrence() && date.dates.start == day)
        })
    };
    moves_date && answer.is_dated_event() && !is_same_day()
        || revises_time(later, answer)
        || !later.amounts.is_empty() && !answer.amounts.is_empty()
        || may_give_venue(later) && later.cues.has(Cue::Hosting) && may_give_venue(answer)
}

/// A new departure time does not replace the time of return.
fn revises_time(later: &Statement, answer: &Statement) -> bool {
    later.times.iter().any(|time| {
        answer.times.iter().any(|old_time| {
            let roles = [time.role, old_time.role];
            time.is_near(old_time)
                || !time.is_role_stated
                || roles.contains(&TimeRole::Range)
                || (time.role == TimeRole::End) == (old_time.role == TimeRole::End)
        })
    })
}

/// Whether `statement` may hold the kind of fact that `question` asks for.
fn has_asked_fact(question: &Question, statement: &Statement) -> bool {
    let has_day = !statement.dates.is_empty() || !statement.weekdays.is_empty();
    let has_time = !statement.times.is_empty();
    let has_amount = !statement.amounts.is_empty();
    let has_other_fact = has_day || has_time || has_amount;
    let cues = &statement.cues;
    match question.intent {
        Intent::Date => has_day || has_time && !statement.is_change(),
        Intent::Deadline => statement.has_date(DateRole::Deadline) || has_day && !has_time,
        Intent::Status => has_other_fact || may_give_venue(statement),
        Intent::Time => {
            has_time && !statement.is_change() || fit_time(question, statement).is_some()
        }
        Intent::Cost => has_amount,
        Intent::Location => {
            may_give_venue(statement)
                || !has_other_fact && statement.is_sentence() && !statement.cues.has(Cue::Unchanged)
        }
        Intent::Kit if !question.is_yes_or_no => {
            cues.has_any(&[Cue::Kit, Cue::KitItem, Cue::Clothing])
                || !has_other_fact && !statement.is_change()
        }
        _ => {
            !statement.is_change()
                || !has_other_fact
                    && statement
                        .cues
                        .has_any(&[Cue::Rule, Cue::Admission, Cue::Kit, Cue::Clothing])
                || mentions_detail(question, statement)
        }
    }
}

/// Whether `statement` has a term of `question` that is not in its topic's name.
fn mentions_detail(question: &Question, statement: &Statement) -> bool {
    let mut terms = question.terms.iter();
    terms.any(|term| statement.mentions(term) && !term.is_in(&statement.name_terms))
}

/// Keeps a warning of a change only where the change bears on the answer.
fn trim_notes(question: &Question, finding: &mut Finding) {
    let answer = finding.quotes[0].statement;
    let quoted = finding.quotes.iter().map(|quote| &quote.statement);
    let is_revised = quoted.chain(&finding.supports).any(|later| {
        later.stated_at > answer.stated_at
            && (later.span.is_none()
                || later.is_cancellation()
                || later.is_change() && revises_answer(later, answer))
    });

    let concerns_proposal =
        is_revised || asks_schedule(question) || answer.is_change() || answer.is_cancellation();
    finding.notes.retain(|note| match note {
        Note::ChangedLater => is_revised,
        Note::PleaseCheck => concerns_proposal,
        _ => true,
    });
}

fn is_informative_title(question: &Question, title: &str) -> bool {
    let title_terms = TextTerms::find(&split_words(title)).into_all();
    !question.has_topic()
        || title_terms.iter().any(|term| is_occasion(term))
        || question.terms.iter().any(|term| term.is_in(&title_terms))
}
