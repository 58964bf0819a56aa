//! Scans words and addresses, and looks words up in the vocabulary.

use std::ops::{Range, RangeInclusive};

use wide::u8x16;

use super::misread::measure_misread_word;
use super::repair_word;
use crate::token::{Case, Gap, Kind, Token};
use crate::vocabulary::{Tag, Term, VOCABULARY, WordKey};

/// No vocabulary word is longer, in bytes.
const MAX_WORD_LENGTH: usize = 24;
/// How far past a word to look for the sign of an address, in bytes.
const ADDRESS_LOOKAHEAD: usize = 64;
const ADDRESS_SIGNS: [&str; 8] = ["://", "@", "www.", ".org", ".com", ".uk", ".net", ".ly/"];
const DATE_OR_TIME_END: Tag = Tag::MERIDIEM
    .union(Tag::PERIOD)
    .union(Tag::DAY_PART)
    .union(Tag::WEEKDAY)
    .union(Tag::MONTH);

static ADVERB_TERM: Term = Term::new("", Tag::ADVERB);
static LINK_TERM: Term = Term::new("", Tag::LINK);

/// Scans the common case quickly: ASCII letters, lower case after the first, then a space or punctuation.
#[inline(always)]
pub fn scan_plain_word(bytes: &[u8], start: usize, gap: Gap) -> Option<Token> {
    let first = bytes[start];
    if !first.is_ascii_alphabetic() {
        return None;
    }
    let window = read_window(&bytes[start..]);
    // Bit 0 is the first letter, which can be a capital.
    let length = (match_bytes(window, b'a'..=b'z') | 1).trailing_ones() as usize;
    let is_whole = *window.get(length)? == b' ' || ends_plain_word(&window[length..]);
    if !is_whole {
        return None;
    }
    let key = WordKey::from_letters(&window, length);
    let found = VOCABULARY.find_term(key);
    // Text recognition confuses I with l and m with "rn", which `scan_word` and `scan_number` repair.
    let has_rn = || {
        let pair_ends = (match_bytes(window, b'r'..=b'r') << 1) & match_bytes(window, b'n'..=b'n');
        (pair_ends.trailing_zeros() as usize) < length
    };
    if found.is_none() && (matches!(first, b'I' | b'l') || has_rn()) {
        return None;
    }
    let case = match length {
        _ if first.is_ascii_lowercase() => Case::Lower,
        1 => Case::Upper,
        _ => Case::Capitalised,
    };
    let token = Token {
        case,
        is_plain: true,
        ..Token::new(Kind::Word, start..start + length, gap)
    };
    Some(describe_word(token, key, found))
}

/// Returns a mask whose bit `i` is set where `window[i]` is in `range`.
#[inline(always)]
fn match_bytes(window: [u8; WordKey::CAPACITY], range: RangeInclusive<u8>) -> u32 {
    let bytes = u8x16::from_array(window);
    let (low, high) = (u8x16::splat(*range.start()), u8x16::splat(*range.end()));
    bytes.max(low).min(high).simd_eq(bytes).to_bitmask()
}

/// Whether `rest` starts with a sign that continues neither an address nor a word that was wrapped.
#[inline(always)]
fn ends_plain_word(rest: &[u8]) -> bool {
    match rest {
        [
            b',' | b'\n' | b'\r' | b'\t' | b'(' | b')' | b'!' | b'?' | b';' | b'/' | b'"',
            ..,
        ] => true,
        [b'.' | b':', next, ..] => !matches!(next, b'a'..=b'z' | b'/'),
        [b'-', next, ..] => !matches!(next, b'\n' | b'\r'),
        _ => false,
    }
}

/// Returns the first bytes of `bytes`, padded with spaces.
#[inline(always)]
fn read_window(bytes: &[u8]) -> [u8; WordKey::CAPACITY] {
    bytes.first_chunk().copied().unwrap_or_else(|| {
        let mut window = [b' '; WordKey::CAPACITY];
        window[..bytes.len()].copy_from_slice(bytes);
        window
    })
}

/// Scans any word or address.
pub fn scan_word(text: &str, start: usize, gap: Gap) -> Token {
    scan_word_from(text, start, start, gap)
}

/// Scans the word at `start`, which is known to reach the offset `known_end`.
pub fn scan_word_from(text: &str, start: usize, known_end: usize, gap: Gap) -> Token {
    let end = find_word_end(text, start, known_end);
    if let Some(end) = find_address_end(text, start, end) {
        return Token {
            term: &LINK_TERM,
            ..Token::new(Kind::Link, start..end, gap)
        };
    }
    let mut token = build_word_token(text, start..end, gap);
    if !token.term.is_known()
        && let Some(length) = find_join(&text[start..end])
    {
        token = build_word_token(text, start..start + length, gap);
    }
    if let Some(rest) = text[token.end..]
        .strip_prefix(['\'', '’'])
        .filter(|_| text[..token.end].ends_with(['s', 'S']))
    {
        token.end = text.len() - rest.len();
        token.is_possessive = true;
    }
    token
}

/// Whether a line break is missing after `token`, as in "saleMonday" and "96%Year".
pub fn is_lost_line_break(text: &str, token: &Token) -> bool {
    let [b'A'..=b'Z', second, ..] = text.as_bytes()[token.end..] else {
        return false;
    };
    match token.kind {
        Kind::Word => !token.has(Tag::WEEKDAY),
        _ if !second.is_ascii_lowercase() => false,
        Kind::Number(number) => number.digit_count == 4,
        Kind::Symbol(symbol) => matches!(symbol, '%' | ')'),
        _ => false,
    }
}

fn find_word_end(text: &str, start: usize, known_end: usize) -> usize {
    let mut end = known_end;
    // The bound keeps the scan linear where many words run together.
    while end - start < 4 * MAX_WORD_LENGTH {
        end += text.as_bytes()[end..]
            .iter()
            .take(MAX_WORD_LENGTH)
            .take_while(|byte| byte.is_ascii_alphabetic())
            .count();
        let mut characters = text[end..].chars();
        end += match (characters.next(), characters.as_str()) {
            (Some(' ') | None, _) => break,
            (Some(letter), _) if letter.is_alphabetic() => letter.len_utf8(),
            (Some(mark @ ('\'' | '’' | '\u{ad}')), rest)
                if rest.starts_with(char::is_alphabetic) =>
            {
                mark.len_utf8() + measure_misread_word(rest).unwrap_or(0)
            }
            (Some('-'), rest) => match measure_wrapped_line_break(rest) {
                Some(length) => 1 + length,
                None => break,
            },
            _ => break,
        };
    }
    end
}

fn measure_wrapped_line_break(rest: &str) -> Option<usize> {
    let next_line = rest
        .strip_prefix('\n')
        .or_else(|| rest.strip_prefix("\r\n"))?;
    next_line
        .starts_with(char::is_lowercase)
        .then_some(rest.len() - next_line.len())
}

fn find_address_end(text: &str, start: usize, word_end: usize) -> Option<usize> {
    let [b'.' | b':' | b'@', b'a'..=b'z' | b'/', ..] = text.as_bytes()[word_end..] else {
        return None;
    };
    let head = &text[start..text.floor_char_boundary(word_end + ADDRESS_LOOKAHEAD)];
    let head = head.split(char::is_whitespace).next()?;
    if !ADDRESS_SIGNS.iter().any(|sign| head.contains(sign)) {
        return None;
    }
    let address = text[start..]
        .split(|character: char| character.is_whitespace() || character == '>')
        .next()?;
    Some(
        start
            + address
                .trim_end_matches(['.', ',', ')', '!', '?', ';'])
                .len(),
    )
}

/// Returns the length of the first of two words that run together.
fn find_join(word: &str) -> Option<usize> {
    let bytes = word.as_bytes();
    let starts_word = |index: &usize| match bytes[index - 1..] {
        // The "Ts" of "SATsFriday" is not a word.
        [b'A'..=b'Z', b'A'..=b'Z', b's', ..] => false,
        [b'A'..=b'Z' | b'a'..=b'z', b'A'..=b'Z', b'a'..=b'z', ..] => true,
        // "pmPTA" and the "MondayY" of "MondayY11", but not "MenACWY".
        [b'a'..=b'z', b'A'..=b'Z', ..] => VOCABULARY
            .find_term(WordKey::from_bytes(word[..*index].bytes()))
            .is_some_and(|(term, _)| term.tags.intersects(DATE_OR_TIME_END)),
        _ => false,
    };
    (2..bytes.len())
        .find(starts_word)
        .filter(|&index| !matches!(&word[..index], "Mc" | "Mac"))
}

fn build_word_token(text: &str, span: Range<usize>, gap: Gap) -> Token {
    let word = repair_word(&text[span.clone()]);
    let mut token = Token {
        case: detect_case(&word),
        ..Token::new(Kind::Word, span, gap)
    };
    let letters = word
        .chars()
        .filter(|character| !matches!(character, '-' | '\n' | '\r' | '\u{ad}'));
    let key = WordKey::from_bytes(letters.map(|character| {
        if character == '’' {
            b'\''
        } else {
            u8::try_from(character).unwrap_or(b'?')
        }
    }));
    let mut found = VOCABULARY.find_term(key);
    if let (None, Some(stem)) = (found, key.strip_suffix("'s")) {
        token.is_possessive = true;
        found = VOCABULARY.find_term(stem);
    }
    describe_word(token, key, found)
}

/// Gives `token` the term that was `found` for `key`, and what the word's ending says of it.
#[inline(always)]
fn describe_word(mut token: Token, key: WordKey, found: Option<(&'static Term, bool)>) -> Token {
    let length = token.end - token.start;
    let is_lower_case = token.case == Case::Lower;
    // `&` has no branch, which the processor would mispredict for most words.
    let is_inflected = |suffix: &str, min_length: usize| {
        key.ends_with(suffix) & is_lower_case & (length >= min_length)
    };
    token.is_past_form = is_inflected("ed", 5) & !is_inflected("eed", 6);
    token.is_ing_form = is_inflected("ing", 6);
    match found {
        Some((term, is_plural)) => (token.term, token.is_plural) = (term, is_plural),
        None if is_inflected("ly", 6) => token.term = &ADVERB_TERM,
        None => {}
    }
    token
}

fn detect_case(word: &str) -> Case {
    if !word.starts_with(char::is_uppercase) {
        Case::Lower
    } else if word.contains(char::is_lowercase) {
        Case::Capitalised
    } else {
        Case::Upper
    }
}
