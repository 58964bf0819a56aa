//! The words around a date, and what they add to it.

use chrono::Weekday;

use super::arithmetic::MONDAY_TO_FRIDAY_DAYS;
use super::duration::{Duration, follows_lasting_verb};
use super::is_past_tense;
use crate::segment::Sentence;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many tokens before a date its "return" can stand.
const RETURN_CUE_DISTANCE: usize = 4;

/// Where a date stands.
pub(super) struct Position<'a> {
    pub sentence: &'a Sentence,
    pub words: &'a [Token],
    pub index: usize,
}

impl Position<'_> {
    /// Whether the text gives the date as an estimate or a guess between two: "on or around 3 May", "3 or 4 May".
    pub fn is_approximate(&self) -> bool {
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
        let is_allocated =
            previous.is("either") && !self.sentence.has(Tag::SITTING | Tag::BOOKING | Tag::TIME);
        previous.is_any(&["around", "approx", "approximately"])
            || is_allocated
            || (has_alternative && !is_choice)
    }

    /// Whether the date only describes the one beside it: "3 May, the day before half term".
    pub fn is_in_apposition(&self) -> bool {
        let is_beside = |comma: &Token, other: &Token| comma.is_symbol(',') && other.has(Tag::DATE);
        let (words, index) = (self.words, self.index);
        is_beside(words.before(index, 1), words.before(index, 2))
            || is_beside(words.at(index + 1), words.at(index + 2))
    }

    /// Whether the date is when something that the text has dated is over: "children return on Tuesday".
    pub fn is_return_day(&self) -> bool {
        let lead = &self.words[self.index.saturating_sub(RETURN_CUE_DISTANCE)..self.index];
        let follows_start = self.words[..self.index].collect_tags().contains(Tag::DATE);
        let is_end = follows_start && lead.collect_tags().intersects(Tag::END);
        // "Could I have it back on Friday" is about an object.
        let has_object = lead.iter().any(|token| token.is_any(&["it", "them"]));
        (lead.collect_tags().contains(Tag::RETURN) || is_end)
            && !has_object
            && !self.sentence.has(Tag::BY | Tag::OBJECT)
            && !is_past_tense(self.words, self.index)
    }

    /// Returns 0 where the sentence says "this week", and 7 where it says "next week".
    pub fn find_week_offset(&self) -> Option<i64> {
        self.words
            .iter()
            .find(|token| token.is("this week") || token.has(Tag::NEXT_WEEK))
            .map(|week| if week.has(Tag::NEXT_WEEK) { 7 } else { 0 })
    }

    /// Counts the days after the date that "for three days", "two nights" or "all week" adds.
    pub fn count_extra_days(&self, first_weekday: Weekday) -> Option<i64> {
        if !self.sentence.has(Tag::PERIOD | Tag::DAY_PART) {
            return None;
        }
        let mut lengths =
            (0..self.words.len()).filter_map(|index| self.read_length(index, first_weekday));
        let has_one_date = || {
            self.words
                .iter()
                .filter(|token| token.has(Tag::DATE))
                .count()
                == 1
        };
        lengths.next().filter(|_| has_one_date())
    }

    /// Reads the length, of up to a school week, whose number is at `index`. Returns the days after the first.
    fn read_length(&self, index: usize, first_weekday: Weekday) -> Option<i64> {
        let token = &self.words[index];
        let next = self.words.at(index + 1);
        if token.is("all") && next.is_any(&["week", "wk"]) && index.abs_diff(self.index) <= 2 {
            return (first_weekday == Weekday::Mon).then_some(MONDAY_TO_FRIDAY_DAYS);
        }
        let duration = Duration::parse(self.words, index)?;
        let previous = self.words.before(index, 1);
        let follows_for = previous.is("for") && index > self.index;
        if duration.unit.is("week") {
            let is_school_weeks =
                first_weekday == Weekday::Mon && (1..=2).contains(&duration.count) && follows_for;
            return is_school_weeks.then_some(7 * (duration.count - 1) + MONDAY_TO_FRIDAY_DAYS);
        }
        let extra_day_count = duration.count_extra_days()?;
        let is_event_length = follows_for
            || (previous.is_symbol('(') && duration.next.is_symbol(')'))
            || follows_lasting_verb(self.words, index)
            || duration.unit.is("night")
            || duration.next.has(Tag::TRIP);
        is_event_length.then_some(extra_day_count)
    }
}
