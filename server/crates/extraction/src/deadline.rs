//! Builds the drafts of deadlines, and of any request, with the title and amount that the context gives.

use std::ops::Range;

use crate::audience::{AudienceReader, Subject};
use crate::calendar::Basis;
use crate::detail::{amount, time};
use crate::document::Document;
use crate::draft::{Draft, Support, get_neighbours};
use crate::mention::Mention;
use crate::purpose::{Purpose, find_purpose, find_request_topic, is_concrete, read_subject_line};
use crate::segment::Role;
use crate::title::{CLEAR_SCORE, Name, Request, read_candidate, read_request, takes_topic};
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
    let is_example =
        document.get_words(mention.sentence)[0].is_any(&["for instance", "for example"]);
    if is_example
        || is_condition(document, mention)
        || is_paid_row(document, mention)
        || is_event_detail(&request, mention, events)
    {
        return None;
    }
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

/// Whether the date only says who is concerned: "If your child is four by 31 August".
fn is_condition(document: &Document, mention: &Mention) -> bool {
    let lead = mention.get_lead(document);
    lead.at(0).has(Tag::CONDITION)
        && lead.collect_tags().contains(Tag::PERSON | Tag::AUXILIARY)
        && !lead.iter().any(|token| {
            token.has(Tag::ACTION | Tag::OBJECT | Tag::PAYMENT | Tag::REQUEST | Tag::DUE)
                || token.is_symbol(',')
        })
}

/// Whether the date is when a sum was paid: "Deposit £20 paid 6/2".
fn is_paid_row(document: &Document, mention: &Mention) -> bool {
    let lead = mention.get_lead(document);
    lead.before(lead.len(), 1).is("paid") && !mention.has(Tag::CLAUSE_WORD | Tag::DUE)
}

/// Whether `request` only says what to bring, pay or do on the day of one of `events`.
fn is_event_detail(request: &Request, mention: &Mention, events: &[Draft]) -> bool {
    let is_for_the_day = match request.verb {
        "Bring in" | "Provide" => true,
        "Send in" => !request.has_object(Tag::OBJECT),
        verb => request.is_payment || takes_topic(verb),
    };
    let is_event_day = |event: &Draft| {
        event
            .date
            .is_some_and(|date| date.start == mention.date.start)
    };
    is_for_the_day
        && !mention.has(Tag::BY | Tag::DUE | Tag::CLOSE | Tag::PAYMENT_STAGE)
        && get_neighbours(events, mention.sentence)
            .iter()
            .any(is_event_day)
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
    let own_amount = amount::find_own_amount(document, clause)
        .filter(|_| request.is_purchase() || request.states_cost);
    if own_amount.is_some() {
        return own_amount;
    }
    let is_slip = (request.has_object(Tag::FORM) || request.object.is_none())
        && matches!(request.verb, "" | "Return" | "Sign");
    let follows_price = request.verb == "Send in"
        && document.list_preceding(sentence, 1).any(|index| {
            document.share_paragraph(index, sentence) && document.sentences[index].has(Tag::AMOUNT)
        });
    // The money goes in with the slip or the thing, unless the letter gives it a date of its own.
    let carries_money = (is_slip || follows_price) && !has_other_deadline(document, sentence);
    if !(request.is_purchase() || tags.contains(Tag::BOOKING) || carries_money) {
        return None;
    }
    let event_sentence = purpose.and_then(|purpose| purpose.sentence);
    amount::find_nearby_amount(document, sentence, request, event_sentence)
        .or_else(|| is_slip.then(|| amount::find_slip_amount(document, sentence))?)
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

/// Adds the matter that `request` belongs to, since its title `name` stands alone in a plan.
fn add_context(
    document: &Document,
    request: &Request,
    sentence: usize,
    purpose: Option<&Purpose>,
    support: Support,
    name: &mut Name,
) {
    let is_only_clue = |section: &Name| {
        !document.get_subject().is_empty()
            && (section.word_count() > 1
                || !(request.is_specific || name.tags.contains(Tag::EVENT)))
    };
    if let Some(section) = find_section_name(document, sentence)
        .filter(|section| is_concrete(section) || is_only_clue(section))
    {
        return push_context(name, &section);
    }
    let is_doubtful = support <= Support::Likely;
    let is_other_matter = request.is_specific
        && (request.has_object(Tag::PAYMENT)
            || request.verb == "Apply for"
            || document.sentences[sentence].has(Tag::ASIDE)
            || (request.verb == "Return" && !request.has_object(Tag::FORM)));
    let names_event = name.tags.contains(Tag::EVENT)
        && (request.is_specific || purpose.is_some_and(|purpose| purpose.sentence.is_some()));
    if !is_doubtful && (is_other_matter || names_event) {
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

/// Appends the text of `context` to `name` where it adds something and there is room.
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
