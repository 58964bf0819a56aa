//! Requests with no date, and the sentences that only look like them.

use bookbag_extraction::ItemType;

use crate::support::*;

fn list_todos(text: &str) -> Vec<String> {
    extract_all(text)
        .into_iter()
        .filter(|item| item.item_type == ItemType::Todo)
        .map(|item| item.title)
        .collect()
}

#[test]
fn a_payment_that_was_due_is_a_todo() {
    assert_eq!(
        list_todos("The £12 for the zoo trip was due on 10 October and we have not received it."),
        ["Pay £12 for zoo trip"]
    );
}

#[test]
fn a_debt_and_the_request_to_pay_it_are_one_todo() {
    assert_eq!(
        list_todos("Leo's meal account is £4.10 overdrawn. Please top up."),
        ["Top up meal account"]
    );
}

#[test]
fn an_awaited_form_is_a_todo() {
    assert_eq!(
        list_todos("We are still waiting for the swimming consent form."),
        ["Return swimming consent form"]
    );
}

#[test]
fn a_shortage_is_a_todo() {
    assert_eq!(
        list_todos("Amy is running low on nappies."),
        ["Send in nappies"]
    );
}

#[test]
fn a_replacement_is_named_after_what_it_replaces() {
    assert_eq!(
        list_todos("Amy's inhaler is out of date. Please bring in a replacement."),
        ["Bring in inhaler"]
    );
}

#[test]
fn kit_for_an_event_is_no_todo() {
    assert!(list_todos("The picnic is on 14 November. Please bring a blanket.").is_empty());
}

#[test]
fn an_urgent_request_beside_an_event_is_a_todo() {
    let todos = list_todos(
        "The ski trip is on 14 November. In the meantime please send in your child's passport.",
    );
    assert_eq!(todos, ["Send in passport for ski trip"]);
}

#[test]
fn a_rule_for_pupils_is_no_todo() {
    assert!(list_todos("Geographers must complete four days of fieldwork.").is_empty());
}

#[test]
fn an_action_that_the_request_does_not_govern_is_no_todo() {
    assert!(list_todos("Please note that the office can order spare ties.").is_empty());
}

#[test]
fn an_amount_to_send_in_before_an_event_is_a_todo() {
    let todos = list_todos("The puppet show is on 14 November. Please send £4 towards the cost.");
    assert_eq!(todos, ["Pay £4 for puppet show"]);
}

#[test]
fn kit_under_a_later_heading_is_no_todo() {
    let text = "The picnic is on 14 November.\nThe concert is on 21 November.\n\nWhat to wear\nPlease send a raincoat.";
    assert!(list_todos(text).is_empty());
}

#[test]
fn a_negated_duty_is_no_todo() {
    assert!(list_todos("You do not need to return the consent form again.").is_empty());
}

#[test]
fn cash_for_the_day_of_an_event_is_no_todo() {
    assert!(list_todos("The bun sale is on 14 November. Please send 50p that day.").is_empty());
}

#[test]
fn a_label_on_an_object_makes_no_standing_rule() {
    assert_eq!(
        list_todos("Please send in an inhaler with its label."),
        ["Send in inhaler"]
    );
}

#[test]
fn a_further_request_needs_no_known_object() {
    assert_eq!(
        list_todos("We also need a flowerpot."),
        ["Send in flowerpot"]
    );
}

#[test]
fn a_form_to_bring_to_an_event_is_no_todo() {
    let todos = list_todos("The options evening is on 12 November. Please bring the blue booklet.");
    assert!(todos.is_empty(), "{todos:?}");
}

#[test]
fn a_repair_to_the_building_is_no_todo() {
    let todos = list_todos("The roof tiles need to be replaced.");
    assert!(todos.is_empty(), "{todos:?}");
}

#[test]
fn a_document_that_the_school_needs_to_see_is_a_todo() {
    assert_eq!(
        list_todos("We also need to see her passport."),
        ["Send in passport"]
    );
}

#[test]
fn a_check_of_what_the_school_holds_is_a_todo() {
    assert_eq!(
        list_todos("Please check that we have your mobile number."),
        ["Check school has mobile number"]
    );
}

#[test]
fn a_question_to_answer_is_a_todo_beside_an_event() {
    let text = "The disco is on 14 November. Please tell us who is collecting.";
    assert!(list_todos(text)[0].starts_with("Tell school who is collecting"));
}

#[test]
fn a_reply_is_titled_with_its_question() {
    let todos = list_todos("Please reply to say which size you need.");
    assert_eq!(todos, ["Reply to say which size you need"]);
}

#[test]
fn emphatic_do_starts_a_request() {
    let todos = list_todos("Do return the medical form.");
    assert_eq!(todos, ["Return medical form"]);
}

#[test]
fn a_payment_that_is_now_due_is_a_todo() {
    assert_eq!(
        extract_one("Milk money of £8 is now due.").amount_pence,
        Some(800)
    );
}

#[test]
fn an_urgent_command_can_follow_a_condition() {
    let todos = list_todos("If he is coming, complete the medical form ASAP.");
    assert_eq!(todos, ["Complete medical form"]);
}

#[test]
fn an_urgent_request_is_no_standing_rule() {
    let text = "Please replace her inhaler as soon as possible so that she can continue to swim.";
    assert_eq!(list_todos(text), ["Replace inhaler"]);
}

#[test]
fn reply_yes_is_a_command() {
    let todos = list_todos("Leo has a place in the choir. Reply YES to confirm.");
    assert!(
        todos[0].starts_with("Contact school to confirm"),
        "{todos:?}"
    );
}
