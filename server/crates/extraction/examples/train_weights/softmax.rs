//! Softmax regression over binary features, with an L2 penalty, by gradient descent with AdaGrad.

use std::hash::Hash;

use rustc_hash::FxHashMap;

const LEARNING_RATE: f32 = 0.3;

/// One of the alternatives of a choice. Several can be correct, and at least one is.
pub struct Alternative<Feature> {
    pub features: Vec<Feature>,
    pub is_correct: bool,
}

/// Returns the weights that make the correct alternatives of each of `choices` most likely.
pub fn fit_choices<Feature: Copy + Eq + Hash>(
    choices: &[Vec<Alternative<Feature>>],
    pass_count: usize,
    penalty: impl Fn(&Feature) -> f32,
) -> Vec<(Feature, f32)> {
    let (features, choices) = index_features(choices);
    let mut weights = vec![0.0_f32; features.len()];
    let mut squared_gradients = vec![1.0_f32; features.len()];
    for _ in 0..pass_count {
        let mut gradients: Vec<_> = features
            .iter()
            .zip(&weights)
            .map(|(feature, weight)| penalty(feature) * weight)
            .collect();
        for choice in &choices {
            add_gradients(choice, &weights, &mut gradients);
        }
        for (index, gradient) in gradients.into_iter().enumerate() {
            squared_gradients[index] += gradient * gradient;
            weights[index] -= LEARNING_RATE * gradient / squared_gradients[index].sqrt();
        }
    }
    features.into_iter().zip(weights).collect()
}

/// Adds the gradient of the negative log probability that `choice` gives to its correct alternatives.
fn add_gradients(choice: &[Alternative<usize>], weights: &[f32], gradients: &mut [f32]) {
    let compute_odds = |alternative: &Alternative<usize>| {
        let indexes = alternative.features.iter();
        indexes.map(|&index| weights[index]).sum::<f32>().exp()
    };
    let rated: Vec<_> = choice.iter().zip(choice.iter().map(compute_odds)).collect();
    let total_odds: f32 = rated.iter().map(|(_, odds)| odds).sum();
    let correct = rated
        .iter()
        .filter(|(alternative, _)| alternative.is_correct);
    let correct_odds: f32 = correct.map(|(_, odds)| odds).sum();
    for (alternative, odds) in rated {
        let gradient = odds / total_odds - f32::from(alternative.is_correct) * odds / correct_odds;
        for &index in &alternative.features {
            gradients[index] += gradient;
        }
    }
}

/// Returns the distinct features, and `choices` with each feature replaced by its index among them.
fn index_features<Feature: Copy + Eq + Hash>(
    choices: &[Vec<Alternative<Feature>>],
) -> (Vec<Feature>, Vec<Vec<Alternative<usize>>>) {
    let mut features = Vec::new();
    let mut indexes = FxHashMap::default();
    let mut find_index = |feature: &Feature| {
        *indexes.entry(*feature).or_insert_with(|| {
            features.push(*feature);
            features.len() - 1
        })
    };
    let mut index_alternative = |alternative: &Alternative<Feature>| Alternative {
        features: alternative.features.iter().map(&mut find_index).collect(),
        is_correct: alternative.is_correct,
    };
    let choices = choices
        .iter()
        .map(|choice| choice.iter().map(&mut index_alternative).collect())
        .collect();
    (features, choices)
}
