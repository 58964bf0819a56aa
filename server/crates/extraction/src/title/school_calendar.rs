//! Titles for sentences about the school's own days: closures, early finishes and the ends of terms.

use super::{Name, find_noun_phrases};
use crate::classify::is_about_school;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// Names the change to the school's days that the clause `words` of `sentence` states, if any.
pub fn name_school_calendar_event(text: &str, words: &[Token], sentence: &[Token]) -> Option<Name> {
    let tags = words.collect_tags();
    let is_early = tags.intersects(Tag::TIME | Tag::EARLY_FINISH)
        || words.iter().any(|token| token.is("early"));
    if tags.intersects(Tag::TERM_BOUNDARY) {
        let boundary = words
            .iter()
            .position(|token| token.has(Tag::TERM_BOUNDARY))?;
        let is_time_reference =
            words[..boundary].iter().rev().take(2).any(|token| {
                token.is_any(&["before", "until", "after", "at", "by", "for", "towards"])
            }) || words.at(boundary + 1).has(Tag::ANY_EVENT);
        if !is_time_reference {
            return Some(Name::from_tokens(text, &words[boundary..=boundary]));
        }
    }
    if tags.contains(Tag::BREAK_UP) {
        return Some(Name::from_label(
            "School breaks up (end of term)",
            Tag::TERM_BOUNDARY,
        ));
    }
    if let Some(name) = name_term_boundary(text, words, sentence) {
        return Some(name);
    }
    if tags.intersects(Tag::SHUT | Tag::CLOSE | Tag::END | Tag::EARLY_FINISH)
        && (is_about_school(words)
            || words
                .iter()
                .any(|token| token.has(Tag::SHUT) && !token.has(Tag::CLOSE)))
    {
        let is_for_holiday = words.windows(3).any(|run| {
            run[0].is("for")
                && run[1..].iter().any(|token| {
                    token.is_any(&["holiday", "summer", "christmas", "easter", "half term"])
                })
        });
        return match (tags.contains(Tag::SHUT), is_for_holiday, is_early) {
            (false, true, _) => Some(Name::from_label(
                "School closes (end of term)",
                Tag::TERM_BOUNDARY,
            )),
            (false, _, true)
                if tags.intersects(Tag::CLOSE)
                    || words.iter().any(|token| token.is("close early")) =>
            {
                Some(Name::from_label("School closes early", Tag::EARLY_FINISH))
            }
            (false, _, true) => Some(Name::from_label("School finishes early", Tag::EARLY_FINISH)),
            (false, _, false) if !tags.contains(Tag::CLOSE) => None,
            _ => Some(name_closure(text, words)),
        };
    }
    name_return(words, sentence)
}

fn name_closure(text: &str, words: &[Token]) -> Name {
    let reason = find_noun_phrases(words)
        .find(|phrase| words[phrase.clone()].collect_tags().contains(Tag::CLOSURE));
    let Some(reason) = reason else {
        return Name::from_label("School closed", Tag::SHUT);
    };
    let mut name = Name::from_tokens(text, &words[reason]);
    name.push_text("(school closed)");
    name
}

/// "Lent Term begins" gives "Lent Term starts".
fn name_term_boundary(text: &str, words: &[Token], sentence: &[Token]) -> Option<Name> {
    let verb = words
        .iter()
        .position(|token| token.has(Tag::START | Tag::END) && !token.has(Tag::WEAK_EVENT))?;
    let subject = find_noun_phrases(&words[..verb]).last();
    let (tokens, subject) = match subject {
        Some(subject) => (words, subject),
        None if words[..verb]
            .iter()
            .all(|token| token.is_punctuation() || token.is_and()) =>
        {
            (sentence, find_noun_phrases(sentence).next()?)
        }
        None => return None,
    };
    let is_governed = tokens[..subject.start]
        .iter()
        .rev()
        .find(|token| !token.has(Tag::DETERMINER | Tag::ADJECTIVE))
        .is_some_and(|token| token.has(Tag::PREPOSITION));
    if !tokens[subject.end - 1].has(Tag::TERM) || is_governed {
        return None;
    }
    let mut name = Name::from_tokens(text, &tokens[subject]);
    let is_start = words[verb].has(Tag::START);
    name.push_name(&Name::from_label(
        if is_start { "starts" } else { "ends" },
        Tag::TERM_BOUNDARY,
    ));
    Some(name)
}

/// Names "the children return on Monday", where nothing else is returned and nobody is on a trip.
fn name_return(words: &[Token], sentence: &[Token]) -> Option<Name> {
    let is_reopening = |index: usize| {
        words[index].has(Tag::START)
            && index > 0
            && find_noun_phrases(&words[..index]).all(|phrase| {
                words[phrase]
                    .iter()
                    .all(|token| token.has(Tag::SCHOOL_TYPE | Tag::CLOSURE))
            })
            && words[..index].iter().any(|token| token.is("school"))
    };
    let tags = words.collect_tags();
    if (0..words.len()).any(is_reopening) && !tags.contains(Tag::EVENT) {
        return Some(Name::from_label("School starts", Tag::TERM_BOUNDARY));
    }
    let verb = words.iter().position(|token| token.has(Tag::RETURN))?;
    let has_other_subject = find_noun_phrases(&words[..verb])
        .last()
        .is_some_and(|phrase| {
            !words[phrase.end..verb]
                .collect_tags()
                .contains(Tag::PRONOUN)
                && !words[phrase.end - 1].has(
                    Tag::PERSON
                        | Tag::EVERYONE
                        | Tag::SCHOOL_TYPE
                        | Tag::GENERIC
                        | Tag::CLOSURE
                        | Tag::TERM,
                )
        });
    let is_trip = sentence
        .collect_tags()
        .intersects(Tag::TRIP | Tag::DEPARTURE);
    (!has_other_subject && !is_trip)
        .then(|| Name::from_label(words[verb].term.label, Tag::TERM_BOUNDARY))
}
