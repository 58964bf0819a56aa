//! Takes the title of a diary row or heading from its own words.

use std::ops::Range;

use super::phrase::{
    CLEAR_SCORE, Phrase, find_event_phrase, is_bracketed, is_distinctive, is_event_modifier,
};
use crate::token::{Gap, Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_CELL_TOKEN_COUNT: usize = 8;
const MAX_HEADING_LENGTH: usize = 48;
/// "Meeting" says more as a heading than in a sentence.
const LONE_NOUN_HEADING_SCORE: i32 = 4;
/// "Clear out your wardrobes!"
const SLOGAN_SCORE: i32 = 3;

/// Returns the cell of the row `words` that best names its event.
pub fn find_row_phrase(words: &[Token]) -> Option<Phrase> {
    let rate_remark = |phrase: Phrase| {
        let is_event = words[phrase.tokens.clone()]
            .collect_tags()
            .contains(Tag::EVENT);
        if !is_event && is_bracketed(words, phrase.tokens.start) {
            Phrase {
                score: phrase.score.min(CLEAR_SCORE),
                ..phrase
            }
        } else {
            phrase
        }
    };
    list_cell_phrases(words)
        .map(rate_remark)
        .reduce(keep_better)
}

fn list_cell_phrases(words: &[Token]) -> impl Iterator<Item = Phrase> {
    split_cells(words)
        .filter(|cell| !is_place_cell(&words[cell.clone()]) && !is_time_remark(words, cell))
        .filter_map(|cell| score_cell(words, trim_cell(words, cell)))
}

/// The first cell that names an event wins over later ones, which are remarks.
fn keep_better(best: Phrase, next: Phrase) -> Phrase {
    if next.score > best.score && best.score <= CLEAR_SCORE {
        next
    } else {
        best
    }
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
        (is_small_word && !token.has(Tag::EVENT))
            || token.is_punctuation()
            || token.has(Tag::TITLE_PREFIX | Tag::MERIDIEM)
    };
    if words[cell.start].has(Tag::PAYMENT | Tag::FORM)
        && let Some(link) = cell.clone().take(3).find(|&index| words[index].is("for"))
        && !words.collect_tags().contains(Tag::DATE)
    {
        cell.start = link;
    }
    let is_room = |index: usize| {
        words[index].is_any(&["in", "on", "at"])
            && words[index..cell.end]
                .iter()
                .take(4)
                .any(|token| token.has(Tag::ROOM))
    };
    let is_predicate = |index: usize| {
        (words[index].has(Tag::SCHEDULE | Tag::AUXILIARY | Tag::MODAL)
            || words[index].has(Tag::START)
                && !words[cell.start..index]
                    .collect_tags()
                    .intersects(Tag::CLOSURE | Tag::TERM)
                && words[index - 1].has(Tag::ANY_EVENT))
            && !words[index].is_capitalised()
            && words[cell.start..index]
                .collect_tags()
                .intersects(Tag::ANY_EVENT)
            && (words[index].is_plural || !words[index].has(Tag::WEAK_EVENT))
    };
    let is_duration = |index: usize| {
        words[index].as_number().is_some()
            && words
                .at(index + 1)
                .is_any(&["h", "hr", "hrs", "hours", "min", "minute"])
    };
    cell.end = (cell.start + 1..cell.end)
        .find(|&index| is_room(index) || is_duration(index) || is_predicate(index))
        .unwrap_or(cell.end);
    while !cell.is_empty()
        && (is_padding(&words[cell.start])
            || (words[cell.start].is("date") && words.at(cell.start + 1).has(Tag::PREPOSITION))
            || words[cell.start].as_number().is_some() && words.at(cell.start + 1).is_punctuation())
    {
        cell.start += 1;
    }
    let is_trailing_noise = |token: &Token| {
        token.has(Tag::TITLE_SUFFIX | Tag::CANCEL | Tag::MOVE)
            || token
                .as_number()
                .is_some_and(|number| number.digit_count == 4)
    };
    // "Last day for" and "next year's" need the group after them.
    let is_needed = |index: usize| {
        let previous = words.before(index, 1);
        words[index].has(Tag::GROUP)
            && (previous.is_possessive || previous.term.text.ends_with(" for"))
    };
    while !cell.is_empty()
        && !is_needed(cell.end - 1)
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
    let is_people = tokens
        .last()
        .is_some_and(|token| token.has(Tag::PERSON) && !token.has(Tag::EVENT) && !token.is_plural)
        && tokens.len() <= 3
        && !tags.intersects(Tag::FUNCTION_WORD | Tag::VERB)
        && tokens[tokens.len() - 1].is_any(&["team", "department", "office", "committee"]);
    if tokens.is_empty()
        || is_people
        || is_label
        || (tags.contains(Tag::WELSH) && !tags.intersects(Tag::ANY_EVENT))
        || (tokens[tokens.len() - 1].has(Tag::ROOM)
            && tokens.len() <= 2
            && !tags.intersects(Tag::EVENT))
    {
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
    let is_calendar_change = is_term_boundary(tokens);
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
    let is_compound = tokens.windows(2).any(|pair| {
        pair[1].has(Tag::WEAK_EVENT)
            && (is_event_modifier(&pair[0], &pair[1]) || pair[0].has(Tag::ROOM))
    });
    let score = if tags.intersects(Tag::EVENT) {
        7
    } else if tags.contains(Tag::SHUT) {
        // A reason beside it ("INSET day") is the better name.
        CLEAR_SCORE
    } else if is_calendar_change
        || (tags.intersects(Tag::WEAK_EVENT) && (distinctive_count > 0 || is_compound))
    {
        6
    } else if distinctive_count > 0
        || (tokens.len() > 1 && tags.contains(Tag::SITTING) && !tokens[0].has(Tag::GENERIC))
    {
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
    if let [edge, day] = cell
        && edge.is_any(&["first", "last", "final"])
        && day.is("day")
    {
        return true;
    }
    let tags = cell.collect_tags();
    let names_school_time = cell.iter().any(|token| {
        token.has(Tag::TERM | Tag::PERSON | Tag::SEASON)
            || token.is_any(&["school", "year", "session", "day"])
    });
    let is_change = tags.intersects(Tag::BREAK_UP | Tag::RETURN)
        || (tags.intersects(Tag::START | Tag::END) && names_school_time);
    is_change
        && !tags.intersects(Tag::SHUT | Tag::TRIP | Tag::OBJECT)
        && cell.iter().all(|token| {
            !token.has(Tag::ANY_EVENT)
                || token.has(Tag::CLOSURE | Tag::PERIOD)
                || (token.is("session") && !token.is_plural && cell.len() == 2)
        })
}

/// Returns the topic of a heading or subject. One that names no event is taken with its subtitle.
pub fn find_heading_phrase(words: &[Token]) -> Option<Phrase> {
    let is_topic = |phrase: &Phrase| {
        !words[phrase.tokens.clone()]
            .iter()
            .all(|token| token.has(Tag::SEASON | Tag::GENERIC | Tag::TERM) || !token.is_word())
    };
    let best = list_cell_phrases(words)
        .filter(is_topic)
        .reduce(keep_better)?;
    let tags = words[best.tokens.clone()].collect_tags();
    let last = &words[best.tokens.end - 1];
    if tags.contains(Tag::WEAK_EVENT)
        && !tags.contains(Tag::EVENT)
        && (last.has(Tag::GENERIC) || last.is_past_form)
        && !last.has(Tag::WEAK_EVENT)
    {
        return Some(Phrase {
            score: LONE_NOUN_HEADING_SCORE,
            ..best
        });
    }
    if tags.intersects(Tag::ANY_EVENT) {
        return Some(Phrase {
            score: best.score.max(LONE_NOUN_HEADING_SCORE),
            ..best
        });
    }
    if words[0].has(Tag::ACTION | Tag::MODAL) && words.at(1).has(Tag::FUNCTION_WORD)
        || tags.intersects(Tag::SALUTATION)
        || words[0].is("welcome")
    {
        return Some(Phrase {
            score: SLOGAN_SCORE,
            ..best
        });
    }
    let subtitle = list_cell_phrases(words)
        .find(|cell| cell.tokens.start > best.tokens.start && cell.score >= CLEAR_SCORE);
    let joined = subtitle
        .map(|subtitle| best.tokens.start..subtitle.tokens.end)
        .filter(|joined| {
            words[joined.clone()].get_span().len() <= MAX_HEADING_LENGTH
                && !words[joined.clone()]
                    .collect_tags()
                    .intersects(Tag::DATE | Tag::TIME | Tag::AMOUNT)
                && words[best.tokens.end].is_symbol(':')
        });
    Some(Phrase {
        tokens: joined.unwrap_or(best.tokens),
        ..best
    })
}

/// Whether `cell` only says where: "in the hall", "at the rugby club".
fn is_place_cell(cell: &[Token]) -> bool {
    let tags = cell.collect_tags();
    let is_definite_place = cell.at(1).is("the") && cell[0].is("at");
    cell[0].is_any(&["in", "at"])
        && !tags.intersects(Tag::CLAUSE_WORD)
        && (is_definite_place || !tags.intersects(Tag::ANY_EVENT))
}

/// Whether `cell` only says when, by another event: "(after the leavers' breakfast)".
fn is_time_remark(words: &[Token], cell: &Range<usize>) -> bool {
    words.before(cell.start, 1).is_symbol('(') && words[cell.start].has(Tag::BACKGROUND)
}
