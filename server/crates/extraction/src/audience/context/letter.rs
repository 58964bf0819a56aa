//! Reads the audience of a whole letter.

use super::{MAX_PERSONAL_SENTENCE_COUNT, is_past_news};
use crate::audience::Scope;
use crate::document::Document;
use crate::entity::GroupKind;
use crate::segment::Role;
use crate::title::find_topic;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// The salutation and the letter's title stand among this many sentences at its top.
const OPENING_SENTENCE_COUNT: usize = 16;

/// Reads the scope of the salutation, the subject or the title, or the child of a personal letter.
pub(super) fn read_letter_scope(document: &Document) -> Option<Scope> {
    let sentences = &document.sentences;
    let read = |index: usize| Scope::read_sentence(document, index);
    let names_child = |index: usize| {
        sentences[index].has(Tag::GROUP)
            && document
                .get_words(index)
                .iter()
                .filter_map(Token::as_group)
                .any(|group| group.kind == GroupKind::Name)
    };
    if sentences.len() <= MAX_PERSONAL_SENTENCE_COUNT {
        let mut scopes = (0..sentences.len())
            .filter(|&index| {
                names_child(index)
                    && sentences[index].role != Role::Boilerplate
                    && !is_praise(document.get_words(index))
            })
            .filter_map(|index| Some((index, read(index)?)));
        if let Some((index, scope)) = scopes.find(|(_, scope)| scope.has_names())
            && sentences[..index]
                .iter()
                .all(|sentence| sentence.role != Role::Prose || !sentence.has(Tag::DATE))
        {
            return Some(scope);
        }
    }
    let opening = (0..sentences.len().min(OPENING_SENTENCE_COUNT)).take_while(|&index| {
        sentences[index].role != Role::Prose || index < 2 || !sentences[index].has(Tag::DATE)
    });
    let with_role = |role: Role| {
        opening
            .clone()
            .filter(move |&index| sentences[index].role == role)
    };
    let greets_group = |index: &usize| {
        document.get_words(*index)[0].is_any(&["hello", "hi", "good morning", "good afternoon"])
            && document.get_words(*index).at(1).has(Tag::GROUP)
    };
    let salutation = with_role(Role::Salutation)
        .next()
        .or_else(|| opening.clone().take(3).find(greets_group));
    let has_many_group_headings = || {
        sentences
            .iter()
            .skip_while(|sentence| sentence.role != Role::Prose)
            .any(|sentence| sentence.role == Role::Heading && sentence.has(Tag::GROUP))
    };
    let titles = with_role(Role::Heading).filter(|&index| {
        !is_past_news(document, index)
            && salutation.is_none_or(|salutation| index <= salutation + 1)
            && sentences[..index]
                .iter()
                .all(|sentence| sentence.role != Role::Prose)
    });
    salutation
        .into_iter()
        .chain(document.get_subject())
        .find_map(read)
        .or_else(|| {
            titles
                .filter_map(read)
                .next()
                .filter(|_| !has_many_group_headings())
        })
        .or_else(|| {
            // A letter on one topic names its group in its first sentence.
            let first = sentences
                .iter()
                .position(|sentence| sentence.role == Role::Prose)
                .filter(|&first| !document.has_future_date(first))?;
            let is_only_group = sentences[first + 1..]
                .iter()
                .all(|sentence| !sentence.has(Tag::GROUP) || sentence.role == Role::Boilerplate);
            read(first).filter(|_| is_only_group && find_topic(document, first).is_some())
        })
}

/// Whether `words` praise a pupil to other readers: "Congratulations to Amy".
fn is_praise(words: &[Token]) -> bool {
    words
        .windows(2)
        .any(|pair| pair[0].is_any(&["well done", "congratulations"]) && pair[1].is("to"))
}
