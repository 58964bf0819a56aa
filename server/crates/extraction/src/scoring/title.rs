//! Rates a title, and adds to it the phrase of a likely keyword that it lacks.

use super::Scorer;
use super::feature::Zone;
use super::keyword::Candidate;
use crate::ItemType;
use crate::draft::Draft;
use crate::title::{Name, find_noun_phrases};
use crate::vocabulary::Tag;

/// A phrase is added where it raises the probability that the title has a keyword by this much.
const MIN_GAIN: f32 = 0.12;
const MIN_KEYWORD_PROBABILITY: f32 = 0.45;
/// Words that say how to answer a request, and not what it is for.
const PROCEDURE_TAGS: Tag = Tag::PAYMENT
    .union(Tag::PLATFORM)
    .union(Tag::BOOKING)
    .union(Tag::FORM);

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
        let name = draft.qualify_name(self.document);
        self.rate_keywords(draft, &name.text);
        let title_words = || self.candidates.iter().filter(|word| word.is_in_title);
        let other_words = || self.candidates.iter().filter(|word| !word.is_in_title);
        let miss_probability: f32 = title_words()
            .map(|word| 1.0 - word.get_probability())
            .product();
        let rating = TitleRating {
            probability: 1.0 - miss_probability,
            zone: find_likeliest(title_words()).map_or(Zone::Elsewhere, |word| word.zone),
            missed_probability: find_likeliest(other_words())
                .map_or(0.0, Candidate::get_probability),
            is_completed: false,
        };
        let min_probability = MIN_KEYWORD_PROBABILITY.max(MIN_GAIN / miss_probability);
        if rating.missed_probability < min_probability {
            return (name.to_title(), rating);
        }
        let completions = other_words()
            .filter(|word| word.get_probability() >= min_probability)
            .filter_map(|word| {
                Some((
                    word.get_probability(),
                    self.join_phrase(draft, &name, word)?,
                ))
            });
        let Some((probability, completed)) =
            completions.max_by(|first, second| first.0.total_cmp(&second.0))
        else {
            return (name.to_title(), rating);
        };
        let rating = TitleRating {
            probability: rating.probability + miss_probability * probability,
            is_completed: true,
            ..rating
        };
        (Name::format_title(completed.text), rating)
    }

    /// Joins `name` and the noun phrase of `keyword`, if the result reads as a title.
    fn join_phrase(&self, draft: &Draft, name: &Name, keyword: &Candidate) -> Option<Name> {
        let mut phrase = self.read_phrase(keyword)?;
        let is_event = draft.item_type == ItemType::Event;
        let is_procedure = phrase.tags.intersects(PROCEDURE_TAGS)
            && (is_event || name.tags.intersects(PROCEDURE_TAGS));
        let is_aside = phrase
            .tags
            .intersects(Tag::SCHOOL_CALENDAR | Tag::HONORIFIC | Tag::ROOM);
        let is_venue =
            is_event && phrase.tags.contains(Tag::VENUE) && !name.tags.contains(Tag::TRIP);
        if is_procedure || is_aside || is_venue {
            return None;
        }
        if phrase.is_related(name) {
            let is_fuller = phrase.word_count() > name.word_count() && phrase.includes(name);
            return (is_event && is_fuller).then_some(phrase);
        }
        if name.text.contains([':', '(']) || !name.has_room_for(&phrase) {
            return None;
        }
        if is_event && matches!(keyword.zone, Zone::Heading | Zone::Subject) {
            phrase.push_detail(name);
            return Some(phrase);
        }
        let mut joined = name.clone();
        joined.push_text(&format!("({})", phrase.text));
        Some(joined)
    }

    /// Returns the noun phrase that `keyword` is in, or `None` for a verb.
    fn read_phrase(&self, keyword: &Candidate) -> Option<Name> {
        let (sentence, token) = keyword.position?;
        let words = self.document.get_words(sentence);
        let offset = token - self.document.sentences[sentence].tokens.start;
        let range = find_noun_phrases(words).find(|range| range.contains(&offset))?;
        Some(Name::from_tokens(&self.document.text, &words[range]))
    }
}

fn find_likeliest<'a>(words: impl Iterator<Item = &'a Candidate>) -> Option<&'a Candidate> {
    words.max_by(|first, second| first.logit.total_cmp(&second.logit))
}
