//! Builds the draft of a deadline from a dated request.

mod request;

use crate::audience::AudienceReader;
use crate::calendar::Basis;
use crate::detail::time;
use crate::document::Document;
use crate::draft::{Draft, get_neighbours};
use crate::mention::Mention;
use crate::segment::Role;
use crate::title::{Request, read_request, takes_topic};
use crate::token::TokenSlice;
use crate::vocabulary::Tag;
use crate::{Change, ItemType, ReviewReason, change};
pub use request::draft_request;

/// How many sentences from a request the rest of its bill can stand.
const BILL_SENTENCE_COUNT: usize = 6;
const CANCELLATION_SENTENCE_COUNT: usize = 3;
/// The label of the words that show a text to advertise a job.
const JOB_LABEL: &str = "job";

pub fn draft_deadline(
    document: &Document,
    audience: &AudienceReader,
    mention: &Mention,
    events: &[Draft],
) -> Option<Draft> {
    let is_example =
        document.get_words(mention.sentence)[0].is_any(&["for instance", "for example"]);
    if is_example
        || is_condition(document, mention)
        || is_paid_row(document, mention)
        || forbids_booking(document, mention)
        || is_job_advert(document, mention)
    {
        return None;
    }
    let request = read_deadline_request(document, mention);
    if is_event_detail(&request, mention, events) {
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

/// Whether the date ends a time that must stay free: "do not book a holiday before 24 June".
fn forbids_booking(document: &Document, mention: &Mention) -> bool {
    let lead = mention.get_lead(document);
    let verb = lead.iter().rposition(|token| token.has(Tag::ACTION));
    verb.is_some_and(|index| {
        let negation = lead.before(index, 1 + usize::from(lead.before(index, 1).is("to")));
        lead[index].is("book") && negation.has(Tag::NEGATION)
    })
}

/// Whether the date closes the applications for a job at the school.
fn is_job_advert(document: &Document, mention: &Mention) -> bool {
    let heading = document.sentences[mention.sentence].heading;
    let mut sources = document.list_preceding(mention.sentence, 1).chain(heading);
    mention.has(Tag::CLOSE | Tag::DUE)
        && sources.any(|index| {
            document
                .get_words(index)
                .iter()
                .any(|token| token.term.label == JOB_LABEL)
        })
}

/// Whether the date is when an amount was paid: "Deposit £20 paid 6/2".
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
            let other = &document.sentences[index];
            other.has(Tag::PAYMENT)
                || (other.has(Tag::AMOUNT) && other.has(Tag::DUE | Tag::COST | Tag::REQUEST))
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
    let follows_cancellation = || {
        document
            .list_preceding(mention.sentence, CANCELLATION_SENTENCE_COUNT)
            .any(|index| document.sentences[index].has(Tag::CANCEL))
    };
    let is_no_longer_due = || {
        words
            .windows(2)
            .any(|pair| pair[0].is("no longer") && pair[1].has(Tag::DUE))
    };
    is_negated && (is_no_longer_due() || follows_cancellation())
}
