//! Parses times of day and their ranges: "3.15pm", "15:10 - 16:10", "6-7.15pm", "12 noon".

use std::ops::Range;

use chrono::NaiveTime;

use super::{Parsed, is_move_verb};
use crate::token::{BULLET, Gap, Number, Token, TokenSlice};
use crate::vocabulary::Tag;

/// Without am or pm, a school means the afternoon by any hour up to this one.
const LAST_AFTERNOON_HOUR: u32 = 6;
const FIRST_MORNING_HOUR: u32 = 9;
const LAST_HOUR: u32 = 23;
const MAX_ROW_TOKEN_COUNT: usize = 24;
/// Four digits outside this range are a year or a telephone number.
const COMPACT_TIMES: Range<u32> = 400..1900;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Time {
    pub start: NaiveTime,
    pub end: Option<NaiveTime>,
    /// The text gives neither am nor pm, nor a 24-hour time.
    pub is_half_day_assumed: bool,
}

#[derive(Clone, Copy)]
struct Clock {
    hour: u32,
    minute: Option<u32>,
    /// The hours to add to a 12-hour time: 0 or 12.
    meridiem: Option<u32>,
    /// It has a colon or a unit, so it cannot be a plain number.
    is_marked: bool,
}

impl Clock {
    fn convert(self, meridiem: Option<u32>) -> Option<NaiveTime> {
        let hour = match self.meridiem.or(meridiem) {
            _ if self.hour > 12 => self.hour,
            Some(offset) => self.hour % 12 + offset,
            None if (1..=LAST_AFTERNOON_HOUR).contains(&self.hour) => self.hour + 12,
            None => self.hour,
        };
        NaiveTime::from_hms_opt(hour, self.minute.unwrap_or(0), 0)
    }

    fn is_plausible(self) -> bool {
        self.is_marked || self.minute.is_some_and(|minute| minute % 5 == 0)
    }
}

/// Whether the number at `index` is the hour of a time, whatever stands before it.
pub fn is_time_start(tokens: &[Token], index: usize) -> bool {
    let token = tokens.at(index);
    let is_ordinal = token.as_number().is_some_and(|number| number.is_ordinal);
    !is_ordinal
        && parse_clock(tokens, index).is_some_and(|(clock, end)| {
            let is_tight_range = tokens.at(end).is_symbol('-') && tokens.at(end).is_attached();
            clock.is_marked
                || clock.minute.is_some()
                || (is_tight_range
                    && parse_clock(tokens, end + 1).is_some_and(|(last, _)| last.is_plausible()))
        })
}

pub fn parse_time(tokens: &[Token], start: usize, previous: &Token) -> Parsed<Time> {
    let (first, first_end) = parse_clock(tokens, start)?;
    let continues_number = tokens[start].is_attached()
        && previous.is_any_symbol(&['.', '/'])
        && tokens.before(start, 2).as_number().is_some();
    if continues_number {
        return None;
    }
    let earlier = tokens.before(start, 2);
    if let Some(range) = parse_range(tokens, first, first_end, previous, earlier) {
        return Some(range);
    }
    let next = tokens.at(first_end);
    let is_hour_cue = previous.is("at")
        || previous.is_symbol('@')
        || previous.is("from") && (is_date_end(earlier) || earlier.is_symbol(','))
        || previous.has(Tag::BY) && !next.has(Tag::RANGE);
    let is_bare_hour = is_hour_cue && (1..=12).contains(&first.hour) && ends_hour(next);
    let is_cued = first.minute.is_some() && previous.has(Tag::TIME_CUE | Tag::DATE);
    let is_measure = !first.is_marked
        && (next.is_any(&["hour", "mile", "km", "each"]) && !is_cued
            || previous.is_any(&["room", "cost", "pay"]));
    if is_measure || next.is_symbol('%') || !(first.is_plausible() || is_cued || is_bare_hour) {
        return None;
    }
    let is_half_day_assumed = first.meridiem.is_none() && first.hour <= 12;
    Some((
        Time {
            start: first.convert(None)?,
            end: None,
            is_half_day_assumed,
        },
        first_end,
    ))
}

/// Parses the rest of a range whose `first` time ends at `first_end`. `earlier` and `previous` precede it.
fn parse_range(
    tokens: &[Token],
    first: Clock,
    first_end: usize,
    previous: &Token,
    earlier: &Token,
) -> Parsed<Time> {
    let joint = tokens.at(first_end);
    let is_joined = (joint.is_symbol('-') && !joint.starts_line())
        || joint.has(Tag::RANGE)
        || (joint.is_and() && previous.is("between"));
    let is_move = previous.is("from") && is_move_verb(earlier);
    if !is_joined || is_move {
        return None;
    }
    let (last, end) = parse_clock(tokens, first_end + 1)?;
    let is_hour_end = || !tokens.at(end).is_word() || ends_hour(tokens.at(end));
    let is_hours_cell = || {
        let starts_cell = previous.is_symbol(',') || tokens[first_end - 1].gap == Gap::Wide;
        starts_cell && is_around_noon(first, last)
    };
    let is_range = last.is_plausible()
        || ((first.is_plausible()
            || is_bare_range(first, last, previous, earlier)
            || is_hours_cell())
            && is_hour_end());
    if !is_range {
        return None;
    }
    Some((convert_range(first, last)?, end))
}

fn is_date_end(token: &Token) -> bool {
    token.has(Tag::MONTH | Tag::WEEKDAY)
        || token.as_number().is_some_and(|number| number.is_ordinal)
}

/// Whether the number before `next` counts nothing, so that it can be an hour: "at 6 in the hall".
fn ends_hour(next: &Token) -> bool {
    let is_link = next.has(Tag::FUNCTION_WORD) && !next.is_any(&["of", "to", "or", "per", "a"]);
    is_link
        || next.is_any_symbol(&['.', ',', '!', '?', ')', BULLET])
        || next.starts_line()
        || next.is("instead of")
        || next.has(Tag::SAME_DAY | Tag::RELATIVE_DAY | Tag::WEEKDAY)
}

/// Whether the four digits at `index` are a 24-hour time: "0730", "at 1430", "1000-1050", "3 May, 1400".
fn is_compact_time(tokens: &[Token], index: usize) -> bool {
    let read_digits = |token: &Token| {
        token.as_number().filter(|number| {
            number.digit_count == 4
                && COMPACT_TIMES.contains(&number.value)
                && number.value % 5 == 0
        })
    };
    let Some(number) = read_digits(&tokens[index]) else {
        return false;
    };
    let (previous, next) = (tokens.before(index, 1), tokens.at(index + 1));
    let is_in_range = next.is_symbol('-') && read_digits(tokens.at(index + 2)).is_some()
        || previous.is_symbol('-') && read_digits(tokens.before(index, 2)).is_some();
    let is_cued = previous.is_any(&["at", "by", "from", "to", "until"])
        || previous.has(Tag::TIME_CUE) && number.value < 1000
        || previous.is_symbol(',') && tokens.before(index, 2).has(Tag::MONTH)
        || opens_timetable_row(tokens, index);
    (is_cued || is_in_range) && next.as_number().is_none()
}

/// Whether the four digits at `index` open a row, and a leading zero, a date directly above or four
/// digits that open the row above show that they are no count.
fn opens_timetable_row(tokens: &[Token], index: usize) -> bool {
    let (token, next) = (&tokens[index], tokens.at(index + 1));
    if !token.starts_line() || !next.is_capitalised() || next.starts_line() {
        return false;
    }
    let mut row_above = tokens[..index].iter().rev().take(MAX_ROW_TOKEN_COUNT);
    let follows_timed_row = row_above
        .find(|token| token.starts_line())
        .and_then(Token::as_number)
        .is_some_and(|number| number.digit_count == 4);
    token.as_number().is_some_and(|number| number.value < 1000)
        || is_date_end(tokens.before(index, 1))
        || follows_timed_row
}

/// Whether two plain numbers are hours: "Friday, 6-7", "the fair 11-2", "the party is from 6 to 7".
fn is_bare_range(first: Clock, last: Clock, previous: &Token, earlier: &Token) -> bool {
    let follows_date = previous.has(Tag::DATE)
        || ((previous.is_symbol(',') || previous.is_any(&["from", "between"]))
            && is_date_end(earlier));
    let spans_noon = is_around_noon(first, last)
        && (previous.has(Tag::EVENT) || previous.is_symbol('(') && is_date_end(earlier));
    let is_scheduled =
        previous.is("from") && earlier.has(Tag::AUXILIARY | Tag::SCHEDULE | Tag::EVENT);
    first.hour.max(last.hour) <= 12 && (follows_date || spans_noon || is_scheduled)
}

/// Whether the hours from `first` to `last` reach noon, as a range of ages or years rarely does: "10-2".
fn is_around_noon(first: Clock, last: Clock) -> bool {
    (FIRST_MORNING_HOUR..=12).contains(&first.hour) && (last.hour < first.hour || last.hour == 12)
}

fn convert_range(first: Clock, last: Clock) -> Option<Time> {
    // "6-7.15pm" shares the end's half of the day, and "11-2pm" cannot.
    let shared = last
        .meridiem
        .and_then(|meridiem| first.convert(Some(meridiem)));
    let start = shared
        .filter(|start| Some(*start) < last.convert(None))
        .or(first.convert(None))?;
    let end = [None, Some(12)]
        .into_iter()
        .filter_map(|meridiem| last.convert(meridiem))
        .find(|end| *end > start);
    let is_half_day_assumed = first.meridiem.or(last.meridiem).is_none() && first.hour <= 12;
    Some(Time {
        start,
        end,
        is_half_day_assumed,
    })
}

fn parse_clock(tokens: &[Token], start: usize) -> Parsed<Clock> {
    let token = tokens.at(start);
    if token.has(Tag::NAMED_TIME) {
        return Some((convert_named_time(token), start + 1));
    }
    if let Some(spoken) = parse_spoken_clock(tokens, start) {
        return Some(spoken);
    }
    let number = token.as_number().filter(|number| !number.is_ordinal)?;
    let (mut clock, mut index) = parse_digits(tokens, start, number)?;
    // A leading zero, as in "07.30", marks the morning.
    if number.digit_count % 2 == 0 && clock.hour < 10 && clock.minute.is_some() {
        clock.meridiem = Some(0);
    }
    let unit = tokens.at(index);
    // "Mon 17 AM" is a day and a session.
    if unit.has(Tag::MERIDIEM) && !unit.is_attached() && clock.hour > 12 && clock.minute.is_none() {
        return None;
    }
    if unit.gap <= Gap::Line && unit.has(Tag::MERIDIEM | Tag::CLOCK_UNIT | Tag::NAMED_TIME) {
        if unit.has(Tag::NAMED_TIME) {
            return (clock.hour == 12).then(|| (convert_named_time(unit), index + 1));
        }
        clock.meridiem = unit
            .has(Tag::MERIDIEM)
            .then_some(unit.term.value.into())
            .or(clock.meridiem);
        clock.is_marked = true;
        index += 1;
    }
    if let Some(meridiem) = parse_day_part(tokens, index).filter(|_| {
        clock.minute.is_some() || clock.is_marked || tokens.before(start, 1).has(Tag::TIME_CUE)
    }) {
        (clock.meridiem, clock.is_marked) = (clock.meridiem.or(Some(meridiem)), true);
    }
    (clock.hour < 24 && clock.minute.unwrap_or(0) < 60).then_some((clock, index))
}

/// Parses the hour and the minute that start with `number`, the token at `start`.
fn parse_digits(tokens: &[Token], start: usize, number: Number) -> Parsed<Clock> {
    let next = tokens.at(start + 1);
    let (hour, minute, is_marked, token_count) = if number.digit_count > 2 {
        // "330pm" and "0900hrs" have no separator.
        let is_short = number.digit_count == 3
            && matches!(number.value % 100, 15 | 30 | 45)
            && tokens.before(start, 1).is("at")
            && ends_hour(next);
        let is_cued = is_short || is_compact_time(tokens, start);
        if !is_cued && !next.has(Tag::MERIDIEM | Tag::CLOCK_UNIT) {
            return None;
        }
        (number.value / 100, Some(number.value % 100), is_cued, 1)
    } else if let Some(minute) = parse_separated_minute(tokens, start + 1) {
        (number.value, Some(minute), !next.is_symbol('.'), 3)
    } else if number.value <= 12
        && let Some(minute) = parse_spaced_minute(tokens, start + 1)
    {
        (number.value, Some(minute), false, 2)
    } else {
        (number.value, None, false, 1)
    };
    Some((
        Clock {
            hour,
            minute,
            meridiem: None,
            is_marked,
        },
        start + token_count,
    ))
}

/// Parses the ".15" of "3.15", or of a mistyped "3;15pm", "3. 15pm" or "at 3-45", whose separator is at `index`.
fn parse_separated_minute(tokens: &[Token], index: usize) -> Option<u32> {
    let minute = tokens.at(index + 1).as_number()?;
    let separator = &tokens[index];
    let has_meridiem = tokens.at(index + 2).has(Tag::MERIDIEM);
    let is_mistyped =
        (separator.is_symbol(';') || separator.is_symbol(',') && minute.value > 12) && has_meridiem;
    let is_dash =
        separator.is_symbol('-') && minute.value > LAST_HOUR && tokens.before(index, 2).is("at");
    let is_separator =
        separator.is_any_symbol(&['.', ':']) || separator.is("h") || is_mistyped || is_dash;
    // No hour above 12 takes am or pm.
    let is_joined = (separator.is_attached() && tokens[index + 1].is_attached())
        || (minute.value > 12 && has_meridiem && !tokens[index + 1].starts_line());
    (minute.digit_count == 2 && is_separator && is_joined).then_some(minute.value)
}

/// Parses the "15" at `index` of "at 2 15pm", which has lost its separator.
fn parse_spaced_minute(tokens: &[Token], index: usize) -> Option<u32> {
    let minute = tokens.at(index).as_number()?.value;
    let is_in_time =
        tokens.before(index, 2).has(Tag::TIME_CUE) && tokens.at(index + 1).has(Tag::MERIDIEM);
    ((13..60).contains(&minute) && tokens[index].gap == Gap::Space && is_in_time).then_some(minute)
}

/// Parses "in the morning" and "in the evening". Returns the hours to add to a 12-hour time.
fn parse_day_part(tokens: &[Token], start: usize) -> Option<u32> {
    let part = tokens.at(start + 2);
    let is_day_part = tokens.at(start).is("in")
        && tokens.at(start + 1).is("the")
        && part.is_any(&["morning", "afternoon", "evening"]);
    is_day_part.then_some(if part.is("morning") { 0 } else { 12 })
}

/// Midnight is the last minute of the stated day, as a deadline means it.
fn convert_named_time(token: &Token) -> Clock {
    let (hour, minute) = if token.term.value == 12 {
        (12, 0)
    } else {
        (23, 59)
    };
    Clock {
        hour,
        minute: Some(minute),
        meridiem: Some(12),
        is_marked: true,
    }
}

/// Parses "half past two", "quarter to 4", "ten o'clock" and "at ten".
fn parse_spoken_clock(tokens: &[Token], start: usize) -> Parsed<Clock> {
    let token = tokens.at(start);
    if !token.has(Tag::CLOCK_FRACTION | Tag::CARDINAL) {
        return None;
    }
    let has_fraction = token.has(Tag::CLOCK_FRACTION);
    if token.has(Tag::HOMOGRAPH) && !tokens.before(start, 1).has(Tag::TIME_CUE) {
        return None;
    }
    let index = start + usize::from(has_fraction);
    let hour = tokens
        .at(index)
        .as_count()
        .filter(|hour| (1..=12).contains(hour))?;
    let unit = tokens.at(index + 1);
    let has_unit = unit.has(Tag::CLOCK_UNIT) || unit.is("pm");
    let minute = if has_fraction {
        token.term.value.into()
    } else {
        0
    };
    let hour = if minute > 30 {
        (hour + 10) % 12 + 1
    } else {
        hour
    };
    let clock = Clock {
        hour,
        minute: Some(minute),
        meridiem: unit
            .is("pm")
            .then_some(12)
            .or(parse_day_part(tokens, index + 1 + usize::from(has_unit))),
        is_marked: true,
    };
    let ends_phrase = tokens.before(start, 1).is("at")
        && (unit.is_any_symbol(&['.', ',']) || parse_day_part(tokens, index + 1).is_some());
    (has_fraction || has_unit || ends_phrase).then_some((clock, index + 1 + usize::from(has_unit)))
}
