//! Less common ways to write a year group or a class.

use bookbag_extraction::{Household, Letter, extract_items};
use uuid::Uuid;

use crate::support::{
    AMY, LEO, MIA, build_household, build_letter, build_two_school_household, extract_all,
    extract_one, take_only,
};

fn build_household_with_classes(class_names: [&str; 2]) -> Household {
    let mut household = build_household();
    for (child, class_name) in household.children.iter_mut().zip(class_names) {
        child.class_name = Some(class_name.into());
    }
    household
}

fn list_children(letter: &Letter, household: &Household) -> Vec<Uuid> {
    take_only(extract_items(letter, household)).child_ids
}

fn list_disco_children(group: &str, household: &Household) -> Vec<Uuid> {
    let text = format!("There is a disco on 14 November for {group}.");
    list_children(&build_letter(&text), household)
}

#[test]
fn numbered_classes_may_be_a_list_or_a_range() {
    let household = build_household_with_classes(["Class 3", "Class 6"]);
    for classes in ["Classes 2, 3 and 4", "Classes 2-4"] {
        assert_eq!(list_disco_children(classes, &household), [AMY], "{classes}");
    }
}

#[test]
fn a_class_may_be_a_number_and_a_name() {
    let household = build_household_with_classes(["3 Bede", "6 Clare"]);
    assert_eq!(list_disco_children("3 Bede", &household), [AMY]);
}

#[test]
fn another_name_after_the_same_number_is_another_class() {
    let household = build_household_with_classes(["3 Bede", "6 Clare"]);
    assert!(list_disco_children("3 Aidan", &household).is_empty());
}

#[test]
fn a_class_that_reads_like_a_time_is_the_class() {
    let household = build_household_with_classes(["3PM", "6JC"]);
    assert_eq!(
        list_children(&build_letter("3PM - assembly on 14 November"), &household),
        [AMY]
    );
}

#[test]
fn a_range_of_years_may_start_at_year_r() {
    assert_eq!(list_disco_children("Year R-4", &build_household()), [AMY]);
}

#[test]
fn a_plus_sign_includes_the_later_years() {
    assert_eq!(list_disco_children("Year 5+", &build_household()), [LEO]);
}

#[test]
fn a_list_of_years_may_lack_its_first_comma() {
    assert_eq!(
        list_disco_children("Years 1 2 and 3", &build_household()),
        [AMY]
    );
}

#[test]
fn the_last_year_before_am_is_no_hour() {
    let item = extract_one("14 November - Sports day - Y5 and 6 AM");
    assert_eq!((item.child_ids, item.start_time), (vec![LEO], None));
}

#[test]
fn a_desk_and_other_settings_are_no_groups() {
    for text in [
        "The book fair is in our reception on 14 November.",
        "Schools and nurseries are closed on 14 November.",
    ] {
        assert_eq!(extract_one(text).child_ids, [AMY, LEO], "{text}");
    }
}

#[test]
fn a_new_year_group_in_june_is_that_of_next_year() {
    for group in [
        "the new Year 7",
        "the new Year 6 and Year 7",
        "those entering Year 7",
    ] {
        let text = format!("There is a disco on 19 June for {group}.");
        let letter = Letter {
            received_at: "2026-06-01T09:00:00Z".parse().unwrap(),
            ..build_letter(&text)
        };
        assert_eq!(list_children(&letter, &build_household()), [LEO], "{group}");
    }
}

#[test]
fn a_new_year_group_in_october_is_that_of_this_year() {
    assert_eq!(
        list_disco_children("the new Year 3", &build_household()),
        [AMY]
    );
}

#[test]
fn next_year_may_follow_its_year_group() {
    assert_eq!(
        list_disco_children("children in Year 4 next year", &build_household()),
        [AMY]
    );
}

#[test]
fn a_bare_number_below_a_year_header_is_a_year() {
    let items = extract_all(
        "Year | Event | Date\n3 | Farm trip | 13 November\n6 | Museum trip | 20 November",
    );
    let children: Vec<_> = items.into_iter().map(|item| item.child_ids).collect();
    assert_eq!(children, [[AMY], [LEO]]);
}

#[test]
fn a_bare_number_below_another_header_is_no_year() {
    let item = extract_one("Week | Event | Date\n3 | Farm trip | 13 November");
    assert_eq!(item.child_ids, [AMY, LEO]);
}

#[test]
fn welsh_years_are_joined_by_a() {
    assert_eq!(
        list_disco_children("Blwyddyn 5 a 6", &build_household()),
        [LEO]
    );
}

#[test]
fn a_year_narrows_the_key_stage_before_it() {
    let item = extract_one("The KS2 reading test for Year 6 is on 14 November.");
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn a_class_narrows_the_year_beside_it() {
    let household = build_household_with_classes(["Oak", "Elm"]);
    assert!(list_disco_children("Year 3 (Beech Class)", &household).is_empty());
}

#[test]
fn a_phase_of_an_all_through_school_is_a_range_of_years() {
    let mut household = build_household();
    household.children[1].year_group = Some("Year 9".into());
    assert_eq!(list_disco_children("the primary phase", &household), [AMY]);
}

#[test]
fn sixth_form_interviews_are_for_year_11() {
    let mut household = build_household();
    household.children[1].year_group = Some("Year 11".into());
    let letter = build_letter("Sixth form interviews are on 14 November.");
    assert_eq!(list_children(&letter, &household), [LEO]);
}

#[test]
fn a_first_name_before_the_class_field_of_a_form_is_a_child() {
    let item = extract_one("Pupil: Leo Class: 6T\nYour appointment is on 14 November.");
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn a_box_in_reception_is_at_the_front_desk() {
    let item = extract_one("Please leave the form in the box in reception by 7 November.");
    assert_eq!(item.child_ids, [AMY, LEO]);
}

#[test]
fn rec_at_the_end_of_a_name_is_a_recreation_ground() {
    let item = extract_one("The picnic at Hartwell Rec is on 14 November.");
    assert_eq!(item.child_ids, [AMY, LEO]);
}

#[test]
fn a_word_with_a_misread_letter_is_not_a_year() {
    let item = extract_one("The disco is on 14 November, no f1ip flops.");
    assert_eq!(item.child_ids, [AMY, LEO]);
}

#[test]
fn a_year_group_field_names_its_year() {
    let item = extract_one("Cycle training\nYear group: 6\nDate: 14 November");
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn key_stage_4_options_are_for_year_9() {
    let letter = build_letter("Riverside Academy\n\nThe KS4 options meeting is on 14 November.");
    let item = take_only(extract_items(&letter, &build_two_school_household()));
    assert_eq!(item.child_ids, [MIA]);
}

#[test]
fn a_year_header_covers_the_last_row_of_a_long_table() {
    let rows = "3 | Farm trip | 13 November\n".repeat(100);
    let text = format!("Year | Event | Date\n{rows}6 | Museum trip | 20 November");
    assert_eq!(extract_all(&text).pop().unwrap().child_ids, [LEO]);
}

#[test]
fn a_class_can_be_named_after_two_years() {
    let household = build_household_with_classes(["3/4K", "5/6R"]);
    let letter = build_letter("Class 5/6R will visit the castle on 14 November.");
    assert_eq!(
        take_only(extract_items(&letter, &household)).child_ids,
        [LEO]
    );
}

#[test]
fn the_year_that_pupils_will_be_in_from_september_is_the_next() {
    let item = extract_one("Pupils who will be in Year 4 in September have a talk on 14 November.");
    assert_eq!(item.child_ids, [AMY]);
}

#[test]
fn a_full_stop_between_sessions_does_not_end_a_row() {
    let item = extract_one("14 November - Fun run - Year 3 AM. Year 6 PM");
    assert_eq!(item.child_ids, [AMY, LEO]);
}

#[test]
fn a_class_name_in_a_title_is_no_class() {
    let item = extract_one("The Talking Oak is our pantomime on 14 November.");
    assert_eq!(item.child_ids, [AMY, LEO]);
}
