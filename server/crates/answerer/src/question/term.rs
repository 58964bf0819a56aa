//! Picks out the words of a question that name its topic.

use crate::language::{Terms, Word, WordClass, classify_word, find_concepts};

/// Words that name a stage of school, and so narrow the children and not the topic.
const STAGE_STEMS: [&str; 9] = [
    "recept",
    "nurseri",
    "infant",
    "junior",
    "primari",
    "secondari",
    "senior",
    "academi",
    "eyf",
];

const QUESTION_WORDS: [&str; 5] = ["when", "what", "where", "how", "which"];
/// More words than this before the question word are a story, and not a topic ("book fair, when is it").
const MAX_TOPIC_WORD_COUNT: usize = 3;

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Term {
    pub text: String,
    /// The stems of a phrase's own words, which a letter may hold apart from each other.
    stems: Vec<String>,
    /// Whether a topic without this term is a near miss.
    pub is_required: bool,
}

impl Term {
    pub fn is_in(&self, terms: &Terms) -> bool {
        terms.contains(&self.text)
            || self.stems.len() > 1 && self.stems.iter().all(|stem| terms.contains(stem))
    }
}

/// Returns the terms of `words`, apart from those at `people_indexes`. `known_stems` are those of the household's letters.
pub fn list_question_terms(
    words: &[Word],
    people_indexes: &[usize],
    known_stems: &Terms,
) -> Vec<Term> {
    let concepts = find_concepts(words);
    // In "he lost his locker key, how much is a new one", the story only hints at the topic.
    let question_start = words
        .iter()
        .position(|word| QUESTION_WORDS.contains(&word.text.as_str()))
        .filter(|index| *index > MAX_TOPIC_WORD_COUNT);
    let is_before_concept =
        |index: usize| concepts.iter().any(|(_, range)| range.start == index + 1);
    let is_preamble = |index: usize| {
        question_start.is_some_and(|start| index < start) && !is_before_concept(index)
    };
    let mut terms = Vec::new();
    for (index, word) in words
        .iter()
        .enumerate()
        .filter(|(index, _)| !people_indexes.contains(index))
    {
        let class = classify_word(&word.stem);
        let term = match concepts.iter().find(|(_, range)| range.contains(&index)) {
            Some((concept, range)) => Term {
                text: concept.clone(),
                stems: words[range.clone()]
                    .iter()
                    .filter(|word| classify_word(&word.stem) != WordClass::Ignored)
                    .map(|word| word.stem.clone())
                    .collect(),
                is_required: classify_word(concept) != WordClass::Optional,
            },
            None if class == WordClass::Ignored || names_group_or_day(word) => continue,
            None => Term {
                text: word.stem.clone(),
                stems: Vec::new(),
                is_required: class == WordClass::Distinctive
                    && (!is_preamble(index) || known_stems.contains(&word.stem)),
            },
        };
        if !terms.contains(&term) {
            terms.push(term);
        }
    }
    terms
}

fn names_group_or_day(word: &Word) -> bool {
    STAGE_STEMS.contains(&word.stem.as_str())
        || word
            .text
            .contains(|character: char| character.is_ascii_digit())
}
