//! Lists the features of a sentence as the answer to a question.

use bookbag_extraction::ItemType;
use chrono::NaiveDate;

use super::{
    feature::{AnswerPart, Context, Feature, Signal, TermKind},
    passage::Passage,
};
use crate::{
    language::{
        Terms, TextTerms, Word, WordClass, WordList, classify_word, is_generic, is_named_object,
        is_occasion, is_preparation, is_season, split_words,
    },
    question::{Intent, Question, Term},
    reply::{
        cost::fit_amount, fact::find_fact, finding::Finding, location::fit_location,
        matching::rank_view, schedule::fit_time, term_dates::Request,
    },
};

/// A coverage from 0 to 1 falls into this many buckets, and one more.
const COVERAGE_STEP_COUNT: f32 = 5.0;

pub fn describe_passage(
    question: &Question,
    passage: &Passage,
    passages: &[Passage],
    rule_findings: &[Finding],
    name_stems: &Terms,
    today: NaiveDate,
) -> Vec<Feature> {
    let mut signals = [
        describe_question(question),
        describe_terms(question, passage),
        describe_words(question, passage, name_stems),
        describe_sentence(question, passage, today),
        describe_topic(question, passage, today),
        describe_rivals(passage, passages),
        describe_rules(question, passage, rule_findings, today),
    ]
    .concat();
    let mut seen = rustc_hash::FxHashSet::default();
    signals.retain(|signal| seen.insert(*signal));

    let mut contexts = vec![Context::Any, Context::Intent(question.intent)];
    contexts.extend(question.is_yes_or_no.then_some(Context::YesOrNo));
    contexts.extend(Request::parse(question).map(|_| Context::TermDates));
    contexts.extend(
        passage
            .is_first_quotation_of(rule_findings)
            .then_some(Context::RuleAnswer),
    );
    contexts
        .into_iter()
        .flat_map(|context| signals.iter().map(move |signal| Feature(context, *signal)))
        .collect()
}

fn list_flags<const N: usize>(flags: [(bool, Signal); N]) -> Vec<Signal> {
    flags
        .into_iter()
        .filter_map(|(is_set, signal)| is_set.then_some(signal))
        .collect()
}

fn round_coverage(coverage: f32) -> usize {
    (coverage * COVERAGE_STEP_COUNT).round() as usize
}

fn describe_question(question: &Question) -> Vec<Signal> {
    let mut words = question.words.iter();
    let mut signals = list_flags([
        (
            words.any(|word| WordList::SubjectPronoun.contains(&word.text)),
            Signal::QuestionHasPronoun,
        ),
        (question.period.is_some(), Signal::QuestionHasPeriod),
        (question.names_subject, Signal::QuestionNamesSubject),
    ]);
    signals.extend([
        Signal::Bias,
        Signal::QuestionLength((question.words.len() / 3).min(5)),
    ]);
    signals.extend(question.cues.list_all().map(Signal::QuestionCue));
    signals
}

fn describe_terms(question: &Question, passage: &Passage) -> Vec<Signal> {
    let is_in_item_title = passage.get_view().list_items().any(|item| {
        let title_terms = TextTerms::find(&split_words(&item.title)).into_all();
        question
            .list_topical_terms()
            .any(|term| term.is_in(&title_terms))
    });
    let is_other_occasion = |name: &String| {
        let mut terms = question.terms.iter();
        is_occasion(name) && !terms.any(|term| term.text == *name || term.stems.contains(name))
    };
    let mut signals = list_flags([
        (is_in_item_title, Signal::TermInItemTitle),
        (
            passage.statement.name_terms.iter().any(is_other_occasion),
            Signal::OtherOccasion,
        ),
    ]);
    signals.push(Signal::OwnCoverage(round_coverage(passage.own_coverage)));
    for (term, proximity) in question.terms.iter().zip(&passage.proximities) {
        signals.push(Signal::TermRole(term.role, *proximity));
        signals.push(Signal::TermKind(classify_term(term), *proximity));
    }
    signals
}

fn classify_term(Term { text, .. }: &Term) -> TermKind {
    match classify_word(text) {
        _ if is_season(text) => TermKind::Season,
        _ if is_preparation(text) => TermKind::Preparation,
        _ if is_generic(text) => TermKind::Generic,
        _ if is_occasion(text) => TermKind::Occasion,
        _ if is_named_object(text) => TermKind::NamedObject,
        WordClass::Distinctive => TermKind::Distinctive,
        WordClass::General => TermKind::General,
        _ => TermKind::Common,
    }
}

fn describe_words(question: &Question, passage: &Passage, name_stems: &Terms) -> Vec<Signal> {
    let words = split_words(&passage.statement.text);
    let is_unasked = |word: &Word| {
        classify_word(&word.stem) == WordClass::Distinctive
            && !name_stems.contains(&word.stem)
            && question.words.iter().all(|asked| asked.stem != word.stem)
    };
    let is_topical = |word: &Word| {
        question
            .list_topical_terms()
            .any(|term| term.text == word.stem)
    };
    let is_shared_pair = |asked: &&[Word]| {
        asked
            .iter()
            .any(|word| classify_word(&word.stem) != WordClass::Ignored)
            && words
                .windows(2)
                .any(|pair| pair[0].stem == asked[0].stem && pair[1].stem == asked[1].stem)
    };
    let compounds = || {
        words
            .windows(2)
            .filter(|pair| pair[0].span.end + 1 == pair[1].span.start)
    };
    let other_names = words
        .iter()
        .skip(1)
        .filter(|word| word.is_capitalised && is_unasked(word));

    let mut signals = list_flags([
        (
            compounds().any(|pair| is_topical(&pair[0]) && is_unasked(&pair[1])),
            Signal::TermIsModifier,
        ),
        (
            compounds().any(|pair| is_unasked(&pair[0]) && is_topical(&pair[1])),
            Signal::TermIsModified,
        ),
    ]);
    signals.extend([
        Signal::SharedWordCount(passage.shared_word_count.min(3)),
        Signal::MissingWordCount(passage.missing_word_count.min(3)),
        Signal::SharedPairCount(
            question
                .words
                .windows(2)
                .filter(is_shared_pair)
                .count()
                .min(3),
        ),
        Signal::OtherNameCount(other_names.count().min(4)),
    ]);
    let term_indexes = (0..words.len()).filter(|index| is_topical(&words[*index]));
    signals.extend(term_indexes.map(|index| Signal::TermPosition((index / 4).min(4))));
    signals
}

fn describe_sentence(question: &Question, passage: &Passage, today: NaiveDate) -> Vec<Signal> {
    let statement = passage.statement;
    let is_event = statement
        .items
        .iter()
        .map(|item| item.item_type == ItemType::Event);
    let mut signals = list_flags([
        (passage.fact_offset.is_some(), Signal::HasFact),
        (
            statement.dates.iter().any(|date| date.last_day() < today),
            Signal::HasPastDate,
        ),
        (is_event.clone().any(|is_event| is_event), Signal::HasEvent),
        (is_event.clone().any(|is_event| !is_event), Signal::HasTask),
        (statement.is_change(), Signal::IsChange),
        (statement.is_about_trip(), Signal::IsAboutTrip),
        (statement.source.subject.is_none(), Signal::IsInPhoto),
        (statement.audience.is_named, Signal::NamesAudience),
        (!passage.addresses_subject(), Signal::AddressesOthers),
    ]);
    let shared_cues = statement
        .cues
        .list_all()
        .filter(|cue| question.cues.has(*cue));
    signals.extend(shared_cues.map(Signal::SharedCue));
    signals.extend(statement.cues.list_all().map(Signal::SentenceCue));
    signals.extend(statement.dates.iter().map(|date| Signal::Date(date.role)));
    signals.extend(statement.times.iter().map(|time| Signal::Time(time.role)));
    signals.extend(
        statement
            .amounts
            .iter()
            .map(|amount| Signal::Amount(amount.role)),
    );
    signals
}

fn describe_topic(question: &Question, passage: &Passage, today: NaiveDate) -> Vec<Signal> {
    let view = passage.get_view();
    let mut signals = list_flags([
        (view.occurrence.is_some(), Signal::TopicIsDated),
        (
            view.occurrence
                .is_some_and(|occurrence| occurrence.is_moved),
            Signal::TopicIsMoved,
        ),
        (
            view.find_full_cancellation().is_some(),
            Signal::TopicIsCancelled,
        ),
    ]);
    signals.push(Signal::TopicSize(view.statements.len().min(10)));
    signals.push(Signal::RuleMatch(
        rank_view(question, view, today).map(|rank| rank.is_named),
    ));
    signals.extend(
        question
            .period
            .map(|period| Signal::TopicIsInPeriod(view.is_in_period(period))),
    );
    signals
}

fn describe_rivals(passage: &Passage, passages: &[Passage]) -> Vec<Signal> {
    let statement = passage.statement;
    let shares_subject = |other: &&Passage| {
        let mut views = passage.list_views();
        views.any(|view| other.statement.addresses(view.subject))
    };
    let rivals = || passages.iter().filter(shares_subject);
    let later = || rivals().filter(|other| other.statement.stated_at > statement.stated_at);
    let later_facts = || later().filter(|other| other.fact_offset.is_some());
    let is_change = |other: &&Passage| other.statement.is_change();
    let is_in_topic = |other: &Passage| other.topic_index == passage.topic_index;
    let get_start = |other: &&Passage| other.statement.span.as_ref().map(|span| span.start);
    let preceding = passages.iter().filter(|other| {
        other.statement.source.id == statement.source.id && get_start(other) < get_start(&passage)
    });

    let rival_coverage = find_best_coverage(rivals().filter(|other| !is_in_topic(other)));
    let mut signals = vec![
        Signal::RivalTopicCoverage(round_coverage(1.0 + rival_coverage - passage.coverage)),
        Signal::LaterFactCoverage(round_coverage(find_best_coverage(later_facts()))),
        Signal::LaterChangeCoverage(round_coverage(find_best_coverage(
            later().filter(is_change),
        ))),
        Signal::LaterChangedFactCoverage(round_coverage(find_best_coverage(
            later_facts().filter(is_change),
        ))),
        Signal::SentenceIndex(preceding.clone().count().min(8)),
    ];
    signals.extend(
        later_facts()
            .any(is_in_topic)
            .then_some(Signal::TopicHasLaterFact),
    );
    let previous = preceding.max_by_key(get_start);
    signals.extend(
        previous.map(|previous| {
            Signal::PreviousSentenceCoverage(round_coverage(previous.own_coverage))
        }),
    );
    signals
}

fn find_best_coverage<'p, 'a: 'p>(passages: impl Iterator<Item = &'p Passage<'a>>) -> f32 {
    passages.map(|passage| passage.coverage).fold(0.0, f32::max)
}

fn describe_rules(
    question: &Question,
    passage: &Passage,
    rule_findings: &[Finding],
    today: NaiveDate,
) -> Vec<Signal> {
    let (statement, view) = (passage.statement, passage.get_view());
    let topic_finding = find_fact(question, view, today);
    let fit = match question.intent {
        Intent::Time => Some(fit_time(question, statement)),
        Intent::Cost => Some(fit_amount(question, view, statement)),
        Intent::Location => Some(fit_location(question, statement)),
        _ => None,
    };
    let mut signals = vec![
        Signal::TopicAnswerPart(find_answer_part(passage, topic_finding.as_slice())),
        Signal::RuleAnswerPart(find_answer_part(passage, rule_findings)),
    ];
    if passage.is_first_quotation_of(rule_findings) {
        let others = rule_findings
            .iter()
            .filter(|finding| !finding.has_quoted(statement));
        signals.push(Signal::OtherFindingCount(others.count().min(2)));
    }
    signals.extend(fit.map(|fit| Signal::RuleFit(fit.map(|(rank, _)| rank))));
    signals
}

fn find_answer_part(passage: &Passage, findings: &[Finding]) -> AnswerPart {
    let is_quoted = |statement| findings.iter().any(|finding| finding.has_quoted(statement));
    match findings {
        [] => AnswerPart::NoAnswer,
        _ if passage.is_first_quotation_of(findings) => AnswerPart::FirstQuotation,
        _ if is_quoted(passage.statement) => AnswerPart::OtherQuotation,
        _ if passage.get_view().statements.iter().copied().any(is_quoted) => AnswerPart::SameTopic,
        _ => AnswerPart::OtherTopic,
    }
}
