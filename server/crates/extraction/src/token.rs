//! The unit that every stage reads: a word, phrase, number, symbol or parsed value, with its span.

use std::ops::Range;

use chrono::NaiveDate;

use crate::entity::{Group, Time};
use crate::vocabulary::{Tag, Term, UNKNOWN_TERM};

/// Stands for every bullet and emoji.
pub const BULLET: char = '•';

/// The compiler does not unroll a loop over more texts, so `Token::is` would pack each at run time.
const MAX_UNROLLED_TEXT_COUNT: usize = 6;

/// The white space before a token.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Gap {
    None,
    Space,
    /// A tab or several spaces, as between the cells of a table.
    Wide,
    Line,
    Paragraph,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Case {
    Lower,
    Capitalised,
    Upper,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Number {
    pub value: u32,
    pub digit_count: u8,
    pub is_ordinal: bool,
}

// With a discriminant of its own, a test for a variant is one comparison.
#[repr(u8)]
#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Kind {
    Word,
    Number(Number),
    Symbol(char),
    /// A web or email address.
    Link,
    /// An index into the document's dates.
    Date(u32),
    /// The calendar year in which a school year such as "2025/26" starts.
    AcademicYear(i32),
    Time(Time),
    /// Pence.
    Amount(i32),
    Group(Group),
    /// The name of one of the household's schools.
    School,
    /// The timestamp and sender before a pasted chat message.
    ChatHeader(Option<NaiveDate>),
    /// Before the first token or after the last.
    Boundary,
}

#[derive(Debug, Clone, Copy)]
pub struct Token {
    pub start: usize,
    pub end: usize,
    pub kind: Kind,
    /// The character of `Kind::Symbol`, or else NUL, so that a test for a symbol is one comparison.
    pub symbol: char,
    pub term: &'static Term,
    pub gap: Gap,
    pub case: Case,
    /// The word is `term` with an "s": a plural noun or a third-person verb.
    pub is_plural: bool,
    pub is_possessive: bool,
    /// The word is in lower case and ends in "ed".
    pub is_past_form: bool,
    /// The word is in lower case and ends in "ing".
    pub is_ing_form: bool,
    /// The token is one word of ASCII letters, lower case after the first, that needs no repair.
    pub is_plain: bool,
}

static BOUNDARY: Token = Token::new(Kind::Boundary, 0..0, Gap::Paragraph);

impl Token {
    pub const fn new(kind: Kind, span: Range<usize>, gap: Gap) -> Self {
        Self {
            start: span.start,
            end: span.end,
            kind,
            symbol: match kind {
                Kind::Symbol(symbol) => symbol,
                _ => '\0',
            },
            term: &UNKNOWN_TERM,
            gap,
            case: Case::Lower,
            is_plural: false,
            is_possessive: false,
            is_past_form: false,
            is_ing_form: false,
            is_plain: false,
        }
    }

    pub fn span(&self) -> Range<usize> {
        self.start..self.end
    }

    /// Whether the token has any of `tags`.
    pub fn has(&self, tags: Tag) -> bool {
        self.term.tags.intersects(tags)
    }

    /// Whether the token is the vocabulary term `text`, in any case or number.
    #[inline(always)]
    pub fn is(&self, text: &str) -> bool {
        self.term.has_text(text)
    }

    #[inline(always)]
    pub fn is_any<const N: usize>(&self, texts: &[&str; N]) -> bool {
        if N > MAX_UNROLLED_TEXT_COUNT {
            return texts.contains(&self.term.text);
        }
        texts.iter().any(|text| self.is(text))
    }

    pub fn is_word(&self) -> bool {
        matches!(self.kind, Kind::Word)
    }

    /// Whether the token is a word that can say what an item is about.
    pub fn is_content_word(&self) -> bool {
        let stop_word_tags = Tag::FUNCTION_WORD
            | Tag::GENERIC
            | Tag::PERSON
            | Tag::ADJECTIVE
            | Tag::PERIOD
            | Tag::DAY_PART;
        self.is_word() && (!self.has(stop_word_tags) || self.has(Tag::EVENT))
    }

    pub fn is_symbol(&self, symbol: char) -> bool {
        self.symbol == symbol
    }

    #[inline(always)]
    pub fn is_any_symbol<const N: usize>(&self, symbols: &[char; N]) -> bool {
        symbols.iter().any(|symbol| self.is_symbol(*symbol))
    }

    pub fn is_punctuation(&self) -> bool {
        matches!(self.kind, Kind::Symbol(_) | Kind::Boundary)
    }

    /// Whether the token is "and" in any spelling.
    pub fn is_and(&self) -> bool {
        self.is("and") || self.is_any_symbol(&['&', '+'])
    }

    pub fn is_capitalised(&self) -> bool {
        self.case != Case::Lower
    }

    pub fn is_attached(&self) -> bool {
        self.gap == Gap::None
    }

    pub fn starts_line(&self) -> bool {
        self.gap >= Gap::Line
    }

    pub fn as_number(&self) -> Option<Number> {
        match self.kind {
            Kind::Number(number) => Some(number),
            _ => None,
        }
    }

    /// The value of a cardinal in digits or in words.
    pub fn as_count(&self) -> Option<u32> {
        match self.kind {
            Kind::Number(number) if !number.is_ordinal => Some(number.value),
            _ => self.has(Tag::CARDINAL).then_some(self.term.value.into()),
        }
    }

    pub fn as_date_index(&self) -> Option<usize> {
        match self.kind {
            Kind::Date(index) => Some(index as usize),
            _ => None,
        }
    }

    pub fn as_time(&self) -> Option<Time> {
        match self.kind {
            Kind::Time(time) => Some(time),
            _ => None,
        }
    }

    pub fn as_amount(&self) -> Option<i32> {
        match self.kind {
            Kind::Amount(pence) => Some(pence),
            _ => None,
        }
    }

    pub fn as_group(&self) -> Option<Group> {
        match self.kind {
            Kind::Group(group) => Some(group),
            _ => None,
        }
    }
}

/// One token that stands for the run of tokens in `range`.
pub struct Replacement {
    pub range: Range<usize>,
    pub token: Token,
}

/// Applies `replacements`, whose ranges ascend, are not empty and do not overlap.
pub fn replace_runs(tokens: &mut Vec<Token>, replacements: &[Replacement]) {
    let (mut read_index, mut write_index) = (0, 0);
    for Replacement { range, token } in replacements {
        if write_index < read_index {
            tokens.copy_within(read_index..range.start, write_index);
        }
        write_index += range.start - read_index;
        tokens[write_index] = *token;
        (read_index, write_index) = (range.end, write_index + 1);
    }
    tokens.drain(write_index..read_index);
}

/// Indexing that returns a boundary token out of range, so that patterns need no bounds checks.
pub trait TokenSlice {
    fn at(&self, index: usize) -> &Token;
    /// The token `distance` positions before `index`.
    fn before(&self, index: usize, distance: usize) -> &Token;
    fn collect_tags(&self) -> Tag;
    fn get_span(&self) -> Range<usize>;
    /// Whether every word is in upper case.
    fn is_in_capitals(&self) -> bool;
}

impl TokenSlice for [Token] {
    fn at(&self, index: usize) -> &Token {
        self.get(index).unwrap_or(&BOUNDARY)
    }

    fn before(&self, index: usize, distance: usize) -> &Token {
        index
            .checked_sub(distance)
            .map_or(&BOUNDARY, |index| self.at(index))
    }

    // An unrolled copy of this loop at each call would crowd the instruction cache.
    #[inline(never)]
    fn collect_tags(&self) -> Tag {
        self.iter()
            .fold(Tag::empty(), |tags, token| tags | token.term.tags)
    }

    fn get_span(&self) -> Range<usize> {
        self.at(0).start..self.before(self.len(), 1).end
    }

    fn is_in_capitals(&self) -> bool {
        self.iter()
            .all(|token| !token.is_word() || token.case == Case::Upper)
    }
}
