//! Resolves date expressions to days, from the day of receipt and the dates around them.

mod arithmetic;
mod duration;
mod letter_date;
mod position;
mod tense;
mod weekday;
mod year;

use chrono::{Datelike, NaiveDate, Weekday};
use serde::{Deserialize, Serialize};

use self::arithmetic::{
    add_days, find_day_of_month, find_monday, find_month_end, find_weekday_from,
    find_weekday_of_month,
};
use self::letter_date::find_letter_dates;
use self::position::Position;
use crate::ReviewReason;
use crate::entity::{DateExpression, DayReference};
use crate::segment::{Role, Sentence};
use crate::token::{Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

pub use arithmetic::is_weekend;
pub use duration::find_stated_duration;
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
    /// The paragraph of `previous`.
    previous_paragraph: usize,
    /// The first future calendar date of the text.
    first_future: Option<NaiveDate>,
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
        context.record_week_heading(sentence, words);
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
                _ if let Some(id) = token.as_date_index() => {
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
                        context.record_date(date, &position);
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
            previous_paragraph: 0,
            first_future: None,
            anchor: None,
            week_start: None,
        }
    }

    /// Sets `week_start` where `sentence` introduces a list with "this week" or "next week".
    fn record_week_heading(&mut self, sentence: &Sentence, words: &[Token]) {
        let is_prompt =
            || words.len() <= 8 && words.before(words.len(), 1).is_any_symbol(&[':', '?']);
        if (sentence.role == Role::Heading || is_prompt())
            && let Some(week) = words
                .iter()
                .find(|token| token.is_any(&["this week", "next week"]))
        {
            let is_coming_week =
                week.has(Tag::NEXT_WEEK) || self.today.weekday().number_from_monday() > 5;
            self.week_start = find_monday(self.today)
                .and_then(|monday| add_days(monday, if is_coming_week { 7 } else { 0 }));
        }
    }

    fn record_date(&mut self, date: ResolvedDate, position: &Position) {
        if matches!(date.basis, Basis::Anchored | Basis::Weekly { .. }) {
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
                self.previous_paragraph = position.sentence.paragraph;
            }
            if date.start > self.today {
                self.first_future.get_or_insert(date.start);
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
        let to_anchored = |day| ResolvedDate::new(day, Basis::Anchored);
        let to_calendar = |day| ResolvedDate::new(day, Basis::Calendar);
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
            DateExpression::FromAnchor(day_count) => self.resolve_offset(day_count, position),
            DateExpression::FromWriting(day_count) => {
                add_days(self.written_on, day_count).map(to_anchored)
            }
            DateExpression::Repeated => self.previous.map(to_anchored),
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
            DateExpression::MonthEnd(Some(month)) => {
                find_month_end(self.written_on, month).map(to_calendar)
            }
            DateExpression::DayOfMonth { day, months_ahead } => {
                find_day_of_month(self.written_on, months_ahead, day).map(to_calendar)
            }
            DateExpression::WeekdayOfMonth {
                weekday,
                ordinal,
                month,
            } => find_weekday_of_month(self.today, weekday, ordinal, month)
                .filter(|_| !is_past_tense(position.words, position.index))
                .map(|day| mark_ambiguous(to_anchored(day))),
            DateExpression::WeekdayRange(first, last) => {
                self.resolve_weekday_range(first, last, position)
            }
        }
    }

    /// Resolves "two days later" or "the day before". A later day counts from a date in its own sentence first.
    fn resolve_offset(&self, day_count: i64, position: &Position) -> Option<ResolvedDate> {
        if position.is_in_apposition() {
            return None;
        }
        let lead = &position.words[..position.index];
        if day_count > 0 && lead.collect_tags().contains(Tag::DATE) {
            let day = add_days(self.previous?, day_count)?;
            return Some(ResolvedDate::new(day, Basis::Anchored));
        }
        let date = self.resolve_anchored(|anchor| add_days(anchor, day_count))?;
        Some(if day_count < 0 {
            mark_ambiguous(date)
        } else {
            date
        })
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
