//! Finds the sentence that introduces a date or a list of dates.

use super::phrase::find_main_verb;
use crate::document::Document;
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_CAPTION_TOKEN_COUNT: usize = 5;
/// How many sentences above a row the introduction to its list can stand.
const MAX_INTRODUCTION_DISTANCE: usize = 10;

/// Returns the sentence that introduces `mention`: a caption, the antecedent of its pronoun or the prose above its list.
pub(super) fn find_introduction(document: &Document, mention: &Mention) -> Option<usize> {
    let previous = mention.sentence.checked_sub(1)?;
    if document.sentences[mention.sentence].role == Role::Row {
        return find_list_introduction(document, mention.sentence);
    }
    (is_caption(document, previous) || has_anaphor(mention.get_lead(document))).then_some(previous)
}

/// Whether the sentence `index` is a few words with no verb, which serve as a heading: "Christmas Dinner."
pub(super) fn is_caption(document: &Document, index: usize) -> bool {
    let sentence = &document.sentences[index];
    sentence.tokens.len() <= MAX_CAPTION_TOKEN_COUNT
        && sentence.has(Tag::ANY_EVENT)
        && !sentence.has(Tag::CLAUSE_WORD | Tag::PREPOSITION | Tag::DETERMINER | Tag::DATE)
}

/// Returns the sentence that ends in a colon above the dated rows around the sentence `row`.
pub(super) fn find_list_introduction(document: &Document, row: usize) -> Option<usize> {
    let index = document
        .list_preceding(row, MAX_INTRODUCTION_DISTANCE)
        .find(|&index| !document.sentences[index].is_dated_row())?;
    let ends_in_colon = document.get_words(index).last()?.is_symbol(':');
    (document.sentences[index].role == Role::Prose && ends_in_colon).then_some(index)
}

/// Whether `lead`, the words before a date, refer to an earlier sentence: "This is on", "We will mark it on".
fn has_anaphor(lead: &[Token]) -> bool {
    let is_subject = lead
        .at(0)
        .is_any(&["it", "this", "that", "these", "they", "yours", "hers"])
        && find_main_verb(lead, 1)
            .is_some_and(|verb| verb.has(Tag::START | Tag::SCHEDULE) || verb.is("on"));
    is_subject
        || matches!(lead, [.., object, link] if object.is_any(&["it", "ours"]) && link.is("on"))
}
