//! Picks out the words of a question that name its topic, and decides how much each one matters.

use std::ops::Range;

use serde::{Deserialize, Serialize};

use crate::language::{
    Terms, Word, WordClass, WordList, classify_word, find_concepts, is_generic, is_named_object,
    is_occasion, is_preparation, is_session, name_numbered_noun,
};

/// More words than this before the question word are a story, and not a topic ("book fair, when is it").
const MAX_TOPIC_WORD_COUNT: usize = 3;

/// A word with a digit and more letters than this ("year3") is a name, and not a class or a date.
const MAX_CODE_LETTER_COUNT: usize = 5;

/// What it means when a topic lacks a term.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum TermRole {
    /// Nothing: "how much do I *fork* out for the play".
    Optional,
    /// Nothing, if another term singles the topic out: "the *steam* railway".
    Descriptive,
    /// Nothing, if another term singles the topic out and it is no other kind of occasion: "the rounders *match*".
    Category,
    /// The topic is a near miss: "the *zoo* trip".
    Essential,
}

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Term {
    pub text: String,
    /// The stems of a phrase's own words, which a letter may hold apart from each other.
    pub stems: Vec<String>,
    pub role: TermRole,
}

impl Term {
    pub fn from_key(key: &str) -> Self {
        Self {
            text: key.to_owned(),
            stems: Vec::new(),
            role: TermRole::Optional,
        }
    }

    pub fn is_in(&self, terms: &Terms) -> bool {
        terms.contains(&self.text)
            || self.stems.len() > 1 && self.stems.iter().all(|stem| terms.contains(stem))
    }

    /// Whether `terms` has its last word and `name_terms` the others: "hats" in a letter about swimming are swimming hats.
    pub fn is_completed_by(&self, terms: &Terms, name_terms: &Terms) -> bool {
        self.stems.split_last().is_some_and(|(head, modifiers)| {
            !modifiers.is_empty()
                && terms.contains(head)
                && modifiers.iter().all(|stem| name_terms.contains(stem))
        })
    }

    /// Whether it is an everyday verb, adjective or adverb.
    pub fn is_general(&self) -> bool {
        classify_word(&self.text) == WordClass::General
    }

    /// Whether it helps to name the topic.
    pub fn is_topical(&self) -> bool {
        self.role != TermRole::Optional
    }
}

/// A word or a listed phrase that is not ignored, and its word indexes.
struct Unit {
    text: String,
    range: Range<usize>,
    is_concept: bool,
}

/// Returns the terms of `words`, apart from those at `people_indexes`. `known_stems` are those of the household's letters.
pub fn list_question_terms(
    words: &[Word],
    people_indexes: &[usize],
    known_stems: &Terms,
) -> Vec<Term> {
    let units = list_units(words, people_indexes);
    let mut terms: Vec<Term> = Vec::new();
    for (index, unit) in units.iter().enumerate() {
        let stems = words[unit.range.clone()]
            .iter()
            .filter(|word| unit.is_concept && classify_word(&word.stem) != WordClass::Ignored)
            .map(|word| word.stem.clone());
        let stems: Vec<_> = stems.collect();
        // "Parents" and "evening" in one letter do not make a parents' evening.
        let has_own_word = stems
            .iter()
            .any(|stem| classify_word(stem) == WordClass::Distinctive);
        let is_first_topical = !terms.iter().any(Term::is_topical);
        let term = Term {
            text: unit.text.clone(),
            stems: if has_own_word && !unit.text.ends_with("-club") || !is_occasion(&unit.text) {
                stems
            } else {
                Vec::new()
            },
            role: choose_role(&units, index, words, known_stems, is_first_topical),
        };
        if terms.iter().all(|other| other.text != term.text) {
            terms.push(term);
        }
    }
    terms
}

/// Whether a clause with `clause_terms` can be answered without the other clauses, whose terms are in `all_terms` too.
pub fn is_self_contained(clause_terms: &[Term], has_period: bool, all_terms: &[Term]) -> bool {
    let is_specific = |term: &Term| term.is_topical() && !is_generic(&term.text);
    // In "about the SATs, when is the meeting", the first clause says which meeting.
    let names_occasion_elsewhere = all_terms.iter().any(|term| {
        is_occasion(&term.text) && clause_terms.iter().all(|own| own.text != term.text)
    });
    clause_terms.iter().any(is_specific)
        || !names_occasion_elsewhere && (has_period || clause_terms.iter().any(Term::is_topical))
}

fn list_units(words: &[Word], people_indexes: &[usize]) -> Vec<Unit> {
    let concepts = find_concepts(words);
    let read_unit = |index: usize| {
        let word = &words[index];
        let concept = concepts.iter().find(|(_, range)| range.contains(&index));
        let is_skipped = classify_word(&word.stem) == WordClass::Ignored
            || names_group_or_day(word)
            || is_time_of_day(words, index);
        let (text, range) = match (name_numbered_noun(&words[index..]), concept) {
            (Some(name), _) => (name, index..index + 1),
            (None, Some((text, _))) if classify_word(text) == WordClass::Ignored => return None,
            (None, Some(concept)) => concept.clone(),
            (None, None) if is_skipped => return None,
            (None, None) => (word.stem.clone(), index..index + 1),
        };
        Some(Unit {
            is_concept: concept.is_some() || text != word.stem,
            text,
            range,
        })
    };
    let mut units: Vec<_> = (0..words.len())
        .filter(|index| !people_indexes.contains(index))
        .filter_map(read_unit)
        .collect();
    units.dedup_by(|later, earlier| later.range == earlier.range);
    units
}

fn choose_role(
    units: &[Unit],
    index: usize,
    words: &[Word],
    known_stems: &Terms,
    is_first_topical: bool,
) -> TermRole {
    let unit = &units[index];
    let class = classify_word(&unit.text);
    let is_modified = index > 0 && units[index - 1].range.end == unit.range.start;
    let is_modifier = units
        .get(index + 1)
        .is_some_and(|next| next.range.start == unit.range.end);
    let follows = |list: WordList| {
        let previous = words[..unit.range.start].last();
        previous.is_some_and(|previous| list.contains(&previous.text))
    };
    // "The recording" and "the writing workshop" use a verb as a name.
    let text = &words[unit.range.start].text;
    let is_used_as_noun = follows(WordList::Determiner) && (!is_modifier || text.ends_with("ing"))
        || is_modified && text.ends_with('s');
    match class {
        _ if is_modified && !is_first_topical && !is_modifier && is_session(&unit.text) => {
            TermRole::Essential
        }
        WordClass::Optional => TermRole::Optional,
        _ if WordList::TravelVerb.contains(text) && units.len() > 1 && !is_modifier => {
            TermRole::Optional
        }
        _ if is_modified
            && !is_first_topical
            && is_generic(&unit.text)
            && !is_preparation(&unit.text) =>
        {
            TermRole::Category
        }
        _ if unit.is_concept => TermRole::Essential,
        WordClass::Ignored | WordClass::Common if !unit.text.contains(char::is_numeric) => {
            TermRole::Optional
        }
        WordClass::General if !is_used_as_noun => TermRole::Optional,
        _ if known_stems.contains(&unit.text) => TermRole::Essential,
        _ if is_in_story(unit, words) && !is_modifier => TermRole::Optional,
        _ if is_named_object(&unit.text) => TermRole::Essential,
        // "What *documents* do I take" names the kind of answer.
        _ if follows(WordList::QuestionWord) => TermRole::Descriptive,
        _ if is_modifier && !is_generic(&units[index + 1].text) => TermRole::Descriptive,
        // "Sweets for a *midnight feast*": a later phrase gives the circumstances.
        _ if !is_first_topical && !is_modifier && is_in_phrase(units, index, words) => {
            TermRole::Descriptive
        }
        _ => TermRole::Essential,
    }
}

/// Whether a preposition stands between the unit at `index` and the first unit, and no pronoun.
fn is_in_phrase(units: &[Unit], index: usize, words: &[Word]) -> bool {
    let between = &words[units[0].range.start..units[index].range.start];
    let has_word = |list: WordList| between.iter().any(|word| list.contains(&word.text));
    has_word(WordList::CircumstancePreposition) && !has_word(WordList::SubjectPronoun)
}

/// In "he lost his locker key, how much is a new one", the story only hints at the topic.
fn is_in_story(unit: &Unit, words: &[Word]) -> bool {
    words
        .iter()
        .position(|word| WordList::QuestionWord.contains(&word.text))
        .is_some_and(|start| start > MAX_TOPIC_WORD_COUNT && unit.range.start < start)
}

/// "In the morning" and "which night" say when, and "progress evening" says what.
fn is_time_of_day(words: &[Word], index: usize) -> bool {
    let is_adverbial = match &words[..index] {
        [.., preposition, article] if preposition.text == "in" => article.text == "the",
        [.., previous] => WordList::QuestionWord.contains(&previous.text),
        [] => false,
    };
    is_adverbial && WordList::TimeOfDay.contains(&words[index].text)
}

fn names_group_or_day(word: &Word) -> bool {
    WordList::SchoolStage.contains(&word.text)
        || word
            .text
            .contains(|character: char| character.is_ascii_digit())
            && word.text.chars().filter(char::is_ascii_alphabetic).count() <= MAX_CODE_LETTER_COUNT
}
