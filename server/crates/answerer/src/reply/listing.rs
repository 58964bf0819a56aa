//! Words a list of plan items, each with what later letters say about it.

use bookbag_extraction::{DateRange, ItemType};
use chrono::NaiveDate;

use super::{
    finding::Quote,
    item_change::{find_date_change, find_price_change, find_time_change},
    wording::{cite_quote, cite_statement, name_children},
};
use crate::{
    Citation, Draft, Item, ItemState, Knowledge,
    format::{format_amount, format_dates, format_times},
    language::{TextTerms, WordClass, classify_word, split_words},
    question::Question,
    reading::{Statement, Topic},
};

/// In characters, quotations included, leaving room for the closing lines.
const MAX_LIST_LENGTH: usize = 800;
const MAX_QUOTATION_LENGTH: usize = 200;

pub struct Entry<'a> {
    pub item: &'a Item,
    /// The latest statement that the item was read from.
    statement: &'a Statement<'a>,
    /// A later letter that gives another price, with that price.
    revision: Option<(&'a Statement<'a>, i32)>,
    /// A later letter that gives another day and raised no proposal for this item, with that day.
    date_change: Option<(&'a Statement<'a>, DateRange)>,
    /// A later letter that gives another time.
    time_change: Option<&'a Statement<'a>>,
    proposal: Option<&'a Statement<'a>>,
    /// The event that a deadline is for, where its own title does not say.
    event: Option<(&'a Statement<'a>, &'a Item)>,
}

impl<'a> Entry<'a> {
    /// Returns the sentence that changes its time. Otherwise returns its own sentence, if the title omits an
    /// occasion that it names, or omits any of its terms and is unconfirmed or in a short list.
    pub fn find_clarification(&self, is_short_list: bool) -> Option<&'a Statement<'a>> {
        let title_terms = TextTerms::find(&split_words(&self.item.title)).into_all();
        let omits_occasion = self.item.item_type == ItemType::Event
            && !self.statement.theme.occasions.is_subset(&title_terms);
        let omits_term = !self.statement.theme.terms.is_subset(&title_terms);
        let is_unclear = omits_occasion
            || omits_term && (is_short_list || self.item.state == ItemState::NeedsReview);
        let is_current = self.item.edits.is_empty()
            && self.revision.is_none()
            && self.proposal.is_none()
            && self.date_change.is_none();
        let is_quotable = self.statement.is_sentence() && self.statement.span.is_some();
        self.time_change
            .or((is_unclear && is_current && is_quotable).then_some(self.statement))
    }

    pub fn get_amount_pence(&self) -> Option<i32> {
        self.revision
            .map(|(_, pence)| pence)
            .or(self.item.amount_pence)
    }
}

/// Returns the items of the question's children that are still to happen or to be done, in date order.
pub fn list_open_entries<'a>(question: &Question, topics: &'a [Topic<'a>]) -> Vec<Entry<'a>> {
    let is_listed = |item: &&Item| {
        item.is_open() && !item.is_cancellation() && question.count_children(&item.child_ids) > 0
    };
    let mut entries: Vec<Entry> = Vec::new();
    for topic in topics {
        let first_index = entries.len();
        for statement in topic.statements.iter().rev() {
            for item in statement.items.iter().copied().filter(is_listed) {
                match entries[first_index..]
                    .iter()
                    .position(|entry| is_repeat(entry, item, statement))
                {
                    Some(index)
                        if item.amount_pence.is_none()
                            || entries[first_index + index].item.amount_pence.is_some() =>
                    {
                        continue;
                    }
                    Some(index) => drop(entries.remove(first_index + index)),
                    None => {}
                }
                let proposes = |other: &&Statement| {
                    other.items.iter().any(|other| {
                        other.is_open()
                            && other
                                .proposal
                                .is_some_and(|proposal| proposal.target_id == item.id)
                    })
                };
                entries.push(Entry {
                    item,
                    statement,
                    revision: find_price_change(item, statement, topic),
                    date_change: find_date_change(item, statement, topic),
                    time_change: find_time_change(item, statement, topic),
                    event: find_unnamed_event(item, topic),
                    proposal: topic.statements.iter().rfind(proposes),
                });
            }
        }
    }
    entries.sort_by_key(|entry| {
        (
            entry.item.dates.map_or(NaiveDate::MAX, |dates| dates.start),
            entry.item.time.map(|time| time.start),
        )
    });
    entries
}

/// Two letters can give one deadline under titles that are too unlike for the plan to merge them.
fn is_repeat(entry: &Entry, item: &Item, statement: &Statement) -> bool {
    let listed = entry.item;
    let is_same_day = listed.dates.map(|dates| dates.start) == item.dates.map(|dates| dates.start);
    listed.id == item.id
        || entry.statement.source.id != statement.source.id
            && is_same_day
            && listed.item_type == item.item_type
            && item
                .child_ids
                .iter()
                .all(|id| listed.child_ids.contains(id))
            && !item.has_open_proposal
}

fn find_unnamed_event<'a>(
    item: &Item,
    topic: &'a Topic<'a>,
) -> Option<(&'a Statement<'a>, &'a Item)> {
    let mut items = topic.statements.iter().flat_map(|statement| {
        statement
            .list_live_items()
            .map(move |item| (statement, item))
    });
    let title_terms = TextTerms::find(&split_words(&item.title)).own;
    let is_unnamed = |event: &Item| {
        !TextTerms::find(&split_words(&event.title))
            .own
            .iter()
            .any(|term| title_terms.contains(term) && classify_word(term) == WordClass::Distinctive)
    };
    items
        .find(|(_, event)| event.item_type == ItemType::Event)
        .filter(|(_, event)| item.item_type != ItemType::Event && is_unnamed(event))
}

/// Words `entries`, then quotes `statements`. Also returns whether every entry fitted.
pub fn word_list(
    entries: &[Entry],
    statements: &[&Statement],
    knowledge: &Knowledge,
) -> Option<(Draft, bool)> {
    let mut lines = Vec::new();
    let mut citations = Vec::new();
    let mut length = 0;
    for entry in entries {
        let line = word_entry(entry, knowledge);
        length += line.chars().count() + 1;
        if length <= MAX_LIST_LENGTH {
            lines.push(line);
            citations.push(Citation {
                item_id: Some(entry.item.id),
                ..cite_statement(entry.statement)
            });
            citations.extend(
                entry
                    .revision
                    .map(|(statement, _)| statement)
                    .into_iter()
                    .chain(entry.date_change.map(|(statement, _)| statement))
                    .chain(entry.time_change)
                    .chain(entry.proposal)
                    .chain(
                        entry
                            .event
                            .map(|(statement, _)| statement)
                            .filter(|statement| statement.source.id != entry.statement.source.id),
                    )
                    .map(cite_statement),
            );
        }
    }
    let is_complete = length <= MAX_LIST_LENGTH;
    if !is_complete {
        lines.push("There's more in your plan.".to_owned());
    }
    for statement in statements {
        let citation = cite_quote(
            Quote {
                statement,
                offset: 0,
            },
            MAX_QUOTATION_LENGTH,
            true,
        );
        length += citation
            .quotation
            .as_ref()
            .map_or(0, |text| text.chars().count() + 3);
        citations.extend((length <= MAX_LIST_LENGTH).then_some(citation));
    }
    if citations
        .iter()
        .any(|citation| citation.quotation.is_some())
    {
        lines.push(
            if lines.is_empty() {
                "Your letters say:"
            } else {
                "Your letters also say:"
            }
            .to_owned(),
        );
    }
    (!citations.is_empty()).then(|| {
        (
            Draft {
                summary: lines.join("\n"),
                citations,
            },
            is_complete,
        )
    })
}

fn word_entry(entry: &Entry, knowledge: &Knowledge) -> String {
    let item = entry.item;
    let mut line = match (item.dates, item.item_type) {
        (Some(dates), ItemType::Event) => format_dates(dates, knowledge.today),
        (Some(dates), _) => format!("Due {}", format_dates(dates, knowledge.today)),
        (None, _) => "To do".to_owned(),
    };
    let time = item.time.filter(|_| entry.time_change.is_none());
    line.extend(time.map(|time| format!(", {}", format_times(time))));
    line.push_str(&format!(": {}", item.title));
    line.extend(entry.event.map(|(_, event)| format!(" – {}", event.title)));
    let amount = item.amount_pence.map(|pence| format_amount(pence.into()));
    line.extend(
        amount
            .filter(|amount| !item.title.contains(amount))
            .map(|amount| format!(", {amount}")),
    );
    if knowledge.household.children.len() > 1 {
        line.push_str(&format!(" ({})", name_children(&item.child_ids, knowledge)));
    }
    line.push('.');
    line.extend(
        entry
            .time_change
            .map(|_| " A later letter changes the time."),
    );
    line.extend(entry.revision.map(|(_, pence)| {
        format!(
            " A later letter changes this to {}.",
            format_amount(pence.into())
        )
    }));

    let proposal = entry.proposal.and_then(|statement| {
        statement.items.iter().find(|other| {
            other
                .proposal
                .is_some_and(|proposal| proposal.target_id == item.id)
        })
    });
    let proposed_dates =
        proposal.map(|proposal| proposal.dates.filter(|_| !proposal.is_cancellation()));
    match proposed_dates.or(entry.date_change.map(|(_, dates)| Some(dates))) {
        Some(Some(dates)) => line.push_str(&format!(
            " Please check: a later letter moves this to {}.",
            format_dates(dates, knowledge.today)
        )),
        Some(None) => line.push_str(" Please check: a later letter cancels this."),
        None if item.proposal.is_some() || item.has_open_proposal => {
            line.push_str(" Please check: this has changed.")
        }
        None if item.state == ItemState::NeedsReview => line.push_str(" Not confirmed yet."),
        None => {}
    }
    line
}
