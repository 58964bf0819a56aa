//! The classes of vocabulary terms. The files in `vocabulary/` list the members of each.

macro_rules! define_tags {
    ($($name:ident)*) => {
        #[allow(non_camel_case_types, clippy::upper_case_acronyms)]
        enum BitIndex { $($name),* }

        bitflags::bitflags! {
            #[derive(Debug, Clone, Copy, Default, PartialEq, Eq)]
            pub struct Tag: u128 {
                $(const $name = 1 << BitIndex::$name as u32;)*
            }
        }
    };
}

define_tags! {
    // grammar.txt
    DETERMINER PREPOSITION CONJUNCTION PRONOUN AUXILIARY MODAL NEGATION ADVERB ADJECTIVE VERB PAST
    BACKGROUND HONORIFIC ABBREVIATION ACRONYM CARDINAL WELSH
    // calendar.txt
    WEEKDAY MONTH HOMOGRAPH RELATIVE_DAY ANCHORED_DAY SAME_DATE SAME_DAY NEXT_WEEK WEEK_END MONTH_END WEEK_START PERIOD
    RANGE DATE_CUE TIME_CUE NAMED_TIME MERIDIEM CLOCK_UNIT CLOCK_FRACTION SEASON DAY_PART EVENING RECURRING
    NAMED_DAY SIDE_ACTIVITY
    // audience.txt
    COHORT IMPLIED_COHORT NUMBERED_COHORT WHOLE_SCHOOL EVERYONE EXCLUSION ORGANISER CLASS_WORD CLASS_NAME SCHOOL_TYPE
    BYSTANDER_CUE PARTICIPATION REMAINDER SUPPLIER
    // nouns.txt
    EVENT WEAK_EVENT TRIP SITTING SCHOOL_WIDE CLOSURE SHUT TERM TERM_BOUNDARY EARLY_FINISH PERSON ROOM
    VENUE GENERIC OBJECT FORM BOOKING PAYMENT PAYMENT_STAGE PLATFORM KIT PREPARATION
    // cues.txt
    BY DUE CLOSE START END DEPARTURE ARRIVAL RETURN BREAK_UP ACTION REQUEST PREPARE TRAVEL SCHEDULE
    ACTIVITY VISITOR CANCEL MOVE FORMER TENTATIVE RESERVE CONDITION CONTINGENCY NOTICE STANDING COURTESY SETTLED
    COST NOT_COST ON_THE_DAY NEW_ROUTINE
    // layout.txt
    SALUTATION SIGN_OFF BOILERPLATE MACHINE_ADDRESS REPLY_SLIP LIST_HEADING DATE_FIELD TIME_FIELD
    PLACE_FIELD NAME_FIELD OTHER_FIELD LINK_CUE ADDRESS PUBLICATION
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
        .union(Tag::PLACE_FIELD)
        .union(Tag::NAME_FIELD)
        .union(Tag::OTHER_FIELD);
}
