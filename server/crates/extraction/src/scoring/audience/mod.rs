//! Estimates the probability that an item has the right children.
//!
//! The candidates are the children that the rules chose, the whole school, the children of each
//! nearby sentence that names some, and any others. A softmax shares the probability among them.

mod feature;
mod mention;

use self::feature::{Coverage, Relation};
use self::mention::find_relation;
use super::Scorer;
use super::feature::{Bucket, ItemClass, find_bucket};
use super::stem::{Stem, list_stems};
use crate::audience::{ChildSet, changes_topic};
use crate::draft::{Draft, get_neighbours};
use crate::segment::Role;
use crate::token::TokenSlice;
use crate::vocabulary::Tag;

pub use feature::{AudienceFeature, GroupProperty};
pub use mention::{GroupMention, list_group_mentions};

/// The first mentions of a letter are candidates for every item, and so are these many on each side of it.
const OPENING_MENTION_COUNT: usize = 2;
const EARLIER_MENTION_COUNT: usize = 5;
const LATER_MENTION_COUNT: usize = 4;
const PUPIL_COUNT_LIMITS: [u32; 2] = [2, 3];
const ITEM_COUNT_LIMITS: [usize; 3] = [2, 4, 7];
const PARAGRAPH_DISTANCE_LIMITS: [usize; 4] = [1, 2, 3, 5];
const SMALL_COUNT_LIMITS: [usize; 2] = [1, 2];

#[derive(Clone, Copy)]
pub(super) enum Candidate {
    Chosen,
    School,
    Unlisted,
    /// An index into `Scorer::group_mentions`.
    Group(usize),
}

/// An item whose candidates are being rated.
pub(super) struct AudienceRater<'a> {
    scorer: &'a Scorer<'a>,
    draft: &'a Draft,
    title: &'a str,
    class: ItemClass,
    /// Where the text names the group that the rules chose.
    source: Option<Relation>,
    /// The index of the first of `Scorer::group_mentions` that is not before the item's sentence.
    next_mention: usize,
}

impl<'a> AudienceRater<'a> {
    pub fn new(scorer: &'a Scorer, draft: &'a Draft, title: &'a str, class: ItemClass) -> Self {
        let document = scorer.document;
        let label = draft.addressees.label.as_ref();
        Self {
            scorer,
            draft,
            title,
            class,
            source: label
                .map(|label| find_relation(document, draft, document.find_sentence(label.start))),
            next_mention: scorer
                .group_mentions
                .partition_point(|mention| mention.sentence < draft.sentence),
        }
    }

    /// Returns the probability of the children that the rules chose.
    pub fn rate_children(&self) -> f32 {
        let (mut chosen_odds, mut total_odds) = (0.0, 0.0);
        for candidate in self.list_candidates() {
            let mut logit = 0.0;
            let children = self.visit_features(candidate, |feature| {
                logit += self.scorer.weights.get_audience_weight(feature);
            });
            let odds = f32::exp(logit);
            total_odds += odds;
            if children == Some(self.draft.addressees.children) {
                chosen_odds += odds;
            }
        }
        chosen_odds / total_odds
    }

    pub fn list_candidates(&self) -> impl Iterator<Item = Candidate> {
        let start = self.next_mention.saturating_sub(EARLIER_MENTION_COUNT);
        let end = (self.next_mention + LATER_MENTION_COUNT).min(self.scorer.group_mentions.len());
        let mentions = (0..start.min(OPENING_MENTION_COUNT))
            .chain(start..end)
            .filter(|&index| !self.is_ruled_out(&self.scorer.group_mentions[index]));
        let pupils = self.scorer.document.get_pupils();
        let school =
            (!pupils.intersects(self.draft.addressees.excluded)).then_some(Candidate::School);
        [Candidate::Chosen, Candidate::Unlisted]
            .into_iter()
            .chain(school)
            .chain(mentions.map(Candidate::Group))
    }

    /// Whether the text says that the item is not for `mention`: "Separately, ...", "all other classes".
    fn is_ruled_out(&self, mention: &GroupMention) -> bool {
        let (document, draft) = (self.scorer.document, self.draft);
        let is_earlier_topic = mention.sentence < draft.sentence
            && document.sentences[mention.sentence].role == Role::Prose
            && changes_topic(document, draft.sentence);
        is_earlier_topic || mention.children.intersects(draft.addressees.excluded)
    }

    /// Returns the children of `candidate`, which are `None` for `Candidate::Unlisted`.
    pub fn visit_features(
        &self,
        candidate: Candidate,
        mut visit: impl FnMut(AudienceFeature),
    ) -> Option<ChildSet> {
        let pupils = self.scorer.document.get_pupils();
        match candidate {
            Candidate::Chosen => {
                let children = self.draft.addressees.children;
                let coverage = match children {
                    _ if children == pupils => Coverage::All,
                    _ if children.is_empty() => Coverage::None,
                    _ => Coverage::Some,
                };
                visit(AudienceFeature::Chosen(self.source, coverage));
                visit(AudienceFeature::ChosenFor(self.source, self.class));
                Some(children)
            }
            Candidate::School => {
                self.visit_school_features(visit);
                Some(pupils)
            }
            Candidate::Unlisted => {
                let pupil_count = find_bucket(pupils.count(), &PUPIL_COUNT_LIMITS);
                visit(AudienceFeature::Unlisted(self.source));
                visit(AudienceFeature::UnlistedAmong(pupil_count));
                None
            }
            Candidate::Group(index) => Some(self.visit_group_features(index, visit)),
        }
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

    /// Returns the children of the mention at `index`.
    fn visit_group_features(
        &self,
        index: usize,
        mut visit: impl FnMut(AudienceFeature),
    ) -> ChildSet {
        let (document, draft) = (self.scorer.document, self.draft);
        let mention = self.scorer.group_mentions[index].narrow_to(document, draft);
        let relation = find_relation(document, draft, mention.sentence);
        for property in self.list_properties(index, &mention) {
            visit(AudienceFeature::Group(property));
            visit(AudienceFeature::GroupAt(relation, property));
        }
        for tag in document.sentences[mention.sentence].tags.list_names() {
            visit(AudienceFeature::Group(GroupProperty::Tag(tag)));
        }
        if let Some(token) = mention.group_token
            && let Some(group) = document.tokens[token].as_group()
        {
            let words = document.get_words(mention.sentence);
            let offset = token - document.sentences[mention.sentence].tokens.start;
            for property in [
                GroupProperty::Kind(group.kind),
                GroupProperty::Follows(Stem::from_neighbour(words.before(offset, 1))),
                GroupProperty::Precedes(Stem::from_neighbour(words.at(offset + 1))),
            ] {
                visit(AudienceFeature::Group(property));
            }
        }
        mention.children
    }

    /// Lists the properties of `mention`, which is at `index`, whose weight depends on its relation.
    fn list_properties(&self, index: usize, mention: &GroupMention) -> [GroupProperty; 10] {
        let (document, draft) = (self.scorer.document, self.draft);
        let (own, other) = (
            &document.sentences[draft.sentence],
            &document.sentences[mention.sentence],
        );
        let mut earlier = document.sentences[..mention.sentence].iter().rev();
        let shared_word_count = draft
            .name
            .count_shared_words(&document.text, document.get_words(mention.sentence));
        let paragraph_distance = own.paragraph.abs_diff(other.paragraph);
        [
            GroupProperty::Bias,
            GroupProperty::IsInOpening(earlier.all(|sentence| sentence.role != Role::Prose)),
            GroupProperty::HasDate(other.has(Tag::DATE)),
            GroupProperty::HasNoChild(mention.children.is_empty()),
            GroupProperty::Roles(other.role, own.role),
            GroupProperty::ItemCount(find_bucket(self.scorer.drafts.len(), &ITEM_COUNT_LIMITS)),
            GroupProperty::SharedWords(find_bucket(shared_word_count, &SMALL_COUNT_LIMITS)),
            GroupProperty::ParagraphDistance(find_bucket(
                paragraph_distance,
                &PARAGRAPH_DISTANCE_LIMITS,
            )),
            GroupProperty::ItemsBetween(self.count_items_between(mention.sentence)),
            GroupProperty::GroupsBetween(self.count_groups_between(index, mention.children)),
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
