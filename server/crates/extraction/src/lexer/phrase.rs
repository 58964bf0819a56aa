//! Joins the words of each vocabulary phrase ("half term", "no later than") into one token.

use crate::token::{Gap, Token, TokenSlice};
use crate::vocabulary::{Phrase, Tag, compute_filter_index};

const AND_FILTER_INDEX: u8 = compute_filter_index("and");

pub fn join_phrases(tokens: &mut Vec<Token>) {
    let mut joined_count = 0;
    let mut start = 0;
    while let Some((phrase, first_index, last_index)) = find_next_phrase(tokens, start) {
        let (first, last) = (tokens[first_index], tokens[last_index]);
        tokens.copy_within(start..first_index, joined_count);
        joined_count += first_index - start;
        tokens[joined_count] = Token {
            end: last.end,
            term: &phrase.term,
            is_plural: last.is_plural,
            is_possessive: last.is_possessive,
            is_plain: false,
            ..first
        };
        joined_count += 1;
        start = last_index + 1;
    }
    tokens.drain(joined_count..start);
}

/// Returns the first phrase from `start`, with the indexes of its first and last words.
fn find_next_phrase(tokens: &[Token], start: usize) -> Option<(&'static Phrase, usize, usize)> {
    tokens[start..]
        .windows(2)
        .zip(start..)
        .find_map(|(pair, index)| {
            let (term, next) = (pair[0].term, &pair[1]);
            let second_word_index = if next.is_word() {
                next.term.filter_index
            } else if next.is_and() {
                AND_FILTER_INDEX
            } else {
                tokens.at(index + 2).term.filter_index
            };
            if !term.may_precede(second_word_index) {
                return None;
            }
            term.phrases
                .iter()
                .filter(|phrase| phrase.second_word_index == second_word_index)
                .find_map(|phrase| Some((phrase, index, match_phrase(tokens, index, phrase)?)))
        })
}

/// Returns the index of the last word of `phrase`, where it starts at `start`.
fn match_phrase(tokens: &[Token], start: usize, phrase: &Phrase) -> Option<usize> {
    let mut index = start;
    for word in &phrase.remaining_words {
        index += 1;
        let joint = tokens.at(index);
        let is_initial = word.len() == 1;
        let is_joint = joint.is_symbol('-') || (is_initial && joint.is_any_symbol(&['.', '/']));
        if is_joint && joint.is_attached() && tokens.at(index + 1).is_attached() {
            index += 1;
        }
        let token = tokens.at(index);
        let is_new_line =
            token.gap == Gap::Paragraph || (token.starts_line() && token.is_capitalised());
        // Words are interned, so comparing their addresses is enough.
        if !(std::ptr::eq(token.term.text, *word) || (token.is_and() && *word == "and"))
            || is_new_line
        {
            return None;
        }
    }
    // "Year" in "this Year 3 trip" and "May" in "4 May Day" belong to the number beside them.
    let next = tokens.at(index + 1);
    let is_short_number = |token: &Token| {
        token
            .as_number()
            .is_some_and(|number| number.digit_count <= 2)
    };
    let takes_number = tokens[index].is("year") && is_short_number(next) && next.gap <= Gap::Space;
    let follows_day = tokens[start].has(Tag::MONTH)
        && tokens[start].gap <= Gap::Space
        && is_short_number(tokens.before(start, 1));
    let is_duration = tokens[start].is_plural && phrase.term.tags.contains(Tag::WEEK_START);
    (!takes_number && !follows_day && !is_duration).then_some(index)
}
