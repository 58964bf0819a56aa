//! Lengthens a one-word name ("the trip") with what the context knows of it.

use super::{EventName, Namer};
use crate::draft::{Support, get_neighbours};
use crate::segment::Role;
use crate::title::Name;
use crate::title::context::{Candidate, find_topic, list_candidates};
use crate::title::phrase::{CLEAR_SCORE, find_main_verb, find_named_location};
use crate::vocabulary::Tag;

impl Namer<'_> {
    /// Replaces "the trip" with the fuller name that the context has for it.
    pub(super) fn expand(&self, own: EventName) -> EventName {
        let is_named_row =
            self.is_row && own.support == Support::Own && !self.mention.has(Tag::DATE_FIELD);
        if own.name.word_count() > 1
            || own.name.tags.intersects(Tag::SCHOOL_CALENDAR)
            || is_named_row
        {
            return own;
        }
        if let Some((name, source)) = self.find_fuller_name(&own.name) {
            let names_group = self.document.sentences[source].has(Tag::GROUP);
            let source = if names_group { source } else { own.source };
            return EventName {
                name,
                source,
                ..own
            };
        }
        if let Some(name) = self.find_earlier_sitting(&own.name) {
            return EventName {
                name: name.clone(),
                ..own
            };
        }
        if own.support == Support::Own
            && own.name.tags.contains(Tag::TRIP)
            && let Some(location) = find_named_location(self.words)
        {
            let mut name = own.name;
            name.push_text("to");
            name.push_tokens(&self.document.text, location);
            return EventName { name, ..own };
        }
        let host = own
            .name
            .tags
            .intersects(Tag::ANY_EVENT)
            .then(|| self.find_host())
            .flatten();
        match host.or_else(|| self.find_qualifying_topic(&own.name)) {
            Some(mut name) => {
                name.push_name(&own.name);
                EventName { name, ..own }
            }
            None => own,
        }
    }

    /// Returns a longer name of the context that includes `own`, and the sentence that has it.
    fn find_fuller_name(&self, own: &Name) -> Option<(Name, usize)> {
        let document = self.document;
        // A sentence with a deadline dates no event of its own.
        let is_undated = |candidate: &Candidate| {
            let sentence = &document.sentences[candidate.source];
            sentence.role == Role::Subject
                || !sentence.has(Tag::DATE)
                || sentence.has(Tag::BY | Tag::DUE)
        };
        list_candidates(document, self.mention)
            .filter(|candidate| candidate.phrase.score >= CLEAR_SCORE && is_undated(candidate))
            .map(|candidate| (candidate.to_name(document), candidate.source))
            .find(|(name, _)| {
                // "Educational visit" says no more than "visit", and "residential" does.
                let is_fuller = if name.tags.contains(Tag::TRIP) {
                    !own.includes(name)
                } else {
                    name.word_count() > 1
                };
                is_fuller && name.includes(own) && !name.tags.contains(Tag::CONJUNCTION)
            })
    }

    /// Returns the name of the paragraph's previous event, where "the performance" `own` repeats it.
    fn find_earlier_sitting(&self, own: &Name) -> Option<&Name> {
        let previous = self.earlier.last()?;
        let is_repeat = own.tags.contains(Tag::SITTING)
            && previous.name.includes(own)
            && self
                .document
                .share_paragraph(previous.sentence, self.mention.sentence);
        is_repeat.then_some(&previous.name)
    }

    /// Returns the topic that a vague `own` needs: the heading "An Inspector Calls" above "the visit".
    fn find_qualifying_topic(&self, own: &Name) -> Option<Name> {
        let is_vague = own.tags.intersects(Tag::TRIP | Tag::SITTING)
            && get_neighbours(self.earlier, self.mention.sentence)
                .iter()
                .all(|event| event.name.text != own.text);
        if !is_vague {
            return None;
        }
        find_topic(self.document, self.mention.sentence).filter(|topic| {
            !topic.includes(own)
                && topic.has_room_for(own)
                && !topic
                    .tags
                    .intersects(Tag::CONJUNCTION | Tag::SCHOOL_CALENDAR)
                && (self.earlier.is_empty() || !topic.tags.intersects(Tag::ANY_EVENT))
        })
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
        let verb = find_main_verb(words, host + 1)?;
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
