//! Logistic regression over binary features, with an L2 penalty, by coordinate descent.

use std::hash::Hash;
use std::io::Write;

use bookbag_extraction::to_probability;
use rustc_hash::FxHashMap;
use serde::Serialize;

/// A feature with fewer examples gets no weight.
const MIN_EXAMPLE_COUNT: usize = 3;
/// Bounds a Newton step, which can overshoot.
const MAX_STEP: f32 = 1.0;

pub struct Example<Feature> {
    pub features: Vec<Feature>,
    pub is_positive: bool,
}

/// Returns the weight of each feature, in the order of first occurrence.
pub fn fit_weights<Feature: Copy + Eq + Hash>(
    examples: &[&Example<Feature>],
    pass_count: usize,
    penalty: impl Fn(&Feature) -> f32,
) -> Vec<(Feature, f32)> {
    let columns = list_columns(examples);
    let mut weights = vec![0.0; columns.len()];
    let mut logits = vec![0.0_f32; examples.len()];
    for _ in 0..pass_count {
        for ((feature, rows), weight) in columns.iter().zip(&mut weights) {
            let mut curvature = penalty(feature);
            let mut gradient = curvature * *weight;
            for &row in rows {
                let probability = to_probability(logits[row]);
                gradient += probability - f32::from(examples[row].is_positive);
                curvature += probability * (1.0 - probability);
            }
            let step = (gradient / curvature).clamp(-MAX_STEP, MAX_STEP);
            *weight -= step;
            for &row in rows {
                logits[row] -= step;
            }
        }
    }
    columns
        .into_iter()
        .map(|(feature, _)| feature)
        .zip(weights)
        .collect()
}

/// Lists each feature with the indexes of the examples that have it.
fn list_columns<Feature: Copy + Eq + Hash>(
    examples: &[&Example<Feature>],
) -> Vec<(Feature, Vec<usize>)> {
    let mut columns: Vec<(Feature, Vec<usize>)> = Vec::new();
    let mut indexes = FxHashMap::default();
    for (row, example) in examples.iter().enumerate() {
        for &feature in &example.features {
            let index = *indexes.entry(feature).or_insert_with(|| {
                columns.push((feature, Vec::new()));
                columns.len() - 1
            });
            columns[index].1.push(row);
        }
    }
    columns.retain(|(_, rows)| rows.len() >= MIN_EXAMPLE_COUNT);
    columns
}

/// Prints a JSON line `[feature, weight]` for each weight of at least `min_weight` in magnitude, sorted.
pub fn print_weights<Feature: Serialize>(
    weights: Vec<(Feature, f32)>,
    min_weight: f32,
) -> anyhow::Result<()> {
    let mut lines = Vec::new();
    for (feature, weight) in weights {
        if weight.abs() >= min_weight {
            lines.push(format!(
                "[{},{weight:.2}]",
                serde_json::to_string(&feature)?
            ));
        }
    }
    lines.sort();
    Ok(writeln!(std::io::stdout(), "{}", lines.join("\n"))?)
}
