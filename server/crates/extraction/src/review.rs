//! Says why a member should review a draft.

use crate::calendar::Basis;
use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::item::CONFIRMATION_THRESHOLD;
use crate::scoring::Score;
use crate::{LetterKind, Review, ReviewReason};

/// The highest confidence of an item that has a reason for review.
const DOUBTED_CONFIDENCE: f32 = 0.6;
const MIN_REVIEW_CONFIDENCE: f32 = 0.15;

/// Whether `draft` is dated only by a weekday or a relative day, and is too unlikely to be worth a review.
/// A change and a typed note are always worth one.
pub fn is_negligible(document: &Document, draft: &Draft, estimate: f32) -> bool {
    let has_implied_date = draft
        .date
        .is_some_and(|date| !matches!(date.basis, Basis::Calendar | Basis::Week));
    estimate < MIN_REVIEW_CONFIDENCE
        && has_implied_date
        && draft.change.is_none()
        && document.kind != LetterKind::Text
}

/// Returns the confidence of `draft`, and its review unless it can be confirmed.
pub fn review_draft(document: &Document, draft: &Draft, score: &Score) -> (f32, Option<Review>) {
    let estimate = score.confidence;
    let has_no_child = draft.addressees.children.is_empty();
    let audience_doubt = draft
        .addressees
        .doubt
        .or(has_no_child.then_some(ReviewReason::OtherYearGroup));
    let is_lone_unknown_word = draft.name.tags.is_empty() && !score.title.contains(' ');
    let is_unnamed = draft.support == Support::Guess
        || (draft.support == Support::Likely
            && (is_lone_unknown_word || !score.has_likely_keyword));
    let is_unsure = estimate < CONFIRMATION_THRESHOLD || is_unnamed;
    let reasons = [
        audience_doubt.filter(|_| has_no_child),
        draft.date.and_then(|date| date.doubt),
        draft.doubt,
        audience_doubt,
        is_unsure.then_some(ReviewReason::LowConfidence),
    ];
    let Some(reason) = reasons.into_iter().flatten().next() else {
        return (estimate, None);
    };
    let candidate_dates = draft.date.and_then(|date| {
        let alternative = date.alternative.filter(|other| *other != date.start)?;
        Some(vec![date.start, alternative])
    });
    let label = draft.addressees.label.clone();
    let review = Review {
        reason,
        candidate_dates: candidate_dates.unwrap_or_default(),
        audience_label: label
            .filter(|_| audience_doubt.is_some())
            .map(|span| document.get_line(span)),
    };
    (estimate.min(DOUBTED_CONFIDENCE), Some(review))
}
