//! Parses calendar dates, with their ranges and lists, as written. `calendar` fills in what they omit.

mod day;
mod heading;
mod list;

use std::ops::Range;

use chrono::Weekday;
use smallvec::{SmallVec, smallvec};

use self::list::{ends_phrase, parse_elements, share_months};
use super::relative_date::parse_relative_date;
use super::time::is_time_start;
use super::weekday::{WeekdayQualifier, parse_weekday};
use crate::token::{Gap, Token, TokenSlice};
use crate::vocabulary::Tag;

pub use day::parse_numeric_date;
pub use heading::{parse_academic_year, parse_month_heading};

/// The words that start a date whatever follows them.
pub const FIRST_WORD: Tag = Tag::WEEKDAY
    .union(Tag::MONTH)
    .union(Tag::WEEK_START)
    .union(Tag::RELATIVE_DAY)
    .union(Tag::ANCHORED_DAY)
    .union(Tag::SAME_DATE)
    .union(Tag::SAME_DAY)
    .union(Tag::WEEK_END)
    .union(Tag::MONTH_END)
    .union(Tag::CARDINAL)
    .union(Tag::ORDINAL)
    .union(Tag::RECURRING)
    .union(Tag::NAMED_DAY);
const MAX_ROW_TOKEN_COUNT: usize = 8;
const MAX_REMARK_TOKEN_COUNT: usize = 14;

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq)]
pub struct DayReference {
    pub weekday: Option<Weekday>,
    pub day: u32,
    pub month: Option<u32>,
    pub year: Option<i32>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum DateExpression {
    Calendar {
        first: DayReference,
        last: Option<DayReference>,
    },
    /// "Week beginning 3 March".
    Week(DayReference),
    Weekday(Weekday, WeekdayQualifier),
    /// A number of days after the day of receipt.
    FromToday(i64),
    /// "Within two weeks of this letter".
    FromWriting(i64),
    /// A number of days after the date that the text last gave.
    FromAnchor(i64),
    /// The date that the text last gave, even a deadline: "by the same date".
    Repeated,
    /// The Friday of the week that is a number of days from now.
    WeekEnd(i64),
    /// The last day of the given month, or else of this one.
    MonthEnd(Option<u32>),
    /// "The 28th of this month", "the 3rd of next month".
    DayOfMonth {
        day: u32,
        months_ahead: u32,
    },
    /// "The first Monday in April". An `ordinal` of `None` is the last.
    WeekdayOfMonth {
        weekday: Weekday,
        ordinal: Option<u8>,
        month: u32,
    },
    /// "Monday to Friday", which names dates only beside "this week" or "next week".
    WeekdayRange(Weekday, Weekday),
}

/// One day of a range or list, with the tokens that state it.
struct Element {
    day: DayReference,
    tokens: Range<usize>,
    is_ordinal: bool,
    /// The month precedes the number: "October 12".
    is_month_first: bool,
    ends_range: bool,
}

type Elements = SmallVec<[Element; 2]>;
type Dates = SmallVec<[(DateExpression, Range<usize>); 1]>;

/// Parses the date, or the list of dates, that starts at `start`.
pub fn parse_dates(tokens: &[Token], start: usize, heading_month: Option<u32>) -> Option<Dates> {
    let token = &tokens[start];
    let is_first_word = token.has(FIRST_WORD) || token.as_number().is_some();
    if !(is_first_word
        || is_label_in_sentence(tokens, start)
        || token.has(Tag::DETERMINER | Tag::PREPOSITION | Tag::ADVERB | Tag::ADJECTIVE)
        || token.is("end"))
    {
        return None;
    }
    let mut dates = parse_weekday_pair(tokens, start)
        .or_else(|| {
            parse_calendar_dates(
                tokens,
                skip_date_prefix(tokens, start),
                heading_month,
                token.has(Tag::WEEK_START),
            )
        })
        .or_else(|| {
            parse_relative_date(tokens, start)
                .map(|(expression, end)| smallvec![(expression, start..end)])
        })?;
    dates[0].1.start = start;
    Some(dates)
}

/// Whether the "Date:" at `index` labels a form's blank inside a sentence: "return it by Date: 3 May".
fn is_label_in_sentence(tokens: &[Token], index: usize) -> bool {
    let previous = tokens.before(index, 1);
    tokens[index].has(Tag::DATE_FIELD)
        && tokens[index].starts_line()
        && tokens.at(index + 1).is_symbol(':')
        && (previous.has(Tag::BY) || previous.is("on"))
}

/// Skips the words of "tomorrow, Friday 3rd", "this Friday 3rd" and "w/c 3 March" that precede the date.
fn skip_date_prefix(tokens: &[Token], start: usize) -> usize {
    let token = &tokens[start];
    let mut index = start;
    if token.has(Tag::RELATIVE_DAY | Tag::WEEK_START) || is_label_in_sentence(tokens, start) {
        index += 1 + usize::from(
            tokens
                .at(start + 1)
                .is_any_symbol(&[',', '(', ':', '-', '.']),
        );
    } else if token.is_any(&["this", "next", "last"]) && tokens.at(start + 1).has(Tag::WEEKDAY) {
        index += 1;
    }
    index += usize::from(tokens.at(index).is("the"));
    if index > start && tokens.at(index).gap == Gap::Paragraph {
        start
    } else {
        index
    }
}

fn parse_calendar_dates(
    tokens: &[Token],
    start: usize,
    heading_month: Option<u32>,
    is_week: bool,
) -> Option<Dates> {
    let mut elements = parse_elements(tokens, start, heading_month)?;
    share_months(&mut elements);
    let first = &elements[0];
    if first.day.month.is_none() {
        let row_start = start.saturating_sub(is_week.into());
        let is_under_heading = heading_month.is_some()
            && (is_row_start(tokens, row_start) || is_row_end(tokens, &elements))
            && !is_empty_cell(tokens, start);
        if !(first.day.weekday.is_some()
            || is_under_heading
            || is_week
            || is_ordinal_range(tokens, &elements)
            || is_lone_ordinal(tokens, first))
        {
            return None;
        }
        for element in elements.iter_mut().filter(|_| is_under_heading) {
            element.day.month = heading_month;
        }
    }
    Some(join_elements(elements, is_week))
}

/// Parses two weekdays that precede their numbers: "Tuesday to Thursday (10th-12th)", "Mon and Tue 3 and 4 May".
fn parse_weekday_pair(tokens: &[Token], start: usize) -> Option<Dates> {
    let joint = tokens.at(start + 1);
    let weekdays = [
        parse_weekday(&tokens[start])?,
        parse_weekday(tokens.at(start + 2))?,
    ];
    if !(joint.has(Tag::RANGE) || joint.is_and() || joint.is_any_symbol(&['-', '/']))
        || tokens[start].is_plural
    {
        return None;
    }
    let is_bracketed = tokens.at(start + 3).is_symbol('(');
    let index = start + 3 + usize::from(is_bracketed || tokens.at(start + 3).is_symbol(','));
    let mut elements = parse_elements(tokens, index, None)
        .filter(|elements| elements.len() == 2 && !tokens[index].starts_line())?;
    share_months(&mut elements);
    for (element, weekday) in elements.iter_mut().zip(weekdays) {
        if element.day.weekday.replace(weekday).is_some() {
            return None;
        }
    }
    let end = &mut elements[1].tokens.end;
    *end += usize::from(is_bracketed && tokens.at(*end).is_symbol(')'));
    Some(join_elements(elements, false))
}

/// Joins each element that ends a range to the one before it.
fn join_elements(elements: Elements, is_week: bool) -> Dates {
    let mut dates = Dates::new();
    for Element {
        day,
        tokens,
        ends_range,
        ..
    } in elements
    {
        match dates.last_mut() {
            Some((
                DateExpression::Calendar {
                    last: last @ None, ..
                },
                range,
            )) if ends_range => {
                *last = Some(day);
                range.end = tokens.end;
            }
            Some((week, range)) if ends_range && let DateExpression::Week(first) = *week => {
                *week = DateExpression::Calendar {
                    first,
                    last: Some(day),
                };
                range.end = tokens.end;
            }
            _ if is_week => dates.push((DateExpression::Week(day), tokens)),
            _ => dates.push((
                DateExpression::Calendar {
                    first: day,
                    last: None,
                },
                tokens,
            )),
        }
    }
    dates
}

fn is_row_start(tokens: &[Token], index: usize) -> bool {
    let previous = tokens.before(index, 1);
    let is_list_marker =
        tokens.at(index + 1).is_any_symbol(&[')', '.', '%']) && tokens.at(index + 1).is_attached();
    let follows_month = previous.is_symbol(':') && tokens.before(index, 2).has(Tag::MONTH);
    let follows_separator = previous.is_punctuation()
        && (previous.starts_line() || previous.is_any_symbol(&[';', '|']));
    !is_list_marker && (tokens[index].starts_line() || follows_month || follows_separator)
}

/// Whether the number at `index` is a day of a calendar grid with no entry: a blank line and the
/// next day or month follow it.
fn is_empty_cell(tokens: &[Token], index: usize) -> bool {
    let next = tokens.at(index + 1);
    let is_next_day = next.as_count().is_some() && tokens.at(index + 2).starts_line();
    next.gap == Gap::Paragraph && (is_next_day || parse_month_heading(tokens, index + 1).is_some())
}

/// Whether `elements` are the last cell of a row: "Disco - Monday 3rd".
fn is_row_end(tokens: &[Token], elements: &[Element]) -> bool {
    let (first, last) = (&elements[0], &elements[elements.len() - 1]);
    let starts_cell = tokens
        .before(first.tokens.start, 1)
        .is_any_symbol(&['-', ':', '|'])
        || tokens[first.tokens.start].gap == Gap::Wide;
    starts_cell && first.day.weekday.is_some() && tokens.at(last.tokens.end).starts_line()
}

/// Gives a day without a month that of the date `later`, where only the tokens `between` part them:
/// "Tuesday 6th (3-6pm) and Thursday 8th January".
pub fn share_later_month(earlier: &mut DateExpression, between: &[Token], later: DateExpression) {
    let joint = between.before(between.len(), 1);
    if let DateExpression::Calendar {
        first: day,
        last: None,
    } = earlier
        && let DateExpression::Calendar {
            first: later_day, ..
        } = later
        && day.month.is_none()
        && day.day < later_day.day
        && between.len() <= MAX_REMARK_TOKEN_COUNT
        && (joint.is_and() || joint.has(Tag::RANGE))
        && (between[0].is_symbol('(') || between[0].is("at"))
    {
        (day.month, day.year) = (later_day.month, later_day.year);
    }
}

/// Whether `elements` are days such as "15th to 19th", and not the ranks of "1st to 3rd place".
fn is_ordinal_range(tokens: &[Token], elements: &[Element]) -> bool {
    matches!(elements, [first, last] if first.is_ordinal
        && last.is_ordinal
        && last.ends_range
        && ends_phrase(tokens.at(last.tokens.end)))
}

/// Whether `element` is a day such as "on the 12th", and not a rank such as "came 2nd".
fn is_lone_ordinal(tokens: &[Token], element: &Element) -> bool {
    let (previous, next) = (
        tokens.before(element.tokens.start, 1),
        tokens.at(element.tokens.end),
    );
    let earlier = tokens.before(element.tokens.start, 2);
    let is_gloss = previous.is_symbol('(')
        && next.is_symbol(')')
        && (earlier.has(Tag::PERIOD | Tag::DAY_PART | Tag::NEXT_WEEK)
            || earlier.is_any(&["later", "this month", "next month"]));
    // "25th - Bank holiday", under a row that names the month.
    let continues_list = tokens[element.tokens.start].starts_line()
        && next.is_any_symbol(&['-', ':'])
        && tokens[..element.tokens.start]
            .iter()
            .rev()
            .take(MAX_ROW_TOKEN_COUNT)
            .any(|token| token.has(Tag::MONTH));
    let is_cued = previous.is_any(&["the", "on", "until", "till"])
        || previous.has(Tag::BY | Tag::DUE | Tag::CLOSURE)
        || (next.is("at") && is_time_start(tokens, element.tokens.end + 1))
        || (previous.is_and() && earlier.has(Tag::MERIDIEM) && next.is("at"))
        || is_gloss
        || continues_list;
    element.is_ordinal && is_cued && ends_phrase(next) && !next.is("of")
}
