//! Takes the title of a diary row or heading from its own words.

use std::ops::Range;

use super::phrase::{CLEAR_SCORE, Phrase, find_event_phrase, is_distinctive};
use crate::token::{Gap, Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_CELL_TOKEN_COUNT: usize = 8;

/// Returns the cell of the row `words` that best names its event.
pub fn find_row_phrase(words: &[Token]) -> Option<Phrase> {
    split_cells(words)
        .filter_map(|cell| score_cell(words, trim_cell(words, cell)))
        .reduce(|best, phrase| {
            if phrase.score > best.score && best.score < CLEAR_SCORE + 1 {
                phrase
            } else {
                best
            }
        })
}

/// Splits a row at its punctuation, wide gaps and values.
fn split_cells(words: &[Token]) -> impl Iterator<Item = Range<usize>> {
    let is_separator = |index: usize| {
        let token = &words[index];
        match token.kind {
            Kind::Symbol('&' | '+' | '\'' | '"') => false,
            Kind::Symbol('-' | '/') => {
                !(token.is_attached()
                    && words.at(index + 1).is_attached()
                    && words.at(index + 1).is_word())
            }
            Kind::Symbol('.') => !words.before(index, 1).has(Tag::HONORIFIC),
            Kind::Word | Kind::Number(_) | Kind::Group(_) => token.has(Tag::TENTATIVE),
            Kind::School => !words.before(index, 1).has(Tag::PREPOSITION),
            _ => true,
        }
    };
    let mut position = 0;
    std::iter::from_fn(move || {
        let start = (position..words.len()).find(|&index| !is_separator(index))?;
        let starts_cell = |index: usize| {
            words[index].gap == Gap::Wide
                || (words[index].starts_line() && words[index].is_capitalised())
        };
        position = (start + 1..words.len())
            .find(|&index| is_separator(index) || starts_cell(index))
            .unwrap_or(words.len());
        Some(start..position)
    })
}

/// Drops the group and the small words at the edges of a cell, and a place in school at its end.
fn trim_cell(words: &[Token], mut cell: Range<usize>) -> Range<usize> {
    let is_padding = |token: &Token| {
        let is_small_word = token.has(
            Tag::DETERMINER
                | Tag::PREPOSITION
                | Tag::CONJUNCTION
                | Tag::AUXILIARY
                | Tag::GROUP
                | Tag::EVERYONE
                | Tag::WHOLE_SCHOOL
                | Tag::WEEK_START
                | Tag::RECURRING,
        );
        (is_small_word && !token.has(Tag::NEGATION | Tag::EVENT))
            || token.is_punctuation()
            || token.is_any(&["only", "reminder", "inclusive", "school office"])
    };
    let is_room = |index: usize| {
        words[index].is_any(&["in", "on", "at"])
            && words[index..cell.end]
                .iter()
                .take(4)
                .any(|token| token.has(Tag::ROOM))
    };
    let is_predicate = |index: usize| {
        words[index].has(Tag::SCHEDULE | Tag::AUXILIARY | Tag::MODAL)
            && !words[index].is_capitalised()
            && words[cell.start..index]
                .collect_tags()
                .intersects(Tag::ANY_EVENT)
            && (words[index].is_plural || !words[index].has(Tag::WEAK_EVENT))
    };
    cell.end = (cell.start + 1..cell.end)
        .find(|&index| is_room(index) || is_predicate(index))
        .unwrap_or(cell.end);
    while !cell.is_empty()
        && (is_padding(&words[cell.start])
            || (words[cell.start].is("date") && words.at(cell.start + 1).has(Tag::PREPOSITION))
            || words[cell.start].as_number().is_some() && words.at(cell.start + 1).is_punctuation())
    {
        cell.start += 1;
    }
    let is_trailing_noise = |token: &Token| {
        token.is_any(&[
            "arrangement",
            "information",
            "detail",
            "letter",
            "update",
            "date",
            "please",
            "info",
        ]) || token.has(Tag::CANCEL | Tag::MOVE)
            || token
                .as_number()
                .is_some_and(|number| number.digit_count == 4)
    };
    while !cell.is_empty()
        && (is_padding(&words[cell.end - 1]) || is_trailing_noise(&words[cell.end - 1]))
    {
        cell.end -= 1;
    }
    cell
}

fn score_cell(words: &[Token], cell: Range<usize>) -> Option<Phrase> {
    let tokens = &words[cell.clone()];
    let tags = tokens.collect_tags();
    let is_label = tokens.len() == 1
        && tags.intersects(Tag::FIELD)
        && words.at(cell.end).is_any_symbol(&[':', '?']);
    if tokens.is_empty() || is_label {
        return None;
    }
    if tags.intersects(Tag::CLAUSE_WORD)
        && tokens
            .iter()
            .any(|token| token.has(Tag::CLAUSE_WORD) && !token.is_capitalised())
        || tokens.len() > MAX_CELL_TOKEN_COUNT
    {
        let phrase = find_event_phrase(tokens)?;
        return Some(Phrase {
            tokens: cell.start + phrase.tokens.start..cell.start + phrase.tokens.end,
            ..phrase
        });
    }
    let is_calendar_change = tags.contains(Tag::SHUT) || is_term_boundary(tokens);
    let distinctive_count = tokens
        .iter()
        .filter(|token| {
            is_distinctive(token)
                && !token.has(
                    Tag::WEAK_EVENT
                        | Tag::START
                        | Tag::END
                        | Tag::DEPARTURE
                        | Tag::MOVE
                        | Tag::RESERVE
                        | Tag::FORMER
                        | Tag::CANCEL,
                )
        })
        .count();
    let score = if tags.intersects(Tag::EVENT) {
        7
    } else if is_calendar_change
        || (tags.intersects(Tag::WEAK_EVENT)
            && (distinctive_count > 0
                || tokens
                    .iter()
                    .filter(|token| {
                        token.is_word()
                            && !token.has(
                                Tag::GENERIC | Tag::LIST_HEADING | Tag::FUNCTION_WORD | Tag::VERB,
                            )
                    })
                    .count()
                    > 1
                    && !tags.intersects(Tag::PERIOD)))
    {
        6
    } else if distinctive_count > 0 {
        CLEAR_SCORE
    } else if tokens
        .iter()
        .any(|token| token.has(Tag::WEAK_EVENT) && is_distinctive(token))
    {
        2
    } else {
        return None;
    };
    Some(Phrase {
        prefix: "",
        tokens: cell,
        score,
    })
}

/// Whether a cell says that school starts or stops: "Pupils return", "School closes", "Finish for summer".
pub fn is_term_boundary(cell: &[Token]) -> bool {
    let tags = cell.collect_tags();
    let names_school_time = cell.iter().any(|token| {
        token.has(Tag::TERM | Tag::PERSON)
            || token.is_any(&["school", "summer", "christmas", "easter", "year"])
    });
    let is_change = tags.intersects(Tag::BREAK_UP | Tag::RETURN)
        || (tags.intersects(Tag::START | Tag::END) && names_school_time);
    is_change
        && !tags.intersects(Tag::SHUT | Tag::TRIP | Tag::OBJECT)
        && cell
            .iter()
            .all(|token| !token.has(Tag::ANY_EVENT) || token.has(Tag::CLOSURE | Tag::PERIOD))
}
