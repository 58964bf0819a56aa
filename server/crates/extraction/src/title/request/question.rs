//! Finds the indirect question that a request to tell the school asks: "who is collecting".

use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MIN_QUESTION_TOKEN_COUNT: usize = 3;
const MAX_QUESTION_TOKEN_COUNT: usize = 7;

/// Returns the indirect question in `words`, which follow the verb, if it is short enough for a title.
pub(super) fn find_question(words: &[Token]) -> Option<&[Token]> {
    let is_clause_end = |token: &Token| token.is_punctuation() || token.has(Tag::REQUEST_LINK);
    let clause = words.split(is_clause_end).next()?;
    let start = clause
        .iter()
        .position(|token| token.is_any(&["who", "which", "whether", "how", "what", "where"]))?;
    let question = clause[start..]
        .split(|token| token.has(Tag::BY | Tag::DATE | Tag::ONE_OFF))
        .next()?;
    let is_self_contained = !question.collect_tags().contains(Tag::PRO_FORM);
    let fits_title =
        (MIN_QUESTION_TOKEN_COUNT..=MAX_QUESTION_TOKEN_COUNT).contains(&question.len());
    (is_self_contained && fits_title).then_some(question)
}
