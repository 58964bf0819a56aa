//! Parses references to children: first names, year groups in every UK form, classes and form groups.

mod class;
mod column;
mod first_name;
mod years;

use serde::{Deserialize, Serialize};

use self::class::{parse_class_name, parse_house_form};
use self::first_name::parse_child_name;
use self::years::{
    extend_open_range, find_applicants, find_numbered_years, is_code, is_next_school_year,
};
use super::Parsed;
use crate::audience::{ChildSet, Roster, YearSet};
use crate::token::{Case, Token, TokenSlice};
use crate::vocabulary::Tag;

pub use column::YearColumn;
pub use years::parse_years;

const MAX_FORM_SUFFIX_LENGTH: usize = 3;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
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

    fn from_years(roster: &Roster, years: YearSet) -> Self {
        Self {
            years,
            ..Self::new(GroupKind::Years, roster.find_children_in(years))
        }
    }
}

pub fn parse_group(text: &str, tokens: &[Token], start: usize, roster: &Roster) -> Parsed<Group> {
    if tokens[start].is_punctuation() || is_misread_word(tokens, start) {
        return None;
    }
    parse_form_group(text, tokens, start, roster)
        .or_else(|| parse_mixed_age_form(text, tokens, start, roster))
        .or_else(|| parse_house_form(text, tokens, start, roster))
        .or_else(|| parse_year_group(tokens, start, roster))
        .or_else(|| parse_child_name(text, tokens, start, roster))
        .or_else(|| parse_class_name(text, tokens, start, roster))
}

/// Whether the initial at `start` begins a word in which text recognition read l as 1: "f1ip".
fn is_misread_word(tokens: &[Token], start: usize) -> bool {
    let (number, rest) = (tokens.at(start + 1), tokens.at(start + 2));
    tokens[start].is_any(&["f", "p", "s"])
        && number.is_attached()
        && number.as_count() == Some(1)
        && rest.is_attached()
        && rest.is_word()
        && !rest.is_capitalised()
        && !rest.is_and()
        && rest.span().len() > 1
}

fn parse_year_group(tokens: &[Token], start: usize, roster: &Roster) -> Parsed<Group> {
    if !tokens[start].has(Tag::COHORT | Tag::NUMBERED_COHORT) {
        return None;
    }
    let (years, end) = parse_years(tokens, start)?;
    if is_code(tokens, start..end, roster) {
        return None;
    }
    let (mut years, end) = extend_open_range(tokens, start, years, end);
    if is_next_school_year(tokens, start..end, roster) {
        years = years.to_previous_years();
    }
    let years = find_applicants(tokens, start..end, years, roster).unwrap_or(years);
    Some((Group::from_years(roster, years), end))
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
    let end = index + 1 + usize::from(!number.is_ordinal);
    if !(number.is_ordinal || (suffix.is_word() && suffix.is_attached())) {
        return None;
    }
    // "10B1" has the number of a set.
    let has_set_number = tokens.at(end).is_attached() && tokens.at(end).as_count().is_some();
    let end = end + usize::from(has_set_number && !number.is_ordinal);
    let name = &text[tokens[index].start..tokens[end - 1].end];
    let children = roster.find_children_in_class(&text[first.start..tokens[end - 1].end])
        | roster.find_children_in_class(name);
    let follows_letters = first.is_attached()
        && tokens.before(start, 1).span().len() == 1
        && tokens.before(start, 1).is_word();
    let is_form_name = !follows_letters
        && !number.is_ordinal
        && suffix.span().len() <= MAX_FORM_SUFFIX_LENGTH
        && (suffix.case == Case::Upper || suffix.is_possessive || (has_prefix && !suffix.is("s")));
    // "3D printing", "the 3G" and "4G pitch".
    let is_measure = matches!(name, "3D" | "2D")
        && roster
            .find_children_in(YearSet::from_number(number.value))
            .is_empty()
        || tokens.at(end).is_any(&["pitch", "astro", "astroturf"])
        || matches!(name, "3G" | "4G") && tokens.before(start, 1).is("the");
    let is_reference = tokens.before(start, 1).has(Tag::CODE_LEAD)
        || has_set_number && tokens.at(end).is_symbol('-') && tokens.at(end).is_attached();
    if is_reference || children.is_empty() && (!is_form_name || is_measure) {
        return None;
    }
    let years = if has_prefix {
        find_numbered_years(first, &tokens[index])?
    } else {
        YearSet::from_number(number.value)
    };
    let mut group = Group::new(GroupKind::Class, children);
    group.possible_children = roster.find_children_in(years) & roster.classless_children;
    if has_prefix {
        group.years = years;
    }
    Some((group, end))
}

/// Parses "5/6R" and "Class 3-4JK", which hold two consecutive years.
fn parse_mixed_age_form(
    text: &str,
    tokens: &[Token],
    start: usize,
    roster: &Roster,
) -> Parsed<Group> {
    let index = start + usize::from(tokens[start].has(Tag::CLASS_WORD));
    let [lower, joint, upper, suffix] = tokens.get(index..)?.first_chunk()?;
    let year = lower.as_count().filter(|year| (1..14).contains(year))?;
    let is_form_name = joint.is_any_symbol(&['-', '/'])
        && upper.as_count() == Some(year + 1)
        && [joint, upper, suffix].into_iter().all(Token::is_attached)
        && suffix.is_word()
        && suffix.case == Case::Upper
        && suffix.span().len() <= MAX_FORM_SUFFIX_LENGTH;
    if !is_form_name {
        return None;
    }
    let years = YearSet::from_number(year) | YearSet::from_number(year + 1);
    let children = roster.find_children_in_class(&text[lower.start..suffix.end]);
    let mut group = Group::new(GroupKind::Class, children);
    group.possible_children = roster.find_children_in(years) & roster.classless_children;
    Some((group, index + 4))
}
