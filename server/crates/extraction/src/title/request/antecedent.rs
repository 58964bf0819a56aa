//! Finds the object of a request in the text before it: what "it", "these" or "the form" refers to.

use super::action::{find_action, get_action_label};
use super::object::{find_object, is_meaningful, score, trim_phrase};
use crate::detail::amount::has_cost;
use crate::document::Document;
use crate::title::phrase::{find_governor, find_noun_phrases, find_quoted_name, is_distinctive};
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const LOOKBACK_SENTENCE_COUNT: usize = 3;

pub(super) struct Antecedent<'a> {
    pub object: &'a [Token],
    /// The title's verb for the action that the object's own clause asks for, if any.
    pub verb: Option<&'static str>,
}

/// Lists the objects that `lead`, the start of `sentence`, and then its paragraph mentioned, nearest first.
pub(super) fn list_antecedents<'a>(
    document: &'a Document,
    sentence: usize,
    lead: &'a [Token],
) -> impl Iterator<Item = Antecedent<'a>> {
    let earlier = list_earlier_sentences(document, sentence).map(|index| document.get_words(index));
    [(lead, score::SUBJECT)]
        .into_iter()
        .chain(earlier.map(|words| (words, score::KNOWN)))
        .filter_map(|(words, min_score)| {
            let verb = find_action(words);
            Some(Antecedent {
                object: find_object(words, verb, min_score)?,
                verb: verb.map(|index| get_action_label(words, index)),
            })
        })
}

/// Returns the unknown noun that `lead`, or the sentence before `sentence`, introduces with "a": "keep a moon diary".
pub(super) fn find_introduced_object<'a>(
    document: &'a Document,
    sentence: usize,
    lead: &'a [Token],
) -> Option<&'a [Token]> {
    let find_indefinite_phrase = |words: &'a [Token]| {
        find_noun_phrases(words)
            .find(|phrase| {
                let run = &words[phrase.clone()];
                let article = words[..phrase.start]
                    .iter()
                    .rfind(|token| !token.has(Tag::ADJECTIVE | Tag::AMOUNT));
                article.is_some_and(|token| token.is_any(&["a", "an", "a copy of"]))
                    && !find_governor(words, phrase.start).has(Tag::PREPOSITION)
                    && !run[run.len() - 1].has(Tag::EVENT | Tag::PERSON | Tag::PAYMENT)
                    && is_meaningful(run, true)
            })
            .map(|phrase| &words[phrase])
    };
    find_indefinite_phrase(lead).or_else(|| {
        let previous = list_earlier_sentences(document, sentence).next()?;
        find_indefinite_phrase(document.get_words(previous))
    })
}

/// Returns the quoted title or the kit in the sentence before `sentence`: "went home in our spare joggers".
pub(super) fn find_borrowed_object<'a>(
    document: &'a Document,
    sentence: usize,
) -> Option<&'a [Token]> {
    let words = document.get_words(document.list_preceding(sentence, 1).next()?);
    let phrase = find_quoted_name(words)
        .map(|name| name.tokens)
        .or_else(|| find_noun_phrases(words).find(|phrase| words[phrase.end - 1].has(Tag::KIT)))?;
    Some(&words[phrase])
}

/// Returns the subject of the nearest price in `sentence` or before it: the "hoodies" of "Hoodies are £18".
pub(super) fn find_priced_item<'a>(document: &'a Document, sentence: usize) -> Option<&'a [Token]> {
    let priced = [sentence]
        .into_iter()
        .chain(list_earlier_sentences(document, sentence))
        .find(|&index| document.sentences[index].has(Tag::AMOUNT))?;
    let words = document.get_words(priced);
    let phrase = find_noun_phrases(words).next()?;
    let (item, rest) = (
        &words[trim_phrase(words, phrase.clone())],
        &words[phrase.end..],
    );
    let is_subject = words[..phrase.start]
        .iter()
        .all(|token| token.has(Tag::DETERMINER | Tag::ADJECTIVE | Tag::GROUP) || !token.is_word());
    let price = rest.iter().position(|token| token.has(Tag::AMOUNT))?;
    let is_price_of_item = rest.before(price, 1).is_any(&["is", "are", "cost", "at"])
        || rest[..price]
            .iter()
            .all(|token| token.is("of") || token.is_punctuation());
    (is_subject && is_price_of_item && names_goods(item) && has_cost(words)).then_some(item)
}

/// Whether `item` says what is bought, and is not an event, a part of its cost or a word for a price.
fn names_goods(item: &[Token]) -> bool {
    let head = item.before(item.len(), 1);
    let is_other_noun = head.has(
        Tag::ANY_EVENT | Tag::FORM | Tag::PERSON | Tag::SUBSTITUTE | Tag::SUPPLIER | Tag::VERB,
    ) || item
        .collect_tags()
        .intersects(Tag::COST | Tag::PAYMENT_STAGE);
    head.is_word() && (head.has(Tag::BOOKING) || !is_other_noun) && item.iter().any(is_distinctive)
}

/// Returns the title's verb for the request that a bare "The closing date is" in `sentence` follows.
pub(super) fn find_earlier_verb(document: &Document, sentence: usize) -> Option<&'static str> {
    if !document.sentences[sentence].has(Tag::DUE | Tag::CLOSE) {
        return None;
    }
    list_earlier_sentences(document, sentence)
        .filter(|&index| document.sentences[index].has(Tag::ACTION))
        .find_map(|index| {
            let words = document.get_words(index);
            Some(get_action_label(words, find_action(words)?))
        })
}

/// Whether what `lead` or the sentence before it last mentioned is a price: "We ask for £14. Send this in".
pub(super) fn refers_to_money(document: &Document, sentence: usize, lead: &[Token]) -> bool {
    let names_object = |words: &[Token]| {
        words
            .iter()
            .any(|token| token.has(Tag::OBJECT) && !token.has(Tag::COST | Tag::BOOKING))
    };
    let previous = list_earlier_sentences(document, sentence).take(1);
    [lead]
        .into_iter()
        .chain(previous.map(|index| document.get_words(index)))
        .find(|words| names_object(words) || has_cost(words))
        .is_some_and(|words| !names_object(words))
}

/// Lists the sentences before `sentence` in its paragraph that have no deadline of their own.
fn list_earlier_sentences<'a>(
    document: &'a Document,
    sentence: usize,
) -> impl Iterator<Item = usize> + 'a {
    document
        .list_preceding(sentence, LOOKBACK_SENTENCE_COUNT)
        .filter(move |&index| {
            let other = &document.sentences[index];
            document.share_paragraph(index, sentence)
                && !(other.has(Tag::BY | Tag::DUE)
                    && other.has(Tag::DATE)
                    && !other.has(Tag::CONDITION))
        })
}

/// Returns what the condition at the start of `words` ends on: the "lunch" of "If you want a lunch, tell us".
pub(super) fn find_condition_object(words: &[Token]) -> Option<&[Token]> {
    let start = words.iter().position(|token| token.has(Tag::CONDITION))?;
    let condition = words[start..].split(|token| token.is_symbol(',')).next()?;
    find_noun_phrases(condition)
        .filter(|phrase| !find_governor(condition, phrase.start).is_any(&["in", "at", "on"]))
        .map(|phrase| &condition[phrase])
        .filter(|run| {
            let head = &run[run.len() - 1];
            head.has(Tag::OBJECT | Tag::KIT | Tag::ANY_EVENT)
        })
        .last()
}

/// Returns the known object that the heading above `sentence`, or else the subject, names.
pub(super) fn find_heading_object<'a>(
    document: &'a Document,
    sentence: usize,
) -> Option<&'a [Token]> {
    document
        .list_headings(sentence)
        .chain(document.get_subject())
        .find_map(|index| find_object(document.get_words(index), None, score::KNOWN))
        .filter(|object| object.collect_tags().contains(Tag::OBJECT))
}

/// Returns the "consent form" that the text last mentioned, where `object` is only "the form".
pub(super) fn expand_object<'a>(
    document: &'a Document,
    sentence: usize,
    object: &'a [Token],
) -> &'a [Token] {
    let [head] = object else {
        return object;
    };
    if !head.has(Tag::OBJECT) || head.has(Tag::BOOKING) {
        return object;
    }
    let find_fuller_phrase = |index: usize| {
        let words = document.get_words(index);
        let phrase = find_noun_phrases(words)
            .find(|phrase| phrase.len() > 1 && words[phrase.end - 1].is(head.term.text))?;
        Some(&words[phrase])
    };
    document
        .list_preceding(sentence, LOOKBACK_SENTENCE_COUNT)
        .filter(|&index| document.sentences[index].has(Tag::OBJECT))
        .find_map(find_fuller_phrase)
        .unwrap_or(object)
}
