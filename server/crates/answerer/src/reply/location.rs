//! Tells whether a location is the one that a question asks for.

use super::candidate::{FALLBACK_RANK, Fit};
use crate::{
    language::Cue,
    question::Question,
    reading::{Statement, TimeRole},
};

/// A location in a cancellation, or in the reason for a new price, is not where the event is.
pub fn may_give_venue(statement: &Statement) -> bool {
    let is_new_price =
        statement.is_change() && !statement.amounts.is_empty() && !statement.cues.has(Cue::Hosting);
    statement.location_offset.is_some() && !statement.is_cancellation() && !is_new_price
}

pub fn fit_location(question: &Question, statement: &Statement) -> Fit {
    let first_offset = statement
        .location_offset
        .filter(|_| may_give_venue(statement))?;
    // In "the hall is too small, so we will use the theatre", the new venue is in the last clause.
    let has_later_effect = statement.text[first_offset..].contains(", so ");
    let offset = if has_later_effect {
        statement.text.len()
    } else {
        first_offset
    };
    if statement.cues.has(Cue::Obstacle)
        && !statement.cues.has(Cue::Hosting)
        && !statement.is_dated_event()
    {
        return None;
    }
    // The office that sells recorders is not where the group meets.
    if statement.cues.has(Cue::Retail) && !statement.is_dated_event() {
        return question.cues.has(Cue::AsksPurchase).then_some((0, offset));
    }
    // A city or a meeting point is not where they sleep.
    if question.cues.has(Cue::AsksLodging) {
        return statement.cues.has(Cue::Lodging).then_some((0, offset));
    }
    let asked_role = [Cue::Ending, Cue::Departure, Cue::Arrival, Cue::Beginning]
        .into_iter()
        .find(|cue| question.cues.has(*cue));
    match asked_role {
        Some(Cue::Ending) => statement.cues.has(Cue::Ending).then_some((0, offset)),
        Some(_)
            if statement
                .cues
                .has_any(&[Cue::Departure, Cue::Arrival, Cue::Beginning]) =>
        {
            Some((0, offset))
        }
        // Parents go to the venue itself, but children who travel are not dropped at their destination.
        Some(_) => (!statement.is_about_trip()).then_some((1, offset)),
        // A meeting point or a way to hand in a form is not where the event is.
        None => {
            let is_aside = !statement.is_dated_event()
                && (statement
                    .cues
                    .has_any(&[Cue::Paperwork, Cue::Paying, Cue::Due])
                    || statement.cues.has_any(&[Cue::Ending, Cue::Departure])
                        && !statement.cues.has(Cue::Hosting));
            let is_asked = question.cues.has_any(&[Cue::Paperwork, Cue::AsksKit]);
            let is_meeting_point = !statement.is_dated_event()
                && statement
                    .times
                    .iter()
                    .any(|time| time.role == TimeRole::Arrival);
            let is_hosting = statement.cues.has(Cue::Hosting)
                || statement.cues.has(Cue::VenuePhrase)
                || statement.is_dated_event()
                || !statement.times.is_empty()
                || !statement.text.ends_with('.')
                || question.terms.iter().any(|term| statement.mentions(term));
            (!is_aside && is_hosting || is_asked)
                .then_some((if is_meeting_point { FALLBACK_RANK } else { 0 }, offset))
        }
    }
}
