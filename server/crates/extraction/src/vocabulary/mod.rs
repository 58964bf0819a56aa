//! The words and phrases that extraction knows, loaded once from the files in `vocabulary/`.
//!
//! A line `[TAG TAG]` gives its tags to the entries below it. Commas and line ends separate entries,
//! `|` separates spellings, and `= x` gives them a number or a label. A term may stand under several
//! headings. Plurals need no entry, and a hyphen in a letter matches a space in a phrase.

mod tag;

use std::cmp::Reverse;
use std::sync::LazyLock;

use rustc_hash::FxHashMap;

pub use tag::Tag;

const TABLES: [&str; 6] = [
    include_str!("../../vocabulary/grammar.txt"),
    include_str!("../../vocabulary/calendar.txt"),
    include_str!("../../vocabulary/audience.txt"),
    include_str!("../../vocabulary/nouns.txt"),
    include_str!("../../vocabulary/cues.txt"),
    include_str!("../../vocabulary/layout.txt"),
];

/// A word or phrase of the vocabulary.
#[derive(Debug)]
pub struct Term {
    /// Lower case. Empty for an unknown word.
    pub text: &'static str,
    pub tags: Tag,
    pub value: u8,
    /// The label from the section of `Tag::OBJECT`, which a word can have beside a verb's label.
    pub object_label: &'static str,
    pub label: &'static str,
    /// The phrases that start with this word, longest first.
    pub phrases: Vec<Phrase>,
}

#[derive(Debug)]
pub struct Phrase {
    /// The words after the first, as their `Term::text`.
    pub remaining_words: Vec<&'static str>,
    pub term: Term,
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
        }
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

pub static UNKNOWN_TERM: Term = Term::new("", Tag::empty());

type TermMap = FxHashMap<&'static [u8], Term>;

static TERMS: LazyLock<TermMap> = LazyLock::new(load_terms);

/// Returns the term for the lower-case `word`, and whether `word` is its plural.
pub fn find_term(word: &[u8]) -> Option<(&'static Term, bool)> {
    find_in(&TERMS, word)
}

fn find_in<'a>(terms: &'a TermMap, word: &[u8]) -> Option<(&'a Term, bool)> {
    if let Some(term) = terms.get(word) {
        return Some((term, false));
    }
    let singular = match word {
        [stem @ .., b'i', b'e', b's'] => terms
            .get(&word[..word.len() - 1])
            .or_else(|| terms.get([stem, b"y"].concat().as_slice())),
        [.., b'h' | b'x' | b's' | b'o', b'e', b's'] => terms
            .get(&word[..word.len() - 1])
            .or_else(|| terms.get(&word[..word.len() - 2])),
        [stem @ .., b's'] if stem.len() > 1 => terms.get(stem),
        _ => None,
    };
    singular.map(|term| (term, true))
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
                .collect();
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
        let mut words: Vec<_> = entry
            .spelling
            .split([' ', '/'])
            .map(|word| intern_word(&mut terms, word))
            .collect();
        let phrases = &mut insert_word(&mut terms, words.remove(0)).phrases;
        match phrases
            .iter_mut()
            .find(|phrase| phrase.remaining_words == words)
        {
            Some(phrase) => phrase.term.add_entry(&entry),
            None => {
                let mut term = Term::new(entry.spelling, Tag::empty());
                term.add_entry(&entry);
                phrases.push(Phrase {
                    remaining_words: words,
                    term,
                });
                phrases.sort_by_key(|phrase| Reverse(phrase.remaining_words.len()));
            }
        }
    }
    terms
}

fn insert_word<'a>(terms: &'a mut TermMap, word: &'static str) -> &'a mut Term {
    terms
        .entry(word.as_bytes())
        .or_insert_with(|| Term::new(word, Tag::empty()))
}

/// Returns the `Term::text` that the lexer will find for `word`.
fn intern_word(terms: &mut TermMap, word: &'static str) -> &'static str {
    match find_in(terms, word.as_bytes()) {
        Some((term, _)) => term.text,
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
            let (term, is_plural) = find_term(plural.as_bytes()).unwrap();
            assert_eq!((term.text, is_plural), (singular, true));
        }
    }

    #[test]
    fn a_term_has_the_tags_of_all_its_headings() {
        let (term, _) = find_term(b"may").unwrap();
        assert!(term.tags.contains(Tag::MONTH | Tag::MODAL));
    }

    #[test]
    fn every_spelling_is_lower_case_and_trimmed() {
        for Entry { spelling, .. } in parse_entries() {
            assert!(!spelling.is_empty());
            assert_eq!(spelling, spelling.trim().to_lowercase());
        }
    }
}
