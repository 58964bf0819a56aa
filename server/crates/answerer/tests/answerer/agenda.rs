//! Lists of what is on in a period.

use crate::{assert_answer, assert_omits};

const DISCO: &str = "The disco is on Thursday 22 October at 6pm.";

#[test]
fn sentence_that_repeats_its_line_is_not_quoted() {
    assert_omits(&[DISCO], "what is on this week", "“");
}

#[test]
fn time_since_changed_is_not_listed() {
    assert_omits(
        &[DISCO, "Subject: Disco\nThe disco will now start at 5pm."],
        "what is on this week",
        "6pm",
    );
}

#[test]
fn event_since_moved_says_so() {
    assert_answer(
        &[
            DISCO,
            "The disco has moved from Thursday 22 October to Thursday 19 November.",
        ],
        "what is on this week",
        "a later letter moves this to Thursday 19 November",
    );
}
