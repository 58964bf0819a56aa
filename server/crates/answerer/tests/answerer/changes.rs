//! Later letters that change an earlier one.

use crate::{assert_answer, assert_refusal};

const DISCO: &str = "The disco is on Thursday 5 November at 6pm in the hall.";
const TRIP: &str = "Subject: Museum trip\nYear 3 will visit the museum on Friday 13 November. The coach leaves at 9am and we will be back at 3pm.";

#[test]
fn subject_may_be_the_only_sign_of_a_change() {
    assert_answer(
        &[
            DISCO,
            "Subject: Disco postponed\nThe disco will be on Thursday 19 November.",
        ],
        "when is the disco",
        "Thursday 19 November. This has changed.",
    );
}

#[test]
fn date_of_the_reason_is_not_the_new_date() {
    assert_answer(
        &[
            DISCO,
            "The disco will be on Thursday 19 November, as the hall is booked on 5 November.",
        ],
        "when is the disco",
        "Thursday 19 November. This has changed.",
    );
}

#[test]
fn reason_for_a_change_is_not_an_event() {
    assert_refusal(
        &[
            DISCO,
            "Because of the exams, the disco has moved to Thursday 19 November.",
        ],
        "when are the exams",
    );
}

#[test]
fn new_time_takes_the_role_of_the_nearest_old_one() {
    assert_answer(
        &[
            TRIP,
            "Subject: Museum trip\nThe museum has given us an extra hour, so please make that 4pm.",
        ],
        "what time are they back from the museum",
        "4pm",
    );
}

#[test]
fn day_of_return_does_not_move_a_stay() {
    assert_answer(
        &[
            "Year 3 are at Glenmore for the residential from Wednesday 11 November to Friday 13 November.",
            "We will now get back from the residential on Friday 13 November at 5pm.",
        ],
        "when is the residential",
        "Wednesday 11 November to Friday 13 November",
    );
}

#[test]
fn one_letter_may_change_two_events() {
    assert_answer(
        &[
            DISCO,
            "The beach clean is on Friday 6 November.",
            "The disco has moved to Thursday 19 November. The beach clean is cancelled.",
        ],
        "is the beach clean still on",
        "This is cancelled.",
    );
}

#[test]
fn one_missed_session_does_not_cancel_a_club() {
    let letters = [
        "Hurling starts on Wednesday 21 October and costs £9.",
        "No hurling on Wednesday 21 October.",
    ];
    assert_answer(&letters, "is hurling on", "No hurling");
    assert_answer(&letters, "how much is hurling", "£9");
}

#[test]
fn cancellation_does_not_stand_in_for_a_price_that_was_never_given() {
    assert_refusal(&[DISCO, "The disco is cancelled."], "how much is the disco");
}

#[test]
fn short_letter_under_an_events_name_is_about_that_event() {
    let letters = [
        "Year 4 play in the five-a-side on Monday 2 November, starting at 1pm.",
        "Subject: Five-a-side\nThe organisers have pushed the start back to 2pm.",
    ];
    assert_answer(&letters, "what time is the five a side", "2pm");
}

#[test]
fn letter_that_says_what_stays_the_same_changes_the_rest() {
    assert_answer(
        &[
            DISCO,
            "The disco will be on Thursday 19 November. Everything else is the same.",
        ],
        "when is the disco",
        "Thursday 19 November. This has changed.",
    );
}

#[test]
fn later_venue_is_quoted_and_not_the_reason_for_it() {
    let answer = crate::ask(
        &[
            DISCO,
            "Subject: Disco\nThe floor in the hall is flooded. We will use the library.",
        ],
        "where is the disco",
    );
    assert!(
        answer.contains("library") && !answer.contains("flooded"),
        "{answer}"
    );
}

#[test]
fn title_part_that_names_nothing_is_not_a_second_subject() {
    assert_answer(
        &[
            DISCO,
            "Subject: Disco - new place and time\nThe roof is leaking.\n\nWe will start at 6.40pm, to give the caretaker longer.",
        ],
        "what time is the disco",
        "6.40pm",
    );
}

#[test]
fn later_change_need_not_repeat_the_details_of_the_only_deadline() {
    assert_answer(
        &[
            "Subject: Museum trip\nYear 3 will visit the museum on Friday 13 November. Forms must reach tutors by Friday 23 October.",
            "Subject: Museum trip\nThe deadline for forms is now Friday 30 October.",
        ],
        "when is the museum form due with tutors",
        "Friday 30 October. This has changed.",
    );
}

#[test]
fn new_deadline_joins_the_request_whose_words_it_repeats() {
    assert_answer(
        &[
            "Welcome back to a busy term. The model of a Saxon house is due on Monday 26 October.",
            "Families want longer for the Saxon houses, so they are now due on Tuesday 3 November.",
        ],
        "when is the model due",
        "Tuesday 3 November",
    );
}

#[test]
fn arrival_of_the_journey_home_is_the_return_time() {
    assert_answer(
        &[
            TRIP,
            "Subject: Museum trip\nWe now come home on a later coach, arriving at 5.05pm.",
        ],
        "what time are they back from the museum",
        "until 5:05pm",
    );
}

#[test]
fn group_in_the_reason_for_a_change_is_not_its_audience() {
    assert_answer(
        &[
            DISCO,
            "The disco on Thursday 5 November will now start at 5pm, so that Nursery can join in.",
        ],
        "what time is amy's disco",
        "5pm",
    );
}

#[test]
fn answer_quotes_a_later_change_to_another_fact_of_its_quotation() {
    assert_answer(
        &[DISCO, "Subject: Disco\nThe disco will now start at 5pm."],
        "where is the disco",
        "now start at 5pm",
    );
}

#[test]
fn group_that_names_a_room_is_not_the_audience_of_a_change() {
    assert_answer(
        &[
            DISCO,
            "Subject: Disco\nThe Reception classroom is being painted. The disco will now be in the library.",
        ],
        "where is amy's disco",
        "library",
    );
}

#[test]
fn change_that_names_its_event_only_in_the_reason_is_quoted() {
    assert_answer(
        &[
            "Subject: Grace Darling\nWe will meet the crew at the lifeboat station on Thursday 5 November.",
            "Subject: Notices\nThe lifeboat has an inspection that day, so we will now go on Thursday 12 November.",
        ],
        "when is the lifeboat",
        "Thursday 12 November",
    );
}

#[test]
fn cancellation_of_another_subject_on_the_same_day_is_not_linked() {
    assert_answer(
        &[
            "Hoodies are £17 and will be handed out on Tuesday 10 November.",
            "The bike breakfast on Tuesday 10 November is cancelled.",
        ],
        "how much are the hoodies",
        "£17",
    );
}

#[test]
fn deadline_outlives_a_cancelled_session() {
    assert_answer(
        &[
            "Subject: Coursework\nCoursework is due by Friday 6 November. There is a coursework workshop on Saturday 31 October.",
            "Subject: Coursework\nThe coursework workshop on Saturday 31 October is cancelled. The coursework deadline is extended to Friday 13 November.",
        ],
        "when is coursework due",
        "13 November",
    );
}

#[test]
fn undated_cancellation_covers_a_weekly_session() {
    assert_answer(
        &[
            "Judo club is on Thursdays.",
            "Judo club is cancelled until further notice.",
        ],
        "is judo club on this week",
        "cancelled",
    );
}
