//! Questions that open with "is", "can" or "do".

use crate::{assert_answer, assert_refusal};

const PLAY: &str = "The school play is on Tuesday 8 December. Children need a white top. There are no tickets. It is for adults only.";

#[test]
fn quotes_the_sentence_about_the_object_asked_for() {
    assert_answer(
        &[PLAY],
        "do we need tickets for the play",
        "There are no tickets.",
    );
}

#[test]
fn who_may_come_is_answered_by_the_rule_on_admission() {
    assert_answer(&[PLAY], "can i bring the baby to the play", "adults only");
}

#[test]
fn date_does_not_answer_whether_something_is_provided() {
    assert_refusal(&[PLAY], "is there a coach to the play");
}

#[test]
fn date_answers_whether_an_event_is_on() {
    assert_answer(&[PLAY], "is the play on", "Tuesday 8 December");
}

#[test]
fn question_that_only_names_an_event_is_answered_with_its_rules() {
    crate::assert_answer(
        &["Stargazing is on Tuesday 10 November. Every child must come with an adult."],
        "can i just drop him off at stargazing",
        "with an adult",
    );
}
