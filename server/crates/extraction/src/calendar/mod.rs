//! Resolves date expressions to days, from the day of receipt and the dates around them.

mod arithmetic;
mod letter_date;
mod position;
mod tense;
mod weekday;
mod year;

use chrono::{Datelike, Months, NaiveDate, Weekday};
use serde::{Deserialize, Serialize};

use self::arithmetic::{
    add_days, find_monday, find_month_end, find_weekday_from, find_weekday_of_month,
};
use self::letter_date::find_letter_dates;
use self::position::Position;
use crate::ReviewReason;
use crate::entity::{DateExpression, DayReference};
use crate::segment::{Role, Sentence};
use crate::token::{Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

pub use tense::{is_past_tense, is_record};

const MAX_RANGE_DAYS: i64 = 200;
const MIN_AGE_RANGE_DAYS: i64 = 84;

/// How the text states a date.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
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
        if introduces_list
            && let Some(week) = words
                .iter()
                .find(|token| token.is_any(&["this week", "next week"]))
        {
            let is_coming_week =
                week.has(Tag::NEXT_WEEK) || context.today.weekday().number_from_monday() > 5;
            context.week_start = find_monday(context.today)
                .and_then(|monday| add_days(monday, if is_coming_week { 7 } else { 0 }));
        }
        if sentence.role == Role::Prose && !sentence.has(Tag::DATE | Tag::LIST_HEADING) {
            continue;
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
            DateExpression::WeekdayRange(first, last) => {
                self.resolve_weekday_range(first, last, position)
            }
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
                    .count_extra_days(date.start.weekday())
                    .and_then(|day_count| add_days(date.start, day_count)),
                ..date
            };
            return Some(if position.is_approximate() && date.doubt.is_none() {
                date.with_doubt(ReviewReason::ToBeConfirmed, None)
            } else {
                date
            });
        };
        let end = year::find_day_after(last, date.start);
        let length = end.map_or(0, |end| (end - date.start).num_days());
        // "Children born between 1 April and 31 August" gives an age.
        if length > MIN_AGE_RANGE_DAYS && position.words.before(position.index, 1).is("between") {
            return None;
        }
        let end = end.filter(|_| (1..=MAX_RANGE_DAYS).contains(&length));
        let range = ResolvedDate { end, ..date };
        Some(match end {
            Some(end) if last.weekday.is_some_and(|weekday| weekday != end.weekday()) => {
                range.with_doubt(ReviewReason::WeekdayMismatch, date.alternative)
            }
            Some(_) => range,
            None => range.with_doubt(ReviewReason::AmbiguousDate, None),
        })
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
