//! Finds the names that their capitals or quotation marks set apart, whatever words they hold.

use super::score::SHOW_NAME_SCORE;
use super::{CLEAR_SCORE, MAX_PHRASE_TOKEN_COUNT, Phrase, is_verb};
use crate::token::{Case, Token, TokenSlice};
use crate::vocabulary::Tag;

/// Two words with a comma are more often a greeting than a name: "Congratulations, Amy!"
const MIN_EXCLAIMED_WORD_COUNT: usize = 3;
/// A name that ends in its event noun outscores the noun phrase inside it.
const FULL_NAME_SCORE: i32 = 11;

/// Finds a name of capitalised words, parted by commas, before an exclamation mark: "Ready, Steady, Cook!"
pub fn find_exclaimed_name(words: &[Token]) -> Option<Phrase> {
    let end = words.iter().position(|token| token.is_symbol('!'))?;
    let is_part = |token: &Token| token.is_word() && token.case == Case::Capitalised;
    let comma_count = words[..end]
        .rchunks_exact(2)
        .take_while(|pair| pair[0].is_symbol(',') && is_part(&pair[1]))
        .count();
    let start = end.checked_sub(2 * comma_count + 1)?;
    let is_name = comma_count + 1 >= MIN_EXCLAIMED_WORD_COUNT && is_part(&words[start]);
    is_name.then_some(Phrase {
        prefix: "",
        tokens: start..end,
        score: SHOW_NAME_SCORE,
    })
}

/// Finds a quoted name: "On Tuesday we have 'Open Books'".
pub fn find_quoted_name(words: &[Token]) -> Option<Phrase> {
    let is_mark = |token: &Token| token.is_any_symbol(&['\'', '"']);
    let start = (1..words.len()).find(|&index| {
        let mark = &words[index - 1];
        is_mark(mark)
            && !mark.is_attached()
            && words[index].is_attached()
            && words[index].is_capitalised()
    })?;
    let is_part =
        |token: &Token| token.is_word() || token.is_symbol(',') || token.as_number().is_some();
    let length = words[start..]
        .iter()
        .take(MAX_PHRASE_TOKEN_COUNT)
        .position(|token| !is_part(token))
        .filter(|&length| length > 0 && is_mark(&words[start + length]))?;
    let end = start + length;
    if words.at(end + 1).has(Tag::ANY_EVENT) && !is_verb(words, end + 1) {
        return Some(Phrase {
            prefix: "",
            tokens: start..end + 2,
            score: FULL_NAME_SCORE,
        });
    }
    // "Our topic 'Rocks'" and "the 'All About Me' form" name no event.
    let is_other_object = words.before(start, 2).has(Tag::GENERIC | Tag::BACKGROUND)
        || words.at(end + 1).has(Tag::OBJECT | Tag::GENERIC);
    (!is_other_object).then_some(Phrase {
        prefix: "",
        tokens: start..end,
        score: CLEAR_SCORE,
    })
}

/// Finds a name in title case that has verbs or function words in it: "Be Bright, Be Seen day".
pub(super) fn find_slogan_name(words: &[Token]) -> Option<Phrase> {
    (2..words.len())
        .filter(|&head| words[head].is_any(&["day", "week", "night", "evening"]))
        .find_map(|head| {
            Some(Phrase {
                prefix: "",
                tokens: find_slogan_start(words, head)?..head + 1,
                score: FULL_NAME_SCORE,
            })
        })
}

/// Returns the index at which a slogan starts before the noun at `head`.
fn find_slogan_start(words: &[Token], head: usize) -> Option<usize> {
    let is_title_word = |token: &Token| token.is_word() && token.case == Case::Capitalised;
    let is_part = |&index: &usize| {
        let (token, next) = (&words[index], &words[index + 1]);
        let is_link = token.is_any(&["to", "a", "your", "of", "to school"])
            || (token.is_symbol(',') && next.has(Tag::AUXILIARY | Tag::VERB));
        is_title_word(token) || (is_link && (index + 1 < head || is_title_word(next)))
    };
    let can_start = |&index: &usize| {
        let token = &words[index];
        // The capital of a sentence's first word is no sign of a name.
        let is_common_opener = token.has(Tag::FUNCTION_WORD) && !token.is("be");
        let is_sentence_opener = index == 0 && (is_common_opener || !is_title_word(&words[1]));
        is_title_word(token) && !token.has(Tag::DETERMINER | Tag::MODAL) && !is_sentence_opener
    };
    let first = (0..head)
        .rev()
        .take(MAX_PHRASE_TOKEN_COUNT)
        .take_while(is_part)
        .last()?;
    let start = (first..head).find(can_start)?;
    let mut title_words = words[start..head]
        .iter()
        .filter(|token| is_title_word(token));
    let is_slogan = title_words.clone().count() > 1
        && title_words.any(|token| token.has(Tag::VERB | Tag::FUNCTION_WORD));
    is_slogan.then_some(start)
}
