//! Tells a line break that wraps a sentence from one that ends a row.

use crate::token::{BULLET, Case, Gap, Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

/// A text with longer lines than this, in bytes, was not wrapped.
const MAX_WRAP_WIDTH: usize = 130;
/// A shorter line than this, in bytes, ended on purpose.
const MIN_WRAPPED_LENGTH: usize = 24;
const MAX_SALUTATION_LINE_TOKEN_COUNT: usize = 10;
const MAX_LINE_LOOKAHEAD: usize = 32;

pub struct Layout {
    /// The length from which a line counts as full, where the text is wrapped.
    full_length: Option<usize>,
}

impl Layout {
    pub fn measure(text: &str) -> Self {
        let mut line_start = 0;
        let mut width = 0;
        for line_end in memchr::memchr_iter(b'\n', text.as_bytes()).chain([text.len()]) {
            width = width.max(line_end - line_start);
            line_start = line_end + 1;
        }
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
        let next_length = 1 + tokens[index + 1..]
            .iter()
            .take(MAX_LINE_LOOKAHEAD)
            .take_while(|token| !token.starts_line())
            .count();
        let line = &tokens[line_start..index];
        let line_break = LineBreak {
            line,
            sentence: &tokens[sentence_start..index],
            next_line: &tokens[index..index + next_length],
            is_full: self.is_full(line),
        };
        line_break.is_wrap()
    }
}

struct LineBreak<'a> {
    line: &'a [Token],
    /// The sentence so far, which can start before or inside `line`.
    sentence: &'a [Token],
    next_line: &'a [Token],
    /// Whether `line` reaches the width at which the text is wrapped.
    is_full: bool,
}

impl LineBreak<'_> {
    fn get_last(&self) -> &Token {
        &self.line[self.line.len() - 1]
    }

    fn is_long(&self) -> bool {
        self.line.get_span().len() >= MIN_WRAPPED_LENGTH
    }

    fn is_wrap(&self) -> bool {
        let (last, next) = (self.get_last(), &self.next_line[0]);
        let is_next_lower_case = next.is_word() && !next.is_capitalised();
        if next.gap == Gap::Paragraph {
            // Double-spaced text.
            self.is_long()
                && is_next_lower_case
                && last.is_word()
                && (self.is_unfinished() || self.is_full)
        } else if last.is_symbol(':') {
            (self.is_label() && !starts_field(self.next_line)) || self.introduces_due_date()
        } else if self.is_finished() {
            false
        } else if self.is_poster_title()
            || (self.is_unfinished()
                && (self.is_long() || is_next_lower_case || !last.is_capitalised()))
        {
            true
        } else if self.is_between_cells() {
            false
        } else if is_next_lower_case {
            self.continues_in_lower_case()
        } else {
            self.is_full && self.is_prose() && !self.is_next_sentence() && !self.is_in_list()
        }
    }

    /// Whether the line ends in a word that needs another after it.
    fn is_unfinished(&self) -> bool {
        let last = self.get_last();
        let connective = Tag::DETERMINER
            | Tag::PREPOSITION
            | Tag::CONJUNCTION
            | Tag::AUXILIARY
            | Tag::MODAL
            | Tag::HONORIFIC;
        (last.has(connective) && !last.has(Tag::LIST_HEADING | Tag::MERIDIEM)) || last.is_and()
    }

    fn is_finished(&self) -> bool {
        let is_salutation = self.sentence[0].has(Tag::SALUTATION)
            && self.sentence.len() < MAX_SALUTATION_LINE_TOKEN_COUNT
            && !self.is_unfinished();
        self.get_last().is_any_symbol(&['.', '!', '?', '|', BULLET])
            || starts_entry(self.next_line)
            || is_salutation
    }

    /// "Date:", with its value on the next line.
    fn is_label(&self) -> bool {
        match &self.sentence[..self.sentence.len() - 1] {
            label @ [.., last] if label.len() <= 2 => {
                label.collect_tags().intersects(Tag::FIELD) && !last.is_plural
            }
            _ => false,
        }
    }

    /// "Return the form by:", with its date on the next line.
    fn introduces_due_date(&self) -> bool {
        self.line.before(self.line.len(), 2).has(Tag::BY) && self.next_line[0].has(Tag::DATE)
    }

    /// "SUMMER" above "FAIR".
    fn is_poster_title(&self) -> bool {
        let next = &self.next_line[0];
        let is_first_word = |word: &Token| {
            word.is_word() && word.case == Case::Upper && !word.has(Tag::MONTH | Tag::EVENT)
        };
        matches!(self.sentence, [word] if is_first_word(word))
            && next.case == Case::Upper
            && next.has(Tag::ANY_EVENT)
    }

    /// Whether a cell of a table starts in lower case here: "all day", "by 3 May £90".
    fn is_between_cells(&self) -> bool {
        let next = &self.next_line[0];
        let is_time_cell = (next.is("all day") && !self.is_long())
            || matches!(self.line, [only] if only.is("all day"));
        let is_payment_row =
            next.has(Tag::BY) && self.next_line[self.next_line.len() - 1].has(Tag::AMOUNT);
        is_time_cell
            || (is_payment_row && !self.sentence.collect_tags().intersects(Tag::CLAUSE_WORD))
    }

    fn are_both_dated(&self) -> bool {
        (self.sentence.collect_tags() & self.next_line.collect_tags()).contains(Tag::DATE)
    }

    fn continues_in_lower_case(&self) -> bool {
        let (first, next) = (&self.sentence[0], &self.next_line[0]);
        let are_typed_entries = first.is_word()
            && !first.is_capitalised()
            && !next.has(Tag::FUNCTION_WORD)
            && self.are_both_dated();
        !are_typed_entries
            && (self.is_long()
                || next.has(Tag::FUNCTION_WORD)
                || self.sentence.collect_tags().intersects(Tag::CLAUSE_WORD))
    }

    fn has_full_stop_next(&self) -> bool {
        self.next_line
            .iter()
            .any(|token| token.is_any_symbol(&['.', '!', '?']))
    }

    fn is_prose(&self) -> bool {
        let last = self.get_last();
        let starts_inside_line = self.sentence.len() < self.line.len();
        starts_inside_line
            || self.sentence.collect_tags().intersects(Tag::CLAUSE_WORD)
            || (last.is_symbol(',') && self.has_full_stop_next())
            || (self.sentence[0].has(Tag::PREPOSITION | Tag::DETERMINER) && !last.is_capitalised())
    }

    /// Whether the next line opens as a sentence or a row of its own does.
    fn is_next_sentence(&self) -> bool {
        let next = &self.next_line[0];
        let is_opener = next
            .has(Tag::PRONOUN | Tag::MODAL | Tag::DETERMINER | Tag::SIGN_OFF | Tag::SALUTATION)
            && !next.is("i");
        let is_subject = next.has(Tag::ANY_EVENT)
            && self
                .next_line
                .iter()
                .take(3)
                .any(|token| token.has(Tag::AUXILIARY))
            && !self.get_last().is_capitalised();
        let is_dated_row =
            next.has(Tag::DATE) && self.next_line.at(1).is_any_symbol(&['-', ':', '|']);
        let is_date_cell = next.has(Tag::DATE)
            && !self
                .get_last()
                .has(Tag::CLOSE | Tag::DUE | Tag::START | Tag::END)
            && self.next_line.iter().all(|token| {
                token.has(Tag::DATE | Tag::TIME) || token.is_any_symbol(&[',', ':', '(', ')'])
            });
        is_opener || is_subject || is_dated_row || is_date_cell
    }

    fn is_in_list(&self) -> bool {
        let next_tags = self.next_line.collect_tags();
        let is_dated_row = self.line[0].has(Tag::DATE) && self.sentence.len() == self.line.len();
        let is_next_row = self.are_both_dated()
            && !self.has_full_stop_next()
            && !next_tags.intersects(Tag::CLAUSE_WORD);
        is_dated_row || is_next_row || (starts_entry(self.line) && next_tags.contains(Tag::DATE))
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
