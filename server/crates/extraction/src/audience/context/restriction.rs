//! Recognises the wording that limits an item to a group.

use crate::token::Token;
use crate::vocabulary::Tag;

/// The words that can stand between "for" and its group: "for those who are now in Year 3".
const MEMBERSHIP_WORDS: [&str; 11] = [
    "in",
    "from",
    "of",
    "who",
    "now",
    "are now",
    "anyone",
    "any",
    "those",
    "currently",
    "current",
];

/// Whether `words` have "for Year 3" or "to pupils in Year 3".
pub(super) fn is_offered_to_group(words: &[Token]) -> bool {
    let is_filler = |token: &&Token| {
        token.has(Tag::PERSON | Tag::EVERYONE | Tag::DETERMINER | Tag::AUXILIARY)
            || token.is_any(&MEMBERSHIP_WORDS)
    };
    (0..words.len())
        .filter(|&index| words[index].has(Tag::GROUP))
        .filter_map(|index| words[..index].iter().rev().find(|token| !is_filler(token)))
        .any(|governor| governor.is_any(&["for", "to"]))
}

/// Whether `words` limit what the text has just announced: "This is for KS2 only".
pub(super) fn has_restriction(words: &[Token]) -> bool {
    let refers_back = words.windows(2).any(|pair| {
        pair[0].is_any(&["this", "it"])
            && (pair[1].has(Tag::AUXILIARY | Tag::PARTICIPATION | Tag::ANY_EVENT))
    });
    refers_back && (words.iter().any(|token| token.is("only")) || is_offered_to_group(words))
}

/// Whether `words` say which groups come: "Years 6 to 8 attend", "any child in Year 5 may take part".
pub(super) fn states_participants(words: &[Token]) -> bool {
    let Some(group) = words.iter().position(|token| token.has(Tag::GROUP)) else {
        return false;
    };
    let is_filler = |token: &&Token| {
        token.has(Tag::GROUP | Tag::PERSON | Tag::AUXILIARY | Tag::MODAL)
            && !token.has(Tag::NEGATION)
            || token.is_and()
    };
    let verb = words[group..].iter().find(|token| !is_filler(token));
    verb.is_some_and(|verb| verb.is_any(&["attend", "attending", "take part", "taking part"]))
}

/// Whether `words` have "Year 3 only".
pub(super) fn is_exclusive(words: &[Token]) -> bool {
    words
        .windows(2)
        .any(|pair| pair[0].has(Tag::GROUP) && pair[1].is("only"))
}
