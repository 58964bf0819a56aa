//! Which of two schools a letter comes from, where its sender does not tell.

use bookbag_extraction::identify_school;
use uuid::Uuid;

use crate::support::{OAKFIELD, RIVERSIDE, build_letter, build_two_school_household};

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
