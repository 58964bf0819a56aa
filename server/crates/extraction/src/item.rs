//! The input and output of extraction.

use std::ops::Range;

use chrono::{DateTime, NaiveDate, NaiveTime, Utc};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

/// The lowest `confidence` at which an item with a matched child starts as confirmed.
pub(crate) const CONFIRMATION_THRESHOLD: f32 = 0.8;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum LetterKind {
    Email,
    /// Text recognition output.
    Photo,
    /// Pasted or typed by a member.
    Text,
}

#[derive(Debug, Clone)]
pub struct Letter<'a> {
    pub kind: LetterKind,
    pub subject: Option<&'a str>,
    /// The body, with forwarded header lines already stripped.
    pub text: &'a str,
    pub received_at: DateTime<Utc>,
    /// The `From` value of the forwarded message, display name included.
    pub original_sender: Option<&'a str>,
    /// The local date on which the forwarded message was first sent.
    pub original_date: Option<NaiveDate>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub enum ItemType {
    Event,
    Deadline,
    Todo,
}

/// One item of a letter. Dates and times are local to the household's time zone.
#[derive(Debug, Clone, PartialEq)]
pub struct ExtractedItem {
    pub item_type: ItemType,
    /// 1 to 120 characters.
    pub title: String,
    /// `None` for a to-do, and for a cancellation that names no date.
    pub date: Option<NaiveDate>,
    /// The last day of a multi-day event, inclusive.
    pub end_date: Option<NaiveDate>,
    pub start_time: Option<NaiveTime>,
    pub end_time: Option<NaiveTime>,
    pub child_ids: Vec<Uuid>,
    pub school_id: Option<Uuid>,
    pub amount_pence: Option<i32>,
    pub location: Option<String>,
    /// What to bring or wear.
    pub notes: Option<String>,
    pub confidence: f32,
    /// Byte range in `Letter::text`. `None` when the item was read from the subject alone.
    pub evidence: Option<Range<usize>>,
    pub review: Option<Review>,
    pub change: Option<Change>,
    pub recurrence: Option<Recurrence>,
}

impl ExtractedItem {
    /// Whether the item enters the plan without a member's review.
    pub fn is_confirmed(&self) -> bool {
        self.confidence >= CONFIRMATION_THRESHOLD
            && !self.child_ids.is_empty()
            && self.review.is_none()
    }
}

/// The open question about an item, with its candidate answers.
#[derive(Debug, Clone, PartialEq)]
pub struct Review {
    pub reason: ReviewReason,
    pub candidate_dates: Vec<NaiveDate>,
    /// The group that the letter addresses ("Year 6"), for `ReviewReason::OtherYearGroup`.
    pub audience_label: Option<String>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum ReviewReason {
    WeekdayMismatch,
    /// "tbc", a reserve date or a conditional closure.
    ToBeConfirmed,
    /// A relative date in a letter whose own date is earlier than `Letter::received_at`.
    StaleRelativeDate,
    AmbiguousDate,
    OtherYearGroup,
    UnknownSchool,
    UnknownChild,
    LowConfidence,
}

/// What the letter says has happened to an event that was announced earlier.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Change {
    /// The event on `ExtractedItem::date` is called off, or postponed with no new date.
    Cancelled,
    /// The event now takes place on `ExtractedItem::date`.
    Moved { previous_date: Option<NaiveDate> },
}

/// A series whose first occurrence is `ExtractedItem::date`.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Recurrence {
    pub interval_weeks: u8,
    pub last_date: Option<NaiveDate>,
}
