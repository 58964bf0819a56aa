//! Joins the words of each vocabulary phrase ("half term", "no later than") into one token.

use smallvec::SmallVec;

use crate::token::{Gap, Replacement, Token, TokenSlice, replace_runs};
use crate::vocabulary::{Tag, Term, VOCABULARY, WordKey};

/// The symbols that can stand between two words of a phrase, or for its "and".
const PHRASE_SYMBOLS: [char; 5] = ['-', '.', '/', '&', '+'];

pub fn join_phrases(tokens: &mut Vec<Token>) {
    let mut phrases: SmallVec<[Replacement; 16]> = SmallVec::new();
    let mut start = 0;
    while let Some(phrase) = find_next_phrase(tokens, start) {
        start = phrase.range.end;
        phrases.push(phrase);
    }
    replace_runs(tokens, &phrases);
}

/// Returns the first phrase from `start`.
fn find_next_phrase(tokens: &[Token], start: usize) -> Option<Replacement> {
    let pairs = tokens[start..].windows(2).zip(start..);
    pairs
        .filter(|(pair, _)| {
            let (head, next) = (pair[0].term, &pair[1]);
            head.may_precede(next.term)
                || next.is_any_symbol(&PHRASE_SYMBOLS) && head.has_continuations()
        })
        .find_map(|(_, index)| {
            let (term, last_index) = match_phrase(tokens, index)?;
            let last = &tokens[last_index];
            let token = Token {
                end: last.end,
                term,
                is_plural: last.is_plural,
                is_possessive: last.is_possessive,
                is_plain: false,
                ..tokens[index]
            };
            Some(Replacement {
                range: index..last_index + 1,
                token,
            })
        })
}

/// Returns the longest phrase that starts at `start`, with the index of its last word.
fn match_phrase(tokens: &[Token], start: usize) -> Option<(&'static Term, usize)> {
    let mut longest = None;
    let (mut head, mut index) = (tokens[start].term, start);
    while let Some((word, word_index)) = read_next_word(tokens, index)
        && let Some(continuation) = VOCABULARY.find_continuation(head, word)
    {
        (head, index) = (continuation, word_index);
        if head.is_phrase && !is_other_sense(tokens, start, index, head) {
            longest = Some((head, index));
        }
    }
    longest
}

/// Returns the word that can continue a phrase after the token at `previous`, with its index.
fn read_next_word(tokens: &[Token], previous: usize) -> Option<(&'static Term, usize)> {
    let (joint, next) = (tokens.at(previous + 1), tokens.at(previous + 2));
    let is_joint = joint.is_attached()
        && next.is_attached()
        && (joint.is_symbol('-') || joint.is_any_symbol(&['.', '/']) && next.term.text.len() == 1);
    let index = previous + 1 + usize::from(is_joint);
    let token = tokens.at(index);
    if token.gap == Gap::Paragraph || (token.starts_line() && token.is_capitalised()) {
        return None;
    }
    let word = if token.is_and() {
        VOCABULARY.find_term(WordKey::from_text("and"))?.0
    } else {
        token.term
    };
    Some((word, index))
}

/// Whether the words from `start` to `last_index` spell `phrase` without meaning it.
fn is_other_sense(tokens: &[Token], start: usize, last_index: usize, phrase: &Term) -> bool {
    // "Year" in "this Year 3 trip" and "May" in "4 May Day" belong to the number beside them.
    let next = tokens.at(last_index + 1);
    let is_short_number = |token: &Token| {
        token
            .as_number()
            .is_some_and(|number| number.digit_count <= 2)
    };
    let takes_number =
        tokens[last_index].is("year") && is_short_number(next) && next.gap <= Gap::Space;
    let follows_day = tokens[start].has(Tag::MONTH)
        && tokens[start].gap <= Gap::Space
        && is_short_number(tokens.before(start, 1));
    let is_duration = tokens[start].is_plural && phrase.tags.contains(Tag::WEEK_START);
    takes_number || follows_day || is_duration
}
