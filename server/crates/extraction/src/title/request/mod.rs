//! Reads what a deadline or to-do asks a parent to do, and words it as a title.

mod action;
mod antecedent;
mod object;
mod payment;
mod question;
mod wording;

use std::ops::Range;

use super::Name;
use super::phrase::is_distinctive;
use crate::detail::amount::has_cost;
use crate::document::Document;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;
use action::{
    asks_to_confirm, find_action, get_action_label, has_new_object, has_pro_form, is_need,
    is_notification, is_purchase, is_recipient, narrow_to_request,
};
pub use action::{is_action, is_decisive, is_enrolment, takes_topic};
use antecedent::{
    Antecedent, expand_object, find_borrowed_object, find_condition_object, find_earlier_verb,
    find_heading_object, find_introduced_object, find_priced_item, list_antecedents,
};
use object::{find_object, score};
use question::find_question;

const PAY: &str = "Pay";
const CONTACT_TO_CONFIRM: &str = "Contact school to confirm";
/// Words that need a topic to mean anything: "the yellow form", "tickets".
pub const PLAIN_OBJECT: Tag = Tag::FORM
    .union(Tag::BOOKING)
    .union(Tag::PAYMENT)
    .union(Tag::PLATFORM)
    .union(Tag::CONTAINER)
    .union(Tag::QUALIFIER)
    .union(Tag::SUBSTITUTE);

#[derive(Debug, Clone, Default)]
pub struct Request {
    /// The title's verb, or empty where the text has none.
    pub verb: &'static str,
    pub object: Option<Name>,
    /// Whether `object` says what the request is about without a topic.
    pub is_specific: bool,
    pub is_payment: bool,
    /// What a payment buys, where the text gives the price with it: "hoodies are £18".
    priced_item: Option<Name>,
    /// What the school asks to be told: "who is collecting".
    question: Option<Name>,
    /// Whether `object` is a slip or a form to send back, and not an entry or an application.
    is_reply_form: bool,
    /// Whether an amount stands in the request itself, and not only in the reason for it.
    pub states_cost: bool,
    /// "Deposit", "balance" and the like.
    pub payment_stage: Option<&'static str>,
}

impl Request {
    /// Whether the request says anything about what to do.
    pub fn is_clear(&self) -> bool {
        self.is_payment || !self.verb.is_empty()
    }

    /// Whether the request can have a price.
    pub fn is_purchase(&self) -> bool {
        self.is_payment || is_purchase(self.verb)
    }

    /// Whether the request is for a payment that has a name of its own, such as "subs".
    pub fn is_named_payment(&self) -> bool {
        let item = self.priced_item.as_ref();
        item.is_some_and(|item| item.tags.contains(Tag::PAYMENT))
    }

    /// Whether the request asks to confirm an invitation or a meeting.
    pub fn is_confirmation(&self) -> bool {
        self.verb == CONTACT_TO_CONFIRM
    }

    /// Whether the request asks for the answer to a question: "tell us who is collecting".
    pub fn has_question(&self) -> bool {
        self.question.is_some()
    }

    /// Whether the object has a word with any of `tags`.
    pub fn has_object(&self, tags: Tag) -> bool {
        self.object
            .as_ref()
            .is_some_and(|object| object.tags.intersects(tags))
    }
}

/// Reads the request of `clause`, which is part of `sentence`.
pub fn read_request(document: &Document, sentence: usize, clause: Range<usize>) -> Request {
    let reader = Reader::new(document, sentence, clause);
    reader
        .read_sponsor_money()
        .or_else(|| reader.read_decisive_verb())
        .unwrap_or_else(|| reader.read_verb_and_object())
}

struct Reader<'a> {
    document: &'a Document<'a>,
    sentence: usize,
    clause: &'a [Token],
    /// The part of `clause` that makes the request.
    words: &'a [Token],
    /// `words` up to the date, where that much says what to do.
    core: &'a [Token],
    /// The words of the sentence before `words`.
    lead: &'a [Token],
    /// The index of the verb in `core`.
    verb_index: Option<usize>,
}

impl<'a> Reader<'a> {
    fn new(document: &'a Document, sentence: usize, clause: Range<usize>) -> Self {
        let clause = &document.tokens[clause];
        let words = narrow_to_request(clause);
        let core = words
            .split(|token| token.has(Tag::DATE))
            .next()
            .filter(|core| core.collect_tags().intersects(Tag::ACTION | Tag::OBJECT))
            .unwrap_or(words);
        let sentence_words = document.get_words(sentence);
        let lead_length = sentence_words.partition_point(|token| token.start < words.at(0).start);
        Self {
            document,
            sentence,
            clause,
            words,
            core,
            lead: &sentence_words[..lead_length],
            verb_index: find_action(core),
        }
    }

    fn read_decisive_verb(&self) -> Option<Request> {
        let mut labels = self.clause.iter().map(|token| token.term.label);
        let verb = labels.find(|label| is_decisive(label))?;
        (!self.core.collect_tags().contains(Tag::OBJECT)).then(|| Request {
            verb,
            ..Request::default()
        })
    }

    fn read_verb_and_object(&self) -> Request {
        let verb = self.read_verb();
        let object = find_object(self.core, self.verb_index, score::CONTAINER)
            .or_else(|| find_object(self.words, self.verb_index, score::KNOWN));
        let is_payment = self.is_payment(verb, object);
        let (verb, object) = if is_payment {
            (verb, object.filter(|object| !is_means_of_payment(object)))
        } else {
            self.resolve_from_context(verb, object)
        };
        let object = object.map(|object| expand_object(self.document, self.sentence, object));
        let verb = self.complete_verb(verb, object);
        let object = object
            .map(|object| drop_action_noun(object, verb))
            .filter(|object| !object.is_empty());
        let to_name = |words| Name::from_tokens(&self.document.text, words);
        let priced_item = is_payment.then(|| find_priced_item(self.document, self.sentence));
        Request {
            verb,
            priced_item: priced_item.flatten().map(to_name),
            question: self.read_question(verb).map(to_name),
            is_specific: object.is_some_and(|object| {
                object
                    .iter()
                    .any(|token| is_distinctive(token) && !token.has(PLAIN_OBJECT))
            }),
            object: object.map(to_name),
            is_payment,
            is_reply_form: object
                .unwrap_or_default()
                .iter()
                .any(|token| token.has(Tag::FORM) && token.term.object_label == "Return"),
            states_cost: has_cost(self.words),
            payment_stage: self.read_payment_stage(),
        }
    }

    /// Returns the indirect question after the request's verb, where `verb` asks to tell the school.
    fn read_question(&self, verb: &str) -> Option<&'a [Token]> {
        let index = self
            .verb_index
            .filter(|_| is_notification(verb) || verb == "Reply about")?;
        let start = self
            .clause
            .partition_point(|token| token.start <= self.core[index].start);
        find_question(&self.clause[start..])
    }

    /// Fills in the `verb` or the `object` that the clause leaves to the text before it.
    fn resolve_from_context(
        &self,
        mut verb: &'static str,
        mut object: Option<&'a [Token]>,
    ) -> (&'static str, Option<&'a [Token]>) {
        let (document, sentence) = (self.document, self.sentence);
        if verb.is_empty() && matches!(object, Some([only]) if only.is("order")) {
            (verb, object) = ("Order", None);
        }
        if object.is_none() && matches!(verb, "Order" | "Buy") {
            object = find_priced_item(document, sentence);
        }
        if object.is_none_or(is_envelope)
            && let Some(antecedent) = self.find_antecedent(verb)
        {
            object = Some(antecedent.object);
            verb = antecedent.verb.filter(|_| verb.is_empty()).unwrap_or(verb);
        }
        if object.is_none() && verb.is_empty() {
            verb = find_earlier_verb(document, sentence).unwrap_or_default();
        }
        if takes_topic(verb) {
            object = object
                .filter(|object| !object[object.len() - 1].is("form"))
                .or_else(|| find_condition_object(document.get_words(sentence)));
        }
        if object.is_none_or(|object| self.is_closing_channel(verb, object)) {
            object = find_heading_object(document, sentence).or(object);
        }
        (verb, object)
    }

    fn find_antecedent(&self, verb: &str) -> Option<Antecedent<'a>> {
        let has_own_object = self
            .verb_index
            .is_some_and(|index| has_new_object(self.core, index));
        if has_own_object || takes_topic(verb) {
            return None;
        }
        let is_closing = self.words.collect_tags().intersects(Tag::CLOSE | Tag::END);
        list_antecedents(self.document, self.sentence, self.lead)
            .find(|antecedent| suits_verb(antecedent.object, verb, is_closing))
            .or_else(|| {
                if is_purchase(verb) || !has_pro_form(self.core) {
                    return None;
                }
                let object = find_introduced_object(self.document, self.sentence, self.lead)
                    .or_else(|| {
                        (verb == "Return")
                            .then(|| find_borrowed_object(self.document, self.sentence))?
                    })?;
                Some(Antecedent { object, verb: None })
            })
    }

    fn read_verb(&self) -> &'static str {
        let Some(index) = self.verb_index else {
            return "";
        };
        let is_message = self.core[index].is_any(&["email", "send"])
            && self.core[index + 1..]
                .iter()
                .find(|token| !token.has(Tag::DETERMINER))
                .is_some_and(|token| token.has(Tag::PERSON | Tag::HONORIFIC | Tag::LINK))
            && !self.core.collect_tags().intersects(Tag::OBJECT | Tag::KIT);
        let has_only_recipient =
            is_recipient(self.core.at(index + 1)) && self.core.at(index + 2).has(Tag::BY);
        let verb = if is_message || (has_only_recipient && self.core[index].is("email")) {
            "Contact school about"
        } else {
            get_action_label(self.core, index)
        };
        match verb {
            "Contact school about" | "Reply about" if asks_to_confirm(self.words) => {
                CONTACT_TO_CONFIRM
            }
            _ => verb,
        }
    }

    /// Returns `verb`, or where that says little, the action that `object` usually needs.
    fn complete_verb(&self, verb: &'static str, object: Option<&[Token]>) -> &'static str {
        let labels = object.unwrap_or_default().iter().rev();
        let usual_verb = labels
            .map(|token| token.term.object_label)
            .find(|label| !label.is_empty());
        let has_delivery_cue = || {
            self.core
                .iter()
                .any(|token| token.has(Tag::DELIVERY) || token.is_any(&["due", "last day for"]))
        };
        let is_delivered = || {
            object.map(TokenSlice::collect_tags).is_some_and(|tags| {
                tags.contains(Tag::KIT) || (!tags.intersects(Tag::ANY_EVENT) && has_delivery_cue())
            })
        };
        match (verb, usual_verb) {
            ("" | PAY | "Provide", Some(usual_verb)) => usual_verb,
            ("", None) if object.is_some_and(is_asked_detail) => "Confirm",
            ("", None) if is_delivered() || object.is_some_and(|object| self.is_needed(object)) => {
                "Send in"
            }
            (PAY, None) => "",
            _ => verb,
        }
    }

    /// Whether the request says that `object` is needed, on no condition: "we need a pillowcase".
    fn is_needed(&self, object: &[Token]) -> bool {
        let start = self
            .core
            .partition_point(|token| token.start < object[0].start);
        let mut lead = self.core[..start]
            .iter()
            .rev()
            .take_while(|token| !token.has(Tag::PREPOSITION));
        lead.any(is_need) && !self.core.collect_tags().contains(Tag::CONDITION)
    }

    /// Whether `object` is only the website or the list that closes, and not what is asked for.
    fn is_closing_channel(&self, verb: &str, object: &[Token]) -> bool {
        verb.is_empty()
            && !object
                .collect_tags()
                .intersects(Tag::OBJECT | Tag::KIT | Tag::EVENT)
            && self.words.collect_tags().contains(Tag::CLOSE)
    }
}

/// Whether `object`, which stands in another clause, can be what `verb` is done to, or what closes.
fn suits_verb(object: &[Token], verb: &str, is_closing: bool) -> bool {
    let tags = object.collect_tags();
    match verb {
        "Book" => object[object.len() - 1].has(Tag::BOOKING),
        "" if is_closing => tags.intersects(Tag::OBJECT | Tag::KIT),
        "Order" | "Choose" | "Confirm" | "Reply about" => tags.intersects(Tag::OBJECT | Tag::KIT),
        _ => true,
    }
}

/// Whether `object` is information that the school asks for: "names", "numbers".
fn is_asked_detail(object: &[Token]) -> bool {
    let head = object.before(object.len(), 1);
    head.has(Tag::ASKED_DETAIL) && head.is_plural
}

fn is_envelope(object: &[Token]) -> bool {
    object.before(object.len(), 1).is("envelope")
}

/// Whether `object` is how money is given, and not what it is for.
fn is_means_of_payment(object: &[Token]) -> bool {
    is_envelope(object) || matches!(object, [only] if only.is("donation"))
}

/// Drops a last noun that the verb repeats, as in "Book bookings" and "Order photo orders".
fn drop_action_noun<'a>(object: &'a [Token], verb: &str) -> &'a [Token] {
    let repeats_verb = |last: &Token| {
        last.is_any(&["booking", "order", "reply", "response"])
            || is_enrolment(last.term.object_label)
            || (last.is("application") && verb == "Apply for")
    };
    match object {
        [rest @ .., last] if repeats_verb(last) => rest,
        _ => object,
    }
}
