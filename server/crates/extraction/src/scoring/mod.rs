//! Two logistic models, whose weights the example `train_weights` fits to labelled letters.
//!
//! `keyword` rates each word near an item as a word that identifies it, and `title` adds a missed
//! one to the title. `item` lists the features from which the item's confidence is computed.

mod feature;
mod item;
mod keyword;
mod stem;
mod title;
mod weights;

use crate::document::Document;
use crate::draft::Draft;

pub use feature::{Feature, ItemFeature};
pub use stem::Stem;
pub use weights::{Weights, to_probability};

const MIN_TITLE_PROBABILITY: f32 = 0.3;

pub struct Score {
    pub title: String,
    pub has_likely_keyword: bool,
    /// The estimate that the item is right, between 0 and 1.
    pub confidence: f32,
}

/// The features from which one item was scored.
#[derive(Debug, Default)]
pub struct ItemFeatures {
    /// The title before a keyword was added to it.
    pub draft_title: String,
    pub words: Vec<WordFeatures>,
    pub item: Vec<Feature>,
}

/// The features from which one candidate keyword was rated.
#[derive(Debug)]
pub struct WordFeatures {
    pub word: String,
    /// The rest of the word's sentence or title, into which a keyword of several words runs.
    pub continuation: String,
    pub features: Vec<Feature>,
}

/// Scores the drafts of one letter. The buffers are reused from one draft to the next.
pub struct Scorer<'a> {
    document: &'a Document<'a>,
    weights: &'a Weights,
    drafts: &'a [Draft],
    letter: item::LetterSummary,
    candidates: Vec<keyword::Candidate>,
}

impl<'a> Scorer<'a> {
    pub fn new(document: &'a Document, weights: &'a Weights, drafts: &'a [Draft]) -> Self {
        Self {
            document,
            weights,
            drafts,
            letter: item::LetterSummary::new(document),
            candidates: Vec::with_capacity(keyword::MAX_CANDIDATE_COUNT),
        }
    }

    pub fn score(&mut self, draft: &Draft) -> Score {
        let (title, rating) = self.complete_title(draft);
        let class = item::classify_item(self.document, draft);
        let class_weights = self.weights.get_item_weights(class);
        let mut logit = 0.0;
        self.visit_item_features(
            draft,
            &title,
            rating,
            #[inline(always)]
            |feature| {
                logit += class_weights.get(feature);
            },
        );
        Score {
            title,
            has_likely_keyword: rating.probability >= MIN_TITLE_PROBABILITY,
            confidence: weights::to_probability(logit),
        }
    }

    pub fn describe(&mut self, draft: &Draft) -> ItemFeatures {
        let (title, rating) = self.complete_title(draft);
        let class = item::classify_item(self.document, draft);
        let mut item = Vec::new();
        self.visit_item_features(draft, &title, rating, |feature| {
            item.extend([Feature::Item(feature), Feature::ItemOf(class, feature)]);
        });
        let draft_title = draft.qualify_name(self.document).to_title();
        let context = keyword::WordContext::new(self, draft);
        let words = self.candidates.iter().map(|candidate| {
            let mut features = Vec::new();
            self.visit_word_features(&context, candidate, |feature| {
                features.push(Feature::Word(feature));
            });
            let (word, continuation) = self.get_candidate_text(candidate, &draft_title);
            WordFeatures {
                word: word.to_owned(),
                continuation: continuation.to_owned(),
                features,
            }
        });
        ItemFeatures {
            words: words.collect(),
            draft_title,
            item,
        }
    }
}
