//! Reads the audience of a closure or a term date.

use super::heading::read_heading_scope;
use super::{MAX_SIBLING_DISTANCE, Subject};
use crate::audience::Scope;
use crate::calendar::is_weekend;
use crate::document::Document;
use crate::segment::Role;
use crate::token::Token;
use crate::vocabulary::Tag;

const THIRD_PERSON_PRONOUNS: [&str; 7] = ["their", "them", "they", "her", "she", "his", "he"];

/// Whether `subject` is a date of the school's calendar. "Their last day" is that of the group that
/// the text is about, and so is a "training day" on a Saturday.
pub(super) fn is_school_date(document: &Document, subject: &Subject) -> bool {
    let is_for_group = |token: &Token| {
        token.is_any(&THIRD_PERSON_PRONOUNS)
            || document
                .get_date(token)
                .is_some_and(|date| date.end.is_none() && is_weekend(date.start))
    };
    subject.tags.intersects(Tag::SCHOOL_CALENDAR)
        && !document.tokens[subject.clause.clone()]
            .iter()
            .any(is_for_group)
}

/// Returns the scope of a closure or a term date: the whole school, unless its name, a subject
/// about it or the heading of a term date's row names a group, or the next sentences send only some home.
pub(super) fn read_calendar_scope(document: &Document, subject: &Subject) -> Option<Scope> {
    let name_source = Some(subject.name_source).filter(|index| *index != subject.sentence);
    let subject_line = document
        .get_subject()
        .filter(|&index| document.sentences[index].has(Tag::SCHOOL_CALENDAR));
    let named = subject_line
        .chain(name_source)
        .find_map(|index| Scope::read_sentence(document, index));
    if document.sentences[subject.sentence].role == Role::Row {
        if subject.tags.contains(Tag::CLOSURE) {
            return named;
        }
        return named.or_else(|| read_heading_scope(document, subject));
    }
    let stays_home = |words: &&[Token]| {
        subject.tags.intersects(Tag::CLOSURE | Tag::SHUT)
            && words
                .iter()
                .any(|token| token.has(Tag::SHUT) || token.is("at home"))
    };
    named.or_else(|| {
        document
            .list_following(subject.sentence, MAX_SIBLING_DISTANCE)
            .take_while(|&index| !document.sentences[index].has(Tag::DATE))
            .map(|index| document.get_words(index))
            .filter(stays_home)
            .find_map(Scope::read)
    })
}
