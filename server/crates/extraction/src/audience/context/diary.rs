//! Finds the row of a diary that a later sentence refers to by name.

use super::Subject;
use crate::audience::Scope;
use crate::document::Document;
use crate::segment::Role;
use crate::token::Token;
use crate::vocabulary::Tag;

/// How many sentences before an item the row can stand.
const MAX_ROW_DISTANCE: usize = 30;
const MIN_NAME_LENGTH: usize = 4;

/// Returns the scope of the only earlier row with a name that `subject` repeats: "Seaworld is £9"
/// after "3 May - Year 2 to Seaworld".
pub(super) fn read_referenced_row(document: &Document, subject: &Subject) -> Option<Scope> {
    if !document.tags.contains(Tag::GROUP)
        || document.sentences[subject.sentence].role != Role::Prose
    {
        return None;
    }
    let rows = (subject.sentence.saturating_sub(MAX_ROW_DISTANCE)..subject.sentence)
        .filter(|&index| document.sentences[index].is_dated_row());
    if !rows
        .clone()
        .any(|row| document.sentences[row].has(Tag::GROUP | Tag::WHOLE_SCHOOL))
    {
        return None;
    }
    let find_only_row = |name: &Token| {
        let mut matches = rows
            .clone()
            .filter(|&row| document.contains_word(row, name));
        matches.next().filter(|_| matches.next().is_none())
    };
    let row = document.tokens[subject.clause.clone()]
        .iter()
        .filter(|token| is_name(token))
        .find_map(find_only_row)?;
    Scope::read_sentence(document, row)
}

/// Whether `token` can identify a row: it is not in the vocabulary, or is a word for a trip or a venue.
fn is_name(token: &Token) -> bool {
    token.is_word()
        && token.span().len() >= MIN_NAME_LENGTH
        && (token.term.tags.is_empty() || token.has(Tag::TRIP | Tag::VENUE | Tag::OVERNIGHT))
}
