//! Finds the children that a question names: by first name, year group, class, school or age.

use std::iter::successors;

use bookbag_extraction::{Child, Household, next_year_group, resolve_audience};
use uuid::Uuid;

use crate::language::{LetterWords, Word, WordClass, classify_word, is_table_word, split_words};

/// No school career has more year groups than this.
const MAX_YEAR_GROUP_COUNT: usize = 16;

#[derive(Debug, Clone, PartialEq, Eq)]
pub enum Subject {
    Child(Uuid),
    /// A year group that holds none of the household's children.
    OtherGroup(String),
    /// Whoever a letter addresses.
    Anyone,
}

pub struct People {
    pub subjects: Vec<Subject>,
    pub is_named: bool,
    /// The words that name a child, class or school.
    pub word_indexes: Vec<usize>,
}

/// Returns the first name that `word` is, misspells or shortens.
pub fn match_first_name<'a>(
    word: &Word,
    household: &'a Household,
    letter_words: &LetterWords,
) -> Option<&'a str> {
    let typed = word.text.strip_suffix('s').unwrap_or(&word.text);
    // "Liv" is inside Olivia, and "Lottie" inside Charlotte.
    let core = typed.trim_end_matches("ie").trim_end_matches('y');
    // "Immy" doubles the last letter of the opening of Imogen.
    let undoubled = match core.as_bytes() {
        [_, .., left, right] if left == right && core != typed => core.get(..core.len() - 1),
        _ => None,
    };
    let is_other_word = is_table_word(word) || letter_words.contains(&word.text);
    let find_name = |is_match: &dyn Fn(&str) -> bool| {
        let mut names = household
            .children
            .iter()
            .map(|child| child.first_name.as_str());
        names.find(|name| is_match(&name.to_lowercase().replace(['\'', '’'], "")))
    };
    find_name(&|name| name == word.text || name == typed).or_else(|| {
        find_name(&|name| {
            let shared_count = name
                .chars()
                .zip(typed.chars())
                .take_while(|(left, right)| left == right)
                .count();
            let is_nickname = shared_count >= 2
                && shared_count + 1 >= typed.len().min(4)
                && (3..=5).contains(&typed.len());
            let is_misspelling = typed.len() >= 4
                && shared_count >= 1
                && [typed, &word.text]
                    .iter()
                    .any(|form| strsim::osa_distance(name, form) == 1);
            !is_other_word
                && (is_nickname
                    || word.text.len() >= 3 && name.starts_with(&word.text)
                    || is_misspelling
                    || undoubled.is_some_and(|opening| name.starts_with(opening))
                    || core.len() >= 3 && name.contains(core))
        })
    })
}

pub fn find_people(text: &str, words: &[Word], household: &Household) -> People {
    let mut word_indexes = Vec::new();
    let mut find_children = |is_match: &dyn Fn(&Word, &Child) -> bool| {
        let mut child_ids = Vec::new();
        for child in &household.children {
            let indexes: Vec<_> = (0..words.len())
                .filter(|index| is_match(&words[*index], child))
                .collect();
            child_ids.extend(indexes.first().map(|_| child.id));
            word_indexes.extend(indexes);
        }
        child_ids
    };
    let by_name = find_children(&|word, child| has_word(&child.first_name, word));
    let by_class = find_children(&|word, child| {
        classify_word(&word.stem) == WordClass::Distinctive
            && child
                .class_name
                .as_ref()
                .is_some_and(|name| has_word(name, word))
    });
    let by_school =
        find_children(&|word, child| is_word_of_school(word, child.school_id, household));
    let by_age = words
        .iter()
        .flat_map(|word| list_children_by_age(word, words, household))
        .collect();
    let audience = resolve_audience(text, None, household);

    let is_narrowing =
        |child_ids: &Vec<Uuid>| !child_ids.is_empty() && child_ids.len() < household.children.len();
    let named_ids = Some(by_name)
        .filter(|child_ids| !child_ids.is_empty())
        .or_else(|| {
            [by_class, audience.child_ids, by_school, by_age]
                .into_iter()
                .find(is_narrowing)
        });
    let is_named = named_ids.is_some() || audience.is_named;
    let subjects = match (named_ids, audience.other_group_label) {
        (Some(child_ids), None) => child_ids.into_iter().map(Subject::Child).collect(),
        (_, Some(label)) => vec![Subject::OtherGroup(label)],
        (None, None) => household
            .children
            .iter()
            .map(|child| Subject::Child(child.id))
            .collect(),
    };
    People {
        subjects,
        is_named,
        word_indexes,
    }
}

fn has_word(name: &str, word: &Word) -> bool {
    split_words(name)
        .iter()
        .any(|name_word| name_word.stem == word.stem)
}

fn is_word_of_school(word: &Word, school_id: Uuid, household: &Household) -> bool {
    let is_everyday_word = is_table_word(word) && classify_word(&word.stem) != WordClass::Common;
    let is_in_name = |name: &str| {
        has_word(name, word) && !is_everyday_word
            || word.text == "comp" && name.to_lowercase().contains("comprehensive")
    };
    household
        .schools
        .iter()
        .any(|school| school.id == school_id && is_in_name(&school.name))
}

/// Resolves "the twins", "my eldest" and "the younger two".
fn list_children_by_age(word: &Word, words: &[Word], household: &Household) -> Vec<Uuid> {
    let count_remaining_years = |child: &Child| {
        successors(child.year_group.clone(), |group| next_year_group(group))
            .take(MAX_YEAR_GROUP_COUNT)
            .count()
    };
    let mut children: Vec<_> = household.children.iter().collect();
    children.sort_by_key(|child| count_remaining_years(child));
    let count = if words.iter().any(|word| word.text == "two") {
        2
    } else {
        1
    };
    let has_twin = |child: &&&Child| {
        children
            .iter()
            .any(|other| other.id != child.id && other.year_group == child.year_group)
    };
    match word.text.as_str() {
        "twins" => children
            .iter()
            .filter(has_twin)
            .map(|child| child.id)
            .collect(),
        "eldest" | "oldest" | "older" | "elder" => {
            children.iter().take(count).map(|child| child.id).collect()
        }
        "youngest" | "younger" => children
            .iter()
            .rev()
            .take(count)
            .map(|child| child.id)
            .collect(),
        _ => Vec::new(),
    }
}
