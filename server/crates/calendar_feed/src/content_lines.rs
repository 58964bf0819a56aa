//! Turns the bytes of a feed into unfolded, well-formed content lines.

use std::borrow::Cow;
use std::sync::LazyLock;

use encoding_rs::{Encoding, UTF_8, WINDOWS_1252};
use regex::Regex;

fn compile_regex(pattern: &str) -> Regex {
    Regex::new(pattern).expect("the pattern is a valid regex")
}

static PROPERTY: LazyLock<Regex> = LazyLock::new(|| compile_regex(r"^[A-Za-z][A-Za-z0-9-]*[;:]"));
static BOUNDARY_NAME: LazyLock<Regex> = LazyLock::new(|| compile_regex(r"(?i)^(BEGIN|END):"));
static BOUNDARY: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(r"(?i)^(BEGIN|END):\s*([A-Z][A-Z-]+)$"));
static DATE_PROPERTY: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(r"(?i)^(DTSTART|DTEND|EXDATE|RDATE|RECURRENCE-ID|RRULE)[;:]"));
static DATE_VALUE_TYPE: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(r"(?i);VALUE=DATE(-TIME)?"));
static EXTENDED_DATE: LazyLock<Regex> = LazyLock::new(|| {
    compile_regex(
        r"(\d{4})-(\d\d)-(\d\d)(?:(T)(\d\d):(\d\d)(?::(\d\d)(?:\.\d+)?)?(?:([+-]\d\d):)?)?",
    )
});
static UNQUOTED_DISPLAY_NAME: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(r"(?i)TZID=(\([^)]*\)[^:]*):"));

pub struct Document {
    /// One content line per line, from the first `BEGIN:VCALENDAR` on.
    pub text: String,
    pub is_truncated: bool,
}

/// Returns `None` when `bytes` holds no calendar.
pub fn normalise_document(bytes: &[u8]) -> Option<Document> {
    let unfolded_lines = unfold_lines(&transcode_utf16(bytes));
    let mut decoded_lines = unfolded_lines.iter().map(|line| decode_line(line));
    // PHP warnings and blank space often precede the calendar.
    decoded_lines.find(|line| line.to_ascii_uppercase().ends_with("BEGIN:VCALENDAR"))?;

    let mut lines = vec!["BEGIN:VCALENDAR".to_owned()];
    for line in decoded_lines {
        append_line(&mut lines, line);
    }
    let find_last = |boundary: &str| lines.iter().rposition(|line| line == boundary);
    let last_event_index = find_last("BEGIN:VEVENT");
    let is_truncated = find_last("END:VCALENDAR") <= last_event_index;
    // An event that is cut off may have lost its rule, its status or half of its title.
    if let Some(index) = last_event_index
        && is_truncated
        && find_last("END:VEVENT") < last_event_index
    {
        lines.truncate(index);
    }
    Some(Document {
        text: lines.join("\n") + "\n",
        is_truncated,
    })
}

fn transcode_utf16(bytes: &[u8]) -> Cow<'_, [u8]> {
    match Encoding::for_bom(bytes) {
        Some((encoding, _)) if encoding != UTF_8 => {
            Cow::Owned(encoding.decode(bytes).0.into_owned().into_bytes())
        }
        _ => Cow::Borrowed(bytes),
    }
}

/// Works on bytes, because a fold may fall inside a UTF-8 sequence.
fn unfold_lines(bytes: &[u8]) -> Vec<Vec<u8>> {
    let mut lines: Vec<Vec<u8>> = Vec::new();
    for line in bytes.split(|byte| matches!(byte, b'\r' | b'\n')) {
        match (line, lines.last_mut()) {
            ([], _) => {}
            ([b' ' | b'\t', rest @ ..], Some(previous_line)) => previous_line.extend(rest),
            _ => lines.push(line.to_vec()),
        }
    }
    lines
}

/// Decodes each line alone, because feeds mix UTF-8 templates with Windows-1252 database fields.
fn decode_line(line: &[u8]) -> String {
    let text = str::from_utf8(line).map_or_else(|_| WINDOWS_1252.decode(line).0, Cow::Borrowed);
    text.trim_matches(|character: char| {
        character.is_whitespace() || character.is_control() || character == '\u{feff}'
    })
    .to_owned()
}

fn append_line(lines: &mut Vec<String>, line: String) {
    if let Some(captures) = BOUNDARY.captures(&line) {
        lines.push(format!("{}:{}", &captures[1], &captures[2]).to_ascii_uppercase());
    } else if DATE_PROPERTY.is_match(&line) {
        lines.push(repair_date_line(&line));
    } else if PROPERTY.is_match(&line) && !BOUNDARY_NAME.is_match(&line) {
        lines.push(line);
    } else if let Some(previous_line) = lines.last_mut().filter(|line| is_description(line)) {
        // The producer wrote a line break of the description without escaping it.
        previous_line.push_str("\\n");
        previous_line.push_str(&line);
    }
}

fn is_description(line: &str) -> bool {
    const NAME: &str = "DESCRIPTION";
    line.get(..NAME.len())
        .is_some_and(|name| name.eq_ignore_ascii_case(NAME))
}

/// Drops `VALUE=DATE`, which often contradicts the value, removes ISO 8601 separators, and quotes
/// a Windows display name, whose colon would end the parameter.
fn repair_date_line(line: &str) -> String {
    let line = DATE_VALUE_TYPE.replace(line, "");
    let line = EXTENDED_DATE.replace_all(&line, "$1$2$3$4$5$6$7$8");
    UNQUOTED_DISPLAY_NAME
        .replace(&line, "TZID=\"$1\":")
        .into_owned()
}
