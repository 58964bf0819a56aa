//! Names an event: from its own clause, or else from the heading, the subject or a nearby sentence.

mod booking;
mod candidate;
mod expansion;
mod fallback;
mod neighbour;
mod remark;
mod rule;
mod topic;

use std::ops::Range;

use smallvec::SmallVec;

use super::Name;
use super::context::{find_list_topic, find_topic, read_candidate};
use super::phrase::{
    CLEAR_SCORE, Phrase, choose_best, find_noun_phrases, is_distinctive, list_event_phrases,
};
use super::row::{find_row_phrase, is_term_boundary};
use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;
use crate::{LetterKind, is_closure};
use neighbour::find_name_below;

pub struct EventName {
    pub name: Name,
    pub support: Support,
    /// The sentence that gave the name.
    pub source: usize,
}

/// Names the event of `mention`. `earlier` are the events that the text gave before it.
pub fn name_event(document: &Document, mention: &Mention, earlier: &[Draft]) -> Option<EventName> {
    let sentence = &document.sentences[mention.sentence];
    let words = sentence
        .name_cell
        .or_else(|| find_name_below(document, mention.sentence, earlier.last()?))
        .map_or(&document.tokens[mention.clause.clone()], |cell| {
            document.get_words(cell)
        });
    let namer = Namer {
        document,
        mention,
        words,
        earlier,
        is_row: sentence.role != Role::Prose,
    };
    let found = namer.complete_venue(namer.find_name()?);
    let mut found = namer.add_remark(namer.add_topic(found));
    // A "holiday club" is no closure.
    if found.name.tags.contains(Tag::CLOSURE) && !is_closure(&found.name.text) {
        found.name.tags.remove(Tag::CLOSURE);
    }
    Some(found)
}

struct Namer<'a> {
    document: &'a Document<'a>,
    mention: &'a Mention,
    words: &'a [Token],
    earlier: &'a [Draft],
    is_row: bool,
}

impl Namer<'_> {
    fn accept(&self, name: Name, support: Support) -> EventName {
        EventName {
            name,
            support,
            source: self.mention.sentence,
        }
    }

    fn find_name(&self) -> Option<EventName> {
        let phrase = if self.is_row {
            self.choose_cell()
        } else {
            self.choose_phrase()
        };
        if let Some(name) = self.name_by_rule(phrase.as_ref()) {
            return Some(self.accept(name, Support::Own));
        }
        match phrase {
            Some(phrase)
                if !phrase.prefix.is_empty()
                    && !self.is_row
                    && let Some(name) = self.find_section_event() =>
            {
                Some(name)
            }
            Some(phrase) if phrase.score >= CLEAR_SCORE => {
                Some(self.expand(self.name_from_phrase(&phrase)))
            }
            None if self.is_list_title()
                || (self.is_row && self.words.iter().any(|token| token.is("nothing"))) =>
            {
                None
            }
            phrase => self
                .name_from_neighbours(phrase.as_ref())
                .or_else(|| self.name_from_context(phrase)),
        }
    }

    /// Returns the event of the heading above, for which "we walk to the church" is only the journey.
    fn find_section_event(&self) -> Option<EventName> {
        let source = self.document.sentences[self.mention.sentence].heading?;
        let name = read_candidate(self.document, source, 0)?.to_name(self.document);
        let is_occasion = name.tags.contains(Tag::EVENT)
            && !name.tags.intersects(Tag::TRIP | Tag::SCHOOL_CALENDAR)
            && !self.is_taken(&name);
        is_occasion.then_some(EventName {
            name,
            support: Support::Context,
            source,
        })
    }

    /// Returns the best cell of the row. Outside a list, a venue or a cell with no known event is only a remark.
    fn choose_cell(&self) -> Option<Phrase> {
        let cell = find_row_phrase(self.words)?;
        let is_listed = self.document.kind == LetterKind::Text
            || self.document.is_in_dated_list(self.mention.sentence);
        let is_remark = cell.score == CLEAR_SCORE
            && !is_listed
            && !self.words[cell.tokens.start].is_capitalised();
        let is_venue = !is_listed
            && cell.prefix.is_empty()
            && self.words[cell.tokens.clone()]
                .split_last()
                .is_some_and(|(last, lead)| {
                    last.has(Tag::VENUE) && !lead.collect_tags().intersects(Tag::ANY_EVENT)
                });
        Some(if is_remark || is_venue {
            Phrase { score: 1, ..cell }
        } else {
            cell
        })
    }

    /// Returns the best phrase of the clause. Of several good ones, one that the topic repeats wins.
    fn choose_phrase(&self) -> Option<Phrase> {
        let phrases: SmallVec<[Phrase; 4]> = list_event_phrases(self.words).collect();
        let best = choose_best(phrases.iter().cloned())?;
        let is_rival = |phrase: &Phrase| {
            phrase.tokens != best.tokens
                && phrase.score >= CLEAR_SCORE
                && phrase.score + 2 >= best.score
        };
        let is_meeting = self.words[best.tokens.clone()]
            .collect_tags()
            .contains(Tag::SITTING);
        let rival = phrases
            .into_iter()
            .filter(is_rival)
            .find(|rival| self.is_topic(rival));
        Some(
            rival
                .filter(|_| !is_meeting && !self.is_topic(&best))
                .unwrap_or(best),
        )
    }

    /// Names the event from a clear `phrase` of its own clause.
    fn name_from_phrase(&self, phrase: &Phrase) -> EventName {
        let name = self.render_phrase(phrase);
        let is_known = name.tags.intersects(Tag::ANY_EVENT | Tag::SCHOOL_CALENDAR)
            || (self.is_row && self.document.kind == LetterKind::Text);
        // A row such as "Periods 1 & 2" is a detail of the event that introduces its list.
        if self.is_row
            && !is_known
            && let Some(mut topic) = find_list_topic(self.document, self.mention.sentence)
            && topic.has_room_for(&name)
        {
            topic.push_detail(&name);
            return self.accept(topic, Support::Likely);
        }
        let is_diary_entry = self.is_row
            && self.document.is_in_dated_list(self.mention.sentence)
            && !self.is_among_classes(phrase);
        let is_date_first =
            self.document.sentences[self.mention.sentence].tokens.start == self.mention.list_start;
        let is_clear = is_known || (is_diary_entry && is_date_first && phrase.tokens.len() > 1);
        if is_clear && self.is_in_other_clause(phrase) {
            return self.accept(name, Support::Likely);
        }
        if is_clear {
            return self.accept(name, Support::Own);
        }
        // A name such as "Whitby" means little without the topic that it stands under.
        let topic = find_topic(self.document, self.mention.sentence).filter(|topic| {
            !topic.is_related(&name)
                && topic.has_room_for(&name)
                && !topic.tags.intersects(Tag::SCHOOL_CALENDAR)
        });
        match topic {
            Some(mut topic) => {
                topic.push_detail(&name);
                self.accept(topic, Support::Likely)
            }
            None => self.accept(name, Support::Likely),
        }
    }

    /// Returns the name of `phrase`, with what its clause implies: "no", "holiday", "(school closed)".
    fn render_phrase(&self, phrase: &Phrase) -> Name {
        let words = self.words;
        let mut name = phrase.to_name(&self.document.text, words);
        if self.is_row && is_term_boundary(&words[phrase.tokens.clone()]) {
            name.tags |= Tag::TERM_BOUNDARY;
        }
        if words.before(phrase.tokens.start, 1).is("no")
            && words[phrase.tokens.end - 1].is_any(&["dinner", "lunch", "meal"])
        {
            name.text.insert_str(0, "no ");
        }
        let is_long = self
            .mention
            .date
            .end
            .is_some_and(|end| (end - self.mention.date.start).num_days() >= 3);
        if is_long
            && words[phrase.tokens.clone()]
                .iter()
                .all(|token| token.has(Tag::SEASON | Tag::MONTH) || token.is_and())
        {
            name.push_name(&Name::from_label("holiday", Tag::EVENT | Tag::CLOSURE));
        }
        if self.is_row
            && words.collect_tags().contains(Tag::SHUT)
            && !name.tags.intersects(Tag::SHUT | Tag::CLOSURE)
        {
            name.push_name(&Name::from_label("(school closed)", Tag::SHUT));
        }
        name
    }

    /// Whether the row's one word stands where the rows beside it name a class, and so may be another class.
    fn is_among_classes(&self, phrase: &Phrase) -> bool {
        let index = self.mention.sentence;
        let is_class_row = |other: usize| {
            self.document.sentences.get(other).is_some_and(|row| {
                row.tags.contains(Tag::GROUP | Tag::DATE)
                    && self
                        .document
                        .get_words(other)
                        .iter()
                        .all(|token| !token.is_word() || token.is_and())
            })
        };
        phrase.tokens.len() <= 3
            && (is_class_row(index + 1) || (index > 0 && is_class_row(index - 1)))
    }

    /// Whether a new clause with nouns of its own starts between `phrase` and the date.
    fn is_in_other_clause(&self, phrase: &Phrase) -> bool {
        let Some(date) = self
            .mention
            .list_start
            .checked_sub(self.mention.clause.start)
            .filter(|_| !self.is_row)
        else {
            return false;
        };
        let between = if date >= phrase.tokens.end {
            phrase.tokens.end..date
        } else {
            date..phrase.tokens.start
        };
        let Some(between) = self.words.get(between) else {
            return false;
        };
        let has_link = between
            .iter()
            .any(|token| token.has(Tag::CONJUNCTION) || token.is_symbol(';'));
        let is_other_noun = |noun: Range<usize>| {
            between[noun]
                .iter()
                .any(|token| is_distinctive(token) && !token.has(Tag::VENUE | Tag::KIT))
        };
        has_link && find_noun_phrases(between).any(is_other_noun) && !self.is_topic(phrase)
    }

    /// Whether the heading or the subject repeats a word of `phrase`.
    fn is_topic(&self, phrase: &Phrase) -> bool {
        let topic = find_topic(self.document, self.mention.sentence);
        topic.is_some_and(|topic| {
            topic.count_shared_words(&self.document.text, &self.words[phrase.tokens.clone()]) > 0
        })
    }

    /// Whether the date only heads a list: "The week ahead: 19-23 October".
    fn is_list_title(&self) -> bool {
        let mention = self.mention;
        let is_heading = self.is_row
            && mention.has(Tag::LIST_HEADING | Tag::PUBLICATION)
            && !mention.has(Tag::DATE_FIELD | Tag::MOVE | Tag::RESERVE)
            && !self.words[0].is("reminder");
        is_heading || self.document.sentences[mention.sentence].role == Role::Subject
    }
}
