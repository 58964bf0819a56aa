//! Scans words and addresses, and looks words up in the vocabulary.

use crate::token::{Case, Gap, Kind, Token};
use crate::vocabulary::{Tag, Term, find_term};

/// No vocabulary word is longer, in bytes.
const MAX_WORD_LENGTH: usize = 24;
/// How far past a word to look for the sign of an address, in bytes.
const ADDRESS_LOOKAHEAD: usize = 64;
const ADDRESS_SIGNS: [&str; 8] = ["://", "@", "www.", ".org", ".com", ".uk", ".net", ".ly/"];

static ADVERB_TERM: Term = Term::new("", Tag::ADVERB);
static LINK_TERM: Term = Term::new("", Tag::LINK);

pub fn scan_word(text: &str, start: usize, gap: Gap) -> Token {
    let end = find_word_end(text, start);
    if let Some(end) = find_address_end(text, start, end) {
        return Token {
            term: &LINK_TERM,
            ..Token::new(Kind::Link, start..end, gap)
        };
    }
    let mut token = look_up_word(text, start, end, gap);
    if token.term.text.is_empty()
        && let Some(length) = find_join(&text[start..end])
    {
        token = look_up_word(text, start, start + length, gap);
    }
    if text[..token.end].ends_with(['s', 'S']) && text[token.end..].starts_with(['\'', '’']) {
        token.end += text[token.end..].chars().next().map_or(0, char::len_utf8);
        token.is_possessive = true;
    }
    token
}

/// Whether a line break is missing after `token`, as in "saleMonday" and "96%Year".
pub fn is_lost_line_break(text: &str, token: &Token) -> bool {
    let [b'A'..=b'Z', b'a'..=b'z', ..] = text.as_bytes()[token.end..] else {
        return false;
    };
    match token.kind {
        Kind::Word => !token.has(Tag::WEEKDAY),
        Kind::Number(number) => number.digit_count == 4,
        Kind::Symbol(symbol) => matches!(symbol, '%' | ')'),
        _ => false,
    }
}

fn find_word_end(text: &str, start: usize) -> usize {
    let mut end = start + usize::from(text.as_bytes()[start] == b'0');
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
                mark.len_utf8()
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
        _ => false,
    };
    (2..bytes.len())
        .find(starts_word)
        .filter(|&index| !matches!(&word[..index], "Mc" | "Mac"))
}

fn look_up_word(text: &str, start: usize, end: usize, gap: Gap) -> Token {
    let word = &text[start..end];
    let mut token = Token {
        case: detect_case(word),
        ..Token::new(Kind::Word, start..end, gap)
    };
    let mut buffer = [0; MAX_WORD_LENGTH];
    let mut length = 0;
    for character in word
        .chars()
        .filter(|character| !matches!(character, '-' | '\n' | '\r' | '\u{ad}'))
    {
        let Some(slot) = buffer.get_mut(length) else {
            return token;
        };
        *slot = match character {
            '’' => b'\'',
            // Text recognition reads "Oct" as "0ct" and "close" as "cIose".
            '0' => b'o',
            'I' if length > 0 && token.case != Case::Upper => b'l',
            _ => u8::try_from(character).unwrap_or(b'?').to_ascii_lowercase(),
        };
        length += 1;
    }
    if word.starts_with('l') && word[1..].starts_with(char::is_uppercase) {
        (buffer[0], token.case) = (b'i', Case::Upper);
    }
    let key = &buffer[..length];
    token.is_past_form =
        token.case == Case::Lower && length > 4 && key.ends_with(b"ed") && !key.ends_with(b"eed");
    token.is_ing_form = token.case == Case::Lower && length > 5 && key.ends_with(b"ing");
    let mut found = find_term(key);
    if found.is_none()
        && matches!(
            word.as_bytes(),
            [b'I', b'a' | b'e' | b'i' | b'o' | b'u', _, _, ..]
        )
    {
        found = find_term(&[b"l", &key[1..]].concat());
        token.case = if found.is_some() {
            Case::Lower
        } else {
            token.case
        };
    }
    if let (None, Some(owner)) = (found, key.strip_suffix(b"'s")) {
        token.is_possessive = true;
        found = find_term(owner);
    }
    if let Some((term, is_plural)) = found {
        token.term = term;
        token.is_plural = is_plural;
    } else if token.case == Case::Lower && length > 5 && key.ends_with(b"ly") {
        token.term = &ADVERB_TERM;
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
