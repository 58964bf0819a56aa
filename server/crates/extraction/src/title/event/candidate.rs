//! Chooses among the names that the context offers for an event.

use super::Namer;
use super::fallback::DESCRIPTIVE_SCORE;
use crate::segment::Role;
use crate::title::Name;
use crate::title::context::{Candidate, list_candidates};
use crate::title::phrase::CLEAR_SCORE;
use crate::token::TokenSlice;
use crate::vocabulary::Tag;

/// The most that a candidate's rank can exceed its score.
const PREFERENCE_BONUS: i32 = 3;
/// What a subject such as "End of term" loses as the name of any event but the first.
const TERM_SUBJECT_PENALTY: i32 = 3;

impl Namer<'_> {
    /// Whether `source` is prose in another paragraph, which has a date of its own.
    fn is_in_other_event_paragraph(&self, source: usize) -> bool {
        let document = self.document;
        document.sentences[source].role == Role::Prose
            && !document.share_paragraph(source, self.mention.sentence)
            && self
                .list_recent_events()
                .any(|event| document.share_paragraph(event.sentence, source))
    }

    /// Returns the best name that the context offers. One that an earlier event has counts for less.
    pub(super) fn choose_candidate(&self) -> Option<(Name, Candidate<'_>)> {
        let (mut best, mut best_rank) = (None, i32::MIN);
        for candidate in list_candidates(self.document, self.mention) {
            let score = candidate.phrase.score;
            if score < DESCRIPTIVE_SCORE || score + PREFERENCE_BONUS <= best_rank {
                continue;
            }
            let name = self.render_candidate(&candidate);
            if self.is_in_other_event_paragraph(candidate.source) && self.has_other_content(&name) {
                continue;
            }
            let rank = self.rank_candidate(&name, &candidate);
            if rank > best_rank {
                (best, best_rank) = (Some((name, candidate)), rank);
            }
        }
        best
    }

    /// Returns the score of `candidate`, whose name is `name`, given the events before it.
    fn rank_candidate(&self, name: &Name, candidate: &Candidate) -> i32 {
        let (score, source) = (candidate.phrase.score, candidate.source);
        if self.is_taken(name) {
            // In a list of dates with names below them, the name above belongs to the date before.
            let is_previous_entry = source + 1 == self.mention.sentence
                && self
                    .earlier
                    .last()
                    .is_some_and(|event| event.sentence + 1 == source);
            return match (self.is_row, is_previous_entry) {
                (true, true) => score - 5,
                (true, false) => score,
                (false, _) => score - 1,
            };
        }
        let role = self.document.sentences[source].role;
        if role == Role::Subject
            && name.tags.intersects(Tag::SCHOOL_CALENDAR)
            && !self.earlier.is_empty()
        {
            return score - TERM_SUBJECT_PENALTY;
        }
        // The first date under a title is the title's own, unless a meeting about it comes first.
        let is_unused_title = matches!(role, Role::Heading | Role::Subject)
            && score > CLEAR_SCORE
            && !self
                .list_recent_events()
                .any(|event| event.name.is_related(name));
        let is_adjacent_meeting = name.tags.contains(Tag::SITTING)
            && self.document.share_paragraph(source, self.mention.sentence);
        let is_preferred = is_unused_title || is_adjacent_meeting || self.refers_to(candidate);
        score + PREFERENCE_BONUS * i32::from(is_preferred)
    }

    /// Whether the clause opens with "the" and the noun of `candidate`: "The evening" after "Open Evening".
    fn refers_to(&self, candidate: &Candidate) -> bool {
        let noun = self.words.at(1);
        self.words.at(0).is("the")
            && noun.has(Tag::ANY_EVENT)
            && candidate.source < self.mention.sentence
            && candidate
                .get_last_word()
                .term
                .text
                .ends_with(noun.term.text)
    }

    /// Returns the name of `candidate` for this date. One day under "Class assemblies" is a "Class assembly".
    pub(super) fn render_candidate(&self, candidate: &Candidate) -> Name {
        let mut name = candidate.to_name(self.document);
        let noun = candidate.get_last_word();
        let is_countable = || {
            noun.has(Tag::SITTING | Tag::TRIP)
                || noun.is_any(&["party", "day"])
                || noun.term.text.ends_with(" day")
        };
        let is_one_of_several = noun.is_plural
            && is_countable()
            && !name.tags.intersects(Tag::CARDINAL | Tag::FUNCTION_WORD)
            && self.is_row
            && candidate.source < self.mention.sentence
            && self.mention.date.end.is_none()
            && self.document.is_in_dated_list(self.mention.sentence);
        if is_one_of_several {
            name.make_singular();
        }
        name
    }
}
