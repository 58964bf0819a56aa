//! Titles for sentences about the school's own days: closures, early finishes and the ends of terms.

use std::ops::Range;

use super::{Name, find_noun_phrases};
use crate::classify::is_about_school;
use crate::document::Document;
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// Names the change to the school's days that the clause `words` of `sentence` states, if any.
pub fn name_school_calendar_event(text: &str, words: &[Token], sentence: &[Token]) -> Option<Name> {
    let words = skip_opening_clause(words);
    let tags = words.collect_tags();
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
        && words.iter().any(|token| token.is("training"))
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
    if let Some(name) = name_term_edge(text, words) {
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
    if is_last_day && !tags.intersects(Tag::TRIP | Tag::OBJECT) {
        return Some(Name::from_label("Last day of term", Tag::TERM_BOUNDARY));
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
                && run[1..]
                    .iter()
                    .any(|token| token.has(Tag::SEASON) || token.is_any(&["holiday", "half term"]))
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
            "family",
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

/// Names a whole term, or a row such as "Opens" or "Last day" after the term in the heading above it.
pub fn name_term(document: &Document, mention: &Mention, words: &[Token]) -> Option<Name> {
    if let Some(term) = find_term_name(words).filter(|_| mention.date.end.is_some()) {
        let mut name = Name::from_tokens(&document.text, &words[term]);
        name.tags |= Tag::TERM;
        return Some(name);
    }
    let is_bare = words.iter().all(|token| {
        !token.is_word()
            || token.has(Tag::FUNCTION_WORD | Tag::START | Tag::END | Tag::FIELD | Tag::PERSON)
            || token.is_any(&["term", "from"])
    });
    if document.sentences[mention.sentence].role != Role::Row || !is_bare {
        return None;
    }
    let term = document
        .list_headings(mention.sentence)
        .take(1)
        .map(|heading| document.get_words(heading))
        .find_map(|heading| find_term_name(heading).map(|range| &heading[range]))?;
    let mut name = Name::from_tokens(&document.text, term);
    name.tags |= Tag::TERM;
    if mention.date.end.is_none() {
        let is_start =
            mention.has(Tag::START) || words.iter().any(|token| token.is_any(&["first", "from"]));
        let is_end =
            mention.has(Tag::END) || words.iter().any(|token| token.is_any(&["last", "to"]));
        name = (is_start || is_end).then(|| name_term_day(name, is_start))?;
    }
    Some(name)
}

/// Finds "Autumn Term", "Term 2" or "Spring 1" where it is all that `words` name.
pub fn find_term_name(words: &[Token]) -> Option<Range<usize>> {
    let start = words.iter().position(Token::is_word)?;
    let is_part = |token: &&Token| {
        token.is_any(&[
            "term",
            "autumn",
            "spring",
            "summer",
            "michaelmas",
            "lent",
            "trinity",
            "first",
            "second",
            "third",
            "winter",
        ]) || token.as_count().is_some_and(|count| count <= 6)
    };
    let end = start + words[start..].iter().take_while(is_part).count();
    let is_whole = words[end..].iter().all(|token| {
        !token.is_word() || token.has(Tag::FUNCTION_WORD | Tag::SCHEDULE) || token.is("date")
    });
    (is_whole
        && words[start..end].iter().any(|token| {
            !token.has(Tag::CARDINAL | Tag::ADVERB | Tag::ADJECTIVE) && token.is_word()
        }))
    .then_some(start..end)
}

/// Names the first or the last day of `term`.
pub fn name_term_day(mut term: Name, is_start: bool) -> Name {
    if !term.text.to_ascii_lowercase().contains("term") {
        term.push_text("term");
    }
    term.push_name(&Name::from_label(
        if is_start { "starts" } else { "ends" },
        Tag::TERM_BOUNDARY,
    ));
    term
}

/// "The first day of the spring term" gives "Spring term starts".
fn name_term_edge(text: &str, words: &[Token]) -> Option<Name> {
    let term = find_noun_phrases(words).find(|phrase| words[phrase.end - 1].has(Tag::TERM))?;
    let mut lead = words[..term.start]
        .iter()
        .rev()
        .skip_while(|token| token.has(Tag::DETERMINER | Tag::ADJECTIVE));
    lead.next().filter(|token| token.is("of"))?;
    let mut lead = lead.skip_while(|token| token.is("day"));
    let edge = lead
        .next()
        .filter(|token| token.is_any(&["first", "last", "final", "start", "end", "beginning"]))?;
    let is_time_reference = lead.take(2).any(|token| token.has(Tag::PREPOSITION));
    (!is_time_reference).then(|| {
        name_term_day(
            Name::from_tokens(text, &words[term]),
            edge.is("first") || edge.has(Tag::START),
        )
    })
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
