//! Finds the clause that asks the question, among a parent's apologies and reasons.

use std::ops::Range;

use crate::language::{Cue, Cues, Word, WordList};

/// Returns the word indexes of the first clause that asks something, or of all `words` if none does.
pub fn find_main_clause(text: &str, words: &[Word], cues: &Cues) -> Range<usize> {
    let starts_clause = |index: &usize| {
        let (previous, word) = (&words[index - 1], &words[*index]);
        let gap = &text[previous.span.end..word.span.start];
        let is_punctuated =
            gap.contains([',', '.', '!', '?', ';']) && gap.ends_with(' ') || gap == " - ";
        // "What do I need" and "anything I need" go on asking.
        let is_continued = cues.has_within(Cue::AsksYesOrNo, &previous.span)
            || cues.has_within(Cue::AsksExistence, &previous.span)
            || words[..*index]
                .iter()
                .rev()
                .take(2)
                .any(|earlier| WordList::QuestionWord.contains(&earlier.text));
        is_punctuated
            || WordList::Connective.contains(&word.text)
            || cues.has_within(Cue::Aside, &word.span) && !is_continued
    };
    let mut boundaries = vec![0];
    boundaries.extend((1..words.len()).filter(starts_clause));
    boundaries.push(words.len());
    let asks = |clause: &Range<usize>| {
        let mut own_words = words[clause.clone()]
            .iter()
            .filter(|word| !WordList::Connective.contains(&word.text));
        let first_word = own_words.clone().next();
        first_word.is_some_and(|word| {
            cues.has_within(Cue::AsksYesOrNo, &word.span)
                || cues.has_within(Cue::AsksExistence, &word.span)
        }) || own_words.any(|word| WordList::QuestionWord.contains(&word.text))
    };
    let mut clauses = boundaries.windows(2).map(|pair| pair[0]..pair[1]);
    clauses.find(asks).unwrap_or(0..words.len())
}
