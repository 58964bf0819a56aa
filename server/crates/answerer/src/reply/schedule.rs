//! Finds a topic's date, deadline, time or duration.

use chrono::NaiveDate;

use super::{
    candidate::{Fit, fit_role, list_candidates, list_details, quote_best},
    finding::{Finding, Note, Quote, Timing},
    view::View,
};
use crate::{
    language::{Cue, is_occasion},
    question::{Intent, Question, SCHOOL_HOURS, Term},
    reading::{DateMention, DateRole, Statement, TimeRole},
};

const MAX_CHANGE_COUNT: usize = 3;

pub fn find_date<'a>(
    question: &Question,
    view: &View<'a>,
    today: NaiveDate,
) -> Option<Finding<'a>> {
    let cues = &question.cues;
    if cues.has(Cue::AsksLastSession) {
        return quote_best(question, view, &|statement| {
            let has_range = statement.dates.iter().any(|date| date.dates.end.is_some());
            let is_last = has_range || statement.cues.has(Cue::LastSession);
            (is_last && statement.has_date(DateRole::Event)).then_some((0, 0))
        });
    }
    if question.intent == Intent::Date && cues.has(Cue::Ending) {
        let has_last_day = view
            .occurrence
            .is_some_and(|occurrence| occurrence.dates.end.is_some());
        if !has_last_day {
            return find_time(question, view)
                .or_else(|| find_last_day(question, view))
                .or_else(|| {
                    // A bag collection is an event, and not the end of one.
                    let is_collection = question.has_word("collection") && !view.names_occasion();
                    find_occurrence(question, view, today)
                        .filter(|_| is_collection || view.is_weekly() && question.has_word("back"))
                })
                .or_else(|| {
                    find_deadline(question, view, today).filter(|_| {
                        view.occurrence.is_none() || !list_details(question, view).is_empty()
                    })
                });
        }
    }
    if cues.has_any(&[Cue::Departure, Cue::Arrival])
        && let Some(finding) = find_time(question, view)
    {
        return Some(finding);
    }
    // "Order photographs by Friday" does not say when the photographs are taken.
    let names_occasion = |term: &Term| is_occasion(&term.text);
    let is_about_object = list_details(question, view)
        .iter()
        .any(|term| !names_occasion(term))
        || !question.terms.iter().any(names_occasion)
            && !view
                .statements
                .iter()
                .any(|statement| statement.is_about_trip());
    let may_mean_deadline = cues.has(Cue::AsksKit)
        || is_about_object && !cues.has_any(&[Cue::Arrival, Cue::AsksDelivery]);
    // The day to pay or consent for lessons is not the day of the lessons.
    let is_for_other_request = |finding: &Finding| {
        let statement = finding.quotes[0].statement;
        !cues.has(Cue::AsksKit)
            && (statement.cues.has_any(&[Cue::Paying, Cue::Paperwork])
                || !statement.amounts.is_empty())
    };
    let find_deadline = || {
        find_deadline(question, view, today)
            .filter(|finding| may_mean_deadline && !is_for_other_request(finding))
    };
    let is_errand = cues.has(Cue::AsksKit)
        && view.statements.iter().any(|statement| {
            statement.has_date(DateRole::Deadline) && statement.cues.has(Cue::Kit)
        });
    if is_errand {
        find_deadline()
    } else {
        find_occurrence(question, view, today).or_else(find_deadline)
    }
}

fn find_occurrence<'a>(
    question: &Question,
    view: &View<'a>,
    today: NaiveDate,
) -> Option<Finding<'a>> {
    let fit = |statement: &Statement| statement.is_dated_event().then_some((0, 0));
    if !list_details(question, view).is_empty() {
        // What to wear or bring has no date of its own: it is for the day of the event.
        let fit_kit = |statement: &Statement| {
            (statement.dates.is_empty()
                && view.occurrence.is_some()
                && (statement.cues.has(Cue::Clothing) && question.terms.len() > 1
                    || statement.cues.has(Cue::SameDay)))
            .then_some((1, 0))
        };
        let quote = *list_candidates(question, view, &|statement| {
            fit(statement).or(fit_kit(statement))
        })
        .first()?;
        let date = view
            .list_dates(quote.statement)
            .find(|date| date.is_occurrence());
        return Some(match date {
            Some(date) => Finding::about_date(view, Timing::On(date.dates), vec![quote]),
            None => Finding::about_event(view, vec![quote]),
        });
    }
    if view
        .occurrence
        .is_some_and(|occurrence| dates_other_stage(question, occurrence.statement))
    {
        return None;
    }
    let Some(occurrence) = view.occurrence else {
        return quote_best(question, view, &|statement| {
            // "Monday: choir", in a list of clubs.
            let is_labelled = statement
                .dates
                .first()
                .is_some_and(|date| date.is_relative && date.offset == 0);
            (!statement.weekdays.is_empty() || is_labelled).then_some((0, 0))
        });
    };
    let mut quotes = vec![Quote {
        statement: occurrence.statement,
        offset: occurrence.offset,
    }];
    let is_further = |statement: &&&Statement| {
        let is_other_day = |date: &DateMention| {
            date.is_occurrence() && date.dates.start > occurrence.dates.start.max(today)
        };
        let is_same_letter = statement.stated_at == occurrence.statement.stated_at;
        let is_later_change = statement.stated_at > occurrence.origin.stated_at
            && statement.stated_at >= occurrence.statement.stated_at
            && (statement.is_change()
                || question.intent == Intent::Status && statement.span.is_some());
        !std::ptr::eq(**statement, occurrence.statement)
            && (is_later_change
                || !statement.weekdays.is_empty()
                || is_same_letter && view.list_dates(statement).any(is_other_day))
    };
    quotes.extend(
        view.statements
            .iter()
            .filter(is_further)
            .rev()
            .take(if question.intent == Intent::Status {
                MAX_CHANGE_COUNT
            } else {
                1
            })
            .map(|statement| Quote {
                statement,
                offset: 0,
            }),
    );
    Some(Finding::about_event(view, quotes).with_note(occurrence.is_moved.then_some(Note::Changed)))
}

/// The day on which clubs finish is not when they start, and the day to order blazers is not when they arrive.
/// Nor is the first day to book an event the day of that event.
fn dates_other_stage(question: &Question, statement: &Statement) -> bool {
    let (asked, stated) = (&question.cues, &statement.cues);
    let is_only_end = stated.has(Cue::WeakTermEnd)
        && !stated.has(Cue::Beginning)
        && statement.times.is_empty()
        && statement.dates.iter().all(|date| date.dates.end.is_none());
    let asks_about_object = !question.terms.iter().any(|term| is_occasion(&term.text));
    let opens_bookings = matches!(&statement.dates[..], [date] if stated.has_within(Cue::AsksRelease, &(0..date.offset)));
    opens_bookings && !asked.has_any(&[Cue::AsksRelease, Cue::Booking]) && !asks_about_object
        || asked.has(Cue::Beginning) && is_only_end
        || asked.has_any(&[Cue::Arrival, Cue::AsksDelivery])
            && asks_about_object
            && !stated.has(Cue::Arrival)
            && stated.has(Cue::AsksDeadline)
}

/// Finds the date on which a series or a stay ends.
fn find_last_day<'a>(question: &Question, view: &View<'a>) -> Option<Finding<'a>> {
    quote_best(question, view, &|statement| {
        let ending = statement.cues.list_spans(Cue::Ending).next()?;
        view.list_dates(statement)
            .find(|date| {
                date.is_occurrence() && (date.offset > ending.start || statement.dates.len() == 1)
            })
            .map(|date| (0, date.offset))
    })
}

pub fn find_deadline<'a>(
    question: &Question,
    view: &View<'a>,
    today: NaiveDate,
) -> Option<Finding<'a>> {
    // The topic is a thing to hand in, so its new date is a new deadline.
    let is_only_request = !question.cues.has(Cue::Paying)
        && view
            .statements
            .iter()
            .all(|statement| !statement.has_date(DateRole::Event) || statement.is_change());
    // A collection or an appeal is no occasion, so its one date is the day to hand things in.
    let is_errand = !question.cues.has_any(&[Cue::Paying, Cue::Paperwork])
        && !view.names_occasion()
        && view.list_all_dates().count() == 1;
    let find_due_date = |statement: &'a Statement<'a>| {
        let is_request = statement.cues.has_any(&[Cue::Paperwork, Cue::Due])
            || statement.is_change() && is_only_request
            || is_errand
            || question.terms.iter().any(|term| {
                !term.is_topical()
                    && statement.mentions(term)
                    && (!term.is_in(&statement.name_terms) || statement.cues.has(Cue::Beginning))
            });
        let dates = view.list_dates(statement).filter(|date| {
            date.role == DateRole::Deadline
                || date.role == DateRole::Event
                    && is_request
                    && !statement.has_date(DateRole::Deadline)
        });
        let asked_part = [Cue::Deposit, Cue::Balance, Cue::Paperwork, Cue::Paying]
            .into_iter()
            .find(|cue| question.cues.has(*cue));
        let part_offset = asked_part
            .and_then(|cue| statement.cues.list_spans(cue).next())
            .map_or(0, |span| span.start);
        dates.min_by_key(|date| {
            (
                !date.is_replacement,
                date.offset < part_offset,
                date.last_day() < today,
            )
        })
    };
    let candidates = list_candidates(question, view, &|statement| {
        let date = find_due_date(statement)?;
        let rank = rank_request(question, statement)?;
        Some((
            2 * rank
                + usize::from(
                    date.last_day() < today
                        || date.role != DateRole::Deadline && !is_only_request
                        || date.is_relative && !statement.is_change(),
                ),
            date.offset,
        ))
    });
    let best = candidates.first()?.statement;
    let date = find_due_date(best)?;
    let timing = if date.role == DateRole::Deadline {
        Timing::Due(date.dates)
    } else {
        Timing::On(date.dates)
    };
    let is_changed = best.is_change()
        && candidates.iter().all(|quote| {
            quote.statement.stated_at == best.stated_at
                || find_due_date(quote.statement).is_some_and(|other| other.dates != date.dates)
        })
        && candidates
            .iter()
            .any(|quote| quote.statement.stated_at < best.stated_at);
    let quotes = candidates
        .iter()
        .copied()
        .filter(|quote| quote.statement.stated_at == best.stated_at)
        .take(2)
        .collect();
    Some(Finding::about_date(view, timing, quotes).with_note(is_changed.then_some(Note::Changed)))
}

/// Ranks a deadline by whether it is for what was asked. A payment's deadline is not a form's.
fn rank_request(question: &Question, statement: &Statement) -> Option<usize> {
    let is_for =
        |cue: Cue| statement.cues.has(cue) || cue == Cue::Paying && !statement.amounts.is_empty();
    let kinds = [
        (Cue::Deposit, Cue::Balance),
        (Cue::Balance, Cue::Deposit),
        (Cue::Paperwork, Cue::Paying),
        (Cue::Paying, Cue::Paperwork),
    ];
    match kinds
        .into_iter()
        .find(|(asked, _)| question.cues.has(*asked))
    {
        Some((asked, _)) if is_for(asked) => Some(0),
        Some((_, other)) if is_for(other) => None,
        Some((Cue::Deposit | Cue::Balance, _)) if !statement.is_change() => None,
        Some(_) if !statement.is_change() => Some(1),
        _ => Some(0),
    }
}

pub fn find_time<'a>(question: &Question, view: &View<'a>) -> Option<Finding<'a>> {
    // The time at which term ends is not the time of an event that the same sentence mentions.
    let names_event = question.has_topic();
    // The usual school day is not a last day's early finish, and neither is a disco's end.
    let is_dated = view.list_all_dates().next().is_some();
    let is_school_day = view.list_all_dates().any(|(_, date)| date.is_term_date())
        || view
            .statements
            .iter()
            .any(|statement| statement.terms.contains(SCHOOL_HOURS));
    if !names_event
        && question.terms.iter().any(|term| term.text == SCHOOL_HOURS)
        && (!is_school_day || is_dated && question.period.is_none())
    {
        return None;
    }
    // "Booking opens on 10 March at 7am" does not time the event that is booked.
    let is_about_booking = |statement: &Statement| {
        let is_earlier = |date: &DateMention| {
            date.role == DateRole::Event
                && view
                    .occurrence
                    .is_some_and(|occurrence| date.dates.start < occurrence.dates.start)
        };
        statement.cues.has(Cue::Booking)
            && !question.cues.has(Cue::Booking)
            && statement.dates.iter().any(is_earlier)
    };
    quote_best(question, view, &|statement| {
        let is_end_of_term = statement.has_date(DateRole::TermEnd)
            && statement
                .times
                .iter()
                .all(|time| time.role == TimeRole::End);
        fit_time(question, statement)
            .filter(|_| !(is_about_booking(statement) || names_event && is_end_of_term))
    })
}

pub fn fit_time(question: &Question, statement: &Statement) -> Fit {
    use TimeRole::*;
    let cues = &question.cues;
    let roles: &[&[TimeRole]] = if cues.has(Cue::Beginning) && cues.has(Cue::Ending) {
        &[&[Range], &[Start, End, Departure, Arrival]]
    } else if cues.has(Cue::Due) || cues.has_any(&[Cue::Paying, Cue::Paperwork]) {
        &[&[Deadline]]
    } else if cues.has(Cue::Ending) {
        &[&[End, Range]]
    } else if cues.has(Cue::Departure) {
        &[&[Departure], &[Arrival]]
    } else if cues.has(Cue::Arrival) {
        &[&[Arrival], &[Start, Range, Departure]]
    } else if cues.has(Cue::Beginning) {
        // A walk starts when it sets off. A play does not start when the coach leaves.
        if !statement.is_about_trip() {
            &[&[Start, Range, Arrival], &[Departure]]
        } else {
            &[&[Start, Range, Arrival]]
        }
    } else if question.terms.iter().any(|term| is_occasion(&term.text)) {
        &[&[Start, Range], &[Departure, Arrival]]
    } else {
        &[&[Start, Range], &[Departure, Arrival], &[End]]
    };
    fit_role(
        roles,
        statement.times.iter().map(|time| (time.role, time.offset)),
    )
}

pub fn find_duration<'a>(question: &Question, view: &View<'a>) -> Option<Finding<'a>> {
    quote_best(question, view, &|statement| {
        let has_range = statement.dates.iter().any(|date| date.dates.end.is_some())
            || statement
                .times
                .iter()
                .any(|time| time.role == TimeRole::Range);
        (has_range || statement.times.len() > 1 || statement.cues.has(Cue::Duration))
            .then_some((0, 0))
    })
}
