//! Reads the audience from the headings above an item.

use super::Subject;
use super::sentence::{continues_group_list, is_past_news};
use crate::audience::Scope;
use crate::document::Document;
use crate::segment::Role;
use crate::vocabulary::Tag;

/// How many sentences before an item are searched for the end of its heading's section.
const MAX_SECTION_SENTENCE_COUNT: usize = 16;

/// Returns the scope of the nearest heading that names one and covers `subject`.
pub(super) fn read_heading_scope(document: &Document, subject: &Subject) -> Option<Scope> {
    if let Some(scope) = read_post_header(document, subject.sentence) {
        return Some(scope);
    }
    document
        .list_headings(subject.sentence)
        .filter(|&heading| {
            document.sentences[heading].has(Tag::GROUP | Tag::WHOLE_SCHOOL | Tag::EVERYONE)
        })
        .filter(|&heading| {
            !is_list_entry(document, subject, heading) && !is_past_news(document, heading)
        })
        .find_map(|heading| {
            let is_everyone = document.sentences[heading].has(Tag::EVERYONE);
            Scope::read_sentence(document, heading)
                .filter(|scope| {
                    !scope.is_doubtful && !is_after_section(document, subject, heading, scope)
                })
                .or_else(|| is_everyone.then(Scope::default))
        })
}

/// Reads the line that names the author of the paragraph of `sentence`: "Mr Day posted in Year 4".
fn read_post_header(document: &Document, sentence: usize) -> Option<Scope> {
    if !document.tags.contains(Tag::GROUP | Tag::HONORIFIC)
        || document.sentences[sentence].role != Role::Prose
    {
        return None;
    }
    let header = (sentence.saturating_sub(MAX_SECTION_SENTENCE_COUNT)..sentence)
        .rfind(|&index| !document.share_paragraph(index, sentence))?;
    let first = &document.get_words(header)[0];
    let is_header = first.has(Tag::HONORIFIC)
        && first.starts_line()
        && document.sentences[header].role != Role::Prose;
    is_header.then(|| Scope::read_sentence(document, header))?
}

/// The last line of a list of awards ("Year 3 Marcus") looks like a heading above the next one.
fn is_list_entry(document: &Document, subject: &Subject, heading: usize) -> bool {
    let has_value = || {
        let words = document.get_words(heading);
        words
            .windows(2)
            .any(|pair| pair[0].is_symbol(':') && pair[1].is_word())
    };
    continues_group_list(document, heading)
        && (Some(heading) != document.sentences[subject.sentence].heading
            || has_value()
            || continues_group_list(document, heading - 1))
}

/// Whether the section of `heading`, which has `scope`, ends before `subject`. No heading need mark
/// the end: a later paragraph turns to other years, or has an event for the whole school.
fn is_after_section(document: &Document, subject: &Subject, heading: usize, scope: &Scope) -> bool {
    let is_school_wide = subject.is_named_event()
        && subject.has_school_wide_name()
        && !document.share_paragraph(heading + 1, subject.sentence);
    is_school_wide
        || starts_own_section(document, subject.sentence, heading)
        || (heading + 1..subject.sentence)
            .rev()
            .take(MAX_SECTION_SENTENCE_COUNT)
            .filter(|&index| !document.share_paragraph(heading + 1, index))
            .filter_map(|index| Scope::read_sentence(document, index))
            .any(|other| other.has_other_years(scope))
}

/// Whether the row `sentence` was joined from a title and a date below it, and follows dated prose under `heading`.
fn starts_own_section(document: &Document, sentence: usize, heading: usize) -> bool {
    let is_joined = || {
        let words = &document.get_words(sentence)[1..];
        words
            .iter()
            .any(|token| token.has(Tag::DATE) && token.starts_line())
    };
    let states_item = |index: usize| {
        document.sentences[index].role == Role::Prose && document.has_future_date(index)
    };
    document.sentences[sentence].is_dated_row()
        && is_joined()
        && (heading + 1..sentence)
            .rev()
            .take(MAX_SECTION_SENTENCE_COUNT)
            .any(states_item)
}
