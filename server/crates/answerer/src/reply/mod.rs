//! Selects the facts that answer a question, and words them.

mod agenda;
mod candidate;
mod cost;
mod detail;
mod fact;
mod finding;
mod listing;
mod location;
mod matching;
mod payments;
mod ranking;
mod revision;
mod schedule;
mod scope;
mod term_dates;
mod title;
mod view;
mod wording;

use crate::{
    Draft, Knowledge,
    language::Cue,
    question::{Intent, Period, Question},
    reading::Topic,
};

/// How far "what's coming up?" looks ahead.
const DEFAULT_AGENDA_DAY_COUNT: u64 = 15;

pub fn draft_reply(question: &Question, topics: &[Topic], knowledge: &Knowledge) -> Option<Draft> {
    draft_by_intent(question, topics, knowledge).or_else(|| {
        let finding = title::find_titled_item(question, topics, knowledge.today)?;
        wording::word_findings(&[finding], knowledge)
    })
}

fn draft_by_intent(question: &Question, topics: &[Topic], knowledge: &Knowledge) -> Option<Draft> {
    if question.cues.has(Cue::AsksOpinion) {
        return None;
    }
    if let Some(request) = term_dates::Request::parse(question) {
        return wording::word_findings(
            &request.find_answers(question, topics, knowledge.today),
            knowledge,
        );
    }
    let answer_topic = || {
        let mut findings = ranking::find_answers(question, topics, knowledge.today);
        for finding in &mut findings {
            revision::add_missed_change(question, topics, finding);
        }
        wording::word_findings(&findings, knowledge)
    };
    if question.has_topic() {
        return answer_topic();
    }

    let period = question.period.unwrap_or(Period::from_day_count(
        knowledge.today,
        DEFAULT_AGENDA_DAY_COUNT,
    ));
    let asks_for_any = question.intent == Intent::Deadline
        && question
            .cues
            .has_any(&[Cue::AsksExistence, Cue::AsksExplanation]);
    let is_open_ended =
        (question.terms.is_empty() || asks_for_any) && !question.cues.has(Cue::AsksDate);
    let has_other_subject = question.intent == Intent::Detail
        && !question.cues.has(Cue::AsksAgenda)
        && question
            .terms
            .iter()
            .any(|term| term.is_general() || question.has_word("which"));
    let is_listing = question.period.is_some() && !has_other_subject
        || is_open_ended && question.cues.has(Cue::AsksAgenda);
    match question.intent {
        // "What do we owe for the book?" is about one payment.
        Intent::Cost
            if question.has_word("for")
                && question.period.is_none()
                && question.terms.iter().any(|term| !term.is_general()) =>
        {
            answer_topic()
        }
        Intent::Cost if question.terms.is_empty() || question.cues.has(Cue::AsksDebt) => {
            payments::list_payments(question, topics, knowledge).or_else(answer_topic)
        }
        Intent::Kit if is_listing => answer_topic().or_else(|| {
            let asks_for_kit = question.cues.has_any(&[Cue::AsksClothing, Cue::Kit]);
            agenda::list_entries(question, period, topics, knowledge).filter(|_| !asks_for_kit)
        }),
        Intent::Date | Intent::Deadline | Intent::Detail | Intent::Status if is_listing => {
            agenda::list_entries(question, period, topics, knowledge)
        }
        _ => answer_topic(),
    }
}
