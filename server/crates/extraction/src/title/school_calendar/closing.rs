//! Titles for the days on which school is closed, finishes early or finishes for a holiday.

use std::ops::Range;

use chrono::Timelike;

use crate::classify::is_about_school;
use crate::title::{Name, find_noun_phrases};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const EARLY_FINISH_HOURS: Range<u32> = 11..15;
/// The hours in which a stated time of closing can be earlier than usual.
const FINISH_HOURS: Range<u32> = 10..16;

/// Whether the clause `words` says that the school closes or finishes.
pub(super) fn is_closing(words: &[Token]) -> bool {
    let is_shut = |token: &Token| token.has(Tag::SHUT) && !token.has(Tag::CLOSE);
    // "We end the season with carols", "to close their unit".
    let has_other_object = |run: &[Token]| {
        run[0].is_any(&["end", "close", "finish"])
            && run[1].is_any(&["the", "our", "their"])
            && !run[2].has(
                Tag::SCHOOL_TYPE
                    | Tag::SCHOOL_BODY
                    | Tag::ROOM
                    | Tag::TERM
                    | Tag::TERM_NAME
                    | Tag::PERIOD
                    | Tag::GENERIC,
            )
    };
    (0..words.len()).any(|index| is_closing_word(words, index))
        && (is_about_school(words) || words.iter().any(is_shut) || is_closing_for_holiday(words))
        && !words.windows(3).any(has_other_object)
}

/// Whether the word at `index` can close the school, unlike "to that end" and "we finish with a disco".
fn is_closing_word(words: &[Token], index: usize) -> bool {
    let token = &words[index];
    let introduces_last_activity = || {
        words[index + 1..]
            .iter()
            .find(|next| !next.has(Tag::DATE) && !next.is("on"))
            .is_some_and(|next| next.is("with"))
    };
    let is_noun = || token.is("end") && words.before(index, 1).has(Tag::DETERMINER);
    let ends_journey = || {
        words.before(index, 1).is_and() && words[..index].collect_tags().contains(Tag::DEPARTURE)
    };
    token.has(Tag::SHUT | Tag::EARLY_FINISH)
        || (token.has(Tag::CLOSE | Tag::END)
            && !introduces_last_activity()
            && !is_noun()
            && !ends_journey())
}

/// Whether "closes for Easter" has a subject that is no event, such as the school's short name.
fn is_closing_for_holiday(words: &[Token]) -> bool {
    let verb = words
        .windows(2)
        .position(|pair| pair[0].has(Tag::CLOSE | Tag::END) && pair[1].is("for"));
    verb.is_some_and(|verb| {
        !words[..verb]
            .collect_tags()
            .intersects(Tag::ANY_EVENT | Tag::OBJECT | Tag::PERSON | Tag::ROOM)
            && find_holiday(&words[verb..]).is_some()
    })
}

/// Names a clause for which `is_closing` holds.
pub(super) fn name_closing(text: &str, words: &[Token]) -> Option<Name> {
    let tags = words.collect_tags();
    let is_shut_from_time = words.windows(3).any(|run| {
        run[0].has(Tag::SHUT) && run[1].is_any(&["at", "from"]) && run[2].has(Tag::TIME)
    });
    if tags.contains(Tag::SHUT) && !is_shut_from_time {
        return Some(name_closure(text, words));
    }
    if words
        .windows(2)
        .any(|pair| pair[0].is("we") && pair[1].is("stop"))
    {
        return Some(name_end_of_term(text, words, "School stops"));
    }
    let says_close = words
        .iter()
        .any(|token| token.has(Tag::CLOSE) || token.is("close early"));
    let lead = if says_close {
        "School closes"
    } else {
        "School finishes"
    };
    if find_holiday(words).is_some() {
        return Some(name_end_of_term(text, words, lead));
    }
    let is_during_school = words
        .iter()
        .filter_map(Token::as_time)
        .any(|time| FINISH_HOURS.contains(&time.start.hour()));
    if is_during_school
        || tags.contains(Tag::EARLY_FINISH)
        || words.iter().any(|token| token.is("early"))
    {
        return Some(if tags.contains(Tag::TERM) {
            Name::from_label("End of term (early finish)", Tag::TERM_BOUNDARY)
        } else {
            Name::from_label(&format!("{lead} early"), Tag::EARLY_FINISH)
        });
    }
    if !says_close {
        let is_intransitive =
            |pair: &[Token]| pair[0].is("finish") && !pair[1].has(Tag::DETERMINER);
        return words
            .windows(2)
            .any(is_intransitive)
            .then(|| name_end_of_term(text, words, lead));
    }
    let is_last_day = !tags.contains(Tag::CLOSURE)
        && words
            .iter()
            .any(|token| token.is("close") && token.is_plural);
    Some(if is_last_day {
        Name::from_label(lead, Tag::TERM_BOUNDARY)
    } else {
        name_closure(text, words)
    })
}

/// Names "students will be sent home at 12.15pm".
pub(super) fn name_early_dismissal(words: &[Token]) -> Option<Name> {
    let verb = words
        .iter()
        .position(|token| token.is_any(&["go home", "sent home", "dismissed"]))?;
    let (lead, rest) = words.split_at(verb);
    let is_early = |token: &Token| {
        token.is("early")
            || token
                .as_time()
                .is_some_and(|time| EARLY_FINISH_HOURS.contains(&time.start.hour()))
    };
    let is_dismissal = rest.iter().take(3).any(is_early)
        && lead
            .collect_tags()
            .intersects(Tag::SCHOOL_BODY | Tag::GROUP | Tag::EVERYONE)
        && !lead
            .collect_tags()
            .intersects(Tag::ANY_EVENT | Tag::OBJECT | Tag::TERM)
        && find_holiday(words).is_none();

    is_dismissal.then(|| Name::from_label("School finishes early", Tag::EARLY_FINISH))
}

/// Returns `lead` with the holiday that `words` name: "School finishes for Easter (end of term)".
pub(super) fn name_end_of_term(text: &str, words: &[Token], lead: &str) -> Name {
    let mut name = Name::from_label(lead, Tag::TERM_BOUNDARY);
    let holiday = find_holiday(words);
    if let Some(holiday) = holiday {
        name.push_text("for");
        name.push_text(&text[holiday.span()].replace('\n', " "));
    }
    if !holiday.is_some_and(|holiday| holiday.is("half term")) {
        name.push_text("(end of term)");
    }
    name
}

/// Finds the "Easter" of "for Easter" or "for the Easter holidays".
pub(super) fn find_holiday(words: &[Token]) -> Option<&Token> {
    let is_holiday = |token: &&Token| {
        token.has(Tag::SEASON)
            || token.is_any(&[
                "holiday",
                "half term",
                "christmas break",
                "easter break",
                "summer break",
            ])
    };
    (0..words.len())
        .filter(|&index| words[index].is("for"))
        .find_map(|index| words[index + 1..].iter().take(2).find(is_holiday))
}

/// Names "our last day is Friday" and "the final day of lessons for Year 11".
pub(super) fn name_last_day(words: &[Token]) -> Option<Name> {
    let is_last_day = |index: usize| {
        let (token, next, after) = (&words[index], words.at(index + 1), words.at(index + 2));
        let is_of_school = after.has(Tag::AUXILIARY | Tag::MODAL)
            || after.is_any(&["before", "at school", "in school"])
            || (after.is("of") && words.at(index + 3).has(Tag::SCHOOL_BODY));
        let is_time_reference = words.before(index, 2).is("on");
        (token.is_any(&["last", "final"]) && next.is("day") && is_of_school && !is_time_reference)
            || (token.is_any(&["last day for", "final day for"])
                && next.has(Tag::GROUP | Tag::PERSON))
    };
    ((0..words.len()).any(is_last_day) && !words.collect_tags().intersects(Tag::TRIP | Tag::OBJECT))
        .then(|| Name::from_label("Last day of term", Tag::TERM_BOUNDARY))
}

fn name_closure(text: &str, words: &[Token]) -> Name {
    let reason = find_noun_phrases(words)
        .find(|phrase| words[phrase.clone()].collect_tags().contains(Tag::CLOSURE));
    let Some(reason) = reason else {
        let is_no_school = words.iter().any(|token| token.is("no school"));
        return Name::from_label(
            if is_no_school {
                "No school (closed)"
            } else {
                "School closed"
            },
            Tag::SHUT,
        );
    };
    let mut name = Name::from_tokens(text, &words[reason]);
    name.push_text("(school closed)");
    name
}
