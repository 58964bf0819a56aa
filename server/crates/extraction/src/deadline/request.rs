//! Builds the draft of a request, dated or not, with the title and amount that its context gives.

use std::ops::Range;

use super::BILL_SENTENCE_COUNT;
use crate::ItemType;
use crate::audience::{AudienceReader, Subject};
use crate::detail::amount;
use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::purpose::{Purpose, find_purpose, find_request_topic, is_concrete, read_subject_line};
use crate::segment::Role;
use crate::title::{CLEAR_SCORE, Name, Request, read_candidate};
use crate::token::TokenSlice;
use crate::vocabulary::Tag;

const MAX_SECTION_SENTENCE_COUNT: usize = 5;
/// The largest amount that a parent encloses with a slip or an object.
const MAX_ENCLOSED_PENCE: i32 = 100_000;

/// Drafts `request`, which stands in `clause` of `sentence`, as a to-do.
pub fn draft_request(
    document: &Document,
    audience: &AudienceReader,
    request: &Request,
    sentence: usize,
    clause: Range<usize>,
    events: &[Draft],
) -> Option<Draft> {
    let purpose = find_purpose(document, request, sentence, clause.clone(), events);
    let purpose = purpose.as_ref();
    let amount_pence = find_amount(document, request, sentence, clause.clone(), purpose);
    let support = rate_support(
        request,
        purpose,
        document.tokens[clause.clone()].collect_tags(),
    );
    let mut name = request.to_name(amount_pence, purpose.map(|purpose| &purpose.name))?;
    add_context(document, request, sentence, purpose, support, &mut name);
    let subject = Subject::from_clause(sentence, clause.clone());
    let addressees = audience
        .read_own(&subject)
        .or_else(|| purpose?.addressees.clone())
        .unwrap_or_else(|| audience.read_context(&subject));
    Some(Draft {
        amount_pence,
        support,
        ..Draft::new(ItemType::Todo, name, sentence, clause, addressees)
    })
}

fn find_amount(
    document: &Document,
    request: &Request,
    sentence: usize,
    clause: Range<usize>,
    purpose: Option<&Purpose>,
) -> Option<i32> {
    let tags = document.tokens[clause.clone()].collect_tags();
    if (request.is_purchase() || request.states_cost)
        && let Some(pence) = amount::find_own_amount(document, clause)
    {
        return Some(pence);
    }
    let is_slip = (request.has_object(Tag::FORM) || request.object.is_none())
        && matches!(request.verb, "" | "Return" | "Sign");
    let mut neighbours = document
        .list_preceding(sentence, 1)
        .chain(document.list_following(sentence, 1));
    let is_beside_price = matches!(request.verb, "Send in" | "Bring in" | "Submit")
        && neighbours.any(|index| document.sentences[index].has(Tag::AMOUNT));
    let ends_sale = !request.is_clear() && tags.intersects(Tag::CLOSE | Tag::DUE);
    // The money goes in with the slip or the object, unless the letter gives it a date of its own.
    let carries_money =
        || (is_slip || is_beside_price || ends_sale) && !has_other_deadline(document, sentence);
    if !(request.is_purchase() || tags.contains(Tag::BOOKING) || carries_money()) {
        return None;
    }
    let event_sentence = purpose.and_then(|purpose| purpose.sentence);
    amount::find_nearby_amount(document, sentence, request, event_sentence)
        .filter(|&pence| request.is_purchase() || pence <= MAX_ENCLOSED_PENCE)
        .or_else(|| is_slip.then(|| amount::find_slip_amount(document, sentence))?)
        .or_else(|| {
            request
                .is_payment
                .then(|| amount::find_cost_row_amount(document, sentence, request))?
        })
}

/// Whether the text around `sentence` has another deadline, which may be the one for paying.
fn has_other_deadline(document: &Document, sentence: usize) -> bool {
    let preceding = document.list_preceding(sentence, BILL_SENTENCE_COUNT);
    let following = document.list_following(sentence, BILL_SENTENCE_COUNT);
    preceding.chain(following).any(|index| {
        let other = &document.sentences[index];
        other.has(Tag::BY | Tag::DUE) && other.has(Tag::DATE)
    })
}

fn rate_support(request: &Request, purpose: Option<&Purpose>, clause_tags: Tag) -> Support {
    let is_known_object = request.is_payment
        || request.object.is_none()
        || request.has_object(Tag::OBJECT | Tag::KIT | Tag::PAYMENT | Tag::ANY_EVENT);
    let lacks_object = request.object.is_none()
        && !request.is_payment
        && matches!(
            request.verb,
            "Send in" | "Hand in" | "Bring in" | "Provide" | "Collect"
        );
    let is_identified =
        request.is_specific || (!lacks_object && purpose.is_some_and(|purpose| purpose.is_certain));
    match (request.is_clear(), is_known_object && is_identified) {
        (true, true) => Support::Own,
        (false, true) if clause_tags.intersects(Tag::DUE | Tag::CLOSE) => Support::Context,
        (true, false) => Support::Likely,
        (false, _) => Support::Guess,
    }
}

/// Adds the topic that `request` belongs to, since its title `name` stands alone in a plan.
fn add_context(
    document: &Document,
    request: &Request,
    sentence: usize,
    purpose: Option<&Purpose>,
    support: Support,
    name: &mut Name,
) {
    let is_only_context = |section: &Name| {
        !document.get_subject().is_empty()
            && (section.word_count() > 1
                || !(request.is_specific || name.tags.contains(Tag::EVENT)))
    };
    if let Some(section) = find_section_name(document, sentence)
        .filter(|section| is_concrete(section) || is_only_context(section))
    {
        return push_context(name, &section);
    }
    if request.is_named_payment() {
        return;
    }
    let is_doubtful = support <= Support::Likely;
    let is_other_topic = request.is_specific
        && (request.has_object(Tag::PAYMENT)
            || request.verb == "Apply for"
            || document.sentences[sentence].has(Tag::ASIDE)
            || (request.verb == "Return" && !request.has_object(Tag::FORM)));
    let names_event = name.tags.contains(Tag::EVENT)
        && (request.is_specific || purpose.is_some_and(|purpose| purpose.sentence.is_some()));
    if !is_doubtful && (is_other_topic || names_event) {
        return;
    }
    let event = purpose
        .filter(|purpose| purpose.is_certain && purpose.sentence.is_some())
        .map(|purpose| purpose.name.clone())
        .filter(|event| !name.is_related(event));
    let topic = || {
        find_request_topic(document, sentence)
            .or_else(|| read_subject_line(document).filter(|_| is_doubtful))
            .filter(|topic| is_doubtful || !request.is_specific || is_concrete(topic))
    };
    if let Some(context) = event.or_else(topic) {
        push_context(name, &context);
    }
}

/// Appends the text of `context` to `name` where it adds information and the title stays short.
/// Its stems are left out, so that two requests for one event do not count as the same.
fn push_context(name: &mut Name, context: &Name) {
    let is_repeat = name.is_related(context)
        || name.text.contains(&context.text)
        || (name.tags & context.tags).contains(Tag::PAYMENT);
    if is_repeat || !name.has_room_for(context) {
        return;
    }
    if context.tags.intersects(Tag::ANY_EVENT) && !name.text.contains(" for ") {
        name.push_text(&format!("for {}", context.text));
    } else {
        name.push_text(&format!("({})", context.text));
    }
}

/// Returns the heading of the newsletter section that `sentence` is in: "Hampers".
fn find_section_name(document: &Document, sentence: usize) -> Option<Name> {
    let heading = document.sentences[sentence].heading.filter(|&heading| {
        sentence - heading <= MAX_SECTION_SENTENCE_COUNT
            && document.sentences[sentence].role == Role::Prose
    })?;
    let is_section = document.sentences[..heading]
        .iter()
        .rev()
        .take(MAX_SECTION_SENTENCE_COUNT)
        .any(|earlier| matches!(earlier.role, Role::Prose | Role::Row));
    let topic = read_candidate(document, heading, 0)
        .filter(|topic| is_section && topic.phrase.score >= CLEAR_SCORE)?
        .to_name(document);
    (!topic
        .tags
        .intersects(Tag::PAYMENT | Tag::FORM | Tag::BOOKING | Tag::FUNCTION_WORD | Tag::ACTION))
    .then_some(topic)
}
