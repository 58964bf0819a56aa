//! Sentences beside an event that widen or limit its audience, and references back to a group.

use uuid::Uuid;

use crate::support::{AMY, LEO, extract_all};

#[track_caller]
fn assert_last_item_children(text: &str, expected: &[Uuid]) {
    assert_eq!(extract_all(text).pop().unwrap().child_ids, expected);
}

#[test]
fn a_welcome_to_all_families_widens_the_event_of_one_year() {
    assert_last_item_children(
        "Year 6 lead the carol service on 12 December. All families are welcome.",
        &[AMY, LEO],
    );
}

#[test]
fn a_welcome_in_a_letter_to_one_year_is_to_that_year() {
    assert_last_item_children(
        "Dear Year 3 parents,\n\nOur poetry recital is on 12 December. All families are welcome.",
        &[AMY],
    );
}

#[test]
fn a_later_sentence_names_the_years_that_attend() {
    assert_last_item_children(
        "The careers talk is on 14 November.\n\nYears 5 and 6 will attend.",
        &[LEO],
    );
}

#[test]
fn a_later_restriction_outranks_an_earlier_group() {
    assert_last_item_children(
        "Year 3 are painting the posters. The quiz is on 14 November. It is for Year 6 only.",
        &[LEO],
    );
}

#[test]
fn a_year_that_stays_in_school_is_left_out() {
    assert_last_item_children(
        "The pantomime trip is on 12 December. Year 3 will stay in school.",
        &[LEO],
    );
}

#[test]
fn a_request_to_every_child_takes_no_group_from_the_sentence_before() {
    assert_last_item_children(
        "Year 6 will carry the banner. Every child should return the consent form by 7 November.",
        &[AMY, LEO],
    );
}

#[test]
fn a_pronoun_refers_to_the_group_of_a_report() {
    assert_last_item_children(
        "Year 3 won the attendance cup. Their reward is a picnic on 14 November.",
        &[AMY],
    );
}

#[test]
fn a_payment_takes_the_year_of_the_diary_row_that_it_names() {
    assert_last_item_children(
        "4 November - Year 3 trip to Brimwick\n12 November - Year 6 assembly\n20 November - Disco\n\n\
         Brimwick costs £9, which must be paid by 31 October.",
        &[AMY],
    );
}

#[test]
fn everyone_else_in_a_letter_to_one_year_is_the_rest_of_that_year() {
    assert_last_item_children(
        "Dear Year 6 parents,\n\nSome of Year 6 have paid for the yearbook. Everyone else must pay by 7 November.",
        &[LEO],
    );
}

#[test]
fn a_comparison_with_the_rest_of_the_school_does_not_widen_the_audience() {
    assert_last_item_children(
        "Dear Year 3 parents,\n\nYear 3 start back on 5 January, a little after the rest of the school.",
        &[AMY],
    );
}

#[test]
fn an_early_finish_in_a_letter_to_one_year_is_for_that_year() {
    assert_last_item_children(
        "Dear Year 3 parents,\n\nSchool will finish early at 1pm on 14 November.",
        &[AMY],
    );
}

#[test]
fn a_holiday_below_the_last_year_heading_is_for_the_whole_school() {
    assert_last_item_children(
        "Weekly news\n\nWe have had a busy week.\n\nYEAR 6\nThe class has been writing poems.\n\nHalf term: 27-31 October",
        &[AMY, LEO],
    );
}

#[test]
fn a_negated_invitation_does_not_widen_an_event() {
    assert_last_item_children(
        "The Year 6 concert is on 12 December. Not everyone is invited.",
        &[LEO],
    );
}

#[test]
fn a_year_that_will_not_stay_in_school_takes_part() {
    assert_last_item_children(
        "The pantomime trip is on 12 December. Year 3 will not stay in school.",
        &[AMY, LEO],
    );
}
