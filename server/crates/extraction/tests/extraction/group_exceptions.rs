//! Groups that stand near an item and do not limit its audience, or limit it only together.

use uuid::Uuid;

use crate::support::{AMY, LEO, extract_all};

#[track_caller]
fn assert_children_on(text: &str, date: &str, expected: &[Uuid]) {
    let items = extract_all(text);
    let item = items.iter().find(|item| item.date == date.parse().ok());
    assert_eq!(item.unwrap().child_ids, expected, "{text}");
}

#[test]
fn a_group_that_stays_open_is_left_out_of_a_closure() {
    let text = "School is closed on 14 November, but Year 6 will remain open.";
    assert_children_on(text, "2025-11-14", &[AMY]);
}

#[test]
fn a_group_included_in_the_school_does_not_limit_its_closure() {
    let text = "The school, including Year 6, will be closed on 14 November.";
    assert_children_on(text, "2025-11-14", &[AMY, LEO]);
}

#[test]
fn a_group_that_names_a_gate_is_no_audience() {
    let text = "There is a plant sale at the Year 6 gate on 14 November.";
    assert_children_on(text, "2025-11-14", &[AMY, LEO]);
}

#[test]
fn a_price_in_brackets_for_one_group_does_not_limit_a_request() {
    let text = "Please order the roast dinner by 7 November (£3 for Year 6).";
    assert_children_on(text, "2025-11-07", &[AMY, LEO]);
}

#[test]
fn a_byline_does_not_address_the_letter() {
    let text =
        "Autumn dates\nwritten by Year 6\n\nWhat's on\n5 November: Book fair\n7 November: Quiz";
    assert_children_on(text, "2025-11-07", &[AMY, LEO]);
}

#[test]
fn a_request_for_all_pupils_takes_no_group_from_an_event() {
    let text = "Year 6 have a workshop on 3 November.\nYear 3 go swimming on 4 November.\nContact forms for all pupils must be returned by 7 November.";
    assert_children_on(text, "2025-11-07", &[AMY, LEO]);
}

#[test]
fn a_title_above_a_date_ends_the_section_of_a_group() {
    let text = "Dear Parents,\nWe have had a busy week.\nYear 6\nWe will visit the castle on 3 November.\nBook fair\nWednesday 5 November.\nQuiz\nFriday 7 November.";
    assert_children_on(text, "2025-11-05", &[AMY, LEO]);
}

#[test]
fn consecutive_sentences_for_two_groups_share_the_next_request() {
    let text =
        "Year 3 will make masks. Year 6 will make lanterns. Please bring them in by 7 November.";
    assert_children_on(text, "2025-11-07", &[AMY, LEO]);
}

#[test]
fn a_group_label_addresses_a_whole_message() {
    let text = "Y6: the rehearsal is on 5 November. The concert is on 7 November.";
    assert_children_on(text, "2025-11-07", &[LEO]);
}

#[test]
fn a_class_that_may_be_any_childs_does_not_widen_a_trip_letter() {
    let text = "Castle trip\n\nYear 3 will visit the castle on 14 November.\n\nWillow Class made the guidebook.\n\nThere is a meeting on 5 November.";
    assert_children_on(text, "2025-11-05", &[AMY]);
}
