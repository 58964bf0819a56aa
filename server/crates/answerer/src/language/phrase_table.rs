//! Parses the data tables and finds their phrases in a sequence of words.

use std::ops::Range;

use rustc_hash::FxHashMap;
use serde::de::{
    DeserializeOwned,
    value::{Error, StrDeserializer},
};

const GAP: &str = "...";
const MAX_GAP_WORD_COUNT: usize = 4;

/// Returns each line of a table with the name of its `[section]`, without comments.
pub fn read_table(table: &str) -> Vec<(&str, &str)> {
    let mut section = "";
    let mut lines = Vec::new();
    for line in table
        .lines()
        .filter(|line| !line.is_empty() && !line.starts_with('#'))
    {
        match line.strip_prefix('[') {
            Some(name) => section = name.trim_end_matches(']'),
            None => lines.push((section, line)),
        }
    }
    lines
}

/// Returns the variant of `T` that a `[section]` is named after.
pub fn parse_section_name<T: DeserializeOwned>(section: &str) -> T {
    T::deserialize(StrDeserializer::<Error>::new(section))
        .unwrap_or_else(|error| panic!("section [{section}] names no variant: {error}"))
}

/// Splits a `key: first, second` line.
pub fn read_entry(line: &str) -> (&str, impl Iterator<Item = &str>) {
    let (key, values) = line.split_once(':').unwrap_or((line, ""));
    (
        key,
        values
            .split(',')
            .map(str::trim)
            .filter(|value| !value.is_empty()),
    )
}

#[derive(Clone)]
enum Slot {
    Choice(Vec<String>),
    Gap,
}

pub struct PhraseTable<T> {
    phrases_by_first_word: FxHashMap<String, Vec<(Vec<Slot>, T)>>,
}

impl<T: Copy> PhraseTable<T> {
    /// Indexes `phrases`, with `normalise` applied to each of their words.
    pub fn new<'a>(
        phrases: impl Iterator<Item = (&'a str, T)>,
        normalise: fn(&str) -> String,
    ) -> Self {
        let mut phrases_by_first_word: FxHashMap<_, Vec<_>> = FxHashMap::default();
        for (phrase, value) in phrases {
            let slots: Vec<_> = phrase
                .split([' ', '-'])
                .map(|slot| match slot {
                    GAP => Slot::Gap,
                    _ => Slot::Choice(slot.split('|').map(normalise).collect()),
                })
                .collect();
            if let Some(Slot::Choice(first_words)) = slots.first() {
                for word in first_words {
                    phrases_by_first_word
                        .entry(word.clone())
                        .or_default()
                        .push((slots.clone(), value));
                }
            }
        }
        Self {
            phrases_by_first_word,
        }
    }

    /// Returns every match, overlapping ones included, as a value and a range of word indexes.
    pub fn find_all(&self, words: &[&str]) -> Vec<(T, Range<usize>)> {
        let mut matches = Vec::new();
        for (start, word) in words.iter().enumerate() {
            for (slots, value) in self.phrases_by_first_word.get(*word).into_iter().flatten() {
                if let Some(word_count) = match_slots(&slots[1..], &words[start + 1..]) {
                    matches.push((*value, start..start + 1 + word_count));
                }
            }
        }
        matches
    }
}

/// Returns how many of the leading `words` the `slots` match.
fn match_slots(slots: &[Slot], words: &[&str]) -> Option<usize> {
    let Some((slot, remaining_slots)) = slots.split_first() else {
        return Some(0);
    };
    let match_after =
        |count: usize| Some(count + match_slots(remaining_slots, words.get(count..)?)?);
    match slot {
        Slot::Gap => (0..=MAX_GAP_WORD_COUNT).find_map(match_after),
        Slot::Choice(choices)
            if choices
                .iter()
                .any(|choice| words.first() == Some(&choice.as_str())) =>
        {
            match_after(1)
        }
        Slot::Choice(_) => None,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find(phrase: &str, text: &str) -> Option<Range<usize>> {
        let table = PhraseTable::new([(phrase, ())].into_iter(), str::to_owned);
        let words: Vec<_> = text.split(' ').collect();
        table.find_all(&words).pop().map(|(_, range)| range)
    }

    #[test]
    fn matches_any_word_of_a_choice() {
        assert_eq!(find("pick|picked up", "be picked up"), Some(1..3));
    }

    #[test]
    fn a_gap_skips_at_most_four_words() {
        assert_eq!(find("hand ... in", "hand her passport in"), Some(0..4));
        assert_eq!(find("hand ... in", "hand a b c d e in"), None);
    }
}
