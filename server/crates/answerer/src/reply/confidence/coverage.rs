//! Measures how much of a question's topic a sentence and its surroundings hold.

use rustc_hash::FxHashSet;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{
    language::{is_generic, is_season},
    question::{Question, Term},
    reading::Statement,
    reply::{
        matching::{Presence, find_presence},
        view::View,
    },
};

/// A shorter stem is inside too many unrelated words.
const MIN_SUBSTRING_LENGTH: usize = 4;

/// Where a question's term occurs, as seen from one sentence. Nearest first.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize)]
pub enum Proximity {
    SentenceAndName,
    Sentence,
    /// The sentence has a narrower term: "museum" for "trip".
    NarrowerInSentence,
    SectionName,
    NarrowerInSectionName,
    TopicName,
    LetterTitle,
    TopicBody,
    /// The title of another of the topic's letters has it, or the topic's date is in the season that it names.
    TopicContext,
    /// The sentence or its section's name has one word of a phrase, or a word that contains the term.
    Partial,
    Letter,
    OtherLetter,
    Nowhere,
}

impl Proximity {
    /// Looks only at `statement`, its section's name and its letter's title.
    pub fn find_in_sentence(term: &Term, statement: &Statement) -> Self {
        let is_in_name = term.is_in(&statement.name_terms);
        match term.is_in(&statement.terms) {
            true if is_in_name => Self::SentenceAndName,
            true => Self::Sentence,
            _ if statement.mentions(term) => Self::NarrowerInSentence,
            _ if is_in_name => Self::SectionName,
            _ if term.is_in(&statement.broader_name_terms) => Self::NarrowerInSectionName,
            _ if term.is_in(&statement.context_terms) => Self::LetterTitle,
            _ if is_partly_in(term, statement) => Self::Partial,
            _ => Self::Nowhere,
        }
    }

    pub fn find_in_topic(term: &Term, view: &View) -> Self {
        match find_presence(term, view) {
            Presence::Name => Self::TopicName,
            _ if view.statements.iter().any(|other| other.mentions(term)) => Self::TopicBody,
            Presence::Absent => Self::Nowhere,
            _ => Self::TopicContext,
        }
    }

    /// `source_ids` are those of the letters that mention the term.
    pub fn find_in_letters(source_ids: &FxHashSet<Uuid>, statement: &Statement) -> Self {
        if source_ids.contains(&statement.source.id) {
            Self::Letter
        } else if source_ids.is_empty() {
            Self::Nowhere
        } else {
            Self::OtherLetter
        }
    }

    /// From 0 to 1.
    pub fn get_strength(self) -> f32 {
        match self {
            Self::SentenceAndName | Self::Sentence => 1.0,
            Self::SectionName => 0.9,
            Self::NarrowerInSentence | Self::NarrowerInSectionName | Self::TopicName => 0.8,
            Self::LetterTitle | Self::TopicBody | Self::TopicContext => 0.6,
            Self::Partial => 0.5,
            Self::Letter => 0.3,
            Self::OtherLetter | Self::Nowhere => 0.0,
        }
    }
}

fn is_partly_in(term: &Term, statement: &Statement) -> bool {
    let is_part = |stem: &String| {
        let is_long = stem.len().min(term.text.len()) >= MIN_SUBSTRING_LENGTH;
        term.stems.contains(stem)
            || is_long && (stem.contains(&term.text) || term.text.contains(stem))
    };
    statement
        .terms
        .iter()
        .chain(statement.name_terms.iter())
        .any(is_part)
}

/// Returns the mean of `strengths`, one for each of the question's terms, weighted by how much the term says.
pub fn compute_coverage(question: &Question, strengths: impl Iterator<Item = f32>) -> f32 {
    let weights = question.terms.iter().map(|term| match term.is_topical() {
        true if is_generic(&term.text) || is_season(&term.text) => 0.6,
        true => 1.0,
        false => 0.3,
    });
    let total: f32 = weights.clone().sum();
    let covered: f32 = weights
        .zip(strengths)
        .map(|(weight, strength)| weight * strength)
        .sum();
    if total > 0.0 { covered / total } else { 0.0 }
}
