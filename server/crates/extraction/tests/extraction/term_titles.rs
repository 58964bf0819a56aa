//! The titles of term dates, and of events that are worded like one.

use crate::support::extract_all;

#[track_caller]
fn assert_last_title(text: &str, expected: &str) {
    assert_eq!(extract_all(text).pop().unwrap().title, expected);
}

#[test]
fn the_end_of_this_term_is_an_event() {
    assert_last_title("This term finishes on 19 December.", "Term ends");
}

#[test]
fn a_numbered_term_has_a_first_day() {
    assert_last_title("Term 3 will begin on 5 January.", "Term 3 starts");
}

#[test]
fn seeing_the_children_is_the_return_to_school() {
    assert_last_title(
        "We look forward to seeing the children on 3 November.",
        "Back to school",
    );
}

#[test]
fn lessons_that_restart_under_an_activity_are_that_activity() {
    assert_last_title(
        "Swimming\n\nLessons restart on 12 November.",
        "Swimming lessons",
    );
}

#[test]
fn a_bracketed_range_after_a_return_is_the_holiday() {
    assert_last_title(
        "Coats are needed when we return from half term (27-31 October).",
        "Half term",
    );
}

#[test]
fn finishing_with_an_event_does_not_close_the_school() {
    assert_last_title("We finish with a picnic on 14 November.", "Picnic");
}

#[test]
fn the_date_after_reopen_ends_the_closure() {
    assert_last_title(
        "We close for Easter and reopen on 13 April.",
        "School reopens",
    );
}

#[test]
fn see_you_after_a_holiday_is_the_return() {
    assert_last_title(
        "We hope you enjoy half term. See you on 3 November.",
        "Back to school",
    );
}

#[test]
fn classes_resume_when_school_does() {
    assert_last_title(
        "Classes resume on 3 November.",
        "Back to school (lessons resume)",
    );
}

#[test]
fn an_adverb_can_precede_the_start_of_a_group() {
    assert_last_title(
        "Pupils now start on 6 January.",
        "Start of term (first day)",
    );
}

#[test]
fn lessons_in_one_subject_do_not_reopen_the_school() {
    assert_last_title("Cello lessons restart on 4 November.", "Cello lessons");
}
