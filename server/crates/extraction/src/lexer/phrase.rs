//! Joins the words of each vocabulary phrase ("half term", "no later than") into one token.

use crate::token::{Gap, Token, TokenSlice};
use crate::vocabulary::{Phrase, Tag};

pub fn join_phrases(tokens: &mut Vec<Token>) {
    let mut joined_count = 0;
    let mut index = 0;
    while let Some(mut token) = tokens.get(index).copied() {
        let phrases = &token.term.phrases;
        if let Some((phrase, last_index)) = phrases
            .iter()
            .find_map(|phrase| Some((phrase, match_phrase(tokens, index, phrase)?)))
        {
            let last = &tokens[last_index];
            token = Token {
                end: last.end,
                term: &phrase.term,
                is_plural: last.is_plural,
                is_possessive: last.is_possessive,
                ..token
            };
            index = last_index;
        }
        tokens[joined_count] = token;
        joined_count += 1;
        index += 1;
    }
    tokens.truncate(joined_count);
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
        if !(token.is(word) || (*word == "and" && token.is_and())) || is_new_line {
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
    (!takes_number && !follows_day).then_some(index)
}
