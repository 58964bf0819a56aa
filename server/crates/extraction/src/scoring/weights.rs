//! The weight of each feature, as stored in `weights.jsonl`.

use std::sync::LazyLock;

use rustc_hash::FxHashMap;

use super::Feature;

static TRAINED: LazyLock<Weights> = LazyLock::new(|| {
    include_str!("../../weights.jsonl")
        .lines()
        .map(|line| {
            serde_json::from_str(line).expect("a line of weights.jsonl is [feature, weight]")
        })
        .collect()
});

/// A feature that has no entry has a weight of 0.
#[derive(Debug, Default)]
pub struct Weights(FxHashMap<Feature, f32>);

impl Weights {
    pub fn get_trained() -> &'static Self {
        &TRAINED
    }

    #[inline(always)]
    pub fn get(&self, feature: Feature) -> f32 {
        self.0.get(&feature).copied().unwrap_or_default()
    }
}

impl FromIterator<(Feature, f32)> for Weights {
    fn from_iter<I: IntoIterator<Item = (Feature, f32)>>(entries: I) -> Self {
        Self(entries.into_iter().collect())
    }
}

pub fn to_probability(logit: f32) -> f32 {
    1.0 / (1.0 + (-logit).exp())
}
