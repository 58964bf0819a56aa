//! Which name goes with which date where a table has one cell a line.

use crate::support::{AMY, LEO, extract_all, summarise_items};

#[track_caller]
fn assert_fair_then_sale(text: &str) {
    assert_eq!(
        summarise_items(text),
        ["2025-11-05 Book fair", "2025-11-07 Cake sale"],
        "{text}"
    );
}

#[test]
fn a_title_in_capitals_names_no_date() {
    assert_fair_then_sale("FUNDRAISING WEEK\n5 Nov\nBook fair\n7 Nov\nCake sale");
}

#[test]
fn a_term_above_its_events_names_no_date() {
    assert_eq!(
        summarise_items("Autumn Term\n5 Nov\nBook fair\n7 Nov\nTempest"),
        ["2025-11-05 Book fair", "2025-11-07 Tempest"]
    );
}

#[test]
fn a_title_may_touch_a_spaced_table() {
    assert_fair_then_sale("Autumn Term\n5 Nov\n\nBook fair\n\n7 Nov\n\nCake sale");
}

#[test]
fn a_heading_below_a_table_names_no_date() {
    assert_fair_then_sale("Book fair\n5 Nov\nCake sale\n7 Nov\n\nAttendance\nIt was good.");
}

#[test]
fn a_date_cell_may_have_a_remark() {
    assert_fair_then_sale("Book fair\n5 Nov\nCake sale\n7 Nov (playground)");
}

#[test]
fn a_dotted_meridiem_does_not_end_a_date_cell() {
    assert_fair_then_sale("5 Nov 3.45 p.m. start\n\nBook fair\n\n7 Nov\n\nCake sale");
}

#[test]
fn a_sentence_can_name_a_date_of_a_spaced_table() {
    assert_fair_then_sale("5 Nov\n\nThere will be a book fair.\n\n7 Nov\n\nCake sale");
}

#[test]
fn a_long_name_does_not_wrap_into_the_next_date() {
    assert_fair_then_sale("5 Nov\nBook fair - we are open after lunch\n7 Nov\nCake sale");
}

#[test]
fn a_name_in_capitals_may_run_on_from_its_time() {
    assert_eq!(
        summarise_items("5 Nov 7.00pmPTA AGM"),
        ["2025-11-05 PTA AGM"]
    );
}

#[test]
fn a_line_above_several_dates_names_them_all() {
    assert_eq!(
        summarise_items("Book fair\n5 Nov\n12 Nov\n\nCake sale\n7 Nov\n14 Nov"),
        [
            "2025-11-05 Book fair",
            "2025-11-12 Book fair",
            "2025-11-07 Cake sale",
            "2025-11-14 Cake sale"
        ]
    );
}

#[test]
fn column_titles_give_the_position_of_the_date() {
    assert_fair_then_sale(
        "Event\nCost\nDate\nVenue\nBook fair\nFree\n5 Nov\nHall\nCake sale\nFree\n7 Nov\nPlayground",
    );
}

#[test]
fn a_whole_entry_does_not_end_a_table() {
    assert_eq!(
        summarise_items("5 Nov\n\nBook fair\n\n6 Nov - Disco\n\n7 Nov\n\nCake sale"),
        [
            "2025-11-05 Book fair",
            "2025-11-06 Disco",
            "2025-11-07 Cake sale"
        ]
    );
}

#[test]
fn names_in_capitals_stand_above_their_dates() {
    assert_eq!(
        summarise_items("BOOK FAIR\n5 Nov\nCAKE SALE\n7 Nov\nFree tickets"),
        ["2025-11-05 Book fair", "2025-11-07 Cake sale"]
    );
}

#[test]
fn a_blank_line_may_precede_the_bullets_of_a_date() {
    assert_eq!(
        summarise_items("5 Nov\n\n• Book fair\n7 Nov\n\n• Cake sale\n• Disco"),
        [
            "2025-11-05 Book fair",
            "2025-11-07 Cake sale",
            "2025-11-07 Disco"
        ]
    );
}

#[test]
fn a_date_cell_may_have_its_weekday_in_welsh() {
    assert_fair_then_sale(
        "Dydd Mercher / Wednesday 5 Nov\nThere is a book fair.\n\nDydd Gwener / Friday 7 Nov\nThere is a cake sale.",
    );
}

#[test]
fn a_week_number_names_no_date() {
    assert_fair_then_sale("Week 1\n5 Nov\nBook fair\n7 Nov\nCake sale\n\nWeek 2");
}

#[test]
fn each_group_under_a_date_has_its_own_entry() {
    let items = extract_all("5 Nov\nYear 3 - Pottery\nYear 6 - Archery\n\n7 Nov\nCake sale");
    let child_ids: Vec<_> = items.into_iter().map(|item| item.child_ids).collect();
    assert_eq!(child_ids, [vec![AMY], vec![LEO], vec![AMY, LEO]]);
}

#[test]
fn a_weekday_cell_belongs_to_the_date_before_it() {
    assert_fair_then_sale("05/11/25WednesdayBook fair\n07/11/25FridayCake sale");
}

#[test]
fn a_long_list_of_times_is_not_joined_to_the_last_row() {
    let table = "Book fair\n5 Nov\nCake sale\n7 Nov\n";
    let text = [table, &"3pm\n".repeat(100), "9pm"].concat();
    let evidence = extract_all(&text).pop().unwrap().evidence.unwrap();
    assert!(!text[evidence].contains("9pm"));
}

#[test]
fn an_empty_day_of_a_calendar_grid_is_no_item() {
    assert_fair_then_sale("November 2025\n5\nBook fair\n6\n\n7\nCake sale");
}

#[test]
fn the_last_column_title_of_a_calendar_grid_is_no_weekday_of_the_first_day() {
    assert_fair_then_sale("November 2025\nMon Tue Wed Thu Fri Sat Sun\n5\nBook fair\n7\nCake sale");
}
