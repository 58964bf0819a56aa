//! Reads the details of an item from its clause and from the sentences that continue to describe it.

pub mod amount;
pub mod location;
pub mod notes;
pub mod recurrence;
pub mod time;

use smallvec::SmallVec;

use crate::LetterKind;
use crate::calendar::{Basis, ResolvedDate};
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
    let is_dated_row = |other: usize| is_dated_row(document, other);
    let is_listed =
        is_dated_row(index) && ((index > 0 && is_dated_row(index - 1)) || is_dated_row(index + 1));
    let is_named_row = is_listed && has_own_name;
    // Rows that only date one event share the sentences around their list.
    let is_sibling = |other: &usize| is_listed && !has_own_name && is_dated_row(*other);
    let is_undated = |other: &usize| is_undated(document, *other);
    let is_same_day = |other: usize| {
        document
            .list_dates(other)
            .any(|date| date.start == mention.date.start)
    };
    let following = (index + 1..sentences.len().min(index + 1 + MAX_PASSAGE_SENTENCE_COUNT))
        .skip_while(is_sibling)
        .take_while(|&other| {
            let is_new_section =
                sentences[other].role == Role::Heading && !introduces_details(&sentences[other]);
            !is_new_section
                && (!is_named_row || is_attached_to_row(document, other, index))
                && (is_undated(&other)
                    || sentences[other].has(Tag::BY | Tag::DUE)
                    || (is_same_day(other) && !sentences[other].has(Tag::ANY_EVENT)))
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
            !is_named_row && is_undated(&other) && is_near
        });
    following
        .filter(is_undated)
        .chain(preceding)
        .filter(|&other| sentences[other].role != Role::Boilerplate)
        .collect()
}

fn is_dated_row(document: &Document, index: usize) -> bool {
    document
        .sentences
        .get(index)
        .is_some_and(|sentence| sentence.role == Role::Row && document.has_future_date(index))
}

/// Whether the sentence `index` has no date that can start another event.
fn is_undated(document: &Document, index: usize) -> bool {
    let sentence = &document.sentences[index];
    let is_incidental = |date: ResolvedDate| {
        matches!(date.basis, Basis::Weekly { .. })
            || date.get_last_day() < document.today
            || (date.start == document.today && !sentence.tags.contains(Tag::TIME | Tag::EVENT))
    };
    !sentence.has(Tag::DATE) || document.list_dates(index).all(is_incidental)
}

/// Whether `sentence` belongs to the earlier `row`, and not to the text after its list.
fn is_attached_to_row(document: &Document, sentence: usize, row: usize) -> bool {
    let is_between_rows = document.kind != LetterKind::Photo
        || (sentence + 1..sentence + 3).any(|next| is_dated_row(document, next));
    document.share_paragraph(sentence, row)
        || (document.get_words(sentence)[0].gap < Gap::Paragraph && is_between_rows)
}

/// Whether `heading` continues to describe the event above it: "What to bring", "Year 3", but not "Year 3 trip".
fn introduces_details(heading: &Sentence) -> bool {
    heading.has(Tag::KIT | Tag::PREPARE | Tag::FIELD | Tag::ROOM)
        || (heading.has(Tag::GROUP) && !heading.has(Tag::EVENT))
}
