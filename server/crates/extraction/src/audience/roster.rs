//! The household's children and schools, prepared for matching against tokens.

use std::ops::RangeInclusive;

use chrono::{Datelike, NaiveDate};
use uuid::Uuid;

use super::{ChildSet, YearSet, year_group};
use crate::lexer::{is_same_word, tokenize};
use crate::token::{Gap, Token, TokenSlice};
use crate::vocabulary::Tag;
use crate::{Child, Household, School};

/// A class name in capitals up to this length is a teacher's initials.
const MAX_CLASS_CODE_LENGTH: usize = 3;
/// A shorter first name with an "s" is often another word: "Als", "Bos".
const MIN_UNMARKED_POSSESSIVE_LENGTH: usize = 4;
const SUMMER_TERM_MONTHS: RangeInclusive<u32> = 5..=7;

#[derive(Default)]
pub struct Roster<'a> {
    children: &'a [Child],
    /// One for each of `children`.
    members: Vec<Member<'a>>,
    pub schools: Vec<RosterSchool<'a>>,
    pub classless_children: ChildSet,
    pub yearless_children: ChildSet,
    /// The letter comes so late in the school year that a "new" year group is next year's.
    pub is_summer_term: bool,
    /// A Bloom filter of the first two letters of all names.
    name_prefixes: u64,
    /// Whether a class has a name such as "Oak", and whether one has a name such as "Robins".
    has_named_classes: [bool; 2],
}

/// What a letter can call a child by.
struct Member<'a> {
    first_name: &'a str,
    /// Empty where the year is not known.
    years: YearSet,
    /// The class without the word "class" and without its ending, empty where it is not known.
    class_stem: &'a str,
    /// The class without the word "class".
    class_name: &'a str,
}

impl<'a> Member<'a> {
    fn new(child: &'a Child) -> Self {
        let class_name = child.class_name.as_deref().map_or("", strip_class_word);
        Self {
            first_name: child.first_name.trim(),
            years: child
                .year_group
                .as_deref()
                .map(year_group::parse_year_group)
                .unwrap_or_default(),
            class_stem: strip_ending(class_name),
            class_name,
        }
    }
}

pub struct RosterSchool<'a> {
    pub school: &'a School,
    pub children: ChildSet,
    /// The tokens of the name, from its first distinctive word.
    pub name_tokens: Vec<Token>,
}

impl<'a> Roster<'a> {
    pub fn new(household: &'a Household) -> Self {
        let children = household.children.as_slice();
        let members: Vec<_> = children.iter().map(Member::new).collect();
        let indexes = || 0..children.len();
        let schools = household.schools.iter().map(|school| RosterSchool {
            school,
            children: indexes()
                .filter(|&index| children[index].school_id == school.id)
                .collect(),
            name_tokens: tokenize(&school.name)
                .into_iter()
                .filter(Token::is_word)
                .skip_while(|token| token.is_any(&["the", "st", "saint", "ysgol"]))
                .collect(),
        });
        let schools: Vec<_> = schools.collect();
        let school_names = schools
            .iter()
            .filter_map(|school| Some(&school.school.name[school.name_tokens.first()?.start..]));
        let names = members
            .iter()
            .flat_map(|member| [member.first_name, member.class_name])
            .chain(school_names);
        let mut has_named_classes = [false; 2];
        for member in &members {
            let name = member.class_name;
            let is_code = name.len() <= MAX_CLASS_CODE_LENGTH && !name.contains(char::is_lowercase)
                || name.contains(|character: char| character.is_ascii_digit());
            has_named_classes[usize::from(name.ends_with('s'))] |= !is_code;
        }
        Self {
            children,
            name_prefixes: names.fold(0, |bits, name| bits | compute_prefix_bit(name.as_bytes())),
            has_named_classes,
            is_summer_term: false,
            schools,
            classless_children: indexes()
                .filter(|&index| members[index].class_name.is_empty())
                .collect(),
            yearless_children: indexes()
                .filter(|&index| members[index].years.is_empty())
                .collect(),
            members,
        }
    }

    /// The roster for a letter that is received on `today`.
    pub fn with_date(self, today: NaiveDate) -> Self {
        Self {
            is_summer_term: SUMMER_TERM_MONTHS.contains(&today.month()),
            ..self
        }
    }

    pub fn get_all_children(&self) -> ChildSet {
        (0..self.children.len()).collect()
    }

    pub fn list_child_ids(&self, set: ChildSet) -> Vec<Uuid> {
        (0..self.children.len())
            .filter(|&index| set.intersects(ChildSet::from_index(index)))
            .map(|index| self.children[index].id)
            .collect()
    }

    /// The school that all of `set` attend.
    pub fn find_shared_school(&self, set: ChildSet) -> Option<Uuid> {
        let school = self
            .schools
            .iter()
            .find(|school| !set.is_empty() && (set - school.children).is_empty())?;
        Some(school.school.id)
    }

    pub fn find_children_in(&self, years: YearSet) -> ChildSet {
        (0..self.members.len())
            .filter(|&index| self.members[index].years.intersects(years))
            .collect()
    }

    pub fn find_children_in_class(&self, name: &str) -> ChildSet {
        let stem = strip_ending(name);
        let is_match = |member: &Member| {
            !member.class_name.is_empty() && is_same_word(stem, member.class_stem)
        };
        (0..self.members.len())
            .filter(|&index| is_match(&self.members[index]))
            .collect()
    }

    pub fn has_class_starting_with(&self, prefix: &str) -> bool {
        self.members
            .iter()
            .any(|member| member.class_name.starts_with(prefix))
    }

    /// Whether a child's class has a name such as "Oak", or with `is_plural` such as "Robins".
    pub fn has_named_classes(&self, is_plural: bool) -> bool {
        self.has_named_classes[usize::from(is_plural)]
    }

    /// False where `text` does not start with the name of a child, a class or a school.
    pub fn may_start_name(&self, text: &[u8]) -> bool {
        self.name_prefixes & compute_prefix_bit(text) != 0
    }

    /// Returns the children whose first name starts at `token`, and the offset at which it ends.
    pub fn match_child_name(&self, text: &str, token: &Token) -> Option<(ChildSet, usize)> {
        let rest = &text[token.start..];
        let mut found: Option<(ChildSet, usize)> = None;
        if !self.may_start_name(rest.as_bytes()) {
            return None;
        }
        for (index, member) in self.members.iter().enumerate() {
            let name = member.first_name;
            if let Some((head, tail)) = rest.split_at_checked(name.len())
                && !name.is_empty()
                && is_same_word(head, name)
                && is_name_end(name, tail)
            {
                let children = found.map_or(ChildSet::default(), |(children, _)| children);
                found = Some((
                    children | ChildSet::from_index(index),
                    token.start + name.len(),
                ));
            }
        }
        found
    }

    /// Returns the index after a school's name at `start`, where two or more of its words stand there.
    pub fn match_school_name(&self, text: &str, tokens: &[Token], start: usize) -> Option<usize> {
        if !tokens[start].is_capitalised()
            || !self.may_start_name(&text.as_bytes()[tokens[start].start..])
        {
            return None;
        }
        let word_count = self
            .schools
            .iter()
            .map(|school| school.count_name_words(text, tokens, start))
            .max()?;
        let mut end = start + word_count;
        while word_count > 0
            && tokens.at(end).has(Tag::SCHOOL_TYPE)
            && !tokens[end].has(Tag::FUNCTION_WORD)
            && tokens[end].is_capitalised()
            && tokens[end].gap == Gap::Space
        {
            end += 1;
        }
        // A text message starts with a short form of its sender: "COBDEN PRI:".
        let colon = (end..end + 2).find(|&index| {
            word_count > 0
                && tokens[start].starts_line()
                && tokens.at(index).is_symbol(':')
                && !tokens[index - 1].has(Tag::ANY_EVENT)
        });
        colon.or((end - start >= 2).then_some(end))
    }
}

impl RosterSchool<'_> {
    /// False where `token` cannot be the first word of this school's name. It is quicker than counting.
    pub fn may_start_name(&self, text: &str, token: &Token) -> bool {
        self.name_tokens.first().is_some_and(|first| {
            std::ptr::eq(first.term, token.term)
                && (first.term.is_known()
                    || text.as_bytes()[token.start]
                        .eq_ignore_ascii_case(&self.school.name.as_bytes()[first.start]))
        })
    }

    /// Counts the words of this school's name that `tokens` repeat from `start`.
    pub fn count_name_words(&self, text: &str, tokens: &[Token], start: usize) -> usize {
        let is_same = |(offset, expected): &(usize, &Token)| {
            let token = tokens.at(start + offset);
            token.is_word()
                && std::ptr::eq(token.term, expected.term)
                && (token.term.is_known()
                    || strip_ending(&text[token.span()])
                        .eq_ignore_ascii_case(strip_ending(&self.school.name[expected.span()])))
        };
        self.name_tokens
            .iter()
            .enumerate()
            .take_while(is_same)
            .count()
    }
}

/// Whether `name` ends before `rest`, which can hold a possessive without its apostrophe: "Arthurs photo".
fn is_name_end(name: &str, rest: &str) -> bool {
    let is_unmarked_possessive = name.len() >= MIN_UNMARKED_POSSESSIVE_LENGTH
        && matches!(rest.as_bytes(), [b's', b' ', b'a'..=b'z', ..]);
    is_unmarked_possessive || !rest.starts_with(char::is_alphanumeric)
}

fn strip_class_word(name: &str) -> &str {
    let is_class_word =
        |word: &str| word.eq_ignore_ascii_case("class") || word.eq_ignore_ascii_case("dosbarth");
    let name = name.trim();
    match (name.split_once([' ']), name.rsplit_once([' '])) {
        (Some((first, rest)), _) if is_class_word(first) => rest,
        (_, Some((rest, last))) if is_class_word(last) => rest,
        _ => name,
    }
}

/// Strips a plural or possessive ending, except from a code such as "3S".
fn strip_ending(word: &str) -> &str {
    let word = word
        .strip_suffix("'s")
        .or_else(|| word.strip_suffix("’s"))
        .unwrap_or(word);
    if word.len() <= 3 {
        return word;
    }
    let word = word.trim_end_matches(['\'', '’']);
    word.strip_suffix(['s', 'S'])
        .unwrap_or(word)
        .trim_end_matches(['\'', '’'])
}

/// Upper and lower case share a bit, and so do I, l and 1, which text recognition confuses.
fn compute_prefix_bit(text: &[u8]) -> u64 {
    let read_letter = |index: usize| match text.get(index) {
        Some(b'l' | b'L' | b'1') => b'i' % 32,
        Some(letter) if letter.is_ascii_alphabetic() => letter % 32,
        _ => 0,
    };
    1 << ((read_letter(0) * 7 + read_letter(1)) % 64)
}
