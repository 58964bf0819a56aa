//! Finds one-off requests that have no date.

mod fallback;

use crate::audience::AudienceReader;
use crate::deadline::draft_request;
use crate::detail::amount::has_cost;
use crate::document::Document;
use crate::draft::{Draft, Support, get_neighbours};
use crate::segment::Role;
use crate::title::{Request, is_action, is_delivery, read_request, takes_topic};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;
pub use fallback::draft_fallback;

const MAX_MESSAGE_SENTENCE_COUNT: usize = 7;
/// How many sentences after an event can still say what to bring to it.
const MAX_EVENT_DETAIL_DISTANCE: usize = 5;
/// Words that can stand between "please" or "could" and the verb: "could every child also bring".
const REQUEST_FILLER: Tag = Tag::CLAUSE_WORD
    .union(Tag::ADVERB)
    .union(Tag::DETERMINER)
    .union(Tag::PERSON)
    .union(Tag::EVERYONE)
    .union(Tag::GROUP)
    .union(Tag::REQUEST);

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

fn is_message(document: &Document) -> bool {
    document.sentences.len() <= MAX_MESSAGE_SENTENCE_COUNT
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
        || sentence.has(Tag::CONDITION)
        || matches!(request.verb, "Donate" | "Book" | "Order" | "Sign up for")
}

fn is_obligation(token: &Token) -> bool {
    token.is_any(&["must", "need to", "needs to", "have to", "has to"])
}

/// Returns the position in the undated `sentence` at which it asks the reader to do something.
fn find_request_start(document: &Document, sentence: usize) -> Option<usize> {
    let (own, words) = (&document.sentences[sentence], document.get_words(sentence));
    if !own.has(Tag::REQUEST | Tag::ACTION | Tag::DEBT | Tag::PREPARE)
        || !matches!(own.role, Role::Prose | Role::Row | Role::Heading)
        || document.has_future_date(sentence)
        || is_standing_rule(document, sentence)
    {
        return None;
    }
    if is_debt(document, sentence) {
        return Some(0);
    }
    let start = (0..words.len())
        .find(|&index| is_request_cue(words, index))
        .or_else(|| find_imperative(document, sentence))
        .or_else(|| find_need(document, sentence))?;
    let is_prohibition = words[start + 1..]
        .iter()
        .take(2)
        .any(|token| token.has(Tag::NEGATION) && !token.has(Tag::REQUEST));
    if is_prohibition || is_hypothetical(document, sentence) {
        return None;
    }
    let is_passive = is_obligation(&words[start]) && words.at(start + 1).is("be");
    let is_generic = || {
        words[..start]
            .iter()
            .any(|token| token.is_any(&["any", "every", "all", "anything"]))
    };
    if is_passive {
        return (!is_generic()).then_some(0);
    }
    // "If you have not sent the form, please do so" has its request before the cue.
    Some(if words.at(start + 1).is("do") {
        0
    } else {
        start
    })
}

fn is_standing_rule(document: &Document, sentence: usize) -> bool {
    let own = &document.sentences[sentence];
    let is_habit = own.has(Tag::RECURRING)
        || (own.has(Tag::ON_THE_DAY)
            && document
                .get_words(sentence)
                .iter()
                .any(|token| token.has(Tag::ON_THE_DAY) && !token.has(Tag::ACTION)));
    own.has(Tag::COURTESY | Tag::STANDING) || (is_habit && !own.has(Tag::PAYMENT | Tag::FORM))
}

/// Whether `sentence` says that a sum or a form is still owed: "£12 was due on 3 May and is outstanding".
fn is_debt(document: &Document, sentence: usize) -> bool {
    let (own, words) = (&document.sentences[sentence], document.get_words(sentence));
    let is_past_due = || {
        words
            .windows(2)
            .any(|pair| pair[0].has(Tag::PAST) && pair[1].has(Tag::DUE))
    };
    let is_requested_next = document.list_following(sentence, 1).any(|index| {
        document.sentences[index]
            .tags
            .contains(Tag::REQUEST | Tag::ACTION)
    });
    !is_requested_next
        && (own.has(Tag::DEBT) || (own.has(Tag::DUE) && is_past_due()))
        && (has_cost(words) || own.has(Tag::FORM))
        && !own.has(Tag::CONDITION | Tag::SETTLED | Tag::CANCEL)
}

/// Whether the word at `index` asks for the action, or the thing, that follows it.
fn is_request_cue(words: &[Token], index: usize) -> bool {
    let cue = &words[index];
    if !cue.has(Tag::REQUEST) && !cue.is("could") {
        return false;
    }
    let names_thing = cue.has(Tag::PRONOUN | Tag::ACTION) && !words.at(index + 1).is("to");
    let is_school_duty = words.before(index, 1).is_any(&["we", "i"]) && !names_thing;
    let is_filler = |position: usize| {
        let token = &words[position];
        token.has(REQUEST_FILLER) && !token.has(Tag::ACTION | Tag::RETURN) && !token.is("do")
    };
    let Some(verb) = (index + 1..words.len()).find(|&position| !is_filler(position)) else {
        return false;
    };
    // "Please log in to Arbor and check your details", "please remember to sign".
    let has_later_action = (verb + 1..words.len()).any(|position| {
        let previous = &words[position - 1];
        (previous.is_and() || (previous.is("to") && position <= verb + 4))
            && is_action(words, position)
    });
    let has_action = words[verb].has(Tag::ACTION | Tag::RETURN)
        || words.at(verb + 1).term.label == "Send in"
        || words[verb].is("do")
        || has_later_action;
    let is_addressed = cue.has(Tag::REQUEST) || words[index + 1].has(Tag::DETERMINER);
    !is_school_duty
        && is_addressed
        && ((names_thing && !words[verb].is_any(&["at", "in", "on"])) || has_action)
}

/// Finds a bare command: "Sign the form", and in a message "also buy new plimsolls".
fn find_imperative(document: &Document, sentence: usize) -> Option<usize> {
    let words = document.get_words(sentence);
    let is_command = |index: usize| {
        let may_be_noun = words[index].has(Tag::OBJECT)
            && !words.at(index + 1).has(Tag::DETERMINER | Tag::ADJECTIVE);
        words[index].has(Tag::ACTION)
            && !may_be_noun
            && !words[index].is_past_form
            && is_action(words, index)
    };
    if !is_message(document) {
        let is_prose = document.sentences[sentence].role == Role::Prose;
        return (is_prose && is_command(0) && words.at(1).has(Tag::DETERMINER)).then_some(0);
    }
    (0..words.len()).find(|&index| {
        let previous = words.before(index, 1);
        (index == 0 || previous.is_symbol('-') || previous.is_any(&["so", "also"]))
            && is_command(index)
            && document.sentences[sentence].role != Role::Heading
    })
}

/// Finds the "needs" of "Amy needs a calculator", in a message.
fn find_need(document: &Document, sentence: usize) -> Option<usize> {
    let words = document.get_words(sentence);
    (1..words.len()).find(|&index| {
        words[index].is("need")
            && words[index].is_plural
            && is_message(document)
            && !document.sentences[sentence].has(Tag::NEGATION)
    })
}

/// Whether `sentence` asks only on a condition that few readers meet. "If you haven't yet" is not one.
fn is_hypothetical(document: &Document, sentence: usize) -> bool {
    let (own, words) = (&document.sentences[sentence], document.get_words(sentence));
    let Some(condition) = words.iter().position(|token| token.has(Tag::CONDITION)) else {
        return false;
    };
    let is_reminder = words[condition..]
        .iter()
        .take(5)
        .any(|token| token.has(Tag::NEGATION));
    let is_politeness = words.at(condition + 2).has(Tag::MODAL);
    let follows_request = words[..condition]
        .collect_tags()
        .contains(Tag::REQUEST | Tag::ACTION);
    !(is_reminder
        || is_politeness
        || own.has(Tag::ONE_OFF)
        || (follows_request && is_message(document)))
}

/// Whether `request` is a task of its own, and not what to bring to an event.
fn is_errand(document: &Document, request: &Request, sentence: usize, events: &[Draft]) -> bool {
    let own = &document.sentences[sentence];
    let is_event_detail =
        !own.has(Tag::ONE_OFF | Tag::ASIDE) && follows_event(document, sentence, events);
    let is_form = request.has_object(Tag::FORM);
    let is_known_thing = request.has_object(Tag::OBJECT | Tag::KIT);
    match request.verb {
        "Opt out of" | "Withdraw from" => false,
        "Top up" | "Activate" => true,
        "Bring in" if request.is_payment && is_event_detail => false,
        _ if request.is_payment => {
            own.has(Tag::ACTION | Tag::DEBT | Tag::DUE)
                || (own.has(Tag::AMOUNT) && !is_event_detail)
        }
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
                || (is_known_thing && (is_message(document) || own.has(Tag::ASIDE | Tag::ONE_OFF)))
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
