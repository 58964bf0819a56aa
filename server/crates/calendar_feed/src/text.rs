//! Converts property values, which may hold HTML, to plain text of a bounded length.

use std::sync::LazyLock;

use regex::Regex;

/// Bounds the time that html2text spends on one value.
const MAX_HTML_LENGTH: usize = 20_000;
/// Wide enough that no paragraph of the kept text wraps.
const RENDER_WIDTH: usize = 2_000;

/// Only known names count, so that "<office@school.example>" stays text.
static HTML_TAG: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?i)</?(a|b|br|div|em|font|h[1-6]|html|i|img|li|ol|p|span|strong|table|u|ul)(\s[^<>]*)?/?>")
        .expect("the pattern is a valid regex")
});
static HTML_ENTITY: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"&#?[A-Za-z0-9]+;").expect("the pattern is a valid regex"));

/// Returns the words of `value` on one line, or `None` when it has none.
pub fn clean_single_line(value: &str, max_length: usize) -> Option<String> {
    truncate_text(&collapse_whitespace(&convert_html(value)), max_length)
}

/// Returns the non-blank lines of `value`, or `None` when it has none.
pub fn clean_paragraphs(value: &str, max_length: usize) -> Option<String> {
    let lines: Vec<String> = convert_html(value)
        .lines()
        .map(collapse_whitespace)
        .filter(|line| !line.is_empty())
        .collect();
    truncate_text(&lines.join("\n"), max_length)
}

fn convert_html(value: &str) -> String {
    let html = if HTML_TAG.is_match(value) {
        value.to_owned()
    } else if HTML_ENTITY.is_match(value) {
        value.replace('<', "&lt;")
    } else {
        return value.to_owned();
    };
    let html = html[..html.floor_char_boundary(MAX_HTML_LENGTH)].replace('\n', "<br>");
    html2text::config::plain_no_decorate()
        .raw_mode(true)
        .link_footnotes(true)
        .allow_width_overflow()
        .string_from_read(html.as_bytes(), RENDER_WIDTH)
        .unwrap_or_else(|_| value.to_owned())
}

/// Control characters count as whitespace, since PostgreSQL cannot store NUL.
fn collapse_whitespace(line: &str) -> String {
    line.split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .collect::<Vec<_>>()
        .join(" ")
}

fn truncate_text(text: &str, max_length: usize) -> Option<String> {
    if text.chars().count() <= max_length {
        return (!text.is_empty()).then(|| text.to_owned());
    }
    let prefix: String = text.chars().take(max_length - 1).collect();
    Some(format!("{}…", prefix.trim_end()))
}
