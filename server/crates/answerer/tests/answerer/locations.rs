//! Which locations answer "where?".

use crate::{assert_answer, assert_refusal};

#[test]
fn name_of_an_event_is_not_a_location() {
    assert_refusal(
        &["You are invited to see Leo receive a prize at Awards Evening on Thursday 12 November."],
        "where is awards evening",
    );
}

#[test]
fn name_of_the_school_is_not_a_location() {
    assert_refusal(
        &["The recorder concert at Oakfield is on Tuesday 10 November."],
        "which room is the recorder concert in",
    );
}

#[test]
fn point_of_sale_is_not_the_venue() {
    assert_refusal(
        &[
            "Recorder club starts on Tuesday 10 November. Instruments can be bought from the office.",
        ],
        "where is recorder club",
    );
}

#[test]
fn point_of_sale_answers_where_to_buy() {
    assert_answer(
        &["Tea towels can be bought from the office."],
        "where do i buy tea towels",
        "the office",
    );
}

#[test]
fn name_below_the_time_on_a_poster_is_the_venue() {
    assert_answer(
        &["QUIZ NIGHT\nFriday 13 November\n7pm to 9pm\nThe Bungalow\nTeams of six"],
        "where is the quiz",
        "The Bungalow",
    );
}

#[test]
fn destination_does_not_answer_which_airport() {
    assert_refusal(
        &["The ski trip to Valmorin is on Saturday 12 December."],
        "which airport is the ski trip from",
    );
}

#[test]
fn question_without_a_topic_asks_for_the_destination() {
    assert_answer(
        &["Year 3 are going to Wistow Castle on Friday 13 November."],
        "where is amy going",
        "Wistow Castle",
    );
}

#[test]
fn venue_may_follow_a_time_and_any_preposition() {
    assert_answer(
        &["The picnic is on Thursday 5 November at 12.30pm under the willow."],
        "where is the picnic",
        "willow",
    );
}

#[test]
fn location_in_the_reason_for_a_new_price_is_no_venue() {
    crate::assert_omits(
        &[
            "Subject: Skiing lessons\nSkiing lessons are at Hillfoot from Monday 2 November. They cost £28.",
            "Subject: Skiing lessons\nA grant from the wind farm has reduced the price of skiing to £14.",
        ],
        "where are the skiing lessons",
        "wind farm",
    );
}
