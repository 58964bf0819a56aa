//! Decides how much of a letter is read as one topic.

use chrono::NaiveDate;

use super::{matching::rank_view, view::View};
use crate::{
    question::{Question, Subject},
    reading::Topic,
};

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Scope {
    /// Each topic alone.
    Topic,
    /// A matching topic, together with the undated notes of a letter that has no other event.
    Letter,
}

/// Returns the views of `topics` that concern `subject`.
pub fn list_views<'a>(
    question: &Question,
    topics: &'a [Topic<'a>],
    subject: &'a Subject,
    scope: Scope,
    today: NaiveDate,
) -> Vec<View<'a>> {
    let views: Vec<_> = topics
        .iter()
        .filter_map(|topic| View::new(topic, subject, today))
        .collect();
    match scope {
        Scope::Topic => views,
        Scope::Letter => views
            .iter()
            .filter(|view| rank_view(question, view, today).is_some_and(|rank| rank.is_named))
            .map(|view| widen_view(view, &views))
            .collect(),
    }
}

/// Returns `view` with the other `views` of each of its letters in which none of those is an event.
fn widen_view<'a>(view: &View<'a>, views: &[View<'a>]) -> View<'a> {
    let mut widened = View {
        scope: Scope::Letter,
        ..view.clone()
    };
    let mut source_ids: Vec<_> = view
        .statements
        .iter()
        .map(|statement| statement.source.id)
        .collect();
    source_ids.dedup();
    for source_id in source_ids {
        let neighbours: Vec<_> = views
            .iter()
            .filter(|other| {
                !std::ptr::eq(*other, view) && other.statements[0].source.id == source_id
            })
            .collect();
        if neighbours
            .iter()
            .all(|other| other.occurrence.is_none() && !other.is_weekly())
        {
            let notes = neighbours.iter().filter(|other| {
                other
                    .statements
                    .iter()
                    .all(|statement| statement.theme.has_only_activities())
            });
            widened
                .statements
                .extend(notes.flat_map(|note| &note.statements));
        }
    }
    widened
        .statements
        .sort_by_key(|statement| statement.stated_at);
    widened
}
