//! Decides what the date of a mention is: an event's, a deadline, the end of something, or no item.

use crate::calendar::Basis;
use crate::document::Document;
use crate::mention::Mention;
use crate::segment::Role;
use crate::title::is_verb;
use crate::token::{Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Reading {
    Event,
    Deadline,
    /// The last day of the event before it, if there is one: "until 12 May", "returning on Friday".
    End,
    None,
}

pub fn classify_mention(document: &Document, mention: &Mention) -> Reading {
    let words = &document.tokens[mention.clause.clone()];
    let sentence = &document.sentences[mention.sentence];
    let preposition = find_preposition(mention.get_lead(document));
    let is_question = sentence.role == Role::Prose
        && document.tokens[sentence.tokens.end - 1].is_symbol('?')
        && !sentence.has(Tag::REQUEST);
    let is_reference =
        preposition.is_any(&["since", "after", "dated", "as of"]) && !mention.has(Tag::REQUEST);
    if is_question || is_reference || (mention.has(Tag::SETTLED) && sentence.role == Role::Row) {
        Reading::None
    } else if is_deadline(document, mention, preposition) {
        let is_school_action = mention.has(Tag::NOTICE)
            && !mention.has(Tag::REQUEST | Tag::PAYMENT | Tag::FORM)
            || words.iter().any(|token| token.is_any(&["we'll", "i'll"]))
                && !mention.has(Tag::PREPARE);
        if is_school_action || matches!(mention.date.basis, Basis::Weekly { .. }) {
            Reading::None
        } else {
            Reading::Deadline
        }
    } else if is_end(document, mention, preposition) {
        Reading::End
    } else if mention.has(Tag::NOTICE)
        && !mention.has(Tag::TIME | Tag::SHUT | Tag::SCHEDULE)
        && sentence.role == Role::Prose
    {
        Reading::None
    } else {
        Reading::Event
    }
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

fn is_deadline(document: &Document, mention: &Mention, preposition: &Token) -> bool {
    let words = &document.tokens[mention.clause.clone()];
    let sentence = &document.sentences[mention.sentence];
    let has_object = mention.has(Tag::OBJECT | Tag::PAYMENT | Tag::AMOUNT);
    let has_action = (0..words.len())
        .any(|index| words[index].has(Tag::ACTION) && (is_verb(words, index) || index == 0));
    let lead = mention.get_lead(document);
    if preposition.has(Tag::BY) {
        // "Be at school by 8am on Monday" gives an event's time.
        let is_arrival = mention.has(Tag::TIME)
            && lead
                .collect_tags()
                .intersects(Tag::ARRIVAL | Tag::RETURN | Tag::END)
            && !has_object;
        return !is_arrival;
    }
    let is_due = words.iter().enumerate().any(|(index, token)| {
        token.has(Tag::DUE)
            && !(token.is("due back") && words.before(index, 2).has(Tag::PERSON | Tag::GROUP))
    });
    let is_closing = mention.has(Tag::CLOSE)
        && !is_about_school(words)
        && (sentence.has(Tag::OBJECT | Tag::PLATFORM | Tag::PAYMENT | Tag::ACTION)
            || words
                .iter()
                .any(|token| token.is_any(&["sale", "selling", "shop", "list", "window", "link"])));
    let is_open_until = preposition.has(Tag::RANGE)
        && !preposition.is("to")
        && (has_action || sentence.has(Tag::BOOKING | Tag::FORM | Tag::PLATFORM));
    let is_payment_row = sentence.role == Role::Row
        && mention.has(Tag::PAYMENT)
        && (mention.has(Tag::PAYMENT_STAGE)
            || words.iter().any(|token| token.is("payment")) && !mention.has(Tag::EVENT));
    let is_counted_back = mention.date.basis == Basis::Anchored
        && (has_action || has_object)
        && !mention.has(Tag::SCHEDULE);
    let is_opening = mention.has(Tag::START) || preposition.is("from");
    let is_errand = !is_opening
        && mention.date.end.is_none()
        && (is_hand_in(words)
            || (mention.has(Tag::PREPARE | Tag::ACTION)
                && preposition.is("for")
                && !mention.has(Tag::EVENT | Tag::SCHEDULE | Tag::MOVE)));
    let is_bare_amount = mention.has(Tag::AMOUNT)
        && !is_opening
        && words.iter().all(|token| {
            !token.is_word() || token.has(Tag::FUNCTION_WORD | Tag::PAYMENT | Tag::ADJECTIVE)
        })
        && !mention.has(Tag::TIME)
        && document
            .list_preceding(mention.sentence, 6)
            .chain([mention.sentence])
            .any(|index| document.sentences[index].has(Tag::PAYMENT));
    is_due
        || is_closing
        || is_open_until
        || is_payment_row
        || is_counted_back
        || is_errand
        || is_bare_amount
}

/// Whether `words` ask for something to be returned, paid or handed in, and name no event for it.
fn is_hand_in(words: &[Token]) -> bool {
    let is_handing = |index: usize| {
        let token = &words[index];
        let is_return = token.has(Tag::RETURN)
            && words
                .iter()
                .any(|token| token.has(Tag::OBJECT) && !token.has(Tag::BOOKING));
        is_return
            || (token.has(Tag::ACTION)
                && (index == 0 || is_verb(words, index))
                && matches!(
                    token.term.label,
                    "Pay" | "Return" | "Hand in" | "Submit" | "Send in" | "Bring in" | "Complete"
                ))
    };
    let tags = words.collect_tags();
    let is_delivery_only = words
        .iter()
        .any(|token| matches!(token.term.label, "Return" | "Hand in" | "Submit"));
    (0..words.len()).any(is_handing)
        && !tags.intersects(Tag::NOTICE)
        && (is_delivery_only
            || !tags.intersects(Tag::EVENT | Tag::KIT | Tag::ON_THE_DAY)
                && tags.intersects(Tag::OBJECT | Tag::PAYMENT))
}

/// Whether the subject of the first verb of closing in `words` is the school.
pub fn is_about_school(words: &[Token]) -> bool {
    let verb = words
        .iter()
        .position(|token| token.has(Tag::CLOSE | Tag::END | Tag::SHUT | Tag::EARLY_FINISH))
        .unwrap_or(words.len());
    let is_noun = |token: &&Token| {
        (token.is_word() && !token.has(Tag::FUNCTION_WORD | Tag::VERB | Tag::ADJECTIVE))
            || token.kind == Kind::School
            || token.is("we")
    };
    match words[..verb].iter().rev().find(is_noun) {
        Some(noun) => {
            noun.kind == Kind::School
                || noun.has(Tag::SCHOOL_TYPE | Tag::TERM)
                || (noun.is("we")
                    && !words.collect_tags().intersects(Tag::OBJECT)
                    && !words.at(verb).is("stop"))
                || noun.is_any(&["site", "building"])
                || (noun.is_capitalised()
                    && noun.term.tags.is_empty()
                    && words.at(verb).has(Tag::SHUT))
        }
        None => words
            .iter()
            .any(|token| token.has(Tag::PERSON | Tag::CLOSURE | Tag::EVERYONE)),
    }
}

fn is_end(document: &Document, mention: &Mention, preposition: &Token) -> bool {
    let words = &document.tokens[mention.clause.clone()];
    let sentence = &document.sentences[mention.sentence];
    if mention.has(Tag::MOVE | Tag::TERM_BOUNDARY)
        || (sentence.has(Tag::TERM) && mention.has(Tag::END) && !preposition.has(Tag::RANGE))
        || mention.date.end.is_some()
    {
        return false;
    }
    let is_last_session = words.windows(2).any(|pair| {
        pair[0].is_any(&["last", "final"])
            && pair[1].is_any(&["one", "session", "lesson", "week", "class"])
    });
    let is_named_row = sentence.role == Role::Row
        && words.iter().any(|token| {
            token.is_word() && !token.has(Tag::FUNCTION_WORD | Tag::END | Tag::RETURN | Tag::FIELD)
        });
    let is_ending =
        mention.has(Tag::END) && !mention.has(Tag::EVENT | Tag::SHUT) && !is_about_school(words);
    preposition.has(Tag::RANGE)
        || is_last_session
        || (!is_named_row && (mention.has(Tag::RETURN) || is_ending))
}
