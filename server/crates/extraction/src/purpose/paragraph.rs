//! Finds the purpose of a request in its own paragraph, where no event is dated there.

use std::ops::Range;

use super::topic::{find_request_topic, read_object_of_for, read_sentence_topic};
use super::{Finder, LOOKBACK_SENTENCE_COUNT, Purpose};
use crate::title::{Name, find_noun_phrases, read_candidate};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

impl Finder<'_> {
    /// Returns what the request's own `clause`, or else its paragraph, is about.
    pub(super) fn find_paragraph_purpose(&self, clause: Range<usize>) -> Option<Purpose> {
        if let Some(purpose) = self
            .find_event_named_earlier()
            .or_else(|| self.read_run_in_heading())
        {
            return Some(purpose);
        }
        let topic = find_request_topic(self.document, self.sentence);
        let is_dated_event = |topic: &Name| {
            self.list_events()
                .any(|event| topic.is_related(&event.name) && !event.is_cancelled())
        };
        if !self.request.is_specific && topic.as_ref().is_some_and(is_dated_event) {
            self.find_separate_purchase()
        } else {
            self.find_undated_purpose(clause, topic)
        }
    }

    /// Lists the sentences before the request in its paragraph, nearest first.
    fn list_paragraph_sentences(&self) -> impl Iterator<Item = usize> {
        self.document
            .list_preceding(self.sentence, LOOKBACK_SENTENCE_COUNT)
            .take_while(|&index| self.document.share_paragraph(index, self.sentence))
    }

    /// Returns the event that the paragraph names, or the object that it names with a word of that event.
    fn find_event_named_earlier(&self) -> Option<Purpose> {
        let document = self.document;
        let (index, event) = self
            .list_paragraph_sentences()
            .find_map(|index| Some((index, self.find_named_event(document.get_words(index))?)))?;
        let purpose = self.describe_event(event, true);
        if index == event.sentence {
            return Some(purpose);
        }
        let is_related_object = |name: &Name| {
            name.is_related(&event.name)
                && !event.name.includes(name)
                && !name.tags.intersects(
                    Tag::FORM | Tag::BOOKING | Tag::PAYMENT | Tag::PERSON | Tag::ANY_EVENT,
                )
        };
        let words = document.get_words(index);
        let object = find_noun_phrases(words)
            .map(|phrase| Name::from_tokens(&document.text, &words[phrase]))
            .find(is_related_object);
        Some(Purpose {
            name: object.unwrap_or(purpose.name),
            ..purpose
        })
    }

    /// Reads the heading that starts the request's paragraph, unless it only continues the topic.
    fn read_run_in_heading(&self) -> Option<Purpose> {
        let document = self.document;
        let heading = document.sentences[self.sentence]
            .heading
            .filter(|&heading| {
                document.share_paragraph(heading, self.sentence) && !self.continues_topic(heading)
            })?;
        let name = read_candidate(document, heading, 0)?.to_name(document);
        Some(Purpose::from_name(name, true))
    }

    /// Returns an object that is sold for the section's event: "T-shirts are separate. They cost £14."
    fn find_separate_purchase(&self) -> Option<Purpose> {
        let has_object_as_subject = |words: &&[Token]| {
            words[0].has(Tag::KIT | Tag::OBJECT)
                && !words[0].has(Tag::FORM | Tag::BOOKING)
                && words.at(1).has(Tag::AUXILIARY | Tag::COST)
        };
        let words = self
            .list_paragraph_sentences()
            .take(2)
            .map(|index| self.document.get_words(index))
            .find(has_object_as_subject)?;
        let event = self.find_section_event()?;
        Some(Purpose {
            name: Name::from_tokens(&self.document.text, &words[..1]),
            ..event
        })
    }

    /// Returns what `clause` or its paragraph names, or `topic` where that is the more specific name.
    fn find_undated_purpose(&self, clause: Range<usize>, topic: Option<Name>) -> Option<Purpose> {
        let document = self.document;
        let stated = read_object_of_for(document, &document.tokens[clause]);
        let is_stated_event = stated
            .as_ref()
            .is_some_and(|name| name.tags.intersects(Tag::ANY_EVENT));
        let name = stated
            .or_else(|| read_sentence_topic(document, self.sentence))
            .or_else(|| {
                self.list_paragraph_sentences()
                    .filter(|&index| self.may_be_paid_for(index))
                    .find_map(|index| read_sentence_topic(document, index))
            })?;
        let is_vague = !is_stated_event && !name.tags.intersects(Tag::EVENT | Tag::PAYMENT);
        let is_better_name = |topic: &Name| {
            topic.includes(&name)
                || (is_vague && topic.tags.intersects(Tag::ANY_EVENT | Tag::OBJECT))
        };
        if let Some(topic) = topic.filter(is_better_name) {
            return Some(Purpose::from_name(topic, true));
        }
        let is_incidental_event = !is_stated_event
            && name.word_count() == 1
            && name.tags.contains(Tag::EVENT)
            && !self.events.is_empty();
        Some(Purpose::from_name(name, !is_incidental_event))
    }

    /// Whether a payment can be for what `sentence` is about. A packing list beside a trip is not for sale.
    fn may_be_paid_for(&self, sentence: usize) -> bool {
        !self.request.is_payment
            || self.events.is_empty()
            || self.document.sentences[sentence]
                .has(Tag::AMOUNT | Tag::PAYMENT | Tag::COST | Tag::ANY_EVENT)
    }
}
