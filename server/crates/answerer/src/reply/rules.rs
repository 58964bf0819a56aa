//! Sends a question to the rules for its intent.

use super::{agenda, finding::Finding, payments, ranking, revision, term_dates};
use crate::{
    Draft, Knowledge,
    language::Cue,
    question::{Intent, Period, Question},
    reading::Topic,
};

/// How far "what's coming up?" looks ahead.
const DEFAULT_AGENDA_DAY_COUNT: u64 = 15;

pub enum RuleReply<'a> {
    /// No sentence may answer the question.
    Refusal,
    /// An agenda, or the payments that are due.
    List(Draft),
    /// Empty where the rules find no answer.
    Findings(Vec<Finding<'a>>),
}

pub fn apply_rules<'a>(
    question: &'a Question,
    topics: &'a [Topic<'a>],
    knowledge: &Knowledge,
) -> RuleReply<'a> {
    if question.cues.has(Cue::AsksOpinion) {
        return RuleReply::Refusal;
    }
    if let Some(request) = term_dates::Request::parse(question) {
        return RuleReply::Findings(request.find_answers(question, topics, knowledge.today));
    }
    let answer_topic = || {
        let mut findings = ranking::find_answers(question, topics, knowledge.today);
        for finding in &mut findings {
            revision::add_missed_change(question, topics, finding);
        }
        RuleReply::Findings(findings)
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
    let list_agenda = || {
        agenda::list_entries(question, period, topics, knowledge)
            .map_or(RuleReply::Findings(Vec::new()), RuleReply::List)
    };
    match question.intent {
        // "What do we owe for the book?" is about one payment.
        Intent::Cost
            if question.period.is_none()
                && (question.cues.has(Cue::AsksPrice) && !question.cues.has(Cue::Total)
                    || question.has_word("for")
                        && question.terms.iter().any(|term| !term.is_general())) =>
        {
            answer_topic()
        }
        Intent::Cost if question.terms.is_empty() || question.cues.has(Cue::AsksDebt) => {
            payments::list_payments(question, topics, knowledge)
                .map_or_else(answer_topic, RuleReply::List)
        }
        Intent::Kit if is_listing && !question.cues.has_any(&[Cue::AsksClothing, Cue::Kit]) => {
            match answer_topic() {
                RuleReply::Findings(findings) if findings.is_empty() => list_agenda(),
                reply => reply,
            }
        }
        Intent::Date | Intent::Deadline | Intent::Detail | Intent::Status if is_listing => {
            list_agenda()
        }
        _ => answer_topic(),
    }
}
