//! Doubts an item to which the subject or the reply slip gives another date.

use crate::document::Document;
use crate::draft::Draft;
use crate::segment::Role;
use crate::vocabulary::Tag;
use crate::{ItemType, ReviewReason};

const MAX_RESTATEMENT_DISTANCE: usize = 24;

/// Where the subject and the body give one event different dates, keeps the body's for review.
pub(super) fn doubt_contradicted_subject(document: &Document, drafts: &mut Vec<Draft>) {
    let [subject, body @ ..] = drafts.as_mut_slice() else {
        return;
    };
    let Some(subject_date) = subject.date.filter(|_| {
        document.sentences[subject.sentence].role == Role::Subject && subject.change.is_none()
    }) else {
        return;
    };
    let mut same_name_drafts = body
        .iter_mut()
        .filter(|draft| draft.change.is_none() && draft.name.is_nested_with(&subject.name));
    if let (
        Some(Draft {
            date: Some(date), ..
        }),
        None,
    ) = (same_name_drafts.next(), same_name_drafts.next())
        && date.start != subject_date.start
    {
        (date.doubt, date.alternative) =
            (Some(ReviewReason::AmbiguousDate), Some(subject_date.start));
        drafts.remove(0);
    }
}

/// Doubts an event for which the reply slip gives another day.
pub(super) fn doubt_restated_dates(document: &Document, drafts: &mut [Draft]) {
    for draft in drafts {
        let is_single = draft.item_type == ItemType::Event
            && draft.change.is_none()
            && draft.recurrence.is_none();
        let Some(date) = draft.date.filter(|date| {
            is_single
                && date.doubt.is_none()
                && document.sentences[draft.sentence].role == Role::Prose
        }) else {
            continue;
        };
        let restatements = (draft.sentence + 1..document.sentences.len())
            .take(MAX_RESTATEMENT_DISTANCE)
            .filter(|&later| {
                let (sentence, words) = (&document.sentences[later], document.get_words(later));
                sentence.role == Role::Boilerplate
                    && sentence.has(Tag::DATE)
                    && !sentence.has(Tag::BY)
                    && draft.name.count_shared_words(&document.text, words) > 0
            });
        let mut days = restatements
            .flat_map(|later| document.list_dates(later))
            .map(|other| other.start);
        if let Some(other) = days
            .find(|day| *day > document.today && !(date.start..=date.get_last_day()).contains(day))
        {
            draft.date = Some(date.with_doubt(ReviewReason::AmbiguousDate, Some(other)));
        }
    }
}
