//! Recognises events that are moved, cancelled or not yet certain.

mod cancellation;
mod doubt;
mod link;
mod movement;

use crate::Change;
use crate::document::Document;
use crate::mention::Mention;
use crate::vocabulary::Tag;

pub use cancellation::{find_undated_cancellations, is_explicit_cancellation, is_no_lessons};
pub use doubt::read_doubt;
pub use link::{apply_subject_change, link_moves};
pub use movement::read_move;

/// Returns what the words of `mention`, and the sentences after it, say has happened to its event.
/// `name_tags` are the tags of that event's name.
pub fn read_change(
    document: &Document,
    mention: &Mention,
    passage: &[usize],
    name_tags: Tag,
) -> Option<Change> {
    if document.sentences[mention.sentence].has(Tag::CONDITION)
        && doubt::is_conditional(document.get_words(mention.sentence))
    {
        return None;
    }
    // "Clubs are cancelled as school is closed" is no change to the closure.
    if name_tags.contains(Tag::SHUT) {
        let words = &document.tokens[mention.clause.clone()];
        return cancellation::is_closure_withdrawn(words).then_some(Change::Cancelled);
    }
    read_move(document, mention).or_else(|| {
        cancellation::is_cancelled(document, mention, passage, name_tags)
            .then_some(Change::Cancelled)
    })
}
