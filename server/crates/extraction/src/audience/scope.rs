//! Reads the groups that a run of words includes and excludes, and selects the children in them.

use std::ops::Range;

use super::{ChildSet, Roster};
use crate::ReviewReason;
use crate::entity::GroupKind;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// The children that an item concerns.
#[derive(Debug, Clone, Default, PartialEq, Eq)]
pub struct Addressees {
    pub children: ChildSet,
    /// The byte span of the group that the text names.
    pub label: Option<Range<usize>>,
    pub doubt: Option<ReviewReason>,
}

/// The default is the whole school.
#[derive(Debug, Clone, Default)]
pub struct Scope {
    named: ChildSet,
    in_years: Option<ChildSet>,
    in_classes: Option<ChildSet>,
    possibly_in_classes: ChildSet,
    pub excluded: ChildSet,
    label: Option<Range<usize>>,
    /// The only group may be running the event for others.
    has_organiser: bool,
}

impl Scope {
    /// Returns `None` where `words` name no child and no group.
    pub fn read(words: &[Token]) -> Option<Self> {
        let tags = words.collect_tags();
        if !tags.intersects(Tag::GROUP | Tag::WHOLE_SCHOOL) {
            return None;
        }
        let mut scope = Self::default();
        let mut is_excluding = false;
        for (index, token) in words.iter().enumerate() {
            let Some(group) = token.as_group() else {
                let is_list_word = token.is_and()
                    || token.has(Tag::DETERMINER | Tag::PERSON)
                    || token.is_any(&["in", "for", "or"])
                    || token.is_symbol(',') && words.at(index + 1).has(Tag::GROUP);
                is_excluding = token.has(Tag::EXCLUSION)
                    || (token.is("not") && words.at(index + 1).has(Tag::GROUP))
                    || (is_excluding && is_list_word);
                continue;
            };
            let is_organiser = group.kind != GroupKind::Name && is_organiser(words, index);
            if is_excluding {
                scope.excluded |= group.children;
            } else if group.kind == GroupKind::Name {
                scope.named |= group.children;
            } else if !((is_organiser && tags.contains(Tag::EVERYONE))
                || tags.contains(Tag::WHOLE_SCHOOL | Tag::ORGANISER)
                || is_organiser && tags.contains(Tag::WHOLE_SCHOOL))
            {
                let members = if group.kind == GroupKind::Years {
                    &mut scope.in_years
                } else {
                    &mut scope.in_classes
                };
                *members = Some(members.unwrap_or_default() | group.children);
                scope.possibly_in_classes |= group.possible_children;
                scope.has_organiser |= is_organiser || tags.contains(Tag::WHOLE_SCHOOL);
                scope.label.get_or_insert(token.span());
            }
        }
        Some(scope)
    }

    pub fn is_whole_school(&self) -> bool {
        self.named.is_empty() && self.label.is_none()
    }

    pub fn has_names(&self) -> bool {
        !self.named.is_empty()
    }

    /// Selects the children in this scope. `pupils` are those at the letter's school.
    pub fn select_children(self, roster: &Roster, pupils: ChildSet) -> Addressees {
        let members = match (self.in_years, self.in_classes) {
            _ if self.has_names() => {
                return Addressees {
                    children: self.named,
                    label: None,
                    doubt: None,
                };
            }
            (None, None) => pupils,
            (years, classes) => years.unwrap_or_default() | classes.unwrap_or_default(),
        } - self.excluded;
        let possible = match self.in_years {
            Some(_) => members | roster.yearless_children & pupils,
            None => self.possibly_in_classes & pupils,
        };
        let (children, doubt) = match members & pupils {
            children if !children.is_empty() => (
                children,
                (self.has_organiser && children != pupils).then_some(ReviewReason::UnknownChild),
            ),
            _ if !possible.is_empty() => (possible, Some(ReviewReason::UnknownChild)),
            none if self.label.is_some() || !self.excluded.is_empty() => {
                (none, Some(ReviewReason::OtherYearGroup))
            }
            none => (none, Some(ReviewReason::UnknownChild)),
        };
        Addressees {
            children,
            label: self.label,
            doubt,
        }
    }
}

/// Whether the group at `index` runs the event: "led by Year 6", "Year 6 are organising".
fn is_organiser(words: &[Token], index: usize) -> bool {
    let verb = words[index + 1..]
        .iter()
        .take(5)
        .find(|token| !token.has(Tag::AUXILIARY | Tag::MODAL | Tag::PERSON | Tag::ADVERB));
    let agent_marker = words.before(
        index,
        if words.before(index, 1).has(Tag::DETERMINER) {
            2
        } else {
            1
        },
    );
    agent_marker.is("by") || verb.is_some_and(|verb| verb.has(Tag::ORGANISER))
}
