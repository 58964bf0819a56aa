//! Moves and cancellations.

use bookbag_extraction::Change;

use crate::support::*;

#[test]
fn a_move_cancels_the_old_date_and_names_it_on_the_new_one() {
    let items = extract_all("Sports day has moved from 5 November to 12 November.");
    let old_date = Some(parse_date("2025-11-05"));
    let summaries: Vec<_> = items
        .iter()
        .map(|item| (item.title.as_str(), item.date, item.change))
        .collect();
    assert_eq!(
        summaries,
        [
            ("Sports day", old_date, Some(Change::Cancelled)),
            (
                "Sports day",
                Some(parse_date("2025-11-12")),
                Some(Change::Moved {
                    previous_date: old_date
                })
            )
        ]
    );
}

#[test]
fn a_move_need_not_give_the_old_date() {
    assert_eq!(
        extract_one("The book fair will now be held on 12 November.").change,
        Some(Change::Moved {
            previous_date: None
        })
    );
}

#[test]
fn a_cancellation_need_not_give_a_date() {
    let item = extract_one("Football club is cancelled.");
    assert_eq!((item.date, item.change), (None, Some(Change::Cancelled)));
}

#[test]
fn a_possible_cancellation_changes_nothing() {
    assert_eq!(
        extract_one("The zoo trip is on 14 November. If too few pay, it will be cancelled.").change,
        None
    );
}

#[test]
fn a_reserve_date_is_not_confirmed() {
    let items =
        extract_all("Sports day is on 5 November. If it is wet we will try again on 12 November.");
    assert_eq!(
        items
            .iter()
            .map(|item| item.is_confirmed())
            .collect::<Vec<_>>(),
        [true, false]
    );
}

#[test]
fn a_deadline_can_move() {
    let items = extract_all(
        "The deadline for photo orders has been extended from 24 October to 3 November.",
    );
    assert_eq!(
        items[1].change,
        Some(Change::Moved {
            previous_date: Some(parse_date("2025-10-24"))
        })
    );
}

#[test]
fn no_swimming_because_the_pool_is_closed_is_a_cancellation() {
    let item = extract_one(
        "There will be no swimming for Year 3 on Tuesday 4th November as the pool is closed.",
    );
    assert_eq!(
        (item.title.as_str(), item.change),
        ("Year 3 swimming", Some(Change::Cancelled))
    );
}

#[test]
fn a_closure_that_is_not_yet_decided_is_not_confirmed() {
    let text = "A union has called action for 5 November. We don't yet know whether we will close.";
    assert!(!extract_one(text).is_confirmed());
}

#[test]
fn another_date_after_a_cancellation_is_not_a_confirmed_new_date() {
    let items = extract_all(
        "Sports day on 5 November is cancelled.\n\nThe ice lollies will be sold on 7 November, at 50p.",
    );
    assert!(
        items
            .iter()
            .all(|item| item.change == Some(Change::Cancelled) || !item.is_confirmed())
    );
}

#[test]
fn another_day_proposed_instead_is_a_move() {
    let items = extract_all(
        "Mrs Toner has to attend a meeting on the Wednesday afternoon. Could you come for Amy's interview on Thursday 20 November at 2.50pm instead?",
    );
    assert!(matches!(
        items.last().unwrap().change,
        Some(Change::Moved { .. })
    ));
}
