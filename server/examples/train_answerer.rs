//! Fits Ask's confidence model to labelled cases, and prints the content of the answerer's `weights.jsonl`.
//!
//! CALIBRATION holds questions that no rule was written for, so they set the level of the confidence. The
//! rules err less on the OTHER files, which `Signal::KnownQuestion` accounts for. The letters go through
//! the real pipeline, on a temporary database of the PostgreSQL at `DATABASE_URL`.

#[expect(
    dead_code,
    reason = "training describes answers and does not predict them"
)]
#[path = "../tests/integration/ask/case.rs"]
mod case;
#[path = "../tests/integration/ask/label.rs"]
mod label;
#[path = "../crates/extraction/examples/train_weights/regression.rs"]
mod regression;
#[allow(dead_code, unused_imports)]
#[path = "../tests/integration/support/mod.rs"]
mod support;

use anyhow::{Context as _, ensure};
use bookbag_answerer::{Context, Feature, Signal, describe_answers, join_answer_text};
use bookbag_server::ask::load_knowledge;
use bookbag_server::auth::find_member;
use serde_json::Value;

use case::{Case, Prediction};
use regression::{Example, fit_weights, print_weights};
use support::TestApp;

const PASS_COUNT: usize = 150;
const MIN_STORED_WEIGHT: f32 = 0.02;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let paths: Vec<_> = std::env::args().skip(1).collect();
    ensure!(
        !paths.is_empty(),
        "usage: train_answerer CALIBRATION [OTHER...]"
    );
    let app = TestApp::start().await;
    let mut examples = Vec::new();
    for (index, path) in paths.iter().enumerate() {
        let text = std::fs::read_to_string(path).with_context(|| format!("cannot read {path}"))?;
        for line in text.lines() {
            let mut case_examples = list_examples(&app, line).await?;
            if index > 0 {
                case_examples.iter_mut().for_each(mark_as_known);
            }
            examples.extend(case_examples);
        }
    }
    let mut weights = fit_weights(&Vec::from_iter(&examples), PASS_COUNT, get_penalty);
    weights.retain(|(Feature(_, signal), _)| *signal != Signal::KnownQuestion);
    print_weights(weights, MIN_STORED_WEIGHT)
}

/// Returns an example for each possible answer to each question of the case in `line`.
async fn list_examples(app: &TestApp, line: &str) -> anyhow::Result<Vec<Example<Feature>>> {
    let case: Case = serde_json::from_str(line)?;
    let labels: Value = serde_json::from_str(line)?;
    let owner = case.create_household(app).await;
    let stored_ids = case.receive_sources(app, &owner).await;
    let household = find_member(&app.state, owner.get_user_id())
        .await?
        .household;
    // A case has so few letters that every question retrieves them all.
    let knowledge = load_knowledge(&app.state.database, &household, "", app.state.now()).await?;

    let texts: Vec<_> = case
        .questions
        .iter()
        .map(|question| question.text.as_str())
        .collect();
    let mut examples = Vec::new();
    for (index, answers) in describe_answers(&texts, &knowledge).into_iter().enumerate() {
        for (draft, features) in answers {
            let citations = draft.citations.iter();
            let cited_ids: Vec<_> = citations
                .clone()
                .map(|citation| citation.source_id)
                .collect();
            let quotations = citations.filter_map(|citation| citation.quotation.as_deref());
            let prediction = Prediction {
                id: case.questions[index].id.clone(),
                answer: join_answer_text(&draft.summary, quotations),
                cited_source_ids: case.list_source_ids(&stored_ids, &cited_ids),
            };
            let is_positive =
                label::is_right_answer(&prediction, &labels["questions"][index], knowledge.today);
            examples.push(Example {
                features,
                is_positive,
            });
        }
    }
    Ok(examples)
}

fn mark_as_known(example: &mut Example<Feature>) {
    for context in [Context::Any, Context::RuleAnswer] {
        if example.features.contains(&Feature(context, Signal::Bias)) {
            example
                .features
                .push(Feature(context, Signal::KnownQuestion));
        }
    }
}

/// A weight that holds in one context has fewer examples, so it is held nearer to 0.
fn get_penalty(feature: &Feature) -> f32 {
    match feature {
        Feature(_, Signal::KnownQuestion) => 1.0,
        Feature(Context::Any, _) => 15.0,
        _ => 20.0,
    }
}
