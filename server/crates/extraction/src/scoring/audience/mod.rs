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
use super::stem::Stem;
use crate::audience::{ChildSet, changes_topic};
use crate::document::Document;
use crate::draft::{Draft, get_neighbours};
use crate::segment::Role;
use crate::token::TokenSlice;
use crate::vocabulary::Tag;

pub use feature::AudienceFeature;
pub use mention::{GroupMention, list_group_mentions};
pub use weights::AudienceWeights;

/// How many mentions at the start of a letter are candidates for every item.
const OPENING_MENTION_COUNT: usize = 2;
/// How many mentions before an item's sentence are its candidates.
const EARLIER_MENTION_COUNT: usize = 5;
/// How many mentions in or after an item's sentence are its candidates.
const LATER_MENTION_COUNT: usize = 4;
const PUPIL_COUNT_LIMITS: [u32; 2] = [2, 3];
const ITEM_COUNT_LIMITS: [usize; 3] = [2, 4, 7];
const PARAGRAPH_DISTANCE_LIMITS: [usize; 4] = [1, 2, 3, 5];
const BETWEEN_COUNT_LIMITS: [usize; 2] = [1, 2];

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
    title_stems: &'a [Stem],
    class: ItemClass,
    /// The drafts near `draft`, itself included.
    neighbours: &'a [Draft],
    /// Where the text names the group that the rules chose.
    source: Option<Relation>,
    /// The index of the first of `Scorer::group_mentions` that is not before the item's sentence.
    next_mention: usize,
}

impl<'a> AudienceRater<'a> {
    pub fn new(
        scorer: &'a Scorer,
        draft: &'a Draft,
        title_stems: &'a [Stem],
        class: ItemClass,
    ) -> Self {
        Self {
            scorer,
            draft,
            title_stems,
            class,
            neighbours: get_neighbours(scorer.drafts, draft.sentence),
            source: find_source(scorer.document, draft),
            next_mention: scorer
                .group_mentions
                .partition_point(|mention| mention.sentence < draft.sentence),
        }
    }

    /// Returns the probability of the children that the rules chose.
    pub fn rate_children(&self) -> f32 {
        let (mut chosen_odds, mut other_odds) = (0.0, 0.0);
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
                other_odds += f32::exp(logit);
            }
        }
        chosen_odds / (chosen_odds + other_odds)
    }

    /// Lists the candidates, the chosen one first.
    pub fn list_candidates(&self) -> SmallVec<[Candidate; 16]> {
        let (document, draft) = (self.scorer.document, self.draft);
        let (chosen, pupils) = (draft.addressees.children, document.get_pupils());
        let mut candidates = SmallVec::new();
        let mut add_candidate = |origin, children| candidates.push(Candidate { origin, children });
        add_candidate(Origin::Chosen, Some(chosen));
        if !pupils.intersects(draft.addressees.excluded) {
            add_candidate(Origin::School, Some(pupils));
        }
        let mentions = &self.scorer.group_mentions;
        let start = self.next_mention.saturating_sub(EARLIER_MENTION_COUNT);
        let end = (self.next_mention + LATER_MENTION_COUNT).min(mentions.len());
        for index in (0..start.min(OPENING_MENTION_COUNT)).chain(start..end) {
            if !self.is_excluded(&mentions[index]) {
                let children = mentions[index].find_children(document, draft);
                add_candidate(Origin::Group(index), Some(children));
            }
        }
        add_candidate(Origin::Unlisted, None);
        candidates
    }

    /// Whether the text says that the item is not for `mention`: "Separately, ...", "all other classes".
    fn is_excluded(&self, mention: &GroupMention) -> bool {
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
                visit(AudienceFeature::Chosen(self.source, coverage));
                visit(AudienceFeature::ChosenFor(self.source, self.class));
            }
            Origin::Unlisted => {
                let pupil_count = find_bucket(pupils.count(), &PUPIL_COUNT_LIMITS);
                visit(AudienceFeature::Unlisted(self.source));
                visit(AudienceFeature::UnlistedAmong(pupil_count));
            }
            Origin::School => self.visit_school_features(visit),
            Origin::Group(index) => self.visit_group_features(index, children, visit),
        }
    }

    fn visit_school_features(&self, mut visit: impl FnMut(AudienceFeature)) {
        let (document, draft) = (self.scorer.document, self.draft);
        let role = document.sentences[draft.sentence].role;
        visit(AudienceFeature::School(self.class, role));
        for &stem in self.title_stems {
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

    /// Visits the features of the mention at `index`, which offers `children`.
    fn visit_group_features(
        &self,
        index: usize,
        children: ChildSet,
        mut visit: impl FnMut(AudienceFeature),
    ) {
        let (document, mention) = (self.scorer.document, &self.scorer.group_mentions[index]);
        let relation = find_relation(document, self.draft, mention.sentence);
        self.visit_properties(
            index,
            children,
            #[inline(always)]
            |property| {
                visit(AudienceFeature::Group(property));
                visit(AudienceFeature::GroupAt(relation, property));
            },
        );
        for tag in document.sentences[mention.sentence].tags.list_names() {
            visit(AudienceFeature::GroupTag(tag));
        }
        if let Some(group) = &mention.first_group {
            visit(AudienceFeature::GroupKind(group.kind));
            visit(AudienceFeature::GroupFollows(group.previous_stem));
            visit(AudienceFeature::GroupPrecedes(group.next_stem));
        }
    }

    /// Visits the properties of the mention at `index` whose weights depend on its relation.
    fn visit_properties(
        &self,
        index: usize,
        children: ChildSet,
        mut visit: impl FnMut(GroupProperty),
    ) {
        let mention = &self.scorer.group_mentions[index];
        let sentences = &self.scorer.document.sentences;
        let (own, other) = (
            &sentences[self.draft.sentence],
            &sentences[mention.sentence],
        );
        let item_count = find_bucket(self.scorer.drafts.len(), &ITEM_COUNT_LIMITS);
        let distance = find_bucket(
            own.paragraph.abs_diff(other.paragraph),
            &PARAGRAPH_DISTANCE_LIMITS,
        );
        let items_between = self.count_items_between(mention.sentence);
        let groups_between = self.count_groups_between(index, children);
        visit(GroupProperty::Bias);
        visit(GroupProperty::IsInOpening(mention.is_in_opening));
        visit(GroupProperty::HasDate(other.has(Tag::DATE)));
        visit(GroupProperty::HasNoChild(children.is_empty()));
        visit(GroupProperty::Roles(other.role, own.role));
        visit(GroupProperty::ItemCount(item_count));
        visit(GroupProperty::ParagraphDistance(distance));
        visit(GroupProperty::ItemsBetween(items_between));
        visit(GroupProperty::GroupsBetween(groups_between));
    }

    /// Counts the items between `sentence` and this item.
    fn count_items_between(&self, sentence: usize) -> Bucket {
        let own = self.draft.sentence;
        let between = own.min(sentence) + 1..own.max(sentence);
        let item_count = self
            .neighbours
            .iter()
            .filter(|other| between.contains(&other.sentence))
            .count();
        find_bucket(item_count, &BETWEEN_COUNT_LIMITS)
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
        find_bucket(group_count, &BETWEEN_COUNT_LIMITS)
    }
}

/// Returns where the text names the group that the rules chose for `draft`.
fn find_source(document: &Document, draft: &Draft) -> Option<Relation> {
    let sentence = document.find_sentence(draft.addressees.label.as_ref()?.start);
    Some(find_relation(document, draft, sentence))
}
