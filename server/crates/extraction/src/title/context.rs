//! Lists the names that the text around a date offers: headings, the subject and nearby sentences.

use super::Name;
use super::heading::{find_heading_phrase, is_generic_heading};
use super::introduction::{find_introduction, find_list_introduction, is_caption};
use super::phrase::{CLEAR_SCORE, Phrase, find_governor, list_event_phrases};
use crate::LetterKind;
use crate::calendar::is_past_tense;
use crate::document::Document;
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::{Gap, Token, TokenSlice};
use crate::vocabulary::Tag;

const LOOKBACK_SENTENCE_COUNT: usize = 10;
/// The score of a phrase in a sentence with a date of its own counts up to this much.
const MAX_SENTENCE_SCORE: i32 = 8;
/// Nearness alone does not let a noun that names no event outrank a heading or the subject.
const MAX_ORDINARY_NOUN_SCORE: i32 = 3;
/// The bonus for an event in the sentence that introduces the date.
const INTRODUCTION_BONUS: i32 = 2;
/// The bonus for a poster's title in capitals.
const POSTER_TITLE_BONUS: i32 = 3;
/// A poster's title is among this many first lines.
const MAX_POSTER_TITLE_LINE_COUNT: usize = 3;

/// A phrase of the sentence `source`, scored for its distance from the date.
pub struct Candidate<'a> {
    words: &'a [Token],
    pub phrase: Phrase,
    pub source: usize,
}

impl Candidate<'_> {
    fn names_event(&self) -> bool {
        self.phrase.names_event(self.words)
    }

    /// Whether the phrase names two events or objects: "Cake sale and forest day".
    pub fn is_list(&self) -> bool {
        let words = &self.words[self.phrase.tokens.clone()];
        words.iter().position(Token::is_and).is_some_and(|index| {
            words[..index]
                .collect_tags()
                .intersects(Tag::ANY_EVENT | Tag::OBJECT)
        })
    }

    pub fn get_last_word(&self) -> &Token {
        &self.words[self.phrase.tokens.end - 1]
    }

    pub fn to_name(&self, document: &Document) -> Name {
        self.phrase.to_name(&document.text, self.words)
    }
}

pub fn read_candidate<'a>(
    document: &'a Document,
    source: usize,
    bonus: i32,
) -> Option<Candidate<'a>> {
    let words = document.get_words(source);
    let find_phrase = || match document.sentences[source].role {
        Role::Heading | Role::Subject if is_generic_heading(document, source) => None,
        Role::Heading | Role::Subject => find_heading_phrase(words),
        Role::Row if is_detail_field(words) => None,
        _ => find_antecedent(words),
    };
    let phrase = document.phrases[source].get_or_init(find_phrase).clone()?;
    Some(Candidate {
        words,
        phrase: Phrase {
            score: phrase.score.min(MAX_SENTENCE_SCORE) + bonus,
            ..phrase
        },
        source,
    })
}

/// Whether the row `words` is a field other than the event's name: "Cost: £5".
fn is_detail_field(words: &[Token]) -> bool {
    words[0].has(Tag::FIELD) && !words[0].has(Tag::NAME_FIELD) && words.at(1).is_punctuation()
}

/// Lists the candidates for the event of `mention`, the most trusted kinds first.
pub fn list_candidates<'a>(
    document: &'a Document,
    mention: &Mention,
) -> impl Iterator<Item = Candidate<'a>> + use<'a> {
    let index = mention.sentence;
    let is_row = document.sentences[index].role == Role::Row;
    let introduction = find_introduction(document, mention);

    let headings = document
        .list_headings(index)
        .zip(0..)
        .filter_map(move |(heading, depth)| {
            read_candidate(document, heading, rate_heading(document, heading, depth))
        });
    let subject = document
        .get_subject()
        .filter_map(move |source| read_candidate(document, source, 0))
        .map(|mut candidate| {
            candidate.phrase.score -= 3 * i32::from(candidate.is_list());
            candidate
        });
    let same_sentence = (!is_row)
        .then_some(index)
        .into_iter()
        .filter_map(move |index| read_candidate(document, index, 1))
        .filter(|candidate| candidate.phrase.score > CLEAR_SCORE);
    let preceding = document
        .list_preceding(index, LOOKBACK_SENTENCE_COUNT)
        .zip(0..)
        .filter_map(move |(source, distance)| {
            let bonus = rate_preceding(document, index, source, distance)?;
            let mut candidate = read_candidate(document, source, bonus)?;
            if !candidate.names_event() {
                candidate.phrase.score = candidate.phrase.score.min(MAX_ORDINARY_NOUN_SCORE);
            } else if introduction == Some(source) {
                candidate.phrase.score += INTRODUCTION_BONUS;
            }
            Some(candidate)
        });
    let following = list_following_sources(document, index).filter_map(move |source| {
        read_candidate(document, source, rate_following(document, index, source))
    });
    headings
        .chain(find_poster_title(document, index))
        .chain(subject)
        .chain(same_sentence)
        .chain(preceding)
        .chain(following)
}

/// Returns the event in capitals at the top of a poster, if the sentence `index` has the first date below it.
fn find_poster_title<'a>(document: &'a Document, index: usize) -> Option<Candidate<'a>> {
    if document.kind != LetterKind::Photo || index > LOOKBACK_SENTENCE_COUNT {
        return None;
    }
    (0..index)
        .rev()
        .take_while(|&source| !document.sentences[source].has(Tag::DATE))
        .filter(|&source| source < MAX_POSTER_TITLE_LINE_COUNT)
        .filter_map(|source| read_candidate(document, source, POSTER_TITLE_BONUS))
        .find(|title| {
            title.names_event() && title.words[title.phrase.tokens.clone()].is_in_capitals()
        })
}

/// Returns the event that the introduction to the list of the sentence `row` names.
pub fn find_list_topic(document: &Document, row: usize) -> Option<Name> {
    let candidate = read_candidate(document, find_list_introduction(document, row)?, 0)?;
    (candidate.phrase.score >= CLEAR_SCORE && candidate.names_event())
        .then(|| candidate.to_name(document))
}

/// Lists the undated sentences after the dated sentence `index` that can name its event.
fn list_following_sources(document: &Document, index: usize) -> impl Iterator<Item = usize> {
    let is_row = document.sentences[index].role == Role::Row;
    // The rows of a rota share the name above them, and the text below belongs to a later date.
    let is_rota_row = is_row && find_list_introduction(document, index).is_some();
    (index + 1..document.sentences.len())
        .take(LOOKBACK_SENTENCE_COUNT)
        .skip_while(move |&source| {
            is_row
                && !is_rota_row
                && document.sentences[source].role == Role::Row
                && document.sentences[source].has(Tag::DATE)
        })
        .take(2)
        .take_while(move |&source| {
            !document.sentences[source].has(Tag::DATE)
                && match document.sentences[source].role {
                    Role::Boilerplate => false,
                    // A poster's date can stand above its title, but prose ends at the next heading.
                    Role::Heading => is_row && !has_own_heading(document, index),
                    _ => true,
                }
        })
}

/// Whether the sentence `index` has the first date of a section, other than that of a poster's title.
fn has_own_heading(document: &Document, index: usize) -> bool {
    document.sentences[index].heading.is_some_and(|heading| {
        let is_undated = |line: usize| !document.sentences[line].has(Tag::DATE);
        heading >= MAX_POSTER_TITLE_LINE_COUNT
            && (heading..index).rev().all(is_undated)
            && !is_generic_heading(document, heading)
    })
}

/// Returns the bonus for `heading`, which has `depth` other headings between it and the date.
fn rate_heading(document: &Document, heading: usize, depth: usize) -> i32 {
    if !document.sentences[heading].has(Tag::ANY_EVENT) {
        return 0;
    }
    // A poster gives its name in capitals, and its organiser or attractions below.
    let is_poster_title = document.kind == LetterKind::Photo
        && depth == 1
        && document.get_words(heading).is_in_capitals()
        && !document.get_words(heading + 1).is_in_capitals();
    if is_poster_title {
        POSTER_TITLE_BONUS
    } else {
        i32::from(depth == 0)
    }
}

/// Returns the bonus for the sentence `source`, which comes after the dated sentence `index`.
fn rate_following(document: &Document, index: usize, source: usize) -> i32 {
    let row = document.get_words(index);
    if document.sentences[index].role != Role::Row || source != index + 1 {
        return -2;
    }
    if row[row.len() - 1].is_symbol(':') {
        return 5;
    }
    let is_lone_date =
        row.len() == 1 && document.sentences[index.saturating_sub(1)].role != Role::Heading;
    let is_below_date = document.get_words(source)[0].gap == Gap::Line || is_lone_date;
    if row[0].gap == Gap::Paragraph && is_below_date {
        1
    } else {
        -2
    }
}

/// Returns the bonus for the sentence `source`, which is `distance` sentences before the one before `index`.
fn rate_preceding(document: &Document, index: usize, source: usize, distance: i32) -> Option<i32> {
    let (sentence, words) = (&document.sentences[source], document.get_words(source));
    let is_row = document.sentences[index].role == Role::Row;
    if is_row && sentence.is_dated_row() {
        return None;
    }
    let is_near = document.share_paragraph(source, index)
        || (is_row && !sentence.has(Tag::DATE))
        || is_caption(document, source)
        || (is_row
            && find_list_introduction(document, index)
                .is_some_and(|introduction| document.share_paragraph(source, introduction)));
    // A paragraph that has another date, or stands above one, is about another event.
    if !is_near && (source..index).any(|between| document.sentences[between].has(Tag::DATE)) {
        return None;
    }
    let proximity = if is_near { (2 - distance).max(0) } else { -2 };
    let penalty = if sentence.has(Tag::PAST) && is_past_tense(words, words.len() - 1) {
        4
    } else {
        2 * i32::from(sentence.has(Tag::DATE))
    };
    Some(proximity - penalty)
}

/// Returns what the heading above `sentence`, or else the subject, says that the text is about.
pub fn find_topic(document: &Document, sentence: usize) -> Option<Name> {
    let sources = document
        .list_headings(sentence)
        .chain(document.get_subject());
    let candidates = sources
        .filter_map(|source| read_candidate(document, source, 0))
        .filter(|candidate| candidate.phrase.score >= CLEAR_SCORE && !candidate.is_list());
    let best = candidates.reduce(|best, next| {
        if next.phrase.score > best.phrase.score + 1 {
            next
        } else {
            best
        }
    })?;
    Some(best.to_name(document))
}

/// Returns the event that a later sentence can mean by "it" or "the show".
fn find_antecedent(words: &[Token]) -> Option<Phrase> {
    list_event_phrases(words)
        .map(|phrase| Phrase {
            score: score_antecedent(words, &phrase),
            ..phrase
        })
        .reduce(|best, next| if next.score > best.score { next } else { best })
}

/// Returns the score of `phrase` as the name of another sentence's event.
fn score_antecedent(words: &[Token], phrase: &Phrase) -> i32 {
    let (start, run) = (phrase.tokens.start, &words[phrase.tokens.clone()]);
    let (tags, governor) = (run.collect_tags(), find_governor(words, start));
    // "After half term" and "no breakfast club" name nothing for another sentence.
    let is_time_reference = governor.has(Tag::PREPOSITION)
        && !governor.is_any(&["for", "of", "as"])
        && tags.intersects(Tag::SCHOOL_CALENDAR);
    let is_negated_activity = words.before(start, 1).is("no") && tags.contains(Tag::SIDE_ACTIVITY);
    if is_time_reference || is_negated_activity {
        return 0;
    }
    let is_known = phrase.names_event(words)
        || run[0].is_ing_form
        || (start > 0 && run[0].is_capitalised() && !run[run.len() - 1].has(Tag::SEASON));
    if !is_known {
        phrase.score.min(2)
    } else if tags.contains(Tag::EVENT) && !tags.intersects(Tag::SCHOOL_CALENDAR) {
        phrase.score.max(CLEAR_SCORE - 1)
    } else {
        phrase.score.max(0)
    }
}
