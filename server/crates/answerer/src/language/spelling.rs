//! Expands abbreviations and corrects typing mistakes in a question.

use std::{
    collections::{BTreeSet, HashMap, HashSet},
    sync::LazyLock,
};

use rustc_hash::FxHashSet;

use super::{
    Terms, Word, WordClass, classify_word,
    cue::CUE_TABLE,
    find_concepts, is_named_object, list_word_texts,
    phrase_table::{read_entry, read_table},
    split_words, stem_word,
    vocabulary::{
        BROADER_TERM_TABLE, GENERAL_WORD_TABLE, IGNORED_WORD_TABLE, OPTIONAL_WORD_TABLE,
        SYNONYM_TABLE,
    },
};

const MAX_SHORT_WORD_LENGTH: usize = 5;

static ABBREVIATIONS: LazyLock<HashMap<&str, &str>> = LazyLock::new(|| {
    read_table(include_str!("../../data/abbreviations.txt"))
        .into_iter()
        .flat_map(|(_, line)| {
            let (word, abbreviations) = read_entry(line);
            abbreviations.map(move |abbreviation| (abbreviation, word))
        })
        .collect()
});

static TABLE_WORDS: LazyLock<Vec<Word>> = LazyLock::new(|| {
    [
        IGNORED_WORD_TABLE,
        OPTIONAL_WORD_TABLE,
        GENERAL_WORD_TABLE,
        SYNONYM_TABLE,
        BROADER_TERM_TABLE,
        CUE_TABLE,
    ]
    .into_iter()
    .flat_map(read_table)
    .flat_map(|(_, line)| split_words(line))
    .collect()
});

static TABLE_STEMS: LazyLock<HashSet<&str>> =
    LazyLock::new(|| TABLE_WORDS.iter().map(|word| word.stem.as_str()).collect());

pub fn is_table_word(word: &Word) -> bool {
    classify_word(&word.stem) != WordClass::Distinctive
        || TABLE_STEMS.contains(word.stem.as_str())
        || ABBREVIATIONS.contains_key(word.text.as_str())
}

/// The words of a household's own letters, towards which a question's typing is corrected.
pub struct LetterWords {
    in_order: Vec<String>,
    distinct: BTreeSet<String>,
}

impl LetterWords {
    pub fn new<'a>(texts: impl Iterator<Item = &'a str>) -> Self {
        let in_order: Vec<_> = texts
            .flat_map(list_word_texts)
            .map(|(text, _)| text)
            .collect();
        let distinct: FxHashSet<_> = in_order.iter().collect();
        Self {
            distinct: distinct.into_iter().cloned().collect(),
            in_order,
        }
    }

    pub fn contains(&self, word_text: &str) -> bool {
        self.distinct.contains(word_text)
    }

    pub fn list_stems(&self) -> Terms {
        self.distinct.iter().map(|text| stem_word(text)).collect()
    }

    /// Returns the word that was meant.
    pub fn correct_word(&self, word: &Word, previous_word: &str) -> String {
        let typed = word.text.as_str();
        if let Some(expansion) = ABBREVIATIONS.get(typed) {
            return (*expansion).to_owned();
        }
        let is_known = [typed, &format!("{typed}s"), &word.stem]
            .iter()
            .any(|form| self.contains(form));
        let correction = if is_known {
            None
        } else if is_table_word(word) {
            self.complete_word(typed)
                .filter(|_| is_fragment(word))
                .cloned()
        } else {
            self.split_compound(typed).or_else(|| {
                let correction = self
                    .find_slip(typed, previous_word)
                    .or_else(|| self.find_nearest_word(typed))
                    .or_else(|| self.complete_word(typed));
                correction.cloned()
            })
        };
        correction.unwrap_or_else(|| typed.to_owned())
    }

    /// Splits "kickabout" where the letters write "kick-about".
    fn split_compound(&self, typed: &str) -> Option<String> {
        let is_compound = |pair: &&[String]| {
            pair[0].len() >= 2
                && pair[1].len() >= 2
                && typed.strip_prefix(&pair[0]) == Some(&pair[1])
        };
        Some(self.in_order.windows(2).find(is_compound)?.join(" "))
    }

    /// The word before settles a slip that is too small to correct on its own: "half tern".
    fn find_slip(&self, typed: &str, previous_word: &str) -> Option<&String> {
        if classify_word(&stem_word(previous_word)) == WordClass::Ignored {
            return None;
        }
        let pairs = self
            .in_order
            .windows(2)
            .filter(|pair| pair[0] == previous_word);
        pairs
            .map(|pair| &pair[1])
            .find(|candidate| strsim::osa_distance(candidate, typed) == 1)
    }

    fn find_nearest_word(&self, typed: &str) -> Option<&String> {
        // A short word that is near a table's noun is usually a word of its own ("steam", "stream").
        let table_words = TABLE_WORDS.iter().filter(|word| {
            typed.len() > MAX_SHORT_WORD_LENGTH
                || is_transposition(typed, &word.text)
                || classify_word(&word.stem) != WordClass::Distinctive
        });
        let candidates = self
            .distinct
            .iter()
            .chain(table_words.map(|word| &word.text));
        candidates
            .filter(|candidate| is_typo_of(typed, candidate))
            .min_by_key(|candidate| strsim::osa_distance(typed, candidate))
    }

    fn complete_word(&self, typed: &str) -> Option<&String> {
        self.distinct.iter().find(|candidate| {
            typed.len() >= 3 && candidate.len() >= typed.len() + 3 && candidate.starts_with(typed)
        })
    }
}

/// "Tech" is in a table only as part of "food tech", so it may still be short for "technical".
fn is_fragment(word: &Word) -> bool {
    classify_word(&word.stem) == WordClass::Distinctive
        && word.text.len() >= 4
        && !is_named_object(&word.stem)
        && find_concepts(std::slice::from_ref(word)).is_empty()
}

/// A short word with one letter replaced is usually another word ("fees", "feet"), so it is left alone.
fn is_typo_of(typed: &str, candidate: &str) -> bool {
    if typed.chars().next() != candidate.chars().next() || typed.len().abs_diff(candidate.len()) > 2
    {
        return false;
    }
    match (typed.len(), strsim::osa_distance(typed, candidate)) {
        (3, 1) => {
            is_transposition(typed, candidate)
                || candidate.len() == 4
                    && classify_word(&stem_word(candidate)) == WordClass::Ignored
        }
        (4..=MAX_SHORT_WORD_LENGTH, 1) => {
            is_transposition(typed, candidate)
                || typed.len() < candidate.len()
                || collapse_doubled_letters(typed) == collapse_doubled_letters(candidate)
        }
        (6.., 1) | (8.., 2) => true,
        _ => false,
    }
}

fn is_transposition(typed: &str, candidate: &str) -> bool {
    typed.len() == candidate.len()
        && strsim::levenshtein(typed, candidate) == 2
        && strsim::osa_distance(typed, candidate) == 1
}

fn collapse_doubled_letters(word: &str) -> Vec<char> {
    let mut letters: Vec<_> = word.chars().collect();
    letters.dedup();
    letters
}

#[cfg(test)]
mod tests {
    use super::*;

    fn correct(typed: &str) -> String {
        let letter_words = LetterWords::new(["Flintbarrow cards, kick-about"].into_iter());
        letter_words.correct_word(&split_words(typed)[0], "the")
    }

    #[test]
    fn expands_an_abbreviation() {
        assert_eq!(correct("tmrw"), "tomorrow");
    }

    #[test]
    fn corrects_towards_the_tables_and_the_letters() {
        assert_eq!(correct("libary"), "library");
        assert_eq!(correct("flintbarow"), "flintbarrow");
    }

    #[test]
    fn completes_a_shortened_word_and_splits_a_compound() {
        assert_eq!(
            [correct("flint"), correct("kickabout")],
            ["flintbarrow", "kick about"]
        );
    }

    #[test]
    fn leaves_a_short_word_with_one_different_letter() {
        assert_eq!(correct("carts"), "carts");
    }
}
