//! Judges an answer by its question's label.

use bookbag_extraction::{find_amounts, find_dates, find_times};
use chrono::NaiveDate;
use serde_json::{Value, json};

use super::case::Prediction;

/// Whether `prediction` is short enough, cites an expected source and states every expected fact.
pub fn is_right_answer(prediction: &Prediction, label: &Value, today: NaiveDate) -> bool {
    let list = |key: &str| label[key].as_array().unwrap();
    let max_length = if list("tags").contains(&json!("agenda")) {
        900
    } else {
        400
    };
    prediction.answer.chars().count() <= max_length
        && prediction
            .cited_source_ids
            .iter()
            .any(|id| list("expectedSourceIds").contains(&json!(id)))
        && list("expectedFacts")
            .iter()
            .all(|fact| states_fact(&prediction.answer, fact, today))
}

fn states_fact(answer: &str, fact: &Value, today: NaiveDate) -> bool {
    let mut days = find_dates(answer, today)
        .into_iter()
        .flat_map(|dates| [Some(dates.value.start), dates.value.end])
        .flatten();
    let mut times = find_times(answer)
        .into_iter()
        .flat_map(|times| [Some(times.value.start), times.value.end])
        .flatten();
    let mut substrings = fact["anyOf"].as_array().into_iter().flatten();
    days.any(|day| fact["date"] == day.to_string())
        || times.any(|time| fact["time"] == time.format("%H:%M").to_string())
        || find_amounts(answer)
            .iter()
            .any(|amount| fact["amountPence"] == amount.value)
        || substrings.any(|substring| answer.to_lowercase().contains(substring.as_str().unwrap()))
}
