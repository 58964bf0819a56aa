//! Reads the audience from the headings above an item.

use super::{Subject, continues_group_list, is_past_news};
use crate::audience::Scope;
use crate::document::Document;
use crate::vocabulary::Tag;

/// How many sentences before an item are searched for the end of its heading's section.
const MAX_SECTION_SENTENCE_COUNT: usize = 16;

/// Returns the scope of the nearest heading that names one and covers `subject`.
pub(super) fn read_heading_scope(document: &Document, subject: &Subject) -> Option<Scope> {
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
                .filter(|scope| !is_after_section(document, subject, heading, scope))
                .or_else(|| is_everyone.then(Scope::default))
        })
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
/// the end: the text turns to other years, or a later paragraph has an event for the whole school.
fn is_after_section(document: &Document, subject: &Subject, heading: usize, scope: &Scope) -> bool {
    let is_school_wide = subject.is_named_event()
        && subject.tags.contains(Tag::SCHOOL_WIDE)
        && !document.share_paragraph(heading + 1, subject.sentence);
    is_school_wide
        || (heading + 1..subject.sentence)
            .rev()
            .take(MAX_SECTION_SENTENCE_COUNT)
            .filter_map(|index| Scope::read_sentence(document, index))
            .any(|other| other.has_other_years(scope))
}
