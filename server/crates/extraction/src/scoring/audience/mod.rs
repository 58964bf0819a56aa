//! Estimates the probability that an item has the right children.
//!
//! The candidates are the children that the rules chose, the whole school, the children of each
//! nearby sentence that names some, and any others. A softmax shares the probability among them.

mod feature;
mod mention;
mod weights;

use smallvec::SmallVec;

use self::feature::{Coverage, GroupProperty, Relation};
use self::mention::find_relation;
use super::Scorer;
use super::feature::{Bucket, ItemClass, find_bucket};
use super::stem::{Stem, list_stems};
use crate::audience::{ChildSet, changes_topic};
use crate::draft::{Draft, get_neighbours};
use crate::segment::Role;
use crate::token::TokenSlice;
use crate::vocabulary::Tag;

pub use feature::AudienceFeature;
pub use mention::{GroupMention, list_group_mentions};
pub use weights::AudienceWeights;

/// The first mentions of a letter are candidates for every item, and so are these many on each side of it.
const OPENING_MENTION_COUNT: usize = 2;
const EARLIER_MENTION_COUNT: usize = 5;
const LATER_MENTION_COUNT: usize = 4;
const PUPIL_COUNT_LIMITS: [u32; 2] = [2, 3];
const ITEM_COUNT_LIMITS: [usize; 3] = [2, 4, 7];
const PARAGRAPH_DISTANCE_LIMITS: [usize; 4] = [1, 2, 3, 5];
const SMALL_COUNT_LIMITS: [usize; 2] = [1, 2];

/// A candidate and its children, which are `None` for `Origin::Unlisted`.
pub(super) struct Candidate {
    origin: Origin,
    pub children: Option<ChildSet>,
}

enum Origin {
    Chosen,
    Unlisted,
    School,
    /// An index into `Scorer::group_mentions`.
    Group(usize),
}

/// An item whose candidates are being rated.
pub(super) struct AudienceRater<'a> {
    scorer: &'a Scorer<'a>,
    draft: &'a Draft,
    title: &'a str,
    class: ItemClass,
    /// The index of the first of `Scorer::group_mentions` that is not before the item's sentence.
    next_mention: usize,
}

impl<'a> AudienceRater<'a> {
    pub fn new(scorer: &'a Scorer, draft: &'a Draft, title: &'a str, class: ItemClass) -> Self {
        Self {
            scorer,
            draft,
            title,
            class,
            next_mention: scorer
                .group_mentions
                .partition_point(|mention| mention.sentence < draft.sentence),
        }
    }

    /// Returns the probability of the children that the rules chose.
    pub fn rate_children(&self) -> f32 {
        let (mut chosen_odds, mut rival_odds) = (0.0, 0.0);
        for candidate in &self.list_candidates() {
            let mut logit = 0.0;
            self.visit_features(
                candidate,
                #[inline(always)]
                |feature| logit += self.scorer.weights.audiences.get(feature),
            );
            if candidate.children == Some(self.draft.addressees.children) {
                chosen_odds += f32::exp(logit);
            } else {
                rival_odds += f32::exp(logit);
            }
        }
        chosen_odds / (chosen_odds + rival_odds)
    }

    /// Lists the candidates, the chosen one first.
    pub fn list_candidates(&self) -> SmallVec<[Candidate; 8]> {
        let (document, draft) = (self.scorer.document, self.draft);
        let (chosen, pupils) = (draft.addressees.children, document.get_pupils());
        let build = |origin, children| Candidate { origin, children };
        let mut candidates = SmallVec::new();
        candidates.push(build(Origin::Chosen, Some(chosen)));
        if !pupils.intersects(draft.addressees.excluded) {
            candidates.push(build(Origin::School, Some(pupils)));
        }
        let mentions = &self.scorer.group_mentions;
        let start = self.next_mention.saturating_sub(EARLIER_MENTION_COUNT);
        let end = (self.next_mention + LATER_MENTION_COUNT).min(mentions.len());
        for index in (0..start.min(OPENING_MENTION_COUNT)).chain(start..end) {
            if !self.is_ruled_out(&mentions[index]) {
                let children = mentions[index].find_children(document, draft);
                candidates.push(build(Origin::Group(index), Some(children)));
            }
        }
        candidates.push(build(Origin::Unlisted, None));
        candidates
    }

    /// Whether the text says that the item is not for `mention`: "Separately, ...", "all other classes".
    fn is_ruled_out(&self, mention: &GroupMention) -> bool {
        let (document, draft) = (self.scorer.document, self.draft);
        let is_earlier_topic = mention.sentence < draft.sentence
            && document.sentences[mention.sentence].role == Role::Prose
            && changes_topic(document, draft.sentence);
        is_earlier_topic || mention.children.intersects(draft.addressees.excluded)
    }

    pub fn visit_features(&self, candidate: &Candidate, mut visit: impl FnMut(AudienceFeature)) {
        let pupils = self.scorer.document.get_pupils();
        let children = candidate.children.unwrap_or_default();
        match candidate.origin {
            Origin::Chosen => {
                let coverage = match children {
                    _ if children == pupils => Coverage::All,
                    _ if children.is_empty() => Coverage::None,
                    _ => Coverage::Some,
                };
                let source = self.find_source();
                visit(AudienceFeature::Chosen(source, coverage));
                visit(AudienceFeature::ChosenFor(source, self.class));
            }
            Origin::Unlisted => {
                let pupil_count = find_bucket(pupils.count(), &PUPIL_COUNT_LIMITS);
                visit(AudienceFeature::Unlisted(self.find_source()));
                visit(AudienceFeature::UnlistedAmong(pupil_count));
            }
            Origin::School => self.visit_school_features(visit),
            Origin::Group(index) => {
                let sentence = self.scorer.group_mentions[index].sentence;
                let relation = find_relation(self.scorer.document, self.draft, sentence);
                for property in self.list_properties(index, children) {
                    visit(AudienceFeature::Group(property));
                    visit(AudienceFeature::GroupAt(relation, property));
                }
                self.visit_wording_features(sentence, visit);
            }
        }
    }

    /// Returns where the text names the group that the rules chose.
    fn find_source(&self) -> Option<Relation> {
        let document = self.scorer.document;
        let sentence = document.find_sentence(self.draft.addressees.label.as_ref()?.start);
        Some(find_relation(document, self.draft, sentence))
    }

    fn visit_school_features(&self, mut visit: impl FnMut(AudienceFeature)) {
        let (document, draft) = (self.scorer.document, self.draft);
        let role = document.sentences[draft.sentence].role;
        visit(AudienceFeature::School(self.class, role));
        for stem in list_stems(self.title) {
            visit(AudienceFeature::SchoolForStem(stem));
        }
        for tag in draft.name.tags.list_names() {
            visit(AudienceFeature::SchoolForName(tag));
        }
        let clause_tags = document.tokens[draft.clause.clone()].collect_tags();
        for tag in clause_tags.list_names() {
            visit(AudienceFeature::SchoolForClause(tag));
        }
    }

    /// Visits the properties of the mention in `sentence` that do not depend on the item.
    fn visit_wording_features(&self, sentence: usize, mut visit: impl FnMut(AudienceFeature)) {
        let document = self.scorer.document;
        for tag in document.sentences[sentence].tags.list_names() {
            visit(AudienceFeature::GroupTag(tag));
        }
        let words = document.get_words(sentence);
        let first_group =
            (0..words.len()).find_map(|index| Some((index, words[index].as_group()?)));
        if let Some((index, group)) = first_group {
            visit(AudienceFeature::GroupKind(group.kind));
            visit(AudienceFeature::GroupFollows(Stem::from_neighbour(
                words.before(index, 1),
            )));
            visit(AudienceFeature::GroupPrecedes(Stem::from_neighbour(
                words.at(index + 1),
            )));
        }
    }

    /// Lists the properties of the mention at `index`, which offers `children`, whose weight depends on its relation.
    fn list_properties(&self, index: usize, children: ChildSet) -> [GroupProperty; 9] {
        let mention = &self.scorer.group_mentions[index];
        let (document, draft) = (self.scorer.document, self.draft);
        let (own, other) = (
            &document.sentences[draft.sentence],
            &document.sentences[mention.sentence],
        );
        let paragraph_distance = own.paragraph.abs_diff(other.paragraph);
        [
            GroupProperty::Bias,
            GroupProperty::IsInOpening(mention.is_in_opening),
            GroupProperty::HasDate(other.has(Tag::DATE)),
            GroupProperty::HasNoChild(children.is_empty()),
            GroupProperty::Roles(other.role, own.role),
            GroupProperty::ItemCount(find_bucket(self.scorer.drafts.len(), &ITEM_COUNT_LIMITS)),
            GroupProperty::ParagraphDistance(find_bucket(
                paragraph_distance,
                &PARAGRAPH_DISTANCE_LIMITS,
            )),
            GroupProperty::ItemsBetween(self.count_items_between(mention.sentence)),
            GroupProperty::GroupsBetween(self.count_groups_between(index, children)),
        ]
    }

    fn count_items_between(&self, sentence: usize) -> Bucket {
        let own = self.draft.sentence;
        let between = own.min(sentence) + 1..own.max(sentence);
        let others = get_neighbours(self.scorer.drafts, own).iter();
        let item_count = others
            .filter(|other| between.contains(&other.sentence))
            .count();
        find_bucket(item_count, &SMALL_COUNT_LIMITS)
    }

    /// Counts the mentions between the one at `index` and the item that have other children than `children`.
    fn count_groups_between(&self, index: usize, children: ChildSet) -> Bucket {
        let between = if index < self.next_mention {
            index + 1..self.next_mention
        } else {
            self.next_mention..index
        };
        let mentions = self.scorer.group_mentions[between].iter();
        let group_count = mentions
            .take(EARLIER_MENTION_COUNT)
            .filter(|other| other.sentence != self.draft.sentence && other.children != children)
            .count();
        find_bucket(group_count, &SMALL_COUNT_LIMITS)
    }
}
