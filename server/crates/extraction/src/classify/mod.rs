//! Decides what the date of a mention is: an event's, a deadline, the end of something, or no item.

mod deadline;
mod incidental;
mod subject;

use crate::LetterKind;
use crate::calendar::Basis;
use crate::change::is_explicit_cancellation;
use crate::document::Document;
use crate::entity::is_now_cue;
use crate::mention::Mention;
use crate::segment::Role;
use crate::title::find_term_name;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;
use deadline::is_deadline;
use incidental::is_incidental;

pub use subject::{find_period_verb, is_about_school};

const MIN_ROUTINE_WEEKDAY_COUNT: usize = 5;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Reading {
    Event,
    Deadline,
    /// The last day of the event before it, if there is one: "until 12 May", "returning on Friday".
    End,
    None,
}

/// Reads each mention that is not past. The old date of a move is kept even so.
pub fn classify_mentions(document: &Document, mentions: Vec<Mention>) -> Vec<(Mention, Reading)> {
    let mut classified: Vec<(Mention, Reading)> = Vec::with_capacity(mentions.len());
    for mention in mentions {
        let follows_deadline = classified.last().is_some_and(|(previous, reading)| {
            previous.sentence == mention.sentence && *reading == Reading::Deadline
        });
        let continues_event = || {
            classified
                .last()
                .is_some_and(|previous| ends_previous(document, previous, &mention))
        };
        let reading = match classify_mention(document, &mention) {
            _ if follows_deadline && mention.is_bare(document) => Reading::Deadline,
            Reading::Event | Reading::None if continues_event() => Reading::End,
            reading => reading,
        };
        classified.push((mention, reading));
    }
    if describes_weekly_routine(document, &classified) {
        classified.retain(|(mention, _)| mention.date.basis != Basis::Weekday);
    }
    classified.retain(|(mention, _)| {
        mention.date.get_last_day() >= document.today
            || document.sentences[mention.sentence].has(Tag::MOVE | Tag::FORMER)
    });
    classified
}

fn classify_mention(document: &Document, mention: &Mention) -> Reading {
    let preposition = find_preposition(mention.get_lead(document));
    if is_incidental(document, mention, preposition) && !is_last_acceptance(mention, preposition) {
        Reading::None
    } else if is_last_acceptance(mention, preposition)
        || (is_deadline(document, mention, preposition) && !is_expected_event(document, mention))
    {
        let is_weekly = matches!(mention.date.basis, Basis::Weekly { .. });
        if is_weekly
            || is_casual_reference(mention)
            || is_task_of_school(document, mention, preposition)
        {
            Reading::None
        } else {
            Reading::Deadline
        }
    } else if is_end(document, mention, preposition) {
        Reading::End
    } else if document.sentences[mention.sentence].role == Role::Prose
        && mention.has(Tag::NOTICE)
        && is_notice(document, mention)
    {
        Reading::None
    } else {
        Reading::Event
    }
}

/// Whether `mention` is the "and finish on 16 May" or "and come home on 16 May" of the event before it.
fn ends_previous(
    document: &Document,
    (previous, reading): &(Mention, Reading),
    mention: &Mention,
) -> bool {
    if *reading != Reading::Event || previous.sentence != mention.sentence {
        return false;
    }
    let is_stay = previous.has(Tag::TRIP | Tag::DEPARTURE | Tag::TRAVEL);
    let is_about_people = previous.has(Tag::PERSON | Tag::GROUP | Tag::PRONOUN | Tag::SCHOOL_TYPE);
    let is_course = previous.has(Tag::START) && (previous.has(Tag::ANY_EVENT) || !is_about_people);
    let is_school_calendar =
        (previous.tags | mention.tags).intersects(Tag::SCHOOL_CALENDAR | Tag::TERM);
    let mut words = mention
        .get_lead(document)
        .iter()
        .filter(|token| token.is_word() && !token.has(Tag::FUNCTION_WORD));
    let is_end_verb =
        |token: &Token| token.has(Tag::END) || token.is_any(&["come home", "coming home"]);
    (is_stay || is_course) && !is_school_calendar && words.next().is_some_and(is_end_verb)
}

/// "Forms cannot be accepted after 8 May".
fn is_last_acceptance(mention: &Mention, preposition: &Token) -> bool {
    preposition.is("after")
        && mention.has(Tag::NEGATION)
        && mention.has(Tag::OBJECT | Tag::PAYMENT)
        && !mention.has(Tag::SETTLED)
}

/// "The nurses are due on 3 May" has a word of deadlines, and asks for nothing.
fn is_expected_event(document: &Document, mention: &Mention) -> bool {
    let lead = mention.get_lead(document);
    let is_expected = lead.iter().any(|token| token.is("due"))
        && lead.collect_tags().intersects(Tag::EVENT | Tag::PERSON)
        && document.sentences[mention.sentence].role == Role::Prose;
    let is_called_off = mention.tags.contains(Tag::CALLED_OFF | Tag::EVENT)
        && is_explicit_cancellation(&document.tokens[mention.clause.clone()]);
    (is_expected || is_called_off)
        && !mention.has(Tag::BY | Tag::PAYMENT | Tag::AMOUNT | Tag::OBJECT)
}

/// Whether a day such as "the day before" or "on the Friday" comes with no firm request.
fn is_casual_reference(mention: &Mention) -> bool {
    let is_required =
        mention.has(Tag::BY | Tag::REQUEST | Tag::DUE | Tag::CLOSE | Tag::PAYMENT | Tag::AMOUNT);
    let has_object = mention
        .has(Tag::OBJECT | Tag::PAYMENT | Tag::AMOUNT | Tag::PLATFORM | Tag::CLOSE)
        || (mention.has(Tag::REQUEST) && mention.has(Tag::ACTION | Tag::BY));
    mention.date.basis == Basis::Anchored && !(is_required && has_object)
}

/// Whether it is the school that must act by the date: "We'll write by Friday."
fn is_task_of_school(document: &Document, mention: &Mention, preposition: &Token) -> bool {
    let is_own_future = |token: &Token| token.is_any(&["we'll", "i'll"]);
    let lead = get_last_clause(mention.get_lead(document));
    let is_promise = lead.iter().any(is_own_future) && !mention.has(Tag::PREPARE);
    let is_own_duty = lead
        .windows(2)
        .any(|pair| pair[0].is("we") && pair[1].is("have to"))
        && !preposition.has(Tag::BY);
    let is_own_notice = || {
        lead.collect_tags().contains(Tag::NOTICE)
            && !lead.iter().any(|token| token.is("should"))
            && !mention.has(Tag::REQUEST | Tag::PAYMENT | Tag::FORM | Tag::BOOKING)
    };
    is_promise || is_own_duty || is_own_notice()
}

/// Returns the end of `lead` from its last "so" or "but", or from the comma that closes a condition.
fn get_last_clause(lead: &[Token]) -> &[Token] {
    let is_conditional = lead.at(0).has(Tag::CONDITION);
    let is_boundary =
        |token: &Token| token.is_any(&["so", "but"]) || (is_conditional && token.is_symbol(','));
    &lead[lead.iter().rposition(is_boundary).unwrap_or(0)..]
}

/// Returns the word that governs a date after `lead`: the "by" of "by 9am on the morning of".
fn find_preposition(lead: &[Token]) -> &Token {
    let is_filler = |token: &Token| {
        token.has(Tag::TIME | Tag::DAY_PART | Tag::ADVERB | Tag::DATE)
            || token.is_any(&["on", "the", "of", "this", "at", "end"])
            || token.is_any_symbol(&[',', ':', '(', '-'])
    };
    let filler_count = lead
        .iter()
        .rev()
        .take_while(|token| is_filler(token))
        .count();
    lead.before(lead.len(), filler_count + 1)
}

/// Whether the date of `mention`, which follows `preposition`, is the last day of an earlier event.
fn is_end(document: &Document, mention: &Mention, preposition: &Token) -> bool {
    let words = &document.tokens[mention.clause.clone()];
    let sentence = &document.sentences[mention.sentence];
    if (sentence.has(Tag::MOVE) && !ends_new_range(document, mention))
        || mention.has(Tag::TERM_BOUNDARY)
        || (mention.has(Tag::START | Tag::END) && find_period_verb(words).is_some())
        || (sentence.has(Tag::TERM) && mention.has(Tag::END) && !preposition.has(Tag::RANGE))
        || mention.date.end.is_some()
    {
        return false;
    }
    let is_last_session = words.windows(2).any(|pair| {
        pair[0].is_any(&["last", "final"])
            && pair[1].is_any(&["one", "session", "lesson", "week", "class", "paper", "exam"])
    });
    let is_under_term = || {
        sentence
            .heading
            .is_some_and(|heading| find_term_name(document.get_words(heading)).is_some())
    };
    let is_name = |token: &Token| {
        token.is_word() && !token.has(Tag::FUNCTION_WORD | Tag::END | Tag::RETURN | Tag::FIELD)
    };
    let is_named_row =
        || sentence.role == Role::Row && (is_under_term() || words.iter().any(is_name));
    let is_ending =
        mention.has(Tag::END) && !mention.has(Tag::EVENT | Tag::SHUT) && !is_about_school(words);
    // The "to" of "come to us on 3 May" starts no range.
    let lead = mention.get_lead(document);
    let is_range_end = preposition.has(Tag::RANGE)
        && !(preposition.is("to")
            && lead.last().is_some_and(|token| token.is("on"))
            && !lead.before(lead.len(), 2).has(Tag::TIME));
    // "The nurses are not coming until 3 May" gives their first day.
    let is_first_day =
        preposition.is_any(&["until", "till"]) && lead.iter().any(|token| token.is("not"));
    // "On 3 May, leaving at 8am and back at 4pm" is a day trip.
    let is_day_trip = mention.tags.contains(Tag::DEPARTURE | Tag::TIME)
        && !lead.collect_tags().intersects(Tag::RETURN | Tag::END);
    (is_range_end && !is_first_day)
        || is_last_session
        || is_homecoming(lead, preposition)
        || ((mention.has(Tag::RETURN) || is_ending) && !is_day_trip && !is_named_row())
}

/// Whether the date of `mention` is the second of "will now run from 3 May to 5 May", which moves nothing between them.
fn ends_new_range(document: &Document, mention: &Mention) -> bool {
    let start = document.sentences[mention.sentence].tokens.start;
    // `date_token` is before `start` where the mention inherits the date of an earlier sentence.
    let before_date = document.tokens.get(start..mention.date_token);
    let Some([lead @ .., opener, first_day, separator]) = before_date else {
        return false;
    };
    opener.is("from")
        && first_day.has(Tag::DATE)
        && separator.has(Tag::RANGE)
        && lead
            .iter()
            .rfind(|token| token.has(Tag::MOVE))
            .is_some_and(is_now_cue)
}

/// Whether `lead` says that people come home, and not letters. `verb` is the word that governs the date.
fn is_homecoming(lead: &[Token], verb: &Token) -> bool {
    verb.term.tags.contains(Tag::HOMECOMING | Tag::NOTICE)
        && lead
            .iter()
            .find(|token| !token.has(Tag::DETERMINER | Tag::CONJUNCTION))
            .is_some_and(|subject| subject.is("we") || subject.has(Tag::PERSON))
}

/// Whether the date is when the school will write or decide, and not that of what it announces.
fn is_notice(document: &Document, mention: &Mention) -> bool {
    let Some(cue) = mention.clause.clone().find(|&index| {
        document.tokens[index].has(Tag::NOTICE)
            && !document
                .tokens
                .before(index, 1)
                .is_any(&["has", "have", "to", "as"])
    }) else {
        return false;
    };
    let start = cue.min(mention.date_token) + 1;
    let end = cue.max(mention.date_token).min(mention.clause.end);
    let between = &document.tokens[start..end.max(start)];
    let is_other_clause = |token: &Token| {
        token.is_symbol(';') || token.has(Tag::EVENT | Tag::CONJUNCTION) || token.is("that")
    };
    let follows_stated_event = || {
        let lead = mention.get_lead(document);
        cue > mention.date_token && lead.collect_tags().intersects(Tag::ANY_EVENT)
    };
    let introduces_news = between.iter().any(|token| {
        is_other_clause(token) || (cue < mention.date_token && token.has(Tag::CLAUSE_WORD))
    }) || follows_stated_event();
    let heading = document.sentences[mention.sentence]
        .heading
        .map_or(&[][..], |heading| document.get_words(heading));
    let is_school_report = document.tokens[mention.clause.clone()]
        .iter()
        .chain(heading)
        .any(|token| token.is("report") && token.is_plural || token.is("results"));
    let is_occasion = mention.has(Tag::SHUT | Tag::SCHEDULE | Tag::CLOSURE)
        || (mention.has(Tag::TIME) && mention.has(Tag::PERSON | Tag::GROUP | Tag::EVERYONE));
    !introduces_news && !is_school_report && !is_occasion
}

/// Whether the letter's bare weekdays set out an ordinary week: it says "Wednesdays" too, and has many.
fn describes_weekly_routine(document: &Document, mentions: &[(Mention, Reading)]) -> bool {
    let count = |is_counted: fn(Basis) -> bool| {
        mentions
            .iter()
            .filter(|(mention, _)| is_counted(mention.date.basis))
            .count()
    };
    let weekday_count = count(|basis| basis == Basis::Weekday);
    document.kind != LetterKind::Text
        && weekday_count >= MIN_ROUTINE_WEEKDAY_COUNT
        && count(|basis| matches!(basis, Basis::Weekly { .. })) > 0
        && count(|basis| basis == Basis::Calendar) < weekday_count / 2
}
