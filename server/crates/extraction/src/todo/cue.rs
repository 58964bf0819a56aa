//! Finds where a sentence with no date asks the reader to do something.

use crate::detail::amount::has_cost;
use crate::document::Document;
use crate::segment::Role;
use crate::title::is_action;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_MESSAGE_SENTENCE_COUNT: usize = 7;
/// How far the action can stand after the first verb: "please take a moment to check".
const MAX_INFINITIVE_DISTANCE: usize = 4;
/// How many tokens after "if" can hold its negation.
const MAX_NEGATION_DISTANCE: usize = 5;
/// Words that can stand between "please" or "could" and the verb: "could every child also bring".
const REQUEST_FILLER: Tag = Tag::CLAUSE_WORD
    .union(Tag::ADVERB)
    .union(Tag::DETERMINER)
    .union(Tag::PERSON)
    .union(Tag::EVERYONE)
    .union(Tag::GROUP)
    .union(Tag::REQUEST);
/// A sentence with none of these asks for nothing.
const REQUEST_CONTENT: Tag = Tag::REQUEST
    .union(Tag::ACTION)
    .union(Tag::PREPARE)
    .union(Tag::OBJECT)
    .union(Tag::KIT)
    .union(Tag::SUBSTITUTE)
    .union(Tag::AMOUNT);

/// Nor does a sentence with none of these.
const REQUEST_SIGN: Tag = Tag::REQUEST
    .union(Tag::ACTION)
    .union(Tag::PREPARE)
    .union(Tag::SUPPLY)
    .union(Tag::DEBT)
    .union(Tag::DUE)
    .union(Tag::SHORTAGE)
    .union(Tag::FORM);

/// Whether the letter is a short message, which has few standing rules.
pub(super) fn is_message(document: &Document) -> bool {
    document.sentences.len() <= MAX_MESSAGE_SENTENCE_COUNT
}

pub(super) fn is_obligation(token: &Token) -> bool {
    token.is_any(&["must", "need to", "needs to", "have to", "has to"])
}

/// Returns the index in the undated `sentence` at which its request starts.
pub(super) fn find_request_start(document: &Document, sentence: usize) -> Option<usize> {
    let (own, words) = (&document.sentences[sentence], document.get_words(sentence));
    if !own.has(REQUEST_CONTENT)
        || !own.has(REQUEST_SIGN)
        || !matches!(own.role, Role::Prose | Role::Row | Role::Heading)
        || document.has_future_date(sentence)
        || is_standing_rule(document, sentence)
    {
        return None;
    }
    let Some(start) = (0..words.len())
        .find(|&index| is_request_cue(words, index))
        .or_else(|| find_imperative(document, sentence))
        .or_else(|| find_need(document, sentence))
    else {
        return is_implied_request(document, sentence).then_some(0);
    };
    let is_prohibition = is_negated_duty(words, start)
        || words[start + 1..]
            .iter()
            .take(2)
            .any(|token| token.has(Tag::NEGATION) && !token.has(Tag::REQUEST));
    if is_prohibition || is_hypothetical(document, sentence) {
        return None;
    }
    if is_obligation(&words[start]) && words.at(start + 1).is("be") {
        let is_generic = words[..start]
            .iter()
            .any(|token| token.is_any(&["any", "every", "all", "anything"]));
        return (!is_generic).then_some(0);
    }
    // "If you have not sent the form, please do so" has its request before the cue.
    Some(if words.at(start + 1).is("do") {
        0
    } else {
        start
    })
}

/// Whether a negation comes before the cue at `index`: "you do not need to", "nobody has to".
fn is_negated_duty(words: &[Token], index: usize) -> bool {
    let mut lead = words[..index]
        .iter()
        .rev()
        .take(2)
        .take_while(|token| token.is_word());
    !words[index].is_any(&["please", "pls", "kindly"])
        && lead.any(|token| token.has(Tag::NEGATION) || token.is("nobody"))
}

/// Whether `sentence` marks its request as urgent: "as soon as you can", "ASAP".
fn is_urgent(document: &Document, sentence: usize) -> bool {
    let is_urgency_cue =
        |token: &Token| token.has(Tag::ONE_OFF) && !token.is_any(&["already", "still", "yet"]);
    document.sentences[sentence].has(Tag::ONE_OFF)
        && document.get_words(sentence).iter().any(is_urgency_cue)
}

fn is_standing_rule(document: &Document, sentence: usize) -> bool {
    let own = &document.sentences[sentence];
    let is_for_a_day = own.has(Tag::ON_THE_DAY)
        && document
            .get_words(sentence)
            .iter()
            .any(|token| token.has(Tag::ON_THE_DAY) && !token.has(Tag::ACTION));
    own.has(Tag::COURTESY)
        || (own.has(Tag::STANDING) && !is_urgent(document, sentence))
        || ((own.has(Tag::RECURRING) || is_for_a_day) && !own.has(Tag::PAYMENT | Tag::FORM))
}

/// Whether `sentence` reports a debt, a shortage or an open survey, and the next one leaves the request unsaid.
fn is_implied_request(document: &Document, sentence: usize) -> bool {
    let (own, words) = (&document.sentences[sentence], document.get_words(sentence));
    let is_already_due = own.has(Tag::DUE)
        && words.windows(2).any(|pair| {
            (pair[0].has(Tag::PAST) || pair[0].is_any(&["now", "is now", "are now"]))
                && pair[1].has(Tag::DUE)
        });
    let is_debt = (own.has(Tag::DEBT) || is_already_due)
        && (has_cost(words) || own.has(Tag::OBJECT))
        && !own.has(Tag::SETTLED);
    let is_shortage = own.has(Tag::SHORTAGE) && own.has(Tag::OBJECT | Tag::KIT);
    let is_open_survey = own.has(Tag::START | Tag::LINK)
        && !own.has(Tag::PAST)
        && words
            .iter()
            .any(|token| token.term.object_label == "Complete");
    let is_requested_next = || {
        document.list_following(sentence, 1).any(|index| {
            let next = document.get_words(index);
            (0..next.len()).any(|position| is_request_cue(next, position))
        })
    };
    (is_debt || (is_message(document) && (is_shortage || is_open_survey)))
        && !own.has(Tag::CONDITION | Tag::CANCEL)
        && !is_requested_next()
}

/// Whether the word at `index` asks for the action, or the object, that follows it.
#[inline]
fn is_request_cue(words: &[Token], index: usize) -> bool {
    let (cue, next) = (&words[index], words.at(index + 1));
    let is_question = cue.is_any(&["could", "can"])
        && (index == 0 || words[index - 1].is_any_symbol(&[',', '-']) || words[index - 1].is("so"))
        && !next.is_any(&["i", "we"]);
    let is_emphatic = index == 0 && cue.is("do") && next.has(Tag::ACTION);
    if !cue.has(Tag::REQUEST) && !is_question && !is_emphatic {
        return false;
    }
    let has_own_verb = cue.has(Tag::PRONOUN | Tag::ACTION);
    let is_school_duty = words.before(index, 1).is_any(&["we", "i"]) && !has_own_verb;
    let is_filler = |token: &Token| {
        (token.has(REQUEST_FILLER) || token.is_any(&["able", "to"]))
            && !token.has(Tag::ACTION | Tag::RETURN | Tag::SUPPLY)
            && !token.is("do")
    };
    let Some(verb) = (index + 1..words.len()).find(|&position| !is_filler(&words[position])) else {
        return false;
    };
    let asks_for_object = has_own_verb
        && !words[verb - 1].is("to")
        && (!words[verb].has(Tag::PREPOSITION) || words[verb].is("for"));
    let asks_for_action = words[verb].has(Tag::ACTION | Tag::RETURN)
        || words[verb].is("do")
        || (words[verb].has(Tag::SUPPLY)
            && !is_obligation(cue)
            && !words.at(verb + 2).has(Tag::PERSON))
        || words.at(verb + 1).term.label == "Send in"
        || has_later_action(words, verb);
    let is_thanks = words.before(index, 1).is_any(&["have", "has"]);
    !is_school_duty && !is_thanks && (asks_for_object || asks_for_action)
}

/// Whether an action is joined to the verb at `verb`: "log in to Arbor and check your details".
fn has_later_action(words: &[Token], verb: usize) -> bool {
    (verb + 1..words.len()).any(|index| {
        let previous = &words[index - 1];
        let is_infinitive = previous.is("to") && index <= verb + MAX_INFINITIVE_DISTANCE;
        (previous.is_and() || previous.is("be") || is_infinitive) && is_action(words, index)
    })
}

/// Finds a bare command: "Sign the form", and in a message or an urgent sentence "also buy new plimsolls".
fn find_imperative(document: &Document, sentence: usize) -> Option<usize> {
    let (words, role) = (
        document.get_words(sentence),
        document.sentences[sentence].role,
    );
    let is_command = |index: usize| {
        let may_be_noun = words[index].has(Tag::OBJECT)
            && !words.at(index + 1).has(Tag::DETERMINER | Tag::ADJECTIVE)
            && !words.at(index + 1).is("yes");
        words[index].has(Tag::ACTION)
            && !may_be_noun
            && !words[index].is_past_form
            && is_action(words, index)
    };
    let is_urgent = is_urgent(document, sentence);
    if !is_message(document) && !is_urgent {
        return (role == Role::Prose && is_command(0) && words.at(1).has(Tag::DETERMINER))
            .then_some(0);
    }
    (0..words.len()).find(|&index| {
        let previous = words.before(index, 1);
        (index == 0
            || previous.is_symbol('-')
            || previous.is_any(&["so", "also"])
            || (is_urgent && previous.is_symbol(',')))
            && is_command(index)
            && role != Role::Heading
    })
}

/// Finds the verb of "Amy needs a calculator" or "he will need a new pair", in a message.
fn find_need(document: &Document, sentence: usize) -> Option<usize> {
    let words = document.get_words(sentence);
    if !is_message(document) || document.sentences[sentence].has(Tag::NEGATION) {
        return None;
    }
    (1..words.len()).find(|&index| {
        words[index].is("need") && (words[index].is_plural || words[index - 1].has(Tag::MODAL))
    })
}

/// Whether `sentence` asks only on a condition that few readers meet. "If you haven't yet" is not one.
fn is_hypothetical(document: &Document, sentence: usize) -> bool {
    let (own, words) = (&document.sentences[sentence], document.get_words(sentence));
    let Some(condition) = words.iter().position(|token| token.has(Tag::CONDITION)) else {
        return false;
    };
    let is_reminder = words[condition..]
        .iter()
        .take(MAX_NEGATION_DISTANCE)
        .any(|token| token.has(Tag::NEGATION));
    let is_politeness = words.at(condition + 2).has(Tag::MODAL);
    let is_trailing_condition = is_message(document)
        && words[..condition]
            .collect_tags()
            .contains(Tag::REQUEST | Tag::ACTION);
    !(is_reminder || is_politeness || is_trailing_condition || own.has(Tag::ONE_OFF))
}
