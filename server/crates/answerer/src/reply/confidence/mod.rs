//! Chooses between the rules' answer, the sentences that the rules passed over, and a refusal.

mod coverage;
mod describe;
mod feature;
mod passage;
mod weights;

pub use feature::{Context, Feature, Signal};
pub use weights::Weights;

use self::{
    describe::describe_passage,
    passage::{Passage, list_passages},
};
use super::finding::{Finding, Quote};
use crate::{Knowledge, question::Question, reading::Topic};

/// An answer that is less likely than this to be right is refused.
const MIN_CONFIDENCE: f32 = 0.65;
/// The next best sentence is quoted too, if it is this likely to be right.
const MIN_RUNNER_UP_CONFIDENCE: f32 = 0.3;

/// Bounds the work for a question whose terms are in many letters.
const MAX_HYPOTHESIS_COUNT: usize = 20;

/// One way to answer a question.
pub struct Hypothesis<'a> {
    /// Never empty.
    pub findings: Vec<Finding<'a>>,
    pub features: Vec<Feature>,
    is_rule_answer: bool,
}

impl<'a> Hypothesis<'a> {
    fn get_quote(&self) -> Quote<'a> {
        self.findings[0].quotes[0]
    }
}

/// Returns `rule_findings` as one hypothesis, and one for each other sentence that may hold the answer.
pub fn list_hypotheses<'a>(
    question: &'a Question,
    topics: &'a [Topic<'a>],
    rule_findings: &[Finding<'a>],
    knowledge: &Knowledge,
) -> Vec<Hypothesis<'a>> {
    let (name_stems, today) = (knowledge.list_name_stems(), knowledge.today);
    let passages = list_passages(question, topics, &name_stems, today);
    let build_hypothesis = |passage: &Passage<'a>| {
        let is_rule_answer = passage.is_first_quotation_of(rule_findings);
        let findings = if is_rule_answer {
            rule_findings.to_vec()
        } else {
            passage.build_findings(question)?
        };
        Some(Hypothesis {
            findings,
            is_rule_answer,
            features: describe_passage(
                question,
                passage,
                &passages,
                rule_findings,
                &name_stems,
                today,
            ),
        })
    };
    let mut relevant: Vec<_> = passages
        .iter()
        .filter(|passage| {
            passage.is_first_quotation_of(rule_findings) || passage.is_relevant(question)
        })
        .collect();
    relevant.sort_by(|passage, other| {
        let get_priority = |passage: &Passage| {
            (
                passage.is_first_quotation_of(rule_findings),
                passage.coverage,
                passage.statement.stated_at,
            )
        };
        get_priority(other)
            .partial_cmp(&get_priority(passage))
            .expect("a coverage is a number")
    });
    relevant
        .into_iter()
        .filter_map(build_hypothesis)
        .take(MAX_HYPOTHESIS_COUNT)
        .collect()
}

/// Returns the rules' findings if they are likely enough, else the likeliest other hypothesis that is, else none.
pub fn choose_findings<'a>(hypotheses: Vec<Hypothesis<'a>>, weights: &Weights) -> Vec<Finding<'a>> {
    let mut rated: Vec<_> = hypotheses
        .into_iter()
        .map(|hypothesis| (weights.estimate(&hypothesis.features), hypothesis))
        .collect();
    rated.sort_by(|(confidence, _), (other, _)| other.total_cmp(confidence));
    let mut likely = rated
        .iter()
        .take_while(|(confidence, _)| *confidence >= MIN_CONFIDENCE);
    let rule_answer = likely
        .clone()
        .find(|(_, hypothesis)| hypothesis.is_rule_answer);
    let Some((_, best)) = rule_answer.or(likely.next()) else {
        return Vec::new();
    };
    let mut findings = best.findings.clone();
    // An older sentence may be the very one that the best answer supersedes.
    let runner_up = rated
        .iter()
        .take_while(|(confidence, _)| *confidence >= MIN_RUNNER_UP_CONFIDENCE)
        .map(|(_, hypothesis)| hypothesis.get_quote())
        .find(|quote| {
            quote.statement.stated_at >= best.get_quote().statement.stated_at
                && best
                    .findings
                    .iter()
                    .all(|finding| !finding.has_quoted(quote.statement))
        });
    if let Some(quote) = runner_up {
        add_runner_up(&mut findings, quote);
    }
    findings
}

fn add_runner_up<'a>(findings: &mut [Finding<'a>], quote: Quote<'a>) {
    let concerned = findings
        .iter_mut()
        .filter(|finding| quote.statement.addresses(finding.subject));
    for finding in concerned {
        let answer = finding.quotes[0].statement;
        let is_later = quote.statement.stated_at > answer.stated_at;
        if is_later && quote.statement.is_preparation_for(answer) {
            continue;
        }
        let is_letter_known = finding
            .supports
            .iter()
            .any(|support| support.source.id == quote.statement.source.id);
        if is_later && quote.statement.is_change() && !is_letter_known {
            finding.lead_with_change(quote);
        } else {
            finding.quotes.push(quote);
        }
    }
}
