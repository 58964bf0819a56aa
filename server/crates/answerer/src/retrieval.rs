//! Tells a caller which sources to load for a question, and which of their sentences bear on it.

use std::{cmp::Reverse, collections::BTreeSet};

use bookbag_extraction::Household;
use chrono::NaiveDate;
use uuid::Uuid;

use crate::{
    Knowledge,
    language::{Cue, list_names},
    question::{Question, Term},
    reading::read_topics,
};

/// The words by which letters give term dates, which a question about them rarely shares.
const TERM_DATE_WORDS: [&str; 4] = ["term", "holiday", "reopen", "inset"];

/// What to look for among a household's older sources and distant items.
#[derive(Debug, Clone)]
pub struct Search {
    /// For each term of the question, the lower-case words by which a letter may name it.
    pub word_groups: Vec<BTreeSet<String>>,
    /// The first day of the period that the question names, else today.
    pub first_day: NaiveDate,
}

pub fn build_search(question_text: &str, household: &Household, today: NaiveDate) -> Search {
    let knowledge = Knowledge {
        household: household.clone(),
        today,
        sources: Vec::new(),
        items: Vec::new(),
    };
    let question = Question::parse(question_text, &knowledge);
    let list_words = |term: &Term| {
        // A name that is in no table may have been taken for a typing mistake, so the typed word is sought too.
        let word_pairs = question.words.iter().zip(&question.typed_words);
        let own_words = word_pairs
            .filter(|(word, _)| word.stem == term.text)
            .flat_map(|(word, typed)| [word.text.clone(), typed.clone()]);
        list_names(&term.text)
            .into_iter()
            .chain(own_words)
            .collect::<BTreeSet<_>>()
    };
    let mut word_groups: Vec<_> = question
        .terms
        .iter()
        .map(list_words)
        .filter(|words| !words.is_empty())
        .collect();
    if question.cues.has_any(&[
        Cue::TermEnd,
        Cue::TermStart,
        Cue::AsksTermEnd,
        Cue::AsksTermStart,
        Cue::AsksOpening,
        Cue::HalfTerm,
        Cue::Holiday,
    ]) {
        word_groups.insert(0, TERM_DATE_WORDS.map(str::to_owned).into());
    }
    Search {
        word_groups,
        first_day: question.period.map_or(today, |period| period.first_day),
    }
}

#[derive(Debug, Clone)]
pub struct Excerpt {
    pub source_id: Uuid,
    pub text: String,
    /// Whether `text` describes a plan item, and so cannot be quoted from the source.
    pub is_plan_item: bool,
}

/// Returns at most `limit` sentences and items, from the topics that share most terms with `question_text`.
pub fn list_excerpts(question_text: &str, knowledge: &Knowledge, limit: usize) -> Vec<Excerpt> {
    let question = Question::parse(question_text, knowledge);
    let mut topics = read_topics(knowledge);
    topics.reverse();
    topics.sort_by_cached_key(|topic| {
        let terms = question.terms.iter();
        Reverse(
            terms
                .filter(|term| {
                    topic
                        .statements
                        .iter()
                        .any(|statement| term.is_in(&statement.terms))
                })
                .count(),
        )
    });
    let statements = topics.iter().flat_map(|topic| &topic.statements);
    statements
        .take(limit)
        .map(|statement| Excerpt {
            source_id: statement.source.id,
            text: statement.text.clone(),
            is_plan_item: statement.span.is_none(),
        })
        .collect()
}
