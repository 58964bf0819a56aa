//! Chooses an item's own time among the times around it.

mod cue;
mod slot;
mod source;

use chrono::{TimeDelta, Timelike};
use smallvec::SmallVec;

use self::cue::{Cue, list_special_times, list_times};
use self::source::{
    find_shared_words, find_timed_heading, find_weekly_hours, is_off_topic, list_close_sentences,
    list_distant_sentences,
};
use crate::document::Document;
use crate::entity::Time;
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::TokenSlice;
use crate::vocabulary::Tag;

pub use slot::find_slots;

/// Without am or pm, only a journey or a breakfast club starts in this hour of the morning.
const BEFORE_SCHOOL_HOUR: u32 = 7;
/// Without am or pm, a concert or a quiz in this hour or later is in the morning.
const SCHOOL_START_HOUR: u32 = 9;
/// How long after the first time that the text gives for an event it can start.
const MAX_START_DELAY: TimeDelta = TimeDelta::minutes(100);
const NOON_HOUR: u32 = 12;
const USUAL_FINISH_HOUR: u32 = 15;

/// A time that may be an event's start or end.
struct Candidate {
    time: Time,
    cue: Cue,
    /// It stands in the event's own clause.
    is_own: bool,
}

type Candidates = SmallVec<[Candidate; 4]>;

/// Returns the time of a deadline: the one beside its date, or that of "by" or "closes at".
pub fn find_deadline_time(document: &Document, mention: &Mention) -> Option<Time> {
    let distance = |index: &usize| index.abs_diff(mention.date_token);
    let is_closing_time = |index: usize| {
        let previous = document.tokens.before(index, 1);
        previous.has(Tag::BY)
            || (previous.is("at") && document.tokens.before(index, 2).has(Tag::CLOSE | Tag::DUE))
    };
    let index = mention
        .clause
        .clone()
        .filter(|index| {
            document.tokens[*index].has(Tag::TIME)
                && (distance(index) <= 3 || is_closing_time(*index))
        })
        .min_by_key(distance)?;
    document.tokens[index]
        .as_time()
        .filter(|time| time.end.is_none())
}

/// Returns the time of the event of `mention`, whose name has `name_tags`.
pub fn find_event_time(
    document: &Document,
    mention: &Mention,
    passage: &[usize],
    name_tags: Tag,
) -> Option<Time> {
    if name_tags.intersects(Tag::SCHOOL_CALENDAR | Tag::CLOSE) {
        return find_calendar_time(document, mention, passage, name_tags);
    }
    let own = list_times(document.widen_clause(mention.sentence, mention.clause.clone()))
        .chain(list_times(find_shared_words(document, mention)));
    let mut candidates: Candidates = own
        .map(|(time, cue)| Candidate {
            time,
            cue,
            is_own: true,
        })
        .collect();
    let close = list_close_sentences(document, mention, passage);
    candidates.extend(list_candidates(document, mention, &close));
    if choose_start(&candidates).is_none() {
        let distant = list_distant_sentences(document, mention);
        candidates.extend(list_candidates(document, mention, &distant));
    }
    let tags = collect_event_tags(document, mention, name_tags);
    if name_tags.contains(Tag::EVENING) {
        candidates.retain(|candidate| {
            candidate.is_own || move_to_evening(candidate.time, tags).start.hour() > NOON_HOUR
        });
    }
    let time = choose_start(&candidates)
        .or_else(|| find_weekly_hours(document, mention))
        .or_else(|| find_stated_time(document, mention))?;
    let time = move_to_evening(time, tags);
    let stated_end = candidates
        .iter()
        .find(|end| end.cue == Cue::End && end.time.start > time.start);
    Some(Time {
        end: time.end.or(stated_end.map(|end| end.time.start)),
        ..time
    })
}

/// Lists the times that `sentences` offer for the event of `mention`.
fn list_candidates(document: &Document, mention: &Mention, sentences: &[usize]) -> Candidates {
    let mut times: SmallVec<[_; 4]> = SmallVec::new();
    for &index in sentences {
        let words = document.get_words(index);
        // The daily hours of a course are its time, though they read like a routine.
        if mention.date.end.is_some() && document.sentences[index].role != Role::Prose {
            times.extend(list_times(words));
        } else {
            times.extend(list_special_times(words));
        }
    }
    let to_candidate = |(time, cue)| Candidate {
        time,
        cue,
        is_own: false,
    };
    times.into_iter().map(to_candidate).collect()
}

/// Returns the time that is most like a start, and among equals the first. One that is long after
/// the first is part of the programme: "we set off home at 3.45".
fn choose_start(candidates: &[Candidate]) -> Option<Time> {
    let rank = |start: &&Candidate| {
        (
            start.is_own && start.cue > Cue::Arrival,
            start.cue.min(Cue::Start),
        )
    };
    let starts = candidates.iter().filter(|start| start.cue != Cue::End);
    let first = starts.clone().next()?.time.start;
    let start = starts
        .clone()
        .filter(|start| start.is_own || start.time.start - first <= MAX_START_DELAY)
        .rev()
        .max_by_key(rank)?;
    // An outing begins when the group meets or leaves, and not when its show does.
    let earlier_start = starts
        .filter(|other| {
            other.cue > start.cue.max(Cue::Start) && other.time.start < start.time.start
        })
        .rev()
        .max_by_key(|other| other.cue);
    Some(earlier_start.unwrap_or(start).time)
}

/// Returns the time after "at" in the clause of `mention`. Where that is an end and the text gives no
/// start, the end is what it announces: "collect at 4.15pm today".
fn find_stated_time(document: &Document, mention: &Mention) -> Option<Time> {
    let clause = &document.tokens[mention.clause.clone()];
    let is_stated = mention.has(Tag::TIME)
        && clause
            .windows(2)
            .any(|pair| pair[0].is("at") && pair[1].has(Tag::TIME));
    is_stated
        .then(|| list_times(clause).next())?
        .map(|(time, _)| time)
}

/// Whether `time` is one at which a shortened school day ends.
pub fn is_early_finish(time: Time) -> bool {
    time.end.is_none() && (NOON_HOUR..USUAL_FINISH_HOUR).contains(&time.start.hour())
}

/// Returns the time at which school starts or finishes on a day when its hours change.
fn find_calendar_time(
    document: &Document,
    mention: &Mention,
    passage: &[usize],
    name_tags: Tag,
) -> Option<Time> {
    let clause = document.widen_clause(mention.sentence, mention.clause.clone());
    let closes_at_time = clause.windows(3).any(|run| {
        run[0].has(Tag::SHUT | Tag::CLOSE)
            && run[1].is_any(&["at", "from"])
            && run[2].has(Tag::TIME)
    });
    let is_row = document.sentences[mention.sentence].role == Role::Row;
    let changes_hours =
        mention.has(Tag::START | Tag::CLOSE | Tag::END | Tag::BREAK_UP) && !mention.has(Tag::SHUT);
    let is_whole_day = name_tags.intersects(Tag::CLOSURE | Tag::SHUT)
        && !name_tags.contains(Tag::TERM_BOUNDARY)
        && !(closes_at_time || changes_hours);
    let heading =
        find_timed_heading(document, mention).map_or(&[][..], |index| document.get_words(index));
    if let Some((time, _)) = list_times(clause).chain(list_times(heading)).next() {
        let is_own = !is_whole_day || is_row || time.end.is_some() || is_early_finish(time);
        return is_own.then_some(time);
    }
    if is_whole_day {
        return None;
    }
    let is_return = mention.has(Tag::RETURN);
    let is_start = is_return || (name_tags | mention.tags).contains(Tag::LATE_START);
    let is_changed = |(time, cue): &(Time, Cue)| match cue {
        Cue::End => !is_start,
        Cue::None => !is_start && is_early_finish(*time),
        Cue::Start | Cue::Departure => is_start || is_early_finish(*time),
        Cue::Arrival | Cue::Admission | Cue::Meeting => is_start,
    };
    let find_changed_time = |sentences: &[usize]| {
        sentences
            .iter()
            .filter(|&&index| index > mention.sentence && document.sentences[index].has(Tag::TIME))
            .filter(|&&index| !is_off_topic(document, mention, index))
            .find_map(|&index| {
                list_special_times(document.get_words(index))
                    .filter(is_changed)
                    .max_by_key(|(_, cue)| *cue == Cue::End)
            })
            .map(|(time, _)| time)
    };
    find_changed_time(passage).or_else(|| {
        (!is_return).then(|| find_changed_time(&list_distant_sentences(document, mention)))?
    })
}

/// Returns the tags of the event's name and clause, with `Tag::EVENING` for a date such as "tonight".
fn collect_event_tags(document: &Document, mention: &Mention, name_tags: Tag) -> Tag {
    let date_text = document.get_text(&document.tokens[mention.date_token]);
    let tags = name_tags | mention.tags;
    if date_text.ends_with("evening") || date_text.ends_with("night") {
        tags | Tag::EVENING
    } else {
        tags
    }
}

/// Moves a `time` without am or pm to the evening, where the event with `tags` is not one for the morning.
fn move_to_evening(time: Time, tags: Tag) -> Time {
    let is_before_school = time.start.hour() == BEFORE_SCHOOL_HOUR
        && tags.intersects(Tag::EVENT | Tag::SITTING)
        && !tags.intersects(
            Tag::TRIP
                | Tag::DEPARTURE
                | Tag::ARRIVAL
                | Tag::TRAVEL
                | Tag::SIDE_ACTIVITY
                | Tag::DAY_PART,
        );
    let is_ambiguous = time.is_half_day_assumed && time.start.hour() < SCHOOL_START_HOUR;
    let is_evening_event = tags.contains(Tag::EVENING) || is_before_school;
    if !(is_ambiguous && is_evening_event) {
        return time;
    }
    let end = time.end.map(|end| {
        if end.hour() < NOON_HOUR {
            end + TimeDelta::hours(12)
        } else {
            end
        }
    });
    Time {
        start: time.start + TimeDelta::hours(12),
        end,
        ..time
    }
}
