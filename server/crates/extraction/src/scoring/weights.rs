//! The weight of each feature, as stored in `weights.jsonl`.

use std::sync::LazyLock;

use rustc_hash::FxHashMap;

use super::audience::AudienceWeights;
use super::feature::{Feature, ItemClass, ItemFeature, Purpose, WordClass, WordFeature, Zone};
use super::stem::Stem;
use crate::calendar::Basis;
use crate::segment::Role;
use crate::vocabulary::Tag;

const PURPOSE_COUNT: usize = Purpose::Request as usize + 1;
const ZONE_COUNT: usize = Zone::Elsewhere as usize + 1;
pub(super) const ROLE_COUNT: usize = Role::Boilerplate as usize + 1;
const WORD_CLASS_COUNT: usize = WordClass::Unknown as usize + 1;
pub(super) const ITEM_CLASS_COUNT: usize = ItemClass::Todo as usize + 1;
const ITEM_VARIANT_COUNT: usize = 23;
const MAX_BUCKET_COUNT: usize = 8;

static TRAINED: LazyLock<Weights> = LazyLock::new(|| parse_trained_entries().collect());

pub(super) fn parse_trained_entries() -> impl Iterator<Item = (Feature, f32)> {
    include_str!("../../weights.jsonl").lines().map(|line| {
        serde_json::from_str(line).expect("a line of weights.jsonl is [feature, weight]")
    })
}

/// A feature that has no entry has a weight of 0.
#[derive(Debug, Default)]
pub struct Weights {
    pub(super) words: WordWeights,
    items: [ItemWeights; ITEM_CLASS_COUNT],
    title_stems: FxHashMap<Stem, f32>,
    pub(super) audiences: AudienceWeights,
}

impl Weights {
    pub fn get_trained() -> &'static Self {
        &TRAINED
    }

    pub(super) fn get_item_weights(&self, class: ItemClass) -> &ItemWeights {
        &self.items[class as usize]
    }

    pub(super) fn get_title_weight(&self, stem: Stem) -> f32 {
        self.title_stems.get(&stem).copied().unwrap_or_default()
    }
}

impl FromIterator<(Feature, f32)> for Weights {
    fn from_iter<I: IntoIterator<Item = (Feature, f32)>>(entries: I) -> Self {
        let mut weights = Self::default();
        for (feature, weight) in entries {
            match feature {
                Feature::Word(feature) => weights.words.add(feature, weight),
                Feature::ItemOf(class, feature) => {
                    weights.items[class as usize].add(feature, weight)
                }
                Feature::TitleStem(stem) => *weights.title_stems.entry(stem).or_default() += weight,
                Feature::Audience(feature) => weights.audiences.add(feature, weight),
                Feature::Item(feature) => {
                    for class_weights in &mut weights.items {
                        class_weights.add(feature, weight);
                    }
                }
            }
        }
        weights
    }
}

/// One table for each variant of `WordFeature`, indexed by the variant's fields in their order.
#[derive(Debug, Default)]
pub struct WordWeights {
    /// The sum of the weights of `Stem`, `StemFor` and `StemIn`.
    stems: FxHashMap<Stem, [[f32; 2]; PURPOSE_COUNT]>,
    follows: FxHashMap<Stem, f32>,
    precedes: FxHashMap<Stem, f32>,
    classes: [[[f32; WORD_CLASS_COUNT]; ZONE_COUNT]; PURPOSE_COUNT],
    zones: [[[[f32; WORD_CLASS_COUNT]; ROLE_COUNT]; ZONE_COUNT]; PURPOSE_COUNT],
    repeats: [[f32; ZONE_COUNT]; PURPOSE_COUNT],
    sentence_distances: [[[[f32; MAX_BUCKET_COUNT]; ROLE_COUNT]; ZONE_COUNT]; PURPOSE_COUNT],
    events_between: [[[f32; MAX_BUCKET_COUNT]; ZONE_COUNT]; PURPOSE_COUNT],
    before_date: [[[f32; MAX_BUCKET_COUNT]; ROLE_COUNT]; PURPOSE_COUNT],
    after_date: [[[f32; MAX_BUCKET_COUNT]; ROLE_COUNT]; PURPOSE_COUNT],
}

impl WordWeights {
    /// Once inlined, a known variant of `feature` costs one look-up.
    #[inline(always)]
    pub fn get(&self, feature: WordFeature) -> f32 {
        match feature {
            // The weight of `StemIn` includes these.
            WordFeature::Stem(_) | WordFeature::StemFor(..) => 0.0,
            WordFeature::StemIn(purpose, is_in_clause, stem) => {
                self.stems.get(&stem).map_or(0.0, |sums| {
                    sums[purpose as usize][usize::from(is_in_clause)]
                })
            }
            WordFeature::SentenceDistance(purpose, zone, role, bucket) => {
                self.sentence_distances[purpose as usize][zone as usize][role as usize]
                    [bucket as usize]
            }
            WordFeature::EventsBetween(purpose, zone, bucket) => {
                self.events_between[purpose as usize][zone as usize][bucket as usize]
            }
            WordFeature::Follows(stem) => self.follows.get(&stem).copied().unwrap_or_default(),
            WordFeature::Precedes(stem) => self.precedes.get(&stem).copied().unwrap_or_default(),
            WordFeature::Class(purpose, zone, class) => {
                self.classes[purpose as usize][zone as usize][class as usize]
            }
            WordFeature::Zone(purpose, zone, role, class) => {
                self.zones[purpose as usize][zone as usize][role as usize][class as usize]
            }
            WordFeature::RepeatedIn(purpose, zone) => self.repeats[purpose as usize][zone as usize],
            WordFeature::TokensBeforeDate(purpose, role, bucket) => {
                self.before_date[purpose as usize][role as usize][bucket as usize]
            }
            WordFeature::TokensAfterDate(purpose, role, bucket) => {
                self.after_date[purpose as usize][role as usize][bucket as usize]
            }
        }
    }

    fn add(&mut self, feature: WordFeature, weight: f32) {
        let entry = match feature {
            WordFeature::Stem(stem) => {
                for sum in self.stems.entry(stem).or_default().as_flattened_mut() {
                    *sum += weight;
                }
                return;
            }
            WordFeature::StemFor(purpose, stem) => {
                for sum in &mut self.stems.entry(stem).or_default()[purpose as usize] {
                    *sum += weight;
                }
                return;
            }
            WordFeature::StemIn(purpose, is_in_clause, stem) => {
                &mut self.stems.entry(stem).or_default()[purpose as usize]
                    [usize::from(is_in_clause)]
            }
            WordFeature::SentenceDistance(purpose, zone, role, bucket) => {
                &mut self.sentence_distances[purpose as usize][zone as usize][role as usize]
                    [bucket as usize]
            }
            WordFeature::EventsBetween(purpose, zone, bucket) => {
                &mut self.events_between[purpose as usize][zone as usize][bucket as usize]
            }
            WordFeature::Follows(stem) => self.follows.entry(stem).or_default(),
            WordFeature::Precedes(stem) => self.precedes.entry(stem).or_default(),
            WordFeature::Class(purpose, zone, class) => {
                &mut self.classes[purpose as usize][zone as usize][class as usize]
            }
            WordFeature::Zone(purpose, zone, role, class) => {
                &mut self.zones[purpose as usize][zone as usize][role as usize][class as usize]
            }
            WordFeature::RepeatedIn(purpose, zone) => {
                &mut self.repeats[purpose as usize][zone as usize]
            }
            WordFeature::TokensBeforeDate(purpose, role, bucket) => {
                &mut self.before_date[purpose as usize][role as usize][bucket as usize]
            }
            WordFeature::TokensAfterDate(purpose, role, bucket) => {
                &mut self.after_date[purpose as usize][role as usize][bucket as usize]
            }
        };
        *entry += weight;
    }
}

/// For one class of item, the sum of each feature's weights as `Feature::Item` and `Feature::ItemOf`.
#[derive(Debug)]
pub struct ItemWeights(Box<[[f32; Tag::CAPACITY]; ITEM_VARIANT_COUNT]>);

impl Default for ItemWeights {
    fn default() -> Self {
        Self(Box::new([[0.0; Tag::CAPACITY]; ITEM_VARIANT_COUNT]))
    }
}

impl ItemWeights {
    #[inline(always)]
    pub fn get(&self, feature: ItemFeature) -> f32 {
        let (row, column) = locate_item_feature(feature);
        self.0[row][column]
    }

    fn add(&mut self, feature: ItemFeature, weight: f32) {
        let (row, column) = locate_item_feature(feature);
        self.0[row][column] += weight;
    }
}

/// Returns a row for the variant of `feature`, and a column for the values of its fields.
#[inline(always)]
fn locate_item_feature(feature: ItemFeature) -> (usize, usize) {
    match feature {
        ItemFeature::Bias => (0, 0),
        ItemFeature::KnownLetter => (1, 0),
        ItemFeature::Support(support) => (2, support as usize),
        ItemFeature::SentenceRole(role) => (3, role as usize),
        ItemFeature::DateBasis(basis) => (4, locate_basis(basis)),
        ItemFeature::DaysAhead(bucket) => (5, bucket.into()),
        ItemFeature::LetterKind(kind) => (6, kind as usize),
        ItemFeature::ClauseLength(bucket) => (7, bucket.into()),
        ItemFeature::SentenceCount(bucket) => (8, bucket.into()),
        ItemFeature::TitleRating(bucket) => (9, bucket.into()),
        ItemFeature::TitleZone(zone) => (10, zone as usize),
        ItemFeature::MissedKeyword(bucket) => (11, bucket.into()),
        ItemFeature::TitleLength(bucket) => (12, bucket.into()),
        ItemFeature::DateCount(bucket) => (13, bucket.into()),
        ItemFeature::NameTag(tag) => (14, tag as usize),
        ItemFeature::ClauseTag(tag) => (15, tag as usize),
        ItemFeature::LetterTag(tag) => (16, tag as usize),
        ItemFeature::Flag(flag) => (17, flag as usize),
        ItemFeature::Time(source, bucket) => {
            (18, source as usize * MAX_BUCKET_COUNT + usize::from(bucket))
        }
        ItemFeature::Amount(source, bucket) => {
            (19, source as usize * MAX_BUCKET_COUNT + usize::from(bucket))
        }
        ItemFeature::OpeningRole(role) => (20, role as usize),
        ItemFeature::TodayRole(role) => (21, role as usize),
        ItemFeature::TitleTopic(zone) => (22, zone as usize),
    }
}

fn locate_basis(basis: Basis) -> usize {
    match basis {
        Basis::Calendar => 0,
        Basis::Week => 1,
        Basis::Weekday => 2,
        Basis::QualifiedWeekday => 3,
        Basis::Relative => 4,
        Basis::Anchored => 5,
        Basis::Weekly { interval_weeks } => {
            (6 + usize::from(interval_weeks)).min(Tag::CAPACITY - 1)
        }
    }
}

pub fn to_probability(logit: f32) -> f32 {
    1.0 / (1.0 + (-logit).exp())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn each_trained_item_feature_has_the_sum_of_its_two_weights() {
        let entries: FxHashMap<Feature, f32> = parse_trained_entries().collect();
        let get_entry = |feature| entries.get(&feature).copied().unwrap_or_default();
        for feature in entries.keys() {
            if let Feature::ItemOf(class, feature) = *feature {
                assert_eq!(
                    TRAINED.get_item_weights(class).get(feature),
                    get_entry(Feature::Item(feature)) + get_entry(Feature::ItemOf(class, feature)),
                    "{class:?} {feature:?}"
                );
            }
        }
    }
}
