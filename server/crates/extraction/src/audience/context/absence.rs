//! Finds the children whom a sentence after an event leaves out of it.

use super::{AudienceReader, Subject};
use crate::audience::ChildSet;
use crate::audience::relevance::{is_absent, states_absence};
use crate::token::Token;
use crate::vocabulary::Tag;

/// How many sentences after an event a group can be left out of it.
const MAX_SENTENCE_DISTANCE: usize = 3;
/// How many tokens after a group "stay in school" can stand.
const MAX_VERB_DISTANCE: usize = 5;

impl AudienceReader<'_> {
    /// Returns the children whom `sentence` leaves out with a negation: "Reception will not be taking part."
    pub fn read_absentees(&self, sentence: usize) -> ChildSet {
        collect_children(self.document.get_words(sentence), is_absent)
    }

    /// Returns the children who have an ordinary day during the event `subject`: "Nursery will stay in school."
    pub(super) fn find_non_participants(&self, subject: &Subject) -> ChildSet {
        let document = self.document;
        let required_tags = Tag::GROUP | Tag::PARTICIPATION;
        if !subject.is_event || !document.tags.contains(required_tags) {
            return ChildSet::default();
        }
        document
            .list_following(subject.sentence, MAX_SENTENCE_DISTANCE)
            .take_while(|&index| !document.sentences[index].has(Tag::DATE))
            .filter(|&index| document.sentences[index].tags.contains(required_tags))
            .map(|index| collect_children(document.get_words(index), has_ordinary_day))
            .fold(ChildSet::default(), |all, children| all | children)
    }
}

/// Whether "stay in school" follows the group at `index`, with no negation before it.
fn has_ordinary_day(words: &[Token], index: usize) -> bool {
    words[index + 1..]
        .iter()
        .take(MAX_VERB_DISTANCE)
        .take_while(|token| !token.is_punctuation())
        .find(|token| states_absence(token) || token.has(Tag::NEGATION))
        .is_some_and(states_absence)
}

/// Returns the children of the groups in `words` whose index satisfies `predicate`.
fn collect_children(words: &[Token], predicate: impl Fn(&[Token], usize) -> bool) -> ChildSet {
    (0..words.len())
        .filter_map(|index| words[index].as_group().filter(|_| predicate(words, index)))
        .fold(ChildSet::default(), |all, group| all | group.children)
}
