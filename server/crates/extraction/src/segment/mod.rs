//! Groups tokens into sentences and diary rows, and gives each its role in the letter.

mod cell;
mod line;
mod role;
mod table;

use std::ops::Range;

use serde::{Deserialize, Serialize};

use crate::token::{BULLET, Case, Gap, Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

/// Text with no punctuation is cut at this length, which bounds the work done per sentence.
const MAX_SENTENCE_TOKEN_COUNT: usize = 160;
const MAX_SALUTATION_TOKEN_COUNT: usize = 8;
const MAX_RUN_IN_TOKEN_COUNT: usize = 6;
const MAX_RUN_IN_LOOKAHEAD: usize = 16;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Role {
    Subject,
    Salutation,
    Heading,
    /// A diary row, a table row or a "Label: value" line.
    Row,
    Prose,
    /// A signature, a footer or the wording of a reply slip.
    Boilerplate,
}

#[derive(Debug, Clone)]
pub struct Sentence {
    pub tokens: Range<usize>,
    /// The union of the tokens' tags.
    pub tags: Tag,
    pub role: Role,
    pub paragraph: usize,
    /// The index of the heading above the sentence.
    pub heading: Option<usize>,
    /// In a table that was read column by column, the sentence that names this one's date.
    pub name_cell: Option<usize>,
}

impl Sentence {
    pub fn has(&self, tags: Tag) -> bool {
        self.tags.intersects(tags)
    }

    pub fn is_dated_row(&self) -> bool {
        self.role == Role::Row && self.has(Tag::DATE)
    }
}

/// Segments `tokens`, of which those before the byte offset `body_start` are the subject.
pub fn segment(text: &str, tokens: &[Token], body_start: usize) -> Vec<Sentence> {
    let mut sentences = split_tokens(text, tokens, body_start);
    role::assign_roles(text, tokens, &mut sentences, body_start);
    let mut sentences = table::join_cells(tokens, sentences);
    role::mark_list_headings(tokens, &mut sentences);
    role::link_headings(tokens, &mut sentences);
    sentences
}

fn split_tokens(text: &str, tokens: &[Token], body_start: usize) -> Vec<Sentence> {
    let layout = line::Layout::measure(&text[body_start..]);
    let mut sentences = Vec::with_capacity(tokens.len() / 8 + 1);
    let mut start = 0;
    let mut line_start = 0;
    let mut paragraph = 0;
    let mut index = 0;
    while index < tokens.len() {
        index = find_possible_end(tokens, index, start + MAX_SENTENCE_TOKEN_COUNT);
        let token = tokens.at(index);
        let is_body_start = tokens[index - 1].start < body_start && token.start >= body_start;
        let is_hard_break = index == tokens.len()
            || is_body_start
            || starts_salutation(token)
            || (token.starts_line() && !layout.is_wrapped(tokens, start, line_start, index));
        if is_hard_break
            || (ends_sentence(tokens, start, index)
                && !continues_after_meridiem(text, tokens, index))
            || ends_run_in_heading(tokens, start, index)
            || index - start >= MAX_SENTENCE_TOKEN_COUNT
        {
            start += usize::from(matches!(tokens[start].kind, Kind::ChatHeader(_)));
            if tokens[start..index]
                .iter()
                .any(|token| !token.is_punctuation())
            {
                let tags = tokens[start..index].collect_tags();
                sentences.push(Sentence {
                    tokens: start..index,
                    tags,
                    role: Role::Prose,
                    paragraph,
                    heading: None,
                    name_cell: None,
                });
            }
            start = index;
            paragraph += usize::from(
                is_hard_break
                    && !matches!(token.kind, Kind::ChatHeader(_))
                    && !layout.continues_paragraph(tokens, line_start, index),
            );
        }
        if token.starts_line() {
            line_start = index;
        }
    }
    sentences
}

/// Returns the first index after `previous` before which a sentence can end, or at the most `limit`.
fn find_possible_end(tokens: &[Token], previous: usize, limit: usize) -> usize {
    let limit = limit.min(tokens.len());
    tokens[previous..limit]
        .windows(2)
        .position(|pair| {
            pair[0].is_punctuation() || pair[1].starts_line() || starts_salutation(&pair[1])
        })
        .map_or(limit, |offset| previous + offset + 1)
}

/// A letter that lost its line breaks still starts at "Dear".
fn starts_salutation(token: &Token) -> bool {
    token.is("dear") && token.is_capitalised()
}

/// Whether the sentence that began at `start` ends before the token at `index`.
fn ends_sentence(tokens: &[Token], start: usize, index: usize) -> bool {
    let (last, next) = (&tokens[index - 1], &tokens[index]);
    let Kind::Symbol(symbol) = last.kind else {
        return false;
    };
    if next.is_punctuation()
        && (next.is_attached()
            || next.is_symbol(BULLET)
            || (next.is_symbol('|') && !next.starts_line()))
    {
        return false;
    }
    let word = tokens.before(index, 2);
    match symbol {
        '!' | '?' => true,
        ',' => {
            tokens[start].has(Tag::SALUTATION)
                && index - start <= MAX_SALUTATION_TOKEN_COUNT
                && (word.has(Tag::PERSON | Tag::GROUP) || word.is("all"))
                && !next.has(Tag::PERSON)
        }
        BULLET => index - start > 1 && next.is_capitalised() && !next.has(Tag::DATE | Tag::TIME),
        ')' | '"' | '\'' => word.is_any_symbol(&['.', '!', '?']) && next.is_capitalised(),
        '.' => next.gap == Gap::Paragraph || !is_inner_full_stop(tokens, start, index),
        _ => false,
    }
}

/// Whether the full stop before `index` is that of "p.m." in mid-sentence: "3.45 p.m. start".
fn continues_after_meridiem(text: &str, tokens: &[Token], index: usize) -> bool {
    let (time, next) = (tokens.before(index, 2), &tokens[index]);
    time.has(Tag::TIME) && !next.is_capitalised() && text[..tokens[index - 1].end].ends_with(".m.")
}

/// Whether the full stop before `index` is inside the sentence that began at `start`.
fn is_inner_full_stop(tokens: &[Token], start: usize, index: usize) -> bool {
    let (word, next) = (tokens.before(index, 2), &tokens[index]);
    let is_initial = word.is_word()
        && word.case == Case::Upper
        && word.span().len() == 1
        && (!word.is_attached() || is_dotted_abbreviation(tokens, index));
    let is_list_marker = index - start == 2 && word.as_number().is_some();
    let is_leader =
        word.is_symbol('.') && (tokens.before(index, 3).is_symbol('.') || !next.is_capitalised());
    let continues_value = word.has(Tag::TIME | Tag::DATE)
        && !next.is_capitalised()
        && (next.has(Tag::PREPOSITION | Tag::CONJUNCTION | Tag::TIME) || next.is_punctuation());
    let is_inside_word = next.is_attached() && !next.is_capitalised();
    let is_number_sign = word.is("no") && next.as_number().is_some();
    // "3 May - Sports day - Year 1 AM. Year 2 PM".
    let separates_sessions = tokens[start].has(Tag::DATE)
        && word.has(Tag::MERIDIEM)
        && next.has(Tag::GROUP)
        && !next.starts_line();
    word.has(Tag::ABBREVIATION)
        || separates_sessions
        || is_initial
        || is_list_marker
        || is_leader
        || continues_value
        || is_inside_word
        || is_number_sign
}

/// Whether the full stop before `index` is inside "R.S.V.P." or ends it in mid-sentence.
fn is_dotted_abbreviation(tokens: &[Token], index: usize) -> bool {
    let next = &tokens[index];
    tokens.before(index, 3).is_symbol('.') && (next.is_attached() || !next.is_capitalised())
}

/// Whether the tokens from `start` to `index` are the "Book fair:" of "Book fair: we will be open on Monday."
fn ends_run_in_heading(tokens: &[Token], start: usize, index: usize) -> bool {
    let separator = &tokens[index - 1];
    let is_separator =
        separator.is_symbol(':') || (separator.is_symbol('-') && !tokens[index].is_attached());
    if !is_separator {
        return false;
    }
    let start = start
        + usize::from(
            tokens[start].is_any_symbol(&['-', BULLET])
                && tokens[start].starts_line()
                && index - start > 2,
        );
    let is_line_start = tokens[start].starts_line()
        || tokens.before(start, 1).starts_line() && tokens.before(start, 1).is_punctuation();
    if !(2..=MAX_RUN_IN_TOKEN_COUNT).contains(&(index - start))
        || !is_line_start
        || !tokens[start].is_capitalised()
    {
        return false;
    }
    let label = &tokens[start..index - 1];
    let is_field = label.len() == 1 && label[0].has(Tag::FIELD | Tag::DUE);
    let rest = tokens[index..]
        .iter()
        .take(MAX_RUN_IN_LOOKAHEAD)
        .take_while(|token| !token.starts_line() && !token.has(Tag::DATE) && !token.is_symbol('('));
    let is_clause = rest.clone().any(|token| token.has(Tag::CLAUSE_WORD));
    is_clause
        && !is_field
        && !label.collect_tags().intersects(
            Tag::DATE
                | Tag::TIME
                | Tag::AMOUNT
                | Tag::CLAUSE_WORD
                | Tag::SALUTATION
                | Tag::CANCEL
                | Tag::MOVE,
        )
}
