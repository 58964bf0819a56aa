//! Builds the drafts of events from their mentions.

use chrono::Timelike;

use crate::audience::{AudienceReader, Subject};
use crate::calendar::{Basis, ResolvedDate, is_past_tense};
use crate::classify::Reading;
use crate::detail::{amount, list_passage, location, notes, recurrence, time};
use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::mention::Mention;
use crate::segment::Role;
use crate::title::{EventName, name_event, name_term_day};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;
use crate::{ItemType, LetterKind, ReviewReason, change};

/// The longest stay whose return day the text can give in a later clause.
const MAX_STAY_DAYS: i64 = 21;
const MAX_END_SENTENCE_DISTANCE: usize = 4;
/// A text with at most this many sentences is a message, which states no routine without a reason.
const MAX_MESSAGE_SENTENCE_COUNT: usize = 5;
const USUAL_FINISH_HOUR: u32 = 15;

pub fn draft_events(
    document: &Document,
    audience: &AudienceReader,
    mentions: &[(Mention, Reading)],
) -> Vec<Draft> {
    let mut events: Vec<Draft> = Vec::new();
    for (mention, reading) in mentions {
        let is_event = match reading {
            Reading::Event => true,
            Reading::End => {
                !events
                    .last_mut()
                    .is_some_and(|event| extend_event(document, event, mention))
                    && (mention.has(Tag::RETURN | Tag::EVENT | Tag::SHUT)
                        || mention.has(Tag::END)
                            && (mention.has(Tag::TIME | Tag::WEAK_EVENT)
                                || document.sentences[mention.sentence].role == Role::Row))
            }
            Reading::Deadline | Reading::None => false,
        };
        if is_event
            && !is_routine(document, mention)
            && let Some(name) = name_event(document, mention, &events)
            && is_credible(document, mention, &name)
        {
            draft_event(document, audience, mention, name, &mut events);
        }
    }
    change::link_moves(&mut events);
    events.into_iter().flat_map(split_term).flatten().collect()
}

/// Turns a whole term into its first day and its last day.
fn split_term(event: Draft) -> [Option<Draft>; 2] {
    let is_term =
        event.name.tags.contains(Tag::TERM) && !event.name.tags.intersects(Tag::EVENT | Tag::SHUT);
    let Some((date, end)) = event
        .date
        .and_then(|date| Some((date, date.end?)))
        .filter(|(date, end)| is_term && (*end - date.start).num_days() > MAX_STAY_DAYS)
    else {
        return [Some(event), None];
    };
    let mut term = event.name.clone();
    term.text = term
        .text
        .trim_end_matches(" starts")
        .trim_end_matches(" begins")
        .to_owned();
    [(date.start, true), (end, false)].map(|(start, is_start)| {
        let date = Some(ResolvedDate {
            start,
            end: None,
            ..date
        });
        Some(Draft {
            name: name_term_day(term.clone(), is_start),
            date,
            time: None,
            ..event.clone()
        })
    })
}

/// Makes the date of `mention` the last day of `event`, if it can be.
fn extend_event(document: &Document, event: &mut Draft, mention: &Mention) -> bool {
    let Some(date) = &mut event.date else {
        return false;
    };
    let length = (mention.date.start - date.start).num_days();
    let distance = mention.sentence - event.sentence;
    if date.end == Some(mention.date.start) && !event.name.tags.intersects(Tag::SCHOOL_CALENDAR) {
        return true;
    }
    if length < 0 || distance > MAX_END_SENTENCE_DISTANCE {
        return false;
    }
    if let Some(recurrence) = &mut event.recurrence {
        recurrence.last_date = Some(mention.date.start);
        return true;
    }
    let words = &document.tokens[mention.clause.clone()];
    let is_field = words.at(1).is_symbol(':') && words[0].has(Tag::END | Tag::RANGE);
    let is_continued = is_field
        || (document.share_paragraph(event.sentence, mention.sentence) && !mention.has(Tag::TIME));
    let is_stay = event.name.tags.contains(Tag::TRIP)
        || document.sentences[event.sentence].has(Tag::DEPARTURE)
        || distance == 0
        || mention.date.basis == Basis::Anchored;
    let is_end = if mention.has(Tag::RETURN) {
        is_stay
            && !event.name.tags.intersects(Tag::SCHOOL_CALENDAR)
            && length <= MAX_STAY_DAYS
            && (distance == 0
                || document.sentences[mention.sentence].role == Role::Prose
                || !mention.has(Tag::TERM_BOUNDARY | Tag::PERSON))
    } else {
        !event.name.tags.contains(Tag::TERM_BOUNDARY)
            && (distance == 0 || (!mention.has(Tag::EVENT) && is_continued))
    };
    if is_end && length > 0 && date.end.is_none() {
        date.end = Some(mention.date.start);
        date.doubt = date.doubt.or(mention.date.doubt);
    }
    is_end
}

/// Whether the mention is a standing arrangement such as "PE is on Mondays" in a newsletter.
fn is_routine(document: &Document, mention: &Mention) -> bool {
    let sentence = &document.sentences[mention.sentence];
    if mention.date.basis == Basis::Weekday {
        // "PE is Monday and Thursday", in a longer letter.
        let is_in_pair = [mention.date_token.saturating_sub(2), mention.date_token + 2]
            .iter()
            .any(|&other| {
                other != mention.date_token
                    && mention.clause.contains(&other)
                    && document
                        .get_date(&document.tokens[other])
                        .is_some_and(|date| date.basis == Basis::Weekday)
            });
        if mention.has(Tag::STANDING) && !mention.has(Tag::ANY_EVENT)
            || is_in_pair
                && document.sentences.len() > MAX_MESSAGE_SENTENCE_COUNT
                && !mention.has(Tag::MODAL | Tag::SHUT | Tag::CLOSURE)
        {
            return true;
        }
        // A timetable of weekdays, with no week to date it.
        let is_timetable_row = |index: usize| {
            document.sentences.get(index).is_some_and(|row| {
                row.role == Role::Row
                    && document
                        .get_words(index)
                        .iter()
                        .any(|token| token.as_time().is_some_and(|time| time.end.is_some()))
                    && document
                        .get_date(&document.get_words(index)[0])
                        .is_some_and(|date| date.basis == Basis::Weekday)
            })
        };
        let index = mention.sentence;
        return document.kind != LetterKind::Text
            && is_timetable_row(index)
            && (is_timetable_row(index + 1) || index > 0 && is_timetable_row(index - 1));
    }
    let is_message = document.sentences.len() <= MAX_MESSAGE_SENTENCE_COUNT;
    let is_announced =
        sentence.has(Tag::NEW_ROUTINE) || is_message || document.kind == LetterKind::Text;
    matches!(mention.date.basis, Basis::Weekly { .. })
        && (!is_announced || sentence.has(Tag::STANDING))
}

/// A weekday or "today" is often said in passing, so it needs more than a guess at a name.
fn is_credible(document: &Document, mention: &Mention, name: &EventName) -> bool {
    let is_stated = mention.has(Tag::SCHEDULE | Tag::TIME | Tag::MOVE | Tag::CANCEL | Tag::PREPARE)
        || mention
            .get_lead(document)
            .last()
            .is_none_or(|token| token.has(Tag::AUXILIARY));
    let is_report = || {
        is_past_tense(
            &document.tokens[mention.clause.clone()],
            mention.list_start.saturating_sub(mention.clause.start),
        )
    };
    let is_age_range = mention
        .get_lead(document)
        .last()
        .is_some_and(|token| token.is("between"))
        && (mention.date.get_last_day() - mention.date.start).num_days() > 4 * MAX_STAY_DAYS;
    match mention.date.basis {
        _ if is_age_range => false,
        Basis::Relative
            if mention.date.start == document.today
                && name.support != Support::Own
                && !mention.has(Tag::TIME | Tag::SCHEDULE | Tag::CANCEL | Tag::GROUP)
                && !mention.get_lead(document).is_empty() =>
        {
            false
        }
        _ if name.support != Support::Own
            && is_in_condition(mention.get_lead(document))
            && !mention.has(Tag::CONTINGENCY) =>
        {
            false
        }
        Basis::Calendar
            if (name.support != Support::Own
                || mention.date.start == document.today
                || mention
                    .get_lead(document)
                    .last()
                    .is_some_and(|token| token.is("was")))
                && document.sentences[mention.sentence].role == Role::Prose
                && is_report()
                && change::read_move(document, mention).is_none() =>
        {
            false
        }
        _ if document.kind == LetterKind::Text && document.sentences.len() == 1 => true,
        Basis::Weekly { .. } => name.support == Support::Own,
        Basis::Anchored => {
            name.support == Support::Own
                || name.name.tags.contains(Tag::TERM_BOUNDARY)
                || mention.has(Tag::TIME) && mention.has(Tag::WEAK_EVENT)
        }
        Basis::Relative => {
            name.support == Support::Own
                || (name.support > Support::Guess && is_stated)
                || name.support == Support::Likely && name.source == mention.sentence
        }
        Basis::Weekday
            if name.support != Support::Own
                && document
                    .get_words(mention.sentence)
                    .iter()
                    .any(|token| token.has(Tag::DATE) && document.get_date(token).is_none()) =>
        {
            false
        }
        Basis::Weekday
            if document.sentences[mention.sentence].role == Role::Row
                && name.support != Support::Own
                && !name.name.tags.intersects(Tag::ANY_EVENT | Tag::KIT)
                && !mention.has(Tag::GROUP) =>
        {
            false
        }
        Basis::Weekday | Basis::QualifiedWeekday => {
            name.support != Support::Guess
                || mention.has(Tag::GROUP | Tag::SCHEDULE | Tag::MOVE | Tag::PREPARE)
        }
        Basis::Calendar | Basis::Week => {
            mention.date.start != document.today
                || (name.support == Support::Own
                    && name
                        .name
                        .tags
                        .intersects(Tag::ANY_EVENT | Tag::SCHOOL_CALENDAR))
        }
    }
}

fn draft_event(
    document: &Document,
    audience: &AudienceReader,
    mention: &Mention,
    name: EventName,
    events: &mut Vec<Draft>,
) {
    let passage = list_passage(document, mention, name.support == Support::Own);
    let tags = name.name.tags;
    let subject = Subject {
        sentence: mention.sentence,
        clause: mention.clause.clone(),
        name_source: name.source,
        tags,
        is_event: true,
    };
    let same_event = events.last().filter(|previous| {
        name.support != Support::Own
            && previous.name.text == name.name.text
            && !document.sentences[previous.sentence].has(Tag::GROUP)
            || previous.name.text == name.name.text && previous.sentence == mention.sentence
    });
    let mut addressees = audience
        .read_own(&subject)
        .or_else(|| same_event.map(|event| event.addressees.clone()))
        .unwrap_or_else(|| audience.read_context(&subject));
    for &sentence in passage.iter().filter(|&&index| {
        document.sentences[index]
            .tags
            .contains(Tag::GROUP | Tag::NEGATION)
    }) {
        addressees.children = addressees.children - audience.read_absentees(sentence);
    }
    let series = recurrence::find_series(document, mention, &passage)
        .filter(|_| !tags.intersects(Tag::SCHOOL_CALENDAR));
    let mut event = Draft {
        support: name.support,
        date: Some(series.map_or(mention.date, |(date, _)| date)),
        recurrence: series.map(|(_, recurrence)| recurrence),
        time: time::find_event_time(document, mention, &passage, tags)
            .filter(|_| mention.date.basis != Basis::Week || series.is_some()),
        amount_pence: amount::find_amount_on_the_day(
            document,
            mention.clause.clone(),
            &passage,
            tags,
        ),
        location: location::find_location(document, mention, &passage),
        notes: notes::find_notes(document, mention, &passage),
        doubt: change::read_doubt(document, mention, &passage),
        change: change::read_change(document, mention, &passage)
            .filter(|_| !tags.intersects(Tag::SHUT)),
        ..Draft::new(
            ItemType::Event,
            name.name,
            mention.sentence,
            mention.clause.clone(),
            addressees,
        )
    };
    if matches!(mention.date.basis, Basis::Weekly { .. })
        && document.sentences.len() > MAX_MESSAGE_SENTENCE_COUNT
        || mention.has(Tag::START)
            && mention.has(Tag::CLOSURE)
            && matches!(mention.date.basis, Basis::Weekly { .. })
    {
        event.doubt = event.doubt.or(Some(ReviewReason::AmbiguousDate));
    }
    // In a long letter a weekday alone often belongs to a rule or an example.
    if mention.date.basis == Basis::Weekday
        && event.time.is_none()
        && !mention.has(Tag::MODAL)
        && document.sentences.len() > 3 * MAX_MESSAGE_SENTENCE_COUNT
    {
        event.support = event.support.min(Support::Likely);
    }
    let finishes_early = event
        .time
        .is_some_and(|time| (12..USUAL_FINISH_HOUR).contains(&time.start.hour()));
    if finishes_early
        && tags.intersects(Tag::TERM_BOUNDARY | Tag::BREAK_UP | Tag::CLOSE)
        && !tags.contains(Tag::RETURN)
    {
        event.notes = Some(event.notes.map_or("Early finish".to_owned(), |notes| {
            format!("Early finish. {notes}")
        }));
    }
    let slots = time::find_slots(document, mention, &passage, tags);
    if slots.is_empty() {
        return events.push(event);
    }
    events.extend(slots.into_iter().map(|slot| Draft {
        time: Some(slot.time),
        addressees: slot.scope.map_or_else(
            || event.addressees.clone(),
            |scope| audience.select_children(scope),
        ),
        ..event.clone()
    }));
}

/// Whether the date after `lead` is inside a clause such as "if you cannot come on Monday".
fn is_in_condition(lead: &[Token]) -> bool {
    lead.iter()
        .rev()
        .take_while(|token| !token.is_symbol(',') && !token.has(Tag::REQUEST))
        .any(|token| token.has(Tag::CONDITION))
}
