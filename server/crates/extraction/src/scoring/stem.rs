//! The key by which a word has a weight.

use serde::{Deserialize, Serialize};

use crate::token::{Kind, Token};

const STEM_LENGTH: usize = 6;
const LOWER_CASE_BIT: u8 = 0x20;

/// The first letters of a word in lower case, without a final "s".
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(into = "String", from = "String")]
pub struct Stem(u64);

impl Stem {
    /// Reads the word that `text` starts with.
    #[inline]
    pub const fn from_word(text: &[u8]) -> Self {
        let (mut packed, mut length) = (0, 0);
        while length <= STEM_LENGTH && length < text.len() && text[length].is_ascii_alphabetic() {
            packed = packed << 8 | (text[length] | LOWER_CASE_BIT) as u64;
            length += 1;
        }
        let drops_last_letter = length > STEM_LENGTH || packed as u8 == b's';
        Self(if drops_last_letter {
            packed >> 8
        } else {
            packed
        })
    }

    /// Reads the word `token` of `text`.
    #[inline]
    pub fn from_token(text: &str, token: &Token) -> Self {
        if token.is_plain && !token.is_plural && token.term.is_known() {
            token.term.stem
        } else {
            Self::from_word(&text.as_bytes()[token.span()])
        }
    }

    /// Stands for `token` beside a word: a known word or a symbol for itself, any other by its kind.
    #[inline]
    pub fn from_neighbour(token: &Token) -> Self {
        match token.kind {
            Kind::Word if !token.term.is_known() => Self::pack(b"<word>"),
            Kind::Word => token.term.stem,
            Kind::Symbol(symbol) if symbol.is_ascii() => Self::pack(&[symbol as u8]),
            Kind::Symbol(_) | Kind::Boundary => Self::pack(b"<edge>"),
            Kind::Date(_) => Self::pack(b"<date>"),
            Kind::Time(_) => Self::pack(b"<time>"),
            Kind::Group(_) => Self::pack(b"<group>"),
            _ => Self::pack(b"<value>"),
        }
    }

    fn pack(bytes: &[u8]) -> Self {
        let append = |packed: u64, byte: &u8| packed << 8 | u64::from(byte.to_ascii_lowercase());
        Self(bytes.iter().fold(0, append))
    }
}

/// Lists the runs of several ASCII letters in `text`.
pub fn list_words(text: &str) -> impl Iterator<Item = &[u8]> {
    let words = text.as_bytes().split(|byte| !byte.is_ascii_alphabetic());
    words.filter(|word| word.len() > 1)
}

pub fn list_stems(text: &str) -> impl Iterator<Item = Stem> {
    list_words(text).map(Stem::from_word)
}

impl From<String> for Stem {
    fn from(text: String) -> Self {
        Self::pack(text.as_bytes())
    }
}

impl From<Stem> for String {
    fn from(stem: Stem) -> Self {
        let bytes = stem.0.to_be_bytes().into_iter();
        bytes.filter(|byte| *byte != 0).map(char::from).collect()
    }
}
