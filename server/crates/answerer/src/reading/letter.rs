//! Splits a source into statements, and notes how each one is laid out.

use std::ops::Range;

use bookbag_extraction::{resolve_audience, split_sentences};

use super::{DateMention, Statement, audience::remove_reason, item::attach_item};
use crate::{
    Knowledge, Source,
    language::{Cue, Terms, split_words},
};

const MAX_HEADING_WORD_COUNT: usize = 9;
const MAX_LIST_ENTRY_WORD_COUNT: usize = 12;

pub struct Line<'a> {
    pub statement: Statement<'a>,
    pub starts_paragraph: bool,
    /// Whether it is a line of a diary, poster or table, and not a sentence of a paragraph.
    pub is_row: bool,
}

impl Line<'_> {
    pub fn is_greeting(&self) -> bool {
        self.statement.cues.has_within(Cue::Greeting, &(0..1))
            && self.has_no_facts()
            && !(self.statement.is_sentence() && self.statement.text.ends_with('.'))
    }

    /// Whether it is a diary's row that gives its own date and its own name.
    pub fn is_diary_entry(&self) -> bool {
        let statement = &self.statement;
        let is_named = |date: &DateMention| {
            let words = split_words(&statement.text[date.end_offset..]);
            words
                .iter()
                .any(|word| word.text.len() > 2 && word.text.chars().all(char::is_alphabetic))
        };
        self.is_row
            && !statement.text.ends_with('.')
            && statement.dates.first().is_some_and(|date| {
                date.offset <= "- ".len() && !date.is_relative && is_named(date)
            })
    }

    pub fn is_heading(&self) -> bool {
        self.is_row
            && self.has_no_facts()
            && !self.is_greeting()
            && self.statement.text.split_whitespace().count() <= MAX_HEADING_WORD_COUNT
    }

    fn has_no_facts(&self) -> bool {
        let statement = &self.statement;
        statement.dates.is_empty()
            && statement.weekdays.is_empty()
            && statement.times.is_empty()
            && statement.amounts.is_empty()
    }
}

pub fn read_lines<'a>(
    source: &'a Source,
    knowledge: &'a Knowledge,
    household_stems: &Terms,
) -> Vec<Line<'a>> {
    let text = source.text.as_str();
    let read = |span: Range<usize>| {
        let mut statement = Statement::read(
            text[span.clone()].to_owned(),
            source,
            source.written_on,
            household_stems,
        );
        statement.audience = resolve_audience(
            &remove_reason(&statement),
            source.school_id,
            &knowledge.household,
        );
        let before = &text[text[..span.start].trim_end().len()..span.start];
        let ends_line = text[span.end..]
            .trim_start_matches([' ', '\r'])
            .chars()
            .next()
            .is_none_or(|next| next == '\n');
        let starts_line = span.start == 0 || before.contains('\n');
        let opens_with_date = statement
            .dates
            .first()
            .is_some_and(|date| date.offset <= "- ".len() && !date.is_relative);
        let is_row = starts_line
            && (opens_with_date || ends_line && !statement.text.ends_with(['.', ',', '?']));
        statement.span = Some(span);
        Line {
            statement,
            starts_paragraph: before.matches('\n').count() > 1,
            is_row,
        }
    };

    let mut lines: Vec<Line> = Vec::new();
    let mut is_in_list = false;
    let read_events = |span: Range<usize>| {
        let line = read(span);
        let clauses = split_events(&line.statement);
        if clauses.len() > 1 {
            clauses.into_iter().map(read).collect()
        } else {
            vec![line]
        }
    };
    for line in split_whole_sentences(text)
        .into_iter()
        .flat_map(read_events)
    {
        let span = line.statement.span.clone().unwrap_or_default();
        let is_entry = line.is_row
            && line.statement.dates.is_empty()
            && line.statement.times.is_empty()
            && line.statement.text.split_whitespace().count() <= MAX_LIST_ENTRY_WORD_COUNT;
        match lines.last_mut() {
            // A kit list is quoted whole, with the sentence that introduces it.
            Some(previous)
                if is_entry
                    && (is_in_list && !line.starts_paragraph || introduces_kit_list(previous)) =>
            {
                let start = previous
                    .statement
                    .span
                    .as_ref()
                    .map_or(span.start, |span| span.start);
                *previous = Line {
                    starts_paragraph: previous.starts_paragraph,
                    is_row: false,
                    ..read(start..span.end)
                };
                is_in_list = true;
            }
            _ => {
                lines.push(line);
                is_in_list = false;
            }
        }
    }
    lines.retain(|line| !is_letter_date(line) && !is_mail_header(line));
    remove_signature(&mut lines);
    for item in &knowledge.items {
        attach_item(item, &mut lines, household_stems);
    }
    lines
}

/// Extraction splits a sentence after a label or a clause. A quotation needs all of it.
fn split_whole_sentences(text: &str) -> Vec<Range<usize>> {
    let mut sentences: Vec<Range<usize>> = Vec::new();
    for span in split_sentences(text) {
        match sentences.last_mut() {
            Some(previous)
                if text[previous.clone()].ends_with([',', ':'])
                    && text.get(previous.end..span.start) == Some(" ") =>
            {
                previous.end = span.end
            }
            _ => sentences.push(span),
        }
    }
    sentences
}

/// Returns the spans of the clauses of a sentence that gives several events, or else its own span.
fn split_events(statement: &Statement) -> Vec<Range<usize>> {
    let text = &statement.text;
    let mut boundaries = vec![0];
    let starts_row = |date: &&DateMention| {
        !date.is_relative
            && text[..date.offset].ends_with('\n')
            && text[date.end_offset..]
                .trim_start()
                .starts_with(['-', '–', ':', '|'])
    };
    boundaries.extend(
        statement
            .dates
            .iter()
            .filter(starts_row)
            .map(|date| date.offset),
    );
    for pair in statement.dates.windows(2) {
        let gap = pair[0].end_offset..pair[1].offset.max(pair[0].end_offset);
        let is_two_events = pair
            .iter()
            .all(|date| date.is_occurrence() && !date.is_replacement)
            && !pair.iter().all(DateMention::is_term_date);
        let names_event = |offset: &usize| {
            split_words(&text[gap.start + offset..gap.end])
                .iter()
                .any(|word| statement.theme.terms.contains(&word.stem))
        };
        let list_separator = text[gap.clone()].find([';', '\n']).map(|offset| offset + 1);
        let conjunction = [", ", " and "]
            .iter()
            .filter_map(|separator| Some(text[gap.clone()].rfind(separator)? + separator.len()))
            .filter(names_event)
            .min();
        boundaries.extend(
            list_separator
                .or(conjunction)
                .filter(|_| is_two_events)
                .map(|offset| gap.start + offset),
        );
    }
    boundaries.push(text.len());
    boundaries.sort();
    let sentence_start = statement.span.as_ref().map_or(0, |span| span.start);
    let clauses = boundaries.windows(2).filter_map(|pair| {
        let clause = &text[pair[0]..pair[1]];
        let start = sentence_start + pair[1] - clause.trim_start().len();
        (!clause.trim().is_empty()).then(|| start..start + clause.trim().len())
    });
    clauses.collect()
}

fn introduces_kit_list(line: &Line) -> bool {
    let statement = &line.statement;
    let is_introduction = statement.text.ends_with(':')
        || line.is_heading()
            && (statement.terms.contains("list") || statement.theme.terms.is_empty());
    is_introduction
        && statement
            .cues
            .has_any(&[Cue::Kit, Cue::Need, Cue::Clothing])
}

fn is_letter_date(line: &Line) -> bool {
    let statement = &line.statement;
    line.is_row
        && statement.theme.terms.is_empty()
        && statement.text.split_whitespace().count() <= 5
        && opens_with_past_date(statement)
}

fn opens_with_past_date(statement: &Statement) -> bool {
    statement
        .dates
        .first()
        .is_some_and(|date| !date.is_relative && date.dates.start <= statement.source.written_on)
}

fn is_mail_header(line: &Line) -> bool {
    let statement = &line.statement;
    let mut labels = statement.cues.list_spans(Cue::MailHeader);
    (line.has_no_facts() || opens_with_past_date(statement))
        && labels.any(|span| span.start == 0 && statement.text[span.end..].starts_with(':'))
}

/// Removes the closing lines that give the sender, and any job title or school name under them.
fn remove_signature(lines: &mut Vec<Line>) {
    let is_label = |line: &Line| {
        line.has_no_facts() && !line.statement.is_sentence() && !line.statement.text.ends_with('.')
    };
    let opens_signature = |line: &Line| {
        line.starts_paragraph && line.statement.cues.has_within(Cue::Signature, &(0..1))
    };
    let label_indexes = (1..lines.len())
        .rev()
        .take_while(|index| is_label(&lines[*index]));
    if let Some(index) = label_indexes
        .filter(|index| opens_signature(&lines[*index]))
        .min()
    {
        lines.truncate(index);
    }
    while lines.len() > 1
        && lines
            .pop_if(|line| is_label(line) && line.statement.cues.has(Cue::Signature))
            .is_some()
    {}
}
