//! Repairs the words in which text recognition confused 0 with O, 1 with I and l, or "rn" with m.

use std::borrow::Cow;

use super::number::is_number_end;
use crate::vocabulary::{Tag, Term, VOCABULARY, WordKey};

/// A longer run of letters and digits is a code, and no vocabulary word is this long.
const MAX_MISREAD_LENGTH: usize = WordKey::CAPACITY - 1;
/// A shorter run of letters and digits is a group or a code unless it repairs to a known word.
const MIN_UNKNOWN_WORD_LENGTH: usize = 5;
/// A shorter word with "rn" is often right as it stands: "burn", "corn".
const MIN_RN_WORD_LENGTH: usize = 5;
/// A word with one of these tags takes a number: "Year1", "at10am", "May1st".
const NUMBER_LEAD: Tag = Tag::NUMBERED_COHORT
    .union(Tag::CLASS_WORD)
    .union(Tag::MONTH)
    .union(Tag::WEEKDAY)
    .union(Tag::TIME_CUE)
    .union(Tag::DATE_CUE);

/// Returns `word` as it was printed: "DISCO" for "DISC0", "please" for "pIease".
pub fn repair_word(word: &str) -> Cow<'_, str> {
    if !may_be_misread(word) || find_word(word).is_some() {
        return Cow::Borrowed(word);
    }
    let is_capitals = is_in_capitals(word);
    let [likely_letter, other_letter] = if is_capitals { ['I', 'L'] } else { ['l', 'i'] };
    let likely = respell(word, is_capitals, likely_letter);
    if find_word(&likely).is_some() {
        return Cow::Owned(likely);
    }
    let alternatives = [
        Some(respell(word, is_capitals, other_letter)),
        word.strip_prefix('l').map(|rest| format!("I{rest}")),
        word.strip_prefix('I').map(|rest| format!("l{rest}")),
        (word.len() >= MIN_RN_WORD_LENGTH).then(|| likely.replace("rn", "m")),
    ];
    let mut alternatives = alternatives.into_iter().flatten();
    match alternatives.find(|alternative| find_word(alternative).is_some()) {
        Some(known) => Cow::Owned(known),
        None if word.contains(['0', '1']) => Cow::Owned(likely),
        None => Cow::Borrowed(word),
    }
}

/// Returns the length of the word at the start of `text`, where it has digits in place of letters.
pub fn measure_misread_word(text: &str) -> Option<usize> {
    let length = text
        .bytes()
        .take(MAX_MISREAD_LENGTH + 1)
        .take_while(u8::is_ascii_alphanumeric)
        .count();
    let bytes = &text.as_bytes()[..length];
    if !(3..=MAX_MISREAD_LENGTH).contains(&length)
        || bytes.iter().any(|byte| matches!(byte, b'2'..=b'9'))
    {
        return None;
    }
    let head_length = bytes.iter().position(u8::is_ascii_digit)?;
    let word = &text[..length];
    let (head, rest) = word.split_at(head_length);
    let tail = rest.trim_start_matches(['0', '1']);
    let is_number = !tail.is_empty() && is_number_end(tail)
        || matches!(
            text.as_bytes()[length..],
            [b'.' | b':' | b'/', b'0'..=b'9', ..]
        );
    if is_number || head.len() + tail.len() == 0 {
        return None;
    }
    let head_tags = find_word(head).map_or(Tag::empty(), |term| term.tags);
    let is_group_code = head_tags.contains(Tag::NUMBERED_COHORT)
        && head.starts_with(char::is_uppercase)
        && tail.len() < 2;
    if is_group_code {
        return None;
    }
    if find_word(&repair_word(word)).is_some() {
        // "1am" and "10ft" start with a number, and "1unch" does not.
        return (!head.is_empty() || tail.len() > 2 || word.starts_with('0')).then_some(length);
    }
    let is_lower_case_initial = matches!(head.as_bytes(), [b'a'..=b'z']);
    let has_word_head = if tail.is_empty() {
        head_tags.is_empty() && head.ends_with(['a', 'e', 'i', 'o', 'u'])
    } else {
        !head.is_empty() && (is_lower_case_initial || !head_tags.intersects(NUMBER_LEAD))
    };
    (has_word_head && length >= MIN_UNKNOWN_WORD_LENGTH).then_some(length)
}

/// Whether `found` is `expected` in any case, or a misreading of it: "Li1y" and "lsla".
pub fn is_same_word(found: &str, expected: &str) -> bool {
    let is_same_letter = |(found, expected): (u8, u8)| {
        found.eq_ignore_ascii_case(&expected)
            || matches!(
                (found, expected),
                (b'1' | b'I', b'l') | (b'1' | b'l', b'I') | (b'0', b'O' | b'o')
            )
    };
    found.len() == expected.len() && found.bytes().zip(expected.bytes()).all(is_same_letter)
}

/// False for most words, which saves respelling them.
fn may_be_misread(word: &str) -> bool {
    word.starts_with('l')
        || word.as_bytes().windows(2).any(|pair| {
            matches!(
                pair,
                [b'0' | b'1' | b'I', _] | [_, b'0' | b'1' | b'I'] | [b'l', b'A'..=b'Z'] | b"rn"
            )
        })
}

fn is_in_capitals(word: &str) -> bool {
    let is_sure_capital = |letter: &char| letter.is_uppercase() && *letter != 'I';
    !word.contains(|letter: char| letter.is_lowercase() && letter != 'l')
        && word.chars().filter(is_sure_capital).count() > 1
}

/// Replaces each character of `word` that looks like I or l with `letter`, and 0 with O.
fn respell(word: &str, is_capitals: bool, letter: char) -> String {
    let respell_character = |(offset, character): (usize, char)| match character {
        '0' if is_capitals || offset == 0 => 'O',
        '0' => 'o',
        '1' => letter,
        'l' if is_capitals => letter,
        'I' if !is_capitals && offset > 0 => letter,
        _ => character,
    };
    word.char_indices().map(respell_character).collect()
}

fn find_word(word: &str) -> Option<&'static Term> {
    VOCABULARY
        .find_term(WordKey::from_bytes(word.bytes()))
        .map(|(term, _)| term)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_known_word_is_repaired() {
        for (misread, expected) in [
            ("DISC0", "DISCO"),
            ("FA1R", "FAIR"),
            ("SCHOO1", "SCHOOL"),
            ("BlNGO", "BINGO"),
            ("A11", "All"),
            ("HaII", "Hall"),
            ("lf", "If"),
            ("Iunch", "lunch"),
            ("Decernber", "December"),
        ] {
            assert_eq!(repair_word(misread), expected);
        }
    }

    #[test]
    fn an_unknown_word_loses_its_digits() {
        assert_eq!(repair_word("Pa1aeontology"), "Palaeontology");
    }

    #[test]
    fn an_unknown_word_without_digits_is_kept() {
        for word in ["McIntyre", "Thornbury", "lorikeet", "Imogen"] {
            assert_eq!(repair_word(word), word);
        }
    }

    #[test]
    fn digits_between_or_after_letters_belong_to_a_word() {
        for word in ["wi11", "chi1d", "N1GHT", "1ibrary", "0ct", "s1ither"] {
            assert_eq!(measure_misread_word(word), Some(word.len()), "{word}");
        }
    }

    #[test]
    fn a_number_beside_a_word_is_no_misreading() {
        for text in [
            "Y10",
            "P1s",
            "Y1trip",
            "KS1",
            "Year11",
            "May1st",
            "at10am",
            "Mass10.30",
            "1am",
            "Room101",
        ] {
            assert_eq!(measure_misread_word(text), None, "{text}");
        }
    }
}
