//! Finds the sessions of an event that has several times on its day.

use super::cue::{Cue, list_times, read_cue};
use super::source::{Sentences, list_distant_sentences};
use super::{collect_event_tags, move_to_evening};
use crate::audience::{ChildSet, Scope};
use crate::document::Document;
use crate::entity::Time;
use crate::mention::Mention;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_TIMETABLE_SLOT_COUNT: usize = 16;

/// One session of an event, for a group or for the event's whole audience.
pub struct Slot {
    pub time: Time,
    pub scope: Option<Scope>,
}

/// Returns the sessions of an event that has several on its day: "KS1 at 4pm, KS2 at 6pm", "10am and 2pm".
pub fn find_slots(
    document: &Document,
    mention: &Mention,
    passage: &[usize],
    name_tags: Tag,
) -> Vec<Slot> {
    let clause = &document.tokens[mention.clause.clone()];
    let own_time_count = clause.iter().filter(|token| token.has(Tag::TIME)).count();
    let is_later_time =
        |&index: &usize| index > mention.sentence && document.sentences[index].has(Tag::TIME);
    let mut later: Sentences = passage.iter().copied().filter(is_later_time).collect();
    if own_time_count == 0 && later.is_empty() {
        later = list_distant_sentences(document, mention);
    }
    // The timetable after an event of several days is that of one of them.
    if own_time_count < 2 && (later.is_empty() || mention.date.end.is_some()) {
        return Vec::new();
    }
    let runs = [clause]
        .into_iter()
        .chain(later.iter().map(|&index| document.get_words(index)));
    let mut slots: Vec<_> = runs
        .flat_map(|words| pair_groups_with_times(words, name_tags.intersects(Tag::SCHOOL_CALENDAR)))
        .collect();
    if slots.is_empty()
        && let Some(&first) = later.first()
    {
        slots = pair_lines(document, first);
    }
    let tags = collect_event_tags(document, mention, name_tags);
    for slot in &mut slots {
        slot.time = move_to_evening(slot.time, tags);
    }
    if slots.len() > 1 {
        resolve_remainders(&mut slots);
        return slots;
    }
    find_repeated_times(clause)
}

/// Gives each slot for "everyone else" the children that no slot names.
fn resolve_remainders(slots: &mut [Slot]) {
    let named = slots
        .iter()
        .filter_map(|slot| slot.scope.as_ref())
        .fold(ChildSet::default(), |named, scope| {
            named | scope.get_members()
        });
    for scope in slots
        .iter_mut()
        .filter_map(|slot| slot.scope.as_mut())
        .filter(|scope| scope.is_remainder)
    {
        *scope = Scope::from_excluded(named);
    }
}

/// Returns the two slots of "at 10am and again at 2pm", or none.
fn find_repeated_times(clause: &[Token]) -> Vec<Slot> {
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

/// Reads the timetable whose first time is on the line `first`, and whose lines are by turns a
/// time and a group, in either order.
fn pair_lines(document: &Document, first: usize) -> Vec<Slot> {
    let is_undated = |index: usize| {
        let line = document.sentences.get(index);
        line.is_some_and(|line| !line.has(Tag::DATE | Tag::CLAUSE_WORD))
    };
    let read_group_line = |index: usize| {
        let is_label = is_undated(index) && !document.sentences[index].has(Tag::TIME);
        is_label.then(|| Scope::read_sentence(document, index))?
    };
    let is_group_above = first > 0 && read_group_line(first - 1).is_some();
    let read_slot = |index: usize| {
        let scope = read_group_line(if is_group_above { index - 1 } else { index + 1 })?;
        let (time, _) = list_times(document.get_words(index)).find(|(_, cue)| *cue != Cue::End)?;
        Some(Slot {
            time,
            scope: Some(scope),
        })
    };
    (first..)
        .step_by(2)
        .take(MAX_TIMETABLE_SLOT_COUNT)
        .take_while(|&index| is_undated(index))
        .map_while(read_slot)
        .collect()
}

/// Pairs each time in `words` with the group beside it.
/// `counts_finishes` is for days on which the relevant time is when school ends.
fn pair_groups_with_times(words: &[Token], counts_finishes: bool) -> Vec<Slot> {
    if !words
        .collect_tags()
        .intersects(Tag::GROUP | Tag::WHOLE_SCHOOL)
    {
        return Vec::new();
    }
    let times: Vec<_> = (0..words.len())
        .filter(|&index| {
            words[index].has(Tag::TIME) && (counts_finishes || read_cue(words, index) != Cue::End)
        })
        .collect();
    let Some(&first) = times.first() else {
        return Vec::new();
    };
    if let [usual, exception] = times[..]
        && let Some(slots) = read_bracketed_exception(words, usual, exception)
    {
        return slots.into();
    }
    let has_group_after_time = || {
        Scope::read(&words[times[times.len() - 1]..]).is_some()
            && words[first..]
                .iter()
                .take(4)
                .any(|token| token.is("for") || token.is_symbol('('))
    };
    let is_time_first = Scope::read(&words[..first]).is_none() || has_group_after_time();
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

/// Reads "School closes at 1.30pm (Nursery at 11.30am)", whose times are at `usual` and `exception`.
fn read_bracketed_exception(words: &[Token], usual: usize, exception: usize) -> Option<[Slot; 2]> {
    let bracket = (usual..exception)
        .find(|&index| words[index].is_symbol('(') && words[index + 1].has(Tag::GROUP))?;
    let bracketed = &words[bracket..exception];
    if bracketed.iter().any(|token| token.is_symbol(')'))
        || Scope::read(&words[..bracket]).is_some()
    {
        return None;
    }
    let group = Scope::read(bracketed)?;
    Some([
        Slot {
            time: words[usual].as_time()?,
            scope: Some(Scope::from_excluded(group.get_members())),
        },
        Slot {
            time: words[exception].as_time()?,
            scope: Some(group),
        },
    ])
}
