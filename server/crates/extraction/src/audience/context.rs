//! Finds the audience of an item whose own clause may name none: the nearest scope that covers it wins.

use std::ops::Range;

use super::{Addressees, ChildSet, Scope, YearSet};
use crate::ReviewReason;
use crate::calendar::is_past_tense;
use crate::document::Document;
use crate::segment::Role;
use crate::title::find_topic;
use crate::token::{BULLET, Token, TokenSlice};
use crate::vocabulary::Tag;

const LOOKBACK_SENTENCE_COUNT: usize = 10;
/// The salutation and the letter's title stand among this many sentences at its top.
const OPENING_SENTENCE_COUNT: usize = 16;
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
}

pub struct AudienceReader<'a> {
    document: &'a Document<'a>,
    /// The children at the letter's school, or all of them where it is unknown.
    pupils: ChildSet,
    /// The scope of the whole letter.
    letter_scope: Option<Scope>,
    /// The letter has one topic, and every group that it names has the same children.
    is_about_one_group: bool,
}

impl<'a> AudienceReader<'a> {
    pub fn new(document: &'a Document) -> Self {
        let roster = &document.roster;
        let pupils = document.school.map_or(roster.get_all_children(), |school| {
            roster.schools[school].children
        });
        let mut groups = document
            .tokens
            .iter()
            .filter_map(Token::as_group)
            .map(|group| group.children);
        let is_about_one_group = groups
            .next()
            .is_some_and(|first| groups.all(|children| children == first))
            && find_topic(document, 0).is_some();
        Self {
            document,
            pupils,
            letter_scope: read_letter_scope(document),
            is_about_one_group,
        }
    }

    pub fn select_children(&self, scope: Scope) -> Addressees {
        if self.document.school.is_none() && scope.is_whole_school() {
            return Addressees {
                doubt: Some(ReviewReason::UnknownSchool),
                ..Addressees::default()
            };
        }
        let addressees = scope.select_children(&self.document.roster, self.pupils);
        let spans_schools = self.document.school.is_none()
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

    /// Returns the audience that the item's own clause, or its sentence, names.
    pub fn read_own(&self, subject: &Subject) -> Option<Addressees> {
        let document = self.document;
        let sentence = &document.sentences[subject.sentence];
        let words = sentence
            .name_cell
            .map_or(&document.tokens[subject.clause.clone()], |cell| {
                document.get_words(cell)
            });
        let lead = &document.tokens[sentence.tokens.start..subject.clause.start];
        let is_everyone = words.collect_tags().contains(Tag::EVERYONE)
            || words[0].is("all") && words.at(1).is_symbol(':');
        let inherits = !is_everyone
            && !subject.tags.intersects(Tag::SCHOOL_CALENDAR)
            && !words[0].is_symbol(';')
            && (sentence.role == Role::Prose && !subject.tags.contains(Tag::SCHOOL_WIDE)
                || subject.name_source != subject.sentence
                || !subject.is_event);
        let nearest_group = || {
            lead.iter()
                .rposition(|token| token.has(Tag::GROUP))
                .filter(|_| inherits)
        };
        let is_for_everyone = subject.tags.intersects(Tag::SCHOOL_CALENDAR)
            && (0..words.len()).any(|index| {
                words[index].has(Tag::EVERYONE)
                    && !words[index + 1..]
                        .iter()
                        .take(3)
                        .any(|token| token.has(Tag::GROUP | Tag::EXCLUSION))
            })
            && !words.collect_tags().contains(Tag::EXCLUSION);
        let scope = is_for_everyone
            .then(Scope::default)
            .or_else(|| Scope::read(words))
            .or_else(|| Scope::read(&lead[nearest_group()?.saturating_sub(4)..]))?;
        let mut own = self.select_children(scope);
        if words
            .iter()
            .any(|token| token.has(Tag::WHOLE_SCHOOL) && token.term.text.starts_with("all other"))
        {
            let earlier = document
                .list_preceding(subject.sentence, 2)
                .map(|index| document.get_words(index))
                .chain([lead]);
            own.children = earlier
                .flatten()
                .filter_map(Token::as_group)
                .fold(own.children, |rest, group| rest - group.children);
        }
        let letter = self
            .letter_scope
            .clone()
            .filter(|scope| !scope.is_whole_school() && sentence.role == Role::Prose)
            .map(|scope| self.select_children(scope));
        Some(match letter {
            // A letter to Year 11 about the "Sixth Form Open Evening" is for Year 11.
            Some(letter)
                if own.children.is_empty()
                    && words.windows(2).any(|pair| {
                        pair[0].has(Tag::GROUP) && pair[1].has(Tag::SITTING | Tag::EVENT)
                    }) =>
            {
                Addressees {
                    doubt: letter.doubt.or(Some(ReviewReason::UnknownChild)),
                    ..letter
                }
            }
            _ if sentence.role == Role::Row
                && is_group_in_remark(words)
                && own.children != self.pupils =>
            {
                Addressees {
                    doubt: own.doubt.or(Some(ReviewReason::UnknownChild)),
                    ..own
                }
            }
            _ => own,
        })
    }

    /// Returns the audience that the text around the item names, or else the whole school.
    pub fn read_context(&self, subject: &Subject) -> Addressees {
        if subject.tags.intersects(Tag::SCHOOL_CALENDAR) {
            let heading_scope = self
                .read_heading_scope(subject)
                .filter(|_| self.document.sentences[subject.sentence].role == Role::Row);
            return self.select_children(heading_scope.unwrap_or_default());
        }
        let outer_scope = self
            .read_heading_scope(subject)
            .or_else(|| self.letter_scope.clone());
        let outer = self.select_children(outer_scope.clone().unwrap_or_default());
        let outer = if outer_scope.is_some() {
            outer
        } else {
            self.narrow_to_implied_years(subject, outer)
        };
        let Some((scope, is_certain)) = self.read_nearby_scope(subject).filter(|(scope, _)| {
            scope.has_names() || !outer_scope.as_ref().is_some_and(Scope::has_names)
        }) else {
            return outer;
        };
        let nearby = self.select_children(scope);
        match () {
            () if outer_scope.is_some()
                && !outer.children.is_empty()
                && (outer.children - nearby.children).is_empty()
                && !self.document.sentences[subject.sentence].has(Tag::EVERYONE) =>
            {
                outer
            }
            () if is_certain || nearby.children == outer.children => nearby,
            () if outer_scope.is_none()
                && !subject.tags.contains(Tag::SCHOOL_WIDE)
                && self.is_about_one_group =>
            {
                nearby
            }
            () if outer_scope.is_some() || subject.tags.contains(Tag::SCHOOL_WIDE) => outer,
            () => Addressees {
                doubt: outer.doubt.or(Some(ReviewReason::UnknownChild)),
                ..outer
            },
        }
    }

    /// "Leavers" and "SATs" suggest the years, though the letter names none, so a member confirms them.
    fn narrow_to_implied_years(&self, subject: &Subject, everyone: Addressees) -> Addressees {
        let document = self.document;
        let titles = document
            .list_headings(subject.sentence)
            .take(1)
            .chain(document.get_subject())
            .map(|index| document.get_words(index));
        let words = [&document.tokens[subject.clause.clone()]]
            .into_iter()
            .chain(titles)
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
            Some(children) if children.is_empty() => Addressees {
                doubt: everyone.doubt.or(Some(ReviewReason::UnknownChild)),
                ..everyone
            },
            Some(children) if children != everyone.children => Addressees {
                children,
                doubt: Some(ReviewReason::UnknownChild),
                label: None,
            },
            _ => everyone,
        }
    }

    fn read_heading_scope(&self, subject: &Subject) -> Option<Scope> {
        self.document
            .list_headings(subject.sentence)
            .find_map(|heading| {
                let is_everyone = self.document.sentences[heading].has(Tag::EVERYONE);
                Scope::read(self.document.get_words(heading))
                    .or_else(|| is_everyone.then(Scope::default))
            })
    }

    /// Returns the scope of a nearby sentence, and whether that sentence is surely about this item.
    fn read_nearby_scope(&self, subject: &Subject) -> Option<(Scope, bool)> {
        let document = self.document;
        let sentence = &document.sentences[subject.sentence];
        let read = |index: usize| Scope::read(document.get_words(index));
        if subject.name_source != subject.sentence
            && let Some(scope) = read(subject.name_source)
        {
            return Some((scope, true));
        }
        let is_for_everyone = document.get_words(subject.sentence).windows(2).any(|pair| {
            pair[1].has(Tag::EVERYONE)
                && (pair[0].is("for") || subject.tags.contains(Tag::SCHOOL_WIDE))
        });
        if (is_for_everyone && self.letter_scope.is_none())
            || document.get_words(subject.sentence)[0].is_any(&[
                "separately",
                "meanwhile",
                "finally",
                "lastly",
            ])
        {
            return None;
        }
        for index in document.list_preceding(subject.sentence, LOOKBACK_SENTENCE_COUNT) {
            let earlier = &document.sentences[index];
            let words = document.get_words(index);
            let is_same_paragraph = document.share_paragraph(index, subject.sentence);
            let is_report = is_past_tense(words, words.len() - 1);
            let is_introduction =
                words[words.len() - 1].is_symbol(':') || words[0].has(Tag::OTHER_FIELD);
            if earlier.has(Tag::EVERYONE | Tag::WHOLE_SCHOOL)
                && !earlier.has(Tag::GROUP)
                && self.letter_scope.is_none()
                || (sentence.role == Role::Row
                    && subject.name_source == subject.sentence
                    && subject.is_event
                    && !is_same_paragraph
                    && !is_introduction
                    && !earlier.has(Tag::DATE)
                    && !self.is_about_one_group)
            {
                break;
            }
            let are_bullets = [index, subject.sentence]
                .iter()
                .all(|&index| document.get_words(index)[0].is_any_symbol(&['-', BULLET]));
            if (are_bullets
                || earlier.role == Role::Row
                    && words[0].has(Tag::GROUP)
                    && subject.is_event
                    && subject.name_source == subject.sentence
                    && !is_introduction
                || sentence.role == Role::Row
                    && earlier.role == Role::Row
                    && earlier.has(Tag::DATE))
                && !is_same_paragraph
            {
                continue;
            }
            if earlier.has(Tag::DATE) && !is_same_paragraph && !(is_report || earlier.has(Tag::BY))
            {
                break;
            }
            if let Some(scope) = read(index).filter(|_| {
                is_same_paragraph
                    || !(is_report || earlier.role == Role::Row && earlier.has(Tag::TIME))
            }) {
                let is_labelled = words[0].has(Tag::GROUP)
                    && words
                        .iter()
                        .take(5)
                        .any(|token| token.is_any_symbol(&[':', '-']));
                let is_other_event = !is_labelled
                    && (is_report || earlier.has(Tag::DATE))
                    && subject.name_source == subject.sentence
                    && (subject.is_event || !is_report);
                let is_about_item = !earlier.has(Tag::DATE)
                    && (earlier.tags.intersects(subject.tags & Tag::TRIP)
                        || subject.name_source != subject.sentence
                        || !subject.tags.intersects(Tag::ANY_EVENT)
                        || is_introduction
                        || !earlier.has(Tag::EVENT) && !subject.tags.contains(Tag::SCHOOL_WIDE));
                return Some((
                    scope,
                    if is_same_paragraph {
                        !is_other_event
                    } else {
                        is_about_item
                    },
                ));
            }
        }
        let following = document
            .list_following(subject.sentence, 2)
            .take_while(|&index| !document.sentences[index].has(Tag::DATE));
        let mut following = following.filter(|&index| {
            document.share_paragraph(index, subject.sentence)
                || document.get_words(index)[0].has(Tag::OTHER_FIELD)
        });
        following.find_map(|index| {
            let words = document.get_words(index);
            let is_open_to = words
                .windows(2)
                .any(|pair| pair[0].is_any(&["for", "to"]) && pair[1].has(Tag::GROUP))
                || words[0].has(Tag::OTHER_FIELD);
            read(index)
                .filter(|_| !document.sentences[index].has(Tag::PAST))
                .filter(|scope| {
                    is_open_to
                        || scope.has_names()
                        || words[0].has(Tag::GROUP) && words.at(1).has(Tag::MODAL | Tag::AUXILIARY)
                })
                .map(|scope| (scope, is_open_to))
        })
    }

    /// Returns the children whom a later sentence leaves out: "Reception will not be taking part."
    pub fn read_absentees(&self, sentence: usize) -> ChildSet {
        let words = self.document.get_words(sentence);
        let is_absent = |index: &usize| {
            let mut verbs = words[index + 1..].iter().skip_while(|token| {
                token.has(Tag::PERSON | Tag::AUXILIARY | Tag::MODAL) && !token.has(Tag::NEGATION)
            });
            verbs.next().is_some_and(|token| token.has(Tag::NEGATION))
                && verbs.take(3).any(|token| {
                    token.is_any(&[
                        "attend",
                        "attending",
                        "take part",
                        "taking part",
                        "going",
                        "joining",
                        "involved",
                        "included",
                        "coming",
                    ])
                })
        };
        (0..words.len())
            .filter(|&index| words[index].has(Tag::GROUP))
            .filter(is_absent)
            .filter_map(|index| words[index].as_group())
            .fold(ChildSet::default(), |set, group| set | group.children)
    }
}

/// Reads the scope of the salutation, the subject or the title, or the child of a personal letter.
fn read_letter_scope(document: &Document) -> Option<Scope> {
    let sentences = &document.sentences;
    let read = |index: usize| Scope::read(document.get_words(index));
    if sentences.len() <= MAX_PERSONAL_SENTENCE_COUNT {
        let mut scopes = (0..sentences.len())
            .filter(|&index| sentences[index].role != Role::Boilerplate)
            .filter_map(|index| Some((index, read(index)?)));
        if let Some((index, scope)) = scopes.find(|(_, scope)| scope.has_names())
            && sentences[..index]
                .iter()
                .all(|sentence| sentence.role != Role::Prose || !sentence.has(Tag::DATE))
        {
            return Some(scope);
        }
    }
    let opening = (0..sentences.len().min(OPENING_SENTENCE_COUNT)).take_while(|&index| {
        sentences[index].role != Role::Prose || index < 2 || !sentences[index].has(Tag::DATE)
    });
    let with_role = |role: Role| {
        opening
            .clone()
            .filter(move |&index| sentences[index].role == role)
    };
    let salutation = with_role(Role::Salutation).next();
    let has_many_group_headings = || {
        sentences
            .iter()
            .skip_while(|sentence| sentence.role != Role::Prose)
            .any(|sentence| sentence.role == Role::Heading && sentence.has(Tag::GROUP))
    };
    let titles = with_role(Role::Heading).filter(|&index| {
        salutation.is_none_or(|salutation| index <= salutation + 1)
            && sentences[..index]
                .iter()
                .all(|sentence| sentence.role != Role::Prose)
    });
    salutation
        .into_iter()
        .chain(document.get_subject())
        .find_map(read)
        .or_else(|| {
            titles
                .filter_map(read)
                .next()
                .filter(|_| !has_many_group_headings())
        })
        .or_else(|| {
            // A letter on one topic names its group in its first sentence.
            let first = sentences
                .iter()
                .position(|sentence| sentence.role == Role::Prose)
                .filter(|&first| !document.has_future_date(first))?;
            let is_only_group = sentences[first + 1..]
                .iter()
                .all(|sentence| !sentence.has(Tag::GROUP) || sentence.role == Role::Boilerplate);
            read(first).filter(|_| is_only_group && find_topic(document, first).is_some())
        })
}

/// Whether a row names its first group only in a remark: "Family singing - then Year 1 stay and build".
fn is_group_in_remark(words: &[Token]) -> bool {
    let Some(group) = words.iter().position(|token| token.has(Tag::GROUP)) else {
        return false;
    };
    words[..group].collect_tags().intersects(Tag::ANY_EVENT)
        && words[group..]
            .iter()
            .skip_while(|token| token.has(Tag::GROUP) || token.is_and() || token.is_symbol(','))
            .take(1)
            .any(|token| token.has(Tag::VERB | Tag::CLAUSE_WORD))
}
