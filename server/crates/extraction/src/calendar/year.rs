//! Infers the year, and the month, that a calendar date omits.
//!
//! Each candidate day costs its distance from the day of writing, less a credit for each cue in
//! the text that supports it. The cheapest wins. Costs and credits are in days.

use chrono::{Datelike, Months, NaiveDate};

use super::{
    Basis, Context, Position, ResolvedDate, add_days, find_day_of_month, find_weekday_from,
    is_past_tense,
};
use crate::ReviewReason;
use crate::entity::DayReference;
use crate::segment::Role;
use crate::token::TokenSlice;
use crate::vocabulary::Tag;

/// Letters look ahead, so a past day counts as this many times further away.
const PAST_COST_FACTOR: i64 = 3;
/// In the past tense a past day counts as this many times nearer.
const PAST_TENSE_DIVISOR: i64 = 7;
const SECOND_YEAR_COST: i64 = 100;
const WEEKDAY_CREDIT: i64 = 300;
const ACADEMIC_YEAR_CREDIT: i64 = 400;
/// For a day in the year that its sentence names.
const NAMED_YEAR_CREDIT: i64 = 200;
/// For a day that continues a list in date order.
const SEQUENCE_CREDIT: i64 = 250;
const MAX_SEQUENCE_STEP_DAYS: i64 = 200;
/// For a day without a month: one that fits its weekday, and one in the month last named.
const MONTH_WEEKDAY_CREDIT: i64 = 70;
const SAME_MONTH_CREDIT: i64 = 60;
/// A stated year is mistyped when the same day is this near in the coming year.
const MAX_MISTYPED_YEAR_DAYS: i64 = 150;

pub(super) fn resolve_day(
    day: DayReference,
    context: &Context,
    position: &Position,
) -> Option<ResolvedDate> {
    let is_past = || is_past_tense(position.words, position.index);
    let start = match (day.month, day.year) {
        (Some(month), Some(year)) => {
            let stated = NaiveDate::from_ymd_opt(year, month, day.day)?;
            if let Some(intended) =
                correct_year(stated, day, context, position).filter(|_| !is_past())
            {
                return Some(
                    ResolvedDate::new(intended, Basis::Calendar)
                        .with_doubt(ReviewReason::AmbiguousDate, None),
                );
            }
            stated
        }
        (Some(month), None) => infer_year(day, month, context, position)?,
        (None, _)
            if let Some(month) = find_named_month(position)
                && let Some(date) = infer_year(day, month, context, position)
                && day.weekday.is_none_or(|weekday| weekday == date.weekday()) =>
        {
            date
        }
        (None, _) => infer_month(day, context, position)?,
    };
    let date = ResolvedDate::new(start, Basis::Calendar);
    Some(match day.weekday {
        Some(weekday) if weekday != start.weekday() => date.with_doubt(
            ReviewReason::WeekdayMismatch,
            find_weekday_from(add_days(start, -3)?, weekday),
        ),
        _ => date,
    })
}

/// The first day on or after `start` that fits the end of a range.
pub(super) fn find_day_after(day: DayReference, start: NaiveDate) -> Option<NaiveDate> {
    (0..=12)
        .filter_map(|month_count| find_day_of_month(start, month_count, day.day))
        .find(|date| *date >= start && day.month.is_none_or(|month| month == date.month()))
}

/// Returns the coming day for a date that is written with last year's number.
fn correct_year(
    stated: NaiveDate,
    day: DayReference,
    context: &Context,
    position: &Position,
) -> Option<NaiveDate> {
    let intended = stated.with_year(stated.year() + 1)?;
    let is_near = (0..=MAX_MISTYPED_YEAR_DAYS).contains(&(intended - context.today).num_days());
    let looks_ahead =
        position.sentence.has(Tag::MODAL | Tag::BY) || day.weekday == Some(intended.weekday());
    (is_near && looks_ahead && context.written_on > add_days(stated, MAX_MISTYPED_YEAR_DAYS)?)
        .then_some(intended)
}

/// Returns the cost of a date that is `day_count` days after the day of writing.
fn measure_distance(day_count: i64, is_past: bool) -> i64 {
    match day_count {
        day_count if day_count < 0 && is_past => -day_count / PAST_TENSE_DIVISOR,
        day_count if day_count < 0 => -day_count * PAST_COST_FACTOR,
        day_count if day_count > 365 => day_count + SECOND_YEAR_COST,
        day_count => day_count,
    }
}

fn infer_year(
    day: DayReference,
    month: u32,
    context: &Context,
    position: &Position,
) -> Option<NaiveDate> {
    let is_listed = position.sentence.role != Role::Prose
        || position.words.before(position.index, 2).has(Tag::DATE);
    let written_on = context.written_on.num_days_from_ce();
    let count_days = |date: NaiveDate| i64::from(date.num_days_from_ce() - written_on);
    let previous_day_count = context
        .previous
        .filter(|previous| *previous > context.today)
        .map(count_days);
    let named_year = find_named_year(position);
    let rate_candidate = |date: NaiveDate| {
        let academic_year = date.year() - i32::from(month < 8);
        let day_count = count_days(date);
        let continues_list = previous_day_count
            .is_some_and(|previous| (0..=MAX_SEQUENCE_STEP_DAYS).contains(&(day_count - previous)));
        let credits = [
            (day.weekday == Some(date.weekday()), WEEKDAY_CREDIT),
            (
                is_listed && context.academic_year == Some(academic_year),
                ACADEMIC_YEAR_CREDIT,
            ),
            (is_listed && continues_list, SEQUENCE_CREDIT),
            (named_year == Some(date.year()), NAMED_YEAR_CREDIT),
        ];
        (date, day_count, sum_credits(&credits))
    };
    let year = context.written_on.year();
    let candidates = [year - 1, year, year + 1, year + 2]
        .map(|year| NaiveDate::from_ymd_opt(year, month, day.day).map(rate_candidate));
    let find_cheapest = |is_past: bool| {
        let cheapest = candidates
            .iter()
            .flatten()
            .min_by_key(|(_, day_count, credit)| measure_distance(*day_count, is_past) - credit);
        cheapest.map(|(date, _, _)| *date)
    };
    // The past tense lowers only the cost of past days, so a coming day that wins with it wins in any tense.
    find_cheapest(true)
        .filter(|date| *date >= context.written_on || is_past_tense(position.words, position.index))
        .or_else(|| find_cheapest(false))
}

/// Returns the first day of the month last named. In a new paragraph of prose that month holds
/// only if it is also the letter's first, or if `day` repeats the last date.
fn find_current_month(
    day: DayReference,
    context: &Context,
    position: &Position,
) -> Option<NaiveDate> {
    let previous = context
        .previous
        .filter(|previous| *previous > context.today)?;
    let sentence = position.sentence;
    let is_continued = sentence.role != Role::Prose
        || sentence.paragraph == context.previous_paragraph
        || previous.day() == day.day
        || context
            .first_future
            .is_some_and(|first| first.month() == previous.month());
    previous.with_day(1).filter(|_| is_continued)
}

fn infer_month(day: DayReference, context: &Context, position: &Position) -> Option<NaiveDate> {
    let is_past = is_past_tense(position.words, position.index);
    let is_deadline = position.words.before(position.index, 2).has(Tag::BY);
    let this_month = context.written_on.with_day(1)?;
    let named_month = find_current_month(day, context, position);
    let months = [
        this_month.checked_sub_months(Months::new(1)),
        Some(this_month),
        this_month.checked_add_months(Months::new(1)),
        this_month.checked_add_months(Months::new(2)),
        named_month,
        named_month.and_then(|month| month.checked_add_months(Months::new(1))),
    ];
    let compute_cost = |date: &NaiveDate| {
        let distance = measure_distance((*date - context.written_on).num_days(), is_past);
        let is_in_named_month = date.with_day(1) == named_month
            && *date >= context.today
            && !(is_deadline && Some(*date) > context.previous);
        let credits = [
            (day.weekday == Some(date.weekday()), MONTH_WEEKDAY_CREDIT),
            (
                is_in_named_month && !is_past,
                distance.max(SAME_MONTH_CREDIT),
            ),
        ];
        distance - sum_credits(&credits)
    };
    months
        .into_iter()
        .flatten()
        .filter_map(|month| month.with_day(day.day))
        .min_by_key(compute_cost)
}

fn sum_credits(credits: &[(bool, i64)]) -> i64 {
    credits
        .iter()
        .filter(|(applies, _)| *applies)
        .map(|(_, credit)| credit)
        .sum()
}

/// Returns the year of "the 2027 ski trip leaves on 27 March".
fn find_named_year(position: &Position) -> Option<i32> {
    position.words[..position.index]
        .iter()
        .rev()
        .find_map(|token| token.as_number().filter(|number| number.digit_count == 4))
        .and_then(|number| i32::try_from(number.value).ok())
}

/// Returns the month of "February half term is the 15th to the 19th".
fn find_named_month(position: &Position) -> Option<u32> {
    let mut lead = position.words[..position.index]
        .iter()
        .rev()
        .take_while(|token| !token.has(Tag::DATE));
    lead.find(|token| token.has(Tag::MONTH) && token.is_capitalised() && !token.has(Tag::MODAL))
        .map(|token| token.term.value.into())
}
