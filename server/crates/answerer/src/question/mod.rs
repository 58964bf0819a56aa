//! Parses a question into an intent, the children and period that it names, and its topic's terms.

mod intent;
mod people;
mod period;
mod term;

use std::collections::BTreeSet;

use bookbag_extraction::Household;
use chrono::Weekday;
pub use intent::Intent;
pub use people::Subject;
pub use period::Period;
pub use term::Term;

use crate::{
    Knowledge,
    language::{Cue, Cues, Word, correct_word, is_table_word, split_words},
};

#[derive(Debug)]
pub struct Question {
    pub intent: Intent,
    /// Whom the question is about: every child, unless `names_subject`.
    pub subjects: Vec<Subject>,
    pub names_subject: bool,
    pub period: Option<Period>,
    pub terms: Vec<Term>,
    pub words: Vec<Word>,
    pub cues: Cues,
}

impl Question {
    pub fn parse(typed_text: &str, knowledge: &Knowledge) -> Self {
        let household_words = list_household_words(knowledge);
        let text = normalise_text(typed_text, &knowledge.household, &household_words);
        let words = split_words(&text);
        let cues = Cues::find(&words);
        let people = people::find_people(&text, &words, &knowledge.household);
        let mut terms = term::list_question_terms(
            &words,
            &people.word_indexes,
            &household_words.into_iter().map(|word| word.stem).collect(),
        );
        let period =
            period::find_period(&text, &words, knowledge.today, &knowledge.list_name_stems());
        let mut intent = intent::classify_intent(&words, &cues);
        // "Is it non-uniform on Friday?" asks what to wear that day, whatever the letter calls it.
        if period.is_some()
            && matches!(intent, Intent::Detail | Intent::Kit)
            && !terms.is_empty()
            && terms.iter().all(|term| term.text.ends_with("uniform"))
        {
            terms.iter_mut().for_each(|term| term.is_required = false);
            intent = Intent::Kit;
        }
        Self {
            intent,
            period,
            subjects: people.subjects,
            names_subject: people.is_named,
            terms,
            words,
            cues,
        }
    }

    pub fn is_yes_or_no(&self) -> bool {
        self.cues.has_within(Cue::AsksYesOrNo, &(0..1))
    }

    /// Whether it says "on Wednesday" with no date, which may be any Wednesday.
    pub fn names_only_weekday(&self, weekday: Weekday) -> bool {
        let is_dated = self.words.iter().any(|word| {
            matches!(word.text.as_str(), "this" | "next") || word.text.starts_with(char::is_numeric)
        });
        !is_dated
            && self
                .words
                .iter()
                .any(|word| word.text.parse() == Ok(weekday))
    }

    pub fn has_word(&self, text: &str) -> bool {
        self.words.iter().any(|word| word.text == text)
    }

    pub fn list_required_terms(&self) -> impl Iterator<Item = &Term> {
        self.terms.iter().filter(|term| term.is_required)
    }
}

/// Returns `typed_text` with nicknames, abbreviations and typing mistakes replaced.
fn normalise_text(typed_text: &str, household: &Household, letter_words: &[Word]) -> String {
    let pairs = letter_words
        .windows(2)
        .map(|pair| format!("{} {}", pair[0].text, pair[1].text));
    let household_words: BTreeSet<_> = letter_words
        .iter()
        .map(|word| word.text.clone())
        .chain(pairs)
        .collect();
    let mut text = String::new();
    let mut offset = 0;
    let mut words = split_words(typed_text).into_iter().peekable();
    while let Some(word) = words.next() {
        text.push_str(&typed_text[offset..word.span.start]);
        // "Basket ball", where the letters write "basketball".
        let is_second_half = |next: &Word| {
            word.text.len() >= 3
                && next.text.len() >= 3
                && !is_table_word(&word)
                && household_words.contains(&format!("{}{}", word.text, next.text))
        };
        let second_half = words.next_if(is_second_half);
        let replacement = match (
            &second_half,
            people::match_first_name(&word, household, &household_words),
        ) {
            (Some(next), _) => format!("{}{}", word.text, next.text),
            (None, Some(name)) => name.to_owned(),
            (None, None) => correct_word(
                &word,
                text.split_whitespace().last().unwrap_or_default(),
                &household_words,
            ),
        };
        text.push_str(&replacement);
        offset = second_half.unwrap_or(word).span.end;
    }
    text
}

fn list_household_words(knowledge: &Knowledge) -> Vec<Word> {
    let source_texts = knowledge
        .sources
        .iter()
        .flat_map(|source| source.subject.iter().chain([&source.text]));
    let titles = knowledge.items.iter().map(|item| &item.title);
    let school_names = knowledge
        .household
        .schools
        .iter()
        .map(|school| &school.name);
    source_texts
        .chain(titles)
        .chain(school_names)
        .flat_map(|text| split_words(text))
        .collect()
}
