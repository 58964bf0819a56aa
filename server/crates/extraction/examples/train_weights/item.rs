//! Fits the models that rate an item's content and its children.

use bookbag_extraction::{AudienceFeature, AudienceFeatures, Feature, ItemFeature, Weights};

use crate::case::Case;
use crate::label::{Expected, take_match};
use crate::regression::fit_weights;
use crate::softmax::{Alternative, fit_choices};
use crate::{Example, LabelledCase, describe_live_items};

const CONTENT_PASS_COUNT: usize = 300;
const AUDIENCE_PASS_COUNT: usize = 200;

type Choice = Vec<Alternative<AudienceFeature>>;

#[derive(Default)]
pub struct ItemExamples {
    /// An item is positive if it could be confirmed with the correct children.
    /// One that a rule sends to review is no example.
    contents: Vec<Example>,
    /// One for each item that matches a label.
    audiences: Vec<Choice>,
}

impl ItemExamples {
    /// Adds the items of a case, as `weights` score them. `is_known` is whether the rules were written for it.
    pub fn add_case(&mut self, (case, labels): &LabelledCase, weights: &Weights, is_known: bool) {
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

    pub fn fit_weights(&self) -> impl Iterator<Item = (Feature, f32)> {
        let contents: Vec<_> = self.contents.iter().collect();
        let content_weights = fit_weights(&contents, CONTENT_PASS_COUNT, get_content_penalty);
        let audience_weights =
            fit_choices(&self.audiences, AUDIENCE_PASS_COUNT, get_audience_penalty)
                .into_iter()
                .map(|(feature, weight)| (Feature::Audience(feature), weight));
        content_weights.into_iter().chain(audience_weights)
    }
}

/// A candidate is correct if it has the children of `label`. The one without children is correct if no other is.
fn build_choice(case: &Case, label: &Expected, candidates: Vec<AudienceFeatures>) -> Choice {
    let has_label_children = |candidate: &AudienceFeatures| {
        let child_ids = candidate.child_ids.as_ref()?;
        Some(label.has_children(&case.to_case_ids(child_ids)))
    };
    let is_unlisted = !candidates
        .iter()
        .any(|candidate| has_label_children(candidate) == Some(true));
    let to_alternative = |candidate: AudienceFeatures| Alternative {
        is_correct: has_label_children(&candidate).unwrap_or(is_unlisted),
        features: candidate.features,
    };
    candidates.into_iter().map(to_alternative).collect()
}

/// Returns the L2 penalty of `feature`. It is highest for tags, which are numerous and weakly predictive.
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

fn get_audience_penalty(feature: &AudienceFeature) -> f32 {
    use AudienceFeature::{ChosenInKnownLetter, GroupTag, SchoolForClause, SchoolForName};
    match feature {
        GroupTag(_) | SchoolForClause(_) | SchoolForName(_) => 6.0,
        ChosenInKnownLetter => 0.5,
        _ => 2.0,
    }
}
