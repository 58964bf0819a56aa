//! Recognises the dates that a letter gives without announcing anything.

use crate::calendar::{Basis, is_record};
use crate::document::Document;
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::{Case, Gap, Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many tokens before a date the quotation that holds it can open.
const MAX_QUOTATION_TOKEN_COUNT: usize = 40;
/// How many tokens before a quotation the word that says what it is can stand.
const QUOTATION_CUE_DISTANCE: usize = 10;
/// A reply in a chat starts with at most this many tokens of its sender's name.
const MAX_SENDER_TOKEN_COUNT: usize = 3;
/// From this amount, the sum that ends the row of an event is its takings and not its price.
const MIN_TAKINGS_PENCE: i32 = 50_000;

/// Whether the date of `mention`, which follows `preposition`, is no item.
pub(super) fn is_incidental(document: &Document, mention: &Mention, preposition: &Token) -> bool {
    let is_in_title = preposition.has(Tag::RANGE)
        && preposition.case == Case::Capitalised
        && !preposition.starts_line()
        && mention.date.basis == Basis::Weekday;
    // "Since 3 May is an INSET day" gives a reason.
    let is_reason = preposition.is("since") && document.tokens.at(mention.date_token + 1).is("is");
    let is_reference = preposition.is_any(&["since", "after", "dated", "as of", "following"])
        && !mention.has(Tag::REQUEST)
        && !is_reason;
    let sentence = &document.sentences[mention.sentence];
    let is_example = sentence.has(Tag::EXAMPLE_CUE)
        && (sentence.tokens.start..mention.date_token)
            .any(|index| document.tokens[index].has(Tag::EXAMPLE_CUE));
    let is_exception = preposition.is("except") && mention.date.basis == Basis::Weekday;
    let lead = mention.get_lead(document);
    is_in_title
        || is_reference
        || is_example
        || is_exception
        || is_record(&document.tokens[mention.clause.clone()], lead.len())
        || is_open_question(document, mention, preposition)
        || is_ordinary_day(document, mention)
        || is_normal_day(document, mention)
        || is_writer_absent(mention, lead)
        || is_decision_day(document, mention)
        || is_bill_line(document, mention)
        || is_receipt(document, mention, lead)
        || is_takings_row(document, mention)
        || is_empty_cell(document, mention)
        || is_in_quoted_schoolwork(document, mention)
}

/// Whether the sentence is a question that neither asks for something nor gets a "yes".
fn is_open_question(document: &Document, mention: &Mention, preposition: &Token) -> bool {
    let sentence = &document.sentences[mention.sentence];
    let is_diary_entry = sentence.role == Role::Row
        && mention.date_token == sentence.tokens.start
        && document.is_in_dated_list(mention.sentence);
    if !document.tokens[sentence.tokens.end - 1].is_symbol('?') || is_diary_entry {
        return false;
    }
    let is_proposal = sentence.has(Tag::REQUEST)
        || (preposition.has(Tag::BY) && mention.has(Tag::MODAL))
        || (mention.date.basis == Basis::Calendar && mention.has(Tag::TIME));
    let is_confirmed = mention.has(Tag::ANY_EVENT | Tag::KIT | Tag::PREPARE)
        && document
            .sentences
            .get(mention.sentence + 1)
            .is_some_and(|reply| {
                document.tokens[reply.tokens.clone()]
                    .iter()
                    .take(MAX_SENDER_TOKEN_COUNT + 1)
                    .any(|token| token.has(Tag::AFFIRMATION))
            });
    !is_proposal && !is_confirmed
}

/// "School is open as usual on Monday", unless that ends a closure.
fn is_ordinary_day(document: &Document, mention: &Mention) -> bool {
    !mention.has(Tag::EVENT | Tag::RETURN | Tag::TIME)
        && document.tokens[mention.clause.clone()]
            .windows(2)
            .any(|pair| pair[0].is("open") && pair[1].is_any(&["as usual", "as normal"]))
        && !document
            .list_preceding(mention.sentence, 1)
            .any(|index| document.sentences[index].has(Tag::SHUT | Tag::CLOSURE))
}

/// "Monday is a normal day".
fn is_normal_day(document: &Document, mention: &Mention) -> bool {
    let after_date = document
        .tokens
        .get(mention.date_token + 1..mention.clause.end);
    let mut rest = after_date.unwrap_or_default().iter().skip_while(|token| {
        token.is_punctuation() || token.has(Tag::CLAUSE_WORD | Tag::DETERMINER)
    });
    (!mention.has(Tag::EVENT) || document.tokens.at(mention.date_token + 1).is("is"))
        && rest.next().is_some_and(|token| {
            token.is_any(&["normal day", "ordinary day"])
                || (token.is_any(&["normal", "ordinary", "regular"])
                    && rest.next().is_some_and(|noun| noun.is("school day")))
        })
}

/// "I am at a conference on Monday". `lead` holds the words before the date.
fn is_writer_absent(mention: &Mention, lead: &[Token]) -> bool {
    let verb_end = match lead {
        [subject, ..] if subject.is("i'm") => 1,
        [subject, verb, ..] if subject.is("i") && verb.has(Tag::AUXILIARY) => 2,
        _ => return false,
    };
    lead.at(verb_end).is_any(&["at", "in", "away", "out"]) && !mention.has(Tag::TIME | Tag::ROOM)
}

/// "We will make a decision on Monday".
fn is_decision_day(document: &Document, mention: &Mention) -> bool {
    mention.has(Tag::MODAL)
        && !mention.has(Tag::REQUEST | Tag::SHUT | Tag::CLOSE | Tag::EVENT)
        && document.tokens[mention.clause.clone()]
            .iter()
            .any(|token| token.is("decision"))
}

/// "Sessions 1-30 May £120", "Received 3 May £20".
fn is_bill_line(document: &Document, mention: &Mention) -> bool {
    let words = &document.tokens[mention.clause.clone()];
    let is_billed_period = mention.date.end.is_some()
        && mention.has(Tag::WEAK_EVENT)
        && words[0].is_plural
        && words[words.len() - 1].has(Tag::AMOUNT);
    document.sentences[mention.sentence].role == Role::Row
        && !mention.has(Tag::EVENT | Tag::BY | Tag::DUE)
        && (is_billed_period || mention.tags.contains(Tag::SETTLED | Tag::AMOUNT))
}

/// "We have received £20 on 3 May", where 3 May is today. `lead` holds the words before the date.
fn is_receipt(document: &Document, mention: &Mention, lead: &[Token]) -> bool {
    mention.date.start == document.today
        && lead.collect_tags().contains(Tag::COMPLETED | Tag::AMOUNT)
        && !mention.has(Tag::MODAL | Tag::BY)
}

/// "Summer fair (6 June) £2,400": the sum is too large for a price, so the event is over.
fn is_takings_row(document: &Document, mention: &Mention) -> bool {
    let last = &document.tokens[mention.clause.end - 1];
    last.as_amount()
        .is_some_and(|pence| pence >= MIN_TAKINGS_PENCE)
        && document.sentences[mention.sentence].role != Role::Prose
        && mention.date.end.is_none()
        && mention.has(Tag::ANY_EVENT)
        && !mention.has(Tag::TRIP | Tag::OVERNIGHT | Tag::PAYMENT | Tag::BY | Tag::DUE | Tag::TIME)
}

/// "Mon 8 |", or a day number above the next date: a day of a calendar on which nothing happens.
fn is_empty_cell(document: &Document, mention: &Mention) -> bool {
    match document.get_words(mention.sentence) {
        [_, rule] => rule.is_symbol('|'),
        [day] => {
            let mut next = document.list_following(mention.sentence, 1);
            document.get_text(day).parse::<u8>().is_ok()
                && next.all(|index| document.get_words(index)[0].has(Tag::DATE | Tag::MONTH))
        }
        _ => false,
    }
}

/// Whether the date is inside a quotation from a child's diary entry or a maths question.
fn is_in_quoted_schoolwork(document: &Document, mention: &Mention) -> bool {
    if !document.tags.contains(Tag::QUOTATION_CUE) {
        return false;
    }
    let tokens = &document.tokens;
    let is_quotation_mark = |index: &usize| tokens[*index].is_symbol('"');
    let opening = (mention.date_token.saturating_sub(MAX_QUOTATION_TOKEN_COUNT)
        ..mention.date_token)
        .rev()
        .take_while(|&index| tokens[index + 1].gap < Gap::Paragraph)
        .find(is_quotation_mark)
        .filter(|&index| !tokens[index].is_attached() && tokens[index + 1].is_attached());
    opening.is_some_and(|index| {
        tokens[index.saturating_sub(QUOTATION_CUE_DISTANCE)..index]
            .iter()
            .any(|token| token.has(Tag::QUOTATION_CUE))
    })
}
