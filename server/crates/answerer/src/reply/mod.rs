//! Selects the facts that answer a question, and words them.

mod agenda;
mod candidate;
mod confidence;
mod cost;
mod detail;
mod fact;
mod finding;
mod item_change;
mod listing;
mod location;
mod matching;
mod payments;
mod ranking;
mod revision;
mod rules;
mod schedule;
mod scope;
mod term_dates;
mod title;
mod trimming;
mod view;
mod wording;

pub use confidence::{Context, Feature, Signal};

use self::{
    confidence::{Weights, choose_findings, list_hypotheses},
    finding::Finding,
    rules::{RuleReply, apply_rules},
    trimming::trim_finding,
    wording::word_findings,
};
use crate::{Draft, Knowledge, question::Question, reading::Topic};

pub fn draft_reply(question: &Question, topics: &[Topic], knowledge: &Knowledge) -> Option<Draft> {
    draft_likeliest_reply(question, topics, knowledge).or_else(|| {
        let finding = title::find_titled_item(question, topics, knowledge.today)?;
        word_findings(&[finding], knowledge)
    })
}

/// Returns each reply that the confidence model would choose from, with its features.
pub fn describe_replies(
    question: &Question,
    topics: &[Topic],
    knowledge: &Knowledge,
) -> Vec<(Draft, Vec<Feature>)> {
    let RuleReply::Findings(findings) = apply_rules(question, topics, knowledge) else {
        return Vec::new();
    };
    list_hypotheses(question, topics, &findings, knowledge)
        .into_iter()
        .filter_map(|hypothesis| {
            Some((
                word_reply(question, hypothesis.findings, knowledge)?,
                hypothesis.features,
            ))
        })
        .collect()
}

fn draft_likeliest_reply(
    question: &Question,
    topics: &[Topic],
    knowledge: &Knowledge,
) -> Option<Draft> {
    let findings = match apply_rules(question, topics, knowledge) {
        RuleReply::Refusal => return None,
        RuleReply::List(draft) => return Some(draft),
        // The model is fitted to letters, and knows nothing of a feed's event or a member's edit.
        RuleReply::Findings(findings) if findings.iter().any(Finding::rests_on_plan) => findings,
        RuleReply::Findings(findings) => {
            let hypotheses = list_hypotheses(question, topics, &findings, knowledge);
            choose_findings(hypotheses, Weights::get_trained())
        }
    };
    word_reply(question, findings, knowledge)
}

fn word_reply(
    question: &Question,
    mut findings: Vec<Finding>,
    knowledge: &Knowledge,
) -> Option<Draft> {
    for finding in &mut findings {
        trim_finding(question, finding);
    }
    word_findings(&findings, knowledge)
}
