//! Gives each plan item to the sentence that it was extracted from, with what extraction knew.

use bookbag_extraction::ItemType;
use chrono::Datelike;

use super::{DateMention, DateRole, Statement, TimeRole, letter::Line, theme::Theme};
use crate::{
    Item,
    language::{Cue, Terms, TextTerms, split_words},
};

/// Gives `item` to the statement that it was extracted from.
pub fn attach_item<'a>(item: &'a Item, lines: &mut [Line<'a>], household_stems: &Terms) {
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
        } else if has_several_dates && !date.is_replacement && !item.child_ids.is_empty() {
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
    // A change that names nobody is for everyone whom the event concerns, though it is proposed for one child's item.
    if !statement.audience.is_named && (item.proposal.is_some() || statement.is_change()) {
        return;
    }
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
