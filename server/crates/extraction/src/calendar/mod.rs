//! Resolves date expressions to days, from the day of receipt and the dates around them.

mod tense;
mod year;

use chrono::{Datelike, Months, NaiveDate, TimeDelta, Weekday};

use crate::ReviewReason;
use crate::entity::{DateExpression, DayReference, WeekdayQualifier};
use crate::segment::{Role, Sentence};
use crate::token::{Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

pub use tense::is_past_tense;

/// A letter's own date stands among this many sentences at its top or bottom.
const LETTER_DATE_DISTANCE: usize = 10;
/// A letter is often dated a few days after it is sent.
const MAX_POSTDATING_DAYS: i64 = 3;
const MAX_LETTER_AGE_DAYS: i64 = 120;
const MAX_RANGE_DAYS: i64 = 200;

/// How the text states a date.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Basis {
    Calendar,
    /// "Week beginning 3 March".
    Week,
    /// A weekday with no number.
    Weekday,
    /// "This Friday", "next Friday".
    QualifiedWeekday,
    /// "Tomorrow".
    Relative,
    /// Counted from another date of the text.
    Anchored,
    /// The next "Tuesday" of "every Tuesday".
    Weekly {
        interval_weeks: u8,
    },
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct ResolvedDate {
    pub start: NaiveDate,
    pub end: Option<NaiveDate>,
    pub basis: Basis,
    pub doubt: Option<ReviewReason>,
    /// The other day that the text may mean.
    pub alternative: Option<NaiveDate>,
}

impl ResolvedDate {
    fn new(start: NaiveDate, basis: Basis) -> Self {
        Self {
            start,
            end: None,
            basis,
            doubt: None,
            alternative: None,
        }
    }

    pub fn with_doubt(self, reason: ReviewReason, alternative: Option<NaiveDate>) -> Self {
        Self {
            doubt: Some(reason),
            alternative,
            ..self
        }
    }

    pub fn get_last_day(&self) -> NaiveDate {
        self.end.unwrap_or(self.start)
    }
}

/// What the text before a date says about it.
struct Context {
    today: NaiveDate,
    /// The day on which the text was written.
    written_on: NaiveDate,
    /// The first calendar year of the school year that a heading names.
    academic_year: Option<i32>,
    /// The last calendar date of the text.
    previous: Option<NaiveDate>,
    /// The last future date that is not a deadline, from which "the day before" counts.
    anchor: Option<ResolvedDate>,
    /// The start of the week that a heading names.
    week_start: Option<NaiveDate>,
}

/// Where a date stands.
struct Position<'a> {
    sentence: &'a Sentence,
    words: &'a [Token],
    index: usize,
}

impl Position<'_> {
    /// Whether the text gives the date as an estimate or a guess between two: "on or around 3 May", "3 or 4 May".
    fn is_approximate(&self) -> bool {
        let (previous, next) = (
            self.words.before(self.index, 1),
            self.words.at(self.index + 1),
        );
        let has_alternative = (previous.is("or")
            && self.words.before(self.index, 2).has(Tag::DATE))
            || (next.is("or") && self.words.at(self.index + 2).has(Tag::DATE));
        let is_choice = self
            .sentence
            .has(Tag::SITTING | Tag::BOOKING | Tag::PRONOUN | Tag::ACTION | Tag::TIME);
        previous.is_any(&["around", "approx", "approximately"]) || (has_alternative && !is_choice)
    }

    /// Counts the days after the date that "for three days" or "for two nights" adds, up to a school week.
    fn count_extra_days(&self) -> Option<i64> {
        let count =
            self.words.at(self.index + 2).as_count().filter(|count| {
                self.words.at(self.index + 1).is("for") && (2..=5).contains(count)
            })?;
        let unit = self.words.at(self.index + 3);
        (unit.is_plural && unit.is_any(&["day", "night"]))
            .then(|| i64::from(count) - i64::from(unit.is("day")))
    }
}

/// Resolves each of `expressions`. The letter's own date, and an expression that names no day, give `None`.
pub fn resolve_dates(
    tokens: &[Token],
    sentences: &[Sentence],
    expressions: &[DateExpression],
    today: NaiveDate,
    sent_on: Option<NaiveDate>,
) -> Vec<Option<ResolvedDate>> {
    let mut context = Context::new(today);
    let letter_dates = find_letter_dates(tokens, sentences, expressions, &context);
    context.written_on = letter_dates
        .iter()
        .map(|(_, date)| *date)
        .chain(sent_on)
        .fold(today, NaiveDate::min);
    let mut dates = resolve_in_order(tokens, sentences, expressions, context);
    for (id, _) in letter_dates {
        dates[id] = None;
    }
    dates
}

/// Resolves each of `expressions` in a text that is not a whole letter, and so has no date of its own.
pub fn resolve_every_date(
    tokens: &[Token],
    sentences: &[Sentence],
    expressions: &[DateExpression],
    today: NaiveDate,
) -> Vec<Option<ResolvedDate>> {
    resolve_in_order(tokens, sentences, expressions, Context::new(today))
}

fn resolve_in_order(
    tokens: &[Token],
    sentences: &[Sentence],
    expressions: &[DateExpression],
    mut context: Context,
) -> Vec<Option<ResolvedDate>> {
    let mut dates = vec![None; expressions.len()];
    for sentence in sentences {
        if let Kind::ChatHeader(Some(date)) = tokens.before(sentence.tokens.start, 1).kind {
            context.written_on = date.min(context.today);
        }
        let words = &tokens[sentence.tokens.clone()];
        let introduces_list = sentence.role == Role::Heading
            || words.len() <= 8
                && words
                    .last()
                    .is_some_and(|token| token.is_any_symbol(&[':', '?']));
        if let Some(week) = words
            .iter()
            .find(|token| introduces_list && token.is_any(&["this week", "next week"]))
        {
            let is_coming_week =
                week.has(Tag::NEXT_WEEK) || context.today.weekday().number_from_monday() > 5;
            context.week_start = find_monday(context.today)
                .and_then(|monday| add_days(monday, if is_coming_week { 7 } else { 0 }));
        }
        for (index, token) in words.iter().enumerate() {
            match token.kind {
                Kind::AcademicYear(year)
                    if sentence.role != Role::Prose || sentence.has(Tag::LIST_HEADING) =>
                {
                    context.academic_year = Some(year)
                }
                Kind::Date(id) => {
                    let position = Position {
                        sentence,
                        words,
                        index,
                    };
                    dates[id] = context.resolve(expressions[id], &position);
                    if let Some(date) = dates[id].filter(|date| {
                        date.basis != Basis::Calendar
                            || matches!(expressions[id], DateExpression::Calendar { .. })
                    }) {
                        context.record(date, &position);
                    }
                }
                _ => {}
            }
        }
    }
    dates
}

/// Finds the dates that head or sign the letter, with their expression indexes.
fn find_letter_dates(
    tokens: &[Token],
    sentences: &[Sentence],
    expressions: &[DateExpression],
    context: &Context,
) -> Vec<(usize, NaiveDate)> {
    let salutation = sentences
        .iter()
        .take(2 * LETTER_DATE_DISTANCE)
        .position(|sentence| sentence.role == Role::Salutation);
    let is_at_edge = |index: usize| {
        index < salutation.unwrap_or(LETTER_DATE_DISTANCE) || index + 3 >= sentences.len()
    };
    let mut found = Vec::new();
    for (index, sentence) in sentences
        .iter()
        .enumerate()
        .filter(|(index, sentence)| is_at_edge(*index) && sentence.has(Tag::DATE))
    {
        let words = &tokens[sentence.tokens.clone()];
        let is_masthead = words
            .iter()
            .any(|token| token.is_any(&["newsletter", "bulletin", "issue", "news"]));
        let names_item = sentence.has(
            Tag::EVENT
                | Tag::CLAUSE_WORD
                | Tag::SHUT
                | Tag::BY
                | Tag::DUE
                | Tag::OBJECT
                | Tag::GROUP
                | Tag::AMOUNT,
        ) || (sentence.has(Tag::WEAK_EVENT) && !is_masthead);
        for (word_index, token) in words.iter().enumerate().filter(|_| !names_item) {
            let Kind::Date(id) = token.kind else { continue };
            let DateExpression::Calendar { first, last: None } = expressions[id] else {
                continue;
            };
            let Some(date) = year::resolve_day(
                first,
                context,
                &Position {
                    sentence,
                    words,
                    index: word_index,
                },
            ) else {
                continue;
            };
            let age = (context.today - date.start).num_days();
            let is_above_salutation = salutation.is_some_and(|salutation| index < salutation)
                && sentence.role != Role::Subject
                && words.len() <= 3;
            let earliest_age = if is_masthead || is_above_salutation {
                -MAX_POSTDATING_DAYS
            } else {
                0
            };
            let is_today_at_time =
                age == 0 && sentence.has(Tag::TIME) && !words.iter().any(|token| token.is("sent"));
            if (earliest_age..=MAX_LETTER_AGE_DAYS).contains(&age)
                && !is_today_at_time
                && (words.len() <= 4 || is_masthead || age == 0)
            {
                found.push((id, date.start));
            }
        }
    }
    found
}

fn add_days(date: NaiveDate, day_count: i64) -> Option<NaiveDate> {
    date.checked_add_signed(TimeDelta::days(day_count))
}

/// The first `weekday` on or after `date`.
fn find_weekday_from(date: NaiveDate, weekday: Weekday) -> Option<NaiveDate> {
    add_days(date, weekday.days_since(date.weekday()).into())
}

/// The last day of the first `month` that has not ended before `date`.
fn find_month_end(date: NaiveDate, month: u32) -> Option<NaiveDate> {
    date.with_day(1)?
        .checked_add_months(Months::new((month + 12 - date.month()) % 12 + 1))?
        .pred_opt()
}

/// The `ordinal`th `weekday`, or else the last, of the first `month` that has not ended before `date`.
fn find_weekday_of_month(
    date: NaiveDate,
    weekday: Weekday,
    ordinal: Option<u8>,
    month: u32,
) -> Option<NaiveDate> {
    let month_end = find_month_end(date, month)?;
    match ordinal {
        Some(ordinal) => {
            NaiveDate::from_weekday_of_month_opt(month_end.year(), month, weekday, ordinal)
        }
        None => find_weekday_from(add_days(month_end, -6)?, weekday),
    }
}

fn find_monday(date: NaiveDate) -> Option<NaiveDate> {
    add_days(date, -i64::from(date.weekday().num_days_from_monday()))
}

impl Context {
    fn new(today: NaiveDate) -> Self {
        Self {
            today,
            written_on: today,
            academic_year: None,
            previous: None,
            anchor: None,
            week_start: None,
        }
    }

    fn record(&mut self, date: ResolvedDate, position: &Position) {
        if !matches!(
            date.basis,
            Basis::Calendar
                | Basis::Week
                | Basis::Relative
                | Basis::Weekday
                | Basis::QualifiedWeekday
        ) {
            return;
        }
        if matches!(date.basis, Basis::Calendar | Basis::Week) {
            let spans_week = date.basis == Basis::Week
                || date
                    .end
                    .is_some_and(|end| (4..7).contains(&(end - date.start).num_days()));
            let is_last_week = position.words[..position.index]
                .iter()
                .rev()
                .take(3)
                .any(|token| token.has(Tag::END | Tag::RANGE));
            if !is_last_week || position.sentence.role != Role::Prose || self.previous.is_none() {
                self.previous = Some(date.start);
            }
            if !is_last_week {
                self.week_start = spans_week.then_some(date.start);
            }
        }
        let is_deadline = position.words.before(position.index, 1).has(Tag::BY);
        if date.get_last_day() > self.today && !(is_deadline && self.anchor.is_some()) {
            self.anchor = Some(date);
        }
    }

    fn resolve(&self, expression: DateExpression, position: &Position) -> Option<ResolvedDate> {
        match expression {
            DateExpression::Calendar { first, last } => self.resolve_range(first, last, position),
            DateExpression::Week(day) => Some(ResolvedDate {
                basis: Basis::Week,
                ..year::resolve_day(day, self, position)?
            }),
            DateExpression::Weekday(weekday, qualifier) => {
                self.resolve_weekday(weekday, qualifier, position)
            }
            DateExpression::FromToday(day_count) => {
                self.resolve_relative(Basis::Relative, position, |day| add_days(day, day_count))
            }
            DateExpression::FromAnchor(day_count @ 1..)
                if position.words[..position.index]
                    .collect_tags()
                    .contains(Tag::DATE) =>
            {
                Some(ResolvedDate::new(
                    add_days(self.previous?, day_count)?,
                    Basis::Anchored,
                ))
            }
            DateExpression::FromAnchor(day_count) => self
                .resolve_anchored(|anchor| add_days(anchor, day_count))
                .map(|date| {
                    if day_count < 0 {
                        mark_ambiguous(date)
                    } else {
                        date
                    }
                }),
            DateExpression::FromWriting(day_count) => Some(ResolvedDate::new(
                add_days(self.written_on, day_count)?,
                Basis::Anchored,
            )),
            DateExpression::Repeated => self
                .previous
                .map(|date| ResolvedDate::new(date, Basis::Anchored)),
            DateExpression::WeekEnd(day_count) => self
                .resolve_relative(Basis::Relative, position, |day| {
                    add_days(find_weekday_from(day, Weekday::Fri)?, day_count)
                })
                .map(mark_ambiguous),
            DateExpression::MonthEnd(None) => {
                self.resolve_relative(Basis::Relative, position, |day| {
                    find_month_end(day, day.month())
                })
            }
            DateExpression::MonthEnd(Some(month)) => Some(ResolvedDate::new(
                find_month_end(self.written_on, month)?,
                Basis::Calendar,
            )),
            DateExpression::DayOfMonth { day, months_ahead } => Some(ResolvedDate::new(
                self.written_on
                    .with_day(1)?
                    .checked_add_months(Months::new(months_ahead))?
                    .with_day(day)?,
                Basis::Calendar,
            )),
            DateExpression::WeekdayOfMonth { .. }
                if is_past_tense(position.words, position.index) =>
            {
                None
            }
            DateExpression::WeekdayOfMonth {
                weekday,
                ordinal,
                month,
            } => Some(mark_ambiguous(ResolvedDate::new(
                find_weekday_of_month(self.today, weekday, ordinal, month)?,
                Basis::Anchored,
            ))),
            DateExpression::WeekdayRange => None,
        }
    }

    fn resolve_range(
        &self,
        first: DayReference,
        last: Option<DayReference>,
        position: &Position,
    ) -> Option<ResolvedDate> {
        let date = year::resolve_day(first, self, position)?;
        let Some(last) = last else {
            let date = ResolvedDate {
                end: position
                    .count_extra_days()
                    .and_then(|day_count| add_days(date.start, day_count)),
                ..date
            };
            return Some(if position.is_approximate() && date.doubt.is_none() {
                date.with_doubt(ReviewReason::ToBeConfirmed, None)
            } else {
                date
            });
        };
        let end = year::find_day_after(last, date.start)
            .filter(|end| (1..=MAX_RANGE_DAYS).contains(&(*end - date.start).num_days()));
        let range = ResolvedDate { end, ..date };
        Some(match end {
            Some(end) if last.weekday.is_some_and(|weekday| weekday != end.weekday()) => {
                range.with_doubt(ReviewReason::WeekdayMismatch, date.alternative)
            }
            Some(_) => range,
            None => range.with_doubt(ReviewReason::AmbiguousDate, None),
        })
    }

    fn resolve_weekday(
        &self,
        weekday: Weekday,
        qualifier: WeekdayQualifier,
        position: &Position,
    ) -> Option<ResolvedDate> {
        let find_next = |day: NaiveDate| find_weekday_from(day.succ_opt()?, weekday);
        let find_in_next_week =
            |day: NaiveDate| find_weekday_from(add_days(find_monday(day)?, 7)?, weekday);
        let heads_row = position.index == 0 || position.sentence.role == Role::Row;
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
            WeekdayQualifier::None
                if let Some(week_start) = self
                    .week_start
                    .filter(|start| heads_row && (self.today - *start).num_days() < 5) =>
            {
                Some(ResolvedDate::new(
                    find_weekday_from(week_start, weekday)?,
                    Basis::Calendar,
                ))
            }
            // "Closed next Monday. Children return on Tuesday."
            WeekdayQualifier::None
                if position.words[..position.index]
                    .iter()
                    .rev()
                    .take(3)
                    .any(|token| token.has(Tag::RETURN))
                    && !position.sentence.has(Tag::BY | Tag::OBJECT)
                    && self.anchor.is_some() =>
            {
                let anchor = self.anchor?;
                Some(ResolvedDate {
                    start: find_next(anchor.get_last_day())?,
                    end: None,
                    basis: Basis::Weekday,
                    ..anchor
                })
            }
            _ => {
                let basis = if qualifier == WeekdayQualifier::None {
                    Basis::Weekday
                } else {
                    Basis::QualifiedWeekday
                };
                let date = self.resolve_relative(basis, position, find_next)?;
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
        }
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

    /// Applies `count_from` to the day of receipt, and doubts the result if the text is older.
    fn resolve_relative(
        &self,
        basis: Basis,
        position: &Position,
        count_from: impl Fn(NaiveDate) -> Option<NaiveDate>,
    ) -> Option<ResolvedDate> {
        if is_past_tense(position.words, position.index) {
            return None;
        }
        let date = ResolvedDate::new(count_from(self.today)?, basis);
        let is_stale = self.written_on < self.today;
        Some(if is_stale {
            date.with_doubt(ReviewReason::StaleRelativeDate, count_from(self.written_on))
        } else {
            date
        })
    }

    fn resolve_anchored(
        &self,
        count_from: impl Fn(NaiveDate) -> Option<NaiveDate>,
    ) -> Option<ResolvedDate> {
        let anchor = self.anchor?;
        Some(ResolvedDate {
            doubt: anchor.doubt,
            ..ResolvedDate::new(count_from(anchor.start)?, Basis::Anchored)
        })
    }
}

fn mark_ambiguous(date: ResolvedDate) -> ResolvedDate {
    ResolvedDate {
        doubt: date.doubt.or(Some(ReviewReason::AmbiguousDate)),
        ..date
    }
}
