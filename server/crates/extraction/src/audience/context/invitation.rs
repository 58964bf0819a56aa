//! Recognises an event that one group gives and every family can come to.

use super::Subject;
use crate::document::Document;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many sentences after an event its invitation can stand.
const MAX_INVITATION_DISTANCE: usize = 2;
/// How many tokens from "all families" are searched for "welcome" or for a restriction.
const LOOKAHEAD_TOKEN_COUNT: usize = 4;
const EVERYONE_WORD: Tag = Tag::EVERYONE.union(Tag::WHOLE_SCHOOL);

/// Whether the clause of `subject`, or an undated sentence after it in its paragraph, invites everyone.
pub(super) fn is_open_to_everyone(document: &Document, subject: &Subject) -> bool {
    if !subject.is_event || !document.tags.intersects(EVERYONE_WORD) {
        return false;
    }
    let names_everyone = |index: usize| document.sentences[index].has(EVERYONE_WORD);
    let clause = &document.tokens[subject.clause.clone()];
    if names_everyone(subject.sentence) && (is_for_everyone(clause) || invites_everyone(clause)) {
        return true;
    }
    document
        .list_following(subject.sentence, MAX_INVITATION_DISTANCE)
        .take_while(|&index| {
            document.share_paragraph(index, subject.sentence)
                && !document.sentences[index].has(Tag::DATE | Tag::GROUP)
        })
        .any(|index| names_everyone(index) && invites_everyone(document.get_words(index)))
}

/// Whether `words` have "an assembly for everyone".
pub(super) fn is_for_everyone(words: &[Token]) -> bool {
    list_unrestricted_mentions(words).any(|index| words.before(index, 1).is("for"))
}

/// Whether `words` have "all families are welcome", "we invite all parents" or "open to everyone".
fn invites_everyone(words: &[Token]) -> bool {
    list_unrestricted_mentions(words).any(|index| {
        let previous = words.before(index, 1);
        let mut after = words[index..].iter().take(LOOKAHEAD_TOKEN_COUNT);
        after.any(|token| token.is_any(&["welcome", "all welcome", "all are welcome", "invited"]))
            || previous.is("invite")
            || previous.is("to") && words.before(index, 2).is("open")
    })
}

/// Lists the indexes of the words for everyone that no "not", group, "who" or exception restricts.
fn list_unrestricted_mentions(words: &[Token]) -> impl Iterator<Item = usize> {
    let is_restriction = |token: &Token| token.has(Tag::GROUP | Tag::REMAINDER) || token.is("who");
    let has_exception = words.collect_tags().contains(Tag::EXCLUSION);
    (0..words.len()).filter(move |&index| {
        words[index].has(EVERYONE_WORD)
            && !has_exception
            && !words.before(index, 1).is("not")
            && !words[index..]
                .iter()
                .take(LOOKAHEAD_TOKEN_COUNT)
                .any(is_restriction)
    })
}
