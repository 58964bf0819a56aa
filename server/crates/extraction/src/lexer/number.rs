//! Scans numbers, and repairs the letters and marks that text recognition puts in them.

use crate::token::{Gap, Kind, Number, Token};

const MAX_DIGIT_COUNT: usize = 9;
const MAX_ORDINAL_DIGIT_COUNT: usize = 2;
const YEAR_DIGIT_COUNT: usize = 4;
const ORDINAL_SUFFIXES: [&str; 8] = ["th", "st", "nd", "rd", "ᵗʰ", "ˢᵗ", "ⁿᵈ", "ʳᵈ"];
/// What text recognition makes of a superscript suffix.
const MISREAD_SUFFIXES: [&str; 13] = [
    "'h", "’h", "\"h", "t'", "s'", "'t", "\"d", "'d", "\"", "”", "°", "™", "'",
];

fn read_digit(byte: u8) -> Option<u32> {
    match byte {
        b'0'..=b'9' => Some(u32::from(byte - b'0')),
        b'O' | b'o' => Some(0),
        b'l' | b'I' => Some(1),
        _ => None,
    }
}

fn strip_word<'a>(text: &'a str, word: &str) -> Option<&'a str> {
    let (head, rest) = text.split_at_checked(word.len())?;
    (head.eq_ignore_ascii_case(word) && !rest.starts_with(char::is_lowercase)).then_some(rest)
}

/// Strips the first of the lower-case `words` that `text` starts with.
#[inline(always)]
fn strip_any_word<'a>(text: &'a str, words: &[&str]) -> Option<&'a str> {
    let initial = text.as_bytes().first()?.to_ascii_lowercase();
    words
        .iter()
        .filter(|word| word.as_bytes()[0] == initial)
        .find_map(|word| strip_word(text, word))
}

/// Whether a number can end before `rest`.
pub fn is_number_end(rest: &str) -> bool {
    !rest.starts_with(|character: char| character.is_alphabetic() || character == '\'')
        || strip_any_word(rest, &ORDINAL_SUFFIXES).is_some()
        || strip_any_word(rest, &["am", "pm", "arn", "prn", "p", "'h"]).is_some()
}

/// Whether `text` starts with "1st" read as letters.
pub fn is_misread_first(text: &str) -> bool {
    matches!(text.as_bytes(), [b'I' | b'l', b's', b't', b' ', ..])
}

/// Returns the length of the digits at the start of `text`, misread ones included.
fn measure_digits(text: &str) -> usize {
    let bytes = text.as_bytes();
    let count_leading = |is_digit: fn(&u8) -> bool| {
        let head = bytes.iter().take(MAX_DIGIT_COUNT);
        head.take_while(|byte| is_digit(byte)).count()
    };
    let plain_length = count_leading(u8::is_ascii_digit);
    if bytes
        .get(plain_length)
        .copied()
        .and_then(read_digit)
        .is_none()
    {
        return plain_length;
    }
    let length = count_leading(|byte| read_digit(*byte).is_some());
    if bytes[..length].iter().any(u8::is_ascii_digit) && is_number_end(&text[length..]) {
        length
    } else if is_misread_first(text) {
        1
    } else {
        plain_length
    }
}

/// Whether the digits at `start` are a year that runs into a time: "20275.30pm".
fn is_year_before_time(text: &str, start: usize) -> bool {
    let rest = text[start..].trim_start_matches(|character: char| character.is_ascii_digit());
    let ends_hour = matches!(
        rest.as_bytes(),
        [b'.' | b':', b'0'..=b'5', b'0'..=b'9', ..] | [b'a' | b'p', b'm', ..]
    );
    text[start..].starts_with("20") && text[..start].ends_with([' ', '/']) && ends_hour
}

pub fn scan_number(text: &str, start: usize, gap: Gap) -> Option<Token> {
    let is_misread_minutes = matches!(
        text.as_bytes()[start.saturating_sub(2)..],
        [b'0'..=b'9', b'.' | b':', b'O', b'O', ..]
    ) && start >= 2;
    let digit_count = if is_misread_minutes {
        2
    } else {
        match measure_digits(&text[start..]) {
            5 | 6 if is_year_before_time(text, start) => YEAR_DIGIT_COUNT,
            digit_count => digit_count,
        }
    };
    if digit_count == 0 {
        return None;
    }
    let (digits, rest) = text[start..].split_at(digit_count);
    let value = digits
        .bytes()
        .filter_map(read_digit)
        .fold(0, |value, digit| value * 10 + digit);
    let after_suffix = (digit_count <= MAX_ORDINAL_DIGIT_COUNT)
        .then(|| strip_attached_suffix(rest).or_else(|| strip_detached_suffix(rest)))
        .flatten();
    let number = Number {
        value,
        digit_count: digit_count as u8,
        is_ordinal: after_suffix.is_some(),
    };
    let end = text.len() - after_suffix.unwrap_or(rest).len();
    Some(Token::new(Kind::Number(number), start..end, gap))
}

/// Strips the suffix of "14th", or what text recognition made of it.
fn strip_attached_suffix(rest: &str) -> Option<&str> {
    let can_start_suffix = |character: char| {
        character.is_alphabetic() || !character.is_ascii() || matches!(character, '\'' | '"')
    };
    if !rest.starts_with(can_start_suffix) {
        return None;
    }
    strip_any_word(rest, &ORDINAL_SUFFIXES)
        .or_else(|| strip_any_word(rest, &MISREAD_SUFFIXES))
        .or_else(|| strip_suffix_before_word(rest))
}

/// Strips the suffix of "14 th", which is how a PDF's superscript often comes out.
fn strip_detached_suffix(rest: &str) -> Option<&str> {
    let word = rest.strip_prefix([' ', '\n'])?;
    strip_any_word(word, &ORDINAL_SUFFIXES).filter(|_| word.starts_with(char::is_lowercase))
}

/// Strips the suffix of "14thof" and "14thnovember".
fn strip_suffix_before_word(rest: &str) -> Option<&str> {
    rest.strip_prefix("th")
}

/// Whether the letter at `offset` is a pound sign that was read as "E" or "f".
pub fn is_misread_pound_sign(text: &str, offset: usize, gap: Gap) -> bool {
    let starts_word = gap != Gap::None || text[..offset].ends_with('(');
    let Some(rest) = text[offset..]
        .strip_prefix(['E', 'f'])
        .filter(|_| starts_word)
    else {
        return false;
    };
    let digit_count = measure_digits(rest);
    let is_postcode = matches!(
        rest.as_bytes()[digit_count..],
        [b' ', b'0'..=b'9', b'A'..=b'Z', ..]
    );
    digit_count > 0 && is_number_end(&rest[digit_count..]) && !is_postcode
}
