//! A letter after the stages that need no knowledge of items: tokens, sentences, dates and school.

use std::cell::OnceCell;
use std::ops::Range;

use chrono::NaiveDate;

use crate::audience::{ChildSet, Roster, find_named_school, infer_school};
use crate::calendar::{ResolvedDate, resolve_dates};
use crate::entity::fold_entities;
use crate::lexer::tokenize;
use crate::segment::{Role, Sentence, segment};
use crate::title::Phrase;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;
use crate::{Household, Letter, LetterKind};

const SUBJECT_PREFIXES: [&str; 3] = ["fwd:", "fw:", "re:"];

pub struct Document<'a> {
    /// The subject, a blank line, then the body.
    pub text: String,
    pub body_start: usize,
    pub tokens: Vec<Token>,
    pub sentences: Vec<Sentence>,
    /// The union of the sentences' tags.
    pub tags: Tag,
    dates: Vec<Option<ResolvedDate>>,
    /// The phrase that each sentence offers as a name, found when first asked for.
    pub phrases: Vec<OnceCell<Option<Phrase>>>,
    pub roster: Roster<'a>,
    /// An index into `Roster::schools`.
    pub school: Option<usize>,
    pub today: NaiveDate,
    pub kind: LetterKind,
}

impl<'a> Document<'a> {
    pub fn parse(letter: &Letter, household: &'a Household) -> Self {
        let subject = strip_subject_prefixes(letter.subject.unwrap_or_default());
        let text = [subject, "\n\n", letter.text].concat();
        let body_start = text.len() - letter.text.len();
        let today = letter
            .received_at
            .with_timezone(&household.time_zone)
            .date_naive();
        let roster = Roster::new(household).with_date(today);
        let mut tokens = tokenize(&text);
        let named_school = find_named_school(&roster, letter.original_sender, &text, &tokens);
        let expressions = fold_entities(&text, &mut tokens, &roster);
        let school = named_school.or_else(|| infer_school(&roster, &tokens));
        let sentences = segment(&text, &tokens, body_start);
        let dates = resolve_dates(
            &tokens,
            &sentences,
            &expressions,
            today,
            letter.original_date,
        );
        let phrases = vec![OnceCell::new(); sentences.len()];
        Self {
            phrases,
            text,
            body_start,
            tokens,
            tags: sentences
                .iter()
                .fold(Tag::empty(), |tags, sentence| tags | sentence.tags),
            sentences,
            dates,
            roster,
            school,
            today,
            kind: letter.kind,
        }
    }

    /// The children at the letter's school, or all of them where it is unknown.
    pub fn get_pupils(&self) -> ChildSet {
        self.school
            .map_or(self.roster.get_all_children(), |school| {
                self.roster.schools[school].children
            })
    }

    pub fn get_words(&self, sentence: usize) -> &[Token] {
        &self.tokens[self.sentences[sentence].tokens.clone()]
    }

    /// Counts the tokens of `sentence` that have any of `tags`.
    #[inline]
    pub fn count_tagged_tokens(&self, sentence: usize, tags: Tag) -> usize {
        if !self.sentences[sentence].has(tags) {
            return 0;
        }
        let words = self.get_words(sentence).iter();
        words.filter(|token| token.has(tags)).count()
    }

    pub fn get_text(&self, token: &Token) -> &str {
        &self.text[token.span()]
    }

    /// Whether a token of `sentence` has the text of `word`, ignoring ASCII case.
    pub fn contains_word(&self, sentence: usize, word: &Token) -> bool {
        let text = self.get_text(word);
        self.get_words(sentence).iter().any(|token| {
            token.span().len() == text.len() && self.get_text(token).eq_ignore_ascii_case(text)
        })
    }

    /// The text of the byte range `span`, without line breaks.
    pub fn get_line(&self, span: Range<usize>) -> String {
        self.text[span]
            .split_whitespace()
            .collect::<Vec<_>>()
            .join(" ")
    }

    /// Returns the index of the last sentence that starts at or before the byte `offset`.
    pub fn find_sentence(&self, offset: usize) -> usize {
        let has_started =
            |sentence: &Sentence| self.tokens.at(sentence.tokens.start).start <= offset;
        self.sentences
            .partition_point(has_started)
            .saturating_sub(1)
    }

    pub fn count_dates(&self) -> usize {
        self.dates.len()
    }

    pub fn get_date(&self, token: &Token) -> Option<ResolvedDate> {
        self.dates[token.as_date_index()?]
    }

    /// Lists the resolved dates of `sentence`.
    pub fn list_dates(&self, sentence: usize) -> impl Iterator<Item = ResolvedDate> + Clone {
        self.get_words(sentence)
            .iter()
            .filter_map(|token| self.get_date(token))
    }

    /// The byte range of `tokens` in the letter's body, or `None` if they are in the subject.
    pub fn get_body_span(&self, tokens: Range<usize>) -> Option<Range<usize>> {
        let span = self.tokens[tokens].get_span();
        Some(span.start.checked_sub(self.body_start)?..span.end - self.body_start)
    }

    /// The indexes of the subject's sentences.
    pub fn get_subject(&self) -> Range<usize> {
        0..self
            .sentences
            .iter()
            .take(4)
            .take_while(|sentence| sentence.role == Role::Subject)
            .count()
    }

    /// Up to `limit` sentences before `sentence` and under the same heading, nearest first.
    pub fn list_preceding(
        &self,
        sentence: usize,
        limit: usize,
    ) -> impl Iterator<Item = usize> + Clone {
        (sentence.saturating_sub(limit)..sentence)
            .rev()
            .take_while(move |&index| {
                !matches!(
                    self.sentences[index].role,
                    Role::Heading | Role::Subject | Role::Salutation
                ) && self.sentences[index].heading == self.sentences[sentence].heading
            })
            .filter(|&index| self.sentences[index].role != Role::Boilerplate)
    }

    /// Up to `limit` sentences after `sentence` and before the next heading.
    pub fn list_following(
        &self,
        sentence: usize,
        limit: usize,
    ) -> impl Iterator<Item = usize> + Clone {
        (sentence + 1..self.sentences.len().min(sentence + 1 + limit))
            .take_while(move |&index| {
                self.sentences[index].role != Role::Heading
                    && self.sentences[index].heading == self.sentences[sentence].heading
            })
            .filter(|&index| self.sentences[index].role != Role::Boilerplate)
    }

    /// The heading above `sentence` and those directly above that one, nearest first.
    pub fn list_headings(&self, sentence: usize) -> impl Iterator<Item = usize> + Clone {
        let find_parent = |&heading: &usize| {
            let parent = self.sentences[heading].heading?;
            let is_in_group_list = parent > 0
                && (parent - 1..=parent).all(|index| {
                    self.sentences[index].role == Role::Heading
                        && self.get_words(index)[0].has(Tag::GROUP)
                });
            (heading - parent <= 3
                && !is_in_group_list
                && (parent + 1..heading).all(|index| {
                    !self.sentences[index].has(Tag::DATE)
                        && self.sentences[index].role != Role::Prose
                }))
            .then_some(parent)
        };
        std::iter::successors(self.sentences[sentence].heading, find_parent).take(4)
    }

    /// Whether `sentence` has several dates, or a dated row stands next to it.
    pub fn is_in_dated_list(&self, sentence: usize) -> bool {
        let is_dated_row = |index: usize| index != sentence && self.sentences[index].is_dated_row();
        (sentence.saturating_sub(2)..self.sentences.len().min(sentence + 3)).any(is_dated_row)
            || self.count_tagged_tokens(sentence, Tag::DATE) > 1
    }

    /// The words of `clause`, or of all of `sentence` where its clauses only repeat one day.
    pub fn widen_clause(&self, sentence: usize, clause: Range<usize>) -> &[Token] {
        let words = self.get_words(sentence);
        if clause.len() == words.len() {
            return words;
        }
        let mut days = words
            .iter()
            .filter(|token| token.has(Tag::DATE))
            .map(|token| self.get_date(token).map(|date| (date.start, date.basis)));
        let is_repeated = match (days.next(), days.next(), days.next()) {
            (Some(Some(first)), Some(Some(second)), None) => first == second,
            _ => false,
        };
        let has_details = self.tokens[clause.clone()]
            .collect_tags()
            .intersects(Tag::GROUP | Tag::TIME);
        if is_repeated && !has_details {
            words
        } else {
            &self.tokens[clause]
        }
    }

    pub fn has_future_date(&self, sentence: usize) -> bool {
        self.sentences[sentence].has(Tag::DATE)
            && self
                .list_dates(sentence)
                .any(|date| date.get_last_day() > self.today)
    }

    pub fn share_paragraph(&self, first: usize, second: usize) -> bool {
        self.sentences[first].paragraph == self.sentences[second].paragraph
    }
}

fn strip_subject_prefixes(subject: &str) -> &str {
    let mut rest = subject.trim();
    while let Some(prefix) = SUBJECT_PREFIXES.iter().find(|prefix| {
        rest.get(..prefix.len())
            .is_some_and(|head| head.eq_ignore_ascii_case(prefix))
    }) {
        rest = rest[prefix.len()..].trim_start();
    }
    rest
}
