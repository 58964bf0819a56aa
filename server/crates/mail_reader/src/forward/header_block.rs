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
const MAX_RUN_TOGETHER_LINE_COUNT: usize = 4;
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
        parse_field(lines[0])?;
        let mut fields = Fields {
            values: Vec::new(),
            expected_subject: outer_subject
                .map(strip_forward_prefixes)
                .unwrap_or_default(),
        };
        let (line_count, trailing_text) = match fields.read_run_together_lines(lines) {
            Some(extent) => extent,
            None => (fields.read_lines(lines), ""),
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

struct Fields<'s> {
    values: Vec<(FieldName, String)>,
    /// The forward's own subject without its prefix, or empty.
    expected_subject: &'s str,
}

impl Fields<'_> {
    fn get(&self, name: FieldName) -> Option<&str> {
        let (_, value) = self.values.iter().find(|(other, _)| *other == name)?;
        Some(value)
    }

    fn is_mail_header(&self, is_after_marker: bool) -> bool {
        let Some(sender) = self.get(FieldName::From) else {
            return false;
        };
        let date = self.get(FieldName::Date);
        // A date with no year is the letter's own.
        if !is_after_marker && date.is_some_and(|date| parse_header_date(date).is_none()) {
            return false;
        }
        let has_subject = self.get(FieldName::Subject).is_some();
        let has_timestamp = date.is_some_and(has_clock_time);
        match (is_after_marker, sender.contains('@')) {
            (true, true) => true,
            (false, false) => has_subject && has_timestamp && self.get(FieldName::To).is_some(),
            _ => has_subject || has_timestamp,
        }
    }

    /// Stores headers that a client ran together and may then have wrapped. Returns the number of
    /// lines that they take, and the part of the letter that shares the last one.
    fn read_run_together_lines<'a>(&mut self, lines: &[&'a str]) -> Option<(usize, &'a str)> {
        let paragraph_length = lines
            .iter()
            .take(MAX_RUN_TOGETHER_LINE_COUNT)
            .take_while(|line| !line.is_empty())
            .count();
        let line_count = lines[..paragraph_length]
            .iter()
            .position(|line| line.contains("Subject:"))
            .map_or(1, |index| index + 1);
        let joined = lines[..line_count].join(" ");
        let fields = split_inline_fields(&joined);
        let (last_field, other_fields) = fields.split_last()?;
        let own_line_count = lines[..line_count]
            .iter()
            .filter_map(|line| parse_field(line))
            .count();
        if fields.len() < 3 || fields.len() <= own_line_count {
            return None;
        }
        let value_length = match last_field.name {
            FieldName::Subject if last_field.value.starts_with(self.expected_subject) => {
                self.expected_subject.len()
            }
            FieldName::Subject => 0,
            FieldName::Date => last_field.value.len(),
            _ => last_field.value.find('>').map_or(0, |index| index + 1),
        };
        let (last_value, letter_start) = last_field.value.split_at(value_length);
        let last_line = lines[line_count - 1];
        let trailing_text = &last_line[last_line.rfind(letter_start.trim_start())?..];
        let values = other_fields
            .iter()
            .map(|field| (field.name, field.value))
            .chain([(last_field.name, last_value)]);
        self.values.extend(
            values
                .filter(|(_, value)| !value.is_empty())
                .map(|(name, value)| (name, value.to_owned())),
        );
        Some((line_count, trailing_text))
    }

    /// Stores one header per line, and returns the number of lines that they take.
    fn read_lines(&mut self, lines: &[&str]) -> usize {
        let mut line_count = 0;
        let mut is_double_spaced = false;
        while self.values.len() < MAX_FIELD_COUNT {
            let is_after_blank = lines.get(line_count).is_some_and(|line| line.is_empty());
            let index = line_count + usize::from(is_after_blank);
            let Some(field) = lines.get(index).and_then(|line| self.parse_new_field(line)) else {
                break;
            };
            is_double_spaced |= is_after_blank && self.values.len() == 1;
            if is_after_blank && !is_double_spaced && !is_header_value(field) {
                break;
            }
            self.values.push((field.name, field.value.to_owned()));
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
        let Some((name, value)) = self.values.last_mut() else {
            return 0;
        };
        let mut wrapped_count = 0;
        for pair in lines[..=candidate_count].windows(2) {
            let continues_subject = *name == FieldName::Subject
                && self
                    .expected_subject
                    .strip_prefix(value.as_str())
                    .is_some_and(|rest| rest.trim_start().starts_with(pair[1].trim()));
            if !is_followed_by_header
                && !continues_subject
                && !is_continuation(*name, pair[0], pair[1])
            {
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
        if !line.contains('@') {
            return previous_line.ends_with([',', ';']) && line.ends_with('<');
        }
        return previous_line.ends_with([',', ';'])
            || line.contains(['<', '>', ']'])
            || line.split_whitespace().all(|word| word.contains('@'));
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
