//! Tells whether a date is spoken of in the past tense.

use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_VERB_DISTANCE: usize = 24;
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
    let before = (index.saturating_sub(MAX_VERB_DISTANCE)..index).rev();
    let after = index + 1..words.len().min(index + MAX_VERB_DISTANCE);
    before
        .chain(after)
        .filter(|&position| may_mark_tense(&words[position]))
        .find_map(|position| read_tense(words, position))
        .unwrap_or(false)
}

/// False for the words to which `read_tense` gives no tense in any position.
fn may_mark_tense(token: &Token) -> bool {
    token.has(TENSE_WORD) || token.is_past_form || token.is("sent")
}

/// Returns whether the word at `index` marks the past, or `None` if it marks no tense.
fn read_tense(words: &[Token], index: usize) -> Option<bool> {
    let token = &words[index];
    let previous = words.before(
        index,
        if words.before(index, 1).has(Tag::ADVERB) {
            2
        } else {
            1
        },
    );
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
        let is_participle = token.has(Tag::VERB) && previous.has(Tag::AUXILIARY | Tag::DETERMINER);
        return (!is_participle).then_some(true);
    }
    if (token.is_past_form || token.is("sent"))
        && previous.is_any(&["we", "i", "they", "you", "he", "she"])
    {
        return Some(true);
    }
    if token.is_past_form && !token.has(Tag::SCHEDULE | Tag::SHUT | Tag::ACTION | Tag::ADJECTIVE) {
        let has_subject = previous.has(Tag::PRONOUN | Tag::PERSON | Tag::GROUP)
            || previous.is_any(&["who", "which"]);
        let has_complement = !words.at(index + 1).is_word()
            || words.at(index + 1).has(Tag::FUNCTION_WORD | Tag::CARDINAL)
            || previous.has(Tag::PRONOUN);
        return (has_subject && has_complement && !previous.has(Tag::AUXILIARY | Tag::MODAL))
            .then_some(true);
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
