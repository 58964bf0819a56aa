//! Parses references to children: first names, year groups in every UK form, classes and form groups.

mod years;

use self::years::{extend_open_range, find_numbered_years, is_next_school_year};
use super::Parsed;
use super::time::is_time_start;
use crate::audience::{ChildSet, Roster, YearSet};
use crate::token::{Case, Gap, Token, TokenSlice};
use crate::vocabulary::Tag;

pub use years::parse_years;

const MAX_FORM_SUFFIX_LENGTH: usize = 3;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum GroupKind {
    Name,
    Class,
    Years,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Group {
    pub kind: GroupKind,
    pub years: YearSet,
    pub children: ChildSet,
    /// Children who may be in the class, but whose class the household has not entered.
    pub possible_children: ChildSet,
}

impl Group {
    fn new(kind: GroupKind, children: ChildSet) -> Self {
        Self {
            kind,
            years: YearSet::default(),
            children,
            possible_children: ChildSet::default(),
        }
    }
}

pub fn parse_group(text: &str, tokens: &[Token], start: usize, roster: &Roster) -> Parsed<Group> {
    if tokens[start].is_punctuation() {
        return None;
    }
    parse_form_group(text, tokens, start, roster)
        .or_else(|| {
            if !tokens[start].has(Tag::COHORT | Tag::NUMBERED_COHORT) {
                return None;
            }
            let (years, end) = parse_years(tokens, start)?;
            let (years, end) = extend_open_range(tokens, start, years, end);
            let years = if is_next_school_year(tokens, start) {
                years.to_previous_years()
            } else {
                years
            };
            Some((
                Group {
                    years,
                    ..Group::new(GroupKind::Years, roster.find_children_in(years))
                },
                end,
            ))
        })
        .or_else(|| parse_child_name(text, tokens, start, roster))
        .or_else(|| parse_class_name(text, tokens, start, roster))
}

/// Parses "5R", "8JK", "Y5R" and "P4a".
fn parse_form_group(text: &str, tokens: &[Token], start: usize, roster: &Roster) -> Parsed<Group> {
    let first = &tokens[start];
    let has_prefix = first.has(Tag::NUMBERED_COHORT) && tokens.at(start + 1).is_attached();
    let index = start + usize::from(has_prefix);
    let number = tokens
        .at(index)
        .as_number()
        .filter(|number| (1..=14).contains(&number.value))?;
    let suffix = tokens.at(index + 1);
    let end = if number.is_ordinal {
        index + 1
    } else {
        index + 2
    };
    if !(number.is_ordinal || (suffix.is_word() && suffix.is_attached())) {
        return None;
    }
    let children = roster.find_children_in_class(&text[first.start..tokens[end - 1].end])
        | roster.find_children_in_class(&text[tokens[index].start..tokens[end - 1].end]);
    let is_code = !number.is_ordinal
        && suffix.span().len() <= MAX_FORM_SUFFIX_LENGTH
        && (suffix.case == Case::Upper || suffix.is_possessive || (has_prefix && !suffix.is("s")));
    let is_measure = matches!(&text[tokens[index].start..tokens[end - 1].end], "3D" | "2D")
        && roster
            .find_children_in(YearSet::from_number(number.value))
            .is_empty()
        || tokens.at(end).is_any(&["pitch", "astro", "astroturf"]);
    if children.is_empty() && (!is_code || is_measure) {
        return None;
    }
    let years = if has_prefix {
        find_numbered_years(first, &tokens[index])?
    } else {
        YearSet::from_number(number.value)
    };
    let possible_children = roster.find_children_in(years) & roster.classless_children;
    Some((
        Group {
            years: if has_prefix {
                years
            } else {
                YearSet::default()
            },
            possible_children,
            ..Group::new(GroupKind::Class, children)
        },
        end,
    ))
}

fn parse_child_name(text: &str, tokens: &[Token], start: usize, roster: &Roster) -> Parsed<Group> {
    let token = &tokens[start];
    let (children, name_end) = roster.match_child_name(text, token)?;
    let end = (start + 1..tokens.len())
        .find(|&index| tokens[index].start >= name_end)
        .unwrap_or(tokens.len());
    let (previous, next) = (tokens.before(start, 1), tokens.at(end));
    let is_adult = previous.has(Tag::HONORIFIC)
        || (previous.is_symbol('.') && tokens.before(start, 2).has(Tag::HONORIFIC));
    // "The author Ben Miller", "contact Ben on 07700 900123".
    let has_surname =
        next.is_word() && next.is_capitalised() && !next.starts_line() && next.term.tags.is_empty();
    let follows_occupation = previous.is_word()
        && !previous.is_capitalised()
        && !previous.is_past_form
        && !token.starts_line()
        && (previous.term.tags.is_empty() || previous.has(Tag::SUPPLIER));
    let is_contact = previous.is_any(&["contact", "call", "ring", "phone", "email"])
        && !token.is_possessive
        && !token.starts_line();
    let is_adult = is_adult || is_contact || (has_surname && follows_occupation);
    // "Summer" and "May" name a child only where a noun or a month could not stand.
    let is_common_word = token.has(Tag::MONTH | Tag::MODAL | Tag::VERB | Tag::SEASON);
    let is_used_as_name = token.is_capitalised()
        && (token.is_possessive
            || next.has(Tag::AUXILIARY | Tag::MODAL | Tag::PREPARE | Tag::KIT)
            || (start == 0 && !next.has(Tag::ANY_EVENT | Tag::TERM | Tag::PRONOUN)));
    let is_lower_case_word = !token.is_capitalised() && !token.term.tags.is_empty();
    if is_adult
        || next.has(Tag::CLASS_WORD | Tag::VENUE) && next.is_capitalised()
        || (is_common_word && !is_used_as_name)
        || is_lower_case_word
    {
        return None;
    }
    Some((Group::new(GroupKind::Name, children), end))
}

/// Parses "Kingfisher Class", "Class 3", and "Robins" where the household's classes have such names.
fn parse_class_name(text: &str, tokens: &[Token], start: usize, roster: &Roster) -> Parsed<Group> {
    let first = &tokens[start];
    let next = tokens.at(start + 1);
    if !first.is_capitalised() && !next.has(Tag::CLASS_WORD) && !first.has(Tag::CLASS_WORD) {
        return None;
    }
    let is_name = |token: &Token| {
        token.is_word()
            && token.is_capitalised()
            && (token.has(Tag::CLASS_NAME) || token.term.tags.is_empty())
    };
    let is_numbered = first.has(Tag::CLASS_WORD)
        && next.gap == Gap::Space
        && (next.as_count().is_some_and(|count| count < 20) && !tokens.at(start + 2).is_attached()
            || next.as_count().is_some()
                && tokens
                    .at(start + 2)
                    .is_any_symbol(&[',', ':', '.', ')', '!', '?'])
                && !is_time_start(tokens, start + 1)
            || first.is("dosbarth"))
        && !tokens.at(start + 2).has(Tag::MONTH);
    let has_class_word = next.has(Tag::CLASS_WORD) && !next.starts_line();
    let name = if is_numbered { next } else { first };
    if !is_numbered && !name.is_word() {
        return None;
    }
    let children = roster.find_children_in_class(&text[name.span()]);
    let is_in_location_name = next.is_word()
        && next.is_capitalised()
        && !next.starts_line()
        && next.has(Tag::VENUE | Tag::ROOM);
    let previous = tokens.before(start, 1);
    let is_destination = previous.is_any(&["visit", "visiting"]) && !previous.is_capitalised()
        || (previous.is("to") && tokens.before(start, 2).has(Tag::TRIP));
    let is_in_location_name = is_in_location_name || (is_destination && !has_class_word);
    let is_in_other_name = previous.has(Tag::HONORIFIC | Tag::TRAVEL)
        || (!first.starts_line()
            && previous.is_word()
            && previous.is_capitalised()
            && previous.term.tags.is_empty());
    let is_like_own_class = first.has(Tag::CLASS_NAME)
        && roster.has_named_classes(first.is_plural)
        && !is_in_location_name
        && !is_in_other_name;
    let is_listed_class = first.has(Tag::CLASS_NAME)
        && (next.is_and() || next.is_symbol(','))
        && tokens.at(start + 3).has(Tag::CLASS_WORD);
    let is_paired = |other: &Token, joint: &Token| {
        (joint.is_and() || joint.is_symbol('/'))
            && is_name(first)
            && other.is_capitalised()
            && other.has(Tag::CLASS_NAME)
            && other.is_plural
            && roster.has_named_classes(true)
    };
    let is_beside_own_class = |other: &Token, joint: &Token| {
        joint.is_and()
            && is_name(first)
            && other.is_word()
            && !roster
                .find_children_in_class(&text[other.span()])
                .is_empty()
    };
    let is_listed_class = is_listed_class
        || is_beside_own_class(tokens.at(start + 2), next)
        || is_beside_own_class(tokens.before(start, 2), previous)
        || is_paired(tokens.before(start, 2), previous)
        || is_paired(tokens.at(start + 2), next);
    let is_named_class = has_class_word
        && is_name(first)
        && (first.has(Tag::CLASS_NAME) || next.is_capitalised() || !first.starts_line());
    if !(is_numbered
        || is_named_class
        || is_listed_class
        || is_like_own_class
        || (!children.is_empty() && !is_in_location_name))
    {
        return None;
    }
    let possible_children = if children.is_empty() {
        roster.classless_children
    } else {
        ChildSet::default()
    };
    let end = start + 1 + usize::from(is_numbered || has_class_word);
    Some((
        Group {
            possible_children,
            ..Group::new(GroupKind::Class, children)
        },
        end,
    ))
}
