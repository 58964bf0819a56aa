//! Chooses an item's own time among the times around it.

use chrono::{NaiveTime, TimeDelta, Timelike};

use crate::audience::Scope;
use crate::document::Document;
use crate::entity::Time;
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const CUE_DISTANCE: usize = 6;

/// What the words before a time say that it is, from the least to the most like an event's start.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum Cue {
    End,
    Arrival,
    None,
    Start,
}

/// One sitting of an event, for a group or for the event's whole audience.
pub struct Slot {
    pub time: Time,
    pub scope: Option<Scope>,
}

fn read_cue(words: &[Token], index: usize) -> Cue {
    let next = words.at(index + 1);
    let lead = words[..index]
        .iter()
        .rev()
        .take(CUE_DISTANCE)
        .take_while(|token| !token.has(Tag::TIME) && !token.is_any_symbol(&[';', '(']));
    let mut lead = lead
        .skip_while(|token| token.is_punctuation())
        .take_while(|token| !token.is_symbol(','));
    let is_after_doors = lead.clone().any(|token| token.has(Tag::ARRIVAL));
    let is_after_return = lead
        .clone()
        .any(|token| token.has(Tag::RETURN | Tag::END) && !token.has(Tag::WEAK_EVENT));
    let cue = lead.find(|token| {
        token.has(Tag::START | Tag::DEPARTURE | Tag::END | Tag::RETURN | Tag::ARRIVAL | Tag::BY)
            || token.is_any(&["until", "till"])
    });
    match cue {
        _ if next.is("start") => Cue::Start,
        Some(token) if token.has(Tag::RETURN) && words.before(index, 1).is("from") => Cue::None,
        _ if next.is_any(&["finish", "pick up"]) => Cue::End,
        _ if next.is("for")
            && words[index + 1..]
                .iter()
                .take(3)
                .any(|token| token.has(Tag::TIME)) =>
        {
            Cue::Arrival
        }
        Some(token)
            if token.has(Tag::END | Tag::RETURN | Tag::RANGE) && !token.has(Tag::WEAK_EVENT) =>
        {
            Cue::End
        }
        Some(_) if is_after_doors => Cue::Arrival,
        Some(token) if token.has(Tag::BY) && is_after_return => Cue::End,
        Some(token) if token.has(Tag::BY) => Cue::Arrival,
        Some(token) if token.has(Tag::START | Tag::DEPARTURE) => Cue::Start,
        _ => Cue::None,
    }
}

fn list_times(words: &[Token]) -> impl Iterator<Item = (Time, Cue)> {
    (0..words.len()).filter_map(|index| Some((words[index].as_time()?, read_cue(words, index))))
}

/// Returns the time of a deadline: the one beside its date.
pub fn find_deadline_time(document: &Document, mention: &Mention) -> Option<Time> {
    let distance = |index: &usize| index.abs_diff(mention.date_token);
    let index = mention
        .clause
        .clone()
        .filter(|index| document.tokens[*index].has(Tag::TIME) && distance(index) <= 3)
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
    let own = list_times(&document.tokens[mention.clause.clone()]);
    if name_tags.intersects(Tag::SCHOOL_CALENDAR) {
        let is_closed_all_day = name_tags.intersects(Tag::CLOSURE | Tag::SHUT)
            && !name_tags.contains(Tag::TERM_BOUNDARY);
        let nearby = passage
            .iter()
            .take(2)
            .filter(|&&index| index > mention.sentence);
        let finish_times = nearby
            .flat_map(|&index| list_times(document.get_words(index)))
            .filter(|(_, cue)| *cue == Cue::End);
        return own
            .map(|(time, _)| time)
            .next()
            .or_else(|| finish_times.last().map(|(time, _)| time))
            .filter(|time| {
                !is_closed_all_day
                    || time.end.is_some()
                    || mention.has(Tag::START | Tag::CLOSE | Tag::END) && !mention.has(Tag::SHUT)
            });
    }
    // "On Tuesday (KS1) and Wednesday (KS2), both at 2pm."
    let rest =
        &document.tokens[mention.clause.end..document.sentences[mention.sentence].tokens.end];
    let shared = rest
        .iter()
        .position(|token| token.is_any(&["both", "all", "each"]))
        .map_or(&[][..], |start| &rest[start..rest.len().min(start + 4)]);
    let own = own.chain(list_times(shared));
    let nearby = passage
        .iter()
        .filter(|&&index| describes_time(document, mention, index))
        .flat_map(|&index| list_times(document.get_words(index)));
    let times: Vec<_> = own
        .map(|(time, cue)| (time, cue, true))
        .chain(nearby.map(|(time, cue)| (time, cue, false)))
        .collect();
    let rank = |(_, cue, is_own): &&(Time, Cue, bool)| (*is_own && *cue >= Cue::None, *cue);
    let best = times
        .iter()
        .rev()
        .filter(|(_, cue, _)| *cue != Cue::End)
        .max_by_key(rank)?;
    let mut time = best.0;
    // No time is better than a guess between equals.
    if !best.2
        && times
            .iter()
            .any(|other| rank(&other) == rank(&best) && other.0.start < time.start)
    {
        return None;
    }
    let is_evening = (name_tags | mention.tags).contains(Tag::EVENING)
        && time.is_half_day_assumed
        && time.start.hour() < 10;
    if is_evening {
        time = shift_to_evening(time);
    }
    let stated_end = times
        .iter()
        .find(|(end, cue, _)| *cue == Cue::End && end.start > time.start);
    Some(Time {
        end: time.end.or(stated_end.map(|(end, ..)| end.start)),
        ..time
    })
}

/// Whether the times in the undated `sentence` are those of the event and not of the school's routine.
fn describes_time(document: &Document, mention: &Mention, sentence: usize) -> bool {
    let other = &document.sentences[sentence];
    let is_cued = other
        .has(Tag::START | Tag::DEPARTURE | Tag::RETURN | Tag::SCHEDULE | Tag::END | Tag::ARRIVAL)
        || other.role == Role::Row;
    other.has(Tag::TIME)
        && (other.has(Tag::DEPARTURE) || !other.has(Tag::STANDING | Tag::COURTESY))
        && (is_cued || document.share_paragraph(sentence, mention.sentence))
}

/// Returns the sittings of an event that has several on its day: "KS1 at 4pm, KS2 at 6pm", "10am and 2pm".
pub fn find_slots(
    document: &Document,
    mention: &Mention,
    passage: &[usize],
    name_tags: Tag,
) -> Vec<Slot> {
    let clause = &document.tokens[mention.clause.clone()];
    let later = passage
        .iter()
        .filter(|&&index| index > mention.sentence && document.sentences[index].has(Tag::TIME));
    let runs = [clause]
        .into_iter()
        .chain(later.map(|&index| document.get_words(index)));
    let slots: Vec<_> = runs
        .flat_map(|words| pair_groups_with_times(words, name_tags.intersects(Tag::SCHOOL_CALENDAR)))
        .collect();
    if slots.len() > 1 {
        let mut slots = slots;
        // "6 to 7, then 7.15 to 8.30" stays in the evening.
        for index in 1..slots.len() {
            if slots[index].time.is_half_day_assumed
                && slots[index].time.start.hour() < 10
                && slots[index - 1].time.start.hour() >= 17
            {
                slots[index].time = shift_to_evening(slots[index].time);
            }
        }
        return slots;
    }
    let times = (0..clause.len()).filter_map(|index| Some((index, clause[index].as_time()?)));
    let is_repeat = |between: &[Token]| {
        between.iter().any(|token| token.is_and() || token.is("or"))
            && between
                .iter()
                .all(|token| token.is_and() || token.is_any(&["or", "at", "again", "from"]))
    };
    match times
        .clone()
        .zip(times.skip(1))
        .find(|((first, _), (second, _))| is_repeat(&clause[first + 1..*second]))
    {
        Some(((_, first), (_, second))) => [first, second]
            .map(|time| Slot { time, scope: None })
            .into(),
        None => Vec::new(),
    }
}

/// `counts_finishes` is for days on which the time that matters is when school ends.
fn pair_groups_with_times(words: &[Token], counts_finishes: bool) -> Vec<Slot> {
    let times: Vec<_> = (0..words.len())
        .filter(|&index| {
            words[index].has(Tag::TIME) && (counts_finishes || read_cue(words, index) != Cue::End)
        })
        .collect();
    let Some(&first) = times.first() else {
        return Vec::new();
    };
    let is_time_first = Scope::read(&words[..first]).is_none()
        || Scope::read(&words[times[times.len() - 1]..]).is_some()
            && words[first..]
                .iter()
                .take(4)
                .any(|token| token.is("for") || token.is_symbol('('));
    let read_slot = |(position, &index): (usize, &usize)| {
        let range = if is_time_first {
            index..times.get(position + 1).copied().unwrap_or(words.len())
        } else {
            let start = position
                .checked_sub(1)
                .map_or(0, |previous| times[previous]);
            (start..index)
                .rfind(|&at| {
                    words[at].is_symbol(':') && words[at..index].collect_tags().contains(Tag::GROUP)
                })
                .unwrap_or(start)..index
        };
        Some(Slot {
            time: words[index].as_time()?,
            scope: Some(Scope::read(&words[range])?),
        })
    };
    times.iter().enumerate().filter_map(read_slot).collect()
}

fn shift_to_evening(time: Time) -> Time {
    let shift = |clock: NaiveTime| {
        if clock.hour() < 12 {
            clock + TimeDelta::hours(12)
        } else {
            clock
        }
    };
    Time {
        start: shift(time.start),
        end: time.end.map(shift),
        ..time
    }
}
