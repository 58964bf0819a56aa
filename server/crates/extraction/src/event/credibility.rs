//! Tells a date that announces an event from one that a letter gives incidentally or as routine.

use super::MAX_MESSAGE_SENTENCE_COUNT;
use crate::calendar::Basis;
use crate::document::Document;
use crate::draft::Support;
use crate::mention::Mention;
use crate::segment::Role;
use crate::title::EventName;
use crate::token::{Gap, Token};
use crate::vocabulary::Tag;
use crate::{LetterKind, change};

/// Whether the mention is a standing arrangement such as "PE is on Mondays" in a newsletter.
pub(super) fn is_routine(document: &Document, mention: &Mention) -> bool {
    let sentence = &document.sentences[mention.sentence];
    let is_message = document.sentences.len() <= MAX_MESSAGE_SENTENCE_COUNT;
    match mention.date.basis {
        Basis::Weekday => {
            let is_standing =
                mention.has(Tag::STANDING) && !mention.has(Tag::ANY_EVENT | Tag::BREAK_UP);
            let is_announced = is_message
                || mention.has(Tag::MODAL | Tag::SHUT | Tag::CLOSE | Tag::CLOSURE | Tag::NEXT_WEEK);
            is_standing
                || (!is_announced && is_in_weekday_pair(document, mention))
                || is_in_timetable(document, mention.sentence)
        }
        Basis::Weekly { .. } => {
            let is_announced =
                is_message || sentence.has(Tag::NEW_ROUTINE) || document.kind == LetterKind::Text;
            !is_announced || sentence.has(Tag::STANDING)
        }
        _ => false,
    }
}

/// "PE is Monday and Thursday".
fn is_in_weekday_pair(document: &Document, mention: &Mention) -> bool {
    let is_other_weekday = |index: usize| {
        index != mention.date_token
            && mention.clause.contains(&index)
            && is_bare_weekday(document, &document.tokens[index])
    };
    is_other_weekday(mention.date_token.saturating_sub(2))
        || is_other_weekday(mention.date_token + 2)
}

/// Whether `sentence` and a row beside it each give a weekday and its hours or cells, with no week to date them.
fn is_in_timetable(document: &Document, sentence: usize) -> bool {
    let is_timetable_cue = |token: &Token| {
        token.as_time().is_some_and(|time| time.end.is_some())
            || token.is_symbol('|')
            || token.gap == Gap::Wide
    };
    let is_timetable_row = |index: usize| {
        document
            .sentences
            .get(index)
            .is_some_and(|row| row.role == Role::Row)
            && document.get_words(index).iter().any(is_timetable_cue)
            && is_bare_weekday(document, &document.get_words(index)[0])
    };
    document.kind != LetterKind::Text
        && is_timetable_row(sentence)
        && (is_timetable_row(sentence + 1) || sentence > 0 && is_timetable_row(sentence - 1))
}

fn is_bare_weekday(document: &Document, token: &Token) -> bool {
    document
        .get_date(token)
        .is_some_and(|date| date.basis == Basis::Weekday)
}

/// A weekday or "today" is often incidental, so it needs more than a guess at a name.
pub(super) fn is_credible(document: &Document, mention: &Mention, name: &EventName) -> bool {
    if document.kind == LetterKind::Text && document.sentences.len() == 1 {
        return true;
    }
    let is_own = name.support == Support::Own;
    if is_day_of_writing(document, mention) {
        return false;
    }
    if is_issue_date(document, mention) {
        return false;
    }
    let is_dated_event =
        mention.date.basis == Basis::Calendar && mention.has(Tag::EVENT | Tag::TIME);
    if !is_own
        && !is_dated_event
        && is_in_condition(mention.get_lead(document))
        && !mention.has(Tag::CONTINGENCY)
    {
        return false;
    }
    match mention.date.basis {
        Basis::Calendar if is_reported(document, mention, is_own) => false,
        Basis::Calendar | Basis::Week => {
            mention.date.start != document.today
                || (is_own
                    && name
                        .name
                        .tags
                        .intersects(Tag::ANY_EVENT | Tag::SCHOOL_CALENDAR))
        }
        Basis::Weekly { .. } => is_own,
        Basis::Anchored => {
            is_own
                || name.name.tags.contains(Tag::TERM_BOUNDARY)
                || mention.tags.contains(Tag::TIME | Tag::WEAK_EVENT)
        }
        Basis::Relative | Basis::Weekday | Basis::QualifiedWeekday
            if is_reminder(document, mention) =>
        {
            true
        }
        Basis::Relative => is_own || is_relative_day_stated(document, mention, name),
        Basis::Weekday | Basis::QualifiedWeekday => {
            is_own || is_weekday_stated(document, mention, name)
        }
    }
}

/// Whether a longer letter gives the day of its receipt with nothing to say that something happens on it.
fn is_day_of_writing(document: &Document, mention: &Mention) -> bool {
    let is_news = mention.has(
        Tag::TIME
            | Tag::CANCEL
            | Tag::MOVE
            | Tag::SHUT
            | Tag::CLOSE
            | Tag::CLOSURE
            | Tag::EARLY_FINISH
            | Tag::SCHEDULE
            | Tag::REQUEST
            | Tag::BREAK_UP
            | Tag::MODAL
            | Tag::GROUP,
    );
    let is_diary_entry = document.sentences[mention.sentence].role == Role::Row
        && document.is_in_dated_list(mention.sentence);
    mention.date.get_last_day() == document.today
        && document.sentences.len() > 2 * MAX_MESSAGE_SENTENCE_COUNT
        && !is_news
        && !mention
            .get_lead(document)
            .last()
            .is_some_and(|token| token.is_any(&["is", "are"]))
        && !is_diary_entry
}

/// Whether the subject line gives the date of receipt as the letter's own: "3 May - Year 3 swimming".
fn is_issue_date(document: &Document, mention: &Mention) -> bool {
    document.sentences[mention.sentence].role == Role::Subject
        && mention.date.basis == Basis::Calendar
        && mention.date.get_last_day() == document.today
        && !mention.has(Tag::TIME | Tag::CANCEL | Tag::SCHOOL_CALENDAR)
}

/// Whether the letter is a short message that asks for something on the day: "Wellies on Friday please".
fn is_reminder(document: &Document, mention: &Mention) -> bool {
    let asks_for_something =
        |index: usize| document.sentences[index].has(Tag::REQUEST | Tag::PREPARE | Tag::KIT);
    let is_requested = if mention.date.start > document.today {
        asks_for_something(mention.sentence)
            || document
                .list_following(mention.sentence, 1)
                .any(asks_for_something)
    } else {
        mention.tags.contains(Tag::PREPARE | Tag::KIT)
    };
    is_requested
        && document.sentences.len() <= MAX_MESSAGE_SENTENCE_COUNT
        && !mention.has(Tag::STANDING)
}

/// Whether a date that has not passed is spoken of as past: "last year's group left on 20 March".
fn is_reported(document: &Document, mention: &Mention, has_own_name: bool) -> bool {
    let lead = mention.get_lead(document);
    let is_doubtful = !has_own_name
        || mention.date.start == document.today
        || lead.last().is_some_and(|token| token.is("was"));
    is_doubtful
        && (document.sentences[mention.sentence].role == Role::Prose
            || mention.date.start == document.today)
        && mention.is_in_past_tense(document)
        && change::read_move(document, mention).is_none()
}

/// Whether prose has a past verb for a date that is still ahead: "we won the tournament on 7 November".
pub(super) fn is_past_news(document: &Document, mention: &Mention) -> bool {
    document.sentences[mention.sentence].role == Role::Prose
        && !mention.has(Tag::MODAL)
        && mention.has_past_verb(document)
        && mention.is_in_past_tense(document)
}

/// Whether "today" or "tomorrow" dates the event that `name` takes from the context.
fn is_relative_day_stated(document: &Document, mention: &Mention, name: &EventName) -> bool {
    let lead = mention.get_lead(document);
    if mention.date.start == document.today
        && !lead.is_empty()
        && !mention.has(Tag::TIME | Tag::SCHEDULE | Tag::CANCEL | Tag::GROUP)
    {
        return false;
    }
    let is_stated = mention.has(Tag::SCHEDULE | Tag::TIME | Tag::MOVE | Tag::CANCEL | Tag::PREPARE)
        || mention.date.end.is_some()
        || lead.last().is_none_or(|token| token.has(Tag::AUXILIARY));
    (name.support > Support::Guess && is_stated)
        || (name.support == Support::Likely && name.source == mention.sentence)
}

/// Whether a weekday dates the event that `name` takes from the context.
fn is_weekday_stated(document: &Document, mention: &Mention, name: &EventName) -> bool {
    // "Monday to Thursday, and until 3.30 on Friday" gives opening hours.
    let is_beside_undated = document
        .get_words(mention.sentence)
        .iter()
        .any(|token| token.has(Tag::DATE) && document.get_date(token).is_none());
    let is_vague_row = document.sentences[mention.sentence].role == Role::Row
        && !name.name.tags.intersects(Tag::ANY_EVENT | Tag::KIT)
        && !mention.has(Tag::GROUP);
    let is_incidental = mention.date.basis == Basis::Weekday && (is_beside_undated || is_vague_row);
    !is_incidental
        && (name.support != Support::Guess
            || mention.has(Tag::GROUP | Tag::SCHEDULE | Tag::MOVE | Tag::PREPARE))
}

/// Whether the date after `lead` is inside a clause such as "if you cannot come on Monday".
fn is_in_condition(lead: &[Token]) -> bool {
    lead.iter()
        .rev()
        .take_while(|token| !token.is_symbol(',') && !token.has(Tag::REQUEST))
        .any(|token| token.has(Tag::CONDITION))
}
