//! Splits a source into statements, and notes how each one is laid out.

use std::ops::Range;

use bookbag_extraction::{ItemType, resolve_audience, split_sentences};

use chrono::Datelike;

use super::{DateMention, DateRole, Statement, TimeRole, theme::Theme};
use crate::{
    Item, Knowledge, Source,
    language::{Cue, Terms, TextTerms, split_words},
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
        statement.audience =
            resolve_audience(&statement.text, source.school_id, &knowledge.household);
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
    while lines.len() > 1 && lines.pop_if(|line| is_signature(line)).is_some() {}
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
    let is_past =
        |date: &DateMention| !date.is_relative && date.dates.start <= statement.source.written_on;
    line.is_row
        && statement.theme.terms.is_empty()
        && statement.text.split_whitespace().count() <= 5
        && statement.dates.first().is_some_and(is_past)
}

fn is_mail_header(line: &Line) -> bool {
    let statement = &line.statement;
    let mut labels = statement.cues.list_spans(Cue::MailHeader);
    line.has_no_facts()
        && labels.any(|span| span.start == 0 && statement.text[span.end..].starts_with(':'))
}

fn is_signature(line: &Line) -> bool {
    let statement = &line.statement;
    line.has_no_facts()
        && !statement.is_sentence()
        && !statement.text.ends_with('.')
        && statement.cues.has(Cue::Signature)
}

/// Gives `item` to the statement that it was extracted from.
fn attach_item<'a>(item: &'a Item, lines: &mut [Line<'a>], household_stems: &Terms) {
    let source_id = lines.first().map(|line| line.statement.source.id);
    let evidence = item
        .evidence
        .iter()
        .find(|evidence| Some(evidence.source_id) == source_id);
    let Some(evidence_span) = evidence.and_then(|evidence| evidence.span.as_ref()) else {
        return;
    };
    let start_day = item.dates.map(|dates| dates.start);
    let overlapping = lines
        .iter_mut()
        .map(|line| &mut line.statement)
        .filter(|statement| {
            statement.span.as_ref().is_some_and(|span| {
                span.start < evidence_span.end && evidence_span.start < span.end
            })
        });
    let Some(statement) = overlapping.min_by_key(|statement| {
        !statement
            .dates
            .iter()
            .any(|date| Some(date.dates.start) == start_day)
    }) else {
        return;
    };
    // Extraction reads dates that a sentence alone does not give, such as a day under a month's heading.
    if let Some(dates) = item.dates.filter(|_| {
        statement.dates.is_empty()
            && statement.weekdays.is_empty()
            && !statement.cues.has(Cue::KnownDay)
            && !item.is_cancellation()
            && item.edits.is_empty()
    }) {
        let role = if item.item_type == ItemType::Event {
            DateRole::Event
        } else {
            DateRole::Deadline
        };
        statement.dates.push(DateMention::new(dates, role));
    }
    if let Some(dates) = item.dates.filter(|_| item.edits.is_empty()) {
        let mut mentions = statement.dates.iter_mut();
        if let Some(date) = mentions.find(|date| {
            date.dates.start != dates.start
                && date.dates.start.day() == dates.start.day()
                && date.role != DateRole::Former
        }) {
            date.dates = dates;
        }
    }
    // Extraction's deadline stands only where the sentence asks for something.
    let is_request = !statement.amounts.is_empty()
        || statement.cues.has_any(&[
            Cue::Paying,
            Cue::Paperwork,
            Cue::Kit,
            Cue::Due,
            Cue::AsksDeadline,
            Cue::Request,
        ]);
    let has_several_dates = statement.dates.len() > 1;
    for date in statement
        .dates
        .iter_mut()
        .filter(|date| Some(date.dates.start) == start_day)
    {
        if item.is_cancellation() && statement.times.is_empty() && !date.is_term_date() {
            date.role = DateRole::Former;
        } else if item.proposal.is_some()
            && date.role != DateRole::Former
            && (!date.is_relative || statement.cues.has(Cue::Changed))
        {
            date.is_replacement = true;
        } else if has_several_dates && !item.child_ids.is_empty() {
            date.child_ids
                .get_or_insert_default()
                .extend(&item.child_ids);
        } else if item.item_type == ItemType::Deadline
            && date.role == DateRole::Event
            && is_request
            && !has_several_dates
        {
            date.role = DateRole::Deadline;
        }
    }
    if !statement.dates.is_empty()
        && statement
            .dates
            .iter()
            .all(|date| date.role == DateRole::Deadline)
    {
        for time in statement
            .times
            .iter_mut()
            .filter(|time| time.role == TimeRole::End)
        {
            time.role = TimeRole::Deadline;
        }
    }
    adopt_audience(statement, item);
    if item.item_type == ItemType::Event {
        // "Exams: revision evening" is not itself the exams.
        let words = split_words(
            item.get_bare_title()
                .rsplit(": ")
                .next()
                .unwrap_or_default(),
        );
        let title_terms = TextTerms::find(&words);
        let title = Theme::read(&words, &title_terms, household_stems);
        // "This is on Tuesday" takes its name from elsewhere in the letter, as extraction found it.
        if statement.theme.count_shared_terms(&title) == 0 && statement.theme.occasions.is_empty() {
            statement.theme.extend(&title);
            statement.terms.extend(title_terms.own);
            statement.broader_terms.extend(title_terms.broader);
        }
        statement.theme.add_title(&title);
    }
    statement.items.push(item);
}

/// Extraction sees the whole letter, and a member may have corrected the children.
fn adopt_audience(statement: &mut Statement, item: &Item) {
    let audience = &mut statement.audience;
    let is_same = item.child_ids.len() == audience.child_ids.len()
        && item
            .child_ids
            .iter()
            .all(|id| audience.child_ids.contains(id));
    if item.child_ids.is_empty() || is_same {
        return;
    }
    if statement.items.is_empty() {
        audience.child_ids.clear();
    }
    audience.child_ids.extend(&item.child_ids);
    audience.is_named = true;
}
