//! Splits text into tokens in one pass. Recognition errors are repaired in the tokens' values, so
//! every span still points into the original text.

mod misread;
mod number;
mod phrase;
mod word;

use crate::token::{BULLET, Gap, Kind, Token};

pub use misread::{is_same_word, repair_word};

pub fn tokenize(text: &str) -> Vec<Token> {
    let mut tokens: Vec<Token> = Vec::with_capacity(text.len() / 4 + 2);
    let (mut offset, mut gap) = skip_space(text, 0, Gap::Paragraph);
    while offset < text.len() {
        if let Some(word) = word::scan_plain_word(text.as_bytes(), offset, gap) {
            tokens.push(word);
            (offset, gap) = skip_gap(text, word.end);
            continue;
        }
        let token = scan_token(text, offset, gap);
        tokens.push(token);
        (offset, gap) = skip_gap(text, token.end);
        if gap == Gap::None && word::is_lost_line_break(text, &token) {
            gap = Gap::Line;
        }
    }
    phrase::join_phrases(&mut tokens);
    tokens
}

/// Scans the token at `start`, which is before the end of `text`.
fn scan_token(text: &str, start: usize, gap: Gap) -> Token {
    let rest = &text[start..];
    let character = rest.chars().next().unwrap_or_default();
    if !character.is_ascii_digit() && !character.is_alphabetic() {
        let symbol = normalise_symbol(character);
        // A run of dashes, as in "3 May --- 7 May", is one dash.
        let length = if symbol == '-' {
            rest.find(|next| normalise_symbol(next) != '-')
                .unwrap_or(rest.len())
        } else {
            character.len_utf8()
        };
        return Token::new(Kind::Symbol(symbol), start..start + length, gap);
    }
    if matches!(character, '2'..='9')
        && let Some(token) = number::scan_number(text, start, gap)
    {
        return token;
    }
    if let Some(length) = misread::measure_misread_word(rest) {
        return word::scan_word_from(text, start, start + length, gap);
    }
    let starts_word = matches!(
        rest.as_bytes(),
        [
            b'a'..=b'z' | b'A'..=b'Z',
            b'a'..=b'z',
            b'a'..=b'z' | b' ',
            ..,
        ]
    ) && !number::is_misread_first(rest);
    if starts_word {
        word::scan_word(text, start, gap)
    } else if let Some(token) = number::scan_number(text, start, gap) {
        token
    } else if number::is_misread_pound_sign(text, start, gap) {
        Token::new(Kind::Symbol('£'), start..start + 1, gap)
    } else {
        word::scan_word(text, start, gap)
    }
}

/// Returns the offset and the gap of the token that follows one that ends at `end`.
#[inline(always)]
fn skip_gap(text: &str, end: usize) -> (usize, Gap) {
    match text.as_bytes()[end..] {
        [b' ', next, ..] if starts_token(next) => (end + 1, Gap::Space),
        [next, ..] if starts_token(next) => (end, Gap::None),
        [b'\n', next, ..] if starts_token(next) => (end + 1, Gap::Line),
        [b'\n', b'\n', next, ..] if starts_token(next) => (end + 2, Gap::Paragraph),
        _ => skip_space(text, end, Gap::None),
    }
}

/// Whether `byte` is a letter, a digit or common punctuation, none of which `skip_space` skips.
fn starts_token(byte: u8) -> bool {
    matches!(byte, b'+'..=b'z' | b'(' | b')') & !matches!(byte, b'>' | b'_')
}

/// Skips white space, quotation marks of replies and emphasis marks. Returns the next offset and its gap.
fn skip_space(text: &str, start: usize, mut gap: Gap) -> (usize, Gap) {
    for (index, character) in text[start..].char_indices() {
        let offset = start + index;
        gap = match character {
            '\n' if gap >= Gap::Line => Gap::Paragraph,
            '\n' => Gap::Line,
            '\u{c}' | '\u{2029}' => Gap::Paragraph,
            '\t' => gap.max(Gap::Wide),
            '>' if gap >= Gap::Line => gap,
            '*' if gap == Gap::None || !is_lone_asterisk(text, offset) => gap,
            '\r' | '_' | '\u{ad}' | '\u{200b}'..='\u{200f}' | '\u{fe0f}' | '\u{feff}' => gap,
            _ if !character.is_whitespace() => return (offset, gap),
            _ if gap == Gap::None => Gap::Space,
            _ => gap.max(Gap::Wide),
        };
    }
    (text.len(), gap)
}

/// Whether the asterisk at `offset` stands alone before a space, as a bullet does.
fn is_lone_asterisk(text: &str, offset: usize) -> bool {
    text[offset + 1..].starts_with(' ') && !text[..offset].ends_with('*')
}

fn normalise_symbol(character: char) -> char {
    match character {
        '‐'..='―' | '−' | '~' | '→' => '-',
        '‘' | '’' | '`' => '\'',
        '“' | '”' => '"',
        '…' => '.',
        '*' | '·' | '\u{2190}'.. => BULLET,
        _ => character,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn list_texts(text: &str) -> Vec<&str> {
        tokenize(text)
            .iter()
            .map(|token| &text[token.span()])
            .collect()
    }

    fn list_numbers(text: &str) -> Vec<u32> {
        tokenize(text)
            .iter()
            .filter_map(Token::as_number)
            .map(|number| number.value)
            .collect()
    }

    #[test]
    fn a_phrase_is_one_token_with_or_without_a_hyphen() {
        assert_eq!(
            list_texts("half-term, Half Term"),
            ["half-term", ",", "Half Term"]
        );
    }

    #[test]
    fn the_first_words_of_a_phrase_are_not_joined() {
        assert_eq!(list_texts("no later today"), ["no", "later", "today"]);
    }

    #[test]
    fn a_word_hyphenated_across_lines_is_one_word() {
        assert!(tokenize("Sep-\ntember")[0].is("september"));
    }

    #[test]
    fn letters_misread_in_numbers_are_digits() {
        assert_eq!(
            list_numbers("1Oth l5th 2l 2O26 1lam"),
            [10, 15, 21, 2026, 11]
        );
    }

    #[test]
    fn a_word_with_misread_letters_is_one_known_word() {
        for (text, expected) in [
            ("DISC0", "disco"),
            ("chi1d's", "child"),
            ("o'c1ock", "o'clock"),
        ] {
            let tokens = tokenize(text);
            assert!(tokens.len() == 1 && tokens[0].is(expected), "{text}");
        }
    }

    #[test]
    fn a_misread_superscript_is_an_ordinal() {
        for text in ["14\" May", "7'h May", "1s' May"] {
            assert!(tokenize(text)[0].as_number().unwrap().is_ordinal, "{text}");
        }
    }

    #[test]
    fn words_that_run_together_start_a_new_line() {
        let tokens = tokenize("cake saleMonday");
        assert!(tokens[2].is("monday") && tokens[2].starts_line());
    }

    #[test]
    fn a_known_name_with_an_inner_capital_stays_whole() {
        assert_eq!(list_texts("ParentPay McAteer"), ["ParentPay", "McAteer"]);
    }

    #[test]
    fn an_address_is_one_token_without_the_full_stop() {
        assert_eq!(
            list_texts("https://a.example/1/2."),
            ["https://a.example/1/2", "."]
        );
    }

    #[test]
    fn quotation_and_emphasis_marks_are_skipped() {
        assert_eq!(list_texts("> > *Disco*"), ["Disco"]);
    }
}
