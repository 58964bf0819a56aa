//! Reads the audience from the sentences before and after an item.

use super::{
    AudienceReader, LOOKBACK_SENTENCE_COUNT, Subject, changes_topic, continues_group_list,
};
use crate::audience::relevance::is_absent;
use crate::audience::{ChildSet, Scope};
use crate::calendar::is_past_tense;
use crate::document::Document;
use crate::segment::Role;
use crate::title::find_topic;
use crate::token::{BULLET, Token, TokenSlice};
use crate::vocabulary::Tag;

impl AudienceReader<'_> {
    /// Returns the scope of a nearby sentence, and whether that sentence is surely about this item.
    pub(super) fn read_nearby_scope(&self, subject: &Subject) -> Option<(Scope, bool)> {
        let document = self.document;
        let sentence = &document.sentences[subject.sentence];
        let read = |index: usize| Scope::read_sentence(document, index);
        if subject.name_source != subject.sentence
            && let Some(scope) = read(subject.name_source)
        {
            return Some((scope, true));
        }
        let is_for_everyone = sentence.has(Tag::EVERYONE)
            && document.get_words(subject.sentence).windows(2).any(|pair| {
                pair[1].has(Tag::EVERYONE)
                    && (pair[0].is("for") || subject.tags.contains(Tag::SCHOOL_WIDE))
            });
        if (is_for_everyone && self.letter_scope.is_none())
            || changes_topic(document, subject.sentence)
        {
            return None;
        }
        for index in document.list_preceding(subject.sentence, LOOKBACK_SENTENCE_COUNT) {
            let earlier = &document.sentences[index];
            let words = document.get_words(index);
            if subject.is_event
                && subject.name_source == subject.sentence
                && continues_group_list(document, index)
            {
                break;
            }
            let is_same_paragraph = document.share_paragraph(index, subject.sentence);
            let is_report = || is_past_tense(words, words.len() - 1);
            let is_introduction =
                words[words.len() - 1].is_symbol(':') || words[0].has(Tag::OTHER_FIELD);
            if earlier.has(Tag::EVERYONE | Tag::WHOLE_SCHOOL)
                && !earlier.has(Tag::GROUP)
                && self.letter_scope.is_none()
                || (sentence.role == Role::Row
                    && subject.name_source == subject.sentence
                    && subject.is_event
                    && !is_same_paragraph
                    && !is_introduction
                    && !earlier.has(Tag::DATE)
                    && !self.is_about_one_group())
            {
                break;
            }
            let are_bullets =
                is_bulleted(document, index) && is_bulleted(document, subject.sentence);
            if (are_bullets
                || earlier.role == Role::Row
                    && words[0].has(Tag::GROUP)
                    && subject.is_event
                    && subject.name_source == subject.sentence
                    && !is_introduction
                || sentence.role == Role::Row
                    && earlier.role == Role::Row
                    && earlier.has(Tag::DATE))
                && !is_same_paragraph
            {
                continue;
            }
            if earlier.has(Tag::DATE)
                && !is_same_paragraph
                && !(is_report() || earlier.has(Tag::BY))
            {
                break;
            }
            if let Some(scope) = read(index).filter(|_| {
                is_same_paragraph
                    || !(is_report() || earlier.role == Role::Row && earlier.has(Tag::TIME))
            }) {
                // "Year 11 come in as usual" names those whom the letter does not concern.
                if scope.is_doubtful
                    || words
                        .iter()
                        .any(|token| token.is_any(&["as usual", "as normal"]))
                {
                    return Some((scope, false));
                }
                let is_labelled = words[0].has(Tag::GROUP)
                    && words
                        .iter()
                        .take(5)
                        .any(|token| token.is_any_symbol(&[':', '-']));
                let is_other_event = !is_labelled
                    && (is_report() || earlier.has(Tag::DATE))
                    && subject.name_source == subject.sentence
                    && (subject.is_event || !is_report());
                let is_about_item = !earlier.has(Tag::DATE)
                    && (earlier.tags.intersects(subject.tags & Tag::TRIP)
                        || subject.name_source != subject.sentence
                        || !subject.tags.intersects(Tag::ANY_EVENT)
                        || is_introduction
                        || !earlier.has(Tag::EVENT) && !subject.tags.contains(Tag::SCHOOL_WIDE));
                let is_linked = subject.name_source != subject.sentence
                    || is_introduction
                    || sentence.heading.is_some()
                    || earlier.has(Tag::ANY_EVENT | Tag::TRAVEL | Tag::OBJECT | Tag::PAYMENT)
                    || find_topic(document, subject.sentence).is_some();
                return Some((
                    scope,
                    if is_same_paragraph {
                        !is_other_event
                    } else {
                        is_about_item && is_linked
                    },
                ));
            }
        }
        let following = document
            .list_following(subject.sentence, 2)
            .take_while(|&index| !document.sentences[index].has(Tag::DATE));
        let mut following = following
            .filter(|&index| document.sentences[index].has(Tag::GROUP | Tag::WHOLE_SCHOOL))
            .filter(|&index| {
                document.share_paragraph(index, subject.sentence)
                    || document.get_words(index)[0].has(Tag::OTHER_FIELD)
                    || has_restriction(document.get_words(index))
            })
            .filter(|&index| self.read_absentees(index).is_empty());
        following.find_map(|index| {
            let words = document.get_words(index);
            let is_open_to = words
                .windows(2)
                .any(|pair| pair[0].is_any(&["for", "to"]) && pair[1].has(Tag::GROUP))
                || words[0].has(Tag::OTHER_FIELD);
            read(index)
                .filter(|_| !document.sentences[index].has(Tag::PAST))
                .filter(|scope| {
                    is_open_to
                        || scope.has_names()
                        || words[0].has(Tag::GROUP) && words.at(1).has(Tag::MODAL | Tag::AUXILIARY)
                })
                .map(|scope| (scope, is_open_to))
        })
    }

    /// Returns the children whom a later sentence leaves out: "Reception will not be taking part."
    pub fn read_absentees(&self, sentence: usize) -> ChildSet {
        let words = self.document.get_words(sentence);
        (0..words.len())
            .filter(|&index| words[index].has(Tag::GROUP) && is_absent(words, index))
            .filter_map(|index| words[index].as_group())
            .fold(ChildSet::default(), |set, group| set | group.children)
    }
}

/// Whether `words` limit what the text has just announced: "This is for KS2 only".
fn has_restriction(words: &[Token]) -> bool {
    let refers_back = words.windows(2).any(|pair| {
        pair[0].is_any(&["this", "it"])
            && (pair[1].has(Tag::AUXILIARY | Tag::PARTICIPATION | Tag::ANY_EVENT))
    });
    refers_back && words.iter().any(|token| token.is("only"))
}

fn is_bulleted(document: &Document, sentence: usize) -> bool {
    let start = document.sentences[sentence].tokens.start;
    [document.tokens.before(start, 1), &document.tokens[start]]
        .iter()
        .any(|token| token.starts_line() && token.is_any_symbol(&[BULLET, '-', '*']))
}
