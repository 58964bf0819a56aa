//! Tells whether a date is spoken of in the past tense.

use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_VERB_DISTANCE: usize = 24;
/// The past forms without "ed" that are also passive participles.
const IRREGULAR_PAST_FORMS: [&str; 2] = ["held", "brought in"];
/// The tags of the words that `read_tense` can give a tense.
const TENSE_WORD: Tag = Tag::CANCEL
    .union(Tag::FORMER)
    .union(Tag::MOVE)
    .union(Tag::PAST)
    .union(Tag::START)
    .union(Tag::END)
    .union(Tag::RETURN)
    .union(Tag::PREPARE)
    .union(Tag::DUE)
    .union(Tag::MODAL)
    .union(Tag::AUXILIARY)
    .union(Tag::REQUEST)
    .union(Tag::BREAK_UP);

/// Whether the verb nearest before the token at `index`, or else nearest after it, is in the past tense.
pub fn is_past_tense(words: &[Token], index: usize) -> bool {
    if words.before(index, 1).has(Tag::BY)
        && !words.collect_tags().contains(Tag::AUXILIARY | Tag::PAST)
    {
        return false;
    }
    // In "this morning we gathered" the date opens its own clause.
    if words.at(index + 1).is_any(&["we", "i", "they"])
        && let Some(is_past) =
            (index + 2..words.len().min(index + 4)).find_map(|position| read_tense(words, position))
    {
        return is_past;
    }
    if is_record(words, index) {
        return true;
    }
    let window =
        index.saturating_sub(MAX_VERB_DISTANCE)..words.len().min(index + MAX_VERB_DISTANCE);
    let clause_start = (window.start..index)
        .rfind(|&position| starts_clause(words, position))
        .unwrap_or(window.start);
    // A clause with no subject of its own ("and on Friday to the farm") has the tense of the one before.
    let has_subject = words[clause_start..index]
        .collect_tags()
        .contains(Tag::PRONOUN);
    let earlier_start = if has_subject {
        clause_start
    } else {
        window.start
    };
    (clause_start..index)
        .rev()
        .chain(index + 1..window.end)
        .chain((earlier_start..clause_start).rev())
        .filter(|&position| may_mark_tense(&words[position]))
        .find_map(|position| read_tense(words, position))
        .unwrap_or(false)
}

/// Whether the token at `index` is a semicolon, or an "and", "but" or "so" after a comma.
fn starts_clause(words: &[Token], index: usize) -> bool {
    words[index].is_symbol(';')
        || (words[index].is_any(&["and", "but", "so"]) && words.before(index, 1).is_symbol(','))
}

/// Whether the date at `index` records when something was done: "Deposit paid 6/2", "Issued: 3 May".
pub fn is_record(words: &[Token], index: usize) -> bool {
    let distance = 1 + usize::from(words.before(index, 1).is_symbol(':'));
    words.before(index, distance).has(Tag::COMPLETED)
        && !words.collect_tags().intersects(Tag::CLAUSE_WORD)
}

/// Whether the word at `index` is the main verb of "the chicks hatched", in a clause with no auxiliary.
fn follows_noun_subject(words: &[Token], index: usize) -> bool {
    let previous = words.before(index, 1);
    let is_noun = previous.is_word() && !previous.has(Tag::FUNCTION_WORD | Tag::VERB);
    let clause_end = (index..words.len())
        .find(|&position| words[position].is_punctuation() || words[position].has(Tag::CONJUNCTION))
        .unwrap_or(words.len());
    let has_present_verb = words[..clause_end].iter().any(|token| {
        token.has(Tag::AUXILIARY | Tag::MODAL) || (token.has(Tag::VERB) && token.is_plural)
    });
    is_noun
        && !has_present_verb
        && !words[index].has(Tag::VERB | Tag::PREPARE)
        && words[..index]
            .iter()
            .any(|token| token.is_any(&["the", "our"]))
        && !words.collect_tags().contains(Tag::MODAL)
}

/// False for the words to which `read_tense` gives no tense in any position.
fn may_mark_tense(token: &Token) -> bool {
    token.has(TENSE_WORD)
        || token.is_past_form
        || token.is("sent")
        || token.is_any(&IRREGULAR_PAST_FORMS)
}

/// Whether the word at `index`, which follows `previous`, is the verb of "the fair brought in £300".
/// A passive participle has no object.
fn is_past_with_object(words: &[Token], index: usize, previous: &Token) -> bool {
    let (verb, next) = (&words[index], words.at(index + 1));
    let has_subject = previous.has(Tag::DATE)
        || (previous.is_word() && !previous.has(Tag::FUNCTION_WORD | Tag::VERB));
    let has_object = next.has(Tag::AMOUNT)
        || next.is_any(&["a", "an", "another", "some"])
        || next.as_count().is_some();
    (verb.is_past_form || verb.is_any(&IRREGULAR_PAST_FORMS)) && has_subject && has_object
}

/// Returns whether the word at `index` marks the past, or `None` if it marks no tense.
fn read_tense(words: &[Token], index: usize) -> Option<bool> {
    let token = &words[index];
    let is_in_compound = token.is_attached() && words.before(index, 1).is_symbol('-');
    // "Since 3 May is a holiday".
    let gives_reason = token.is("since")
        && words.at(index + 1).has(Tag::DATE)
        && words.at(index + 2).is("is")
        && words.at(index + 3).has(Tag::DETERMINER);
    if token.is_any(&["being", "having"]) || is_in_compound || gives_reason {
        return None;
    }
    let is_modifier =
        |token: &Token| token.has(Tag::ADVERB) || token.is_any(&["each", "all", "both"]);
    let previous = words.before(index, 1 + usize::from(is_modifier(words.before(index, 1))));
    if token.has(Tag::CANCEL)
        && previous.term.tags.contains(Tag::AUXILIARY | Tag::PAST)
        && words.at(index + 1).is("on")
    {
        return Some(true);
    }
    if token.has(Tag::FORMER | Tag::CANCEL | Tag::MOVE)
        || (token.has(Tag::PAST)
            && token.has(Tag::AUXILIARY)
            && words.at(index + 1).has(Tag::SCHEDULE))
    {
        return Some(false);
    }
    if token.has(Tag::PAST) {
        // "Will be issued" and "has been raised" are participles; the auxiliary decides.
        let is_participle = token.has(Tag::VERB)
            && previous.has(Tag::AUXILIARY | Tag::DETERMINER)
            && !previous.is("that");
        return (!is_participle).then_some(true);
    }
    if (token.is_past_form || token.is("sent"))
        && previous.is_any(&["we", "i", "they", "you", "he", "she", "letter", "email"])
    {
        return Some(true);
    }
    if is_past_with_object(words, index, previous) {
        return Some(true);
    }
    if token.is_past_form && !token.has(Tag::SCHEDULE | Tag::SHUT | Tag::ACTION | Tag::ADJECTIVE) {
        return is_main_verb(words, index, previous).then_some(true);
    }
    let is_present_verb =
        token.is_plural && token.has(Tag::START | Tag::END | Tag::RETURN | Tag::PREPARE);
    if token.has(Tag::DUE) && previous.has(Tag::PAST) {
        return Some(true);
    }
    (token.has(Tag::MODAL | Tag::AUXILIARY | Tag::DUE | Tag::REQUEST | Tag::BREAK_UP)
        || is_present_verb)
        .then_some(false)
}

/// Whether the "-ed" word at `index`, which follows `previous`, is a main verb and not a participle.
fn is_main_verb(words: &[Token], index: usize, previous: &Token) -> bool {
    // In "parents can see it unveiled" the pronoun is an object.
    let is_object = previous.is("it") && words.before(index, 2).has(Tag::VERB);
    let has_subject = (previous.has(Tag::PRONOUN | Tag::PERSON | Tag::GROUP) && !is_object)
        || previous.is_any(&["who", "which"])
        || follows_noun_subject(words, index);
    let has_complement = !words.at(index + 1).is_word()
        || words.at(index + 1).has(Tag::FUNCTION_WORD | Tag::CARDINAL)
        || previous.has(Tag::PRONOUN);
    has_subject && has_complement && !previous.has(Tag::AUXILIARY | Tag::MODAL)
}
