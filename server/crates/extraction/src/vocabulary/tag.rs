//! The classes of vocabulary terms. The files in `vocabulary/` list the members of each.

use std::ops::{BitAnd, BitOr, BitOrAssign};

use serde::{Deserialize, Serialize};

/// A set of up to 192 tags. A test against a constant reads only the 64-bit words that hold its tags.
#[derive(Debug, Clone, Copy, Default, PartialEq, Eq)]
pub struct Tag([u64; 3]);

macro_rules! define_tags {
    ($($name:ident)*) => {
        /// One tag. Its discriminant is the index of its bit.
        #[allow(non_camel_case_types, clippy::upper_case_acronyms)]
        #[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
        pub enum TagName { $($name),* }

        const TAG_NAMES: &[TagName] = &[$(TagName::$name),*];

        impl Tag {
            $(pub const $name: Tag = Tag::from_bit_index(TagName::$name as usize);)*

            pub fn from_name(name: &str) -> Option<Tag> {
                match name {
                    $(stringify!($name) => Some(Tag::$name),)*
                    _ => None,
                }
            }
        }
    };
}

define_tags! {
    // grammar.txt
    DETERMINER PREPOSITION CONJUNCTION PRONOUN AUXILIARY MODAL NEGATION ADVERB ADJECTIVE VERB PAST
    BACKGROUND HONORIFIC ABBREVIATION ACRONYM CARDINAL WELSH DESCRIPTIVE_VERB
    // calendar.txt
    WEEKDAY MONTH HOMOGRAPH RELATIVE_DAY ANCHORED_DAY SAME_DATE SAME_DAY NEXT_WEEK WEEK_END MONTH_END WEEK_START PERIOD
    RANGE DATE_CUE TIME_CUE NAMED_TIME MERIDIEM CLOCK_UNIT CLOCK_FRACTION SEASON DAY_PART EVENING RECURRING
    NAMED_DAY SIDE_ACTIVITY DATE_QUALIFIER VALUE_LEAD ORDINAL TERM_SPAN SERIAL_LABEL
    // audience.txt
    COHORT IMPLIED_COHORT NUMBERED_COHORT WHOLE_SCHOOL EVERYONE EXCLUSION ORGANISER CLASS_WORD CLASS_NAME SCHOOL_TYPE
    BYSTANDER_CUE PARTICIPATION REMAINDER SUPPLIER AS_USUAL LATE_START LIST_REFERENCE
    ENTRY CODE_LEAD FUNDRAISER TOPIC_CHANGE CONTRIBUTOR_CUE SECONDARY_CUE
    // nouns.txt
    EVENT WEAK_EVENT TRIP SITTING SCHOOL_WIDE CLOSURE SHUT TERM TERM_BOUNDARY EARLY_FINISH PERSON ROOM
    VENUE GENERIC PROPER_NOUN SUBSIDIARY HOST TITLE_PREFIX TITLE_SUFFIX TERM_NAME SCHOOL_BODY
    // requests.txt
    OBJECT FORM BOOKING PAYMENT PAYMENT_STAGE PLATFORM KIT PREPARATION
    BY DUE ACTION REQUEST STANDING COURTESY SETTLED COST NOT_COST ON_THE_DAY
    CONTAINER QUALIFIER PRO_FORM SUBSTITUTE DELIVERY CREATION CLOSABLE DEBT ONE_OFF ASIDE REQUEST_LINK
    FINAL_SUM SHORTAGE SUPPLY ASKED_DETAIL
    // cues.txt
    CLOSE START END DEPARTURE ARRIVAL RETURN BREAK_UP PREPARE TRAVEL SCHEDULE
    ACTIVITY VISITOR CANCEL MOVE FORMER TENTATIVE RESERVE CONDITION CONTINGENCY NOTICE NEW_ROUTINE
    OVERNIGHT HOMECOMING DISMISSAL CALLED_OFF OCCURRENCE RESCHEDULE CORRECTION AFFIRMATION QUOTATION_CUE EXAMPLE_CUE COMPLETED
    // layout.txt
    SALUTATION SIGN_OFF BOILERPLATE MACHINE_ADDRESS REPLY_SLIP LIST_HEADING DATE_FIELD TIME_FIELD
    LOCATION_FIELD NAME_FIELD OTHER_FIELD LINK_CUE ADDRESS PUBLICATION
    // Carried by parsed values, so that the tags of a sentence say which values it holds.
    DATE TIME AMOUNT GROUP LINK
}

impl Tag {
    /// Words that are never part of a noun phrase.
    pub const FUNCTION_WORD: Tag = Tag::DETERMINER
        .union(Tag::PREPOSITION)
        .union(Tag::CONJUNCTION)
        .union(Tag::CLAUSE_WORD)
        .union(Tag::NEGATION)
        .union(Tag::ADVERB);
    /// Words that show a text to be a sentence and not a heading or a row.
    pub const CLAUSE_WORD: Tag = Tag::PRONOUN.union(Tag::AUXILIARY).union(Tag::MODAL);
    pub const ANY_EVENT: Tag = Tag::EVENT.union(Tag::WEAK_EVENT);
    /// Events that concern the school's opening days and hours.
    pub const SCHOOL_CALENDAR: Tag = Tag::CLOSURE
        .union(Tag::SHUT)
        .union(Tag::TERM_BOUNDARY)
        .union(Tag::EARLY_FINISH);
    pub const FIELD: Tag = Tag::DATE_FIELD
        .union(Tag::TIME_FIELD)
        .union(Tag::LOCATION_FIELD)
        .union(Tag::NAME_FIELD)
        .union(Tag::OTHER_FIELD);
}

impl Tag {
    pub const CAPACITY: usize = 8 * size_of::<Tag>();

    pub const fn empty() -> Tag {
        Tag([0; 3])
    }

    const fn from_bit_index(index: usize) -> Tag {
        let mut words = [0; 3];
        words[index / 64] = 1 << (index % 64);
        Tag(words)
    }

    #[inline]
    pub const fn union(self, Tag(other): Tag) -> Tag {
        let Tag(own) = self;
        Tag([own[0] | other[0], own[1] | other[1], own[2] | other[2]])
    }

    #[inline]
    fn subtract(self, Tag(other): Tag) -> Tag {
        let Tag(own) = self;
        Tag([own[0] & !other[0], own[1] & !other[1], own[2] & !other[2]])
    }

    #[inline]
    pub fn is_empty(self) -> bool {
        (self.0[0] | self.0[1] | self.0[2]) == 0
    }

    /// Whether this set has any tag of `other`.
    #[inline]
    pub fn intersects(self, other: Tag) -> bool {
        !(self & other).is_empty()
    }

    /// Whether this set has every tag of `other`.
    #[inline]
    pub fn contains(self, other: Tag) -> bool {
        other.subtract(self).is_empty()
    }

    pub fn list_names(mut self) -> impl Iterator<Item = TagName> {
        std::iter::from_fn(move || {
            let word_index = self.0.iter().position(|word| *word != 0)?;
            let bit_index = self.0[word_index].trailing_zeros() as usize;
            self.0[word_index] &= !(1 << bit_index);
            Some(TAG_NAMES[word_index * 64 + bit_index])
        })
    }

    pub fn remove(&mut self, other: Tag) {
        *self = self.subtract(other);
    }
}

impl BitOr for Tag {
    type Output = Tag;

    #[inline]
    fn bitor(self, other: Tag) -> Tag {
        self.union(other)
    }
}

impl BitOrAssign for Tag {
    #[inline]
    fn bitor_assign(&mut self, other: Tag) {
        *self = self.union(other);
    }
}

impl BitAnd for Tag {
    type Output = Tag;

    #[inline]
    fn bitand(self, Tag(other): Tag) -> Tag {
        let Tag(own) = self;
        Tag([own[0] & other[0], own[1] & other[1], own[2] & other[2]])
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_bit_index_is_a_distinct_tag() {
        let mut tags = Tag::empty();
        for tag in (0..192).map(Tag::from_bit_index) {
            assert!(!tags.intersects(tag));
            tags |= tag;
            assert!(tags.contains(tag));
        }
    }

    #[test]
    fn remove_keeps_the_other_tags() {
        let mut tags = Tag::DETERMINER | Tag::DATE;
        tags.remove(Tag::DATE | Tag::TIME);
        assert_eq!(tags, Tag::DETERMINER);
    }
}
