//! Compares the titles that different letters give to one thing.

use std::collections::BTreeSet;

/// Words that say nothing about what an item is.
const FUNCTION_WORDS: [&str; 13] = [
    "a", "an", "and", "at", "for", "in", "of", "on", "our", "the", "to", "with", "year",
];
/// Words that two titles can share without being about the same thing.
const GENERIC_WORDS: [&str; 9] = [
    "class", "club", "day", "evening", "morning", "pay", "return", "school", "week",
];
/// A word, and the one that stands for it in a comparison.
const SYNONYMS: [(&str, &str); 4] = [
    ("excursion", "trip"),
    ("outing", "trip"),
    ("photograph", "photo"),
    ("visit", "trip"),
];

/// From 0 to 1: the likeness of the spelling, or 1 if both have the same words in any order.
///
/// Titles with different numbers ("Year 3", "Year 4") score 0. Amounts are not compared.
pub fn compute_similarity(left: &str, right: &str) -> f64 {
    let (left_numbers, right_numbers) = (list_numbers(left), list_numbers(right));
    if !left_numbers.is_empty() && !right_numbers.is_empty() && left_numbers != right_numbers {
        return 0.0;
    }
    let left_words = list_words(left);
    if !left_words.is_empty() && left_words == list_words(right) {
        return 1.0;
    }
    let normalise = |title: &str| {
        title
            .to_lowercase()
            .replace(|character: char| !character.is_alphanumeric(), "")
    };
    strsim::normalized_levenshtein(&normalise(left), &normalise(right))
}

/// Whether one title is a short form of the other: "Museum trip" and "Visit to City Museum".
///
/// One word is too little to go by, since "Swimming" is not "Swimming gala".
pub fn is_short_form(left: &str, right: &str) -> bool {
    let (left_words, right_words) = (list_words(left), list_words(right));
    let is_contained = left_words.is_subset(&right_words) || right_words.is_subset(&left_words);
    let common_word_count = left_words
        .intersection(&right_words)
        .filter(|word| *word != "day")
        .count();
    is_contained && common_word_count >= 2 && compute_similarity(left, right) > 0.0
}

/// The share of the longer title's topic words that the other title has too.
pub fn compute_topic_overlap(left: &str, right: &str) -> f64 {
    if left.eq_ignore_ascii_case(right) {
        return 1.0;
    }
    let (left_words, right_words) = (list_topic_words(left), list_topic_words(right));
    left_words.intersection(&right_words).count() as f64
        / left_words.len().max(right_words.len()).max(1) as f64
}

fn list_topic_words(title: &str) -> BTreeSet<String> {
    let mut words = list_words(title);
    words.retain(|word| !GENERIC_WORDS.contains(&word.as_str()));
    words
}

/// The words of `title` in lower case and in the singular, without function words.
fn list_words(title: &str) -> BTreeSet<String> {
    title
        .to_lowercase()
        .split(|character: char| !character.is_alphabetic())
        .filter(|word| word.len() >= 2)
        .map(|word| {
            word.strip_suffix('s')
                .filter(|stem| !stem.ends_with('s'))
                .unwrap_or(word)
        })
        .filter(|word| !FUNCTION_WORDS.contains(word))
        .map(|word| {
            SYNONYMS
                .iter()
                .find(|(synonym, _)| *synonym == word)
                .map_or(word, |(_, canonical)| canonical)
                .to_owned()
        })
        .collect()
}

fn list_numbers(title: &str) -> BTreeSet<&str> {
    title
        .split_whitespace()
        .filter(|word| !word.contains('£'))
        .flat_map(|word| word.split(|character: char| !character.is_ascii_digit()))
        .filter(|digits| !digits.is_empty())
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn word_order_and_a_year_group_on_one_side_do_not_matter() {
        assert_eq!(
            compute_similarity("Year 8 Parents’ Evening", "Parents evening"),
            1.0
        );
        assert_eq!(
            compute_similarity("Visit to the museum", "Museum trip"),
            1.0
        );
    }

    #[test]
    fn different_year_groups_are_not_alike() {
        assert_eq!(
            compute_similarity("Year 3 swimming", "Year 4 swimming"),
            0.0
        );
        assert!(!is_short_form("Y3 museum trip", "Y4 City Museum trip"));
    }

    #[test]
    fn two_words_make_a_short_form() {
        assert!(is_short_form("Museum trip", "Visit to City Museum"));
    }

    #[test]
    fn one_word_makes_no_short_form() {
        assert!(!is_short_form("Swimming", "Swimming gala"));
        assert!(!is_short_form("Sports day", "Sports day picnic"));
    }
}
