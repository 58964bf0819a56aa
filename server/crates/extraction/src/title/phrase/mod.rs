//! Finds the noun phrases of a clause and scores each as the name of an event.

mod activity;
mod destination;
mod position;
mod proper_name;
mod score;

use std::ops::Range;

use super::Name;
use crate::token::{Case, Gap, Token, TokenSlice};
use crate::vocabulary::Tag;
use activity::{find_activity, find_stay, get_activity_label};
use position::rate_position;
use proper_name::find_slogan_name;
use score::score_phrase;

pub use destination::find_named_location;
pub use position::is_start_of_other_event;
pub use proper_name::{find_exclaimed_name, find_quoted_name};

/// From this score a phrase names an event without help from its context.
pub const CLEAR_SCORE: i32 = 5;
const MAX_PHRASE_TOKEN_COUNT: usize = 8;

/// An event with both tags is often held about another: a meeting, a briefing, a talk.
pub const MEETING: Tag = Tag::SITTING.union(Tag::SUBSIDIARY);

const NOUN: Tag = Tag::ANY_EVENT
    .union(Tag::OBJECT)
    .union(Tag::PAYMENT)
    .union(Tag::KIT)
    .union(Tag::VENUE)
    .union(Tag::ROOM)
    .union(Tag::PERSON)
    .union(Tag::TERM);
/// Nouns that cannot tell one event from another.
const EMPTY_NOUN: Tag = Tag::GENERIC
    .union(Tag::PERSON)
    .union(Tag::ROOM)
    .union(Tag::PLATFORM)
    .union(Tag::ADJECTIVE)
    .union(Tag::TERM)
    .union(Tag::EVERYONE)
    .union(Tag::WHOLE_SCHOOL)
    .union(Tag::MONTH)
    .union(Tag::PERIOD)
    .union(Tag::DAY_PART)
    .union(Tag::MERIDIEM)
    .union(Tag::DATE_FIELD)
    .union(Tag::TIME_FIELD)
    .union(Tag::LOCATION_FIELD)
    .union(Tag::TENTATIVE)
    .union(Tag::SALUTATION)
    .union(Tag::WEEKDAY)
    .union(Tag::SCHOOL_TYPE)
    .union(Tag::CARDINAL);

#[derive(Debug, Clone)]
pub struct Phrase {
    /// Words that the title adds before the tokens: "trip to".
    pub prefix: &'static str,
    /// Indexes into the tokens that were searched.
    pub tokens: Range<usize>,
    pub score: i32,
}

impl Phrase {
    /// Whether the phrase, which indexes `words`, is a trip or has a noun that the vocabulary lists as an event.
    pub fn names_event(&self, words: &[Token]) -> bool {
        !self.prefix.is_empty()
            || words[self.tokens.clone()]
                .iter()
                .any(|token| token.has(Tag::ANY_EVENT))
    }

    pub fn to_name(&self, text: &str, words: &[Token]) -> Name {
        if let [verb] = &words[self.tokens.clone()]
            && let Some(label) = get_activity_label(verb)
        {
            let tags = if verb.has(Tag::EVENT) {
                Tag::EVENT
            } else {
                Tag::WEAK_EVENT | Tag::SUBSIDIARY
            };
            return Name::from_label(label, tags);
        }
        let mut name = if self.prefix.is_empty() {
            Name::default()
        } else {
            Name::from_label(self.prefix, Tag::EVENT | Tag::TRIP)
        };
        name.push_tokens(text, &words[self.tokens.clone()]);
        name
    }
}

/// Whether the word at `index` is used as a verb.
#[inline]
pub fn is_verb(words: &[Token], index: usize) -> bool {
    let (token, previous) = (&words[index], words.before(index, 1));
    // A word that the vocabulary does not list as a verb needs a sign of being one.
    let may_be_verb = token.has(Tag::VERB)
        || token.is_past_form
        || previous.has(Tag::MODAL | Tag::PRONOUN | Tag::DUE | Tag::ADVERB | Tag::NEGATION)
        || previous.is("to");
    may_be_verb && is_in_verb_position(words, index)
}

#[inline(never)]
fn is_in_verb_position(words: &[Token], index: usize) -> bool {
    let (token, next) = (&words[index], words.at(index + 1));
    let skipped = words[..index]
        .iter()
        .rev()
        .take(2)
        .take_while(|token| {
            token.has(Tag::ADVERB | Tag::NEGATION)
                && !token.has(Tag::CLAUSE_WORD | Tag::DETERMINER | Tag::CARDINAL)
        })
        .count();
    let previous = words.before(index, skipped + 1);
    let is_in_name = token.case == Case::Capitalised
        && index > 0
        && (previous.is_word() || previous.has(Tag::GROUP))
        && !token.starts_line();
    if is_in_name {
        return false;
    }
    if token.has(Tag::VERB) && !token.has(NOUN) {
        let is_modifier = (previous.has(Tag::DETERMINER | Tag::GROUP) || index == 0)
            && next.has(Tag::ANY_EVENT)
            && !token.has(Tag::ACTION | Tag::PREPARE | Tag::START);
        let is_noun = (previous.is_any(&["a", "an", "the", "your", "our", "their", "this"])
            || (previous.is_possessive && next.has(Tag::ANY_EVENT)))
            && skipped == 0
            && !token.is_plural;
        return !is_modifier && !is_noun;
    }
    let follows_subject = previous.has(Tag::MODAL)
        || (previous.has(Tag::PRONOUN) && !previous.has(Tag::AUXILIARY | Tag::VERB));
    let takes_object = next.has(Tag::DETERMINER | Tag::PRONOUN) && !next.starts_line();
    let is_infinitive = (previous.is("to")
        || previous.has(Tag::DUE) && previous.term.text.ends_with(" to"))
        && !token.is_capitalised()
        && (token.has(Tag::VERB) || takes_object);
    // The nouns "sponsored run" and "packed lunch" have the form of their first word.
    let is_participle = token.is_past_form
        && !(token.term.is_phrase && token.has(NOUN))
        && (previous.has(Tag::AUXILIARY) || !next.is_word() || next.has(Tag::FUNCTION_WORD));
    // "The mocks run from Monday".
    let follows_plural_event = previous.has(Tag::ANY_EVENT)
        && !previous.is_possessive
        && (previous.is_plural || previous.term.text.ends_with('s'));
    let is_bare_verb = token.has(Tag::VERB)
        && (takes_object && !next.has(Tag::PRONOUN)
            || token.is_plural
                && (token.has(Tag::START | Tag::END | Tag::SCHEDULE) || next.has(Tag::AMOUNT))
            || (follows_plural_event && token.has(Tag::SCHEDULE))
            || (previous.is_and() && token.has(Tag::ACTION) && !token.is_plural));
    (follows_subject && !token.is_capitalised()) || is_infinitive || is_participle || is_bare_verb
}

#[inline]
fn is_nominal(words: &[Token], index: usize) -> bool {
    let token = words.at(index);
    token.is_word()
        && !token.has(
            Tag::FUNCTION_WORD | Tag::TENTATIVE | Tag::DUE | Tag::SHUT | Tag::FORMER | Tag::MOVE,
        )
        && !is_verb(words, index)
}

/// Whether the word at `index` is the "s" of "Year 3's".
fn is_group_possessive(words: &[Token], index: usize) -> bool {
    words[index].is_attached()
        && words.before(index, 1).is_symbol('\'')
        && words.before(index, 2).has(Tag::GROUP)
        && words[index].span().len() == 1
}

/// Whether `token` says something about which event or object is meant.
pub fn is_distinctive(token: &Token) -> bool {
    token.is_word()
        && (token.has(Tag::EVENT) || !token.has(EMPTY_NOUN | Tag::FUNCTION_WORD))
        && token.span().len() > 1
}

/// Returns the runs of nouns and their modifiers in `words`.
pub fn find_noun_phrases(words: &[Token]) -> impl Iterator<Item = Range<usize>> {
    let mut position = 0;
    std::iter::from_fn(move || {
        let start = (position..words.len())
            .find(|&index| is_nominal(words, index) && !is_group_possessive(words, index))?;
        position = find_phrase_end(words, start);
        let is_padding = |token: &Token| {
            let is_common_adjective = token.has(Tag::ADJECTIVE | Tag::EVERYONE | Tag::WHOLE_SCHOOL)
                && (!token.is_capitalised() || token.has(Tag::WHOLE_SCHOOL) || token.is("annual"));
            let is_count =
                || token.has(Tag::CARDINAL) && !words.iter().any(|other| other.start == token.end);
            is_common_adjective
                || (!token.is_capitalised()
                    && (token.is_any(&["school", "minute", "hour", "min"]) || is_count()))
        };
        let padding_count = words[start..position - 1]
            .iter()
            .take_while(|token| is_padding(token) || token.is_symbol('-'))
            .count();
        // The digits of "1940s" and "5k" are a token of their own.
        let follows_digits =
            words[start].is_attached() && words.before(start, 1).as_number().is_some();
        if follows_digits && padding_count == 0 {
            return Some(start - 1..position);
        }
        Some(start + padding_count..position)
    })
}

/// Returns the end of the noun phrase that begins at `start`.
fn find_phrase_end(words: &[Token], start: usize) -> usize {
    let mut end = start + 1;
    while end - start < MAX_PHRASE_TOKEN_COUNT
        && let Some(token_count) = count_continuation(words, end)
    {
        end += token_count;
    }
    end
}

/// Returns how many tokens from `end` continue the phrase before it, or `None` if the phrase stops there.
#[inline]
fn count_continuation(words: &[Token], end: usize) -> Option<usize> {
    let (last, token, next) = (&words[end - 1], words.at(end), words.at(end + 1));
    if token.gap == Gap::Wide || token.gap == Gap::Paragraph {
        return None;
    }
    if is_nominal(words, end) {
        return Some(1);
    }
    let follows_name = last.case == Case::Capitalised && end > 1 && !last.has(Tag::EVENT);
    if token.is_word() && !follows_name && !token.is("and") {
        return None;
    }
    let after_next = words.at(end + 2);
    // "Level 2 course".
    let is_numbered = token
        .as_number()
        .is_some_and(|number| !number.is_ordinal && number.digit_count == 1)
        && last.is_capitalised()
        && (!next.is_plural || next.has(Tag::OBJECT) || after_next.has(Tag::OBJECT));
    if is_numbered {
        return Some(1);
    }
    let is_compound = token.is_any_symbol(&['-', '/', '\''])
        && token.is_attached()
        && next.is_word()
        && (next.is_attached() || (token.is_symbol('\'') && is_nominal(words, end + 1)));
    // "Bring and buy sale".
    let is_joined_modifier = token.is_and()
        && is_nominal(words, end + 1)
        && !last.has(NOUN)
        && ((follows_name && next.is_capitalised()) || after_next.has(Tag::ANY_EVENT));
    // "Tower of London".
    let is_linked_name = follows_name
        && token.is_any(&["of", "the", "for", "in"])
        && next.case == Case::Capitalised
        && is_nominal(words, end + 1)
        && (!last.has(Tag::WEAK_EVENT) || token.is("of"));
    if is_compound || is_joined_modifier || is_linked_name {
        return Some(2);
    }
    // "Beauty and the Beast".
    let is_name_with_article = follows_name
        && (token.is_any(&["of", "in"]) || token.is_and())
        && next.is_any(&["the", "a"])
        && after_next.case == Case::Capitalised
        && after_next.is_word()
        && !last.has(Tag::WEAK_EVENT);
    is_name_with_article.then_some(3)
}

/// Returns the phrase of `words` that best names an event. The earlier of two equals wins.
pub fn find_event_phrase(words: &[Token]) -> Option<Phrase> {
    choose_best(list_event_phrases(words))
}

pub fn choose_best(phrases: impl Iterator<Item = Phrase>) -> Option<Phrase> {
    phrases.reduce(|best, phrase| {
        if (phrase.score, phrase.prefix.is_empty()) > (best.score, best.prefix.is_empty()) {
            phrase
        } else {
            best
        }
    })
}

pub fn list_event_phrases(words: &[Token]) -> impl Iterator<Item = Phrase> {
    let date = words.iter().position(|token| token.has(Tag::DATE));
    find_noun_phrases(words)
        .map(|tokens| score_phrase(words, tokens))
        .filter(|phrase| phrase.score > 0)
        .map(move |phrase| rate_position(words, date, phrase))
        .filter(|phrase| phrase.score > 0)
        .chain(find_activity(words, date))
        .chain(find_stay(words))
        .chain(find_slogan_name(words))
        .chain(find_quoted_name(words))
        .chain(find_exclaimed_name(words))
}

/// Whether the token at `index` is inside round brackets.
pub fn is_bracketed(words: &[Token], index: usize) -> bool {
    words[..index]
        .iter()
        .rfind(|token| token.is_any_symbol(&['(', ')']))
        .is_some_and(|token| token.is_symbol('('))
}

/// Returns the word before the phrase at `start`, past its determiner, adjectives and group.
pub fn find_governor(words: &[Token], start: usize) -> &Token {
    words.before(start, count_determiners(words, start) + 1)
}

fn count_determiners(words: &[Token], start: usize) -> usize {
    (0..start)
        .rev()
        .take_while(|&index| {
            let token = &words[index];
            // "This" is a pronoun in "after this the assembly".
            let is_pronoun =
                token.is_any(&["this", "that"]) && words[index + 1].has(Tag::DETERMINER);
            token.has(Tag::DETERMINER | Tag::ADJECTIVE | Tag::GROUP)
                && !token.is("welcome")
                && !is_pronoun
        })
        .count()
}

/// Returns the first token from `end` that is no auxiliary, modal or adverb.
pub fn find_main_verb(words: &[Token], end: usize) -> Option<&Token> {
    words[end..]
        .iter()
        .find(|token| !token.has(Tag::AUXILIARY | Tag::MODAL | Tag::ADVERB))
}

/// Whether `modifier` makes a name of the common noun `head`: "Viking day", "information evening".
pub fn is_event_modifier(modifier: &Token, head: &Token) -> bool {
    let is_meeting = head.is_any(&[
        "evening",
        "night",
        "event",
        "meeting",
        "session",
        "morning",
        "afternoon",
        "talk",
    ]);
    let is_audience = modifier.has(Tag::PERSON) && !modifier.is_any(&["child", "children"]);
    let is_subject =
        modifier.has(Tag::GENERIC) && is_meeting && !modifier.is_any(&["school", "following"]);
    let is_proper_name = modifier.is_capitalised()
        && modifier.has(Tag::ADJECTIVE | Tag::GENERIC)
        && head.is_capitalised();
    let is_year = modifier
        .as_number()
        .is_some_and(|number| number.digit_count == 4);
    is_distinctive(modifier) || is_year || is_audience || is_subject || is_proper_name
}
