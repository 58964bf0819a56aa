//! Finds a letter's own date, which is no item.

use chrono::NaiveDate;

use super::{Context, Position, year};
use crate::entity::DateExpression;
use crate::segment::{Role, Sentence};
use crate::token::Token;
use crate::vocabulary::Tag;

/// A letter's own date stands among this many sentences at its top or bottom.
const LETTER_DATE_DISTANCE: usize = 10;
/// A letter is often dated a few days after it is sent.
const MAX_POSTDATING_DAYS: i64 = 3;
const MAX_LETTER_AGE_DAYS: i64 = 120;

/// Finds the dates that head or sign the letter, with their expression indexes.
pub(super) fn find_letter_dates(
    tokens: &[Token],
    sentences: &[Sentence],
    expressions: &[DateExpression],
    context: &Context,
) -> Vec<(usize, NaiveDate)> {
    let salutation = sentences
        .iter()
        .take(2 * LETTER_DATE_DISTANCE)
        .position(|sentence| sentence.role == Role::Salutation);
    let is_at_edge = |index: usize| {
        index < salutation.unwrap_or(LETTER_DATE_DISTANCE) || index + 3 >= sentences.len()
    };
    let mut found = Vec::new();
    for (index, sentence) in sentences
        .iter()
        .enumerate()
        .filter(|(index, sentence)| is_at_edge(*index) && sentence.has(Tag::DATE))
    {
        let words = &tokens[sentence.tokens.clone()];
        if names_item(sentence, words) {
            continue;
        }
        let is_above_salutation = salutation.is_some_and(|salutation| index < salutation)
            && sentence.role != Role::Subject
            && words.len() <= 3;
        for (word_index, token) in words.iter().enumerate() {
            let Some(id) = token.as_date_index() else {
                continue;
            };
            let DateExpression::Calendar { first, last: None } = expressions[id] else {
                continue;
            };
            let position = Position {
                sentence,
                words,
                index: word_index,
            };
            if let Some(date) = year::resolve_day(first, context, &position)
                && is_date_line(
                    &position,
                    (context.today - date.start).num_days(),
                    is_above_salutation,
                )
            {
                found.push((id, date.start));
            }
        }
    }
    found
}

/// Whether a line with a date `age_days` before the day of receipt can be the letter's date line.
fn is_date_line(line: &Position, age_days: i64, is_above_salutation: bool) -> bool {
    let is_masthead = is_masthead(line.words);
    let min_age_days = if is_masthead || is_above_salutation {
        -MAX_POSTDATING_DAYS
    } else {
        0
    };
    let is_today_at_time = age_days == 0
        && line.sentence.has(Tag::TIME)
        && !line.words.iter().any(|token| token.is("sent"));
    (min_age_days..=MAX_LETTER_AGE_DAYS).contains(&age_days)
        && !is_today_at_time
        && (line.words.len() <= 4 || is_masthead || age_days == 0)
}

fn names_item(sentence: &Sentence, words: &[Token]) -> bool {
    let item_tags = Tag::EVENT
        | Tag::CLAUSE_WORD
        | Tag::SHUT
        | Tag::BY
        | Tag::DUE
        | Tag::OBJECT
        | Tag::GROUP
        | Tag::AMOUNT;
    sentence.has(item_tags) || (sentence.has(Tag::WEAK_EVENT) && !is_masthead(words))
}

fn is_masthead(words: &[Token]) -> bool {
    words
        .iter()
        .any(|token| token.is_any(&["newsletter", "bulletin", "issue", "news"]))
}
