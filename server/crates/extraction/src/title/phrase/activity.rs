//! Finds what happens on a date where no noun names it: "planting the raised beds", "read with your child".

use super::position::is_in_later_clause;
use super::{CLEAR_SCORE, Phrase, find_governor, find_phrase_end, is_distinctive, is_nominal};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_ACTIVITY_TOKEN_COUNT: usize = 6;
/// "Will be planting bulbs", "come and read with us".
const ANNOUNCED_SCORE: i32 = 4;
/// "To hang greenery".
const INFINITIVE_SCORE: i32 = 3;

/// Returns the first verb of `words` that states an activity, with its object.
/// `date` is the index of the first date in `words`.
pub(super) fn find_activity(words: &[Token], date: Option<usize>) -> Option<Phrase> {
    (1..words.len()).find_map(|start| {
        let verb = &words[start];
        let score = rate_verb(words, start)?;
        if is_in_later_clause(words, date, start) {
            return None;
        }
        let end = match get_activity_label(verb) {
            Some(_) if verb.has(Tag::EVENT) => start + 1,
            Some(_) => find_activity_end(words, start).unwrap_or(start + 1),
            None => find_activity_end(words, start)?,
        };
        // In "going to see Aladdin" the name says it all.
        let is_show = verb.is_any(&["see", "watch", "hear"])
            && words.at(start + 1).is_word()
            && words.at(start + 1).is_capitalised();
        Some(Phrase {
            prefix: "",
            tokens: start + usize::from(is_show)..end,
            score,
        })
    })
}

/// Returns the event name that the vocabulary gives `verb`: "home visit" for "visit you at home".
pub(super) fn get_activity_label(verb: &Token) -> Option<&'static str> {
    let has_label =
        verb.has(Tag::ACTIVITY) && !verb.has(Tag::ACTION) && !verb.term.label.is_empty();
    has_label.then_some(verb.term.label)
}

/// Finds the destination in "will spend the morning in their new class".
pub(super) fn find_stay(words: &[Token]) -> Option<Phrase> {
    let verb = words
        .iter()
        .position(|token| token.is_any(&["spend", "spending"]))?;
    let start = (verb + 1..words.len()).find(|&index| {
        words[index].is("new") && find_governor(words, index).is_any(&["at", "in", "with"])
    })?;
    Some(Phrase {
        prefix: "visit to",
        tokens: start..find_phrase_end(words, start),
        score: ANNOUNCED_SCORE,
    })
}

/// Returns the score of an activity that starts at `index`, or `None` if no such verb stands there.
fn rate_verb(words: &[Token], index: usize) -> Option<i32> {
    let (token, previous) = (&words[index], &words[index - 1]);
    if token.has(Tag::EVENT) && get_activity_label(token).is_some() {
        return Some(CLEAR_SCORE);
    }
    if token.is_ing_form {
        let is_continuous = previous.has(Tag::AUXILIARY) || previous.is_any(&["by", "go", "going"]);
        let is_lexical = token.has(Tag::ACTIVITY) || !token.has(Tag::VERB | Tag::FUNCTION_WORD);
        return (is_continuous && is_lexical).then_some(ANNOUNCED_SCORE);
    }
    let is_unlisted = token.term.tags.is_empty() && token.is_word() && !token.is_capitalised();
    if !is_unlisted && !token.has(Tag::ACTIVITY | Tag::DESCRIPTIVE_VERB) {
        return None;
    }
    let is_invitation = (previous.is_and() || previous.is("to"))
        && words
            .before(index, 2)
            .is_any(&["come", "invited", "welcome", "join us", "come along"]);
    let is_future = previous.is_any(&["will", "can", "we'll", "they'll"]);
    if token.has(Tag::ACTIVITY) && (is_invitation || is_future) {
        return Some(ANNOUNCED_SCORE);
    }
    let is_infinitive = previous.is("to") && !token.is_plural && !token.is_past_form;
    let follows_modal = previous.has(Tag::MODAL) && !previous.has(Tag::NEGATION);
    let follows_subject = previous.is("we") && !token.is_past_form;
    (is_invitation || is_infinitive || follows_modal || follows_subject).then_some(INFINITIVE_SCORE)
}

/// Returns the end of the object or time that completes the verb at `start`.
fn find_activity_end(words: &[Token], start: usize) -> Option<usize> {
    let is_part = |token: &&Token| {
        (token.is_word() || token.has(Tag::GROUP))
            && !token.has(Tag::CONJUNCTION | Tag::CLAUSE_WORD | Tag::WHOLE_SCHOOL)
            && !token.is_any(&["on", "as part of", "it", "them"])
    };
    let limit = start
        + words[start..]
            .iter()
            .take(MAX_ACTIVITY_TOKEN_COUNT)
            .take_while(is_part)
            .count();
    if words.at(limit).has(Tag::TIME) && words.before(limit, 1).is_any(&["until", "till"]) {
        return Some(limit + 1);
    }
    let is_object = |&index: &usize| {
        let is_companion =
            words[index].has(Tag::PERSON) && find_governor(words, index).is_any(&["with", "meet"]);
        is_nominal(words, index) && (is_distinctive(&words[index]) || is_companion)
    };
    let object = (start + 1..limit).find(is_object)?;
    Some(find_phrase_end(words, object))
}
