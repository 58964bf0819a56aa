//! Classifies the sentences around an item: news, list entries, introductions and changes of topic.

use crate::calendar::is_past_tense;
use crate::document::Document;
use crate::segment::Role;
use crate::token::{BULLET, Token, TokenSlice};
use crate::vocabulary::Tag;

/// Whether `sentence` is in the past tense.
pub(super) fn is_report(document: &Document, sentence: usize) -> bool {
    let words = document.get_words(sentence);
    is_past_tense(words, words.len() - 1)
}

/// Whether `sentence` names children only to report on them.
pub fn is_group_news(document: &Document, sentence: usize) -> bool {
    is_praise(document.get_words(sentence))
        || document.sentences[sentence].role == Role::Heading && is_past_news(document, sentence)
}

/// Whether a heading reports what a group did: "Year 2 won the attendance cup".
pub(super) fn is_past_news(document: &Document, heading: usize) -> bool {
    document
        .get_words(heading)
        .windows(2)
        .any(|pair| pair[0].has(Tag::GROUP) && pair[1].term.tags.contains(Tag::VERB | Tag::PAST))
}

/// Whether `words` praise a pupil to other readers: "Congratulations to Amy".
pub(super) fn is_praise(words: &[Token]) -> bool {
    words
        .windows(2)
        .any(|pair| pair[0].is_any(&["well done", "congratulations"]) && pair[1].is("to"))
}

/// Whether `sentence` and the line above it each start with a group, as in a list with a line for each year.
pub(super) fn continues_group_list(document: &Document, sentence: usize) -> bool {
    let is_entry = |index: usize| {
        let line = &document.sentences[index];
        !matches!(line.role, Role::Prose | Role::Subject)
            && !line.has(Tag::DATE)
            && document.get_words(index)[0].has(Tag::GROUP)
    };
    sentence > 0 && is_entry(sentence - 1) && is_entry(sentence)
}

pub fn changes_topic(document: &Document, sentence: usize) -> bool {
    document.get_words(sentence)[0].has(Tag::TOPIC_CHANGE)
}

/// Whether `sentence` leads into the lines below it: "Year 3 dates:", "Who: Year 3".
pub(super) fn is_introduction(document: &Document, sentence: usize) -> bool {
    let words = document.get_words(sentence);
    words[words.len() - 1].is_symbol(':') || words[0].has(Tag::OTHER_FIELD)
}

pub(super) fn is_bulleted(document: &Document, sentence: usize) -> bool {
    let start = document.sentences[sentence].tokens.start;
    [document.tokens.before(start, 1), &document.tokens[start]]
        .iter()
        .any(|token| token.starts_line() && token.is_any_symbol(&[BULLET, '-', '*']))
}
