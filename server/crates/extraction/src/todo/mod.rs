//! Finds one-off requests that have no date.

mod cue;
mod fallback;

use crate::audience::AudienceReader;
use crate::deadline::draft_request;
use crate::document::Document;
use crate::draft::{Draft, Support, get_neighbours};
use crate::segment::Role;
use crate::title::{Request, is_decisive, is_enrolment, read_request, takes_topic};
use crate::token::Token;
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
    let mut todos: Vec<Draft> = Vec::new();
    for (index, sentence) in document.sentences.iter().enumerate() {
        let Some(start) = find_request_start(document, index) else {
            continue;
        };
        let words = sentence.tokens.start + start..sentence.tokens.end;
        let request = read_request(document, index, words);
        if !is_todo(document, &request, index, events)
            || is_covered(document, &request, index, deadlines)
            || todos
                .last()
                .is_some_and(|last| repeats_form(&request, last))
        {
            continue;
        }
        let clause = sentence.tokens.clone();
        if let Some(mut todo) = draft_request(document, audience, &request, index, clause, events) {
            if may_be_optional(document, &request, index) {
                todo.support = todo.support.min(Support::Likely);
            }
            todos.push(todo);
        }
    }
    todos
}

/// Whether `request` asks for "the form" that `previous` already asks for.
fn repeats_form(request: &Request, previous: &Draft) -> bool {
    !request.is_specific && request.has_object(Tag::FORM) && previous.name.tags.contains(Tag::FORM)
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
        || matches!(request.verb, "Donate" | "Book" | "Order")
        || is_enrolment(request.verb)
}

/// Whether `request` is a to-do of its own, and not what to bring to an event.
fn is_todo(document: &Document, request: &Request, sentence: usize, events: &[Draft]) -> bool {
    let (own, words) = (&document.sentences[sentence], document.get_words(sentence));
    let is_singled_out = own.has(Tag::ONE_OFF | Tag::ASIDE);
    let is_kit_for_event = request.has_object(Tag::KIT)
        && !own.has(Tag::SHORTAGE)
        && get_neighbours(events, sentence).iter().any(|event| {
            !event.name.tags.intersects(Tag::SCHOOL_CALENDAR) && event.sentence < sentence
        });
    let is_event_detail =
        !is_singled_out && (is_kit_for_event || is_near_event(document, sentence, events));
    let is_form = request.has_object(Tag::FORM);
    let is_known_object = request.has_object(Tag::OBJECT | Tag::KIT);
    match request.verb {
        verb if is_decisive(verb) => false,
        "Top up" | "Activate" => true,
        _ if request.is_payment => {
            let has_pay_verb = words
                .iter()
                .any(|token| matches!(token.term.label, "Pay" | "Clear"));
            let is_paid_in_advance =
                own.has(Tag::AMOUNT) && !own.has(Tag::ON_THE_DAY | Tag::SAME_DAY | Tag::NOT_COST);
            (has_pay_verb && (own.has(Tag::AMOUNT | Tag::PAYMENT) || !is_duty_of_others(words)))
                || own.has(Tag::DEBT | Tag::DUE)
                || (is_form && !request.verb.is_empty())
                || is_paid_in_advance
                || (own.has(Tag::AMOUNT | Tag::ACTION) && !is_event_detail)
        }
        "" | "Enter" | "Collect" | "Request" | "Clear" => false,
        _ if request.is_confirmation() || request.has_question() => !own.has(Tag::CONDITION),
        verb if is_enrolment(verb) => request.object.is_some(),
        verb if takes_topic(verb) => {
            is_message(document) && events.is_empty() && !own.has(Tag::CONDITION)
        }
        "Bring in" if is_form && is_event_detail => false,
        _ if is_form => true,
        _ if is_duty_of_others(words) => false,
        _ if !own.has(Tag::ACTION) => {
            let is_known_request = is_known_object && (is_message(document) || is_singled_out);
            let is_further_request = own.has(Tag::ASIDE) && request.object.is_some();
            !is_event_detail && (is_known_request || is_further_request)
        }
        "Send in" | "Bring in" | "Provide" | "Check" | "Choose" if is_event_detail => {
            names_record(words)
        }
        "Choose" | "Replace" => is_known_object,
        "Check" => names_record(words) || (is_message(document) && request.object.is_some()),
        "Apply for" => words
            .windows(2)
            .any(|pair| pair[0].is("apply") && pair[1].has(Tag::PREPOSITION | Tag::ADVERB)),
        _ if is_message(document) => {
            request.object.is_some() || (own.has(Tag::REQUEST) && events.is_empty())
        }
        "Send in" | "Bring in" | "Provide" => is_known_object || is_singled_out,
        _ => request.object.is_some(),
    }
}

/// Whether `words` only say what pupils or objects must do: "latecomers must be signed in".
fn is_duty_of_others(words: &[Token]) -> bool {
    let Some(cue) = words.iter().position(|token| token.has(Tag::REQUEST)) else {
        return false;
    };
    let is_reader = |token: &Token| token.is_any(&["you", "you'll", "parent", "carer", "family"]);
    words[cue].is_any(&["must", "have to", "has to", "required to"])
        && !words[..cue].iter().any(is_reader)
}

/// Whether `words` name a record that the school keeps, such as contact details.
fn names_record(words: &[Token]) -> bool {
    words
        .iter()
        .any(|token| token.term.object_label == "Update")
}

/// Whether `sentence` continues to describe one of `events`, as the rest of a letter with one event does.
fn is_near_event(document: &Document, sentence: usize, events: &[Draft]) -> bool {
    get_neighbours(events, sentence).iter().any(|event| {
        let other = &document.sentences[event.sentence];
        let is_same_passage = other.heading == document.sentences[sentence].heading
            && (document.share_paragraph(event.sentence, sentence) || other.role != Role::Row);
        let is_sole_topic = events.len() == 1 && !event.name.tags.intersects(Tag::SCHOOL_CALENDAR);
        event.sentence <= sentence
            && (is_sole_topic
                || (sentence - event.sentence <= MAX_EVENT_DETAIL_DISTANCE && is_same_passage))
    })
}

/// Whether a deadline of the letter already asks for what `request` does.
fn is_covered(
    document: &Document,
    request: &Request,
    sentence: usize,
    deadlines: &[Draft],
) -> bool {
    let is_singled_out = document.sentences[sentence].has(Tag::ONE_OFF | Tag::ASIDE);
    get_neighbours(deadlines, sentence).iter().any(|deadline| {
        let is_payment = deadline.name.tags.contains(Tag::PAYMENT);
        let is_same_object = request
            .object
            .as_ref()
            .is_some_and(|object| deadline.name.is_related(object))
            && (request.is_payment || !is_payment);
        let is_same_payment = request.is_payment && (deadline.amount_pence.is_some() || is_payment);
        let is_in_scope = deadline.sentence < sentence
            || document.sentences[deadline.sentence].heading
                == document.sentences[sentence].heading;
        let is_step_towards = (!request.is_specific && is_in_scope)
            || (document.share_paragraph(deadline.sentence, sentence) && !is_payment);
        is_same_object || is_same_payment || (is_step_towards && !is_singled_out)
    })
}
