//! The time, place, notes and money of an event.

use crate::support::*;

#[test]
fn a_trip_starts_when_the_coach_leaves() {
    let item = extract_one(
        "Our farm trip is on 14 November. Please arrive by 8.15. The coach leaves at 8.30 and returns at 4.",
    );
    assert_eq!(
        (item.start_time, item.end_time),
        (Some(parse_time("08:30")), Some(parse_time("16:00")))
    );
}

#[test]
fn each_group_gets_its_own_sitting() {
    let items = extract_all("The disco is on 7 November.\nYear 3: 4-5pm\nYear 6: 6-7pm");
    let sittings: Vec<_> = items
        .iter()
        .map(|item| (item.child_ids[0], item.start_time.unwrap()))
        .collect();
    assert_eq!(
        sittings,
        [(AMY, parse_time("16:00")), (LEO, parse_time("18:00"))]
    );
}

#[test]
fn the_venue_is_the_location() {
    assert_eq!(
        extract_one("The disco is on 7 November in the main hall.")
            .location
            .as_deref(),
        Some("Main hall")
    );
}

#[test]
fn what_to_bring_is_in_the_notes() {
    let item =
        extract_one("Our farm trip is on 14 November. Children need wellies and a packed lunch.");
    assert_eq!(
        item.notes.as_deref(),
        Some("Children need wellies and a packed lunch")
    );
}

#[test]
fn money_on_the_day_belongs_to_the_event() {
    assert_eq!(
        extract_one("Friday is non-uniform day. Please bring £1.").amount_pence,
        Some(100)
    );
}
