//! Collects what to bring or wear, in the letter's own words.

use crate::document::Document;
use crate::mention::Mention;
use crate::title::render_text;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_NOTES_LENGTH: usize = 400;

pub fn find_notes(document: &Document, mention: &Mention, passage: &[usize]) -> Option<String> {
    let clause = &document.tokens[mention.clause.clone()];
    let others = passage.iter().filter(|&&index| {
        document.sentences[index].has(Tag::KIT | Tag::PREPARE)
            && !document.sentences[index].has(Tag::BY | Tag::FORM)
    });
    let mut notes = String::new();
    let own_note = mention
        .has(Tag::KIT | Tag::PREPARE)
        .then(|| find_own_note(clause));
    for words in own_note
        .into_iter()
        .chain(others.map(|&index| document.get_words(index)))
        .filter(|words| is_preparation(words))
    {
        let mut note = render_text(&document.text, trim_symbols(words));
        if notes.len() + note.len() > MAX_NOTES_LENGTH {
            break;
        }
        if let Some(initial) = note.get_mut(..1) {
            initial.make_ascii_uppercase();
        }
        if notes.is_empty() {
            notes = note;
        } else {
            notes.extend([". ", &note]);
        }
    }
    (!notes.is_empty()).then_some(notes)
}

fn is_preparation(words: &[Token]) -> bool {
    words
        .iter()
        .any(|token| token.has(Tag::KIT) || is_preparation_verb(token))
}

/// Whether `token` is a verb such as "bring" or "wear". "Need" and "require" are too general.
pub fn is_preparation_verb(token: &Token) -> bool {
    token.has(Tag::PREPARE) && !token.is_any(&["need", "require"])
}

/// Returns the part of the event's own clause that follows its date and says what to bring or wear.
fn find_own_note(clause: &[Token]) -> &[Token] {
    let Some(cue) = clause
        .iter()
        .position(|token| token.has(Tag::KIT | Tag::PREPARE))
    else {
        return &[];
    };
    let is_boundary = |token: &Token| {
        token.has(Tag::DATE | Tag::TIME)
            || token.is_any_symbol(&['(', ')', ':', ';', '|'])
            || (token.is_symbol('-') && !token.is_attached())
    };
    let start = clause[..cue]
        .iter()
        .rposition(|token| is_boundary(token) || token.is_symbol(','))
        .map_or(0, |index| index + 1);
    let mut end = clause[cue..]
        .iter()
        .position(is_boundary)
        .map_or(clause.len(), |length| cue + length);
    while end > cue + 1 && clause.before(end, 1).has(Tag::PREPOSITION) {
        end -= 1;
    }
    let start = start
        + clause[start..cue]
            .iter()
            .take_while(|token| token.has(Tag::CONJUNCTION | Tag::GROUP))
            .count();
    &clause[start..end]
}

fn trim_symbols(words: &[Token]) -> &[Token] {
    let start = words
        .iter()
        .position(|token| !token.is_punctuation())
        .unwrap_or(0);
    let end = words
        .iter()
        .rposition(|token| !token.is_punctuation() || token.is_symbol(')'))
        .map_or(0, |index| index + 1);
    &words[start..end]
}
