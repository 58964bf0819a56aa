//! Lengthens a one-word name ("the trip") with what the context knows of it.

use super::{EventName, Namer};
use crate::draft::{Support, get_neighbours};
use crate::segment::Role;
use crate::title::Name;
use crate::title::context::{Candidate, find_topic, list_candidates};
use crate::title::phrase::{CLEAR_SCORE, find_named_location};
use crate::vocabulary::Tag;

impl Namer<'_> {
    /// Replaces "the trip" with the fuller name that the context has for it.
    pub(super) fn expand(&self, own: EventName) -> EventName {
        let document = self.document;
        if own.name.word_count() > 1
            || own.name.tags.intersects(Tag::SCHOOL_CALENDAR)
            || (self.is_row && own.support == Support::Own && !self.mention.has(Tag::DATE_FIELD))
        {
            return own;
        }
        let is_undated = |candidate: &Candidate| {
            document.sentences[candidate.source].role == Role::Subject
                || !document.sentences[candidate.source].has(Tag::DATE)
        };
        let candidates = list_candidates(document, self.mention)
            .filter(|candidate| candidate.phrase.score >= CLEAR_SCORE && is_undated(candidate));
        let mut names = candidates.map(|candidate| (candidate.to_name(document), candidate.source));
        if let Some((name, source)) = names.find(|(name, _)| {
            name.word_count() > 1
                && name.includes(&own.name)
                && !name.tags.contains(Tag::CONJUNCTION)
        }) {
            let source = if document.sentences[source].has(Tag::GROUP) {
                source
            } else {
                own.source
            };
            return EventName {
                name,
                source,
                ..own
            };
        }
        if own.support == Support::Own
            && own.name.tags.contains(Tag::TRIP)
            && let Some(location) = find_named_location(self.words)
        {
            let mut name = own.name;
            name.push_text("to");
            name.push_tokens(&document.text, location);
            return EventName { name, ..own };
        }
        if own.name.tags.intersects(Tag::ANY_EVENT)
            && let Some(mut name) = self.find_host()
        {
            name.push_name(&own.name);
            return EventName { name, ..own };
        }
        // "The visit" under the heading "An Inspector Calls".
        let is_vague = own.name.tags.intersects(Tag::TRIP | Tag::SITTING)
            && get_neighbours(self.earlier, self.mention.sentence)
                .iter()
                .all(|event| event.name.text != own.name.text);
        if !is_vague {
            return own;
        }
        match find_topic(document, self.mention.sentence).filter(|topic| {
            !topic.includes(&own.name)
                && topic.has_room_for(&own.name)
                && !topic
                    .tags
                    .intersects(Tag::CONJUNCTION | Tag::SCHOOL_CALENDAR)
                && (self.earlier.is_empty() || !topic.tags.intersects(Tag::ANY_EVENT))
        }) {
            Some(mut name) => {
                name.push_name(&own.name);
                EventName { name, ..own }
            }
            None => own,
        }
    }

    /// Turns a name that is only a venue into a trip there: "Farm trip".
    pub(super) fn complete_venue(&self, mut event: EventName) -> EventName {
        let name = &mut event.name;
        let other_meaning =
            Tag::ANY_EVENT | Tag::ROOM | Tag::VERB | Tag::FUNCTION_WORD | Tag::SCHOOL_CALENDAR;
        if name.tags.contains(Tag::VENUE)
            && !name.tags.intersects(other_meaning)
            && !name.has_detail()
        {
            name.push_name(&Name::from_label("trip", Tag::EVENT | Tag::TRIP));
        }
        event
    }

    /// Names "the PTA next meets on Thursday".
    pub(super) fn name_host_meeting(&self) -> Option<Name> {
        let words = self.words;
        let host = words.iter().position(|token| token.has(Tag::HOST))?;
        let verb = words[host + 1..]
            .iter()
            .find(|token| !token.has(Tag::ADVERB | Tag::MODAL | Tag::AUXILIARY))?;
        verb.is("meet").then(|| {
            let mut name = Name::from_tokens(&self.document.text, &words[host..=host]);
            name.push_name(&Name::from_label("meeting", Tag::WEAK_EVENT | Tag::SITTING));
            name
        })
    }

    /// Returns the "PTFA" or "Governors" of the heading above, whose meeting or sale the event is.
    pub(super) fn find_host(&self) -> Option<Name> {
        let words = self
            .document
            .get_words(self.document.sentences[self.mention.sentence].heading?);
        let host = words.iter().position(|token| token.has(Tag::HOST))?;
        Some(Name::from_tokens(&self.document.text, &words[host..=host]))
    }
}
