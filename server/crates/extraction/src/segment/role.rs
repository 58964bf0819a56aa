//! Recognises subjects, salutations, headings, rows and boilerplate.

use super::{MAX_RUN_IN_TOKEN_COUNT, Role, Sentence};
use crate::title::is_bracketed;
use crate::token::{BULLET, Case, Gap, Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_HEADING_TOKEN_COUNT: usize = 12;
const MIN_PROSE_FUNCTION_WORD_COUNT: usize = 3;
const MAX_SIGNATURE_LINE_COUNT: usize = 4;
const MIN_LIST_ROW_COUNT: usize = 2;

pub fn assign_roles(text: &str, tokens: &[Token], sentences: &mut [Sentence], body_start: usize) {
    let may_have_tick_boxes = memchr::memchr(b'[', text.as_bytes()).is_some();
    let mut signature_line_count = 0;
    let mut skipped_paragraph = None;
    for sentence in sentences {
        let words = &tokens[sentence.tokens.clone()];
        if sentence.has(Tag::MACHINE_ADDRESS) {
            skipped_paragraph = Some(sentence.paragraph);
        }
        sentence.role = if words[0].start < body_start {
            Role::Subject
        } else if skipped_paragraph == Some(sentence.paragraph)
            || is_boilerplate(sentence, words)
            || (may_have_tick_boxes && has_tick_box(words))
        {
            Role::Boilerplate
        } else {
            classify_sentence(sentence, words, tokens.at(sentence.tokens.end))
        };
        let is_short_line = matches!(sentence.role, Role::Heading | Role::Row)
            && !sentence.has(Tag::DATE | Tag::ANY_EVENT | Tag::LIST_HEADING);
        let is_signatory = words[0].has(Tag::HONORIFIC) && !sentence.has(Tag::TIME);
        if is_sign_off(sentence, words) {
            signature_line_count = MAX_SIGNATURE_LINE_COUNT;
            sentence.role = Role::Boilerplate;
        } else if is_short_line && (signature_line_count > 0 || is_signatory) {
            signature_line_count = signature_line_count.saturating_sub(1);
            sentence.role = Role::Boilerplate;
        } else {
            signature_line_count = 0;
        }
    }
}

/// "Kind regards," or "Many thanks, Mrs Jones".
fn is_sign_off(sentence: &Sentence, words: &[Token]) -> bool {
    let precedes_name = || {
        words.len() <= 7 && words[1].is_symbol(',') && !sentence.has(Tag::DATE | Tag::CLAUSE_WORD)
    };
    words[0].has(Tag::SIGN_OFF) && (words.len() <= 3 || precedes_name())
}

fn has_tick_box(words: &[Token]) -> bool {
    words
        .windows(2)
        .any(|pair| pair[0].is_symbol('[') && pair[1].is_symbol(']'))
}

fn is_boilerplate(sentence: &Sentence, words: &[Token]) -> bool {
    let is_welsh = sentence.has(Tag::WELSH)
        && !sentence.has(Tag::DATE | Tag::AUXILIARY | Tag::MODAL | Tag::EVENT | Tag::PERSON);
    let is_slip_wording = words[0].has(Tag::REPLY_SLIP);
    let is_address = sentence.has(Tag::ADDRESS)
        && !sentence.has(
            Tag::DATE
                | Tag::TIME
                | Tag::EVENT
                | Tag::GROUP
                | Tag::CLAUSE_WORD
                | Tag::LOCATION_FIELD
                | Tag::SALUTATION,
        );
    let states_item = sentence.has(Tag::DATE) && sentence.has(Tag::EVENT | Tag::BY);
    is_welsh || is_slip_wording || is_address || (sentence.has(Tag::BOILERPLATE) && !states_item)
}

fn classify_sentence(sentence: &Sentence, words: &[Token], next: &Token) -> Role {
    let (first, last) = (&words[0], &words[words.len() - 1]);
    let is_greeting = first.has(Tag::SALUTATION)
        || (first.starts_line() && last.is_symbol(',') && sentence.has(Tag::PERSON));
    if is_greeting
        && words.len() <= 2 * MAX_HEADING_TOKEN_COUNT
        && !sentence.has(Tag::DATE | Tag::AUXILIARY)
    {
        return Role::Salutation;
    }
    let has_label = first.has(Tag::FIELD)
        && (words.iter().take(4).any(|token| token.is_symbol(':')) || words.at(1).is_symbol('?'));
    let is_title_field = first.has(Tag::NAME_FIELD) && !sentence.has(Tag::DATE);
    let is_labelled_row =
        has_label && !is_title_field && words.len() <= 2 * MAX_HEADING_TOKEN_COUNT;
    if is_labelled_row || is_kit_row(sentence, words) {
        return Role::Row;
    }
    if sentence.has(Tag::CLAUSE_WORD) && has_main_clause(words) {
        return Role::Prose;
    }
    let is_capitals = words.is_in_capitals();
    let has_full_stop = last.is_any_symbol(&['.', '?']) && !(is_capitals && words.len() <= 4);
    let is_bulleted = (first.is_symbol('-') || (first.is_symbol(BULLET) && !is_capitals))
        && !is_decorated_heading(words, next);
    let has_value = || {
        sentence.has(Tag::DATE | Tag::TIME | Tag::AMOUNT | Tag::LINK)
            || words.iter().any(|token| token.is_symbol('%'))
    };
    let fills_line =
        (first.starts_line() || first.is_attached()) && (next.starts_line() || is_capitals);
    if has_full_stop && is_clause(words) {
        Role::Prose
    } else if has_value() || is_group_row(words) || (is_bulleted && !is_run_in_heading(words, next))
    {
        Role::Row
    } else if (words.len() <= MAX_HEADING_TOKEN_COUNT && fills_line && !has_full_stop)
        || is_run_in_heading(words, next)
    {
        Role::Heading
    } else {
        Role::Prose
    }
}

/// Whether the mark before `words` decorates a heading and is no bullet: it also ends the line, or
/// the line opens a paragraph that goes on without a mark.
fn is_decorated_heading(words: &[Token], next: &Token) -> bool {
    let (first, last) = (&words[0], &words[words.len() - 1]);
    let opens_paragraph = first.gap == Gap::Paragraph
        && next.gap == Gap::Line
        && !next.is_punctuation()
        && !next.has(Tag::DATE);
    last.is_symbol(first.symbol) || opens_paragraph
}

/// "Wear: uniform", "Bring: lunch".
fn is_kit_row(sentence: &Sentence, words: &[Token]) -> bool {
    words[0].has(Tag::KIT | Tag::PREPARE)
        && words.at(1).is_symbol(':')
        && words.at(2).is_word()
        && !sentence.has(Tag::CLAUSE_WORD)
}

/// "Year 3: a trip to the farm".
fn is_group_row(words: &[Token]) -> bool {
    let is_article = |token: &Token| token.has(Tag::DETERMINER) && !token.is_capitalised();
    words[0].has(Tag::GROUP)
        && words
            .iter()
            .position(|token| token.is_symbol(':'))
            .is_some_and(|colon| is_article(words.at(colon + 1)))
}

/// Whether `words` have a pronoun or an auxiliary verb outside a name and outside a row's remark.
fn has_main_clause(words: &[Token]) -> bool {
    let is_in_name = |index: usize| {
        index > 0
            && words[index].case == Case::Capitalised
            && words[index - 1].is_word()
            && words.at(index + 1).is_capitalised()
    };
    let Some(index) =
        (0..words.len()).find(|&index| words[index].has(Tag::CLAUSE_WORD) && !is_in_name(index))
    else {
        return false;
    };
    // "May" and "AM".
    let is_date_word =
        words[index].has(Tag::MONTH | Tag::MERIDIEM) && words[index].is_capitalised();
    let is_closing_remark = is_bracketed(words, index)
        && !words[0].is_symbol('(')
        && words[words.len() - 1].is_symbol(')');
    !(is_date_word || is_closing_remark || is_aside(words, index))
}

/// Whether a line with a full stop is a clause ("Term ends on 3 May.") and not a row or a list of rows.
fn is_clause(words: &[Token]) -> bool {
    let date_count = words.iter().filter(|token| token.has(Tag::DATE)).count();
    let is_date_governed = || {
        words
            .windows(2)
            .any(|pair| pair[0].has(Tag::PREPOSITION) && pair[1].has(Tag::DATE))
    };
    let has_verb = || {
        words.iter().any(|token| {
            token.has(Tag::VERB) && !token.is_capitalised() && !token.has(Tag::ANY_EVENT)
        })
    };
    let is_running_text = || {
        let is_function_word =
            |token: &&Token| token.has(Tag::FUNCTION_WORD) && !token.is_capitalised();
        words.iter().filter(is_function_word).count() >= MIN_PROSE_FUNCTION_WORD_COUNT
            && !words
                .iter()
                .any(|token| token.is_any_symbol(&['-', ':', '|', BULLET]) && !token.is_attached())
    };
    match date_count {
        0 => words.len() > 8 || has_verb(),
        _ if words[0].has(Tag::DATE) => false,
        1 | 2 => is_date_governed() || has_verb() || is_running_text(),
        _ => is_date_governed(),
    }
}

/// Whether the clause word at `index` is in a remark after a dated row: "Disco 3 May - please bring £1".
fn is_aside(words: &[Token], index: usize) -> bool {
    let head = &words[..index];
    let follows_leading_date =
        head.at(0).has(Tag::DATE) && head.at(1).is_punctuation() && index > 3;
    follows_leading_date
        || head.collect_tags().contains(Tag::DATE)
            && head
                .iter()
                .rev()
                .take_while(|token| !token.has(Tag::DATE))
                .any(|token| token.is_any_symbol(&['-', '(', '|', ':']))
            && !head[0].has(Tag::FUNCTION_WORD)
}

/// Whether `words` are a few nouns that open a paragraph: "Lego Club. An outside company will run this."
fn is_run_in_heading(words: &[Token], next: &Token) -> bool {
    let marker_length = words
        .iter()
        .take(2)
        .take_while(|token| token.is_punctuation() || token.as_number().is_some())
        .count();
    let first = words.at(marker_length);
    let is_noun = |token: &Token| {
        !token.is_word()
            || token.is_capitalised()
            || !token.has(Tag::FUNCTION_WORD | Tag::VERB)
            || token.has(Tag::ANY_EVENT)
            || token.is_and()
    };
    let opens_paragraph = words[0].starts_line() && first.is_capitalised() && !next.starts_line();
    opens_paragraph
        && words.len() - marker_length <= MAX_RUN_IN_TOKEN_COUNT
        && words.iter().all(is_noun)
        && !words[words.len() - 1].is_symbol('?')
        && !first.has(Tag::ADVERB | Tag::ADJECTIVE | Tag::SALUTATION | Tag::WELSH)
        && !words[words.len() - 1].is_symbol('!')
}

/// Makes a heading of each line that has a time and introduces dated rows: "Matches (kick-off 3.45pm)".
pub fn mark_list_headings(tokens: &[Token], sentences: &mut [Sentence]) {
    for index in 0..sentences.len().saturating_sub(MIN_LIST_ROW_COUNT) {
        let sentence = &sentences[index];
        if sentence.role != Role::Row || sentence.has(Tag::DATE) || !sentence.has(Tag::TIME) {
            continue;
        }
        let words = &tokens[sentence.tokens.clone()];
        let (first, last) = (&words[0], &words[words.len() - 1]);
        let is_set_apart = first.gap == Gap::Paragraph
            || (first.starts_line()
                && (first.case == Case::Upper
                    || !sentences[..index]
                        .last()
                        .is_some_and(Sentence::is_dated_row)));
        let is_title =
            last.is_symbol(':') || (last.is_symbol(')') && first.is_word() && is_set_apart);
        if is_title
            && sentences[index + 1..=index + MIN_LIST_ROW_COUNT]
                .iter()
                .all(Sentence::is_dated_row)
        {
            sentences[index].role = Role::Heading;
        }
    }
}

/// Gives each sentence the heading above it. A run-in heading covers only its own paragraph.
pub fn link_headings(tokens: &[Token], sentences: &mut [Sentence]) {
    let mut heading = None;
    let mut run_in: Option<(usize, usize)> = None;
    for (index, sentence) in sentences.iter_mut().enumerate() {
        run_in = run_in.filter(|(_, paragraph)| *paragraph == sentence.paragraph);
        sentence.heading = run_in.map(|(run_in, _)| run_in).or(heading);
        match sentence.role {
            Role::Heading if tokens.at(sentence.tokens.end).starts_line() => heading = Some(index),
            Role::Heading => run_in = Some((index, sentence.paragraph)),
            _ => {}
        }
    }
}
