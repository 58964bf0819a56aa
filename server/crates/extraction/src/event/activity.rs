//! Tells the lessons of a club or a course from those of the school.

use crate::change::is_no_lessons;
use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::mention::Mention;
use crate::title::{EventName, Name, find_topic};
use crate::token::Token;
use crate::vocabulary::Tag;

/// Replaces a `name` such as "Back to school" with the activity that the letter is about,
/// where the clause only says "lessons restart" or "no lesson". `previous` is the event drafted before it.
pub(super) fn prefer_activity(
    document: &Document,
    mention: &Mention,
    name: EventName,
    previous: Option<&Draft>,
) -> EventName {
    if !name.name.tags.intersects(Tag::TERM_BOUNDARY | Tag::SHUT)
        || name.support != Support::Own
        || document.tokens[mention.clause.clone()]
            .iter()
            .any(is_school_word)
    {
        return name;
    }
    let cancelled_name = previous
        .filter(|event| {
            event.is_cancelled()
                && document.share_paragraph(event.sentence, mention.sentence)
                && !event.name.tags.intersects(Tag::SCHOOL_CALENDAR)
        })
        .map(|event| event.name.clone());
    let activity =
        cancelled_name.or_else(|| find_topic(document, mention.sentence).filter(is_activity));
    match activity {
        Some(activity) => EventName {
            name: activity,
            support: Support::Context,
            ..name
        },
        None => name,
    }
}

fn is_activity(topic: &Name) -> bool {
    let occasion_tags = Tag::SCHOOL_CALENDAR | Tag::TERM | Tag::PERIOD | Tag::SITTING | Tag::SEASON;
    topic.tags.intersects(Tag::ANY_EVENT) && !topic.tags.intersects(occasion_tags)
}

fn is_school_word(token: &Token) -> bool {
    let school_tags = Tag::SCHOOL_TYPE
        | Tag::TERM
        | Tag::TERM_SPAN
        | Tag::TERM_BOUNDARY
        | Tag::BREAK_UP
        | Tag::CLOSE
        | Tag::END
        | Tag::PERSON
        | Tag::EVERYONE;
    token.has(school_tags)
        || token.is_any(&["reopen", "back in school"])
        || (token.has(Tag::SHUT) && !is_no_lessons(token))
}
