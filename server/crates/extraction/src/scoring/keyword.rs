//! Rates each word near an item by the probability that a parent would know the item by it.

use std::ops::Range;

use super::Scorer;
use super::feature::{Bucket, Purpose, WordClass, WordFeature, Zone, find_bucket};
use super::stem::{Stem, list_stems, list_words};
use super::weights::to_probability;
use crate::ItemType;
use crate::draft::{Draft, Support, get_neighbours};
use crate::segment::Role;
use crate::token::TokenSlice;
use crate::vocabulary::Tag;

/// Bounds the work for an item in a long sentence.
pub const MAX_CANDIDATE_COUNT: usize = 32;
const MIN_NEWSLETTER_ITEM_COUNT: usize = 4;
const SENTENCE_DISTANCE_LIMITS: [usize; 4] = [2, 3, 5, 9];
const DATE_DISTANCE_LIMITS: [usize; 4] = [2, 4, 7, 12];

/// A word that may identify an item.
pub struct Candidate {
    pub stem: Stem,
    /// The sentence and the token. `None` for a word that only the title has.
    pub position: Option<(usize, usize)>,
    pub zone: Zone,
    second_zone: Option<Zone>,
    pub is_in_title: bool,
    pub logit: f32,
}

impl Scorer<'_> {
    /// Fills `candidates` with the words of `title` and those around `draft`.
    pub(super) fn rate_keywords(&mut self, draft: &Draft, title: &str) {
        let mut candidates = std::mem::take(&mut self.candidates);
        candidates.clear();
        for (sentence, tokens, zone) in self.list_zones(draft) {
            for (offset, token) in self.document.tokens[tokens.clone()].iter().enumerate() {
                if !token.is_content_word() {
                    continue;
                }
                let stem = Stem::from_token(&self.document.text, token);
                match candidates.iter().position(|other| other.stem == stem) {
                    Some(seen) => candidates[seen].repeat_in(zone),
                    None if candidates.len() < MAX_CANDIDATE_COUNT => {
                        let position = (sentence, tokens.start + offset);
                        candidates.push(Candidate::new(stem, Some(position), zone));
                    }
                    None => {}
                }
            }
        }
        mark_title_words(&mut candidates, title);
        let context = WordContext::new(self, draft);
        for candidate in &mut candidates {
            let mut logit = 0.0;
            self.visit_word_features(
                &context,
                candidate,
                #[inline(always)]
                |feature| {
                    logit += self.weights.words.get(feature);
                },
            );
            candidate.logit = logit;
        }
        self.candidates = candidates;
    }

    /// Lists the sentence, the tokens and the zone of each part of the text around `draft`, nearest first.
    fn list_zones(
        &self,
        draft: &Draft,
    ) -> impl Iterator<Item = (usize, Range<usize>, Zone)> + use<'_> {
        let (document, index) = (self.document, draft.sentence);
        let sentence = &document.sentences[index];
        let own = [
            (draft.clause.clone(), Zone::Clause),
            (sentence.tokens.start..draft.clause.start, Zone::Sentence),
            (draft.clause.end..sentence.tokens.end, Zone::Sentence),
        ];
        let subject_zone = if self.drafts.len() < MIN_NEWSLETTER_ITEM_COUNT {
            Zone::Subject
        } else {
            Zone::NewsletterSubject
        };
        let heading = sentence.heading.map(|heading| (heading, Zone::Heading));
        let subject = document
            .get_subject()
            .filter(move |source| *source != index)
            .map(move |source| (source, subject_zone));
        let reads_previous = sentence.role == Role::Prose && !is_fully_named(draft);
        let previous = document
            .list_preceding(index, usize::from(reads_previous))
            .map(
                move |source| match document.share_paragraph(source, index) {
                    true => (source, Zone::PreviousSentence),
                    false => (source, Zone::PreviousParagraph),
                },
            );
        let others = heading.into_iter().chain(subject).chain(previous);
        own.into_iter()
            .map(move |(tokens, zone)| (index, tokens, zone))
            .chain(
                others.map(|(source, zone)| {
                    (source, document.sentences[source].tokens.clone(), zone)
                }),
            )
    }

    #[inline(always)]
    pub(super) fn visit_word_features(
        &self,
        context: &WordContext,
        candidate: &Candidate,
        mut visit: impl FnMut(WordFeature),
    ) {
        let (purpose, role, zone) = (context.purpose, context.role, candidate.zone);
        visit(WordFeature::Stem(candidate.stem));
        visit(WordFeature::StemFor(purpose, candidate.stem));
        visit(WordFeature::StemIn(
            purpose,
            zone == Zone::Clause,
            candidate.stem,
        ));
        visit(WordFeature::Zone(purpose, zone, role, context.clause_class));
        if let Some(second_zone) = candidate.second_zone {
            visit(WordFeature::RepeatedIn(purpose, second_zone));
        }
        let Some((sentence, index)) = candidate.position else {
            return;
        };
        if sentence < context.sentence {
            let distance = find_bucket(context.sentence - sentence, &SENTENCE_DISTANCE_LIMITS);
            visit(WordFeature::SentenceDistance(purpose, zone, role, distance));
        }
        let is_between = |event: &&Option<usize>| event.is_some_and(|event| event >= sentence);
        let event_count = context.earlier_events.iter().filter(is_between).count();
        visit(WordFeature::EventsBetween(
            purpose,
            zone,
            event_count as Bucket,
        ));
        let words = self.document.get_words(sentence);
        let offset = index - self.document.sentences[sentence].tokens.start;
        visit(WordFeature::Class(
            purpose,
            zone,
            WordClass::from_token(&words[offset]),
        ));
        visit(WordFeature::Follows(Stem::from_neighbour(
            words.before(offset, 1),
        )));
        visit(WordFeature::Precedes(Stem::from_neighbour(
            words.at(offset + 1),
        )));
        if let (Zone::Clause, Some(date)) = (zone, context.date_token) {
            let distance = find_bucket(index.abs_diff(date), &DATE_DISTANCE_LIMITS);
            visit(match index < date {
                true => WordFeature::TokensBeforeDate(purpose, role, distance),
                false => WordFeature::TokensAfterDate(purpose, role, distance),
            });
        }
    }

    /// Returns the word of `candidate` and the text after it, from its sentence or else from `title`.
    pub(super) fn get_candidate_text<'a>(
        &'a self,
        candidate: &Candidate,
        title: &'a str,
    ) -> (&'a str, &'a str) {
        let Some((sentence, index)) = candidate.position else {
            let word = list_words(title).find(|word| Stem::from_word(word) == candidate.stem);
            let word = str::from_utf8(word.unwrap_or_default()).unwrap_or_default();
            return (word, title.split_once(word).unwrap_or_default().1);
        };
        let document = self.document;
        let (token, sentence_end) = (
            &document.tokens[index],
            document.get_words(sentence).get_span().end,
        );
        (
            document.get_text(token),
            &document.text[token.end..sentence_end],
        )
    }
}

/// What the features of all the candidates of one item share.
pub struct WordContext {
    purpose: Purpose,
    role: Role,
    clause_class: WordClass,
    date_token: Option<usize>,
    sentence: usize,
    /// The sentences of the two events before the item.
    earlier_events: [Option<usize>; 2],
}

impl WordContext {
    pub fn new(scorer: &Scorer, draft: &Draft) -> Self {
        let tokens = &scorer.document.tokens;
        let nouns =
            tokens[draft.clause.clone()].collect_tags() & (Tag::EVENT | Tag::OBJECT | Tag::KIT);
        let mut earlier_events = get_neighbours(scorer.drafts, draft.sentence)
            .iter()
            .rev()
            .filter(|other| {
                other.item_type == ItemType::Event && other.clause.start < draft.clause.start
            })
            .map(|event| event.sentence);
        Self {
            sentence: draft.sentence,
            earlier_events: [earlier_events.next(), earlier_events.next()],
            purpose: match draft.item_type {
                ItemType::Event => Purpose::Event,
                ItemType::Deadline | ItemType::Todo => Purpose::Request,
            },
            role: scorer.document.sentences[draft.sentence].role,
            clause_class: WordClass::from_tags(nouns),
            date_token: draft
                .clause
                .clone()
                .find(|&index| tokens[index].has(Tag::DATE)),
        }
    }
}

impl Candidate {
    fn new(stem: Stem, position: Option<(usize, usize)>, zone: Zone) -> Self {
        Self {
            stem,
            position,
            zone,
            second_zone: None,
            is_in_title: false,
            logit: 0.0,
        }
    }

    pub fn get_probability(&self) -> f32 {
        to_probability(self.logit)
    }

    pub fn occurs_in(&self, zone: Zone) -> bool {
        self.zone == zone || self.second_zone == Some(zone)
    }

    fn repeat_in(&mut self, zone: Zone) {
        if zone != self.zone {
            self.second_zone.get_or_insert(zone);
        }
    }
}

/// Whether `draft` is an event that its own clause names so fully that the sentence before adds nothing.
fn is_fully_named(draft: &Draft) -> bool {
    draft.item_type == ItemType::Event
        && draft.support == Support::Own
        && draft
            .name
            .tags
            .intersects(Tag::EVENT | Tag::SCHOOL_CALENDAR)
        && draft.name.word_count() > 1
}

/// Marks the candidates that `title` has, and adds its other words.
fn mark_title_words(candidates: &mut Vec<Candidate>, title: &str) {
    for stem in list_stems(title) {
        let index = candidates
            .iter()
            .position(|candidate| candidate.stem == stem);
        let index = index.unwrap_or_else(|| {
            candidates.push(Candidate::new(stem, None, Zone::Elsewhere));
            candidates.len() - 1
        });
        candidates[index].is_in_title = true;
    }
}
