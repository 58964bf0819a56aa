//! Finds the children who have an ordinary day while the rest of the school takes part in an event.

use super::Subject;
use crate::audience::ChildSet;
use crate::document::Document;
use crate::token::Token;
use crate::vocabulary::Tag;

/// How many sentences after an event a group can be left out of it.
const MAX_SENTENCE_DISTANCE: usize = 3;
/// How many tokens after a group "stay in school" can stand.
const MAX_VERB_DISTANCE: usize = 5;

/// Reads the sentences after the event `subject`: "Nursery will stay in school."
pub(super) fn find_non_participants(document: &Document, subject: &Subject) -> ChildSet {
    if !subject.is_event || !document.tags.contains(Tag::GROUP | Tag::PARTICIPATION) {
        return ChildSet::default();
    }
    document
        .list_following(subject.sentence, MAX_SENTENCE_DISTANCE)
        .take_while(|&index| !document.sentences[index].has(Tag::DATE))
        .filter(|&index| {
            document.sentences[index]
                .tags
                .contains(Tag::GROUP | Tag::PARTICIPATION)
        })
        .map(|index| read_non_participants(document.get_words(index)))
        .fold(ChildSet::default(), |all, children| all | children)
}

fn read_non_participants(words: &[Token]) -> ChildSet {
    let has_ordinary_day = |&index: &usize| {
        words[index + 1..]
            .iter()
            .take(MAX_VERB_DISTANCE)
            .take_while(|token| !token.is_punctuation())
            .any(|token| token.term.label == "absent")
    };
    (0..words.len())
        .filter(has_ordinary_day)
        .filter_map(|index| words[index].as_group())
        .fold(ChildSet::default(), |all, group| all | group.children)
}
