//! A sentence as a possible answer to one question.

use super::coverage::{Proximity, compute_coverage};
use crate::{
    Knowledge,
    language::{Cue, Word, WordList},
    question::{Intent, Question, Subject, TermRole},
    reading::{DateRole, Statement, Topic},
    reply::{
        finding::{Finding, Quote, Timing},
        view::View,
    },
};

/// A sentence that covers less of the question's topic is no hypothesis.
const MIN_COVERAGE: f32 = 0.25;
/// A shorter word outside the topic is too common to tie a sentence to a question.
const MIN_ASKING_WORD_LENGTH: usize = 4;

pub struct Passage<'a> {
    pub statement: &'a Statement<'a>,
    pub topic_index: usize,
    /// Its topic, for each of the question's subjects that it addresses, or else for anyone. Never empty.
    pub views: Vec<View<'a>>,
    /// For each of the question's terms.
    pub proximities: Vec<Proximity>,
    /// How much of the question's topic it and its surroundings hold, from 0 to 1.
    pub coverage: f32,
    /// The same for the sentence alone.
    pub own_coverage: f32,
    /// How many of the question's asking words it has, and how many it lacks.
    pub shared_word_count: usize,
    pub missing_word_count: usize,
    /// The byte offset of a fact of the kind that was asked for.
    pub fact_offset: Option<usize>,
}

pub fn list_passages<'a>(
    question: &'a Question,
    topics: &'a [Topic<'a>],
    knowledge: &Knowledge,
) -> Vec<Passage<'a>> {
    let asking_words = list_asking_words(question, knowledge);
    let mut passages = Vec::new();
    for (topic_index, topic) in topics.iter().enumerate() {
        let subjects = question.subjects.iter().chain([&Subject::Anyone]);
        let topic_views: Vec<_> = subjects
            .filter_map(|subject| View::new(topic, subject, knowledge.today))
            .collect();
        for statement in &topic.statements {
            let mut views = topic_views.clone();
            views.retain(|view| statement.addresses(view.subject));
            // The view for anyone is the last, and stands in only where there is no other.
            views.truncate(views.len().max(2) - 1);
            let terms = question.terms.iter();
            let proximities: Vec<_> = terms
                .clone()
                .map(|term| Proximity::find(term, statement, &views[0], topics))
                .collect();
            let strengths = proximities.iter().map(|proximity| proximity.get_strength());
            let own_strengths = terms.map(|term| f32::from(statement.mentions(term)));
            let shared_word_count = asking_words
                .iter()
                .filter(|word| statement.terms.contains(&word.stem))
                .count();
            passages.push(Passage {
                statement,
                topic_index,
                views,
                coverage: compute_coverage(question, strengths),
                own_coverage: compute_coverage(question, own_strengths),
                proximities,
                shared_word_count,
                missing_word_count: asking_words.len() - shared_word_count,
                fact_offset: find_fact_offset(question.intent, statement),
            });
        }
    }
    passages
}

impl<'a> Passage<'a> {
    pub fn get_view(&self) -> &View<'a> {
        &self.views[0]
    }

    pub fn addresses_subject(&self) -> bool {
        *self.get_view().subject != Subject::Anyone
    }

    /// Whether it is the first quotation of `findings`.
    pub fn leads(&self, findings: &[Finding]) -> bool {
        findings
            .first()
            .is_some_and(|finding| std::ptr::eq(finding.quotes[0].statement, self.statement))
    }

    /// Returns its finding for each subject, or `None` where it must not answer `question`.
    pub fn quote(&self, question: &Question) -> Option<Vec<Finding<'a>>> {
        let needs_fact = !question.is_yes_or_no
            && matches!(
                question.intent,
                Intent::Date | Intent::Deadline | Intent::Time | Intent::Cost
            );
        let may_answer = self.is_relevant(question)
            && (self.fact_offset.is_some() || !needs_fact)
            && (self.addresses_subject() || !question.names_subject)
            && !self.is_superseded(question.intent)
            && !self.lacks_essential_term(question);
        may_answer.then(|| {
            self.views
                .iter()
                .map(|view| self.build_finding(view))
                .collect()
        })
    }

    fn is_relevant(&self, question: &Question) -> bool {
        let fits_without_topic = self.shared_word_count > 0
            || question
                .period
                .map_or(self.fact_offset.is_some(), |period| {
                    self.get_view().is_in_period(period)
                });
        self.coverage >= MIN_COVERAGE || !question.has_topic() && fits_without_topic
    }

    /// The price of a trip to the railway is not the price of its guidebook.
    fn lacks_essential_term(&self, question: &Question) -> bool {
        let mut terms = question.terms.iter().zip(&self.proximities);
        terms.any(|(term, proximity)| {
            term.role == TermRole::Essential && proximity.get_strength() == 0.0
        })
    }

    /// Whether its event has since been called off or edited in the plan, or a later letter changes such a fact.
    fn is_superseded(&self, intent: Intent) -> bool {
        let is_later = |other: &Statement| other.stated_at > self.statement.stated_at;
        let is_revision = |other: &Statement| {
            other.stated_at.is_plan
                || other.is_change() && find_fact_offset(intent, other).is_some()
        };
        self.views.iter().any(|view| {
            let mut statements = view.statements.iter();
            view.find_full_cancellation().is_some_and(is_later)
                || statements.any(|other| is_later(other) && is_revision(other))
        })
    }

    fn build_finding(&self, view: &View<'a>) -> Finding<'a> {
        let quotes = vec![Quote {
            statement: self.statement,
            offset: self.fact_offset.unwrap_or(0),
        }];
        let dates: Vec<_> = view
            .list_dates(self.statement)
            .filter(|date| date.role != DateRole::Former)
            .collect();
        let is_moved = view
            .occurrence
            .is_some_and(|occurrence| occurrence.is_moved);
        let finding = match dates[..] {
            [date] if date.role == DateRole::Deadline => {
                Finding::about_date(view, Timing::Due(date.dates), quotes)
            }
            [date] if !is_moved => Finding::about_date(view, Timing::On(date.dates), quotes),
            _ => Finding::about_event(view, quotes),
        };
        finding.with_later_changes(view)
    }
}

/// Returns the words outside the question's terms that say what is asked: "finish", "wear", "deadline".
fn list_asking_words<'q>(question: &'q Question, knowledge: &Knowledge) -> Vec<&'q Word> {
    let name_stems = knowledge.list_name_stems();
    let is_asking = |word: &&Word| {
        word.text.len() >= MIN_ASKING_WORD_LENGTH
            && !WordList::QuestionWord.contains(&word.text)
            && !WordList::QuestionFiller.contains(&word.text)
            && !name_stems.contains(&word.stem)
            && question.terms.iter().all(|term| term.text != word.stem)
    };
    question.words.iter().filter(is_asking).collect()
}

fn find_fact_offset(intent: Intent, statement: &Statement) -> Option<usize> {
    let date_offset = statement.dates.last().map(|date| date.offset);
    let day_offset = date_offset.or(statement.weekdays.first().map(|_| 0));
    let kit_cues = [Cue::Kit, Cue::Clothing, Cue::Need, Cue::KitItem];
    match intent {
        Intent::Date | Intent::Deadline => day_offset,
        Intent::Status => day_offset.or(statement.is_change().then_some(0)),
        Intent::Time => statement.times.first().map(|time| time.offset),
        Intent::Cost => statement.amounts.first().map(|amount| amount.offset),
        Intent::Location => statement.location_offset,
        Intent::Kit => statement.cues.has_any(&kit_cues).then_some(0),
        _ => Some(0),
    }
}
