//! The properties of a candidate audience that have a weight.

use serde::{Deserialize, Serialize};

use crate::entity::GroupKind;
use crate::scoring::Stem;
use crate::scoring::feature::{Bucket, ItemClass};
use crate::segment::Role;
use crate::vocabulary::TagName;

/// Each variant describes one origin of candidate. An `Option<Relation>` is where the text names the
/// group that the rules chose.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum AudienceFeature {
    /// The children that the rules chose.
    Chosen(Option<Relation>, Coverage),
    ChosenFor(Option<Relation>, ItemClass),
    /// Set only in training, on the letters that the rules were written for.
    ChosenInKnownLetter,
    /// Every child at the letter's school.
    School(ItemClass, Role),
    SchoolForStem(Stem),
    SchoolForName(TagName),
    SchoolForClause(TagName),
    /// Children that no other candidate stands for.
    Unlisted(Option<Relation>),
    /// With how many children the household has at the letter's school.
    UnlistedAmong(Bucket),
    /// A property of a sentence that names children.
    Group(GroupProperty),
    /// What a property adds for one relation, beyond its weight for all.
    GroupAt(Relation, GroupProperty),
    GroupKind(GroupKind),
    GroupTag(TagName),
    /// The token before the sentence's first group.
    GroupFollows(Stem),
    /// The token after it.
    GroupPrecedes(Stem),
}

/// A property of a sentence that names children, whose meaning depends on where the item stands.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum GroupProperty {
    Bias,
    IsInOpening(bool),
    HasDate(bool),
    HasNoChild(bool),
    /// The roles of the sentence and of the item's sentence.
    Roles(Role, Role),
    ItemCount(Bucket),
    ParagraphDistance(Bucket),
    ItemsBetween(Bucket),
    /// How many sentences between the two name other children.
    GroupsBetween(Bucket),
}

/// Where a sentence that names children stands, relative to an item.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Relation {
    Clause,
    /// Another clause of the item's sentence.
    Sentence,
    Subject,
    Salutation,
    Boilerplate,
    /// The heading directly above the item.
    Heading,
    EarlierHeading,
    LaterHeading,
    EarlierInParagraph,
    EarlierInSection,
    Earlier,
    LaterInParagraph,
    LaterInSection,
    Later,
}

/// How many of the household's children at the letter's school an item is for.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Coverage {
    None,
    Some,
    All,
}
