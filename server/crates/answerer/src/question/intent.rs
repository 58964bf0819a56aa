//! Decides what kind of fact a question asks for.

use std::ops::Range;

use serde::{Deserialize, Serialize};

use crate::language::{Cue, Cues, Word, WordClass, WordList, classify_word};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Intent {
    Date,
    Deadline,
    Time,
    Duration,
    Cost,
    PaymentMethod,
    Kit,
    Location,
    /// Whether something is still going ahead.
    Status,
    /// Who may come.
    Admission,
    Person,
    /// A phone number or an email address.
    Contact,
    Count,
    Reason,
    /// Anything else, which only a sentence with the question's own terms can answer.
    Detail,
}

/// Whether the first word that can open a question is "is", "can" or the like.
pub fn is_yes_or_no(words: &[Word], cues: &Cues) -> bool {
    let has_question_word = words
        .iter()
        .any(|word| WordList::QuestionWord.contains(&word.text));
    let opens_clause = |span: &Range<usize>| {
        let mut earlier_words = words.iter().take_while(|word| word.span.start < span.start);
        let next_word = words.iter().find(|word| word.span.start >= span.end);
        let is_inverted =
            next_word.is_some_and(|word| WordList::SubjectPronoun.contains(&word.text));
        words
            .first()
            .is_some_and(|word| word.span.start == span.start)
            || !has_question_word
                && (is_inverted
                    || earlier_words
                        .all(|word| classify_word(&word.stem) != WordClass::Distinctive))
    };
    cues.list_spans(Cue::AsksYesOrNo).any(opens_clause)
}

/// Returns `None` for a bare phrase, such as "jumper day".
pub fn classify_intent(words: &[Word], cues: &Cues) -> Option<Intent> {
    let starts_with = |cue: Cue| {
        words
            .first()
            .is_some_and(|word| cues.has_within(cue, &word.span))
    };
    let ends_with = |cue: Cue| {
        words
            .last()
            .is_some_and(|word| cues.has_within(cue, &word.span))
    };
    let is_yes_or_no = is_yes_or_no(words, cues);
    let asks_date = cues.has(Cue::AsksDate);
    let asks_deadline = cues.has(Cue::AsksDeadline) || ends_with(Cue::Deadline);
    let rules = [
        (cues.has(Cue::AsksPaymentMethod), Intent::PaymentMethod),
        // "Any forms or payments due?" asks for both kinds of deadline.
        (
            cues.has(Cue::AsksExistence)
                && cues.has(Cue::Paperwork)
                && cues.has(Cue::Paying)
                && cues.has(Cue::Due),
            Intent::Deadline,
        ),
        (cues.has(Cue::AsksReason), Intent::Reason),
        (cues.has(Cue::AsksContact), Intent::Contact),
        (
            !asks_date && is_yes_or_no && cues.has(Cue::AsksAdmission),
            Intent::Admission,
        ),
        (cues.has(Cue::AsksTime), Intent::Time),
        (
            (cues.has(Cue::AsksCost) || ends_with(Cue::NoCharge)) && !(asks_date && asks_deadline),
            Intent::Cost,
        ),
        (cues.has(Cue::AsksLocation), Intent::Location),
        (asks_date && cues.has(Cue::AsksRelease), Intent::Date),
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
            asks_deadline
                && !(starts_with(Cue::AsksExplanation)
                    && cues.has(Cue::AsksKit)
                    && !cues.has(Cue::AsksAgenda)),
            Intent::Deadline,
        ),
        (
            cues.has_any(&[Cue::AsksKit, Cue::AsksClothing]),
            Intent::Kit,
        ),
        (
            cues.has(Cue::AsksStatus) || is_yes_or_no && ends_with(Cue::GoingAhead),
            Intent::Status,
        ),
        (is_yes_or_no && cues.has(Cue::AsksPresence), Intent::Detail),
        (
            cues.has(Cue::AsksExistence)
                && (!starts_with(Cue::AsksExplanation) || cues.has(Cue::AsksAgenda)),
            Intent::Date,
        ),
        (is_yes_or_no && cues.has(Cue::Ending), Intent::Time),
        (
            cues.has(Cue::AsksExplanation) || is_yes_or_no,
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
        .map(|(_, intent)| intent)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::language::split_words;

    #[test]
    fn may_half_term_opens_no_yes_or_no_question() {
        let words = split_words("may half term dates");
        assert!(!is_yes_or_no(&words, &Cues::find(&words)));
    }

    #[test]
    fn classifies_everyday_questions() {
        for (text, expected) in [
            ("when is the trip", Intent::Date),
            ("when do i need to pay for the trip", Intent::Deadline),
            ("what do i need to pay for the trip", Intent::Cost),
            ("how do i pay for the trip", Intent::PaymentMethod),
            ("what time is the disco", Intent::Time),
            ("what does she need for swimming", Intent::Kit),
            ("which room is the meeting in", Intent::Location),
            ("is the fair still on", Intent::Status),
            ("are dogs allowed at the fair", Intent::Detail),
        ] {
            let words = split_words(text);
            assert_eq!(
                classify_intent(&words, &Cues::find(&words)),
                Some(expected),
                "{text}"
            );
        }
    }
}
