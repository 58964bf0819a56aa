//! Turns a byte range of a source's text into the evidence that the app highlights.

use std::ops::Range;

use crate::entity::plan_item::Evidence;
use crate::input::truncate_text;

const MAX_CONTEXT_LENGTH: usize = 60;
const MAX_QUOTATION_LENGTH: usize = 300;
const INDEX_STRIDE_BYTES: usize = 256;

/// A source's text, indexed so that the cost of one span does not grow with the text's length.
pub struct EvidenceText<'a> {
    text: &'a str,
    /// The UTF-16 length of the text before each multiple of `INDEX_STRIDE_BYTES`.
    utf16_offsets: Vec<u32>,
}

impl<'a> EvidenceText<'a> {
    pub fn new(text: &'a str) -> Self {
        let mut utf16_offsets = vec![0];
        let mut total = 0;
        for chunk in text.as_bytes().chunks(INDEX_STRIDE_BYTES) {
            total += count_utf16_units(chunk);
            utf16_offsets.push(total);
        }
        Self {
            text,
            utf16_offsets,
        }
    }

    /// JavaScript indexes strings by UTF-16 code unit.
    pub fn to_utf16_offset(&self, byte_offset: usize) -> u32 {
        let chunk_index = byte_offset / INDEX_STRIDE_BYTES;
        let chunk_prefix = &self.text.as_bytes()[chunk_index * INDEX_STRIDE_BYTES..byte_offset];
        self.utf16_offsets[chunk_index] + count_utf16_units(chunk_prefix)
    }

    /// The byte range that `evidence` was built from, or `None` if the text ends before it does.
    pub fn find_span(&self, evidence: &Evidence) -> Option<Range<usize>> {
        Some(self.to_byte_offset(evidence.start)?..self.to_byte_offset(evidence.end)?)
    }

    fn to_byte_offset(&self, utf16_offset: u32) -> Option<usize> {
        let chunk_index = self
            .utf16_offsets
            .partition_point(|&offset| offset < utf16_offset)
            .saturating_sub(1);
        (chunk_index * INDEX_STRIDE_BYTES..=self.text.len()).find(|&offset| {
            self.text.is_char_boundary(offset) && self.to_utf16_offset(offset) == utf16_offset
        })
    }

    /// `None` if `span` is not a range of whole characters in the text.
    pub fn build_evidence(&self, span: Range<usize>) -> Option<Evidence> {
        let quotation = self.text.get(span.clone())?.replace('\n', " ");
        let before: String = take_context(self.text[..span.start].chars().rev())
            .chars()
            .rev()
            .collect();
        let is_complete = quotation.ends_with(['.', '!', '?']);
        Some(Evidence {
            start: self.to_utf16_offset(span.start),
            end: self.to_utf16_offset(span.end),
            before,
            text: truncate_text(&quotation, MAX_QUOTATION_LENGTH),
            after: if is_complete {
                String::new()
            } else {
                take_context(self.text[span.end..].chars())
            },
        })
    }
}

/// A UTF-8 lead byte starts one unit, or two for a four-byte character. Other bytes start none.
fn count_utf16_units(bytes: &[u8]) -> u32 {
    bytes
        .iter()
        .map(|byte| match byte {
            0x80..0xc0 => 0,
            0xf0.. => 2,
            _ => 1,
        })
        .sum()
}

/// The rest of the line, cut at a word with an ellipsis if it is longer than the limit.
fn take_context(characters: impl Iterator<Item = char>) -> String {
    let line: String = characters
        .take_while(|&character| character != '\n')
        .take(MAX_CONTEXT_LENGTH + 1)
        .collect();
    if line.chars().count() <= MAX_CONTEXT_LENGTH {
        return line;
    }
    let whole_words = line
        .rsplit_once(' ')
        .map_or("", |(whole_words, _)| whole_words);
    format!("{whole_words}…")
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_for(text: &str, quotation: &str) -> Evidence {
        let start = text.find(quotation).unwrap();
        EvidenceText::new(text)
            .build_evidence(start..start + quotation.len())
            .unwrap()
    }

    #[test]
    fn offsets_count_utf16_units() {
        let text = format!("{} pay £5", "🎉£".repeat(200));
        let evidence = build_for(&text, "pay £5");
        assert_eq!((evidence.start, evidence.end), (601, 607));
    }

    #[test]
    fn evidence_converts_back_to_its_span() {
        let text = format!("{} pay £5", "🎉£".repeat(200));
        let span = EvidenceText::new(&text).find_span(&build_for(&text, "pay £5"));
        assert_eq!(&text[span.unwrap()], "pay £5");
    }

    #[test]
    fn context_stops_at_the_line() {
        let evidence = build_for("Dear parents\nPlease pay £5 soon\nThanks", "pay £5");
        assert_eq!(
            (evidence.before.as_str(), evidence.after.as_str()),
            ("Please ", " soon")
        );
    }

    #[test]
    fn long_context_is_cut_at_a_word() {
        let evidence = build_for(&format!("{}trip", "wonderful ".repeat(20)), "trip");
        assert_eq!(evidence.before, format!("…{}", "wonderful ".repeat(6)));
    }
}
