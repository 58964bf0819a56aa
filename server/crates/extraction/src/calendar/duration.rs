//! Reads how long an event lasts.

use std::ops::RangeInclusive;

use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// The numbers of days or nights that give an event a last day.
const MULTI_DAY_COUNTS: RangeInclusive<i64> = 2..=5;

/// A number and its unit: "four days", "two-night".
pub(super) struct Duration<'a> {
    pub count: i64,
    pub unit: &'a Token,
    /// The token after `unit`.
    pub next: &'a Token,
}

impl<'a> Duration<'a> {
    /// Parses the duration whose number is at `index`.
    pub fn parse(words: &'a [Token], index: usize) -> Option<Self> {
        let number = &words[index];
        let count = number.as_count().or(number.is("a").then_some(1))?;
        let unit_index = index + 1 + usize::from(words.at(index + 1).is_symbol('-'));
        Some(Self {
            count: count.into(),
            unit: words.at(unit_index),
            next: words.at(unit_index + 1),
        })
    }

    /// Counts the days after the first, for a duration in days or nights.
    pub fn count_extra_days(&self) -> Option<i64> {
        let is_multi_day = MULTI_DAY_COUNTS.contains(&self.count) && !self.next.has(Tag::BY);
        match self.unit.term.text {
            "night" if is_multi_day => Some(self.count),
            "day" if is_multi_day => Some(self.count - 1),
            _ => None,
        }
    }
}

/// Whether the number at `index` follows "lasts" or "runs for".
pub(super) fn follows_lasting_verb(words: &[Token], index: usize) -> bool {
    let distance = 1 + usize::from(words.before(index, 1).is_any(&["for", "over"]));
    let (verb, previous) = (
        words.before(index, distance),
        words.before(index, distance + 1),
    );
    // "Last three days to pay".
    let is_adjective = verb.is("last") && !verb.is_plural && previous.is_punctuation();
    verb.is_any(&["last", "lasts", "lasting", "run"])
        && !previous.has(Tag::DETERMINER)
        && !is_adjective
}

/// Counts the days after the first that "it lasts for four days" in `words` adds.
pub fn find_stated_duration(words: &[Token]) -> Option<i64> {
    (0..words.len())
        .filter(|&index| follows_lasting_verb(words, index))
        .find_map(|index| Duration::parse(words, index)?.count_extra_days())
}
