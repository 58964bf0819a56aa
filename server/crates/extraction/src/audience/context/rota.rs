//! Recognises the rows of a list that are for classes or pupils whom the household does not know.

use super::MAX_SIBLING_DISTANCE;
use crate::document::Document;
use crate::entity::GroupKind;
use crate::token::{Gap, Token, TokenSlice};
use crate::vocabulary::Tag;

/// Whether `row` has an unknown name where nearby rows have one of the household's.
pub(super) fn names_other_class(document: &Document, row: usize) -> bool {
    if !document.sentences[row].is_dated_row() {
        return false;
    }
    let words = document.get_words(row);
    let is_counterpart = |sibling: usize| {
        let sibling_words = document.get_words(sibling);
        sibling_words
            .iter()
            .position(is_member)
            .is_some_and(|column| {
                has_only_names(document, row) && has_only_names(document, sibling)
                    || has_unknown_class(words)
                    || is_cell(sibling_words, column)
                        && is_cell(words, column)
                        && is_unknown_name(words.at(column))
            })
    };
    document
        .list_preceding(row, MAX_SIBLING_DISTANCE)
        .chain(document.list_following(row, MAX_SIBLING_DISTANCE))
        .filter(|&index| {
            document.sentences[index].has(Tag::GROUP) && document.sentences[index].is_dated_row()
        })
        .any(is_counterpart)
}

/// Whether `token` is the name or the class of one of the household's children.
fn is_member(token: &Token) -> bool {
    token
        .as_group()
        .is_some_and(|group| group.kind != GroupKind::Years && !group.children.is_empty())
}

fn is_unknown_name(token: &Token) -> bool {
    token.is_word()
        && token.is_capitalised()
        && (token.term.tags.is_empty() || token.has(Tag::CLASS_NAME))
}

/// Whether `words` have a class whose name is an ordinary word or initials: "Gold Class", "RD Class".
fn has_unknown_class(words: &[Token]) -> bool {
    words.windows(2).any(|pair| {
        pair[0].is_word()
            && pair[0].is_capitalised()
            && !pair[0].has(Tag::FUNCTION_WORD)
            && pair[1].has(Tag::CLASS_WORD)
    })
}

/// Whether the token at `index` fills a cell of a table, with other cells after it.
fn is_cell(words: &[Token], index: usize) -> bool {
    let next = words.at(index + 1);
    index + 1 < words.len() && (next.gap >= Gap::Wide || next.is_any_symbol(&['|', '-', ':']))
}

/// Whether the words of `row` are all names of people or classes.
fn has_only_names(document: &Document, row: usize) -> bool {
    let names_item = document.sentences[row].has(
        Tag::ANY_EVENT
            | Tag::SCHOOL_CALENDAR
            | Tag::OBJECT
            | Tag::PAYMENT
            | Tag::KIT
            | Tag::GENERIC
            | Tag::VERB,
    );
    let mut words = document
        .get_words(row)
        .iter()
        .filter(|token| token.is_word() || token.has(Tag::GROUP))
        .peekable();
    !names_item
        && words.peek().is_some()
        && words.all(|token| token.is_capitalised() || token.is_and())
}
