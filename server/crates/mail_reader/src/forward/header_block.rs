//! Finds the extent of a forwarded message's headers, and tells them from a letter's own
//! "Date:", "From:" and "To:" lines.

use std::sync::LazyLock;

use chrono::NaiveDate;
use regex::Regex;

use super::header_date::{has_clock_time, parse_header_date};
use super::header_field::{Field, FieldName, parse_field, split_inline_fields};
use super::strip_forward_prefixes;

const MAX_FIELD_COUNT: usize = 16;
/// Bounds the look-ahead from one header, which keeps stripping linear.
const MAX_WRAPPED_LINE_COUNT: usize = 40;
/// Clients wrap plain text at 72 to 78 columns.
const MIN_WRAP_COLUMN: usize = 70;

static MAILTO_LINK: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"\s*<mailto:[^>]*>\s*").expect("MAILTO_LINK is a valid pattern"));

pub(super) struct HeaderBlock<'a> {
    pub sender: Option<String>,
    pub subject: Option<String>,
    pub date: Option<NaiveDate>,
    pub line_count: usize,
    /// The start of the letter, where it shares a line with the headers.
    pub trailing_text: &'a str,
}

impl<'a> HeaderBlock<'a> {
    /// Parses the block that starts at `lines[0]`, if that line starts one.
    pub fn parse(
        lines: &[&'a str],
        is_after_marker: bool,
        outer_subject: Option<&str>,
    ) -> Option<Self> {
        let mut fields = Fields::default();
        let (line_count, trailing_text) = match split_inline_fields(lines[0]).as_slice() {
            [] => return None,
            inline_fields @ [_, _, _, ..] => (1, fields.read_inline(inline_fields, outer_subject)),
            _ => (fields.read_lines(lines), ""),
        };
        fields.is_mail_header(is_after_marker).then(|| Self {
            sender: fields.get(FieldName::From).map(normalise_sender),
            subject: fields.get(FieldName::Subject).map(str::to_owned),
            date: fields.get(FieldName::Date).and_then(parse_header_date),
            line_count,
            trailing_text,
        })
    }
}

#[derive(Default)]
struct Fields(Vec<(FieldName, String)>);

impl Fields {
    fn get(&self, name: FieldName) -> Option<&str> {
        let (_, value) = self.0.iter().find(|(other, _)| *other == name)?;
        Some(value)
    }

    fn is_mail_header(&self, is_after_marker: bool) -> bool {
        let Some(sender) = self.get(FieldName::From) else {
            return false;
        };
        let has_subject = self.get(FieldName::Subject).is_some();
        let has_timestamp = self
            .get(FieldName::Date)
            .is_some_and(|date| has_clock_time(date) && parse_header_date(date).is_some());
        let signs = [
            is_after_marker,
            sender.contains('@'),
            has_subject,
            has_timestamp,
        ];
        signs.into_iter().filter(|is_present| *is_present).count() >= 2
    }

    /// Stores headers that share one line, and returns the part of the letter that follows them.
    fn read_inline<'a>(&mut self, fields: &[Field<'a>], outer_subject: Option<&str>) -> &'a str {
        let mut trailing_text = "";
        for (index, field) in fields.iter().enumerate() {
            let mut value = field.value;
            if index + 1 == fields.len() {
                let value_length = match field.name {
                    FieldName::Subject => outer_subject
                        .map(strip_forward_prefixes)
                        .filter(|subject| value.starts_with(subject))
                        .map_or(0, str::len),
                    FieldName::Date => value.len(),
                    _ => value.find('>').map_or(0, |index| index + 1),
                };
                (value, trailing_text) = value.split_at(value_length);
            }
            if !value.is_empty() {
                self.0.push((field.name, value.to_owned()));
            }
        }
        trailing_text.trim_start()
    }

    /// Stores one header per line, and returns the number of lines that they take.
    fn read_lines(&mut self, lines: &[&str]) -> usize {
        let mut line_count = 0;
        let mut is_double_spaced = false;
        while self.0.len() < MAX_FIELD_COUNT {
            let is_after_blank = lines.get(line_count).is_some_and(|line| line.is_empty());
            let index = line_count + usize::from(is_after_blank);
            let Some(field) = lines.get(index).and_then(|line| self.parse_new_field(line)) else {
                break;
            };
            is_double_spaced |= is_after_blank && self.0.len() == 1;
            if is_after_blank && !is_double_spaced && !is_header_value(field) {
                break;
            }
            self.0.push((field.name, field.value.to_owned()));
            line_count = index + 1 + self.read_wrapped_lines(&lines[index..]);
        }
        line_count
    }

    /// A header appears once, so a second "Date:" belongs to the letter.
    fn parse_new_field<'a>(&self, line: &'a str) -> Option<Field<'a>> {
        parse_field(line)
            .filter(|field| field.name == FieldName::Other || self.get(field.name).is_none())
    }

    /// Appends the continuation lines of the header at `lines[0]`, and returns their number.
    fn read_wrapped_lines(&mut self, lines: &[&str]) -> usize {
        let candidate_count = lines[1..]
            .iter()
            .take(MAX_WRAPPED_LINE_COUNT)
            .take_while(|line| !line.is_empty() && parse_field(line).is_none())
            .count();
        let is_followed_by_header = candidate_count <= 2
            && lines
                .get(1 + candidate_count)
                .is_some_and(|line| self.parse_new_field(line).is_some());
        let Some((name, value)) = self.0.last_mut() else {
            return 0;
        };
        let mut wrapped_count = 0;
        for pair in lines[..=candidate_count].windows(2) {
            if !is_followed_by_header && !is_continuation(*name, pair[0], pair[1]) {
                break;
            }
            if !value.is_empty() && !value.ends_with('<') {
                value.push(' ');
            }
            value.push_str(pair[1].trim());
            wrapped_count += 1;
        }
        wrapped_count
    }
}

fn is_header_value(field: Field) -> bool {
    field.name == FieldName::Subject || (field.name.holds_addresses() && field.value.contains('@'))
}

/// Errs towards `false`: a stray piece of a header does less harm than a lost line of the letter.
fn is_continuation(name: FieldName, previous_line: &str, line: &str) -> bool {
    if name.holds_addresses() {
        let is_list_open = previous_line.ends_with([',', ';', '<']);
        let has_address = line.contains('@');
        return (is_list_open && (has_address || line.ends_with('<')))
            || (has_address && line.ends_with(['>', ']', ',', ';', '<']));
    }
    let first_word_length = line.split(' ').next().map_or(0, str::len);
    previous_line.len() + first_word_length >= MIN_WRAP_COLUMN
        && line.starts_with(|character: char| character.is_lowercase() || character == ' ')
}

/// Rewrites Outlook's `Name [mailto:address]` and doubled links as `Name <address>`.
fn normalise_sender(value: &str) -> String {
    let sender = MAILTO_LINK.replace_all(value, "");
    let sender = match sender.split_once("[mailto:") {
        Some((name, address)) => format!("{name}<{}", address.replacen(']', ">", 1)),
        None if sender.contains('@') => sender.into_owned(),
        None => value.replace("<mailto:", " <"),
    };
    let words: Vec<&str> = sender.split_whitespace().collect();
    words.join(" ").replace(['*', '"'], "")
}
