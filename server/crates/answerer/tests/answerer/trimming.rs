//! What an answer leaves out.

use bookbag_answerer::{ItemState, answer_question};

use crate::{ask, assert_answer, assert_omits, build_knowledge};

const DISCO: &str = "The disco is on Thursday 5 November at 6pm in the hall. Tickets are £3.";
const NEW_TIME: &str = "Subject: Disco\nThe disco on Thursday 5 November will now start at 5pm.";

#[test]
fn change_to_another_fact_is_not_quoted() {
    assert_omits(&[DISCO, NEW_TIME], "how much is the disco", "5pm");
}

#[test]
fn change_to_another_fact_raises_no_warning() {
    assert_omits(&[DISCO, NEW_TIME], "how much is the disco", "changed");
}

#[test]
fn quotation_with_a_moved_date_keeps_the_warning() {
    assert_answer(
        &[
            DISCO,
            "The disco has moved from Thursday 5 November to Thursday 19 November.",
        ],
        "what time is the disco",
        "Some details have changed since.",
    );
}

#[test]
fn signature_is_not_quoted() {
    assert_omits(
        &[
            "School is closed for an INSET day on Monday 2 November.\n\nYours faithfully,\nJ Smith\nChair of Governors",
        ],
        "is there school on 2 november",
        "faithfully",
    );
}

#[test]
fn weekday_in_passing_is_not_the_heading() {
    assert_omits(
        &[
            "Dinners are £2.90 a day, paid on a Monday. Sweatshirts can be bought at Hendry Drapery on Main Street.",
        ],
        "where do i buy a sweatshirt",
        "October",
    );
}

#[test]
fn kit_list_comes_before_a_later_notice() {
    let answer = ask(
        &[
            "Subject: Museum trip\nYear 3 will visit the museum on Friday 13 November. Children need a packed lunch.",
            "Subject: Museum trip\nPlease bring your child by 8am, as the museum trip now starts earlier.",
        ],
        "what does amy need for the museum",
    );
    let first_quotation = answer.split('“').nth(1).unwrap_or_default();
    assert!(first_quotation.contains("packed lunch"), "{answer}");
}

#[test]
fn open_proposal_is_not_mentioned_with_an_unchanged_price() {
    let mut knowledge = build_knowledge(&[DISCO]);
    knowledge.items[0].has_open_proposal = true;
    let summary = answer_question("how much is the disco", &knowledge).summary;
    assert!(
        summary.contains("£3") && !summary.contains("Please check"),
        "{summary}"
    );
}

#[test]
fn unconfirmed_title_that_names_nothing_is_left_out() {
    let mut knowledge = build_knowledge(&[DISCO]);
    knowledge.items[0].state = ItemState::NeedsReview;
    knowledge.items[0].title = "Oakfield Gazette".to_owned();
    let summary = answer_question("when is the disco", &knowledge).summary;
    assert!(summary.starts_with("Thursday 5 November."), "{summary}");
}
