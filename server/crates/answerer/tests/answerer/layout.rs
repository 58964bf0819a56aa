//! Which sentences of a letter belong to which event.

use crate::{assert_answer, assert_refusal};

#[test]
fn sentences_after_a_run_of_dates_hold_for_each() {
    assert_answer(
        &[
            "Subject: Retreat\nYear 3 will go on Tuesday 17 November. Year 4 will go on Wednesday 18 November. Everyone should bring slippers.",
        ],
        "what does amy need for the retreat",
        "slippers",
    );
}

#[test]
fn notice_after_a_diary_is_not_part_of_its_last_row() {
    assert_refusal(
        &[
            "Diary\nThu 5 Nov - Disco\nTue 10 Nov - Ceilidh\n\nThere is a pile of jumpers outside the office.",
        ],
        "where is the ceilidh",
    );
}

#[test]
fn signature_is_not_a_location() {
    assert_refusal(
        &["The disco is on Thursday 5 November.\n\nOakfield Office"],
        "where is the disco",
    );
}

#[test]
fn passing_mention_of_a_group_does_not_exclude_a_child() {
    assert_answer(
        &[
            "The disco is on Thursday 5 November. We cannot get in until the nursery closes, so we will start at 6.15pm.",
        ],
        "what time is amy's disco",
        "6:15pm",
    );
}

#[test]
fn diary_row_joins_the_letter_that_describes_its_trip() {
    crate::assert_answer(
        &[
            "Diary\nFri 4 Dec - Pantomime trip\nThu 10 Dec - Book fair",
            "Subject: Oh yes we are!\nWe are going to see Treasure Island at the Corn Exchange on Friday 4 December. Ticket and coach cost £15.50.",
        ],
        "how much is the pantomime",
        "£15.50",
    );
}

#[test]
fn weekly_sentence_continues_its_series() {
    assert_answer(
        &[
            "Subject: Swimming\nYear 3 start swimming lessons on Tuesday 3 November. Lessons are every Tuesday until Christmas. Your child will need a towel.",
        ],
        "what does amy need for swimming",
        "3 November",
    );
}

#[test]
fn date_of_a_forwarded_header_is_no_event() {
    crate::assert_omits(
        &["Subject: Uniform\nSent: Monday 12 October 2026 12:04\n\nTies cost £6 from the office."],
        "how much are ties",
        "12 October",
    );
}

#[test]
fn letter_to_a_class_may_mention_its_next_year() {
    assert_answer(
        &[
            "Dear Year 3 parents,\n\nThe children will have a taster morning on Thursday 5 November with a Year 5 teacher.",
        ],
        "when is amy's taster morning",
        "5 November",
    );
}
