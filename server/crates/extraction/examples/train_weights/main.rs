//! Fits the weights of the scorer to labelled letters, and prints the content of `weights.jsonl`.
//!
//! CALIBRATION holds letters that no rule was written for, on which the rules err as often as on new
//! ones, so they set the level of the confidence. The rules err less on the letters of the OTHER files,
//! which `ItemFeature::KnownLetter` and `AudienceFeature::ChosenInKnownLetter` account for.

#[expect(
    dead_code,
    reason = "training describes items and does not predict them"
)]
#[path = "../../tests/extraction/case.rs"]
mod case;
#[path = "../../tests/extraction/label.rs"]
mod label;
mod regression;
mod softmax;

use std::path::{Path, PathBuf};

use anyhow::Context;
use bookbag_extraction::{
    AudienceFeature, AudienceFeatures, Change, ExtractedItem, Feature, ItemFeature, ItemFeatures,
    Weights, WordFeatures, describe_items,
};
use bookbag_mail_reader::strip_forward_headers;

use case::{Case, read_lines};
use label::{Expected, Labels, take_match};
use regression::{fit_weights, print_weights};
use softmax::{Alternative, fit_choices};

const FOLD_COUNT: usize = 5;
const KEYWORD_PENALTY: f32 = 2.0;
const KEYWORD_PASS_COUNT: usize = 20;
const CONFIDENCE_PASS_COUNT: usize = 300;
const AUDIENCE_PASS_COUNT: usize = 200;
/// Smaller weights of the keyword model are left out, as they are many and take time to load.
const MIN_KEYWORD_WEIGHT: f32 = 0.2;
const MIN_STORED_WEIGHT: f32 = 0.03;

type Example = regression::Example<Feature>;
type Choice = Vec<Alternative<AudienceFeature>>;
type LabelledCase = (Case, Labels);

fn main() -> anyhow::Result<()> {
    let mut paths = std::env::args_os().skip(1).map(PathBuf::from);
    let calibration_path = paths
        .next()
        .context("usage: train_weights CALIBRATION [OTHER...]")?;
    let mut cases = read_labelled_cases(&calibration_path)?;
    let calibration_count = cases.len();
    for path in paths {
        cases.extend(read_labelled_cases(&path)?);
    }
    let word_examples: Vec<_> = cases.iter().map(list_word_examples).collect();

    // An item's features come from keyword weights that were fitted without its letter.
    let mut examples = ItemExamples::default();
    for fold in 0..FOLD_COUNT {
        let is_held_out = |index: usize| index % FOLD_COUNT == fold;
        let weights = fit_keywords(&word_examples, |index| !is_held_out(index));
        let weights = Weights::from_iter(weights);
        for index in (0..cases.len()).filter(|&index| is_held_out(index)) {
            examples.add_case(&cases[index], &weights, index >= calibration_count);
        }
    }

    let mut weights = fit_keywords(&word_examples, |_| true);
    weights.extend(fit_content(&examples.contents));
    weights.extend(fit_audience(&examples.audiences));
    print_weights(weights, MIN_STORED_WEIGHT)
}

fn read_labelled_cases(path: &Path) -> anyhow::Result<Vec<LabelledCase>> {
    let cases: Vec<Case> = read_lines(path)?;
    Ok(cases.into_iter().zip(read_lines(path)?).collect())
}

fn describe_live_items(case: &Case, weights: &Weights) -> Vec<(ExtractedItem, ItemFeatures)> {
    let body = strip_forward_headers(&case.body_text);
    let mut items = describe_items(&case.build_letter(&body), &case.build_household(), weights);
    items.retain(|(item, _)| item.change != Some(Change::Cancelled));
    items
}

/// A word is positive if it has a keyword of the item's label: the one that its title matches, or else any of its date.
fn list_word_examples((case, labels): &LabelledCase) -> Vec<Example> {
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

fn fit_keywords(
    examples: &[Vec<Example>],
    is_included: impl Fn(usize) -> bool,
) -> Vec<(Feature, f32)> {
    let indexes = (0..examples.len()).filter(|&index| is_included(index));
    let included: Vec<_> = indexes.flat_map(|index| &examples[index]).collect();
    let mut weights = fit_weights(&included, KEYWORD_PASS_COUNT, |_| KEYWORD_PENALTY);
    weights.retain(|(_, weight)| weight.abs() >= MIN_KEYWORD_WEIGHT);
    weights
}

#[derive(Default)]
struct ItemExamples {
    /// An item is positive if it could be confirmed with the right children.
    /// One that a rule sends to review is no example.
    contents: Vec<Example>,
    /// One for each item that matches a label.
    audiences: Vec<Choice>,
}

impl ItemExamples {
    fn add_case(&mut self, (case, labels): &LabelledCase, weights: &Weights, is_known: bool) {
        let mut unmatched: Vec<_> = labels.expected_items.iter().collect();
        for (item, mut features) in describe_live_items(case, weights) {
            if is_known {
                features.item.push(Feature::Item(ItemFeature::KnownLetter));
                let chosen = &mut features.audiences[0];
                chosen.features.push(AudienceFeature::ChosenInKnownLetter);
            }
            let prediction = case.to_prediction(&item);
            let label = take_match(&mut unmatched, &prediction);
            if let Some(label) = label {
                self.audiences
                    .push(build_choice(case, label, features.audiences));
            }
            if !features.is_doubted {
                self.contents.push(Example {
                    features: features.item,
                    is_positive: label.is_some_and(|label| label.allows_content(&prediction)),
                });
            }
        }
    }
}

/// A candidate is right if it has the children of `label`. The one without children is right if no other is.
fn build_choice(case: &Case, label: &Expected, candidates: Vec<AudienceFeatures>) -> Choice {
    let has_label_children = |candidate: &AudienceFeatures| {
        let child_ids = candidate.child_ids.as_ref()?;
        Some(label.has_children(&case.to_case_ids(child_ids)))
    };
    let is_unlisted = !candidates
        .iter()
        .any(|candidate| has_label_children(candidate) == Some(true));
    let to_alternative = |candidate: AudienceFeatures| Alternative {
        is_right: has_label_children(&candidate).unwrap_or(is_unlisted),
        features: candidate.features,
    };
    candidates.into_iter().map(to_alternative).collect()
}

fn fit_content(examples: &[Example]) -> Vec<(Feature, f32)> {
    let examples: Vec<_> = examples.iter().collect();
    fit_weights(&examples, CONFIDENCE_PASS_COUNT, get_content_penalty)
}

fn fit_audience(choices: &[Choice]) -> impl Iterator<Item = (Feature, f32)> {
    let weights = fit_choices(choices, AUDIENCE_PASS_COUNT, get_audience_penalty).into_iter();
    weights.map(|(feature, weight)| (Feature::Audience(feature), weight))
}

fn get_audience_penalty(feature: &AudienceFeature) -> f32 {
    match feature {
        AudienceFeature::SchoolForClause(_) => 6.0,
        AudienceFeature::GroupTag(_) => 6.0,
        AudienceFeature::SchoolForName(_) => 6.0,
        AudienceFeature::SchoolForStem(_) => 2.0,
        AudienceFeature::ChosenInKnownLetter => 0.5,
        _ => 2.0,
    }
}

/// Tags are many and each says little, so their weights are held nearer to 0.
fn get_content_penalty(feature: &Feature) -> f32 {
    use ItemFeature::{ClauseTag, NameTag};
    match feature {
        Feature::Item(ClauseTag(_) | NameTag(_)) => 20.0,
        Feature::ItemOf(_, ClauseTag(_) | NameTag(_)) => 50.0,
        Feature::ItemOf(..) => 12.0,
        Feature::TitleStem(_) => 6.0,
        _ => 5.0,
    }
}
