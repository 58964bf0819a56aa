//! The forms of a time, and the choice of an event's own time.

use crate::support::{AMY, LEO, extract_one, list_slots, parse_time};

#[track_caller]
fn assert_start_time(text: &str, expected: Option<&str>) {
    assert_eq!(
        extract_one(text).start_time,
        expected.map(parse_time),
        "{text}"
    );
}

#[test]
fn a_time_may_have_a_wrong_or_missing_separator() {
    for time in ["2,30pm", "2;30pm", "2 30pm", "14h30"] {
        assert_start_time(
            &format!("The concert is on 14 November at {time}."),
            Some("14:30"),
        );
    }
}

#[test]
fn a_part_of_the_day_stands_for_am_or_pm() {
    assert_start_time(
        "The trip is on 14 November. The coach leaves at 6.30 in the morning.",
        Some("06:30"),
    );
}

#[test]
fn two_plain_numbers_can_be_a_range_of_hours() {
    assert_start_time("The disco is on 14 November from 6 to 7.", Some("18:00"));
    assert_start_time("15 November: Winter Fair 11-2", Some("11:00"));
}

#[test]
fn a_meeting_at_seven_is_in_the_evening() {
    assert_start_time(
        "The parents' meeting is on 14 November at 7.30.",
        Some("19:30"),
    );
}

#[test]
fn a_departure_that_may_be_at_dawn_or_dusk_gives_no_time() {
    assert_start_time(
        "The trip is on 14 November. The coach leaves at 6.30.",
        None,
    );
}

#[test]
fn a_replaced_time_is_ignored() {
    assert_start_time(
        "The concert on 14 November has moved from 6pm to 6.30pm.",
        Some("18:30"),
    );
    assert_start_time(
        "Instead of the usual 3.15pm, school will finish at 1.30pm on 14 November.",
        Some("13:30"),
    );
}

#[test]
fn the_time_of_a_side_activity_is_not_the_events() {
    assert_start_time("The trip is on 14 November. Lunch is at 12.30pm.", None);
    assert_start_time(
        "The concert is on 14 November. Tickets go on sale at 9am.",
        None,
    );
}

#[test]
fn the_start_outranks_the_time_to_be_in_for() {
    assert_start_time(
        "The concert is on 14 November, children in for 5.30pm, show at 6pm.",
        Some("18:00"),
    );
}

#[test]
fn a_late_start_takes_the_time_of_arrival() {
    assert_start_time(
        "There will be a late start on 14 November. Pupils should arrive for 10am.",
        Some("10:00"),
    );
}

#[test]
fn everyone_else_gets_the_other_time() {
    let slots = list_slots("On 14 November Year 3 finish at 1pm and everyone else at 1.15pm.");
    assert_eq!(
        slots,
        [
            (vec![AMY], parse_time("13:00")),
            (vec![LEO], parse_time("13:15"))
        ]
    );
}

#[test]
fn the_end_of_an_event_is_not_its_start() {
    assert_start_time(
        "The trip is on 14 November. We will leave the zoo at 2pm.",
        None,
    );
    assert_start_time(
        "The match is on 14 November. It should be over by 5.15pm.",
        None,
    );
}

#[test]
fn a_room_number_is_no_time() {
    assert_start_time("The workshop is on 14 November in room 2.15.", None);
}

#[test]
fn a_group_in_brackets_has_a_time_of_its_own() {
    let slots = list_slots("School closes at 1.30pm on 14 November (Year 3 at 1.15pm).");
    assert_eq!(
        slots,
        [
            (vec![LEO], parse_time("13:30")),
            (vec![AMY], parse_time("13:15"))
        ]
    );
}

#[test]
fn an_hour_in_words_is_a_time() {
    assert_start_time("The concert is on 14 November at ten.", Some("10:00"));
}

#[test]
fn a_bare_hour_is_a_time_before_a_preposition() {
    assert_start_time(
        "The concert is on 14 November at 6 in the hall.",
        Some("18:00"),
    );
}

#[test]
fn a_range_of_four_digit_numbers_is_a_time() {
    assert_start_time("The gala is on 14 November, 1000 - 1050.", Some("10:00"));
}

#[test]
fn a_time_may_have_a_dash_or_a_stray_space() {
    for time in ["2-30", "2. 30pm", "2 .30pm"] {
        assert_start_time(
            &format!("The concert is on 14 November at {time}."),
            Some("14:30"),
        );
    }
}

#[test]
fn minutes_may_be_spoken() {
    assert_start_time("The disco is on 14 November at half 6.", Some("18:30"));
    assert_start_time(
        "The disco is on 14 November at ten past three.",
        Some("15:10"),
    );
}

#[test]
fn half_is_no_time_without_a_cue() {
    assert_start_time(
        "The gala is on 14 November and in the first half 6 teams race.",
        None,
    );
}

#[test]
fn bare_hours_in_brackets_are_a_range() {
    assert_start_time("The fair is on 15 November (10 till 4).", Some("10:00"));
}

#[test]
fn a_time_may_run_on_from_the_year() {
    assert_start_time("Quiz night Friday 14 November 20255.30pm", Some("17:30"));
}

#[test]
fn a_cell_of_plain_numbers_around_noon_is_a_time() {
    assert_start_time("8 Nov - Craft market, 11-2", Some("11:00"));
}
