//! Finds the audience of an item whose own clause may name none: the nearest scope that covers it wins.

mod absence;
mod calendar;
mod diary;
mod heading;
mod invitation;
mod letter;
mod nearby;
mod own;
mod restriction;
mod rota;
mod sentence;

use std::cell::OnceCell;
use std::ops::Range;

use self::calendar::{is_school_date, read_calendar_scope};
use self::diary::read_referenced_row;
use self::heading::read_heading_scope;
use self::letter::{infer_letter_scope, read_stated_scope};
use self::rota::names_other_class;
use self::sentence::is_report;
use super::school::is_joint_letter;
use super::{Addressees, ChildSet, Scope, YearSet};
use crate::ReviewReason;
use crate::document::Document;
use crate::segment::Role;
use crate::title::find_topic;
use crate::token::Token;
use crate::vocabulary::Tag;

pub use sentence::{changes_topic, is_group_news};

const LOOKBACK_SENTENCE_COUNT: usize = 10;
/// How many sentences apart the rows of one rota, or a group and "all other classes", can stand.
const MAX_SIBLING_DISTANCE: usize = 4;
/// A letter with more sentences than this is a newsletter, in which a child's name is only news.
const MAX_PERSONAL_SENTENCE_COUNT: usize = 24;

/// The item whose audience is sought.
pub struct Subject {
    pub sentence: usize,
    pub clause: Range<usize>,
    /// The sentence that gave the item its name.
    pub name_source: usize,
    /// The tags of its name.
    pub tags: Tag,
    pub is_event: bool,
}

impl Subject {
    /// The subject for a request or a notice, which has no name yet.
    pub fn from_clause(sentence: usize, clause: Range<usize>) -> Self {
        Self {
            sentence,
            clause,
            name_source: sentence,
            tags: Tag::empty(),
            is_event: false,
        }
    }

    /// Whether it is an event that its own sentence names.
    fn is_named_event(&self) -> bool {
        self.is_event && self.name_source == self.sentence
    }

    /// Whether its name is that of an event for the whole school, and not of one sitting of it.
    fn has_school_wide_name(&self) -> bool {
        self.tags.contains(Tag::SCHOOL_WIDE) && !self.tags.contains(Tag::SITTING)
    }
}

pub struct AudienceReader<'a> {
    document: &'a Document<'a>,
    /// The children at the letter's school, or all of them where it is unknown.
    pupils: ChildSet,
    /// The letter is from one of several schools, and nothing singles it out.
    is_school_unknown: bool,
    /// The scope of the whole letter.
    letter_scope: Option<Scope>,
    /// Whether the letter is addressed to `letter_scope`, and not only about it.
    is_letter_scope_stated: bool,
    /// The result of `is_about_one_group`, found when first asked for.
    is_about_one_group: OnceCell<bool>,
}

impl<'a> AudienceReader<'a> {
    pub fn new(document: &'a Document) -> Self {
        let stated_scope = read_stated_scope(document);
        Self {
            document,
            pupils: document.get_pupils(),
            is_school_unknown: document.school.is_none()
                && !is_joint_letter(&document.roster, &document.tokens),
            is_letter_scope_stated: stated_scope.is_some(),
            letter_scope: stated_scope.or_else(|| infer_letter_scope(document)),
            is_about_one_group: OnceCell::new(),
        }
    }

    /// Whether the letter has one topic, and every group that it names has the same children.
    fn is_about_one_group(&self) -> bool {
        *self.is_about_one_group.get_or_init(|| {
            let mut groups = self
                .document
                .tokens
                .iter()
                .filter_map(Token::as_group)
                .map(|group| group.children);
            groups
                .next()
                .is_some_and(|first| groups.all(|children| children == first))
                && find_topic(self.document, 0).is_some()
        })
    }

    pub fn select_children(&self, scope: Scope) -> Addressees {
        if self.is_school_unknown && scope.is_whole_school() {
            return Addressees {
                doubt: Some(ReviewReason::UnknownSchool),
                ..Addressees::default()
            };
        }
        let addressees = scope.select_children(&self.document.roster, self.pupils);
        let spans_schools = self.is_school_unknown
            && addressees.label.is_some()
            && !addressees.children.is_empty()
            && self
                .document
                .roster
                .find_shared_school(addressees.children)
                .is_none();
        Addressees {
            doubt: spans_schools
                .then_some(ReviewReason::UnknownSchool)
                .or(addressees.doubt),
            ..addressees
        }
    }

    /// Returns the audience that the text around the item names, or else the whole school.
    pub fn read_context(&self, subject: &Subject) -> Addressees {
        let is_early_finish_of_addressees =
            self.is_letter_scope_stated && subject.tags.contains(Tag::EARLY_FINISH);
        if is_school_date(self.document, subject) && !is_early_finish_of_addressees {
            let scope = read_calendar_scope(self.document, subject);
            return self.select_children(scope.unwrap_or_default());
        }
        if names_other_class(self.document, subject.sentence) {
            return Addressees::default().with_doubt();
        }
        if self.letter_scope.is_none()
            && let Some(scope) = read_referenced_row(self.document, subject)
        {
            return self.select_children(scope);
        }
        let outer_scope = self.read_outer_scope(subject);
        if outer_scope.is_none() {
            let excluded = self.find_non_participants(subject);
            if !excluded.is_empty() {
                return self.select_children(Scope::from_excluded(excluded));
            }
        }
        let outer = self.select_outer_children(subject, outer_scope.clone());
        let Some((scope, is_certain)) = self.read_nearby_scope(subject).filter(|(scope, _)| {
            scope.has_names() || !outer_scope.as_ref().is_some_and(Scope::has_names)
        }) else {
            if outer_scope.is_some() {
                return outer;
            }
            return self
                .find_only_group(subject)
                .filter(|group| group.children != outer.children)
                .unwrap_or(outer);
        };
        let nearby = self.select_children(scope.clone());
        if nearby.children.is_empty()
            && !outer.children.is_empty()
            && let Some(readers) = self.find_readers_instead(&scope)
        {
            return readers;
        }
        self.choose_audience(subject, outer, outer_scope.is_some(), nearby, is_certain)
    }

    /// Returns the scope of the heading above `subject`, or else that of the letter. In a letter to one
    /// year, a heading that names another year without a child of the household is only a topic.
    fn read_outer_scope(&self, subject: &Subject) -> Option<Scope> {
        let is_topic = |heading: &Scope| {
            heading.get_members().is_empty() && self.find_readers_instead(heading).is_some()
        };
        read_heading_scope(self.document, subject)
            .filter(|heading| !is_topic(heading))
            .or_else(|| self.letter_scope.clone())
    }

    /// Chooses between the `outer` audience and that of a `nearby` sentence, which `is_certain` to be about the item or not.
    fn choose_audience(
        &self,
        subject: &Subject,
        outer: Addressees,
        has_outer_scope: bool,
        nearby: Addressees,
        is_certain: bool,
    ) -> Addressees {
        let is_outer_within_nearby = has_outer_scope
            && !outer.children.is_empty()
            && (outer.children - nearby.children).is_empty();
        let is_only_nearby_in_household = outer.label.is_some()
            && nearby.label.is_some()
            && outer.children.is_empty()
            && !nearby.children.is_empty();
        if is_outer_within_nearby && !self.document.sentences[subject.sentence].has(Tag::EVERYONE) {
            outer
        } else if is_only_nearby_in_household {
            nearby.with_doubt()
        } else if is_certain || nearby.children == outer.children {
            nearby
        } else if has_outer_scope || subject.tags.contains(Tag::SCHOOL_WIDE) {
            outer
        } else if self.is_about_one_group() && !nearby.children.is_empty() {
            nearby
        } else {
            outer.with_doubt()
        }
    }

    /// Selects the children of the heading's or the letter's `scope`, or without one those that `subject` implies.
    fn select_outer_children(&self, subject: &Subject, scope: Option<Scope>) -> Addressees {
        let Some(scope) = scope else {
            return self.narrow_to_implied_years(subject, self.select_children(Scope::default()));
        };
        let addressees = self.select_children(scope);
        if addressees.children != self.pupils && self.is_school_wide_aside(subject) {
            addressees.with_doubt()
        } else if addressees.children.count() > 1 {
            self.narrow_to_implied_years(subject, addressees)
        } else {
            addressees
        }
    }

    /// Whether text for one group goes on, after its own event, to one that is usually for everyone.
    fn is_school_wide_aside(&self, subject: &Subject) -> bool {
        let document = self.document;
        let is_by_parents = || {
            document
                .get_words(subject.sentence)
                .iter()
                .any(|token| token.is_any(&["pta", "ptfa", "psa"]))
        };
        let is_other_event = |index: usize| {
            document.has_future_date(index)
                && !document.sentences[index].has(Tag::SCHOOL_WIDE | Tag::BY)
        };
        subject.is_named_event()
            && (subject.has_school_wide_name() || is_by_parents())
            && document
                .list_preceding(subject.sentence, LOOKBACK_SENTENCE_COUNT)
                .any(is_other_event)
    }

    /// Returns the one group that a letter without headings names long before the item.
    fn find_only_group(&self, subject: &Subject) -> Option<Addressees> {
        let document = self.document;
        if subject.tags.contains(Tag::SCHOOL_WIDE)
            || changes_topic(document, subject.sentence)
            || document.sentences.len() > MAX_PERSONAL_SENTENCE_COUNT
            || document
                .sentences
                .iter()
                .any(|sentence| sentence.has(Tag::EVERYONE | Tag::WHOLE_SCHOOL))
            || (subject.is_event && !self.is_about_one_group())
        {
            return None;
        }
        let mut prose = document
            .list_preceding(subject.sentence, MAX_PERSONAL_SENTENCE_COUNT)
            .filter(|&index| document.sentences[index].role == Role::Prose);
        let first = prose
            .by_ref()
            .find(|&index| document.sentences[index].has(Tag::GROUP))?;
        let words = document.get_words(first);
        let scope = Scope::read(words).filter(|_| {
            (self.is_about_one_group() || prose.next().is_none()) && !is_report(document, first)
        })?;
        Some(self.select_children(scope)).filter(|group| !group.children.is_empty())
    }

    /// "Leavers" and "SATs" suggest the years, though the letter names none, so a member confirms them.
    fn narrow_to_implied_years(&self, subject: &Subject, everyone: Addressees) -> Addressees {
        let document = self.document;
        if document.sentences[subject.sentence].has(Tag::EVERYONE) {
            return everyone;
        }
        let paragraph = document
            .list_preceding(subject.sentence, MAX_SIBLING_DISTANCE)
            .take_while(|&index| {
                document.share_paragraph(index, subject.sentence) && !subject.is_event
            });
        let sources = paragraph
            .chain(document.list_headings(subject.sentence).take(1))
            .chain(document.get_subject())
            .map(|index| document.get_words(index));
        let words = [&document.tokens[subject.clause.clone()]]
            .into_iter()
            .chain(sources)
            .flatten();
        let mut implied = words
            .filter(|token| token.has(Tag::IMPLIED_COHORT))
            .map(|token| {
                document
                    .roster
                    .find_children_in(YearSet::parse(token.term.label))
                    & everyone.children
            });
        match implied.next() {
            Some(children) if children.is_empty() => everyone.with_doubt(),
            Some(children) if children != everyone.children => Addressees {
                children,
                doubt: Some(ReviewReason::UnknownChild),
                ..Addressees::default()
            },
            _ => everyone,
        }
    }
}
