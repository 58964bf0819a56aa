//! Finds the fact that a question asks for within one topic.

use std::cmp::Reverse;

use chrono::NaiveDate;

use super::{
    finding::{Finding, Note, Quote},
    ranking::{Presence, find_presence},
    schedule,
    view::View,
};
use crate::{
    language::{
        Cue, WordClass, classify_word, is_season, list_broader_terms, list_terms, split_words,
    },
    question::{Intent, Question, Term},
    reading::{AmountRole, Statement, TimeRole},
};

const PHONE_NUMBER_LENGTH: usize = 11;

/// How well a statement's fact fits the question (lower is better), and its byte offset.
pub type Fit = Option<(usize, usize)>;

pub fn find_fact<'a>(
    question: &Question,
    view: &View<'a>,
    today: NaiveDate,
) -> Option<Finding<'a>> {
    let cancellation = if question.intent == Intent::Status || question.is_yes_or_no() {
        view.find_cancellation()
    } else {
        view.find_full_cancellation()
    };
    let details = list_details(question, view);
    let cancellation = cancellation.filter(|statement| {
        let is_other_session = question.period.is_some_and(|period| {
            view.is_weekly()
                && !statement
                    .dates
                    .iter()
                    .any(|date| period.overlaps(date.dates))
        });
        !is_other_session && details.iter().all(|term| statement.mentions(term))
    });
    if let Some(statement) = cancellation {
        let finding = Finding::about_event(
            view,
            vec![Quote {
                statement,
                offset: 0,
            }],
        );
        let note = view.find_full_cancellation().map(|_| Note::Cancelled);
        return Some(
            Finding {
                timing: None,
                ..finding
            }
            .with_note(note),
        );
    }
    let find_cue = |cue: Cue| {
        move |statement: &Statement| Some((0, statement.cues.list_spans(cue).next()?.start))
    };
    match question.intent {
        Intent::Date | Intent::Status => schedule::find_date(question, view, today),
        Intent::Deadline => {
            schedule::find_deadline(question, view, today).or_else(|| find_request(question, view))
        }
        Intent::Contact => quote_best(question, view, &fit_contact),
        Intent::Time => schedule::find_time(question, view),
        Intent::Duration => schedule::find_duration(question, view),
        Intent::Cost => quote_best(question, view, &|statement| fit_amount(question, statement)),
        Intent::PaymentMethod => quote_best(question, view, &find_cue(Cue::PaymentMethod)),
        Intent::Place => quote_best(question, view, &|statement| fit_place(question, statement)),
        Intent::Kit => find_kit(question, view),
        Intent::Person => quote_best(question, view, &|statement| {
            find_cue(Cue::Person)(statement).filter(|_| statement.is_sentence())
        }),
        Intent::Count => quote_best(question, view, &|statement| {
            find_cue(Cue::Quantity)(statement)
                .filter(|_| mentions_extra_term(question, view, statement))
        }),
        Intent::Detail => find_detail(question, view, today),
    }
}

/// Returns the question's terms that name a part of the topic ("deposit", "passport"), and not the topic.
pub fn list_details<'q>(question: &'q Question, view: &View) -> Vec<&'q Term> {
    question
        .list_required_terms()
        .filter(|term| find_presence(term, view) == Presence::Body)
        .collect()
}

/// Returns the statements that hold a fitting fact and the question's details, best and latest first.
pub fn list_candidates<'a>(
    question: &Question,
    view: &View<'a>,
    fit: &dyn Fn(&'a Statement<'a>) -> Fit,
) -> Vec<Quote<'a>> {
    let details = list_details(question, view);
    let fitting = view
        .statements
        .iter()
        .filter(|statement| details.iter().all(|term| statement.mentions(term)));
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
        let is_revision = statement.is_change() || statement.span.is_none();
        let extra_count = own_terms()
            .filter(|term| !term.is_in(&statement.name_terms))
            .count()
            + usize::from(is_in_period);
        (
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
    let note = match later_change {
        Some(_) => Some(Note::ChangedLater),
        None => is_changed.then_some(Note::Changed),
    };
    finding.supports.extend(later_change);
    finding.value = best_quote.word_value().filter(|_| {
        finding.quotes.len() == 1 && matches!(question.intent, Intent::Time | Intent::Cost)
    });
    Some(finding.with_note(note))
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

fn fit_amount(question: &Question, statement: &Statement) -> Fit {
    use AmountRole::*;
    let cues = &question.cues;
    let roles: &[&[AmountRole]] = if cues.has(Cue::Spending) {
        &[&[Spending]]
    } else if cues.has(Cue::Deposit) {
        &[&[Deposit]]
    } else if cues.has(Cue::Balance) {
        &[&[Balance, Debt]]
    } else if cues.has(Cue::Total) {
        &[&[Total], &[Price]]
    } else if cues.has(Cue::AsksDebt) {
        &[&[Debt], &[Balance, Deposit, Price, Total]]
    } else if cues.has(Cue::AsksKit) {
        &[&[Price, Total, Debt], &[Spending, Balance, Deposit]]
    } else {
        &[&[Price, Total], &[Debt]]
    };
    let amounts = statement.amounts.iter().filter(|amount| {
        amount.role != Price || !is_price_of_extra(question, statement, amount.offset)
    });
    fit_role(roles, amounts.map(|amount| (amount.role, amount.offset)))
}

/// Whether the clause before `offset` prices something ("sweets are 50p") that is neither the topic nor in the question.
fn is_price_of_extra(question: &Question, statement: &Statement, offset: usize) -> bool {
    let words = split_words(
        statement.text[..offset]
            .rsplit([',', ';'])
            .next()
            .unwrap_or_default(),
    );
    let clause_terms = &list_terms(&words) | &list_broader_terms(&words);
    let names_topic = |term: &String| {
        statement.name_terms.contains(term)
            && classify_word(term) == WordClass::Distinctive
            && !is_season(term)
    };
    let is_topic_price = statement.is_dated_event()
        || statement.is_follow_on()
        || statement.cues.has(Cue::EventPrice)
        || statement
            .items
            .iter()
            .any(|item| item.amount_pence.is_some())
        || clause_terms.iter().any(names_topic);
    !is_topic_price
        && !clause_terms.is_disjoint(&statement.theme.terms)
        && !question
            .list_required_terms()
            .any(|term| term.is_in(&clause_terms))
}

fn fit_place(question: &Question, statement: &Statement) -> Fit {
    let offset = statement.place_offset?;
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
            (!is_aside || is_asked).then_some((usize::from(is_meeting_point), offset))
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
        let is_clothing = cues.has(Cue::Clothing);
        let is_kit = (cues.has(Cue::Kit) || cues.has(Cue::Need) && !cues.has(Cue::NeedToAct))
            && !cues.has(Cue::Paperwork);
        match (asks_clothing, is_clothing, is_kit) {
            (true, true, _) | (false, _, true) => Some((0, 0)),
            (false, true, false) => Some((1, 0)),
            _ => (!details.is_empty()).then_some((2, 0)),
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
    if !names_topic && !question.is_yes_or_no() {
        return None;
    }
    let quoted = quote_best(question, view, &|statement| {
        mentions_extra_term(question, view, statement).then_some((0, 0))
    });
    let is_all_name = question.terms.iter().all(|term| {
        matches!(
            find_presence(term, view),
            Presence::Name | Presence::Context
        )
    });
    quoted.or_else(|| {
        schedule::find_date(question, view, today).filter(|_| {
            is_all_name && (question.is_yes_or_no() || question.cues.has(Cue::AsksOverview))
        })
    })
}

/// Whether `statement` has a term of the question that the topic's name lacks.
fn mentions_extra_term(question: &Question, view: &View, statement: &Statement) -> bool {
    question
        .terms
        .iter()
        .any(|term| statement.mentions(term) && find_presence(term, view) == Presence::Body)
}
