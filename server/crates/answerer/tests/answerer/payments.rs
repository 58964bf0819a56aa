//! "What do I need to pay?" and the plan's "To pay" figure.

use crate::{ask, assert_answer};

const MILK: &str = "Year 3: please pay £7 for milk by Friday 23 October.";
const PLAN_NOTE: &str = "“To pay” in your plan differs";

#[test]
fn total_of_deadlines_is_the_plans_figure() {
    let answer = ask(
        &[
            MILK,
            "Year 4: please pay £5 for recorders by Friday 30 October.",
        ],
        "what do I need to pay?",
    );
    assert!(answer.ends_with("That's £12 in all."), "{answer}");
}

#[test]
fn money_for_the_day_itself_differs_from_the_plan() {
    assert_answer(
        &[
            MILK,
            "Year 4 have a non-uniform day on Friday 23 October. Please bring £1.",
        ],
        "what do I need to pay?",
        &format!("£8 in all. {PLAN_NOTE}"),
    );
}

#[test]
fn payment_for_two_children_differs_from_the_plan() {
    assert_answer(
        &["Please pay £7 for milk by Friday 23 October."],
        "what do I need to pay?",
        &format!("£14 in all, counting each child. {PLAN_NOTE}"),
    );
}

#[test]
fn long_overdue_payment_is_listed_as_in_the_plan() {
    let mut knowledge = crate::build_knowledge(&[MILK]);
    knowledge.today = "2027-01-11".parse().unwrap();
    let answer = bookbag_answerer::answer_question("what do I need to pay?", &knowledge);
    assert!(answer.summary.contains("£7"), "{}", answer.summary);
}

#[test]
fn debt_for_one_purchase_is_not_answered_with_other_payments() {
    crate::assert_refusal(
        &["Please pay £9 for the museum trip by Friday 30 October."],
        "what do we owe for the book",
    );
}

#[test]
fn sum_not_yet_received_is_owed() {
    assert_answer(
        &["We have not yet received the £72 for guitar lessons."],
        "how much do we owe for guitar",
        "£72",
    );
}

#[test]
fn price_word_overrides_an_earlier_spending_cue() {
    assert_answer(
        &["The souvenir T-shirt costs £13."],
        "how much is the t-shirt",
        "£13",
    );
}

#[test]
fn question_about_one_charge_lists_no_payments() {
    crate::assert_refusal(
        &[
            MILK,
            "Year 4: please pay £5 for recorders by Friday 30 October.",
        ],
        "how much is the late fee",
    );
}

#[test]
fn arrears_are_not_a_unit_price() {
    crate::assert_refusal(
        &["Amy's dinner money account shows £7.80 to pay."],
        "how much is a school dinner",
    );
}

#[test]
fn instalment_is_what_is_due() {
    assert_answer(
        &[
            "Subject: Ski trip\nThe third instalment for the ski trip is £175 and falls due on Friday 23 October.",
        ],
        "how much is due for skiing",
        "£175",
    );
}

#[test]
fn price_of_a_stall_is_not_the_price_of_entry() {
    crate::assert_refusal(
        &["Christmas bazaar\nSaturday 5 December\nGrotto £4 per child"],
        "how much is entry to the bazaar",
    );
}
