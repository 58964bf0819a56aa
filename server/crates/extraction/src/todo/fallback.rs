//! Makes a to-do of a message that is only a link or a typed note.

use crate::audience::{AudienceReader, Subject};
use crate::document::Document;
use crate::draft::Draft;
use crate::segment::Role;
use crate::title::{Name, find_topic};
use crate::token::{Kind, Token, TokenSlice};
use crate::vocabulary::Tag;
use crate::{ItemType, LetterKind};

/// A message with more tokens than this says more than "follow this link".
const MAX_LINK_MESSAGE_TOKEN_COUNT: usize = 70;
const MAX_QUICK_ENTRY_TOKEN_COUNT: usize = 12;

/// Returns a to-do for a message that has no item of its own: a link to open, or a typed note.
pub fn draft_fallback(document: &Document, audience: &AudienceReader) -> Option<Draft> {
    let body = document.get_subject().end..document.sentences.len();
    let is_web_link =
        |token: &Token| token.kind == Kind::Link && !document.get_text(token).contains('@');
    let link = body
        .clone()
        .filter(|&index| document.sentences[index].role != Role::Boilerplate)
        .find_map(|index| {
            Some((
                index,
                document
                    .get_words(index)
                    .iter()
                    .find(|token| is_web_link(token))?,
            ))
        });
    let (sentence, name, notes) = match link {
        Some((index, link)) if is_link_message(document) => (
            index,
            name_link(document, index),
            Some(document.get_text(link).to_owned()),
        ),
        None if is_quick_entry(document) => (0, name_quick_entry(document)?, None),
        _ => return None,
    };
    let clause = document.sentences[sentence].tokens.clone();
    let subject = Subject::from_clause(sentence, clause.clone());
    let addressees = audience
        .read_own(&subject)
        .unwrap_or_else(|| audience.read_context(&subject));
    Some(Draft {
        notes,
        ..Draft::new(ItemType::Todo, name, sentence, clause, addressees)
    })
}

fn is_link_message(document: &Document) -> bool {
    let content = || {
        document.sentences.iter().filter(|sentence| {
            !matches!(
                sentence.role,
                Role::Boilerplate | Role::Salutation | Role::Subject
            )
        })
    };
    let token_count: usize = content().map(|sentence| sentence.tokens.len()).sum();
    token_count <= MAX_LINK_MESSAGE_TOKEN_COUNT
        && (token_count <= MAX_QUICK_ENTRY_TOKEN_COUNT
            || content().any(|sentence| sentence.has(Tag::LINK_CUE)))
}

fn name_link(document: &Document, sentence: usize) -> Name {
    let mut name = Name::from_label("Open link:", Tag::empty());
    let publication = document
        .tokens
        .iter()
        .find(|token| token.is_any(&["newsletter", "bulletin", "letter", "message", "report"]));
    match (find_topic(document, sentence), publication) {
        (Some(topic), _) => name.push_name(&topic),
        (None, None) => name.push_text("school message"),
        (None, Some(_)) => name.push_text("school"),
    }
    if let Some(publication) =
        publication.filter(|token| !name.text.to_lowercase().contains(token.term.text))
    {
        name.push_text(publication.term.text);
    }
    name
}

fn is_quick_entry(document: &Document) -> bool {
    document.kind == LetterKind::Text
        && document.sentences.len() == 1
        && document.tokens.len() <= MAX_QUICK_ENTRY_TOKEN_COUNT
        && !document.sentences[0].has(Tag::DATE)
}

fn name_quick_entry(document: &Document) -> Option<Name> {
    let words = document.get_words(0);
    let start = words
        .iter()
        .position(|token| token.is_word() && !token.has(Tag::MODAL | Tag::PRONOUN))?;
    let end = words.iter().rposition(|token| !token.is_punctuation())? + 1;
    words
        .collect_tags()
        .intersects(Tag::ACTION | Tag::KIT | Tag::OBJECT | Tag::PAYMENT)
        .then(|| Name::from_tokens(&document.text, &words[start..end]))
}
