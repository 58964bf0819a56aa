//! Finds one-off requests that have no date.

mod cue;
mod fallback;

use crate::audience::AudienceReader;
use crate::deadline::draft_request;
use crate::document::Document;
use crate::draft::{Draft, Support, get_neighbours};
use crate::segment::Role;
use crate::title::{Request, is_delivery, read_request, takes_topic};
use crate::vocabulary::Tag;
use cue::{find_request_start, is_message, is_obligation};
pub use fallback::draft_fallback;

/// How many sentences after an event can still say what to bring to it.
const MAX_EVENT_DETAIL_DISTANCE: usize = 5;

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
        let clause = sentence.tokens.clone();
        let mut todo = draft_request(document, audience, &request, index, clause, events)?;
        if may_be_optional(document, &request, index) {
            todo.support = todo.support.min(Support::Likely);
        }
        Some(todo)
    };
    (0..document.sentences.len()).filter_map(draft).collect()
}

/// Whether `request` may be an offer or a standing rule that no word marks as such.
fn may_be_optional(document: &Document, request: &Request, index: usize) -> bool {
    let sentence = &document.sentences[index];
    let asks_for_form =
        request.has_object(Tag::FORM) && sentence.has(Tag::ACTION) && !sentence.has(Tag::NEGATION);
    let mut cues = document
        .get_words(index)
        .iter()
        .filter(|token| token.has(Tag::REQUEST));
    let is_indirect = sentence.has(Tag::REQUEST) && cues.all(is_obligation);
    !(is_message(document) || asks_for_form)
        || is_indirect
        || !sentence.has(Tag::REQUEST | Tag::ACTION | Tag::DEBT | Tag::PREPARE)
        || sentence.has(Tag::CONDITION)
        || matches!(request.verb, "Donate" | "Book" | "Order" | "Sign up for")
}

/// Whether `request` is a task of its own, and not what to bring to an event.
fn is_errand(document: &Document, request: &Request, sentence: usize, events: &[Draft]) -> bool {
    let own = &document.sentences[sentence];
    let is_event_detail =
        !own.has(Tag::ONE_OFF | Tag::ASIDE) && follows_event(document, sentence, events);
    let is_form = request.has_object(Tag::FORM);
    let is_known_thing = request.has_object(Tag::OBJECT | Tag::KIT);
    match request.verb {
        "Opt out of" | "Withdraw from" | "Offer to help with" => false,
        "Top up" | "Activate" => true,
        "Bring in" if request.is_payment && is_event_detail => false,
        _ if request.is_payment => {
            own.has(Tag::ACTION | Tag::DEBT | Tag::DUE)
                || (own.has(Tag::AMOUNT) && !is_event_detail)
        }
        "Buy" if is_event_detail && !own.has(Tag::ACTION) => false,
        "" | "Enter" | "Collect" | "Request" => false,
        verb if takes_topic(verb) && verb != "Sign up for" => {
            is_message(document) && events.is_empty() && !own.has(Tag::CONDITION)
        }
        "Send in" | "Bring in" | "Provide" | "Check" | "Choose" if is_event_detail => is_form,
        "Check" | "Choose" => {
            is_form
                || (is_message(document) && request.object.is_some())
                || has_record(document, sentence)
        }
        "Apply for" => is_form || own.has(Tag::REQUEST),
        verb if is_delivery(verb) && !own.has(Tag::ACTION) => {
            is_form
                || (is_known_thing
                    && !is_event_detail
                    && (is_message(document) || own.has(Tag::ASIDE | Tag::ONE_OFF)))
        }
        _ if is_message(document) => {
            request.object.is_some() || (own.has(Tag::REQUEST) && events.is_empty())
        }
        "Send in" | "Bring in" | "Provide" => is_known_thing,
        _ => request.object.is_some(),
    }
}

/// Whether `sentence` names something that the school keeps on file, such as contact details.
fn has_record(document: &Document, sentence: usize) -> bool {
    let mut words = document.get_words(sentence).iter();
    words.any(|token| token.term.object_label == "Update")
}

fn follows_event(document: &Document, sentence: usize, events: &[Draft]) -> bool {
    get_neighbours(events, sentence).iter().any(|event| {
        let other = &document.sentences[event.sentence];
        event.sentence <= sentence
            && sentence - event.sentence <= MAX_EVENT_DETAIL_DISTANCE
            && other.heading == document.sentences[sentence].heading
            && (document.share_paragraph(event.sentence, sentence)
                || matches!(other.role, Role::Prose | Role::Subject))
    })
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
