//! Finds an event's location.

use crate::document::Document;
use crate::mention::Mention;
use crate::title::{Name, find_noun_phrases, render_text};
use crate::token::{Case, Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_LOCATION_TOKEN_COUNT: usize = 12;

pub fn find_location(document: &Document, mention: &Mention, passage: &[usize]) -> Option<String> {
    let field = passage
        .iter()
        .find_map(|&index| read_field(document.get_words(index)));
    let location_tokens =
        field.or_else(|| find_location_tokens(&document.tokens[mention.clause.clone()]))?;
    Some(Name::format_title(render_text(
        &document.text,
        location_tokens,
    )))
}

/// Reads the value of "Where: Lower field".
fn read_field(words: &[Token]) -> Option<&[Token]> {
    if !(words[0].has(Tag::LOCATION_FIELD) && words.at(1).is_symbol(':')) {
        return None;
    }
    let length = words[2..]
        .iter()
        .take(MAX_LOCATION_TOKEN_COUNT)
        .take_while(|token| !token.is_any_symbol(&['(', '.']))
        .count();
    (length > 0).then(|| &words[2..2 + length])
}

/// Finds the "main hall" of "in the main hall" and the "Ottersley Baths" of "at Ottersley Baths".
fn find_location_tokens(words: &[Token]) -> Option<&[Token]> {
    let has_location_cue = |pair: &[Token]| {
        pair[1].has(Tag::ROOM | Tag::VENUE) || (pair[0].is("at") && !pair[1].has(Tag::TIME))
    };
    words.windows(2).find(|pair| has_location_cue(pair))?;
    find_noun_phrases(words).find_map(|phrase| {
        let tags = words[phrase.clone()].collect_tags();
        let lead_length = words[..phrase.start]
            .iter()
            .rev()
            .take_while(|token| token.has(Tag::DETERMINER | Tag::ADJECTIVE | Tag::GROUP))
            .count();
        let governor = words.before(phrase.start, lead_length + 1);
        let is_location = words[phrase.end - 1].has(Tag::ROOM | Tag::VENUE)
            && governor.is_any(&["in", "at", "on"]);
        let is_name = governor.is("at")
            && words[phrase.start].case == Case::Capitalised
            && !tags.intersects(Tag::ANY_EVENT | Tag::PLATFORM | Tag::DAY_PART);
        (is_location || is_name).then(|| &words[phrase])
    })
}
