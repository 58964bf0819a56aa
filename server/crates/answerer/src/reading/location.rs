//! Finds where a sentence says that something takes place.

use chrono::{Month, Weekday};

use super::letter::Line;
use crate::language::{
    Cue, Cues, Terms, Word, WordClass, WordList, classify_word, find_concepts, is_occasion,
    split_words,
};

const LOCATION_SUFFIXES: [&str; 4] = ["room", "yard", "house", "field"];

/// Returns the byte offset of the first location in a sentence.
pub fn find_location(
    text: &str,
    words: &[Word],
    cues: &Cues,
    household_stems: &Terms,
) -> Option<usize> {
    let labelled = cues
        .list_spans(Cue::VenueLabel)
        .find(|span| text[span.end..].starts_with(':'));
    // A letterhead such as "Priory Fields" names the school, and not a field.
    let is_school_name = |index: usize| {
        let is_name = |word: &Word| word.is_capitalised && household_stems.contains(&word.stem);
        index > 0 && words[index - 1..=index].iter().all(is_name)
    };
    let named = (0..words.len()).find(|index| {
        is_location(text, words, *index, cues)
            && !is_school_name(*index)
            && !starts_other_name(&words[*index..], cues, household_stems)
    });
    labelled
        .map(|span| span.start)
        .or(named.map(|index| words[index].span.start))
}

/// Whether the capitalised words that open `words` name an event ("Awards Evening") or the school, and no venue.
fn starts_other_name(words: &[Word], cues: &Cues, household_stems: &Terms) -> bool {
    let name = &words[..words.iter().take_while(|word| word.is_capitalised).count()];
    let is_venue = name.iter().any(|word| {
        cues.has_within(Cue::Venue, &word.span) || cues.has_within(Cue::VenuePhrase, &word.span)
    });
    let is_event = || {
        find_concepts(name)
            .iter()
            .any(|(term, range)| is_occasion(term) && range.end == name.len())
    };
    !name.is_empty()
        && !is_venue
        && (is_event() || name.iter().all(|word| household_stems.contains(&word.stem)))
}

/// On a poster, a line that is only a name and follows the date or time is the venue.
pub fn mark_venue_rows(lines: &mut [Line], household_stems: &Terms) {
    for index in 1..lines.len() {
        let (previous, line) = (&lines[index - 1], &lines[index]);
        let statement = &line.statement;
        let follows_schedule = previous.is_row
            && !line.starts_paragraph
            && (previous.statement.is_dated_event() || !previous.statement.times.is_empty());
        if !follows_schedule || !line.is_heading() {
            continue;
        }
        let is_name = split_words(&statement.text).iter().all(|word| {
            word.is_capitalised
                && !household_stems.contains(&word.stem)
                && !word.text.contains(char::is_numeric)
        }) && statement.text.contains(char::is_lowercase)
            && !statement.theme.terms.is_empty()
            && statement.theme.occasions.is_empty()
            && !statement.cues.has_any(&[Cue::Person, Cue::Signature]);
        if is_name {
            lines[index].statement.location_offset.get_or_insert(0);
        }
    }
}

/// Whether a sentence sends the children to a named location, which makes it a trip under any name.
pub fn has_destination(words: &[Word], cues: &Cues, household_stems: &Terms) -> bool {
    cues.list_spans(Cue::Journey).any(|journey| {
        let destination = words
            .iter()
            .find(|word| word.span.start >= journey.end && word.text != "the");
        destination.is_some_and(|word| {
            word.is_capitalised
                && !household_stems.contains(&word.stem)
                && classify_word(&word.stem) == WordClass::Distinctive
                && !is_occasion(&word.stem)
        })
    })
}

fn is_location(text: &str, words: &[Word], index: usize, cues: &Cues) -> bool {
    let word = &words[index];
    let is_clothing = words[index..]
        .iter()
        .take(2)
        .any(|next| cues.has_within(Cue::Clothing, &next.span));
    if is_clothing && !cues.has_within(Cue::Venue, &word.span)
        || text[..word.span.start].ends_with(['"', '“', '\'', '‘'])
    {
        return false;
    }
    let preceding = &words[index.saturating_sub(4)..index];
    if cues.has_within(Cue::VenuePhrase, &word.span) {
        return true;
    }
    if cues.has_within(Cue::Venue, &word.span)
        || LOCATION_SUFFIXES
            .iter()
            .any(|suffix| word.text.ends_with(suffix) && (index > 0 || word.text != *suffix))
    {
        // "The library fund" and "garden club" are not locations.
        let following = words.get(index + 1).filter(|next| {
            text[word.span.end..next.span.start]
                .trim_matches(' ')
                .is_empty()
        });
        let is_modifier = following.is_some_and(|next| {
            let is_same_venue = cues
                .list_spans(Cue::Venue)
                .any(|span| span.start == word.span.start && span.end == next.span.end);
            classify_word(&next.stem) == WordClass::Distinctive
                && !is_same_venue
                && !next.is_capitalised
                && (!word.is_capitalised
                    || preceding
                        .last()
                        .is_none_or(|previous| previous.span.end + 1 < word.span.start))
        });
        let is_name = word.is_capitalised
            && preceding
                .last()
                .is_some_and(|previous| previous.is_capitalised);
        let is_listed = following.is_none()
            && (words.len() <= preceding.len() + 1
                || text[..word.span.start].ends_with('(')
                || preceding
                    .iter()
                    .any(|previous| text[previous.span.end..].starts_with(',')));
        let is_label = index <= 1 && text[word.span.end..].starts_with(',')
            || word.is_capitalised
                && following.is_some_and(|next| next.text.parse::<u32>().is_ok());
        let is_introduced = preceding
            .iter()
            .any(|previous| WordList::LocationPreposition.contains(&previous.text));
        let is_same_as_before = preceding
            .last()
            .is_some_and(|previous| previous.text == "same");
        return !is_modifier
            && !is_same_as_before
            && (is_name || is_listed || is_label || is_introduced)
            && !cues.has_within(
                Cue::PaymentMethod,
                &(word.span.start.saturating_sub(8)..word.span.start),
            );
    }
    if cues
        .list_spans(Cue::Located)
        .any(|span| span.end + 1 == word.span.start)
    {
        return is_content_word(word)
            && !is_occasion(&word.stem)
            && !cues.has_within(Cue::Holiday, &word.span);
    }
    // "At 6pm in the P7 mobile": whatever follows a time and "in" is where it happens.
    if let [.., time, preposition] = preceding
        && preposition.text == "in"
        && is_time(time)
        && (word.is_capitalised || word.text == "the")
        && !words[index..]
            .iter()
            .take(2)
            .any(|next| WordList::TimeOfDay.contains(&next.text) || next.text == "same")
    {
        return true;
    }
    // "At noon under the willow", but not "by 6pm at the latest".
    if let [.., time, preposition, article] = preceding
        && is_time(time)
        && WordList::VenuePreposition.contains(&preposition.text)
        && article.text == "the"
        && classify_word(&word.stem) == WordClass::Distinctive
        && !is_occasion(&word.stem)
    {
        return true;
    }
    // "Concert, 6pm, Capel Seion": a row gives its venue after its time.
    if let Some(time) = preceding.last().filter(|previous| is_time(previous))
        && text[time.span.end..word.span.start].trim() == ","
        && word.is_capitalised
        && is_content_word(word)
    {
        return true;
    }
    let introducer = preceding
        .iter()
        .rev()
        .find(|previous| previous.text != "the");
    let is_proper_noun = word.is_capitalised
        && (is_content_word(word)
            || words
                .get(index + 1)
                .is_some_and(|next| next.is_capitalised && is_content_word(next))
                && !WordList::Honorific.contains(&word.text))
        && word.text.parse::<Month>().is_err()
        && word.text.parse::<Weekday>().is_err()
        && !cues.has_within(Cue::PaymentMethod, &word.span);
    is_proper_noun
        && introducer.is_some_and(|previous| {
            matches!(
                previous.text.as_str(),
                "at" | "in" | "to" | "visit" | "visiting" | "use" | "round" | "around"
            )
        })
}

fn is_time(word: &Word) -> bool {
    word.text.starts_with(char::is_numeric)
        && (word.text.ends_with("am") || word.text.ends_with("pm"))
}

fn is_content_word(word: &Word) -> bool {
    matches!(
        classify_word(&word.stem),
        WordClass::Distinctive | WordClass::General
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    fn has_location(text: &str) -> bool {
        let words = split_words(text);
        find_location(text, &words, &Cues::find(&words), &Terms::new()).is_some()
    }

    #[test]
    fn finds_rooms_and_named_locations() {
        for text in [
            "It is in the school hall.",
            "We are going to Chester.",
            "Concert, 6pm, Main Hall",
            "Venue: B12",
            "We will be at the rugby club.",
        ] {
            assert!(has_location(text), "{text}");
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
            assert!(!has_location(text), "{text}");
        }
    }
}
