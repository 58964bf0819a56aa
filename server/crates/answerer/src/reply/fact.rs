//! Finds the fact that a question asks for within one topic.

use chrono::NaiveDate;

use super::{
    candidate::{Fit, list_details, quote_best},
    cost::fit_amount,
    detail::{confirm_kit, find_detail, find_kit, mentions_extra_term},
    finding::{Finding, Note, Quote, Timing},
    location::fit_location,
    schedule,
    view::View,
};
use crate::{
    language::{Cue, Word, split_words},
    question::{Intent, Question},
    reading::Statement,
};

const PHONE_NUMBER_LENGTH: usize = 11;

pub fn find_fact<'a>(
    question: &Question,
    view: &View<'a>,
    today: NaiveDate,
) -> Option<Finding<'a>> {
    let finding = find_stated_fact(question, view, today);
    // A cancellation supersedes a price or a time. It does not stand in for one that was never given.
    let needs_own_fact = matches!(
        question.intent,
        Intent::Cost | Intent::Time | Intent::Location | Intent::Duration
    ) && !question.is_yes_or_no;
    // A letter that calls off a workshop may extend the deadline that it was for.
    let is_still_due = |cancellation: &Finding| {
        finding.as_ref().is_some_and(|finding| {
            matches!(finding.timing, Some(Timing::Due(_)))
                && finding.quotes[0].statement.stated_at
                    >= cancellation.quotes[0].statement.stated_at
        })
    };
    match find_cancellation(question, view).filter(|cancellation| !is_still_due(cancellation)) {
        Some(_) if question.cues.has(Cue::AsksNewDate) || needs_own_fact && finding.is_none() => {
            None
        }
        cancellation => cancellation.or(finding.map(|finding| finding.with_later_changes(view))),
    }
}

fn find_stated_fact<'a>(
    question: &Question,
    view: &View<'a>,
    today: NaiveDate,
) -> Option<Finding<'a>> {
    let find_cue = |cue: Cue| {
        move |statement: &Statement| Some((0, statement.cues.list_spans(cue).next()?.start))
    };
    match question.intent {
        Intent::Date | Intent::Status => schedule::find_date(question, view, today).or_else(|| {
            find_detail(question, view, today)
                .filter(|_| question.is_yes_or_no && !question.cues.has(Cue::AsksDate))
        }),
        Intent::Deadline => schedule::find_deadline(question, view, today)
            .or_else(|| find_request(question, view))
            .or_else(|| find_kit_for_the_day(question, view)),
        Intent::Contact => quote_best(question, view, &fit_contact),
        Intent::Time => schedule::find_time(question, view),
        Intent::Duration => schedule::find_duration(question, view),
        Intent::Cost => quote_best(question, view, &|statement| {
            fit_amount(question, view, statement)
        }),
        Intent::PaymentMethod => quote_best(question, view, &find_cue(Cue::PaymentMethod)),
        Intent::Location => quote_best(question, view, &|statement| {
            fit_location(question, statement)
        }),
        Intent::Admission => quote_best(question, view, &find_cue(Cue::Admission)),
        Intent::Kit if question.is_yes_or_no => {
            confirm_kit(question, view).or_else(|| find_detail(question, view, today))
        }
        Intent::Kit => find_kit(question, view),
        Intent::Reason => quote_best(question, view, &find_cue(Cue::Reason)),
        Intent::Person => quote_best(question, view, &|statement| {
            find_cue(Cue::Person)(statement).filter(|_| statement.is_sentence())
        }),
        Intent::Count => quote_best(question, view, &|statement| {
            let quantity = find_cue(Cue::Quantity)(statement)
                .filter(|_| mentions_extra_term(question, view, statement))
                .or_else(|| fit_number(question, statement));
            quantity.or_else(|| {
                find_cue(Cue::Limit)(statement).filter(|_| {
                    statement.amounts.is_empty() || mentions_extra_term(question, view, statement)
                })
            })
        }),
        Intent::Detail => find_detail(question, view, today),
    }
}

/// A cancelled event may answer any question about it. One cancelled session answers only "is it on?".
fn find_cancellation<'a>(question: &Question, view: &View<'a>) -> Option<Finding<'a>> {
    let cancellation = if question.intent == Intent::Status || question.is_yes_or_no {
        view.find_cancellation()
    } else {
        view.find_full_cancellation()
    };
    let details = list_details(question, view);
    let statement = cancellation.filter(|statement| {
        let is_other_session = question.period.is_some_and(|period| {
            view.is_weekly()
                && !statement.dates.is_empty()
                && !statement
                    .dates
                    .iter()
                    .any(|date| period.overlaps(date.dates))
        });
        let is_asked_about = view.find_full_cancellation().is_some()
            || question
                .list_topical_terms()
                .any(|term| statement.mentions(term));
        is_asked_about && !is_other_session && details.iter().all(|term| statement.mentions(term))
    })?;
    let finding = Finding::about_event(
        view,
        vec![Quote {
            statement,
            offset: 0,
        }],
    );
    let note = view.find_full_cancellation().map(|_| Note::Cancelled);
    Some(
        Finding {
            timing: None,
            ..finding
        }
        .with_note(note),
    )
}

/// Answers "do I need to book?" from a sentence that gives no date.
fn find_request<'a>(question: &Question, view: &View<'a>) -> Option<Finding<'a>> {
    if question.cues.has_any(&[Cue::AsksDate, Cue::Due]) {
        return None;
    }
    quote_best(question, view, &|statement| {
        let is_paperwork = question.cues.has(Cue::Paperwork) && statement.cues.has(Cue::Paperwork);
        (is_paperwork || mentions_extra_term(question, view, statement)).then_some((0, 0))
    })
}

/// A thing that is to be brought "on the day" is due on the event's date.
fn find_kit_for_the_day<'a>(question: &Question, view: &View<'a>) -> Option<Finding<'a>> {
    view.occurrence?;
    quote_best(question, view, &|statement| {
        let is_brought = statement.cues.has(Cue::Kit) && statement.cues.has(Cue::SameDay);
        (is_brought && mentions_extra_term(question, view, statement)).then_some((0, 0))
    })
}

/// Finds a number directly before the thing that is counted: "20 euros".
fn fit_number(question: &Question, statement: &Statement) -> Fit {
    let counted = question.terms.first()?;
    let words = split_words(&statement.text);
    let is_count =
        |pair: &&[Word]| pair[0].text.parse::<u32>().is_ok() && pair[1].stem == counted.text;
    Some((0, words.windows(2).find(is_count)?[0].span.start))
}

fn fit_contact(statement: &Statement) -> Fit {
    let has_number = |(offset, _): &(usize, &str)| {
        statement.text[*offset..]
            .chars()
            .filter(|character| *character != ' ')
            .take_while(char::is_ascii_digit)
            .count()
            >= PHONE_NUMBER_LENGTH
    };
    let offset = statement
        .text
        .match_indices('0')
        .find(has_number)
        .map(|(offset, _)| offset);
    Some((0, offset.or(statement.text.find('@'))?))
}
