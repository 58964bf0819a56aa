//! Reads what a deadline or to-do asks a parent to do, and words it as a title.

use std::ops::Range;

use super::Name;
use super::phrase::{find_noun_phrases, is_distinctive, is_verb};
use crate::document::Document;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const PAY: &str = "Pay";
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
    let verb_index = find_action(words);
    let mut verb = verb_index.map_or("", |index| get_action_label(&words[index]));
    let is_priced = words.collect_tags().intersects(Tag::AMOUNT | Tag::PAYMENT)
        && !words
            .iter()
            .any(|token| token.has(Tag::SETTLED) && !token.is("received"));
    let has_pay_verb = words
        .iter()
        .any(|token| token.term.label == PAY && token.has(Tag::ACTION));
    let is_payment =
        has_pay_verb || (is_priced && !matches!(verb, "Book" | "Order" | "Buy" | "Top up"));
    let mut object = find_object(words, verb_index, 1);
    if object.is_none() && !is_payment {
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
    let default_verb = object.and_then(|object| {
        object
            .iter()
            .rev()
            .map(|token| token.term.object_label)
            .find(|label| !label.is_empty())
    });
    // "Book bookings" and "Order orders" say nothing more than their verb.
    let object = object.filter(|object| !matches!(object, [only] if only.is_any(&["booking", "order", "reply", "response", "sign up", "registration"])));
    Request {
        verb: if matches!(verb, "" | PAY | "Provide") {
            default_verb.unwrap_or(if verb == PAY { "" } else { verb })
        } else {
            verb
        },
        is_specific: object.is_some_and(|object| {
            object
                .iter()
                .any(|token| is_distinctive(token) && !token.has(PLAIN_OBJECT))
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
    let Some(date) = words.iter().position(|token| token.has(Tag::DATE)) else {
        return words;
    };
    let is_link = |index: &usize| {
        let follows_comma = words.before(*index, 1).is_symbol(',');
        words[*index].is_any(&["so", "so that", "but", "because", "when", "if", "otherwise"])
            || (follows_comma
                && words[*index]
                    .has(Tag::CONJUNCTION | Tag::REQUEST | Tag::PRONOUN | Tag::EVERYONE))
            || (follows_comma && words[*index].is_any(&["as", "every", "all"]))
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
        "bring" => "Bring in",
        _ => token.term.label,
    }
}

/// Returns the index of the verb that says what to do. "Complete and return" is about returning.
fn find_action(words: &[Token]) -> Option<usize> {
    let is_action = |index: &usize| {
        let (token, next) = (&words[*index], words.at(index + 1));
        let is_adjective =
            token.has(Tag::ADJECTIVE) && !words.before(*index, 1).has(Tag::AUXILIARY);
        let is_imperative = *index == 0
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
        && words.at(first + 1).is_and();
    Some(if is_preparatory {
        actions.next().unwrap_or(first)
    } else {
        first
    })
}

/// Returns the noun phrase that the request is about.
fn find_object(words: &[Token], verb: Option<usize>, min_score: i32) -> Option<&[Token]> {
    let score = |phrase: &Range<usize>| {
        let run = &words[phrase.clone()];
        let tags = run.collect_tags();
        let gap = words[..phrase.start]
            .iter()
            .rev()
            .take_while(|token| {
                token.has(Tag::DETERMINER | Tag::ADJECTIVE | Tag::GROUP | Tag::ADVERB | Tag::PERSON)
                    || token.as_number().is_some()
                    || token.is_any(&["in", "out"])
            })
            .count();
        let governor = words.before(phrase.start, gap + 1);
        let is_direct_object = verb
            .is_some_and(|verb| phrase.start > verb && phrase.start - gap <= verb + 1)
            || governor.has(Tag::PREPARE | Tag::REQUEST);
        let is_meaningful = run
            .iter()
            .any(|token| is_distinctive(token) && !token.has(Tag::HONORIFIC | Tag::PAYMENT))
            && !run[0].has(Tag::HONORIFIC);
        match () {
            () if tags.contains(Tag::OBJECT) && !tags.contains(Tag::PLATFORM) => {
                4 + i32::from(is_direct_object) * 2 + i32::from(run.len() > 1)
                    - i32::from(governor.has(Tag::PREPOSITION))
            }
            () if !is_meaningful
                || (!is_direct_object
                    && verb.is_some_and(|verb| {
                        words.at(verb + 1).is_any(&["it", "them", "this", "these"])
                    })) =>
            {
                0
            }
            () if is_direct_object => 5,
            () if governor.is_any(&["for", "towards", "about"]) => 2,
            () if governor.has(Tag::PREPOSITION)
                || verb.is_some_and(|verb| verb < phrase.start) =>
            {
                0
            }
            () => 3,
        }
    };
    let (_, mut phrase) = find_noun_phrases(words)
        .map(|phrase| {
            if Some(phrase.start) == verb {
                phrase.start + 1..phrase.end
            } else {
                phrase
            }
        })
        .filter(|phrase| !phrase.is_empty())
        .map(|phrase| (score(&phrase), phrase))
        .filter(|(score, _)| *score >= min_score)
        .reduce(|best, next| if next.0 > best.0 { next } else { best })?;
    while phrase.len() > 1
        && words[phrase.start].has(Tag::PERSON)
        && words[phrase.start].is_possessive
        && !words[phrase.start].is_plural
    {
        phrase.start += 1;
    }
    if phrase.len() > 1
        && words[phrase.end - 1].is_any(&["sale", "deadline", "date", "system", "window"])
    {
        phrase.end -= 1;
    }
    Some(&words[phrase])
}

impl Request {
    /// Whether the request says anything about what to do.
    pub fn is_clear(&self) -> bool {
        self.is_payment || !self.verb.is_empty()
    }

    /// Words the request. `topic` is the event or subject that it belongs to.
    pub fn to_name(&self, amount_pence: Option<i32>, topic: Option<&Name>) -> Option<Name> {
        let mut name = Name::default();
        let mut object = self.object.as_ref();
        let is_form = object.is_some_and(|object| object.tags.contains(Tag::FORM));
        if self.is_payment && !object.is_some_and(|object| object.text.contains("sponsor")) {
            name.push_name(&Name::from_label(PAY, Tag::PAYMENT));
            name.push_text(&amount_pence.map(format_amount).unwrap_or_default());
            name.push_text(
                self.payment_stage
                    .filter(|stage| !object.is_some_and(|object| object.text.contains(stage)))
                    .unwrap_or_default(),
            );
            if is_form {
                name.push_text("and return");
            } else if let Some(purpose) = object.filter(|object| {
                topic.is_none()
                    || (self.is_specific
                        && !topic.is_some_and(|topic| topic.includes(object))
                        && (object
                            .tags
                            .intersects(Tag::PAYMENT | Tag::EVENT | Tag::OBJECT | Tag::KIT)
                            && !topic.is_some_and(|topic| topic.is_related(object))))
            }) {
                name.push_text(if purpose.tags.contains(Tag::PAYMENT) {
                    ""
                } else {
                    "for"
                });
                name.push_name(purpose);
                return Some(name);
            } else {
                object = None;
            }
        } else {
            name.push_text(self.verb);
        }
        let needs_topic = !(self.is_specific && object.is_some());
        match (object, topic.filter(|_| needs_topic)) {
            (Some(object), Some(topic)) if topic.includes(object) => name.push_name(topic),
            (Some(object), topic) => {
                name.push_name(object);
                if let Some(topic) = topic {
                    name.push_text("for");
                    name.push_name(topic);
                }
            }
            (None, Some(topic)) => {
                let takes_preposition = self.is_payment
                    || matches!(
                        self.verb,
                        "Return" | "Complete" | "Sign" | "Submit" | "Send in" | "Hand in"
                    );
                name.push_text(if takes_preposition && self.is_payment {
                    "for"
                } else if takes_preposition && !topic.tags.contains(Tag::OBJECT) {
                    "form for"
                } else {
                    ""
                });
                name.push_name(topic);
            }
            (None, None) if self.is_clear() => {
                name.text = name
                    .text
                    .trim_end_matches(" about")
                    .trim_end_matches(" for")
                    .trim_end_matches(" of")
                    .to_owned()
            }
            (None, None) => return None,
        }
        if !self.is_clear() {
            name.push_text("deadline");
        }
        Some(name)
    }
}

fn format_amount(pence: i32) -> String {
    match (pence / 100, pence % 100) {
        (0, pence) => format!("{pence}p"),
        (pounds, 0) => format!("£{pounds}"),
        (pounds, pence) => format!("£{pounds}.{pence:02}"),
    }
}
