//! A sentence as a possible answer to one question.

use std::rc::Rc;

use chrono::NaiveDate;
use rustc_hash::FxHashSet;
use uuid::Uuid;

use super::coverage::{Proximity, compute_coverage};
use crate::{
    language::{Cue, Terms, Word, WordList},
    question::{Intent, Question, Subject, Term, TermRole},
    reading::{DateRole, Statement, Topic},
    reply::{
        finding::{Finding, Note, Quote, Timing},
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
    views: Vec<Rc<MatchedView<'a>>>,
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

/// A topic as it concerns one subject, and where it has each of the question's terms.
struct MatchedView<'a> {
    view: View<'a>,
    proximities: Vec<Proximity>,
}

pub fn list_passages<'a>(
    question: &'a Question,
    topics: &'a [Topic<'a>],
    name_stems: &Terms,
    today: NaiveDate,
) -> Vec<Passage<'a>> {
    let asking_words = list_asking_words(question, name_stems);
    let source_ids_by_term: Vec<_> = question
        .terms
        .iter()
        .map(|term| list_source_ids(term, topics))
        .collect();
    let mut passages = Vec::new();
    for (topic_index, topic) in topics.iter().enumerate() {
        let topic_views = match_views(question, topic, today);
        for statement in &topic.statements {
            let mut views = topic_views.clone();
            views.retain(|matched| statement.addresses(matched.view.subject));
            // The view for anyone is the last, and stands in only where there is no other.
            if views.len() > 1 {
                views.pop();
            }
            let find_proximity = |(index, term): (usize, &Term)| {
                Proximity::find_in_sentence(term, statement)
                    .min(views[0].proximities[index])
                    .min(Proximity::find_in_letters(
                        &source_ids_by_term[index],
                        statement,
                    ))
            };
            let terms = question.terms.iter();
            let proximities: Vec<_> = terms.clone().enumerate().map(find_proximity).collect();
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

/// Returns the views of `topic` for each of the question's subjects, and last for anyone.
fn match_views<'a>(
    question: &'a Question,
    topic: &'a Topic<'a>,
    today: NaiveDate,
) -> Vec<Rc<MatchedView<'a>>> {
    let subjects = question.subjects.iter().chain([&Subject::Anyone]);
    let views = subjects.filter_map(|subject| View::new(topic, subject, today));
    let match_view = |view: View<'a>| {
        let terms = question.terms.iter();
        let proximities = terms
            .map(|term| Proximity::find_in_topic(term, &view))
            .collect();
        Rc::new(MatchedView { view, proximities })
    };
    views.map(match_view).collect()
}

fn list_source_ids(term: &Term, topics: &[Topic]) -> FxHashSet<Uuid> {
    let statements = topics.iter().flat_map(|topic| &topic.statements);
    statements
        .filter(|statement| statement.mentions(term))
        .map(|statement| statement.source.id)
        .collect()
}

impl<'a> Passage<'a> {
    pub fn get_view(&self) -> &View<'a> {
        &self.views[0].view
    }

    pub fn list_views(&self) -> impl Iterator<Item = &View<'a>> {
        self.views.iter().map(|matched| &matched.view)
    }

    pub fn addresses_subject(&self) -> bool {
        *self.get_view().subject != Subject::Anyone
    }

    pub fn is_first_quotation_of(&self, findings: &[Finding]) -> bool {
        findings
            .first()
            .is_some_and(|finding| std::ptr::eq(finding.quotes[0].statement, self.statement))
    }

    /// Returns its finding for each subject, or `None` where it must not answer `question`.
    pub fn build_findings(&self, question: &Question) -> Option<Vec<Finding<'a>>> {
        let needs_fact = !question.is_yes_or_no
            && matches!(
                question.intent,
                Intent::Date | Intent::Deadline | Intent::Time | Intent::Cost
            );
        let may_answer = (self.fact_offset.is_some() || !needs_fact)
            && (self.addresses_subject() || !question.names_subject)
            && !self.is_superseded(question.intent)
            && !self.lacks_essential_term(question);
        may_answer.then(|| {
            self.list_views()
                .map(|view| self.build_finding(question.intent, view))
                .collect()
        })
    }

    pub fn is_relevant(&self, question: &Question) -> bool {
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
        self.list_views().any(|view| {
            let mut statements = view.statements.iter();
            view.find_full_cancellation().is_some_and(is_later)
                || statements.any(|other| is_later(other) && is_revision(other))
        })
    }

    fn build_finding(&self, intent: Intent, view: &View<'a>) -> Finding<'a> {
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
            [date] if !is_moved && !date.is_relative => {
                Finding::about_date(view, Timing::On(date.dates), quotes)
            }
            _ => Finding::about_event(view, quotes),
        };
        let is_changed = self.statement.is_change()
            && view.statements.iter().any(|earlier| {
                earlier.stated_at < self.statement.stated_at
                    && find_fact_offset(intent, earlier).is_some()
            });
        finding
            .with_later_changes(view)
            .with_note(is_changed.then_some(Note::Changed))
    }
}

/// Returns the words outside the question's terms that say what is asked: "finish", "wear", "deadline".
fn list_asking_words<'q>(question: &'q Question, name_stems: &Terms) -> Vec<&'q Word> {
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
