//! Which name goes with which date where a table has one cell a line.

use crate::support::summarise_items;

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
