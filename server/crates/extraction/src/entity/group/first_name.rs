//! Parses the first name of one of the household's children.

use std::ops::Range;

use super::{Group, GroupKind};
use crate::audience::Roster;
use crate::entity::Parsed;
use crate::token::{Gap, Token, TokenSlice};
use crate::vocabulary::Tag;

pub(super) fn parse_child_name(
    text: &str,
    tokens: &[Token],
    start: usize,
    roster: &Roster,
) -> Parsed<Group> {
    let (children, name_end) = roster.match_child_name(text, &tokens[start])?;
    let end = (start + 1..tokens.len())
        .find(|&index| tokens[index].start >= name_end)
        .unwrap_or(tokens.len());
    let is_other_sense = is_adult(tokens, start..end)
        || is_in_other_name(tokens, start..end)
        || is_ordinary_word(tokens, start..end);
    (!is_other_sense).then(|| (Group::new(GroupKind::Name, children), end))
}

/// Whether `token` is a capitalised word that the vocabulary lacks.
pub(super) fn is_proper_noun(token: &Token) -> bool {
    token.is_word() && token.is_capitalised() && token.term.tags.is_empty()
}

/// "Mrs Rose", "the author Ben Miller", "contact Ben on 07700 900123".
fn is_adult(tokens: &[Token], name: Range<usize>) -> bool {
    let (previous, token) = (tokens.before(name.start, 1), &tokens[name.start]);
    let next = tokens.at(name.end);
    let has_title = previous.has(Tag::HONORIFIC)
        || (previous.is_symbol('.') && tokens.before(name.start, 2).has(Tag::HONORIFIC));
    let has_surname = is_proper_noun(next) && !next.starts_line();
    let follows_occupation = previous.is_word()
        && !previous.is_capitalised()
        && !previous.is_past_form
        && (previous.term.tags.is_empty() || previous.has(Tag::SUPPLIER));
    let is_contact =
        previous.is_any(&["contact", "call", "ring", "phone", "email"]) && !token.is_possessive;
    has_title || !token.starts_line() && (is_contact || has_surname && follows_occupation)
}

/// "Holly Class", "Victoria Park", "the Poppy Appeal", "with Anna Grace".
fn is_in_other_name(tokens: &[Token], name: Range<usize>) -> bool {
    let (previous, token) = (tokens.before(name.start, 1), &tokens[name.start]);
    let next = tokens.at(name.end);
    let starts_name = !token.is_possessive
        && next.is_word()
        && next.is_capitalised()
        && next.gap == Gap::Space
        && !tokens.at(name.end + 1).is_symbol(':')
        && (next.has(Tag::CLASS_WORD | Tag::VENUE)
            || previous.has(Tag::DETERMINER) && token.gap == Gap::Space);
    // The first word of a sentence has a capital whether or not it is a name.
    let ends_name = token.gap == Gap::Space
        && token.case == previous.case
        && is_proper_noun(previous)
        && previous.gap == Gap::Space
        && tokens.before(name.start, 2).is_word();
    starts_name || ends_name
}

/// "Summer" and "May" name a child only where a noun or a month could not stand.
fn is_ordinary_word(tokens: &[Token], name: Range<usize>) -> bool {
    let (token, next) = (&tokens[name.start], tokens.at(name.end));
    if !token.is_capitalised() {
        let is_owner = token.is_possessive && !tokens.before(name.start, 1).has(Tag::DETERMINER);
        return !token.term.tags.is_empty() && !is_owner;
    }
    let is_used_as_name = token.is_possessive
        || next.has(Tag::AUXILIARY | Tag::MODAL | Tag::PREPARE | Tag::KIT)
        || (name.start == 0 && !next.has(Tag::ANY_EVENT | Tag::TERM | Tag::PRONOUN));
    token.has(Tag::MONTH | Tag::MODAL | Tag::VERB | Tag::SEASON) && !is_used_as_name
}
