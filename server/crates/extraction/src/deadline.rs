//! Builds the drafts of deadlines, and of any request, with the title and amount that the context gives.

use std::ops::Range;

use crate::audience::{AudienceReader, Subject};
use crate::calendar::Basis;
use crate::detail::{amount, time};
use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::mention::Mention;
use crate::purpose::find_purpose;
use crate::segment::Role;
use crate::title::{CLEAR_SCORE, Name, Request, find_topic, read_candidate, read_request};
use crate::token::TokenSlice;
use crate::vocabulary::Tag;
use crate::{Change, ItemType, ReviewReason, change};

const MAX_SECTION_SENTENCE_COUNT: usize = 5;
const BILL_SENTENCE_COUNT: usize = 6;
const CANCELLATION_SENTENCE_COUNT: usize = 3;

pub fn draft_deadline(
    document: &Document,
    audience: &AudienceReader,
    mention: &Mention,
    events: &[Draft],
) -> Option<Draft> {
    let request = read_deadline_request(document, mention);
    let draft = draft_request(
        document,
        audience,
        &request,
        mention.sentence,
        mention.clause.clone(),
        events,
    )?;
    let is_counted = mention.date.basis == Basis::Anchored
        && !document
            .get_text(&document.tokens[mention.date_token])
            .ends_with("date");
    Some(Draft {
        item_type: ItemType::Deadline,
        date: Some(mention.date),
        time: time::find_deadline_time(document, mention),
        doubt: change::read_doubt(document, mention, &[])
            .filter(|_| !mention.has(Tag::CONDITION))
            .or(is_counted.then_some(ReviewReason::AmbiguousDate)),
        change: is_waived(document, mention)
            .then_some(Change::Cancelled)
            .or_else(|| change::read_move(document, mention)),
        ..draft
    })
}

fn read_deadline_request(document: &Document, mention: &Mention) -> Request {
    let sentence = &document.sentences[mention.sentence];
    let borrows_request = mention.is_bare(document) && !mention.has(Tag::AMOUNT);
    let start = if borrows_request {
        sentence.tokens.start
    } else {
        mention.clause.start
    };
    let mut request = read_request(document, mention.sentence, start..mention.clause.end);
    // A bare "Due date" or "It is still due" belongs to the bill or the payment plan before it.
    if !request.is_clear() && !request.is_specific {
        let is_about_money = |index: usize| {
            document.sentences[index].has(Tag::PAYMENT)
                || document.sentences[index].has(Tag::AMOUNT)
                    && document.sentences[index].has(Tag::DUE | Tag::COST | Tag::REQUEST)
        };
        let distance = if sentence.role == Role::Row {
            BILL_SENTENCE_COUNT
        } else {
            1
        };
        request.is_payment = document
            .list_preceding(mention.sentence, distance)
            .chain(document.list_headings(mention.sentence))
            .any(is_about_money);
    }
    request
}

/// Whether the text takes back the request, as it does for the payment for a cancelled trip.
fn is_waived(document: &Document, mention: &Mention) -> bool {
    let words = &document.tokens[mention.clause.clone()];
    let is_negated = words.iter().any(|token| {
        token.is_any(&["do not", "don't", "no longer", "no need"])
            || token.term.tags.contains(Tag::AUXILIARY | Tag::PAST)
    });
    is_negated
        && document
            .list_preceding(mention.sentence, CANCELLATION_SENTENCE_COUNT)
            .any(|index| document.sentences[index].has(Tag::CANCEL))
}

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
    let tags = document.tokens[clause.clone()].collect_tags();
    let is_purchase = request.is_purchase() || tags.contains(Tag::BOOKING);
    let amount_pence = amount::find_own_amount(document, clause.clone()).or_else(|| {
        is_purchase.then(|| {
            amount::find_nearby_amount(
                document,
                sentence,
                request,
                purpose.as_ref().and_then(|purpose| purpose.sentence),
            )
        })?
    });
    let mut name = request.to_name(amount_pence, purpose.as_ref().map(|purpose| &purpose.name))?;
    if let Some(section) = find_section_name(document, sentence)
        .filter(|section| !name.is_related(section) && name.has_room_for(section))
    {
        name.push_purpose(&section);
    }
    let subject = Subject::from_clause(sentence, clause.clone());
    let event_addressees = purpose
        .as_ref()
        .and_then(|purpose| purpose.addressees.clone());
    let addressees = audience
        .read_own(&subject)
        .or(event_addressees)
        .unwrap_or_else(|| audience.read_context(&subject));
    let is_known_object = request.is_payment
        || request.object.as_ref().is_none_or(|object| {
            object
                .tags
                .intersects(Tag::OBJECT | Tag::KIT | Tag::PAYMENT | Tag::ANY_EVENT)
        });
    let lacks_object = request.object.is_none()
        && !request.is_payment
        && matches!(
            request.verb,
            "Send in" | "Hand in" | "Bring in" | "Provide" | "Collect"
        );
    let is_identified = request.is_specific
        || (!lacks_object && purpose.as_ref().is_some_and(|purpose| purpose.is_certain));
    let support = match (request.is_clear(), is_known_object && is_identified) {
        (true, true) => Support::Own,
        (false, true) if tags.intersects(Tag::DUE | Tag::CLOSE) => Support::Context,
        (true, false) => Support::Likely,
        (false, _) => Support::Guess,
    };
    // A request that is unclear says at least which letter it came from.
    if support <= Support::Likely
        && let Some(topic) = find_topic(document, sentence)
        && !name.is_related(&topic)
        && name.has_room_for(&topic)
    {
        name.push_text(&format!("({})", topic.text));
    }
    Some(Draft {
        amount_pence,
        support,
        ..Draft::new(ItemType::Todo, name, sentence, clause, addressees)
    })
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
