//! Holds extraction to its bars on the labelled letters in `tests/cases`.

use std::path::Path;

use crate::case::{Case, Prediction, read_lines};
use crate::label::{Expected, Labels, take_match};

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
    fn add_case(&mut self, items: &[Prediction], labels: &[Expected]) {
        let mut unmatched: Vec<_> = labels.iter().collect();
        for label in labels.iter().filter(|label| label.is_required()) {
            self.required += 1;
            self.confirmable += u32::from(!label.must_review);
        }
        for item in items.iter().filter(|item| item.state != "cancelled") {
            let label = take_match(&mut unmatched, item);
            let is_required = label.is_some_and(Expected::is_required);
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
        counts.add_case(&items, &labels.expected_items);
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
    assert_bars("base", 0.97, 0.02, 0.80);
}

#[test]
fn the_first_rounds_do_not_regress() {
    assert_bars("rounds_1", 0.94, 0.02, 0.70);
}

#[test]
fn the_later_rounds_do_not_regress() {
    for name in ["rounds_2", "rounds_3", "rounds_4", "rounds_5"] {
        assert_bars(name, 0.91, 0.03, 0.68);
    }
}

#[test]
fn the_held_out_cases_meet_the_bars_for_unseen_letters() {
    for name in ["held_out", "held_out_paraphrased"] {
        assert_bars(name, 0.86, 0.04, 0.65);
    }
}
