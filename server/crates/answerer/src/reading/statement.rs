//! One sentence of a source, or one plan item put into words, with the facts that it holds.

use std::{ops::Range, rc::Rc};

use bookbag_extraction::Audience;
use chrono::{DateTime, NaiveDate, Utc, Weekday};
use uuid::Uuid;

use super::{
    DateMention, DateRole,
    amount::{AmountMention, read_amounts},
    date::read_dates,
    find_reason,
    location::{find_location, has_destination},
    theme::Theme,
    time::{TimeMention, read_times},
};
use crate::{
    Item, ItemState, Source,
    language::{
        Cue, Cues, Terms, TextTerms, Word, WordClass, classify_word, is_preparation, split_words,
        stem_word,
    },
    question::{Subject, Term},
};

/// The subject of a clause is among its first words: "so the summer fair".
const SUBJECT_WORD_COUNT: usize = 4;
const MAX_SIGNATURE_WORD_COUNT: usize = 6;

/// When a letter arrived or an item was changed.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub struct Recency {
    pub instant: DateTime<Utc>,
    /// At one instant, the plan comes after the letters, and the letters are in the order of their ids.
    pub is_plan: bool,
    source_id: Uuid,
}

#[derive(Debug, Clone)]
pub struct Statement<'a> {
    pub source: &'a Source,
    /// A later statement supersedes an earlier one.
    pub stated_at: Recency,
    pub text: String,
    /// The byte range of `text` in the source. `None` when `text` describes a plan item.
    pub span: Option<Range<usize>>,
    /// The items that were extracted from it, or the one that it describes.
    pub items: Vec<&'a Item>,
    pub audience: Audience,
    /// Whether its letter's title announces a change, and it may be that change.
    pub is_in_update: bool,
    /// Whether the next sentence gives a date in place of another.
    pub precedes_new_date: bool,

    pub cues: Cues,
    pub dates: Vec<DateMention>,
    /// The days on which it recurs ("PE is on Thursdays").
    pub weekdays: Vec<Weekday>,
    pub times: Vec<TimeMention>,
    pub amounts: Vec<AmountMention>,
    pub location_offset: Option<usize>,

    pub theme: Theme,
    pub terms: Terms,
    pub broader_terms: Terms,
    /// The terms of the headings and sentences that name its section's event.
    pub name_terms: Rc<Terms>,
    pub broader_name_terms: Rc<Terms>,
    /// The terms of its letter's title and its list's heading.
    pub context_terms: Rc<Terms>,
}

impl<'a> Statement<'a> {
    pub fn read(
        text: String,
        source: &'a Source,
        reference_date: NaiveDate,
        household_stems: &Terms,
    ) -> Self {
        let mut words = split_words(&text);
        let cues = Cues::find(&words);
        // The exams in "moved because of the exams" are not what the sentence is about.
        let is_beside_change = |reason: &Range<usize>| {
            let mut changes = cues
                .list_spans(Cue::Changed)
                .chain(cues.list_spans(Cue::Cancelled));
            changes.any(|span| !reason.contains(&span.start))
        };
        if let Some(reason) = find_reason(&text, &cues).filter(is_beside_change) {
            words.retain(|word| !reason.contains(&word.span.start));
        }
        // "The hall is needed for breakfast club, so gymnastics will run later" is about gymnastics.
        if let Some(cause) = text
            .find(", so ")
            .map(|end| 0..end)
            .filter(is_beside_change)
        {
            let effect = words.split_off(words.partition_point(|word| word.span.start < cause.end));
            let names_subject = effect
                .iter()
                .take(SUBJECT_WORD_COUNT)
                .any(|word| classify_word(&word.stem) == WordClass::Distinctive);
            if names_subject {
                words.clear();
            }
            words.extend(effect);
        }
        let dates = read_dates(&text, &cues, reference_date, household_stems);
        // "Confession is on 14 March; the date of the Mass is to follow" does not date the Mass.
        if let Some(clause) = find_unsettled_clause(&text, &cues)
            .filter(|clause| dates.first().is_some_and(|date| date.offset < clause.start))
        {
            words.retain(|word| !clause.contains(&word.span.start));
        }
        let weekdays = words
            .iter()
            .filter(|_| cues.has(Cue::Weekly))
            .filter_map(|word| word.text.trim_end_matches('s').parse().ok());
        let text_terms = TextTerms::find(&words);
        let theme = Theme::read(&words, &text_terms, household_stems);
        let mut broader_terms = text_terms.broader;
        broader_terms.extend(list_implied_terms(
            &words,
            &cues,
            !dates.is_empty(),
            household_stems,
        ));
        Self {
            source,
            stated_at: Recency {
                instant: source.received_at,
                is_plan: false,
                source_id: source.id,
            },
            span: None,
            items: Vec::new(),
            audience: Audience::default(),
            is_in_update: false,
            precedes_new_date: false,
            weekdays: weekdays.collect(),
            times: read_times(&text, &cues, &dates),
            amounts: read_amounts(&text, &words, &cues),
            location_offset: find_location(&text, &words, &cues, household_stems),
            theme,
            terms: text_terms.own,
            broader_terms,
            name_terms: Rc::default(),
            broader_name_terms: Rc::default(),
            context_terms: Rc::default(),
            dates,
            cues,
            text,
        }
    }

    /// Whether it says when something happens, or was to happen.
    pub fn is_dated_event(&self) -> bool {
        !self.weekdays.is_empty()
            || self
                .dates
                .iter()
                .any(|date| date.role != DateRole::Deadline)
    }

    /// Whether it is more than a heading or a signature.
    pub fn is_sentence(&self) -> bool {
        self.text.split_whitespace().count() > MAX_SIGNATURE_WORD_COUNT
    }

    /// Whether it opens with a word that points back to the sentence before it ("They cost £15").
    pub fn is_follow_on(&self) -> bool {
        self.cues.has_within(Cue::BackReference, &(0..1))
    }

    /// Whether it is about the thing that `previous` introduces, without naming it again.
    pub fn continues(&self, previous: &Self) -> bool {
        let is_introduction = !previous.theme.occasions.is_empty()
            && previous.dates.is_empty()
            && previous.amounts.is_empty();
        self.is_follow_on()
            || is_introduction
                && self.has_date(DateRole::Deadline)
                && self.theme.occasions.is_empty()
    }

    pub fn mentions(&self, term: &Term) -> bool {
        term.is_in(&self.terms)
            || term.is_in(&self.broader_terms)
            || term.is_completed_by(&self.terms, &self.name_terms)
    }

    pub fn addresses(&self, subject: &Subject) -> bool {
        match subject {
            Subject::Child(id) => self.audience.child_ids.contains(id),
            Subject::OtherGroup(label) => self.is_for_other_group(label),
            Subject::Anyone => true,
        }
    }

    /// `label` is as somebody wrote it, so "Year 5" and "y5" are compared by their numbers.
    pub fn is_for_other_group(&self, label: &str) -> bool {
        let list_numbers = |text: &str| -> Vec<u8> {
            text.split(|character: char| !character.is_ascii_digit())
                .filter_map(|digits| digits.parse().ok())
                .collect()
        };
        self.audience
            .other_group_label
            .as_ref()
            .is_some_and(|own_label| {
                own_label.eq_ignore_ascii_case(label)
                    || list_numbers(own_label)
                        .iter()
                        .any(|number| list_numbers(label).contains(number))
            })
    }

    pub fn is_about_trip(&self) -> bool {
        self.name_terms.contains("trip") || self.broader_name_terms.contains("trip")
    }

    /// Whether it is about a meeting or a rehearsal, and the topic of `other` is not.
    pub fn is_preparation_for(&self, other: &Self) -> bool {
        let names_preparation = |terms: &Terms| terms.iter().any(|term| is_preparation(term));
        names_preparation(&self.theme.occasions) && !names_preparation(&other.name_terms)
    }

    /// Whether an earlier letter among `topic_statements` dates an event, so that it is known to be about that one.
    pub fn follows_event(&self, mut topic_statements: impl Iterator<Item = &'a Self>) -> bool {
        topic_statements
            .any(|earlier| earlier.stated_at < self.stated_at && earlier.is_dated_event())
    }

    pub fn has_date(&self, role: DateRole) -> bool {
        self.dates.iter().any(|date| date.role == role)
    }

    pub fn is_cancellation(&self) -> bool {
        let has_cue = self.cues.has(Cue::Cancelled) && !self.cues.has(Cue::Conditional);
        let moves_weekly_day = self.cues.has(Cue::Changed) && !self.weekdays.is_empty();
        // A sentence that gives a time is arranging the event, and not calling it off.
        let is_extracted = self.span.is_some()
            && self.times.is_empty()
            && !self.precedes_new_date
            && !moves_weekly_day
            && self.items.iter().any(|item| item.is_cancellation());
        let is_absence =
            self.cues.has_within(Cue::Absence, &(0..1)) && self.has_date(DateRole::Former);
        (has_cue || is_extracted || is_absence)
            && !self.dates.iter().any(DateMention::is_term_date)
            && !self.dates.iter().any(|date| date.is_replacement)
    }

    pub fn is_change(&self) -> bool {
        self.cues.has_any(&[Cue::Changed, Cue::Cancelled]) && !self.cues.has(Cue::Conditional)
            || self.is_in_update
            || self.dates.iter().any(|date| date.is_replacement)
            || self.items.iter().any(|item| item.proposal.is_some())
    }

    pub fn list_live_items(&self) -> impl Iterator<Item = &'a Item> {
        self.items
            .iter()
            .copied()
            .filter(|item| item.state != ItemState::Deleted)
    }
}

/// Returns the byte range of a last clause that says that something is not known yet.
fn find_unsettled_clause(text: &str, cues: &Cues) -> Option<Range<usize>> {
    let cue_start = cues.list_spans(Cue::Unsettled).next()?.start;
    let start = [";", ", and ", ", but ", ", with "]
        .iter()
        .filter_map(|separator| text[..cue_start].rfind(separator))
        .max()?;
    Some(start..text.len())
}

/// Returns the terms that a sentence implies by its form, and not by any one word.
fn list_implied_terms(
    words: &[Word],
    cues: &Cues,
    is_dated: bool,
    household_stems: &Terms,
) -> Terms {
    let gives_role = words.windows(2).any(|pair| {
        household_stems.contains(&pair[0].stem) && cues.has_within(Cue::StageRole, &pair[1].span)
    });
    let is_cast = gives_role
        && words.windows(2).any(|pair| {
            matches!(pair[0].text.as_str(), "playing" | "plays" | "as")
                && (pair[1].is_capitalised || matches!(pair[1].text.as_str(), "a" | "an" | "the"))
        });
    let implications = [
        (
            is_dated && has_destination(words, cues, household_stems),
            "trip".to_owned(),
        ),
        (
            cues.has(Cue::Clothing)
                && cues.has_any(&[Cue::Need, Cue::Kit, Cue::Deadline])
                && words.iter().all(|word| word.stem != "uniform"),
            stem_word("costume"),
        ),
        (is_dated && cues.has(Cue::ForParents), stem_word("meeting")),
        (gives_role, "stage-role".to_owned()),
        (is_cast, stem_word("production")),
    ];
    implications
        .into_iter()
        .filter(|(is_implied, _)| *is_implied)
        .map(|(_, term)| term)
        .collect()
}
