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
    let rows =
        (subject.sentence.saturating_sub(MAX_ROW_DISTANCE)..subject.sentence).filter(|&index| {
            document.sentences[index].role == Role::Row && document.sentences[index].has(Tag::DATE)
        });
    let is_name = |token: &&Token| {
        token.is_word()
            && token.span().len() >= MIN_NAME_LENGTH
            && (token.term.tags.is_empty() || token.has(Tag::TRIP | Tag::VENUE | Tag::OVERNIGHT))
    };
    let find_only_row = |name: &Token| {
        let text = document.get_text(name);
        let mut matches = rows.clone().filter(|&row| {
            let mut words = document.get_words(row).iter();
            words.any(|word| document.get_text(word).eq_ignore_ascii_case(text))
        });
        matches.next().filter(|_| matches.next().is_none())
    };
    rows.clone().next()?;
    let words = document.tokens[subject.clause.clone()].iter();
    Scope::read_sentence(document, words.filter(is_name).find_map(find_only_row)?)
}
