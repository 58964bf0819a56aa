//! Joins the words of each vocabulary phrase ("half term", "no later than") into one token.

use crate::token::{Gap, Token, TokenSlice};
use crate::vocabulary::{Phrase, Tag};

pub fn join_phrases(tokens: &mut Vec<Token>) {
    let mut joined_count = 0;
    let mut index = 0;
    while index < tokens.len() {
        tokens[joined_count] = match find_phrase(tokens, index) {
            None => tokens[index],
            Some((phrase, last_index)) => {
                let (first, last) = (tokens[index], tokens[last_index]);
                index = last_index;
                Token {
                    end: last.end,
                    term: &phrase.term,
                    is_plural: last.is_plural,
                    is_possessive: last.is_possessive,
                    ..first
                }
            }
        };
        joined_count += 1;
        index += 1;
    }
    tokens.truncate(joined_count);
}

/// Returns the longest phrase that starts at `start`, and the index of its last word.
fn find_phrase(tokens: &[Token], start: usize) -> Option<(&'static Phrase, usize)> {
    let term = tokens[start].term;
    if term.phrases.is_empty() {
        return None;
    }
    let next = tokens.at(start + 1);
    let second = if next.is_word() {
        next
    } else {
        tokens.at(start + 2)
    };
    if !term.may_precede(second.term) && !next.is_and() {
        return None;
    }
    let is_candidate = |phrase: &&Phrase| {
        std::ptr::eq(phrase.remaining_words[0], second.term.text) || next.is_and()
    };
    term.phrases
        .iter()
        .filter(is_candidate)
        .find_map(|phrase| Some((phrase, match_phrase(tokens, start, phrase)?)))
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
    let takes_number = tokens[index].is("year")
        && next
            .as_number()
            .is_some_and(|number| number.digit_count <= 2)
        && next.gap <= Gap::Space;
    let follows_day = tokens[start].has(Tag::MONTH)
        && tokens[start].gap <= Gap::Space
        && tokens
            .before(start, 1)
            .as_number()
            .is_some_and(|number| number.digit_count <= 2);
    let is_duration = tokens[start].is_plural && phrase.term.tags.contains(Tag::WEEK_START);
    (!takes_number && !follows_day && !is_duration).then_some(index)
}
