//! Chooses an item's own time among the times around it.

mod slot;

use std::ops::RangeInclusive;

use chrono::{TimeDelta, Timelike};
use smallvec::SmallVec;

use crate::document::Document;
use crate::entity::Time;
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

pub use slot::find_slots;

const CUE_DISTANCE: usize = 6;
/// Without am or pm, a coach that leaves in these hours may leave at dawn or at dusk.
const AMBIGUOUS_DEPARTURE_HOURS: RangeInclusive<u32> = 17..=18;
/// Without am or pm, only a journey or a breakfast club starts in this hour of the morning.
const BEFORE_SCHOOL_HOUR: u32 = 7;

/// What the words before a time say that it is, from the least to the most like an event's start.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum Cue {
    End,
    Arrival,
    None,
    Start,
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
        _ if is_conclusion(words, index) => Cue::End,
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
        _ if words.before(index, 1).is("for")
            && (words.before(index, 2).is_any(&[
                "in",
                "here",
                "there",
                "in school",
                "at school",
                "to school",
            ]) || words.before(index, 2).has(Tag::ROOM)) =>
        {
            Cue::Arrival
        }
        Some(_) if is_after_doors => Cue::Arrival,
        Some(token) if token.has(Tag::BY) && is_after_return => Cue::End,
        Some(token) if token.has(Tag::BY) => Cue::Arrival,
        Some(token) if token.has(Tag::START | Tag::DEPARTURE) => Cue::Start,
        _ => Cue::None,
    }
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
                && run[2].is_any(&["at", "by"])
        })
}

/// Whether the time at `index` no longer holds: "instead of the usual 3.15pm", "moved from 6pm".
fn is_former(words: &[Token], index: usize) -> bool {
    let mut lead = words[..index].iter().rev().skip_while(|token| {
        token.has(Tag::DETERMINER | Tag::ADJECTIVE) || token.is_any(&["at", "time", "of"])
    });
    let is_replaced = words[index + 1..].collect_tags().contains(Tag::TIME);
    lead.next().is_some_and(|token| {
        token.is_any(&["not", "instead of", "rather than"])
            || is_replaced
                && (token.has(Tag::FORMER)
                    || token.is("from") && words.before(index, 2).has(Tag::MOVE))
    })
}

/// Whether the text leaves the half of the day of a departure open: "the coach leaves at 6.30".
fn is_ambiguous_departure(words: &[Token], time: Time) -> bool {
    time.is_half_day_assumed
        && AMBIGUOUS_DEPARTURE_HOURS.contains(&time.start.hour())
        && words.collect_tags().contains(Tag::DEPARTURE)
        && !words.collect_tags().contains(Tag::EVENING)
}

fn list_times(words: &[Token]) -> impl Iterator<Item = (Time, Cue)> {
    let times = (0..words.len()).filter_map(|index| Some((index, words[index].as_time()?)));
    times
        .filter(|&(index, time)| !is_former(words, index) && !is_ambiguous_departure(words, time))
        .map(|(index, time)| (time, read_cue(words, index)))
}

/// Returns the time of a deadline: the one beside its date, or that of "closes at".
pub fn find_deadline_time(document: &Document, mention: &Mention) -> Option<Time> {
    let distance = |index: &usize| index.abs_diff(mention.date_token);
    let is_closing_time = |index: usize| {
        document.tokens.before(index, 1).is("at")
            && document.tokens.before(index, 2).has(Tag::CLOSE | Tag::DUE)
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
    let has_time = |&index: &usize| document.sentences[index].has(Tag::TIME);
    if !has_time(&mention.sentence) && !passage.iter().any(has_time) {
        return None;
    }
    let own = list_times(document.widen_clause(mention.sentence, mention.clause.clone()));
    if name_tags.intersects(Tag::SCHOOL_CALENDAR) {
        let closes_at_time = document.tokens[mention.clause.clone()]
            .windows(3)
            .any(|run| {
                run[0].has(Tag::SHUT) && run[1].is_any(&["at", "from"]) && run[2].has(Tag::TIME)
            });
        let is_closed_all_day = !closes_at_time
            && name_tags.intersects(Tag::CLOSURE | Tag::SHUT)
            && !name_tags.contains(Tag::TERM_BOUNDARY);
        let is_late_start = document.tokens[mention.clause.clone()].iter().any(|token| {
            token.is_any(&[
                "late start",
                "later start",
                "delayed start",
                "late opening",
                "open late",
            ])
        });
        let nearby = passage.iter().take(2).filter(|&&index| {
            index > mention.sentence && !is_about_other_matter(document, mention, index)
        });
        let changed_times = nearby
            .flat_map(|&index| list_times(document.get_words(index)))
            .filter(|(_, cue)| {
                if is_late_start {
                    matches!(cue, Cue::Arrival | Cue::Start)
                } else {
                    *cue == Cue::End
                }
            });
        return own
            .map(|(time, _)| time)
            .next()
            .or_else(|| changed_times.last().map(|(time, _)| time))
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
        .filter(|&index| has_time(index) && describes_time(document, mention, *index))
        .flat_map(|&index| list_times(document.get_words(index)));
    let times: SmallVec<[_; 4]> = own
        .map(|(time, cue)| (time, cue, true))
        .chain(nearby.map(|(time, cue)| (time, cue, false)))
        .collect();
    let rank = |(_, cue, is_own): &&(Time, Cue, bool)| (*is_own && *cue >= Cue::None, *cue);
    let best = times
        .iter()
        .rev()
        .filter(|(_, cue, _)| *cue != Cue::End)
        .max_by_key(rank)?;
    // No time is better than a guess between equals.
    if !best.2
        && times
            .iter()
            .any(|other| rank(&other) == rank(&best) && other.0.start < best.0.start)
    {
        return None;
    }
    let time = move_to_evening(best.0, name_tags | mention.tags);
    let stated_end = times
        .iter()
        .find(|(end, cue, _)| *cue == Cue::End && end.start > time.start);
    Some(Time {
        end: time.end.or(stated_end.map(|(end, ..)| end.start)),
        ..time
    })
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
    if !(time.is_half_day_assumed
        && time.start.hour() < 10
        && (tags.contains(Tag::EVENING) || is_before_school))
    {
        return time;
    }
    let end = time.end.map(|end| {
        if end.hour() < 12 {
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

/// Whether `sentence` is about a side activity ("Lunch is at 12.30"), or about today and not the event's day.
fn is_about_other_matter(document: &Document, mention: &Mention, sentence: usize) -> bool {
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
    is_side_activity
        || words
            .iter()
            .filter_map(|token| document.get_date(token))
            .any(|date| date.start == document.today && date.start != mention.date.start)
}

/// Whether the times in the undated `sentence` are those of the event and not of the school's routine.
fn describes_time(document: &Document, mention: &Mention, sentence: usize) -> bool {
    let other = &document.sentences[sentence];
    let is_cued = other
        .has(Tag::START | Tag::DEPARTURE | Tag::RETURN | Tag::SCHEDULE | Tag::END | Tag::ARRIVAL)
        || other.role == Role::Row;
    let is_daily_session = mention.date.end.is_some() && other.role != Role::Prose;
    let is_routine = (other.has(Tag::STANDING | Tag::COURTESY) && !is_daily_session)
        || document
            .get_words(sentence)
            .iter()
            .any(|token| token.is_any(&["as normal", "as usual"]));
    !is_about_other_matter(document, mention, sentence)
        && (other.has(Tag::DEPARTURE) || !is_routine)
        && (is_cued || document.share_paragraph(sentence, mention.sentence))
}
