//! Finds the words outside an event's own clause that can state its time.

use chrono::{Datelike, NaiveDate};
use smallvec::SmallVec;

use super::cue::list_times;
use crate::calendar::{Basis, ResolvedDate};
use crate::document::Document;
use crate::entity::Time;
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::{Gap, Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many sentences from an event's date its time can stand.
const MAX_SENTENCE_DISTANCE: usize = 16;
/// How many sentences from a date of a series its weekly hours can stand.
const MAX_SERIES_SENTENCE_DISTANCE: usize = 2;
/// How many sentences before or after a list can give the time of all its rows.
const MAX_LIST_NOTE_COUNT: usize = 4;
/// How many tokens at the start of a sentence can say that it covers a whole list.
const MAX_LIST_REFERENCE_TOKEN_COUNT: usize = 3;
/// The tags of a sentence that gives an event's times under a subheading of its own.
const SCHEDULE_CUES: Tag = Tag::START
    .union(Tag::ARRIVAL)
    .union(Tag::HOMECOMING)
    .union(Tag::RETURN);

pub type Sentences = SmallVec<[usize; 4]>;

/// What the dates of a sentence say that it is about.
#[derive(Clone, Copy, PartialEq, Eq)]
enum Topic {
    /// It has no date, or only the event's first day.
    Event,
    /// A deadline, a notice, a reserve date or the past, after which the text can return to the event.
    Aside,
    OtherEvent,
}

fn read_topic(document: &Document, mention: &Mention, index: usize) -> Topic {
    let sentence = &document.sentences[index];
    if !sentence.has(Tag::DATE) {
        return Topic::Event;
    }
    let first_day = document
        .get_date(&document.tokens[mention.list_start])
        .map_or(mention.date.start, |date| date.start);
    let last_day = mention.date.get_last_day();
    let is_start = |date: &ResolvedDate| is_on(date, first_day) || date.start == mention.date.start;
    let is_during = |date: &ResolvedDate| {
        is_start(date) || is_on(date, last_day) || (first_day..last_day).contains(&date.start)
    };
    let mut dates = document.list_dates(index);
    let Some(other_date) = dates.clone().find(|date| !is_during(date)) else {
        return match dates.next() {
            Some(date) if !is_start(&date) => Topic::Aside,
            Some(_) if names_other_event(document, mention, index) => Topic::OtherEvent,
            _ => Topic::Event,
        };
    };
    let is_notice = sentence.has(Tag::OBJECT | Tag::NOTICE | Tag::RETURN)
        && !sentence.has(Tag::EVENT | Tag::TIME);
    let is_aside = is_notice
        || sentence.has(Tag::BY | Tag::DUE | Tag::RESERVE | Tag::CONDITION)
        || other_date.start <= document.today;
    if is_aside {
        Topic::Aside
    } else {
        Topic::OtherEvent
    }
}

/// Whether `date` is `day`, or a weekday alone that `day` falls on.
fn is_on(date: &ResolvedDate, day: NaiveDate) -> bool {
    match date.basis {
        Basis::Weekday | Basis::Weekly { .. } => date.start.weekday() == day.weekday(),
        _ => date.start == day,
    }
}

/// Whether `sentence` names an event, and none that the clause of `mention` names.
fn names_other_event(document: &Document, mention: &Mention, sentence: usize) -> bool {
    let clause = &document.tokens[mention.clause.clone()];
    let is_shared =
        |token: &Token| token.has(Tag::EVENT) && clause.iter().any(|own| own.is(token.term.text));
    // A change of the school's hours is often explained by an event on the same day.
    if mention.has(Tag::EARLY_FINISH) {
        return false;
    }
    let other = &document.sentences[sentence];
    let changes_hours =
        other.has(Tag::SCHOOL_CALENDAR) && !mention.has(Tag::SCHOOL_CALENDAR | Tag::END);
    (other.has(Tag::EVENT) || (changes_hours && other.has(Tag::DATE)))
        && !document.get_words(sentence).iter().any(is_shared)
}

/// Returns the rest of the sentence of `mention`, where it has one time for all its dates:
/// "Year 3 on Monday and Year 4 on Tuesday, from 3.40pm".
pub fn find_shared_words<'a>(document: &'a Document, mention: &Mention) -> &'a [Token] {
    let sentence = &document.sentences[mention.sentence];
    if mention.has(Tag::TIME) || !sentence.has(Tag::TIME) {
        return &[];
    }
    let lead = &document.tokens[sentence.tokens.start..mention.clause.start];
    let rest = &document.tokens[mention.clause.end..sentence.tokens.end];
    let is_date = |token: &Token| token.has(Tag::DATE);
    let other_topic = Tag::EVENT | Tag::BY | Tag::DUE | Tag::RETURN;
    if let Some(last_date) = rest.iter().rposition(is_date) {
        let tail = &rest[last_date + 1..];
        let covers_all = tail.iter().any(|token| token.has(Tag::LIST_REFERENCE));
        let is_parallel = !rest.collect_tags().intersects(other_topic)
            && !rest[..last_date].collect_tags().contains(Tag::TIME)
            && tail.iter().any(|token| token.is_symbol(','));
        if covers_all || is_parallel {
            return tail;
        }
    }
    match lead.iter().position(is_date) {
        Some(first_date) if mention.is_bare(document) => &lead[..first_date],
        _ => &[],
    }
}

/// Lists the sentences of `passage` whose times are surely those of the event.
pub fn list_close_sentences(
    document: &Document,
    mention: &Mention,
    passage: &[usize],
) -> Sentences {
    let belongs_to_earlier_date = |index: usize| {
        index < mention.sentence
            && document.sentences[index].role == Role::Row
            && document.list_preceding(index, 2).any(|earlier| {
                document.has_future_date(earlier)
                    && read_topic(document, mention, earlier) == Topic::OtherEvent
            })
    };
    let is_close = |&index: &usize| {
        document.sentences[index].has(Tag::TIME)
            && !is_off_topic(document, mention, index)
            && !belongs_to_earlier_date(index)
    };
    passage.iter().copied().filter(is_close).collect()
}

/// Returns the hours of the series that the event of `mention` starts or belongs to: "Mondays 3.15-4.15".
pub fn find_weekly_hours(document: &Document, mention: &Mention) -> Option<Time> {
    let own = mention.sentence;
    let is_event_day = |date: ResolvedDate| {
        matches!(date.basis, Basis::Weekly { .. }) && is_on(&date, mention.date.start)
    };
    let states_series = |&index: &usize| {
        index == own && document.sentences[index].has(Tag::RECURRING)
            || document.list_dates(index).any(is_event_day)
    };
    [own]
        .into_iter()
        .chain(document.list_preceding(own, MAX_SERIES_SENTENCE_DISTANCE))
        .chain(document.list_following(own, MAX_SERIES_SENTENCE_DISTANCE))
        .filter(|&index| document.sentences[index].has(Tag::TIME))
        .filter(states_series)
        .flat_map(|index| list_times(document.get_words(index)))
        .map(|(time, _)| time)
        .find(|time| time.end.is_some())
}

/// Lists the sentences with a time that no other event stands nearer to.
pub fn list_distant_sentences(document: &Document, mention: &Mention) -> Sentences {
    let index = mention.sentence;
    let sentences = &document.sentences;
    let earlier = index.saturating_sub(MAX_SENTENCE_DISTANCE)..index;
    let later = index + 1..sentences.len().min(index + 1 + MAX_SENTENCE_DISTANCE);
    let has_time = |other: &usize| sentences[*other].has(Tag::TIME);
    if !earlier
        .clone()
        .chain(later.clone())
        .any(|other| has_time(&other))
    {
        return Sentences::new();
    }
    let is_other_event = |other: usize| read_topic(document, mention, other) == Topic::OtherEvent;
    let is_row = |other: usize| sentences[other].role == Role::Row;
    let mut neighbours = index.saturating_sub(2)..sentences.len().min(index + 3);
    if is_row(index)
        && neighbours.any(|other| other != index && is_row(other) && is_other_event(other))
    {
        return list_shared_notes(document, mention);
    }
    let is_only_event = !earlier.clone().chain(later.clone()).any(is_other_event);
    let continues_topic = |&other: &usize| match sentences[other].role {
        Role::Heading => is_only_event && !names_other_event(document, mention, other),
        _ => !is_other_event(other),
    };
    let is_earlier_detail = |&other: &usize| {
        sentences[other].role == Role::Row
            || sentences[other].has(Tag::START | Tag::DEPARTURE | Tag::ARRIVAL)
    };
    // The times under an earlier event of the same day are that event's.
    let follows_same_day = earlier.clone().any(|other| {
        sentences[other].role == Role::Prose
            && document
                .list_dates(other)
                .any(|date| date.start == mention.date.start)
    });
    let preceding = document
        .list_preceding(index, MAX_SENTENCE_DISTANCE)
        .filter(|other| is_only_event && !follows_same_day && is_earlier_detail(other));
    later
        .take_while(continues_topic)
        .chain(preceding)
        .filter(has_time)
        .filter(|&other| {
            let sentence = &sentences[other];
            sentence.heading == sentences[index].heading
                || sentence.role == Role::Row
                || (is_only_event && sentence.has(SCHEDULE_CUES) && !sentence.has(Tag::GROUP))
                || sentence.has(Tag::DATE | Tag::DEPARTURE | Tag::END | Tag::ANY_EVENT)
        })
        .filter(|&other| {
            sentences[other].role != Role::Boilerplate
                && read_topic(document, mention, other) == Topic::Event
                && !is_off_topic(document, mention, other)
        })
        .collect()
}

/// Lists the sentences that give one time for the whole list of `mention`: "All clubs run 3.15 to 4.15."
fn list_shared_notes(document: &Document, mention: &Mention) -> Sentences {
    let row = mention.sentence;
    let is_note = |&index: &usize| {
        let sentence = &document.sentences[index];
        sentence.role != Role::Row || !sentence.has(Tag::DATE)
    };
    let covers_list = |&index: &usize| {
        let words = document.get_words(index);
        let mut opening = words.iter().take(MAX_LIST_REFERENCE_TOKEN_COUNT);
        let refers_to_rows = opening.any(|token| {
            let is_plural_noun = token.is_plural && !token.has(Tag::VERB);
            token.has(Tag::LIST_REFERENCE) || (is_plural_noun && token.has(Tag::WEAK_EVENT))
        });
        // The rows of a rota name only classes, so their event is the one above them.
        let introduces_rota = index < row
            && document.sentences[index].has(Tag::ANY_EVENT)
            && !mention.has(Tag::ANY_EVENT | Tag::SCHOOL_CALENDAR)
            && mention.has(Tag::GROUP);
        let is_default = words.iter().any(|token| token.is("unless"));
        let introduces_list = index < row && words[words.len() - 1].is_symbol(':');
        let mut dates = document.list_dates(index);
        (refers_to_rows || introduces_rota || is_default || introduces_list)
            && dates.all(|date| is_on(&date, mention.date.start))
    };
    let before = (row.saturating_sub(MAX_SENTENCE_DISTANCE)..row)
        .rev()
        .take_while(|&index| {
            let words = document.get_words(index);
            document.sentences[index].role != Role::Heading
                || has_columns(words)
                || matches!(words, [only] if only.has(Tag::MONTH))
        });
    let after = document.list_following(row, MAX_SENTENCE_DISTANCE);
    before
        .filter(is_note)
        .take(MAX_LIST_NOTE_COUNT)
        .chain(after.filter(is_note).take(MAX_LIST_NOTE_COUNT))
        .filter(|&index| document.sentences[index].has(Tag::TIME))
        .filter(covers_list)
        .chain(find_timed_heading(document, mention))
        .collect()
}

/// Returns the heading of the row of `mention`, where it has a time: "Matches (kick-off 3.45pm)".
pub fn find_timed_heading(document: &Document, mention: &Mention) -> Option<usize> {
    let sentence = &document.sentences[mention.sentence];
    sentence
        .heading
        .filter(|&index| sentence.role == Role::Row && document.sentences[index].has(Tag::TIME))
}

fn has_columns(words: &[Token]) -> bool {
    words[1..]
        .iter()
        .any(|token| token.gap == Gap::Wide || token.is_any_symbol(&['|', '/']))
}

/// Whether `sentence` is about a side activity ("Lunch is at 12.30"), or about today and not the event's day.
pub fn is_off_topic(document: &Document, mention: &Mention, sentence: usize) -> bool {
    let (clause, words) = (
        &document.tokens[mention.clause.clone()],
        document.get_words(sentence),
    );
    let subject = words
        .iter()
        .take_while(|token| !token.has(Tag::TIME | Tag::CLAUSE_WORD | Tag::VERB));
    let is_side_activity = subject
        .filter(|token| token.has(Tag::SIDE_ACTIVITY))
        .any(|activity| !clause.iter().any(|token| token.is(activity.term.text)));
    let states_start = words[0].has(Tag::ARRIVAL)
        || words.windows(2).any(|pair| {
            pair[0].has(Tag::ANY_EVENT | Tag::ARRIVAL)
                && !pair[0].has(Tag::SIDE_ACTIVITY)
                && pair[1].has(Tag::START)
        });
    let is_about_today = || {
        document
            .list_dates(sentence)
            .any(|date| date.start == document.today && date.start != mention.date.start)
    };
    (is_side_activity && !states_start) || words[0].has(Tag::CONDITION) || is_about_today()
}
