//! An item while the stages are still working on it.

use std::borrow::Cow;
use std::ops::Range;

use serde::{Deserialize, Serialize};

use crate::audience::Addressees;
use crate::calendar::ResolvedDate;
use crate::document::Document;
use crate::entity::Time;
use crate::title::Name;
use crate::vocabulary::Tag;
use crate::{Change, ItemType, Recurrence, ReviewReason};

const MAX_TITLE_GROUP_LENGTH: usize = 14;

/// Where an item's name was found.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize)]
pub enum Support {
    /// Nothing in the text clearly names the item.
    Guess,
    /// The text names something, but it may be about something else.
    Likely,
    /// A heading, the subject or a nearby sentence.
    Context,
    /// The item's own clause.
    Own,
}

#[derive(Debug, Clone)]
pub struct Draft {
    pub item_type: ItemType,
    pub name: Name,
    pub support: Support,
    pub sentence: usize,
    /// The tokens that the item was read from.
    pub clause: Range<usize>,
    pub date: Option<ResolvedDate>,
    pub time: Option<Time>,
    pub addressees: Addressees,
    pub amount_pence: Option<i32>,
    pub location: Option<String>,
    pub notes: Option<String>,
    pub doubt: Option<ReviewReason>,
    pub change: Option<Change>,
    pub recurrence: Option<Recurrence>,
}

impl Draft {
    pub fn new(
        item_type: ItemType,
        name: Name,
        sentence: usize,
        clause: Range<usize>,
        addressees: Addressees,
    ) -> Self {
        Self {
            item_type,
            name,
            support: Support::Own,
            sentence,
            clause,
            date: None,
            time: None,
            addressees,
            amount_pence: None,
            location: None,
            notes: None,
            doubt: None,
            change: None,
            recurrence: None,
        }
    }

    /// Returns the name, with a short group before it where it is one common word: "Year 3 trip".
    pub fn qualify_name(&self, document: &Document) -> Cow<'_, Name> {
        let is_common_word = || {
            self.name.word_count() == 1
                && self.name.tags.intersects(Tag::ANY_EVENT)
                && !self.name.tags.intersects(Tag::SCHOOL_CALENDAR)
        };
        let label = self.addressees.label.clone().filter(|span| {
            self.item_type == ItemType::Event
                && is_common_word()
                && span.len() <= MAX_TITLE_GROUP_LENGTH
        });
        let Some(label) = label else {
            return Cow::Borrowed(&self.name);
        };
        let mut name = Name::default();
        name.push_group(&document.get_line(label));
        name.push_name(&self.name);
        Cow::Owned(name)
    }

    pub fn is_cancelled(&self) -> bool {
        self.change == Some(Change::Cancelled)
    }
}

/// How many neighbouring drafts a stage compares a draft with, which keeps its time linear.
const NEIGHBOUR_COUNT: usize = 24;

/// The drafts nearest to `sentence` among `drafts`, which are in the order of the text.
pub fn get_neighbours(drafts: &[Draft], sentence: usize) -> &[Draft] {
    let index = drafts.partition_point(|draft| draft.sentence <= sentence);
    &drafts[index.saturating_sub(NEIGHBOUR_COUNT)..drafts.len().min(index + NEIGHBOUR_COUNT)]
}
