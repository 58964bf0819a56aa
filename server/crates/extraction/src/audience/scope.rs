//! Reads the groups that a run of words includes and excludes, and selects the children in them.

use std::ops::{BitOr, Range};

use smallvec::SmallVec;

use super::relevance::{Relevance, is_absent, is_organiser, rate_relevance, stays_open};
use super::{ChildSet, Roster, YearSet};
use crate::ReviewReason;
use crate::document::Document;
use crate::entity::{Group, GroupKind};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// The children that an item concerns.
#[derive(Debug, Clone, Default, PartialEq, Eq)]
pub struct Addressees {
    pub children: ChildSet,
    /// The byte span of the group that the text names.
    pub label: Option<Range<usize>>,
    /// The children that the text explicitly excludes.
    pub excluded: ChildSet,
    pub doubt: Option<ReviewReason>,
}

impl Addressees {
    /// Asks a member to confirm the children, unless another doubt already does.
    pub fn with_doubt(self) -> Self {
        Self {
            doubt: self.doubt.or(Some(ReviewReason::UnknownChild)),
            ..self
        }
    }
}

/// The default is the whole school.
#[derive(Debug, Clone, Default)]
pub struct Scope {
    named: ChildSet,
    in_years: Option<ChildSet>,
    in_classes: Option<ChildSet>,
    possibly_in_classes: ChildSet,
    /// The years that it names, whether or not a child is in them.
    pub years: YearSet,
    pub excluded: ChildSet,
    label: Option<Range<usize>>,
    /// The group may be running the event for others, or may only describe a room or a teacher.
    pub is_doubtful: bool,
    /// It is "all other year groups", so the groups before it are to be excluded.
    pub is_remainder: bool,
}

impl Scope {
    /// Reads the sentence at `index`, where its tags show that it can name someone.
    pub fn read_sentence(document: &Document, index: usize) -> Option<Self> {
        document.sentences[index]
            .has(Tag::GROUP | Tag::WHOLE_SCHOOL)
            .then(|| Self::read(document.get_words(index)))?
    }

    /// Returns `None` where `words` name no child and no group.
    pub fn read(words: &[Token]) -> Option<Self> {
        let tags = words.collect_tags();
        if !tags.intersects(Tag::GROUP | Tag::WHOLE_SCHOOL) {
            return None;
        }
        let groups = (0..words.len()).filter(|&index| words[index].as_group().is_some());
        let relevances: SmallVec<[Relevance; 8]> =
            groups.map(|index| rate_relevance(words, index)).collect();
        let best_relevance = relevances
            .iter()
            .copied()
            .max()
            .filter(|relevance| *relevance > Relevance::None);
        if best_relevance.is_none() && !tags.contains(Tag::WHOLE_SCHOOL) {
            return None;
        }
        let mut scope = Self {
            is_remainder: tags.contains(Tag::REMAINDER) && best_relevance.is_none(),
            ..Self::default()
        };
        let mut relevances = relevances.into_iter();
        let mut is_excluding = false;
        for (index, token) in words.iter().enumerate() {
            let Some(group) = token.as_group() else {
                let next = words.at(index + 1);
                is_excluding =
                    starts_exclusion(token, next) || (is_excluding && continues_list(token, next));
                continue;
            };
            let relevance = relevances.next();
            let is_organiser = group.kind != GroupKind::Name && is_organiser(words, index);
            let serves_school = tags.contains(Tag::WHOLE_SCHOOL | Tag::ORGANISER)
                || is_organiser
                    && tags.intersects(Tag::EVERYONE | Tag::WHOLE_SCHOOL | Tag::FUNDRAISER);
            if is_excluding
                || tags.contains(Tag::NEGATION) && is_absent(words, index)
                || tags.intersects(Tag::SHUT | Tag::CLOSURE) && stays_open(words, index)
            {
                scope.excluded |= group.children;
            } else if relevance != best_relevance {
                continue;
            } else if group.kind == GroupKind::Name {
                scope.named |= group.children;
            } else if !serves_school {
                scope.add_group(group);
                scope.is_doubtful |= is_organiser
                    || tags.contains(Tag::WHOLE_SCHOOL)
                    || best_relevance == Some(Relevance::Weak);
                scope.label.get_or_insert(token.span());
            }
        }
        Some(scope)
    }

    /// Adds the year or the class `group`.
    fn add_group(&mut self, group: Group) {
        let members = if group.kind == GroupKind::Years {
            &mut self.in_years
        } else {
            &mut self.in_classes
        };
        *members = Some(members.unwrap_or_default() | group.children);
        self.years |= group.years;
        self.possibly_in_classes |= group.possible_children;
    }

    /// The children in `years`, which the text names at the byte span `label`.
    pub fn from_years(roster: &Roster, years: YearSet, label: Range<usize>) -> Self {
        Self {
            in_years: Some(roster.find_children_in(years)),
            years,
            label: Some(label),
            ..Self::default()
        }
    }

    /// Adds the groups of `other`.
    pub fn merge(self, other: Self) -> Self {
        let join = |own: Option<ChildSet>, other| own.into_iter().chain(other).reduce(BitOr::bitor);
        Self {
            named: self.named | other.named,
            in_years: join(self.in_years, other.in_years),
            in_classes: join(self.in_classes, other.in_classes),
            possibly_in_classes: self.possibly_in_classes | other.possibly_in_classes,
            years: self.years | other.years,
            ..self
        }
    }

    /// Whether this scope and `other` each name years, and have none in common.
    pub fn has_other_years(&self, other: &Self) -> bool {
        !self.years.is_empty() && !other.years.is_empty() && !self.years.intersects(other.years)
    }

    /// The whole school without `excluded`.
    pub fn from_excluded(excluded: ChildSet) -> Self {
        Self {
            excluded,
            ..Self::default()
        }
    }

    /// The children in the groups that this scope names.
    pub fn get_members(&self) -> ChildSet {
        self.named | self.in_years.unwrap_or_default() | self.in_classes.unwrap_or_default()
    }

    pub fn is_whole_school(&self) -> bool {
        self.named.is_empty() && self.label.is_none()
    }

    /// Whether it is limited to years or classes.
    pub fn names_group(&self) -> bool {
        self.named.is_empty() && self.label.is_some()
    }

    /// Whether it names only classes that may hold a child whose class the household has not entered.
    pub fn is_unknown_class(&self) -> bool {
        self.years.is_empty()
            && self.get_members().is_empty()
            && !self.possibly_in_classes.is_empty()
    }

    pub fn has_names(&self) -> bool {
        !self.named.is_empty()
    }

    /// Selects the children in this scope. `pupils` are those at the letter's school.
    pub fn select_children(self, roster: &Roster, pupils: ChildSet) -> Addressees {
        if self.has_names() {
            return Addressees {
                children: self.named,
                ..Addressees::default()
            };
        }
        let members = match (self.in_years, self.in_classes) {
            (None, None) => pupils,
            _ => self.get_members(),
        } - self.excluded;
        let possible = match self.in_years {
            Some(_) => members | roster.yearless_children & pupils,
            None => self.possibly_in_classes & pupils,
        };
        let (children, doubt) = match members & pupils {
            children if !children.is_empty() => (
                children,
                (self.is_doubtful && children != pupils).then_some(ReviewReason::UnknownChild),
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
            excluded: self.excluded,
            doubt,
        }
    }
}

/// "Except Year 6", "not Year 6".
fn starts_exclusion(token: &Token, next: &Token) -> bool {
    token.has(Tag::EXCLUSION) || (token.is("not") && next.has(Tag::GROUP))
}

/// Whether `token`, which precedes `next`, can stand between the groups of one list.
fn continues_list(token: &Token, next: &Token) -> bool {
    token.is_and()
        || token.has(Tag::DETERMINER | Tag::PERSON)
        || token.is_any(&["in", "for", "or"])
        || (token.is_symbol(',') && next.has(Tag::GROUP))
}
