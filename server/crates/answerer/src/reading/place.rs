//! Finds where a sentence says that something takes place.

use chrono::{Month, Weekday};

use crate::language::{Cue, Cues, Word, WordClass, classify_word, is_occasion};

const PREPOSITIONS: [&str; 12] = [
    "at", "in", "to", "on", "from", "outside", "visit", "visiting", "via", "by", "into", "explore",
];

const PLACE_SUFFIXES: [&str; 4] = ["room", "yard", "house", "field"];

/// Returns the byte offset of the first place in a sentence.
pub fn find_place(text: &str, words: &[Word], cues: &Cues) -> Option<usize> {
    let labelled = cues
        .list_spans(Cue::VenueLabel)
        .find(|span| text[span.end..].starts_with(':'));
    let named = (0..words.len()).find(|index| is_place(text, words, *index, cues));
    labelled
        .map(|span| span.start)
        .or(named.map(|index| words[index].span.start))
}

/// Whether a sentence sends the children to a named place, which makes it a trip under any name.
pub fn has_destination(words: &[Word], cues: &Cues) -> bool {
    cues.list_spans(Cue::Journey).any(|journey| {
        let destination = words
            .iter()
            .find(|word| word.span.start >= journey.end && word.text != "the");
        destination.is_some_and(|word| {
            word.is_capitalised
                && classify_word(&word.stem) == WordClass::Distinctive
                && !is_occasion(&word.stem)
        })
    })
}

fn is_place(text: &str, words: &[Word], index: usize, cues: &Cues) -> bool {
    let word = &words[index];
    let preceding = &words[index.saturating_sub(4)..index];
    if cues.has_within(Cue::Venue, &word.span)
        || PLACE_SUFFIXES
            .iter()
            .any(|suffix| word.text.ends_with(suffix))
    {
        // "The library fund" and "garden club" are not places.
        let following = words.get(index + 1).filter(|next| {
            text[word.span.end..next.span.start]
                .trim_matches(' ')
                .is_empty()
        });
        let is_modifier = following.is_some_and(|next| {
            classify_word(&next.stem) == WordClass::Distinctive
                && !next.is_capitalised
                && !word.is_capitalised
        });
        let is_name = word.is_capitalised
            && preceding
                .last()
                .is_some_and(|previous| previous.is_capitalised);
        let is_listed = following.is_none()
            && (words.len() <= preceding.len() + 1
                || preceding
                    .iter()
                    .any(|previous| text[previous.span.end..].starts_with(',')));
        let is_introduced = preceding
            .iter()
            .any(|previous| PREPOSITIONS.contains(&previous.text.as_str()));
        return !is_modifier
            && (is_name || is_listed || is_introduced)
            && !cues.has_within(
                Cue::PaymentMethod,
                &(word.span.start.saturating_sub(8)..word.span.start),
            );
    }
    if cues
        .list_spans(Cue::Located)
        .any(|span| span.end + 1 == word.span.start)
    {
        return classify_word(&word.stem) == WordClass::Distinctive
            && !is_occasion(&word.stem)
            && !cues.has_within(Cue::Holiday, &word.span);
    }
    let introducer = preceding
        .iter()
        .rev()
        .find(|previous| previous.text != "the");
    let is_proper_noun = word.is_capitalised
        && classify_word(&word.stem) == WordClass::Distinctive
        && word.text.parse::<Month>().is_err()
        && word.text.parse::<Weekday>().is_err()
        && !cues.has_within(Cue::PaymentMethod, &word.span);
    is_proper_noun
        && introducer.is_some_and(|previous| {
            matches!(
                previous.text.as_str(),
                "at" | "in" | "to" | "visit" | "visiting"
            )
        })
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::language::split_words;

    fn has_place(text: &str) -> bool {
        let words = split_words(text);
        find_place(text, &words, &Cues::find(&words)).is_some()
    }

    #[test]
    fn finds_rooms_and_named_places() {
        for text in [
            "It is in the school hall.",
            "We are going to Chester.",
            "Concert, 6pm, Main Hall",
            "Venue: B12",
        ] {
            assert!(has_place(text), "{text}");
        }
    }

    #[test]
    fn ignores_dates_and_ways_to_pay() {
        for text in [
            "It is in March.",
            "Pay on ParentPay.",
            "Pay £1 on the gate",
            "Give to the library fund",
        ] {
            assert!(!has_place(text), "{text}");
        }
    }
}
