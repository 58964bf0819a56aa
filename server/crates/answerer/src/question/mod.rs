//! Parses a question into an intent, the children and period that it names, and its topic's terms.

mod intent;
mod people;
mod period;
mod term;

use std::collections::BTreeSet;

pub use intent::Intent;
pub use people::Subject;
pub use period::Period;
pub use term::Term;

use crate::{
    Knowledge,
    language::{Cue, Cues, Word, correct_word, split_words},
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
        let text = normalise_text(
            typed_text,
            knowledge,
            &household_words
                .iter()
                .map(|word| word.text.clone())
                .collect(),
        );
        let words = split_words(&text);
        let cues = Cues::find(&words);
        let people = people::find_people(&text, &words, &knowledge.household);
        let terms = term::list_question_terms(
            &words,
            &people.word_indexes,
            &household_words.into_iter().map(|word| word.stem).collect(),
        );
        Self {
            intent: intent::classify_intent(&words, &cues),
            period: period::find_period(&text, &words, knowledge.today),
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

    pub fn has_word(&self, text: &str) -> bool {
        self.words.iter().any(|word| word.text == text)
    }

    pub fn list_required_terms(&self) -> impl Iterator<Item = &Term> {
        self.terms.iter().filter(|term| term.is_required)
    }
}

/// Returns `typed_text` with nicknames, abbreviations and typing mistakes replaced.
fn normalise_text(
    typed_text: &str,
    knowledge: &Knowledge,
    household_words: &BTreeSet<String>,
) -> String {
    let mut text = String::new();
    let mut offset = 0;
    for word in split_words(typed_text) {
        let name = people::match_first_name(&word, &knowledge.household, household_words);
        text.push_str(&typed_text[offset..word.span.start]);
        text.push_str(name.unwrap_or_else(|| correct_word(&word, household_words)));
        offset = word.span.end;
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
