//! Finds what later letters change about a plan item that still has its old price, day or time.

use bookbag_extraction::{DateRange, ItemType};

use crate::{
    Item,
    reading::{AmountRole, DateRole, Statement, TimeRole, Topic},
};

/// Finds the latest letter that gives `item` another price, and that price in pence.
pub fn find_price_change<'a>(
    item: &Item,
    statement: &Statement,
    topic: &'a Topic<'a>,
) -> Option<(&'a Statement<'a>, i32)> {
    let amounts = topic
        .statements
        .iter()
        .flat_map(|statement| &statement.amounts);
    let own_role = amounts
        .into_iter()
        .find(|amount| amount.pence.is_some() && amount.pence == item.amount_pence)?
        .role;
    let is_price = |role: AmountRole| matches!(role, AmountRole::Price | AmountRole::Total);
    let revision = list_later_changes(statement, topic).find_map(|later| {
        let amount = later.amounts.iter().find(|amount| {
            amount.role == own_role || is_price(amount.role) && is_price(own_role)
        })?;
        Some((later, amount.pence?))
    });
    revision.filter(|(_, pence)| Some(*pence) != item.amount_pence)
}

/// Finds the latest letter that moves `item` from its day, and the new day.
pub fn find_date_change<'a>(
    item: &Item,
    statement: &Statement,
    topic: &'a Topic<'a>,
) -> Option<(&'a Statement<'a>, DateRange)> {
    let listed = item.dates?;
    let mut changes = list_event_changes(item, statement, topic);
    let is_withdrawn = changes
        .clone()
        .flat_map(|later| &later.dates)
        .any(|date| date.role == DateRole::Former && date.dates.start == listed.start);
    changes
        .find_map(|later| {
            let date = later
                .dates
                .iter()
                .find(|date| date.is_replacement && date.is_occurrence())?;
            Some((later, date.dates))
        })
        .filter(|(_, dates)| is_withdrawn && dates.start != listed.start)
}

/// Finds the latest letter that gives `item` another start time on the same day.
pub fn find_time_change<'a>(
    item: &Item,
    statement: &Statement,
    topic: &'a Topic<'a>,
) -> Option<&'a Statement<'a>> {
    let (dates, listed) = item.dates.zip(item.time)?;
    let (change, time) = list_event_changes(item, statement, topic)
        .filter(|later| {
            later
                .dates
                .iter()
                .all(|date| date.dates.start == dates.start)
        })
        .find_map(|later| {
            let time = later.times.iter().find(|time| {
                matches!(
                    time.role,
                    TimeRole::Start | TimeRole::Range | TimeRole::Departure
                )
            })?;
            Some((later, time))
        })?;
    (time.times.start != listed.start).then_some(change)
}

/// Returns the changes after `statement` for the children of `item`, latest first. Empty unless it is an unedited event.
fn list_event_changes<'a>(
    item: &Item,
    statement: &Statement,
    topic: &'a Topic<'a>,
) -> impl Iterator<Item = &'a Statement<'a>> + Clone {
    let is_unedited_event = item.item_type == ItemType::Event && item.edits.is_empty();
    list_later_changes(statement, topic).filter(move |later| {
        is_unedited_event
            && item
                .child_ids
                .iter()
                .any(|id| later.audience.child_ids.contains(id))
    })
}

/// Returns the changes that letters make after `statement`, latest first.
fn list_later_changes<'a>(
    statement: &Statement,
    topic: &'a Topic<'a>,
) -> impl Iterator<Item = &'a Statement<'a>> + Clone {
    topic.statements.iter().rev().filter(move |later| {
        later.stated_at > statement.stated_at && later.span.is_some() && later.is_change()
    })
}
