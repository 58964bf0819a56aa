//! Lists what the family has still to pay.

use bookbag_extraction::ItemType;
use chrono::Days;

use super::{
    agenda::list_statements_without_items,
    listing::{Entry, list_open_entries, word_list},
};
use crate::{
    Draft, Knowledge,
    format::format_amount,
    question::{Question, Subject},
    reading::{AmountRole, DateRole, Topic},
};

/// An unticked payment, or a letter about arrears, that is older than this is taken to be settled.
const MAX_OVERDUE: Days = Days::new(30);

pub fn list_payments(
    question: &Question,
    topics: &[Topic],
    knowledge: &Knowledge,
) -> Option<Draft> {
    let earliest_day = knowledge.today - MAX_OVERDUE;
    let is_payable = |Entry { item, .. }: &Entry| match (question.period, item.dates) {
        _ if item.amount_pence.is_none_or(|pence| pence == 0) || item.has_open_proposal => false,
        (Some(period), dates) => dates.is_some_and(|dates| period.overlaps(dates)),
        (None, Some(dates)) if item.item_type == ItemType::Event => dates.start >= knowledge.today,
        (None, dates) => dates.is_none_or(|dates| dates.start >= earliest_day),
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

    let count_children = |entry: &Entry| {
        entry
            .item
            .child_ids
            .iter()
            .filter(|id| question.subjects.contains(&Subject::Child(**id)))
            .count() as i64
    };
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
    }
    Some(draft)
}
