//! Removes what mail clients add to a forwarded letter, and keeps the member's own note.

mod boilerplate;
mod header_block;
mod header_date;
mod header_field;
mod unknown_language;

use chrono::NaiveDate;

use boilerplate::{is_device_signature, is_rule, parse_attribution, split_marker};
use header_block::HeaderBlock;
use unknown_language::infer_header_block;

#[derive(Debug, Clone, Default, PartialEq, Eq)]
pub struct ForwardedText {
    /// The member's note and the letter, without forward headers and quote prefixes.
    pub text: String,
    /// The `From` value of the forwarded message, display name included.
    pub original_sender: Option<String>,
    pub original_subject: Option<String>,
    pub original_date: Option<NaiveDate>,
}

/// Strips forward markers, header blocks, `>` prefixes and device signatures, in linear time.
///
/// In a chain of forwards, the `original_*` fields describe the first message that is not itself
/// a forward.
pub fn strip_forward_headers(text: &str) -> ForwardedText {
    strip_forward_headers_with_subject(text, None)
}

/// `subject` is the forward's own, which shows where a wrapped or run-together `Subject:` ends.
pub(crate) fn strip_forward_headers_with_subject(
    text: &str,
    subject: Option<&str>,
) -> ForwardedText {
    let mut lines: Vec<&str> = text.lines().map(strip_quote_prefix).collect();
    let mut kept_lines: Vec<&str> = Vec::with_capacity(lines.len());
    let mut forwarded = ForwardedText::default();
    let mut is_after_marker = false;
    let mut index = 0;

    while index < lines.len() {
        if let Some((before, after)) = split_marker(lines[index]) {
            if !is_device_signature(before) {
                kept_lines.push(before);
            }
            lines[index] = after;
            is_after_marker = true;
        }
        let block = HeaderBlock::parse(&lines[index..], is_after_marker, subject)
            .or_else(|| parse_attribution(&lines[index..]))
            .or_else(|| {
                // Once the letter has started, such lines are its own.
                let subject = subject.filter(|_| forwarded.original_sender.is_none())?;
                infer_header_block(&lines[index..], subject)
            });
        if let Some(block) = block {
            while kept_lines
                .last()
                .is_some_and(|line| is_filler(line) || is_between_dashes(line))
            {
                kept_lines.pop();
            }
            kept_lines.extend(["", block.trailing_text]);
            index += block.line_count;
            is_after_marker = false;
            forwarded.record_origin(block.sender, block.subject, block.date);
            continue;
        }
        let line = lines[index];
        is_after_marker &= is_filler(line);
        if !is_device_signature(line) {
            kept_lines.push(line);
        }
        index += 1;
    }

    forwarded.text = join_lines(&kept_lines);
    forwarded
}

impl ForwardedText {
    /// Records a message's headers, unless an earlier message already is the letter itself.
    pub(crate) fn record_origin(
        &mut self,
        sender: Option<String>,
        subject: Option<String>,
        date: Option<NaiveDate>,
    ) {
        let is_forward = self
            .original_subject
            .as_deref()
            .is_some_and(is_forward_subject);
        if sender.is_some() && (self.original_sender.is_none() || is_forward) {
            self.original_sender = sender;
            self.original_subject = subject;
            self.original_date = date;
        }
    }
}

/// "Fwd:" in English, French, German, Spanish, Italian, Portuguese, Polish, Dutch and Welsh clients.
const FORWARD_PREFIXES: [&str; 10] = [
    "fwd", "fw", "tr", "wg", "rv", "i", "enc", "pd", "doorst", "yml",
];

pub(crate) fn is_forward_subject(subject: &str) -> bool {
    strip_forward_prefixes(subject).len() < subject.trim().len()
}

fn strip_forward_prefixes(mut subject: &str) -> &str {
    while let Some((prefix, rest)) = subject.split_once(':')
        && FORWARD_PREFIXES
            .iter()
            .any(|known| prefix.trim().eq_ignore_ascii_case(known))
    {
        subject = rest;
    }
    subject.trim()
}

fn strip_quote_prefix(line: &str) -> &str {
    let mut rest = line.trim_start_matches('\u{feff}');
    while let Some(unquoted) = rest.trim_start().strip_prefix('>') {
        rest = unquoted.strip_prefix(' ').unwrap_or(unquoted);
    }
    rest.trim_start_matches('\u{feff}').trim_end()
}

fn is_filler(line: &str) -> bool {
    line.is_empty() || is_rule(line)
}

/// The shape of a forward marker in any language.
fn is_between_dashes(line: &str) -> bool {
    line.starts_with("----") && line.ends_with("----")
}

/// Joins `lines` with at most one blank line in a row, and none at either end.
fn join_lines(lines: &[&str]) -> String {
    let mut text = String::with_capacity(lines.iter().map(|line| line.len() + 1).sum());
    for paragraph in lines.split(|line| line.is_empty()) {
        for (index, line) in paragraph.iter().enumerate() {
            if !text.is_empty() {
                text.push_str(if index == 0 { "\n\n" } else { "\n" });
            }
            text.push_str(line);
        }
    }
    text
}
