//! Reads from the words around a time what it is the time of.

use std::ops::RangeInclusive;

use chrono::Timelike;

use crate::entity::Time;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const CUE_DISTANCE: usize = 8;
const MEETING_CUE_DISTANCE: usize = 14;
/// Without am or pm, a coach that leaves in these hours may leave at dawn or at dusk.
const AMBIGUOUS_DEPARTURE_HOURS: RangeInclusive<u32> = 17..=18;

/// What the words before a time say that it is, from the least to the most like an event's start.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Cue {
    End,
    Arrival,
    None,
    /// The doors or gates open.
    Admission,
    Start,
    Departure,
    /// The group assembles, or parents hand their children over.
    Meeting,
}

/// Returns what the time at `index` is the time of.
pub fn read_cue(words: &[Token], index: usize) -> Cue {
    let next = words.at(index + 1);
    let lead = words[..index]
        .iter()
        .rev()
        .take(CUE_DISTANCE)
        .take_while(|token| !token.has(Tag::TIME | Tag::DATE) && !token.is_any_symbol(&[';', '(']));
    let mut lead = lead
        .skip_while(|token| token.is_punctuation())
        .take_while(|token| !token.is_symbol(','));
    let is_after_arrival = lead.clone().any(|token| token.has(Tag::ARRIVAL));
    let is_after_doors = lead
        .clone()
        .any(|token| token.is_plural && token.is_any(&["door", "gate"]));
    let is_after_return = lead
        .clone()
        .any(|token| token.has(Tag::RETURN | Tag::END) && !token.has(Tag::WEAK_EVENT));
    let cue = lead.find(|token| {
        token.has(Tag::START | Tag::DEPARTURE | Tag::END | Tag::RETURN | Tag::ARRIVAL | Tag::BY)
            || token.is_any(&["until", "till", "stop"])
    });
    match cue {
        _ if next.is("start") => Cue::Start,
        // "Children go home as usual and come back at 6pm".
        Some(token)
            if token.has(Tag::RETURN) && words[..index].iter().any(|token| token.is("go home")) =>
        {
            Cue::Arrival
        }
        _ if is_conclusion(words, index) => Cue::End,
        Some(token) if opens_period(words, index, token) => Cue::None,
        _ if next.is_any(&["finish", "pick up"]) => Cue::End,
        _ if precedes_start_time(words, index) => Cue::Arrival,
        Some(token)
            if token.has(Tag::END | Tag::CLOSE | Tag::RETURN | Tag::RANGE)
                && !token.has(Tag::WEAK_EVENT) =>
        {
            Cue::End
        }
        _ if is_meeting_time(words, index) => Cue::Meeting,
        _ if follows_location(words, index) => Cue::Arrival,
        Some(token) if token.has(Tag::BY) && is_after_return => Cue::End,
        Some(_) if is_after_doors && !words[..index].collect_tags().contains(Tag::TIME) => {
            Cue::Admission
        }
        Some(_) if is_after_arrival => Cue::Arrival,
        Some(token) if token.has(Tag::BY) => Cue::Arrival,
        Some(token) if token.has(Tag::DEPARTURE) => Cue::Departure,
        Some(token) if token.has(Tag::START) => Cue::Start,
        None if words.before(index, 2).has(Tag::SCHEDULE) => Cue::Start,
        _ => Cue::None,
    }
}

/// Whether the time at `index`, after the word `cue`, opens a period: "results can be collected from 9am".
fn opens_period(words: &[Token], index: usize, cue: &Token) -> bool {
    let previous = words.before(index, 1);
    let is_collection = cue.has(Tag::RETURN | Tag::END)
        && !cue.has(Tag::CLOSE)
        && previous.is_any(&["from", "between"])
        && !words[..index].iter().any(is_pupil);
    is_collection || (cue.has(Tag::RETURN) && previous.is("from"))
}

/// Whether the time at `index` is the first of "6.45 for 7pm".
fn precedes_start_time(words: &[Token], index: usize) -> bool {
    words.at(index + 1).is("for")
        && words[index + 1..]
            .iter()
            .take(3)
            .any(|token| token.has(Tag::TIME))
}

/// Whether the time at `index` follows where to be: "in school for 8am".
fn follows_location(words: &[Token], index: usize) -> bool {
    let location = words.before(index, 2);
    words.before(index, 1).is("for")
        && (location.has(Tag::ROOM)
            || location.is_any(&["in", "here", "there", "in school", "at school", "to school"]))
}

/// Whether the time at `index` is that of "bring your child to the station at 9am" or "meet me at the gate at 9am".
fn is_meeting_time(words: &[Token], index: usize) -> bool {
    let lead = &words[index.saturating_sub(MEETING_CUE_DISTANCE)..index];
    let opens_meeting = |verb: usize| {
        let mut object = lead[verb + 1..].iter().take(2);
        (lead[verb].is("bring") && object.any(|token| token.has(Tag::PERSON)))
            || (lead[verb].is("meet") && object.any(|token| token.is_any(&["at", "in"])))
    };
    !lead.collect_tags().contains(Tag::TIME) && (0..lead.len()).any(opens_meeting)
}

fn is_pupil(token: &Token) -> bool {
    token.has(Tag::PERSON | Tag::EVERYONE) || token.is_any(&["they", "them"])
}

/// Whether the time at `index` ends an outing or a session: "we leave the zoo at 2pm", "it is over by 5pm".
fn is_conclusion(words: &[Token], index: usize) -> bool {
    let lead = &words[index.saturating_sub(CUE_DISTANCE)..index];
    let leaves_venue = lead
        .windows(3)
        .any(|run| run[0].has(Tag::DEPARTURE) && run[1].is("the") && run[2].has(Tag::VENUE));
    leaves_venue
        || lead.windows(3).any(|run| {
            run[0].has(Tag::AUXILIARY)
                && run[1].is_any(&["over", "done", "finished"])
                && run[2].is("by")
        })
}

/// Whether the time at `index` no longer holds: "instead of the usual 3.15pm", "moved from 6pm".
fn is_former(words: &[Token], index: usize) -> bool {
    let mut lead = words[..index].iter().rev().skip_while(|token| {
        token.has(Tag::DETERMINER | Tag::ADJECTIVE) || token.is_any(&["at", "time", "of"])
    });
    let is_replaced = words[index + 1..].collect_tags().contains(Tag::TIME);
    lead.next().is_some_and(|token| {
        let marks_former = token.has(Tag::FORMER)
            || token.is("was")
            || (token.is("from") && words.before(index, 2).has(Tag::MOVE));
        token.is_any(&["not", "instead of", "rather than"]) || (is_replaced && marks_former)
    })
}

/// Whether the text leaves the half of the day of a departure open: "the coach leaves at 6.30".
fn is_ambiguous_departure(words: &[Token], time: Time) -> bool {
    time.is_half_day_assumed
        && AMBIGUOUS_DEPARTURE_HOURS.contains(&time.start.hour())
        && words.collect_tags().contains(Tag::DEPARTURE)
        && !words.collect_tags().contains(Tag::EVENING)
}

/// Whether the part of the sentence that holds the time at `index` states the school's routine.
fn is_routine(words: &[Token], index: usize) -> bool {
    let is_in_part = |token: &&Token| {
        !token.has(Tag::CONJUNCTION | Tag::TIME) && !token.is_any_symbol(&[',', ';', '(', '-'])
    };
    let before = words[..index].iter().rev().take_while(is_in_part);
    let after = words[index + 1..].iter().take_while(is_in_part);
    let part = before.chain(after);
    let tags = part.fold(Tag::empty(), |tags, token| tags | token.term.tags);
    // "Curtain up is at 6.30 each night" is no routine.
    tags.intersects(Tag::COURTESY | Tag::AS_USUAL)
        || (tags.contains(Tag::STANDING) && read_cue(words, index) < Cue::Start)
}

fn list_current_times(words: &[Token]) -> impl Iterator<Item = (usize, Time)> {
    (0..words.len())
        .filter_map(|index| Some((index, words[index].as_time()?)))
        .filter(|&(index, time)| !is_former(words, index) && !is_ambiguous_departure(words, time))
}

/// Lists the times in `words` that still hold.
pub fn list_times(words: &[Token]) -> impl Iterator<Item = (Time, Cue)> {
    list_current_times(words).map(|(index, time)| (time, read_cue(words, index)))
}

/// Lists what `list_times` does, without the times of the school's routine.
pub fn list_special_times(words: &[Token]) -> impl Iterator<Item = (Time, Cue)> {
    list_current_times(words)
        .filter(|&(index, _)| !is_routine(words, index))
        .map(|(index, time)| (time, read_cue(words, index)))
}
