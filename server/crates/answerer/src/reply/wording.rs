//! Words findings as a short summary, followed by quotations.

use std::ops::Range;

use uuid::Uuid;

use super::finding::{Finding, Note, Quote, Timing};
use crate::{
    Citation, Draft, Knowledge,
    format::{format_dates, join_names},
    language::collapse_whitespace,
    question::Subject,
    reading::Statement,
};

/// In characters, quotations included.
const MAX_ANSWER_LENGTH: usize = 400;
/// The line break and quotation marks that `join_answer_text` puts round a quotation.
const QUOTATION_OVERHEAD: usize = 3;
/// A quotation that would have to be cut shorter than this is left out.
const MIN_CUT_LENGTH: usize = 60;
const MAX_FINDING_COUNT: usize = 3;
const INTRODUCTION: &str = " The letter says:";
const PLURAL_INTRODUCTION: &str = "\nThe letters say:";

pub fn word_findings(findings: &[Finding], knowledge: &Knowledge) -> Option<Draft> {
    let groups = group_findings(findings);
    let lines: Vec<_> = groups
        .iter()
        .map(|group| word_heading(group, groups.len() > 1, knowledge))
        .collect();
    let mut summary = lines.join("\n");
    let mut remaining_length =
        MAX_ANSWER_LENGTH.saturating_sub(summary.chars().count() + INTRODUCTION.len());

    let mut citations: Vec<Citation> = Vec::new();
    let first_quotes = groups.iter().map(|group| group[0].quotes[0]);
    let further_quotes = groups
        .iter()
        .flat_map(|group| group[0].quotes[1..].iter().copied());
    for (index, quote) in first_quotes.chain(further_quotes).enumerate() {
        let is_first = index < groups.len();
        let share = (remaining_length / groups.len().saturating_sub(index).max(1))
            .saturating_sub(QUOTATION_OVERHEAD);
        let citation = cite_quote(quote, share, is_first);
        let is_repeat = citations.iter().any(|other| {
            other.source_id == citation.source_id
                && other.span == citation.span
                && other.item_id == citation.item_id
        });
        if !is_repeat && (is_first || citation.quotation.is_some()) {
            remaining_length -= citation
                .quotation
                .as_ref()
                .map_or(0, |text| text.chars().count() + QUOTATION_OVERHEAD);
            citations.push(citation);
        }
    }

    let quoted: Vec<_> = citations
        .iter()
        .filter(|citation| citation.quotation.is_some())
        .map(|citation| citation.source_id)
        .collect();
    if let Some(first) = quoted.first() {
        summary.push_str(if quoted.iter().all(|id| id == first) {
            INTRODUCTION
        } else {
            PLURAL_INTRODUCTION
        });
    }
    for statement in groups.iter().flat_map(|group| &group[0].supports) {
        if citations
            .iter()
            .all(|citation| citation.source_id != statement.source.id)
        {
            citations.push(cite_statement(statement));
        }
    }
    (!groups.is_empty()).then(|| Draft {
        summary: summary.trim().to_owned(),
        citations,
    })
}

/// Puts together the findings that are the same for several children.
fn group_findings<'f, 'a>(findings: &'f [Finding<'a>]) -> Vec<Vec<&'f Finding<'a>>> {
    let mut groups: Vec<Vec<&Finding>> = Vec::new();
    for finding in findings {
        let is_same = |other: &Finding| {
            other.timing == finding.timing
                && std::ptr::eq(other.quotes[0].statement, finding.quotes[0].statement)
        };
        match groups.iter_mut().find(|group| is_same(group[0])) {
            Some(group) => group.push(finding),
            None => groups.push(vec![finding]),
        }
    }
    groups.truncate(MAX_FINDING_COUNT);
    groups
}

fn word_heading(group: &[&Finding], has_other_groups: bool, knowledge: &Knowledge) -> String {
    let finding = group[0];
    let statement = finding.quotes[0].statement;
    let child_ids: Vec<_> = group
        .iter()
        .filter_map(|finding| {
            if let Subject::Child(id) = finding.subject {
                Some(*id)
            } else {
                None
            }
        })
        .collect();
    let is_for_some = child_ids.len() < knowledge.household.children.len();
    let audience = match &statement.audience.other_group_label {
        Some(label) if child_ids.is_empty() => label.clone(),
        _ if is_for_some
            && (has_other_groups
                || statement
                    .audience
                    .child_ids
                    .iter()
                    .all(|id| child_ids.contains(id))) =>
        {
            name_children(&child_ids, knowledge)
        }
        _ => String::new(),
    };

    let timing = finding.timing.map(|timing| match timing {
        Timing::On(dates) => format_dates(dates, knowledge.today),
        Timing::Due(dates) => format!("due {}", format_dates(dates, knowledge.today)),
    });
    let heading: Vec<_> = finding
        .title
        .map(str::to_owned)
        .into_iter()
        .chain(timing)
        .chain(finding.value.clone())
        .collect();
    let description = match statement.span {
        None => Some(statement.text.clone()),
        Some(_) => (!heading.is_empty()).then(|| capitalise(&format!("{}.", heading.join(", ")))),
    };
    let notes = finding
        .notes
        .iter()
        .map(|note| word_note(*note, statement).to_owned());
    let text = description
        .into_iter()
        .chain(notes)
        .collect::<Vec<_>>()
        .join(" ");
    match (audience.is_empty(), text.is_empty()) {
        (true, _) => text,
        (false, true) => format!("For {audience}."),
        (false, false) => format!("{audience}: {text}"),
    }
}

fn capitalise(text: &str) -> String {
    let mut characters = text.chars();
    characters
        .next()
        .into_iter()
        .flat_map(char::to_uppercase)
        .chain(characters)
        .collect()
}

fn word_note(note: Note, statement: &Statement) -> &'static str {
    match note {
        Note::Cancelled if statement.span.is_none() => "",
        Note::Cancelled => "This is cancelled.",
        Note::Changed if statement.span.is_none() => "This was changed in your plan.",
        Note::Changed => "This has changed.",
        Note::ChangedLater => "Some details have changed since.",
        Note::PleaseCheck => "Please check it in your plan.",
        Note::Unconfirmed => "Not confirmed yet.",
        Note::Done => "Marked as done.",
        Note::NoSchool => "There's no school.",
    }
}

pub fn name_children(child_ids: &[Uuid], knowledge: &Knowledge) -> String {
    let children = knowledge
        .household
        .children
        .iter()
        .filter(|child| child_ids.contains(&child.id));
    join_names(
        &children
            .map(|child| child.first_name.as_str())
            .collect::<Vec<_>>(),
    )
}

pub fn cite_statement(statement: &Statement) -> Citation {
    let item_id = statement.items.first().map(|item| item.id);
    Citation {
        source_id: statement.source.id,
        quotation: None,
        span: statement.span.clone(),
        item_id,
    }
}

/// Cites `quote`, with its text where that fits in `max_length` characters, or can be cut to fit.
pub fn cite_quote(quote: Quote, max_length: usize, may_cut: bool) -> Citation {
    let statement = quote.statement;
    let is_short = collapse_whitespace(&statement.text).chars().count() <= max_length;
    let Some(span) = statement
        .span
        .as_ref()
        .filter(|_| is_short || may_cut && max_length >= MIN_CUT_LENGTH)
    else {
        return cite_statement(statement);
    };
    let part = if is_short {
        0..statement.text.len()
    } else {
        cut_around(&statement.text, quote.offset, max_length)
    };
    Citation {
        quotation: Some(collapse_whitespace(&statement.text[part.clone()])),
        span: Some(span.start + part.start..span.start + part.end),
        ..cite_statement(statement)
    }
}

/// Returns at most `max_length` bytes of whole words, with `offset` near their middle.
fn cut_around(text: &str, offset: usize, max_length: usize) -> Range<usize> {
    let earliest_start = offset
        .saturating_sub(max_length / 2)
        .min(text.len().saturating_sub(max_length));
    let boundaries = || {
        text.match_indices(char::is_whitespace)
            .map(|(index, space)| index..index + space.len())
    };
    let start = if earliest_start == 0 {
        0
    } else {
        boundaries()
            .map(|space| space.end)
            .find(|end| *end >= earliest_start)
            .unwrap_or(0)
    };
    let mut ends = boundaries().map(|space| space.start).chain([text.len()]);
    start
        ..ends
            .rfind(|end| (start + 1..=start + max_length).contains(end))
            .unwrap_or(text.floor_char_boundary(start + max_length))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_cut_keeps_whole_words_around_the_fact() {
        let text = "one two three four £5 five six seven eight";
        assert_eq!(
            &text[cut_around(text, text.find('£').unwrap(), 20)],
            "four £5 five six"
        );
    }
}
