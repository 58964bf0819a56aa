//! Decides what the date of a mention is: an event's, a deadline, the end of something, or no item.

use crate::calendar::Basis;
use crate::document::Document;
use crate::mention::Mention;
use crate::segment::Role;
use crate::title::{find_term_name, is_verb};
use crate::token::{Case, Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_LIST_LENGTH: usize = 12;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Reading {
    Event,
    Deadline,
    /// The last day of the event before it, if there is one: "until 12 May", "returning on Friday".
    End,
    None,
}

/// Reads each mention that is not past. The old date of a move is kept even so.
pub fn classify_mentions(document: &Document, mentions: Vec<Mention>) -> Vec<(Mention, Reading)> {
    let mut classified: Vec<(Mention, Reading)> = Vec::with_capacity(mentions.len());
    for mention in mentions {
        let follows_deadline = classified.last().is_some_and(|(previous, reading)| {
            previous.sentence == mention.sentence && *reading == Reading::Deadline
        });
        let reading = if follows_deadline && mention.is_bare(document) {
            Reading::Deadline
        } else {
            classify_mention(document, &mention)
        };
        classified.push((mention, reading));
    }
    classified.retain(|(mention, _)| {
        mention.date.get_last_day() >= document.today
            || document.sentences[mention.sentence].has(Tag::MOVE | Tag::FORMER)
    });
    classified
}

fn classify_mention(document: &Document, mention: &Mention) -> Reading {
    let words = &document.tokens[mention.clause.clone()];
    let sentence = &document.sentences[mention.sentence];
    let preposition = find_preposition(mention.get_lead(document));
    let is_question = sentence.role == Role::Prose
        && document.tokens[sentence.tokens.end - 1].is_symbol('?')
        && !sentence.has(Tag::REQUEST)
        && !(mention.date.basis == Basis::Calendar && mention.has(Tag::TIME));
    let is_reference =
        preposition.is_any(&["since", "after", "dated", "as of"]) && !mention.has(Tag::REQUEST);
    let is_bill_line = sentence.role == Role::Row
        && (mention.tags.contains(Tag::SETTLED | Tag::AMOUNT) && !mention.has(Tag::EVENT)
            || mention.date.end.is_some()
                && !mention.has(Tag::EVENT)
                && words.last().is_some_and(|token| token.has(Tag::AMOUNT))
                && mention.has(Tag::WEAK_EVENT)
                && words[0].is_plural);
    let is_in_title = preposition.case == Case::Capitalised
        && preposition.has(Tag::RANGE)
        && !preposition.starts_line()
        && mention.date.basis == Basis::Weekday;
    if is_question || is_in_title || is_reference || is_bill_line {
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
    } else if sentence.role == Role::Prose && is_notice(document, mention) {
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
            && !(token.term.text.ends_with("day for")
                && words.at(index + 1).has(Tag::GROUP | Tag::PERSON))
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
        && (has_action
            || mention.has(Tag::PAYMENT | Tag::AMOUNT)
            || mention.has(Tag::OBJECT) && mention.has(Tag::MODAL)
            || words
                .iter()
                .any(|token| token.is_any(&["can", "may", "have"]))
            || sentence.has(Tag::BOOKING | Tag::FORM | Tag::PLATFORM));
    let is_payment_row = sentence.role == Role::Row
        && mention.has(Tag::PAYMENT)
        && (mention.has(Tag::PAYMENT_STAGE)
            || words.iter().any(|token| token.is("payment")) && !mention.has(Tag::EVENT));
    let is_counted_back = mention.date.basis == Basis::Anchored
        && (has_action || has_object)
        && !mention.has(Tag::SCHEDULE | Tag::END);
    let is_opening = mention.has(Tag::START) || preposition.is("from");
    let is_errand = !is_opening
        && mention.date.end.is_none()
        && (is_hand_in(
            if lead
                .iter()
                .any(|token| token.is_word() && !token.has(Tag::FUNCTION_WORD))
            {
                lead
            } else {
                words
            },
        ) || (mention.has(Tag::PREPARE | Tag::ACTION)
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
    let is_dated_request = !is_opening
        && !mention.has(Tag::EVENT | Tag::KIT | Tag::TIME | Tag::SHUT)
        && words.windows(2).any(|pair| {
            pair[0].has(Tag::REQUEST) && pair[1].has(Tag::ACTION) && !pair[1].has(Tag::PREPARE)
        });
    let is_then_due = words
        .windows(2)
        .any(|pair| pair[0].has(Tag::BY) && pair[1].is("then"))
        && (has_action || has_object);
    is_then_due
        || is_dated_request
        || is_in_deadline_list(document, mention)
        || is_due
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
    let is_bring_row = words
        .iter()
        .find(|token| token.is_word())
        .is_some_and(|token| token.is("bring"))
        && !tags.intersects(Tag::ANY_EVENT);
    is_bring_row
        || (0..words.len()).any(is_handing)
            && !tags.intersects(Tag::NOTICE)
            && (is_delivery_only
                || !tags.intersects(Tag::EVENT | Tag::KIT)
                    && !tags.contains(Tag::ON_THE_DAY | Tag::AMOUNT)
                    && tags.intersects(Tag::OBJECT | Tag::PAYMENT | Tag::AMOUNT))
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
            || token.has(Tag::GROUP)
    };
    // In "School is a polling station and will be closed" the subject is that of the first verb.
    let is_conjoined = words[..verb]
        .iter()
        .rev()
        .find(|token| {
            !token.has(Tag::AUXILIARY | Tag::MODAL | Tag::ADVERB) && !token.is("therefore")
                || token.has(Tag::PRONOUN)
        })
        .is_some_and(Token::is_and);
    let mut nouns = words[..verb].iter().filter(is_noun);
    match if is_conjoined {
        nouns.next()
    } else {
        nouns.next_back()
    } {
        Some(noun) => {
            noun.kind == Kind::School
                || (noun.has(Tag::GROUP)
                    && !words
                        .collect_tags()
                        .intersects(Tag::ANY_EVENT | Tag::OBJECT))
                || noun.has(Tag::SCHOOL_TYPE | Tag::TERM)
                || (noun.has(Tag::PERSON | Tag::EVERYONE)
                    && words.at(verb).is_any(&["dismissed", "finish", "go home"]))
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
    if sentence.has(Tag::MOVE)
        || mention.has(Tag::TERM_BOUNDARY)
        || (sentence.has(Tag::TERM) && mention.has(Tag::END) && !preposition.has(Tag::RANGE))
        || mention.date.end.is_some()
    {
        return false;
    }
    let is_last_session = words.windows(2).any(|pair| {
        pair[0].is_any(&["last", "final"])
            && pair[1].is_any(&["one", "session", "lesson", "week", "class"])
    });
    let is_under_term = sentence
        .heading
        .is_some_and(|heading| find_term_name(document.get_words(heading)).is_some());
    let is_named_row = sentence.role == Role::Row && is_under_term
        || sentence.role == Role::Row
            && words.iter().any(|token| {
                token.is_word()
                    && !token.has(Tag::FUNCTION_WORD | Tag::END | Tag::RETURN | Tag::FIELD)
            });
    let is_ending =
        mention.has(Tag::END) && !mention.has(Tag::EVENT | Tag::SHUT) && !is_about_school(words);
    preposition.has(Tag::RANGE)
        || is_last_session
        || (!is_named_row && (mention.has(Tag::RETURN) || is_ending))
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
        is_list_start && sentences[index].has(Tag::DUE | Tag::PAYMENT_STAGE)
            || is_list_start
                && document
                    .get_words(index)
                    .iter()
                    .any(|token| token.is_any(&["payment", "pay", "paid"]))
    })
}

/// Whether the date is when the school will write or decide, and not that of what it announces.
fn is_notice(document: &Document, mention: &Mention) -> bool {
    let Some(cue) = mention
        .clause
        .clone()
        .find(|&index| document.tokens[index].has(Tag::NOTICE))
    else {
        return false;
    };
    let between = &document.tokens[cue.min(mention.date_token) + 1
        ..cue
            .max(mention.date_token)
            .min(mention.clause.end)
            .max(cue.min(mention.date_token) + 1)];
    let introduces_news = cue < mention.date_token
        && between
            .iter()
            .any(|token| token.has(Tag::CLAUSE_WORD | Tag::EVENT) || token.is("that"));
    let heading = document.sentences[mention.sentence]
        .heading
        .map_or(&[][..], |heading| document.get_words(heading));
    let is_school_report = document.tokens[mention.clause.clone()]
        .iter()
        .chain(heading)
        .any(|token| token.is("report") && token.is_plural || token.is("results"));
    !introduces_news
        && !is_school_report
        && !mention.has(Tag::TIME | Tag::SHUT | Tag::SCHEDULE | Tag::CLOSURE)
}
