//! Questions about term dates and closures.

use crate::{assert_answer, assert_refusal};

const TERM_DATES: &str = "Half term: Monday 26 October to Friday 30 October\nINSET day: Monday 2 November\n\nTerm ends on Friday 18 December at 1.30pm, and we reopen on Tuesday 5 January.";

#[test]
fn tells_breaking_up_from_going_back() {
    assert_answer(
        &[TERM_DATES],
        "when do they break up for xmas",
        "Last day of school, Friday 18 December.",
    );
    assert_answer(
        &[TERM_DATES],
        "when do they go back in jan",
        "Back to school, Tuesday 5 January.",
    );
}

#[test]
fn gives_the_early_finish() {
    assert_answer(
        &[TERM_DATES],
        "what time is pickup on the last day of term",
        "1.30pm",
    );
}

#[test]
fn refuses_a_break_that_no_letter_dates() {
    assert_refusal(&[TERM_DATES], "when do they break up for easter");
    assert_refusal(&[TERM_DATES], "when is february half term");
}

#[test]
fn day_inside_a_break_has_no_school() {
    assert_answer(&[TERM_DATES], "is there school on 28 october", "Half term");
    assert_answer(
        &[TERM_DATES],
        "is school open on 4 january",
        "There's no school.",
    );
}

#[test]
fn does_not_guess_that_an_unmentioned_day_is_a_school_day() {
    assert_refusal(&[TERM_DATES], "is there school on 10 november");
}

#[test]
fn later_letter_takes_a_closure_back() {
    let letters = [
        TERM_DATES,
        "School will be open as usual on Monday 2 November.",
    ];
    assert_answer(
        &letters,
        "is school closed on 2 november",
        "This has changed.",
    );
}

#[test]
fn holiday_activity_is_not_a_term_date() {
    for letter in [
        "Holiday football camp is on Tuesday 22 December, 9am-3pm.",
        "Holiday club runs from 21 to 23 December.",
    ] {
        assert_refusal(&[letter], "When does term end?");
    }
}

#[test]
fn plain_verb_in_a_letter_of_term_dates_ends_a_term() {
    assert_answer(
        &["Subject: Term dates\nWe finish on Friday 18 December."],
        "when do they break up",
        "Last day of school, Friday 18 December",
    );
}

#[test]
fn return_from_a_trip_does_not_start_a_term() {
    assert_refusal(
        &[
            "Subject: Normandy trip\nWe leave on Monday 9 November. We return on Friday 13 November.",
        ],
        "when does term start",
    );
}

#[test]
fn plain_finish_near_a_holiday_ends_the_term() {
    assert_answer(
        &[
            "Subject: From the head\nThank you for your support.\n\nWe finish on Friday 18 December at 1pm.",
        ],
        "what time do they finish on the last day",
        "1pm",
    );
}

#[test]
fn return_from_a_trip_starts_no_term() {
    assert_refusal(
        &["Year 3 will see a matinee on Thursday 12 November and be back at school by 5pm."],
        "when do they go back to school",
    );
}

#[test]
fn opening_of_bookings_starts_no_term() {
    assert_refusal(
        &[
            "Subject: Dates\nWe break up on Friday 18 December.\n\nBooking opens on Monday 16 November.",
        ],
        "when do they go back to school",
    );
}

#[test]
fn pupils_due_back_start_a_term() {
    assert_answer(
        &["We break up on Friday 23 October and pupils are due back on Monday 2 November."],
        "when do they go back",
        "Back to school, Monday 2 November",
    );
}

#[test]
fn event_on_the_last_day_keeps_its_time() {
    assert_answer(
        &[
            "The carol service is on Friday 18 December at 9.30am, which is also the last day of term.",
        ],
        "what time is the carol service",
        "9.30am",
    );
}

#[test]
fn return_after_a_training_day_ends_half_term() {
    let letter = "School finishes for half term on Friday 28 May. Staff have training on Monday 7 June, so the children return on Tuesday 8 June.";
    assert_answer(
        &[letter],
        "first day back after may half term",
        "Back to school, Tuesday 8 June",
    );
}
