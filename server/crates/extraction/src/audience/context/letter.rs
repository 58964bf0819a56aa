//! Reads the audience of a whole letter.

use super::{MAX_PERSONAL_SENTENCE_COUNT, is_past_news, is_report};
use crate::audience::Scope;
use crate::document::Document;
use crate::entity::{GroupKind, parse_years};
use crate::lexer::tokenize;
use crate::segment::Role;
use crate::title::find_topic;
use crate::token::{Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

/// The salutation and the letter's title stand among this many sentences at its top.
const OPENING_SENTENCE_COUNT: usize = 16;
/// A text with at most this many sentences can be a list of unrelated reminders.
const MAX_MESSAGE_SENTENCE_COUNT: usize = 8;
const SIGNATURE_LINE_COUNT: usize = 2;
/// A letter on one topic names its group within this many sentences of prose.
const INTRODUCTION_SENTENCE_COUNT: usize = 3;

/// Reads the child of a personal letter, or else the group that the letter is written to or about.
pub(super) fn read_letter_scope(document: &Document) -> Option<Scope> {
    read_named_child(document)
        .or_else(|| read_opening(document))
        .or_else(|| read_introduction(document))
        .or_else(|| read_chat_sender(document))
        .or_else(|| read_signature(document))
}

fn read_named_child(document: &Document) -> Option<Scope> {
    let sentences = &document.sentences;
    if sentences.len() > MAX_PERSONAL_SENTENCE_COUNT {
        return None;
    }
    let names_child = |&index: &usize| {
        let words = document.get_words(index);
        let mut groups = words.iter().filter_map(Token::as_group);
        sentences[index].has(Tag::GROUP)
            && sentences[index].role != Role::Boilerplate
            && groups.any(|group| group.kind == GroupKind::Name)
            && !is_praise(words)
    };
    let (index, scope) = (0..sentences.len())
        .filter(names_child)
        .filter_map(|index| Some((index, Scope::read_sentence(document, index)?)))
        .find(|(_, scope)| scope.has_names())?;
    sentences[..index]
        .iter()
        .all(|sentence| sentence.role != Role::Prose || !sentence.has(Tag::DATE))
        .then_some(scope)
}

/// Reads the salutation, the "To:" line, the subject or the title.
fn read_opening(document: &Document) -> Option<Scope> {
    let sentences = &document.sentences;
    let read = |index: usize| Scope::read_sentence(document, index);
    let opening = (0..sentences.len().min(OPENING_SENTENCE_COUNT)).take_while(|&index| {
        sentences[index].role != Role::Prose || index < 2 || !sentences[index].has(Tag::DATE)
    });
    let with_role = |role: Role| {
        opening
            .clone()
            .filter(move |&index| sentences[index].role == role)
    };
    let greets_group = |index: &usize| {
        let words = document.get_words(*index);
        words[0].has(Tag::SALUTATION) && words.at(1).has(Tag::GROUP)
    };
    let salutation = with_role(Role::Salutation)
        .next()
        .or_else(|| opening.clone().take(3).find(greets_group));
    let recipients = opening.clone().filter(|&index| {
        let words = document.get_words(index);
        words[0].is("to") && words.at(1).is_symbol(':')
    });
    let mut titles = with_role(Role::Heading).filter(|&index| {
        !is_past_news(document, index)
            && salutation.is_none_or(|salutation| index <= salutation + 1)
            && sentences[..index]
                .iter()
                .all(|sentence| sentence.role != Role::Prose)
    });
    salutation
        .into_iter()
        .chain(document.get_subject())
        .chain(recipients)
        .find_map(read)
        .or_else(|| titles.find_map(read).filter(|_| !is_newsletter(document)))
}

/// Whether the subject names a publication, or the body has a section for a group.
fn is_newsletter(document: &Document) -> bool {
    let sentences = &document.sentences;
    let mut body = sentences
        .iter()
        .skip_while(|sentence| sentence.role != Role::Prose);
    document
        .get_subject()
        .any(|index| sentences[index].has(Tag::PUBLICATION))
        || body.any(|sentence| sentence.role == Role::Heading && sentence.has(Tag::GROUP))
}

/// Reads the group that a letter on one topic names in its first sentences, where it names no other.
fn read_introduction(document: &Document) -> Option<Scope> {
    let sentences = &document.sentences;
    let mut prose = (0..sentences.len()).filter(|&index| sentences[index].role == Role::Prose);
    let states_item = |index: usize| {
        document.has_future_date(index) || sentences[index].tags.contains(Tag::MODAL | Tag::ACTION)
    };
    let source = prose
        .by_ref()
        .take(INTRODUCTION_SENTENCE_COUNT)
        .find(|&index| sentences[index].has(Tag::GROUP) || states_item(index))?;
    let scope = Scope::read_sentence(document, source)
        .filter(|scope| !scope.is_doubtful && scope.names_group())?;
    let has_earlier_item = (0..source).any(|index| {
        sentences[index].role == Role::Row
            && sentences[index].has(Tag::TIME)
            && document.has_future_date(index)
    });
    if has_earlier_item {
        return None;
    }
    let is_same_audience = |index: usize| {
        sentences[index].role == Role::Boilerplate
            || Scope::read_sentence(document, index).is_none_or(|other| {
                other.years == scope.years && other.get_members() == scope.get_members()
            })
    };
    let announces_outing = || {
        sentences[source].has(Tag::TRIP | Tag::VENUE)
            && !is_report(document, source)
            && sentences.len() > MAX_MESSAGE_SENTENCE_COUNT
            && sentences[source..]
                .iter()
                .all(|sentence| sentence.role != Role::Heading)
            && !sentences[..source]
                .iter()
                .any(|sentence| sentence.has(Tag::PUBLICATION))
    };
    let has_one_topic = || find_topic(document, source).is_some() || announces_outing();
    let is_in_section = sentences[source].heading.is_some()
        && prose.any(|index| sentences[index].heading != sentences[source].heading)
        && document
            .get_subject()
            .all(|subject| find_topic(document, subject).is_none());
    ((0..sentences.len()).all(is_same_audience) && !is_in_section && has_one_topic())
        .then_some(scope)
}

/// Reads the year in the sender's name of the first pasted chat message: "Shona Y3 rep:".
fn read_chat_sender(document: &Document) -> Option<Scope> {
    let first = document.sentences.get(document.get_subject().end)?;
    let header = document.tokens.before(first.tokens.start, 1);
    if !matches!(header.kind, Kind::ChatHeader(_)) {
        return None;
    }
    let words = tokenize(document.get_text(header));
    (0..words.len()).find_map(|start| {
        let (years, end) = parse_years(&words, start)?;
        let label = header.start + words[start].start..header.start + words[end - 1].end;
        Some(Scope::from_years(&document.roster, years, label))
    })
}

/// Reads the group of the writer ("The Year 1 Team"), where the text above names none.
fn read_signature(document: &Document) -> Option<Scope> {
    let sentences = &document.sentences;
    let first = sentences
        .iter()
        .position(|sentence| sentence.has(Tag::GROUP | Tag::WHOLE_SCHOOL))?;
    let is_signature = first + SIGNATURE_LINE_COUNT >= sentences.len()
        && matches!(sentences[first].role, Role::Boilerplate | Role::Heading)
        && sentences[first].has(Tag::PERSON);
    is_signature.then(|| Scope::read_sentence(document, first))?
}

/// Whether `words` praise a pupil to other readers: "Congratulations to Amy".
fn is_praise(words: &[Token]) -> bool {
    words
        .windows(2)
        .any(|pair| pair[0].is_any(&["well done", "congratulations"]) && pair[1].is("to"))
}
