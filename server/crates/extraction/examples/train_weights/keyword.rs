//! Fits the model that rates the words near an item.

use bookbag_extraction::{Feature, Weights, WordFeatures};

use crate::label::Expected;
use crate::regression::fit_weights;
use crate::{Example, LabelledCase, describe_live_items};

const KEYWORD_PENALTY: f32 = 2.0;
const KEYWORD_PASS_COUNT: usize = 20;
/// Smaller weights of the keyword model are left out, as they are many and take time to load.
const MIN_KEYWORD_WEIGHT: f32 = 0.2;

/// A word is positive if it has a keyword of the item's label: the one that its title matches, or else any of its date.
pub fn list_word_examples((case, labels): &LabelledCase) -> Vec<Example> {
    let mut examples = Vec::new();
    for (item, features) in describe_live_items(case, &Weights::default()) {
        let same_date = labels
            .expected_items
            .iter()
            .filter(|label| label.date == item.date);
        let (matched, others): (Vec<_>, Vec<_>) =
            same_date.partition(|label| label.has_keyword_in(&features.draft_title));
        let item_labels = if matched.is_empty() { others } else { matched };
        if item_labels.is_empty() {
            continue;
        }
        examples.extend(features.words.into_iter().map(|word| Example {
            is_positive: item_labels.iter().any(|label| starts_keyword(&word, label)),
            features: word.features,
        }));
    }
    examples
}

/// Whether a keyword of `label` is inside `word`, or starts with it and runs on.
fn starts_keyword(word: &WordFeatures, label: &Expected) -> bool {
    let text = [word.word.as_str(), &word.continuation]
        .concat()
        .to_lowercase();
    label.has_keyword_in(&word.word)
        || label
            .title_keywords
            .iter()
            .any(|keyword| text.starts_with(keyword))
}

pub fn fit_keywords(
    examples: &[Vec<Example>],
    is_included: impl Fn(usize) -> bool,
) -> Vec<(Feature, f32)> {
    let indexes = (0..examples.len()).filter(|&index| is_included(index));
    let included: Vec<_> = indexes.flat_map(|index| &examples[index]).collect();
    let mut weights = fit_weights(&included, KEYWORD_PASS_COUNT, |_| KEYWORD_PENALTY);
    weights.retain(|(_, weight)| weight.abs() >= MIN_KEYWORD_WEIGHT);
    weights
}
