//! Adjusts the score of a phrase by its position in the clause.

use std::ops::Range;

use super::{CLEAR_SCORE, MEETING, Phrase, count_determiners, find_governor, find_main_verb};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// What a phrase loses where it is in a later clause, or only says when the event happens.
const ADJUNCT_PENALTY: i32 = 4;
/// With fewer tokens before it, a date has no clause of its own: "On Monday, when".
const MIN_CLAUSE_LEAD_TOKEN_COUNT: usize = 3;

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

/// Adds to the positive score of a phrase that the grammar ties to the date, or to a verb such as "hold".
/// `date` is the index of the first date in `words`.
pub(super) fn rate_position(words: &[Token], date: Option<usize>, phrase: Phrase) -> Phrase {
    let Range { start, end } = phrase.tokens;
    let position = Position {
        words,
        start,
        end,
        governor: find_governor(words, start),
        date,
    };
    let has_event_noun = phrase.names_event(words);
    let is_kit = words[end - 1].has(Tag::KIT) && !has_event_noun;
    let is_background = position.governor.has(Tag::BACKGROUND) && !position.governor.is("as");
    let score = if is_start_of_other_event(words, end - 1) {
        0
    } else if is_in_later_clause(words, date, start) || position.is_time_reference() {
        phrase.score - ADJUNCT_PENALTY
    } else if position.is_purpose_of_meeting() {
        phrase.score.min(CLEAR_SCORE)
    } else if is_kit || is_background {
        phrase.score
    } else if has_event_noun {
        position.rate_event_noun(phrase.score)
    } else {
        position.rate_other_noun(phrase.score)
    };
    Phrase { score, ..phrase }
}

/// Whether the token at `index` is the "later start" of "the concert is in the hall, with a later start".
pub fn is_start_of_other_event(words: &[Token], index: usize) -> bool {
    let lead = &words[..index];
    let is_event_noun = |token: &Token| token.has(Tag::ANY_EVENT) && !token.has(Tag::PERIOD);
    words[index].has(Tag::LATE_START)
        && lead
            .iter()
            .skip_while(|token| !is_event_noun(token))
            .any(|token| token.is("with"))
        && !lead
            .collect_tags()
            .intersects(Tag::SCHOOL_CALENDAR | Tag::TERM)
}

/// Whether the token at `index` is in a clause after that of `date`, which has words of its own before it.
pub(super) fn is_in_later_clause(words: &[Token], date: Option<usize>, index: usize) -> bool {
    let starts_clause = |link: usize| {
        let token = &words[link];
        token.is_symbol(';')
            || token.is_any(&["when", "where", "which", "so", "because", "but"])
            || token.is_any(&["so that", "although", "though", "while"])
            || (token.is("with") && words[link - 1].is_symbol(','))
            || (token.is_and() && words.at(link + 1).has(Tag::PRONOUN))
    };
    date.is_some_and(|date| {
        (MIN_CLAUSE_LEAD_TOKEN_COUNT..index).contains(&date) && (date..index).any(starts_clause)
    })
}

fn is_meeting(noun: &Token) -> bool {
    noun.term.tags.contains(MEETING)
}

/// The phrase `words[start..end]` in its clause.
struct Position<'a> {
    words: &'a [Token],
    start: usize,
    end: usize,
    governor: &'a Token,
    /// The index of the clause's first date.
    date: Option<usize>,
}

impl Position<'_> {
    fn rate_event_noun(&self, score: i32) -> i32 {
        let is_meeting = is_meeting(&self.words[self.end - 1]);
        let has_purpose = self.words.at(self.end).is("for")
            && self.words.at(self.end + 1).is_any(&["the", "our"]);
        let is_announced = self.words.before(self.start, 1).is_any(&["a", "an"])
            && (self.is_tied_to_date() || self.is_hosted());
        if is_meeting && (has_purpose || is_announced) && score < CLEAR_SCORE {
            return CLEAR_SCORE + i32::from(is_announced);
        }
        if score >= 3 {
            let is_dated = self.is_tied_to_date() || self.is_scheduled_subject();
            return score
                + i32::from(is_dated && score >= 4)
                + i32::from(is_dated || self.is_hosted());
        }
        let follows_scheduling_verb =
            self.governor.is("for") && self.words.before(self.start, 2).has(Tag::SCHEDULE);
        let opens_clause = self.start <= 2
            && self.date.is_some_and(|date| date > self.end)
            && !self.governor.has(Tag::PREPOSITION);
        if follows_scheduling_verb || (is_meeting && self.is_tied_to_date()) {
            score + 2
        } else if opens_clause {
            3
        } else {
            score
        }
    }

    fn rate_other_noun(&self, score: i32) -> i32 {
        if self.is_scheduled_subject() || self.is_hosted() {
            return score.max(CLEAR_SCORE);
        }
        if !self.is_tied_to_date() {
            return score;
        }
        let is_dated_by_copula = find_main_verb(self.words, self.end).is_some_and(|verb| {
            verb.has(Tag::DATE | Tag::START) || verb.is_any(&["on", "at", "from"])
        });
        if is_dated_by_copula && self.is_subject() {
            score.max(CLEAR_SCORE)
        } else if !self.governor.has(Tag::PREPOSITION) || self.governor.is("for") {
            score.max(3)
        } else {
            score
        }
    }

    /// Whether only link words stand between the phrase and the date.
    fn is_tied_to_date(&self) -> bool {
        let is_link = |token: &Token| {
            token.is_any_symbol(&[',', '(', ')', '\'', '"'])
                || (token.has(LINK_WORD) && !token.has(Tag::CONJUNCTION | Tag::EVENT))
                || token.is("which")
        };
        match self.date {
            Some(date) if date >= self.end => self.words[self.end..date].iter().all(is_link),
            Some(date) if date < self.start => {
                self.words[date + 1..self.start].iter().all(is_link)
                    && !self.governor.has(Tag::PREPOSITION)
            }
            _ => false,
        }
    }

    fn is_subject(&self) -> bool {
        !self.governor.has(Tag::PREPOSITION | Tag::VERB)
            && self.words[self.end..].iter().take(3).any(|token| {
                token.has(Tag::AUXILIARY | Tag::SCHEDULE | Tag::START | Tag::MOVE | Tag::CANCEL)
            })
    }

    /// Whether the phrase is the subject of "will be held on" or "has moved to" and the date.
    fn is_scheduled_subject(&self) -> bool {
        self.is_subject()
            && self.date.is_some_and(|date| date >= self.end)
            && find_main_verb(self.words, self.end).is_some_and(|verb| {
                verb.has(Tag::SCHEDULE | Tag::MOVE | Tag::CANCEL | Tag::TENTATIVE)
                    || verb.is_any(&["celebrated", "staged", "performed"])
            })
    }

    /// Whether the phrase is the object of "we are holding" or "there will be a".
    fn is_hosted(&self) -> bool {
        let is_existential = self.governor.is("is") && self.words.before(self.start, 3).is("there");
        self.governor.has(Tag::SCHEDULE)
            || is_existential
            || (self.governor.is_any(&["be", "there's", "have", "having"])
                && self.words.before(self.start, 1).has(Tag::DETERMINER))
    }

    /// Whether the phrase is the "ski trip" of "a meeting for the ski trip".
    fn is_purpose_of_meeting(&self) -> bool {
        self.governor.is("for")
            && is_meeting(
                self.words
                    .before(self.start, count_determiners(self.words, self.start) + 2),
            )
    }

    /// Whether the phrase only says when another event happens: "in half term", "into the holidays".
    fn is_time_reference(&self) -> bool {
        let (words, governor) = (self.words, self.governor);
        if !governor.has(Tag::PREPOSITION)
            || !words[self.start..self.end]
                .collect_tags()
                .contains(Tag::CLOSURE)
        {
            return false;
        }
        if governor.is_any(&["of", "for", "on", "as"]) {
            words.at(0).has(Tag::PRONOUN)
                && !words
                    .collect_tags()
                    .intersects(Tag::SHUT | Tag::CLOSE | Tag::END)
        } else {
            governor.is_any(&["in", "into", "at"])
        }
    }
}
