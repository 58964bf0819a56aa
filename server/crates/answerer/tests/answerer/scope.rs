//! How much of a letter is read as one topic.

use crate::{assert_answer, assert_refusal};

#[test]
fn undated_paragraph_answers_for_the_only_event_of_its_letter() {
    assert_answer(
        &[
            "Subject: Newsletter\nYear 3 will visit the museum on Friday 13 November.\n\nEveryone must bring a raincoat and a clipboard.",
        ],
        "what does amy need for the museum",
        "raincoat",
    );
}

#[test]
fn undated_paragraph_does_not_answer_for_one_of_several_events() {
    assert_refusal(
        &[
            "Subject: Newsletter\nYear 3 will visit the museum on Friday 13 November.\n\nThe disco is on Thursday 19 November.\n\nEveryone must bring a raincoat and a clipboard.",
        ],
        "what does amy need for the museum",
    );
}

#[test]
fn first_session_continues_a_weekly_series() {
    assert_answer(
        &[
            "Subject: Learn the ukulele\nTuesday lunchtimes with Mr Quaye\n\nFirst lesson 3rd November\n£42 for a block of ten lessons",
        ],
        "how much is ukulele",
        "£42",
    );
}
