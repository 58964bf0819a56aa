//! Reads what a deadline or to-do asks a parent to do, and words it as a title.

use std::ops::Range;

use super::Name;
use super::phrase::{find_noun_phrases, is_distinctive, is_verb};
use crate::document::Document;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const PAY: &str = "Pay";
const OPT_OUT: &str = "Opt out of";
const LOOKBACK_SENTENCE_COUNT: usize = 3;
const MAX_OBJECT_LENGTH: usize = 36;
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
    if whole.iter().any(|token| token.term.label == OPT_OUT)
        && !core.collect_tags().contains(Tag::FORM)
    {
        return Request {
            verb: OPT_OUT,
            ..Request::default()
        };
    }
    let is_priced = words.collect_tags().intersects(Tag::AMOUNT | Tag::PAYMENT)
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
        && core.collect_tags().contains(Tag::BOOKING)
        && object.is_some_and(|object| object[object.len() - 1].has(Tag::BOOKING));
    let is_payment = has_pay_verb
        || (is_priced
            && !is_delivery
            && !is_order
            && !matches!(verb, "Book" | "Order" | "Buy" | "Top up"));
    if object.is_none()
        && !is_payment
        && !matches!(
            verb,
            "Sign up for" | "Tell school about" | "Contact school about"
        )
    {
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
        let is_passive_subject = words
            .at(phrase.end)
            .has(Tag::MODAL | Tag::AUXILIARY | Tag::DUE)
            && !governor.has(Tag::PREPOSITION);
        let is_meaningful = run.iter().any(|token| {
            is_distinctive(token)
                && !token.has(Tag::HONORIFIC | Tag::PAYMENT)
                && !(token.has(Tag::VERB | Tag::WEAK_EVENT)
                    && run.len() == 1
                    && (!is_direct_object || token.has(Tag::VERB)))
        }) && !run[0].has(Tag::HONORIFIC);
        match () {
            () if tags.contains(Tag::OBJECT) && !tags.contains(Tag::PLATFORM) => {
                4 + i32::from(is_direct_object || is_passive_subject) * 2 + i32::from(run.len() > 1)
                    - i32::from(governor.has(Tag::PREPOSITION))
            }
            () if tags.contains(Tag::KIT) && !governor.is_any(&["in", "on", "with"]) => {
                4 + i32::from(is_direct_object || is_passive_subject)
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
    let is_first_conjunct = |first: &Range<usize>| {
        first.end + 1 == phrase.start
            && words[first.end].is_and()
            && words[first.clone()].collect_tags().contains(Tag::OBJECT)
    };
    phrase.start = find_noun_phrases(words)
        .find(is_first_conjunct)
        .map_or(phrase.start, |first| first.start);
    // "A white or silver top and leggings".
    let first_start = phrase.start;
    for next in find_noun_phrases(words)
        .filter(|next| next.start > first_start)
        .take(2)
    {
        let joint = &words[phrase.end.min(next.start)..next.start];
        let is_joined = joint.len() <= 2
            && (joint.at(0).is_and() || joint.at(0).is_any(&["or", "of"]))
            && joint[1..].iter().all(|token| token.has(Tag::DETERMINER));
        let is_other_request = words[next.clone()]
            .collect_tags()
            .intersects(Tag::PAYMENT | Tag::PERSON | Tag::PLATFORM | Tag::RETURN)
            || words[phrase.clone()].collect_tags().contains(Tag::FORM) && !joint.at(0).is_and();
        if is_joined
            && !is_other_request
            && words[phrase.start..next.end].get_span().len() <= MAX_OBJECT_LENGTH
        {
            phrase.end = next.end;
        }
    }
    Some(&words[phrase])
}

impl Request {
    /// Whether the request says anything about what to do.
    pub fn is_clear(&self) -> bool {
        self.is_payment || !self.verb.is_empty()
    }

    /// Whether the request can have a price.
    pub fn is_purchase(&self) -> bool {
        self.is_payment || matches!(self.verb, "Buy" | "Order" | "Book" | "Top up")
    }

    /// Words the request. `topic` is the event or subject that it belongs to.
    pub fn to_name(&self, amount_pence: Option<i32>, topic: Option<&Name>) -> Option<Name> {
        if self.is_payment {
            return Some(self.name_payment(amount_pence, topic));
        }
        // With no verb, a noun that is no known object may be anything: "the printers have given us until".
        let is_better_topic = !self.is_clear()
            && topic.is_some_and(|topic| topic.tags.intersects(Tag::OBJECT | Tag::EVENT));
        let object = self
            .object
            .as_ref()
            .filter(|object| !is_better_topic || object.tags.intersects(Tag::KIT | Tag::EVENT));
        let mut name = Name::default();
        name.push_text(self.verb);
        match (
            object,
            topic.filter(|_| !self.is_specific || object.is_none()),
        ) {
            (Some(object), Some(topic)) if topic.includes(object) => name.push_name(topic),
            (Some(object), Some(topic)) => {
                name.push_name(object);
                name.push_purpose(topic);
            }
            (Some(object), None) => name.push_name(object),
            (None, Some(topic))
                if matches!(self.verb, "Return" | "Complete" | "Sign" | "Submit")
                    && !topic.tags.contains(Tag::OBJECT) =>
            {
                name.push_text("form");
                name.push_purpose(topic);
            }
            (None, Some(topic))
                if matches!(self.verb, "Send in" | "Hand in" | "Bring in" | "Provide")
                    && !topic.tags.intersects(Tag::OBJECT | Tag::KIT) =>
            {
                name.push_text("items");
                name.push_purpose(topic);
            }
            (None, Some(topic)) => name.push_name(topic),
            (None, None) if self.is_clear() => {
                name.text = self
                    .verb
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

    /// "Pay £50 deposit for residential", "Pay £9.50 and return slip for farm trip", "Pay £91 dinner money".
    fn name_payment(&self, amount_pence: Option<i32>, topic: Option<&Name>) -> Name {
        let mut name = Name::from_label(PAY, Tag::PAYMENT);
        name.push_text(&amount_pence.map(format_amount).unwrap_or_default());
        let is_form = |object: &&Name| {
            ["form", "slip", "consent", "permission"]
                .iter()
                .any(|word| object.text.to_ascii_lowercase().contains(word))
        };
        let form = self.object.as_ref().filter(is_form);
        let is_better_than_topic = |object: &&Name| {
            let is_thing = object
                .tags
                .intersects(Tag::PAYMENT | Tag::OBJECT | Tag::KIT)
                && !object.text.contains("cost");
            topic.is_none_or(|topic| self.is_specific && is_thing && !topic.is_related(object))
        };
        let purpose = self
            .object
            .as_ref()
            .filter(|_| form.is_none())
            .filter(is_better_than_topic)
            .or(topic);
        name.push_text(
            self.payment_stage
                .filter(|stage| !purpose.is_some_and(|purpose| purpose.text.contains(stage)))
                .unwrap_or_default(),
        );
        if let Some(form) = form {
            name.push_text("and return");
            name.push_name(form);
        }
        match purpose {
            Some(purpose)
                if purpose.tags.contains(Tag::PAYMENT)
                    && form.is_none()
                    && self
                        .payment_stage
                        .is_none_or(|stage| purpose.text.contains(stage)) =>
            {
                name.push_name(purpose)
            }
            Some(purpose) => name.push_purpose(purpose),
            None => {}
        }
        name
    }
}

fn format_amount(pence: i32) -> String {
    match (pence / 100, pence % 100) {
        (0, pence) => format!("{pence}p"),
        (pounds, 0) => format!("£{pounds}"),
        (pounds, pence) => format!("£{pounds}.{pence:02}"),
    }
}
