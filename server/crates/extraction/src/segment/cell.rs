//! Classifies a line as a cell of a flattened table.

use super::{Role, Sentence};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Cell {
    /// A date, perhaps with a time, and no name.
    Date,
    Time,
    /// A line that can name an entry.
    Text,
    /// A column title or the heading of a list.
    Header,
    /// A sentence without a date, which can describe the date above it.
    Prose,
    /// A line with its own date and name, which is part of no other row.
    Entry,
    /// A line that ends the table.
    Other,
}

pub fn classify_cell(tokens: &[Token], sentence: &Sentence) -> Cell {
    let words = &tokens[sentence.tokens.clone()];
    let is_only = |tags: Tag| {
        words
            .iter()
            .all(|token| token.has(tags) || token.is_punctuation())
    };
    let is_date_with_hours = || {
        words[0].has(Tag::DATE)
            && sentence.has(Tag::TIME)
            && is_only(Tag::DATE | Tag::TIME | Tag::START | Tag::END | Tag::PREPOSITION)
    };
    let is_date_with_duration = || {
        words[0].has(Tag::DATE)
            && words[words.len() - 1].has(Tag::PERIOD)
            && is_only(Tag::DATE | Tag::LIST_REFERENCE | Tag::CARDINAL | Tag::PERIOD)
    };
    let date_phrase_tags = Tag::DATE
        | Tag::TIME
        | Tag::PREPOSITION
        | Tag::CONJUNCTION
        | Tag::DAY_PART
        | Tag::TENTATIVE
        | Tag::ADVERB
        | Tag::MERIDIEM
        | Tag::WELSH;
    let is_date_line =
        || sentence.has(Tag::DATE) && words[0].starts_line() && is_only(date_phrase_tags);
    let is_date_with_remark = || {
        words[0].has(Tag::DATE)
            && words[0].starts_line()
            && words.at(1).is_symbol('(')
            && words[words.len() - 1].is_symbol(')')
            && !sentence.has(Tag::SCHOOL_CALENDAR)
    };
    let is_time_word = |word: &Token| {
        word.has(Tag::DAY_PART | Tag::MERIDIEM | Tag::TENTATIVE)
            || word.is_any(&["all day", "after school"])
    };
    let is_week_number =
        || matches!(words, [label, number] if label.is("week") && number.as_count().is_some());
    match sentence.role {
        Role::Row
            if is_date_with_hours()
                || is_date_with_duration()
                || is_date_line()
                || is_date_with_remark() =>
        {
            Cell::Date
        }
        Role::Row if sentence.has(Tag::DATE) => Cell::Entry,
        _ if sentence.has(Tag::DATE) || words.iter().any(|token| token.is_symbol('%')) => {
            Cell::Other
        }
        Role::Row if is_only(Tag::TIME | Tag::PREPOSITION) => Cell::Time,
        _ if words.len() == 1 && is_time_word(&words[0]) => Cell::Time,
        Role::Heading
            if is_only(Tag::FIELD | Tag::MONTH | Tag::TERM | Tag::HOMOGRAPH)
                || is_week_number()
                || (sentence.has(Tag::LIST_HEADING)
                    && !sentence.has(Tag::EVENT | Tag::START | Tag::END)) =>
        {
            Cell::Header
        }
        Role::Heading | Role::Row => Cell::Text,
        Role::Prose if !words[words.len() - 1].is_punctuation() => Cell::Text,
        Role::Prose => Cell::Prose,
        _ => Cell::Other,
    }
}
