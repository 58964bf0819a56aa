//! Titles for the days on which school starts, reopens or opens late.

use chrono::Timelike;

use crate::title::{Name, find_noun_phrases, is_distinctive};
use crate::token::{Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

/// School that opens from this hour until noon opens late.
const LATE_START_HOUR: u32 = 10;
/// Children who are back from this hour come from a trip, and not from a holiday.
const TRIP_RETURN_HOUR: u32 = 14;

/// Names "we will start late" and "school opens at 10am".
pub(super) fn name_late_start(words: &[Token]) -> Option<Name> {
    let is_late_time = |token: &Token| {
        token
            .as_time()
            .is_some_and(|time| (LATE_START_HOUR..12).contains(&time.start.hour()))
    };
    let is_late_start = |index: usize| {
        let token = &words[index];
        let is_school_at_late_time = || {
            words[..index]
                .iter()
                .any(|token| token.has(Tag::SCHOOL_TYPE) || token.kind == Kind::School)
                && words[index..].iter().take(3).any(is_late_time)
        };
        token.is("open late")
            || (token.is_any(&["open", "start"])
                && is_school_subject(&words[..index])
                && (words.at(index + 1).is("late") || is_school_at_late_time()))
    };
    (0..words.len())
        .any(is_late_start)
        .then(|| Name::from_label("School opens late (late start)", Tag::EARLY_FINISH))
}

/// Names the date after `lead` as the end of a closure: "we close for half term and reopen on".
/// `follows_holiday` is whether the text just before the date mentions a holiday.
pub fn name_end_of_closure(lead: &[Token], follows_holiday: bool) -> Option<Name> {
    let verb = lead
        .iter()
        .rposition(|token| token.has(Tag::RETURN) || token.is_any(&["see", "see you"]))?;
    let (before, rest) = (&lead[..verb], &lead[verb + 1..]);
    let follows_closing = before
        .collect_tags()
        .intersects(Tag::SHUT | Tag::CLOSE | Tag::BREAK_UP);
    let label = if lead[verb].has(Tag::RETURN) {
        let is_joined = before
            .last()
            .is_some_and(|token| token.is_and() || token.is_symbol(','));
        (follows_closing && is_joined).then_some(lead[verb].term.label)?
    } else {
        follows_holiday.then_some("Back to school")?
    };
    (!rest.collect_tags().contains(Tag::DATE) && is_followed_by_date(rest))
        .then(|| Name::from_label(label, Tag::TERM_BOUNDARY))
}

/// Names a clause that says that school starts or that the children return.
pub(super) fn name_opening(words: &[Token], sentence: &[Token]) -> Option<Name> {
    let tags = words.collect_tags();
    let has_index =
        |test: fn(&[Token], usize) -> bool| (0..words.len()).any(|index| test(words, index));
    let label = if has_index(is_reopening) && !tags.contains(Tag::EVENT) {
        "Back to school (school reopens)"
    } else if has_index(is_school_start) && !tags.contains(Tag::EVENT) {
        "School starts"
    } else if has_index(is_resuming) && !sentence.collect_tags().intersects(Tag::TRIP | Tag::KIT) {
        "Back to school (lessons resume)"
    } else if has_index(is_joining) && !tags.intersects(Tag::ANY_EVENT) {
        "Start of term (first day)"
    } else if has_index(is_first_day) && !tags.contains(Tag::EVENT) {
        "First day at school"
    } else if has_index(is_seeing_again) {
        "Back to school"
    } else {
        let verb = find_return_verb(words, sentence)?;
        let mut times = words.iter().filter_map(Token::as_time);
        if !verb.has(Tag::START) && times.any(|time| time.start.hour() >= TRIP_RETURN_HOUR) {
            return Some(Name::from_label(
                "return time (back at school)",
                Tag::empty(),
            ));
        }
        if verb.has(Tag::RETURN) {
            verb.term.label
        } else {
            "Back to school"
        }
    };
    Some(Name::from_label(label, Tag::TERM_BOUNDARY))
}

/// Whether the last noun or pronoun of `lead` is the school, its pupils or "we", or `lead` has none.
fn is_school_subject(lead: &[Token]) -> bool {
    let school_noun = Tag::EVERYONE
        | Tag::WHOLE_SCHOOL
        | Tag::SCHOOL_TYPE
        | Tag::GENERIC
        | Tag::CLOSURE
        | Tag::TERM
        | Tag::SCHOOL_BODY;
    // "Pupils in both phases".
    let first = lead.at(0);
    if (first.term.tags.contains(Tag::SCHOOL_BODY | Tag::PERSON) || first.has(Tag::EVERYONE))
        && !lead.collect_tags().intersects(Tag::VERB | Tag::OBJECT)
    {
        return true;
    }
    let noun = find_noun_phrases(lead).last();
    let rest = &lead[noun.as_ref().map_or(0, |noun| noun.end)..];
    match rest
        .iter()
        .rfind(|token| token.has(Tag::PRONOUN | Tag::GROUP))
    {
        Some(subject) => !subject.is_any(&["it", "it's", "it'll"]),
        None => noun.is_none_or(|noun| {
            // "Violin lessons" are not the school's.
            let is_activity = lead[noun.end - 1].has(Tag::WEAK_EVENT)
                && lead[noun.start..noun.end - 1].iter().any(is_distinctive);
            lead[noun.end - 1].has(school_noun) && !is_activity
        }),
    }
}

/// "Open as usual on Monday", "school restarts".
fn is_reopening(words: &[Token], index: usize) -> bool {
    let is_again = words[index].is("restart")
        || (words[index].is("open")
            && words.at(index + 1).is_any(&["as usual", "as normal"])
            && index == 0);
    is_again && is_school_subject(&words[..index])
}

/// "School starts on Monday".
fn is_school_start(words: &[Token], index: usize) -> bool {
    let lead = &words[..index];
    words[index].has(Tag::START)
        && lead.iter().any(|token| token.is("school"))
        && find_noun_phrases(lead).all(|phrase| {
            lead[phrase]
                .iter()
                .all(|token| token.has(Tag::SCHOOL_TYPE | Tag::CLOSURE))
        })
}

/// "Lessons resume on Monday".
fn is_resuming(words: &[Token], index: usize) -> bool {
    let lead = &words[..index];
    words[index].is("resume")
        && (words.before(index, 1).has(Tag::SCHOOL_BODY)
            || words.before(index, 1).is_any(&["we", "and"]))
        && !lead.collect_tags().contains(Tag::EVENT)
        && lead.iter().filter(|token| token.is_word()).count() <= 2
}

/// "Reception start on Monday".
fn is_joining(words: &[Token], index: usize) -> bool {
    let rest = &words[index + 1..];
    let is_filler =
        |token: &Token| token.has(Tag::ADVERB | Tag::MODAL | Tag::MOVE) || token.is("therefore");
    words[index].is_any(&["start", "begin"])
        && words[..index]
            .iter()
            .rfind(|token| !is_filler(token))
            .is_some_and(|subject| subject.has(Tag::PERSON | Tag::GROUP | Tag::EVERYONE))
        && is_followed_by_date(rest)
        && rest.collect_tags().contains(Tag::DATE)
}

/// "Her first day will be Monday".
fn is_first_day(words: &[Token], index: usize) -> bool {
    let owner = words.before(index, 1);
    words[index].is("first")
        && words.at(index + 1).is("day")
        && (owner.is_possessive || owner.is_any(&["his", "her", "their"]))
        && words.at(index + 2).has(Tag::AUXILIARY | Tag::MODAL)
}

/// "We will see everybody again on Monday", "we look forward to seeing the children on Monday".
fn is_seeing_again(words: &[Token], index: usize) -> bool {
    let rest = &words[index + 1..];
    let is_welcome = || {
        words
            .before(index, 2)
            .is_any(&["look forward", "looking forward"])
            && rest
                .iter()
                .take(2)
                .any(|token| token.has(Tag::SCHOOL_BODY | Tag::EVERYONE))
    };
    words[index].is_any(&["see", "seeing", "see you"])
        && (rest.iter().take(4).any(|token| token.is("again")) || is_welcome())
        && is_followed_by_date(rest)
}

/// Finds the verb of "the children return on Monday", where nothing else is returned and nobody is on a trip.
fn find_return_verb<'a>(words: &'a [Token], sentence: &[Token]) -> Option<&'a Token> {
    let verb = (0..words.len()).find(|&index| {
        (words[index].has(Tag::RETURN) || words[index].is("due back"))
            && (!words[index].is("resume") || words.before(index, 1).has(Tag::SCHOOL_BODY))
            && (words[index].is("reopen") || is_followed_by_date(&words[index + 1..]))
    })?;
    let lead = &words[..verb];
    // "And should come back on Monday" is said of an object.
    let is_due = lead.iter().any(|token| token.is_any(&["should", "must"]))
        && !lead
            .collect_tags()
            .intersects(Tag::PERSON | Tag::GROUP | Tag::EVERYONE);
    let has_object = is_due || words.at(verb + 1).is_any(&["it", "them"]);
    let is_in_later_clause = lead
        .iter()
        .skip_while(|token| !token.has(Tag::DATE))
        .any(|token| token.has(Tag::CONJUNCTION));
    let is_trip = sentence
        .collect_tags()
        .intersects(Tag::TRIP | Tag::DEPARTURE);
    (is_school_subject(lead) && !has_object && !is_in_later_clause && !is_trip)
        .then(|| &words[verb])
}

/// Whether `words` lead to their date, or to their end, without naming anything but the school.
fn is_followed_by_date(words: &[Token]) -> bool {
    let is_filler = |token: &Token| {
        !token.is_word()
            || token.has(
                Tag::FUNCTION_WORD
                    | Tag::PERSON
                    | Tag::EVERYONE
                    | Tag::TERM
                    | Tag::SEASON
                    | Tag::CLOSURE
                    | Tag::ADJECTIVE
                    | Tag::DAY_PART,
            )
            || token.is_any(&["school", "lesson", "class", "timetable"])
    };
    words
        .iter()
        .take_while(|token| !token.has(Tag::DATE))
        .all(is_filler)
}
