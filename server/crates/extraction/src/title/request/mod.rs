//! Reads what a deadline or to-do asks a parent to do, and words it as a title.

mod object;
mod wording;

use std::ops::Range;

use super::Name;
use super::phrase::{find_noun_phrases, is_distinctive, is_verb};
use crate::document::Document;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;
use object::find_object;

const PAY: &str = "Pay";
const REFUSALS: [&str; 2] = ["Opt out of", "Withdraw from"];
const LOOKBACK_SENTENCE_COUNT: usize = 3;
/// The score that a phrase of another sentence needs to be the "it" of a request.
const ANTECEDENT_SCORE: i32 = 4;
/// Objects that need a topic to mean anything: "the form", "tickets".
const PLAIN_OBJECT: Tag = Tag::FORM
    .union(Tag::BOOKING)
    .union(Tag::PAYMENT)
    .union(Tag::PLATFORM);

#[derive(Debug, Clone, Default)]
pub struct Request {
    /// The title's verb, or empty where the text has none.
    pub verb: &'static str,
    pub object: Option<Name>,
    /// Whether `object` says what the request is about without a topic.
    pub is_specific: bool,
    pub is_payment: bool,
    /// "Deposit", "balance" and the like.
    pub payment_stage: Option<&'static str>,
}

/// Reads the request of `clause`, which is part of `sentence`.
pub fn read_request(document: &Document, sentence: usize, clause: Range<usize>) -> Request {
    let whole = &document.tokens[clause];
    let words = narrow_to_request(whole);
    let date = words
        .iter()
        .position(|token| token.has(Tag::DATE))
        .unwrap_or(0);
    let core = if words[..date]
        .collect_tags()
        .intersects(Tag::ACTION | Tag::OBJECT)
    {
        &words[..date]
    } else {
        words
    };
    let verb_index = find_action(core);
    if document.get_words(sentence).iter().any(|token| {
        token.is_any(&[
            "sponsor",
            "sponsor money",
            "sponsorship",
            "sponsorship money",
        ])
    }) && whole
        .iter()
        .any(|token| token.term.text.contains("money") || token.is("sponsorship"))
    {
        return Request {
            verb: "Hand in",
            object: Some(Name::from_label("sponsor money", Tag::OBJECT)),
            is_specific: true,
            ..Request::default()
        };
    }
    let mut verb = verb_index.map_or("", |index| get_action_label(&words[index]));
    let is_message = verb_index.is_some_and(|index| {
        words[index].is_any(&["email", "send"])
            && words[index + 1..]
                .iter()
                .find(|token| !token.has(Tag::DETERMINER))
                .is_some_and(|token| token.has(Tag::PERSON | Tag::HONORIFIC | Tag::LINK))
            && !core.collect_tags().intersects(Tag::OBJECT | Tag::KIT)
    });
    if is_message {
        verb = "Contact school about";
    }
    if let Some(refusal) = whole
        .iter()
        .find(|token| REFUSALS.contains(&token.term.label))
        && !core.collect_tags().contains(Tag::FORM)
    {
        return Request {
            verb: refusal.term.label,
            ..Request::default()
        };
    }
    let is_priced = words.collect_tags().intersects(Tag::AMOUNT | Tag::PAYMENT)
        && !words
            .iter()
            .any(|token| token.is_any(&["token", "voucher"]))
        && !words
            .iter()
            .any(|token| token.has(Tag::SETTLED) && !token.is("received"));
    let has_pay_verb = (0..words.len()).any(|index| {
        words[index].term.label == PAY
            && words[index].has(Tag::ACTION)
            && !words.before(index, 1).has(Tag::DETERMINER)
    });
    let mut object = find_object(core, verb_index, 1)
        .or_else(|| find_object(words, verb_index, ANTECEDENT_SCORE));
    let is_delivery = matches!(verb, "Return" | "Hand in")
        && object.is_some_and(|object| {
            !object
                .collect_tags()
                .intersects(PLAIN_OBJECT | Tag::ANY_EVENT)
                || object.iter().any(|token| token.is_any(&["ticket", "stub"]))
        });
    let is_money = |object: &[Token]| matches!(object, [only] if only.is("donation"));
    let is_priced = is_priced
        || (object.is_none() && whole.collect_tags().contains(Tag::AMOUNT))
        || (object.is_some_and(is_money)
            && document
                .list_preceding(sentence, 1)
                .chain([sentence])
                .any(|index| document.sentences[index].has(Tag::AMOUNT)));
    object = object.filter(|object| !(is_priced && is_money(object)));
    let is_order = verb.is_empty()
        && core
            .iter()
            .any(|token| matches!(token.term.object_label, "Order" | "Book" | "Buy"))
        && object.is_some_and(|object| object[object.len() - 1].has(Tag::BOOKING));
    let is_payment = has_pay_verb
        || (is_priced
            && !is_delivery
            && !is_order
            && !matches!(verb, "Book" | "Order" | "Buy" | "Top up" | "Sign up for"));
    if object.is_none() && !is_payment && !takes_topic(verb) {
        let earlier = document
            .list_preceding(sentence, LOOKBACK_SENTENCE_COUNT)
            .filter(|&index| {
                document.share_paragraph(index, sentence)
                    && !document.sentences[index].has(Tag::BY | Tag::DUE)
            });
        let lead = document
            .get_words(sentence)
            .split(|token| token.start == words[0].start)
            .next()
            .unwrap_or_default();
        for (words, min_score) in [(lead, ANTECEDENT_SCORE - 1)]
            .into_iter()
            .chain(earlier.map(|index| (document.get_words(index), ANTECEDENT_SCORE)))
        {
            let earlier_verb = find_action(words);
            object = find_object(words, earlier_verb, min_score);
            if object.is_some() {
                verb = earlier_verb
                    .filter(|_| verb.is_empty())
                    .map_or(verb, |index| get_action_label(&words[index]));
                break;
            }
        }
    }
    if object.is_none() && !is_payment
        || object.is_some_and(|object| {
            verb.is_empty()
                && !object
                    .collect_tags()
                    .intersects(Tag::OBJECT | Tag::KIT | Tag::EVENT)
                && words.collect_tags().contains(Tag::CLOSE)
        })
    {
        let mut titles = document
            .list_headings(sentence)
            .take(1)
            .chain(document.get_subject())
            .map(|index| document.get_words(index));
        object = titles
            .find_map(|words| find_object(words, None, ANTECEDENT_SCORE))
            .filter(|object| object.collect_tags().contains(Tag::OBJECT))
            .or(object);
    }
    // "The form" is the "consent form" that the text last spoke of.
    if let Some([head]) = object.filter(|object| object[0].has(Tag::FORM)) {
        let earlier = document
            .list_preceding(sentence, LOOKBACK_SENTENCE_COUNT)
            .map(|index| document.get_words(index));
        let mut fuller = earlier.filter_map(|words| {
            Some(
                &words[find_noun_phrases(words)
                    .find(|phrase| phrase.len() > 1 && words[phrase.end - 1].is(head.term.text))?],
            )
        });
        object = fuller.next().or(object);
    }
    let default_verb = object.and_then(|object| {
        object
            .iter()
            .rev()
            .map(|token| token.term.object_label)
            .find(|label| !label.is_empty())
    });
    // "Book bookings" and "Order orders" say nothing more than their verb.
    let object = object.map(|object| match object {
        [rest @ .., last]
            if last.is_any(&["booking", "reply", "response", "sign up", "registration"])
                || (last.is("order") && rest.is_empty()) =>
        {
            rest
        }
        _ => object,
    });
    let object = object.filter(|object| !object.is_empty());
    Request {
        verb: if matches!(verb, "" | PAY | "Provide") {
            default_verb.unwrap_or(if verb == PAY { "" } else { verb })
        } else {
            verb
        },
        is_specific: object.is_some_and(|object| {
            object.iter().any(|token| {
                is_distinctive(token) && !token.has(PLAIN_OBJECT) && !token.is("replacement")
            })
        }),
        object: object.map(|object| Name::from_tokens(&document.text, object)),
        is_payment,
        payment_stage: words
            .iter()
            .find(|token| token.has(Tag::PAYMENT_STAGE))
            .map(|token| token.term.text),
    }
}

/// Drops the reasons before and after the request: "The kitchen needs numbers, so ... so that we can order".
fn narrow_to_request(words: &[Token]) -> &[Token] {
    let then =
        (1..words.len()).find(|&index| words[index].is("then") && words[index - 1].has(Tag::BY));
    let Some(date) = then.or_else(|| words.iter().position(|token| token.has(Tag::DATE))) else {
        return words;
    };
    let is_link = |index: &usize| {
        let follows_comma = words.before(*index, 1).is_symbol(',');
        words[*index].is_any(&["so", "so that", "but", "because", "when", "if", "otherwise"])
            || (follows_comma
                && words[*index]
                    .has(Tag::CONJUNCTION | Tag::REQUEST | Tag::PRONOUN | Tag::EVERYONE))
            || (follows_comma
                && (words[*index].is_any(&["as", "every", "all"])
                    || words[0].has(Tag::CONDITION) && words[*index].has(Tag::DETERMINER)))
            || (words[*index].is_and() && words.at(index + 1).has(Tag::PRONOUN | Tag::NEGATION))
    };
    let start = (0..date)
        .rfind(|index| {
            is_link(index)
                && words[*index..date]
                    .collect_tags()
                    .intersects(Tag::ACTION | Tag::OBJECT | Tag::PAYMENT | Tag::RETURN)
        })
        .unwrap_or(0);
    let has_request = words[start..date]
        .collect_tags()
        .intersects(Tag::ACTION | Tag::OBJECT | Tag::PAYMENT | Tag::AMOUNT | Tag::REQUEST);
    let end = (date..words.len())
        .find(|index| has_request && (is_link(index) || words[*index].is_any(&["as", "or"])))
        .unwrap_or(words.len());
    &words[start..end]
}

fn get_action_label(token: &Token) -> &'static str {
    match token.term.text {
        _ if token.has(Tag::RETURN) => "Return",
        "collect" => "Collect",
        "provide" | "give" => "Provide",
        _ => token.term.label,
    }
}

/// Returns the index of the verb that says what to do. "Complete and return" is about returning.
fn find_action(words: &[Token]) -> Option<usize> {
    let is_action = |index: &usize| {
        let (token, next) = (&words[*index], words.at(index + 1));
        let is_adjective =
            token.has(Tag::ADJECTIVE) && !words.before(*index, 1).has(Tag::AUXILIARY);
        let is_imperative = words.before(*index, 1).is_punctuation()
            && (*index == 0 || !next.is_word() || next.has(Tag::FUNCTION_WORD))
            && !token.is_plural
            && !next.has(Tag::EVENT | Tag::FORM | Tag::DUE | Tag::AUXILIARY);
        let is_by_school = words[..*index]
            .iter()
            .rev()
            .find(|token| !token.has(Tag::MODAL | Tag::ADVERB) || token.has(Tag::PRONOUN))
            .is_some_and(|token| token.is_any(&["we", "i", "we'll", "i'll"]));
        token.has(Tag::ACTION | Tag::RETURN)
            && !token.has(Tag::PAST)
            && !is_adjective
            && !is_by_school
            && (is_imperative || is_verb(words, *index))
    };
    let mut actions = (0..words.len()).filter(is_action);
    let first = actions.next()?;
    let is_preparatory = matches!(words[first].term.label, "Complete" | "Sign" | "Check" | PAY)
        && (words.at(first + 1).is_and() || words.at(first + 1).is("it"));
    Some(if is_preparatory {
        actions.next().unwrap_or(first)
    } else {
        first
    })
}

/// Whether the title's `verb` is completed by the letter's topic and not by an object.
fn takes_topic(verb: &str) -> bool {
    matches!(
        verb,
        "Sign up for" | "Tell school about" | "Let school know about" | "Contact school about"
    )
}
