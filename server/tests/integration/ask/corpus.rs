//! Holds Ask to its bars on the labelled cases in `tests/fixtures/ask`.

use std::ops::RangeInclusive;

use chrono::NaiveDate;
use futures::{StreamExt, stream};
use serde_json::{Value, json};

use super::case::{Case, Prediction};
use super::label::is_right_answer;
use crate::support::TestApp;

const STUDIED_ROUNDS: RangeInclusive<u32> = 1..=19;
const CONCURRENT_FILE_COUNT: usize = 4;
const STUDIED_BARS: Bars = Bars {
    min_answer_accuracy: 0.92,
    min_refusal_accuracy: 0.97,
    max_wrong_answer_rate: 0.02,
};
const UNSEEN_BARS: Bars = Bars {
    min_answer_accuracy: 0.80,
    min_refusal_accuracy: 0.92,
    max_wrong_answer_rate: 0.05,
};

struct Bars {
    min_answer_accuracy: f64,
    min_refusal_accuracy: f64,
    max_wrong_answer_rate: f64,
}

struct Outcome {
    id: String,
    is_answerable: bool,
    is_answered: bool,
    is_correct: bool,
}

#[tokio::test]
async fn shared_cases_meet_the_bars() {
    assert_bars(&judge_file("shared".to_owned()).await, STUDIED_BARS);
}

#[tokio::test]
async fn held_out_cases_meet_the_bars_for_unseen_questions() {
    assert_bars(&judge_file("held_out".to_owned()).await, UNSEEN_BARS);
}

#[tokio::test(flavor = "multi_thread")]
async fn studied_rounds_meet_the_bars() {
    let outcomes: Vec<_> = stream::iter(STUDIED_ROUNDS)
        .map(|number| tokio::spawn(judge_file(format!("round_{number}"))))
        .buffered(CONCURRENT_FILE_COUNT)
        .flat_map(|outcomes| stream::iter(outcomes.unwrap()))
        .collect()
        .await;
    assert_bars(&outcomes, STUDIED_BARS);
}

async fn judge_file(name: String) -> Vec<Outcome> {
    let app = TestApp::start().await;
    let path = format!(
        "{}/tests/fixtures/ask/{name}.jsonl",
        env!("CARGO_MANIFEST_DIR")
    );
    let mut outcomes = Vec::new();
    for line in std::fs::read_to_string(path).unwrap().lines() {
        let case: Case = serde_json::from_str(line).unwrap();
        let labels: Value = serde_json::from_str(line).unwrap();
        let today = case.asked_at[..10].parse().unwrap();
        let predictions = case.predict_answers(&app).await;
        let pairs = predictions
            .into_iter()
            .zip(labels["questions"].as_array().unwrap());
        outcomes
            .extend(pairs.map(|(prediction, label)| judge_prediction(prediction, label, today)));
    }
    outcomes
}

fn assert_bars(outcomes: &[Outcome], bars: Bars) {
    let compute_share = |is_counted: fn(&Outcome) -> bool, is_hit: fn(&Outcome) -> bool| {
        let counted: Vec<_> = outcomes
            .iter()
            .filter(|outcome| is_counted(outcome))
            .collect();
        counted.iter().filter(|outcome| is_hit(outcome)).count() as f64 / counted.len() as f64
    };
    let answer_accuracy = compute_share(
        |outcome| outcome.is_answerable,
        |outcome| outcome.is_correct,
    );
    let refusal_accuracy = compute_share(
        |outcome| !outcome.is_answerable,
        |outcome| outcome.is_correct,
    );
    let wrong_answer_rate = compute_share(
        |_| true,
        |outcome| outcome.is_answered && !outcome.is_correct,
    );
    let failed_ids: Vec<_> = outcomes
        .iter()
        .filter(|outcome| !outcome.is_correct)
        .map(|outcome| &outcome.id)
        .collect();
    assert!(
        answer_accuracy >= bars.min_answer_accuracy
            && refusal_accuracy >= bars.min_refusal_accuracy
            && wrong_answer_rate <= bars.max_wrong_answer_rate,
        "answers {answer_accuracy:.3}, refusals {refusal_accuracy:.3}, wrong {wrong_answer_rate:.3}; failed: {failed_ids:?}"
    );
}

fn judge_prediction(prediction: Prediction, label: &Value, today: NaiveDate) -> Outcome {
    let is_answerable = label["expectedSourceIds"] != json!([]);
    let is_answered = prediction.answer != super::NOT_FOUND;
    Outcome {
        is_correct: if is_answerable {
            is_right_answer(&prediction, label, today)
        } else {
            !is_answered
        },
        id: prediction.id,
        is_answerable,
        is_answered,
    }
}
