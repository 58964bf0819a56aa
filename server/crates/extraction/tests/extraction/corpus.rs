//! Holds extraction to its bars on the labelled letters in `tests/cases`.

use std::path::Path;

use chrono::NaiveDate;
use serde::Deserialize;

use crate::case::{Case, Prediction, read_lines};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Labels {
    expected_items: Vec<Expected>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Expected {
    date: Option<NaiveDate>,
    end_date: Option<NaiveDate>,
    start_time: Option<String>,
    child_ids: Vec<String>,
    title_keywords: Vec<String>,
    amount_pence: Option<i32>,
    #[serde(default)]
    optional: bool,
    #[serde(default)]
    must_review: bool,
    #[serde(default)]
    cancelled: bool,
}

impl Expected {
    fn is_required(&self) -> bool {
        !self.optional && !self.cancelled && !self.child_ids.is_empty()
    }

    fn matches(&self, item: &Prediction) -> bool {
        let title = item.title.to_lowercase();
        self.date == item.date
            && self
                .title_keywords
                .iter()
                .any(|keyword| title.contains(keyword))
    }

    fn allows_confirming(&self, item: &Prediction) -> bool {
        let has_conflict = is_conflict(&self.start_time, &item.start_time)
            || is_conflict(&self.end_date, &item.end_date)
            || is_conflict(&self.amount_pence, &item.amount_pence);
        !self.cancelled && !self.must_review && !has_conflict && self.child_ids == item.child_ids
    }
}

fn is_conflict<T: PartialEq>(expected: &Option<T>, actual: &Option<T>) -> bool {
    expected.is_some() && actual.is_some() && expected != actual
}

#[derive(Debug, Default)]
struct Counts {
    required: u32,
    confirmable: u32,
    matched: u32,
    spurious: u32,
    confirmed: u32,
    confirmed_in_error: u32,
    confirmed_required: u32,
}

impl Counts {
    fn add_case(&mut self, items: &[Prediction], mut labels: Vec<Expected>) {
        for label in labels.iter().filter(|label| label.is_required()) {
            self.required += 1;
            self.confirmable += u32::from(!label.must_review);
        }
        for item in items.iter().filter(|item| item.state != "cancelled") {
            let matches = (0..labels.len()).filter(|&index| labels[index].matches(item));
            let best = matches.rev().max_by_key(|&index| {
                (
                    labels[index].allows_confirming(item),
                    labels[index].child_ids == item.child_ids,
                    labels[index].is_required(),
                )
            });
            let label = best
                .map(|index| labels.remove(index))
                .filter(|label| !label.cancelled);
            let is_required = label.as_ref().is_some_and(Expected::is_required);
            self.spurious += u32::from(label.is_none());
            self.matched += u32::from(is_required);
            if item.state == "confirmed" {
                let is_right = label.is_some_and(|label| label.allows_confirming(item));
                self.confirmed += 1;
                self.confirmed_in_error += u32::from(!is_right);
                self.confirmed_required += u32::from(is_right && is_required);
            }
        }
    }
}

fn build_path(name: &str) -> std::path::PathBuf {
    Path::new(env!("CARGO_MANIFEST_DIR")).join(format!("tests/cases/{name}.jsonl"))
}

pub fn read_cases(name: &str) -> Vec<Case> {
    read_lines(&build_path(name)).unwrap()
}

#[track_caller]
fn assert_bars(name: &str, min_f1: f64, max_confirmed_error_rate: f64, min_auto_confirm_rate: f64) {
    let mut counts = Counts::default();
    for (case, labels) in read_cases(name)
        .iter()
        .zip(read_lines::<Labels>(&build_path(name)).unwrap())
    {
        let items = case.predict_items();
        assert!(
            items.iter().all(|item| !item.title.is_empty()),
            "{}",
            case.id
        );
        counts.add_case(&items, labels.expected_items);
    }
    let divide = |part: u32, whole: u32| f64::from(part) / f64::from(whole);
    assert!(
        divide(
            2 * counts.matched,
            counts.required + counts.matched + counts.spurious
        ) >= min_f1,
        "{counts:?}"
    );
    assert!(
        divide(counts.confirmed_in_error, counts.confirmed) <= max_confirmed_error_rate,
        "{counts:?}"
    );
    assert!(
        divide(counts.confirmed_required, counts.confirmable) >= min_auto_confirm_rate,
        "{counts:?}"
    );
}

#[test]
fn the_base_cases_meet_their_bars() {
    assert_bars("base", 0.97, 0.02, 0.88);
}

#[test]
fn the_later_rounds_do_not_regress() {
    assert_bars("rounds", 0.91, 0.05, 0.75);
}
