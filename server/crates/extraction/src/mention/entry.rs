//! Finds the further events that share a date with the first.

use std::ops::Range;

use chrono::Timelike;

use super::{Mention, TokenRanges};
use crate::classify::is_about_school;
use crate::document::Document;
use crate::token::{BULLET, Gap, Token, TokenSlice};
use crate::vocabulary::Tag;

const EARLY_DISMISSAL_HOURS: Range<u32> = 12..15;
const MAX_DISMISSAL_SENTENCE_DISTANCE: usize = 4;
/// The length of "which is also".
const ALSO_PHRASE_TOKEN_COUNT: usize = 3;

/// Splits "2 July: Y1 farm trip; Y5 safety talk" into its entries.
pub(super) fn split_entries(
    tokens: &[Token],
    clause: Range<usize>,
    has_entries: bool,
) -> impl Iterator<Item = Range<usize>> {
    let is_separator = move |index: usize| {
        tokens[index].is_any_symbol(&[';', BULLET]) || tokens[index].gap >= Gap::Line
    };
    let mut start = clause.start;
    std::iter::from_fn(move || {
        if start == clause.end {
            return None;
        }
        let starts_entry = |&index: &usize| {
            if !has_entries || !is_separator(index) {
                return false;
            }
            let entry_end = (index + 1..clause.end)
                .find(|&next| is_separator(next))
                .unwrap_or(clause.end);
            let entry = &tokens[index..entry_end];
            let tags = entry.collect_tags();
            if tags.contains(Tag::DATE) {
                return false;
            }
            let is_qualified = tags.contains(Tag::GROUP)
                || (tags.contains(Tag::TIME) && tokens[index].starts_line());
            let names_event =
                tags.contains(Tag::EVENT) || (tags.contains(Tag::WEAK_EVENT) && is_qualified);
            let is_entry = if tokens[index].is_symbol(BULLET) {
                tags.intersects(Tag::ANY_EVENT | Tag::GROUP)
            } else {
                (names_event && !tags.intersects(Tag::CLAUSE_WORD)) || states_early_finish(entry)
            };
            let earlier = &tokens[start..index];
            let follows_group_entry = || {
                let line_start = earlier.iter().rposition(Token::starts_line);
                line_start.is_some_and(|line_start| is_group_entry(&earlier[line_start..]))
            };
            (is_entry && has_event_word(earlier))
                || (is_group_entry(entry) && follows_group_entry())
        };
        let end = (start + 1..clause.end)
            .find(starts_entry)
            .unwrap_or(clause.end);
        Some(std::mem::replace(&mut start, end)..end)
    })
}

/// Whether `words` have a word for an event, which the "week" of "all week" is not.
fn has_event_word(words: &[Token]) -> bool {
    (0..words.len()).any(|index| {
        let is_duration = words[index].has(Tag::PERIOD) && words.before(index, 1).is("all");
        words[index].has(Tag::ANY_EVENT) && !is_duration
    })
}

/// Whether `line` names a group and then its activity: "Year 7 - Safari park".
fn is_group_entry(line: &[Token]) -> bool {
    line[0].starts_line() && line[0].has(Tag::GROUP) && line.iter().any(Token::is_content_word)
}

/// Gives the undated sentence `index` the date of `previous`, where it adds an event to that day.
pub(super) fn find_same_day_event(
    document: &Document,
    index: usize,
    previous: Option<&Mention>,
) -> Option<Mention> {
    let previous = previous?;
    let sentence = &document.sentences[index];
    (is_substitute(document, index, previous) || is_early_dismissal(document, index, previous))
        .then(|| Mention {
            sentence: index,
            clause: sentence.tokens.clone(),
            tags: sentence.tags,
            ..previous.clone()
        })
}

/// "There is no swimming on Friday. Instead we are going to a tournament."
fn is_substitute(document: &Document, index: usize, previous: &Mention) -> bool {
    let sentence = &document.sentences[index];
    let is_for_later = sentence
        .has(Tag::TERM | Tag::TERM_SPAN | Tag::SEASON | Tag::MONTH | Tag::NEXT_WEEK | Tag::MOVE);
    previous.sentence + 1 == index
        && previous.has(Tag::CANCEL | Tag::NEGATION)
        && sentence.has(Tag::EVENT)
        && !is_for_later
        && document
            .get_words(index)
            .iter()
            .any(|token| token.is("instead"))
}

/// "Open evening is on 6 May. So that staff can set up, students will be dismissed at 12.10."
fn is_early_dismissal(document: &Document, index: usize, previous: &Mention) -> bool {
    let sentence = &document.sentences[index];
    let states_own_finish = previous
        .has(Tag::TERM_BOUNDARY | Tag::SHUT | Tag::END | Tag::BREAK_UP | Tag::TERM | Tag::TRIP);
    sentence.has(Tag::TIME)
        && index - previous.sentence <= MAX_DISMISSAL_SENTENCE_DISTANCE
        && previous.has(Tag::EVENT)
        && !previous.has(Tag::BY)
        && !states_own_finish
        && states_early_finish(document.get_words(index))
}

/// Whether `words` end the school day early: "School closes at 1.30pm", "students will be sent home at 12.10".
fn states_early_finish(words: &[Token]) -> bool {
    let time = words.iter().find_map(Token::as_time);
    if !time.is_some_and(|time| EARLY_DISMISSAL_HOURS.contains(&time.start.hour())) {
        return false;
    }
    let Some(verb) = words
        .iter()
        .position(|token| token.has(Tag::DISMISSAL | Tag::END | Tag::CLOSE))
    else {
        return false;
    };
    let (lead, rest) = words.split_at(verb);
    let is_dismissal =
        rest[0].has(Tag::DISMISSAL) && lead.collect_tags().intersects(Tag::PERSON | Tag::EVERYONE);
    let is_school_day = is_about_school(words)
        && lead
            .iter()
            .any(|token| token.has(Tag::EVERYONE) || token.is_any(&["school", "lesson", "all"]));
    is_dismissal || is_school_day
}

/// Splits "On 6 May, Year 3 have a workshop and Year 6 will visit the library" into its two events,
/// and likewise "the fair is on 6 May, which is also the last day of term".
pub(super) fn split_second_event(
    tokens: &[Token],
    clause: Range<usize>,
    date: usize,
) -> TokenRanges {
    let starts_group_clause = |index: usize| {
        let (link, group, verb) = (&tokens[index], tokens.at(index + 1), tokens.at(index + 2));
        let has_own_verb = || verb.has(Tag::AUXILIARY | Tag::MODAL) && !verb.has(Tag::NEGATION);
        let first = || tokens[date + 1..index].collect_tags();
        group.has(Tag::GROUP)
            && (link.is_and() || link.is_any(&["while", "whilst"]))
            && has_own_verb()
            && first().contains(Tag::GROUP)
            && first().intersects(Tag::CLAUSE_WORD)
            && tokens[index..clause.end]
                .collect_tags()
                .intersects(Tag::ANY_EVENT)
    };
    let adds_term_day = |index: usize| {
        tokens[index].is("which")
            && tokens[index..clause.end]
                .iter()
                .take(ALSO_PHRASE_TOKEN_COUNT)
                .any(|token| token.is("also"))
            && tokens[index..clause.end]
                .collect_tags()
                .intersects(Tag::TERM_BOUNDARY | Tag::BREAK_UP)
    };
    let split = (date + 1..clause.end)
        .find(|&index| starts_group_clause(index) || adds_term_day(index))
        .unwrap_or(clause.end);
    [clause.start..split, split..clause.end]
        .into_iter()
        .filter(|part| !part.is_empty())
        .collect()
}
