//! Finds the object of a request among the noun phrases of one clause.

use std::ops::Range;

use smallvec::SmallVec;

use super::action::{has_pro_form_object, is_need, is_pro_form, is_recipient, takes_topic};
use crate::title::phrase::{find_noun_phrases, is_distinctive};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_OBJECT_LENGTH: usize = 36;

/// How sure it is that a phrase is the object.
pub(super) mod score {
    pub const NONE: i32 = 0;
    /// An envelope or a bag.
    pub const CONTAINER: i32 = 1;
    /// An unknown noun after "for" or "about".
    pub const PURPOSE: i32 = 2;
    /// An unknown noun that is probably the subject.
    pub const SUBJECT: i32 = 3;
    /// A noun that the vocabulary lists.
    pub const KNOWN: i32 = 4;
    /// An unknown noun that a verb governs.
    pub const DIRECT: i32 = 5;
}

/// Returns the noun phrase that the request with the verb at index `verb` is about.
pub(super) fn find_object(
    words: &[Token],
    verb: Option<usize>,
    min_score: i32,
) -> Option<&[Token]> {
    let phrases: SmallVec<[Range<usize>; 8]> = find_noun_phrases(words)
        .map(|phrase| {
            phrase.start + usize::from(Some(phrase.start) == verb)..find_head_end(words, phrase)
        })
        .filter(|phrase| !phrase.is_empty())
        .collect();
    let (_, best) = phrases
        .iter()
        .map(|phrase| (Candidate::new(words, verb, phrase).score(), phrase))
        .filter(|(score, _)| *score >= min_score)
        .reduce(|best, next| if next.0 > best.0 { next } else { best })?;
    Some(&words[join_conjuncts(words, &phrases, trim_phrase(words, best.clone()))])
}

/// Returns the end of `phrase`, or of its known object where a count follows that: "the form ten days ahead".
fn find_head_end(words: &[Token], phrase: Range<usize>) -> usize {
    (phrase.start + 1..phrase.end)
        .find(|&index| words[index].has(Tag::CARDINAL) && words[index - 1].has(Tag::OBJECT))
        .unwrap_or(phrase.end)
}

/// A noun phrase that may be the object, with its relation to the request's verb.
struct Candidate<'a> {
    /// The whole clause.
    words: &'a [Token],
    /// The index of the request's verb in `words`.
    verb: Option<usize>,
    run: &'a [Token],
    head: &'a Token,
    governor: &'a Token,
    /// The token after `run`.
    next: &'a Token,
    follows_verb: bool,
    is_direct_object: bool,
}

impl<'a> Candidate<'a> {
    fn new(words: &'a [Token], verb: Option<usize>, phrase: &Range<usize>) -> Self {
        let start = phrase.start - count_premodifiers(words, phrase.start);
        let governor = words.before(start, 1);
        let preceding_verb = verb.filter(|&verb| verb < phrase.start);
        let is_governed_by_verb = |verb: usize| {
            start <= verb + 1 || (governor.is("for") && words[verb].term.label.ends_with(" for"))
        };
        let is_direct_object = preceding_verb.is_some_and(is_governed_by_verb)
            || governor.has(Tag::PREPARE | Tag::REQUEST | Tag::CREATION | Tag::SHORTAGE)
            || (governor.has(Tag::ACTION) && !takes_topic(governor.term.label));
        Self {
            words,
            verb,
            run: &words[phrase.clone()],
            head: &words[phrase.end - 1],
            governor,
            next: words.at(phrase.end),
            follows_verb: preceding_verb.is_some(),
            is_direct_object,
        }
    }

    fn score(&self) -> i32 {
        let (tags, head) = (self.run.collect_tags(), self.head);
        let has_other_head =
            head.has(Tag::EVENT | Tag::PERSON | Tag::PLATFORM) && !head.has(Tag::OBJECT);
        let is_adjunct = || {
            self.governor
                .is_any(&["in", "into", "inside", "on", "to", "at", "with"])
        };
        if self.is_excluded(tags) {
            score::NONE
        } else if head.is("envelope") {
            score::CONTAINER
        } else if tags.contains(Tag::OBJECT) && !has_other_head {
            self.score_known_object()
        } else if tags.contains(Tag::KIT) && !is_adjunct() {
            score::KNOWN + i32::from(self.is_argument())
        } else {
            self.score_unknown_noun()
        }
    }

    /// Whether the phrase, which has `tags`, cannot be the object.
    fn is_excluded(&self, tags: Tag) -> bool {
        let head = self.head;
        let has_pro_form_subject = is_pro_form(self.words, 0)
            && self
                .words
                .at(1)
                .has(Tag::MODAL | Tag::AUXILIARY | Tag::REQUEST);
        let follows_pro_form = !tags.contains(Tag::FORM)
            && ((self.follows_verb && self.has_pro_form_object())
                || (has_pro_form_subject && !tags.intersects(Tag::OBJECT | Tag::KIT)));
        let is_packaging =
            head.has(Tag::CONTAINER) && self.is_oblique() && !self.governor.is_any(&["for", "of"]);
        let has_no_noun = self
            .run
            .iter()
            .all(|token| token.has(Tag::QUALIFIER | Tag::SUBSTITUTE | Tag::ADJECTIVE));
        let is_closing_channel = head.has(Tag::CLOSABLE)
            && self.next.has(Tag::CLOSE | Tag::END)
            && !tags.contains(Tag::OBJECT)
            && (head.is_plural || !head.has(Tag::EVENT));
        follows_pro_form || is_packaging || has_no_noun || is_closing_channel
    }

    fn score_known_object(&self) -> i32 {
        // In "tick the days on the slip and return it", the known object is what "it" refers to.
        let is_referent = !self.follows_verb && self.has_pro_form_object();
        let has_wrong_number = self
            .verb
            .is_some_and(|verb| disagrees_in_number(self.words.at(verb + 1), self.head));
        score::KNOWN
            + 2 * i32::from(self.is_argument() || is_referent)
            + i32::from(self.run.len() > 1)
            - i32::from(self.is_oblique() && !is_referent)
            - 3 * i32::from(has_wrong_number)
    }

    fn score_unknown_noun(&self) -> i32 {
        let Self {
            head,
            governor,
            follows_verb,
            is_direct_object,
            ..
        } = *self;
        let has_topic_verb = self
            .verb
            .map(|verb| &self.words[verb])
            .is_some_and(|verb| takes_topic(verb.term.label) && !verb.is_past_form);
        let is_addressee =
            has_topic_verb && is_direct_object && (head.is_capitalised() || governor.is("tell"));
        let is_asked_detail = is_direct_object
            && !has_topic_verb
            && (follows_verb || is_need(governor))
            && head.has(Tag::ASKED_DETAIL);
        let is_asked_list = head.has(Tag::ASKED_DETAIL)
            && head.is_plural
            && governor.is_any(&["have", "we must have", "know", "want"]);
        if is_asked_detail || is_asked_list {
            score::DIRECT
        } else if (has_topic_verb && !follows_verb)
            || is_addressee
            || !is_meaningful(self.run, is_direct_object)
        {
            score::NONE
        } else if is_direct_object {
            score::DIRECT
        } else if governor.is_any(&["for", "towards", "about", "which"])
            || (has_topic_verb && governor.is("of"))
        {
            score::PURPOSE
        } else if self.is_oblique() || follows_verb {
            score::NONE
        } else {
            score::SUBJECT
        }
    }

    /// Whether a preposition, and not the verb, governs the phrase.
    fn is_oblique(&self) -> bool {
        self.governor.has(Tag::PREPOSITION) && !self.is_direct_object
    }

    /// Whether the phrase is the direct object, or the subject of a passive: "forms must be returned".
    fn is_argument(&self) -> bool {
        self.is_direct_object
            || (!self.is_oblique() && self.next.has(Tag::MODAL | Tag::AUXILIARY | Tag::DUE))
    }

    fn has_pro_form_object(&self) -> bool {
        self.verb
            .is_some_and(|verb| has_pro_form_object(self.words, verb))
    }
}

/// Whether the noun `head` cannot be what `pronoun` refers to.
fn disagrees_in_number(pronoun: &Token, head: &Token) -> bool {
    (pronoun.is("it") && head.is_plural) || (pronoun.is("them") && !head.is_plural)
}

/// Counts the determiners, adjectives, particles and recipients between the phrase at `start` and its governor.
fn count_premodifiers(words: &[Token], start: usize) -> usize {
    let is_premodifier = |index: &usize| {
        let token = &words[*index];
        let is_particle = token.is_any(&["in", "out"]) && words.before(*index, 1).has(Tag::VERB);
        let is_indirect_object = is_recipient(token) && words.before(*index, 1).has(Tag::ACTION);
        token.has(Tag::DETERMINER | Tag::ADJECTIVE | Tag::GROUP | Tag::ADVERB | Tag::PERSON)
            || token.has(Tag::QUALIFIER)
            || (token.has(Tag::SUBSTITUTE) && words.at(index + 1).is("of"))
            || (token.is("of") && words.before(*index, 1).has(Tag::SUBSTITUTE))
            || token.as_number().is_some()
            || is_indirect_object
            || token.is_any_symbol(&['\'', '"'])
            || is_particle
    };
    (0..start).rev().take_while(is_premodifier).count()
}

/// Whether the unknown phrase `run` can name an object.
pub(super) fn is_meaningful(run: &[Token], is_direct_object: bool) -> bool {
    let is_doubtful_word = matches!(run, [only] if only.has(Tag::VERB)
        || only.is_past_form
        || only.is_ing_form
        || (only.has(Tag::WEAK_EVENT) && !is_direct_object));
    let has_noun = run.iter().any(|token| {
        is_distinctive(token) && !token.has(Tag::HONORIFIC | Tag::PAYMENT | Tag::QUALIFIER)
    });
    has_noun && !is_doubtful_word && !run[0].has(Tag::HONORIFIC)
}

/// Drops the "child's" of "child's passport" and the "deadline" of "order deadline".
pub(super) fn trim_phrase(words: &[Token], mut phrase: Range<usize>) -> Range<usize> {
    let is_owner =
        |token: &Token| token.has(Tag::PERSON) && token.is_possessive && !token.is_plural;
    while phrase.len() > 1 && is_owner(&words[phrase.start]) {
        phrase.start += 1;
    }
    if phrase.len() > 1
        && words[phrase.end - 1].is_any(&["sale", "shop", "deadline", "date", "system", "window"])
    {
        phrase.end -= 1;
    }
    if phrase.len() > 1 && words[phrase.end - 1].is("cost") && words.at(phrase.end).has(Tag::AMOUNT)
    {
        phrase.end -= 1;
    }
    let is_participle =
        words[phrase.end - 1].is_ing_form && !words[phrase.end - 1].has(Tag::OBJECT);
    if phrase.len() > 1 && is_participle && words[phrase.end - 2].has(Tag::FORM) {
        phrase.end -= 1;
    }
    phrase
}

/// Extends `phrase` over those of `phrases` that are joined to it: "a white or silver top and leggings".
fn join_conjuncts(
    words: &[Token],
    phrases: &[Range<usize>],
    mut phrase: Range<usize>,
) -> Range<usize> {
    let best_start = phrase.start;
    let is_first_conjunct = |first: &&Range<usize>| {
        first.end + 1 == best_start
            && words[first.end].is_and()
            && words[(*first).clone()].collect_tags().contains(Tag::OBJECT)
    };
    if let Some(first) = phrases.iter().find(is_first_conjunct) {
        phrase.start = first.start;
    }
    for next in phrases
        .iter()
        .filter(|next| next.start > best_start)
        .take(2)
    {
        let joint = &words[phrase.end.min(next.start)..next.start];
        let is_joined = joint.len() <= 2
            && (joint.at(0).is_and() || joint.at(0).is_any(&["or", "of"]))
            && joint[1..].iter().all(|token| token.has(Tag::DETERMINER));
        let next_tags = words[next.clone()].collect_tags();
        let is_other_request = next_tags.intersects(Tag::PAYMENT | Tag::PLATFORM | Tag::RETURN)
            || words[next.end - 1].has(Tag::PERSON)
            || words.at(next.end).has(Tag::PRO_FORM)
            || (words[phrase.clone()].collect_tags().contains(Tag::FORM) && !joint.at(0).is_and());
        let is_short_enough = words[phrase.start..next.end].get_span().len() <= MAX_OBJECT_LENGTH;
        if is_joined && !is_other_request && is_short_enough {
            phrase.end = next.end;
        }
    }
    phrase
}
