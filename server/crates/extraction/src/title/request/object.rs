//! Finds the thing that a request is about.

use super::takes_topic;
use crate::title::phrase::{find_noun_phrases, is_distinctive};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;
use smallvec::SmallVec;
use std::ops::Range;

const MAX_OBJECT_LENGTH: usize = 36;

/// Returns the noun phrase that the request is about.
pub(super) fn find_object(
    words: &[Token],
    verb: Option<usize>,
    min_score: i32,
) -> Option<&[Token]> {
    let score = |phrase: &Range<usize>| {
        let run = &words[phrase.clone()];
        let tags = run.collect_tags();
        let gap = words[..phrase.start]
            .iter()
            .rev()
            .take_while(|token| {
                token.has(Tag::DETERMINER | Tag::ADJECTIVE | Tag::GROUP | Tag::ADVERB | Tag::PERSON)
                    || token.as_number().is_some()
                    || token.is_any(&["in", "out"])
            })
            .count();
        let governor = words.before(phrase.start, gap + 1);
        let is_direct_object = verb
            .is_some_and(|verb| phrase.start > verb && phrase.start - gap <= verb + 1)
            || governor.has(Tag::PREPARE | Tag::REQUEST);
        let is_passive_subject = words
            .at(phrase.end)
            .has(Tag::MODAL | Tag::AUXILIARY | Tag::DUE)
            && !governor.has(Tag::PREPOSITION);
        let is_meaningful = run.iter().any(|token| {
            is_distinctive(token)
                && !token.has(Tag::HONORIFIC | Tag::PAYMENT)
                && !(token.has(Tag::VERB | Tag::WEAK_EVENT)
                    && run.len() == 1
                    && (!is_direct_object || token.has(Tag::VERB)))
        }) && !run[0].has(Tag::HONORIFIC);
        match () {
            () if tags.contains(Tag::OBJECT) && !tags.contains(Tag::PLATFORM) => {
                4 + i32::from(is_direct_object || is_passive_subject) * 2 + i32::from(run.len() > 1)
                    - i32::from(governor.has(Tag::PREPOSITION))
            }
            () if tags.contains(Tag::KIT) && !governor.is_any(&["in", "on", "with"]) => {
                4 + i32::from(is_direct_object || is_passive_subject)
            }
            () if verb.is_some_and(|verb| {
                phrase.start < verb
                    && takes_topic(words[verb].term.label)
                    && !words[verb].is_past_form
                    && !tags.contains(Tag::OBJECT)
            }) =>
            {
                0
            }
            () if !is_meaningful
                || (!is_direct_object
                    && verb.is_some_and(|verb| {
                        verb < phrase.start
                            && words.at(verb + 1).is_any(&["it", "them", "this", "these"])
                    })) =>
            {
                0
            }
            () if is_direct_object => 5,
            () if governor.is_any(&["for", "towards", "about"]) => 2,
            () if governor.has(Tag::PREPOSITION)
                || verb.is_some_and(|verb| verb < phrase.start) =>
            {
                0
            }
            () => 3,
        }
    };
    let phrases: SmallVec<[Range<usize>; 8]> = find_noun_phrases(words).collect();
    let (_, mut phrase) = phrases
        .iter()
        .cloned()
        .map(|phrase| {
            if Some(phrase.start) == verb {
                phrase.start + 1..phrase.end
            } else {
                phrase
            }
        })
        .filter(|phrase| !phrase.is_empty())
        .map(|phrase| (score(&phrase), phrase))
        .filter(|(score, _)| *score >= min_score)
        .reduce(|best, next| if next.0 > best.0 { next } else { best })?;
    while phrase.len() > 1
        && words[phrase.start].has(Tag::PERSON)
        && words[phrase.start].is_possessive
        && !words[phrase.start].is_plural
    {
        phrase.start += 1;
    }
    if phrase.len() > 1
        && words[phrase.end - 1].is_any(&["sale", "deadline", "date", "system", "window"])
    {
        phrase.end -= 1;
    }
    let is_first_conjunct = |first: &Range<usize>| {
        first.end + 1 == phrase.start
            && words[first.end].is_and()
            && words[first.clone()].collect_tags().contains(Tag::OBJECT)
    };
    phrase.start = phrases
        .iter()
        .find(|first| is_first_conjunct(first))
        .map_or(phrase.start, |first| first.start);
    // "A white or silver top and leggings".
    let first_start = phrase.start;
    for next in phrases
        .iter()
        .filter(|next| next.start > first_start)
        .take(2)
    {
        let joint = &words[phrase.end.min(next.start)..next.start];
        let is_joined = joint.len() <= 2
            && (joint.at(0).is_and() || joint.at(0).is_any(&["or", "of"]))
            && joint[1..].iter().all(|token| token.has(Tag::DETERMINER));
        let is_other_request = words[next.clone()]
            .collect_tags()
            .intersects(Tag::PAYMENT | Tag::PERSON | Tag::PLATFORM | Tag::RETURN)
            || words[phrase.clone()].collect_tags().contains(Tag::FORM) && !joint.at(0).is_and();
        if is_joined
            && !is_other_request
            && words[phrase.start..next.end].get_span().len() <= MAX_OBJECT_LENGTH
        {
            phrase.end = next.end;
        }
    }
    Some(&words[phrase])
}
