//! Names an event whose own clause does not, from the event before it or the sentences after it.

use super::fallback::CONTEXT_SCORE;
use super::{EventName, Namer};
use crate::document::Document;
use crate::draft::{Draft, Support};
use crate::segment::Role;
use crate::title::Name;
use crate::title::context::find_topic;
use crate::title::phrase::Phrase;
use crate::title::school_calendar::name_school_calendar_event;
use crate::token::Token;
use crate::vocabulary::Tag;

/// How many sentences after a holiday its "see you on Monday" can stand.
const MAX_RETURN_DISTANCE: usize = 2;
/// How many sentences after an event its new date or reserve date can stand.
const MAX_NEW_DATE_DISTANCE: usize = 4;

/// How many lines of a diary can stand between two of its dates.
const MAX_ENTRY_LINE_COUNT: usize = 5;

/// Returns the line that names the lone date `sentence`, in a diary whose `previous` event is named below its date.
pub(super) fn find_name_below(
    document: &Document,
    sentence: usize,
    previous: &Draft,
) -> Option<usize> {
    let has_words = |index: usize| document.get_words(index).iter().any(Token::is_content_word);
    let find_line_below = |date: usize| {
        if document.sentences[date].role != Role::Row || has_words(date) {
            return None;
        }
        (date + 1..document.sentences.len())
            .take(2)
            .take_while(|&index| {
                let line = &document.sentences[index];
                matches!(line.role, Role::Row | Role::Heading) && !line.has(Tag::DATE)
            })
            .find(|&index| has_words(index))
    };
    let line = find_line_below(sentence)?;
    let previous_words = document.get_words(find_line_below(previous.sentence)?);
    let is_same_list = sentence - previous.sentence <= MAX_ENTRY_LINE_COUNT + 1;
    (is_same_list
        && previous
            .name
            .count_shared_words(&document.text, previous_words)
            > 0)
    .then_some(line)
}

impl Namer<'_> {
    /// Names a clause that continues the previous event, or whose consequence the next sentences state.
    /// `own` is the best phrase of the clause itself.
    pub(super) fn name_from_neighbours(&self, own: Option<&Phrase>) -> Option<EventName> {
        let own_score = own.map_or(0, |phrase| phrase.score);
        self.name_return_from_holiday()
            .or_else(|| self.name_first_day())
            .or_else(|| self.name_from_previous_event(own_score))
            .or_else(|| self.name_consequent_closure(own_score))
    }

    /// Names "see you on 5 January" after a holiday.
    fn name_return_from_holiday(&self) -> Option<EventName> {
        let previous = self.earlier.last()?;
        let is_greeting = |token: &Token| {
            token.is_any(&[
                "see you",
                "see",
                "seeing",
                "welcome",
                "welcoming",
                "join us",
                "start",
            ])
        };
        let is_return = previous.name.tags.intersects(Tag::SCHOOL_CALENDAR)
            && self.mention.sentence - previous.sentence <= MAX_RETURN_DISTANCE
            && self.words.iter().any(is_greeting);
        is_return.then(|| {
            let name = Name::from_label("Back to school", Tag::TERM_BOUNDARY);
            self.accept(name, Support::Context)
        })
    }

    /// Names "we look forward to welcoming your child", where the topic is no event.
    fn name_first_day(&self) -> Option<EventName> {
        let welcomes_pupils = |run: &[Token]| {
            run[0].is_any(&["welcome", "welcoming"])
                && run[1..]
                    .iter()
                    .any(|token| token.has(Tag::PERSON | Tag::GROUP))
        };
        let is_first_day = !self.mention.has(Tag::RETURN | Tag::ANY_EVENT)
            && self.words.windows(3).any(welcomes_pupils)
            && self
                .words
                .iter()
                .any(|token| token.is_any(&["look forward", "looking forward"]))
            && find_topic(self.document, self.mention.sentence)
                .is_none_or(|topic| !topic.tags.intersects(Tag::ANY_EVENT));
        is_first_day.then(|| {
            let name = Name::from_label("First day at school", Tag::EVENT);
            self.accept(name, Support::Likely)
        })
    }

    /// Reuses the name of the previous event for another date in its sentence, or for its new or reserve date.
    fn name_from_previous_event(&self, own_score: i32) -> Option<EventName> {
        let previous = self.earlier.last()?;
        let (sentences, index) = (&self.document.sentences, self.mention.sentence);
        let is_second_date = previous.sentence == index && own_score < 2;
        let is_new_date = self.mention.has(Tag::RESERVE | Tag::MOVE)
            && own_score < CONTEXT_SCORE
            && index - previous.sentence <= MAX_NEW_DATE_DISTANCE
            && sentences[previous.sentence].heading == sentences[index].heading;
        if !is_second_date && !is_new_date {
            return None;
        }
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
        Some(self.accept(previous.name.clone(), previous.support.min(support)))
    }

    /// Names a date after which an undated sentence says that the school is closed.
    fn name_consequent_closure(&self, own_score: i32) -> Option<EventName> {
        if own_score >= CONTEXT_SCORE {
            return None;
        }
        let document = self.document;
        document
            .list_following(self.mention.sentence, 2)
            .take_while(|&next| {
                document.sentences[next].role == Role::Prose && !document.has_future_date(next)
            })
            .map(|next| document.get_words(next))
            .filter_map(|words| {
                name_school_calendar_event(&document.text, words, words, self.mention.date.start)
            })
            .find(|name| name.tags.contains(Tag::SHUT))
            .map(|name| self.accept(name, Support::Likely))
    }
}
