//! Titles for sentences about the school's own days: closures, early finishes and the ends of terms.

mod term;

use super::{Name, find_noun_phrases};
use crate::classify::is_about_school;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;
use term::{name_term_boundary, name_term_edge};

pub use term::{find_term_name, name_term, name_term_day};

const CALENDAR_WORD: Tag = Tag::SCHOOL_CALENDAR
    .union(Tag::TERM)
    .union(Tag::START)
    .union(Tag::END)
    .union(Tag::CLOSE)
    .union(Tag::RETURN)
    .union(Tag::BREAK_UP);

/// Names the change to the school's days that the clause `words` of `sentence` states, if any.
pub fn name_school_calendar_event(text: &str, words: &[Token], sentence: &[Token]) -> Option<Name> {
    let words = skip_opening_clause(words);
    let tags = words.collect_tags();
    if !tags.intersects(CALENDAR_WORD)
        && !words
            .iter()
            .any(|token| token.is_any(&["day", "training", "train"]) || token.has(Tag::DUE))
    {
        return None;
    }
    if let Some(change) = words
        .iter()
        .position(|token| token.term.tags.contains(Tag::EARLY_FINISH | Tag::EVENT))
    {
        return Some(Name::from_tokens(text, &words[change..=change]));
    }
    if words.iter().any(|token| token.is("open late")) {
        return Some(Name::from_label("School opens late", Tag::EARLY_FINISH));
    }
    if words
        .iter()
        .take(3)
        .any(|token| token.is_any(&["staff", "teacher"]))
        && words
            .iter()
            .any(|token| token.is_any(&["training", "train"]))
        && !tags.contains(Tag::SHUT)
    {
        return Some(Name::from_label(
            "Staff training day",
            Tag::EVENT | Tag::CLOSURE,
        ));
    }
    let is_early = tags.intersects(Tag::TIME | Tag::EARLY_FINISH)
        || words.iter().any(|token| token.is("early"));
    if tags.intersects(Tag::TERM_BOUNDARY) {
        let boundary = words
            .iter()
            .position(|token| token.has(Tag::TERM_BOUNDARY))?;
        let is_time_reference =
            words[..boundary].iter().rev().take(2).any(|token| {
                token.is_any(&["before", "until", "after", "at", "by", "for", "towards"])
            }) || words.at(boundary + 1).is_word()
                && !words.at(boundary + 1).has(Tag::FUNCTION_WORD | Tag::VERB);
        if !is_time_reference {
            return Some(Name::from_tokens(text, &words[boundary..=boundary]));
        }
    }
    if tags.contains(Tag::TERM)
        && let Some(name) = name_term_edge(text, words)
    {
        return Some(name);
    }
    let is_last_day = words.windows(3).any(|run| {
        run[0].is_any(&["last", "final"])
            && run[1].is("day")
            && (run[2].has(Tag::AUXILIARY | Tag::MODAL)
                || run[2].is_any(&["before", "at school", "in school"]))
    });
    let is_last_day = is_last_day
        || words.windows(2).any(|pair| {
            pair[0].is_any(&["last day for", "final day for"])
                && pair[1].has(Tag::GROUP | Tag::PERSON)
        });
    let is_when = words
        .windows(3)
        .any(|run| run[0].is("on") && run[2].is_any(&["last", "final"]));
    if is_last_day && !is_when && !tags.intersects(Tag::TRIP | Tag::OBJECT) {
        return Some(Name::from_label("Last day of term", Tag::TERM_BOUNDARY));
    }
    if tags.contains(Tag::BREAK_UP) {
        return Some(Name::from_label(
            "School breaks up (end of term)",
            Tag::TERM_BOUNDARY,
        ));
    }
    if sentence.collect_tags().union(tags).contains(Tag::TERM)
        && let Some(name) = name_term_boundary(text, words, sentence)
    {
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
                && run[1..]
                    .iter()
                    .any(|token| token.has(Tag::SEASON) || token.is_any(&["holiday", "half term"]))
        });
        return match (
            tags.contains(Tag::SHUT)
                && !words.windows(3).any(|run| {
                    run[0].has(Tag::SHUT) && run[1].is_any(&["at", "from"]) && run[2].has(Tag::TIME)
                }),
            is_for_holiday,
            is_early,
        ) {
            (false, false, true) if tags.contains(Tag::TERM) => Some(Name::from_label(
                "End of term (early finish)",
                Tag::TERM_BOUNDARY,
            )),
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
            (false, _, false) if !tags.contains(Tag::CLOSE) => words
                .windows(2)
                .any(|pair| pair[0].is("finish") && !pair[1].has(Tag::DETERMINER))
                .then(|| Name::from_label("School finishes (end of term)", Tag::TERM_BOUNDARY)),
            (false, _, false)
                if !tags.contains(Tag::CLOSURE)
                    && words
                        .iter()
                        .any(|token| token.is("close") && token.is_plural) =>
            {
                Some(Name::from_label("School closes", Tag::TERM_BOUNDARY))
            }
            _ => Some(name_closure(text, words)),
        };
    }
    name_return(words, sentence)
}

fn name_closure(text: &str, words: &[Token]) -> Name {
    let reason = find_noun_phrases(words)
        .find(|phrase| words[phrase.clone()].collect_tags().contains(Tag::CLOSURE));
    let Some(reason) = reason else {
        let is_no_school = words.iter().any(|token| token.is("no school"));
        return Name::from_label(
            if is_no_school {
                "No school (closed)"
            } else {
                "School closed"
            },
            Tag::SHUT,
        );
    };
    let mut name = Name::from_tokens(text, &words[reason]);
    name.push_text("(school closed)");
    name
}

/// Names "the children return on Monday", where nothing else is returned and nobody is on a trip.
fn name_return(words: &[Token], sentence: &[Token]) -> Option<Name> {
    let is_reopening = |index: usize| {
        words[index].has(Tag::START)
            && words[..index].iter().any(|token| token.is("school"))
            && find_noun_phrases(&words[..index]).all(|phrase| {
                words[phrase]
                    .iter()
                    .all(|token| token.has(Tag::SCHOOL_TYPE | Tag::CLOSURE))
            })
    };
    let tags = words.collect_tags();
    if (0..words.len()).any(is_reopening) && !tags.contains(Tag::EVENT) {
        return Some(Name::from_label("School starts", Tag::TERM_BOUNDARY));
    }
    let is_resuming = |index: usize| {
        words[index].is("resume")
            && (words
                .before(index, 1)
                .is_any(&["we", "lesson", "class", "and"])
                && !words[..index].collect_tags().contains(Tag::EVENT))
            && words[..index]
                .iter()
                .filter(|token| token.is_word())
                .count()
                <= 2
    };
    if (0..words.len()).any(is_resuming)
        && !sentence.collect_tags().intersects(Tag::TRIP | Tag::KIT)
    {
        return Some(Name::from_label(
            "Back to school (lessons resume)",
            Tag::TERM_BOUNDARY,
        ));
    }
    let is_joining = |index: usize| {
        words[index].is_any(&["start", "begin"])
            && words
                .before(index, 1)
                .has(Tag::PERSON | Tag::GROUP | Tag::EVERYONE)
            && is_followed_by_date(&words[index + 1..])
            && words[index + 1..].collect_tags().contains(Tag::DATE)
    };
    if (0..words.len()).any(is_joining) && !tags.intersects(Tag::ANY_EVENT) {
        return Some(Name::from_label(
            "Start of term (first day)",
            Tag::TERM_BOUNDARY,
        ));
    }
    let verb = words
        .iter()
        .position(|token| token.has(Tag::RETURN))
        .filter(|&verb| is_followed_by_date(&words[verb + 1..]))?;
    let is_school_body = |noun: &Token| {
        noun.has(
            Tag::EVERYONE
                | Tag::WHOLE_SCHOOL
                | Tag::SCHOOL_TYPE
                | Tag::GENERIC
                | Tag::CLOSURE
                | Tag::TERM,
        ) || noun.is_any(&[
            "child", "children", "pupil", "student", "class", "staff", "boy", "girl", "learner",
            "family", "door", "boarder",
        ])
    };
    let has_other_subject = find_noun_phrases(&words[..verb])
        .last()
        .is_some_and(|phrase| {
            !words[phrase.end..verb]
                .collect_tags()
                .intersects(Tag::PRONOUN | Tag::GROUP)
                && !is_school_body(&words[phrase.end - 1])
        });
    let is_in_later_clause = words[..verb]
        .iter()
        .skip_while(|token| !token.has(Tag::DATE))
        .any(|token| token.has(Tag::CONJUNCTION));
    let is_trip = is_in_later_clause
        || sentence
            .collect_tags()
            .intersects(Tag::TRIP | Tag::DEPARTURE);
    (!has_other_subject && !is_trip)
        .then(|| Name::from_label(words[verb].term.label, Tag::TERM_BOUNDARY))
}

/// Whether `words` lead to their date, or to their end, without naming anything but the school.
fn is_followed_by_date(words: &[Token]) -> bool {
    let is_filler = |token: &Token| {
        !token.is_word()
            || token.has(
                Tag::FUNCTION_WORD
                    | Tag::PERSON
                    | Tag::EVERYONE
                    | Tag::TERM
                    | Tag::SEASON
                    | Tag::CLOSURE
                    | Tag::ADJECTIVE
                    | Tag::DAY_PART,
            )
            || token.is_any(&["school", "lesson", "class"])
    };
    words
        .iter()
        .take_while(|token| !token.has(Tag::DATE))
        .all(is_filler)
}

/// Skips the "Before we break up," that only sets the scene for the date.
fn skip_opening_clause(words: &[Token]) -> &[Token] {
    let is_subordinate = words.at(0).has(Tag::BACKGROUND)
        || words.at(0).is_any(&["when", "once", "although", "while"]);
    match words
        .iter()
        .position(|token| token.is_symbol(',') || token.has(Tag::DATE))
    {
        Some(end) if is_subordinate && words[end].is_symbol(',') => &words[end + 1..],
        _ => words,
    }
}
