//! Finds the fact that a question asks for within one topic.

use chrono::NaiveDate;

use super::{
    candidate::{FALLBACK_RANK, Fit, list_candidates, list_details, quote_best},
    cost::fit_amount,
    finding::{Finding, Note, Quote},
    matching::{Presence, find_presence},
    schedule,
    view::View,
};
use crate::{
    language::{Cue, Word, split_words},
    question::{Intent, Question, Term},
    reading::{Statement, TimeRole},
};

const PHONE_NUMBER_LENGTH: usize = 11;

pub fn find_fact<'a>(
    question: &Question,
    view: &View<'a>,
    today: NaiveDate,
) -> Option<Finding<'a>> {
    if let Some(finding) = find_cancellation(question, view) {
        return Some(finding);
    }
    let find_cue = |cue: Cue| {
        move |statement: &Statement| Some((0, statement.cues.list_spans(cue).next()?.start))
    };
    match question.intent {
        Intent::Date | Intent::Status => schedule::find_date(question, view, today).or_else(|| {
            find_detail(question, view, today)
                .filter(|_| question.is_yes_or_no() && !question.cues.has(Cue::AsksDate))
        }),
        Intent::Deadline => {
            schedule::find_deadline(question, view, today).or_else(|| find_request(question, view))
        }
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
        Intent::Kit if question.is_yes_or_no() => {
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

/// A cancelled event answers any question about it. One cancelled session answers only "is it on?".
fn find_cancellation<'a>(question: &Question, view: &View<'a>) -> Option<Finding<'a>> {
    let cancellation = if question.intent == Intent::Status || question.is_yes_or_no() {
        view.find_cancellation()
    } else {
        view.find_full_cancellation()
    };
    let details = list_details(question, view);
    let statement = cancellation.filter(|statement| {
        let is_other_session = question.period.is_some_and(|period| {
            view.is_weekly()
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

fn fit_location(question: &Question, statement: &Statement) -> Fit {
    let offset = statement.location_offset?;
    let asked_role = [Cue::Ending, Cue::Departure, Cue::Arrival]
        .into_iter()
        .find(|cue| question.cues.has(*cue));
    match asked_role {
        Some(Cue::Ending) => statement.cues.has(Cue::Ending).then_some((0, offset)),
        Some(_) if statement.cues.has_any(&[Cue::Departure, Cue::Arrival]) => Some((0, offset)),
        // Parents go to the venue itself, but children who travel are not dropped at their destination.
        Some(_) => (!statement.name_terms.contains("trip")
            && !statement.broader_name_terms.contains("trip"))
        .then_some((1, offset)),
        // A meeting point or a way to hand in a form is not where the event is.
        None => {
            let is_aside = !statement.is_dated_event()
                && statement.cues.has_any(&[
                    Cue::Ending,
                    Cue::Departure,
                    Cue::Paperwork,
                    Cue::Paying,
                ]);
            let is_asked = question.cues.has_any(&[Cue::Paperwork, Cue::AsksKit]);
            let is_meeting_point = !statement.is_dated_event()
                && statement
                    .times
                    .iter()
                    .any(|time| time.role == TimeRole::Arrival);
            let is_hosting = statement.cues.has(Cue::Hosting)
                || statement.is_dated_event()
                || !statement.times.is_empty()
                || !statement.text.ends_with('.')
                || question.terms.iter().any(|term| statement.mentions(term));
            (!is_aside && is_hosting || is_asked)
                .then_some((if is_meeting_point { FALLBACK_RANK } else { 0 }, offset))
        }
    }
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

fn find_kit<'a>(question: &Question, view: &View<'a>) -> Option<Finding<'a>> {
    let details = list_details(question, view);
    let asks_clothing = question.cues.has(Cue::AsksClothing);
    let quotes = list_candidates(question, view, &|statement| {
        let cues = &statement.cues;
        if cues.has(Cue::Unsettled) {
            return None;
        }
        let is_clothing = cues.has(Cue::Clothing);
        let is_kit = (cues.has(Cue::Kit) || cues.has(Cue::Need) && !cues.has(Cue::NeedToAct))
            && !cues.has(Cue::Paperwork);
        match (asks_clothing, is_clothing, is_kit) {
            (true, true, _) | (false, _, true) => Some((0, 0)),
            (false, true, false) => Some((1, 0)),
            (false, false, false) if cues.has(Cue::KitItem) => Some((1, 0)),
            _ => (details.first().is_some_and(|term| statement.mentions(term))).then_some((2, 0)),
        }
    });
    (!quotes.is_empty()).then(|| Finding::about_event(view, quotes))
}

fn find_detail<'a>(question: &Question, view: &View<'a>, today: NaiveDate) -> Option<Finding<'a>> {
    // A general question can share a word with a letter ("how many euros in a pound?") without naming its topic.
    let names_topic = question.terms.iter().any(|term| {
        matches!(
            find_presence(term, view),
            Presence::Name | Presence::Context
        )
    });
    if !names_topic && !question.is_yes_or_no() && !question.names_subject {
        return None;
    }
    let quoted = quote_best(question, view, &|statement| {
        let topical_count = question.list_topical_terms().count();
        let has_all_terms = question
            .list_topical_terms()
            .all(|term| statement.mentions(term));
        let has_every_term = question.terms.iter().all(|term| statement.mentions(term));
        let is_enough = if question.is_yes_or_no() {
            topical_count > 0 && statement.cues.has(Cue::Rule) && !statement.is_dated_event()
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
    quoted.or_else(|| {
        schedule::find_date(question, view, today).filter(|_| {
            is_all_name
                && question
                    .cues
                    .has_any(&[Cue::AsksOccurrence, Cue::AsksOverview])
        })
    })
}

/// Answers "do we need tickets?" from the sentence about tickets, and "does she need anything?" from the kit list.
fn confirm_kit<'a>(question: &Question, view: &View<'a>) -> Option<Finding<'a>> {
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
fn mentions_extra_term(question: &Question, view: &View, statement: &Statement) -> bool {
    question
        .terms
        .iter()
        .any(|term| statement.mentions(term) && find_presence(term, view) == Presence::Body)
}
