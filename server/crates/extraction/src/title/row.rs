//! Takes the title of a diary row from its own words.

use std::ops::Range;

use super::phrase::{
    CLEAR_SCORE, Phrase, find_event_phrase, find_exclaimed_name, find_noun_phrases, is_bracketed,
    is_distinctive, is_event_modifier,
};
use crate::token::{Case, Gap, Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_CELL_TOKEN_COUNT: usize = 8;
/// The group and the preposition of "Year 3 to the castle".
const JOURNEY_LEAD_TOKEN_COUNT: usize = 2;
/// The score of a cell that names a known event.
const EVENT_CELL_SCORE: i32 = 7;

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
        .chain(find_exclaimed_name(words))
        .reduce(choose_better)
}

/// Lists the cells of `words` that can name an event, trimmed and scored.
pub(super) fn list_cell_phrases(words: &[Token]) -> impl Iterator<Item = Phrase> {
    split_cells(words)
        .filter(|cell| !is_location_cell(&words[cell.clone()]) && !is_time_remark(words, cell))
        .filter_map(|cell| {
            read_journey(words, &cell).or_else(|| score_cell(words, trim_cell(words, cell)))
        })
}

/// Reads a cell that only says where a group goes: "Year 3 to the castle", "P7 at the high school".
fn read_journey(words: &[Token], cell: &Range<usize>) -> Option<Phrase> {
    let tokens = &words[cell.clone()];
    if !tokens[0].has(Tag::GROUP) {
        return None;
    }
    let prefix = match tokens.at(1) {
        link if link.is("to") => "trip to",
        link if link.is("at") => "visit to",
        _ => return None,
    };
    let location = find_noun_phrases(tokens).next()?;
    let tags = tokens[location.clone()].collect_tags();
    let is_location = (tags.intersects(Tag::VENUE | Tag::SCHOOL_TYPE)
        || tokens[location.start].case == Case::Capitalised)
        && !tags.intersects(Tag::ANY_EVENT)
        && location.start <= JOURNEY_LEAD_TOKEN_COUNT + 1;
    is_location.then(|| Phrase {
        prefix,
        tokens: cell.start + JOURNEY_LEAD_TOKEN_COUNT..cell.start + location.end,
        score: EVENT_CELL_SCORE,
    })
}

/// The first cell that names an event wins over later ones, which are remarks.
pub(super) fn choose_better(best: Phrase, next: Phrase) -> Phrase {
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

/// Drops the group and the function words at the edges of `cell`, and the remark at its end.
fn trim_cell(words: &[Token], mut cell: Range<usize>) -> Range<usize> {
    // "Payment for the zoo trip" is about the trip.
    if words[cell.start].has(Tag::PAYMENT | Tag::FORM)
        && let Some(link) = cell.clone().take(3).find(|&index| words[index].is("for"))
        && !words.collect_tags().contains(Tag::DATE)
    {
        cell.start = link;
    }
    // So is "Arrangements for the zoo trip".
    if words[cell.start].has(Tag::TITLE_SUFFIX)
        && words
            .at(cell.start + 1)
            .is_any(&["for", "to", "of", "about", "on"])
        && words[cell.clone()]
            .collect_tags()
            .intersects(Tag::ANY_EVENT)
    {
        cell.start += 1;
    }
    cell.end = find_remark_start(words, &cell).unwrap_or(cell.end);
    let is_leading_noise = |index: usize| {
        let (token, next) = (&words[index], words.at(index + 1));
        let is_date_label = token.is("date") && next.has(Tag::PREPOSITION);
        let is_list_number = token.as_number().is_some() && next.is_punctuation();
        is_padding(token) || is_date_label || is_list_number
    };
    while !cell.is_empty() && is_leading_noise(cell.start) {
        cell.start += 1;
    }
    let is_trailing_noise = |token: &Token| {
        let is_year = token
            .as_number()
            .is_some_and(|number| number.digit_count == 4);
        is_padding(token)
            || token.has(Tag::TITLE_SUFFIX | Tag::RELATIVE_DAY | Tag::CANCEL | Tag::MOVE)
            || is_year
    };
    // "Last day for" and "next year's" need the group after them.
    let is_needed = |index: usize| {
        let previous = words.before(index, 1);
        words[index].has(Tag::GROUP)
            && (previous.is_possessive || previous.term.text.ends_with(" for"))
    };
    while !cell.is_empty() && !is_needed(cell.end - 1) && is_trailing_noise(&words[cell.end - 1]) {
        cell.end -= 1;
    }
    cell
}

/// Whether `token` adds nothing to a title at either edge of a cell.
fn is_padding(token: &Token) -> bool {
    let is_function_word = token.has(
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
    (is_function_word && !token.has(Tag::EVENT))
        || token.is_punctuation()
        || token.has(Tag::TITLE_PREFIX | Tag::MERIDIEM)
}

/// Returns the index at which a room, a duration or a predicate follows the name in `cell`.
fn find_remark_start(words: &[Token], cell: &Range<usize>) -> Option<usize> {
    let is_room = |index: usize| {
        words[index].is_any(&["in", "on", "at"])
            && words[index..cell.end]
                .iter()
                .take(4)
                .any(|token| token.has(Tag::ROOM))
    };
    let is_duration = |index: usize| {
        words[index].as_number().is_some()
            && words
                .at(index + 1)
                .is_any(&["h", "hr", "hrs", "hours", "min", "minute"])
    };
    let is_predicate = |index: usize| {
        let (token, subject) = (&words[index], &words[cell.start..index]);
        let starts_event = token.has(Tag::START | Tag::DEPARTURE)
            && words[index - 1].has(Tag::ANY_EVENT)
            && !subject.collect_tags().intersects(Tag::CLOSURE | Tag::TERM);
        (token.has(Tag::SCHEDULE | Tag::AUXILIARY | Tag::MODAL) || starts_event)
            && !token.is_capitalised()
            && subject.collect_tags().intersects(Tag::ANY_EVENT)
            && (token.is_plural || !token.has(Tag::WEAK_EVENT))
    };
    (cell.start + 1..cell.end)
        .find(|&index| is_room(index) || is_duration(index) || is_predicate(index))
}

fn score_cell(words: &[Token], cell: Range<usize>) -> Option<Phrase> {
    let tokens = &words[cell.clone()];
    let (tags, last) = (tokens.collect_tags(), tokens.last()?);
    let is_label = tokens.len() == 1
        && tags.intersects(Tag::FIELD)
        && words.at(cell.end).is_any_symbol(&[':', '?']);
    let is_organiser = last.has(Tag::PERSON)
        && !last.has(Tag::EVENT)
        && !last.is_plural
        && tokens.len() <= 3
        && !tags.intersects(Tag::FUNCTION_WORD | Tag::VERB)
        && last.is_any(&["team", "department", "office", "committee"]);
    let is_welsh_text = tags.contains(Tag::WELSH) && !tags.intersects(Tag::ANY_EVENT);
    // "Ford Hall" can be where a residential goes.
    let is_named_building = cell.start <= 1
        && tokens[0].is_word()
        && tokens[0].is_capitalised()
        && !tokens[0].term.is_known();
    let is_room = last.has(Tag::ROOM)
        && tokens.len() <= 2
        && !tags.intersects(Tag::EVENT)
        && !is_named_building;
    if is_organiser || is_label || is_welsh_text || is_room {
        return None;
    }
    let is_clause = tags.intersects(Tag::CLAUSE_WORD)
        && tokens
            .iter()
            .any(|token| token.has(Tag::CLAUSE_WORD) && !token.is_capitalised());
    if is_clause || tokens.len() > MAX_CELL_TOKEN_COUNT {
        let phrase = find_event_phrase(tokens)?;
        return Some(Phrase {
            tokens: cell.start + phrase.tokens.start..cell.start + phrase.tokens.end,
            ..phrase
        });
    }
    Some(Phrase {
        prefix: "",
        tokens: cell,
        score: score_name(tokens, tags)?,
    })
}

/// Returns the score of the whole cell `tokens`, which has `tags`, as the name of an event.
fn score_name(tokens: &[Token], tags: Tag) -> Option<i32> {
    if tags.intersects(Tag::EVENT) {
        return Some(EVENT_CELL_SCORE);
    }
    if tags.contains(Tag::SHUT) {
        // A reason beside it ("INSET day") is the better name.
        return Some(CLEAR_SCORE);
    }
    let unspecific = Tag::WEAK_EVENT
        | Tag::START
        | Tag::END
        | Tag::DEPARTURE
        | Tag::MOVE
        | Tag::RESERVE
        | Tag::FORMER
        | Tag::CANCEL;
    let has_specific_word = tokens
        .iter()
        .any(|token| is_distinctive(token) && !token.has(unspecific));
    let is_compound = tokens.windows(2).any(|pair| {
        pair[1].has(Tag::WEAK_EVENT)
            && (is_event_modifier(&pair[0], &pair[1]) || pair[0].has(Tag::ROOM))
    });
    let is_modified_event = tags.intersects(Tag::WEAK_EVENT) && (has_specific_word || is_compound);
    let is_modified_meeting =
        tokens.len() > 1 && tags.contains(Tag::SITTING) && !tokens[0].has(Tag::GENERIC);
    if is_modified_event || is_term_boundary(tokens) {
        Some(6)
    } else if has_specific_word || is_modified_meeting {
        Some(CLEAR_SCORE)
    } else {
        tokens
            .iter()
            .any(|token| token.has(Tag::WEAK_EVENT) && is_distinctive(token))
            .then_some(2)
    }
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

/// Whether `cell` only says where: "in the hall", "at the rugby club".
fn is_location_cell(cell: &[Token]) -> bool {
    if !cell[0].is_any(&["in", "at"]) {
        return false;
    }
    let tags = cell.collect_tags();
    let is_definite_location = cell.at(1).is("the") && cell[0].is("at");
    !tags.intersects(Tag::CLAUSE_WORD) && (is_definite_location || !tags.intersects(Tag::ANY_EVENT))
}

/// Whether `cell` only says when: "(after the leavers' breakfast)", or the "back" of "leave 8am, back 5pm".
fn is_time_remark(words: &[Token], cell: &Range<usize>) -> bool {
    let opens_bracket = words.before(cell.start, 1).is_symbol('(');
    let is_return_time = words.at(cell.end).has(Tag::TIME)
        && words[cell.clone()].collect_tags().contains(Tag::RETURN)
        && (opens_bracket || words[..cell.start].collect_tags().contains(Tag::DEPARTURE));
    is_return_time || (opens_bracket && words[cell.start].has(Tag::BACKGROUND))
}
