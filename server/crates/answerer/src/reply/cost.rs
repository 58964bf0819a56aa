//! Tells whether a sum of money is the one that a question asks for.

use super::{
    candidate::{Fit, fit_role},
    view::View,
};
use crate::{
    language::{
        Cue, TextTerms, Word, WordClass, WordList, classify_word, is_occasion, is_season,
        split_words,
    },
    question::Question,
    reading::{AmountRole, Statement},
};

pub fn fit_amount(question: &Question, view: &View, statement: &Statement) -> Fit {
    use AmountRole::*;
    let cues = &question.cues;
    let roles: &[&[AmountRole]] = if cues.has(Cue::Spending) {
        &[&[Spending]]
    } else if cues.has(Cue::Deposit) {
        &[&[Deposit]]
    } else if cues.has(Cue::Balance) {
        &[&[Balance, Debt]]
    } else if cues.has(Cue::Total) {
        &[&[Total], &[Price]]
    } else if cues.has(Cue::AsksDebt)
        && !question.list_topical_terms().all(|term| {
            term.is_in(&statement.name_terms) || term.is_in(&statement.broader_name_terms)
        })
    {
        &[&[Debt]]
    } else if cues.has_any(&[Cue::AsksDebt, Cue::Due]) {
        &[&[Debt], &[Balance, Deposit, Price, Total]]
    } else if cues.has(Cue::AsksKit) {
        &[&[Price, Total, Debt], &[Spending, Balance, Deposit]]
    } else if cues.has(Cue::AsksUnitPrice) {
        &[&[Price, Total]]
    } else {
        &[&[Price, Total], &[Debt]]
    };
    let amounts = statement.amounts.iter().filter(|amount| {
        amount.role != Price
            || view.occurrence.is_none()
            || !is_price_of_extra(question, statement, amount.offset)
    });
    fit_role(roles, amounts.map(|amount| (amount.role, amount.offset)))
}

/// Whether the clause before `offset` prices something ("sweets are 50p") that is neither the topic nor in the question.
fn is_price_of_extra(question: &Question, statement: &Statement, offset: usize) -> bool {
    let clause = statement.text[..offset]
        .rsplit([',', ';', '\n'])
        .next()
        .and_then(|clause| clause.rsplit(" but ").next());
    let mut words = split_words(clause.unwrap_or_default());
    // "A free breakfast" names what is free after the word.
    if let [free, object, ..] = split_words(&statement.text[offset..]).as_slice()
        && free.text == "free"
        && classify_word(&object.stem) == WordClass::Distinctive
    {
        words = vec![object.clone()];
    }
    let clause_terms = TextTerms::find(&words).into_all();
    let names_topic = |term: &String| {
        statement.name_terms.contains(term)
            && (classify_word(term) == WordClass::Distinctive || is_occasion(term))
            && !is_season(term)
    };
    let is_topic_price = statement.is_dated_event()
        || statement.is_follow_on()
        || statement.cues.has(Cue::EventPrice)
        || statement
            .items
            .iter()
            .any(|item| item.amount_pence.is_some())
        || clause_terms.iter().any(names_topic);
    // A costume levy is not the price of a ticket.
    let names_entry = |words: &[Word]| {
        words
            .iter()
            .any(|word| WordList::EntryNoun.contains(&word.text))
    };
    let asks_for_ticket =
        names_entry(&question.words) && !names_entry(&split_words(&statement.text));
    (!is_topic_price || asks_for_ticket && !clause_terms.iter().any(names_topic))
        && !clause_terms.is_disjoint(&statement.theme.terms)
        && !question.terms.iter().any(|term| term.is_in(&clause_terms))
}
