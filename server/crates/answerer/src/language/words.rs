//! Splits text into normalised words.

use std::ops::Range;

use rust_stemmers::{Algorithm, Stemmer};

/// Nouns whose stem would be an unrelated word ("evening" and "even").
const UNSTEMMED_NOUNS: [&str; 9] = [
    "assembly", "evening", "meeting", "training", "parking", "leaving", "mining", "opening",
    "boxing",
];

#[derive(Debug, Clone)]
pub struct Word {
    /// Lower case, with no apostrophe and no final 's.
    pub text: String,
    pub stem: String,
    pub span: Range<usize>,
    pub is_capitalised: bool,
}

pub fn split_words(text: &str) -> Vec<Word> {
    let is_apostrophe = |character: char| matches!(character, '\'' | '’' | '‘');
    let is_separator = |character: char| !character.is_alphanumeric() && !is_apostrophe(character);
    let mut words = Vec::new();
    let mut offset = 0;
    for part in text.split_inclusive(is_separator) {
        let written = part.trim_end_matches(is_separator);
        let lower_case = written.to_lowercase().replace(is_apostrophe, "'");
        let normalised = lower_case.trim_end_matches("'s").replace('\'', "");
        if !normalised.is_empty() {
            words.push(Word {
                stem: stem_word(&normalised),
                text: normalised,
                span: offset..offset + written.len(),
                is_capitalised: written.starts_with(char::is_uppercase),
            });
        }
        offset += part.len();
    }
    words
}

pub fn stem_word(word: &str) -> String {
    let singular = word.strip_suffix('s').unwrap_or(word);
    if UNSTEMMED_NOUNS.contains(&singular) {
        return singular.to_owned();
    }
    Stemmer::create(Algorithm::English).stem(word).into_owned()
}

pub fn collapse_whitespace(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn drops_possessives_and_apostrophes() {
        let words: Vec<_> = split_words("Leo’s club won't run")
            .into_iter()
            .map(|word| word.text)
            .collect();
        assert_eq!(words, ["leo", "club", "wont", "run"]);
    }

    #[test]
    fn spans_are_byte_ranges() {
        let text = "£5 – café trip";
        assert_eq!(&text[split_words(text)[1].span.clone()], "café");
    }
}
