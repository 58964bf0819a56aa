//! Scores a noun phrase as the name of an event, by its nouns.

use std::ops::Range;

use super::destination::is_destination;
use super::{
    CLEAR_SCORE, NOUN, Phrase, find_governor, find_main_verb, find_phrase_end, is_bracketed,
    is_distinctive, is_event_modifier, is_nominal,
};
use crate::token::{Case, Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

/// "Rehearsals for Matilda" are about the show, so its name outscores a lone event noun.
pub(super) const SHOW_NAME_SCORE: i32 = 7;

pub(super) fn score_phrase(words: &[Token], tokens: Range<usize>) -> Phrase {
    let run = &words[tokens.clone()];
    let is_named = run
        .iter()
        .filter(|token| token.case == Case::Capitalised)
        .count()
        > usize::from(tokens.start == 0);
    let Some(head) = run
        .iter()
        .rposition(|token| token.has(Tag::ANY_EVENT))
        .filter(|_| !is_destination(words, &tokens))
    else {
        return score_headless_phrase(words, tokens, is_named);
    };
    let governor = find_governor(words, tokens.start);
    let is_person = run[0].has(Tag::HONORIFIC)
        && !run[0].is_any(&["st", "saint"])
        && !run.iter().any(|token| token.is_possessive);
    if is_person || is_location(words, tokens.start, &run[head], governor) {
        return Phrase {
            prefix: "",
            tokens,
            score: 0,
        };
    }
    let is_modifier = has_other_head(&run[head + 1..]);
    let mut end = if is_modifier {
        tokens.start + head + 1
    } else {
        tokens.end
    };
    let mut score = if is_organisation(&run[head], words.at(end)) {
        1
    } else {
        score_head(words, tokens.start, head, governor, is_named)
    };
    score -= 3 * i32::from(is_modifier) + 2 * i32::from(is_bracketed(words, tokens.start));
    score -= get_governor_penalty(governor);
    if let Some(complement_end) = find_complement_end(words, end).filter(|_| !is_modifier) {
        end = complement_end;
        score = (score + 1).max(CLEAR_SCORE);
    }
    Phrase {
        prefix: "",
        tokens: tokens.start..end,
        score,
    }
}

/// Scores the event noun that is `head` tokens into the phrase at `start`, with its modifiers.
fn score_head(words: &[Token], start: usize, head: usize, governor: &Token, is_named: bool) -> i32 {
    let (modifiers, noun) = (&words[start..start + head], &words[start + head]);
    let has_modifier = modifiers.iter().any(|token| is_event_modifier(token, noun));
    let is_period = noun.has(Tag::PERIOD | Tag::DAY_PART)
        || noun.is_any(&["weekend", "event", "activity", "class", "experience"])
        || (noun.is("lunch") && !governor.is("for"));
    let previous = words.before(start, 1);
    let is_definite = previous.has(Tag::GROUP) || (previous.is("the") && noun.has(Tag::SITTING));
    match (noun.has(Tag::EVENT), has_modifier) {
        (true, true) => 8,
        (true, false) => 6,
        (false, true) if is_named || modifiers.collect_tags().intersects(Tag::EVENT) => 8,
        (false, true) => 5,
        (false, false) if is_period => 0,
        (false, false) if is_definite => 3,
        (false, false) => 2,
    }
}

/// Whether the phrase at `start`, with the event noun `head`, is where another event is: "held at the golf club".
fn is_location(words: &[Token], start: usize, head: &Token, governor: &Token) -> bool {
    governor.is_any(&["at", "in"])
        && (head.has(Tag::VENUE)
            || head.is_any(&["club", "course", "market", "exchange", "surgery"]))
        && words[..start].iter().any(|token| {
            token.has(Tag::EVENT | Tag::MOVE | Tag::SITTING)
                || token.is_any(&["is", "held", "be", "see"])
        })
}

/// Whether `trailing`, the tokens after an event noun, hold the noun that it only modifies: "trip money".
fn has_other_head(trailing: &[Token]) -> bool {
    let may_be_head = |token: &Token| {
        token.has(NOUN | Tag::GENERIC | Tag::VERB)
            || token.is_plural
            || token.is_ing_form
            || token.is_past_form
    };
    trailing.iter().any(may_be_head)
        || (trailing.len() > 1 && !trailing[0].is_capitalised() && !trailing[0].is("of"))
}

/// Whether the singular `head`, before the plural verb `next`, is an organisation: "the Garden Club have planned".
fn is_organisation(head: &Token, next: &Token) -> bool {
    !head.is_plural
        && head.is_any(&["club", "choir", "orchestra", "parent council", "forum"])
        && next.is_any(&["have", "are"])
}

/// Returns what a phrase loses for standing after `governor`, as "after" or "with" makes it secondary.
fn get_governor_penalty(governor: &Token) -> i32 {
    if governor.has(Tag::BACKGROUND) || governor.is("in place of") {
        4
    } else {
        i32::from(governor.is_any(&["for", "of", "with", "from", "in", "at"]))
    }
}

/// Scores a phrase that has no event noun.
fn score_headless_phrase(words: &[Token], tokens: Range<usize>, is_named: bool) -> Phrase {
    let run = &words[tokens.clone()];
    let is_venue = run.collect_tags().contains(Tag::VENUE) && is_destination(words, &tokens);
    let governor = find_governor(words, tokens.start);
    let journey = if governor.has(Tag::PREPOSITION) {
        "trip to"
    } else {
        "visit to"
    };
    let (prefix, score) = if is_venue {
        (journey, CLEAR_SCORE)
    } else if names_person(words, &tokens) || is_uninformative(run) {
        ("", 0)
    } else if is_destination(words, &tokens) {
        (journey, CLEAR_SCORE)
    } else if governor.is_any(&["welcome", "welcoming", "joined by"]) {
        ("visit from", CLEAR_SCORE)
    } else if is_visitor(words, tokens.end) {
        ("visit from", 4)
    } else if run[run.len() - 1].has(Tag::KIT) {
        ("", 1)
    } else if is_named && is_show_name(words, tokens.start) {
        ("", SHOW_NAME_SCORE)
    } else if is_named && !governor.has(Tag::PREPOSITION) {
        ("", if run.len() > 1 { 4 } else { 2 })
    } else if words
        .at(tokens.end)
        .has(Tag::AUXILIARY | Tag::START | Tag::SCHEDULE)
    {
        ("", 2)
    } else {
        ("", 1)
    };
    Phrase {
        prefix,
        tokens,
        score,
    }
}

/// Whether the phrase `tokens` names someone with an honorific, or people who are not visitors.
fn names_person(words: &[Token], tokens: &Range<usize>) -> bool {
    let (run, previous) = (&words[tokens.clone()], words.before(tokens.start, 1));
    let has_honorific = run
        .iter()
        .any(|token| token.has(Tag::HONORIFIC) && !token.is_any(&["st", "saint"]));
    let follows_honorific = previous.is("miss")
        || (previous.is_symbol('.') && words.before(tokens.start, 2).has(Tag::HONORIFIC));
    has_honorific
        || follows_honorific
        || (run[run.len() - 1].has(Tag::PERSON) && !is_visitor(words, tokens.end))
}

/// Whether `run` names a payment, or has no distinctive word other than a form or a booking.
fn is_uninformative(run: &[Token]) -> bool {
    run.collect_tags().contains(Tag::PAYMENT)
        || run
            .iter()
            .all(|token| token.has(Tag::FORM | Tag::BOOKING) || !is_distinctive(token))
}

/// Whether the name at `start` follows "rehearsals for" or "tickets for" in a clause with no date.
fn is_show_name(words: &[Token], start: usize) -> bool {
    words.before(start, 1).is("for")
        && words
            .before(start, 2)
            .is_any(&["rehearsal", "audition", "ticket", "seat"])
        && !words.collect_tags().contains(Tag::DATE)
}

/// Whether the phrase that ends at `end` is the subject of "will be visiting".
fn is_visitor(words: &[Token], end: usize) -> bool {
    find_main_verb(words, end).is_some_and(|verb| verb.has(Tag::VISITOR))
}

/// Returns the end of the "to Chester Zoo" or "about online safety" that completes an event's name.
fn find_complement_end(words: &[Token], end: usize) -> Option<usize> {
    let (head, link) = (&words[end - 1], words.at(end));
    let is_trip_link = (head.has(Tag::TRIP) || head.is_any(&["walk", "ride", "tour"]))
        && link.is_any(&["to", "from", "at"]);
    // "An evening for new parents".
    let is_lone_day_part = head.has(Tag::DAY_PART) && words.before(end, 2).is_any(&["a", "an"]);
    let audience = end + 1 + usize::from(words.at(end + 1).has(Tag::GROUP));
    if is_lone_day_part && link.is("for") && is_nominal(words, audience) {
        let audience_end = find_phrase_end(words, audience);
        let is_for_adults = words[audience_end - 1].is_any(&[
            "parent",
            "family",
            "carer",
            "grandparent",
            "volunteer",
        ]);
        return is_for_adults.then_some(audience_end);
    }
    let is_theme_link = head.has(Tag::SITTING | Tag::SUBSIDIARY)
        && !head.has(Tag::DAY_PART)
        && (link.is_any(&["about", "on"]) || (link.is("of") && words.at(end + 1).is_capitalised()));
    if !(is_trip_link || is_theme_link || link.is_any(&["v", "vs", "against"])) {
        return None;
    }
    let start = end + 1 + usize::from(words.at(end + 1).is_any(&["the", "a", "an", "our"]));
    let is_complement = words.at(start).kind == Kind::School
        || (is_nominal(words, start)
            && !words[start].has(Tag::GENERIC | Tag::PERSON)
            && (!is_theme_link || is_distinctive(&words[start])));
    is_complement.then(|| find_phrase_end(words, start))
}
