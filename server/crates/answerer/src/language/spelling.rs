//! Expands abbreviations and corrects typing mistakes in a question.

use std::{
    collections::{BTreeSet, HashMap, HashSet},
    sync::LazyLock,
};

use super::{
    Word, WordClass, classify_word,
    cue::CUE_TABLE,
    phrase_table::{read_entry, read_table},
    split_words, stem_word,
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
/// `household_words` also holds each pair of adjacent words, joined by a space.
pub fn correct_word(
    word: &Word,
    previous_word: &str,
    household_words: &BTreeSet<String>,
) -> String {
    if let Some(expansion) = ABBREVIATIONS.get(word.text.as_str()) {
        return (*expansion).to_owned();
    }
    if is_table_word(word)
        || [
            word.text.clone(),
            format!("{}s", word.text),
            word.stem.clone(),
        ]
        .iter()
        .any(|form| household_words.contains(form))
    {
        return word.text.clone();
    }
    let typed = word.text.as_str();
    let candidates = TABLE_WORDS.iter().map(|candidate| &candidate.text).chain(
        household_words
            .iter()
            .filter(|candidate| !candidate.contains(' ')),
    );
    let correction = candidates
        .filter(|candidate| is_typo_of(typed, candidate))
        .min_by_key(|candidate| strsim::osa_distance(typed, candidate));
    let is_shortened = |candidate: &&String| {
        typed.len() >= 3
            && candidate.len() >= typed.len() + 3
            && candidate.starts_with(typed)
            && !candidate.contains(' ')
    };
    // The word before settles a slip that is too small to correct on its own: "half tern".
    let typed_pair = format!("{previous_word} {typed}");
    let is_content_pair = classify_word(&stem_word(previous_word)) != WordClass::Ignored;
    let pair = household_words.iter().find(|pair| {
        is_content_pair
            && pair.starts_with(&typed_pair[..=previous_word.len()])
            && strsim::osa_distance(pair, &typed_pair) == 1
    });
    split_compound(typed, household_words)
        .or_else(|| pair.map(|pair| pair[previous_word.len() + 1..].to_owned()))
        .or_else(|| {
            correction
                .or_else(|| household_words.iter().find(is_shortened))
                .cloned()
        })
        .unwrap_or_else(|| typed.to_owned())
}

/// Splits "kickabout" where the letters write "kick-about".
fn split_compound(typed: &str, household_words: &BTreeSet<String>) -> Option<String> {
    let halves =
        (3..typed.len().saturating_sub(1)).filter_map(|index| typed.split_at_checked(index));
    halves
        .map(|(left, right)| format!("{left} {right}"))
        .find(|pair| household_words.contains(pair))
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
        let household_words = BTreeSet::from([
            "flintbarrow".to_owned(),
            "cards".to_owned(),
            "kick about".to_owned(),
        ]);
        correct_word(&split_words(typed)[0], "the", &household_words)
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
