//! Says why a member should review a draft.

use crate::calendar::Basis;
use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::item::CONFIRMATION_THRESHOLD;
use crate::scoring::Score;
use crate::{LetterKind, Review, ReviewReason};

/// The highest confidence of an item that has a reason for review.
const DOUBTED_CONFIDENCE: f32 = 0.6;
/// Below this content probability an item with an implied date is dropped.
const MIN_REVIEW_PROBABILITY: f32 = 0.25;
/// Below this audience probability a review can have the reason `UnknownChild`.
const UNCLEAR_AUDIENCE_PROBABILITY: f32 = 0.75;
/// The odds that an item is right are divided by this, so that a confidence of 0.8 is a cautious one.
const ERROR_COST: f32 = 1.7;

/// Whether `draft` is dated only by a weekday or a relative day, and is too unlikely to be worth a review.
/// A change and a typed note are always worth one.
pub fn is_negligible(document: &Document, draft: &Draft, score: &Score) -> bool {
    let has_implied_date = draft
        .date
        .is_some_and(|date| !matches!(date.basis, Basis::Calendar | Basis::Week));
    score.content_probability < MIN_REVIEW_PROBABILITY
        && has_implied_date
        && draft.change.is_none()
        && document.kind != LetterKind::Text
}

/// Returns the confidence of `draft`, and its review unless it can be confirmed.
pub fn review_draft(document: &Document, draft: &Draft, score: &Score) -> (f32, Option<Review>) {
    let probability = score.content_probability * score.audience_probability;
    let confidence = probability / (probability + ERROR_COST * (1.0 - probability));
    let low_score = (confidence < CONFIRMATION_THRESHOLD).then(|| explain_low_score(score));
    let Some(reason) = find_doubt(draft, score).or(low_score) else {
        return (confidence, None);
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
            .filter(|_| find_audience_doubt(draft).is_some())
            .map(|span| document.get_line(span)),
    };
    (confidence.min(DOUBTED_CONFIDENCE), Some(review))
}

/// Returns `UnknownChild` only where the children are the least probable part of `score`.
fn explain_low_score(score: &Score) -> ReviewReason {
    if score.audience_probability < score.content_probability.min(UNCLEAR_AUDIENCE_PROBABILITY) {
        ReviewReason::UnknownChild
    } else {
        ReviewReason::LowConfidence
    }
}

/// Returns the reason for which a rule sends `draft` to review, whatever its confidence.
pub fn find_doubt(draft: &Draft, score: &Score) -> Option<ReviewReason> {
    let audience_doubt = find_audience_doubt(draft);
    let is_lone_unknown_word = draft.name.tags.is_empty() && !score.title.contains(' ');
    let is_unnamed = draft.support == Support::Guess
        || (draft.support == Support::Likely
            && (is_lone_unknown_word || !score.has_likely_keyword));
    let reasons = [
        audience_doubt.filter(|_| draft.addressees.children.is_empty()),
        draft.date.and_then(|date| date.doubt),
        draft.doubt,
        audience_doubt,
        is_unnamed.then_some(ReviewReason::LowConfidence),
    ];
    reasons.into_iter().flatten().next()
}

fn find_audience_doubt(draft: &Draft) -> Option<ReviewReason> {
    let has_no_child = draft.addressees.children.is_empty();
    let doubt = draft.addressees.doubt;
    doubt.or(has_no_child.then_some(ReviewReason::OtherYearGroup))
}
