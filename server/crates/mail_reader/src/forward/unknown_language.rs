//! Recognises forward headers by their values, when their labels are in an unlisted language.

use super::header_block::HeaderBlock;
use super::header_date::{has_clock_time, parse_header_date};

const MAX_FIELD_COUNT: usize = 6;
const MAX_LABEL_BYTES: usize = 40;

/// The block starts with an address, and has a timestamp and the end of `outer_subject` as values.
pub(super) fn infer_header_block(
    lines: &[&str],
    outer_subject: &str,
) -> Option<HeaderBlock<'static>> {
    let sender = get_value(lines[0]).filter(|value| value.contains('@'))?;
    let values: Vec<&str> = lines
        .iter()
        .take(MAX_FIELD_COUNT)
        .map_while(|line| get_value(line))
        .collect();
    let subject = values
        .iter()
        .find(|value| !value.is_empty() && outer_subject.ends_with(*value))?;
    let date = values
        .iter()
        .filter(|value| has_clock_time(value))
        .find_map(|value| parse_header_date(value))?;
    Some(HeaderBlock {
        sender: Some(sender.to_owned()),
        subject: Some((*subject).to_owned()),
        date: Some(date),
        line_count: values.len(),
        trailing_text: "",
    })
}

fn get_value(line: &str) -> Option<&str> {
    let (label, value) = line.split_once([':', '：'])?;
    (label.len() <= MAX_LABEL_BYTES && !label.contains(char::is_numeric)).then(|| value.trim())
}
