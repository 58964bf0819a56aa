//! Parses a question into an intent, the children and period that it names, and its topic's terms.

mod clause;
mod intent;
mod people;
mod period;
mod term;

use std::ops::Range;

use bookbag_extraction::Household;
use chrono::Weekday;
pub use intent::Intent;
pub use people::Subject;
pub use period::Period;
pub use term::{Term, TermRole};
use uuid::Uuid;

use crate::{
    Knowledge,
    language::{
        Cue, Cues, LetterWords, Word, WordList, is_table_word, list_word_texts, split_words,
        stem_word,
    },
};

/// The term that "what time do they have to be in?" asks about without naming it.
pub const SCHOOL_HOURS: &str = "school-hours";

#[derive(Debug)]
pub struct Question {
    pub intent: Intent,
    /// Whom the question is about: every child, unless `names_subject`.
    pub subjects: Vec<Subject>,
    pub names_subject: bool,
    pub period: Option<Period>,
    pub terms: Vec<Term>,
    /// After abbreviations and typing mistakes are replaced.
    pub words: Vec<Word>,
    pub typed_words: Vec<String>,
    pub cues: Cues,
    pub is_yes_or_no: bool,
}

impl Question {
    pub fn parse(typed_text: &str, knowledge: &Knowledge) -> Self {
        let letter_words = collect_letter_words(knowledge);
        let text = normalise_text(typed_text, &knowledge.household, &letter_words);
        let words = split_words(&text);
        let known_stems = letter_words.list_stems();
        let people = people::find_people(&text, &words, &knowledge.household);
        let masked_words = mask_first_names(&words, &knowledge.household);
        let clause = clause::find_main_clause(&text, &masked_words, &Cues::find(&masked_words));
        let list_terms = |range: Range<usize>| {
            let people_indexes: Vec<_> = people
                .word_indexes
                .iter()
                .filter_map(|index| index.checked_sub(range.start))
                .collect();
            term::list_question_terms(&words[range], &people_indexes, &known_stems)
        };
        let find_period = |words: &[Word]| {
            let span = words.first()?.span.start..words.last()?.span.end;
            period::find_period(
                &text[span],
                words,
                knowledge.today,
                &knowledge.list_name_stems(),
            )
        };
        let mut terms = list_terms(0..words.len());
        let mut period = find_period(&words);
        let mut asking_words = masked_words.as_slice();
        // A clause that has its own topic or day is read without the rest.
        let clause_terms = list_terms(clause.clone());
        let clause_period = find_period(&words[clause.clone()]);
        if clause.len() < words.len()
            && term::is_self_contained(&clause_terms, clause_period.is_some(), &terms)
        {
            terms = clause_terms;
            period = clause_period;
            asking_words = &masked_words[clause];
        }
        let cues = Cues::find(asking_words);
        let stated_intent = intent::classify_intent(asking_words, &cues);
        let is_yes_or_no = intent::is_yes_or_no(asking_words, &cues);
        let intent = settle_terms(&mut terms, stated_intent, &cues, period.is_some());
        if intent == Intent::Location {
            relax_venue_term(&mut terms, asking_words, &cues);
        }
        // The pick-up time for "this week" may have been given from its Monday.
        if let Some(period) = &mut period
            && intent == Intent::Time
            && terms.is_empty()
            && period.first_day < period.last_day
        {
            period.first_day = period.first_day.week(Weekday::Mon).first_day();
        }
        Self {
            intent,
            period,
            subjects: people.subjects,
            names_subject: people.is_named,
            terms,
            words,
            typed_words: list_word_texts(typed_text).map(|(text, _)| text).collect(),
            cues,
            is_yes_or_no,
        }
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
                .any(|word| word.text.trim_end_matches('s').parse() == Ok(weekday))
    }

    /// Returns how many of `child_ids` the question is about.
    pub fn count_children(&self, child_ids: &[Uuid]) -> usize {
        let is_subject = |id: &&Uuid| self.subjects.contains(&Subject::Child(**id));
        child_ids.iter().filter(is_subject).count()
    }

    pub fn has_word(&self, text: &str) -> bool {
        self.words.iter().any(|word| word.text == text)
    }

    /// Whether it is about a stage that a child is moving up to, whose letters address another group.
    pub fn names_next_school(&self) -> bool {
        let is_other_group = matches!(self.subjects[..], [Subject::OtherGroup(_)]);
        self.terms.iter().any(|term| {
            WordList::NextSchool.contains(&term.text)
                || is_other_group && term.text == stem_word("apply")
        })
    }

    pub fn has_topic(&self) -> bool {
        self.terms.iter().any(Term::is_topical)
    }

    pub fn list_topical_terms(&self) -> impl Iterator<Item = &Term> {
        self.terms.iter().filter(|term| term.is_topical())
    }
}

/// Revises `terms` for the kind of question, and returns its intent.
fn settle_terms(
    terms: &mut Vec<Term>,
    stated_intent: Option<Intent>,
    cues: &Cues,
    has_period: bool,
) -> Intent {
    let intent = stated_intent.unwrap_or(Intent::Date);
    // With no clear question about what is to come, any unmatched word may be the real subject.
    let is_unclear = stated_intent.is_none()
        || cues.has(Cue::AsksHistory)
        || matches!(intent, Intent::Person | Intent::Reason)
            && terms.iter().any(|term| term.role == TermRole::Descriptive);
    for term in terms
        .iter_mut()
        .filter(|term| is_unclear && (term.is_topical() || term.is_general()))
    {
        term.role = TermRole::Essential;
    }
    if intent == Intent::Time && terms.is_empty() && !has_period {
        terms.push(Term::from_key(SCHOOL_HOURS));
    }
    // "Where are Year 2 going?"
    if intent == Intent::Location && terms.is_empty() && !has_period {
        terms.push(Term::from_key("trip"));
    }

    // "Is it non-uniform on Friday?" asks what to wear, whatever the letter calls it.
    let is_uniform = |term: &Term| term.text.ends_with("uniform");
    let is_for_day = has_period && terms.iter().all(is_uniform);
    let is_for_event = cues.has(Cue::AsksClothing)
        && terms
            .iter()
            .any(|term| term.is_topical() && !is_uniform(term));
    let asks_what_to_wear = matches!(intent, Intent::Detail | Intent::Kit)
        && terms.iter().any(is_uniform)
        && (is_for_day || is_for_event);
    if !asks_what_to_wear {
        return intent;
    }
    for term in terms.iter_mut().filter(|term| is_uniform(term)) {
        term.role = TermRole::Optional;
    }
    Intent::Kit
}

/// In "which theatre is the pantomime at", the theatre is the kind of answer and not the topic.
fn relax_venue_term(terms: &mut [Term], words: &[Word], cues: &Cues) {
    let is_asked_venue = |pair: &&[Word]| {
        WordList::QuestionWord.contains(&pair[0].text)
            && cues.has_within(Cue::Venue, &pair[1].span)
            && !cues.has_within(Cue::Lodging, &pair[1].span)
    };
    if let Some(pair) = words.windows(2).find(is_asked_venue)
        && let [venue, _, ..] = terms
        && venue.text == pair[1].stem
    {
        venue.role = if WordList::AccessPoint.contains(&pair[1].text) {
            TermRole::Essential
        } else {
            TermRole::Optional
        };
    }
}

/// Replaces each child's name with a pronoun, so that "Max" is not a limit nor "Bill" a cost.
fn mask_first_names(words: &[Word], household: &Household) -> Vec<Word> {
    let mut masked = words.to_vec();
    for word in &mut masked {
        if household
            .children
            .iter()
            .any(|child| child.first_name.eq_ignore_ascii_case(&word.text))
        {
            "she".clone_into(&mut word.text);
        }
    }
    masked
}

/// Returns `typed_text` with nicknames, abbreviations and typing mistakes replaced.
fn normalise_text(typed_text: &str, household: &Household, letter_words: &LetterWords) -> String {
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
                && letter_words.contains(&format!("{}{}", word.text, next.text))
        };
        let second_half = words.next_if(is_second_half);
        let replacement = match (
            &second_half,
            people::match_first_name(&word, household, letter_words),
        ) {
            (Some(next), _) => format!("{}{}", word.text, next.text),
            (None, Some(name)) => name.to_owned(),
            (None, None) => {
                letter_words.correct_word(&word, text.split_whitespace().last().unwrap_or_default())
            }
        };
        text.push_str(&replacement);
        offset = second_half.unwrap_or(word).span.end;
    }
    text
}

fn collect_letter_words(knowledge: &Knowledge) -> LetterWords {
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
    LetterWords::new(
        source_texts
            .chain(titles)
            .chain(school_names)
            .map(String::as_str),
    )
}
