//! Lists what the family has still to pay.

use bookbag_extraction::ItemType;
use chrono::Days;

use super::{
    agenda::list_statements_without_items,
    listing::{Entry, list_open_entries, word_list},
};
use crate::{
    Draft, Item, Knowledge,
    format::format_amount,
    question::Question,
    reading::{AmountRole, DateRole, Topic},
};

/// A letter about arrears that is older than this is taken to be settled.
const MAX_ARREARS_AGE: Days = Days::new(30);
const PLAN_DIFFERENCE_NOTE: &str =
    " “To pay” in your plan differs: it adds up only the items that you can tick off, once each.";

pub fn list_payments(
    question: &Question,
    topics: &[Topic],
    knowledge: &Knowledge,
) -> Option<Draft> {
    let earliest_day = knowledge.today - MAX_ARREARS_AGE;
    let is_payable = |Entry { item, .. }: &Entry| match (question.period, item.dates) {
        _ if item.amount_pence.is_none_or(|pence| pence == 0) || item.has_open_proposal => false,
        (Some(period), dates) => dates.is_some_and(|dates| period.overlaps(dates)),
        (None, Some(dates)) if item.item_type == ItemType::Event => dates.start >= knowledge.today,
        (None, _) => true,
    };
    let entries: Vec<_> = list_open_entries(question, topics)
        .into_iter()
        .filter(is_payable)
        .collect();
    let statements =
        list_statements_without_items(question, topics, knowledge.today, &|_, statement| {
            let mut deadlines = statement
                .dates
                .iter()
                .filter(|date| date.role == DateRole::Deadline);
            let is_debt = statement
                .amounts
                .iter()
                .any(|amount| amount.role == AmountRole::Debt);
            match question.period {
                Some(period) => {
                    !statement.amounts.is_empty()
                        && deadlines.any(|date| period.overlaps(date.dates))
                }
                None => is_debt && statement.source.written_on >= earliest_day,
            }
        });

    let count_children = |entry: &Entry| question.count_children(&entry.item.child_ids) as i64;
    let total: i64 = entries
        .iter()
        .map(|entry| count_children(entry) * i64::from(entry.get_amount_pence().unwrap_or(0)))
        .sum();
    let has_total = statements.is_empty() && entries.iter().map(count_children).sum::<i64>() > 1;
    let is_per_child = entries.iter().any(|entry| count_children(entry) > 1);
    let (mut draft, is_complete) = word_list(&entries, &statements, knowledge)?;
    if has_total && is_complete {
        let basis = if is_per_child {
            ", counting each child"
        } else {
            ""
        };
        draft
            .summary
            .push_str(&format!("\nThat's {} in all{basis}.", format_amount(total)));
        if question.period.is_none() && total != sum_plan_payments(question, knowledge) {
            draft.summary.push_str(PLAN_DIFFERENCE_NOTE);
        }
    }
    Some(draft)
}

/// Returns the app's "To pay" figure, in pence: each open deadline and to-do counts once, and no event counts.
fn sum_plan_payments(question: &Question, knowledge: &Knowledge) -> i64 {
    let is_counted = |item: &&Item| {
        item.item_type != ItemType::Event
            && item.is_open()
            && item.proposal.is_none()
            && question.count_children(&item.child_ids) > 0
    };
    let items = knowledge.items.iter().filter(is_counted);
    items
        .filter_map(|item| item.amount_pence)
        .map(i64::from)
        .sum()
}
