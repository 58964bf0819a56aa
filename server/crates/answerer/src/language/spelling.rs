//! Expands abbreviations and corrects typing mistakes in a question.

use std::{
    collections::{BTreeSet, HashMap, HashSet},
    sync::LazyLock,
};

use super::{
    Word, WordClass, classify_word,
    cue::CUE_TABLE,
    phrase_table::{read_entry, read_table},
    split_words,
    vocabulary::{BROADER_TERM_TABLE, IGNORED_WORD_TABLE, OPTIONAL_WORD_TABLE, SYNONYM_TABLE},
};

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

/// Returns the word that was meant, which may be one of the words of the household's own letters.
pub fn correct_word<'a>(word: &'a Word, household_words: &'a BTreeSet<String>) -> &'a str {
    if let Some(expansion) = ABBREVIATIONS.get(word.text.as_str()) {
        return expansion;
    }
    if is_table_word(word) || household_words.contains(&word.text) {
        return &word.text;
    }
    TABLE_WORDS
        .iter()
        .map(|candidate| &candidate.text)
        .chain(household_words)
        .filter(|candidate| is_typo_of(&word.text, candidate))
        .min_by_key(|candidate| strsim::osa_distance(&word.text, candidate))
        .unwrap_or(&word.text)
}

/// A short word with one letter replaced is usually another word ("fees", "feet"), so it is left alone.
fn is_typo_of(typed: &str, candidate: &str) -> bool {
    if typed.chars().next() != candidate.chars().next() || typed.len().abs_diff(candidate.len()) > 2
    {
        return false;
    }
    let is_transposition =
        || typed.len() == candidate.len() && strsim::levenshtein(typed, candidate) == 2;
    match (typed.len(), strsim::osa_distance(typed, candidate)) {
        (3, 1) => is_transposition(),
        (4..=5, 1) => {
            is_transposition()
                || typed.len() < candidate.len()
                || has_doubled_letter(typed, candidate)
        }
        (6.., 1) | (8.., 2) => true,
        _ => false,
    }
}

fn has_doubled_letter(typed: &str, candidate: &str) -> bool {
    let mut letters: Vec<_> = typed.chars().collect();
    letters.dedup();
    letters.into_iter().eq(candidate.chars())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn correct(typed: &str) -> String {
        let household_words = BTreeSet::from(["flintbarrow".to_owned(), "cards".to_owned()]);
        correct_word(&split_words(typed)[0], &household_words).to_owned()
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
    fn leaves_a_short_word_with_one_different_letter() {
        assert_eq!(correct("carts"), "carts");
    }
}
