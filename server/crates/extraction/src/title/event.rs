//! Names an event: from its own clause, or else from the heading, the subject or a nearby sentence.

use super::Name;
use super::phrase::{CLEAR_SCORE, Phrase, find_event_phrase};
use super::row::{find_row_phrase, is_term_boundary};
use super::school_calendar::name_school_calendar_event;
use crate::calendar::is_past_tense;
use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::is_closure;
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const LOOKBACK_SENTENCE_COUNT: usize = 10;
/// Below this score a name from the context is a guess.
const CONTEXT_SCORE: i32 = 4;

pub struct EventName {
    pub name: Name,
    pub support: Support,
    /// The sentence that gave the name.
    pub source: usize,
}

/// A phrase of the sentence `source`, scored for its distance from the event.
struct Candidate<'a> {
    words: &'a [Token],
    phrase: Phrase,
    source: usize,
}

/// Names the event of `mention`. `previous` is the event that the text gave last.
pub fn name_event(
    document: &Document,
    mention: &Mention,
    previous: Option<&Draft>,
) -> Option<EventName> {
    let mut found = find_name(document, mention, previous)?;
    // A "holiday club" is no closure.
    if found.name.tags.contains(Tag::CLOSURE) && !is_closure(&found.name.text) {
        found.name.tags.remove(Tag::CLOSURE);
    }
    Some(found)
}

fn find_name(
    document: &Document,
    mention: &Mention,
    previous: Option<&Draft>,
) -> Option<EventName> {
    let sentence = &document.sentences[mention.sentence];
    let words = match sentence.name_cell {
        Some(cell) => document.get_words(cell),
        None => &document.tokens[mention.clause.clone()],
    };
    let own_name = |name| {
        Some(EventName {
            name,
            support: Support::Own,
            source: mention.sentence,
        })
    };
    let is_row = sentence.role != Role::Prose;
    let phrase = if is_row {
        find_row_phrase(words)
    } else {
        find_event_phrase(words)
    };
    let is_bare_verb = phrase.as_ref().is_none_or(|phrase| {
        phrase.tokens.len() == 1
            && words[phrase.tokens.start].has(Tag::RETURN | Tag::SHUT | Tag::BREAK_UP)
            && !words[phrase.tokens.start].has(Tag::EVENT)
    });
    if (!is_row || is_bare_verb)
        && let Some(name) =
            name_school_calendar_event(&document.text, words, document.get_words(mention.sentence))
    {
        return own_name(name);
    }
    if words.collect_tags().contains(Tag::START)
        && words
            .iter()
            .any(|token| token.has(Tag::PLATFORM) || token.is_any(&["booking", "sale"]))
        && words
            .iter()
            .any(|token| token.is_any(&["open", "go live", "goes live"]))
    {
        return own_name(Name::from_label("Booking opens", Tag::BOOKING));
    }
    match phrase {
        Some(phrase) if phrase.score >= CLEAR_SCORE => {
            let mut name = phrase.to_name(&document.text, words);
            if is_row && is_term_boundary(&words[phrase.tokens.clone()]) {
                name.tags |= Tag::TERM_BOUNDARY;
            }
            if words.before(phrase.tokens.start, 1).is("no")
                && words[phrase.tokens.end - 1].is_any(&["dinner", "lunch", "meal"])
            {
                name.text.insert_str(0, "no ");
            }
            if is_row
                && words.collect_tags().contains(Tag::SHUT)
                && !name.tags.intersects(Tag::SHUT | Tag::CLOSURE)
            {
                name.push_name(&Name::from_label("(school closed)", Tag::SHUT));
            }
            Some(expand_name(
                document,
                mention,
                EventName {
                    name,
                    support: Support::Own,
                    source: mention.sentence,
                },
            ))
        }
        _ if sentence.role == Role::Subject
            || (is_row
                && mention.has(Tag::LIST_HEADING)
                && !mention.has(Tag::DATE_FIELD | Tag::MOVE | Tag::RESERVE)
                && phrase.is_none()
                && !words[0].is("reminder")) =>
        {
            None
        }
        phrase => name_from_context(document, mention, words, phrase, previous),
    }
}

/// Replaces "the trip" with the fuller name that the context has for it.
fn expand_name(document: &Document, mention: &Mention, own: EventName) -> EventName {
    if own.name.word_count() > 1
        || own.name.tags.intersects(Tag::SCHOOL_CALENDAR)
        || document.sentences[mention.sentence].role == Role::Row
    {
        return own;
    }
    list_candidates(document, mention)
        .filter(|candidate| {
            candidate.phrase.score >= CLEAR_SCORE
                && !(document.sentences[candidate.source].has(Tag::DATE)
                    && document.sentences[candidate.source].role != Role::Subject)
        })
        .map(|candidate| EventName {
            name: candidate.phrase.to_name(&document.text, candidate.words),
            source: if document.sentences[candidate.source].has(Tag::GROUP) {
                candidate.source
            } else {
                own.source
            },
            ..own
        })
        .find(|full| {
            full.name.word_count() > 1
                && full.name.includes(&own.name)
                && !full.name.tags.contains(Tag::CONJUNCTION)
        })
        .unwrap_or(own)
}

fn name_from_context(
    document: &Document,
    mention: &Mention,
    words: &[Token],
    own: Option<Phrase>,
    previous: Option<&Draft>,
) -> Option<EventName> {
    let own_score = own.as_ref().map_or(0, |phrase| phrase.score);
    let is_continuation =
        |previous: &&Draft| previous.sentence == mention.sentence && own_score < 2;
    if let Some(previous) = previous.filter(is_continuation) {
        return Some(EventName {
            name: previous.name.clone(),
            support: previous.support.min(Support::Context),
            source: mention.sentence,
        });
    }
    let best = list_candidates(document, mention).reduce(|best, candidate| {
        if candidate.phrase.score > best.phrase.score {
            candidate
        } else {
            best
        }
    });
    let Some(best) = best.filter(|best| best.phrase.score > own_score + 1) else {
        let support = if own_score >= CONTEXT_SCORE
            || (own_score >= 2 && mention.has(Tag::TIME | Tag::SCHEDULE))
        {
            Support::Context
        } else {
            Support::Guess
        };
        return own.map(|phrase| EventName {
            name: phrase.to_name(&document.text, words),
            support,
            source: mention.sentence,
        });
    };
    let mut name = best.phrase.to_name(&document.text, best.words);
    let is_taken = previous.is_some_and(|previous| {
        previous.name.text == name.text
            && previous.date.map(|date| date.start) != Some(mention.date.start)
    });
    let own = own.map(|phrase| phrase.to_name(&document.text, words));
    match own {
        // "Performance" under the heading "Nativity" is a "Nativity performance".
        Some(own)
            if own.tags.contains(Tag::WEAK_EVENT)
                && own.word_count() == 1
                && !name.includes(&own) =>
        {
            name.push_name(&own)
        }
        Some(own) if is_taken && own_score >= 3 => {
            return Some(EventName {
                name: own,
                support: Support::Context,
                source: mention.sentence,
            });
        }
        _ => {}
    }
    let is_stated = document.sentences[mention.sentence].role == Role::Row
        || mention.has(
            Tag::SCHEDULE
                | Tag::TIME
                | Tag::GROUP
                | Tag::MOVE
                | Tag::WEAK_EVENT
                | Tag::CANCEL
                | Tag::RESERVE,
        );
    let support = if best.phrase.score < CONTEXT_SCORE || (is_taken && !is_stated) {
        Support::Guess
    } else {
        Support::Context
    };
    Some(expand_name(
        document,
        mention,
        EventName {
            name,
            support,
            source: best.source,
        },
    ))
}

/// Lists the names that the context offers, most trusted first.
fn list_candidates<'a>(
    document: &'a Document,
    mention: &'a Mention,
) -> impl Iterator<Item = Candidate<'a>> {
    let index = mention.sentence;
    let is_row = document.sentences[index].role == Role::Row;
    let opens_paragraph =
        is_row && document.tokens[mention.clause.start].gap == crate::token::Gap::Paragraph;
    let read = move |source: usize, bonus: i32| {
        let (words, phrase) = read_sentence_phrase(document, source)?;
        Some(Candidate {
            words,
            phrase: Phrase {
                score: phrase.score + bonus,
                ..phrase
            },
            source,
        })
    };
    let headings = document
        .list_headings(index)
        .zip(0..)
        .filter_map(move |(heading, depth)| read(heading, 1 - depth.min(1)));
    let subject = document
        .get_subject()
        .filter_map(move |source| read(source, 0));
    let preceding = document
        .list_preceding(index, LOOKBACK_SENTENCE_COUNT)
        .zip(0..)
        .filter_map(move |(source, distance)| {
            let sentence = &document.sentences[source];
            let is_sibling = is_row && sentence.role == Role::Row && sentence.has(Tag::DATE);
            let is_near =
                document.share_paragraph(source, index) || (is_row && !sentence.has(Tag::DATE));
            let words = document.get_words(source);
            let is_report = sentence.has(Tag::PAST) && is_past_tense(words, words.len() - 1);
            let bonus = if is_near { (3 - distance).max(0) } else { -2 }
                - 3 * i32::from(is_report)
                - 2 * i32::from(sentence.has(Tag::DATE) && !is_report);
            read(source, bonus).filter(|_| !is_sibling)
        });
    let next = (index + 1..document.sentences.len())
        .take(2)
        .filter(move |&source| {
            !document.sentences[source].has(Tag::DATE)
                && document.sentences[source].role != Role::Boilerplate
        });
    let following = next.filter_map(move |source| {
        let is_below_date = opens_paragraph
            && source == index + 1
            && document.get_words(source)[0].gap == crate::token::Gap::Line;
        read(source, if is_below_date { 0 } else { -3 })
    });
    let same_sentence = read(index, 1).filter(|_| !is_row);
    headings
        .chain(subject)
        .chain(same_sentence)
        .chain(preceding)
        .chain(following)
}

fn read_sentence_phrase<'a>(
    document: &'a Document,
    sentence: usize,
) -> Option<(&'a [Token], Phrase)> {
    let words = document.get_words(sentence);
    let phrase = match document.sentences[sentence].role {
        Role::Heading | Role::Subject => find_row_phrase(words).filter(|_| !is_masthead(words)),
        Role::Row
            if words[0].has(Tag::FIELD)
                && !words[0].has(Tag::NAME_FIELD)
                && words.at(1).is_punctuation() =>
        {
            None
        }
        _ => find_event_phrase(words),
    };
    Some((words, phrase?))
}

/// Whether a heading names a newsletter or a list and not a topic.
fn is_masthead(words: &[Token]) -> bool {
    let tags = words.collect_tags();
    let names_school = words
        .iter()
        .any(|token| token.is_any(&["school", "primary", "academy"]));
    !tags.intersects(Tag::ANY_EVENT | Tag::OBJECT)
        && (names_school || tags.intersects(Tag::PUBLICATION | Tag::PERSON | Tag::HONORIFIC))
}

/// Returns what the heading above `sentence`, or else the subject, says that the text is about.
pub fn find_topic(document: &Document, sentence: usize) -> Option<Name> {
    let (words, phrase) = document
        .list_headings(sentence)
        .chain(document.get_subject())
        .filter_map(|source| read_sentence_phrase(document, source))
        .filter(|(_, phrase)| phrase.score >= CLEAR_SCORE)
        .reduce(|best, next| {
            if next.1.score > best.1.score + 1 {
                next
            } else {
                best
            }
        })?;
    Some(phrase.to_name(&document.text, words))
}
