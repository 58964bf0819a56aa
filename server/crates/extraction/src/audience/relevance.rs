//! Tells a group that an item is for from one that its sentence only mentions.

use crate::entity::GroupKind;
use crate::token::{Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many tokens can stand between a group and a word that says what it does.
const MAX_VERB_DISTANCE: usize = 5;
/// How many tokens after a stage the year that narrows it can stand.
const MAX_PART_DISTANCE: usize = 9;
/// The vocabulary's label for "stay in school" and its synonyms.
const ABSENT_LABEL: &str = "absent";
/// The vocabulary's label for a location that all pupils use, whichever group it is named after.
const SHARED_LOCATION_LABEL: &str = "shared";

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Relevance {
    /// A beneficiary, an opponent or a comparison: "in aid of the Year 6 trip".
    None,
    /// It describes a room, a teacher, a performer or one entry of a list, so it only suggests the audience.
    Weak,
    /// It is the topic or the background: "about the Year 6 trip". Any other group outranks it.
    Topic,
    Strong,
}

/// Rates the group at `index`.
pub fn rate_relevance(words: &[Token], index: usize) -> Relevance {
    if words[index]
        .as_group()
        .is_some_and(|group| group.kind == GroupKind::Name)
    {
        return if is_namesake(words, index) {
            Relevance::None
        } else {
            Relevance::Strong
        };
    }
    let governor = find_governor(words, index);
    let is_included_in_everyone = || {
        governor.is("including")
            && words[..index].collect_tags().intersects(
                Tag::EVERYONE | Tag::WHOLE_SCHOOL | Tag::SCHOOL_CALENDAR | Tag::SCHOOL_BODY,
            )
            || governor.is("including") && words[..index].iter().any(|token| token.is("school"))
    };
    let is_topic = || {
        governor.is_any(&[
            "about",
            "ahead of",
            "in preparation for",
            "in readiness for",
        ])
    };
    if is_bystander(words, index, governor) || is_not_restriction(words, index) {
        Relevance::None
    } else if describes_room_or_teacher(words, index, governor) {
        Relevance::Weak
    } else if is_included_in_everyone() {
        Relevance::None
    } else if governor.has(Tag::CONTRIBUTOR_CUE) || is_programme_entry(words, index) {
        Relevance::Weak
    } else if is_in_background(words, index)
        || is_destination(words, index)
        || is_topic()
        || is_narrowed(words, index)
    {
        Relevance::Topic
    } else {
        Relevance::Strong
    }
}

/// Returns the word before the modifiers of the group at `index`, or else a boundary token.
fn find_governor(words: &[Token], index: usize) -> &Token {
    let is_modifier = |token: &&Token| {
        token.has(Tag::DETERMINER | Tag::ADJECTIVE | Tag::GROUP | Tag::HONORIFIC)
            || token.is_and()
            || (token.is_possessive && !token.has(Tag::BYSTANDER_CUE))
    };
    let lead = &words[index.saturating_sub(MAX_VERB_DISTANCE)..index];
    let modifier_count = lead.iter().rev().take_while(is_modifier).count();
    lead.before(lead.len(), modifier_count + 1)
}

/// "A cake sale in aid of the Year 6 trip".
fn is_bystander(words: &[Token], index: usize, governor: &Token) -> bool {
    let has_other_topic = || {
        words[..index]
            .collect_tags()
            .intersects(Tag::ANY_EVENT | Tag::GROUP | Tag::CLAUSE_WORD)
    };
    governor.has(Tag::BYSTANDER_CUE)
        && (governor.is_possessive || (governor.has(Tag::PREPOSITION) && has_other_topic()))
}

/// "In the Year 2 classroom", "Mrs Jones, our Year 2 teacher".
fn describes_room_or_teacher(words: &[Token], index: usize, governor: &Token) -> bool {
    let next = words.at(index + 1);
    let is_room = governor.is("outside")
        || next.has(Tag::ROOM | Tag::VENUE)
            && !next.has(Tag::EVENT)
            && governor.has(Tag::PREPOSITION);
    let is_teacher =
        next.is("teacher") && !next.is_plural && words.before(index, 2).is_any_symbol(&[',', '(']);
    is_room || is_teacher
}

/// Whether the group at `index` has one part of a programme: "a concert and Year 3 play", "starts with Year 1".
fn is_programme_entry(words: &[Token], index: usize) -> bool {
    let (earlier, previous) = (words.before(index, 2), words.before(index, 1));
    let is_listed_event = (previous.is_and() || previous.is("or"))
        && earlier.has(Tag::ANY_EVENT)
        && words.at(index + 1).has(Tag::ANY_EVENT)
        && !words[..index].collect_tags().contains(Tag::GROUP);
    is_listed_event || (previous.is("with") && earlier.has(Tag::START))
}

/// Whether the group at `index` only adds to a wider audience or stands in a remark: "the school
/// and nursery", "Nursery included", "pre-school siblings", "depending on how fast Reception walk",
/// "the KS1 gate", "(£3 for KS2)".
fn is_not_restriction(words: &[Token], index: usize) -> bool {
    let next = words.at(index + 1);
    let distance = 1 + usize::from(words.before(index, 1).is("the"));
    let partner = words.before(index, distance + 1);
    let follows_school = words.before(index, distance).is_and()
        && (partner.is("school") || matches!(partner.kind, Kind::School));
    let mut clause = words[..index]
        .iter()
        .rev()
        .take(MAX_VERB_DISTANCE)
        .take_while(|token| !token.is_punctuation() && !token.has(Tag::DATE));
    let is_price_remark = words.before(index, 3).is_symbol('(')
        && words.before(index, 2).has(Tag::AMOUNT)
        && words.before(index, 1).is("for");
    follows_school
        || is_price_remark
        || next.term.label == SHARED_LOCATION_LABEL
        || next.is_any(&["included", "sibling", "brother", "sister"])
        || clause
            .any(|token| token.is_any(&["depending on", "unless", "whilst", "while", "so that"]))
}

/// Whether the group at `index` is in a clause of reason or time: "following the Year 5 trip".
fn is_in_background(words: &[Token], index: usize) -> bool {
    let mut clause = words[..index]
        .iter()
        .rev()
        .take(MAX_VERB_DISTANCE + 2)
        .take_while(|token| {
            !token.is_punctuation() && !token.has(Tag::DATE | Tag::TIME | Tag::CLAUSE_WORD)
        });
    clause.any(|token| token.is_any(&["following", "because", "although"]))
        || words.before(index, 1).is("as")
}

/// Whether the group at `index` is a stage or a year of which `words` go on to name a part: "KS2 tests
/// for Year 6", "Year 5 (Cedar Class)". A class also narrows the year in brackets after it: "Cedar (Y5)".
fn is_narrowed(words: &[Token], index: usize) -> bool {
    let Some(group) = words[index]
        .as_group()
        .filter(|group| group.kind == GroupKind::Years)
    else {
        return false;
    };
    let is_class = |token: &Token| {
        token.as_group().is_some_and(|class| {
            class.kind == GroupKind::Class && class.possible_children.is_empty()
        })
    };
    let has_class = words.at(index + 1).is_symbol('(') && is_class(words.at(index + 2))
        || words.before(index, 1).is_symbol('(') && is_class(words.before(index, 2));
    let is_part = |other: usize| {
        words[other].as_group().is_some_and(|part| {
            let previous = &words[other - 1];
            (previous.is("for") || previous.is_symbol('('))
                && !part.years.is_empty()
                && part.years != group.years
                && (part.years - group.years).is_empty()
        })
    };
    has_class
        || (index + 1..words.len())
            .take(MAX_PART_DISTANCE)
            .any(is_part)
}

/// Whether the group at `index` is the one that the children will join: "moving up to the Juniors", "S2 into S3".
fn is_destination(words: &[Token], index: usize) -> bool {
    let distance = 1 + usize::from(words.before(index, 1).has(Tag::DETERMINER));
    let link = words.before(index, distance);
    link.has(Tag::ENTRY)
        || link.is("into") && words.before(index, distance + 1).has(Tag::GROUP)
        || link.is_any(&["to", "into", "up to"])
            && words.before(index, distance + 1).has(Tag::ENTRY)
}

/// Whether the first name at `index` is that of a pupil in another year: "Ben in Year 3".
fn is_namesake(words: &[Token], index: usize) -> bool {
    let link = words.at(index + 1);
    let groups = words[index].as_group().zip(words.at(index + 2).as_group());
    (link.is_any(&["in", "from"]) || link.is_symbol('('))
        && groups.is_some_and(|(name, year)| {
            year.kind == GroupKind::Years && !name.children.intersects(year.children)
        })
}

/// Whether the group at `index` runs the event: "led by Year 6", "Year 6 are organising".
pub fn is_organiser(words: &[Token], index: usize) -> bool {
    let verb = words[index + 1..]
        .iter()
        .take(MAX_VERB_DISTANCE)
        .find(|token| !token.has(Tag::AUXILIARY | Tag::MODAL | Tag::PERSON | Tag::ADVERB));
    let agent_marker = words.before(
        index,
        1 + usize::from(words.before(index, 1).has(Tag::DETERMINER)),
    );
    let invites_everyone = verb.is_some_and(|verb| verb.is_any(&["invite", "inviting"]))
        && words[index..]
            .iter()
            .take(MAX_VERB_DISTANCE)
            .any(|token| token.has(Tag::EVERYONE));
    agent_marker.is("by")
        || invites_everyone
        || words.at(index + 1).has(Tag::ORGANISER)
        || verb.is_some_and(|verb| verb.has(Tag::ORGANISER))
}

/// Whether the group at `index` is exempt from a closure: "Nursery will remain open".
pub fn stays_open(words: &[Token], index: usize) -> bool {
    let is_filler = |token: &&Token| {
        (token.has(Tag::AUXILIARY | Tag::MODAL | Tag::GROUP)
            || token.is_any(&["remain", "stay", "still"]))
            && !token.has(Tag::NEGATION)
    };
    let mut after = words[index + 1..]
        .iter()
        .take(MAX_VERB_DISTANCE)
        .skip_while(is_filler);
    after.next().is_some_and(|token| token.is("open"))
        && after
            .next()
            .is_none_or(|token| token.is_any_symbol(&['.', ',', ')']) || token.has(Tag::AS_USUAL))
}

/// Whether `token` leaves its subject out of an event: "stay in school".
pub fn states_absence(token: &Token) -> bool {
    token.term.label == ABSENT_LABEL
}

/// Whether the group at `index` is left out: "Year 2 are not affected", "it does not apply to Year 2".
pub fn is_absent(words: &[Token], index: usize) -> bool {
    let is_filler = |token: &&Token| {
        (token.has(Tag::PERSON | Tag::AUXILIARY | Tag::MODAL | Tag::GROUP) || token.is_and())
            && !token.has(Tag::NEGATION | Tag::PAST)
    };
    let mut after = words[index + 1..]
        .iter()
        .take(2 * MAX_VERB_DISTANCE)
        .skip_while(is_filler);
    let is_subject = after.next().is_some_and(|token| token.has(Tag::NEGATION))
        && after
            .take(3)
            .any(|token| token.has(Tag::PARTICIPATION) && !states_absence(token));
    let mut before = words[..index]
        .iter()
        .rev()
        .take(2 * MAX_VERB_DISTANCE)
        .skip_while(|token| is_filler(token) || token.is_any(&["to", "in"]));
    is_subject
        || (before
            .next()
            .is_some_and(|token| token.has(Tag::PARTICIPATION))
            && before.next().is_some_and(|token| token.has(Tag::NEGATION)))
}
