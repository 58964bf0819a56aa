//! Names the events that have set titles: term dates, closures and the opening of bookings.

use super::Namer;
use crate::title::Name;
use crate::title::context::find_topic;
use crate::title::phrase::Phrase;
use crate::title::school_calendar::{name_end_of_closure, name_school_calendar_event, name_term};
use crate::token::TokenSlice;
use crate::vocabulary::Tag;

/// From this score a phrase is plainly what the date is for, whatever else the clause says.
const DOMINANT_SCORE: i32 = 8;

impl Namer<'_> {
    /// Returns the set title of the clause, if it has one. `phrase` is its best phrase.
    pub(super) fn name_by_rule(&self, phrase: Option<&Phrase>) -> Option<Name> {
        let (document, words) = (self.document, self.words);
        let is_lone_verb = |phrase: &Phrase| match &words[phrase.tokens.clone()] {
            [verb] => verb.has(Tag::RETURN | Tag::BREAK_UP | Tag::CLOSE),
            _ => false,
        };
        let is_return_date = || {
            self.mention
                .get_lead(document)
                .iter()
                .rev()
                .take(2)
                .any(|token| token.has(Tag::RETURN))
        };
        let is_term_subject = || {
            words.windows(2).any(|pair| {
                pair[0].is("term") && pair[1].has(Tag::START | Tag::END) && pair[1].is_plural
            })
        };
        let is_dominant = phrase.is_some_and(|phrase| phrase.score >= DOMINANT_SCORE)
            && !is_return_date()
            && !is_term_subject()
            && !words
                .collect_tags()
                .intersects(Tag::SHUT | Tag::CLOSE | Tag::BREAK_UP | Tag::EARLY_FINISH);
        let is_named_row = self.is_row && !phrase.is_none_or(is_lone_verb);
        let follows_activity = || {
            self.earlier.last().is_some_and(|event| {
                document.share_paragraph(event.sentence, self.mention.sentence)
                    && !event.name.tags.intersects(Tag::SCHOOL_CALENDAR)
            })
        };
        name_term(document, self.mention, words)
            .map(|term| self.add_activity(term))
            .or_else(|| self.name_reopening())
            .or_else(|| {
                if is_named_row || is_dominant {
                    return None;
                }
                name_school_calendar_event(
                    &document.text,
                    words,
                    document.get_words(self.mention.sentence),
                    self.mention.date.start,
                )
                .filter(|name| {
                    let is_implied = name.text.starts_with("Start")
                        || name.text.starts_with("School finishes (");
                    !(is_implied && (follows_activity() || self.find_section_event().is_some()))
                        && !self.is_activity_restart(name)
                })
            })
            .or_else(|| self.name_booking_opening(is_dominant))
            .or_else(|| self.name_host_meeting())
    }

    /// Whether the opening `name` is that of the topic and not of school: "Lessons restart" under "Swimming".
    fn is_activity_restart(&self, name: &Name) -> bool {
        (name.text.starts_with("Start") || name.text.starts_with("Back to school ("))
            && !self.document.sentences[self.mention.sentence].has(Tag::TERM | Tag::SCHOOL_CALENDAR)
            && self.find_activity_topic().is_some()
    }

    /// Returns the topic above the date, where it is an activity and no part of the school calendar.
    fn find_activity_topic(&self) -> Option<Name> {
        find_topic(self.document, self.mention.sentence).filter(|topic| {
            topic.tags.intersects(Tag::ANY_EVENT)
                && !topic
                    .tags
                    .intersects(Tag::SCHOOL_CALENDAR | Tag::PERIOD | Tag::TERM)
        })
    }

    /// Puts the activity before a `term` whose dates are that activity's: "Clubs: Autumn Term".
    fn add_activity(&self, term: Name) -> Name {
        match self.find_activity_topic() {
            Some(topic) if self.earlier.is_empty() => term.prefix_topic(topic),
            _ => term,
        }
    }

    /// Names a single day that ends the closure or holiday just before it.
    fn name_reopening(&self) -> Option<Name> {
        let (document, mention) = (self.document, self.mention);
        if mention.date.end.is_some() {
            return None;
        }
        let follows_holiday = document
            .list_preceding(mention.sentence, 1)
            .chain([mention.sentence])
            .any(|index| document.sentences[index].has(Tag::CLOSURE));
        name_end_of_closure(mention.get_lead(document), follows_holiday)
    }
}
