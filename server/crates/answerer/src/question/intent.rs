//! Decides what kind of fact a question asks for.

use crate::language::{Cue, Cues, Word};

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Intent {
    Date,
    Deadline,
    Time,
    Duration,
    Cost,
    PaymentMethod,
    Kit,
    Place,
    /// Whether something is still going ahead.
    Status,
    Person,
    /// A phone number or an email address.
    Contact,
    Count,
    Reason,
    /// Anything else, which only a sentence with the question's own terms can answer.
    Detail,
}

pub fn classify_intent(words: &[Word], cues: &Cues) -> Intent {
    let starts_with = |cue: Cue| {
        words
            .first()
            .is_some_and(|word| cues.has_within(cue, &word.span))
    };
    let asks_date = cues.has(Cue::AsksDate);
    let asks_deadline = cues.has(Cue::AsksDeadline);
    let rules = [
        (cues.has(Cue::AsksPaymentMethod), Intent::PaymentMethod),
        (cues.has(Cue::AsksReason), Intent::Reason),
        (cues.has(Cue::AsksContact), Intent::Contact),
        (cues.has(Cue::AsksTime), Intent::Time),
        (
            cues.has(Cue::AsksCost) && !(asks_date && asks_deadline),
            Intent::Cost,
        ),
        (cues.has(Cue::AsksPlace), Intent::Place),
        (asks_date && asks_deadline, Intent::Deadline),
        (asks_date, Intent::Date),
        (cues.has(Cue::AsksDuration), Intent::Duration),
        (cues.has(Cue::AsksCount), Intent::Count),
        (cues.has(Cue::AsksPerson), Intent::Person),
        (cues.has(Cue::Due), Intent::Deadline),
        (
            cues.has(Cue::Paying) || cues.has(Cue::Spending),
            Intent::Cost,
        ),
        (
            asks_deadline && !(starts_with(Cue::AsksExplanation) && cues.has(Cue::Kit)),
            Intent::Deadline,
        ),
        (
            cues.has_any(&[Cue::AsksKit, Cue::AsksClothing]),
            Intent::Kit,
        ),
        (cues.has(Cue::AsksStatus), Intent::Status),
        (
            cues.has(Cue::AsksExistence)
                && (!starts_with(Cue::AsksExplanation) || cues.has(Cue::AsksAgenda)),
            Intent::Date,
        ),
        (
            starts_with(Cue::AsksYesOrNo) && cues.has(Cue::Ending),
            Intent::Time,
        ),
        (
            cues.has(Cue::AsksExplanation) || starts_with(Cue::AsksYesOrNo),
            Intent::Detail,
        ),
        (cues.has_any(&[Cue::TermStart, Cue::TermEnd]), Intent::Date),
        (
            cues.has_any(&[Cue::Ending, Cue::Departure, Cue::Arrival]),
            Intent::Time,
        ),
    ];
    rules
        .into_iter()
        .find(|(is_met, _)| *is_met)
        .map_or(Intent::Date, |(_, intent)| intent)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::language::split_words;

    #[test]
    fn classifies_everyday_questions() {
        for (text, expected) in [
            ("when is the trip", Intent::Date),
            ("jumper day", Intent::Date),
            ("when do i need to pay for the trip", Intent::Deadline),
            ("what do i need to pay for the trip", Intent::Cost),
            ("how do i pay for the trip", Intent::PaymentMethod),
            ("what time is the disco", Intent::Time),
            ("what does she need for swimming", Intent::Kit),
            ("which room is the meeting in", Intent::Place),
            ("is the fair still on", Intent::Status),
            ("are dogs allowed at the fair", Intent::Detail),
        ] {
            let words = split_words(text);
            assert_eq!(
                classify_intent(&words, &Cues::find(&words)),
                expected,
                "{text}"
            );
        }
    }
}
