//! Builds the drafts of events from their mentions.

mod activity;
mod credibility;
mod last_day;

use crate::audience::{Addressees, AudienceReader, Subject};
use crate::calendar::{Basis, ResolvedDate};
use crate::classify::Reading;
use crate::detail::{amount, list_passage, location, notes, recurrence, time};
use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::mention::Mention;
use crate::segment::Role;
use crate::title::{EventName, Name, name_event, name_term_day};
use crate::vocabulary::Tag;
use crate::{ItemType, ReviewReason, change};
use activity::prefer_activity;
use credibility::{is_credible, is_past_news, is_routine};
use last_day::{
    MAX_STAY_DAYS, apply_later_duration, can_stand_alone, end_overnight_stay, extend_event,
    infer_last_day,
};

/// A text with at most this many sentences is a message, which states no routine without a reason.
const MAX_MESSAGE_SENTENCE_COUNT: usize = 5;
const MAX_ENTRY_TOKEN_COUNT: usize = 7;

pub fn draft_events(
    document: &Document,
    audience: &AudienceReader,
    mentions: &[(Mention, Reading)],
) -> Vec<Draft> {
    let mut events: Vec<Draft> = Vec::with_capacity(mentions.len());
    for (mention, reading) in mentions {
        let is_event = match reading {
            Reading::Event => !end_overnight_stay(document, events.last_mut(), mention),
            Reading::End => {
                !end_overnight_stay(document, events.last_mut(), mention)
                    && !extend_event(document, events.last_mut(), mention)
                    && can_stand_alone(document, mention)
            }
            Reading::Deadline | Reading::None => false,
        };
        if is_event
            && !is_routine(document, mention)
            && let Some(name) = name_event(document, mention, &events)
                .map(|name| prefer_activity(document, mention, name, events.last()))
                .or_else(|| name_diary_entry(document, mention))
            && is_credible(document, mention, &name)
        {
            if let Some(previous) = events.last_mut() {
                infer_last_day(document, previous, mention);
            }
            draft_event(document, audience, mention, name, &mut events);
        }
    }
    change::link_moves(&mut events);
    change::apply_subject_change(document, &mut events);
    recurrence::end_series_with_term(document, &mut events);
    if !events
        .iter()
        .any(|event| event.name.tags.contains(Tag::TERM))
    {
        return events;
    }
    events.into_iter().flat_map(split_term).flatten().collect()
}

/// Names a row of a diary by its own words, where none of them is a known name: "Full days begin".
fn name_diary_entry(document: &Document, mention: &Mention) -> Option<EventName> {
    let is_entry = document.sentences[mention.sentence].role == Role::Row
        && matches!(mention.date.basis, Basis::Calendar | Basis::Week)
        && document.is_in_dated_list(mention.sentence)
        && !mention.has(Tag::LIST_HEADING | Tag::NEGATION);
    if !is_entry {
        return None;
    }
    let words = document.tokens[mention.clause.clone()]
        .split(|token| token.is_punctuation() || token.has(Tag::DATE | Tag::TIME))
        .find(|cell| (2..=MAX_ENTRY_TOKEN_COUNT).contains(&cell.len()))?;
    Some(EventName {
        name: Name::from_tokens(&document.text, words),
        support: Support::Likely,
        source: mention.sentence,
    })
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

fn draft_event(
    document: &Document,
    audience: &AudienceReader,
    mention: &Mention,
    name: EventName,
    events: &mut Vec<Draft>,
) {
    let passage = list_passage(document, mention, name.support == Support::Own);
    let tags = name.name.tags;
    let addressees = read_addressees(document, audience, mention, &name, &passage, events.last());
    let is_within_week = mention
        .date
        .end
        .is_some_and(|end| (end - mention.date.start).num_weeks() == 0);
    let series = (!is_within_week && !tags.intersects(Tag::SCHOOL_CALENDAR))
        .then(|| recurrence::find_series(document, mention, &passage))
        .flatten();
    let mut event = Draft {
        support: name.support,
        date: Some(series.map_or(mention.date, |(date, _)| date)),
        recurrence: series.map(|(_, recurrence)| recurrence),
        time: time::find_event_time(document, mention, &passage, tags)
            .filter(|_| mention.date.basis != Basis::Week || series.is_some()),
        amount_pence: amount::find_amount_on_the_day(document, mention, &passage, tags),
        location: location::find_location(document, mention, &passage),
        notes: notes::find_notes(document, mention, &passage),
        doubt: change::read_doubt(document, mention, &passage),
        change: change::read_change(document, mention, &passage, tags),
        ..Draft::new(
            ItemType::Event,
            name.name,
            mention.sentence,
            mention.clause.clone(),
            addressees,
        )
    };
    apply_later_duration(document, &mut event);
    lower_weekday_confidence(document, mention, &mut event);
    if event.change.is_none() && is_past_news(document, mention) {
        event.doubt = event.doubt.or(Some(ReviewReason::AmbiguousDate));
    }
    note_early_finish(&mut event);
    let sittings = draft_sittings(document, audience, mention, &passage, &event);
    if sittings.is_empty() {
        events.push(event);
    } else {
        events.extend(sittings);
    }
}

/// Reads the children of the event. It can inherit them from `previous`, the event drafted before it.
fn read_addressees(
    document: &Document,
    audience: &AudienceReader,
    mention: &Mention,
    name: &EventName,
    passage: &[usize],
    previous: Option<&Draft>,
) -> Addressees {
    let subject = Subject {
        sentence: mention.sentence,
        clause: mention.clause.clone(),
        name_source: name.source,
        tags: name.name.tags,
        is_event: true,
    };
    let same_event = previous.filter(|previous| {
        let is_name_inherited =
            name.support != Support::Own && !document.sentences[previous.sentence].has(Tag::GROUP);
        previous.name.text == name.name.text
            && (is_name_inherited || previous.sentence == mention.sentence)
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
    addressees
}

/// Lowers the confidence in `event` where only a weekday dates it and the letter may state a routine.
fn lower_weekday_confidence(document: &Document, mention: &Mention, event: &mut Draft) {
    let sentence_count = document.sentences.len();
    let is_weekly = matches!(mention.date.basis, Basis::Weekly { .. });
    let starts_around_holiday = mention.has(Tag::START) && mention.has(Tag::CLOSURE);
    if is_weekly && (sentence_count > MAX_MESSAGE_SENTENCE_COUNT || starts_around_holiday) {
        event.doubt = event.doubt.or(Some(ReviewReason::AmbiguousDate));
    }
    // In a long letter a weekday alone often belongs to a rule or an example.
    let is_bare_weekday =
        mention.date.basis == Basis::Weekday && event.time.is_none() && !mention.has(Tag::MODAL);
    if is_bare_weekday && sentence_count > 3 * MAX_MESSAGE_SENTENCE_COUNT {
        event.support = event.support.min(Support::Likely);
    }
}

/// Starts the notes with "Early finish" where `event` ends the school day before the usual hour.
fn note_early_finish(event: &mut Draft) {
    let tags = event.name.tags;
    let is_finish = tags.intersects(Tag::TERM_BOUNDARY | Tag::BREAK_UP | Tag::CLOSE)
        && !tags.contains(Tag::RETURN);
    if is_finish && event.time.is_some_and(time::is_early_finish) {
        event.notes = Some(match &event.notes {
            Some(notes) => format!("Early finish. {notes}"),
            None => "Early finish".to_owned(),
        });
    }
}

/// Returns a copy of `event` for each time slot that the text gives it, with that slot's children.
fn draft_sittings(
    document: &Document,
    audience: &AudienceReader,
    mention: &Mention,
    passage: &[usize],
    event: &Draft,
) -> Vec<Draft> {
    let mut sittings: Vec<_> = time::find_slots(document, mention, passage, event.name.tags)
        .into_iter()
        .map(|slot| Draft {
            time: Some(slot.time),
            addressees: slot.scope.map_or_else(
                || event.addressees.clone(),
                |scope| audience.select_children(scope),
            ),
            ..event.clone()
        })
        .collect();
    // Once a child has a sitting, those of other groups are no items.
    let has_child = |sitting: &Draft| !sitting.addressees.children.is_empty();
    if sittings.iter().any(has_child) {
        sittings.retain(|sitting| {
            has_child(sitting) || sitting.addressees.doubt == Some(ReviewReason::UnknownChild)
        });
    }
    sittings
}
