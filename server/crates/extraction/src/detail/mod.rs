//! Reads the details of an item from its clause and from the sentences that go on about it.

pub mod amount;
pub mod location;
pub mod notes;
pub mod recurrence;
pub mod time;

use smallvec::SmallVec;

use crate::LetterKind;
use crate::calendar::Basis;
use crate::document::Document;
use crate::mention::Mention;
use crate::segment::{Role, Sentence};
use crate::token::Gap;
use crate::vocabulary::Tag;

const MAX_PASSAGE_SENTENCE_COUNT: usize = 10;

/// Lists the undated sentences that describe the event of `mention`: those after it up to the
/// next event, then those before it in its paragraph. A row of a list has only its own words.
pub fn list_passage(
    document: &Document,
    mention: &Mention,
    has_own_name: bool,
) -> SmallVec<[usize; 8]> {
    let index = mention.sentence;
    let sentences = &document.sentences;
    let is_dated_row = |index: usize| {
        sentences
            .get(index)
            .is_some_and(|sentence| sentence.role == Role::Row && document.has_future_date(index))
    };
    let is_listed =
        is_dated_row(index) && (index > 0 && is_dated_row(index - 1) || is_dated_row(index + 1));
    // Rows that only date one event share the sentences around their list.
    let is_sibling = |other: &usize| is_listed && !has_own_name && is_dated_row(*other);
    let is_undated = |other: &usize| {
        !sentences[*other].has(Tag::DATE)
            || document
                .get_words(*other)
                .iter()
                .filter_map(|token| document.get_date(token))
                .all(|date| {
                    matches!(date.basis, Basis::Weekly { .. })
                        || date.get_last_day() < document.today
                        || (date.start == document.today
                            && !sentences[*other].tags.contains(Tag::TIME | Tag::EVENT))
                })
    };
    let is_same_day = |other: usize| {
        document.get_words(other).iter().any(|token| {
            document
                .get_date(token)
                .is_some_and(|date| date.start == mention.date.start)
        })
    };
    let is_attached = |other: usize| {
        let is_between_rows =
            document.kind != LetterKind::Photo || (other + 1..other + 3).any(is_dated_row);
        document.share_paragraph(other, index)
            || (document.get_words(other)[0].gap < Gap::Paragraph && is_between_rows)
    };
    let following = (index + 1..sentences.len().min(index + 1 + MAX_PASSAGE_SENTENCE_COUNT))
        .skip_while(is_sibling)
        .take_while(|&other| {
            let is_new_section =
                sentences[other].role == Role::Heading && !introduces_details(&sentences[other]);
            !is_new_section
                && (!is_listed || !has_own_name || is_attached(other))
                && (is_undated(&other)
                    || sentences[other].has(Tag::BY | Tag::DUE)
                    || is_same_day(other) && !sentences[other].has(Tag::ANY_EVENT))
        });
    let preceding = document
        .list_preceding(index, MAX_PASSAGE_SENTENCE_COUNT)
        .skip_while(is_sibling)
        .take(3)
        .take_while(|&other| {
            let is_near = document.share_paragraph(other, index)
                || (sentences[other].role == Role::Row
                    && document.get_words(other + 1)[0].gap < Gap::Paragraph)
                || is_listed;
            !(is_listed && has_own_name) && is_undated(&other) && is_near
        });
    following
        .filter(is_undated)
        .chain(preceding)
        .filter(|&other| sentences[other].role != Role::Boilerplate)
        .collect()
}

/// Whether `heading` goes on about the event above it: "What to bring", "Year 3", but not "Year 3 trip".
fn introduces_details(heading: &Sentence) -> bool {
    heading.has(Tag::KIT | Tag::PREPARE | Tag::FIELD | Tag::ROOM)
        || (heading.has(Tag::GROUP) && !heading.has(Tag::EVENT))
}
