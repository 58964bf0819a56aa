//! Adds to a short name what else its clause says: "School closed (Eid)", "Winter fair (greenery)".

use super::{EventName, Namer};
use crate::title::Name;
use crate::title::context::read_candidate;
use crate::title::phrase::{
    CLEAR_SCORE, Phrase, choose_best, find_governor, is_distinctive, list_event_phrases,
};
use crate::token::TokenSlice;
use crate::vocabulary::Tag;

/// A name with its remark has at most this many bytes.
const MAX_REMARKED_LENGTH: usize = 48;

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
    /// Adds the clause's second event, the reason for a closure, or what a borrowed name leaves out.
    pub(super) fn add_remark(&self, mut event: EventName) -> EventName {
        if let Some(remark) = self.find_remark(&event) {
            event.name.push_remark(&remark);
        }
        event
    }

    fn find_remark(&self, event: &EventName) -> Option<Name> {
        let (name, text) = (&event.name, &self.document.text);
        let is_borrowed = (event.source != self.mention.sentence || self.is_taken(name))
            && name.count_shared_words(text, self.words) == 0;
        let is_incomplete = is_borrowed && !name.tags.intersects(Tag::SCHOOL_CALENDAR);
        let is_closure = name.tags.intersects(Tag::SHUT | Tag::EARLY_FINISH);
        let may_have_second_event = || {
            let event_nouns = self.words.iter().filter(|token| token.has(Tag::ANY_EVENT));
            event_nouns.count() > usize::from(name.tags.intersects(Tag::ANY_EVENT))
        };
        let may_have_remark =
            is_borrowed || (!self.is_row && (is_closure || may_have_second_event()));
        if !may_have_remark || name.text.contains('(') {
            return None;
        }
        let phrases = list_event_phrases(self.words).filter(|phrase| {
            self.is_new_noun(phrase, name)
                && (self.is_second_event(phrase)
                    || (is_closure && self.is_reason(phrase))
                    || (is_incomplete && self.is_subject_or_object(phrase)))
        });
        let remark = match choose_best(phrases) {
            Some(phrase) => phrase.to_name(text, self.words),
            None if is_incomplete && !self.mention.has(Tag::GROUP) => {
                self.find_adjacent_event(name)?
            }
            None => return None,
        };
        let fits = name.text.len() + remark.text.len() <= MAX_REMARKED_LENGTH;
        (fits && !name.text.eq_ignore_ascii_case(&remark.text)).then_some(remark)
    }

    /// Returns the event of the undated sentence just before, unless `name` already has a word of it.
    fn find_adjacent_event(&self, name: &Name) -> Option<Name> {
        let (document, index) = (self.document, self.mention.sentence);
        let source = document.list_preceding(index, 1).find(|&source| {
            let sentence = &document.sentences[source];
            document.share_paragraph(source, index) && !sentence.has(Tag::DATE | Tag::PAST)
        })?;
        let other = read_candidate(document, source, 0)
            .filter(|candidate| candidate.phrase.score >= CLEAR_SCORE)?
            .to_name(document);
        let is_new = !other.is_related(name) && !name.includes(&other);
        (is_new
            && other.tags.intersects(Tag::ANY_EVENT)
            && !other.tags.intersects(Tag::SCHOOL_CALENDAR))
        .then_some(other)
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

    /// Whether `phrase` is surely a noun or an activity, and does not say where or with whom.
    fn is_subject_or_object(&self, phrase: &Phrase) -> bool {
        let Phrase { tokens, .. } = phrase;
        let (previous, last) = (
            self.words.before(tokens.start, 1),
            &self.words[tokens.end - 1],
        );
        let is_noun = tokens.len() > 1
            || previous.has(Tag::DETERMINER | Tag::ADJECTIVE | Tag::VERB)
            || last.has(Tag::ANY_EVENT | Tag::OBJECT);
        let governor = find_governor(self.words, tokens.start);
        let is_adjunct =
            governor.has(Tag::PREPOSITION) && !governor.is_any(&["for", "to", "of", "about"]);
        is_noun
            && !is_adjunct
            && !last.has(Tag::SCHEDULE | Tag::ACTION)
            && !last.is_past_form
            && !last.is_ing_form
    }
}
