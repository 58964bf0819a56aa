//! Turns words into the terms by which a question is matched to a letter.

use std::{
    collections::{BTreeSet, HashMap},
    ops::Range,
    sync::LazyLock,
};

use super::{
    Word,
    phrase_table::{PhraseTable, read_entry, read_table},
    split_words, stem_word,
};

pub(super) const SYNONYM_TABLE: &str = include_str!("../../data/synonyms.txt");
pub(super) const BROADER_TERM_TABLE: &str = include_str!("../../data/broader_terms.txt");
pub(super) const IGNORED_WORD_TABLE: &str = include_str!("../../data/ignored_words.txt");
pub(super) const OPTIONAL_WORD_TABLE: &str = include_str!("../../data/optional_words.txt");
const LETTER_WORD_TABLE: &str = include_str!("../../data/letter_words.txt");

/// Stems of words, and the keys of `data/synonyms.txt` that their phrases stand for.
pub type Terms = BTreeSet<String>;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum WordClass {
    Ignored,
    Optional,
    /// Too common in letters to identify a topic.
    Common,
    Distinctive,
}

static WORD_CLASSES: LazyLock<HashMap<String, WordClass>> = LazyLock::new(|| {
    [
        (LETTER_WORD_TABLE, WordClass::Common),
        (OPTIONAL_WORD_TABLE, WordClass::Optional),
        (IGNORED_WORD_TABLE, WordClass::Ignored),
    ]
    .into_iter()
    .flat_map(|(table, class)| {
        let words = read_table(table)
            .into_iter()
            .flat_map(|(_, line)| line.split(' '));
        words.map(move |word| (convert_key_to_term(word), class))
    })
    .collect()
});

static SYNONYMS: LazyLock<PhraseTable<&str>> = LazyLock::new(|| {
    let phrases = read_table(SYNONYM_TABLE).into_iter().flat_map(|(_, line)| {
        let (key, names) = read_entry(line);
        names.chain([key]).map(move |name| (name, key))
    });
    PhraseTable::new(phrases, stem_word)
});

static SECTIONS_BY_TERM: LazyLock<HashMap<String, &str>> = LazyLock::new(|| {
    read_table(SYNONYM_TABLE)
        .into_iter()
        .map(|(section, line)| (convert_key_to_term(read_entry(line).0), section))
        .collect()
});

/// Pairs of a broader term and a narrower one.
static BROADER_TERMS: LazyLock<Vec<(String, String)>> = LazyLock::new(|| {
    read_table(BROADER_TERM_TABLE)
        .into_iter()
        .flat_map(|(_, line)| {
            let (broader, narrower) = read_entry(line);
            narrower.map(move |key| (convert_key_to_term(broader), convert_key_to_term(key)))
        })
        .collect()
});

fn convert_key_to_term(key: &str) -> String {
    if key.contains('-') {
        key.to_owned()
    } else {
        stem_word(key)
    }
}

pub fn classify_word(stem: &str) -> WordClass {
    match WORD_CLASSES.get(stem) {
        Some(class) => *class,
        None if stem.len() == 1 || stem.contains(|character: char| character.is_ascii_digit()) => {
            WordClass::Common
        }
        None => WordClass::Distinctive,
    }
}

pub fn is_occasion(term: &str) -> bool {
    SECTIONS_BY_TERM.get(term) == Some(&"occasions") || is_activity(term)
}

/// Whether `term` is an occasion that is usually held for the sake of another.
pub fn is_preparation(term: &str) -> bool {
    ["meeting", "rehearsal", "audition"]
        .map(stem_word)
        .iter()
        .any(|stem| stem == term)
}

pub fn is_activity(term: &str) -> bool {
    SECTIONS_BY_TERM.get(term) == Some(&"activities")
}

/// Returns the synonym table's terms in `words`, with their word indexes. The longest phrase wins.
pub fn find_concepts(words: &[Word]) -> Vec<(String, Range<usize>)> {
    let stems: Vec<_> = words.iter().map(|word| word.stem.as_str()).collect();
    let mut matches = SYNONYMS.find_all(&stems);
    matches.dedup();
    let is_inside_longer_match = |range: &Range<usize>| {
        matches.iter().any(|(_, other)| {
            other != range && other.start <= range.start && range.end <= other.end
        })
    };
    matches
        .iter()
        .filter(|(_, range)| !is_inside_longer_match(range))
        .map(|(key, range)| (convert_key_to_term(key), range.clone()))
        .collect()
}

/// Returns every stem and concept of `words`.
pub fn list_terms(words: &[Word]) -> Terms {
    let concepts = find_concepts(words).into_iter().map(|(term, _)| term);
    words
        .iter()
        .map(|word| word.stem.clone())
        .chain(concepts)
        .collect()
}

/// Returns the terms that are broader than those of `words`. A word inside a concept counts as that concept.
pub fn list_broader_terms(words: &[Word]) -> Terms {
    let concepts = find_concepts(words);
    let terms: Terms = (0..words.len())
        .filter(|index| !concepts.iter().any(|(_, range)| range.contains(index)))
        .map(|index| words[index].stem.clone())
        .chain(concepts.iter().map(|(term, _)| term.clone()))
        .collect();
    BROADER_TERMS
        .iter()
        .filter(|(_, narrower)| terms.contains(narrower))
        .map(|(broader, _)| broader.clone())
        .collect()
}

/// Returns the distinctive words by which a letter may name `term` or one of its narrower terms.
pub fn list_names(term: &str) -> Vec<String> {
    let is_covered = |key: &str| {
        let candidate = convert_key_to_term(key);
        candidate == term
            || BROADER_TERMS
                .iter()
                .any(|(broader, narrower)| broader == term && *narrower == candidate)
    };
    let synonyms = read_table(SYNONYM_TABLE)
        .into_iter()
        .filter(|(_, line)| is_covered(read_entry(line).0));
    let narrower = read_table(BROADER_TERM_TABLE)
        .into_iter()
        .filter(|(_, line)| convert_key_to_term(read_entry(line).0) == term);
    synonyms
        .chain(narrower)
        .flat_map(|(_, line)| split_words(line))
        .filter(|word| classify_word(&word.stem) == WordClass::Distinctive)
        .map(|word| word.text)
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn synonyms_share_a_term() {
        for text in ["mufti", "own clothes", "Non-Uniform", "dress down"] {
            assert!(
                list_terms(&split_words(text)).contains("non-uniform"),
                "{text}"
            );
        }
    }

    #[test]
    fn no_ignored_word_is_also_a_synonym() {
        let ignored_words = read_table(IGNORED_WORD_TABLE)
            .into_iter()
            .flat_map(|(_, line)| split_words(line));
        let clashes: Vec<_> = ignored_words
            .filter(|word| !find_concepts(std::slice::from_ref(word)).is_empty())
            .map(|word| word.text)
            .collect();
        assert_eq!(clashes, [""; 0]);
    }

    #[test]
    fn the_longest_phrase_wins() {
        assert_eq!(
            find_concepts(&split_words("book fair")),
            [("book-fair".to_owned(), 0..2)]
        );
    }

    #[test]
    fn a_narrower_term_implies_the_broader_one_only() {
        assert!(list_broader_terms(&split_words("museum")).contains("trip"));
        assert!(list_broader_terms(&split_words("trip")).is_empty());
    }
}
