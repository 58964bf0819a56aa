//! Times that stand outside an event's own clause.

use crate::support::{AMY, LEO, extract_all, list_slots, parse_time};

#[track_caller]
fn assert_start_times(text: &str, expected: &[Option<&str>]) {
    let times: Vec<_> = extract_all(text)
        .iter()
        .map(|item| item.start_time)
        .collect();
    let expected: Vec<_> = expected.iter().map(|time| time.map(parse_time)).collect();
    assert_eq!(times, expected, "{text}");
}

#[test]
fn a_later_paragraph_gives_the_time_of_the_only_event() {
    assert_start_times(
        "The harvest festival is on 14 November.\n\nFamilies are welcome in church at 2.15pm.",
        &[Some("14:15")],
    );
}

#[test]
fn a_time_after_the_next_event_is_not_taken() {
    assert_start_times(
        "The disco is on 14 November.\n\nThe concert is on 21 November.\n\nIt starts at 6pm.",
        &[None, Some("18:00")],
    );
}

#[test]
fn a_routine_in_one_part_of_a_sentence_leaves_the_other_part_its_time() {
    assert_start_times(
        "The party is on 14 November. Lessons start at 9am as normal, then the party starts at 11.30.",
        &[Some("11:30")],
    );
}

#[test]
fn the_weekday_of_a_first_day_gives_its_time() {
    assert_start_times(
        "The residential is from 12 to 14 November. Please meet at 7.45am on the Wednesday.",
        &[Some("07:45")],
    );
}

#[test]
fn a_time_at_the_end_of_a_sentence_covers_its_dates() {
    assert_start_times(
        "Parents' evening for Year 3 is on 11 November and for Year 6 on 13 November, from 3.40pm.",
        &[Some("15:40"), Some("15:40")],
    );
}

#[test]
fn a_note_on_a_list_gives_every_row_its_time() {
    assert_start_times(
        "All clubs run 3.15 to 4.15.\n\nChess - 11 November\nNetball - 13 November",
        &[Some("15:15"), Some("15:15")],
    );
}

#[test]
fn the_opening_of_the_doors_outranks_a_time_without_a_cue() {
    assert_start_times(
        "Bingo\n14 November\nDoors 5.30pm, eyes down 6pm",
        &[Some("17:30")],
    );
}

#[test]
fn a_time_line_is_for_the_group_on_the_next_line() {
    let slots = list_slots(
        "Sports day is on 14 November.\n\n9.15am - 10.15am\n\nYear 3\n\n1.15pm - 2pm\n\nYear 6",
    );
    assert_eq!(
        slots,
        [
            (vec![AMY], parse_time("09:15")),
            (vec![LEO], parse_time("13:15"))
        ]
    );
}

#[test]
fn an_evening_event_takes_no_time_from_the_morning() {
    assert_start_times(
        "Our open evening is on 14 November. Buses will leave at 12.20pm. The evening runs from 6pm.",
        &[Some("18:00")],
    );
}

#[test]
fn a_departure_long_after_the_first_time_is_the_journey_home() {
    assert_start_times(
        "The trip is on 14 November. Students must be at school by 7.50am. We set off home at 3.45pm.",
        &[Some("07:50")],
    );
}

#[test]
fn a_word_before_the_date_does_not_make_its_time_an_end() {
    assert_start_times(
        "The meeting is in the back room on 14 November at 8pm.",
        &[Some("20:00")],
    );
}

#[test]
fn an_end_is_the_time_of_an_event_that_states_no_other() {
    assert_start_times(
        "The rehearsal is on 14 November, finishing at 4.15pm.",
        &[Some("16:15")],
    );
}

#[test]
fn the_weekly_hours_of_a_series_are_the_time_of_its_first_date() {
    assert_start_times(
        "Netball club starts on 13 November and is every Thursday until Easter, 3.30 to 4.30.",
        &[Some("15:30")],
    );
}

#[test]
fn an_early_afternoon_time_after_the_last_day_is_its_finish() {
    assert_start_times(
        "Term ends on 19 December. Students will be walked off the site at 12.25pm.",
        &[Some("12:25")],
    );
}

#[test]
fn a_concert_after_nine_is_in_the_morning() {
    assert_start_times("The concert is on 14 November at 9.15.", &[Some("09:15")]);
}

#[test]
fn the_timetable_of_one_day_does_not_split_an_event_of_several_days() {
    let items = extract_all(
        "Health Week runs from 10 to 14 November. Year 3 race at 9.30am and Year 6 at 1.15pm.",
    );
    assert_eq!(items.len(), 1);
}

#[test]
fn later_event_of_a_day_takes_no_times_from_the_earlier_one() {
    let items = extract_all(
        "Students finish on Friday 19 December. They will leave in two waves:\n\n12:05pm: Year 3\n\n12:15pm: Year 6\n\nFriday 19 December is a non-uniform day too.",
    );
    assert_eq!(items.last().unwrap().start_time, None);
}

#[test]
fn the_time_in_a_heading_covers_its_rows() {
    assert_start_times(
        "Football matches (3.45pm)\n5 Nov v Elm Road\n12 Nov v Hilltop",
        &[Some("15:45"); 2],
    );
}

#[test]
fn a_default_time_covers_the_rows_without_their_own() {
    assert_start_times(
        "Kick off is 3.45 unless stated.\nNOVEMBER\nWed 5 - Netball match\nFri 7 - Football match 2pm",
        &[Some("15:45"), Some("14:00")],
    );
}

#[test]
fn a_return_after_going_home_starts_the_event() {
    assert_start_times(
        "The Year 3 sleepover is on 14 November. Children go home first and come back at 7pm.",
        &[Some("19:00")],
    );
}

#[test]
fn doors_after_the_start_time_do_not_replace_it() {
    assert_start_times(
        "The nativity is on 9 December at 2pm (doors open 1.40pm).",
        &[Some("14:00")],
    );
}

#[test]
fn four_digits_after_a_date_and_a_comma_are_a_time() {
    assert_start_times("Swimming gala: Friday 14 November, 1330", &[Some("13:30")]);
}

#[test]
fn four_digits_that_open_a_row_are_a_time() {
    assert_start_times("Friday 14 November\n0945 Swimming gala", &[Some("09:45")]);
}

#[test]
fn an_early_departure_is_the_time_of_the_last_day() {
    assert_start_times(
        "The last day of term is 19 December. Pupils will leave at 1.15pm.",
        &[Some("13:15")],
    );
}

#[test]
fn a_departure_outranks_the_later_start_of_the_show() {
    assert_start_times(
        "The theatre trip is on 14 November and the play starts at 7pm. The coach leaves at 4.30pm.",
        &[Some("16:30")],
    );
}

#[test]
fn a_meeting_time_outranks_the_later_departure() {
    assert_start_times(
        "The zoo trip is on 14 November. The train leaves at 9.30am. Meet us at the ticket office at 9.10am.",
        &[Some("09:10")],
    );
}

#[test]
fn a_coach_that_collects_us_is_a_departure() {
    assert_start_times(
        "The zoo trip is on 14 November. The coach collects us at 9.20am.",
        &[Some("09:20")],
    );
}

#[test]
fn a_subheading_does_not_hide_the_time_of_the_only_event() {
    assert_start_times(
        "The hike is on 14 November.\n\nTransport\nPlease arrive at 8.10am.",
        &[Some("08:10")],
    );
}

#[test]
fn the_end_of_lessons_outranks_a_later_time_on_the_last_day() {
    assert_start_times(
        "Term ends on 19 December. Lessons finish at 12.15pm and the buses go at 12.30pm.",
        &[Some("12:15")],
    );
}

#[test]
fn a_dated_notice_does_not_end_the_search_for_a_time() {
    let items = extract_all(
        "The zoo trip is on 14 November.\n\nA kit list will be sent home on 3 November.\n\nThe coach leaves at 8.45am.",
    );
    assert_eq!(items[0].start_time, Some(parse_time("08:45")));
}
