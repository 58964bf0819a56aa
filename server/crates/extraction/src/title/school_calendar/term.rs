//! Titles for the first and last days of terms.

use std::ops::Range;

use crate::classify::find_period_verb;
use crate::document::Document;
use crate::mention::Mention;
use crate::segment::Role;
use crate::title::{Name, find_noun_phrases};
use crate::token::Token;
use crate::vocabulary::Tag;

/// Names a whole term, or a row such as "Opens" or "Last day" after the term in the heading above it.
pub fn name_term(document: &Document, mention: &Mention, words: &[Token]) -> Option<Name> {
    if let Some(name) = name_term_column(document, mention) {
        return Some(name);
    }
    if mention.date.end.is_some()
        && let Some(term) = find_term_name(words)
    {
        let mut name = Name::from_tokens(&document.text, &words[term]);
        name.tags |= Tag::TERM;
        return Some(name);
    }
    let is_bare = || {
        words.iter().all(|token| {
            !token.is_word()
                || token.has(Tag::FUNCTION_WORD | Tag::START | Tag::END | Tag::FIELD | Tag::PERSON)
                || token.is_any(&["term", "from"])
        })
    };
    if document.sentences[mention.sentence].role != Role::Row || !is_bare() {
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

/// Names a date by its column, in a row of a term's name, first day, half term and last day.
fn name_term_column(document: &Document, mention: &Mention) -> Option<Name> {
    let words = document.get_words(mention.sentence);
    let term = find_term_name(words)?;
    let mut dates = document.list_dates(mention.sentence);
    let (first_day, half_term, last_day) = (dates.next()?, dates.next()?, dates.next()?);
    if first_day.end.is_some() || half_term.end.is_none() || last_day.end.is_some() {
        return None;
    }
    if mention.date.start == half_term.start {
        return Some(Name::from_label("Half term", Tag::EVENT | Tag::CLOSURE));
    }
    let name = Name::from_tokens(&document.text, &words[term]);
    Some(name_term_day(name, mention.date.start == first_day.start))
}

/// Finds "Autumn Term", "Term 2" or "Spring 1" where it is all that `words` name.
pub fn find_term_name(words: &[Token]) -> Option<Range<usize>> {
    let start = words.iter().position(Token::is_word)?;
    let is_part = |token: &&Token| {
        token.has(Tag::TERM_NAME) || token.as_count().is_some_and(|count| count <= 6)
    };
    let end = start + words[start..].iter().take_while(is_part).count();
    let is_whole = words[end..].iter().all(|token| {
        !token.is_word() || token.has(Tag::FUNCTION_WORD | Tag::SCHEDULE) || token.is("date")
    });
    let has_noun = || {
        words[start..end].iter().any(|token| {
            token.is_word() && !token.has(Tag::CARDINAL | Tag::ADVERB | Tag::ADJECTIVE)
        })
    };
    (is_whole && has_noun()).then_some(start..end)
}

/// Names the first or the last day of `term`.
pub fn name_term_day(mut term: Name, is_start: bool) -> Name {
    let text = term.text.to_ascii_lowercase();
    if !text.contains("term") && !text.contains("year") {
        term.push_text("term");
    }
    push_boundary_verb(&mut term, is_start);
    term
}

fn push_boundary_verb(term: &mut Name, is_start: bool) {
    let verb = if is_start { "starts" } else { "ends" };
    term.push_name(&Name::from_label(verb, Tag::TERM_BOUNDARY));
}

/// "This term finishes" gives "Term ends".
pub(super) fn name_current_term_day(words: &[Token]) -> Option<Name> {
    let is_start = find_period_verb(words)?.has(Tag::START);
    Some(name_term_day(Name::from_label("Term", Tag::TERM), is_start))
}

/// "Lent Term begins" gives "Lent Term starts".
pub(super) fn name_term_boundary(text: &str, words: &[Token], sentence: &[Token]) -> Option<Name> {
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
    let head = tokens[subject.clone()]
        .iter()
        .rfind(|token| token.as_count().is_none())?;
    if !head.has(Tag::TERM) || is_governed {
        return None;
    }
    let mut name = Name::from_tokens(text, &tokens[subject]);
    push_boundary_verb(&mut name, words[verb].has(Tag::START));
    Some(name)
}

/// "The first day of the spring term" gives "Spring term starts".
pub(super) fn name_term_edge(text: &str, words: &[Token]) -> Option<Name> {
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
