//! Reads events, deadlines and to-dos from the text of a school letter. No IO and no clock.

mod household;
mod item;
mod pipeline;
mod search;
mod series;

pub use household::{Child, Household, School};
pub use item::{
    Change, ExtractedItem, ItemType, Letter, LetterKind, Recurrence, Review, ReviewReason,
};
pub use pipeline::{
    Audience, extract_items, is_closure, needs_preparation, next_year_group, resolve_audience,
};
pub use search::{
    DateRange, Spanned, TimeRange, find_amounts, find_dates, find_times, split_sentences,
};
pub use series::expand_series;
