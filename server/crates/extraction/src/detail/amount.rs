//! Chooses the amount to pay among the sums of money around an item.

use std::ops::Range;

use smallvec::SmallVec;

use crate::document::Document;
use crate::segment::Role;
use crate::title::Request;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const LOOKBACK_SENTENCE_COUNT: usize = 12;
const LOOKAHEAD_SENTENCE_COUNT: usize = 3;
const CUE_DISTANCE: usize = 4;
/// How many priced lines can stand between a price per child and the request to pay it.
const MAX_BREAKDOWN_LENGTH: usize = 5;
const SUPPLIER_DISTANCE: usize = 7;
const MAX_SLIP_SENTENCE_COUNT: usize = 6;
const MAX_PASSAGE_SENTENCE_COUNT: usize = 6;
const MAX_SMALL_CHANGE_PENCE: i32 = 500;
const MIN_GROUP_TOTAL_PENCE: i32 = 10_000;

/// Lists the indexes of the amounts in `words` that are not spending money, prizes or sums raised.
fn list_costs(words: &[Token]) -> impl Iterator<Item = usize> + Clone {
    let amounts = words
        .iter()
        .enumerate()
        .filter(|(_, token)| token.as_amount().is_some_and(|pence| pence > 0));
    amounts.map(|(index, _)| index).filter(|&index| {
        let is_same_part = |token: &&Token| {
            !token.has(Tag::AMOUNT)
                && !token.is_any_symbol(&[',', ';', '(', ')'])
                && !token.is_and()
        };
        let before = words[..index]
            .iter()
            .rev()
            .take(CUE_DISTANCE)
            .take_while(is_same_part);
        let after = words[index + 1..]
            .iter()
            .take(CUE_DISTANCE - 1)
            .take_while(is_same_part);
        !before.chain(after).any(|token| token.has(Tag::NOT_COST))
            && !is_former(words, index)
            && !is_group_total(words, index)
            && !is_in_price_range(words, index)
            && !words.at(index + 1).is_any(&["buy", "more", "extra"])
    })
}

/// Whether `words` state a sum that a family pays.
pub fn has_cost(words: &[Token]) -> bool {
    list_costs(words).next().is_some()
}

/// Whether the amount at `index` no longer holds or is taken off: "reduced from £16", "less £50".
fn is_former(words: &[Token], index: usize) -> bool {
    let previous = words.before(index, 1);
    previous.has(Tag::FORMER)
        || previous.is_any(&["was", "rrp", "less", "minus", "not"])
        || (previous.is("from") && words.before(index, 2).is_any(&["down", "reduced", "up"]))
}

/// Whether the amount at `index` is for the whole group: "the coach costs £400".
fn is_group_total(words: &[Token], index: usize) -> bool {
    let lead = words[..index]
        .iter()
        .rev()
        .take(SUPPLIER_DISTANCE)
        .take_while(|token| token.is_word());
    words[index]
        .as_amount()
        .is_some_and(|pence| pence >= MIN_GROUP_TOTAL_PENCE)
        && !is_per_child(words, index)
        && lead.into_iter().any(|token| token.has(Tag::SUPPLIER))
}

/// Whether the amount at `index` is an end of a range of prices: "packs start from £12", "from £12 to £40".
fn is_in_price_range(words: &[Token], index: usize) -> bool {
    let opens_range = |first: usize| {
        words.before(first, 1).is("between")
            || (words.before(first, 1).is("from")
                && !words
                    .before(first, 2)
                    .has(Tag::MOVE | Tag::NOTICE | Tag::PREPOSITION)
                && words
                    .at(first + 2)
                    .as_amount()
                    .is_none_or(|last| Some(last) > words[first].as_amount()))
    };
    opens_range(index) || (words.before(index, 2).has(Tag::AMOUNT) && opens_range(index - 2))
}

fn is_per_child(words: &[Token], index: usize) -> bool {
    words[index + 1..]
        .iter()
        .take(3)
        .take_while(|token| token.is_word())
        .any(|token| {
            token.is_any(&[
                "per child",
                "per pupil",
                "per student",
                "per head",
                "child",
                "children",
                "pupil",
            ])
        })
}

/// Whether the amount at `index` is the one that the school asks for: "we ask you for £9".
fn is_asked_for(words: &[Token], index: usize) -> bool {
    words[..index]
        .iter()
        .rev()
        .take(CUE_DISTANCE)
        .take_while(|token| token.is_word())
        .any(|token| token.is_any(&["ask", "asking", "we ask", "we would ask"]))
}

/// Whether the amount at `index` is for one of several occasions: "£4 per session", "£4 a week".
fn is_rate(words: &[Token], index: usize) -> bool {
    let (next, unit) = (words.at(index + 1), words.at(index + 2));
    next.is_any(&["a day", "per day", "each week"])
        || (next.is_any(&["a", "per", "each"])
            && unit.is_any(&["week", "session", "lesson", "time", "hour", "strip"]))
}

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

fn is_bracketed(words: &[Token], index: usize) -> bool {
    words[..index]
        .iter()
        .rev()
        .find(|token| token.is_any_symbol(&['(', ')']))
        .is_some_and(|token| token.is_symbol('('))
}

/// Returns the one cost that `words` state. Of several, the one per child or the one now owed counts.
fn choose_cost(words: &[Token]) -> Option<i32> {
    let mut costs: SmallVec<[usize; 4]> = list_costs(words).collect();
    if costs.iter().any(|&index| !is_rate(words, index)) {
        costs.retain(|index| !is_rate(words, *index));
    }
    if costs.len() <= 1 {
        return words[*costs.first()?].as_amount();
    }
    let mut unbracketed = costs.iter().filter(|&&index| !is_bracketed(words, index));
    if let (Some(&only), None) = (unbracketed.next(), unbracketed.next()) {
        return words[only].as_amount();
    }
    let is_chosen = |index: &usize| {
        let is_owed = words[index + 1..]
            .iter()
            .take(3)
            .take_while(|token| token.is_word())
            .any(|token| {
                token.has(Tag::DUE | Tag::DEBT) || token.is_any(&["remaining", "left", "in total"])
            });
        is_per_child(words, *index)
            || is_asked_for(words, *index)
            || is_owed
            || words.before(*index, 1).has(Tag::FINAL_SUM)
    };
    // "£16, or £4 for those on free school meals".
    let standard_price = match costs[..] {
        [first, second] if words.before(second, 1).is("or") && words.at(second + 1).is("for") => {
            Some(first)
        }
        _ => None,
    };
    words[costs.into_iter().find(is_chosen).or(standard_price)?].as_amount()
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
    list_costs(words)
        .filter(is_stage)
        .max_by_key(|&index| !is_bracketed(words, index))
        .and_then(|index| words[index].as_amount())
        .or_else(|| choose_cost(words))
}

/// Returns the price that the text around `sentence` gives. A deposit or a balance must be named with it,
/// and the search stops at the paragraph of `event_sentence`, the event that the payment is for.
pub fn find_nearby_amount(
    document: &Document,
    sentence: usize,
    request: &Request,
    event_sentence: Option<usize>,
) -> Option<i32> {
    let first_paragraph =
        event_sentence.map_or(0, |event| document.sentences[event.min(sentence)].paragraph);
    let preceding = document
        .list_preceding(sentence, LOOKBACK_SENTENCE_COUNT)
        .take_while(|&index| {
            document.sentences[index].paragraph >= first_paragraph
                || (document.sentences[index].role == Role::Prose
                    && !document.sentences[index].has(Tag::ON_THE_DAY | Tag::DATE))
                || document.sentences[index].role == Role::Row
                    && !document.sentences[index].has(Tag::DATE)
        });
    let following = document.list_following(sentence, LOOKAHEAD_SENTENCE_COUNT);
    let is_near = |index: &usize| document.share_paragraph(*index, sentence);
    let is_part = asks_for_part(document.get_words(sentence));
    let states_price = |index: &usize| {
        let (other, words) = (&document.sentences[*index], document.get_words(*index));
        let deadline_count = words
            .windows(2)
            .filter(|pair| pair[0].has(Tag::BY | Tag::DUE) && pair[1].has(Tag::DATE))
            .count();
        let is_other_payment =
            deadline_count > usize::from(*index == sentence) && document.has_future_date(*index);
        let is_right_stage = request
            .payment_stage
            .is_none_or(|stage| words.iter().any(|token| token.is(stage)));
        let is_rate = request.is_payment && list_costs(words).all(|cost| is_rate(words, cost));
        let is_whole_price = is_part
            && request.payment_stage.is_none()
            && !asks_for_part(words)
            && !other.has(Tag::DUE);
        let is_history = !other.has(Tag::DEBT)
            && (other.has(Tag::SETTLED)
                || (other.has(Tag::PAST) && !other.has(Tag::COST | Tag::DUE)));
        other.has(Tag::AMOUNT)
            && has_cost(words)
            && is_right_stage
            && !(is_other_payment || is_rate || is_whole_price || is_history)
    };
    let nearest = [sentence]
        .into_iter()
        .chain(preceding.clone().filter(is_near))
        .chain(following.filter(is_near))
        .chain(preceding);
    let mut priced = nearest.filter(states_price);
    let is_price = |index: &usize| {
        let other = &document.sentences[*index];
        other.has(Tag::COST) && (!other.has(Tag::ON_THE_DAY) || other.has(Tag::BOOKING))
    };
    let states_share = |index: &usize| {
        let words = document.get_words(*index);
        (document.sentences[*index].has(Tag::DEBT)
            || list_costs(words).any(|cost| is_asked_for(words, cost) || is_per_child(words, cost)))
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

/// Returns the sum that the reply slip below `sentence` states: "I have paid £14".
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
    clause: Range<usize>,
    passage: &[usize],
    name_tags: Tag,
) -> Option<i32> {
    let clause = &document.tokens[clause];
    let is_collected = |words: &&[Token]| {
        let tags = words.collect_tags();
        let is_advance_ticket = words.iter().any(|token| token.is("ticket"))
            && !words
                .iter()
                .any(|token| token.term.tags.contains(Tag::ON_THE_DAY | Tag::ADVERB));
        (tags | name_tags).contains(Tag::ON_THE_DAY)
            && !tags.intersects(Tag::PLATFORM | Tag::BY)
            && !is_advance_ticket
            || (name_tags.contains(Tag::PREPARATION | Tag::SCHOOL_WIDE)
                && !tags.intersects(Tag::BY))
    };
    let is_for_sale = |words: &&[Token]| {
        words
            .iter()
            .any(|token| token.is_any(&["on sale", "sell", "selling", "sold"]))
    };
    let nearby = passage
        .iter()
        .take(MAX_PASSAGE_SENTENCE_COUNT)
        .filter(|&&index| document.sentences[index].has(Tag::AMOUNT))
        .map(|&index| document.get_words(index))
        .filter(|words| !is_for_sale(words));
    let is_row_price = || {
        !clause
            .collect_tags()
            .intersects(Tag::CLAUSE_WORD | Tag::TRIP)
    };
    // Small change that has no deadline and no way to pay in advance comes on the day.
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
                    words
                        .collect_tags()
                        .intersects(Tag::COST | Tag::REQUEST | Tag::ACTION)
                })
                .chain([clause])
                .find_map(choose_cost)
                .filter(|pence| *pence <= MAX_SMALL_CHANGE_PENCE && !is_paid_in_advance())
        })
}
