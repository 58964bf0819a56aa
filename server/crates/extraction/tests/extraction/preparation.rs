//! Which events get reminders, and which close the school.

use bookbag_extraction::{is_closure, needs_preparation};

use crate::support::extract_one;

#[test]
fn closures_are_recognised() {
    for title in [
        "INSET day",
        "Half-term",
        "School closed",
        "Easter holidays",
        "Staff training (school closed)",
        "May Day",
    ] {
        assert!(is_closure(title), "{title}");
    }
}

#[test]
fn open_days_near_a_closure_are_not_closures() {
    for title in [
        "Holiday club",
        "Last day of half term",
        "Car park closed",
        "Half term homework",
        "School closes early",
    ] {
        assert!(!is_closure(title), "{title}");
    }
}

#[test]
fn kit_costume_and_childcare_need_preparation() {
    for title in [
        "Swimming kit",
        "Non-uniform day",
        "World Book Day",
        "INSET day",
        "School finishes early",
    ] {
        assert!(needs_preparation(title, None, None), "{title}");
    }
}

#[test]
fn money_on_the_day_needs_preparation() {
    assert!(needs_preparation("Cake sale", None, Some(50)));
}

#[test]
fn notes_that_ask_for_nothing_need_no_preparation() {
    assert!(!needs_preparation(
        "Assembly",
        Some("No packed lunch needed. Wear normal uniform"),
        None
    ));
}

#[test]
fn an_extracted_event_carries_its_cue() {
    for text in [
        "We break up on 19 December at 1.15pm.",
        "Farm trip on 14 November. Please bring wellies.",
    ] {
        let item = extract_one(text);
        assert!(
            needs_preparation(&item.title, item.notes.as_deref(), item.amount_pence),
            "{text}"
        );
    }
}
