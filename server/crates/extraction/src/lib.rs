//! Reads events, deadlines and to-dos from the text of a school letter. No IO and no clock.
//!
//! `pipeline` runs the stages in order, and `docs/extraction.md` describes them.

mod audience;
mod calendar;
mod change;
mod classify;
mod deadline;
mod detail;
mod document;
mod draft;
mod entity;
mod event;
mod household;
mod item;
mod lexer;
mod mention;
mod merge;
mod pipeline;
mod preparation;
mod purpose;
mod review;
mod scoring;
mod search;
mod segment;
mod series;
mod title;
mod todo;
mod token;
mod vocabulary;

pub use audience::{Audience, next_year_group, resolve_audience};
pub use household::{Child, Household, School};
pub use item::{
    Change, ExtractedItem, ItemType, Letter, LetterKind, Recurrence, Review, ReviewReason,
};
pub use pipeline::{describe_items, extract_items, identify_school};
pub use preparation::{is_closure, needs_preparation};
pub use scoring::{
    AudienceFeature, AudienceFeatures, Feature, ItemFeature, ItemFeatures, Weights, WordFeatures,
    to_probability,
};
pub use search::{
    DateRange, Spanned, TimeRange, find_amounts, find_dates, find_times, split_sentences,
};
pub use series::expand_series;
