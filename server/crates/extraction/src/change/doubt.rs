//! Recognises dates that are not yet certain.

use crate::ReviewReason;
use crate::document::Document;
use crate::mention::Mention;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// Whether the event in `words` depends on something that may not happen.
pub(super) fn is_conditional(words: &[Token]) -> bool {
    let condition = words.iter().position(|token| token.has(Tag::CONDITION));
    condition.is_some_and(|index| {
        words[index..]
            .iter()
            .take(8)
            .any(|token| token.has(Tag::CONTINGENCY | Tag::CANCEL | Tag::MOVE))
    })
}

/// Returns `ToBeConfirmed` for a date that the text gives as provisional, as a reserve or under a condition.
pub fn read_doubt(
    document: &Document,
    mention: &Mention,
    passage: &[usize],
) -> Option<ReviewReason> {
    let words = document.get_words(mention.sentence);
    let clause = &document.tokens[mention.clause.clone()];
    let is_tentative = mention.has(Tag::RESERVE | Tag::TENTATIVE) && has_tentative_date(clause);
    let is_under_tentative_heading = document.sentences[mention.sentence]
        .heading
        .is_some_and(|heading| document.sentences[heading].has(Tag::TENTATIVE));
    let is_strike = clause
        .iter()
        .any(|token| token.is_any(&["strike", "industrial action"]))
        && !mention.has(Tag::SHUT | Tag::CLOSE);
    let is_proposal = words[words.len() - 1].is_symbol('?')
        && words[0].has(Tag::MODAL | Tag::AUXILIARY | Tag::DATE)
        && !mention.has(Tag::REQUEST);
    let is_uncertain = is_tentative
        || is_proposal
        || is_strike
        || is_one_of_two_dates(document, mention)
        || is_under_tentative_heading
        || is_under_condition(document, mention)
        || is_qualified_later(document, mention, passage);
    is_uncertain.then_some(ReviewReason::ToBeConfirmed)
}

/// Whether `clause` gives a reserve date, or a "to be confirmed" that is not about the venue or the cost.
fn has_tentative_date(clause: &[Token]) -> bool {
    let is_about_other_detail = |index: usize| {
        let mut subject = clause[..index]
            .iter()
            .rev()
            .take(3)
            .take_while(|token| !token.has(Tag::DATE));
        subject
            .clone()
            .any(|token| token.has(Tag::LOCATION_FIELD | Tag::COST) || token.is("detail"))
            && !subject.any(|token| token.is("date") || token.has(Tag::TIME_FIELD))
    };
    (0..clause.len()).any(|index| {
        clause[index].has(Tag::RESERVE)
            || (clause[index].has(Tag::TENTATIVE) && !is_about_other_detail(index))
    })
}

/// Whether the sentence of `mention` leaves its date open: "on either 3 May or 10 May".
fn is_one_of_two_dates(document: &Document, mention: &Mention) -> bool {
    let words = document.get_words(mention.sentence);
    document.count_tagged_tokens(mention.sentence, Tag::DATE) == 2
        && !mention.has(Tag::SITTING | Tag::TIME)
        && words
            .windows(2)
            .any(|pair| pair[0].is("either") && pair[1].has(Tag::DATE | Tag::WEEK_START))
}

/// "If it rains, we will try again on Friday".
fn is_under_condition(document: &Document, mention: &Mention) -> bool {
    let sentence = &document.sentences[mention.sentence];
    let words = &document.tokens[sentence.tokens.start..mention.clause.end];
    let is_consequence = words.at(0).has(Tag::CONDITION)
        || mention.has(Tag::CLOSE | Tag::SHUT | Tag::MOVE | Tag::RESERVE)
        || mention.clause.start > sentence.tokens.start;
    sentence.has(Tag::CONDITION) && is_consequence && is_conditional(words)
}

/// Whether one of the first sentences of `passage` says "this date is provisional".
fn is_qualified_later(document: &Document, mention: &Mention, passage: &[usize]) -> bool {
    let refers_to_date =
        |token: &Token| token.is_any(&["date", "this", "tbc", "provisional", "confirm", "whether"]);
    passage.iter().take(2).any(|&index| {
        document.sentences[index].has(Tag::TENTATIVE)
            && document.get_words(index).iter().any(refers_to_date)
            && document.share_paragraph(index, mention.sentence)
    })
}
