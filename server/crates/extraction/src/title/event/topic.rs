//! Keeps the topic of a letter or section in the titles of its events.

use super::{EventName, Namer};
use crate::segment::Role;
use crate::title::Name;
use crate::title::context::{find_topic, read_candidate};
use crate::title::phrase::{CLEAR_SCORE, MEETING};
use crate::vocabulary::Tag;

/// How many later sentences are searched for a date that is the topic's own.
const LOOKAHEAD_SENTENCE_COUNT: usize = 12;

impl Namer<'_> {
    /// Puts the topic before the name of its main event, and before that of an event which is part of it.
    pub(super) fn add_topic(&self, event: EventName) -> EventName {
        let name = &event.name;
        if name.tags.contains(Tag::EARLY_FINISH)
            && let Some(boundary) = self.find_term_boundary_topic()
        {
            return EventName {
                name: event.name.prefix_topic(boundary),
                ..event
            };
        }
        if name.tags.intersects(Tag::SCHOOL_CALENDAR | Tag::TERM) || name.has_detail() {
            return event;
        }
        if is_self_contained(name) && !self.may_be_main_event() {
            return event;
        }
        let topic = self.find_nearest_topic().filter(|topic| {
            adds_information(topic, name)
                && topic.has_room_for(name)
                && self.is_part_of(topic, name)
        });
        match topic {
            Some(topic) => EventName {
                name: join_topic(topic, event.name),
                ..event
            },
            None => event,
        }
    }

    /// Whether the event called `name` is the main event of `topic`, or depends on it.
    fn is_part_of(&self, topic: &Name, name: &Name) -> bool {
        let is_main = || self.may_be_main_event() && !self.is_dated_later(topic);
        if topic.tags.intersects(Tag::ANY_EVENT) {
            return !is_self_contained(name) || is_main();
        }
        // Any other topic may be a pun or a greeting, so only a name that lacks a subject takes it.
        let is_specific_topic =
            topic.word_count() > 1 && !topic.tags.intersects(Tag::PAYMENT | Tag::GENERIC);
        let is_vague = name.is_bare() && (name.tags.contains(Tag::SUBSIDIARY) || is_specific_topic);
        (is_vague || name.tags.contains(Tag::TRIP) || !name.tags.intersects(Tag::ANY_EVENT))
            && is_main()
    }

    /// Whether the event is the first of its section, and is not one row of a list.
    fn may_be_main_event(&self) -> bool {
        let is_listed = self.is_row && self.document.is_in_dated_list(self.mention.sentence);
        !is_listed && self.is_first_in_section()
    }

    /// Returns the name in the heading above the date, or else in the subject.
    fn find_nearest_topic(&self) -> Option<Name> {
        let document = self.document;
        let mut candidates = document
            .list_headings(self.mention.sentence)
            .chain(document.get_subject())
            .filter_map(|source| read_candidate(document, source, 0));
        let candidate = candidates.find(|candidate| candidate.phrase.score >= CLEAR_SCORE - 1)?;
        if candidate.is_list() {
            return None;
        }
        let topic = self.render_candidate(&candidate);
        (!topic.tags.intersects(Tag::SCHOOL_CALENDAR | Tag::TERM)).then_some(topic)
    }

    /// Returns the "End of term" in the heading above the date or in the subject, which explains an early finish.
    fn find_term_boundary_topic(&self) -> Option<Name> {
        find_topic(self.document, self.mention.sentence)
            .filter(|topic| topic.tags.contains(Tag::TERM_BOUNDARY) && topic.word_count() <= 3)
    }

    /// Whether no earlier sentence under the same heading gave an event.
    pub(super) fn is_first_in_section(&self) -> bool {
        let (sentences, index) = (&self.document.sentences, self.mention.sentence);
        let mut earlier = self.earlier.iter().rev();
        earlier
            .find(|event| event.sentence != index)
            .is_none_or(|event| {
                sentences[event.sentence].heading != sentences[index].heading
                    || sentences[event.sentence].role == Role::Subject
            })
    }

    /// Whether a later sentence of the section has both a date and a word of `topic`.
    fn is_dated_later(&self, topic: &Name) -> bool {
        let document = self.document;
        document
            .list_following(self.mention.sentence, LOOKAHEAD_SENTENCE_COUNT)
            .filter(|&later| {
                document.sentences[later].has(Tag::DATE)
                    && !document.sentences[later].has(Tag::BY | Tag::DUE)
            })
            .any(|later| topic.count_shared_words(&document.text, document.get_words(later)) > 0)
    }
}

/// Whether `name` says what happens without its topic: "cake sale", but not "meeting" or "Maths".
fn is_self_contained(name: &Name) -> bool {
    name.tags.intersects(Tag::ANY_EVENT) && !name.tags.intersects(Tag::SUBSIDIARY | Tag::BOOKING)
}

/// Whether `topic` says something that `name` does not. Two names of a trip may each give half of it.
fn adds_information(topic: &Name, name: &Name) -> bool {
    let is_bare_trip = topic.tags.contains(Tag::TRIP) && topic.word_count() == 1;
    let is_repeated = if (topic.tags & name.tags).contains(Tag::TRIP) {
        topic.includes(name)
            || name.get_destination().is_none()
            || topic.get_destination().is_some()
    } else {
        topic.is_related(name)
    };
    !is_bare_trip && !is_repeated && !name.includes(topic)
}

fn join_topic(mut topic: Name, name: Name) -> Name {
    let is_bare_meeting = name.word_count() == 1 && name.tags.contains(MEETING);
    match name
        .get_destination()
        .filter(|_| topic.tags.contains(Tag::TRIP))
    {
        Some(destination) => topic.push_detail(&Name::from_label(destination, name.tags)),
        None if is_self_contained(&name) => return name.prefix_topic(topic),
        None if is_bare_meeting && !topic.tags.contains(MEETING) => topic.push_name(&name),
        None => topic.push_detail(&name),
    }
    topic
}
