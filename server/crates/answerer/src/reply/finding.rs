//! One part of an answer, before it is worded.

use bookbag_extraction::{DateRange, ItemType};

use super::view::View;
use crate::{
    Item, ItemState,
    format::{format_amount, format_times},
    language::Cue,
    question::Subject,
    reading::{AmountRole, DateRole, Statement, TimeRole},
};

#[derive(Clone, Copy)]
pub struct Quote<'a> {
    pub statement: &'a Statement<'a>,
    /// The byte offset of the fact, which survives when a long sentence is cut.
    pub offset: usize,
}

impl Quote<'_> {
    /// Words the sentence's time or amount, if it has just one and that is the fact.
    pub fn word_value(&self) -> Option<String> {
        match (
            self.statement.times.as_slice(),
            self.statement.amounts.as_slice(),
        ) {
            ([time], _) if time.offset == self.offset => {
                let prefix = match time.role {
                    TimeRole::Departure => "leaving at ",
                    TimeRole::Arrival => "arriving at ",
                    TimeRole::End => "until ",
                    TimeRole::Deadline => "by ",
                    TimeRole::Start | TimeRole::Range => "",
                };
                Some(format!("{prefix}{}", format_times(time.times)))
            }
            (_, [amount]) if amount.offset == self.offset => {
                let suffix = match amount.role {
                    AmountRole::Deposit => " deposit",
                    AmountRole::Balance => " to pay",
                    AmountRole::Spending => " to spend",
                    AmountRole::Debt => " owing",
                    AmountRole::Price | AmountRole::Total => "",
                };
                amount
                    .pence
                    .filter(|pence| *pence > 0)
                    .map(|pence| format!("{}{suffix}", format_amount(pence.into())))
            }
            _ => None,
        }
    }

    /// Whether its fact differs from that of `earlier`. A location or a kit list is judged by the sentence's own word.
    pub fn supersedes(&self, earlier: &Self) -> bool {
        let get_value = |quote: &Quote| {
            let amount = quote
                .statement
                .amounts
                .iter()
                .find(|amount| amount.offset == quote.offset);
            let time = quote
                .statement
                .times
                .iter()
                .find(|time| time.offset == quote.offset);
            (
                amount.map(|amount| amount.pence),
                time.map(|time| time.times.start),
            )
        };
        match get_value(self) {
            (None, None) => self.statement.is_change() || self.statement.span.is_none(),
            value => value != get_value(earlier) || self.statement.has_date(DateRole::Former),
        }
    }
}

#[derive(Clone)]
pub struct Finding<'a> {
    pub subject: &'a Subject,
    pub title: Option<&'a str>,
    pub timing: Option<Timing>,
    /// The time or amount that was asked for, where the quotation holds no other.
    pub value: Option<String>,
    pub notes: Vec<Note>,
    /// Best first. Never empty.
    pub quotes: Vec<Quote<'a>>,
    /// Statements that the title, timing and notes rest on.
    pub supports: Vec<&'a Statement<'a>>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Timing {
    On(DateRange),
    Due(DateRange),
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Note {
    Cancelled,
    /// The quotation supersedes an earlier fact.
    Changed,
    /// The quotation is older than a change to another of the event's details.
    ChangedLater,
    /// A proposal to move or cancel the item is open.
    PleaseCheck,
    Unconfirmed,
    Done,
    NoSchool,
}

impl<'a> Finding<'a> {
    /// Heads `quotes` with the event's title and current date.
    pub fn about_event(view: &View<'a>, quotes: Vec<Quote<'a>>) -> Self {
        let dates = view.occurrence.map(|occurrence| occurrence.dates);
        let events = || {
            view.list_items()
                .filter(|item| item.item_type == ItemType::Event)
        };
        // The letter that announced an event names it better than a reminder does.
        let current_item = events()
            .find(|item| item.dates.map(|dates| dates.start) == dates.map(|dates| dates.start));
        let title_item = current_item.or_else(|| events().next());
        let mut finding = Self::new(view, title_item, dates.map(Timing::On), quotes);
        finding.supports.extend(
            view.occurrence
                .iter()
                .flat_map(|occurrence| [occurrence.statement, occurrence.origin]),
        );
        let is_closure = view
            .occurrence
            .is_some_and(|occurrence| occurrence.statement.has_date(DateRole::Closure));
        finding.notes.extend(is_closure.then_some(Note::NoSchool));
        finding.add_state(current_item.or(title_item));
        finding
    }

    /// Heads `quotes` with `timing`, and the title of the item that has that date.
    pub fn about_date(view: &View<'a>, timing: Timing, quotes: Vec<Quote<'a>>) -> Self {
        let (Timing::On(dates) | Timing::Due(dates)) = timing;
        let mut items = quotes[0].statement.list_live_items();
        let item = items.find(|item| item.dates.is_some_and(|own| own.start == dates.start));
        let mut finding = Self::new(view, item, Some(timing), quotes);
        finding.add_state(item);
        finding
    }

    /// Adds the changes of later letters as further quotations, since one may be to this very fact.
    pub fn with_later_changes(mut self, view: &View<'a>) -> Self {
        let quoted_at = self
            .quotes
            .iter()
            .map(|quote| quote.statement.stated_at)
            .max();
        let changes = view.statements.iter().filter(|statement| {
            Some(statement.stated_at) > quoted_at
                && statement.cues.has(Cue::Changed)
                && statement.span.is_some()
        });
        self.quotes.extend(changes.map(|statement| Quote {
            statement,
            offset: 0,
        }));
        self
    }

    /// Quotes `change` first, and drops the heading's date and value, which it may supersede.
    pub fn lead_with_change(&mut self, change: Quote<'a>) {
        self.quotes.insert(0, change);
        (self.timing, self.value) = (None, None);
        self.notes = vec![Note::PleaseCheck];
    }

    pub fn has_quoted(&self, statement: &Statement) -> bool {
        let mut quotes = self.quotes.iter();
        quotes.any(|quote| std::ptr::eq(quote.statement, statement))
    }

    pub fn rests_on_plan(&self) -> bool {
        let quoted = self.quotes.iter().map(|quote| &quote.statement);
        quoted
            .chain(&self.supports)
            .any(|statement| statement.stated_at.is_plan)
    }

    pub fn with_note(mut self, note: Option<Note>) -> Self {
        self.notes.splice(..0, note);
        self
    }

    fn new(
        view: &View<'a>,
        title_item: Option<&'a Item>,
        timing: Option<Timing>,
        quotes: Vec<Quote<'a>>,
    ) -> Self {
        let holds_item = |statement: &&Statement| {
            statement
                .items
                .iter()
                .any(|item| Some(item.id) == title_item.map(|item| item.id))
        };
        Self {
            subject: view.subject,
            title: title_item.map(|item| item.title.as_str()),
            timing,
            value: None,
            notes: Vec::new(),
            supports: view
                .statements
                .iter()
                .copied()
                .rfind(holds_item)
                .into_iter()
                .collect(),
            quotes,
        }
    }

    fn add_state(&mut self, item: Option<&Item>) {
        self.notes.extend(item.and_then(|item| match item.state {
            _ if item.has_open_proposal || item.proposal.is_some() => Some(Note::PleaseCheck),
            ItemState::NeedsReview => Some(Note::Unconfirmed),
            ItemState::Done => Some(Note::Done),
            _ => None,
        }));
    }
}
