//! Three linear models, whose weights the example `train_weights` fits to labelled letters.
//!
//! `keyword` rates each word near an item as a word that identifies it, and `title` adds a missed
//! one to the title. `audience` rates the item's children, and `item` the rest of it.

mod audience;
mod feature;
mod item;
mod keyword;
mod stem;
mod title;
mod weights;

use uuid::Uuid;

use self::audience::{AudienceRater, Candidate, GroupMention, list_group_mentions};
use self::stem::list_stems;
use crate::document::Document;
use crate::draft::Draft;
use crate::vocabulary::Tag;

pub use audience::AudienceFeature;
pub use feature::{Feature, ItemFeature};
pub use stem::Stem;
pub use weights::{Weights, to_probability};

const MIN_TITLE_PROBABILITY: f32 = 0.3;

pub struct Score {
    pub title: String,
    pub has_likely_keyword: bool,
    /// The probability that the item is right in everything but its children.
    pub content_probability: f32,
    /// The probability that its children are right.
    pub audience_probability: f32,
}

/// The features from which one item was scored.
#[derive(Debug, Default)]
pub struct ItemFeatures {
    /// The title before a keyword was added to it.
    pub draft_title: String,
    pub words: Vec<WordFeatures>,
    pub item: Vec<Feature>,
    pub audiences: Vec<AudienceFeatures>,
    /// Whether a rule sends the item to review, whatever its score.
    pub is_doubted: bool,
}

/// The features from which one candidate audience was rated.
#[derive(Debug)]
pub struct AudienceFeatures {
    /// `None` for the candidate that stands for all other sets of children.
    pub child_ids: Option<Vec<Uuid>>,
    pub features: Vec<AudienceFeature>,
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
        let stem_weights = list_stems(&title).map(|stem| self.weights.get_title_weight(stem));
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
            audience_probability: AudienceRater::new(self, draft, &title, class).rate_children(),
            title,
        }
    }

    pub fn describe(&mut self, draft: &Draft) -> ItemFeatures {
        let (title, rating) = self.complete_title(draft);
        let class = item::classify_item(self.document, draft);
        let mut item: Vec<_> = list_stems(&title).map(Feature::TitleStem).collect();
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
            audiences: self.describe_audiences(&AudienceRater::new(self, draft, &title, class)),
            is_doubted: false,
        }
    }

    fn describe_audiences(&self, rater: &AudienceRater) -> Vec<AudienceFeatures> {
        let describe = |candidate: &Candidate| {
            let mut features = Vec::new();
            rater.visit_features(candidate, |feature| features.push(feature));
            let roster = &self.document.roster;
            AudienceFeatures {
                child_ids: candidate
                    .children
                    .map(|children| roster.list_child_ids(children)),
                features,
            }
        };
        rater.list_candidates().iter().map(describe).collect()
    }
}
