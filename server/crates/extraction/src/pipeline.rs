//! Runs the stages of extraction in order.

use std::ops::Range;

use uuid::Uuid;

use crate::audience::{AudienceReader, Subject};
use crate::change::{find_undated_cancellations, link_moves};
use crate::classify::{Reading, classify_mentions};
use crate::deadline::draft_deadline;
use crate::document::Document;
use crate::draft::Draft;
use crate::event::draft_events;
use crate::mention::find_mentions;
use crate::merge::merge_drafts;
use crate::review::{find_doubt, is_negligible, review_draft};
use crate::scoring::{ItemFeatures, Score, Scorer, Weights};
use crate::todo::{draft_fallback, draft_todos};
use crate::vocabulary::Tag;
use crate::{ExtractedItem, Household, ItemType, Letter};

/// Returns the events, deadlines and to-dos of `letter`, in the order of its text.
pub fn extract_items(letter: &Letter, household: &Household) -> Vec<ExtractedItem> {
    let document = Document::parse(letter, household);
    let drafts = draft_items(&document);
    let mut scorer = Scorer::new(&document, Weights::get_trained(), &drafts);
    let finish = |draft| finish_item(&document, draft, scorer.score(draft));
    drafts.iter().filter_map(finish).collect()
}

/// Returns what `extract_items` would with `weights`, and the features of each item. For training.
pub fn describe_items(
    letter: &Letter,
    household: &Household,
    weights: &Weights,
) -> Vec<(ExtractedItem, ItemFeatures)> {
    let document = Document::parse(letter, household);
    let drafts = draft_items(&document);
    let mut scorer = Scorer::new(&document, weights, &drafts);
    let describe = |draft| {
        let score = scorer.score(draft);
        let features = scorer.describe(draft, find_doubt(draft, &score).is_some());
        Some((finish_item(&document, draft, score)?, features))
    };
    drafts.iter().filter_map(describe).collect()
}

/// Returns the school that sent `letter`, where the letter or the household singles one out.
pub fn identify_school(letter: &Letter, household: &Household) -> Option<Uuid> {
    Document::parse(letter, household)
        .school
        .map(|index| household.schools[index].id)
}

fn draft_items(document: &Document) -> Vec<Draft> {
    let audience = AudienceReader::new(document);
    let mentions = classify_mentions(document, find_mentions(document));

    let events = merge_drafts(document, draft_events(document, &audience, &mentions));
    let deadline_mentions = mentions
        .iter()
        .filter(|(_, reading)| *reading == Reading::Deadline);
    let deadlines = deadline_mentions
        .filter_map(|(mention, _)| draft_deadline(document, &audience, mention, &events));
    let mut deadlines: Vec<_> = deadlines.collect();
    link_moves(&mut deadlines);
    let deadlines = merge_drafts(document, deadlines);
    let todos = merge_drafts(
        document,
        draft_todos(document, &audience, &events, &deadlines),
    );
    let cancellations = find_undated_cancellations(document, &events, |sentence| {
        let subject = Subject::from_clause(sentence, document.sentences[sentence].tokens.clone());
        audience
            .read_own(&subject)
            .unwrap_or_else(|| audience.read_context(&subject))
    });

    let mut drafts = events;
    drafts.extend(deadlines);
    drafts.extend(todos);
    drafts.extend(merge_drafts(document, cancellations));
    drafts.retain(|draft| {
        draft.is_cancelled()
            || draft
                .date
                .is_none_or(|date| date.get_last_day() >= document.today)
    });
    if drafts.is_empty() {
        drafts.extend(draft_fallback(document, &audience));
    }
    drafts.sort_by_key(|draft| draft.clause.start);
    drafts
}

fn finish_item(document: &Document, draft: &Draft, score: Score) -> Option<ExtractedItem> {
    if is_negligible(document, draft, &score) {
        return None;
    }
    let (confidence, review) = review_draft(document, draft, &score);
    let roster = &document.roster;
    let letter_school = document.school.map(|index| roster.schools[index].school.id);
    Some(ExtractedItem {
        item_type: draft.item_type,
        date: draft.date.map(|date| date.start),
        end_date: draft
            .date
            .and_then(|date| date.end)
            .filter(|_| draft.item_type == ItemType::Event),
        start_time: draft.time.map(|time| time.start),
        end_time: draft.time.and_then(|time| time.end),
        child_ids: roster.list_child_ids(draft.addressees.children),
        school_id: letter_school.or_else(|| roster.find_shared_school(draft.addressees.children)),
        amount_pence: draft.amount_pence,
        confidence,
        evidence: document.get_body_span(find_evidence(document, draft)),
        review,
        change: draft.change,
        recurrence: draft.recurrence,
        title: score.title,
        location: draft.location.clone(),
        notes: draft.notes.clone(),
    })
}

/// The whole sentence, unless it is a long list of which the item is one entry.
fn find_evidence(document: &Document, draft: &Draft) -> Range<usize> {
    let sentence = &document.sentences[draft.sentence].tokens;
    if document.count_tagged_tokens(draft.sentence, Tag::DATE) > 2 {
        draft.clause.clone()
    } else {
        sentence.clone()
    }
}
