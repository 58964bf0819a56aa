//! Tells a line break that wraps a sentence from one that ends a row.

use crate::token::{BULLET, Case, Gap, Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

/// A text with longer lines than this, in bytes, was not wrapped.
const MAX_WRAP_WIDTH: usize = 130;
/// A shorter line than this, in bytes, ended on purpose.
const MIN_WRAPPED_LENGTH: usize = 24;
const MAX_LINE_LOOKAHEAD: usize = 32;

pub struct Layout {
    /// The length from which a line counts as full, where the text is wrapped.
    full_length: Option<usize>,
}

impl Layout {
    pub fn measure(text: &str) -> Self {
        let width = text.split('\n').map(str::len).max().unwrap_or(0);
        Self {
            full_length: (width <= MAX_WRAP_WIDTH)
                .then_some((width * 7 / 10).max(MIN_WRAPPED_LENGTH)),
        }
    }

    fn is_full(&self, line: &[Token]) -> bool {
        self.full_length
            .is_some_and(|length| line.get_span().len() >= length)
    }

    /// Whether the paragraph goes on after a sentence that ends a full line before `index`.
    pub fn continues_paragraph(&self, tokens: &[Token], line_start: usize, index: usize) -> bool {
        let next = tokens.at(index);
        let follows_wrapped_line =
            !tokens[line_start].is_capitalised() && tokens[line_start].is_word();
        next.gap == Gap::Line
            && follows_wrapped_line
            && self.is_full(&tokens[line_start..index])
            && !starts_entry(&tokens[index..])
    }

    /// Whether the line break before `index` falls inside the sentence that began at `sentence_start`.
    pub fn is_wrapped(
        &self,
        tokens: &[Token],
        sentence_start: usize,
        line_start: usize,
        index: usize,
    ) -> bool {
        let line = &tokens[line_start..index];
        let sentence = &tokens[sentence_start..index];
        let (last, next) = (&tokens[index - 1], &tokens[index]);
        let is_long = line.get_span().len() >= MIN_WRAPPED_LENGTH;
        let is_next_lower_case = next.is_word() && !next.is_capitalised();
        let is_unfinished = last.has(
            Tag::DETERMINER
                | Tag::PREPOSITION
                | Tag::CONJUNCTION
                | Tag::AUXILIARY
                | Tag::MODAL
                | Tag::HONORIFIC,
        ) && !last.has(Tag::LIST_HEADING)
            || last.is_and();
        if next.gap == Gap::Paragraph {
            return is_long
                && is_next_lower_case
                && last.is_word()
                && (is_unfinished || self.is_full(line));
        }
        if last.is_symbol(':') {
            let label = &sentence[..sentence.len() - 1];
            return label.len() <= 2
                && label.collect_tags().intersects(Tag::FIELD)
                && !label.at(label.len().saturating_sub(1)).is_plural
                && !starts_field(&tokens[index..]);
        }
        if last.is_any_symbol(&['.', '!', '?', '|', BULLET])
            || starts_entry(&tokens[index..])
            || sentence[0].has(Tag::SALUTATION) && sentence.len() < 10 && !is_unfinished
        {
            return false;
        }
        let is_poster_title = sentence.len() == 1
            && last.case == Case::Upper
            && last.is_word()
            && !last.has(Tag::MONTH | Tag::EVENT)
            && next.case == Case::Upper
            && next.has(Tag::ANY_EVENT);
        if is_poster_title
            || is_unfinished && (is_long || is_next_lower_case || !last.is_capitalised())
        {
            return true;
        }
        let next_length = tokens[index + 1..]
            .iter()
            .take(MAX_LINE_LOOKAHEAD)
            .take_while(|token| !token.starts_line())
            .count()
            + 1;
        let next_line = &tokens[index..index + next_length];
        let (tags, next_tags) = (sentence.collect_tags(), next_line.collect_tags());
        let are_both_dated = tags.contains(Tag::DATE) && next_tags.contains(Tag::DATE);
        if next.is("all day") && !is_long
            || last.is("all day") && line.len() == 1
            || next.has(Tag::BY)
                && next_line.at(next_length - 1).has(Tag::AMOUNT)
                && !tags.intersects(Tag::CLAUSE_WORD)
        {
            return false;
        }
        if is_next_lower_case {
            let are_typed_entries = are_both_dated
                && !sentence[0].is_capitalised()
                && sentence[0].is_word()
                && !next.has(Tag::FUNCTION_WORD);
            return !are_typed_entries
                && (is_long || next.has(Tag::FUNCTION_WORD) || tags.intersects(Tag::CLAUSE_WORD));
        }
        let next_ends_sentence = next_line
            .iter()
            .any(|token| token.is_any_symbol(&['.', '!', '?']));
        let is_prose = tags.intersects(Tag::CLAUSE_WORD)
            || sentence_start > line_start
            || (last.is_symbol(',') && next_ends_sentence)
            || (sentence[0].has(Tag::PREPOSITION | Tag::DETERMINER) && !last.is_capitalised());
        let starts_sentence = next
            .has(Tag::PRONOUN | Tag::MODAL | Tag::DETERMINER | Tag::SIGN_OFF | Tag::SALUTATION)
            && !next.is("i");
        let starts_sentence = starts_sentence
            || (next.has(Tag::ANY_EVENT)
                && next_line
                    .iter()
                    .take(3)
                    .any(|token| token.has(Tag::AUXILIARY))
                && !last.is_capitalised())
            || (next.has(Tag::DATE) && next_line.at(1).is_any_symbol(&['-', ':', '|']));
        let is_row = line[0].has(Tag::DATE) && sentence_start == line_start
            || starts_entry(line) && next_tags.contains(Tag::DATE);
        let is_dated_list =
            are_both_dated && !next_ends_sentence && !next_tags.intersects(Tag::CLAUSE_WORD);
        is_prose && self.is_full(line) && !starts_sentence && !is_row && !is_dated_list
    }
}

/// Whether `line` starts with a bullet, a list number, a chat header or a label.
fn starts_entry(line: &[Token]) -> bool {
    let first = line.at(0);
    let is_numbered = first.as_number().is_some()
        && line.at(1).is_any_symbol(&[')', '.'])
        && !line.at(2).is_attached()
        && !line.at(2).starts_line();
    first.is_any_symbol(&['-', BULLET])
        || is_numbered
        || matches!(first.kind, Kind::ChatHeader(_))
        || starts_field(line)
}

fn starts_field(line: &[Token]) -> bool {
    line.at(0).is_capitalised()
        && (line.at(1).is_symbol(':') || (line.at(1).is_word() && line.at(2).is_symbol(':')))
}
