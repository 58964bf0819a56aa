//! How far a cancellation reaches, and the old dates that a letter only implies.

use bookbag_extraction::{Change, Letter, ReviewReason, extract_items};

use crate::support::*;

fn list_cancelled_dates(text: &str) -> Vec<String> {
    extract_all(text)
        .iter()
        .filter(|item| item.change == Some(Change::Cancelled))
        .map(|item| item.date.unwrap().to_string())
        .collect()
}

#[test]
fn a_negated_verb_of_happening_cancels() {
    assert_eq!(
        list_cancelled_dates("The zoo trip on 7 November can't happen after all."),
        ["2025-11-07"]
    );
}

#[test]
fn a_reader_who_cannot_come_cancels_nothing() {
    assert_eq!(
        extract_one("The quiz is on 7 November, and we are sorry for those who cannot come.")
            .change,
        None
    );
}

#[test]
fn a_cancellation_covers_its_later_objects() {
    assert_eq!(
        list_cancelled_dates(
            "We have cancelled the disco on 7 November and the quiz on 12 November."
        ),
        ["2025-11-07", "2025-11-12"]
    );
}

#[test]
fn a_cancellation_covers_its_earlier_subjects() {
    assert_eq!(
        list_cancelled_dates(
            "The disco on 7 November and the quiz on 12 November have been cancelled."
        ),
        ["2025-11-07", "2025-11-12"]
    );
}

#[test]
fn a_cancellation_covers_the_list_that_it_introduces() {
    assert_eq!(
        list_cancelled_dates("We are cancelling:\n- Disco on 7 November\n- Quiz on 12 November"),
        ["2025-11-07", "2025-11-12"]
    );
}

#[test]
fn a_cancellation_spares_the_day_on_which_the_event_resumes() {
    assert_eq!(
        extract_one("There is no swimming this week; it begins again on 6 November.").change,
        None
    );
}

#[test]
fn a_remark_in_brackets_does_not_cancel_its_row() {
    assert_eq!(
        extract_one("Fri 19 Dec - School closes at 2pm (no after school club)").change,
        None
    );
}

#[test]
fn people_who_are_off_are_not_cancelled() {
    assert_eq!(
        extract_one("We are off from 27 October to 31 October for half term.").change,
        None
    );
}

#[test]
fn a_rescheduled_event_leaves_its_day_without_a_new_date() {
    assert_eq!(
        list_cancelled_dates("The quiz on 7 November has been rescheduled."),
        ["2025-11-07"]
    );
}

#[test]
fn a_change_of_venue_keeps_the_date() {
    assert_eq!(
        extract_all("The quiz on 7 November has moved to the hall, so please pay by 5 November.")
            [0]
        .change,
        None
    );
}

#[test]
fn a_past_plan_before_a_move_is_the_old_date() {
    assert_eq!(
        list_cancelled_dates("Parents' evening was on 4 November. It is now on 11 November."),
        ["2025-11-04"]
    );
}

#[test]
fn a_subject_can_cancel_the_event_of_the_body() {
    let letter = Letter {
        subject: Some("Disco cancelled"),
        ..build_letter("Sorry to all who were looking forward to the disco on 7 November.")
    };
    let item = take_only(extract_items(&letter, &build_household()));
    assert_eq!(item.change, Some(Change::Cancelled));
}

#[test]
fn two_dates_under_a_change_of_date_are_never_both_confirmed() {
    let letter = Letter {
        subject: Some("Change of date"),
        ..build_letter(
            "The concert planned for 4 November clashes with exams. It will take place on 11 November.",
        )
    };
    let reasons: Vec<_> = extract_items(&letter, &build_household())
        .iter()
        .map(get_reason)
        .collect();
    assert_eq!(reasons, [Some(ReviewReason::AmbiguousDate); 2]);
}

#[test]
fn a_time_to_be_confirmed_needs_review() {
    let item = extract_one("Dance competition 26 November, times to be confirmed.");
    assert_eq!(get_reason(&item), Some(ReviewReason::ToBeConfirmed));
}

#[test]
fn an_earlier_cancellation_does_not_reach_the_date_that_replaces_it() {
    assert_eq!(
        extract_one("The postponed sports day will be held on 7 November.").change,
        None
    );
}

#[test]
fn the_cancellation_of_another_event_does_not_reach_the_date() {
    let text = "The disco on 7 November is going ahead, but the quiz has been cancelled.";
    assert_eq!(list_cancelled_dates(text), [""; 0]);
}

#[test]
fn a_closure_can_be_taken_back() {
    assert_eq!(
        list_cancelled_dates("School will no longer be closed on 5 November."),
        ["2025-11-05"]
    );
}

#[test]
fn a_later_clause_with_no_club_cancels_nothing() {
    let dates = list_cancelled_dates(
        "We finish at 1.15pm on 7 November and there is no after school club.",
    );
    assert!(dates.is_empty());
}

#[test]
fn kit_worn_instead_of_uniform_cancels_nothing() {
    let dates = list_cancelled_dates("Children can wear PE kit instead of uniform on 7 November.");
    assert!(dates.is_empty());
}

#[test]
fn a_day_that_is_no_longer_an_inset_day_is_cancelled() {
    let dates = list_cancelled_dates("7 November is no longer an INSET day.");
    assert_eq!(dates, ["2025-11-07"]);
}

#[test]
fn the_day_that_an_event_is_brought_forward_from_is_cancelled() {
    let dates = list_cancelled_dates("7 November - INSET day, brought forward from 21 November");
    assert_eq!(dates, ["2025-11-21"]);
}

#[test]
fn not_going_swimming_is_a_cancellation() {
    let dates = list_cancelled_dates("Year 3 will not go swimming on 12 November.");
    assert_eq!(dates, ["2025-11-12"]);
}

#[test]
fn not_starting_until_a_date_is_no_cancellation() {
    let item = extract_one("Chess club will not start until 12 November.");
    assert_eq!(item.change, None);
}

#[test]
fn could_not_go_ahead_is_a_cancellation() {
    let dates = list_cancelled_dates("The disco on 14 November could not go ahead.");
    assert_eq!(dates, ["2025-11-14"]);
}

#[test]
fn a_bracketed_was_gives_the_old_date() {
    let dates = list_cancelled_dates("Bake sale 21 November (was 14 November)");
    assert_eq!(dates, ["2025-11-14"]);
}

#[test]
fn an_event_that_is_moving_cancels_its_old_date() {
    let dates = list_cancelled_dates("The quiz on 14 November is moving to 21 November.");
    assert_eq!(dates, ["2025-11-14"]);
}

#[test]
fn a_former_venue_does_not_cancel_the_date() {
    let item = extract_one("The concert will be in the gym, rather than the hall, on 14 November.");
    assert_eq!(item.change, None);
}

#[test]
fn no_clubs_does_not_cancel_the_last_day_of_term() {
    let item = extract_one("Term ends on 19 December - no football club.");
    assert_eq!(item.change, None);
}

#[test]
fn an_event_that_will_go_ahead_after_all_is_not_cancelled() {
    let item = extract_one("The fair that we called off will go ahead on 14 November.");
    assert_ne!(item.change, Some(Change::Cancelled));
}

#[test]
fn a_cancellation_does_not_affect_another_event_on_its_day() {
    let items = extract_all(
        "The Christmas disco on 12 December is cancelled. The Christmas concert is on 12 December at 6pm.",
    );
    let changes: Vec<_> = items.iter().map(|item| item.change).collect();
    assert_eq!(changes, [Some(Change::Cancelled), None]);
}

#[test]
fn no_lessons_under_an_activity_cancels_the_activity() {
    let dates = list_cancelled_dates("Swimming\n\nThere are no lessons on 12 November.");
    assert_eq!(dates, ["2025-11-12"]);
}

#[test]
fn a_date_that_an_event_was_down_for_is_cancelled() {
    assert_eq!(
        list_cancelled_dates("The disco, which was down for 7 November, will be on 14 November."),
        ["2025-11-07"]
    );
}

#[test]
fn pushing_an_event_back_cancels_its_first_date() {
    assert_eq!(
        list_cancelled_dates("We are pushing the disco back from 7 to 14 November."),
        ["2025-11-07"]
    );
}

#[test]
fn an_event_that_will_not_be_on_its_day_is_cancelled() {
    assert_eq!(
        list_cancelled_dates("The field is flooded, so sports day won't be tomorrow."),
        ["2025-10-21"]
    );
}

#[test]
fn a_trip_on_which_we_are_not_going_is_cancelled() {
    assert_eq!(
        list_cancelled_dates("It is too icy for tomorrow's farm trip so we are not going."),
        ["2025-10-21"]
    );
}

#[test]
fn either_of_two_dates_is_to_be_confirmed() {
    let items = extract_all("Cycle training will be on either 4 November or 18 November.");
    assert_eq!(get_reason(&items[0]), Some(ReviewReason::ToBeConfirmed));
}
