//! Resolves a weekday that has no day number.

use chrono::{Datelike, NaiveDate, Weekday};

use super::arithmetic::{
    MONDAY_TO_FRIDAY_DAYS, add_days, find_monday, find_weekday_after, find_weekday_from,
};
use super::{Basis, Context, Position, ResolvedDate, is_past_tense, mark_ambiguous};
use crate::ReviewReason;
use crate::entity::WeekdayQualifier;
use crate::segment::Role;
use crate::token::TokenSlice;
use crate::vocabulary::Tag;

impl Context {
    pub(super) fn resolve_weekday(
        &self,
        weekday: Weekday,
        qualifier: WeekdayQualifier,
        position: &Position,
    ) -> Option<ResolvedDate> {
        let find_next = |day: NaiveDate| find_weekday_after(day, weekday);
        let find_in_next_week =
            |day: NaiveDate| find_weekday_from(add_days(find_monday(day)?, 7)?, weekday);
        match qualifier {
            WeekdayQualifier::Last | WeekdayQualifier::Unresolvable => None,
            WeekdayQualifier::BeforeAnchor => {
                self.resolve_anchored(|anchor| find_weekday_from(add_days(anchor, -7)?, weekday))
            }
            WeekdayQualifier::AfterAnchor => {
                self.resolve_anchored(|_| find_next(self.anchor?.get_last_day()))
            }
            WeekdayQualifier::WithinAnchor if self.anchor.is_some() => {
                self.resolve_anchored(|anchor| find_weekday_from(find_monday(anchor)?, weekday))
            }
            WeekdayQualifier::WeeksAfter(week_count) => {
                self.resolve_relative(Basis::Weekday, position, |day| {
                    add_days(find_next(day)?, 7 * i64::from(week_count))
                })
            }
            WeekdayQualifier::AfterComing => self
                .resolve_weekday(weekday, WeekdayQualifier::WeeksAfter(1), position)
                .map(mark_ambiguous),
            WeekdayQualifier::Every { interval_weeks } => {
                let start = if position.sentence.has(Tag::NEXT_WEEK) {
                    find_in_next_week(self.today)
                } else {
                    find_next(self.today)
                };
                Some(ResolvedDate::new(start?, Basis::Weekly { interval_weeks }))
            }
            _ if position.sentence.has(Tag::NEXT_WEEK) => {
                self.resolve_relative(Basis::Weekday, position, find_in_next_week)
            }
            WeekdayQualifier::None if let Some(week_start) = self.find_listed_week(position) => {
                find_weekday_from(week_start, weekday)
                    .map(|day| ResolvedDate::new(day, Basis::Calendar))
            }
            // "Closed next Monday. Children return on Tuesday."
            WeekdayQualifier::None if self.ends_anchor(weekday, position) => {
                let anchor = self.anchor?;
                Some(ResolvedDate {
                    start: find_next(anchor.get_last_day())?,
                    end: None,
                    basis: Basis::Weekday,
                    ..anchor
                })
            }
            _ => self.resolve_coming_weekday(weekday, qualifier, position),
        }
    }

    /// Whether `weekday` is a return from the anchor's event, or a "collect at 9am" on the day after it.
    fn ends_anchor(&self, weekday: Weekday, position: &Position) -> bool {
        let is_collection = position.sentence.tags.contains(Tag::END | Tag::TIME)
            && !position.sentence.has(Tag::CLOSE);
        self.anchor.is_some_and(|anchor| {
            position.is_return_day()
                || (is_collection && anchor.get_last_day().weekday().succ() == weekday)
        })
    }

    /// Resolves `weekday` to its next occurrence, and doubts that where the text may mean another.
    fn resolve_coming_weekday(
        &self,
        weekday: Weekday,
        qualifier: WeekdayQualifier,
        position: &Position,
    ) -> Option<ResolvedDate> {
        let basis = if qualifier == WeekdayQualifier::None {
            Basis::Weekday
        } else {
            Basis::QualifiedWeekday
        };
        let date =
            self.resolve_relative(basis, position, |day| find_weekday_after(day, weekday))?;
        Some(match qualifier {
            _ if date.doubt.is_some() => date,
            // "We reopen on Tuesday 4 November, as Monday is an INSET day."
            WeekdayQualifier::None
                if let Some(day) = self
                    .find_beside_anchor(weekday, position)
                    .filter(|day| *day != date.start) =>
            {
                ResolvedDate { start: day, ..date }
                    .with_doubt(ReviewReason::AmbiguousDate, Some(date.start))
            }
            WeekdayQualifier::Next if date.start.iso_week() == self.today.iso_week() => {
                date.with_doubt(ReviewReason::AmbiguousDate, add_days(date.start, 7))
            }
            WeekdayQualifier::This if weekday == self.today.weekday() => {
                date.with_doubt(ReviewReason::AmbiguousDate, Some(self.today))
            }
            _ => date,
        })
    }

    /// Returns the start of the week that the text last named, unless that week is over. The date must
    /// head a row or be an "on Tuesday" of that week.
    fn find_listed_week(&self, position: &Position) -> Option<NaiveDate> {
        let start = self.week_start?;
        let heads_row = position.index == 0 || position.sentence.role == Role::Row;
        let is_programme_day = || {
            start > self.today
                && position.words.before(position.index, 1).is("on")
                && !is_past_tense(position.words, position.index)
        };
        let is_over = (self.today - start).num_days() > MONDAY_TO_FRIDAY_DAYS;
        (!is_over && (heads_row || is_programme_day())).then_some(start)
    }

    /// Resolves "Monday to Wednesday next week". Without its week the range is a routine, and has no dates.
    pub(super) fn resolve_weekday_range(
        &self,
        first: Weekday,
        last: Weekday,
        position: &Position,
    ) -> Option<ResolvedDate> {
        let week_offset = position.find_week_offset()?;
        let date = self.resolve_relative(Basis::Relative, position, |day| {
            find_weekday_from(add_days(find_monday(day)?, week_offset)?, first)
        })?;
        Some(ResolvedDate {
            end: find_weekday_from(date.start, last),
            ..date
        })
    }

    /// Returns the `weekday` in the week of a calendar date that the same sentence gave before.
    fn find_beside_anchor(&self, weekday: Weekday, position: &Position) -> Option<NaiveDate> {
        let lead = &position.words[..position.index];
        let is_beside = lead.collect_tags().contains(Tag::DATE)
            && !lead
                .iter()
                .rev()
                .take(3)
                .any(|token| token.has(Tag::BY | Tag::DUE));
        let anchor = self
            .anchor
            .filter(|anchor| is_beside && anchor.basis == Basis::Calendar)?;
        find_weekday_from(find_monday(anchor.start)?, weekday).filter(|day| *day > self.today)
    }
}
