//! A topic as it concerns one child: its current date, and whether it is still on.

use bookbag_extraction::{DateRange, ItemType};
use chrono::{Datelike, NaiveDate};

use super::scope::Scope;
use crate::{
    Item,
    language::{Cue, is_occasion},
    question::{Period, Subject},
    reading::{DateMention, DateRole, Statement, Topic},
};

#[derive(Clone)]
pub struct View<'a> {
    pub subject: &'a Subject,
    /// The statements that concern `subject`, oldest first.
    pub statements: Vec<&'a Statement<'a>>,
    /// The latest word on when it happens.
    pub occurrence: Option<Occurrence<'a>>,
    pub scope: Scope,
}

#[derive(Clone, Copy)]
pub struct Occurrence<'a> {
    pub dates: DateRange,
    pub statement: &'a Statement<'a>,
    /// The statement that first gave these dates, of which `statement` may repeat only the first.
    pub origin: &'a Statement<'a>,
    pub offset: usize,
    pub is_moved: bool,
}

impl<'a> View<'a> {
    pub fn new(topic: &'a Topic<'a>, subject: &'a Subject, today: NaiveDate) -> Option<Self> {
        let statements = topic.statements.iter();
        let statements = statements
            .filter(|statement| statement.addresses(subject))
            .collect();
        let mut view = Self {
            subject,
            statements,
            occurrence: None,
            scope: Scope::Topic,
        };
        view.occurrence = view.find_occurrence(today);
        (!view.statements.is_empty()).then_some(view)
    }

    /// Adds the statements of `other` that are later than all of these.
    pub fn append_later(&mut self, other: &Self) {
        let latest = self.statements.last().map(|statement| statement.stated_at);
        self.statements.extend(
            other
                .statements
                .iter()
                .filter(|statement| Some(statement.stated_at) > latest),
        );
    }

    /// Returns the dates of `statement` that concern the subject.
    pub fn list_dates(
        &self,
        statement: &'a Statement<'a>,
    ) -> impl Iterator<Item = &'a DateMention> + use<'a> {
        let subject = self.subject;
        statement
            .dates
            .iter()
            .filter(move |date| match (subject, &date.child_ids) {
                (Subject::Child(id), Some(child_ids)) => child_ids.contains(id),
                _ => true,
            })
    }

    pub fn list_all_dates(
        &self,
    ) -> impl DoubleEndedIterator<Item = (&'a Statement<'a>, &'a DateMention)> + use<'a> {
        let dates = self
            .statements
            .iter()
            .flat_map(|statement| self.list_dates(statement).map(|date| (*statement, date)));
        dates.collect::<Vec<_>>().into_iter()
    }

    pub fn list_items(&self) -> impl DoubleEndedIterator<Item = &'a Item> + use<'a> {
        let concerns_subject = |item: &&Item| match self.subject {
            Subject::Child(id) => item.child_ids.is_empty() || item.child_ids.contains(id),
            _ => true,
        };
        let items = self
            .statements
            .iter()
            .flat_map(|statement| statement.list_live_items())
            .filter(concerns_subject);
        items.collect::<Vec<_>>().into_iter()
    }

    /// Whether it is named as a kind of occasion, such as a trip or a disco.
    pub fn names_occasion(&self) -> bool {
        let mut name_terms = self
            .statements
            .iter()
            .flat_map(|statement| statement.name_terms.iter());
        name_terms.any(|term| is_occasion(term))
    }

    pub fn is_weekly(&self) -> bool {
        self.statements
            .iter()
            .any(|statement| !statement.weekdays.is_empty())
    }

    /// Returns the first day from `today` on which it happens or something is due.
    pub fn find_next_day(&self, today: NaiveDate) -> Option<NaiveDate> {
        let occurrence = self.occurrence.map(|occurrence| occurrence.dates);
        let others = self
            .list_all_dates()
            .filter(|(_, date)| !date.is_occurrence() && occurrence.is_none())
            .map(|(_, date)| date.dates);
        let upcoming = occurrence
            .into_iter()
            .chain(others)
            .filter(|dates| dates.end.unwrap_or(dates.start) >= today);
        upcoming.map(|dates| dates.start).min()
    }

    pub fn is_past(&self, today: NaiveDate) -> bool {
        let mut dates = self.list_all_dates().peekable();
        !self.is_weekly()
            && dates.peek().is_some()
            && dates.all(|(_, date)| date.last_day() < today)
            && self.find_next_day(today).is_none()
    }

    pub fn is_in_period(&self, period: Period) -> bool {
        let recurs_in_period = |statement: &&Statement| {
            period
                .list_days()
                .any(|day| statement.weekdays.contains(&day.weekday()))
        };
        self.list_all_dates()
            .any(|(_, date)| period.overlaps(date.dates))
            || self
                .list_items()
                .any(|item| item.dates.is_some_and(|dates| period.overlaps(dates)))
            || self.statements.iter().any(recurs_in_period)
    }

    /// Returns the statement that calls something off, unless a later one gives a new date.
    pub fn find_cancellation(&self) -> Option<&'a Statement<'a>> {
        let index = self.statements.iter().rposition(|statement| {
            statement.is_cancellation() && !self.cancels_other_occasion(statement)
        })?;
        let cancellation = self.statements[index];
        let is_reinstated = self.statements[index + 1..].iter().any(|later| {
            let is_decisive = later.stated_at > cancellation.stated_at
                || later.cues.has(Cue::Changed)
                || later.is_change() && later.dates.iter().any(|date| !date.is_relative);
            later.cues.has(Cue::Substitute)
                || is_decisive && self.list_dates(later).any(DateMention::is_occurrence)
        });
        (!is_reinstated).then_some(cancellation)
    }

    /// "The staff match is off", in a letter headed "Activities Week", does not cancel the week.
    fn cancels_other_occasion(&self, cancellation: &Statement) -> bool {
        let first = self.statements[0];
        let is_known = |term: &String| {
            first.name_terms.contains(term) || first.broader_name_terms.contains(term)
        };
        cancellation.dates.is_empty()
            && cancellation.items.is_empty()
            && !cancellation.theme.occasions.is_empty()
            && !cancellation.theme.terms.iter().any(is_known)
            && !cancellation.theme.refers_to(&first.theme)
    }

    /// Returns the cancellation of the whole event, as opposed to one session of a series.
    pub fn find_full_cancellation(&self) -> Option<&'a Statement<'a>> {
        let has_event = self
            .list_all_dates()
            .any(|(_, date)| matches!(date.role, DateRole::Event | DateRole::Former));
        self.find_cancellation().filter(|cancellation| {
            let is_occurrence_day = |date: &DateMention| {
                self.occurrence
                    .is_none_or(|occurrence| occurrence.dates.start == date.dates.start)
            };
            // An undated "will not run" in the letter that announces an event is about some part of it.
            let is_aside = self.occurrence.is_some_and(|occurrence| {
                occurrence.origin.stated_at == cancellation.stated_at
                    && (cancellation.cues.has(Cue::SameDay)
                        || !cancellation.theme.refers_to(&occurrence.origin.theme)
                            && !cancellation.is_follow_on())
            }) && cancellation.items.is_empty();
            has_event
                && !cancellation.cues.has_within(Cue::Absence, &(0..1))
                && !self.is_weekly()
                && (cancellation.dates.is_empty() && !is_aside
                    || cancellation.dates.iter().any(is_occurrence_day))
        })
    }

    fn find_occurrence(&self, today: NaiveDate) -> Option<Occurrence<'a>> {
        let mut current: Option<Occurrence> = None;
        let mut former_days = Vec::new();
        for (statement, date) in self.list_all_dates() {
            if date.role == DateRole::Former {
                former_days.push(date.dates.start);
            }
            // "Coming home today", in an older letter, dates no event.
            let is_passing_remark =
                date.is_relative && statement.items.is_empty() && date.last_day() < today;
            if !date.is_occurrence() || is_passing_remark {
                continue;
            }
            let stated = Occurrence {
                dates: date.dates,
                statement,
                origin: statement,
                offset: date.offset,
                is_moved: !former_days.is_empty(),
            };
            let Some(earlier) = current else {
                current = Some(stated);
                continue;
            };
            let earlier_end = earlier.dates.end.unwrap_or(earlier.dates.start);
            let is_later_word = statement.stated_at > earlier.statement.stated_at;
            let is_plan_change = statement.span.is_none();
            if date.dates.start == earlier.dates.start && is_later_word && !date.is_relative {
                let end = if is_plan_change {
                    date.dates.end
                } else {
                    date.dates.end.or(earlier.dates.end)
                };
                current = Some(Occurrence {
                    dates: DateRange { end, ..date.dates },
                    origin: earlier.origin,
                    is_moved: earlier.is_moved,
                    ..stated
                });
            } else if (earlier.dates.start..=earlier_end).contains(&date.dates.start)
                && !is_plan_change
                && (!date.is_replacement || statement.cues.has(Cue::Ending))
            {
                continue;
            } else if is_plan_change
                || date.is_replacement
                || former_days.contains(&earlier.dates.start)
                || statement.stated_at > earlier.origin.stated_at
                    && statement.is_change()
                    && !date.is_relative
            {
                current = Some(Occurrence {
                    is_moved: date.dates != earlier.dates,
                    ..stated
                });
            } else if earlier_end < today {
                current = Some(stated);
            }
        }
        current.map(|occurrence| self.advance_series(occurrence, today))
    }

    /// Moves the first date of a weekly series, once it has passed, to the plan's next one.
    fn advance_series(&self, occurrence: Occurrence<'a>, today: NaiveDate) -> Occurrence<'a> {
        let sessions = self
            .list_items()
            .filter(|item| item.item_type == ItemType::Event && item.is_open())
            .filter_map(|item| item.dates);
        let next_session = sessions
            .filter(|dates| dates.start >= today)
            .min_by_key(|dates| dates.start);
        match next_session {
            Some(dates) if self.is_weekly() && occurrence.dates.start < today => Occurrence {
                dates,
                ..occurrence
            },
            _ => occurrence,
        }
    }
}
