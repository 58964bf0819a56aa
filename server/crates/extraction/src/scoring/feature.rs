//! The properties of a word or an item that have a weight.

use serde::{Deserialize, Serialize};

use super::audience::AudienceFeature;
use super::stem::Stem;
use crate::LetterKind;
use crate::calendar::Basis;
use crate::draft::Support;
use crate::segment::Role;
use crate::token::Token;
use crate::vocabulary::{Tag, TagName};

/// A count or a distance is given as the index of its range: see `find_bucket`.
pub type Bucket = u8;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Feature {
    Word(WordFeature),
    Item(ItemFeature),
    /// What a feature adds for one class of item, beyond its weight for all.
    ItemOf(ItemClass, ItemFeature),
    /// What a word of the title says of any item.
    TitleStem(Stem),
    Audience(AudienceFeature),
}

/// A property of a candidate keyword.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum WordFeature {
    Stem(Stem),
    StemFor(Purpose, Stem),
    /// With whether the word is in the item's clause.
    StemIn(Purpose, bool, Stem),
    Follows(Stem),
    Precedes(Stem),
    Class(Purpose, Zone, WordClass),
    /// With the role of the item's sentence, and the strongest class of word in its clause.
    Zone(Purpose, Zone, Role, WordClass),
    /// A second zone that has the word.
    RepeatedIn(Purpose, Zone),
    /// How many sentences before the item the word stands.
    SentenceDistance(Purpose, Zone, Role, Bucket),
    /// How many events the text gives between the word and the item.
    EventsBetween(Purpose, Zone, Bucket),
    TokensBeforeDate(Purpose, Role, Bucket),
    TokensAfterDate(Purpose, Role, Bucket),
}

/// A property of an item.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum ItemFeature {
    Bias,
    /// Set only in training, on the letters that the rules were written for.
    KnownLetter,
    Support(Support),
    SentenceRole(Role),
    DateBasis(Basis),
    DaysAhead(Bucket),
    LetterKind(LetterKind),
    ClauseLength(Bucket),
    SentenceCount(Bucket),
    /// The probability that the title has a keyword.
    TitleRating(Bucket),
    /// The zone of the title's best word.
    TitleZone(Zone),
    /// The probability of the best keyword that the title lacks.
    MissedKeyword(Bucket),
    TitleLength(Bucket),
    /// How many dates the item's sentence has.
    DateCount(Bucket),
    /// Where the item's time was read, and how many times its clause has.
    Time(ValueSource, Bucket),
    /// Where the item's amount was read, and how many amounts the letter has.
    Amount(ValueSource, Bucket),
    /// The role of the item's sentence, where that is among the first of a longer letter.
    OpeningRole(Role),
    /// The role of the item's sentence, where its date is the day of receipt.
    TodayRole(Role),
    /// A heading or a subject that has a word of the title.
    TitleTopic(Zone),
    NameTag(TagName),
    ClauseTag(TagName),
    LetterTag(TagName),
    Flag(Flag),
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum ItemClass {
    /// A closure or a term date.
    SchoolCalendar,
    EventInRow,
    EventInProse,
    Payment,
    /// A deadline that is no payment.
    Deadline,
    Todo,
}

/// What a title has to name.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Purpose {
    Event,
    Request,
}

/// Where a word stands, relative to an item.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Zone {
    Clause,
    Sentence,
    Heading,
    /// The subject of a letter with few items.
    Subject,
    NewsletterSubject,
    PreviousSentence,
    PreviousParagraph,
    Elsewhere,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum WordClass {
    Event,
    Object,
    WeakEvent,
    Venue,
    Action,
    Verb,
    Other,
    ProperNoun,
    Unknown,
}

impl WordClass {
    pub fn from_tags(tags: Tag) -> Self {
        let classes = [
            (Tag::EVENT, Self::Event),
            (Tag::OBJECT | Tag::KIT, Self::Object),
            (Tag::WEAK_EVENT, Self::WeakEvent),
            (Tag::VENUE, Self::Venue),
            (Tag::ACTION, Self::Action),
            (Tag::VERB, Self::Verb),
        ];
        let found = classes.into_iter().find(|(tag, _)| tags.intersects(*tag));
        found.map_or(Self::Other, |(_, class)| class)
    }

    pub fn from_token(token: &Token) -> Self {
        match (token.term.tags.is_empty(), token.is_capitalised()) {
            (true, true) => Self::ProperNoun,
            (true, false) => Self::Unknown,
            (false, _) => Self::from_tags(token.term.tags),
        }
    }
}

/// Where the text gives a time or an amount of an item.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum ValueSource {
    None,
    Clause,
    Context,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Flag {
    HasSeveralTimes,
    HasEndDate,
    HasLocation,
    HasNotes,
    IsMoved,
    IsSeries,
    IsAtWeekend,
    IsSchoolUnknown,
    IsTitleCompleted,
    SharesName,
    SharesSentence,
    SharesDate,
    IsLastDayOfOther,
}

/// Returns how many of the ascending `limits` are at most `value`.
pub fn find_bucket<T: PartialOrd>(value: T, limits: &[T]) -> Bucket {
    limits.iter().filter(|limit| **limit <= value).count() as Bucket
}
