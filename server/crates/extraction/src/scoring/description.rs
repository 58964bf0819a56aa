//! Lists the features of an item, for training.

use uuid::Uuid;

use super::audience::{AudienceFeature, AudienceRater, Candidate};
use super::item::classify_item;
use super::keyword::WordContext;
use super::stem::list_stems;
use super::{Feature, Scorer};
use crate::draft::Draft;

/// The features from which one item was scored.
#[derive(Debug)]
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

impl Scorer<'_> {
    /// Returns the features from which `score` rates `draft`.
    pub fn describe(&mut self, draft: &Draft, is_doubted: bool) -> ItemFeatures {
        let (title, rating) = self.complete_title(draft);
        let class = classify_item(self.document, draft);
        let title_stems: Vec<_> = list_stems(&title).collect();
        let mut item: Vec<_> = title_stems
            .iter()
            .copied()
            .map(Feature::TitleStem)
            .collect();
        self.visit_item_features(draft, &title, rating, |feature| {
            item.extend([Feature::Item(feature), Feature::ItemOf(class, feature)]);
        });
        let draft_title = draft.qualify_name(self.document).to_title();
        let context = WordContext::new(self, draft);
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
        let rater = AudienceRater::new(self, draft, &title_stems, class);
        ItemFeatures {
            words: words.collect(),
            draft_title,
            item,
            audiences: self.describe_audiences(&rater),
            is_doubted,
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
