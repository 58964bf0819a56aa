//! Rates a title, removes a part of it that has no likely keyword, and adds the phrase of one that it lacks.

use super::Scorer;
use super::feature::Zone;
use super::keyword::Candidate;
use super::stem::list_stems;
use crate::ItemType;
use crate::draft::{Draft, get_neighbours};
use crate::title::{Name, PLAIN_OBJECT, find_noun_phrases, is_distinctive};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// A phrase is added where it raises the probability that the title has a keyword by this much.
const MIN_GAIN: f32 = 0.1;
const MIN_KEYWORD_PROBABILITY: f32 = 0.25;
/// Below this probability a lone word that the vocabulary lacks is not added, as it may be no noun.
const MIN_UNKNOWN_WORD_PROBABILITY: f32 = 0.5;
/// A part of a title that names no event is removed below this probability of having a keyword.
const MIN_PART_PROBABILITY: f32 = 0.2;
/// Below this probability, a name that has no event noun gives way to a phrase that has one.
const MIN_NAME_PROBABILITY: f32 = 0.25;

const KNOWN_NOUN: Tag = Tag::ANY_EVENT
    .union(Tag::OBJECT)
    .union(Tag::KIT)
    .union(Tag::VENUE);

#[derive(Clone, Copy)]
pub struct TitleRating {
    /// The probability that the title has a keyword.
    pub probability: f32,
    /// The zone of the title's best word.
    pub zone: Zone,
    /// The probability of the best keyword that the title lacks.
    pub missed_probability: f32,
    pub is_completed: bool,
}

impl Scorer<'_> {
    pub(super) fn complete_title(&mut self, draft: &Draft) -> (String, TitleRating) {
        let mut name = draft.qualify_name(self.document);
        self.rate_keywords(draft, &name.text);
        if let Some(part) = self.find_only_likely_part(&name) {
            name.to_mut().text = part;
        }
        let title_words = || self.candidates.iter().filter(|word| word.is_in_title);
        let other_words = || self.candidates.iter().filter(|word| !word.is_in_title);
        let rating = TitleRating {
            probability: combine_probabilities(title_words()),
            zone: find_likeliest(title_words()).map_or(Zone::Elsewhere, |word| word.zone),
            missed_probability: find_likeliest(other_words())
                .map_or(0.0, Candidate::get_probability),
            is_completed: false,
        };
        let miss_probability = 1.0 - rating.probability;
        let min_probability = MIN_KEYWORD_PROBABILITY.max(MIN_GAIN / miss_probability);
        if rating.missed_probability < min_probability {
            return (name.to_title(), rating);
        }
        let completions = other_words()
            .filter(|word| word.get_probability() >= min_probability)
            .filter_map(|word| {
                let title = self.join_phrase(draft, &name, rating.probability, word)?;
                Some((word.get_probability(), title))
            });
        let Some((probability, title)) =
            completions.max_by(|first, second| first.0.total_cmp(&second.0))
        else {
            return (name.to_title(), rating);
        };
        let rating = TitleRating {
            probability: rating.probability + miss_probability * probability,
            is_completed: true,
            ..rating
        };
        (Name::format_title(title), rating)
    }

    /// Returns one part of "Topic: detail" or "Name (remark)" where the other adds nothing.
    fn find_only_likely_part(&self, name: &Name) -> Option<String> {
        let (first, second) = name
            .split_parts()
            .filter(|_| !name.tags.intersects(Tag::SCHOOL_CALENDAR))?;
        let is_unlikely = |part: &str| {
            let words = || {
                list_stems(part)
                    .filter_map(|stem| self.candidates.iter().find(|word| word.stem == stem))
            };
            let mut tokens = words()
                .filter_map(|word| Some(&self.document.tokens[word.position?.1]))
                .peekable();
            // A part with no word from the text is a set label such as "booking opens".
            tokens.peek().is_some()
                && !tokens.any(|token| token.has(Tag::ANY_EVENT))
                && combine_probabilities(words()) < MIN_PART_PROBABILITY
        };
        let is_destination =
            name.tags.contains(Tag::TRIP) && second.starts_with(char::is_uppercase);
        match (is_unlikely(first), is_unlikely(second)) {
            (_, true) if !is_destination => Some(first.to_owned()),
            (true, false) if name.text.contains(':') => Some(second.to_owned()),
            _ => None,
        }
    }

    /// Joins `name`, which has `probability`, and the noun phrase of `keyword`, if the result reads as a title.
    fn join_phrase(
        &self,
        draft: &Draft,
        name: &Name,
        probability: f32,
        keyword: &Candidate,
    ) -> Option<String> {
        let is_event = draft.item_type == ItemType::Event;
        if is_event && self.is_about_other_event(keyword) {
            return None;
        }
        let words = self
            .find_phrase(keyword)
            .filter(|words| is_informative(words, keyword.get_probability(), name))?;
        let phrase = Name::from_tokens(&self.document.text, words);
        if is_unrelated(draft, name, &phrase, keyword.zone) {
            return None;
        }
        let is_topic = matches!(keyword.zone, Zone::Heading | Zone::Subject);
        let names_event = is_event
            && (phrase.tags.contains(Tag::EVENT)
                || (phrase.tags.contains(Tag::WEAK_EVENT) && words.len() > 1));
        if phrase.is_related(name) {
            let is_fuller = phrase.word_count() > name.word_count() && phrase.includes(name);
            let is_better_topic = names_event && is_topic && !name.tags.contains(Tag::EVENT);
            return ((is_event && is_fuller) || is_better_topic).then_some(phrase.text);
        }
        let is_unnamed = probability < MIN_NAME_PROBABILITY
            && !name.tags.intersects(Tag::ANY_EVENT | Tag::SCHOOL_CALENDAR);
        if names_event && is_unnamed {
            Some(phrase.text)
        } else if name.split_parts().is_some() || !name.has_room_for(&phrase) {
            None
        } else if is_event && is_topic {
            Some(format!("{}: {}", phrase.text, name.text))
        } else {
            Some(format!("{} ({})", name.text, phrase.text))
        }
    }

    /// Whether `keyword` stands in the clause of another event.
    fn is_about_other_event(&self, keyword: &Candidate) -> bool {
        keyword.position.is_some_and(|(sentence, token)| {
            keyword.zone != Zone::Clause
                && get_neighbours(self.drafts, sentence).iter().any(|other| {
                    other.item_type == ItemType::Event && other.clause.contains(&token)
                })
        })
    }

    /// Returns the noun phrase that `keyword` is in, or `None` for a verb.
    fn find_phrase(&self, keyword: &Candidate) -> Option<&[Token]> {
        let (sentence, token) = keyword.position?;
        let words = self.document.get_words(sentence);
        let offset = token - self.document.sentences[sentence].tokens.start;
        let range = find_noun_phrases(words).find(|range| range.contains(&offset))?;
        Some(&words[range])
    }
}

/// Whether `phrase`, which stands in `zone`, cannot qualify `name`, the name of `draft`.
fn is_unrelated(draft: &Draft, name: &Name, phrase: &Name, zone: Zone) -> bool {
    // The context says nothing about a closure or a term date, nor they about another item.
    if (name.tags | phrase.tags).intersects(Tag::SCHOOL_CALENDAR) {
        return !matches!(zone, Zone::Clause | Zone::Sentence);
    }
    if draft.item_type != ItemType::Event {
        // A request that names its event can only lack its object.
        return name.tags.contains(Tag::EVENT) && !phrase.tags.intersects(Tag::OBJECT | Tag::KIT);
    }
    // The venue of a named event is its location.
    phrase.tags.contains(Tag::VENUE)
        && name.tags.contains(Tag::EVENT)
        && !name.tags.contains(Tag::TRIP)
}

/// Whether the noun phrase `words` says what the item called `name` is about, and not how, where or with whom.
/// `probability` is that of its keyword.
fn is_informative(words: &[Token], probability: f32, name: &Name) -> bool {
    let tags = words.collect_tags();
    let is_specific = |token: &Token| is_distinctive(token) && !token.has(PLAIN_OBJECT);
    // "Book parents' evening" needs no "(booking)".
    let is_new_object = |token: &Token| {
        token.has(Tag::OBJECT)
            && !name.tags.intersects(PLAIN_OBJECT)
            && !name.text.starts_with(token.term.object_label)
    };
    let is_noun = words.len() > 1
        || words[0].is_capitalised()
        || tags.intersects(KNOWN_NOUN)
        || probability >= MIN_UNKNOWN_WORD_PROBABILITY;
    is_noun
        && words
            .iter()
            .any(|token| is_specific(token) || is_new_object(token))
        && !tags.intersects(
            Tag::HONORIFIC | Tag::ROOM | Tag::PLATFORM | Tag::SUBSTITUTE | Tag::SUPPLIER,
        )
}

/// Returns the probability that any of `words` is a keyword.
fn combine_probabilities<'a>(words: impl Iterator<Item = &'a Candidate>) -> f32 {
    1.0 - words
        .map(|word| 1.0 - word.get_probability())
        .product::<f32>()
}

fn find_likeliest<'a>(words: impl Iterator<Item = &'a Candidate>) -> Option<&'a Candidate> {
    words.max_by(|first, second| first.logit.total_cmp(&second.logit))
}
