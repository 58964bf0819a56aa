//! Answers questions about term dates, and about whether school is open on a day.

mod entry;
mod opening;

use chrono::{Datelike, Month, NaiveDate};

use self::{
    entry::{Entry, MAX_HOLIDAY_DAY_COUNT, find_return, list_entries},
    opening::{find_opening, find_reopening},
};
use super::finding::{Finding, Note, Quote, Timing};
use crate::{
    language::{Cue, stem_word},
    question::{Intent, Period, Question, Subject},
    reading::{DateRole, Statement, TimeRole, Topic},
};

/// Two letters whose dates are this close describe the same break.
const SAME_BREAK_DAY_COUNT: i64 = 10;

/// A season's months for: the end of its term, the start of its term, and its half term.
const SEASON_MONTHS: [(&str, [&[u32]; 3]); 9] = [
    ("tattie", [&[10], &[10], &[10]]),
    ("halloween", [&[10], &[10, 11], &[10, 11]]),
    ("christmas", [&[12], &[1], &[]]),
    ("winter", [&[12], &[1], &[2]]),
    ("easter", [&[3, 4], &[3, 4], &[]]),
    ("whitsun", [&[5], &[5, 6], &[5, 6]]),
    ("autumn", [&[12], &[8, 9], &[10, 11]]),
    ("spring", [&[3, 4], &[1], &[2]]),
    ("summer", [&[6, 7], &[8, 9], &[5, 6]]),
];
const OTHER_TERMS: [&str; 2] = ["half-term", "holiday"];

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Request {
    TermEnd,
    TermStart,
    HalfTerm,
    Holiday,
    Closure,
    IsOpen(Period),
}

impl Request {
    /// Returns `None` for a question about anything else, such as "the last day of swimming".
    pub fn parse(question: &Question) -> Option<Self> {
        let is_calendar_term = |term: &str| {
            OTHER_TERMS.contains(&term)
                || SEASON_MONTHS
                    .iter()
                    .any(|(season, _)| stem_word(season) == term)
        };
        let cues = &question.cues;
        let asks_when = matches!(
            question.intent,
            Intent::Date
                | Intent::Time
                | Intent::Duration
                | Intent::Detail
                | Intent::Status
                | Intent::Deadline
        ) && !cues.has_any(&[Cue::Paying, Cue::Paperwork, Cue::Due]);
        if !asks_when
            || !question
                .list_topical_terms()
                .all(|term| is_calendar_term(&term.text))
        {
            return None;
        }
        let day = question
            .period
            .filter(|period| period.list_days().count() <= 8);
        let asks_end = cues.has(Cue::Ending) && !cues.has(Cue::Beginning);
        let is_after_break =
            cues.has_any(&[Cue::HalfTerm, Cue::Holiday]) && question.has_word("after");
        Some(match day {
            Some(period)
                if cues.has(Cue::AsksOpening)
                    && question.intent != Intent::Time
                    && !cues.has(Cue::AsksDate)
                    && !cues.has(Cue::AsksAgenda) =>
            {
                Self::IsOpen(period)
            }
            _ if cues.has(Cue::TermEnd) => Self::TermEnd,
            Some(_) if !cues.has_any(&[Cue::HalfTerm, Cue::Holiday]) => return None,
            _ if cues.has(Cue::TermStart) || is_after_break => Self::TermStart,
            _ if cues.has(Cue::AsksTermStart) && question.intent != Intent::Time => Self::TermStart,
            _ if question.has_word("last") || question.has_word("final") => Self::TermEnd,
            _ if cues.has(Cue::HalfTerm) => Self::HalfTerm,
            _ if cues.has(Cue::Holiday) && asks_end => Self::TermStart,
            _ if cues.has(Cue::Holiday) => Self::Holiday,
            _ if cues.has(Cue::AsksTermEnd) && question.intent != Intent::Time => Self::TermEnd,
            _ if cues.has(Cue::Closure) && question.intent != Intent::Time => Self::Closure,
            _ => return None,
        })
    }

    pub fn find_answers<'a>(
        self,
        question: &'a Question,
        topics: &'a [Topic<'a>],
        today: NaiveDate,
    ) -> Vec<Finding<'a>> {
        let find_answer = |subject: &'a Subject| {
            let entries = list_entries(topics, subject, today);
            match self {
                Self::IsOpen(period) => find_opening(&entries, period).map(|closure| {
                    find_reopening(&closure, topics, period, today).unwrap_or(closure)
                }),
                _ => self.find_date(question, &entries, today),
            }
        };
        let mut findings: Vec<_> = question.subjects.iter().filter_map(find_answer).collect();
        // One school's next break is not answered beside another school's break a term later.
        let get_day = |finding: &Finding| {
            finding
                .timing
                .map(|(Timing::On(dates) | Timing::Due(dates))| dates.start)
        };
        let first_day = findings.iter().filter_map(get_day).min();
        findings.retain(|finding| {
            get_day(finding)
                .zip(first_day)
                .is_none_or(|(day, first)| (day - first).num_days() <= MAX_HOLIDAY_DAY_COUNT)
        });
        findings
    }

    fn find_date<'a>(
        self,
        question: &Question,
        entries: &[Entry<'a>],
        today: NaiveDate,
    ) -> Option<Finding<'a>> {
        let fitting: Vec<_> = entries
            .iter()
            .filter(|entry| entry.date.last_day() >= today)
            .filter_map(|entry| Some((self.rank(question, entry)?, entry)))
            .collect();
        let (best_rank, next) = fitting
            .iter()
            .min_by_key(|(rank, entry)| (*rank, entry.date.dates.start))?;
        let is_same_break = |entry: &Entry| {
            (entry.date.dates.start - next.date.dates.start).num_days() <= SAME_BREAK_DAY_COUNT
        };
        let same_break: Vec<_> = fitting
            .iter()
            .filter(|(rank, entry)| rank == best_rank && is_same_break(entry))
            .map(|(_, entry)| *entry)
            .collect();
        let latest = same_break.iter().rev().max_by_key(|entry| {
            (
                self == Self::Holiday && entry.date.role == DateRole::Holiday,
                entry.statement.stated_at,
            )
        })?;
        let is_changed =
            latest.statement.is_change() && latest.date.dates.start != next.date.dates.start;

        let mut quotes = vec![latest.quote()];
        if question.intent == Intent::Time {
            let is_same_day = |entry: &&Entry| entry.date.dates.start == latest.date.dates.start;
            let statements = entries.iter().filter(is_same_day).flat_map(|entry| {
                entry.view.statements.iter().filter(|statement| {
                    std::ptr::eq(**statement, entry.statement)
                        || statement
                            .dates
                            .iter()
                            .all(|date| date.dates.start == entry.date.dates.start)
                })
            });
            let is_asked = |statement: &&&Statement| {
                statement
                    .times
                    .iter()
                    .any(|time| (time.role == TimeRole::End) == (self != Self::TermStart))
            };
            let statement = statements
                .filter(is_asked)
                .max_by_key(|statement| statement.stated_at)?;
            quotes = vec![Quote {
                statement,
                offset: statement.times[0].offset,
            }];
        } else if self == Self::Holiday && latest.date.role == DateRole::TermEnd {
            quotes.extend(find_return(entries, latest).map(Entry::quote));
        }
        Some(
            latest
                .build_finding(quotes)
                .with_note(is_changed.then_some(Note::Changed)),
        )
    }

    /// Returns how well `entry` fits (lower is better), or `None` where it is another kind of date or another break.
    fn rank(self, question: &Question, entry: &Entry) -> Option<usize> {
        let start = entry.date.dates.start;
        let is_mid_term = matches!(
            (start.month(), start.day()),
            (2 | 5 | 10 | 11, _) | (6, ..=14) | (3, ..=3)
        );
        let asks_half_term = question.cues.has(Cue::HalfTerm);
        let rank = match (self, entry.date.role) {
            (Self::TermEnd | Self::TermStart, _) if asks_half_term && !is_mid_term => return None,
            (Self::TermEnd, DateRole::TermEnd) => usize::from(is_mid_term && !asks_half_term),
            (Self::TermStart, DateRole::TermStart) => {
                usize::from(is_mid_term && question.has_word("term") && !asks_half_term)
            }
            (Self::HalfTerm, DateRole::HalfTerm) | (Self::Holiday, DateRole::Holiday) => 0,
            (Self::HalfTerm, DateRole::Holiday | DateRole::Closure)
                if is_mid_term && entry.date.dates.end.is_some() =>
            {
                0
            }
            (Self::HalfTerm, DateRole::TermEnd) if is_mid_term => 1,
            (Self::TermEnd, DateRole::HalfTerm) if asks_half_term => 1,
            (Self::TermEnd, DateRole::Holiday) if question.intent != Intent::Time => 2,
            (Self::Holiday, DateRole::HalfTerm | DateRole::TermEnd) => 0,
            (Self::Closure, DateRole::Closure | DateRole::HalfTerm | DateRole::Holiday) => 0,
            _ => return None,
        };
        self.list_months(question)
            .is_none_or(|months| {
                months.contains(&start.month()) || months.contains(&entry.date.last_day().month())
            })
            .then_some(rank)
    }

    /// Returns the months that the question's season or month allows.
    fn list_months(self, question: &Question) -> Option<Vec<u32>> {
        if let Some(month) = question
            .words
            .iter()
            .find_map(|word| word.text.parse::<Month>().ok())
        {
            let number = month.number_from_month();
            // The October half term may end in November.
            let spills_over = self == Self::TermStart && question.cues.has(Cue::HalfTerm);
            return Some(
                [number]
                    .into_iter()
                    .chain(spills_over.then_some(number % 12 + 1))
                    .collect(),
            );
        }
        let has_term = |season: &str| {
            question
                .terms
                .iter()
                .any(|term| term.text == stem_word(season))
        };
        let Some((season, [end, start, half_term])) =
            SEASON_MONTHS.iter().find(|(season, _)| has_term(season))
        else {
            let is_end_of_year = self == Self::TermEnd && question.cues.has(Cue::SchoolYear);
            return is_end_of_year.then(|| vec![6, 7]);
        };
        Some(match self {
            _ if question.cues.has(Cue::HalfTerm) => half_term.to_vec(),
            Self::TermStart if *season == "summer" && question.has_word("term") => vec![4],
            Self::TermStart => start.to_vec(),
            _ => end.to_vec(),
        })
    }
}
