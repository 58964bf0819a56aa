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
mod item;
mod keyword;
#[path = "../../tests/extraction/label.rs"]
mod label;
mod regression;
mod softmax;

use std::path::{Path, PathBuf};

use anyhow::Context;
use bookbag_extraction::{Change, ExtractedItem, Feature, ItemFeatures, Weights, describe_items};
use bookbag_mail_reader::strip_forward_headers;

use case::{Case, read_lines};
use item::ItemExamples;
use keyword::{fit_keywords, list_word_examples};
use label::Labels;
use regression::print_weights;

const FOLD_COUNT: usize = 5;
const MIN_STORED_WEIGHT: f32 = 0.03;

type Example = regression::Example<Feature>;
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
    weights.extend(examples.fit_weights());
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
