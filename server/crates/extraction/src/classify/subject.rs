//! Tells the closing of the school, or the end of its term, from that of a booking or a sale.

use crate::token::{Kind, Token, TokenSlice};
use crate::vocabulary::Tag;

/// Whether the subject of the first verb of closing in `words` is the school.
pub fn is_about_school(words: &[Token]) -> bool {
    let verb = words
        .iter()
        .position(|token| token.has(Tag::CLOSE | Tag::END | Tag::SHUT | Tag::EARLY_FINISH))
        .unwrap_or(words.len());
    let is_noun = |token: &&Token| {
        (token.is_word() && !token.has(Tag::FUNCTION_WORD | Tag::VERB | Tag::ADJECTIVE))
            || token.kind == Kind::School
            || token.is_any(&["we", "we're", "we'll"])
            || token.has(Tag::GROUP)
    };
    // In "School is a polling station and will be closed" the subject is that of the first verb.
    let is_verb_part = |token: &&Token| {
        (token.has(Tag::AUXILIARY | Tag::MODAL | Tag::ADVERB) || token.is("therefore"))
            && !token.has(Tag::PRONOUN)
    };
    let is_conjoined = words[..verb]
        .iter()
        .rfind(|token| !is_verb_part(token))
        .is_some_and(Token::is_and);
    let mut nouns = words[..verb].iter().filter(is_noun);
    let subject = if is_conjoined {
        nouns.next()
    } else {
        nouns.next_back()
    };
    match subject {
        Some(subject) => refers_to_school(subject, words.at(verb), words),
        None => words.iter().any(|token| {
            token.has(Tag::PERSON | Tag::CLOSURE | Tag::EVERYONE) || token.is("finish")
        }),
    }
}

/// Finds the verb of "this term ends" or "the year starts".
pub fn find_period_verb(words: &[Token]) -> Option<&Token> {
    let verb = words
        .iter()
        .position(|token| token.has(Tag::START | Tag::END))?;
    let subject = (0..verb).rfind(|&index| !words[index].has(Tag::AUXILIARY | Tag::MODAL))?;
    let is_year = words[subject].is("year") && words.before(subject, 1).is("the");
    let opener = words.before(subject, 1 + usize::from(is_year));
    let starts_clause = !opener.is_word() || opener.has(Tag::CONJUNCTION) || opener.is("that");
    ((is_year || words[subject].has(Tag::TERM_SPAN)) && starts_clause).then(|| &words[verb])
}

/// Whether `subject`, the subject of `verb` in the clause `words`, is the school or its pupils.
fn refers_to_school(subject: &Token, verb: &Token, words: &[Token]) -> bool {
    let has = |tags: Tag| words.collect_tags().intersects(tags);
    let is_school = subject.kind == Kind::School
        || subject.has(Tag::SCHOOL_TYPE | Tag::WHOLE_SCHOOL | Tag::TERM)
        || subject.is_any(&["site", "building"]);
    let is_unknown_school =
        subject.is_capitalised() && subject.term.tags.is_empty() && verb.has(Tag::SHUT);
    let is_dismissal = subject.has(Tag::PERSON | Tag::EVERYONE)
        && verb.is_any(&["dismissed", "finish", "go home"]);
    let is_year_group = || subject.has(Tag::GROUP) && !has(Tag::ANY_EVENT | Tag::OBJECT);
    // "We stop taking orders" and "we stop at the services" do not close the school.
    let stops_other_activity = || {
        words
            .windows(2)
            .any(|pair| pair[0].is("stop") && !pair[1].is("on"))
    };
    let is_writer = || {
        subject.is_any(&["we", "we're", "we'll"]) && !has(Tag::OBJECT) && !stops_other_activity()
    };
    let is_school_day =
        || subject.is("lesson") && subject.is_plural && has(Tag::TIME) && !has(Tag::EVENT);
    is_school
        || is_unknown_school
        || is_dismissal
        || is_year_group()
        || is_writer()
        || is_school_day()
}
