//! Recognises the noun phrase that says where a trip goes.

use std::ops::Range;

use super::{count_determiners, find_governor, find_noun_phrases, is_distinctive, is_verb};
use crate::token::{Case, Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many tokens before "to" the verb of travel can stand.
const MAX_VERB_DISTANCE: usize = 4;

/// Whether the phrase `tokens` is the location in "going to the farm" or "visiting Caldwick Villa".
pub(super) fn is_destination(words: &[Token], tokens: &Range<usize>) -> bool {
    let Some(governor) = tokens
        .start
        .checked_sub(count_determiners(words, tokens.start) + 1)
    else {
        return false;
    };
    let (run, previous) = (&words[tokens.clone()], words.before(governor, 1));
    let is_visited = words[governor].is_any(&["visit", "visiting"]);
    let is_departure =
        words[governor].is("for") && previous.has(Tag::DEPARTURE) && !run[0].has(Tag::SEASON);
    let follows_travel = is_departure
        || is_journey_link(words, governor)
        || (run[run.len() - 1].has(Tag::VENUE) && is_day_out_link(words, governor))
        || (is_visited && is_verb(words, governor));
    if !follows_travel {
        return false;
    }
    let tags = run.collect_tags();
    let may_be_location = !tags.intersects(Tag::ANY_EVENT | Tag::PLATFORM | Tag::PERSON);
    // Directly after the verb, any definite noun is a location: "walk to the weir".
    let is_unlisted_venue = (is_visited || previous.has(Tag::TRAVEL))
        && words.before(tokens.start, 1).is("the")
        && !tags.contains(Tag::OBJECT)
        && run.iter().any(is_distinctive);
    tags.contains(Tag::VENUE)
        || (may_be_location && (run[0].case == Case::Capitalised || is_unlisted_venue))
}

/// Whether the token at `link` is the "to" of "going to" or "Year 1 to", but not of "go back to".
fn is_journey_link(words: &[Token], link: usize) -> bool {
    let previous = words.before(link, 1);
    let is_travel = |index: usize| {
        words[index].has(Tag::TRAVEL)
            && (words[index].has(Tag::ADVERB | Tag::PREPOSITION) || is_verb(words, index))
    };
    let omits_verb = || {
        previous.has(Tag::GROUP)
            && !words.before(link, 2).has(Tag::PREPOSITION)
            && !words[..link].collect_tags().contains(Tag::VERB)
    };
    words[link].is("to")
        && !previous.is("back")
        && ((link.saturating_sub(MAX_VERB_DISTANCE)..link).any(is_travel) || omits_verb())
}

/// Whether the token at `link` is the "at" of "spend the day at" or "are out at".
fn is_day_out_link(words: &[Token], link: usize) -> bool {
    let lead = &words[..link];
    words[link].is_any(&["at", "down", "round", "around"])
        && !lead.collect_tags().contains(Tag::EVENT)
        && (words.before(link, 1).is_any(&["day", "a day"])
            || lead
                .iter()
                .any(|token| token.is_any(&["spend", "spending", "going", "out"])))
}

/// Finds the location after "to" or "at": "the Folk Park", "Fairholme care home".
pub fn find_named_location(words: &[Token]) -> Option<&[Token]> {
    let is_location = |phrase: &Range<usize>| {
        let tags = words[phrase.clone()].collect_tags();
        let is_name = words[phrase.start].case == Case::Capitalised
            && !tags.intersects(Tag::PLATFORM | Tag::HONORIFIC | Tag::PERSON);
        find_governor(words, phrase.start).is_any(&["to", "at"])
            && (is_name || tags.contains(Tag::VENUE))
    };
    find_noun_phrases(words)
        .find(is_location)
        .map(|phrase| &words[phrase])
}
