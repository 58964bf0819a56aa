//! Joins a last day that the text gives in a later clause to its event.

use std::ops::Range;

use chrono::{NaiveDate, TimeDelta};

use crate::calendar::{Basis, find_stated_duration, is_weekend};
use crate::document::Document;
use crate::draft::Draft;
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::TokenSlice;
use crate::vocabulary::Tag;

/// The longest stay whose return day the text can give in a later clause.
pub(super) const MAX_STAY_DAYS: i64 = 21;
/// The longest stay whose return day the text can give in any later sentence of its section.
const MAX_OVERNIGHT_DAYS: i64 = 8;
const DAYS_PER_WEEK: i64 = 7;
const MAX_END_SENTENCE_DISTANCE: usize = 4;

/// Makes the date of `mention` the last day of `event`, where that is a stay and this its homecoming.
pub(super) fn end_overnight_stay(
    document: &Document,
    event: Option<&mut Draft>,
    mention: &Mention,
) -> bool {
    let is_homecoming = mention.has(Tag::RETURN | Tag::END | Tag::HOMECOMING)
        && !mention.has(Tag::SCHOOL_CALENDAR | Tag::TERM | Tag::MOVE | Tag::CANCEL);
    let Some(event) = event.filter(|_| is_homecoming) else {
        return false;
    };
    let sentences = &document.sentences;
    let heading = sentences[event.sentence].heading;
    let is_overnight = event.name.tags.contains(Tag::OVERNIGHT)
        || document
            .get_subject()
            .chain(heading)
            .chain([event.sentence])
            .any(|index| sentences[index].has(Tag::OVERNIGHT))
        || (sentences[event.sentence].has(Tag::DEPARTURE)
            && mention.tags.contains(Tag::RETURN | Tag::TIME))
        || (event.time.is_some() && is_group_return(document, mention));
    let is_other_event = mention.has(Tag::EVENT) && !mention.has(Tag::TRIP);
    let is_stay = is_overnight
        && !event
            .name
            .tags
            .intersects(Tag::SITTING | Tag::SCHOOL_CALENDAR);
    is_stay
        && !is_other_event
        && sentences[mention.sentence].heading == heading
        && count_days(event, mention).is_some_and(|count| (1..=MAX_OVERNIGHT_DAYS).contains(&count))
        && set_last_day(event, mention)
}

/// Whether `mention` is a "we get back on", in a letter that has no closure which it could end.
fn is_group_return(document: &Document, mention: &Mention) -> bool {
    mention.has(Tag::RETURN | Tag::HOMECOMING)
        && document.tokens[mention.clause.start].is_any(&["we", "we'll", "we're", "our"])
        && !document
            .tags
            .intersects(Tag::SCHOOL_CALENDAR | Tag::BREAK_UP | Tag::CANCEL)
}

/// Gives `event` the last day that its next sentence implies: "It lasts for four days."
pub(super) fn apply_later_duration(document: &Document, event: &mut Draft) {
    let Some(date) = event.date.as_mut().filter(|date| date.end.is_none()) else {
        return;
    };
    date.end = document
        .list_following(event.sentence, 1)
        .filter(|&index| {
            let sentence = &document.sentences[index];
            sentence.has(Tag::PERIOD | Tag::DAY_PART) && !sentence.has(Tag::DATE)
        })
        .find_map(|index| find_stated_duration(document.get_words(index)))
        .and_then(|day_count| date.start.checked_add_signed(TimeDelta::days(day_count)));
}

/// Makes the date of `mention`, which ends something, the last day of `event` if it can be.
pub(super) fn extend_event(
    document: &Document,
    event: Option<&mut Draft>,
    mention: &Mention,
) -> bool {
    let Some(event) = event.filter(|event| !(event.is_cancelled() && mention.has(Tag::RETURN)))
    else {
        return false;
    };
    let is_restated = event
        .date
        .is_some_and(|date| date.end == Some(mention.date.start));
    if is_restated && !event.name.tags.intersects(Tag::SCHOOL_CALENDAR) {
        return true;
    }
    let is_near = mention.sentence - event.sentence <= MAX_END_SENTENCE_DISTANCE;
    let Some(day_count) = count_days(event, mention).filter(|count| *count >= 0 && is_near) else {
        return false;
    };
    if let Some(recurrence) = &mut event.recurrence {
        recurrence.last_date = Some(mention.date.start);
        return true;
    }
    let is_end = if mention.has(Tag::RETURN) {
        day_count <= MAX_STAY_DAYS && is_return_from(document, event, mention)
    } else {
        is_end_of(document, event, mention)
    };
    if is_end && day_count > 0 {
        set_last_day(event, mention);
    }
    is_end
}

/// Gives `event` the last day that `mention`, an event of its own, implies: "Exeat ends", "we reopen".
pub(super) fn infer_last_day(document: &Document, event: &mut Draft, mention: &Mention) {
    let is_near = mention.has(Tag::END | Tag::RETURN)
        && mention.sentence - event.sentence <= 1
        && count_days(event, mention).is_some_and(|count| (1..=MAX_STAY_DAYS).contains(&count));
    let last_day = if !is_near || event.change.is_some() {
        None
    } else if is_reopening_after(document, event, mention) {
        find_previous_school_day(mention.date.start)
    } else {
        is_matching_end(document, event, mention).then_some(mention.date.start)
    };
    if let Some(date) = &mut event.date {
        date.end = date.end.or(last_day.filter(|day| *day > date.start));
    }
}

/// Whether `event` is a "closed from 3 May", and `mention` the day on which school opens again.
fn is_reopening_after(document: &Document, event: &Draft, mention: &Mention) -> bool {
    mention.has(Tag::RETURN)
        && event.name.tags.intersects(Tag::SHUT | Tag::CLOSURE)
        && document.tokens[event.clause.clone()]
            .windows(2)
            .any(|pair| pair[0].is("from") && pair[1].has(Tag::DATE))
}

fn find_previous_school_day(day: NaiveDate) -> Option<NaiveDate> {
    std::iter::successors(day.pred_opt(), NaiveDate::pred_opt).find(|day| !is_weekend(*day))
}

/// Whether `event` and `mention` are the "Exeat begins" and "Exeat ends" of one name.
fn is_matching_end(document: &Document, event: &Draft, mention: &Mention) -> bool {
    let list_name_words = |clause: &Range<usize>| {
        document.tokens[clause.clone()]
            .iter()
            .filter(|token| token.is_content_word() && !token.has(Tag::START | Tag::END))
            .map(|token| token.term.text)
    };
    let start_tags = document.tokens[event.clause.clone()].collect_tags();
    start_tags.contains(Tag::START)
        && start_tags.intersects(Tag::ANY_EVENT)
        && mention.has(Tag::END)
        && list_name_words(&event.clause).eq(list_name_words(&mention.clause))
}

/// Whether a last day that ends no event of the letter is an event itself.
pub(super) fn can_stand_alone(document: &Document, mention: &Mention) -> bool {
    let is_row = document.sentences[mention.sentence].role == Role::Row;
    let is_range_end = mention
        .get_lead(document)
        .collect_tags()
        .contains(Tag::RANGE);
    mention.has(Tag::RETURN | Tag::EVENT | Tag::SHUT)
        || (mention.has(Tag::END) && (is_row || mention.has(Tag::TIME | Tag::WEAK_EVENT)))
        || (mention.has(Tag::WEAK_EVENT) && !is_range_end)
}

/// Counts the days from the start of `event` to the date of `mention`.
fn count_days(event: &Draft, mention: &Mention) -> Option<i64> {
    Some((mention.date.start - event.date?.start).num_days())
}

/// Returns whether `event` now ends on the date of `mention`. An end that it has already stays.
fn set_last_day(event: &mut Draft, mention: &Mention) -> bool {
    let Some(date) = &mut event.date else {
        return false;
    };
    if date.end.is_none() {
        date.end = Some(mention.date.start);
        date.doubt = date.doubt.or(mention.date.doubt);
    }
    date.end == Some(mention.date.start)
}

/// Whether `mention` is the return from `event`, and not the first day after a holiday.
fn is_return_from(document: &Document, event: &Draft, mention: &Mention) -> bool {
    let is_same_sentence = mention.sentence == event.sentence;
    // An absence of a week or more is a holiday, unless the letter speaks of a journey.
    let may_be_stay = count_days(event, mention).is_some_and(|count| count < DAYS_PER_WEEK)
        || document.tags.contains(Tag::OVERNIGHT)
        || document.sentences[event.sentence].has(Tag::TRAVEL);
    let is_stay = (is_same_sentence && may_be_stay && !mention.has(Tag::REMAINDER | Tag::GROUP))
        || event.name.tags.contains(Tag::TRIP)
        || document.sentences[event.sentence].has(Tag::DEPARTURE)
        || mention.date.basis == Basis::Anchored;
    let is_closing = event.name.tags.intersects(Tag::SCHOOL_CALENDAR)
        || document.tokens[event.clause.clone()]
            .collect_tags()
            .intersects(Tag::SHUT | Tag::BREAK_UP | Tag::TERM_BOUNDARY);
    let is_reopening = document.tokens[mention.clause.clone()]
        .iter()
        .any(|token| token.term.label == "School reopens");
    let is_diary_entry = !is_same_sentence
        && document.sentences[mention.sentence].role != Role::Prose
        && mention.has(Tag::TERM_BOUNDARY | Tag::PERSON);
    is_stay && !is_closing && !is_reopening && !is_diary_entry
}

/// Whether `mention` is the "until 12 May" or the "End date: 12 May" of `event`.
fn is_end_of(document: &Document, event: &Draft, mention: &Mention) -> bool {
    let words = &document.tokens[mention.clause.clone()];
    let is_field = words[0].has(Tag::END | Tag::RANGE)
        && words.iter().take(3).any(|token| token.is_symbol(':'));
    let is_continued = is_field
        || (document.share_paragraph(event.sentence, mention.sentence) && !mention.has(Tag::TIME));
    !event.name.tags.contains(Tag::TERM_BOUNDARY)
        && (mention.sentence == event.sentence || (is_continued && !mention.has(Tag::EVENT)))
}
