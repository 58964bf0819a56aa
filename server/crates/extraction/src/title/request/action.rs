//! Finds the verb of a request, and the part of a clause that the request takes up.

use super::{CONTACT_TO_CONFIRM, PAY};
use crate::title::phrase::is_verb;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many tokens can stand between a verb and its particle: "send the blue form back".
const MAX_PARTICLE_DISTANCE: usize = 5;
/// How many tokens after a verb can belong to its object.
const MAX_OBJECT_TOKEN_COUNT: usize = 5;

/// Drops the reasons before and after the request: "The kitchen needs numbers, so ... so that we can order".
pub(super) fn narrow_to_request(words: &[Token]) -> &[Token] {
    let then =
        (1..words.len()).find(|&index| words[index].is("then") && words[index - 1].has(Tag::BY));
    let Some(date) = then.or_else(|| words.iter().position(|token| token.has(Tag::DATE))) else {
        let verb = find_action(words).unwrap_or(words.len());
        let end = (verb..words.len()).find(|&index| words[index].has(Tag::REQUEST_LINK));
        return &words[..end.unwrap_or(words.len())];
    };
    let has_any = |start: usize, tags: Tag| words[start..date].collect_tags().intersects(tags);
    let asking = Tag::ACTION | Tag::OBJECT | Tag::PAYMENT;
    let start = (0..date)
        .rfind(|&index| starts_clause(words, index) && has_any(index, asking | Tag::RETURN))
        .unwrap_or(0);
    let has_request = has_any(start, asking | Tag::AMOUNT | Tag::REQUEST);
    let end = (date..words.len())
        .find(|&index| {
            has_request && (starts_clause(words, index) || words[index].is_any(&["as", "or"]))
        })
        .unwrap_or(words.len());
    &words[start..end]
}

fn starts_clause(words: &[Token], index: usize) -> bool {
    let token = &words[index];
    let opens_after_comma = token
        .has(Tag::CONJUNCTION | Tag::REQUEST | Tag::PRONOUN | Tag::EVERYONE)
        || token.is_any(&["as", "every", "all"])
        || (words[0].has(Tag::CONDITION) && token.has(Tag::DETERMINER));
    token.has(Tag::REQUEST_LINK)
        || (words.before(index, 1).is_symbol(',') && opens_after_comma)
        || (token.is_and() && words.at(index + 1).has(Tag::PRONOUN | Tag::NEGATION))
}

/// Returns the index of the verb that says what to do. "Sign it and send it back" is about returning.
pub(super) fn find_action(words: &[Token]) -> Option<usize> {
    let mut actions = (0..words.len()).filter(|&index| is_action(words, index));
    let first = actions.next()?;
    let is_preparatory = matches!(words[first].term.label, "Complete" | "Sign" | "Check" | PAY)
        && (words.at(first + 1).is_and() || words.at(first + 1).is("it"));
    if is_preparatory {
        return actions.next().or(Some(first));
    }
    actions
        .find(|&index| {
            is_delivery(get_action_label(words, index))
                && words.before(index, 1).is_and()
                && (has_pro_form_object(words, index) || words[index].is("return"))
                && words[first].term.label != PAY
        })
        .or(Some(first))
}

/// Whether `words` give a confirmation as the purpose of a message: "ring the office to confirm".
pub(super) fn asks_to_confirm(words: &[Token]) -> bool {
    words
        .windows(2)
        .any(|pair| pair[0].is("to") && pair[1].is("confirm"))
}

/// Whether the word at `index` is a verb for an action of the reader.
#[inline]
pub fn is_action(words: &[Token], index: usize) -> bool {
    let token = &words[index];
    token.has(Tag::ACTION | Tag::RETURN)
        && (!token.has(Tag::PAST) || words.before(index, 1).is("be"))
        && !token.is_plural
        && is_asked_of_reader(words, index)
}

fn is_asked_of_reader(words: &[Token], index: usize) -> bool {
    let (token, previous) = (&words[index], words.before(index, 1));
    let next = words.at(index + 1);
    let is_adjective = token.has(Tag::ADJECTIVE) && !previous.has(Tag::AUXILIARY);
    let is_imperative = (previous.is_punctuation() || previous.is_any(&["so", "then", "also"]))
        && (index == 0 || !next.is_word() || next.has(Tag::FUNCTION_WORD))
        && !next.has(Tag::EVENT | Tag::FORM | Tag::DUE | Tag::AUXILIARY);
    let is_by_school = !token.has(Tag::REQUEST)
        && words[..index]
            .iter()
            .rev()
            .find(|token| !token.has(Tag::MODAL | Tag::ADVERB) || token.has(Tag::PRONOUN))
            .is_some_and(|token| token.is_any(&["we", "i", "we'll", "i'll"]));
    let is_done = previous.is_any(&["have", "has"]) && !words.before(index, 2).has(Tag::MODAL);
    let is_negated = previous.has(Tag::NEGATION) || words.before(index, 2).is("unable");
    !is_adjective
        && !is_done
        && !is_negated
        && !is_by_school
        && (is_imperative || is_verb(words, index))
}

/// Returns the title's verb for the action at `index`.
pub(super) fn get_action_label(words: &[Token], index: usize) -> &'static str {
    let token = &words[index];
    let has_back_particle = || {
        let mut following = words[index + 1..].iter().take(MAX_PARTICLE_DISTANCE);
        following.any(|token| token.is("back"))
    };
    if token.has(Tag::RETURN) || (is_delivery(token.term.label) && has_back_particle()) {
        "Return"
    } else {
        token.term.label
    }
}

/// Whether the object of the verb at `index` is only "it", "them" or the like.
pub(super) fn has_pro_form_object(words: &[Token], index: usize) -> bool {
    let object = index + 1 + usize::from(is_recipient(words.at(index + 1)));
    words[index].has(Tag::PRO_FORM) || is_pro_form(words, object)
}

/// Whether the verb at `index` introduces a new object, and not more of one named earlier ("a new one").
pub(super) fn has_new_object(words: &[Token], index: usize) -> bool {
    let rest = &words[index + 1..];
    let first = rest.at(usize::from(is_recipient(rest.at(0))));
    first.is_any(&["a", "an", "anything", "something"])
        && !rest
            .iter()
            .take(MAX_OBJECT_TOKEN_COUNT)
            .any(|token| token.has(Tag::SUBSTITUTE | Tag::PRO_FORM))
}

/// Whether the word at `index` stands for an object, as "these" does in "these are" but not in "these forms".
pub(super) fn is_pro_form(words: &[Token], index: usize) -> bool {
    let (token, next) = (words.at(index), words.at(index + 1));
    token.has(Tag::PRO_FORM)
        && (token.has(Tag::PRONOUN)
            || !next.is_word()
            || next.has(Tag::FUNCTION_WORD | Tag::DELIVERY))
}

/// Whether any of `words` stands for an object.
pub(super) fn has_pro_form(words: &[Token]) -> bool {
    (0..words.len()).any(|index| is_pro_form(words, index))
}

/// Whether `token` is the writer as the recipient of a request: the "us" of "send us a photo".
pub(super) fn is_recipient(token: &Token) -> bool {
    token.is_any(&["me", "us"])
}

/// Whether `token` is "need" with a noun as its object, alone or in a phrase such as "we also need".
pub(super) fn is_need(token: &Token) -> bool {
    token.has(Tag::PREPARE | Tag::REQUEST) && token.term.text.ends_with("need")
}

/// Whether the title's `verb` gets an object to the school.
fn is_delivery(verb: &str) -> bool {
    matches!(
        verb,
        "Return" | "Hand in" | "Send in" | "Bring in" | "Provide"
    )
}

/// Whether the title's `verb` is completed by the letter's topic and not by an object.
pub fn takes_topic(verb: &str) -> bool {
    is_enrolment(verb)
        || is_notification(verb)
        || matches!(verb, "Contact school about" | CONTACT_TO_CONFIRM)
}

/// Whether the title's `verb` asks to tell the school something.
pub(super) fn is_notification(verb: &str) -> bool {
    matches!(verb, "Tell school about" | "Let school know about")
}

/// Whether the title's `verb` says more than any other in its clause, and the topic completes it.
pub fn is_decisive(verb: &str) -> bool {
    matches!(verb, "Opt out of" | "Withdraw from" | "Offer to help with")
}

/// Whether the title's `verb` asks to enrol a child.
pub fn is_enrolment(verb: &str) -> bool {
    matches!(verb, "Sign up for" | "Register for" | "Enrol for")
}

/// Whether the title's `verb` asks for a purchase, which can have a price.
pub(super) fn is_purchase(verb: &str) -> bool {
    is_enrolment(verb) || matches!(verb, "Buy" | "Order" | "Book" | "Top up" | "Request")
}
