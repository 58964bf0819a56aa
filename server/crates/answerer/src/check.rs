//! The one check that every answer passes, whatever produced it.

use std::{collections::BTreeSet, ops::Range};

use bookbag_extraction::{DateRange, TimeRange, find_amounts, find_times, split_sentences};
use chrono::{NaiveDate, NaiveTime};
use uuid::Uuid;

use crate::{
    Knowledge,
    language::{Terms, collapse_whitespace, find_dates_except_names},
};

pub const NOT_FOUND_REPLY: &str = "I can't find that in your school updates.";

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Citation {
    pub source_id: Uuid,
    /// Shown under the summary.
    pub quotation: Option<String>,
    /// The byte range of `Source::text` to highlight.
    pub span: Option<Range<usize>>,
    /// The plan item that the source is cited for, if any.
    pub item_id: Option<Uuid>,
}

/// An answer that has not been checked.
#[derive(Debug, Clone, Default)]
pub struct Draft {
    pub summary: String,
    pub citations: Vec<Citation>,
}

/// An answer that passed the check, or the "can't find" reply. Only `check_answer` makes one.
#[derive(Debug, Clone, PartialEq, Eq)]
#[non_exhaustive]
pub struct Answer {
    pub summary: String,
    pub citations: Vec<Citation>,
}

impl Answer {
    pub fn is_found(&self) -> bool {
        !self.citations.is_empty()
    }
}

/// Returns all the text that a member sees: the summary, then each quotation on a line of its own.
pub fn join_answer_text<'a>(summary: &str, quotations: impl Iterator<Item = &'a str>) -> String {
    quotations.fold(summary.to_owned(), |text, quotation| {
        format!("{text}\n“{quotation}”")
    })
}

/// Returns `draft` if its citations, quotations, dates, times and amounts all hold, else the "can't find" reply.
pub fn check_answer(draft: Draft, knowledge: &Knowledge) -> Answer {
    let is_valid = !draft.summary.trim().is_empty()
        && !draft.citations.is_empty()
        && draft
            .citations
            .iter()
            .all(|citation| is_citation_valid(citation, knowledge))
        && are_facts_supported(&draft, knowledge);
    if is_valid {
        Answer {
            summary: draft.summary,
            citations: draft.citations,
        }
    } else {
        Answer {
            summary: NOT_FOUND_REPLY.to_owned(),
            citations: Vec::new(),
        }
    }
}

/// Returns the byte range of `quotation` in `text`. Only the whitespace between words may differ.
pub fn locate_quotation(text: &str, quotation: &str) -> Option<Range<usize>> {
    let mut words = quotation.split_whitespace();
    let first_word = words.next()?;
    text.match_indices(first_word).find_map(|(start, _)| {
        let remainder =
            words
                .clone()
                .try_fold(&text[start + first_word.len()..], |remainder, word| {
                    remainder
                        .strip_prefix(char::is_whitespace)?
                        .trim_start()
                        .strip_prefix(word)
                })?;
        Some(start..text.len() - remainder.len())
    })
}

fn is_citation_valid(citation: &Citation, knowledge: &Knowledge) -> bool {
    let Some(source) = knowledge.find_source(citation.source_id) else {
        return false;
    };
    let highlighted = citation.span.clone().map(|span| source.text.get(span));
    match (&citation.quotation, highlighted) {
        (Some(quotation), Some(Some(text))) => {
            collapse_whitespace(text) == collapse_whitespace(quotation)
        }
        (Some(_), _) | (None, Some(None)) => false,
        (None, _) => true,
    }
}

fn are_facts_supported(draft: &Draft, knowledge: &Knowledge) -> bool {
    let cited = collect_cited_facts(draft, knowledge);
    let mut stated = Facts {
        name_stems: knowledge.list_name_stems(),
        ..Facts::default()
    };
    stated.add_text(&draft.summary, knowledge.today);

    let mut stated_days = stated
        .dates
        .iter()
        .flat_map(|dates| [dates.start, dates.end.unwrap_or(dates.start)]);
    let (addends, totals): (Vec<i64>, Vec<i64>) = stated
        .amounts
        .iter()
        .partition(|amount| cited.amounts.contains(amount));
    stated_days.all(|day| {
        cited
            .dates
            .iter()
            .any(|dates| (dates.start..=dates.end.unwrap_or(dates.start)).contains(&day))
    }) && stated.times.iter().all(|time| cited.times.contains(time))
        && totals
            .iter()
            .all(|total| is_total_of(*total, &addends, knowledge.household.children.len()))
}

fn collect_cited_facts(draft: &Draft, knowledge: &Knowledge) -> Facts {
    let is_cited = |source_id: Uuid| {
        draft
            .citations
            .iter()
            .any(|citation| citation.source_id == source_id)
    };
    let mut facts = Facts::default();
    for source in knowledge
        .sources
        .iter()
        .filter(|source| is_cited(source.id))
    {
        facts.add_text(
            source.subject.as_deref().unwrap_or_default(),
            source.written_on,
        );
        facts.add_text(&source.text, source.written_on);
    }
    for item in knowledge.items.iter().filter(|item| {
        item.evidence
            .iter()
            .any(|evidence| is_cited(evidence.source_id))
    }) {
        facts.dates.extend(item.dates);
        facts.add_times(item.time);
        facts.amounts.extend(item.amount_pence.map(i64::from));
        for text in [
            Some(&item.title),
            item.location.as_ref(),
            item.notes.as_ref(),
        ]
        .into_iter()
        .flatten()
        {
            facts.add_text(text, knowledge.today);
        }
    }
    facts
}

/// Whether `total` is a sum of `addends`, each of which is per child and so counts up to `child_count` times.
fn is_total_of(total: i64, addends: &[i64], child_count: usize) -> bool {
    let mut sums = BTreeSet::from([0]);
    for addend in addends {
        let multiples = (0..=child_count.max(1) as i64).map(|count| count * addend);
        sums = multiples
            .flat_map(|multiple| sums.iter().map(move |sum| sum + multiple))
            .filter(|sum| *sum <= total)
            .collect();
    }
    total > 0 && sums.contains(&total)
}

#[derive(Default)]
struct Facts {
    name_stems: Terms,
    dates: Vec<DateRange>,
    times: Vec<NaiveTime>,
    amounts: Vec<i64>,
}

impl Facts {
    fn add_text(&mut self, text: &str, reference_date: NaiveDate) {
        for sentence in split_sentences(text).into_iter().map(|span| &text[span]) {
            self.dates.extend(
                find_dates_except_names(sentence, reference_date, &self.name_stems)
                    .into_iter()
                    .map(|dates| dates.value),
            );
            self.add_times(find_times(sentence).into_iter().map(|times| times.value));
            self.amounts.extend(
                find_amounts(sentence)
                    .into_iter()
                    .map(|amount| i64::from(amount.value)),
            );
        }
    }

    fn add_times(&mut self, ranges: impl IntoIterator<Item = TimeRange>) {
        self.times.extend(
            ranges
                .into_iter()
                .flat_map(|times| [Some(times.start), times.end])
                .flatten(),
        );
    }
}
