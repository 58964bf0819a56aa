//! Tells what part each sum of money in a sentence plays.

use std::ops::Range;

use bookbag_extraction::find_amounts;
use serde::{Deserialize, Serialize};

use super::{keep_end, keep_start, list_surroundings};
use crate::language::{Cue, Cues, Word};

const ROLE_CUES: [Cue; 6] = [
    Cue::Debt,
    Cue::Spending,
    Cue::Deposit,
    Cue::Balance,
    Cue::Total,
    Cue::Takings,
];

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum AmountRole {
    Price,
    Total,
    Deposit,
    Balance,
    Spending,
    Debt,
}

#[derive(Debug, Clone)]
pub struct AmountMention {
    /// Zero where the sentence says that there is no charge, and `None` for a sum in another currency.
    pub pence: Option<i32>,
    pub role: AmountRole,
    pub offset: usize,
}

/// Returns the sums that a family may be asked for, without money raised or won, or a price that has been replaced.
pub fn read_amounts(text: &str, words: &[Word], cues: &Cues) -> Vec<AmountMention> {
    let mut found: Vec<_> = find_amounts(text)
        .into_iter()
        .map(|amount| (Some(amount.value), amount.span))
        .collect();
    found.extend(
        words
            .iter()
            .filter(|word| word.stem == "euro")
            .map(|word| (None, word.span.clone())),
    );
    found.extend(
        text.match_indices('€')
            .map(|(start, symbol)| (None, start..start + symbol.len())),
    );
    if found.is_empty() {
        found.extend(
            cues.list_spans(Cue::NoCharge)
                .take(1)
                .map(|span| (Some(0), span.clone())),
        );
    }
    found.sort_by_key(|(_, span)| span.start);

    let surroundings = list_surroundings(found.iter().map(|(_, span)| span), text);
    let mentions = found
        .iter()
        .zip(surroundings)
        .filter_map(|((pence, span), (before, after))| {
            let cue = cues
                .find_first(&ROLE_CUES, &keep_start(&after, " in ".len() + 1))
                .or_else(|| cues.find_first(&[Cue::Debt], &keep_start(&after, 25)))
                .or_else(|| find_leading_cue(cues, &before))
                .or_else(|| {
                    cues.find_last(&ROLE_CUES, &(0..span.start))
                        .filter(|_| &text[before.clone()] == " to ")
                })
                .or_else(|| {
                    cues.find_first(&[Cue::Spending], &keep_start(&after, 25))
                        .filter(|_| !text[after.clone()].starts_with([',', ';']))
                })
                .or_else(|| {
                    cues.find_first(&[Cue::Takings], &keep_start(&after, " book ".len() + 1))
                });
            let is_former = found.len() > 1
                && cues.has_within(Cue::Former, &keep_end(&before, "instead of ".len()))
                && cues.has(Cue::Changed);
            let role = match cue {
                _ if is_former => return None,
                Some(Cue::Takings) => return None,
                Some(Cue::Debt) => AmountRole::Debt,
                Some(Cue::Spending) => AmountRole::Spending,
                Some(Cue::Deposit) => AmountRole::Deposit,
                Some(Cue::Balance) => AmountRole::Balance,
                Some(Cue::Total) => AmountRole::Total,
                _ => AmountRole::Price,
            };
            Some(AmountMention {
                pence: *pence,
                role,
                offset: span.start,
            })
        });
    mentions.collect()
}

/// Returns the last role cue in `before`, unless a word for a price follows it: "the souvenir T-shirt costs".
fn find_leading_cue(cues: &Cues, before: &Range<usize>) -> Option<Cue> {
    let window = keep_end(before, 60);
    cues.find_last(&ROLE_CUES, &window).filter(|cue| {
        !matches!(cue, Cue::Spending | Cue::Takings)
            || cues.find_last(&[*cue, Cue::Pricing], &window) == Some(*cue)
    })
}

#[cfg(test)]
mod tests {
    use super::{AmountRole::*, *};
    use crate::language::split_words;

    fn list_roles(text: &str) -> Vec<AmountRole> {
        let words = split_words(text);
        read_amounts(text, &words, &Cues::find(&words))
            .iter()
            .map(|amount| amount.role)
            .collect()
    }

    #[test]
    fn tells_a_price_from_spending_money() {
        assert_eq!(
            list_roles("It costs £12 and they may bring £3 spending money."),
            [Price, Spending]
        );
    }

    #[test]
    fn money_raised_is_not_a_price() {
        assert_eq!(list_roles("The fair raised £612."), []);
    }
}
