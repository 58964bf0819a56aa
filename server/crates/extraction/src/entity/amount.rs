//! Parses sums of money: "£1,195", "£9.50", "50p", "5 pounds".

use super::Parsed;
use crate::token::{Case, Gap, Token, TokenSlice};

/// Returns the amount in pence.
pub fn parse_amount(tokens: &[Token], start: usize) -> Parsed<i32> {
    let has_sign = tokens[start].is_symbol('£') || tokens[start].is("gbp");
    let mut index = start + usize::from(has_sign);
    let mut whole = i32::try_from(tokens.at(index).as_number()?.value).ok()?;
    index += 1;
    while let Some(thousands) = parse_digits_after(tokens, index, ',', 3) {
        whole = whole.checked_mul(1000)?.checked_add(thousands)?;
        index += 2;
    }
    let fraction = parse_digits_after(tokens, index, '.', 2)
        .or_else(|| parse_digits_after(tokens, index, '.', 1).map(|tenths| tenths * 10))
        .or_else(|| parse_digits_after(tokens, index, ',', 2));
    index += if fraction.is_some() { 2 } else { 0 };
    let unit = tokens.at(index);
    let is_pence_unit =
        (unit.is("p") && unit.is_attached() && (unit.case == Case::Lower || whole > 13))
            || unit.is("pence");
    let is_pound_unit = unit.is_any(&["pound", "quid"]) && unit.gap <= Gap::Space;
    if has_sign || is_pound_unit {
        let pence = whole.checked_mul(100)?.checked_add(fraction.unwrap_or(0))?;
        Some((pence, index + usize::from(is_pence_unit || is_pound_unit)))
    } else {
        (is_pence_unit && fraction.is_none()).then_some((whole, index + 1))
    }
}

fn parse_digits_after(
    tokens: &[Token],
    index: usize,
    separator: char,
    digit_count: u8,
) -> Option<i32> {
    let number = tokens.at(index + 1).as_number()?;
    let is_joined = tokens[index].is_symbol(separator)
        && tokens[index].is_attached()
        && tokens[index + 1].is_attached();
    (is_joined && number.digit_count == digit_count).then_some(number.value as i32)
}
