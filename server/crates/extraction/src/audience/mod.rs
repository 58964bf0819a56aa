//! Works out which children, and which school, a text concerns.

mod context;
mod relevance;
mod roster;
mod school;
mod scope;
mod set;
mod year_group;

use uuid::Uuid;

use crate::Household;
use crate::entity::fold_entities;
use crate::lexer::tokenize;

pub use context::{AudienceReader, Subject, changes_topic, is_group_news};
pub use roster::Roster;
pub use school::{find_named_school, infer_school};
pub use scope::{Addressees, Scope};
pub use set::{ChildSet, YearSet};
pub use year_group::next_year_group;

/// The children that a text concerns.
#[derive(Debug, Clone, Default, PartialEq, Eq)]
pub struct Audience {
    pub child_ids: Vec<Uuid>,
    /// The group that the text names ("Year 6"), when no child of the household is in it.
    pub other_group_label: Option<String>,
    /// Whether the text names a child, a group or the whole school. If not, `child_ids` is the default.
    pub is_named: bool,
}

/// Returns the named children, else those in the named groups, else every child at `school_id`
/// (every child of the household when it is `None`).
pub fn resolve_audience(text: &str, school_id: Option<Uuid>, household: &Household) -> Audience {
    let roster = Roster::new(household);
    let mut tokens = tokenize(text);
    fold_entities(text, &mut tokens, &roster);
    let pupils = match school_id {
        Some(id) => roster
            .schools
            .iter()
            .find(|school| school.school.id == id)
            .map_or_else(ChildSet::default, |school| school.children),
        None => roster.get_all_children(),
    };
    let scope = Scope::read(&tokens);
    let addressees = scope
        .clone()
        .unwrap_or_default()
        .select_children(&roster, pupils);
    Audience {
        child_ids: roster.list_child_ids(addressees.children),
        other_group_label: addressees
            .label
            .filter(|_| addressees.children.is_empty())
            .map(|span| text[span].to_owned()),
        is_named: scope.is_some(),
    }
}
