//! Answers a question from one household's items and sources. No IO and no clock.
//!
//! `question` parses what is asked, `reading` groups the household's sentences and items into
//! topics, `reply` selects and words an answer, and `check` guards it.

mod check;
mod format;
mod knowledge;
mod language;
mod question;
mod reading;
mod reply;
mod retrieval;

pub use check::{
    Answer, Citation, Draft, NOT_FOUND_REPLY, check_answer, join_answer_text, locate_quotation,
};
pub use knowledge::{Edit, Evidence, Field, Item, ItemState, Knowledge, Proposal, Source};
pub use reply::{Context, Feature, Signal};
pub use retrieval::{Excerpt, Search, build_search, list_excerpts};

/// Returns the built-in answer to `question_text`, or the "can't find" reply.
pub fn answer_question(question_text: &str, knowledge: &Knowledge) -> Answer {
    let question = question::Question::parse(question_text, knowledge);
    let topics = reading::read_topics(knowledge);
    let draft = reply::draft_reply(&question, &topics, knowledge);
    check_answer(draft.unwrap_or_default(), knowledge)
}

/// Returns, for each of `question_texts`, the answers that the confidence model chooses from. For training.
pub fn describe_answers(
    question_texts: &[&str],
    knowledge: &Knowledge,
) -> Vec<Vec<(Draft, Vec<Feature>)>> {
    let topics = reading::read_topics(knowledge);
    let describe = |text: &&str| {
        let question = question::Question::parse(text, knowledge);
        reply::describe_replies(&question, &topics, knowledge)
    };
    question_texts.iter().map(describe).collect()
}
