//! Reads what a sentence is about, for a request that no dated event accounts for.

use std::ops::Range;

use crate::document::Document;
use crate::segment::Role;
use crate::title::{
    Name, PLAIN_OBJECT, find_event_phrase, find_governor, find_noun_phrases, find_topic,
    is_distinctive, read_candidate,
};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// The score from which a phrase of a sentence is taken for an event.
const MIN_EVENT_SCORE: i32 = 4;
const MAX_POSTER_SENTENCE_COUNT: usize = 14;
/// How many sentences at the top of a poster can be its title.
const POSTER_TITLE_SENTENCE_COUNT: usize = 3;

/// Reads the "Formal" of "the balance for the Formal".
pub(super) fn read_object_of_for(document: &Document, words: &[Token]) -> Option<Name> {
    words.iter().find(|token| token.is("for"))?;
    let is_purpose = |phrase: &Range<usize>| {
        let run = &words[phrase.clone()];
        find_governor(words, phrase.start).is("for")
            && run.iter().any(is_distinctive)
            && !run
                .collect_tags()
                .intersects(Tag::SCHOOL_CALENDAR | Tag::FORM | Tag::SEASON)
            && !run[run.len() - 1].has(Tag::SUBSTITUTE | Tag::CONTAINER)
    };
    find_noun_phrases(words)
        .find(is_purpose)
        .map(|phrase| Name::from_tokens(&document.text, &words[phrase]))
}

/// Reads the event or the object ("milk account", "reading book") that `sentence` is about.
pub(super) fn read_sentence_topic(document: &Document, sentence: usize) -> Option<Name> {
    let (own, words) = (&document.sentences[sentence], document.get_words(sentence));
    let is_about_past = || {
        !own.has(Tag::DUE | Tag::DEBT | Tag::REQUEST)
            && words
                .iter()
                .any(|token| token.is_any(&["last year", "last term"]))
    };
    if !own.has(Tag::ANY_EVENT | Tag::OBJECT | Tag::PAYMENT) || is_about_past() {
        return None;
    }
    let is_over = own.has(Tag::DATE) && !document.has_future_date(sentence);
    let is_event = |phrase: &Range<usize>| {
        let tags = words[phrase.clone()].collect_tags();
        tags.intersects(Tag::ANY_EVENT) && !tags.intersects(Tag::SCHOOL_CALENDAR | Tag::OBJECT)
    };
    let is_object = |phrase: &Range<usize>| {
        let run = &words[phrase.clone()];
        let is_verb = matches!(run, [only] if only.has(Tag::ACTION));
        let is_specific = |token: &Token| {
            is_distinctive(token)
                && !token.has(PLAIN_OBJECT)
                && !token.is("donation")
                && token.term.object_label != "Update"
        };
        run.collect_tags().intersects(Tag::OBJECT | Tag::PAYMENT)
            && !is_verb
            && run.iter().any(is_specific)
    };
    let event = (own.has(Tag::ANY_EVENT) && !is_over)
        .then(|| find_event_phrase(words))
        .flatten()
        .filter(|phrase| phrase.score >= MIN_EVENT_SCORE)
        .map(|phrase| phrase.tokens)
        .filter(is_event);
    let phrase = event.or_else(|| find_noun_phrases(words).find(is_object))?;
    Some(Name::from_tokens(&document.text, &words[phrase]))
}

/// Reads the first distinctive noun phrase of the subject line, past any sender, unless it is a newsletter's.
pub fn read_subject_line(document: &Document) -> Option<Name> {
    let subject = document.get_subject().last()?;
    if document.sentences[subject].has(Tag::PUBLICATION | Tag::LIST_HEADING) {
        return None;
    }
    let words = document.get_words(subject);
    let after_sender = words.rsplit(|token| token.is_symbol(':')).next()?;
    find_noun_phrases(after_sender)
        .map(|phrase| &after_sender[phrase])
        .find(|run| run.iter().any(is_distinctive))
        .map(|run| Name::from_tokens(&document.text, run))
}

/// Returns the topic of the text around `sentence`. The stray lines of a poster count for less than its title.
pub fn find_request_topic(document: &Document, sentence: usize) -> Option<Name> {
    let topic = find_topic(document, sentence);
    let is_poster =
        document.get_subject().is_empty() && document.sentences.len() <= MAX_POSTER_SENTENCE_COUNT;
    if !is_poster || topic.as_ref().is_some_and(is_concrete) {
        return topic;
    }
    (0..sentence.min(POSTER_TITLE_SENTENCE_COUNT))
        .filter(|&index| document.sentences[index].role == Role::Heading)
        .filter_map(|index| Some(read_candidate(document, index, 0)?.to_name(document)))
        .find(is_concrete)
        .or(topic)
}

/// Whether `topic` names an event, an object or a venue that the vocabulary knows.
pub fn is_concrete(topic: &Name) -> bool {
    topic
        .tags
        .intersects(Tag::ANY_EVENT | Tag::OBJECT | Tag::KIT | Tag::VENUE)
}
