//! Reads the details of an item from its clause and from the sentences that go on about it.

pub mod amount;
pub mod location;
pub mod notes;
pub mod recurrence;
pub mod time;

use crate::LetterKind;
use crate::calendar::Basis;
use crate::document::Document;
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::Gap;
use crate::vocabulary::Tag;

const MAX_PASSAGE_SENTENCE_COUNT: usize = 10;

/// Lists the undated sentences that describe the event of `mention`: those after it up to the
/// next event, then those before it in its paragraph. A row of a list has only its own words.
pub fn list_passage(document: &Document, mention: &Mention) -> Vec<usize> {
    let index = mention.sentence;
    let sentences = &document.sentences;
    let is_dated_row = |index: usize| {
        sentences
            .get(index)
            .is_some_and(|sentence| sentence.role == Role::Row && document.has_future_date(index))
    };
    let is_listed =
        is_dated_row(index) && (index > 0 && is_dated_row(index - 1) || is_dated_row(index + 1));
    let is_undated = |index: &usize| {
        document.get_words(*index).iter().all(|token| {
            document.get_date(token).is_none_or(|date| {
                matches!(date.basis, Basis::Weekly { .. })
                    || date.start == mention.date.start
                    || date.get_last_day() <= document.today
            })
        })
    };
    let is_same_topic = |other: &usize| {
        let sentence = &sentences[*other];
        let is_near = document.share_paragraph(*other, index)
            || (*other == index + 1
                && document.get_words(*other)[0].gap == Gap::Line
                && document.kind != LetterKind::Photo);
        (is_near || !is_listed) && (is_undated(other) || sentence.has(Tag::BY | Tag::DUE))
    };
    let following = (index + 1..sentences.len().min(index + 1 + MAX_PASSAGE_SENTENCE_COUNT))
        .take_while(|&other| {
            let is_new_section = sentences[other].role == Role::Heading
                && !sentences[other]
                    .has(Tag::KIT | Tag::PREPARE | Tag::FIELD | Tag::ROOM | Tag::GROUP);
            !is_new_section && is_same_topic(&other)
        });
    let preceding = document.list_preceding(index, 3).take_while(|&other| {
        !is_listed
            && is_undated(&other)
            && (document.share_paragraph(other, index) || sentences[other].role == Role::Row)
    });
    following
        .filter(is_undated)
        .chain(preceding)
        .filter(|&other| sentences[other].role != Role::Boilerplate)
        .collect()
}
