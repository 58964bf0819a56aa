//! Deadlines and to-dos.

use bookbag_extraction::{Change, ItemType};

use crate::support::*;

fn list_deadline_dates(text: &str) -> Vec<String> {
    extract_all(text)
        .into_iter()
        .filter(|item| item.item_type == ItemType::Deadline)
        .map(|item| item.date.unwrap().to_string())
        .collect()
}

#[test]
fn a_trip_and_its_payment_are_two_confirmed_items() {
    let items = extract_all("Year 3 trip Fri 14 Nov, £5 by 7 Nov");
    let summaries: Vec<_> = items
        .iter()
        .map(|item| (item.item_type, item.title.as_str(), item.amount_pence))
        .collect();
    assert_eq!(
        summaries,
        [
            (ItemType::Event, "Year 3 trip", None),
            (ItemType::Deadline, "Pay £5 for Year 3 trip", Some(500))
        ]
    );
    assert!(
        items
            .iter()
            .all(|item| item.is_confirmed() && item.child_ids == [AMY])
    );
}

#[test]
fn spending_money_is_not_the_amount_due() {
    let items = extract_all(
        "The zoo trip on 14 November costs £12. Children may bring £3 spending money. Please pay by 7 November.",
    );
    assert_eq!(items[1].amount_pence, Some(1200));
}

#[test]
fn each_instalment_has_its_own_amount() {
    let items = extract_all("Ski trip\nDeposit £100 7 November\nBalance £250 9 January");
    assert_eq!(
        items
            .iter()
            .map(|item| item.amount_pence)
            .collect::<Vec<_>>(),
        [Some(10000), Some(25000)]
    );
}

#[test]
fn a_payment_for_another_matter_keeps_its_own_title_and_child() {
    let items = extract_all(
        "The disco is on 7 November.\n\nLeo's milk account is £7.40 in arrears. Please clear this by 31 October.",
    );
    assert_eq!(
        (items[1].title.as_str(), items[1].child_ids.as_slice()),
        ("Pay £7.40 milk account", &[LEO][..])
    );
}

#[test]
fn a_deadline_keeps_its_time() {
    assert_eq!(
        extract_one("Please return the consent form by noon on 31 October.").start_time,
        Some(parse_time("12:00"))
    );
}

#[test]
fn an_undated_request_is_a_todo() {
    let item = extract_one("Please complete the medical form.");
    assert_eq!(
        (item.item_type, item.title.as_str(), item.date),
        (ItemType::Todo, "Complete medical form", None)
    );
}

#[test]
fn a_standing_rule_is_not_a_todo() {
    assert_eq!(extract_all("Please bring a water bottle every day."), []);
}

#[test]
fn a_message_that_is_only_a_link_is_a_todo_to_open_it() {
    let item = extract_one("Click to read this week's newsletter: https://sway.example/abc");
    assert_eq!(
        (item.title.as_str(), item.notes.as_deref()),
        (
            "Open link: school newsletter",
            Some("https://sway.example/abc")
        )
    );
}

#[test]
fn an_overdue_payment_keeps_its_amount() {
    let item = extract_one(
        "The £12 for the zoo trip was due by 17 October. Please pay as soon as possible.",
    );
    assert_eq!(
        (item.item_type, item.amount_pence),
        (ItemType::Todo, Some(1200))
    );
}

#[test]
fn a_remark_on_refunds_keeps_an_instalment() {
    let item = extract_one("£40 due by 7 November (deposit, which cannot be refunded)");
    assert_eq!(item.item_type, ItemType::Deadline);
}

#[test]
fn a_duty_of_the_school_keeps_the_deadline_that_it_explains() {
    let item = extract_one("We have to order the food, so bookings close on 7 November.");
    assert_eq!(item.item_type, ItemType::Deadline);
}

#[test]
fn what_should_be_emailed_is_a_deadline() {
    let item = extract_one("Yearbook photos should be emailed to Miss Bell by 7 November.");
    assert_eq!(item.item_type, ItemType::Deadline);
}

#[test]
fn a_pronoun_for_a_form_can_close() {
    assert_eq!(
        list_deadline_dates("Have you seen our travel survey? It closes on 7 November."),
        ["2025-11-07"]
    );
}

#[test]
fn a_request_not_to_book_is_no_deadline() {
    assert!(list_deadline_dates("Please do not book a holiday before 7 November.").is_empty());
}

#[test]
fn the_closing_date_of_a_job_is_no_deadline() {
    assert!(
        list_deadline_dates("We have a vacancy for a cook. Applications close on 7 November.")
            .is_empty()
    );
}

#[test]
fn the_last_day_for_a_group_to_act_is_a_deadline() {
    let item = extract_one("The last day for Year 6 to order a hoodie is 7 November.");
    assert_eq!(item.item_type, ItemType::Deadline);
}

#[test]
fn a_closing_date_in_a_second_clause_is_a_deadline() {
    let item = extract_one("The consultation opened last week and closes on 7 November.");
    assert_eq!(item.item_type, ItemType::Deadline);
}

#[test]
fn a_payment_that_is_no_longer_due_is_cancelled() {
    let item = extract_one("The £40 instalment due on 7 November is no longer payable.");
    assert_eq!(item.change, Some(Change::Cancelled));
}
