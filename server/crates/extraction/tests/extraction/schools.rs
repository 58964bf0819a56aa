//! Which of two schools a letter comes from, where its sender does not tell.

use bookbag_extraction::{extract_items, identify_school};
use uuid::Uuid;

use crate::support::{
    AMY, LEO, MIA, OAKFIELD, RIVERSIDE, build_letter, build_two_school_household, take_only,
};

fn find_school(text: &str) -> Option<Uuid> {
    identify_school(&build_letter(text), &build_two_school_household())
}

#[test]
fn a_destination_is_not_the_sender() {
    assert_eq!(
        find_school("Year 6 have a visit to Riverside Academy."),
        Some(OAKFIELD)
    );
}

#[test]
fn one_word_of_the_name_is_enough_in_a_masthead() {
    assert_eq!(find_school("Oakfield Newsletter"), Some(OAKFIELD));
}

#[test]
fn the_kind_of_school_that_opens_the_letter_breaks_a_tie() {
    assert_eq!(find_school("Academy theatre visit"), Some(RIVERSIDE));
}

#[test]
fn the_salutation_outranks_other_groups() {
    assert_eq!(
        find_school("Dear Year 6 parents,\nYear 9 will show them round."),
        Some(OAKFIELD)
    );
}

#[test]
fn the_words_of_a_secondary_school_break_a_tie() {
    assert_eq!(
        find_school("Students should see their tutor."),
        Some(RIVERSIDE)
    );
}

#[test]
fn a_name_that_a_class_could_have_identifies_its_school() {
    let mut household = build_two_school_household();
    household.schools[1].name = "Ducklings Nursery".into();
    let letter = build_letter("Ducklings\nWe are closed on Monday.");
    assert_eq!(identify_school(&letter, &household), Some(RIVERSIDE));
}

#[test]
fn a_letter_to_all_schools_is_for_every_child() {
    let letter = build_letter("All of our schools will be closed on 14 November.");
    let item = take_only(extract_items(&letter, &build_two_school_household()));
    assert_eq!(item.child_ids, [AMY, LEO, MIA]);
}

#[test]
fn a_letter_about_all_schools_is_from_the_only_one_that_it_names() {
    assert_eq!(
        find_school("Like all our schools, Riverside Academy is closed on 14 November."),
        Some(RIVERSIDE)
    );
}

#[test]
fn a_remark_on_all_schools_leaves_the_school_unknown() {
    let letter = build_letter("Like all schools, we will be closed on 14 November.");
    let item = take_only(extract_items(&letter, &build_two_school_household()));
    assert!(item.child_ids.is_empty());
}
