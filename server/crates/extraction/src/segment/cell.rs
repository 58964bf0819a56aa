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

/// The tags of the words that can accompany a date on a line with no name.
const DATE_PHRASE_WORD: Tag = Tag::DATE
    .union(Tag::TIME)
    .union(Tag::PREPOSITION)
    .union(Tag::CONJUNCTION)
    .union(Tag::DAY_PART)
    .union(Tag::TENTATIVE)
    .union(Tag::ADVERB)
    .union(Tag::MERIDIEM)
    .union(Tag::WELSH);

pub fn classify_cell(tokens: &[Token], sentence: &Sentence) -> Cell {
    let words = &tokens[sentence.tokens.clone()];
    match sentence.role {
        Role::Row if sentence.has(Tag::DATE) && is_date_cell(words, sentence) => Cell::Date,
        Role::Row if sentence.has(Tag::DATE) => Cell::Entry,
        _ if sentence.has(Tag::DATE) || words.iter().any(|token| token.is_symbol('%')) => {
            Cell::Other
        }
        Role::Row if has_only_tags(words, Tag::TIME | Tag::PREPOSITION) => Cell::Time,
        _ if words.len() == 1 && is_time_word(&words[0]) => Cell::Time,
        Role::Heading if is_header_cell(words, sentence) => Cell::Header,
        Role::Heading | Role::Row => Cell::Text,
        Role::Prose if !words[words.len() - 1].is_punctuation() => Cell::Text,
        Role::Prose => Cell::Prose,
        _ => Cell::Other,
    }
}

/// Whether the `words` of the dated row `sentence` name no event: "3 May at 2pm", "3 May (hall)".
fn is_date_cell(words: &[Token], sentence: &Sentence) -> bool {
    let (first, last) = (&words[0], &words[words.len() - 1]);
    let has_hours = || {
        sentence.has(Tag::TIME)
            && has_only_tags(
                words,
                Tag::DATE | Tag::TIME | Tag::START | Tag::END | Tag::PREPOSITION,
            )
    };
    let has_duration = || {
        last.has(Tag::PERIOD)
            && has_only_tags(
                words,
                Tag::DATE | Tag::LIST_REFERENCE | Tag::CARDINAL | Tag::PERIOD,
            )
    };
    let has_remark = || {
        first.starts_line()
            && words.at(1).is_symbol('(')
            && last.is_symbol(')')
            && !sentence.has(Tag::SCHOOL_CALENDAR)
    };
    (first.has(Tag::DATE) && (has_hours() || has_duration() || has_remark()))
        || (first.starts_line() && has_only_tags(words, DATE_PHRASE_WORD))
}

/// Whether the `words` of the heading `sentence` title a column, a list or an empty day of a
/// calendar grid: "Date", "Week 2", "14".
fn is_header_cell(words: &[Token], sentence: &Sentence) -> bool {
    let is_week_number =
        matches!(words, [label, number] if label.is("week") && number.as_count().is_some());
    has_only_tags(words, Tag::FIELD | Tag::MONTH | Tag::TERM | Tag::HOMOGRAPH)
        || is_week_number
        || matches!(words, [number] if number.as_number().is_some())
        || (sentence.has(Tag::LIST_HEADING) && !sentence.has(Tag::EVENT | Tag::START | Tag::END))
}

fn is_time_word(word: &Token) -> bool {
    word.has(Tag::DAY_PART | Tag::MERIDIEM | Tag::TENTATIVE)
        || word.is_any(&["all day", "after school"])
}

/// Whether each of `words` is punctuation or has any of `tags`.
fn has_only_tags(words: &[Token], tags: Tag) -> bool {
    words
        .iter()
        .all(|token| token.has(tags) || token.is_punctuation())
}
