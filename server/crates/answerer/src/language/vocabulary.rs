//! Turns words into the terms by which a question is matched to a letter.

use std::{collections::BTreeSet, ops::Range, sync::LazyLock};

use rustc_hash::FxHashMap;

use super::{
    Word, WordList,
    phrase_table::{PhraseTable, read_entry, read_table},
    split_words, stem_word,
};

pub(super) const SYNONYM_TABLE: &str = include_str!("../../data/synonyms.txt");
pub(super) const BROADER_TERM_TABLE: &str = include_str!("../../data/broader_terms.txt");
pub(super) const IGNORED_WORD_TABLE: &str = include_str!("../../data/ignored_words.txt");
pub(super) const OPTIONAL_WORD_TABLE: &str = include_str!("../../data/optional_words.txt");
pub(super) const GENERAL_WORD_TABLE: &str = include_str!("../../data/general_words.txt");
pub(super) const LETTER_WORD_TABLE: &str = include_str!("../../data/letter_words.txt");

/// Stems of words, and the keys of `data/synonyms.txt` that their phrases stand for.
pub type Terms = BTreeSet<String>;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum WordClass {
    Ignored,
    Optional,
    /// Too common in letters to identify a topic.
    Common,
    /// An everyday verb, adjective or adverb.
    General,
    Distinctive,
}

static WORD_CLASSES: LazyLock<FxHashMap<String, WordClass>> = LazyLock::new(|| {
    [
        (GENERAL_WORD_TABLE, WordClass::General),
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

static SECTIONS_BY_TERM: LazyLock<FxHashMap<String, &str>> = LazyLock::new(|| {
    read_table(SYNONYM_TABLE)
        .into_iter()
        .map(|(section, line)| (convert_key_to_term(read_entry(line).0), section))
        .collect()
});

static BROADER_TERMS_BY_TERM: LazyLock<FxHashMap<String, Vec<String>>> = LazyLock::new(|| {
    let mut terms: FxHashMap<_, Vec<_>> = FxHashMap::default();
    for (_, line) in read_table(BROADER_TERM_TABLE) {
        let (broader, narrower) = read_entry(line);
        for key in narrower {
            let broader_terms = terms.entry(convert_key_to_term(key)).or_default();
            broader_terms.push(convert_key_to_term(broader));
        }
    }
    terms
});

static BROAD_TERMS: LazyLock<Terms> =
    LazyLock::new(|| BROADER_TERMS_BY_TERM.values().flatten().cloned().collect());

static PREPARATION_TERMS: LazyLock<Terms> =
    LazyLock::new(|| convert_list_to_terms(WordList::Preparation));

static SESSION_TERMS: LazyLock<Terms> =
    LazyLock::new(|| convert_list_to_terms(WordList::SessionNoun));

/// The lines of both tables that give names for a term or for one of its narrower terms.
static NAME_LINES_BY_TERM: LazyLock<FxHashMap<String, Vec<&str>>> = LazyLock::new(|| {
    let mut lines: FxHashMap<_, Vec<_>> = FxHashMap::default();
    for (_, line) in read_table(SYNONYM_TABLE) {
        let term = convert_key_to_term(read_entry(line).0);
        for covering_term in get_broader_terms(&term).iter().chain([&term]) {
            lines.entry(covering_term.clone()).or_default().push(line);
        }
    }
    for (_, line) in read_table(BROADER_TERM_TABLE) {
        let term = convert_key_to_term(read_entry(line).0);
        lines.entry(term).or_default().push(line);
    }
    lines
});

fn get_broader_terms(term: &str) -> &'static [String] {
    BROADER_TERMS_BY_TERM.get(term).map_or(&[], Vec::as_slice)
}

fn convert_list_to_terms(list: WordList) -> Terms {
    let keys = list.get_words().iter();
    keys.map(|key| convert_key_to_term(key)).collect()
}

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
    PREPARATION_TERMS.contains(term)
}

/// Whether `term`, after a subject, names an occasion of its own: "communion *practice*".
pub fn is_session(term: &str) -> bool {
    SESSION_TERMS.contains(term)
}

/// Whether `term` is a kind of occasion of which a family has several: a trip, a club, an exam.
pub fn is_generic(term: &str) -> bool {
    is_activity(term) || is_occasion(term) && BROAD_TERMS.contains(term)
}

/// Whether the tables know `term` as the name of something in school life.
pub fn is_named_object(term: &str) -> bool {
    SECTIONS_BY_TERM.contains_key(term)
        || BROADER_TERMS_BY_TERM.contains_key(term)
        || BROAD_TERMS.contains(term)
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

fn is_idiom(term: &str) -> bool {
    SECTIONS_BY_TERM.get(term) == Some(&"idioms")
}

/// Whether the word at `index` only describes the common noun after it.
fn is_modifier(words: &[Word], index: usize) -> bool {
    words.get(index + 1).is_some_and(|next| {
        next.span.start == words[index].span.end + 1
            && !next.is_capitalised
            && classify_word(&next.stem) == WordClass::Distinctive
    })
}

/// Returns "paper-2" where `words` start with "paper 2".
pub fn name_numbered_noun(words: &[Word]) -> Option<String> {
    let [noun, number, ..] = words else {
        return None;
    };
    let is_numbered = number.text.len() == 1
        && number.text.starts_with(char::is_numeric)
        && WordList::NumberedNoun.contains(&noun.text);
    is_numbered.then(|| format!("{}-{}", noun.stem, number.text))
}

/// The terms of a text.
pub struct TextTerms {
    /// The synonym table's terms, with their word indexes.
    pub concepts: Vec<(String, Range<usize>)>,
    /// Every stem, concept and numbered noun.
    pub own: Terms,
    /// The terms that are broader than those. A word inside a concept counts as that concept.
    pub broader: Terms,
}

impl TextTerms {
    pub fn find(words: &[Word]) -> Self {
        let concepts = find_concepts(words);
        let concept_terms = || concepts.iter().map(|(term, _)| term);
        let is_in_idiom = |index: &usize| {
            concepts
                .iter()
                .any(|(term, range)| range.contains(index) && is_idiom(term))
        };
        let own = (0..words.len())
            .filter(|index| !is_in_idiom(index))
            .map(|index| &words[index].stem)
            .chain(concept_terms())
            .cloned()
            .chain(words.windows(2).filter_map(name_numbered_noun))
            .collect();
        let broader = (0..words.len())
            .filter(|index| !concepts.iter().any(|(_, range)| range.contains(index)))
            .map(|index| (&words[index].stem, index))
            .chain(concepts.iter().map(|(term, range)| (term, range.end - 1)))
            .flat_map(|(term, last_index)| {
                // "GCSE drama" is not an exam, nor "the museum shop" a trip.
                get_broader_terms(term).iter().filter(move |broader| {
                    !(is_occasion(broader) && is_modifier(words, last_index))
                })
            })
            .cloned()
            .collect();
        Self {
            concepts,
            own,
            broader,
        }
    }

    /// Returns the text's own terms and the broader ones.
    pub fn into_all(mut self) -> Terms {
        self.own.append(&mut self.broader);
        self.own
    }
}

/// Returns the distinctive words by which a letter may name `term` or one of its narrower terms.
pub fn list_names(term: &str) -> Vec<String> {
    let lines = NAME_LINES_BY_TERM.get(term).into_iter().flatten();
    lines
        .flat_map(|line| split_words(line))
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
                TextTerms::find(&split_words(text))
                    .own
                    .contains("non-uniform"),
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
    fn no_general_word_is_also_a_named_object() {
        let words = read_table(GENERAL_WORD_TABLE)
            .into_iter()
            .flat_map(|(_, line)| split_words(line));
        let clashes: Vec<_> = words
            .filter(|word| {
                classify_word(&word.stem) == WordClass::General && is_named_object(&word.stem)
            })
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
        assert!(
            TextTerms::find(&split_words("museum"))
                .broader
                .contains("trip")
        );
        assert!(
            !TextTerms::find(&split_words("trip"))
                .broader
                .contains("museum")
        );
    }
}
