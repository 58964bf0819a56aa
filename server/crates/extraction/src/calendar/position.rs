//! The words around a date, and what they add to it.

use crate::segment::Sentence;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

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
        previous.is_any(&["around", "approx", "approximately"]) || (has_alternative && !is_choice)
    }

    /// Counts the days after the date that "for three days" or "for two nights" adds, up to a school week.
    pub fn count_extra_days(&self) -> Option<i64> {
        let count =
            self.words.at(self.index + 2).as_count().filter(|count| {
                self.words.at(self.index + 1).is("for") && (2..=5).contains(count)
            })?;
        let unit = self.words.at(self.index + 3);
        (unit.is_plural && unit.is_any(&["day", "night"]))
            .then(|| i64::from(count) - i64::from(unit.is("day")))
    }
}
