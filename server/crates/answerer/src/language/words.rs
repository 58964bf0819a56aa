//! Splits text into normalised words.

use std::{ops::Range, sync::LazyLock};

use rust_stemmers::{Algorithm, Stemmer};
use rustc_hash::FxHashMap;

use super::{
    WordList,
    phrase_table::read_table,
    vocabulary::{GENERAL_WORD_TABLE, IGNORED_WORD_TABLE, LETTER_WORD_TABLE, OPTIONAL_WORD_TABLE},
};

#[derive(Debug, Clone)]
pub struct Word {
    /// Lower case, with no apostrophe and no final 's.
    pub text: String,
    pub stem: String,
    pub span: Range<usize>,
    pub is_capitalised: bool,
}

/// Most words of a letter are in these tables, and a look-up is several times faster than stemming.
static COMMON_STEMS: LazyLock<FxHashMap<&str, String>> = LazyLock::new(|| {
    [
        IGNORED_WORD_TABLE,
        OPTIONAL_WORD_TABLE,
        LETTER_WORD_TABLE,
        GENERAL_WORD_TABLE,
    ]
    .into_iter()
    .flat_map(read_table)
    .flat_map(|(_, line)| line.split(' '))
    .map(|word| (word, compute_stem(word)))
    .collect()
});

pub fn split_words(text: &str) -> Vec<Word> {
    let words = list_word_texts(text).map(|(word_text, span)| Word {
        stem: stem_word(&word_text),
        text: word_text,
        is_capitalised: text[span.clone()].starts_with(char::is_uppercase),
        span,
    });
    words.collect()
}

/// Returns each word as `Word::text` has it, with its byte range.
pub fn list_word_texts(text: &str) -> impl Iterator<Item = (String, Range<usize>)> {
    let is_apostrophe = |character: char| matches!(character, '\'' | '’' | '‘');
    let is_separator =
        move |character: char| !character.is_alphanumeric() && !is_apostrophe(character);
    let mut offset = 0;
    text.split_inclusive(is_separator).filter_map(move |part| {
        let written = part.trim_end_matches(is_separator);
        let span = offset..offset + written.len();
        offset += part.len();
        let mut word_text = written.to_lowercase();
        if word_text.contains(is_apostrophe) {
            let uniform = word_text.replace(is_apostrophe, "'");
            word_text = uniform.trim_end_matches("'s").replace('\'', "");
        }
        (!word_text.is_empty()).then_some((word_text, span))
    })
}

pub fn stem_word(word: &str) -> String {
    COMMON_STEMS
        .get(word)
        .cloned()
        .unwrap_or_else(|| compute_stem(word))
}

fn compute_stem(word: &str) -> String {
    let singular = word.strip_suffix('s').unwrap_or(word);
    let mut forms = [word, singular].into_iter();
    match forms.find(|form| WordList::UnstemmedWord.contains(form)) {
        Some(form) => form.to_owned(),
        None => Stemmer::create(Algorithm::English).stem(word).into_owned(),
    }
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
