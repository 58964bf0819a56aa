//! Scores a draft, and says why a member should review it.

use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::{Review, ReviewReason};

const OWN_NAME_CONFIDENCE: f32 = 0.95;
const CONTEXT_NAME_CONFIDENCE: f32 = 0.85;
const DOUBTED_CONFIDENCE: f32 = 0.6;
const GUESS_CONFIDENCE: f32 = 0.5;

/// Returns the confidence of `draft`, and its review unless it can be confirmed.
pub fn score_draft(document: &Document, draft: &Draft) -> (f32, Option<Review>) {
    let has_no_child = draft.addressees.children.is_empty();
    let audience_doubt = draft
        .addressees
        .doubt
        .or(has_no_child.then_some(ReviewReason::OtherYearGroup));
    let reasons = [
        audience_doubt.filter(|_| has_no_child),
        draft.date.and_then(|date| date.doubt),
        draft.doubt,
        audience_doubt,
        (draft.support <= Support::Likely).then_some(ReviewReason::LowConfidence),
    ];
    let review = reasons.into_iter().flatten().next().map(|reason| Review {
        reason,
        candidate_dates: draft
            .date
            .and_then(|date| {
                Some(vec![
                    date.start,
                    date.alternative.filter(|other| *other != date.start)?,
                ])
            })
            .unwrap_or_default(),
        audience_label: draft
            .addressees
            .label
            .clone()
            .filter(|_| audience_doubt.is_some())
            .map(|span| document.get_line(span)),
    });
    let confidence = match draft.support {
        Support::Guess => GUESS_CONFIDENCE,
        Support::Likely => DOUBTED_CONFIDENCE,
        _ if review.is_some() => DOUBTED_CONFIDENCE,
        Support::Context => CONTEXT_NAME_CONFIDENCE,
        Support::Own => OWN_NAME_CONFIDENCE,
    };
    (confidence, review)
}
