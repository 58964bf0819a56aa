//! Tells from an event's title and notes whether a family has to prepare for it.

use crate::detail::notes::is_preparation_verb;
use crate::lexer::tokenize;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many tokens before "packed lunch" the "no" of "no need for a packed lunch" can stand.
const NEGATION_DISTANCE: usize = 3;

/// Whether `title` names a day on which the school is closed to pupils.
pub fn is_closure(title: &str) -> bool {
    names_closure(&tokenize(title))
}

fn names_closure(title: &[Token]) -> bool {
    // "Holiday club" and "Last day before half term" are open days, and "Car park closed" is not the school.
    let is_other_event = |token: &Token| {
        token.has(Tag::ANY_EVENT) && !token.has(Tag::CLOSURE | Tag::PERIOD) && !token.is("weekend")
    };
    let is_boundary = |token: &Token| {
        token.has(Tag::TERM_BOUNDARY | Tag::BREAK_UP | Tag::RETURN | Tag::EARLY_FINISH)
            || token.is_any(&["last", "first", "before", "after", "for"])
    };
    let is_school_shut = (0..title.len()).any(|index| {
        let auxiliary_count = usize::from(title.before(index, 1).has(Tag::AUXILIARY));
        let subject = title.before(index, auxiliary_count + 1);
        title[index].has(Tag::SHUT)
            && (!subject.is_word()
                || subject.has(Tag::SCHOOL_TYPE | Tag::CLOSURE | Tag::PERIOD)
                || !title[index].has(Tag::CLOSE))
    });
    let Some(closure) = title.iter().position(|token| token.has(Tag::CLOSURE)) else {
        return is_school_shut;
    };
    let names_other_subject = || {
        title.iter().any(|token| {
            is_other_event(token) || token.has(Tag::OBJECT | Tag::EARLY_FINISH | Tag::ACTION)
        })
    };
    is_school_shut || !(names_other_subject() || title[..closure].iter().any(is_boundary))
}

/// Whether an event needs kit, a costume, money on the day or childcare, and so gets reminders.
pub fn needs_preparation(title: &str, notes: Option<&str>, amount_pence: Option<i32>) -> bool {
    let title = tokenize(title);
    amount_pence.is_some_and(|pence| pence > 0)
        || names_closure(&title)
        || title.collect_tags().contains(Tag::PREPARATION)
        || title
            .windows(2)
            .any(|pair| pair[0].is("school") && pair[1].has(Tag::CLOSE))
        || has_preparation_cue(&title)
        || notes.is_some_and(|notes| has_preparation_cue(&tokenize(notes)))
}

fn has_preparation_cue(words: &[Token]) -> bool {
    (0..words.len()).any(|index| {
        let token = &words[index];
        let is_negated = words[..index]
            .iter()
            .rev()
            .take(NEGATION_DISTANCE)
            .take_while(|token| !token.is_punctuation())
            .any(|token| token.has(Tag::NEGATION));
        let is_usual_dress = words[index..]
            .iter()
            .take(4)
            .any(|token| token.is("uniform"))
            && !words.before(index, 1).is("no");
        let is_cue = token.has(Tag::KIT | Tag::EARLY_FINISH)
            || token
                .term
                .tags
                .contains(Tag::PREPARATION | Tag::SCHOOL_WIDE)
            || is_preparation_verb(token)
            || (token.is_symbol('£') && words.collect_tags().contains(Tag::ON_THE_DAY));
        is_cue && !is_negated && !is_usual_dress
    })
}
