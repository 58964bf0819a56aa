//! Builds the drafts of deadlines, each tied to the event that it is for.

use crate::audience::{Addressees, AudienceReader, Subject};
use crate::detail::{amount, time};
use crate::document::Document;
use crate::draft::{Draft, Support, get_neighbours};
use crate::mention::Mention;
use crate::segment::Role;
use crate::title::{Request, find_event_phrase, find_topic, is_distinctive, read_request};
use crate::token::TokenSlice;
use crate::vocabulary::Tag;
use crate::{Change, ItemType, change};

const MAX_EVENT_SENTENCE_DISTANCE: usize = 14;

pub fn draft_deadline(
    document: &Document,
    audience: &AudienceReader,
    mention: &Mention,
    events: &[Draft],
) -> Option<Draft> {
    let request = read_request(document, mention.sentence, mention.clause.clone());
    let mut draft = draft_request(
        document,
        audience,
        &request,
        mention.sentence,
        mention.clause.clone(),
        events,
    )?;
    let words = &document.tokens[mention.clause.clone()];
    let is_waived = words.windows(2).any(|pair| {
        pair[0].has(Tag::NEGATION)
            && pair[0].has(Tag::MODAL)
            && pair[0].is_any(&["do not", "don't"])
            && !pair[1].is_any(&["miss", "leave"])
            || pair[0].is("no longer")
    });
    let is_former = mention
        .get_lead(document)
        .iter()
        .rev()
        .take(3)
        .any(|token| token.has(Tag::FORMER));
    draft.item_type = ItemType::Deadline;
    draft.date = Some(mention.date);
    draft.time = time::find_deadline_time(document, mention);
    draft.doubt =
        change::read_doubt(document, mention, &[]).filter(|_| !mention.has(Tag::CONDITION));
    draft.change = (is_waived
        && mention.has(Tag::PAYMENT | Tag::ACTION)
        && document
            .list_preceding(mention.sentence, 3)
            .any(|index| document.sentences[index].has(Tag::CANCEL))
        || is_former)
        .then_some(Change::Cancelled);
    Some(draft)
}

/// Drafts `request` as a to-do, with the title, amount and audience that its context gives.
pub fn draft_request(
    document: &Document,
    audience: &AudienceReader,
    request: &Request,
    sentence: usize,
    clause: std::ops::Range<usize>,
    events: &[Draft],
) -> Option<Draft> {
    let event = find_event(document, request, sentence, events);
    let words = &document.tokens[clause.clone()];
    let is_purchase = request.is_payment
        || matches!(request.verb, "Buy" | "Order" | "Book" | "Top up")
        || words.collect_tags().contains(Tag::BOOKING);
    let amount_pence = amount::find_own_amount(document, clause.clone()).or_else(|| {
        amount::find_nearby_amount(document, sentence, request.payment_stage)
            .filter(|_| is_purchase)
    });
    let topic = event.map(|event| event.name.clone()).or_else(|| {
        let own = find_event_phrase(words)
            .filter(|phrase| phrase.score >= 4)
            .map(|phrase| phrase.to_name(&document.text, words));
        own.or_else(|| find_topic(document, sentence)).or_else(|| {
            document
                .list_preceding(sentence, 4)
                .map(|index| document.get_words(index))
                .find_map(|words| {
                    Some(
                        find_event_phrase(words)
                            .filter(|phrase| phrase.score >= 5)?
                            .to_name(&document.text, words),
                    )
                })
        })
    });
    let name = request.to_name(amount_pence, topic.as_ref())?;
    let subject = Subject {
        sentence,
        clause: clause.clone(),
        name_source: sentence,
        tags: Tag::empty(),
    };
    let addressees = audience
        .read_own(&subject)
        .or_else(|| Some(combine_addressees(document, event?, events)))
        .unwrap_or_else(|| audience.read_context(&subject));
    let support = if request.is_clear()
        || words.collect_tags().intersects(Tag::DUE | Tag::CLOSE)
        || document.sentences[sentence].role == Role::Row
    {
        Support::Own
    } else {
        Support::Guess
    };
    Some(Draft {
        amount_pence,
        support,
        ..Draft::new(ItemType::Todo, name, sentence, clause, addressees)
    })
}

/// Returns the event that the request in `sentence` is for.
fn find_event<'a>(
    document: &Document,
    request: &Request,
    sentence: usize,
    events: &'a [Draft],
) -> Option<&'a Draft> {
    let words = document.get_words(sentence);
    let section = document.sentences[sentence].heading;
    let neighbours = get_neighbours(events, sentence);
    let is_newsletter = neighbours
        .iter()
        .filter(|event| {
            document.sentences[event.sentence].role == Role::Row && event.support == Support::Own
        })
        .count()
        > 2;
    let score = |(position, event): &(usize, &Draft)| {
        let shared_count = event.name.count_shared_words(&document.text, words);
        let is_same_section = document.sentences[event.sentence].heading == section
            || document.sentences[event.sentence].role == Role::Subject
            || !is_newsletter
                && section.is_some_and(|heading| {
                    document.get_words(heading).iter().all(|token| {
                        !is_distinctive(token)
                            || token.has(
                                Tag::PAYMENT | Tag::FORM | Tag::ACTION | Tag::PREPARE | Tag::KIT,
                            )
                            || token.is_any(&["ticket", "booking"])
                    })
                });
        let is_near = is_same_section
            && event.sentence.abs_diff(sentence) <= MAX_EVENT_SENTENCE_DISTANCE
            && !request.is_specific
            && !is_newsletter;
        let is_same_paragraph = document.share_paragraph(event.sentence, sentence);
        let rank = match () {
            () if event.name.tags.intersects(Tag::SCHOOL_CALENDAR) => 0,
            () if shared_count > 0 => 4 + 2 * shared_count + usize::from(is_same_paragraph),
            () if is_same_paragraph && event.sentence <= sentence => 4,
            () if is_near && event.sentence < sentence => 3,
            () if is_same_paragraph || (is_near && event.support != Support::Own) => 1,
            () => 0,
        };
        // In one paragraph the last event is meant; across paragraphs the first is the letter's topic.
        let order = if rank == 4 {
            *position
        } else {
            neighbours.len() - position
        };
        (rank, !event.addressees.children.is_empty(), order)
    };
    let best = neighbours
        .iter()
        .enumerate()
        .filter(|(_, event)| !event.is_cancelled() || neighbours.len() == 1)
        .max_by_key(score)?;
    (score(&best).0 > 0).then_some(best.1)
}

/// Returns the audience of every sitting of `event`.
fn combine_addressees(document: &Document, event: &Draft, events: &[Draft]) -> Addressees {
    let sittings = get_neighbours(events, event.sentence)
        .iter()
        .filter(|other| {
            other.name.text == event.name.text
                && (other.sentence == event.sentence
                    || [*other, event]
                        .iter()
                        .all(|sitting| document.sentences[sitting.sentence].role == Role::Row))
        });
    let children = sittings.fold(event.addressees.children, |children, other| {
        children | other.addressees.children
    });
    Addressees {
        children,
        ..event.addressees.clone()
    }
}
