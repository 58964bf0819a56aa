//! Names an event: from its own clause, or else from the heading, the subject or a nearby sentence.

use super::Name;
use super::context::{Candidate, find_topic, list_candidates, read_candidate};
use super::phrase::{
    CLEAR_SCORE, Phrase, find_event_phrase, find_named_place, find_noun_phrases, is_distinctive,
    list_event_phrases,
};
use super::row::{find_row_phrase, is_term_boundary};
use super::school_calendar::{name_school_calendar_event, name_term};
use crate::calendar::Basis;
use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::mention::Mention;
use crate::segment::Role;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;
use crate::{LetterKind, is_closure};

/// From this score a phrase says what happens, though it is no known kind of event.
const DESCRIPTIVE_SCORE: i32 = 3;
/// Below this score a name from the context is a guess.
const CONTEXT_SCORE: i32 = 4;
/// From this score a phrase is plainly what the date is for, whatever else the clause says.
const DOMINANT_SCORE: i32 = 8;
/// A topic and a detail are joined into one title up to this many bytes.
const MAX_JOINED_LENGTH: usize = 56;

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
    let mut found = namer.find_name()?;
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
            Some(phrase) if phrase.score >= CLEAR_SCORE => {
                Some(self.expand(self.name_from_phrase(&phrase)))
            }
            None if self.is_list_title() => None,
            phrase => self
                .name_from_neighbours(phrase.as_ref())
                .or_else(|| self.name_from_context(phrase)),
        }
    }

    /// Returns the best cell of the row. Outside a list, one with no known event in it is only a remark.
    fn choose_cell(&self) -> Option<Phrase> {
        let cell = find_row_phrase(self.words)?;
        let is_listed = self.document.kind == LetterKind::Text
            || self.document.is_in_dated_list(self.mention.sentence);
        let is_remark = cell.score == CLEAR_SCORE
            && !is_listed
            && !self.words[cell.tokens.start].is_capitalised();
        Some(if is_remark {
            Phrase { score: 1, ..cell }
        } else {
            cell
        })
    }

    /// Returns the best phrase of the clause. Of several good ones, one that the topic repeats wins.
    fn choose_phrase(&self) -> Option<Phrase> {
        let best = find_event_phrase(self.words)?;
        let is_rival = |phrase: &Phrase| {
            phrase.tokens != best.tokens
                && phrase.score >= CLEAR_SCORE
                && phrase.score + 2 >= best.score
        };
        let mut rivals = list_event_phrases(self.words).filter(is_rival).peekable();
        let Some(topic) = rivals
            .peek()
            .and_then(|_| find_topic(self.document, self.mention.sentence))
        else {
            return Some(best);
        };
        let is_topical = |phrase: &Phrase| {
            topic.count_shared_words(&self.document.text, &self.words[phrase.tokens.clone()]) > 0
        };
        let is_gathering = self.words[best.tokens.clone()]
            .collect_tags()
            .contains(Tag::SITTING);
        if is_topical(&best) || is_gathering {
            Some(best)
        } else {
            rivals.find(is_topical).or(Some(best.clone()))
        }
    }

    /// Names the events that have set titles: term dates, closures and the opening of bookings.
    fn name_by_rule(&self, phrase: Option<&Phrase>) -> Option<Name> {
        let (document, words) = (self.document, self.words);
        let is_lone_verb = |phrase: &Phrase| matches!(&words[phrase.tokens.clone()], [verb] if verb.has(Tag::RETURN | Tag::SHUT | Tag::BREAK_UP));
        let is_dominant = phrase.is_some_and(|phrase| phrase.score >= DOMINANT_SCORE)
            && !words
                .collect_tags()
                .intersects(Tag::SHUT | Tag::CLOSE | Tag::BREAK_UP | Tag::EARLY_FINISH);
        let is_named_row = self.is_row && !phrase.is_none_or(is_lone_verb);
        let follows_activity = self.earlier.last().is_some_and(|event| {
            document.share_paragraph(event.sentence, self.mention.sentence)
                && !event.name.tags.intersects(Tag::SCHOOL_CALENDAR)
        });
        let opens_booking = words
            .iter()
            .any(|token| token.has(Tag::PLATFORM) || token.is_any(&["booking", "ticket"]))
            && !is_dominant
            && (0..words.len()).any(|index| {
                words[index].is_any(&["open", "go live", "goes live", "on sale"])
                    && !words.before(index, 1).is_any(&["now", "is now", "are now"])
            });
        let opens_booking = opens_booking
            || (self
                .mention
                .get_lead(document)
                .windows(2)
                .any(|pair| pair[0].is("from") || pair[1].is("from"))
                && words
                    .iter()
                    .any(|token| token.is_any(&["booked", "book"]) && token.has(Tag::ACTION))
                && words
                    .collect_tags()
                    .intersects(Tag::BOOKING | Tag::PLATFORM));
        name_term(document, self.mention, words)
            .or_else(|| {
                name_school_calendar_event(
                    &document.text,
                    words,
                    document.get_words(self.mention.sentence),
                )
                .filter(|name| {
                    !is_named_row
                        && !is_dominant
                        && !(follows_activity && name.text.starts_with("Start"))
                })
            })
            .or_else(|| opens_booking.then(|| self.name_booking_opening()))
    }

    fn name_booking_opening(&self) -> Name {
        let is_sale = self.words.iter().any(|token| token.is("ticket"));
        Name::from_label(
            if is_sale {
                "Tickets go on sale"
            } else {
                "Booking opens"
            },
            Tag::BOOKING,
        )
    }

    fn name_from_phrase(&self, phrase: &Phrase) -> EventName {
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
        let is_listed = self.is_row
            && (self.document.kind == LetterKind::Text
                || self.document.is_in_dated_list(self.mention.sentence));
        let is_proper_name = !self.is_row && words[phrase.tokens.start].is_capitalised();
        let is_unknown_noun = !(is_listed
            || is_proper_name
            || name.tags.intersects(Tag::ANY_EVENT | Tag::SCHOOL_CALENDAR));
        self.accept(
            name,
            if is_unknown_noun {
                Support::Likely
            } else {
                Support::Own
            },
        )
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

    /// Replaces "the trip" with the fuller name that the context has for it.
    fn expand(&self, own: EventName) -> EventName {
        let document = self.document;
        if own.name.word_count() > 1
            || own.name.tags.intersects(Tag::SCHOOL_CALENDAR)
            || (self.is_row && own.support == Support::Own)
        {
            return own;
        }
        let is_undated = |candidate: &Candidate| {
            document.sentences[candidate.source].role == Role::Subject
                || !document.sentences[candidate.source].has(Tag::DATE)
        };
        let candidates = list_candidates(document, self.mention)
            .filter(|candidate| candidate.phrase.score >= CLEAR_SCORE && is_undated(candidate));
        let mut names = candidates.map(|candidate| (candidate.to_name(document), candidate.source));
        if let Some((name, source)) = names.find(|(name, _)| {
            name.word_count() > 1
                && name.includes(&own.name)
                && !name.tags.contains(Tag::CONJUNCTION)
        }) {
            let source = if document.sentences[source].has(Tag::GROUP) {
                source
            } else {
                own.source
            };
            return EventName {
                name,
                source,
                ..own
            };
        }
        if let Some(place) = find_named_place(self.words)
            .filter(|_| own.support == Support::Own && own.name.tags.contains(Tag::TRIP))
        {
            let mut name = own.name;
            name.push_text("to");
            name.push_tokens(&document.text, place);
            return EventName { name, ..own };
        }
        if let Some(mut name) = self
            .find_host()
            .filter(|_| own.name.tags.intersects(Tag::ANY_EVENT))
        {
            name.push_name(&own.name);
            return EventName { name, ..own };
        }
        // "The visit" under the heading "An Inspector Calls".
        let is_vague = own.name.tags.intersects(Tag::TRIP | Tag::SITTING)
            && self
                .earlier
                .iter()
                .all(|event| event.name.text != own.name.text);
        match find_topic(document, self.mention.sentence).filter(|topic| {
            is_vague
                && !topic.includes(&own.name)
                && topic.text.len() < MAX_JOINED_LENGTH - own.name.text.len()
                && !topic
                    .tags
                    .intersects(Tag::CONJUNCTION | Tag::SCHOOL_CALENDAR)
                && (self.earlier.is_empty() || !topic.tags.intersects(Tag::ANY_EVENT))
        }) {
            Some(mut name) => {
                name.push_name(&own.name);
                EventName { name, ..own }
            }
            None => own,
        }
    }

    /// Returns the "PTFA" or "Governors" of the heading above, whose meeting or sale the event is.
    fn find_host(&self) -> Option<Name> {
        let words = self
            .document
            .get_words(self.document.sentences[self.mention.sentence].heading?);
        let host = words.iter().position(|token| {
            token.is_any(&["pta", "ptfa", "psa", "governor", "friend", "school council"])
        })?;
        Some(Name::from_tokens(&self.document.text, &words[host..=host]))
    }

    /// Names a clause that continues the previous event, or whose point comes in the next sentence.
    fn name_from_neighbours(&self, own: Option<&Phrase>) -> Option<EventName> {
        let (document, index) = (self.document, self.mention.sentence);
        let own_score = own.map_or(0, |phrase| phrase.score);
        let previous = self.earlier.last();
        let follows_break = previous.is_some_and(|previous| {
            previous.name.tags.intersects(Tag::SCHOOL_CALENDAR) && index - previous.sentence <= 2
        });
        if follows_break
            && self.words.iter().any(|token| {
                token.is_any(&[
                    "see you",
                    "see",
                    "seeing",
                    "welcome",
                    "welcoming",
                    "join us",
                    "start",
                ])
            })
        {
            return Some(self.accept(
                Name::from_label("Back to school", Tag::TERM_BOUNDARY),
                Support::Context,
            ));
        }
        let is_welcome = self.words.windows(3).any(|run| {
            run[0].is_any(&["welcome", "welcoming"])
                && run[1..]
                    .iter()
                    .any(|token| token.has(Tag::PERSON | Tag::GROUP))
        }) && !self.mention.has(Tag::RETURN | Tag::ANY_EVENT)
            && self
                .words
                .iter()
                .any(|token| token.is_any(&["look forward", "looking forward"]));
        if is_welcome
            && find_topic(document, index)
                .is_none_or(|topic| !topic.tags.intersects(Tag::ANY_EVENT))
        {
            return Some(self.accept(
                Name::from_label("First day at school", Tag::EVENT),
                Support::Likely,
            ));
        }
        if let Some(previous) = previous.filter(|previous| {
            (previous.sentence == index && own_score < 2)
                || (index - previous.sentence <= 4
                    && document.sentences[previous.sentence].heading
                        == document.sentences[index].heading
                    && self.mention.has(Tag::RESERVE | Tag::MOVE))
        }) {
            let is_bare = !self
                .words
                .iter()
                .any(|token| token.has(Tag::VERB | Tag::AUXILIARY))
                || self
                    .mention
                    .has(Tag::MOVE | Tag::SCHEDULE | Tag::FORMER | Tag::CANCEL);
            let support = if is_bare && !self.has_other_content(&previous.name) {
                Support::Context
            } else {
                Support::Likely
            };
            return Some(self.accept(previous.name.clone(), previous.support.min(support)));
        }
        let is_consequence = |next: &usize| {
            document.sentences[*next].role == Role::Prose
                && !document.has_future_date(*next)
                && own_score < CONTEXT_SCORE
        };
        let mut names = document
            .list_following(index, 2)
            .take_while(is_consequence)
            .filter_map(|next| {
                name_school_calendar_event(
                    &document.text,
                    document.get_words(next),
                    document.get_words(next),
                )
            });
        names
            .find(|name| name.tags.contains(Tag::SHUT))
            .map(|name| self.accept(name, Support::Context))
    }

    /// Whether the clause speaks of something that `name` does not explain, other than a place or kit.
    fn has_other_content(&self, name: &Name) -> bool {
        find_noun_phrases(self.words)
            .map(|phrase| &self.words[phrase])
            .any(|phrase| {
                let is_detail = phrase.collect_tags().intersects(
                    Tag::VENUE
                        | Tag::ROOM
                        | Tag::KIT
                        | Tag::WEAK_EVENT
                        | Tag::HONORIFIC
                        | Tag::PLATFORM
                        | Tag::MOVE
                        | Tag::RESERVE,
                );
                !is_detail
                    && phrase.iter().any(is_distinctive)
                    && name.count_shared_words(&self.document.text, phrase) == 0
            })
    }

    /// Whether an event on another day already has `name`.
    fn is_taken(&self, name: &Name) -> bool {
        self.earlier.iter().rev().take(4).any(|event| {
            event.name.includes(name)
                && event
                    .date
                    .is_some_and(|date| date.start != self.mention.date.start)
                && !event.is_cancelled()
        })
    }

    fn name_from_context(&self, own: Option<Phrase>) -> Option<EventName> {
        let (document, mention) = (self.document, self.mention);
        let own_score = own.as_ref().map_or(0, |phrase| phrase.score);
        let is_description = own.as_ref().is_some_and(|phrase| {
            phrase.score >= CONTEXT_SCORE
                || (phrase.score == DESCRIPTIVE_SCORE
                    && (phrase.tokens.len() > 1
                        || self.words[phrase.tokens.start].is_capitalised()))
        });
        let own = own.map(|phrase| phrase.to_name(&document.text, self.words));
        let is_scheduled = mention.has(Tag::TIME | Tag::SCHEDULE);
        let Some((mut name, best)) = self.choose_candidate() else {
            let is_event_noun = own
                .as_ref()
                .is_some_and(|own| own.tags.intersects(Tag::ANY_EVENT))
                && (own_score >= CONTEXT_SCORE || mention.has(Tag::TIME));
            let support = if is_event_noun {
                Support::Context
            } else if own_score >= CONTEXT_SCORE
                || own_score >= DESCRIPTIVE_SCORE && (is_scheduled || mention.has(Tag::GROUP))
            {
                Support::Likely
            } else {
                Support::Guess
            };
            return Some(self.expand(self.accept(own?, support)));
        };
        // A poster's title runs over several lines.
        if let Some(line) = document.sentences[mention.sentence]
            .heading
            .filter(|&line| {
                line == best.source + 1 && document.sentences[best.source].role == Role::Heading
            })
            .and_then(|line| read_candidate(document, line, 0))
            .filter(|line| line.phrase.score >= CLEAR_SCORE && line.phrase.tokens.len() <= 4)
        {
            name.push_name(&line.to_name(document));
        }
        let is_taken = self.is_taken(&name);
        let is_stated = self.is_row
            || is_scheduled
            || mention.has(Tag::GROUP | Tag::MOVE | Tag::CANCEL | Tag::RESERVE);
        let is_sure = best.phrase.score >= CONTEXT_SCORE && (!is_taken || is_stated);
        let is_anaphoric = !self.has_other_content(&name);
        match own.filter(|own| {
            !name.is_related(own) && !name.includes(own) && !own.tags.intersects(Tag::ADDRESS)
        }) {
            // "Performance" under the heading "Nativity" is a "Nativity performance".
            Some(own) if own.tags.contains(Tag::WEAK_EVENT) && own.word_count() == 1 => {
                name.push_name(&own)
            }
            Some(own)
                if is_description
                    && (is_taken
                        || !is_sure
                        || name.text.len() + own.text.len() > MAX_JOINED_LENGTH) =>
            {
                return Some(self.accept(
                    own,
                    if is_stated || own_score >= CONTEXT_SCORE {
                        Support::Likely
                    } else {
                        Support::Guess
                    },
                ));
            }
            Some(own) if is_description => {
                name.text.push(':');
                name.push_name(&own);
            }
            _ => {}
        }
        let is_known_kind = name.tags.intersects(Tag::ANY_EVENT)
            || (document.sentences[best.source].role != Role::Prose
                && is_anaphoric
                && (self.is_row || mention.has(Tag::SCHEDULE))
                && mention.date.basis == Basis::Calendar);
        let source = &document.sentences[best.source];
        let is_remote = source.role == Role::Prose
            && !document.share_paragraph(best.source, mention.sentence)
            && !self.is_row
            && source.has(Tag::DATE)
            && !is_taken;
        let support = match (
            is_sure,
            is_known_kind
                && !is_remote
                && (is_anaphoric || (!is_taken && self.earlier.is_empty() && is_scheduled)),
        ) {
            (true, true) => Support::Context,
            (true, false) => Support::Likely,
            (false, _) => Support::Guess,
        };
        Some(self.expand(EventName {
            name,
            support,
            source: best.source,
        }))
    }

    /// Returns the best name that the context offers. One that an earlier event has counts for less.
    fn choose_candidate(&self) -> Option<(Name, Candidate<'_>)> {
        let candidates = list_candidates(self.document, self.mention)
            .filter(|candidate| candidate.phrase.score >= DESCRIPTIVE_SCORE);
        let named = candidates.map(|candidate| (candidate.to_name(self.document), candidate));
        let rank = |(name, candidate): &(Name, Candidate)| {
            let is_title = matches!(
                self.document.sentences[candidate.source].role,
                Role::Heading | Role::Subject
            ) && candidate.phrase.score > CLEAR_SCORE
                && !self
                    .earlier
                    .iter()
                    .rev()
                    .take(4)
                    .any(|event| event.name.is_related(name));
            let is_gathering = name.tags.contains(Tag::SITTING)
                && !is_title
                && self
                    .document
                    .share_paragraph(candidate.source, self.mention.sentence);
            // The first date under a title is the title's own, unless a meeting about it comes first.
            candidate.phrase.score
                + if self.is_taken(name) {
                    -2 * i32::from(!self.is_row)
                } else {
                    3 * i32::from(is_title || is_gathering)
                }
        };
        named.reduce(|best, next| {
            if rank(&next) > rank(&best) {
                next
            } else {
                best
            }
        })
    }
}
