//! Adds to a short name what else its clause says: "School closed (Eid)", "Mufti Day (own clothes)".

use super::{EventName, Namer};
use crate::title::Name;
use crate::title::context::find_topic;
use crate::title::phrase::{
    CLEAR_SCORE, MEETING, Phrase, choose_best, find_governor, is_distinctive, list_event_phrases,
};
use crate::token::TokenSlice;
use crate::vocabulary::Tag;

/// A name with its remark has at most this many bytes.
const MAX_REMARKED_LENGTH: usize = 48;
/// "School closed" gives no reason.
const MAX_BARE_CLOSURE_WORD_COUNT: usize = 2;

/// Nouns that belong in an event's location or notes, or that say when it is.
const DETAIL_NOUN: Tag = Tag::ROOM
    .union(Tag::VENUE)
    .union(Tag::PLATFORM)
    .union(Tag::WELSH)
    .union(Tag::SIDE_ACTIVITY)
    .union(Tag::RESERVE)
    .union(Tag::CONTINGENCY)
    .union(Tag::SUPPLIER)
    .union(Tag::CLASS_WORD)
    .union(Tag::ADDRESS);

impl Namer<'_> {
    /// Adds the clause's second event, or the reason for a closure.
    pub(super) fn add_remark(&self, mut event: EventName) -> EventName {
        let remark = self
            .find_remark(&event.name)
            .or_else(|| self.find_closure_topic(&event.name));
        let is_meeting = event.name.tags.contains(MEETING) && !event.name.has_detail();
        match remark {
            // A meeting depends on the trip that it is about.
            Some(mut trip) if is_meeting && trip.tags.contains(Tag::TRIP) => {
                trip.push_detail(&event.name);
                event.name = trip;
            }
            Some(remark) => event.name.push_remark(&remark),
            None => {}
        }
        event
    }

    fn find_remark(&self, name: &Name) -> Option<Name> {
        let text = &self.document.text;
        let is_closure = name.tags.intersects(Tag::SHUT | Tag::EARLY_FINISH);
        let may_have_second_event = || {
            let event_nouns = self.words.iter().filter(|token| token.has(Tag::ANY_EVENT));
            event_nouns.count() > usize::from(name.tags.intersects(Tag::ANY_EVENT))
        };
        if self.is_row || !(is_closure || may_have_second_event()) || name.text.contains('(') {
            return None;
        }
        let phrases = list_event_phrases(self.words).filter(|phrase| {
            self.is_new_noun(phrase, name)
                && (self.is_second_event(phrase) || (is_closure && self.is_reason(phrase)))
        });
        let remark = choose_best(phrases)?.to_name(text, self.words);
        let fits = name.text.len() + remark.text.len() <= MAX_REMARKED_LENGTH;
        (fits && !name.text.eq_ignore_ascii_case(&remark.text)).then_some(remark)
    }

    /// Returns the "Half term" of the heading or subject, where `name` says only that the school is closed.
    fn find_closure_topic(&self, name: &Name) -> Option<Name> {
        let is_unexplained =
            name.tags.contains(Tag::SHUT) && name.word_count() <= MAX_BARE_CLOSURE_WORD_COUNT;
        if !is_unexplained || self.is_row || !self.is_first_in_section() {
            return None;
        }
        find_topic(self.document, self.mention.sentence).filter(|topic| {
            topic.tags.contains(Tag::EVENT)
                && !topic
                    .tags
                    .intersects(Tag::SHUT | Tag::TERM_BOUNDARY | Tag::EARLY_FINISH)
                && !topic.is_related(&Name::from_label("closure", Tag::CLOSURE))
        })
    }

    /// Whether `phrase` is affirmed, is no mere detail and shares no word with `name`.
    fn is_new_noun(&self, phrase: &Phrase, name: &Name) -> bool {
        let run = &self.words[phrase.tokens.clone()];
        let is_detail = phrase.prefix.is_empty() && run[run.len() - 1].has(DETAIL_NOUN);
        !is_detail
            && !run
                .collect_tags()
                .intersects(Tag::WELSH | Tag::SCHOOL_CALENDAR)
            && !run[run.len() - 1].has(Tag::SEASON)
            && !self.words.before(phrase.tokens.start, 1).has(Tag::NEGATION)
            && run.iter().any(is_distinctive)
            && name.count_shared_words(&self.document.text, run) == 0
    }

    /// Whether `phrase` would name an event on its own.
    fn is_second_event(&self, phrase: &Phrase) -> bool {
        let tags = self.words[phrase.tokens.clone()].collect_tags();
        let is_named =
            tags.contains(Tag::WEAK_EVENT) && self.words[phrase.tokens.start].is_capitalised();
        let is_venue =
            find_governor(self.words, phrase.tokens.start).is("at") && phrase.tokens.len() > 1;
        phrase.score >= CLEAR_SCORE
            && phrase.prefix.is_empty()
            && !is_venue
            && (tags.contains(Tag::EVENT) || is_named)
    }

    fn is_reason(&self, phrase: &Phrase) -> bool {
        find_governor(self.words, phrase.tokens.start).is_any(&[
            "for",
            "because of",
            "due to",
            "owing to",
        ])
    }
}
