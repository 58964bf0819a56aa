//! What the answerer may draw on: one household's sources and plan items.

use std::ops::Range;

use bookbag_extraction::{DateRange, Household, ItemType, TimeRange};
use chrono::{DateTime, NaiveDate, Utc};
use uuid::Uuid;

use crate::language::{Terms, split_words};

#[derive(Debug, Clone)]
pub struct Knowledge {
    pub household: Household,
    /// The local date on which the question is asked.
    pub today: NaiveDate,
    pub sources: Vec<Source>,
    pub items: Vec<Item>,
}

impl Knowledge {
    /// The stems of the children's, classes' and schools' names, which are in letters on every topic.
    pub(crate) fn list_name_stems(&self) -> Terms {
        let first_names = self
            .household
            .children
            .iter()
            .map(|child| &child.first_name);
        let children = self.household.children.iter();
        let class_names = children.filter_map(|child| child.class_name.as_ref());
        let names = first_names
            .chain(class_names)
            .chain(self.household.schools.iter().map(|school| &school.name));
        names
            .flat_map(|name| split_words(name))
            .map(|word| word.stem)
            .collect()
    }

    pub fn find_source(&self, source_id: Uuid) -> Option<&Source> {
        self.sources.iter().find(|source| source.id == source_id)
    }
}

#[derive(Debug, Clone)]
pub struct Source {
    pub id: Uuid,
    pub subject: Option<String>,
    /// Empty where its items stand for it, as for a feed or an entry made by hand.
    pub text: String,
    pub school_id: Option<Uuid>,
    /// The local date against which the text's relative dates resolve.
    pub written_on: NaiveDate,
    pub received_at: DateTime<Utc>,
}

/// A plan item. Dates and times are local.
#[derive(Debug, Clone)]
pub struct Item {
    pub id: Uuid,
    pub item_type: ItemType,
    pub title: String,
    pub dates: Option<DateRange>,
    pub time: Option<TimeRange>,
    pub child_ids: Vec<Uuid>,
    pub amount_pence: Option<i32>,
    pub location: Option<String>,
    pub notes: Option<String>,
    pub state: ItemState,
    /// Set when this row is a proposal to change another item.
    pub proposal: Option<Proposal>,
    pub has_open_proposal: bool,
    /// The sources that mention the item, oldest first.
    pub evidence: Vec<Evidence>,
    pub edits: Vec<Edit>,
    pub updated_at: DateTime<Utc>,
}

impl Item {
    /// Whether the letter that it was read from calls the event off.
    pub fn is_cancellation(&self) -> bool {
        self.proposal.map_or(
            self.state == ItemState::Cancelled && self.edits.is_empty(),
            |proposal| proposal.is_cancellation,
        )
    }

    /// Returns the title without the context that extraction adds in brackets.
    pub(crate) fn get_bare_title(&self) -> &str {
        self.title.split(" (").next().unwrap_or_default()
    }

    /// Whether it is still to happen or to be done.
    pub fn is_open(&self) -> bool {
        matches!(self.state, ItemState::NeedsReview | ItemState::Confirmed)
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum ItemState {
    NeedsReview,
    Confirmed,
    Done,
    Cancelled,
    /// Never shown, but it keeps the letter's own line out of an agenda.
    Deleted,
}

#[derive(Debug, Clone, Copy)]
pub struct Proposal {
    pub target_id: Uuid,
    /// Otherwise it is a move to the proposal's own dates.
    pub is_cancellation: bool,
}

#[derive(Debug, Clone)]
pub struct Evidence {
    pub source_id: Uuid,
    /// Byte range in `Source::text`. `None` when the text does not hold the item.
    pub span: Option<Range<usize>>,
}

/// A member's latest edit of one field.
#[derive(Debug, Clone, Copy)]
pub struct Edit {
    pub field: Field,
    pub edited_at: DateTime<Utc>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Field {
    Title,
    Schedule,
    Amount,
    Location,
    Notes,
}

impl Field {
    pub const ALL: [Self; 5] = [
        Self::Title,
        Self::Schedule,
        Self::Amount,
        Self::Location,
        Self::Notes,
    ];
}
