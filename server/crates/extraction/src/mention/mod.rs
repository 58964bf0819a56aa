//! Splits each sentence that has dates into clauses, so that every date gets the words about it.

mod clause;
mod entry;

use std::cell::LazyCell;
use std::ops::Range;

use chrono::NaiveDate;
use smallvec::SmallVec;

use crate::calendar::{Basis, ResolvedDate, is_past_tense};
use crate::document::Document;
use crate::segment::Role;
use crate::token::{Gap, Token, TokenSlice};
use crate::vocabulary::Tag;
use clause::find_clause_end;
use entry::{find_same_day_event, split_entries, split_second_event};

type TokenRanges = SmallVec<[Range<usize>; 4]>;

/// A date and the clause that speaks of it. Token indexes are into `Document::tokens`.
#[derive(Debug, Clone)]
pub struct Mention {
    pub sentence: usize,
    pub clause: Range<usize>,
    /// The date's token. It is outside `clause` for the later entries under one date.
    pub date_token: usize,
    /// The first date's token, where the date is one of a list ("3, 10 and 17 March").
    pub list_start: usize,
    pub date: ResolvedDate,
    /// The union of the tags in `clause`.
    pub tags: Tag,
}

impl Mention {
    pub fn has(&self, tags: Tag) -> bool {
        self.tags.intersects(tags)
    }

    /// Whether the clause only adds a date to the one before it: "to Monday", "or 5 May for Year 4".
    pub fn is_bare(&self, document: &Document) -> bool {
        document.tokens[self.clause.clone()].iter().all(|token| {
            !token.is_word()
                || token.has(Tag::FUNCTION_WORD | Tag::MOVE | Tag::FORMER | Tag::PERSON)
        })
    }

    /// Whether the clause has a verb or an auxiliary that the vocabulary tags as past.
    pub fn has_past_verb(&self, document: &Document) -> bool {
        document.tokens[self.clause.clone()]
            .iter()
            .any(|token| token.has(Tag::PAST) && token.has(Tag::VERB | Tag::AUXILIARY))
    }

    pub fn is_in_past_tense(&self, document: &Document) -> bool {
        is_past_tense(
            &document.tokens[self.clause.clone()],
            self.get_lead(document).len(),
        )
    }

    /// The words of the clause before the date.
    pub fn get_lead<'a>(&self, document: &'a Document) -> &'a [Token] {
        &document.tokens[self.clause.start..self.list_start.max(self.clause.start)]
    }
}

pub fn find_mentions(document: &Document) -> Vec<Mention> {
    let mut mentions = Vec::with_capacity(document.count_dates());
    for (index, sentence) in document.sentences.iter().enumerate() {
        if sentence.role == Role::Boilerplate {
            continue;
        }
        if sentence.has(Tag::DATE) {
            push_sentence_mentions(document, index, &mut mentions);
        } else {
            mentions.extend(find_same_day_event(document, index, mentions.last()));
        }
    }
    mentions
}

/// Appends to `mentions` those of the dated sentence at `index`.
fn push_sentence_mentions(document: &Document, index: usize, mentions: &mut Vec<Mention>) {
    let sentence = &document.sentences[index];
    let mut lists = find_date_lists(document, sentence.tokens.clone());
    let range_end = match lists.as_slice() {
        [first, second] if first.len() == 1 && second.len() == 1 => {
            find_range_end(document, index, first.start, second.start)
        }
        _ => None,
    };
    if range_end.is_some() {
        lists.truncate(1);
    }
    let is_date_first = is_date_first(&document.tokens, &sentence.tokens, &lists);
    let mut start = sentence.tokens.start;
    for (position, list) in lists.iter().enumerate() {
        let end = match lists.get(position + 1) {
            Some(next) => find_clause_end(
                &document.tokens,
                list.end..next.start,
                is_date_first && !is_trailing_date(&document.tokens, next, sentence.tokens.end),
                sentence.role == Role::Prose,
            ),
            None => sentence.tokens.end,
        };
        let entries = if sentence.role == Role::Row {
            split_entries(&document.tokens, start..end, is_date_first).collect()
        } else {
            split_second_event(&document.tokens, start..end, list.start)
        };
        for clause in entries {
            let tags = document.tokens[clause.clone()].collect_tags();
            mentions.extend(list.clone().filter_map(|date_token| {
                let date = document.get_date(&document.tokens[date_token])?;
                Some(Mention {
                    sentence: index,
                    clause: clause.clone(),
                    date_token,
                    list_start: list.start,
                    date: ResolvedDate {
                        end: date.end.or(range_end),
                        ..date
                    },
                    tags,
                })
            }));
        }
        start = end;
    }
}

/// Returns the token ranges of the sentence's dates, with "3, 10 and 17 March" as one range.
/// "Thursdays" beside a calendar date only says that it repeats, so it is left out.
fn find_date_lists(document: &Document, sentence: Range<usize>) -> TokenRanges {
    let tokens = &document.tokens;
    let get_basis = |index: usize| document.get_date(&tokens[index]).map(|date| date.basis);
    let is_weekly = |index: usize| matches!(get_basis(index), Some(Basis::Weekly { .. }));
    let has_start_date = LazyCell::new(|| {
        sentence.clone().any(|index| {
            get_basis(index).is_some()
                && !is_weekly(index)
                && !tokens.before(index, 1).has(Tag::BY | Tag::RANGE)
        })
    });
    let mut lists = TokenRanges::new();
    for index in sentence
        .clone()
        .filter(|&index| tokens[index].has(Tag::DATE) && !(is_weekly(index) && *has_start_date))
    {
        let is_joint = |token: &Token| {
            token.is_and()
                || token.is_any(&["or", "on", "also"])
                || token.is_any_symbol(&[',', '/'])
        };
        match lists.last_mut() {
            Some(list)
                if (list.end < index || tokens[index].gap == Gap::Space)
                    && tokens[list.end..index].iter().all(is_joint)
                    && !is_clause_subject(tokens, sentence.start..list.start, index) =>
            {
                list.end = index + 1
            }
            _ => lists.push(index..index + 1),
        }
    }
    lists
}

/// Whether the date at `index` is the subject of a second clause, after the words `lead` of the first:
/// "Half term is 16-20 February and Monday 23rd is an INSET day".
fn is_clause_subject(tokens: &[Token], lead: Range<usize>, index: usize) -> bool {
    let verb = tokens.at(index + 1);
    let follows_comma = tokens.before(index, 2).is_symbol(',');
    tokens.before(index, 1).is_and()
        && (verb.is("is") || (follows_comma && verb.has(Tag::AUXILIARY | Tag::MODAL)))
        && tokens[lead].collect_tags().intersects(Tag::CLAUSE_WORD)
}

/// Whether the dates `list` are the "on 3 May" that ends a sentence at `end`, so that their words precede them.
fn is_trailing_date(tokens: &[Token], list: &Range<usize>, end: usize) -> bool {
    tokens.before(list.start, 1).is("on") && !tokens[list.end..end].iter().any(Token::is_word)
}

/// Whether each date stands before the words about it.
fn is_date_first(tokens: &[Token], sentence: &Range<usize>, lists: &[Range<usize>]) -> bool {
    let (Some(first), Some(last)) = (lists.first(), lists.last()) else {
        return false;
    };
    let (lead, tail) = (
        &tokens[sentence.start..first.start],
        &tokens[last.end..sentence.end],
    );
    let opener = tokens.before(first.start, 1);
    let is_introduced = lead.iter().all(|token| {
        !token.is_word() || token.has(Tag::PREPOSITION | Tag::CONJUNCTION | Tag::ADVERB)
    }) && !lead.collect_tags().contains(Tag::GROUP);
    let follows_heading = opener.is_symbol(':') || opener.has(Tag::LIST_HEADING);
    is_introduced
        || (follows_heading
            && lists.len() > 1
            && tail.iter().any(|token| {
                token.has(Tag::GROUP) || (token.is_word() && !token.has(Tag::FUNCTION_WORD))
            }))
}

/// Returns the date at `second` where it ends a range from `first` that has times or a column rule in it:
/// "3 May (9am) - 5 May (4pm)", or "3 May | 5 May" under the titles "From" and "To".
fn find_range_end(
    document: &Document,
    sentence: usize,
    first: usize,
    second: usize,
) -> Option<NaiveDate> {
    let [start, end] = [first, second].map(|index| document.get_date(&document.tokens[index]));
    let (start, end) = (start?, end?);
    let sentence = &document.sentences[sentence];
    if start.end.is_some()
        || end.start <= start.start
        || sentence.role != Role::Row
        || sentence.has(Tag::MOVE)
    {
        return None;
    }
    let mut joints = document.tokens[first + 1..second].iter().filter(|token| {
        !token.has(Tag::TIME) && !token.is("at") && !token.is_any_symbol(&['(', ')', ','])
    });
    let has_end_column = || {
        sentence.heading.is_some_and(|titles| {
            let mut last_words = document.get_words(titles).iter().rev().take(3);
            last_words.any(|token| token.has(Tag::END | Tag::RANGE))
        })
    };
    let is_range = match (joints.next(), joints.next()) {
        (Some(joint), None) if joint.is_symbol('|') => has_end_column(),
        (Some(joint), None) => {
            joint.has(Tag::RANGE)
                || (joint.is_symbol('-')
                    && document.tokens[second + 1..sentence.tokens.end]
                        .collect_tags()
                        .contains(Tag::TIME))
        }
        (None, _) => document.tokens[second].gap == Gap::Wide && has_end_column(),
        _ => false,
    };
    is_range.then_some(end.start)
}
