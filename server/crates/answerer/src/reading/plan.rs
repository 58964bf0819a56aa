//! Puts into words what the plan knows and no letter says: feed events, entries made by hand and members' edits.

use bookbag_extraction::{Audience, ItemType};
use chrono::{DateTime, Utc};

use super::{DateRole, Statement};
use crate::{Field, Item, ItemState, Knowledge, format::describe_fields, language::Terms};

pub fn read_item<'a>(
    item: &'a Item,
    knowledge: &'a Knowledge,
    household_stems: &Terms,
) -> Vec<Statement<'a>> {
    let mut evidence = item.evidence.iter().rev();
    let Some((source, span)) = evidence
        .find_map(|evidence| Some((knowledge.find_source(evidence.source_id)?, &evidence.span)))
    else {
        return Vec::new();
    };
    let describe = |fields: &[Field], instant: DateTime<Utc>| {
        let mut text = describe_fields(item, fields, knowledge.today);
        if item.state == ItemState::Cancelled {
            text.push_str(" This is cancelled.");
        }
        let mut statement = Statement::read(text, source, knowledge.today, household_stems);
        if item.item_type != ItemType::Event {
            statement
                .dates
                .iter_mut()
                .for_each(|date| date.role = DateRole::Deadline);
        }
        let audience = Audience {
            child_ids: item.child_ids.clone(),
            is_named: true,
            ..Audience::default()
        };
        statement.stated_at.instant = instant;
        statement.stated_at.is_plan = true;
        Statement {
            audience,
            items: vec![item],
            ..statement
        }
    };
    match (item.state, span) {
        (ItemState::Deleted, _) => Vec::new(),
        // A proposal to cancel holds the old schedule, which would supersede the letter's own.
        (_, None) if item.is_open() && item.is_cancellation() => Vec::new(),
        // The letter's own sentences say what the notes repeat.
        (_, None) if !source.text.is_empty() && item.edits.is_empty() => {
            vec![describe(
                &[Field::Schedule, Field::Amount, Field::Location],
                item.updated_at,
            )]
        }
        (_, None) => vec![describe(&Field::ALL, item.updated_at)],
        (_, Some(_)) => item
            .edits
            .iter()
            .map(|edit| describe(&[edit.field], edit.edited_at))
            .collect(),
    }
}
