//! Names an event whose own clause does not, from the best name that its context offers.

use super::{EventName, Namer};
use crate::calendar::Basis;
use crate::draft::{Draft, Support};
use crate::segment::Role;
use crate::title::Name;
use crate::title::context::{Candidate, list_candidates, read_candidate};
use crate::title::phrase::{CLEAR_SCORE, Phrase, find_noun_phrases, is_distinctive};
use crate::token::{Case, TokenSlice};
use crate::vocabulary::Tag;

/// How many earlier events are compared with a candidate name.
const RECENT_EVENT_COUNT: usize = 4;
const MAX_TITLE_LINE_TOKEN_COUNT: usize = 4;
/// From this score a phrase says what happens, though it is no known kind of event.
pub(super) const DESCRIPTIVE_SCORE: i32 = 3;

/// From this score an event in the prose above a dated row is added to the row's title.
const INTRODUCED_SCORE: i32 = 7;

/// Below this score a name from the context is a guess.
pub(super) const CONTEXT_SCORE: i32 = 4;

/// A row this many sentences from an introduction can still be in its list.
const MAX_LIST_ROW_DISTANCE: usize = 4;

impl Namer<'_> {
    /// Whether the clause has a noun that `name` does not explain, other than a location or kit.
    pub(super) fn has_other_content(&self, name: &Name) -> bool {
        find_noun_phrases(self.words)
            .map(|phrase| &self.words[phrase])
            .any(|phrase| {
                let is_detail = phrase.collect_tags().intersects(
                    Tag::VENUE
                        | Tag::ROOM
                        | Tag::KIT
                        | Tag::WEAK_EVENT
                        | Tag::HONORIFIC
                        | Tag::PLATFORM
                        | Tag::MOVE
                        | Tag::RESERVE,
                );
                !is_detail
                    && phrase.iter().any(is_distinctive)
                    && name.count_shared_words(&self.document.text, phrase) == 0
            })
    }

    /// Whether an event on another day already has `name`.
    pub(super) fn is_taken(&self, name: &Name) -> bool {
        self.list_recent_events().any(|event| {
            event.name.includes(name)
                && event
                    .date
                    .is_some_and(|date| date.start != self.mention.date.start)
                && !event.is_cancelled()
        })
    }

    /// Names the event from its context. `own` is the best that its own clause offers.
    pub(super) fn name_from_context(&self, own: Option<Phrase>) -> Option<EventName> {
        let own = own.map(|phrase| (phrase.to_name(&self.document.text, self.words), phrase));
        let Some((mut name, best)) = self.choose_candidate() else {
            let (own, phrase) = own?;
            let support = self.rate_own_name(&own, &phrase);
            return Some(self.expand(self.accept(own, support)));
        };
        if let Some(line) = self.find_next_title_line(&best) {
            // "SUMMER" over "FAIR" is one name, and "NATIVITY" over "The Sleepy Shepherd" is two.
            if name.tags.intersects(Tag::ANY_EVENT)
                && self.document.get_words(best.source + 1)[0].case != Case::Upper
            {
                name.push_detail(&line);
            } else {
                name.push_name(&line);
            }
        }
        if own.is_none()
            && let Some(detail) = self.find_introduced_event(&name, &best)
        {
            name.push_detail(&detail);
        }
        let mut support = self.rate_borrowed_name(&name, &best);
        let is_new = |(own, _): &(Name, Phrase)| {
            !name.is_related(own) && !name.includes(own) && !own.tags.contains(Tag::ADDRESS)
        };
        if let Some((own, phrase)) = own.filter(is_new) {
            let is_occasion = own.tags.contains(Tag::WEAK_EVENT) && own.word_count() == 1;
            let is_other_topic = self.is_other_topic(&own, &name, best.source, support);
            if is_occasion && !is_other_topic {
                // "Performance" under the heading "Nativity" is a "Nativity performance".
                name.push_name(&own);
                support = support.max(Support::Likely);
            } else if (is_occasion || self.is_description(&phrase))
                && (is_other_topic || !name.has_room_for(&own))
            {
                return Some(self.accept(own, Support::Likely));
            } else if self.is_description(&phrase) {
                name.push_detail(&own);
                support = support.max(Support::Likely);
            }
        }
        Some(self.expand(EventName {
            name,
            support,
            source: best.source,
        }))
    }

    /// Whether `borrowed`, from the sentence `source` and rated `support`, is about another event than `own`.
    fn is_other_topic(&self, own: &Name, borrowed: &Name, source: usize, support: Support) -> bool {
        if self.document.sentences[source].role != Role::Prose {
            return false;
        }
        let is_event = borrowed.tags.intersects(Tag::ANY_EVENT)
            && !borrowed.tags.intersects(Tag::SCHOOL_CALENDAR);
        let is_linked = own.tags.contains(Tag::SUBSIDIARY)
            || self.document.share_paragraph(source, self.mention.sentence);
        support == Support::Guess || !is_event || !is_linked || self.is_taken(borrowed)
    }

    /// Whether `phrase` says what happens: "making lanterns", "Mother Goose".
    fn is_description(&self, phrase: &Phrase) -> bool {
        let is_name = phrase.tokens.len() > 1 || self.words[phrase.tokens.start].is_capitalised();
        phrase.score >= CONTEXT_SCORE || (phrase.score == DESCRIPTIVE_SCORE && is_name)
    }

    /// Rates a weak name from the clause itself, where the context has none.
    fn rate_own_name(&self, name: &Name, phrase: &Phrase) -> Support {
        let mention = self.mention;
        let is_good = phrase.score >= CONTEXT_SCORE;
        if name.tags.intersects(Tag::ANY_EVENT) && (is_good || mention.has(Tag::TIME)) {
            Support::Context
        } else if is_good
            || (phrase.score >= DESCRIPTIVE_SCORE
                && mention.has(Tag::TIME | Tag::SCHEDULE | Tag::GROUP))
        {
            Support::Likely
        } else {
            Support::Guess
        }
    }

    /// Rates `name`, which is that of `candidate`, as the name of this event.
    fn rate_borrowed_name(&self, name: &Name, candidate: &Candidate) -> Support {
        let (document, mention) = (self.document, self.mention);
        let is_taken = self.is_taken(name);
        let is_scheduled = mention.has(Tag::TIME | Tag::SCHEDULE);
        let is_stated = self.is_row
            || is_scheduled
            || mention.has(Tag::GROUP | Tag::MOVE | Tag::CANCEL | Tag::RESERVE);
        if candidate.phrase.score < CONTEXT_SCORE || (is_taken && !is_stated) {
            return Support::Guess;
        }
        // Only a stated move gives a cancelled event a new date.
        let is_cancelled = self
            .earlier
            .last()
            .is_some_and(|event| event.is_cancelled() && event.name.is_related(name));
        if is_cancelled
            && !mention.has(Tag::MOVE | Tag::SCHEDULE | Tag::START | Tag::CANCEL | Tag::FORMER)
        {
            return Support::Guess;
        }
        let is_anaphoric = !self.has_other_content(name);
        let is_from_prose = document.sentences[candidate.source].role == Role::Prose;
        let is_dated_title = !is_from_prose
            && is_anaphoric
            && mention.date.basis == Basis::Calendar
            && mention.has(Tag::SCHEDULE | Tag::GROUP | Tag::DATE_FIELD);
        let is_near = document.share_paragraph(candidate.source, mention.sentence)
            || (self.is_row
                && mention.sentence.abs_diff(candidate.source) <= MAX_LIST_ROW_DISTANCE);
        let is_main_event = self.earlier.is_empty() && is_scheduled;
        let is_certain = (name.tags.intersects(Tag::ANY_EVENT) || is_dated_title)
            && (is_near || !is_from_prose)
            && (is_anaphoric || is_main_event);
        if is_certain {
            Support::Context
        } else {
            Support::Likely
        }
    }

    /// Returns the second line of a poster's title, whose first line is `first`.
    fn find_next_title_line(&self, first: &Candidate) -> Option<Name> {
        let document = self.document;
        let is_next_line = |line: &usize| {
            *line == first.source + 1 && document.sentences[first.source].role == Role::Heading
        };
        let line = read_candidate(
            document,
            document.sentences[self.mention.sentence]
                .heading
                .filter(is_next_line)?,
            0,
        )?;
        (line.phrase.score >= CLEAR_SCORE && line.phrase.tokens.len() <= MAX_TITLE_LINE_TOKEN_COUNT)
            .then(|| line.to_name(document))
    }

    /// Returns the event that prose announces between `title`, whose name is `name`, and its first dated row.
    fn find_introduced_event(&self, name: &Name, title: &Candidate) -> Option<Name> {
        let document = self.document;
        let get_role = |candidate: &Candidate| document.sentences[candidate.source].role;
        let is_under_title = matches!(get_role(title), Role::Heading | Role::Subject);
        if !self.is_row || !is_under_title || name.has_detail() || !self.is_first_in_section() {
            return None;
        }
        list_candidates(document, self.mention)
            .filter(|candidate| {
                candidate.source < self.mention.sentence
                    && get_role(candidate) == Role::Prose
                    && candidate.phrase.score >= INTRODUCED_SCORE
            })
            .max_by_key(|candidate| candidate.phrase.score)
            .map(|candidate| candidate.to_name(document))
            .filter(|event| !event.is_related(name) && name.has_room_for(event))
    }

    pub(super) fn list_recent_events(&self) -> impl Iterator<Item = &Draft> {
        self.earlier.iter().rev().take(RECENT_EVENT_COUNT)
    }
}
