//! Scores a noun phrase as the name of an event, by its nouns and its place in the clause.

use super::{
    CLEAR_SCORE, NOUN, Phrase, count_determiners, find_governor, find_phrase_end, is_bracketed,
    is_distinctive, is_event_modifier, is_nominal, is_verb,
};
use crate::token::{Case, Kind, Token, TokenSlice};
use crate::vocabulary::Tag;
use std::ops::Range;

/// "Rehearsals for Matilda" are about the show, so its name outscores a lone event noun.
const SHOW_NAME_SCORE: i32 = 7;

/// Words that can stand between an event's name and its date.
const LINK_WORD: Tag = Tag::FUNCTION_WORD
    .union(Tag::SCHEDULE)
    .union(Tag::START)
    .union(Tag::TIME)
    .union(Tag::GROUP)
    .union(Tag::ROOM)
    .union(Tag::PERSON)
    .union(Tag::EVERYONE)
    .union(Tag::DAY_PART)
    .union(Tag::ADJECTIVE)
    .union(Tag::CANCEL)
    .union(Tag::MOVE)
    .union(Tag::TENTATIVE)
    .union(Tag::DATE);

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
    let has_modifier = run[..head]
        .iter()
        .any(|token| is_event_modifier(token, &run[head]));
    let is_period = run[head].has(Tag::PERIOD | Tag::DAY_PART)
        || run[head].is_any(&["weekend", "event", "activity", "class", "experience"])
        || (run[head].is("lunch") && !governor.is("for"));
    let mut score = match (run[head].has(Tag::EVENT), has_modifier) {
        (true, true) => 7,
        (true, false) => 6,
        (false, true) if is_named || run[..head].collect_tags().intersects(Tag::EVENT) => 7,
        (false, true) => 5,
        (false, false) if is_period => 0,
        (false, false)
            if words.before(tokens.start, 1).has(Tag::GROUP)
                || (words.before(tokens.start, 1).is("the") && run[head].has(Tag::SITTING)) =>
        {
            3
        }
        (false, false) => 2,
    };
    let is_place = governor.is_any(&["at", "in"])
        && (run[head].has(Tag::VENUE)
            || run[head].is_any(&["club", "course", "market", "exchange", "surgery"]))
        && words[..tokens.start].iter().any(|token| {
            token.has(Tag::EVENT | Tag::MOVE | Tag::SITTING)
                || token.is_any(&["is", "held", "be", "see"])
        });
    if is_place
        || run[0].has(Tag::HONORIFIC)
            && !run[0].is_any(&["st", "saint"])
            && !run.iter().any(|token| token.is_possessive)
    {
        return Phrase {
            prefix: "",
            tokens,
            score: 0,
        };
    }
    // In "the football team" and "trip money" the event only describes another noun.
    let trailing = &run[head + 1..];
    let is_modifier =
        trailing.iter().any(|token| {
            token.has(NOUN | Tag::GENERIC | Tag::VERB)
                || token.is_plural
                || token.is_ing_form
                || token.is_past_form
        }) || (trailing.len() > 1 && !trailing[0].is_capitalised() && !trailing[0].is("of"));
    let mut end = if is_modifier {
        tokens.start + head + 1
    } else {
        tokens.end
    };
    // In "the Garden Club have planned a quiz" the singular noun is a body of people.
    let is_body = !run[head].is_plural
        && run[head].is_any(&["club", "choir", "orchestra", "parent council", "forum"])
        && words.at(end).is_any(&["have", "are"]);
    if is_body {
        score = 1;
    }
    score -= 2 * i32::from(is_modifier) + 2 * i32::from(is_bracketed(words, tokens.start));
    score -= if governor.has(Tag::BACKGROUND) || governor.is("in place of") {
        4
    } else {
        i32::from(governor.is_any(&["for", "of", "with", "from", "in", "at"]))
    };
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

fn score_headless_phrase(words: &[Token], tokens: Range<usize>, is_named: bool) -> Phrase {
    let run = &words[tokens.clone()];
    let is_person = run
        .iter()
        .any(|token| token.has(Tag::HONORIFIC) && !token.is_any(&["st", "saint"]))
        || words.before(tokens.start, 1).is("miss")
        || words.before(tokens.start, 2).has(Tag::HONORIFIC)
            && words.before(tokens.start, 1).is_symbol('.');
    let is_venue = run.collect_tags().contains(Tag::VENUE) && is_destination(words, &tokens);
    let governor = find_governor(words, tokens.start);
    let journey = if governor.has(Tag::PREPOSITION) {
        "trip to"
    } else {
        "visit to"
    };
    let (prefix, score) = if is_venue {
        (journey, CLEAR_SCORE)
    } else if is_person
        || (run[run.len() - 1].has(Tag::PERSON) && !is_visitor(words, tokens.end))
        || !run.iter().any(is_distinctive)
        || run.collect_tags().contains(Tag::PAYMENT)
        || run
            .iter()
            .all(|token| token.has(Tag::FORM | Tag::BOOKING) || !is_distinctive(token))
    {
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
    } else {
        (
            "",
            if words
                .at(tokens.end)
                .has(Tag::AUXILIARY | Tag::START | Tag::SCHEDULE)
            {
                2
            } else {
                1
            },
        )
    };
    Phrase {
        prefix,
        tokens,
        score,
    }
}

/// Adds to the positive score of a phrase that the grammar ties to the date, or to a verb such as "hold".
pub(super) fn rate_position(words: &[Token], phrase: Phrase) -> Phrase {
    let Range { start, end } = phrase.tokens;
    let governor = find_governor(words, start);
    let is_link = |token: &Token| {
        token.is_any_symbol(&[',', '(', ')', '\'', '"'])
            || (token.has(LINK_WORD) && !token.has(Tag::CONJUNCTION | Tag::EVENT))
            || token.is("which")
    };
    let date = words.iter().position(|token| token.has(Tag::DATE));
    let is_tied = match date {
        Some(date) if date >= end => words[end..date].iter().all(is_link),
        Some(date) if date < start => {
            words[date + 1..start].iter().all(is_link) && !governor.has(Tag::PREPOSITION)
        }
        _ => false,
    };
    let has_event_noun =
        !phrase.prefix.is_empty() || words[start..end].collect_tags().intersects(Tag::ANY_EVENT);
    let is_subject = !governor.has(Tag::PREPOSITION | Tag::VERB)
        && words[end..].iter().take(3).any(|token| {
            token.has(Tag::AUXILIARY | Tag::SCHEDULE | Tag::START | Tag::MOVE | Tag::CANCEL)
        });
    let is_hosted = governor.has(Tag::SCHEDULE)
        || (governor.is_any(&["be", "have", "having"])
            && words.before(start, 1).has(Tag::DETERMINER));
    let verb = words[end..]
        .iter()
        .find(|token| !token.has(Tag::AUXILIARY | Tag::MODAL | Tag::ADVERB));
    let is_topic = is_subject
        && date.is_some_and(|date| date >= end)
        && verb.is_some_and(|verb| {
            verb.has(Tag::SCHEDULE | Tag::MOVE | Tag::CANCEL | Tag::TENTATIVE)
                || verb.is_any(&["celebrated", "staged", "performed"])
        });
    let is_dated_by_copula = verb
        .is_some_and(|verb| verb.has(Tag::DATE | Tag::START) || verb.is_any(&["on", "at", "from"]));
    let is_kit = words[end - 1].has(Tag::KIT) && !has_event_noun;
    let is_in_later_clause = date.is_some_and(|date| {
        date < start
            && date > 2
            && words[date..start].iter().any(|token| {
                token.is_symbol(';')
                    || token.is_any(&["when", "where", "which", "so", "because", "but"])
            })
            && words[..date].collect_tags().intersects(Tag::ANY_EVENT)
    });
    // "In half term" and "into the holidays" only say when something else happens.
    let is_season = governor.has(Tag::PREPOSITION)
        && words[start..end].collect_tags().contains(Tag::CLOSURE)
        && if governor.is_any(&["of", "for", "on", "as"]) {
            words.at(0).has(Tag::PRONOUN)
                && !words
                    .collect_tags()
                    .intersects(Tag::SHUT | Tag::CLOSE | Tag::END)
        } else {
            governor.is_any(&["in", "into"])
        };
    let score = match phrase.score {
        score if is_in_later_clause || is_season => score - 4,
        score if is_kit || (governor.has(Tag::BACKGROUND) && !governor.is("as")) => score,
        score if has_event_noun && score >= 3 => {
            score
                + i32::from((is_tied || is_topic) && score >= 4)
                + i32::from(is_tied || is_hosted || is_topic)
        }
        score
            if has_event_noun
                && start > 1
                && governor.is("for")
                && words[start - 2].has(Tag::SCHEDULE) =>
        {
            score + 2
        }
        score
            if has_event_noun
                && start <= 2
                && date.is_some_and(|date| date > end)
                && !governor.has(Tag::PREPOSITION) =>
        {
            score.max(3)
        }
        score if has_event_noun => score,
        score if is_topic || is_hosted => score.max(CLEAR_SCORE),
        score if is_tied && is_subject => {
            score.max(if is_dated_by_copula { CLEAR_SCORE } else { 3 })
        }
        score if is_tied && (!governor.has(Tag::PREPOSITION) || governor.is("for")) => score.max(3),
        score => score,
    };
    Phrase { score, ..phrase }
}

/// Whether the phrase is the place in "going to the farm" or "visiting Caldwick Villa".
fn is_destination(words: &[Token], tokens: &Range<usize>) -> bool {
    let run = &words[tokens.clone()];
    let Some(governor) = tokens
        .start
        .checked_sub(count_determiners(words, tokens.start) + 1)
    else {
        return false;
    };
    let is_place = run.collect_tags().intersects(Tag::VENUE)
        || (run[0].case == Case::Capitalised
            && !run
                .collect_tags()
                .intersects(Tag::ANY_EVENT | Tag::PLATFORM | Tag::PERSON));
    if !is_place {
        return false;
    }
    let is_travel = |index: usize| {
        words[index].has(Tag::TRAVEL)
            && (words[index].has(Tag::ADVERB | Tag::PREPOSITION) || is_verb(words, index))
    };
    let follows_travel = (words[governor].is("to")
        && (governor.saturating_sub(4)..governor).any(is_travel))
        || (words[governor].is("for")
            && words.before(governor, 1).has(Tag::DEPARTURE)
            && !run[0].has(Tag::SEASON));
    // "Year 1 will spend the day at the farm", "Year 8 are out at the heritage centre".
    let is_day_out = words[governor].is_any(&["at", "down", "round", "around"])
        && run[run.len() - 1].has(Tag::VENUE)
        && !words[..governor].collect_tags().contains(Tag::EVENT)
        && words[..governor]
            .iter()
            .any(|token| token.is_any(&["spend", "spending", "going", "out"]));
    follows_travel
        || is_day_out
        || (words[governor].is_any(&["visit", "visiting"]) && is_verb(words, governor))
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
    let verb = words[end..]
        .iter()
        .find(|token| !token.has(Tag::AUXILIARY | Tag::MODAL | Tag::ADVERB));
    verb.is_some_and(|verb| verb.has(Tag::VISITOR))
}

/// Returns the end of the "to Chester Zoo" or "about online safety" that completes an event's name.
fn find_complement_end(words: &[Token], end: usize) -> Option<usize> {
    let (head, link) = (&words[end - 1], words.at(end));
    let is_trip_link = (head.has(Tag::TRIP) || head.is_any(&["walk", "ride", "tour"]))
        && link.is_any(&["to", "from", "at"]);
    // "An evening for new parents".
    let is_lone_day_part = head.has(Tag::DAY_PART) && words.before(end, 2).is_any(&["a", "an"]);
    if is_lone_day_part && link.is("for") && is_nominal(words, end + 1) {
        let audience_end = find_phrase_end(words, end + 1);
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
    let is_place = words.at(start).kind == Kind::School
        || (is_nominal(words, start)
            && !words[start].has(Tag::GENERIC | Tag::PERSON)
            && (!is_theme_link || is_distinctive(&words[start])));
    is_place.then(|| find_phrase_end(words, start))
}
