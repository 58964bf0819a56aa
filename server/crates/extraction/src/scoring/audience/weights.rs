//! Stores the weights of the features of candidate audiences.

use rustc_hash::FxHashMap;

use super::feature::{AudienceFeature, Coverage, GroupProperty, Relation};
use crate::scoring::Stem;
use crate::scoring::weights::{ITEM_CLASS_COUNT, ROLE_COUNT};
use crate::vocabulary::Tag;

const RELATION_COUNT: usize = Relation::Later as usize + 1;
const COVERAGE_COUNT: usize = Coverage::All as usize + 1;
const TABLE_ROW_COUNT: usize = 10;
const STEM_MAP_COUNT: usize = 3;
const PROPERTY_ROW_COUNT: usize = 9;

/// A feature that has no entry has a weight of 0.
#[derive(Debug)]
pub struct AudienceWeights {
    table: Box<[[f32; Tag::CAPACITY]; TABLE_ROW_COUNT]>,
    stem_maps: [FxHashMap<Stem, f32>; STEM_MAP_COUNT],
    /// For each relation, the sum of each property's weights as `Group` and `GroupAt`.
    properties: Box<[[[f32; ROLE_COUNT * ROLE_COUNT]; PROPERTY_ROW_COUNT]; RELATION_COUNT]>,
}

/// Where the weight of a feature is stored.
enum Address {
    Table {
        row: usize,
        column: usize,
    },
    StemMap(usize, Stem),
    /// `None` stands for every relation.
    Property(Option<Relation>, GroupProperty),
}

impl Default for AudienceWeights {
    fn default() -> Self {
        Self {
            table: Box::new([[0.0; _]; _]),
            stem_maps: Default::default(),
            properties: Box::new([[[0.0; _]; _]; _]),
        }
    }
}

impl AudienceWeights {
    /// Once inlined, a known variant of `feature` costs one look-up.
    #[inline(always)]
    pub fn get(&self, feature: AudienceFeature) -> f32 {
        match locate_feature(feature) {
            Address::Table { row, column } => self.table[row][column],
            Address::StemMap(index, stem) => self.stem_maps[index]
                .get(&stem)
                .copied()
                .unwrap_or_default(),
            // The weight of `GroupAt` includes this.
            Address::Property(None, _) => 0.0,
            Address::Property(Some(relation), property) => {
                let (row, column) = locate_property(property);
                self.properties[relation as usize][row][column]
            }
        }
    }

    pub fn add(&mut self, feature: AudienceFeature, weight: f32) {
        match locate_feature(feature) {
            Address::Table { row, column } => self.table[row][column] += weight,
            Address::StemMap(index, stem) => {
                *self.stem_maps[index].entry(stem).or_default() += weight
            }
            Address::Property(relation, property) => {
                let (row, column) = locate_property(property);
                let relations = relation.map_or(0..RELATION_COUNT, |relation| {
                    relation as usize..relation as usize + 1
                });
                for table in &mut self.properties[relations] {
                    table[row][column] += weight;
                }
            }
        }
    }
}

#[inline(always)]
fn locate_feature(feature: AudienceFeature) -> Address {
    let to_index =
        |source: Option<Relation>| source.map_or(RELATION_COUNT, |relation| relation as usize);
    let (row, column) = match feature {
        AudienceFeature::SchoolForStem(stem) => return Address::StemMap(0, stem),
        AudienceFeature::GroupFollows(stem) => return Address::StemMap(1, stem),
        AudienceFeature::GroupPrecedes(stem) => return Address::StemMap(2, stem),
        AudienceFeature::Group(property) => return Address::Property(None, property),
        AudienceFeature::GroupAt(relation, property) => {
            return Address::Property(Some(relation), property);
        }
        AudienceFeature::Chosen(source, coverage) => {
            (0, to_index(source) * COVERAGE_COUNT + coverage as usize)
        }
        AudienceFeature::ChosenFor(source, class) => {
            (1, to_index(source) * ITEM_CLASS_COUNT + class as usize)
        }
        AudienceFeature::ChosenInKnownLetter => (2, 0),
        AudienceFeature::School(class, role) => (3, class as usize * ROLE_COUNT + role as usize),
        AudienceFeature::SchoolForName(tag) => (4, tag as usize),
        AudienceFeature::SchoolForClause(tag) => (5, tag as usize),
        AudienceFeature::Unlisted(source) => (6, to_index(source)),
        AudienceFeature::UnlistedAmong(bucket) => (7, bucket.into()),
        AudienceFeature::GroupKind(kind) => (8, kind as usize),
        AudienceFeature::GroupTag(tag) => (9, tag as usize),
    };
    Address::Table { row, column }
}

/// Returns a row for the variant of `property`, and a column for the values of its fields.
#[inline(always)]
fn locate_property(property: GroupProperty) -> (usize, usize) {
    match property {
        GroupProperty::Bias => (0, 0),
        GroupProperty::IsInOpening(is_set) => (1, is_set.into()),
        GroupProperty::HasDate(is_set) => (2, is_set.into()),
        GroupProperty::HasNoChild(is_set) => (3, is_set.into()),
        GroupProperty::Roles(role, item_role) => {
            (4, role as usize * ROLE_COUNT + item_role as usize)
        }
        GroupProperty::ItemCount(bucket) => (5, bucket.into()),
        GroupProperty::ParagraphDistance(bucket) => (6, bucket.into()),
        GroupProperty::ItemsBetween(bucket) => (7, bucket.into()),
        GroupProperty::GroupsBetween(bucket) => (8, bucket.into()),
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::scoring::Feature;
    use crate::scoring::weights::{Weights, parse_trained_entries};

    #[test]
    fn no_two_trained_features_share_a_weight() {
        let entries: FxHashMap<Feature, f32> = parse_trained_entries().collect();
        let get_entry = |feature| entries.get(&Feature::Audience(feature)).copied();
        for (feature, weight) in &entries {
            let (feature, expected) = match *feature {
                Feature::Audience(AudienceFeature::Group(_)) => continue,
                Feature::Audience(feature @ AudienceFeature::GroupAt(_, property)) => {
                    let shared = get_entry(AudienceFeature::Group(property));
                    (feature, weight + shared.unwrap_or_default())
                }
                Feature::Audience(feature) => (feature, *weight),
                _ => continue,
            };
            let actual = Weights::get_trained().audiences.get(feature);
            assert_eq!(actual, expected, "{feature:?}");
        }
    }
}
