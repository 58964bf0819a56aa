//! Finds one-off requests that have no date, and messages that are only a link.

use crate::ItemType;
use crate::LetterKind;
use crate::audience::{AudienceReader, Subject};
use crate::deadline::draft_request;
use crate::document::Document;
use crate::draft::{Draft, Support, get_neighbours};
use crate::segment::Role;
use crate::title::{Name, Request, find_topic, read_request};
use crate::token::{Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

/// A message with more tokens than this says more than "follow this link".
const MAX_LINK_MESSAGE_TOKEN_COUNT: usize = 70;
const MAX_MESSAGE_SENTENCE_COUNT: usize = 7;
const MAX_QUICK_ENTRY_TOKEN_COUNT: usize = 12;

/// Returns the to-dos of the letter. `events` and `deadlines` already cover some requests.
pub fn draft_todos(
    document: &Document,
    audience: &AudienceReader,
    events: &[Draft],
    deadlines: &[Draft],
) -> Vec<Draft> {
    let draft = |index: usize| {
        let sentence = &document.sentences[index];
        let start = sentence.tokens.start + find_request_start(document, index)?;
        let request = read_request(document, index, start..sentence.tokens.end);
        if !is_errand(document, &request, index, events)
            || is_covered(document, &request, index, deadlines)
        {
            return None;
        }
        let todo = draft_request(
            document,
            audience,
            &request,
            index,
            sentence.tokens.clone(),
            events,
        )?;
        // In a longer letter, many requests are standing rules that no word marks as such.
        let is_in_letter = document.sentences.len() > MAX_MESSAGE_SENTENCE_COUNT
            && !(request
                .object
                .as_ref()
                .is_some_and(|object| object.tags.contains(Tag::FORM))
                && sentence.has(Tag::ACTION)
                && !sentence.has(Tag::NEGATION));
        let is_direct = document.get_words(index).iter().any(|token| {
            token.has(Tag::REQUEST) && !token.is_any(&["must", "have to", "has to", "need to"])
        }) || !sentence.has(Tag::REQUEST);
        let is_optional = is_in_letter
            || !is_direct
            || sentence.has(Tag::CONDITION)
            || matches!(request.verb, "Donate" | "Book" | "Order" | "Sign up for");
        Some(if is_optional {
            Draft {
                support: todo.support.min(Support::Likely),
                ..todo
            }
        } else {
            todo
        })
    };
    (0..document.sentences.len()).filter_map(draft).collect()
}

/// Returns the position in the undated `sentence` at which it asks the reader to do something.
fn find_request_start(document: &Document, sentence: usize) -> Option<usize> {
    let words = document.get_words(sentence);
    let other = &document.sentences[sentence];
    if !other.has(Tag::REQUEST | Tag::ACTION) {
        return None;
    }
    let is_standing = other.has(Tag::COURTESY | Tag::STANDING)
        || (other.has(Tag::RECURRING | Tag::ON_THE_DAY) && !other.has(Tag::PAYMENT | Tag::FORM));
    if document.has_future_date(sentence)
        || !matches!(other.role, Role::Prose | Role::Row | Role::Heading)
        || is_standing
    {
        return None;
    }
    let is_imperative = words[0].has(Tag::ACTION)
        && !words[0].is_plural
        && words.at(1).has(Tag::DETERMINER)
        && other.role == Role::Prose;
    let start = words
        .iter()
        .position(|token| token.has(Tag::REQUEST))
        .or(is_imperative.then_some(0))?;
    let is_prohibition = words[start + 1..]
        .iter()
        .take(2)
        .any(|token| token.has(Tag::NEGATION) && !token.has(Tag::REQUEST));
    let is_hypothetical = words
        .iter()
        .position(|token| token.has(Tag::CONDITION))
        .is_some_and(|index| {
            !words[index..]
                .iter()
                .take(5)
                .any(|token| token.has(Tag::NEGATION))
                && !words.at(index + 2).has(Tag::MODAL)
        });
    let is_passive = words[start].is_any(&["must", "need to", "have to", "has to"])
        && words.at(start + 1).is("be");
    let is_school_duty =
        words.before(start, 1).is_any(&["we", "i"]) && !words[start].has(Tag::PRONOUN);
    (!is_prohibition && !is_hypothetical && !is_school_duty).then_some(if is_passive {
        0
    } else {
        start
    })
}

/// Whether `request` is a task of its own, and not what to bring to an event.
fn is_errand(document: &Document, request: &Request, sentence: usize, events: &[Draft]) -> bool {
    let words = document.get_words(sentence);
    let is_for_event = get_neighbours(events, sentence).iter().any(|event| {
        event.sentence <= sentence
            && sentence - event.sentence <= 5
            && document.sentences[event.sentence].heading == document.sentences[sentence].heading
            && (document.share_paragraph(event.sentence, sentence)
                || document.sentences[event.sentence].role == Role::Prose)
    });
    let has_verb = words.iter().any(|token| token.has(Tag::ACTION));
    let is_form = request
        .object
        .as_ref()
        .is_some_and(|object| object.tags.contains(Tag::FORM));
    match request.verb {
        "Opt out of" | "Withdraw from" => false,
        "Top up" => true,
        _ if request.is_payment => {
            has_verb || words.collect_tags().contains(Tag::AMOUNT) && !is_for_event
        }
        "Bring in" | "Send in" | "Provide" | "Check" | "Collect" | "Choose" if is_for_event => {
            is_form
        }
        ""
        | "Tell school about"
        | "Let school know about"
        | "Contact school about"
        | "Enter"
        | "Collect" => false,
        "Check" => words
            .iter()
            .any(|token| token.term.object_label == "Update" || token.has(Tag::FORM)),
        "Apply for" => {
            is_form
                || words
                    .windows(2)
                    .any(|pair| pair[0].is("apply") && pair[1].has(Tag::PREPOSITION | Tag::ADVERB))
        }
        "Activate" => true,
        _ => {
            request.object.is_some()
                && (has_verb
                    || is_form
                        && words.iter().any(|token| token.has(Tag::FORM))
                        && words.iter().any(|token| {
                            token.term.text.contains("need") || token.term.text.contains("require")
                        }))
        }
    }
}

/// Whether a deadline of the letter already asks for the same thing.
fn is_covered(
    document: &Document,
    request: &Request,
    sentence: usize,
    deadlines: &[Draft],
) -> bool {
    get_neighbours(deadlines, sentence).iter().any(|deadline| {
        let is_same_section =
            document.sentences[deadline.sentence].heading == document.sentences[sentence].heading;
        let is_same_object = request
            .object
            .as_ref()
            .is_some_and(|object| deadline.name.is_related(object))
            && (request.is_payment || !deadline.name.tags.contains(Tag::PAYMENT));
        let is_same_payment = request.is_payment
            && (deadline.amount_pence.is_some() || deadline.name.tags.contains(Tag::PAYMENT));
        is_same_object
            || is_same_payment
            || (!request.is_specific && (is_same_section || deadline.sentence < sentence))
            || document.share_paragraph(deadline.sentence, sentence)
                && !deadline.name.tags.contains(Tag::PAYMENT)
    })
}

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
