//! Tells a year group that a sentence addresses from one that it only mentions.

use bookbag_extraction::{Audience, Household};

use super::{Statement, find_reason, letter::Line};
use crate::language::{Cue, Word, WordList, split_words};

/// A group that has more words than this before it is not the subject of its sentence.
const MAX_LEADING_WORD_COUNT: usize = 2;

/// Returns the text of `statement` without a reason that follows its main clause: "so that Nursery can join in".
pub fn remove_reason(statement: &Statement) -> String {
    let mut text = statement.text.clone();
    if let Some(reason) = find_reason(&text, &statement.cues).filter(|reason| reason.start > 0) {
        text.replace_range(reason, "");
    }
    text
}

/// "In room S6" does not address another group.
/// Nor does any group in a letter that is headed with a child's name or greets the child's class,
/// unless a sentence opens with it.
pub fn discount_passing_groups(lines: &mut [Line], household: &Household, title_text: &str) {
    let title_words = split_words(title_text);
    let is_personal = household.children.iter().any(|child| {
        title_words
            .iter()
            .any(|word| word.text.eq_ignore_ascii_case(&child.first_name))
    });
    let is_for_own_group = lines
        .iter()
        .find(|line| line.is_greeting())
        .is_some_and(|greeting| {
            let audience = &greeting.statement.audience;
            audience.is_named && audience.other_group_label.is_none()
        });
    for statement in lines.iter_mut().map(|line| &mut line.statement) {
        let label = statement.audience.other_group_label.as_ref();
        let offset = label.and_then(|label| statement.text.find(label));
        if offset.is_some_and(|offset| {
            (is_personal || is_for_own_group) && offset > 0
                || is_passing_mention(statement, offset)
                || is_unlikely_class(statement)
                || is_part_of_location(&statement.text, &statement.audience)
        }) {
            statement.audience = Audience::default();
        }
    }
}

/// "That placement is off. The cycle shop will take Leo for the same dates" calls off only Leo's.
pub fn narrow_substituted_cancellations(lines: &mut [Line]) {
    for index in 1..lines.len() {
        let next = &lines[index].statement;
        if next.cues.has(Cue::Substitute)
            && next.audience.is_named
            && lines[index - 1].statement.is_cancellation()
        {
            lines[index - 1].statement.audience = next.audience.clone();
        }
    }
}

/// Whether the other group of `audience` only names a location in `text`: "Hawk's Ridge", "the Reception classroom".
pub fn is_part_of_location(text: &str, audience: &Audience) -> bool {
    let label = audience.other_group_label.as_deref();
    let Some((_, rest)) = label.and_then(|label| text.split_once(label)) else {
        return false;
    };
    let possessed = rest.strip_prefix("'s ").or(rest.strip_prefix("’s "));
    let next_word = split_words(rest).into_iter().next();
    audience.child_ids.is_empty()
        && (possessed.is_some_and(|name| name.starts_with(char::is_uppercase))
            || next_word.is_some_and(|word| WordList::GroupRoom.contains(&word.text)))
}

/// A capitalised bird or tree in a sentence with no date is a class only where the sentence says so.
fn is_unlikely_class(statement: &Statement) -> bool {
    let label = statement
        .audience
        .other_group_label
        .as_deref()
        .unwrap_or_default();
    let is_year_group = |word: &Word| {
        word.text.contains(char::is_numeric)
            || WordList::SchoolStage.contains(&word.text)
            || word.text == "sixth"
    };
    !split_words(label).iter().any(is_year_group)
        && statement.dates.is_empty()
        && !statement.terms.contains("class")
        && !statement.text.contains(&format!("{label}:"))
        && !statement.cues.has(Cue::Greeting)
        && statement.text != label
}

/// `offset` is that of the group's name in `statement`.
fn is_passing_mention(statement: &Statement, offset: usize) -> bool {
    let leading_words = split_words(&statement.text[..offset]);
    leading_words.len() > MAX_LEADING_WORD_COUNT
        && leading_words.last().is_some_and(|word| word.text != "for")
        && statement.text.ends_with('.')
        && !statement.is_dated_event()
        && !statement.cues.has(Cue::Greeting)
}
