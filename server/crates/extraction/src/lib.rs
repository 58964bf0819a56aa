//! Reads events, deadlines and to-dos from the text of a school letter. No IO and no clock.

mod household;
mod item;

pub use household::{Child, Household, School};
pub use item::{
    Change, ExtractedItem, ItemType, Letter, LetterKind, Recurrence, Review, ReviewReason,
};
