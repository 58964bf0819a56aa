//! Parses the name of a class: "Kingfisher Class", "Class 3", "Robins".

use super::first_name::is_proper_noun;
use super::years::is_listed_number;
use super::{Group, GroupKind};
use crate::audience::{ChildSet, Roster};
use crate::entity::Parsed;
use crate::entity::time::is_time_start;
use crate::token::{Gap, Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_CLASS_NUMBER: u32 = 19;

pub(super) fn parse_class_name(
    text: &str,
    tokens: &[Token],
    start: usize,
    roster: &Roster,
) -> Parsed<Group> {
    let (first, next) = (&tokens[start], tokens.at(start + 1));
    if is_numbered_class(tokens, start) {
        let (children, end) = parse_class_numbers(text, tokens, start + 1, roster);
        return Some((build_class(roster, children), end));
    }
    if !first.is_word() || !(first.is_capitalised() || next.has(Tag::CLASS_WORD)) {
        return None;
    }
    let skip_class_word = |end: usize| end + usize::from(is_class_word(tokens.at(end)));
    if next.is_word() && next.gap == Gap::Space {
        let children = roster.find_children_in_class(&text[first.start..next.end]);
        if !children.is_empty() {
            return Some((build_class(roster, children), skip_class_word(start + 2)));
        }
    }
    let children = roster.find_children_in_class(&text[first.span()]);
    let is_like_own_class = first.has(Tag::CLASS_NAME)
        && (roster.has_named_classes(first.is_plural) || is_used_as_class(tokens, start, roster))
        && !follows_name(tokens, start);
    let is_class = has_class_word(tokens, start, roster)
        || is_in_class_list(text, tokens, start, roster)
        || (is_like_own_class || !children.is_empty()) && !names_location_or_event(tokens, start);
    is_class.then(|| (build_class(roster, children), skip_class_word(start + 1)))
}

/// Parses the "2, 3 and 4" or the "2-4" at `start`. Returns the children in those classes, and the index after them.
fn parse_class_numbers(
    text: &str,
    tokens: &[Token],
    start: usize,
    roster: &Roster,
) -> (ChildSet, usize) {
    let mut children = roster.find_children_in_class(&text[tokens[start].span()]);
    let mut end = start + 1;
    while let Some(previous) = tokens[end - 1].as_count()
        && let Some(number) = tokens.at(end + 1).as_count()
        && previous < number
        && number <= MAX_CLASS_NUMBER
        && is_listed_number(tokens, end + 1)
    {
        let joint = &tokens[end];
        let first = if joint.has(Tag::RANGE) || (joint.is_symbol('-') && joint.is_attached()) {
            previous + 1
        } else if joint.is_and() || joint.is_any_symbol(&[',', '/']) {
            number
        } else {
            break;
        };
        for class_number in first..=number {
            children |= roster.find_children_in_class(&class_number.to_string());
        }
        end += 2;
    }
    (children, end)
}

/// Parses "8 Bede", where a child's class is a name after the same number.
pub(super) fn parse_house_form(
    text: &str,
    tokens: &[Token],
    start: usize,
    roster: &Roster,
) -> Parsed<Group> {
    let (number, name) = (&tokens[start], tokens.at(start + 1));
    if number.as_number().is_none() || name.gap != Gap::Space || !name.is_capitalised() {
        return None;
    }
    let children = roster.find_children_in_class(&text[number.start..name.end]);
    let is_form = !children.is_empty()
        || (may_name_class(name)
            && roster.has_class_starting_with(&text[number.start..name.start]));
    is_form.then(|| (build_class(roster, children), start + 2))
}

fn build_class(roster: &Roster, children: ChildSet) -> Group {
    let mut class = Group::new(GroupKind::Class, children);
    if children.is_empty() {
        class.possible_children = roster.classless_children;
    }
    class
}

fn is_class_word(token: &Token) -> bool {
    token.has(Tag::CLASS_WORD) && !token.starts_line()
}

fn may_name_class(token: &Token) -> bool {
    is_proper_noun(token) || token.is_capitalised() && token.has(Tag::CLASS_NAME)
}

/// "Class 3" and "Dosbarth Derw".
fn is_numbered_class(tokens: &[Token], start: usize) -> bool {
    let (first, number, after) = (&tokens[start], tokens.at(start + 1), tokens.at(start + 2));
    if !first.has(Tag::CLASS_WORD) || number.gap != Gap::Space || after.has(Tag::MONTH) {
        return false;
    }
    let is_class_number = |count: u32| {
        count <= MAX_CLASS_NUMBER && !after.is_attached()
            || after.is_any_symbol(&[',', ':', '.', ')', '!', '?', '-', '/'])
                && !is_time_start(tokens, start + 1)
    };
    first.is("dosbarth") && !number.is_punctuation()
        || number.as_count().is_some_and(is_class_number)
}

/// "Kingfisher Class". At the start of a line, "Pottery class" can be a lesson.
fn has_class_word(tokens: &[Token], start: usize, roster: &Roster) -> bool {
    let (first, next) = (&tokens[start], tokens.at(start + 1));
    let is_subject = tokens.at(start + 2).has(Tag::AUXILIARY | Tag::MODAL)
        && !tokens.at(start + 2).is("is")
        && roster.has_named_classes(false);
    is_class_word(next)
        && may_name_class(first)
        && (first.has(Tag::CLASS_NAME)
            || next.is_capitalised()
            || !first.starts_line()
            || is_subject)
}

/// Whether a word such as "Badgers" labels a row or acts in a sentence, and may be the class of a
/// child whose class is not known.
fn is_used_as_class(tokens: &[Token], start: usize, roster: &Roster) -> bool {
    let (first, next) = (&tokens[start], tokens.at(start + 1));
    let is_label = next.is_any_symbol(&[':', '-', ')', ',']) || next.is_and();
    first.is_plural
        && roster.classless_children == roster.get_all_children()
        && (is_label || next.has(Tag::AUXILIARY | Tag::MODAL))
}

/// Whether the word at `start` is joined to a class: "Oak and Cedar classes", "Robins/Tawnies".
fn is_in_class_list(text: &str, tokens: &[Token], start: usize, roster: &Roster) -> bool {
    let (first, next) = (&tokens[start], tokens.at(start + 1));
    let ends_in_class_word = first.has(Tag::CLASS_NAME)
        && (next.is_and() || next.is_symbol(','))
        && tokens.at(start + 3).has(Tag::CLASS_WORD);
    let is_class = |joint: &Token, other: &Token| {
        let is_like_own_class = other.is_capitalised()
            && other.has(Tag::CLASS_NAME)
            && other.is_plural
            && roster.has_named_classes(true);
        let is_own_class = || {
            !roster
                .find_children_in_class(&text[other.span()])
                .is_empty()
        };
        (joint.is_and() || joint.is_symbol('/'))
            && other.is_word()
            && (is_like_own_class || is_own_class())
    };
    ends_in_class_word
        || may_name_class(first)
            && (is_class(next, tokens.at(start + 2))
                || is_class(tokens.before(start, 1), tokens.before(start, 2)))
}

/// Whether the word at `start` names a location or an event: "Oak Farm", "a trip to Willow", "Apple Day".
fn names_location_or_event(tokens: &[Token], start: usize) -> bool {
    let (previous, next) = (tokens.before(start, 1), tokens.at(start + 1));
    let starts_name = next.is_capitalised()
        && next.gap == Gap::Space
        && next.has(Tag::VENUE | Tag::ROOM | Tag::PERIOD);
    let is_destination = previous.is_any(&["visit", "visiting"]) && !previous.is_capitalised()
        || (previous.is("to") && tokens.before(start, 2).has(Tag::TRIP));
    starts_name || continues_title(tokens, start) || is_destination && !is_class_word(next)
}

/// Whether the word at `start` is the end of another name: "Mr Fox", "Sherwood Pines".
fn follows_name(tokens: &[Token], start: usize) -> bool {
    let previous = tokens.before(start, 1);
    previous.has(Tag::HONORIFIC | Tag::TRAVEL)
        || !tokens[start].starts_line() && is_proper_noun(previous)
}

/// Whether the word at `start` is in a title: "The Snow Bear".
fn continues_title(tokens: &[Token], start: usize) -> bool {
    let (article, previous) = (tokens.before(start, 2), tokens.before(start, 1));
    article.is("the")
        && article.is_capitalised()
        && previous.is_capitalised()
        && !previous.has(Tag::COHORT)
}
