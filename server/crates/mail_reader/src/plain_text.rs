//! Cleans plain text: soft line breaks, invisible characters and image placeholders.

use std::borrow::Cow;
use std::sync::LazyLock;

use regex::Regex;
use unicode_normalization::UnicodeNormalization;

/// What clients write in the text part in place of an inline image.
static IMAGE_PLACEHOLDER: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"\[(?:cid|image):[^\[\]\n]*\]|<[^<>@/\n]+\.(?i:png|jpe?g|gif)>")
        .expect("IMAGE_PLACEHOLDER is a valid pattern")
});

/// Composes accents, converts line endings to `\n` and exotic spaces to a space, and drops
/// invisible characters, including NUL, which PostgreSQL cannot store.
pub fn normalise_text(text: &str) -> String {
    text.replace("\r\n", "\n")
        .nfc()
        .filter_map(|character| match character {
            '\n' | '\r' | '\u{c}' | '\u{2028}' | '\u{2029}' => Some('\n'),
            '\t' => Some('\t'),
            '\u{ad}' | '\u{34f}' | '\u{200b}' | '\u{200c}' | '\u{200e}' | '\u{200f}'
            | '\u{2060}' | '\u{feff}' | '\u{fffc}' => None,
            _ if character.is_whitespace() => Some(' '),
            _ if character.is_control() => None,
            _ => Some(character),
        })
        .collect()
}

pub(crate) fn remove_image_placeholders(text: &str) -> Cow<'_, str> {
    IMAGE_PLACEHOLDER.replace_all(text, "")
}

/// Joins the soft line breaks of `format=flowed` (RFC 3676) and drops its quote prefixes.
pub(crate) fn unwrap_flowed(text: &str, is_delsp: bool) -> String {
    let mut unwrapped = String::with_capacity(text.len());
    let mut open_paragraph_depth = None;
    for line in text.lines() {
        let unquoted = line.trim_start_matches('>');
        let quote_depth = line.len() - unquoted.len();
        let content = unquoted.strip_prefix(' ').unwrap_or(unquoted);
        if open_paragraph_depth.is_some_and(|depth| depth != quote_depth || content.is_empty()) {
            unwrapped.push('\n');
        }
        let soft_line = content.strip_suffix(' ').filter(|_| content != "-- ");
        match soft_line {
            Some(trimmed) => unwrapped.push_str(if is_delsp { trimmed } else { content }),
            None => unwrapped.extend([content, "\n"]),
        }
        open_paragraph_depth = soft_line.map(|_| quote_depth);
    }
    unwrapped
}
