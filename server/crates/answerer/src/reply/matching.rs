//! Decides whether one topic is what a question is about, and how well it fits.

use bookbag_extraction::ItemType;
use chrono::{Datelike, NaiveDate};

use super::view::View;
use crate::{
    language::{
        Cue, TextTerms, WordList, find_concepts, get_season_terms, is_generic, is_occasion,
        is_preparation, is_season, is_session, split_words, stem_word,
    },
    question::{Intent, Question, Term, TermRole},
    reading::Statement,
};

/// Where in a topic a question's term occurs, weakest first.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Presence {
    Absent,
    /// In the letter's title or the list's heading, or implied by the date.
    Context,
    Body,
    Name,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub struct Rank {
    /// Otherwise only its letter's title matches, and it can only add to another topic's answer.
    pub is_named: bool,
    /// Whether it has every topical term.
    pub is_complete: bool,
    is_current: bool,
    /// How many of the question's terms it has, apart from those that any letter may use.
    match_count: usize,
    pub presence_sum: usize,
    is_main_event: bool,
    /// What is said of one day outranks the weekly routine.
    is_specific: bool,
    /// How many terms are in the title of one of its items.
    title_count: usize,
    /// How many terms occur themselves, and not as a narrower term ("museum" for "trip").
    exact_count: usize,
}

impl Rank {
    /// The leading fields, by which one child's topic is compared with another's.
    pub fn get_strength(&self) -> (bool, bool, usize, usize) {
        (
            self.is_complete,
            self.is_current,
            self.match_count,
            self.presence_sum,
        )
    }
}

/// Returns `None` where `view` is not what `question` is about.
pub fn rank_view(question: &Question, view: &View, today: NaiveDate) -> Option<Rank> {
    let presences: Vec<_> = question
        .terms
        .iter()
        .map(|term| (term, find_presence(term, view)))
        .collect();
    // A question with no topical term and no period has only its optional terms to go by.
    let has_only_optional_terms = !question.has_topic() && question.period.is_none();
    let deciding = || {
        presences.iter().filter(|(term, _)| {
            term.is_topical()
                || has_only_optional_terms
                    && (question.terms.len() == 1 || !WordList::NextSchool.contains(&term.text))
        })
    };
    let is_only_in_title =
        question.has_topic() && deciding().all(|(_, presence)| *presence < Presence::Body);
    let has_terms = deciding().any(|(_, presence)| *presence > Presence::Absent)
        && (question.has_topic() || deciding().any(|(_, presence)| *presence >= Presence::Body))
        && deciding().all(|(term, presence)| {
            *presence > Presence::Absent || may_lack(term, view, &presences)
        });
    let is_in_period = question
        .period
        .is_some_and(|period| view.is_in_period(period));
    let is_past = view.is_past(today);
    let is_match = match question.period {
        None => {
            has_terms || question.terms.is_empty() && question.intent == Intent::Kit && !is_past
        }
        Some(_) if question.has_topic() => {
            has_terms && (is_in_period || may_ignore_period(question, view, today))
        }
        Some(_) => is_in_period,
    };
    if !is_match
        || is_past && question.cues.has(Cue::AsksNext)
        || question.cues.has(Cue::AsksMainEvent) && is_preliminary(view)
    {
        return None;
    }
    let is_main_event = question.terms.is_empty() || !is_only_preparation(question, view);
    if !is_main_event && asks_for_main_event(question, &presences) {
        return None;
    }

    let title_words: Vec<_> = view
        .list_items()
        .flat_map(|item| split_words(item.get_bare_title()))
        .collect();
    let title_terms = TextTerms::find(&title_words).into_all();
    let present = || {
        presences
            .iter()
            .filter(|(_, presence)| *presence > Presence::Absent)
    };
    let weigh = |(term, presence): &(&Term, Presence)| {
        if term.is_topical() {
            2 * *presence as usize
        } else {
            1
        }
    };
    let is_exact = |term: &&Term| {
        let mut statements = view.statements.iter();
        statements
            .any(|statement| term.is_in(&statement.terms) || term.is_in(&statement.name_terms))
    };
    Some(Rank {
        is_named: !is_only_in_title,
        is_complete: deciding().all(|(_, presence)| *presence > Presence::Absent),
        is_current: is_in_period || !is_past && question.period.is_none(),
        match_count: present()
            .filter(|(term, _)| term.is_topical() || term.is_general())
            .count(),
        presence_sum: present().map(weigh).sum(),
        is_main_event,
        is_specific: question.intent == Intent::Time && is_in_period && !view.is_weekly(),
        title_count: question
            .list_topical_terms()
            .filter(|term| term.is_in(&title_terms))
            .count(),
        exact_count: question.terms.iter().filter(is_exact).count(),
    })
}

/// Whether `view` may answer a question that names it, though it has no date in the question's period.
fn may_ignore_period(question: &Question, view: &View, today: NaiveDate) -> bool {
    // "Is the trip on Friday?" is answered with the day that it is on.
    let may_be_on_other_day = question.intent == Intent::Status
        || question.is_yes_or_no && !question.cues.has(Cue::AsksExistence);
    let is_undated = view.list_all_dates().next().is_none() && !view.is_weekly();
    let is_on_weekday = view.list_all_dates().any(|(_, date)| {
        date.dates.start >= today && question.names_only_weekday(date.dates.start.weekday())
    });
    may_be_on_other_day || is_undated || is_on_weekday
}

/// Whether the question is about an occasion itself, so that a meeting about it is a near miss.
fn asks_for_main_event(question: &Question, presences: &[(&Term, Presence)]) -> bool {
    let names_detail = presences.iter().any(|(term, presence)| {
        term.is_topical() && *presence == Presence::Body && !is_occasion(&term.text)
    });
    !names_detail
        && !matches!(question.intent, Intent::Detail | Intent::Kit)
        && (question.cues.has(Cue::Journey)
            || question.terms.iter().any(|term| is_occasion(&term.text)))
}

/// Whether `view` is the question's topic even though it lacks `term`.
fn may_lack(term: &Term, view: &View, presences: &[(&Term, Presence)]) -> bool {
    let is_singled_out = presences.iter().any(|(other, presence)| {
        other.is_topical()
            && *presence >= Presence::Body
            && !is_generic(&other.text)
            && !is_season(&other.text)
    });
    match term.role {
        TermRole::Descriptive => is_singled_out,
        TermRole::Category => is_singled_out && view.occurrence.is_some() && !view.names_occasion(),
        // "Guitar is on Tuesdays" dates the guitar lessons.
        TermRole::Essential if is_session(&term.text) => {
            view.is_weekly() || view.occurrence.is_none()
        }
        TermRole::Optional | TermRole::Essential => false,
    }
}

/// Whether the event of `view` is a meeting or a rehearsal, which the question does not ask about.
fn is_only_preparation(question: &Question, view: &View) -> bool {
    let Some(statement) = view.occurrence.map(|occurrence| occurrence.origin) else {
        return false;
    };
    let has_preparation = |text: &str| {
        let concepts = find_concepts(&split_words(text));
        concepts.iter().any(|(term, _)| is_preparation(term))
    };
    let is_named_so = statement.cues.has(Cue::Invitation)
        || view
            .list_items()
            .filter(|item| item.item_type == ItemType::Event)
            .all(|event| has_preparation(&event.title));
    !question.terms.iter().any(|term| is_preparation(&term.text))
        && statement
            .theme
            .occasions
            .iter()
            .any(|term| is_preparation(term))
        && is_named_so
}

/// Whether `view` is named as a trial of an event, or as a talk about one.
fn is_preliminary(view: &View) -> bool {
    let mut terms = WordList::Preliminary
        .get_words()
        .iter()
        .map(|key| Term::from_key(&stem_word(key)));
    terms.any(|term| find_presence(&term, view) == Presence::Name)
}

pub fn find_presence(term: &Term, view: &View) -> Presence {
    let is_in_any = |is_in: &dyn Fn(&Statement) -> bool| {
        view.statements.iter().any(|statement| is_in(statement))
    };
    let is_seasonal = || {
        view.list_all_dates()
            .any(|(_, date)| term.is_in(get_season_terms(date.dates.start)))
    };
    if is_in_any(&|statement| {
        term.is_in(&statement.name_terms) || term.is_in(&statement.broader_name_terms)
    }) {
        Presence::Name
    } else if is_in_any(&|statement| term.is_in(&statement.context_terms)) || is_seasonal() {
        Presence::Context
    } else if is_in_any(&|statement| {
        // A barbecue at the fair does not make it a party.
        term.is_in(&statement.terms)
            || statement.mentions(term) && !(is_generic(&term.text) && view.names_occasion())
    }) {
        Presence::Body
    } else {
        Presence::Absent
    }
}
