//! Measures how much of a question's topic a sentence and its surroundings hold.

use serde::{Deserialize, Serialize};

use crate::{
    language::{is_generic, is_season},
    question::{Question, Term},
    reading::{Statement, Topic},
    reply::{
        matching::{Presence, find_presence},
        view::View,
    },
};

/// A shorter stem is inside too many unrelated words.
const MIN_SUBSTRING_LENGTH: usize = 4;

/// Where a question's term occurs, as seen from one sentence. Nearest first.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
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
    /// The topic's date is in the season that the term names.
    Season,
    /// The sentence or its section's name has one word of a phrase, or a word that contains the term.
    Partial,
    Letter,
    OtherLetter,
    Nowhere,
}

impl Proximity {
    pub fn find(term: &Term, statement: &Statement, view: &View, topics: &[Topic]) -> Self {
        let is_in_name = |other: &&Statement| {
            term.is_in(&other.name_terms) || term.is_in(&other.broader_name_terms)
        };
        let mut mentions = topics
            .iter()
            .flat_map(|topic| &topic.statements)
            .filter(|other| other.mentions(term));
        match (
            term.is_in(&statement.terms),
            term.is_in(&statement.name_terms),
        ) {
            (true, true) => Self::SentenceAndName,
            (true, false) => Self::Sentence,
            _ if statement.mentions(term) => Self::NarrowerInSentence,
            (_, true) => Self::SectionName,
            _ if is_in_name(&statement) => Self::NarrowerInSectionName,
            _ if view.statements.iter().any(is_in_name) => Self::TopicName,
            _ if term.is_in(&statement.context_terms) => Self::LetterTitle,
            _ if view.statements.iter().any(|other| other.mentions(term)) => Self::TopicBody,
            _ if find_presence(term, view) > Presence::Absent => Self::Season,
            _ if is_partly_in(term, statement) => Self::Partial,
            _ if mentions
                .clone()
                .any(|other| other.source.id == statement.source.id) =>
            {
                Self::Letter
            }
            _ if mentions.next().is_some() => Self::OtherLetter,
            _ => Self::Nowhere,
        }
    }

    /// From 0 to 1.
    pub fn get_strength(self) -> f32 {
        match self {
            Self::SentenceAndName | Self::Sentence => 1.0,
            Self::SectionName => 0.9,
            Self::NarrowerInSentence | Self::NarrowerInSectionName | Self::TopicName => 0.8,
            Self::LetterTitle | Self::TopicBody | Self::Season => 0.6,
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
