//! Finds a letter's own date, which is no item.

use chrono::NaiveDate;

use super::{Context, Position, year};
use crate::entity::DateExpression;
use crate::segment::{Role, Sentence};
use crate::token::{Kind, Token};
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
        let is_masthead = || {
            words
                .iter()
                .any(|token| token.is_any(&["newsletter", "bulletin", "issue", "news"]))
        };
        let names_item = sentence.has(
            Tag::EVENT
                | Tag::CLAUSE_WORD
                | Tag::SHUT
                | Tag::BY
                | Tag::DUE
                | Tag::OBJECT
                | Tag::GROUP
                | Tag::AMOUNT,
        ) || (sentence.has(Tag::WEAK_EVENT) && !is_masthead());
        if names_item {
            continue;
        }
        for (word_index, token) in words.iter().enumerate() {
            let Kind::Date(id) = token.kind else { continue };
            let DateExpression::Calendar { first, last: None } = expressions[id] else {
                continue;
            };
            let Some(date) = year::resolve_day(
                first,
                context,
                &Position {
                    sentence,
                    words,
                    index: word_index,
                },
            ) else {
                continue;
            };
            let age = (context.today - date.start).num_days();
            let is_above_salutation = salutation.is_some_and(|salutation| index < salutation)
                && sentence.role != Role::Subject
                && words.len() <= 3;
            let earliest_age = if is_masthead() || is_above_salutation {
                -MAX_POSTDATING_DAYS
            } else {
                0
            };
            let is_today_at_time =
                age == 0 && sentence.has(Tag::TIME) && !words.iter().any(|token| token.is("sent"));
            if (earliest_age..=MAX_LETTER_AGE_DAYS).contains(&age)
                && !is_today_at_time
                && (words.len() <= 4 || is_masthead() || age == 0)
            {
                found.push((id, date.start));
            }
        }
    }
    found
}
