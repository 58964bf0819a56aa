//! What the confidence model knows of a hypothesis. A count or a fraction is held as a small bucket index.

use serde::{Deserialize, Serialize};

use super::coverage::Proximity;
use crate::{
    language::Cue,
    question::{Intent, TermRole},
    reading::{AmountRole, DateRole, TimeRole},
};

/// A signal, and the context in which it has a weight of its own.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub struct Feature(pub Context, pub Signal);

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Context {
    Any,
    Intent(Intent),
    YesOrNo,
    TermDates,
    /// The hypothesis is the rules' answer.
    RuleAnswer,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Signal {
    Bias,
    /// Only in training: the rules were written for this question, and so err less on it.
    KnownQuestion,

    QuestionCue(Cue),
    QuestionLength(usize),
    QuestionHasPronoun,
    QuestionHasPeriod,
    QuestionNamesSubject,

    SharedCue(Cue),
    TermRole(TermRole, Proximity),
    TermKind(TermKind, Proximity),
    /// The word index in the sentence of a topical term.
    TermPosition(usize),
    /// A topical term is followed or preceded by a word that the question lacks: "*blazer* braiding".
    TermIsModifier,
    TermIsModified,
    TermInItemTitle,
    OwnCoverage(usize),
    SharedWordCount(usize),
    MissingWordCount(usize),
    SharedPairCount(usize),
    /// How many proper names the sentence has that the question lacks.
    OtherNameCount(usize),
    /// The section is named as an occasion that the question does not name.
    OtherOccasion,

    SentenceCue(Cue),
    Date(DateRole),
    Time(TimeRole),
    Amount(AmountRole),
    HasFact,
    HasPastDate,
    HasEvent,
    HasTask,
    IsChange,
    IsAboutTrip,
    IsInPhoto,
    NamesAudience,
    AddressesOthers,
    SentenceIndex(usize),

    TopicSize(usize),
    TopicIsDated,
    TopicIsMoved,
    TopicIsCancelled,
    TopicIsInPeriod(bool),
    TopicHasLaterFact,

    /// The coverage of the best sentence of another topic, relative to this one's.
    RivalTopicCoverage(usize),
    LaterFactCoverage(usize),
    LaterChangeCoverage(usize),
    LaterChangedFactCoverage(usize),
    PreviousSentenceCoverage(usize),

    /// Whether the rules take the topic to match, and to be named.
    RuleMatch(Option<bool>),
    /// The rules' rank for the sentence's time, amount or location.
    RuleFit(Option<usize>),
    /// The sentence's part in what the rules would answer from its topic, and in what they do answer.
    TopicAnswerPart(AnswerPart),
    RuleAnswerPart(AnswerPart),
    /// How many of the rules' findings, as for other children, quote other sentences.
    OtherFindingCount(usize),
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum TermKind {
    Season,
    Preparation,
    Generic,
    Occasion,
    NamedObject,
    Distinctive,
    General,
    Common,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum AnswerPart {
    NoAnswer,
    FirstQuotation,
    OtherQuotation,
    SameTopic,
    OtherTopic,
}
