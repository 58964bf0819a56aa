//! Answers "When is …?" for a plan item's exact title, as the app's suggestions ask it.

use chrono::NaiveDate;

use super::{
    finding::{Finding, Quote, Timing},
    view::View,
};
use crate::{
    Item,
    language::list_word_texts,
    question::{Question, Subject},
    reading::Topic,
};

const QUESTION_OPENING: [&str; 2] = ["when", "is"];

/// Finds the next open item whose title is the rest of `question`.
pub fn find_titled_item<'a>(
    question: &'a Question,
    topics: &'a [Topic<'a>],
    today: NaiveDate,
) -> Option<Finding<'a>> {
    let is_asked_for = |item: &&Item| {
        let title_words = list_word_texts(&item.title).map(|(text, _)| text);
        let expected_words = QUESTION_OPENING
            .map(str::to_owned)
            .into_iter()
            .chain(title_words);
        item.is_open()
            && !item.is_cancellation()
            && expected_words.eq(question.typed_words.iter().cloned())
    };
    let statements = topics.iter().flat_map(|topic| {
        topic
            .statements
            .iter()
            .map(move |statement| (topic, statement))
    });
    let (dates, item, topic, statement) = statements
        .filter_map(|(topic, statement)| {
            let item = statement.list_live_items().find(is_asked_for)?;
            Some((
                item.dates.filter(|dates| dates.start >= today)?,
                item,
                topic,
                statement,
            ))
        })
        .min_by_key(|(dates, ..)| dates.start)?;
    let subject = question
        .subjects
        .iter()
        .find(|subject| matches!(subject, Subject::Child(id) if item.child_ids.contains(id)))?;
    let view = View::new(topic, subject, today)?;
    Some(Finding::about_date(
        &view,
        Timing::On(dates),
        vec![Quote {
            statement,
            offset: 0,
        }],
    ))
}
