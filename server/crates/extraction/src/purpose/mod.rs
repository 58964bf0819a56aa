//! Finds what a request is for: an event of the letter, or else the object that its paragraph is about.

mod paragraph;
mod topic;

use std::ops::Range;

use crate::audience::Addressees;
use crate::document::Document;
use crate::draft::{Draft, Support, get_neighbours};
use crate::segment::Role;
use crate::title::{CLEAR_SCORE, Name, Request, is_distinctive, read_candidate};
use crate::token::Token;
use crate::vocabulary::Tag;
pub use topic::{find_request_topic, is_concrete, read_subject_line};
use topic::{read_object_of_for, read_sentence_topic};

const MAX_EVENT_SENTENCE_DISTANCE: usize = 14;
const LOOKBACK_SENTENCE_COUNT: usize = 4;
/// More rows than this make a letter a newsletter, whose requests are not about the nearest event.
const MAX_ROW_EVENT_COUNT: usize = 2;

pub struct Purpose {
    pub name: Name,
    /// The audience of the event, where the purpose is one.
    pub addressees: Option<Addressees>,
    /// The sentence that gives the event's date.
    pub sentence: Option<usize>,
    /// False where only the order of the text ties the request to it.
    pub is_certain: bool,
}

impl Purpose {
    /// Returns a purpose that is no dated event.
    fn from_name(name: Name, is_certain: bool) -> Self {
        Self {
            name,
            addressees: None,
            sentence: None,
            is_certain,
        }
    }
}

/// Returns the purpose of `request`, which stands in `clause` of `sentence`.
pub fn find_purpose(
    document: &Document,
    request: &Request,
    sentence: usize,
    clause: Range<usize>,
    events: &[Draft],
) -> Option<Purpose> {
    let finder = Finder {
        document,
        request,
        sentence,
        events: get_neighbours(events, sentence),
    };
    finder
        .find_named_event(document.get_words(sentence))
        .filter(|event| !finder.is_under_other_heading(event))
        .map(|event| finder.describe_event(event, true))
        .or_else(|| {
            let stated = read_object_of_for(document, &document.tokens[clause.clone()])?;
            let is_named_event = stated.tags.intersects(Tag::ANY_EVENT) && stated.word_count() > 1;
            is_named_event.then(|| Purpose::from_name(stated, true))
        })
        .or_else(|| Some(finder.describe_event(finder.find_paragraph_event()?, true)))
        .or_else(|| finder.find_paragraph_purpose(clause))
        .or_else(|| finder.find_section_event())
        .or_else(|| {
            find_request_topic(document, sentence).map(|name| Purpose::from_name(name, true))
        })
        .or_else(|| {
            finder
                .find_later_event()
                .map(|event| Purpose::from_name(event.name.clone(), false))
        })
        .or_else(|| {
            document
                .list_preceding(sentence, LOOKBACK_SENTENCE_COUNT)
                .find_map(|index| read_sentence_topic(document, index))
                .map(|name| Purpose::from_name(name, false))
        })
        .or_else(|| {
            let event = finder
                .find_only_event()
                .filter(|_| request.is_payment && !request.is_specific)?;
            Some(Purpose::from_name(
                event.qualify_name(document).into_owned(),
                false,
            ))
        })
        .or_else(|| read_subject_line(document).map(|name| Purpose::from_name(name, false)))
}

struct Finder<'a> {
    document: &'a Document<'a>,
    request: &'a Request,
    sentence: usize,
    events: &'a [Draft],
}

impl Finder<'_> {
    /// The events that a payment or a form can be for.
    fn list_events(&self) -> impl DoubleEndedIterator<Item = &Draft> + Clone {
        self.events.iter().filter(|event| {
            !event
                .name
                .tags
                .intersects(Tag::SCHOOL_CALENDAR | Tag::BOOKING)
                || event.name.tags.contains(Tag::EVENT | Tag::BOOKING)
        })
    }

    fn describe_event(&self, event: &Draft, is_certain: bool) -> Purpose {
        let is_row = |draft: &Draft| self.document.sentences[draft.sentence].role == Role::Row;
        let is_same_event = |other: &&Draft| {
            other.name.text == event.name.text
                && (other.sentence == event.sentence || (is_row(other) && is_row(event)))
        };
        let children = self
            .events
            .iter()
            .filter(is_same_event)
            .fold(event.addressees.children, |children, other| {
                children | other.addressees.children
            });
        let doubt = event
            .addressees
            .doubt
            .filter(|_| children == event.addressees.children);
        Purpose {
            name: event.qualify_name(self.document).into_owned(),
            addressees: Some(Addressees {
                children,
                doubt,
                ..event.addressees.clone()
            }),
            sentence: Some(event.sentence),
            is_certain: is_certain && event.support > Support::Likely,
        }
    }

    /// Returns the event whose name `words` repeat most.
    fn find_named_event(&self, words: &[Token]) -> Option<&Draft> {
        let text = &self.document.text;
        let rank = |(event, shared_count): &(&Draft, usize)| {
            (
                *shared_count,
                !event.is_cancelled(),
                self.document.share_paragraph(event.sentence, self.sentence),
                !event.addressees.children.is_empty(),
            )
        };
        let is_named_later = |event: &Draft| {
            words.iter().any(|token| {
                !token.has(Tag::VENUE)
                    && event
                        .name
                        .count_shared_words(text, std::slice::from_ref(token))
                        > 0
            })
        };
        self.list_events()
            .map(|event| (event, event.name.count_shared_words(text, words)))
            .filter(|(event, shared_count)| {
                *shared_count > 0 && (event.sentence <= self.sentence || is_named_later(event))
            })
            .rev()
            .max_by_key(rank)
            .map(|(event, _)| event)
    }

    /// Whether the request stands under a heading that names another topic than `event`.
    fn is_under_other_heading(&self, event: &Draft) -> bool {
        let document = self.document;
        let heading = document.sentences[self.sentence]
            .heading
            .filter(|&heading| {
                Some(heading) != document.sentences[event.sentence].heading
                    && !self.continues_topic(heading)
            });
        heading
            .and_then(|heading| read_candidate(document, heading, 0))
            .is_some_and(|topic| {
                topic.phrase.score >= CLEAR_SCORE
                    && !topic.to_name(document).is_related(&event.name)
            })
    }

    /// Returns the last event before the request in its paragraph.
    fn find_paragraph_event(&self) -> Option<&Draft> {
        let mut events = self.list_events().filter(|event| {
            self.document.share_paragraph(event.sentence, self.sentence) && !event.is_cancelled()
        });
        let is_only_event = events.clone().count() == 1;
        events
            .rfind(|event| event.sentence <= self.sentence)
            .filter(|event| {
                !self.request.is_specific || is_only_event || event.sentence == self.sentence
            })
    }

    /// Returns the first event of the request's section, which is its topic.
    fn find_section_event(&self) -> Option<Purpose> {
        let document = self.document;
        let section = document.sentences[self.sentence].heading;
        let is_newsletter = self
            .events
            .iter()
            .filter(|event| {
                document.sentences[event.sentence].role == Role::Row
                    && event.support == Support::Own
            })
            .count()
            > MAX_ROW_EVENT_COUNT;
        if self.request.is_specific || is_newsletter {
            return None;
        }
        let is_continued_section = section.is_some_and(|heading| self.continues_topic(heading));
        let is_in_section = |event: &&Draft| {
            let sentence = &document.sentences[event.sentence];
            let is_before = event.sentence < self.sentence
                && self.sentence - event.sentence <= MAX_EVENT_SENTENCE_DISTANCE;
            is_before
                && !event.is_cancelled()
                && (sentence.heading == section
                    || sentence.role == Role::Subject
                    || is_continued_section)
        };
        let mut events = self.list_events().filter(is_in_section);
        let first = events.clone().next()?;
        // Of the first event's sessions, one for the household's children is preferred.
        let event = events
            .clone()
            .find(|event| {
                !event.addressees.children.is_empty() && event.name.text == first.name.text
            })
            .or_else(|| events.next())?;
        let is_certain = events.all(|other| other.name.is_related(&event.name))
            || find_request_topic(document, event.sentence)
                .is_some_and(|topic| topic.is_related(&event.name));
        Some(self.describe_event(event, is_certain))
    }

    /// Whether `heading` only starts a part of the same letter: "Payment", "What to bring".
    fn continues_topic(&self, heading: usize) -> bool {
        let sentence = &self.document.sentences[heading];
        let practical =
            Tag::PAYMENT | Tag::FORM | Tag::BOOKING | Tag::ACTION | Tag::PREPARE | Tag::KIT;
        let is_practical = sentence.has(practical)
            && self
                .document
                .get_words(heading)
                .iter()
                .all(|token| !is_distinctive(token) || token.has(practical));
        is_practical
            || (self.events.len() == 1
                && !self.document.share_paragraph(heading, self.sentence)
                && !sentence.has(Tag::ANY_EVENT | Tag::OBJECT | Tag::PERSON))
    }

    fn find_only_event(&self) -> Option<&Draft> {
        let mut events = self.list_events();
        let first = events.next().filter(|event| !event.is_cancelled());
        first.filter(|_| events.next().is_none())
    }

    fn find_later_event(&self) -> Option<&Draft> {
        self.list_events().find(|event| {
            event.sentence > self.sentence
                && event.sentence - self.sentence <= LOOKBACK_SENTENCE_COUNT
                && !event.is_cancelled()
        })
    }
}
