//! Reads the topic of a heading or a subject line.

use std::ops::Range;

use super::phrase::{CLEAR_SCORE, Phrase};
use super::row::{choose_better, list_cell_phrases};
use crate::document::Document;
use crate::segment::{Role, Sentence};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MIN_NEWSLETTER_SECTION_COUNT: usize = 3;
const MAX_HEADING_LENGTH: usize = 48;
/// "Meeting" says more as a heading than in a sentence.
const LONE_NOUN_HEADING_SCORE: i32 = 4;
/// "Clear out your wardrobes!"
const SLOGAN_SCORE: i32 = 3;

/// Returns the topic of a heading or subject. One that names no event is taken with its subtitle.
pub fn find_heading_phrase(words: &[Token]) -> Option<Phrase> {
    let is_topic = |phrase: &Phrase| {
        !words[phrase.tokens.clone()].iter().all(|token| {
            token.has(Tag::SEASON | Tag::GENERIC | Tag::TERM | Tag::FUNCTION_WORD)
                || !token.is_word()
        })
    };
    let mut best = list_cell_phrases(words)
        .filter(is_topic)
        .reduce(choose_better)?;
    let tags = words[best.tokens.clone()].collect_tags();
    let last = &words[best.tokens.end - 1];
    // "Meeting information".
    let has_generic_head = tags.contains(Tag::WEAK_EVENT)
        && !tags.contains(Tag::EVENT)
        && (last.has(Tag::GENERIC) || last.is_past_form)
        && !last.has(Tag::WEAK_EVENT);
    // "Thank you for coming", "Well done".
    let is_thanks = words[0].term.tags.contains(Tag::PAST | Tag::ADVERB);
    let is_slogan = (words[0].has(Tag::ACTION | Tag::MODAL) && words.at(1).has(Tag::FUNCTION_WORD))
        || tags.intersects(Tag::SALUTATION)
        || words[0].is("welcome")
        || is_thanks;
    if has_generic_head {
        best.score = LONE_NOUN_HEADING_SCORE;
    } else if tags.intersects(Tag::ANY_EVENT) {
        best.score = best.score.max(LONE_NOUN_HEADING_SCORE);
    } else if is_slogan {
        best.score = SLOGAN_SCORE;
    } else if let Some(joined) = join_subtitle(words, &best.tokens) {
        best.tokens = joined;
    }
    Some(best)
}

/// Extends `title` over the subtitle after its colon, where the two make a short name.
fn join_subtitle(words: &[Token], title: &Range<usize>) -> Option<Range<usize>> {
    let subtitle = list_cell_phrases(words)
        .find(|cell| cell.tokens.start > title.start && cell.score >= CLEAR_SCORE)?;
    let joined = title.start..subtitle.tokens.end;
    let run = &words[joined.clone()];
    let is_name = run.get_span().len() <= MAX_HEADING_LENGTH
        && !run
            .collect_tags()
            .intersects(Tag::DATE | Tag::TIME | Tag::AMOUNT);
    (is_name && words[title.end].is_symbol(':')).then_some(joined)
}

/// Whether the sentence `heading` names a newsletter, a list or the sender, and not a topic.
pub fn is_generic_heading(document: &Document, heading: usize) -> bool {
    let (sentence, words) = (&document.sentences[heading], document.get_words(heading));
    let is_newsletter_subject = sentence.role == Role::Subject
        && !sentence.has(Tag::EVENT | Tag::OBJECT)
        && !is_labelled_topic(sentence, words)
        && count_sections(document) >= MIN_NEWSLETTER_SECTION_COUNT;
    let is_note = sentence.role == Role::Heading
        && (words[0].is_any(&["from", "forwarding"])
            || (!words[0].is_capitalised() && words[0].has(Tag::FUNCTION_WORD)));
    is_newsletter_subject
        || is_note
        || is_list_heading(sentence, words)
        || names_sender(document, heading)
}

/// Whether `subject`, whose tokens are `words`, is one topic with a label: "Isle of Wight - final details".
fn is_labelled_topic(subject: &Sentence, words: &[Token]) -> bool {
    subject.has(Tag::TITLE_SUFFIX)
        && !subject.has(Tag::PUBLICATION)
        && words.iter().any(|token| token.is_any_symbol(&['-', ':']))
}

/// Counts the headings after the first prose.
fn count_sections(document: &Document) -> usize {
    document
        .sentences
        .iter()
        .skip_while(|sentence| sentence.role != Role::Prose)
        .filter(|sentence| sentence.role == Role::Heading)
        .count()
}

/// Whether `heading`, whose tokens are `words`, only introduces a list of dates.
fn is_list_heading(heading: &Sentence, words: &[Token]) -> bool {
    let names_diary = !heading.has(Tag::EVENT)
        && words.iter().any(|token| {
            (token.is_plural && token.is_any(&["date", "event"]))
                || token.is_any(&["calendar", "diary", "key dates", "at a glance"])
        });
    let names_week = !heading.has(Tag::ANY_EVENT | Tag::OBJECT)
        && words
            .iter()
            .any(|token| token.is_any(&["next week", "this week"]));
    // "Michaelmas Week 9".
    let is_week_number = !heading.has(Tag::EVENT)
        && words
            .windows(2)
            .any(|pair| pair[0].is("week") && pair[1].as_count().is_some());
    let is_column_titles = words.iter().any(|token| token.is("date"))
        && words[0].has(Tag::FIELD)
        && words.len() > 2
        && words
            .iter()
            .all(|token| token.is_word() && token.is_capitalised());
    let is_list_title = words.iter().all(|token| {
        token.has(Tag::LIST_HEADING | Tag::FUNCTION_WORD) || token.is("event") || !token.is_word()
    });
    // "Groups travel on these days:".
    let points_to_list = !heading.has(Tag::EVENT)
        && words
            .iter()
            .any(|token| token.is_any(&["these", "following", "as follows", "like"]))
        && words[words.len() - 1].is_symbol(':');
    points_to_list
        || names_diary
        || names_week
        || is_week_number
        || is_column_titles
        || is_list_title
}

/// Whether the sentence `heading` names only the school, a publication, a platform or a person.
fn names_sender(document: &Document, heading: usize) -> bool {
    let (sentence, words) = (&document.sentences[heading], document.get_words(heading));
    let is_topic_noun = |token: &Token| {
        token.has(Tag::ANY_EVENT | Tag::OBJECT | Tag::PAYMENT) && !token.is_any(&["class", "week"])
    };
    // "Half term newsletter".
    if sentence.has(Tag::CLOSURE) && words[words.len() - 1].has(Tag::PUBLICATION) {
        return true;
    }
    if words.iter().any(is_topic_noun) {
        return false;
    }
    let names_school = words
        .iter()
        .any(|token| token.is_any(&["school", "primary", "academy"]));
    let is_letterhead = sentence.role == Role::Heading
        && document.sentences[heading..]
            .iter()
            .take(6)
            .skip(2)
            .any(|later| later.role == Role::Salutation);
    // The people of "Phonics for parents" are the audience.
    let names_person = words
        .iter()
        .take_while(|token| !token.is("for") && !token.is_symbol('('))
        .any(|token| token.has(Tag::PERSON | Tag::HONORIFIC));
    names_school || is_letterhead || names_person || sentence.has(Tag::PUBLICATION | Tag::PLATFORM)
}
