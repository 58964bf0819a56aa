//! Finds the boundary between the clauses of two dates in one sentence.

use std::cmp::Reverse;
use std::ops::Range;

use crate::token::{BULLET, Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many tokens of its clause ("and on") can stand before a date that comes first.
const MAX_DATE_LEAD_TOKEN_COUNT: usize = 3;

/// Returns the index at which the next clause starts, among the tokens `between` two dates.
pub(super) fn find_clause_end(
    tokens: &[Token],
    between: Range<usize>,
    is_date_first: bool,
    is_prose: bool,
) -> usize {
    let is_deadline_next = tokens.before(between.end, 1).has(Tag::BY | Tag::DUE);
    let gap = DateGap {
        tokens,
        between: between.clone(),
        is_prose,
        ends_at_date: is_date_first && !is_deadline_next,
    };
    let breaks = between
        .clone()
        .filter_map(|index| Some((gap.classify_break(index)?, index)));
    let best = if gap.ends_at_date {
        breaks.max()
    } else {
        breaks.min_by_key(|(kind, _)| Reverse(*kind))
    };
    let is_part_of_date = |index: usize| {
        tokens[index].has(Tag::TIME)
            || tokens[index].is_punctuation()
            || (tokens[index].is("at") && tokens.at(index + 1).has(Tag::TIME))
    };
    match best {
        Some((_, index)) => index,
        None if gap.ends_at_date => between.end - usize::from(tokens[between.end - 1].is("on")),
        None => between
            .clone()
            .find(|&index| !is_part_of_date(index))
            .unwrap_or(between.end),
    }
}

/// The boundaries at which a clause can end, weakest first.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum Break {
    Subordinator,
    Comma,
    Conjunction,
    /// A comma with a conjunction, or a bracket around a date.
    Clause,
    Semicolon,
}

/// The tokens between two dates of a sentence.
struct DateGap<'a> {
    tokens: &'a [Token],
    between: Range<usize>,
    is_prose: bool,
    /// Each date comes before its words, so a clause runs up to the next date.
    ends_at_date: bool,
}

impl DateGap<'_> {
    fn classify_break(&self, index: usize) -> Option<Break> {
        let (tokens, Range { start, end }) = (self.tokens, self.between.clone());
        let (previous, token, next) = (&tokens[index - 1], &tokens[index], tokens.at(index + 1));
        let has_symbol =
            |range: Range<usize>, symbol| tokens[range].iter().any(|token| token.is_symbol(symbol));
        let is_link = is_clause_link(token);
        if token.is_any_symbol(&[';', BULLET]) {
            return Some(Break::Semicolon);
        }
        let follows_aside = self.is_prose
            && previous.is_symbol(')')
            && !has_symbol(start..index, '(')
            && tokens.before(start, 2).is_word();
        if follows_aside && !token.is_punctuation() && !is_link {
            return Some(Break::Clause);
        }
        if previous.has(Tag::GROUP) && next.has(Tag::GROUP) {
            return None;
        }
        let opens_aside = token.is_symbol('(') && !has_symbol(index..end, ')');
        if opens_aside
            || (is_link && previous.is_symbol(',') && (self.is_prose || !self.ends_at_date))
        {
            return Some(Break::Clause);
        }
        let starts_clause = || {
            self.is_prose
                && is_link
                && tokens[index..end]
                    .collect_tags()
                    .intersects(Tag::CLAUSE_WORD | Tag::VERB)
        };
        if self.ends_at_date && end - index > MAX_DATE_LEAD_TOKEN_COUNT && !starts_clause() {
            return None;
        }
        let joins_times =
            previous.has(Tag::TIME) && next.has(Tag::TIME) && tokens.at(index + 2).is_punctuation();
        let is_separator =
            token.is_symbol(',') || (token.is_any_symbol(&['|', '-']) && index + 1 < end);
        if (is_link && !joins_times)
            || (token.is_symbol(',') && next.has(Tag::MODAL | Tag::AMOUNT | Tag::PRONOUN))
        {
            Some(Break::Conjunction)
        } else if is_separator && !next.has(Tag::TIME) {
            Some(Break::Comma)
        } else {
            token
                .is_any(&["with", "when", "which"])
                .then_some(Break::Subordinator)
        }
    }
}

fn is_clause_link(token: &Token) -> bool {
    token.is_and()
        || token.has(Tag::FORMER)
        || token.is_any(&[
            "but",
            "or",
            "so",
            "then",
            "while",
            "whilst",
            "followed by",
            "not",
        ])
}
