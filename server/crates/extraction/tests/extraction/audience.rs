//! Which children and which school a text concerns.

use bookbag_extraction::{
    Household, Letter, ReviewReason, extract_items, identify_school, resolve_audience,
};
use uuid::Uuid;

use crate::support::*;

fn list_children(text: &str) -> Vec<Uuid> {
    resolve_audience(text, None, &build_two_school_household()).child_ids
}

#[test]
fn year_groups_match_in_every_english_form() {
    for text in [
        "Year 3",
        "Y3/4",
        "yr3",
        "Years 2-4",
        "Reception to Year 4",
        "Year Three",
        "LKS2",
        "Blwyddyn 3",
        "Oak class",
    ] {
        assert_eq!(list_children(text), [AMY], "{text}");
    }
}

#[test]
fn a_key_stage_covers_its_years() {
    assert_eq!(list_children("KS2"), [AMY, LEO]);
}

#[test]
fn scottish_stages_match() {
    let children = vec![
        build_child(AMY, "Amy", "Primary 2", OAKFIELD),
        build_child(LEO, "Leo", "S2", OAKFIELD),
    ];
    let household = Household {
        children,
        ..build_household()
    };
    assert_eq!(
        resolve_audience("P1-P3 assembly", None, &household).child_ids,
        [AMY]
    );
    assert_eq!(
        resolve_audience("S1/S2 ceilidh", None, &household).child_ids,
        [LEO]
    );
}

#[test]
fn an_excluded_year_is_left_out() {
    assert_eq!(list_children("All classes except Year 6"), [AMY, MIA]);
}

#[test]
fn a_teacher_with_a_childs_name_is_not_the_child() {
    assert!(!resolve_audience("Mrs Leo's talk", None, &build_household()).is_named);
}

#[test]
fn text_without_a_group_concerns_the_whole_school() {
    assert_eq!(
        resolve_audience("Book fair", Some(OAKFIELD), &build_two_school_household()).child_ids,
        [AMY, LEO]
    );
}

#[test]
fn another_year_group_needs_review_with_its_label() {
    let review = extract_one("Year 5 trip on 14 November").review.unwrap();
    assert_eq!(
        (review.reason, review.audience_label.as_deref()),
        (ReviewReason::OtherYearGroup, Some("Year 5"))
    );
}

#[test]
fn a_form_group_needs_review_when_the_childs_class_is_unknown() {
    let item = extract_one("6B assembly on 14 November");
    assert_eq!(
        (get_reason(&item), item.child_ids),
        (Some(ReviewReason::UnknownChild), vec![LEO])
    );
}

#[test]
fn the_salutation_sets_the_audience_but_not_of_a_closure() {
    let items = extract_all(
        "Dear Year 3 parents,\nOur assembly is on 5 November.\n\nSchool is closed on 7 November.",
    );
    assert_eq!(
        [&items[0].child_ids[..], &items[1].child_ids[..]],
        [&[AMY][..], &[AMY, LEO][..]]
    );
}

#[test]
fn the_school_comes_from_its_name_or_its_sender() {
    let household = build_two_school_household();
    assert_eq!(
        identify_school(&build_letter("News from Riverside Academy"), &household),
        Some(RIVERSIDE)
    );
    for sender in [
        "Riverside Academy <a@b.example>",
        "office@riversideacademy.example",
        "office@mail.trust.example",
    ] {
        let letter = Letter {
            original_sender: Some(sender),
            ..build_letter("Hello")
        };
        assert_eq!(
            identify_school(&letter, &household),
            Some(RIVERSIDE),
            "{sender}"
        );
    }
}

#[test]
fn the_school_is_the_only_one_that_teaches_the_year() {
    assert_eq!(
        identify_school(
            &build_letter("Year 11 mocks"),
            &build_two_school_household()
        ),
        Some(RIVERSIDE)
    );
}

#[test]
fn an_unknown_school_needs_review() {
    let item = take_only(extract_items(
        &build_letter("Book fair on 5 November"),
        &build_two_school_household(),
    ));
    assert_eq!(
        (get_reason(&item), item.child_ids),
        (Some(ReviewReason::UnknownSchool), vec![])
    );
}
