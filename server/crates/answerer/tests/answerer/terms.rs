//! Which of a question's words a topic may lack.

use crate::{assert_answer, assert_refusal};

const RAILWAY: &str =
    "Year 3 will ride on the Glenmore Railway on Friday 13 November. The cost is £12.";
const PLAY: &str = "The school play is on Tuesday 8 December at 2pm. Tickets are £3.";

#[test]
fn topic_may_lack_an_everyday_verb() {
    assert_answer(&[PLAY], "how much do i fork out for the play", "£3");
}

#[test]
fn everyday_verb_used_as_a_noun_is_essential() {
    assert_refusal(&[PLAY], "how much is the lift to the play");
}

#[test]
fn topic_may_lack_a_description_of_its_name() {
    assert_answer(&[RAILWAY], "how much is the steam railway", "£12");
}

#[test]
fn description_of_a_generic_occasion_is_essential() {
    assert_refusal(&[RAILWAY], "how much is the zorbing trip");
}

#[test]
fn first_noun_is_essential() {
    assert_refusal(&[RAILWAY], "how much is the guidebook at the railway");
}

#[test]
fn topic_may_lack_the_category_of_its_name() {
    assert_answer(
        &["Diary\nMon 9 Nov - Year 4 rounders\nTue 10 Nov - Book fair"],
        "when is the rounders match",
        "Monday 9 November",
    );
}

#[test]
fn category_does_not_match_another_kind_of_occasion() {
    assert_refusal(
        &["Chess club starts on Monday 9 November."],
        "when is the chess match",
    );
}

#[test]
fn number_of_a_paper_is_part_of_its_name() {
    assert_answer(
        &["Mon 9 Nov - Maths paper 1, 9am\nWed 11 Nov - Maths paper 2, 1pm"],
        "what time is maths paper 2",
        "1pm",
    );
}

#[test]
fn bare_phrase_matches_only_in_full() {
    assert_refusal(&[RAILWAY], "steam railway");
}

#[test]
fn request_for_advice_is_refused() {
    assert_refusal(
        &["The Halloween disco is on Thursday 29 October."],
        "halloween disco ideas",
    );
}

#[test]
fn exact_title_of_an_item_is_answered() {
    let letters = ["Diary\nFri 6 Nov - Late start\nTue 10 Nov - Book fair"];
    let title = &crate::build_knowledge(&letters).items[0].title;
    assert_answer(&letters, &format!("When is {title}?"), "Friday 6 November");
}

#[test]
fn remarks_around_the_question_name_no_topic() {
    assert_answer(
        &[PLAY],
        "my brain is mush today, when is the play because I need childcare",
        "Tuesday 8 December",
    );
}

#[test]
fn remark_that_says_which_occasion_is_kept() {
    assert_refusal(&[RAILWAY], "about the residential, how much is the trip");
}

#[test]
fn topic_may_lack_a_verb_of_travel() {
    assert_answer(
        &[RAILWAY],
        "when are they leaving for glenmore",
        "Friday 13 November",
    );
}

#[test]
fn day_at_a_named_venue_is_a_trip() {
    assert_answer(
        &["Year 3 will spend Friday 13 November at Wistow Village."],
        "when is the trip to wistow",
        "Friday 13 November",
    );
}

#[test]
fn kind_of_venue_that_is_asked_for_is_not_the_topic() {
    assert_answer(
        &["The carol service is on Tuesday 8 December at St Peter's."],
        "which church is the carol service at",
        "St Peter's",
    );
}

#[test]
fn nickname_may_double_a_letter() {
    assert_answer(
        &["Year 3 will visit the zoo on Friday 13 November."],
        "when is ammy going to the zoo",
        "13 November",
    );
}

#[test]
fn ordinal_before_a_noun_is_not_a_day() {
    assert_answer(
        &["The uniform sale is on Friday 13 November."],
        "when is the 2nd hand uniform sale",
        "13 November",
    );
}

#[test]
fn when_can_i_book_asks_for_the_opening() {
    assert_answer(
        &[
            "Subject: Parents' evening\nParents' evening is on Thursday 19 November. Booking opens on Monday 9 November.",
        ],
        "when can i book parents evening",
        "9 November",
    );
}
