//! Tells what part each date of a sentence plays.

use std::ops::Range;

use bookbag_extraction::DateRange;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{find_reason, keep_end, keep_start, list_surroundings};
use crate::language::{Cue, Cues, Terms, find_dates_except_names};

/// In bytes: "There will be no football club on" ends within it.
const MAX_ABSENCE_LENGTH: usize = 40;
const TERM_DATE_CUES: [Cue; 5] = [
    Cue::TermEnd,
    Cue::TermStart,
    Cue::HalfTerm,
    Cue::Closure,
    Cue::Holiday,
];

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum DateRole {
    Event,
    Deadline,
    /// The date that an event or deadline had before it was moved or cancelled.
    Former,
    TermEnd,
    TermStart,
    HalfTerm,
    Holiday,
    Closure,
}

#[derive(Debug, Clone)]
pub struct DateMention {
    pub dates: DateRange,
    pub role: DateRole,
    /// Whether the sentence gives it in place of another date.
    pub is_replacement: bool,
    /// Whether it is written without a day number ("tomorrow", "on Friday").
    pub is_relative: bool,
    /// The children of the plan items on this date, where a sentence has a date for each group.
    pub child_ids: Option<Vec<Uuid>>,
    pub offset: usize,
    pub end_offset: usize,
}

impl DateMention {
    /// A date that its sentence does not spell out.
    pub fn new(dates: DateRange, role: DateRole) -> Self {
        Self {
            dates,
            role,
            is_replacement: false,
            is_relative: false,
            child_ids: None,
            offset: 0,
            end_offset: 0,
        }
    }

    /// Whether something happens on it, as opposed to being due or called off.
    pub fn is_occurrence(&self) -> bool {
        !matches!(self.role, DateRole::Deadline | DateRole::Former)
    }

    pub fn is_term_date(&self) -> bool {
        self.is_occurrence() && self.role != DateRole::Event
    }

    pub fn last_day(&self) -> NaiveDate {
        self.dates.end.unwrap_or(self.dates.start)
    }
}

pub fn read_dates(
    text: &str,
    cues: &Cues,
    reference_date: NaiveDate,
    household_stems: &Terms,
) -> Vec<DateMention> {
    let is_relative = |span: &Range<usize>| {
        !text[span.clone()].contains(|character: char| character.is_ascii_digit())
    };
    let refers_back = |span: &Range<usize>| {
        ["the ", " a "]
            .iter()
            .any(|article| text[..span.start].ends_with(article))
            || text[span.clone()]
                .split(' ')
                .any(|word| matches!(word, "the" | "that" | "a"))
    };
    let mut found = find_dates_except_names(text, reference_date, household_stems);
    // "Every Friday", "on a Friday" and "on the Friday" are not the Friday after the letter.
    found.retain(|date| {
        !is_relative(&date.span) || !(cues.has(Cue::Weekly) || refers_back(&date.span))
    });

    let surroundings = list_surroundings(found.iter().map(|date| &date.span), text);
    let is_change = cues.has_any(&[Cue::Changed, Cue::Cancelled]) && !cues.has(Cue::Conditional);
    let replacement_index = surroundings.iter().rposition(|(before, after)| {
        is_change
            && introduces_new_date(cues, before)
            && !cues.has_within(Cue::Cancelled, &keep_start(after, " has been ".len() + 1))
    });
    // "It will be on 14 July, as the hall is booked on the 9th" moves it from the 9th.
    let reason_index = find_reason(text, cues)
        .or_else(|| {
            text.find(", so ")
                .filter(|_| !cues.has(Cue::Kit))
                .map(|end| 0..end)
        })
        .filter(|_| found.len() == 2)
        .and_then(|reason| {
            let is_inside = |index: &usize| reason.contains(&found[*index].span.start);
            (0..2)
                .find(is_inside)
                .filter(|index| !is_inside(&(1 - index)))
        })
        .filter(|_| {
            !cues.has_any(&TERM_DATE_CUES)
                && !cues.has_any(&[Cue::Deadline, Cue::Due, Cue::Cancelled])
        });
    let replacement_index = replacement_index.or(reason_index.map(|index| 1 - index));
    let mut mentions: Vec<DateMention> = Vec::new();
    for (index, (date, (before, after))) in found.iter().zip(&surroundings).enumerate() {
        let is_former = match replacement_index {
            Some(replacement) => {
                index < replacement
                    || Some(index) == reason_index
                    || index > replacement && cues.has_within(Cue::Former, &keep_end(before, 25))
            }
            None => {
                is_change && is_withdrawn(cues, before, after, found.len())
                    || cues.has_within(Cue::Absence, &(0..1))
                        && before.len() <= MAX_ABSENCE_LENGTH
                        && !cues.has_any(&[
                            Cue::Closure,
                            Cue::Need,
                            Cue::Due,
                            Cue::Paying,
                            Cue::NoCharge,
                        ])
            }
        };
        // "Monday 3 and Tuesday 4 May" is a list, whose dates share a role.
        let previous_role = mentions
            .last()
            .filter(|_| before.len() <= " and on ".len())
            .map(|previous| previous.role);
        let follows_break = mentions.last().is_some_and(|previous| {
            previous.is_term_date() && previous.role != DateRole::TermStart
        });
        let role = match previous_role {
            _ if is_former => DateRole::Former,
            Some(role) if role != DateRole::Former => role,
            _ if follows_break
                && cues
                    .find_last(
                        &[Cue::AsksTermStart, Cue::WeakTermStart],
                        &keep_end(before, 20),
                    )
                    .is_some()
                && !cues.has_within(Cue::HalfTerm, before) =>
            {
                DateRole::TermStart
            }
            _ => classify_date(cues, &keep_last_clause(text, before), after),
        };
        mentions.push(DateMention {
            dates: date.value,
            role,
            is_replacement: replacement_index == Some(index),
            is_relative: is_relative(&date.span),
            child_ids: None,
            offset: date.span.start,
            end_offset: date.span.end,
        });
    }
    mentions
}

/// "It falls in the holiday, so we will race on 13 February" does not date the holiday.
pub fn keep_last_clause(text: &str, window: &Range<usize>) -> Range<usize> {
    let separators = [", so ", ", and ", ", but ", "; "].iter();
    let boundary = separators
        .filter_map(|separator| text[window.clone()].rfind(separator))
        .max();
    window.start + boundary.unwrap_or(0)..window.end
}

fn introduces_new_date(cues: &Cues, before: &Range<usize>) -> bool {
    let is_negated = cues.has_within(Cue::Cancelled, &keep_end(before, 25))
        && !cues.has_within(Cue::NewDate, &keep_end(before, 7));
    let last_cue = cues.find_last(&[Cue::Former, Cue::NewDate], &keep_end(before, 40));
    // A distant "to" is an infinitive ("sorry to say"), and not "moved to".
    let is_near = cues.has_within(Cue::NewDate, &keep_end(before, 12))
        || cues.has_within(Cue::Changed, &keep_end(before, 40));
    last_cue == Some(Cue::NewDate) && is_near && !is_negated
}

/// Whether a sentence that gives no new date takes this one away.
fn is_withdrawn(
    cues: &Cues,
    before: &Range<usize>,
    after: &Range<usize>,
    date_count: usize,
) -> bool {
    let is_beside_cancellation =
        cues.has_within(Cue::Cancelled, before) || cues.has_within(Cue::Cancelled, after);
    is_beside_cancellation || date_count > 1 && cues.has_within(Cue::Former, &keep_end(before, 15))
}

fn classify_date(cues: &Cues, before: &Range<usize>, after: &Range<usize>) -> DateRole {
    // A diary row, or a sentence that opens with its date, names the event after the date.
    let is_named_after = before.start == 0 && before.len() < 15;
    let term_cue = find_term_cue(cues, before)
        .or_else(|| {
            cues.find_first(&TERM_DATE_CUES, after)
                .filter(|_| is_named_after)
        })
        .or_else(|| {
            cues.find_first(&TERM_DATE_CUES, &keep_start(after, 45))
                .filter(|cue| *cue != Cue::Holiday)
        });
    let is_deadline = cues.has_within(Cue::Deadline, &keep_end(before, "before this ".len()))
        || cues.has_within(Cue::Due, before)
        || is_named_after && cues.has_within(Cue::Due, after);
    match term_cue {
        _ if is_deadline => DateRole::Deadline,
        Some(Cue::TermEnd) => DateRole::TermEnd,
        Some(Cue::TermStart) => DateRole::TermStart,
        Some(Cue::HalfTerm) => DateRole::HalfTerm,
        Some(Cue::Closure) if cues.has(Cue::PartialDay) => DateRole::Event,
        Some(Cue::Closure) => DateRole::Closure,
        Some(_) => DateRole::Holiday,
        None => DateRole::Event,
    }
}

/// "Break up for the holidays" is an end of term, so the kinds of cue are tried in order.
fn find_term_cue(cues: &Cues, window: &Range<usize>) -> Option<Cue> {
    cues.find_last(&TERM_DATE_CUES[..2], window).or_else(|| {
        TERM_DATE_CUES
            .into_iter()
            .find(|cue| cues.has_within(*cue, window))
    })
}

#[cfg(test)]
mod tests {
    use super::{DateRole::*, *};
    use crate::language::split_words;

    fn list_roles(text: &str) -> Vec<DateRole> {
        let dates = read_dates(
            text,
            &Cues::find(&split_words(text)),
            "2026-10-01".parse().unwrap(),
            &Terms::new(),
        );
        dates.iter().map(|date| date.role).collect()
    }

    #[test]
    fn tells_an_event_from_its_deadline() {
        assert_eq!(
            list_roles("The trip is on 14 November, so pay by 7 November."),
            [Event, Deadline]
        );
    }

    #[test]
    fn a_move_has_a_former_date() {
        assert_eq!(
            list_roles("The play has moved from 9 December to Monday 14 December."),
            [Former, Event]
        );
        assert_eq!(
            list_roles("The play is now on 14 December instead of 9 December."),
            [Event, Former]
        );
    }

    #[test]
    fn a_change_of_venue_keeps_the_date() {
        assert_eq!(
            list_roles("The match on 5 November will now be played at home."),
            [Event]
        );
    }

    #[test]
    fn a_conditional_cancellation_keeps_the_date() {
        assert_eq!(
            list_roles("The walk on 5 November will be cancelled if it rains."),
            [Event]
        );
    }

    #[test]
    fn tells_the_end_of_term_from_the_start() {
        assert_eq!(
            list_roles("We break up on 18 December and reopen on 5 January."),
            [TermEnd, TermStart]
        );
    }
}
