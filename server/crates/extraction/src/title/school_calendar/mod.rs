//! Titles for sentences about the school's own days: closures, early finishes and the ends of terms.

mod closing;
mod opening;
mod term;

use chrono::{Datelike, NaiveDate};

use super::Name;
use super::phrase::{is_bracketed, is_start_of_other_event};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;
use closing::{
    find_holiday, is_closing, name_closing, name_early_dismissal, name_end_of_term, name_last_day,
};
use opening::{name_late_start, name_opening};
use term::{name_current_term_day, name_term_boundary, name_term_edge};

pub use opening::name_end_of_closure;
pub use term::{find_term_name, name_term, name_term_day};

const CALENDAR_WORD: Tag = Tag::SCHOOL_CALENDAR
    .union(Tag::TERM)
    .union(Tag::START)
    .union(Tag::END)
    .union(Tag::CLOSE)
    .union(Tag::RETURN)
    .union(Tag::BREAK_UP)
    .union(Tag::DUE);

/// The months in which most schools break up for half term.
const HALF_TERM_MONTHS: [u32; 3] = [2, 5, 10];

/// Names the change to the school's days that the clause `words` of `sentence` states for `date`, if any.
pub fn name_school_calendar_event(
    text: &str,
    words: &[Token],
    sentence: &[Token],
    date: NaiveDate,
) -> Option<Name> {
    let words = drop_trailing_clause(skip_leading_clause(words));
    let tags = words.collect_tags();
    let is_candidate =
        |token: &Token| token.is_any(&["day", "training", "train", "again", "seeing", "sent home"]);
    if !tags.intersects(CALENDAR_WORD) && !words.iter().any(is_candidate) {
        return None;
    }
    let named = name_changed_hours(text, words)
        .or_else(|| {
            tags.contains(Tag::CLOSURE)
                .then(|| name_holiday_before_return(text, words))?
        })
        .or_else(|| name_late_start(words))
        .or_else(|| name_early_dismissal(words))
        .or_else(|| name_staff_training(words))
        .or_else(|| name_stated_boundary(text, words))
        .or_else(|| {
            tags.contains(Tag::TERM)
                .then(|| name_term_edge(text, words))?
        })
        .or_else(|| name_current_term_day(words))
        .or_else(|| name_last_day(words))
        .or_else(|| {
            tags.contains(Tag::BREAK_UP)
                .then(|| name_break_up(text, words, date))
        })
        .or_else(|| {
            let has_term = sentence.collect_tags().union(tags).contains(Tag::TERM);
            has_term.then(|| name_term_boundary(text, words, sentence))?
        });
    match named {
        Some(name) => Some(name),
        None if is_closing(words) => name_closing(text, words),
        None => name_opening(words, sentence),
    }
}

/// Names "we break up on `date`" with the holiday that `words` state, or else that its month implies.
fn name_break_up(text: &str, words: &[Token], date: NaiveDate) -> Name {
    if find_holiday(words).is_none() && HALF_TERM_MONTHS.contains(&date.month()) {
        Name::from_label("School breaks up for half term", Tag::TERM_BOUNDARY)
    } else {
        name_end_of_term(text, words, "School breaks up")
    }
}

/// Returns the letter's own "early finish" or "late start", unless that is the start of another event.
fn name_changed_hours(text: &str, words: &[Token]) -> Option<Name> {
    let index = words
        .iter()
        .position(|token| token.term.tags.contains(Tag::EARLY_FINISH | Tag::EVENT))?;
    (!is_start_of_other_event(words, index)).then(|| Name::from_tokens(text, &words[index..=index]))
}

/// Names "when we return from half term (26-30 May)", where the date is that of the holiday.
fn name_holiday_before_return(text: &str, words: &[Token]) -> Option<Name> {
    let index = words.windows(3).position(|run| {
        run[0].has(Tag::CLOSURE) && run[1].is_symbol('(') && run[2].has(Tag::DATE)
    })?;
    words
        .before(index, 1)
        .is("from")
        .then(|| Name::from_tokens(text, &words[index..=index]))
}

/// Names "staff are training on Friday", unless the clause closes the school or only shortens its day.
fn name_staff_training(words: &[Token]) -> Option<Name> {
    let is_about_staff = words
        .iter()
        .take(3)
        .any(|token| token.is_any(&["staff", "teacher"]));
    let is_training = is_about_staff
        && words
            .iter()
            .any(|token| token.is_any(&["training", "train"]))
        && !words.collect_tags().contains(Tag::SHUT);
    is_training.then(|| Name::from_label("Staff training day", Tag::EVENT | Tag::CLOSURE))
}

/// Returns the letter's own "last day of term", unless it only dates or describes another event.
fn name_stated_boundary(text: &str, words: &[Token]) -> Option<Name> {
    let index = words
        .iter()
        .position(|token| token.has(Tag::TERM_BOUNDARY))?;
    let is_time_reference = words[..index]
        .iter()
        .rev()
        .take(2)
        .any(|token| token.is_any(&["before", "until", "after", "at", "by", "for", "towards"]));
    let next = words.at(index + 1);
    let is_modifier = next.is_word() && !next.has(Tag::FUNCTION_WORD | Tag::VERB);
    let is_aside = is_bracketed(words, index) && words.collect_tags().contains(Tag::GROUP);
    (!is_time_reference && !is_modifier && !is_aside)
        .then(|| Name::from_tokens(text, &words[index..=index]))
}

/// Skips the "Before we break up," that comes before the main clause.
fn skip_leading_clause(words: &[Token]) -> &[Token] {
    let is_subordinate = words.at(0).has(Tag::BACKGROUND)
        || words.at(0).is_any(&["when", "once", "although", "while"]);
    match words
        .iter()
        .position(|token| token.is_symbol(',') || token.has(Tag::DATE))
    {
        Some(end) if is_subordinate && words[end].is_symbol(',') => &words[end + 1..],
        _ => words,
    }
}

/// Drops the "which is the day we break up" that comes after an event and its date.
fn drop_trailing_clause(words: &[Token]) -> &[Token] {
    let end = words
        .iter()
        .position(|token| token.has(Tag::DATE))
        .filter(|&date| words[..date].collect_tags().contains(Tag::EVENT))
        .and_then(|date| {
            (date..words.len())
                .find(|&index| words[index].is_any(&["before", "after", "until", "which"]))
        });
    &words[..end.unwrap_or(words.len())]
}
