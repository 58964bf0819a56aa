//! Tells the costs that a family pays from the other amounts of one sentence.

use smallvec::SmallVec;

use crate::title::is_bracketed;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many tokens before an amount can say what kind it is.
const CUE_DISTANCE: usize = 4;
/// The same limit for a cue that is a preposition, such as "up to".
const PREPOSITION_CUE_DISTANCE: usize = 2;
/// How many tokens before an amount can name the supplier that charges it.
const SUPPLIER_DISTANCE: usize = 7;
/// The label of the words that lead from a price to its parts.
const BREAKDOWN_LABEL: &str = "breakdown";
/// The label of the words that lead to a price that is charged elsewhere.
const COMPARISON_LABEL: &str = "comparison";
const MIN_GROUP_TOTAL_PENCE: i32 = 10_000;

/// Lists the indexes of the amounts in `words` that are not spending money, prizes or amounts raised.
pub(super) fn list_costs(words: &[Token]) -> impl Iterator<Item = usize> + Clone {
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
            .take_while(is_same_part)
            .enumerate()
            .filter(|(offset, token)| {
                *offset < PREPOSITION_CUE_DISTANCE || !token.has(Tag::PREPOSITION)
            })
            .map(|(_, token)| token);
        let after = words[index + 1..]
            .iter()
            .take(CUE_DISTANCE - 1)
            .take_while(is_same_part);
        !before.chain(after).any(|token| token.has(Tag::NOT_COST))
            && !is_former(words, index)
            && !is_paid_part(words, index)
            && !is_whole_of_part(words, index)
            && !is_group_total(words, index)
            && !is_in_price_range(words, index)
            && (!words.at(index + 1).is_any(&["buy", "more", "extra"])
                || words.at(index + 2).has(Tag::BY | Tag::DUE))
    })
}

/// Whether `words` state an amount that a family pays.
pub fn has_cost(words: &[Token]) -> bool {
    list_costs(words).next().is_some()
}

/// Whether the amount at `index` no longer holds or is taken off: "reduced from £16", "less £50".
fn is_former(words: &[Token], index: usize) -> bool {
    let previous = words.before(index, 1);
    let is_comparison = words[..index]
        .iter()
        .rfind(|token| {
            !token.has(Tag::DETERMINER | Tag::ADJECTIVE) && !token.is_any(&["about", "around"])
        })
        .is_some_and(|token| {
            token.has(Tag::FORMER) || token.is("than") || token.term.label == COMPARISON_LABEL
        });
    is_comparison
        || previous.is_any(&["was", "rrp", "less", "minus", "not"])
        || (previous.is("the") && words.before(index, 2).is("not"))
        || (previous.is("from") && words.before(index, 2).is_any(&["down", "reduced", "up"]))
}

/// Whether the amount at `index` is paid already, and a later one is not: "you have paid £10 and owe £27".
fn is_paid_part(words: &[Token], index: usize) -> bool {
    let mut lead = words[..index]
        .iter()
        .rev()
        .take(CUE_DISTANCE)
        .take_while(|token| token.is_word());
    lead.any(|token| token.is_any(&["paid", "already paid"]))
        && !words[..index]
            .iter()
            .any(|token| token.is("be") || token.has(Tag::NEGATION))
        && words[index + 1..].collect_tags().contains(Tag::AMOUNT)
}

/// Whether the amount at `index` is the price of which a part is named: the £90 of "£20 of the £90".
fn is_whole_of_part(words: &[Token], index: usize) -> bool {
    words.before(index, 2).is("of") && words.before(index, 3).has(Tag::AMOUNT)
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

/// Whether the amount at `index` is what is left to pay: "which leaves a contribution of £14".
fn is_remainder(words: &[Token], index: usize) -> bool {
    let lead = words[..index].iter().rev().take(CUE_DISTANCE + 1);
    lead.take_while(|token| token.is_word())
        .any(|token| token.is_any(&["leave", "leaving"]))
}

/// Whether the amount at `index` is one family's share of a cost.
pub(super) fn is_share(words: &[Token], index: usize) -> bool {
    is_remainder(words, index) || is_asked_for(words, index) || is_per_child(words, index)
}

/// Whether the amount at `index` is for one of several occasions: "£4 per session", "£4 a week".
pub(super) fn is_rate(words: &[Token], index: usize) -> bool {
    let (next, unit) = (words.at(index + 1), words.at(index + 2));
    next.is_any(&["a day", "per day", "each week"])
        || (next.is_any(&["a", "per", "each"])
            && unit.is_any(&["week", "session", "lesson", "time", "hour", "strip"]))
}

/// Whether the amount at `second` is only a part of the price at `first`, or an alternative:
/// "£26, made up of £18", "£16, or £4 for those on free school meals", "£3 each or 4 for £10".
fn qualifies_price(words: &[Token], first: usize, second: usize) -> bool {
    let is_concession = words.before(second, 1).is_any(&["or", "to"])
        && words.at(second + 1).is_any(&["for", "if", "with"]);
    let is_bulk_price = words.before(second, 1).is("for") && words.before(second, 3).is("or");
    is_concession
        || is_bulk_price
        || words[first..second]
            .iter()
            .any(|token| token.term.label == BREAKDOWN_LABEL)
}

/// Returns the one cost that `words` state. Of several, the one per child or the one now owed counts.
pub(super) fn choose_cost(words: &[Token]) -> Option<i32> {
    let mut costs: SmallVec<[usize; 4]> = list_costs(words).collect();
    if costs.iter().any(|&index| !is_rate(words, index)) {
        costs.retain(|index| !is_rate(words, *index));
    }
    if let [first, second, ..] = costs[..]
        && qualifies_price(words, first, second)
    {
        return words[first].as_amount();
    }
    if costs.len() <= 1 {
        return words[*costs.first()?].as_amount();
    }
    let mut unbracketed = costs.iter().filter(|&&index| !is_bracketed(words, index));
    if let (Some(&only), None) = (unbracketed.next(), unbracketed.next()) {
        return words[only].as_amount();
    }
    let is_final_sum = |index: &usize| {
        let is_owed = words[index + 1..]
            .iter()
            .take(3)
            .take_while(|token| token.is_word())
            .any(|token| {
                token.has(Tag::DUE | Tag::DEBT) || token.is_any(&["remaining", "left", "in total"])
            });
        is_owed
            || words.before(*index, 1).has(Tag::FINAL_SUM)
            || words.before(*index, 2).is("total")
    };
    let costs = costs.iter().copied();
    let index = costs
        .clone()
        .find(|&index| is_remainder(words, index))
        .or_else(|| costs.clone().find(|&index| is_share(words, index)))
        .or_else(|| costs.clone().find(is_final_sum))?;
    words[index].as_amount()
}
