//! The labels of an evaluation case, and how items are matched to them. The examples share it.

use chrono::NaiveDate;
use serde::Deserialize;

use crate::case::Prediction;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Labels {
    pub expected_items: Vec<Expected>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Expected {
    pub date: Option<NaiveDate>,
    end_date: Option<NaiveDate>,
    start_time: Option<String>,
    child_ids: Vec<String>,
    pub title_keywords: Vec<String>,
    amount_pence: Option<i32>,
    #[serde(default)]
    optional: bool,
    #[serde(default)]
    pub must_review: bool,
    #[serde(default)]
    pub cancelled: bool,
}

impl Expected {
    pub fn is_required(&self) -> bool {
        !self.optional && !self.cancelled && !self.child_ids.is_empty()
    }

    pub fn has_keyword_in(&self, text: &str) -> bool {
        let text = text.to_lowercase();
        self.title_keywords
            .iter()
            .any(|keyword| text.contains(keyword))
    }

    pub fn has_children(&self, child_ids: &[String]) -> bool {
        self.child_ids.len() == child_ids.len()
            && self.child_ids.iter().all(|id| child_ids.contains(id))
    }

    /// Whether `item` could be confirmed if it had the right children.
    pub fn allows_content(&self, item: &Prediction) -> bool {
        let has_conflict = is_conflict(&self.start_time, &item.start_time)
            || is_conflict(&self.end_date, &item.end_date)
            || is_conflict(&self.amount_pence, &item.amount_pence);
        !self.cancelled && !self.must_review && !has_conflict
    }

    pub fn allows_confirming(&self, item: &Prediction) -> bool {
        self.allows_content(item) && self.has_children(&item.child_ids)
    }
}

fn is_conflict<T: PartialEq>(expected: &Option<T>, actual: &Option<T>) -> bool {
    expected.is_some() && actual.is_some() && expected != actual
}

/// Removes and returns the label that has the date of `item` and a keyword in its title.
pub fn take_match<'a>(labels: &mut Vec<&'a Expected>, item: &Prediction) -> Option<&'a Expected> {
    let matches = labels
        .iter()
        .enumerate()
        .filter(|(_, label)| label.date == item.date && label.has_keyword_in(&item.title));
    let (index, _) = matches.rev().max_by_key(|(_, label)| {
        (
            label.allows_confirming(item),
            label.has_children(&item.child_ids),
            label.is_required(),
        )
    })?;
    Some(labels.remove(index)).filter(|label| !label.cancelled)
}
