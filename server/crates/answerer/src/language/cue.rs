//! Finds the phrases of `data/cues.txt` in a question or a sentence.

use std::{ops::Range, sync::LazyLock};

use serde::{Deserialize, Serialize};

use super::{
    Word,
    phrase_table::{PhraseTable, parse_section_name, read_table},
};

/// A section of `data/cues.txt`.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Cue {
    Neutral,
    AsksDate,
    AsksTime,
    AsksDuration,
    AsksCost,
    AsksPrice,
    AsksUnitPrice,
    AsksDebt,
    AsksPaymentMethod,
    AsksLocation,
    AsksLodging,
    AsksDeadline,
    AsksKit,
    AsksClothing,
    AsksStatus,
    GoingAhead,
    AsksOpening,
    AsksPerson,
    AsksAdmission,
    AsksContact,
    AsksReason,
    AsksCount,
    AsksExplanation,
    AsksYesOrNo,
    AsksExistence,
    AsksPresence,
    AsksOccurrence,
    AsksOverview,
    AsksAgenda,
    AsksNext,
    AsksDelivery,
    AsksNewDate,
    AsksLastSession,
    AsksHistory,
    AsksOpinion,
    AsksMainEvent,
    AsksRelease,
    AsksPurchase,
    Aside,
    Deadline,
    Due,
    Paying,
    Paperwork,
    Booking,
    Request,
    Former,
    NewDate,
    TermEnd,
    TermStart,
    WeakTermEnd,
    WeakTermStart,
    AsksTermEnd,
    AsksTermStart,
    SchoolYear,
    HalfTerm,
    Holiday,
    Closure,
    PartialDay,
    OpenAsUsual,
    Weekly,
    LastSession,
    FirstSession,
    Cancelled,
    Absence,
    Substitute,
    Changed,
    Unchanged,
    Conditional,
    Unsettled,
    Ending,
    Homeward,
    Departure,
    Arrival,
    Beginning,
    ContactHours,
    EventPrice,
    Pricing,
    Spending,
    Deposit,
    Balance,
    Total,
    Debt,
    Takings,
    NoCharge,
    PaymentMethod,
    Kit,
    KitItem,
    Need,
    NeedToAct,
    Clothing,
    Journey,
    Invitation,
    ForParents,
    Located,
    Hosting,
    Retail,
    Lodging,
    VenueLabel,
    Venue,
    VenuePhrase,
    StageRole,
    Reason,
    Obstacle,
    ReasonClause,
    Rule,
    Admission,
    Person,
    Duration,
    Limit,
    Quantity,
    Greeting,
    Signature,
    MailHeader,
    TopicShift,
    BackReference,
    SameDay,
    KnownDay,
    Newsletter,
    Calendar,
}

pub(super) const CUE_TABLE: &str = include_str!("../../data/cues.txt");

static PHRASES: LazyLock<PhraseTable<Cue>> = LazyLock::new(|| {
    let phrases = read_table(CUE_TABLE)
        .into_iter()
        .flat_map(|(section, line)| {
            let cue: Cue = parse_section_name(section);
            line.split(',').map(move |phrase| (phrase.trim(), cue))
        });
    PhraseTable::new(phrases, str::to_owned)
});

/// The cues of one text, each with its byte range.
#[derive(Debug, Clone, Default)]
pub struct Cues(Vec<(Cue, Range<usize>)>);

impl Cues {
    pub fn find(words: &[Word]) -> Self {
        let texts: Vec<_> = words.iter().map(|word| word.text.as_str()).collect();
        let matches = PHRASES.find_all(&texts);
        let is_neutralised = |found: Cue, range: &Range<usize>| {
            matches.iter().any(|(cue, outer)| match cue {
                // "Due to illness" and "in due course" give no deadline.
                Cue::ReasonClause | Cue::Unsettled => {
                    matches!(found, Cue::Due | Cue::AsksDeadline) && outer.contains(&range.start)
                }
                // "Put back a week" is not a return, and "bring the trip forward" asks for no kit.
                Cue::Changed => {
                    (found == Cue::Kit || found == Cue::Ending && outer.start < range.start)
                        && outer.contains(&range.start)
                }
                // "No later than" and "falls due" change nothing.
                Cue::Due => {
                    found == Cue::Changed && outer.start <= range.start && range.end <= outer.end
                }
                Cue::Neutral => outer.contains(&range.start),
                // "Back at school by 5pm" starts no term, and "due home" sets no deadline.
                Cue::Homeward => {
                    matches!(found, Cue::TermStart | Cue::Due)
                        && outer.start < range.end
                        && range.start < outer.end
                }
                // Nor does "pupils are due back".
                Cue::TermStart => found == Cue::Due && outer.contains(&range.start),
                // The "May" of "May half term" asks nothing.
                Cue::HalfTerm if found == Cue::AsksYesOrNo => outer.contains(&range.start),
                // "Half term begins" is not a start of term.
                Cue::HalfTerm => {
                    outer.start < range.start && range.start < outer.end && range.end > outer.end
                }
                _ => false,
            })
        };
        Self(
            matches
                .iter()
                .filter(|(cue, range)| !is_neutralised(*cue, range))
                .map(|(cue, range)| {
                    (
                        *cue,
                        words[range.start].span.start..words[range.end - 1].span.end,
                    )
                })
                .collect(),
        )
    }

    pub fn list_all(&self) -> impl Iterator<Item = Cue> {
        self.0.iter().map(|(cue, _)| *cue)
    }

    pub fn has(&self, cue: Cue) -> bool {
        self.list_spans(cue).next().is_some()
    }

    pub fn has_any(&self, cues: &[Cue]) -> bool {
        cues.iter().any(|cue| self.has(*cue))
    }

    pub fn list_spans(&self, cue: Cue) -> impl Iterator<Item = &Range<usize>> {
        self.0
            .iter()
            .filter(move |(found, _)| *found == cue)
            .map(|(_, span)| span)
    }

    /// Whether `cue` starts within `window`.
    pub fn has_within(&self, cue: Cue, window: &Range<usize>) -> bool {
        self.list_spans(cue)
            .any(|span| window.contains(&span.start))
    }

    /// Returns the one of `cues` that ends last within `window`. The earlier of `cues` wins a tie.
    pub fn find_last(&self, cues: &[Cue], window: &Range<usize>) -> Option<Cue> {
        self.list_within(cues, window)
            .into_iter()
            .rev()
            .max_by_key(|(_, span)| span.end)
            .map(|(cue, _)| cue)
    }

    /// Returns the one of `cues` that starts first within `window`. The earlier of `cues` wins a tie.
    pub fn find_first(&self, cues: &[Cue], window: &Range<usize>) -> Option<Cue> {
        self.list_within(cues, window)
            .into_iter()
            .min_by_key(|(_, span)| span.start)
            .map(|(cue, _)| cue)
    }

    fn list_within(&self, cues: &[Cue], window: &Range<usize>) -> Vec<(Cue, &Range<usize>)> {
        cues.iter()
            .flat_map(|cue| self.list_spans(*cue).map(|span| (*cue, span)))
            .filter(|(_, span)| window.contains(&span.start))
            .collect()
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::language::split_words;

    #[test]
    fn a_neutral_phrase_hides_the_cues_inside_it() {
        assert!(Cues::find(&split_words("when does it end")).has(Cue::Ending));
        assert!(!Cues::find(&split_words("the end of year trip")).has(Cue::Ending));
    }
}
