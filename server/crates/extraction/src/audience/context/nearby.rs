//! Reads the audience from the sentences before and after an item.

use super::restriction::{has_restriction, is_exclusive, is_offered_to_group, states_participants};
use super::sentence::{
    changes_topic, continues_group_list, is_bulleted, is_introduction, is_report,
};
use super::{AudienceReader, LOOKBACK_SENTENCE_COUNT, MAX_SIBLING_DISTANCE, Subject};
use crate::audience::Scope;
use crate::document::Document;
use crate::segment::Role;
use crate::title::find_topic;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many sentences before a pronoun its group can stand.
const MAX_PRONOUN_DISTANCE: usize = 3;

impl AudienceReader<'_> {
    /// Returns the scope of a nearby sentence, and whether that sentence is surely about this item.
    pub(super) fn read_nearby_scope(&self, subject: &Subject) -> Option<(Scope, bool)> {
        let document = self.document;
        if subject.name_source != subject.sentence
            && let Some(scope) = Scope::read_sentence(document, subject.name_source)
        {
            let is_certain = document.share_paragraph(subject.name_source, subject.sentence)
                || document.sentences[subject.name_source].role != Role::Prose;
            return Some((scope, is_certain));
        }
        if changes_topic(document, subject.sentence) {
            return None;
        }
        let following = self.read_following_scope(subject);
        let is_restricted = following
            .as_ref()
            .is_some_and(|(_, is_certain)| *is_certain);
        let is_for_everyone = self.letter_scope.is_none()
            && document.sentences[subject.sentence].has(Tag::EVERYONE | Tag::WHOLE_SCHOOL);
        if is_for_everyone || is_restricted {
            return following.filter(|_| is_restricted);
        }
        self.read_preceding_scope(subject).or(following)
    }

    fn read_preceding_scope(&self, subject: &Subject) -> Option<(Scope, bool)> {
        let document = self.document;
        let is_same_paragraph = |index: usize| document.share_paragraph(index, subject.sentence);
        let is_news_or_timetable = |index: usize| {
            let earlier = &document.sentences[index];
            is_report(document, index) || earlier.role == Role::Row && earlier.has(Tag::TIME)
        };
        let (index, scope) = document
            .list_preceding(subject.sentence, LOOKBACK_SENTENCE_COUNT)
            .take_while(|&index| !self.ends_lookback(subject, index))
            .filter(|&index| is_same_paragraph(index) || !is_other_entry(document, subject, index))
            .take_while(|&index| {
                let earlier = &document.sentences[index];
                !earlier.has(Tag::DATE)
                    || is_same_paragraph(index)
                    || earlier.has(Tag::BY)
                    || is_report(document, index)
            })
            .filter_map(|index| Some((index, Scope::read_sentence(document, index)?)))
            .find(|&(index, _)| {
                is_same_paragraph(index)
                    || !is_news_or_timetable(index)
                    || refers_to_group(document, subject, index)
            })?;
        if !scope.is_doubtful
            && self.letter_scope.is_none()
            && refers_to_group(document, subject, index)
        {
            return Some((scope, true));
        }
        let is_new_event = subject.is_named_event() && subject.tags.contains(Tag::EVENT);
        if is_new_event && document.has_future_date(index) {
            return None;
        }
        if may_be_unrelated(document, index, &scope) {
            return Some((scope, false));
        }
        let is_certain = if is_same_paragraph(index) && !continues_group_list(document, index) {
            !states_other_event(document, subject, index)
        } else {
            introduces_item(document, subject, index)
        };
        Some((add_parallel_groups(document, index, scope), is_certain))
    }

    /// Whether no group in or before the sentence at `index` can be the audience of `subject`.
    fn ends_lookback(&self, subject: &Subject, index: usize) -> bool {
        let document = self.document;
        let earlier = &document.sentences[index];
        let addresses_everyone = earlier.has(Tag::EVERYONE | Tag::WHOLE_SCHOOL)
            && !earlier.has(Tag::GROUP)
            && self.letter_scope.is_none();
        let precedes_diary = || {
            document.sentences[subject.sentence].role == Role::Row
                && !document.share_paragraph(index, subject.sentence)
                && !is_introduction(document, index)
                && !earlier.has(Tag::DATE)
                && !self.is_about_one_group()
        };
        addresses_everyone
            || subject.is_named_event()
                && (continues_group_list(document, index) || precedes_diary())
    }

    fn read_following_scope(&self, subject: &Subject) -> Option<(Scope, bool)> {
        let document = self.document;
        let continues_item = |&index: &usize| {
            let words = document.get_words(index);
            document.share_paragraph(index, subject.sentence)
                || words[0].has(Tag::OTHER_FIELD)
                || has_restriction(words)
                || states_participants(words) && !document.sentences[index].has(Tag::EVENT)
                || document.sentences[index].role == Role::Row && is_exclusive(words)
                || is_offered_to_group(words)
                    && !document.sentences[index].has(Tag::EVENT)
                    && self.is_about_one_group()
        };
        document
            .list_following(subject.sentence, 2)
            .take_while(|&index| !document.sentences[index].has(Tag::DATE))
            .filter(|&index| document.sentences[index].has(Tag::GROUP | Tag::WHOLE_SCHOOL))
            .filter(continues_item)
            .filter(|&index| !is_report(document, index))
            .filter(|&index| self.read_absentees(index).is_empty())
            .find_map(|index| {
                let words = document.get_words(index);
                let scope = Scope::read_sentence(document, index)?;
                let is_open_to = is_offered_to_group(words)
                    || is_exclusive(words)
                    || !scope.excluded.is_empty()
                    || states_participants(words)
                    || words[0].has(Tag::OTHER_FIELD);
                let is_subject = words[0].has(Tag::GROUP)
                    && (words.at(1).has(Tag::MODAL | Tag::AUXILIARY) || !subject.is_event);
                let is_certain = is_open_to && !scope.is_doubtful;
                (is_open_to || is_subject || scope.has_names()).then_some((scope, is_certain))
            })
    }
}

/// Whether the `scope` of `sentence` may be those whom a later item does not concern: its organisers,
/// "Year 11 come in as usual", "Year 8 have no exams", or a group in the news that has no child of the household.
fn may_be_unrelated(document: &Document, sentence: usize, scope: &Scope) -> bool {
    scope.is_doubtful
        || document.sentences[sentence].has(Tag::AS_USUAL | Tag::NEGATION)
        || scope.get_members().is_empty() && !is_introduction(document, sentence)
}

/// Whether the sentence of `subject` has a pronoun for the group of the sentence at `index`: "Their play is ...".
fn refers_to_group(document: &Document, subject: &Subject, index: usize) -> bool {
    let words = document.get_words(subject.sentence);
    let searched_count = if document.share_paragraph(index, subject.sentence) {
        words.len()
    } else {
        1
    };
    subject.sentence - index <= MAX_PRONOUN_DISTANCE
        && words[..searched_count]
            .iter()
            .take_while(|token| !token.has(Tag::PERSON | Tag::EVERYONE))
            .any(|token| token.is_any(&["their", "they"]))
}

/// Whether the sentence at `index` is another entry of a list than that of `subject`.
fn is_other_entry(document: &Document, subject: &Subject, index: usize) -> bool {
    let earlier = &document.sentences[index];
    let are_bullets = is_bulleted(document, index) && is_bulleted(document, subject.sentence);
    let are_diary_rows =
        earlier.has(Tag::DATE) && document.sentences[subject.sentence].role == Role::Row;
    let is_group_row = document.get_words(index)[0].has(Tag::GROUP)
        && subject.is_named_event()
        && !is_introduction(document, index);
    are_bullets || earlier.role == Role::Row && (are_diary_rows || is_group_row)
}

/// Whether the sentence at `index`, in the paragraph of `subject`, has news or an event of its own.
fn states_other_event(document: &Document, subject: &Subject, index: usize) -> bool {
    let words = document.get_words(index);
    let is_label_end = |token: &Token| token.is_any_symbol(&[':', '-']);
    let is_labelled = words[0].has(Tag::GROUP) && words.iter().take(5).any(is_label_end);
    let has_own_topic = || document.sentences[index].has(Tag::DATE) || is_report(document, index);
    subject.is_named_event() && !is_labelled && has_own_topic()
}

/// Whether the sentence at `index`, in an earlier paragraph, is about the item of `subject`.
fn introduces_item(document: &Document, subject: &Subject, index: usize) -> bool {
    let earlier = &document.sentences[index];
    if earlier.has(Tag::DATE) {
        return false;
    }
    if subject.name_source != subject.sentence || is_introduction(document, index) {
        return true;
    }
    let is_compatible = earlier.tags.intersects(subject.tags & Tag::TRIP)
        || !subject.tags.intersects(Tag::ANY_EVENT)
        || !earlier.has(Tag::EVENT) && !subject.tags.contains(Tag::SCHOOL_WIDE);
    let shares_topic = || {
        document.sentences[subject.sentence].heading.is_some()
            || earlier.has(Tag::ANY_EVENT | Tag::TRAVEL | Tag::OBJECT | Tag::PAYMENT)
            || find_topic(document, subject.sentence).is_some()
    };
    is_compatible && shares_topic()
}

/// Adds to the `scope` of `sentence` the groups that the sentences directly before it start
/// with: "Infants make a bonnet. Juniors decorate an egg."
fn add_parallel_groups(document: &Document, sentence: usize, scope: Scope) -> Scope {
    let is_parallel = |&index: &usize| {
        (document.share_paragraph(index, sentence)
            || document.get_words(index + 1)[0].has(Tag::GROUP))
            && document.get_words(index)[0].has(Tag::GROUP)
            && !document.sentences[index].has(Tag::DATE | Tag::NEGATION | Tag::PAST)
    };
    document
        .list_preceding(sentence, MAX_SIBLING_DISTANCE)
        .take_while(is_parallel)
        .filter_map(|index| Scope::read_sentence(document, index))
        .fold(scope, Scope::merge)
}
