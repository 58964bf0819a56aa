//! Three linear models, whose weights the example `train_weights` fits to labelled letters.
//!
//! `keyword` rates each word near an item as a word that identifies it, and `title` adds a missed
//! one to the title. `audience` rates the item's children, and `item` the rest of it.

mod audience;
mod description;
mod feature;
mod item;
mod keyword;
mod stem;
mod title;
mod weights;

use smallvec::SmallVec;

use self::audience::{AudienceRater, GroupMention, list_group_mentions};
use self::stem::list_stems;
use crate::document::Document;
use crate::draft::Draft;
use crate::vocabulary::Tag;

pub use audience::AudienceFeature;
pub use description::{AudienceFeatures, ItemFeatures, WordFeatures};
pub use feature::{Feature, ItemFeature};
pub use stem::Stem;
pub use weights::{Weights, to_probability};

const MIN_TITLE_PROBABILITY: f32 = 0.3;

pub struct Score {
    pub title: String,
    pub has_likely_keyword: bool,
    /// The probability that the item is correct in everything but its children.
    pub content_probability: f32,
    /// The probability that its children are correct.
    pub audience_probability: f32,
}

/// Scores the drafts of one letter. The buffers are reused from one draft to the next.
pub struct Scorer<'a> {
    document: &'a Document<'a>,
    weights: &'a Weights,
    drafts: &'a [Draft],
    amount_count: usize,
    group_mentions: Vec<GroupMention>,
    candidates: Vec<keyword::Candidate>,
}

impl<'a> Scorer<'a> {
    pub fn new(document: &'a Document, weights: &'a Weights, drafts: &'a [Draft]) -> Self {
        Self {
            document,
            weights,
            drafts,
            amount_count: (0..document.sentences.len())
                .map(|index| document.count_tagged_tokens(index, Tag::AMOUNT))
                .sum(),
            group_mentions: list_group_mentions(document),
            candidates: Vec::with_capacity(keyword::MAX_CANDIDATE_COUNT),
        }
    }

    pub fn score(&mut self, draft: &Draft) -> Score {
        let (title, rating) = self.complete_title(draft);
        let class = item::classify_item(self.document, draft);
        let class_weights = self.weights.get_item_weights(class);
        let title_stems: SmallVec<[Stem; 8]> = list_stems(&title).collect();
        let stem_weights = title_stems
            .iter()
            .map(|&stem| self.weights.get_title_weight(stem));
        let mut logit = stem_weights.sum();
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
            has_likely_keyword: rating.probability >= MIN_TITLE_PROBABILITY,
            content_probability: to_probability(logit),
            audience_probability: AudienceRater::new(self, draft, &title_stems, class)
                .rate_children(),
            title,
        }
    }
}
