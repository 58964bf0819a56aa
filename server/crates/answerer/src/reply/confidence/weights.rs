//! The logistic model that estimates whether a hypothesis is right.

use std::sync::LazyLock;

use bookbag_extraction::to_probability;
use rustc_hash::FxHashMap;

use super::Feature;

/// Lines of `[feature, weight]`, as `examples/train_answerer` prints them.
const TRAINED_WEIGHTS: &str = include_str!("../../../weights.jsonl");

pub struct Weights(FxHashMap<Feature, f32>);

impl Weights {
    pub fn get_trained() -> &'static Self {
        static WEIGHTS: LazyLock<Weights> = LazyLock::new(|| {
            let parse = |line| {
                serde_json::from_str(line)
                    .expect("weights.jsonl holds a feature and a weight a line")
            };
            Weights(TRAINED_WEIGHTS.lines().map(parse).collect())
        });
        &WEIGHTS
    }

    /// Returns the probability that a hypothesis with `features` is right.
    pub fn estimate(&self, features: &[Feature]) -> f32 {
        let logit: f32 = features
            .iter()
            .filter_map(|feature| self.0.get(feature))
            .sum();
        to_probability(logit)
    }
}
