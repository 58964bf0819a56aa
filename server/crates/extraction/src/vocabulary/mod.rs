//! The words and phrases that extraction knows, loaded once from the files in `vocabulary/`.
//!
//! A line `[TAG TAG]` gives its tags to the entries below it. Commas and line ends separate entries,
//! `|` separates spellings, and `= x` gives them a number or a label. A term may stand under several
//! headings. Plurals need no entry, and a hyphen in a letter matches a space in a phrase.

mod tag;

use std::cmp::Reverse;
use std::sync::LazyLock;

use rustc_hash::FxHashMap;
use smallvec::SmallVec;

use crate::scoring::Stem;
pub use tag::{Tag, TagName};

const TABLES: [&str; 7] = [
    include_str!("../../vocabulary/grammar.txt"),
    include_str!("../../vocabulary/calendar.txt"),
    include_str!("../../vocabulary/audience.txt"),
    include_str!("../../vocabulary/nouns.txt"),
    include_str!("../../vocabulary/requests.txt"),
    include_str!("../../vocabulary/cues.txt"),
    include_str!("../../vocabulary/layout.txt"),
];

/// A word or phrase of the vocabulary. The fields that every stage reads come first and share a cache line.
#[derive(Debug)]
#[repr(C, align(64))]
pub struct Term {
    pub tags: Tag,
    /// The result of `pack_prefix` for `text`.
    prefix: u64,
    /// A Bloom filter of the second words of `phrases`, which rules most of them out at once.
    second_words: u64,
    /// Lower case. Empty for an unknown word.
    pub text: &'static str,
    /// The bit that stands for this word in a filter of second words.
    pub filter_index: u8,
    pub value: u8,
    /// Whether `text` has several words.
    pub is_phrase: bool,
    /// The key of `text` in the scorer's weights.
    pub stem: Stem,
    /// The label from the section of `Tag::OBJECT`, which a word can have beside a verb's label.
    pub object_label: &'static str,
    pub label: &'static str,
    /// The phrases that start with this word, longest first.
    pub phrases: Vec<Phrase>,
}

#[derive(Debug)]
pub struct Phrase {
    /// The words after the first, as their `Term::text`.
    pub remaining_words: SmallVec<[&'static str; 2]>,
    /// The `Term::filter_index` of the second word.
    pub second_word_index: u8,
    pub term: Box<Term>,
}

impl Term {
    pub const fn new(text: &'static str, tags: Tag) -> Self {
        Self {
            text,
            tags,
            value: 0,
            object_label: "",
            label: "",
            phrases: Vec::new(),
            second_words: 0,
            prefix: pack_prefix(text),
            filter_index: compute_filter_index(text),
            is_phrase: false,
            stem: Stem::from_word(text.as_bytes()),
        }
    }

    /// Whether this term is `text`. Once inlined, a constant `text` costs one comparison of integers.
    #[inline(always)]
    pub fn has_text(&self, text: &str) -> bool {
        self.prefix == pack_prefix(text) && (text.len() <= PREFIX_LENGTH || self.text == text)
    }

    /// False where no phrase goes on from this word with a word that has `filter_index`.
    pub fn may_precede(&self, filter_index: u8) -> bool {
        self.second_words & (1 << filter_index) != 0
    }

    fn add_entry(&mut self, entry: &Entry) {
        self.tags |= entry.tags;
        match entry.argument.map(|argument| (argument, argument.parse())) {
            Some((_, Ok(value))) => self.value = value,
            Some((label, _)) if entry.tags.contains(Tag::OBJECT) => self.object_label = label,
            Some((label, _)) => self.label = label,
            None => {}
        }
    }
}

/// How many bytes of a text fit into a `u64` beside its length.
const PREFIX_LENGTH: usize = 7;

/// Packs the length of `text` and its first `PREFIX_LENGTH` bytes.
#[inline(always)]
const fn pack_prefix(text: &str) -> u64 {
    let length = if text.len() < PREFIX_LENGTH {
        text.len()
    } else {
        PREFIX_LENGTH
    };
    let mut packed = [0; PREFIX_LENGTH + 1];
    packed
        .split_at_mut(length)
        .0
        .copy_from_slice(text.as_bytes().split_at(length).0);
    u64::from_le_bytes(packed) | (text.len() as u64) << (8 * PREFIX_LENGTH)
}

/// Returns an index below 64. Only the empty text of an unknown word gives 0.
pub const fn compute_filter_index(word: &str) -> u8 {
    match word.as_bytes() {
        [] => 0,
        bytes => {
            1 + ((bytes[0] as usize * 11 + bytes[bytes.len() - 1] as usize * 5 + bytes.len()) % 63)
                as u8
        }
    }
}

pub static UNKNOWN_TERM: Term = Term::new("", Tag::empty());

type TermMap = FxHashMap<&'static str, Term>;

/// The lower-case bytes of a word, packed so that hashing and comparing it take a few instructions.
#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Hash)]
pub struct WordKey(u128);

impl WordKey {
    /// No vocabulary word is this long, so a longer word may lose its first bytes.
    pub const CAPACITY: usize = size_of::<u128>();

    pub fn from_bytes(bytes: impl IntoIterator<Item = u8>) -> Self {
        Self(bytes.into_iter().fold(0, |key, byte| {
            key << 8 | u128::from(byte.to_ascii_lowercase())
        }))
    }

    /// The key of the first `length` bytes of `window`, which are one or more ASCII letters.
    pub fn from_letters(window: &[u8; Self::CAPACITY], length: usize) -> Self {
        const LOWER_CASE_BITS: u128 = u128::from_be_bytes([0x20; WordKey::CAPACITY]);
        Self((u128::from_be_bytes(*window) | LOWER_CASE_BITS) >> (8 * (Self::CAPACITY - length)))
    }

    pub fn ends_with(self, suffix: &str) -> bool {
        self.0 & ((1 << (8 * suffix.len())) - 1) == Self::from_bytes(suffix.bytes()).0
    }

    pub fn strip_suffix(self, suffix: &str) -> Option<Self> {
        self.ends_with(suffix)
            .then_some(Self(self.0 >> (8 * suffix.len())))
    }
}

static TERMS: LazyLock<TermMap> = LazyLock::new(load_terms);

/// Every word and its plural, with whether it is the plural.
static WORD_FORMS: LazyLock<FxHashMap<WordKey, (&'static Term, bool)>> = LazyLock::new(|| {
    let plurals = TERMS
        .values()
        .flat_map(|term| list_plurals(term.text).map(move |plural| (plural, (term, true))));
    let singulars = TERMS
        .values()
        .map(|term| (term.text.to_owned(), (term, false)));
    // A word with an entry of its own ("news") replaces the plural of another ("new").
    let forms = plurals
        .chain(singulars)
        .filter(|(word, _)| word.len() < WordKey::CAPACITY);
    forms
        .map(|(word, form)| (WordKey::from_bytes(word.bytes()), form))
        .collect()
});

/// Returns the term for a word, and whether the word is its plural.
#[inline]
pub fn find_term(key: WordKey) -> Option<(&'static Term, bool)> {
    WORD_FORMS.get(&key).copied()
}

fn list_plurals(word: &str) -> impl Iterator<Item = String> {
    let regular = (word.len() > 1).then(|| format!("{word}s"));
    let after_sibilant = word
        .ends_with(['h', 'x', 's', 'o'])
        .then(|| format!("{word}es"));
    [
        regular,
        after_sibilant,
        word.strip_suffix('y').map(|stem| format!("{stem}ies")),
    ]
    .into_iter()
    .flatten()
}

struct Entry {
    spelling: &'static str,
    tags: Tag,
    argument: Option<&'static str>,
}

fn parse_entries() -> Vec<Entry> {
    let mut entries = Vec::new();
    let mut tags = Tag::empty();
    let lines = TABLES.iter().flat_map(|table| table.lines());
    for line in lines.filter(|line| !line.is_empty() && !line.starts_with('#')) {
        if let Some(names) = line.strip_prefix('[') {
            tags = names
                .trim_end_matches(']')
                .split(' ')
                .map(|name| Tag::from_name(name).unwrap_or_else(|| panic!("unknown tag {name}")))
                .fold(Tag::empty(), Tag::union);
            continue;
        }
        for definition in line.split(", ") {
            let (spellings, argument) = match definition.split_once(" = ") {
                Some((spellings, argument)) => (spellings, Some(argument)),
                None => (definition, None),
            };
            entries.extend(spellings.split('|').map(|spelling| Entry {
                spelling,
                tags,
                argument,
            }));
        }
    }
    entries
}

fn load_terms() -> TermMap {
    let (phrase_entries, word_entries): (Vec<_>, Vec<_>) = parse_entries()
        .into_iter()
        .partition(|entry| entry.spelling.contains([' ', '/']));
    let mut terms = TermMap::default();
    for entry in word_entries {
        insert_word(&mut terms, entry.spelling).add_entry(&entry);
    }
    for entry in phrase_entries {
        let mut words: SmallVec<[_; 2]> = entry
            .spelling
            .split([' ', '/'])
            .map(|word| intern_word(&mut terms, word))
            .collect();
        let first = insert_word(&mut terms, words.remove(0));
        let second_word_index = compute_filter_index(words[0]);
        first.second_words |= 1 << second_word_index;
        let phrases = &mut first.phrases;
        match phrases
            .iter_mut()
            .find(|phrase| phrase.remaining_words == words)
        {
            Some(phrase) => phrase.term.add_entry(&entry),
            None => {
                let mut term = Term::new(entry.spelling, Tag::empty());
                term.is_phrase = true;
                term.add_entry(&entry);
                phrases.push(Phrase {
                    second_word_index,
                    remaining_words: words,
                    term: Box::new(term),
                });
                phrases.sort_by_key(|phrase| Reverse(phrase.remaining_words.len()));
            }
        }
    }
    terms
}

fn insert_word<'a>(terms: &'a mut TermMap, word: &'static str) -> &'a mut Term {
    terms
        .entry(word)
        .or_insert_with(|| Term::new(word, Tag::empty()))
}

/// Returns the `Term::text` that the lexer will find for `word`.
fn intern_word(terms: &mut TermMap, word: &'static str) -> &'static str {
    let singulars = [("s", ""), ("es", ""), ("ies", "y")]
        .into_iter()
        .filter_map(|(plural, singular)| Some(format!("{}{singular}", word.strip_suffix(plural)?)));
    let mut singulars =
        singulars.filter(|singular| list_plurals(singular).any(|plural| plural == word));
    match terms
        .get(word)
        .or_else(|| singulars.find_map(|singular| terms.get(singular.as_str())))
    {
        Some(term) => term.text,
        None => insert_word(terms, word).text,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_plural_finds_its_singular() {
        for (plural, singular) in [
            ("trips", "trip"),
            ("parties", "party"),
            ("matches", "match"),
        ] {
            let (term, is_plural) = find_term(WordKey::from_bytes(plural.bytes())).unwrap();
            assert_eq!((term.text, is_plural), (singular, true));
        }
    }

    #[test]
    fn a_term_has_the_tags_of_all_its_headings() {
        let (term, _) = find_term(WordKey::from_bytes(*b"may")).unwrap();
        assert!(term.tags.contains(Tag::MONTH | Tag::MODAL));
    }

    #[test]
    fn texts_with_the_same_prefix_and_length_differ() {
        let term = Term::new("last day for", Tag::empty());
        assert!(term.has_text("last day for"));
        assert!(!term.has_text("last day off"));
    }

    #[test]
    fn every_word_fits_a_key() {
        assert_eq!(
            TERMS.keys().find(|word| word.len() >= WordKey::CAPACITY),
            None
        );
    }

    #[test]
    fn every_spelling_is_lower_case_and_trimmed() {
        for Entry { spelling, .. } in parse_entries() {
            assert!(!spelling.is_empty());
            assert_eq!(spelling, spelling.trim().to_lowercase());
        }
    }
}
