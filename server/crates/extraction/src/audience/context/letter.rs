//! Reads the audience of a whole letter.

use super::MAX_PERSONAL_SENTENCE_COUNT;
use super::restriction::is_offered_to_group;
use super::sentence::{is_bulleted, is_past_news, is_praise, is_report};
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
const SIGNATURE_LINE_COUNT: usize = 4;
/// A letter on one topic names its group within this many sentences of prose.
const INTRODUCTION_SENTENCE_COUNT: usize = 3;

/// Reads the child of a personal letter, or else the group that the letter is written to.
pub(super) fn read_stated_scope(document: &Document) -> Option<Scope> {
    read_named_child(document)
        .or_else(|| read_opening(document))
        .or_else(|| read_chat_sender(document))
}

/// Reads the group that the letter is about, or else that of its writer.
pub(super) fn infer_letter_scope(document: &Document) -> Option<Scope> {
    if !document.tags.contains(Tag::GROUP) {
        return None;
    }
    read_introduction(document)
        .or_else(|| read_only_group(document))
        .or_else(|| read_signature(document))
}

fn read_named_child(document: &Document) -> Option<Scope> {
    let sentences = &document.sentences;
    if !document.tags.contains(Tag::GROUP) || sentences.len() > MAX_PERSONAL_SENTENCE_COUNT {
        return None;
    }
    let names_child = |&index: &usize| {
        let words = document.get_words(index);
        let mut groups = words.iter().filter_map(Token::as_group);
        sentences[index].has(Tag::GROUP)
            && sentences[index].role != Role::Boilerplate
            && groups.any(|group| group.kind == GroupKind::Name)
            && (!is_praise(words) || has_topic_subject(document))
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

/// Reads the salutation, the "To:" line, the subject or the last title, which is below the letterhead.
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
        .chain(recipients)
        .find_map(read)
        .or_else(|| {
            titles
                .filter_map(read)
                .filter(|scope| !scope.is_doubtful)
                .last()
                .filter(|_| !is_newsletter(document))
        })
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

/// Reads the group that a letter on one topic names in its first sentences.
fn read_introduction(document: &Document) -> Option<Scope> {
    let sentences = &document.sentences;
    let states_item = |index: usize| {
        document.has_future_date(index) || sentences[index].tags.contains(Tag::MODAL | Tag::ACTION)
    };
    let source = (0..sentences.len())
        .filter(|&index| sentences[index].role == Role::Prose)
        .take(INTRODUCTION_SENTENCE_COUNT)
        .find(|&index| {
            sentences[index].has(Tag::GROUP | Tag::WHOLE_SCHOOL) || states_item(index)
        })?;
    let scope = read_household_scope(document, source).filter(Scope::names_group)?;
    let has_earlier_item = (0..source).any(|index| {
        sentences[index].role == Role::Row
            && sentences[index].has(Tag::TIME)
            && document.has_future_date(index)
    });
    let is_letter_audience = || {
        repeats_subject(document, source)
            || has_one_topic(document, source) && is_only_audience(document, &scope)
    };
    (!has_earlier_item && is_letter_audience()).then_some(scope)
}

/// Reads the one group of a letter that is about a trip, names the group in a label or a dated title,
/// or is for the group.
fn read_only_group(document: &Document) -> Option<Scope> {
    let sentences = &document.sentences;
    let source = sentences
        .iter()
        .position(|sentence| sentence.has(Tag::GROUP) && sentence.role != Role::Boilerplate)?;
    let is_about_trip = find_topic_subject(document)
        .is_some_and(|subject| sentences[subject].has(Tag::TRIP | Tag::OVERNIGHT));
    let is_title = || {
        sentences[..=source]
            .iter()
            .all(|sentence| sentence.role != Role::Prose)
            && sentences[source].role == Role::Row
            && !document.is_in_dated_list(source)
    };
    let words = document.get_words(source);
    let is_message_label = source == document.get_subject().end
        && words[0].has(Tag::GROUP)
        && words.at(1).is_symbol(':')
        && !document.tags.intersects(Tag::EVERYONE | Tag::WHOLE_SCHOOL);
    if !(is_about_trip || is_message_label || is_title() || states_readers(document, source)) {
        return None;
    }
    read_household_scope(document, source).filter(|scope| is_only_audience(document, scope))
}

/// Whether a letter with nothing for the whole school names its group at `source` before any date,
/// or says there whom it is for: "This course is for Year 5".
fn states_readers(document: &Document, source: usize) -> bool {
    let sentence = &document.sentences[source];
    let is_school_wide = || {
        document
            .tags
            .intersects(Tag::EVERYONE | Tag::SCHOOL_WIDE | Tag::CLOSURE)
            || document
                .sentences
                .iter()
                .any(|line| line.role != Role::Prose && line.has(Tag::PUBLICATION))
    };
    let precedes_dates = || !(0..source).any(|index| document.has_future_date(index));
    let is_offer = || {
        sentence.role == Role::Prose
            && !sentence.has(Tag::DATE | Tag::AMOUNT)
            && is_offered_to_group(document.get_words(source))
    };
    let is_news = || {
        let is_undated_subject = document.get_words(source)[0].has(Tag::GROUP)
            && sentence.role == Role::Prose
            && !sentence.has(Tag::DATE);
        is_undated_subject || is_report(document, source) || is_bulleted(document, source)
    };
    !is_school_wide() && (precedes_dates() || is_offer()) && !is_news()
}

/// Reads the scope of `sentence`, unless it is doubtful or has no child of the household. A household
/// is seldom sent a letter that is all for another group, so such a group is only news.
fn read_household_scope(document: &Document, sentence: usize) -> Option<Scope> {
    Scope::read_sentence(document, sentence)
        .filter(|scope| !scope.is_doubtful && !scope.get_members().is_empty())
}

/// Returns the first sentence of the subject, unless it names a newsletter or a diary.
fn find_topic_subject(document: &Document) -> Option<usize> {
    document
        .get_subject()
        .next()
        .filter(|&subject| !document.sentences[subject].has(Tag::PUBLICATION | Tag::LIST_HEADING))
}

/// Whether the subject names an event or another topic that the whole letter is about.
fn has_topic_subject(document: &Document) -> bool {
    find_topic_subject(document).is_some_and(|subject| find_topic(document, subject).is_some())
}

/// Whether the subject names a topic, and a word of it recurs in the paragraph of `sentence` up to that sentence.
fn repeats_subject(document: &Document, sentence: usize) -> bool {
    let Some(subject) = find_topic_subject(document) else {
        return false;
    };
    let is_subject_word =
        |token: &Token| token.is_content_word() && document.contains_word(subject, token);
    document
        .list_preceding(sentence, INTRODUCTION_SENTENCE_COUNT)
        .take_while(|&index| document.share_paragraph(index, sentence))
        .chain([sentence])
        .any(|index| document.get_words(index).iter().any(is_subject_word))
}

/// Whether the topic of the sentence at `source` is that of the whole letter.
fn has_one_topic(document: &Document, source: usize) -> bool {
    let sentences = &document.sentences;
    let (earlier, later) = sentences.split_at(source);
    let announces_outing = || {
        sentences[source].has(Tag::TRIP | Tag::VENUE)
            && !is_report(document, source)
            && sentences.len() > MAX_MESSAGE_SENTENCE_COUNT
            && later.iter().all(|sentence| sentence.role != Role::Heading)
            && !earlier
                .iter()
                .any(|sentence| sentence.has(Tag::PUBLICATION))
    };
    let heading = sentences[source].heading;
    let is_in_section = heading.is_some()
        && later
            .iter()
            .any(|sentence| sentence.role == Role::Prose && sentence.heading != heading)
        && document
            .get_subject()
            .all(|subject| find_topic(document, subject).is_none());
    !is_in_section && (find_topic(document, source).is_some() || announces_outing())
}

/// Whether every known group that the letter names above its signature has the same children as `scope`.
fn is_only_audience(document: &Document, scope: &Scope) -> bool {
    (0..document.sentences.len())
        .filter(|&index| document.sentences[index].role != Role::Boilerplate)
        .filter_map(|index| Scope::read_sentence(document, index))
        .filter(|other| !other.is_whole_school() || !other.excluded.is_empty())
        .filter(|other| !other.is_unknown_class())
        .all(|other| {
            other.get_members() == scope.get_members() && (other.years - scope.years).is_empty()
        })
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

/// Reads the group of the writer ("The Year 1 Team"), where the text above names no other.
fn read_signature(document: &Document) -> Option<Scope> {
    let is_signature = |&index: &usize| {
        let sentence = &document.sentences[index];
        matches!(sentence.role, Role::Boilerplate | Role::Heading)
            && sentence.tags.contains(Tag::GROUP | Tag::PERSON)
    };
    let mut last_lines = (0..document.sentences.len())
        .rev()
        .take(SIGNATURE_LINE_COUNT);
    Scope::read_sentence(document, last_lines.find(is_signature)?)
        .filter(|scope| is_only_audience(document, scope))
}
