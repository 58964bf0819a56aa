//! The ways in which a letter states a deadline.

use super::is_about_school;
use crate::calendar::Basis;
use crate::document::Document;
use crate::mention::Mention;
use crate::segment::Role;
use crate::title::{is_action, is_verb};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const OBJECT_OR_MONEY: Tag = Tag::OBJECT.union(Tag::PAYMENT).union(Tag::AMOUNT);
const PAYMENT_SENTENCE_DISTANCE: usize = 6;
const FORM_SENTENCE_DISTANCE: usize = 2;
const MAX_LIST_LENGTH: usize = 12;

/// Whether `mention`, whose date follows `preposition`, asks a parent to act by that date.
pub fn is_deadline(document: &Document, mention: &Mention, preposition: &Token) -> bool {
    let words = &document.tokens[mention.clause.clone()];
    if preposition.has(Tag::BY) {
        // "Be at school by 8am on Monday" gives an event's time.
        let is_arrival = mention.has(Tag::TIME) && describes_arrival(mention.get_lead(document));
        let starts_with_object = document.get_words(mention.sentence)[0].has(OBJECT_OR_MONEY);
        return !is_arrival || mention.has(OBJECT_OR_MONEY) || starts_with_object;
    }
    let is_opening = mention.has(Tag::START) || preposition.is("from");
    (mention.has(Tag::DUE) && is_due(words))
        || is_closing(document, mention)
        || is_open_until(document, mention, preposition)
        || is_counted_request(document, mention)
        || is_in_deadline_list(document, mention)
        || is_payment_row(document, mention)
        || (!is_opening
            && (is_same_day_task(document, mention, preposition)
                || is_instalment(document, mention)))
}

/// Whether `lead` says where people must be: "arrive", "we need everyone in school".
fn describes_arrival(lead: &[Token]) -> bool {
    let verbs = Tag::ARRIVAL | Tag::RETURN | Tag::END | Tag::DELIVERY;
    lead.collect_tags().intersects(verbs)
        || lead.windows(2).any(|pair| {
            pair[0].has(Tag::PERSON | Tag::EVERYONE)
                && pair[1].is_any(&["in", "at", "here", "in school", "at school"])
        })
}

fn has_action(words: &[Token]) -> bool {
    (0..words.len())
        .any(|index| words[index].has(Tag::ACTION) && (index == 0 || is_verb(words, index)))
}

/// "Is due on", "the closing date is", but not "the last day for Year 6" or "payable on the day".
fn is_due(words: &[Token]) -> bool {
    (0..words.len())
        .filter(|&index| words[index].has(Tag::DUE))
        .any(|index| {
            let (token, next) = (&words[index], words.at(index + 1));
            let is_last_school_day = token.term.text.ends_with("day for")
                && next.has(Tag::GROUP | Tag::PERSON | Tag::EVERYONE)
                && !has_action(&words[index..]);
            let is_on_the_day = next.term.tags.contains(Tag::ON_THE_DAY | Tag::ADVERB);
            let is_visit = token.is_any(&["due", "due in", "due back"])
                && (has_person_subject(words, index)
                    || (next.is("school") && !words.collect_tags().intersects(OBJECT_OR_MONEY)));
            !(is_last_school_day || is_visit || is_on_the_day)
        })
}

/// Whether the subject of the verb at `verb` is a person or a class, and not an object.
fn has_person_subject(words: &[Token], verb: usize) -> bool {
    let subject = words[..verb].iter().rposition(|token| {
        !token.has(Tag::AUXILIARY | Tag::MODAL | Tag::ADVERB) || token.has(Tag::PRONOUN)
    });
    subject.is_some_and(|index| {
        words[index].has(Tag::PERSON | Tag::GROUP | Tag::EVERYONE)
            && !words[..index].collect_tags().intersects(OBJECT_OR_MONEY)
    })
}

/// "Bookings close on", "sales end on".
fn is_closing(document: &Document, mention: &Mention) -> bool {
    let words = &document.tokens[mention.clause.clone()];
    let is_sale_end = mention.has(Tag::END)
        && words.windows(2).any(|pair| {
            (pair[0].has(Tag::BOOKING)
                || pair[0].is("window")
                || (pair[0].is("sale") && pair[0].is_plural))
                && pair[1].has(Tag::END)
        });
    let is_holiday = mention.has(Tag::CLOSURE)
        && !mention.has(Tag::BOOKING)
        && !mention
            .get_lead(document)
            .collect_tags()
            .contains(Tag::FORM);
    let takes_responses = || {
        document.sentences[mention.sentence]
            .has(Tag::OBJECT | Tag::PLATFORM | Tag::PAYMENT | Tag::ACTION | Tag::CLOSABLE)
            || refers_to_form(document, mention.sentence)
    };
    (mention.has(Tag::CLOSE) || is_sale_end)
        && !is_holiday
        && !is_about_school(words)
        && takes_responses()
}

/// Whether `sentence` starts with an "it" that follows a form: "Please fill in our survey. It closes on".
fn refers_to_form(document: &Document, sentence: usize) -> bool {
    document.get_words(sentence)[0].is_any(&["it", "this"])
        && document
            .list_preceding(sentence, FORM_SENTENCE_DISTANCE)
            .chain(document.sentences[sentence].heading)
            .any(|index| document.sentences[index].has(Tag::FORM))
}

/// "Guides can be ordered until".
fn is_open_until(document: &Document, mention: &Mention, preposition: &Token) -> bool {
    let words = &document.tokens[mention.clause.clone()];
    let is_offer = || {
        has_action(words)
            || mention.has(Tag::PAYMENT)
            || (mention.has(Tag::OBJECT)
                && mention.has(
                    Tag::START | Tag::NEGATION | Tag::ADJECTIVE | Tag::DELIVERY | Tag::CLOSABLE,
                ))
            || words.iter().any(|token| {
                token.is_any(&["can", "may", "have", "accept", "accepted", "accepting"])
            })
            || document.sentences[mention.sentence].has(Tag::BOOKING | Tag::FORM | Tag::PLATFORM)
    };
    preposition.has(Tag::RANGE) && !preposition.is("to") && is_offer()
}

/// "Pay a week before", "within two weeks of this letter", "so please pay by then".
fn is_counted_request(document: &Document, mention: &Mention) -> bool {
    let words = &document.tokens[mention.clause.clone()];
    if mention.has(Tag::BY)
        && words
            .windows(2)
            .any(|pair| pair[0].has(Tag::BY) && pair[1].is("then"))
    {
        return has_action(words) || mention.has(OBJECT_OR_MONEY);
    }
    if mention.date.basis != Basis::Anchored {
        return false;
    }
    let is_request = (has_action(words) && !mention.has(Tag::NOTICE))
        || (mention.has(OBJECT_OR_MONEY) && mention.has(Tag::MODAL))
        || words.iter().any(|token| token.is("payment"));
    let is_offer = words.iter().any(|token| token.is_any(&["can", "may"]))
        && !mention.has(Tag::REQUEST | Tag::RANGE | Tag::PAYMENT_STAGE);
    document
        .get_text(&document.tokens[mention.date_token])
        .starts_with("within")
        || (is_request && !is_offer && !mention.has(Tag::SCHEDULE | Tag::END))
}

/// "Deposit £40 10 October".
fn is_payment_row(document: &Document, mention: &Mention) -> bool {
    let names_payment = || {
        document.tokens[mention.clause.clone()]
            .iter()
            .any(|token| token.is("payment"))
            && !mention.has(Tag::EVENT)
    };
    document.sentences[mention.sentence].role == Role::Row
        && (mention.has(Tag::PAYMENT_STAGE) || names_payment())
}

/// "£50 on 1 December", after a sentence about paying.
fn is_instalment(document: &Document, mention: &Mention) -> bool {
    let is_money_word = |token: &Token| {
        !token.is_word()
            || token.has(Tag::FUNCTION_WORD | Tag::PAYMENT | Tag::ADJECTIVE | Tag::CARDINAL)
    };
    let mut nearby = document
        .list_preceding(mention.sentence, PAYMENT_SENTENCE_DISTANCE)
        .chain([mention.sentence]);
    mention.has(Tag::AMOUNT)
        && !mention.has(Tag::TIME)
        && document.tokens[mention.clause.clone()]
            .iter()
            .all(is_money_word)
        && nearby.any(|index| document.sentences[index].has(Tag::PAYMENT))
}

/// Something to do on the day itself: "hand it in on Monday", "a shoebox for Thursday".
fn is_same_day_task(document: &Document, mention: &Mention, preposition: &Token) -> bool {
    let (words, lead) = (
        &document.tokens[mention.clause.clone()],
        mention.get_lead(document),
    );
    let is_requested = |is_verb_next: fn(&Token) -> bool| {
        words
            .windows(2)
            .any(|pair| pair[0].has(Tag::REQUEST) && is_verb_next(&pair[1]))
    };
    let is_task = mention.has(Tag::REQUEST)
        && is_requested(|verb| verb.has(Tag::ACTION) && !verb.has(Tag::PREPARE))
        && !mention.has(Tag::EVENT | Tag::SHUT);
    let is_expected_in = mention.has(Tag::REQUEST)
        && is_requested(|verb| verb.is("be in"))
        && !mention.has(Tag::PERSON);
    let is_needed_for = preposition.is("for")
        && mention.has(Tag::PREPARE | Tag::ACTION | Tag::OBJECT)
        && !mention.has(Tag::BOOKING | Tag::EVENT | Tag::SCHEDULE | Tag::MOVE);
    let has_own_lead = lead
        .iter()
        .any(|token| token.is_word() && !token.has(Tag::FUNCTION_WORD));
    let is_delivery = mention.date.end.is_none()
        && (is_needed_for
            || is_hand_in(if has_own_lead { lead } else { words })
            || is_object_arriving(lead)
            || is_asked_to_bring(lead));
    is_delivery || ((is_task || is_expected_in) && !mention.has(Tag::KIT | Tag::TIME))
}

/// Whether `lead` says that an object has to get to school: "the boxes should come in on".
fn is_object_arriving(lead: &[Token]) -> bool {
    if let [.., object, particle, preposition] = lead
        && object.has(OBJECT_OR_MONEY)
        && particle.is_any(&["in", "back"])
        && preposition.is_any(&["on", "for"])
    {
        return true;
    }
    let Some(verb) = lead.iter().rposition(|token| token.has(Tag::DELIVERY)) else {
        return false;
    };
    let tags = lead.collect_tags();
    let is_obliged = lead[..verb]
        .iter()
        .any(|token| token.has(Tag::REQUEST) || token.is("should"));
    let has_object =
        tags.intersects(OBJECT_OR_MONEY) || lead[..verb].iter().any(|token| token.is("it"));
    is_obliged && has_object && !has_person_subject(lead, verb) && !tags.intersects(Tag::NOTICE)
}

/// Whether `lead` asks for an object on a day for which it names no event: "please send a carrier bag on".
fn is_asked_to_bring(lead: &[Token]) -> bool {
    let Some(verb) = lead
        .iter()
        .rposition(|token| token.is("need") || matches!(token.term.label, "Send in" | "Bring in"))
    else {
        return false;
    };
    let object_tags = lead[verb + 1..].collect_tags();
    let has_object =
        lead.at(verb + 1).is_any(&["a", "an", "some"]) || object_tags.contains(Tag::KIT);
    has_object
        && (is_action(lead, verb) || (lead[verb].is("need") && object_tags.contains(Tag::OBJECT)))
        && !lead
            .collect_tags()
            .intersects(Tag::ANY_EVENT | Tag::NOTICE | Tag::AMOUNT)
        && !object_tags.contains(Tag::PERSON)
}

/// Whether `words` ask for something to be returned, paid or handed in, and name no event for it.
fn is_hand_in(words: &[Token]) -> bool {
    let is_handing = |index: usize| {
        let token = &words[index];
        let is_return = token.has(Tag::RETURN)
            && (words.at(index + 1).is_any(&["it", "them"])
                || (token.is("back")
                    && words.before(index, 1).is_any(&["it", "them"])
                    && words.collect_tags().contains(Tag::REQUEST))
                || words
                    .iter()
                    .any(|token| token.has(Tag::OBJECT) && !token.has(Tag::BOOKING)));
        is_return
            || (token.has(Tag::ACTION)
                && (index == 0 || is_verb(words, index))
                && matches!(
                    token.term.label,
                    "Pay" | "Return" | "Hand in" | "Submit" | "Send in" | "Bring in" | "Complete"
                ))
    };
    let tags = words.collect_tags();
    let is_delivery_only = || {
        words.iter().any(|token| {
            token.is("return") || matches!(token.term.label, "Return" | "Hand in" | "Submit")
        })
    };
    let is_bring_row = words
        .iter()
        .find(|token| token.is_word())
        .is_some_and(|token| token.is("bring"))
        && !tags.intersects(Tag::ANY_EVENT);
    let has_handing_verb =
        || tags.intersects(Tag::RETURN | Tag::ACTION) && (0..words.len()).any(is_handing);
    let is_for_event =
        tags.intersects(Tag::EVENT | Tag::KIT) || tags.contains(Tag::ON_THE_DAY | Tag::AMOUNT);
    let has_own_object = tags.intersects(OBJECT_OR_MONEY) && !is_for_event;
    is_bring_row
        || (has_handing_verb()
            && !tags.intersects(Tag::NOTICE)
            && (has_own_object || is_delivery_only()))
}

/// Whether the mention is a row under a line such as "Payment dates" or "Deadlines:".
fn is_in_deadline_list(document: &Document, mention: &Mention) -> bool {
    let sentences = &document.sentences;
    if sentences[mention.sentence].role != Role::Row
        || mention.has(Tag::ANY_EVENT | Tag::START | Tag::DATE_FIELD | Tag::SCHOOL_CALENDAR)
        || mention.date.end.is_some()
    {
        return false;
    }
    let introduction = (mention.sentence.saturating_sub(MAX_LIST_LENGTH)..mention.sentence)
        .rfind(|&index| sentences[index].role != Role::Row);
    introduction.is_some_and(|index| {
        let is_list_start = sentences[index].role == Role::Heading
            || document.tokens[sentences[index].tokens.end - 1].is_symbol(':');
        let says_pay = document
            .get_words(index)
            .iter()
            .any(|token| token.is_any(&["payment", "pay", "paid"]));
        is_list_start && (says_pay || sentences[index].has(Tag::DUE | Tag::PAYMENT_STAGE))
    })
}
