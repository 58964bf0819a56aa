//! Topics and facts that share words with a question without answering it.

use crate::{assert_answer, assert_refusal};

#[test]
fn mock_is_not_the_real_exam() {
    assert_refusal(
        &["Year 4 sit their mock exams on Monday 9 November."],
        "when are the real exams",
    );
}

#[test]
fn event_does_not_date_its_practice() {
    assert_refusal(
        &["First Communion is on Saturday 14 November at 11am."],
        "what time is communion practice",
    );
}

#[test]
fn weekly_topic_may_lack_the_word_lessons() {
    assert_answer(
        &["Year 3 have guitar on Tuesdays."],
        "when are guitar lessons",
        "Tuesdays",
    );
}

#[test]
fn semi_final_is_not_the_final() {
    assert_refusal(
        &["The netball semi-final is on Thursday 12 November."],
        "when is the netball final",
    );
}

#[test]
fn modifier_implies_no_occasion() {
    assert_refusal(
        &["The GCSE drama showcase is on Thursday 12 November."],
        "when is the exam",
    );
}

#[test]
fn unknown_second_noun_is_essential() {
    assert_refusal(
        &["Year 3 will visit Glenmore on Friday 13 November. The cost is £12."],
        "how much is the glenmore guidebook",
    );
}

#[test]
fn payment_deadline_does_not_date_the_activity() {
    assert_refusal(
        &["Please pay £22 for guitar by Friday 13 November."],
        "what day is guitar",
    );
}

#[test]
fn end_time_does_not_answer_what_time() {
    assert_refusal(
        &["The disco is on Thursday 12 November. Please collect your child at 7pm."],
        "what time is the disco",
    );
}

#[test]
fn note_with_another_title_is_a_separate_topic() {
    assert_refusal(
        &[
            "Multi-skills club starts on Thursday 5 November and finishes at 4.10pm.",
            "Subject: Owl club\nThe club has a new cupboard for coats.",
        ],
        "what time does owl club finish",
    );
}

#[test]
fn request_for_instructions_is_refused() {
    assert_refusal(
        &["The bonnet parade is on Tuesday 10 November."],
        "how do i make a bonnet",
    );
}

#[test]
fn heading_omits_the_price_of_a_part() {
    let answer = crate::ask(
        &["The fair is on Saturday 14 November. Wristbands are £5."],
        "how much are wristbands at the fair",
    );
    assert!(
        answer.contains("Wristbands are £5") && !answer.contains("November, £5"),
        "{answer}"
    );
}

#[test]
fn first_day_to_book_is_not_the_day_of_the_event() {
    assert_refusal(
        &["Booking for parents' evening opens on Monday 2 November."],
        "when is parents evening",
    );
}
