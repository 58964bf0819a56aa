//! Chooses the amount to pay among those in the sentences around an item.

mod cost;

use std::ops::Range;

use crate::document::Document;
use crate::mention::Mention;
use crate::segment::Role;
use crate::title::{Request, is_bracketed};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;
pub use cost::has_cost;
use cost::{choose_cost, is_rate, is_share, list_costs};

const LOOKBACK_SENTENCE_COUNT: usize = 12;
const LOOKAHEAD_SENTENCE_COUNT: usize = 3;
/// How many priced lines can stand between a price per child and the request to pay it.
const MAX_BREAKDOWN_LENGTH: usize = 5;
const MAX_SLIP_SENTENCE_COUNT: usize = 6;
const MAX_PASSAGE_SENTENCE_COUNT: usize = 6;
/// How many sentences above a request to pay its "Cost:" row can stand.
const MAX_COST_ROW_DISTANCE: usize = 64;
/// How many sentences of a notice with one date can state the amount to bring on that date.
const MAX_NOTICE_SENTENCE_COUNT: usize = 64;
/// How many sentences after the date of a dress-up day can state the amount to bring.
const MAX_SECTION_SENTENCE_COUNT: usize = 12;
const MAX_CASH_PENCE: i32 = 500;
const DRESS_UP_DAY: Tag = Tag::PREPARATION.union(Tag::SCHOOL_WIDE);

/// Whether `words` ask for a part of a price: "the rest", "the first payment", "what you still owe".
fn asks_for_part(words: &[Token]) -> bool {
    let is_part = |pair: &[Token]| {
        let is_numbered = pair[0].is_any(&[
            "first",
            "second",
            "third",
            "next",
            "final",
            "last",
            "remaining",
        ]) && pair[1].has(Tag::PAYMENT);
        is_numbered
            || (pair[0].is("the") && pair[1].is_any(&["rest", "remainder"]))
            || (pair[0].is("still") && pair[1].is_any(&["owe", "owing"]))
    };
    words.windows(2).any(is_part)
}

/// Returns the amount in `clause` itself.
pub fn find_own_amount(document: &Document, clause: Range<usize>) -> Option<i32> {
    let words = &document.tokens[clause];
    words.iter().find_map(Token::as_amount)?;
    let is_table_row = !words
        .collect_tags()
        .intersects(Tag::CLAUSE_WORD | Tag::CONJUNCTION)
        && words
            .windows(2)
            .any(|pair| pair[0].has(Tag::AMOUNT | Tag::DATE) && pair[1].has(Tag::AMOUNT));
    if is_table_row {
        return words.iter().find_map(Token::as_amount);
    }
    let is_stage = |index: &usize| {
        words[index.saturating_sub(3)..words.len().min(index + 3)]
            .collect_tags()
            .contains(Tag::PAYMENT_STAGE)
    };
    let is_due = |index: &usize| {
        let next = words[index + 1..]
            .iter()
            .find(|token| !token.is_symbol(',') && !token.has(Tag::AUXILIARY));
        next.is_some_and(|token| token.has(Tag::BY | Tag::DUE))
    };
    let stages = list_costs(words).filter(is_stage);
    list_costs(words)
        .find(is_due)
        .or_else(|| stages.max_by_key(|&index| !is_bracketed(words, index)))
        .and_then(|index| words[index].as_amount())
        .or_else(|| choose_cost(words))
        .or_else(|| choose_cost(words.split(|token| token.has(Tag::DATE)).next()?))
}

/// Returns the price that the text around `sentence` gives. A deposit or a balance must be named with it,
/// and the search stops at the paragraph of `event_sentence`, the event that the payment is for.
pub fn find_nearby_amount(
    document: &Document,
    sentence: usize,
    request: &Request,
    event_sentence: Option<usize>,
) -> Option<i32> {
    let is_part = asks_for_part(document.get_words(sentence));
    let mut priced = list_nearby_sentences(document, sentence, event_sentence).filter(|&index| {
        document.sentences[index].has(Tag::AMOUNT)
            && states_price(document, index, request, is_part)
            && !has_own_deadline(document, index, sentence)
    });
    let is_price = |index: &usize| {
        let other = &document.sentences[*index];
        !other.has(Tag::ON_THE_DAY) || other.has(Tag::BOOKING)
    };
    let states_share = |index: &usize| {
        let words = document.get_words(*index);
        (document.sentences[*index].has(Tag::DEBT)
            || list_costs(words).any(|cost| is_share(words, cost)))
            && is_price(index)
    };
    let index = priced
        .clone()
        .take(MAX_BREAKDOWN_LENGTH)
        .find(states_share)
        .or_else(|| priced.clone().take(MAX_BREAKDOWN_LENGTH).find(is_price))
        .or_else(|| {
            priced
                .next()
                .filter(|_| !request.is_specific || request.is_purchase())
        })?;
    choose_cost(document.get_words(index))
}

/// Lists `sentence`, the rest of its paragraph and then the earlier sentences about the event in `event_sentence`.
fn list_nearby_sentences(
    document: &Document,
    sentence: usize,
    event_sentence: Option<usize>,
) -> impl Iterator<Item = usize> + Clone {
    let first_paragraph =
        event_sentence.map_or(0, |event| document.sentences[event.min(sentence)].paragraph);
    let is_about_event = move |&index: &usize| {
        let other = &document.sentences[index];
        other.paragraph >= first_paragraph
            || (other.role == Role::Prose && !other.has(Tag::ON_THE_DAY | Tag::DATE))
            || (other.role == Role::Row && !other.has(Tag::DATE))
    };
    let preceding = document
        .list_preceding(sentence, LOOKBACK_SENTENCE_COUNT)
        .take_while(is_about_event);
    let following = document.list_following(sentence, LOOKAHEAD_SENTENCE_COUNT);
    let is_near = move |&index: &usize| document.share_paragraph(index, sentence);
    [sentence]
        .into_iter()
        .chain(preceding.clone().filter(is_near))
        .chain(following.filter(is_near))
        .chain(preceding)
        .chain(document.list_following(sentence, 1))
}

/// Whether `sentence` states a price that `request` can ask for. `is_part` is whether it asks for part of one.
fn states_price(document: &Document, sentence: usize, request: &Request, is_part: bool) -> bool {
    let (other, words) = (&document.sentences[sentence], document.get_words(sentence));
    let is_requested_stage = request
        .payment_stage
        .is_none_or(|stage| words.iter().any(|token| token.is(stage)));
    let is_whole_price =
        is_part && request.payment_stage.is_none() && !asks_for_part(words) && !other.has(Tag::DUE);
    let is_current = || {
        other.has(Tag::DEBT)
            || list_costs(words)
                .any(|cost| is_share(words, cost) || words.before(cost, 1).is_any(&["is", "are"]))
    };
    let is_settled = other.has(Tag::SETTLED) && !other.has(Tag::NEGATION);
    let is_past = is_settled || (other.has(Tag::PAST) && !other.has(Tag::COST | Tag::DUE));
    // A request to pay asks for no rate such as "£4 a week".
    let is_payable = |cost: usize| !(request.is_payment && is_rate(words, cost));
    is_requested_stage
        && !is_whole_price
        && list_costs(words).any(is_payable)
        && (!is_past || is_current())
}

/// Whether `sentence` has a deadline other than that of the request in `request_sentence`.
fn has_own_deadline(document: &Document, sentence: usize, request_sentence: usize) -> bool {
    let deadline_count = document
        .get_words(sentence)
        .windows(2)
        .filter(|pair| pair[0].has(Tag::BY | Tag::DUE) && pair[1].has(Tag::DATE))
        .count();
    deadline_count > usize::from(sentence == request_sentence) && document.has_future_date(sentence)
}

/// Returns the price in the only "Cost:" row above `sentence`, if its `request` can ask for it.
pub fn find_cost_row_amount(
    document: &Document,
    sentence: usize,
    request: &Request,
) -> Option<i32> {
    let mut rows = (sentence.saturating_sub(MAX_COST_ROW_DISTANCE)..sentence).filter(|&index| {
        let row = &document.sentences[index];
        row.role == Role::Row && row.has(Tag::AMOUNT) && document.get_words(index)[0].has(Tag::COST)
    });
    let row = rows.next().filter(|_| rows.next().is_none())?;
    let is_part = asks_for_part(document.get_words(sentence));
    choose_cost(document.get_words(row)).filter(|_| {
        states_price(document, row, request, is_part) && !has_own_deadline(document, row, sentence)
    })
}

/// Returns the amount that the reply slip below `sentence` states: "I have paid £14".
pub fn find_slip_amount(document: &Document, sentence: usize) -> Option<i32> {
    (sentence + 1..document.sentences.len())
        .take(MAX_SLIP_SENTENCE_COUNT)
        .filter(|&index| document.sentences[index].has(Tag::AMOUNT))
        .map(|index| document.get_words(index))
        .filter(|words| words.iter().any(|token| token.is("i")))
        .find_map(choose_cost)
}

/// Returns the money that a child brings on the day of an event.
pub fn find_amount_on_the_day(
    document: &Document,
    mention: &Mention,
    passage: &[usize],
    name_tags: Tag,
) -> Option<i32> {
    if !document.tags.contains(Tag::AMOUNT) {
        return None;
    }
    let clause = &document.tokens[mention.clause.clone()];
    let is_collected = |words: &&[Token]| is_collected_on_the_day(words, name_tags);
    let is_for_sale = |words: &&[Token]| {
        words
            .iter()
            .any(|token| token.is_any(&["on sale", "sell", "selling", "sold"]))
    };
    // Every sentence of a notice with one date is about that day.
    let notice_length = if name_tags.contains(DRESS_UP_DAY) && document.count_dates() == 1 {
        document.sentences.len().min(MAX_NOTICE_SENTENCE_COUNT)
    } else {
        0
    };
    let nearby = passage
        .iter()
        .copied()
        .take(MAX_PASSAGE_SENTENCE_COUNT)
        .chain(list_dress_up_sentences(document, mention, name_tags))
        .chain(0..notice_length)
        .filter(|&index| document.sentences[index].has(Tag::AMOUNT))
        .map(|index| document.get_words(index))
        .filter(|words| !is_for_sale(words));
    let is_row_price = || {
        !clause
            .collect_tags()
            .intersects(Tag::CLAUSE_WORD | Tag::TRIP)
    };
    // A small amount that has no deadline and no way to pay in advance comes on the day.
    let is_paid_in_advance = || {
        passage.iter().any(|&index| {
            document.sentences[index].has(Tag::BY | Tag::DUE | Tag::PLATFORM | Tag::BOOKING)
        })
    };
    choose_cost(clause)
        .filter(|_| is_row_price() || is_collected(&clause))
        .or_else(|| nearby.clone().filter(is_collected).find_map(choose_cost))
        .or_else(|| {
            nearby
                .filter(|words| {
                    let cues = Tag::COST | Tag::REQUEST | Tag::ACTION | Tag::PREPARE;
                    words[0].has(Tag::AMOUNT) || words.collect_tags().intersects(cues)
                })
                .chain([clause])
                .find_map(choose_cost)
                .filter(|pence| *pence <= MAX_CASH_PENCE && !is_paid_in_advance())
        })
}

/// Lists the sentences that ask for something on a dress-up day, past its subheadings and up to the next date.
fn list_dress_up_sentences(
    document: &Document,
    mention: &Mention,
    name_tags: Tag,
) -> impl Iterator<Item = usize> + Clone {
    let is_same_day = move |index: usize| {
        document
            .list_dates(index)
            .all(|date| date.start == mention.date.start || date.start <= document.today)
    };
    (mention.sentence + 1..document.sentences.len())
        .take(MAX_SECTION_SENTENCE_COUNT)
        .take_while(move |&index| name_tags.contains(DRESS_UP_DAY) && is_same_day(index))
        .filter(|&index| document.sentences[index].has(Tag::ON_THE_DAY))
}

/// Whether the amount in `words` is collected on the day of the event whose name has `name_tags`.
fn is_collected_on_the_day(words: &[Token], name_tags: Tag) -> bool {
    let tags = words.collect_tags();
    if tags.contains(Tag::BY | Tag::DATE) {
        return false;
    }
    let is_dress_up_day = name_tags.contains(DRESS_UP_DAY);
    let is_advance_ticket = || {
        words.iter().any(|token| token.is("ticket"))
            && !words
                .iter()
                .any(|token| token.term.tags.contains(Tag::ON_THE_DAY | Tag::ADVERB))
    };
    is_dress_up_day
        || ((tags | name_tags).contains(Tag::ON_THE_DAY)
            && !tags.intersects(Tag::PLATFORM)
            && !is_advance_ticket())
}
