//! The check that guards every answer.

use bookbag_answerer::{Citation, Draft, NOT_FOUND_REPLY, check_answer, locate_quotation};
use uuid::Uuid;

use crate::build_knowledge;

const TRIP: &str =
    "The trip is on Friday 13 November at 9am.\nIt costs £12.50, and the\nguide book is £2.";
const DISCO: &str = "The disco is on Thursday 5 November.";

/// Checks `summary` with one citation of `TRIP`, after `change` has been made to that citation.
fn is_accepted_with(summary: &str, change: impl FnOnce(&mut Vec<Citation>)) -> bool {
    let knowledge = build_knowledge(&[TRIP, DISCO]);
    let mut citations = vec![Citation {
        source_id: knowledge.sources[0].id,
        quotation: None,
        span: None,
        item_id: None,
    }];
    change(&mut citations);
    let answer = check_answer(
        Draft {
            summary: summary.to_owned(),
            citations,
        },
        &knowledge,
    );
    assert_eq!(answer.is_found(), answer.summary != NOT_FOUND_REPLY);
    answer.is_found()
}

fn is_accepted(summary: &str) -> bool {
    is_accepted_with(summary, |_| {})
}

fn is_quotation_accepted(quotation: &str) -> bool {
    is_accepted_with("See the letter.", |citations| {
        citations[0].quotation = Some(quotation.to_owned());
        citations[0].span = locate_quotation(TRIP, quotation).or(Some(0..8));
    })
}

#[test]
fn accepts_the_sources_facts_in_other_words() {
    assert!(is_accepted("It leaves at 9:00am on 13 Nov, for £12.50."));
}

#[test]
fn rejects_an_answer_with_no_citation() {
    assert!(!is_accepted_with("It is soon.", Vec::clear));
}

#[test]
fn rejects_a_source_from_outside_the_household() {
    assert!(!is_accepted_with("It is soon.", |citations| citations[0]
        .source_id =
        Uuid::new_v4()));
}

#[test]
fn quotation_may_differ_only_in_whitespace() {
    assert!(is_quotation_accepted("the guide book is £2"));
    assert!(!is_quotation_accepted("the guide book is free"));
}

#[test]
fn rejects_a_date_time_or_amount_that_the_source_lacks() {
    for summary in [
        "It is on 14 November.",
        "It leaves at 10am.",
        "It costs £13.",
    ] {
        assert!(!is_accepted(summary), "{summary}");
    }
}

#[test]
fn rejects_a_date_from_a_source_that_is_not_cited() {
    assert!(!is_accepted("It is on 5 November."));
}

#[test]
fn childs_name_is_not_taken_for_a_date() {
    let mut knowledge = build_knowledge(&[TRIP]);
    knowledge.household.children[0].first_name = "Tomos".to_owned();
    let citations = vec![Citation {
        source_id: knowledge.sources[0].id,
        quotation: None,
        span: None,
        item_id: None,
    }];
    assert!(
        check_answer(
            Draft {
                summary: "Tomos: Friday 13 November.".to_owned(),
                citations
            },
            &knowledge
        )
        .is_found()
    );
}

#[test]
fn accepts_only_a_true_total() {
    assert!(is_accepted("£12.50 and £2 make £14.50."));
    assert!(!is_accepted("£12.50 and £2 make £15.50."));
}
